- id: met-oral-storm-signs
  title: Signs of a tropical storm
  questionText: You are in the tropical Atlantic in September and your communications have failed. What would warn you of a tropical revolving storm?
  markingPoints:
  - id: pressure
    text: Gives pressure 3 hPa below the mean as a warning, or 5 hPa as the point to act
    citation: NP100
    isCritical: true
    followUpText: Which instrument matters most, and what figure would worry you?
    cardId: met-storm-pressure
  - id: correct
    text: Corrects the reading for diurnal variation before comparing
    citation: NP100
    followUpText: Can you compare the reading just as it stands?
    cardId: met-diurnal-variation
  - id: swell
    text: Names a long swell from the direction of the centre
    citation: NP100
    followUpText: What might the sea tell you?
    cardId: met-storm-swell
  - id: sky
    text: Names cirrus cloud spreading ahead of the storm
    citation: NP100
    followUpText: What would you see overhead?
    cardId: met-storm-sky
  - id: wind
    text: Names a marked change in the trade wind
    citation: NP100
    followUpText: Anything else that you log each hour?
    cardId: met-storm-sky
  referenceAnswer: I correct the barometer for index error, height and diurnal variation and compare it with the mean in the sailing directions. Three hectopascals below is a warning, and five means a storm probably within two hundred miles. I also look for a long swell, bands of cirrus followed by heavier cloud and squalls, and a change in the trade wind. I would call the Master at the first of these.
- id: met-oral-storm-north
  title: A veering wind near a hurricane
  questionText: You are stopped in the North Atlantic near a hurricane. The barometer is falling and the wind is rising and veering. Where is the centre, where are you, and what should the yacht do?
  markingPoints:
  - id: centre
    text: Facing the wind, places the centre on the right and a little behind, between 90 and 135 degrees
    citation: NP100
    followUpText: How do you get a bearing of it?
    cardId: met-storm-centre
  - id: side
    text: Identifies the dangerous semicircle
    citation: NP100
    isCritical: true
    followUpText: What does the wind shift tell you?
    cardId: met-storm-wind-shift
  - id: action
    text: Puts the wind on the starboard bow
    citation: NP100
    isCritical: true
    followUpText: How do you choose your heading?
    cardId: met-north-dangerous-action
  - id: follow
    text: Alters to starboard as the wind veers
    citation: NP100
    followUpText: Do you hold that course?
    cardId: met-north-dangerous-action
  - id: master
    text: Calls the Master
    citation: STCW A-VIII/2
    followUpText: Who makes this decision?
    cardId: met-storm-report
  - id: report
    text: Sends a danger message
    citation: SOLAS V/31; SOLAS V/32
    followUpText: What do you owe to other vessels?
    cardId: met-storm-report
  isSittingOnly: true
  unsafeActions:
  - id: run
    text: Runs before the wind
    consequence: The yacht is carried into the path of the hurricane.
    citation: NP100
  referenceAnswer: I call the Master. Facing the wind, the centre is a hundred to a hundred and twenty-five degrees on my right. A veering wind puts us in the right-hand semicircle, the dangerous one here. We put the wind ten to forty-five degrees on the starboard bow, make best speed and alter to starboard as it veers. We secure for heavy weather and send a danger message.
- id: met-oral-storm-south
  title: A cyclone in the South Pacific
  figure: diagram:met-storm-positions
  questionText: This cyclone is near Fiji and you are yacht C. Which semicircle are you in, how would you confirm it, and what is the avoiding action?
  markingPoints:
  - id: side
    text: Says that yacht C is in the dangerous semicircle
    citation: NP100
    isCritical: true
    followUpText: Which half is the worse one down there?
    cardId: met-dangerous-semicircle
  - id: confirm
    text: Confirms it by a backing wind
    citation: NP100
    followUpText: What would your own observations show?
    cardId: met-storm-wind-shift
  - id: action
    text: Puts the wind on the port bow
    citation: NP100
    isCritical: true
    followUpText: Where do you want the wind?
    cardId: met-south-storm-action
  - id: speed
    text: Makes the best speed that is safe
    citation: NP100
    followUpText: What about the engines?
    cardId: met-south-storm-action
  - id: follow
    text: Alters to port as the wind backs
    citation: NP100
    followUpText: What do you do as the wind shifts?
    cardId: met-south-storm-action
  unsafeActions:
  - id: northern-rule
    text: Applies the northern rule and runs with the wind on the starboard quarter
    consequence: The yacht heads towards the path and the centre.
    citation: NP100
  referenceAnswer: I am left of the path, and in the southern hemisphere that is the dangerous semicircle. Stopped, I would see the wind back and the barometer fall. With the Master called, we put the wind on the port bow, make best speed and alter to port as it backs, until the barometer is rising and we are well clear.
