- id: saf-lifejacket-donning
  front: How quickly must a person be able to put on a SOLAS lifejacket?
  back: Within one minute, unaided, after a demonstration
  detail: It must turn an unconscious wearer face up.
  citation: LSA Code
- id: saf-lifejacket-fittings
  front: What on a lifejacket helps rescuers to find you?
  back: A light, a whistle and retro-reflective tape
  detail: The light lasts at least 8 hours. A crotch strap stops the jacket riding up, and a lifting loop helps recovery.
  citation: LSA Code
- id: saf-lifejacket-numbers
  front: Who must have a lifejacket on board?
  back: Every person, in a size that fits
  detail: That includes each child and infant. Spares are carried too.
  citation: Yacht Code
- id: saf-inflatable-lifejacket
  front: How does a SOLAS inflatable lifejacket differ from an ordinary deck jacket?
  back: It has two separate chambers
  detail: It is serviced yearly. Check the cylinder and capsule, and never inflate it inside the yacht.
  citation: LSA Code
- id: saf-immersion-suit-donning
  front: How quickly must an immersion suit be unpacked and put on?
  back: Within two minutes, unaided
  citation: LSA Code
- id: saf-immersion-suit-use
  front: What two things do you check before entering the water in an immersion suit?
  back: Whether it needs a lifejacket over it, and that spare air is out
  detail: Air in the legs can float you head down.
  citation: LSA Code; Standard practice
- id: saf-thermal-aid
  front: What is a thermal protective aid for?
  back: Reducing a survivor's heat loss in the raft or boat
  detail: It gives no buoyancy.
  citation: LSA Code
- id: saf-lifebuoy-signals
  figure: diagram:saf-lifebuoy-fittings
  front: How long must the light and the smoke on lifebuoy B last?
  back: Light 2 hours, smoke 15 minutes
  detail: One such buoy on each side is released from at or near the bridge.
  citation: LSA Code
- id: saf-lifebuoy-line
  front: What is the minimum length of a lifebuoy's lifeline?
  back: 30 m, or twice its height above the water if greater
  detail: Use it for someone close to a stopped yacht.
  citation: SOLAS III/7
- id: saf-lifebuoy-marking
  front: What is written on a lifebuoy?
  back: The yacht's name and port of registry
  citation: SOLAS III/7
- id: saf-appliance-inspection
  front: What do you look for when inspecting a personal life-saving appliance?
  back: Condition, fittings, markings, dates and stowage
  detail: Inspect monthly and record it. A lifebuoy is never lashed in place.
  citation: SOLAS III/20
- id: saf-line-thrower
  front: How far must a line thrower carry its line?
  back: At least 230 m in calm weather
  detail: A set has four rockets and lines. Warn the other vessel, secure the tail and aim over her.
  citation: LSA Code
