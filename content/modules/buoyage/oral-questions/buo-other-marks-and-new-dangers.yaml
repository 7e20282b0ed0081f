- id: buo-oral-isolated-danger
  title: A black and red buoy
  figure: buoy:isolated-danger/day
  questionText: Tell me what this is, what it means, its light, and how you would pass it.
  markingPoints:
  - id: name
    text: Identifies an isolated danger mark
    citation: IALA R1001
    isCritical: true
    followUpText: What do you make of the topmark?
    cardId: buo-isolated-day
  - id: meaning
    text: Says that it is on or above a danger with navigable water all round
    citation: IALA R1001
    followUpText: What is the water like around it and under it?
    cardId: buo-isolated-day
  - id: light
    text: Gives white, group flashing two
    citation: IALA R1001
    followUpText: What does it show at night?
    cardId: buo-isolated-night
  - id: clear
    text: Passes well clear of it
    citation: Standard practice
    isCritical: true
    followUpText: How close would you go?
    cardId: buo-isolated-day
  unsafeActions:
  - id: pass-close
    text: Treats it as safe water and passes close alongside
    consequence: The yacht may strike the rock or wreck beneath the mark.
    citation: IALA R1001
  referenceAnswer: 'It is an isolated danger mark: black with a red band and two black spheres, the same in both regions. It flashes white in groups of two. It is on or above a danger of limited size with navigable water all round. I check the extent on the chart and pass well clear on either side.'
- id: buo-oral-emergency-wreck
  title: An uncharted light
  figure: buoy:emergency-wreck/night
  questionText: You see this fine on the bow at two miles. There is nothing on the chart. What is it, what does it look like by day, and what do you do?
  markingPoints:
  - id: name
    text: Identifies an emergency wreck marking buoy
    citation: IALA R1001
    isCritical: true
    followUpText: What uses those colours?
    cardId: buo-wreck-night
  - id: day
    text: Describes blue and yellow vertical stripes
    citation: IALA R1001
    followUpText: How is it painted?
    cardId: buo-wreck-day
  - id: topmark
    text: Describes an upright yellow cross
    citation: IALA R1001
    followUpText: What would be on top of it?
    cardId: buo-wreck-day
  - id: clear
    text: Alters or slows to keep well clear
    citation: IALA R1001
    isCritical: true
    followUpText: What do you do with the yacht?
    cardId: buo-wreck-day
  - id: warnings
    text: Checks the navigational warnings
    citation: NP100
    followUpText: Where could you learn more about it?
    cardId: buo-wreck-day
  - id: master
    text: Calls the Master
    citation: STCW A-VIII/2
    followUpText: Do you keep this to yourself?
    cardId: buo-wreck-day
  unsafeActions:
  - id: hold-on
    text: Holds on because the chart shows deep water
    consequence: The wreck is too new to be charted, and the yacht may hit it.
    citation: IALA R1001
  referenceAnswer: Alternating blue and yellow is an emergency wreck marking buoy. By day it has blue and yellow vertical stripes and an upright yellow cross. It shows no safe side, so I slow down, alter to keep well clear and call the Master. I check NAVTEX and local warnings, look for racon D and AIS, and plot the danger.
- id: buo-oral-fairway-buoy
  title: A striped buoy at landfall
  figure: buoy:safe-water/day
  questionText: You are approaching a port and sight this buoy. What is it, which lights might it show, and how do you pass it?
  markingPoints:
  - id: name
    text: Identifies a safe water mark
    citation: IALA R1001
    followUpText: What do those stripes tell you?
    cardId: buo-safe-water-day
  - id: meaning
    text: Says that it has navigable water all round
    citation: IALA R1001
    followUpText: What does it say about the water near it?
    cardId: buo-safe-water-day
  - id: light
    text: Gives at least two of isophase, occulting, one long flash every ten seconds and Morse A
    citation: IALA R1001
    followUpText: What are the choices for its light?
    cardId: buo-safe-water-night
  - id: side
    text: Leaves it to port to keep to the starboard side of the fairway
    citation: IALA R1001; Rule 9(a)
    followUpText: A ship is coming out. Which side of the buoy do you take?
    cardId: buo-safe-water-side
  isSittingOnly: true
  referenceAnswer: 'It is a safe water mark, with red and white vertical stripes and one red sphere. It has navigable water all round and here marks the start of the fairway. The light is white: isophase, occulting, a long flash every ten seconds or Morse A. I leave it to port and watch for converging traffic.'
