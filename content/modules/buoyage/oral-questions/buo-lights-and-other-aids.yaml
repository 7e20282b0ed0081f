- id: buo-oral-light-description
  title: Reading a charted light
  questionText: The chart shows a light as flashing three, fifteen seconds, thirty-six small m, eighteen capital M. Explain that, and tell me what decides when you will first see it.
  markingPoints:
  - id: period
    text: Explains a group of three white flashes repeating every fifteen seconds
    citation: NP5011
    followUpText: What exactly would you see and time?
    cardId: buo-light-period
  - id: elevation
    text: Gives an elevation of 36 metres above MHWS
    citation: NP5011
    followUpText: Thirty-six what, measured from where?
    cardId: buo-light-elevation
  - id: nominal
    text: Explains 18 miles as nominal range, in ten miles of visibility
    citation: Admiralty List of Lights
    followUpText: What does the last figure assume?
    cardId: buo-nominal-range
  - id: luminous
    text: Says that the actual visibility sets the luminous range
    citation: Admiralty List of Lights
    followUpText: Would it be the same every night?
    cardId: buo-sighting-range
  - id: geographical
    text: Says that elevation and height of eye set the geographical range
    citation: Standard practice
    followUpText: Would you see it as soon from the tender?
    cardId: buo-dipping-formula
  referenceAnswer: It is a white light giving three flashes every fifteen seconds. Its elevation is thirty-six metres above mean high water springs. Its nominal range is eighteen miles, which assumes ten miles of visibility. I will see it at the smaller of the luminous range, for tonight's visibility, and the geographical range, for its elevation and my height of eye.
- id: buo-oral-leading-lights
  title: Leading lights open
  figure: diagram:buo-leading-lights-open
  questionText: You are entering on a leading line and this is what you see. What does it tell you, what do you do, and how do you then stay on the line?
  markingPoints:
  - id: front
    text: Knows that the lower light is the front one
    citation: Standard practice
    followUpText: Which of the two is nearer to you?
    cardId: buo-leading-lights
  - id: side
    text: States that the yacht is to starboard of the line
    citation: Standard practice
    followUpText: Where are you in relation to the line?
    cardId: buo-leading-lights
  - id: turn
    text: Alters to port until the lights are in line
    citation: Standard practice
    isCritical: true
    followUpText: Which way do you turn?
    cardId: buo-leading-lights
  - id: set
    text: Steers an allowance for stream or wind to hold them in line
    citation: Standard practice
    followUpText: They keep opening the same way. What now?
    cardId: buo-leading-lights
  unsafeActions:
  - id: turn-away
    text: Alters to starboard, towards the upper light
    consequence: The yacht moves further off the line and out of the channel.
    citation: NP5011
  referenceAnswer: The lower light is the front one. It is open to the left, so I am to starboard of the line. I alter to port until the two are in line, checking the depth. Then I steer whatever heading keeps them in line, allowing for the stream and wind, and turn off at the planned point.
