- id: nav-oral-set-up-radar
  title: Setting up the radar
  questionText: The radar is switched off and you sail in half an hour. Set it up for me, without using the automatic settings.
  markingPoints:
  - id: scanner
    text: Checks that the scanner is clear of people before starting it
    citation: Standard practice
    isCritical: true
    followUpText: What comes before you touch the switch?
    cardId: nav-scanner-clear
  - id: gain
    text: Sets the gain to give a light speckle
    citation: Standard practice
    followUpText: How do you know when the gain is right?
    cardId: nav-radar-gain
  - id: tune
    text: Tunes for the strongest echoes
    citation: Standard practice
    followUpText: What else decides whether weak echoes show?
    cardId: nav-radar-gain
  - id: clutter
    text: Uses the least clutter control needed
    citation: MGN 379
    followUpText: There is a mess in the middle of the screen. What now?
    cardId: nav-sea-clutter
  - id: inputs
    text: Checks the heading and speed inputs
    citation: MGN 379
    followUpText: What does the radar take from other instruments?
    cardId: nav-arpa-input-error
  - id: performance
    text: Checks the performance monitor
    citation: MGN 379
    followUpText: How do you prove that it is working properly?
    cardId: nav-radar-performance
  unsafeActions:
  - id: person-aloft
    text: Starts the scanner without checking aloft
    consequence: A person on the mast may be struck or exposed to radiation.
    citation: COSWP
  referenceAnswer: I check that nobody is aloft and the scanner is clear. With gain and clutter down, I transmit, set the brilliance and choose a medium range. I raise the gain to a light speckle and tune for the best echoes. On my working range I add just enough clutter control. I check the heading line, compass and speed inputs, choose the display mode and run the performance monitor.
- id: nav-oral-arpa-limits
  title: Using ARPA safely
  questionText: You are using ARPA in traffic with a strong tide running. How do you have it set, and what could make its information misleading?
  markingPoints:
  - id: sea
    text: Uses sea stabilisation, with speed through the water
    citation: MGN 379
    followUpText: Which speed do you feed it, and why?
    cardId: nav-stabilisation
  - id: vectors
    text: Uses relative vectors to judge risk of collision
    citation: MGN 379
    followUpText: Which vectors show you whether she is a danger?
    cardId: nav-arpa-vectors
  - id: delay
    text: Allows up to three minutes after acquisition or an alteration
    citation: MSC.192(79)
    followUpText: How soon do you believe the figures?
    cardId: nav-arpa-delay
  - id: inputs
    text: Knows that heading or speed errors corrupt true vectors
    citation: MGN 379
    followUpText: What if the log is wrong?
    cardId: nav-arpa-input-error
  - id: swap
    text: Names target swap or lost targets
    citation: MGN 379
    followUpText: Two echoes pass close together. What can happen?
    cardId: nav-target-swap
  unsafeActions:
  - id: small-cpa
    text: Accepts a very small CPA as safe without checking bearings
    consequence: The tracking error may be larger than the passing distance.
    citation: MGN 379
  referenceAnswer: I use sea stabilisation, with speed through the water, so that true vectors show aspect. Relative vectors show me the risk. The data needs up to three minutes to settle after acquisition or any alteration. Wrong heading or speed inputs spoil the true vectors, and targets can be swapped or lost in clutter. So I keep a good margin and check with compass bearings.
- id: nav-oral-parallel-index
  title: Parallel indexing
  figure: diagram:nav-index-unlabelled
  questionText: You planned to pass this headland using the dashed line. Explain how that line is set up, what the picture tells you now, and what you do.
  markingPoints:
  - id: target
    text: Uses a fixed feature that shows clearly on radar
    citation: MGN 379
    followUpText: What makes a good reference?
    cardId: nav-set-index-line
  - id: line
    text: Sets the line parallel to the track at the planned passing distance
    citation: MGN 379
    followUpText: Where does the line come from?
    cardId: nav-set-index-line
  - id: read
    text: Reads that the yacht is to starboard of the track, further from the headland than planned
    citation: MGN 379
    isCritical: true
    followUpText: Which side of the track are you?
    cardId: nav-parallel-index
  - id: alter
    text: Alters to port to regain the track
    citation: MGN 379
    isCritical: true
    followUpText: What do you do about it?
    cardId: nav-parallel-index
  - id: fix
    text: Continues to fix the position
    citation: MGN 379
    followUpText: Does this replace anything else that you do?
    cardId: nav-set-index-line
  isSittingOnly: true
  unsafeActions:
  - id: wrong-way
    text: Alters further to starboard
    consequence: The yacht moves further from the checked track.
    citation: MGN 379
  referenceAnswer: I choose a steep, charted feature and measure its distance from the track. On a north-up, relative motion display, with the compass error checked, I set a line parallel to the track at that distance. Here the echo is outside the line, so I am to starboard of the track. I check for traffic and come to port until it is back on the line, and I keep fixing.
