- id: nav-oral-ecdis-settings
  title: Setting up ECDIS
  questionText: You draw three and a half metres and are preparing the ECDIS for a coastal passage. What do you set and check before you sail?
  markingPoints:
  - id: updates
    text: Confirms that the ENCs for the route are up to date
    citation: SOLAS V/19
    followUpText: How do you know that the charts are fit to use?
    cardId: nav-paperless
  - id: contour
    text: Sets the safety contour from the yacht's draught plus a margin
    citation: MSC.232(82)
    isCritical: true
    followUpText: Which setting warns you of shoal water, and how do you choose it?
    cardId: nav-safety-contour
  - id: depth
    text: Sets the safety depth to highlight shallow soundings
    citation: MSC.232(82)
    followUpText: What does the other depth setting do?
    cardId: nav-safety-depth
  - id: ahead
    text: Sets the look-ahead or the cross-track limits
    citation: Standard practice
    followUpText: How much warning will it give you?
    cardId: nav-look-ahead
  - id: check
    text: Checks the whole route by eye, and not only with the automatic check
    citation: Bridge Procedures Guide
    isCritical: true
    followUpText: The automatic route check finds nothing. Are you satisfied?
    cardId: nav-route-check
  - id: sensors
    text: Checks the sensor inputs, such as position, heading and speed
    citation: MSC.232(82)
    followUpText: What is feeding it?
    cardId: nav-ecdis-sensors
  unsafeActions:
  - id: alarms-off
    text: Disables the alarms or lowers the contour to silence them
    consequence: Nothing warns the watch as the yacht runs into shoal water.
    citation: MGN 379
  referenceAnswer: I confirm that the ENCs are official, licensed and updated on both units. I work out the safety contour and safety depth from draught, squat, clearance and tide, and see which contour it actually uses. I set cross-track limits, the look-ahead and the display layers. I run the route check, then inspect every leg at compilation scale with CATZOC on. Last, I verify the sensors and the alarm sound.
- id: nav-oral-gnss-spoofed
  title: A position that cannot be right
  questionText: You are five miles off the coast at night, in track control. The ECDIS suddenly shows you inland, doing forty knots. What is happening, and what do you do?
  markingPoints:
  - id: recognise
    text: Suspects spoofing or another GNSS fault
    citation: MGN 379
    followUpText: What could cause that?
    cardId: nav-spoofing
  - id: steer
    text: Takes the yacht out of track control, for example into hand steering
    citation: MGN 379
    isCritical: true
    followUpText: What is the autopilot doing meanwhile?
    cardId: nav-false-position-action
  - id: master
    text: Calls the Master
    citation: STCW A-VIII/2
    followUpText: Who do you want on the bridge?
    cardId: nav-false-position-action
  - id: fix
    text: Fixes by radar or visual bearings
    citation: MGN 379
    isCritical: true
    followUpText: How do you navigate now?
    cardId: nav-false-position-action
  - id: others
    text: Recognises that other equipment, such as AIS or GMDSS, has the false position too
    citation: MGN 379
    followUpText: What else uses that position?
    cardId: nav-false-position-action
  unsafeActions:
  - id: follow
    text: Leaves the autopilot following the GNSS position
    consequence: The yacht is steered off her real track, possibly ashore.
    citation: MGN 379
  referenceAnswer: The GNSS position is false, probably spoofed. I go to hand steering on the gyro or magnetic compass, call the Master and slow down if necessary. I fix by radar ranges and visual bearings, check the depth and put the ECDIS in DR mode. I distrust AIS, update the GMDSS position by hand, log it and report it to the coast station.
