- id: shp-q-stern-out-line
  type: mcq
  figure: diagram:shp-line-letters
  stem: The wind is pinning this yacht to the quay. Which line do you keep, and motor ahead against, to swing her stern out?
  options:
    - Line C
    - Line A
    - Line B
    - Line D
  answers:
    - Line C
  explanation: To motor ahead against a line, it must lead aft from the yacht. C, the fore spring, does that and holds the bow, so the wash on the rudder can lever the stern out. A also leads aft, but holds in the end that you want to move. B and D would go slack.
  cardId: shp-spring-off
  citation: Standard practice
- id: shp-q-stop-sternway
  type: mcq
  figure: diagram:shp-line-letters
  stem: A stream from ahead is pushing this yacht astern. Which two lines take the load?
  options:
    - B and D
    - A and C
    - A and B
    - C and D
  answers:
    - B and D
  explanation: A line can only pull, so to stop her moving astern it must lead forward from the yacht to the quay. B, the aft spring, and D, the head line, both do. It is tempting to pick both lines at the bow, but C, the fore spring, leads aft and goes slack.
  cardId: shp-fore-spring
  citation: Standard practice
- id: shp-q-spring-helm
  type: mcq
  stem: You are port side to, going slow ahead on the fore spring to get the stern out. What helm do you use?
  options:
    - Hard to port
    - Hard to starboard
    - Midships
    - Ten degrees to starboard
  answers:
    - Hard to port
  explanation: The fore spring holds the bow while the propeller's wash acts on the rudder. Port helm, towards the quay, pushes the stern to starboard and so away from it. Starboard helm feels like steering away, but a rudder moves the stern, and it would press yours against the quay.
  cardId: shp-spring-off
  citation: Standard practice
- id: shp-q-drop-distance
  type: mcq
  stem: Your 45 m yacht is to lie stern-to, 3 m off, with her anchors 80 m ahead of the bow. How far from the quay is the bow when you let go?
  options:
    - 128 m
    - 83 m
    - 80 m
    - 173 m
  answers:
    - 128 m
  explanation: 'The anchors fall from the bow, so the bow must be where you want them to lie. Measure out from the quay: the gap, the yacht and the distance to the anchors, 3 + 45 + 80 = 128 m. The tempting 83 m is how far off the stern is at that moment.'
  cardId: shp-stern-to-drop
  citation: Standard practice
- id: shp-q-line-overloaded
  type: mcq
  stem: A stern line is bar taut and thinning as the yacht moves ahead. What do you do?
  options:
    - Get everyone clear and tell the bridge
    - Send a deckhand to add another turn
    - Stand beside it, outside the painted zone
    - Wait for it to creak before you act
  answers:
    - Get everyone clear and tell the bridge
  explanation: A line that is thinning is close to parting, and it will fly back faster than anyone can move. Get people away, and tell the bridge, which can remove the load by stopping her. Synthetic line may give no warning sound, and it can whip far outside any painted zone.
  cardId: shp-snap-back
  citation: COSWP
- id: shp-q-short-handed
  type: mcq
  stem: You are in charge aft, and a new deckhand is struggling with a line under load. What is your best response?
  options:
    - Call a stop and have an experienced hand help
    - Take the line yourself and carry on heaving
    - Tell him to add turns while the capstan keeps heaving
    - Have him hold it closer to the drum for a better grip
  answers:
    - Call a stop and have an experienced hand help
  explanation: The officer's job at a mooring station is to supervise and talk to the bridge. Calling a stop removes the immediate danger, and an experienced hand can then help and teach. Taking the line yourself seems quickest, but with it in your hands nobody is watching the whole deck or the radio.
  cardId: shp-supervise
  citation: COSWP
- id: shp-q-falling-lock
  type: mcq
  stem: The level in a lock is about to fall 4 m. How should the lines be handled?
  options:
    - Kept on a turn and eased as she goes down
    - Made fast on the bitts with no slack
    - Let go, so that she floats in the middle
    - Heaved tight and left on the capstans
  answers:
    - Kept on a turn and eased as she goes down
  explanation: As the water falls, the yacht moves away from the bollards, so the lines must get longer. Easing them on a turn allows that and still holds her against the turbulence. Making fast feels secure, but she would hang on the lines until something parted. Letting go leaves her out of control.
  cardId: shp-buoys-and-locks
  citation: Standard practice
