- id: nav-q-contour-steps
  type: mcq
  stem: You enter a safety contour of 7 m. The ENC has contours at 2, 5, 10 and 20 m. Which becomes the safety contour?
  options:
  - 10 m
  - 5 m
  - 7 m
  - 30 m
  answers:
  - 10 m
  explanation: ECDIS cannot draw a contour that is not in the data, so it takes the next deeper one. The 5 m contour is nearer, but it would show unsafe water as safe.
  cardId: nav-safety-contour
  citation: MSC.232(82)
- id: nav-q-display-safety-depth
  type: mcq
  stem: From the way the soundings are shown, which safety depth could be set on this display?
  options:
  - 3 m
  - 6 m
  - 10 m
  - 15 m
  answers:
  - 6 m
  explanation: Soundings of 3, 4 and 5.5 m are bold, while 7 m and deeper are grey. So the setting lies between 5.5 and 7 m. The bold line at 10 m is the safety contour, a separate setting.
  cardId: nav-safety-depth
  citation: MSC.232(82)
  figure: diagram:nav-ecdis-unlabelled
- id: nav-q-safety-depth-sum
  type: mcq
  stem: Draught is 3.0 m, squat 0.4 m and the required clearance 1.6 m. You can count on 1.0 m of tide. What safety depth do you set?
  options:
  - 5.0 m
  - 6.0 m
  - 4.0 m
  - 3.6 m
  answers:
  - 4.0 m
  explanation: You need 5.0 m of water. The tide supplies 1.0 m, so the charted depth must be more than 4.0 m. Adding the tide instead gives 6.0 m.
  cardId: nav-safety-depth
  citation: MSC.232(82)
- id: nav-q-overlay-shifted
  type: mcq
  stem: The whole radar coastline lies half a mile east of the charted coast, with no rotation and no alarm. What do you do?
  options:
  - Retune the radar until the two agree
  - Switch off the overlay and follow the GNSS
  - Apply a correction to the gyro heading
  - Fix by radar ranges and distrust the GNSS
  answers:
  - Fix by radar ranges and distrust the GNSS
  explanation: Radar measures where the land really is from you. A bodily shift points to a false position or a datum error, while a heading error would rotate the picture.
  cardId: nav-radar-overlay
  citation: MGN 379
- id: nav-q-spoof-first-action
  type: mcq
  stem: In track control near a coast, the ECDIS position starts sliding sideways and the yacht begins to turn. What comes first?
  options:
  - Go to hand steering and hold a safe compass heading
  - Restart the ECDIS and wait for a fix
  - Change over to the second GPS receiver
  - Check your position against AIS targets
  answers:
  - Go to hand steering and hold a safe compass heading
  explanation: The autopilot is chasing a false position, so take that control away from it. A second receiver and AIS rely on the same signals.
  cardId: nav-false-position-action
  citation: MGN 379
- id: nav-q-plotter-status
  type: mcq
  stem: A yacht has two unapproved plotters with new commercial charts. What meets her chart carriage requirement?
  options:
  - The two plotters, as one is a backup
  - Corrected official paper charts
  - Either plotter, if updated weekly
  - A tablet with the same charts as a spare
  answers:
  - Corrected official paper charts
  explanation: Only a type-approved ECDIS with official charts can replace paper. Duplicating or updating an unapproved system does not change its status.
  cardId: nav-paperless
  citation: SOLAS V/19
- id: nav-q-look-ahead-distance
  type: mcq
  stem: At 15 knots you want a mile and a half of warning of charted dangers. What look-ahead time do you set?
  options:
  - 3 minutes
  - 10 minutes
  - 6 minutes
  - 15 minutes
  answers:
  - 6 minutes
  explanation: At 15 knots you cover a mile in 4 minutes, so 1.5 miles takes 6. Three minutes would give only half that distance.
  cardId: nav-look-ahead
  citation: Standard practice
