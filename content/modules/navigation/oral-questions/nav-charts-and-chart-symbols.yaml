- id: nav-oral-new-chart
  title: Checking an unfamiliar chart
  questionText: I hand you a paper chart of an island that you have never visited. What do you check before you navigate on it?
  markingPoints:
  - id: corrected
    text: Checks that the chart is corrected up to date
    citation: NP294
    isCritical: true
    followUpText: How do you know that it is still valid?
    cardId: nav-chart-up-to-date
  - id: edition
    text: Checks that it is the current edition
    citation: NP294
    followUpText: Every notice has been applied. Could it still be out of date?
    cardId: nav-cumulative-list
  - id: scale
    text: Checks that it is the largest suitable scale
    citation: NP100
    followUpText: There are three charts of the area. Why this one?
    cardId: nav-chart-scale
  - id: units
    text: Checks the units of depth
    citation: NP5011
    followUpText: It says six in the anchorage. Six what?
    cardId: nav-vertical-datums
  - id: datum
    text: Checks the horizontal datum against WGS 84
    citation: NP100
    followUpText: Can you plot your GPS position straight onto it?
    cardId: nav-horizontal-datum
  - id: survey
    text: Checks the source diagram or zones of confidence
    citation: NP100
    followUpText: How far do you trust the soundings?
    cardId: nav-source-diagram
  referenceAnswer: I check that it is the current edition, corrected to the latest notice, and the largest scale for the job. In the title block I read the depth units, the vertical datums and the horizontal datum, with any shift for satellite positions. I read the cautions, then look at the source diagram or zones of confidence to decide how much margin I need.
- id: nav-oral-chart-symbols
  title: Four chart symbols
  figure: diagram:nav-symbols-unlabelled
  questionText: Tell me what each of these four chart symbols means, and where you would look up one that you did not know.
  markingPoints:
  - id: awash
    text: Identifies A as a rock awash at chart datum
    citation: NP5011
    followUpText: What do the four dots add to the cross?
    cardId: nav-rock-awash
  - id: wreck
    text: Identifies B as a dangerous wreck of unknown depth
    citation: NP5011
    followUpText: Would you pass over B?
    cardId: nav-dangerous-wreck
  - id: dries
    text: Identifies C as a drying height of 1.8 m above chart datum
    citation: NP5011
    followUpText: Why is there a line under that figure?
    cardId: nav-drying-height
  - id: cable
    text: Identifies D as a submarine cable
    citation: NP5011
    followUpText: Would you anchor near D?
    cardId: nav-cable-symbol
  - id: book
    text: Names NP5011
    citation: NP5011
    followUpText: Which book is the key?
    cardId: nav-symbols-book
  unsafeActions:
  - id: drying-as-depth
    text: Reads the drying height as a depth of water
    consequence: The yacht has 3.6 m less water than expected and grounds.
    citation: NP5011
  referenceAnswer: A is a rock awash at chart datum. B is a wreck of unknown depth that is dangerous to surface navigation. C is a drying height, one point eight metres above chart datum. D is a submarine cable, so I would not anchor near it. I look up anything else in NP5011.
