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
  explanation: The ladder goes on the lee side, where the hull shelters the boat, and amidships, where every step rests against flat plating. The sea is on the starboard bow, so that means A. C is on the lee side too, but the ladder would swing clear under the flare and bring the boat near your bow.
  cardId: shp-ladder-position
  citation: SOLAS V/23
- id: shp-q-tied-to-rail
  type: mcq
  stem: The pilot boat is two minutes away. You find the ladder hitched to the guardrail. What do you do?
  options:
    - Delay the boarding and secure it to deck strong points
    - Have two strong deckhands hold it while the pilot climbs
    - Add a second lashing to the same guardrail
    - Shackle a step to a deck eye to back up the rail
  answers:
    - Delay the boarding and secure it to deck strong points
  explanation: A pilot ladder is secured by its side ropes to strong points on deck, because a guardrail is not built for that load. Tell the bridge and make the boat wait while you rig it properly. A second lashing does not help, since it is the rail itself that may give way.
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
  explanation: 'The battens are spreaders. They are much wider than the steps and lie against the hull, so the ladder cannot turn over and throw the pilot against the side. They are not there to hold it off: every step is meant to rest firmly against the hull.'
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
  explanation: The great danger is that the pilot falls into the water. A lifebuoy with a self-igniting light supports him and marks the place, and a heaving line lets you reach him. A safety net belongs under a gangway, where it would not obstruct a boat, and mechanical pilot hoists are banned.
  cardId: shp-ladder-equipment
  citation: SOLAS V/23
- id: shp-q-who-attends
  type: mcq
  stem: The Master has the con. Who should be at the ladder as the pilot boards?
  options:
    - An officer with a radio to the bridge
    - Any deckhand who is wearing a lifejacket
    - The bosun who rigged it, using hand signals
    - The pilot boat's crew, who take charge of it
  answers:
    - An officer with a radio to the bridge
  explanation: SOLAS requires a responsible officer at the ladder, in contact with the bridge. The officer checks the rigging and can stop the transfer or raise the alarm at once, because the Master may not see the ladder. A deckhand can help, but does not replace the officer.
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
  explanation: 'A gangway may normally slope at no more than 30°. The height difference is its length times the sine of that angle: 5 x 0.5 = 2.5 m. Check that the tide will not exceed this. About 4.1 m comes from using 55°, which is the limit for an accommodation ladder.'
  cardId: shp-gangway-angle
  citation: MGN 533
- id: shp-q-tug-abeam
  type: mcq
  stem: A small tug is fast aft with her line leading out on her beam. Why must you not go ahead without warning her?
  options:
    - You could drag her sideways and capsize her
    - Your wash could push her on to your quarter
    - Her line could go slack and foul your rudder
    - She could lose steerage way and drift astern
  answers:
    - You could drag her sideways and capsize her
  explanation: A tug can take a great pull along her length, but a pull on her beam heels her over. If you go ahead, you drag her sideways, and she can capsize before she can turn or release the line. This is girting. The danger is to her crew, so always warn her first.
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
  explanation: A long, heavy tow sags into the water, and that curve acts as a spring. A line that lifts clear has no spring left, so slow down and lengthen it until both vessels are in step. Shortening feels like better control, but passes every shock straight to the line and fittings.
  cardId: shp-tow-length
  citation: Standard practice
- id: shp-q-strong-tug
  type: mcq
  stem: A tug of 40 tonnes bollard pull is making fast to bitts with a safe working load of 12 tonnes. What is needed?
  options:
    - Tell her the limit so that she restricts her pull
    - Nothing, as bitts have a large safety factor
    - Put the eye on the capstan, which is stronger
    - Add more turns on the bitts to spread the load
  answers:
    - Tell her the limit so that she restricts her pull
  explanation: The tug can pull more than three times what the bitts are rated for, and her master cannot know that unless you say so. She can then limit her power. A safety factor covers wear and shock and is not spare strength, so a full pull could tear the bitts out of the deck.
  cardId: shp-tug-fast
  citation: COSWP
- id: shp-q-painted-steps
  type: tf
  stem: Wooden pilot ladder steps should be painted to protect them from the weather.
  answers:
    - "false"
  explanation: Paint hides cracks in the wood, so you could pass a step that is about to break, and it also makes the step slippery. Wooden steps must therefore be left unpainted. Protect the ladder from the weather by stowing it dry and covered instead.
  cardId: shp-ladder-steps
  citation: IMO A.1045(27)
- id: shp-q-access-at-night
  type: tf
  stem: The yacht must keep her gangway lit and safe at night even when only crew are using it.
  answers:
    - "true"
  explanation: The duty to provide safe access covers everyone who boards, at any hour, so the gangway stays secured, fenced and lit. Crew may know it well, but that does not protect them. Most falls happen at night, to people coming back from a run ashore.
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
  explanation: Picture the pilot climbing. A manrope must fit the hand, so it is 28 to 32 mm thick, while the steps are a comfortable pace apart at 310 to 350 mm. A spreader needs 1.8 m to stop the ladder twisting. Beyond a 9 m climb, an accommodation ladder is added.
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
  explanation: 'The bridle and messenger are both ropes: the messenger only hauls the towline across, while the bridle stays and shares its load. In step describes a well-adjusted tow, with both vessels rising together so that the line does not snatch. Girting is the accident in which a towline capsizes a tug.'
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
  explanation: 'The lowest spreader is the fifth step from the bottom. That is low enough to stop the foot of the ladder twisting, but leaves ordinary steps where the pilot boat comes alongside. Do not confuse it with nine: above this one, spreaders come at least at every ninth step.'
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
  explanation: A pilot ladder alone is used for a climb of 1.5 m to 9 m above the water. A longer vertical climb is too tiring, and a fall would be too far, so above 9 m an accommodation ladder covers the upper part. Measure from the water, and not from the pilot boat's deck.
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
  explanation: An accommodation ladder has steps like a staircase, so it can be used safely at up to 55°. The tempting figure of 30° is for a gangway, which is a ramp and becomes slippery at a much smaller slope. Either may be steeper only if designed for it.
  cardId: shp-gangway-angle
  citation: MGN 533
