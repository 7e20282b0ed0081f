- id: buo-oral-west-cardinal
  title: A cardinal mark by day
  figure: buoy:west-cardinal/day
  questionText: You are steering south and this is right ahead. What is it, what light does it show, and what is your action?
  markingPoints:
  - id: name
    text: Identifies a west cardinal
    citation: IALA R1001
    isCritical: true
    followUpText: Look at the topmark. What does it tell you?
    cardId: buo-west-day
  - id: light
    text: Gives nine quick or very quick white flashes
    citation: IALA R1001
    followUpText: How would you recognise it in the dark?
    cardId: buo-west-night
  - id: danger
    text: States that safe water is west of it, or the danger east
    citation: IALA R1001
    followUpText: Where is the hazard?
    cardId: buo-cardinal-danger-side
  - id: turn
    text: Alters to starboard, leaving it to port
    citation: IALA R1001
    isCritical: true
    followUpText: On your heading, which way does the wheel go?
    cardId: buo-west-day
  isSittingOnly: true
  unsafeActions:
  - id: pass-east
    text: Alters to port and passes east of the mark
    consequence: The yacht runs onto the danger that it guards.
    citation: IALA R1001
  referenceAnswer: 'It is a west cardinal: two black cones point to point, yellow with a black band. It shows nine white flashes, quick every fifteen seconds or very quick every ten. The danger is to the east, so I pass west. Heading south, I check the chart and the traffic, alter to starboard and leave it to port.'
- id: buo-oral-south-cardinal-night
  title: A white light ahead
  figure: buoy:south-cardinal/night
  questionText: You are steering east at night and see this right ahead. Identify it, describe it by day, and tell me what you do.
  markingPoints:
  - id: name
    text: Identifies a south cardinal
    citation: IALA R1001
    isCritical: true
    followUpText: Count it for me. What does that make it?
    cardId: buo-south-night
  - id: topmark
    text: Describes two black cones pointing down
    citation: IALA R1001
    followUpText: What is on top of it?
    cardId: buo-south-day
  - id: colours
    text: Describes yellow over black
    citation: IALA R1001
    followUpText: How is it painted?
    cardId: buo-cones-point-to-black
  - id: turn
    text: Alters to starboard to pass south of it
    citation: IALA R1001
    isCritical: true
    followUpText: Which way do you turn, and why?
    cardId: buo-cardinal-danger-side
  unsafeActions:
  - id: pass-north
    text: Alters to port and passes north of the mark
    consequence: The yacht heads into the danger at night.
    citation: IALA R1001
  referenceAnswer: Six quick white flashes and a long flash make it a south cardinal. By day it is a pillar or spar, yellow over black, with two black cones pointing down. I confirm it on the chart, alter to starboard and pass south of it, leaving it to port.
- id: buo-oral-cardinal-wrong-side
  title: An unexpected cardinal
  figure: buoy:north-cardinal/day
  questionText: You are steering north at twelve knots. A rain shower clears and you see this half a mile right ahead. You were not expecting it. What do you do?
  markingPoints:
  - id: name
    text: Identifies a north cardinal
    citation: IALA R1001
    followUpText: What is the mark?
    cardId: buo-north-day
  - id: side
    text: Recognises that the yacht is on the danger side
    citation: IALA R1001
    isCritical: true
    followUpText: Where are you in relation to what it marks?
    cardId: buo-cardinal-danger-side
  - id: stop
    text: Takes all way off
    citation: Standard practice
    isCritical: true
    followUpText: What do you do with the engines?
    cardId: buo-cardinal-wrong-side
  - id: master
    text: Calls the Master
    citation: STCW A-VIII/2
    followUpText: Who needs to know?
    cardId: buo-cardinal-wrong-side
  - id: fix
    text: Fixes the position before moving
    citation: Standard practice
    followUpText: How do you decide which way is out?
    cardId: buo-cardinal-wrong-side
  - id: depth
    text: Checks the depth
    citation: Standard practice
    followUpText: How do you know how close the danger is beneath you?
    cardId: buo-cardinal-wrong-side
  isSittingOnly: true
  unsafeActions:
  - id: run-on
    text: Keeps going to reach the north side of the buoy
    consequence: The danger lies south of the buoy, and the yacht may strike it at speed.
    citation: IALA R1001
  referenceAnswer: It is a north cardinal and I am south of it, so the danger may be between us or close around me. I stop the yacht, call the Master, go to hand steering and check the sounder. I fix by radar and visual bearings and find the danger on the chart. The safest way out is usually back along my own track.
