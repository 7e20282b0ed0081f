- id: saf-buoy-for-marking
  type: mcq
  figure: diagram:saf-lifebuoy-fittings
  stem: Someone falls overboard by day while you are making 14 knots. Which lifebuoy best marks the place?
  options:
    - B, released at once
    - A, released at once
    - C, with its line made fast
    - C, with its line held by hand
  answers:
    - B, released at once
  explanation: Orange smoke can be seen from far away by day, when a small lamp cannot. A buoy on a line would be towed away from the casualty.
  cardId: saf-lifebuoy-signals
  citation: LSA Code
- id: saf-buoy-for-swimmer
  type: mcq
  figure: diagram:saf-lifebuoy-fittings
  stem: At anchor by day, a tired swimmer is being carried past the stern 12 m away. Which lifebuoy is most useful?
  options:
    - C, keeping hold of the line
    - C, throwing the whole coil too
    - A, so that the lamp marks them
    - B, so that the smoke marks them
  answers:
    - C, keeping hold of the line
  explanation: The yacht is stopped and the swimmer is within reach, so a line lets you support them and pull them in. The others would drift away with them.
  cardId: saf-lifebuoy-line
  citation: SOLAS III/7
- id: saf-small-child-joins
  type: mcq
  stem: A two-year-old joins tomorrow and you carry only adult lifejackets. What is needed?
  options:
    - An approved jacket of the child's size before sailing
    - An adult jacket with the straps pulled fully tight
    - The child's own swimming vest, kept in the cabin
    - A lifebuoy assigned to the child on the muster list
  answers:
    - An approved jacket of the child's size before sailing
  explanation: Each child needs an approved lifejacket that fits. An adult one can slip off, and a swimming aid will not turn a child face up.
  cardId: saf-lifejacket-numbers
  citation: Yacht Code
- id: saf-inflate-indoors
  type: mcq
  stem: Why should guests not inflate their lifejackets before leaving the accommodation?
  options:
    - They could be trapped if the space floods
    - The gas would be used up within minutes
    - The light would start and flatten its battery
    - The second chamber would fail to inflate
  answers:
    - They could be trapped if the space floods
  explanation: An inflated jacket is bulky in an escape hatch and pins its wearer to the deckhead in rising water. It stays inflated for many hours.
  cardId: saf-inflatable-lifejacket
  citation: LSA Code
- id: saf-air-in-suit
  type: mcq
  stem: Why do you crouch and ease the face seal after putting on an immersion suit?
  options:
    - To expel air that could float your legs up
    - To let in air for extra warmth and buoyancy
    - To test whether the seams are watertight
    - To let a little water in to warm against you
  answers:
    - To expel air that could float your legs up
  explanation: Trapped air moves to the legs and may hold your head under. The suit is a dry suit and works by keeping water out.
  cardId: saf-immersion-suit-use
  citation: LSA Code; Standard practice
- id: saf-use-of-thermal-aid
  type: mcq
  stem: Who should be given a thermal protective aid?
  options:
    - A wet, shivering guest in the liferaft
    - A deckhand about to swim to the raft
    - A guest who cannot find a lifejacket
    - A crew member joining the fire party
  answers:
    - A wet, shivering guest in the liferaft
  explanation: It reduces heat loss once out of the water. It has no buoyancy and prevents swimming, so it replaces neither suit nor lifejacket.
  cardId: saf-thermal-aid
  citation: LSA Code
- id: saf-lashed-lifebuoy
  type: mcq
  stem: Before heavy weather a deckhand lashes every lifebuoy into its bracket. What do you do?
  options:
    - Have the lashings removed straight away
    - Accept it if a knife is kept on the bridge
    - Accept it until the weather has moderated
    - Have them all moved into a deck locker
  answers:
    - Have the lashings removed straight away
  explanation: Lifebuoys must be ready to throw instantly, and heavy weather is when someone is most likely to fall. Repair a loose bracket instead.
  cardId: saf-appliance-inspection
  citation: SOLAS III/20
