- id: nav-oral-plan-passage
  title: Planning a passage
  questionText: The Master asks you to plan tomorrow's passage from Antibes to Palma. How do you go about it?
  markingPoints:
  - id: appraisal
    text: Starts with an appraisal, gathering information such as charts, publications and weather
    citation: IMO A.893(21)
    followUpText: What do you do before you draw a line?
    cardId: nav-appraisal
  - id: berth
    text: Plans from berth to berth
    citation: SOLAS V/34; IMO A.893(21)
    followUpText: Where does your plan begin and end?
    cardId: nav-berth-to-berth
  - id: dangers
    text: Identifies the dangers or no-go areas that the track must clear
    citation: Bridge Procedures Guide
    isCritical: true
    followUpText: What decides where the track goes?
    cardId: nav-no-go-areas
  - id: approval
    text: Gets the Master's approval
    citation: SOLAS V/34; SOLAS V/34-1
    followUpText: It is finished. Can you sail on it?
    cardId: nav-plan-approval
  - id: execution
    text: Updates it for the actual departure time and conditions
    citation: IMO A.893(21)
    followUpText: Sailing slips by six hours. What changes?
    cardId: nav-four-stages
  - id: monitoring
    text: Monitors progress against the plan
    citation: IMO A.893(21)
    followUpText: What use is the plan once you are at sea?
    cardId: nav-four-stages
  referenceAnswer: I follow appraisal, planning, execution and monitoring. I gather the yacht's details, corrected charts, publications, warnings and the forecast, especially for the Gulf of Lion. I plan berth to berth, marking no-go areas, tracks, margins, abort points and refuges. The Master approves it and the team is briefed. I update it for the actual departure, then monitor it by independent fixes.
- id: nav-oral-narrow-entrance
  title: Planning a narrow entrance
  figure: diagram:nav-plan-unlabelled
  questionText: This is your approach to a shallow, narrow harbour. Apart from the track, what do you want on the plan, and why?
  markingPoints:
  - id: ukc
    text: Works out the under-keel clearance for the time of entry
    citation: IMO A.893(21)
    isCritical: true
    followUpText: How do you know that she will float?
    cardId: nav-under-keel-clearance
  - id: wheel-over
    text: Marks the wheel-over point before the waypoint
    citation: Bridge Procedures Guide
    followUpText: How do you make that turn accurately?
    cardId: nav-wheel-over
  - id: abort
    text: Marks an abort point before the yacht is committed
    citation: Bridge Procedures Guide
    followUpText: The berth may not be clear. When must you know?
    cardId: nav-abort-point
  - id: contingency
    text: Chooses a contingency anchorage or waiting area
    citation: Bridge Procedures Guide
    followUpText: Where do you go if you cannot enter?
    cardId: nav-contingency-anchorage
  - id: limits
    text: Sets clearing lines or parallel indexes for the no-go areas
    citation: Bridge Procedures Guide
    followUpText: How will you see at a glance that you are safe?
    cardId: nav-clearing-bearing
  isSittingOnly: true
  unsafeActions:
  - id: no-ukc
    text: Enters without checking the depth for the time of arrival
    consequence: The yacht grounds in a channel where she cannot turn.
    citation: IMO A.893(21)
  referenceAnswer: I work out the under-keel clearance with tide and squat, and the times between which it is enough. I guard the no-go areas with clearing bearings and parallel indexes, and mark the wheel-over point. I put an abort point where there is still room to turn, and choose a contingency anchorage. I add speeds, reporting points and where to call the Master and clear the anchors.
