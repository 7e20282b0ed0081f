- id: com-oral-radio-tests
  title: Routine radio tests
  questionText: You are the GMDSS operator on board. What tests do you carry out, and how often?
  referenceAnswer: Daily I run the internal DSC tests, check the reserve battery on load, and check the printers and position input. Weekly I make a live DSC test call to a coast station. Monthly I self-test the EPIRB and SART, try the survival craft radios off channel sixteen, and inspect the aerials and batteries. Each result goes in the radio log.
  markingPoints:
    - id: internal
      text: Runs the internal DSC test daily
      citation: GMDSS log book
      followUpText: What do you do with the sets each morning?
      cardId: com-daily-tests
    - id: battery
      text: Checks the reserve battery daily
      citation: GMDSS log book
      followUpText: How do you know that they would work in a blackout?
      cardId: com-daily-tests
    - id: live
      text: Makes a live DSC test call weekly
      citation: GMDSS log book
      followUpText: How do you prove that a signal leaves the aerial?
      cardId: com-weekly-test
    - id: survival
      text: Gives a monthly test for survival equipment, such as the EPIRB or SART
      citation: GMDSS log book
      followUpText: What about the equipment you would take to the raft?
      cardId: com-monthly-tests
    - id: log
      text: Records the tests in the radio log
      citation: SOLAS IV/17
      followUpText: How would a surveyor know?
      cardId: com-radio-log
  unsafeActions:
    - id: distress-button
      text: Tests by sending a distress alert
      consequence: A false alert launches a rescue and may mask a real one.
      citation: Radio Regulations
- id: com-oral-set-up-navtex
  title: Setting up for warnings
  questionText: You sail tomorrow from Gibraltar for Antigua. How do you make sure that you receive safety information all the way, and what do you do with it?
  referenceAnswer: I look up the stations in the List of Radio Signals and select those along the route on 518 kilohertz. Subjects A, B, D and L cannot be rejected, and I add forecasts. For the ocean I set the satellite receiver for the NAVAREAs we will cross. I read and plot each warning, tell the Master of any that affect us and hand them over.
  isSittingOnly: true
  markingPoints:
    - id: stations
      text: Selects the NAVTEX stations for the route
      citation: Standard practice
      followUpText: What do you set on the coastal receiver?
      cardId: com-navtex-stations
    - id: subjects
      text: Knows that warnings and rescue messages cannot be rejected
      citation: NAVTEX Manual
      followUpText: Which messages will you get whatever you choose?
      cardId: com-navtex-subjects
    - id: satellite
      text: Sets satellite reception for the NAVAREAs
      citation: SOLAS IV/7
      followUpText: What happens a thousand miles out?
      cardId: com-ocean-warnings
    - id: act
      text: Plots warnings that affect the route
      citation: Standard practice
      followUpText: One mentions a derelict near your track. What then?
      cardId: com-acting-on-warning
    - id: master
      text: Tells the Master of a warning that affects the passage
      citation: Standard practice
      followUpText: It may mean changing the route. Is that your decision?
      cardId: com-acting-on-warning
- id: com-oral-sighting-a-derelict
  title: A danger to navigation
  questionText: You pass an abandoned, unlit hull drifting in a shipping route. You are sure that nobody is aboard. What must be done?
  referenceAnswer: I note its position and the time and call the Master, who must send a danger message under SOLAS chapter five. It goes to ships nearby and to the coastal authority, with a DSC safety announcement and a Securite call. It says what the object is, where it is and when it was seen, in UTC. I record it in the deck and radio logs.
  markingPoints:
    - id: duty
      text: States that a danger message is required
      citation: SOLAS V/31
      followUpText: Is reporting it a courtesy or something more?
      cardId: com-danger-message
    - id: recipients
      text: Warns ships nearby
      citation: SOLAS V/31
      followUpText: Who is at risk from it tonight?
      cardId: com-danger-message
    - id: shore
      text: Informs the authorities ashore
      citation: SOLAS V/31
      followUpText: How will ships that arrive tomorrow hear of it?
      cardId: com-danger-message
    - id: signal
      text: Uses the safety signal Securite
      citation: Radio Regulations
      followUpText: How does your call begin?
      cardId: com-securite-meaning
    - id: content
      text: Gives the derelict's position in the message
      citation: SOLAS V/31
      followUpText: What goes in the message?
      cardId: com-danger-message
    - id: log
      text: Logs the message
      citation: SOLAS IV/17
      followUpText: What record is kept?
      cardId: com-radio-log