- id: saf-passing-a-line
  type: mcq
  stem: You are about to fire a line to a disabled yacht 120 m away. Where do you aim?
  options:
    - Over her, after warning her crew
    - Straight at her wheelhouse door
    - At the water just short of her
    - Vertically, so that it drifts down
  answers:
    - Over her, after warning her crew
  explanation: The rocket should pass above her so that the line falls across her deck. Aiming at her risks injury and fire.
  cardId: saf-line-thrower
  citation: LSA Code
- id: saf-deck-jacket-count
  type: mcq
  stem: Can single-chamber leisure lifejackets be counted as a yacht's SOLAS lifejackets?
  options:
    - No, a SOLAS inflatable needs two chambers
    - Yes, provided that they inflate automatically
    - Yes, provided that they are serviced yearly
    - No, SOLAS lifejackets must be made of foam
  answers:
    - No, a SOLAS inflatable needs two chambers
  explanation: SOLAS accepts inflatables, but only approved ones that still work if one chamber fails. Servicing does not change the type.
  cardId: saf-inflatable-lifejacket
  citation: LSA Code
- id: saf-jacket-under-suit
  type: tf
  stem: If an immersion suit needs a lifejacket, the lifejacket is worn underneath it.
  answers:
    - 'false'
  explanation: It goes on over the suit. Underneath, it would stop the suit from sealing and hide the light and whistle.
  cardId: saf-immersion-suit-use
  citation: LSA Code; Standard practice
- id: saf-jacket-turns-wearer
  type: tf
  stem: A SOLAS lifejacket is designed to turn an unconscious person face up.
  answers:
    - 'true'
  explanation: That is what separates a lifejacket from a buoyancy aid, which only helps a conscious swimmer to float.
  cardId: saf-lifejacket-donning
  citation: LSA Code
- id: saf-match-appliance-times
  type: match
  stem: Match each item to its minimum working time.
  pairs:
    - left: Lifebuoy smoke
      right: 15 minutes
    - left: Lifebuoy light
      right: 2 hours
    - left: Lifejacket light
      right: 8 hours
  explanation: The lifebuoy marks a spot while the yacht turns back. A lifejacket light may have to last through a night of searching.
  cardId: saf-lifebuoy-signals
  citation: LSA Code
- id: saf-match-jacket-fittings
  type: match
  stem: Match each lifejacket fitting to its job.
  pairs:
    - left: Whistle
      right: Being found in fog
    - left: Retro-reflective tape
      right: Showing in a searchlight
    - left: Crotch strap
      right: Stopping it riding up
    - left: Lifting loop
      right: Recovery from the water
  explanation: Floating is only the first need. The fittings keep the jacket in place and help rescuers to find and lift you.
  cardId: saf-lifejacket-fittings
  citation: LSA Code
- id: saf-suit-minutes
  type: blank
  stem: An immersion suit must be able to be unpacked and put on within ____ minutes.
  answers:
    - "2"
    - two
    - 2 minutes
    - 2 min
  explanation: Two minutes is allowed for the suit and one for a lifejacket. It takes practice, and a zip that runs freely.
  cardId: saf-immersion-suit-donning
  citation: LSA Code
- id: saf-lifebuoy-port
  type: blank
  stem: A lifebuoy is marked with the yacht's name and port of ____.
  answers:
    - registry
    - registration
  explanation: The marking tells a searcher which vessel a floating buoy came from.
  cardId: saf-lifebuoy-marking
  citation: SOLAS III/7
- id: saf-line-thrower-range
  type: blank
  stem: A line-throwing appliance must carry its line at least ____ metres in calm weather.
  answers:
    - "230"
    - two hundred and thirty
    - 230 m
    - 230 metres
    - 230 meters
    - 230m
  explanation: That lets you pass a messenger for a tow while keeping a safe distance.
  cardId: saf-line-thrower
  citation: LSA Code