- id: nav-q-route-check-clear
  type: mcq
  stem: The automatic route check reports no dangers. What should you do next?
  options:
  - View the whole route on one zoomed-out screen
  - Select the base display and save the route
  - Narrow the cross-track limits and sail
  - Inspect every leg at compilation scale
  answers:
  - Inspect every leg at compilation scale
  explanation: The check depends on your settings and covers only the corridor. Zooming out hides the detail that you need to see, and so does the base display.
  cardId: nav-route-check
  citation: Bridge Procedures Guide
- id: nav-q-hdop-rises
  type: mcq
  stem: Under high cliffs, HDOP rises from 1 to 8. What has happened?
  options:
  - Fewer, bunched satellites are giving a poorer fix
  - More satellites are giving a better fix
  - The receiver has changed its chart datum
  - Differential corrections have come in
  answers:
  - Fewer, bunched satellites are giving a poorer fix
  explanation: The cliffs hide part of the sky, so the remaining position lines cross at poor angles. A higher figure always means less precision.
  cardId: nav-hdop
  citation: Standard practice
- id: nav-q-raster-alarm
  type: tf
  stem: In RCDS mode, ECDIS automatically warns of a charted rock ahead.
  answers:
  - 'false'
  explanation: A raster chart is an image, and the system cannot tell a rock from any other ink. It alarms only on lines and areas that you have added.
  cardId: nav-enc-raster
  citation: MGN 379
- id: nav-q-zoom-accuracy
  type: tf
  stem: Zooming out on an ENC can remove soundings and buoys from the screen.
  answers:
  - 'true'
  explanation: Objects are dropped at smaller scales to reduce clutter. An area can look clear simply because you are viewing it at the wrong scale.
  cardId: nav-compilation-scale
  citation: MGN 379
- id: nav-q-contour-default
  type: tf
  stem: If nobody sets the safety contour, ECDIS uses 30 m.
  answers:
  - 'true'
  explanation: That default shades most yacht anchorages as unsafe and hides the line that really matters, so enter a value for your own draught.
  cardId: nav-safety-contour
  citation: MSC.232(82)
- id: nav-q-gnss-terms
  type: match
  stem: Match each satellite navigation term to its meaning.
  pairs:
  - left: Multipath
    right: Reflected signals
  - left: Jamming
    right: Signals drowned out
  - left: Spoofing
    right: Counterfeit signals
  - left: RAIM
    right: Receiver's integrity check
  - left: EGNOS
    right: Corrections by satellite
  explanation: The first three degrade the position. RAIM can warn of a faulty satellite and EGNOS reduces normal errors, but neither is a sure defence against spoofing.
  cardId: nav-raim
  citation: Standard practice
- id: nav-q-ecdis-settings
  type: match
  stem: Match each ECDIS feature to what it does.
  pairs:
  - left: Safety contour
    right: Alarms before shoal water
  - left: Safety depth
    right: Makes shallow soundings bold
  - left: Cross-track limit
    right: Alarms when off the leg
  - left: CATZOC
    right: Shows survey quality
  explanation: The first three are values that you must set for the passage. CATZOC is part of the chart, and tells you how much margin to put into them.
  cardId: nav-look-ahead
  citation: Standard practice
- id: nav-q-satellites-needed
  type: blank
  stem: To solve for position, height and its own clock error, a receiver needs at least ____ satellites.
  answers:
  - '4'
  - four
  explanation: There are four unknowns, so it needs four ranges. Any more allow it to check for a faulty satellite.
  cardId: nav-gnss-satellites
  citation: Standard practice
- id: nav-q-third-sensor
  type: blank
  stem: The three essential inputs to ECDIS are position, speed and ____.
  answers:
  - heading
  - gyro
  - gyro heading
  - compass
  - compass heading
  - true heading
  - gyro compass
  - gyrocompass
  explanation: With heading and speed it can keep a DR going when the position input fails. Radar and AIS are optional extras.
  cardId: nav-ecdis-sensors
  citation: MSC.232(82)
