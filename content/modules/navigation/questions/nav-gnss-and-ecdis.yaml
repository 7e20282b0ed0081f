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
  explanation: "First find the water that you need: 3.0 m draught + 0.4 m squat + 1.6 m clearance = 5.0 m. The tide supplies 1.0 m of that, and ECDIS shows charted depths, so set 5.0 - 1.0 = 4.0 m. Adding the tide instead gives 6.0 m."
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
  explanation: Radar measures where the land really is from you, without using satellites. If the whole coast is shifted, the GNSS position or its datum is probably wrong, and spoofing may give no alarm. So fix by radar ranges. A gyro error would rotate the picture about the yacht instead.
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
  explanation: In track control the autopilot steers to follow the GNSS position, so a false position turns the yacht, perhaps towards the coast. Take that control away first and hold a safe compass heading. Changing to the second receiver seems quick, but it uses the same signals, as does AIS.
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
  explanation: Only a type-approved ECDIS, with official up-to-date charts and a backup, can replace paper. An unapproved plotter is just an aid, however new its charts are. Having two gives you a spare but does not make either approved, so she must carry corrected official paper charts.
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
  explanation: The look-ahead is set as a time, so turn the distance into minutes. At 15 knots a mile takes 60 / 15 = 4 minutes, and 1.5 miles takes 1.5 x 4 = 6 minutes. Ten minutes comes from dividing speed by distance, and would search 2.5 miles ahead.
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
  explanation: The automatic check searches only the cross-track corridor, using the safety settings that you entered, so a clean result does not prove a safe route. Inspect each leg yourself at compilation scale. One zoomed-out view is quicker, but ECDIS drops soundings and marks as you zoom out.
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
  explanation: HDOP describes the spread of the satellites in use, and a lower figure is better. The cliffs hide part of the sky, leaving a few satellites bunched together, whose position lines cross at poor angles. A rise to 8 is therefore a worse fix, and not a count of more satellites.
  cardId: nav-hdop
  citation: Standard practice
- id: nav-q-raster-alarm
  type: tf
  stem: In RCDS mode, ECDIS automatically warns of a charted rock ahead.
  answers:
    - 'false'
  explanation: In RCDS mode the chart is only a scanned picture, so the system cannot tell a rock from any other ink. It alarms only on lines and areas that you have added yourself. Automatic warnings of charted dangers need an ENC, which is a database of objects.
  cardId: nav-enc-raster
  citation: MGN 379
- id: nav-q-zoom-accuracy
  type: tf
  stem: Zooming out on an ENC can remove soundings and buoys from the screen.
  answers:
    - 'true'
  explanation: An ENC drops objects at smaller scales to keep the screen readable, unlike a paper chart, which always shows everything printed on it. An area can therefore look clear simply because you have zoomed out. Check the route, and navigate, at the chart's compilation scale.
  cardId: nav-compilation-scale
  citation: MGN 379
- id: nav-q-contour-default
  type: tf
  stem: If nobody sets the safety contour, ECDIS uses 30 m.
  answers:
    - 'true'
  explanation: The default safety contour is 30 m, and it takes no account of your draught. It may sound safely cautious, but it shades most yacht anchorages as unsafe and leaves you with no alarm at the depth that really matters. Enter your own value for each passage.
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
  explanation: Jamming drowns the signals, so you lose the position, while spoofing imitates them, so you get a false one. Multipath is accidental reflection. Of the two aids, RAIM is the receiver's own check for a faulty satellite, and EGNOS sends it corrections from outside.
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
  explanation: The two safety settings are easily confused. The safety contour gives an alarm before you cross into shoal water, but the safety depth only makes shallow soundings bold. The cross-track limit alarms when you stray from the leg, whatever the depth. CATZOC is chart information about the survey, and not a setting.
  cardId: nav-look-ahead
  citation: Standard practice
- id: nav-q-satellites-needed
  type: blank
  stem: To solve for position, height and its own clock error, a receiver needs at least ____ satellites.
  answers:
    - '4'
    - four
  explanation: "Each satellite gives one range, and there are four unknowns: latitude, longitude, height and the error of the receiver's clock. So it needs four satellites. Three would do only if its clock were perfect. Any more than four let it check for a faulty satellite."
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
  explanation: ECDIS needs position, heading and speed. Heading shows which way the yacht points, and with speed it lets the system keep a dead reckoning position going if the position input fails. Radar, AIS and the echo sounder are useful additions, but it can work without them.
  cardId: nav-ecdis-sensors
  citation: MSC.232(82)
