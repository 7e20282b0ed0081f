- id: shp-q-ladder-side
  type: mcq
  figure: diagram:shp-make-a-lee
  stem: Where should this yacht rig her pilot ladder?
  options:
    - Position A
    - Position B
    - Position C
    - Position D
  answers:
    - Position A
  explanation: The port side is sheltered, and amidships the ladder lies flat. C is on the lee side too, but it would hang clear under the flare and put the boat near the bow.
  cardId: shp-ladder-position
  citation: SOLAS V/23
- id: shp-q-tied-to-rail
  type: mcq
  stem: The pilot boat is two minutes away. You find the ladder hitched to the guardrail. What do you do?
  options:
    - Delay the boarding and secure it to deck strong points
    - Have two strong deckhands hold it while the pilot climbs
    - Add a second lashing to the same guardrail
    - Warn the pilot and let him decide on the way up
  answers:
    - Delay the boarding and secure it to deck strong points
  explanation: A rail is not built for that load, and people cannot hold a falling ladder. Tell the bridge and rig it properly.
  cardId: shp-ladder-securing
  citation: SOLAS V/23
- id: shp-q-spreader-job
  type: mcq
  stem: What are the long battens on a pilot ladder for?
  options:
    - To stop the ladder from twisting
    - To give the pilot a place to rest
    - To hold the ladder off the hull
    - To mark the height above the water
  answers:
    - To stop the ladder from twisting
  explanation: A spreader lies against the hull, so the ladder cannot turn over. The ladder is meant to rest on the side, not stand off it.
  cardId: shp-spreaders
  citation: IMO A.1045(27)
- id: shp-q-at-the-ladder
  type: mcq
  stem: Which pair of items must be ready at the pilot ladder?
  options:
    - A lit lifebuoy and a heaving line
    - A safety net and a boathook
    - A harness and a mechanical hoist
    - A liferaft and a line thrower
  answers:
    - A lit lifebuoy and a heaving line
  explanation: They are for a person in the water. Mechanical pilot hoists are banned, and nets belong under gangways.
  cardId: shp-ladder-equipment
  citation: SOLAS V/23
- id: shp-q-who-attends
  type: mcq
  stem: The Master has the con. Who should be at the ladder as the pilot boards?
  options:
    - An officer with a radio to the bridge
    - Any deckhand who is wearing a lifejacket
    - The Master, leaving the autopilot on
    - Nobody, once it has been inspected
  answers:
    - An officer with a radio to the bridge
  explanation: SOLAS calls for a responsible officer who can speak to the bridge. A deckhand helps, but does not replace the officer.
  cardId: shp-ladder-officer
  citation: SOLAS V/23
- id: shp-q-gangway-tide
  type: mcq
  stem: Your 5 m gangway has the normal slope limit. What is the greatest height difference between its ends? (sin 30° = 0.5)
  options:
    - 2.5 m
    - 1.5 m
    - 4.1 m
    - 5.0 m
  answers:
    - 2.5 m
  explanation: The limit is 30°, and 5 × 0.5 = 2.5 m. About 4.1 m would be right for an accommodation ladder at 55°.
  cardId: shp-gangway-angle
  citation: MGN 533
- id: shp-q-tug-abeam
  type: mcq
  stem: A small tug is fast aft with her line leading out on her beam. Why must you not go ahead without warning her?
  options:
    - You could drag her sideways and capsize her
    - You could wash her line off your bitts
    - Her wash would reverse your transverse thrust
    - Your pivot point would move to the stern
  answers:
    - You could drag her sideways and capsize her
  explanation: A pull on the beam heels a tug faster than she can turn or release the line. This is girting.
  cardId: shp-girting
  citation: MGN 199
- id: shp-q-tow-snatching
  type: mcq
  stem: In a swell, your towline keeps lifting clear of the water and snatching. What do you do?
  options:
    - Slow down and lengthen the tow
    - Shorten the tow for better control
    - Speed up to keep the line tight
    - Change to a lighter line with no stretch
  answers:
    - Slow down and lengthen the tow
  explanation: A long, sagging line acts as a spring. A shorter or stiffer one passes every shock straight to the fittings.
  cardId: shp-tow-length
  citation: Standard practice
- id: shp-q-strong-tug
  type: mcq
  stem: A tug of 40 tonnes bollard pull is making fast to bitts with a safe working load of 12 tonnes. What is needed?
  options:
    - Tell her the limit so that she restricts her pull
    - Nothing, as bitts have a large safety factor
    - Put the eye on the capstan, which is stronger
    - Post a deckhand by the bitts to watch for cracks
  answers:
    - Tell her the limit so that she restricts her pull
  explanation: She could tear the bitts out, so she must know their rating. Nobody should stand near them while she is pulling.
  cardId: shp-tug-fast
  citation: COSWP
- id: shp-q-painted-steps
  type: tf
  stem: Wooden pilot ladder steps should be painted to protect them from the weather.
  answers:
    - "false"
  explanation: Paint hides cracks and makes the step slippery. Keep the ladder dry and covered instead.
  cardId: shp-ladder-steps
  citation: IMO A.1045(27)
- id: shp-q-access-at-night
  type: tf
  stem: The yacht must keep her gangway lit and safe at night even when only crew are using it.
  answers:
    - "true"
  explanation: The duty covers everyone who boards. Crew coming back late are the people most often hurt.
  cardId: shp-safe-access
  citation: MGN 533
- id: shp-q-ladder-figures
  type: match
  stem: Match each pilot ladder item to its figure.
  pairs:
    - left: Step spacing
      right: 310 to 350 mm
    - left: Manrope diameter
      right: 28 to 32 mm
    - left: Least spreader length
      right: 1.8 m
    - left: Greatest climb
      right: 9 m
  explanation: Even spacing lets the pilot climb by feel, and the manropes must fill the hand. A longer climb needs a combination rig.
  cardId: shp-ladder-steps
  citation: IMO A.1045(27)
- id: shp-q-towing-terms
  type: match
  stem: Match each towing term to its meaning.
  pairs:
    - left: Bridle
      right: Shares the load between two points
    - left: Messenger
      right: Hauls the towline across
    - left: In step
      right: On crests together
    - left: Girting
      right: Pulled over sideways
  explanation: A light line brings the messenger, which brings the towline. The bridle and the length then protect it from shock.
  cardId: shp-tow-bridle
  citation: Standard practice
- id: shp-q-lowest-spreader
  type: blank
  stem: Counting from the bottom of a pilot ladder, the lowest spreader is step number ____.
  answers:
    - 5
    - five
    - fifth
    - 5th
  explanation: That keeps it above the pilot boat's deck, where it is less likely to be caught. Above it there are at most eight steps between spreaders.
  cardId: shp-spreaders
  citation: IMO A.1045(27)
- id: shp-q-combination-height
  type: blank
  stem: A pilot ladder must be combined with an accommodation ladder when the climb is more than ____ metres.
  answers:
    - 9
    - nine
    - 9 m
    - 9m
    - 9 metres
    - 9 meters
  explanation: A longer vertical climb is too tiring, and a fall would be too far.
  cardId: shp-ladder-climb
  citation: SOLAS V/23
- id: shp-q-gangway-limit
  type: blank
  stem: Unless designed for more, an accommodation ladder may slope at up to ____ degrees.
  answers:
    - 55
    - fifty-five
    - fifty five
    - 55°
    - 55 degrees
  explanation: It has steps, so it can be steeper than a gangway, whose limit is 30°.
  cardId: shp-gangway-angle
  citation: MGN 533
