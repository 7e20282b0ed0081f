- id: nav-oral-visual-fix
  title: Fixing by visual bearings
  questionText: You are on a coastal passage in daylight. Show me how you fix by visual bearings, and tell me what you do if the lines do not meet.
  markingPoints:
  - id: identify
    text: Chooses marks whose bearings cross at a good angle, about 60 degrees apart
    citation: Standard practice
    followUpText: Which marks do you pick?
    cardId: nav-choose-marks
  - id: order
    text: Takes the beam bearing last
    citation: Standard practice
    followUpText: Does the order matter?
    cardId: nav-choose-marks
  - id: correct
    text: Corrects the bearings to true
    citation: Standard practice
    followUpText: Do you plot just what you read?
    cardId: nav-compass-to-true
  - id: hat
    text: Assumes the position in the cocked hat that is nearest to danger
    citation: Standard practice
    isCritical: true
    followUpText: You get a small triangle, with rocks close by. Where are you?
    cardId: nav-cocked-hat
  - id: refix
    text: Takes the fix again if the cocked hat is large
    citation: Standard practice
    followUpText: And if the triangle is a mile across?
    cardId: nav-cocked-hat
  - id: check
    text: Cross-checks with depth or radar
    citation: MGN 379
    followUpText: How do you confirm it?
    cardId: nav-independent-check
  unsafeActions:
  - id: best-corner
    text: Chooses the position that best fits the planned track
    consequence: A real set towards the rocks goes unnoticed.
    citation: Standard practice
  referenceAnswer: I identify three charted marks about sixty degrees apart and take them quickly, the beam one last, noting the time and log. I correct them to true and plot them. With a small cocked hat I assume the corner nearest danger. With a large one I check the marks and compass error and fix again. I compare the depth and a radar range, then run the EP ahead.
- id: nav-oral-off-track
  title: Set off the track
  questionText: At night, a radar fix puts you a mile inshore of the track and the depth is less than you expected. What do you do?
  markingPoints:
  - id: safe
    text: Slows, stops or turns towards safe water
    citation: STCW A-VIII/2
    isCritical: true
    followUpText: The shoal is getting closer. What do you do with the yacht?
    cardId: nav-off-track
  - id: confirm
    text: Confirms the position by another method
    citation: MGN 379
    followUpText: Do you believe the one fix?
    cardId: nav-independent-check
  - id: master
    text: Calls the Master
    citation: STCW A-VIII/2
    isCritical: true
    followUpText: Who should hear about it?
    cardId: nav-off-track
  - id: cause
    text: Looks for the cause, such as stream, leeway, steering or compass
    citation: Standard practice
    followUpText: Why might it have happened?
    cardId: nav-off-track
  - id: return
    text: Returns to the track by a course that has been checked as safe
    citation: Standard practice
    followUpText: How do you get back?
    cardId: nav-off-track
  - id: interval
    text: Fixes more often
    citation: Bridge Procedures Guide
    followUpText: What changes for the rest of the watch?
    cardId: nav-fix-interval
  unsafeActions:
  - id: dismiss
    text: Dismisses the fix and the sounding and carries on
    consequence: Two separate warnings are ignored and the yacht runs aground.
    citation: Standard practice
  referenceAnswer: The fix and the depth agree, so I treat it as real. I look at the nearest danger, slow down or turn towards safe water, and call the Master. I confirm with bearings and more ranges. I compare the compasses and check the autopilot and stream. Then I steer a checked course back, allowing for the set, fix more often and log it.
