- id: buo-oral-green-can
  title: A lateral mark, outbound
  figure: buoy:port-hand-b/day
  questionText: You are leaving harbour and this buoy is ahead. Tell me what it is, which region you are in, its light, and what you do.
  markingPoints:
  - id: name
    text: Names it as a port-hand lateral mark
    citation: IALA R1001
    followUpText: What does its shape tell you?
    cardId: buo-port-hand-b
  - id: region
    text: Identifies Region B
    citation: IALA R1001
    followUpText: Where in the world would you find that shape in that colour?
    cardId: buo-regions-difference
  - id: light
    text: Gives a green light with any rhythm except (2+1)
    citation: IALA R1001
    followUpText: What could it show after dark?
    cardId: buo-port-hand-b
  - id: side
    text: Leaves it to starboard, because the yacht is outbound
    citation: IALA R1001
    isCritical: true
    followUpText: You are heading for sea. Which side of the yacht does it pass?
    cardId: buo-outbound-b
  unsafeActions:
  - id: wrong-side
    text: Leaves the buoy to port while outbound
    consequence: The yacht passes outside the channel and may ground.
    citation: IALA R1001
  referenceAnswer: It is a green can, so it is a port-hand mark in Region B. Its topmark, if fitted, is a green can, and its light is green with any rhythm except two plus one. I am going against the direction of buoyage, so I leave it to starboard, having checked it against the chart.
- id: buo-oral-junction
  title: A buoy at a junction
  figure: buoy:preferred-channel-to-starboard-a/day
  questionText: You are inbound and want the main channel. Identify this buoy, give me its region and its light, and tell me how you pass it.
  markingPoints:
  - id: name
    text: Names it as preferred channel to starboard
    citation: IALA R1001
    followUpText: Why does it have a band?
    cardId: buo-preferred-starboard-a
  - id: region
    text: Identifies Region A
    citation: IALA R1001
    followUpText: Which part of the system does this one belong to?
    cardId: buo-regions-difference
  - id: light
    text: Gives a red light flashing (2+1)
    citation: IALA R1001
    followUpText: How would you know it at night?
    cardId: buo-junction-rhythm
  - id: side
    text: Leaves it to port, taking the right-hand branch
    citation: IALA R1001
    isCritical: true
    followUpText: Which side of you will it be as you go past?
    cardId: buo-preferred-starboard-a
  unsafeActions:
  - id: wrong-branch
    text: Leaves it to starboard, believing that this is the main channel
    consequence: The yacht enters the secondary channel unplanned, where there may be too little water.
    citation: IALA R1001
  referenceAnswer: 'This is a preferred channel to starboard mark in Region A: a red can with one green band, and a red can topmark if fitted. It flashes red, two plus one. I treat it as a port-hand mark and leave it to port, which takes me into the main channel on the right.'
