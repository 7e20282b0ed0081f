- id: brm-oral-steering-test
  title: Testing the steering gear
  isSittingOnly: true
  questionText: You sail in an hour. Tell me exactly how you test the steering gear.
  markingPoints:
    - id: window
      text: Tests within 12 hours before departure
      citation: SOLAS V/26
      followUpText: Would yesterday morning's test do?
      cardId: brm-steering-test-window
    - id: clear
      text: Checks that the rudders are clear first
      citation: Standard practice
      followUpText: What do you do before anything moves?
      cardId: brm-engine-test-precautions
    - id: movement
      text: Moves the rudder fully both ways
      citation: SOLAS V/26
      isCritical: true
      followUpText: How far do you move it?
      cardId: brm-steering-test-indicator
    - id: indicator
      text: Has the real rudder angle compared with the indicator
      citation: SOLAS V/26
      followUpText: Why should you believe the dial on the bridge?
      cardId: brm-steering-test-indicator
    - id: backups
      text: Tests a back-up, such as the second pump, auxiliary gear or emergency power
      citation: SOLAS V/26
      followUpText: What about the parts that you only need when something fails?
      cardId: brm-steering-test-backups
    - id: log
      text: Logs the test
      citation: Bridge Procedures Guide
      followUpText: How could you show an inspector that it was done?
      cardId: brm-departure-report
  unsafeActions:
    - id: sails-with-fault
      text: Sails with a steering defect unreported
      consequence: The Master manoeuvres in confined water with gear that may fail.
      citation: SOLAS V/26
  referenceAnswer: It must be within 12 hours of departure. I check that the rudders are clear and put someone in the steering flat, proving communications. I run hard over to hard over on each pump and from each control position, timing it against 28 seconds from 35 to 30 degrees. We compare the indicators with the real angle and look for leaks. I test the auxiliary gear, emergency power and alarms, log it and report to the Master.
- id: brm-oral-ready-for-sea
  title: Making the yacht ready
  questionText: The steering has been tested. What else do you do before you tell the Master that the yacht is ready for sea?
  markingPoints:
    - id: plan
      text: Has an approved, up-to-date passage plan
      citation: SOLAS V/34
      followUpText: What do you need to know about the voyage?
      cardId: brm-departure-information
    - id: bridge
      text: Tests the bridge equipment by checklist
      citation: Bridge Procedures Guide
      followUpText: What about the wheelhouse?
      cardId: brm-bridge-gear-test
    - id: engines
      text: Tests the engines ahead and astern
      citation: Standard practice
      followUpText: How do you know that she will respond to the levers?
      cardId: brm-engine-test-precautions
    - id: doors
      text: Confirms that shell doors and other openings are closed
      citation: Yacht Code
      isCritical: true
      followUpText: The beach club was in use an hour ago. Any concern?
      cardId: brm-shell-door-check
    - id: stability
      text: Checks that the loading or stability is safe for sea
      citation: Yacht Code
      followUpText: You bunkered this morning. What follows from that?
      cardId: brm-departure-stability
    - id: count
      text: Counts all persons on board
      citation: Standard practice
      followUpText: What would a rescue centre ask you first?
      cardId: brm-head-count
  unsafeActions:
    - id: door-open
      text: Sails with a shell door open or unchecked
      consequence: The first swell floods the garage and the yacht may capsize.
      citation: Yacht Code
  referenceAnswer: I follow the checklist. The plan is approved, with fresh weather, tides and warnings. I test the bridge equipment, lights, whistle and radios, then engines and thrusters from each station with the water clear. Shell doors, hatches and watertight doors are seen closed and loose gear is lashed. I read the draughts and check stability, count everyone, clear the anchors, get the port's permission, log it all and report any defects.
