- id: shp-ladder-climb
  front: For what climb is a pilot ladder used on its own?
  back: 1.5 m to 9 m above the water
  detail: Above 9 m it is combined with an accommodation ladder.
  citation: SOLAS V/23
- id: shp-ladder-position
  figure: diagram:shp-make-a-lee
  front: Where do you rig the pilot ladder on this yacht?
  back: At A, amidships on the lee side
  detail: Every step must rest against the hull, clear of discharges.
  citation: SOLAS V/23
- id: shp-spreaders
  front: Where are the spreaders on a pilot ladder?
  back: The fifth step from the bottom, then at most every ninth
  detail: They are at least 1.8 m long and stop it twisting.
  citation: IMO A.1045(27)
- id: shp-ladder-steps
  front: How far apart are the steps of a pilot ladder?
  back: 310 to 350 mm
  detail: They are level, non-slip and unpainted. Manropes are 28 to 32 mm thick.
  citation: IMO A.1045(27)
- id: shp-ladder-securing
  front: How is a pilot ladder secured?
  back: By its side ropes, to strong points on deck
  detail: Never to the guardrail, and never by a step.
  citation: SOLAS V/23
- id: shp-ladder-equipment
  front: What must be ready at the pilot ladder?
  back: A lifebuoy with a self-igniting light, and a heaving line
  detail: Manropes are rigged if the pilot asks for them.
  citation: SOLAS V/23
- id: shp-ladder-officer
  front: Who attends the pilot's transfer?
  back: A responsible officer, in contact with the bridge
  detail: The officer checks the rigging and arranges an escort to the bridge.
  citation: SOLAS V/23
- id: shp-gangway-angle
  front: What are the steepest normal angles for a gangway and an accommodation ladder?
  back: 30° and 55°
  detail: They may be steeper only if designed for it.
  citation: MGN 533
- id: shp-safe-access
  front: What does a gangway need besides being secured?
  back: Rails, lighting, a lifebuoy and a net where someone could fall
  detail: Check it as the tide changes.
  citation: MGN 533
- id: shp-tug-fast
  front: What must a tug know before she pulls on your bitts?
  back: Their safe working load
  detail: Once she is fast, clear the area. Let go only when the line is slack.
  citation: COSWP
- id: shp-girting
  front: What is girting?
  back: A tug being pulled over by a towline on her beam
  detail: Warn her before you use your engines or turn.
  citation: MGN 199
- id: shp-tow-length
  front: How should an emergency tow be set up in a swell?
  back: Long and heavy, with both vessels in step
  detail: In step means on crests at the same time. Take up the strain slowly.
  citation: Standard practice
- id: shp-tow-bridle
  front: How do you make an emergency tow fast on your yacht?
  back: With a bridle to two strong points
  detail: Haul it across with a messenger, protect it from chafe and have a way to release it quickly.
  citation: Standard practice
