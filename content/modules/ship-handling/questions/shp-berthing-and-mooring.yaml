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
  explanation: The fore spring holds the bow while the wash on the rudder levers the stern out. Line B would go slack as she moved ahead.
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
  explanation: "The lines that lead forward to the quay stop her moving astern: the aft spring and the head line. A and C lead aft and go slack."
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
  explanation: Port helm pushes the stern to starboard, away from the quay. Starboard helm is what you use to hold the stern in.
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
  explanation: "Add the gap, the yacht and the distance to the anchors: 3 + 45 + 80 = 128 m. It is the stern that is 83 m off at that moment."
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
  explanation: It may part at any moment without a sound, and its path cannot be predicted. The bridge can remove the load.
  cardId: shp-snap-back
  citation: COSWP
- id: shp-q-short-handed
  type: mcq
  stem: You are in charge aft, and a new deckhand is struggling with a line under load. What is your best response?
  options:
    - Call a stop and have an experienced hand help
    - Take the line yourself and carry on heaving
    - Leave him to it, as that is how people learn
    - Ask a nearby guest to take the tail for him
  answers:
    - Call a stop and have an experienced hand help
  explanation: You have to keep watching the whole deck and the radio. Taking the line leaves nobody supervising.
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
  explanation: Tended lines keep her in place through the turbulence. Fast lines would take her weight as the water left.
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
  explanation: Transverse thrust takes the stern to port and brings her parallel. It swings out only when you berth starboard side to.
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
  explanation: A turning propeller draws in a slack line in seconds. Silence may be taken for agreement, so answer plainly.
  cardId: shp-lines-clear
  citation: Standard practice
- id: shp-q-painted-zones
  type: tf
  stem: Current UK guidance recommends painting snap-back zones on the mooring deck.
  answers:
    - "false"
  explanation: A parted line can reach well outside any marking. The advice is to treat the whole deck as dangerous and to put up warning signs.
  cardId: shp-snap-back
  citation: COSWP
- id: shp-q-dipped-eye
  type: tf
  stem: If you dip your eye through another yacht's eye on a bollard, she can still leave before you.
  answers:
    - "true"
  explanation: Passing yours up through hers lets either be lifted off. Simply dropping it on top would trap her line.
  cardId: shp-dip-eye
  citation: Standard practice
- id: shp-q-windward-first
  type: tf
  stem: When backing into a stern-to berth in a crosswind, the windward stern line should go ashore first.
  answers:
    - "true"
  explanation: It stops the stern from blowing down on to your neighbour. The leeward line would just hang slack.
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
  explanation: Springs lead back along the yacht from the end after which they are named. Breast lines hold her in but do little to stop surging.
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
  explanation: Each is a well-known cause of mooring accidents, and each can be stopped by an officer who is watching.
  cardId: shp-capstan
  citation: COSWP
- id: shp-q-loop-name
  type: blank
  stem: A loop of slack line on deck, in which you must never stand, is a ____.
  answers:
    - bight
  explanation: If the line runs or comes taut, the loop closes faster than you can step out.
  cardId: shp-bight
  citation: COSWP
- id: shp-q-buoy-rope
  type: blank
  stem: A line passed through a buoy's ring and back on board, so that you can let go without help, is a ____ rope.
  answers:
    - slip
    - slipping
  explanation: You release one end and haul in the other. Nobody has to go to the buoy as you leave.
  cardId: shp-slip-rope
  citation: Standard practice
