- id: nav-oral-correct-chart
  title: Correcting a chart
  questionText: The weekly notices have arrived and one affects your paper chart. Take me through making the correction. What would be different if it were a temporary notice?
  markingPoints:
  - id: previous
    text: Checks that the previous update has been applied
    citation: NP294
    followUpText: What do you look at before you pick up the pen?
    cardId: nav-previous-update
  - id: ink
    text: Makes the correction in magenta or violet ink
    citation: NP294
    followUpText: What do you draw it with?
    cardId: nav-permanent-correction
  - id: delete
    text: Rules through deletions without erasing
    citation: NP294
    followUpText: How do you remove the old detail?
    cardId: nav-permanent-correction
  - id: record
    text: Records the notice number in the chart's margin
    citation: NP294
    followUpText: How will the next officer know that it is done?
    cardId: nav-chart-up-to-date
  - id: pencil
    text: Uses pencil for a temporary notice
    citation: NP294
    followUpText: And if the number has a T after it?
    cardId: nav-temporary-notices
  isSittingOnly: true
  referenceAnswer: I check that the previous update quoted in the notice is in the margin. I plot the position, insert the NP5011 symbol in magenta ink and rule through anything deleted. I check it, then write the year and number in the bottom left margin and in the correction log. A temporary or preliminary notice goes on in pencil and is rubbed out when cancelled.
- id: nav-oral-publications
  title: Publications for a new coast
  questionText: You are going to a coast that is new to you. Which publications do you take off the shelf, and what does each give you?
  markingPoints:
  - id: pilot
    text: Uses the Sailing Directions for information about the coast
    citation: NP100
    followUpText: Where do you read about the coast itself?
    cardId: nav-sailing-directions
  - id: lights
    text: Uses the List of Lights for details of lights
    citation: NP100
    followUpText: You will arrive at night. What helps with that?
    cardId: nav-list-of-lights
  - id: tides
    text: Uses the tide tables or tidal stream atlas
    citation: SOLAS V/27
    followUpText: How do you know how much water there will be?
    cardId: nav-carriage-rule
  - id: radio
    text: Uses Radio Signals Volume 6 for pilots, VTS and ports
    citation: NP286
    followUpText: How do you know whom to call?
    cardId: nav-radio-volume-six
  - id: current
    text: Confirms that all are corrected from Notices to Mariners
    citation: NP100
    followUpText: Can you trust a book printed three years ago?
    cardId: nav-weekly-notices
  referenceAnswer: I select charts from the catalogue. The Sailing Directions give dangers, anchorages, weather and local rules, and the List of Lights gives each light in full. Tide tables and atlases give heights and streams. Radio Signals Volume 6 covers pilots and VTS, and Volume 3 the safety broadcasts. I check that all are current editions, corrected from the weekly notices, and read the warnings in force.
