- id: buo-oral-night-approach
  title: A buoyed approach at night
  figure: diagram:buo-plan-channel
  questionText: Tonight you are to take the yacht along this channel in the direction shown. How do you prepare, and how do you make sure that you stay in it?
  markingPoints:
  - id: region
    text: Establishes the region and the direction of buoyage
    citation: IALA R1001
    followUpText: What must you know before red and green mean anything?
    cardId: buo-read-channel-plan
  - id: list
    text: Works through a list of the marks in order
    citation: Standard practice
    followUpText: How do you avoid missing one?
    cardId: buo-buoy-list
  - id: identify
    text: Confirms each light by colour, rhythm and period
    citation: Standard practice
    followUpText: How do you know that it is the buoy you want?
    cardId: buo-identify-at-night
  - id: independent
    text: Checks position by fixed marks, radar or depth as well as buoys
    citation: NP100
    isCritical: true
    followUpText: Are the buoys enough by themselves?
    cardId: buo-buoys-not-fixes
  - id: set
    text: Watches and allows for cross set
    citation: Standard practice
    followUpText: The stream runs across the channel. What does that change?
    cardId: buo-buoy-wake
  unsafeActions:
  - id: buoys-alone
    text: Steers from light to light with no other check
    consequence: A missed or drifted buoy leads the yacht across the bank.
    citation: NP100
  referenceAnswer: I confirm the region and direction of buoyage. These are Region B marks and the yacht is outbound, so red goes to port. From the corrected chart and warnings I list each buoy with its light, side, course and distance. I time each light and tick it off. I check the track by parallel index, fixed marks and the sounder, and allow for the set.
- id: buo-oral-wrong-side
  title: A buoy on the wrong side
  figure: buoy:port-hand-a/day
  questionText: You are inbound to an English port at ten knots. You suddenly see this buoy close abeam to starboard. What does it tell you, and what do you do?
  markingPoints:
  - id: recognise
    text: Recognises that the yacht may be outside the channel
    citation: Standard practice
    isCritical: true
    followUpText: Where should that buoy be?
    cardId: buo-wrong-side-action
  - id: stop
    text: Slows right down or stops
    citation: Standard practice
    isCritical: true
    followUpText: What about your speed?
    cardId: buo-wrong-side-action
  - id: master
    text: Calls the Master
    citation: STCW A-VIII/2
    followUpText: Who else is involved?
    cardId: buo-wrong-side-action
  - id: fix
    text: Fixes the position without relying on the buoys
    citation: NP100
    followUpText: How do you find out whether you or the buoy is wrong?
    cardId: buo-buoys-not-fixes
  - id: depth
    text: Checks the depth
    citation: Standard practice
    followUpText: What gives you the quickest warning of real trouble?
    cardId: buo-wrong-side-action
  - id: report
    text: Reports the buoy if it proves to be off station
    citation: NP100; SOLAS V/31
    followUpText: Your fix puts you in mid-channel. What then?
    cardId: buo-report-defect
  isSittingOnly: true
  unsafeActions:
  - id: carry-on
    text: Carries on at speed, assuming that the buoy has moved
    consequence: If the buoy is right, the yacht grounds at ten knots.
    citation: NP100
  referenceAnswer: A red can should be to port going in, so I may be outside the channel on its port side. I take the way off, call the Master and check the sounder. I fix by radar and fixed marks, then return through known deep water, watching for traffic. If the fix shows that the buoy is off station, I report it to VTS and log it.