- id: shp-q-propeller-helps
  type: mcq
  stem: You are berthing port side to at a slight angle, with one right-handed fixed propeller. What happens when you go astern to stop?
  options:
    - The stern swings in towards the quay
    - The stern swings out from the quay
    - The bow swings in towards the quay
    - She moves bodily away from the quay
  answers:
    - The stern swings in towards the quay
  explanation: A right-handed fixed propeller going astern walks the stern to port. The quay is on your port side, so one movement both stops her and draws the stern in until she is parallel. The stern swings out only when you berth starboard side to, which is why that side is harder.
  cardId: shp-easy-side
  citation: Standard practice
- id: shp-q-line-in-water
  type: mcq
  stem: The stern line has been let go and is still in the water. The bridge asks "All clear aft?" What do you say?
  options:
    - "\"Not clear, line in the water\""
    - "\"All gone aft, and all clear\""
    - "\"Clear, if you go ahead gently\""
    - Nothing, until it is on board
  answers:
    - "\"Not clear, line in the water\""
  explanation: '"All clear" tells the bridge that it is safe to use the propellers, and a turning propeller can draw in a slack line in seconds. Say plainly that it is not clear, and report again when it is. "All gone" means only that the line is off the quay, and silence may be taken for agreement.'
  cardId: shp-lines-clear
  citation: Standard practice
- id: shp-q-painted-zones
  type: tf
  stem: Current UK guidance recommends painting snap-back zones on the mooring deck.
  answers:
    - "false"
  explanation: A parted line can whip wide round a fairlead, so nobody can predict exactly where it will go. Painted zones were once common, but are now discouraged because they suggest that everywhere else is safe. Treat the whole mooring deck as a snap-back danger area.
  cardId: shp-snap-back
  citation: COSWP
- id: shp-q-dipped-eye
  type: tf
  stem: If you dip your eye through another yacht's eye on a bollard, she can still leave before you.
  answers:
    - "true"
  explanation: Dipping means passing your eye up through hers before dropping it over the bollard. Each eye can then be lifted off without disturbing the other, so it does not matter who leaves first. If you simply dropped yours on top, it would trap her line underneath.
  cardId: shp-dip-eye
  citation: Standard practice
- id: shp-q-windward-first
  type: tf
  stem: When backing into a stern-to berth in a crosswind, the windward stern line should go ashore first.
  answers:
    - "true"
  explanation: A crosswind blows the stern to leeward as soon as the yacht stops, and only a line leading to windward can resist that. Sending it first keeps you off your neighbour and gives you time for the rest. The leeward line would just go slack as she drifted towards it.
  cardId: shp-med-moor
  citation: Standard practice
- id: shp-q-line-leads
  type: match
  stem: Match each line to its lead from the yacht.
  pairs:
    - left: Head line
      right: Forward from the bow
    - left: Fore spring
      right: Aft from the bow
    - left: Aft spring
      right: Forward from the stern
    - left: Breast line
      right: Square to the quay
  explanation: The head line and fore spring both start at the bow. The head line leads on beyond the yacht, while the spring leads back along her side. A spring is named after the end where it starts, so the aft spring leads forward. A breast line goes straight across and holds her in.
  cardId: shp-fore-spring
  citation: Standard practice
- id: shp-q-mooring-hazards
  type: match
  stem: Match each bad habit to its likely result.
  pairs:
    - left: Standing in a bight
      right: A trapped leg
    - left: Line slipping on a turning drum
      right: Melted fibres
    - left: Fending off by hand
      right: Crushed fingers
    - left: A metal weight in a heaving line
      right: An injured person ashore
  explanation: Think about where the force goes. A bight closes round a leg when the line runs, while fending off puts your fingers between a heavy yacht and the quay. A line slipping on a turning drum heats by friction until it melts. A weighted heaving line endangers whoever is waiting to catch it.
  cardId: shp-capstan
  citation: COSWP
- id: shp-q-loop-name
  type: blank
  stem: A loop of slack line on deck, in which you must never stand, is a ____.
  answers:
    - bight
  explanation: "A bight is any loop of slack in a line. If the line runs out or comes taut, the loop closes faster than you can step out, and can drag you to the fairlead. Flake lines down and keep your feet outside them. An eye is different: the permanent loop at a line's end."
  cardId: shp-bight
  citation: COSWP
- id: shp-q-buoy-rope
  type: blank
  stem: A line passed through a buoy's ring and back on board, so that you can let go without help, is a ____ rope.
  answers:
    - slip
    - slipping
  explanation: A slip rope has both ends on board, so you can release one and haul the other through the ring. Nobody has to go to the buoy as you leave. A line tied to the ring would need someone in a tender to cast it off, close under the bow.
  cardId: shp-slip-rope
  citation: Standard practice
