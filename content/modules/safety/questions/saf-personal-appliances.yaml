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
  explanation: At 14 knots you will quickly lose sight of a head in the water, so you need a mark that shows from far away. B gives orange smoke for at least 15 minutes. The small lamp on A hardly shows in daylight, and a line held on board would tow C away.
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
  explanation: 'The yacht is stopped and the swimmer is close, so the need is to hold them against the current. C has a buoyant line of at least 30 m: keep the end and you can pull them in. Smoke would mark someone you can already see, while they went on drifting away.'
  cardId: saf-lifebuoy-line
  citation: SOLAS III/7
- id: saf-small-child-joins
  type: mcq
  stem: A two-year-old joins tomorrow and you carry only adult lifejackets. What is needed?
  options:
    - An approved jacket of the child's size before sailing
    - An adult jacket with the straps pulled fully tight
    - The child's own swimming vest, kept in the cabin
    - An adult inflatable jacket with a crotch strap fitted
  answers:
    - An approved jacket of the child's size before sailing
  explanation: Every child needs an approved lifejacket of the right size, so one must be aboard before you sail. An adult jacket can slip over a small child's head however tightly you pull the straps. A swimming vest may fit, but it is not made to turn an unconscious child face up.
  cardId: saf-lifejacket-numbers
  citation: Yacht Code
- id: saf-inflate-indoors
  type: mcq
  stem: Why should guests not inflate their lifejackets before leaving the accommodation?
  options:
    - They could be trapped if the space floods
    - The gas would be used up within minutes
    - The light would start and flatten its battery
    - The jacket could no longer turn them face up
  answers:
    - They could be trapped if the space floods
  explanation: An inflated lifejacket is bulky and forces its wearer upwards. In a flooding space it can pin a guest under the deckhead, unable to get down to a door or through a hatch. Running out of gas is not the worry, because the chambers are sealed and stay inflated.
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
  explanation: Crouching with the face seal eased squeezes spare air out of the suit. Left inside, that air can move to the legs in the water and hold your feet up and your head down. Extra air may sound like useful buoyancy, but buoyancy helps only when it keeps your mouth clear.
  cardId: saf-immersion-suit-use
  citation: LSA Code; Standard practice
- id: saf-use-of-thermal-aid
  type: mcq
  stem: Who should be given a thermal protective aid?
  options:
    - A wet, shivering guest in the liferaft
    - A deckhand about to swim to the raft
    - A cold survivor still floating in the sea
    - A rescue boat driver about to be launched
  answers:
    - A wet, shivering guest in the liferaft
  explanation: 'A thermal protective aid is a thin waterproof bag or suit that cuts heat loss from wind and evaporation. It is for a cold, wet survivor who is already in the raft. Unlike an immersion suit, it is useless to someone entering the water: it has no buoyancy and prevents swimming.'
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
  explanation: A lifebuoy must be ready to throw instantly, so it is never lashed. Heavy weather is when someone is most likely to fall overboard and hardest to keep in sight, which is why even a temporary lashing is unacceptable. If a buoy is loose, repair or pad its bracket.
  cardId: saf-appliance-inspection
  citation: SOLAS III/20
- id: saf-passing-a-line
  type: mcq
  stem: You are about to fire a line to a disabled yacht 120 m away. Where do you aim?
  options:
    - Over her, after warning her crew
    - At her foredeck, after warning her crew
    - At the water just short of her
    - Well astern of her, to keep it clear
  answers:
    - Over her, after warning her crew
  explanation: The aim is to lay the line across her deck, so the rocket must pass over her and fall beyond. With a range of at least 230 m it will do so easily. Warn her crew to take cover first. Aiming at the deck itself risks injuring someone or starting a fire.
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
  explanation: A SOLAS inflatable lifejacket has two separate chambers, so that it still supports you if one is punctured or fails to fill. A single-chamber jacket has no such reserve and cannot be counted. Automatic inflation and yearly servicing make it a good deck jacket, but they do not change its type.
  cardId: saf-inflatable-lifejacket
  citation: LSA Code
- id: saf-jacket-under-suit
  type: tf
  stem: If an immersion suit needs a lifejacket, the lifejacket is worn underneath it.
  answers:
    - 'false'
  explanation: The lifejacket goes on over the suit, where it can hold you face up and where its light, whistle and lifting loop can be used. Underneath, it would stop the suit from sealing, and an inflatable would have no room to fill. The label says whether your suit needs one.
  cardId: saf-immersion-suit-use
  citation: LSA Code; Standard practice
- id: saf-jacket-turns-wearer
  type: tf
  stem: A SOLAS lifejacket is designed to turn an unconscious person face up.
  answers:
    - 'true'
  explanation: An unconscious person cannot lift their own face, so a SOLAS lifejacket carries its buoyancy where it will roll them over and hold the mouth clear of the water. This is what separates it from a buoyancy aid, which only helps a conscious swimmer to stay afloat.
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
  explanation: Smoke burns away quickly, and its 15 minutes mark the place while the yacht turns back. The two lights are the pair to keep apart. A lifebuoy light covers a local search, so it needs 2 hours. A lifejacket light may have to last through a night after abandoning, so it needs 8.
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
  explanation: 'The whistle and the tape both help you to be found: sound carries through fog, while the tape shines only when a light is pointed at it. The crotch strap holds the jacket down so that your mouth stays clear. The lifting loop is the strong point by which rescuers pull you out.'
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
  explanation: You must be able to unpack the suit and put it on, unaided, within two minutes, because a yacht may have to be abandoned quickly. One minute is the limit for a lifejacket, which is simpler. Meeting the time takes practice, and a waxed zip that has been stowed open.
  cardId: saf-immersion-suit-donning
  citation: LSA Code
- id: saf-lifebuoy-port
  type: blank
  stem: A lifebuoy is marked with the yacht's name and port of ____.
  answers:
    - registry
    - registration
  explanation: A lifebuoy carries the yacht's name and port of registry in block capitals, so that a searcher who finds it knows which vessel it came from. Many yachts share a name, and the port tells them apart. It is the port where she is registered, not the marina where she is based.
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
  explanation: The rocket must carry its light line at least 230 m in calm weather. That lets you pass a towline or rescue line when it is unsafe to bring two vessels close together. Do not confuse it with the 30 m lifeline on a lifebuoy, which is thrown by hand.
  cardId: saf-line-thrower
  citation: LSA Code
