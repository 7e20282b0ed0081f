- id: brm-echo-time-sum
  type: mcq
  stem: An echo returns 0.06 seconds after the pulse. About how far below the transducer is the seabed?
  options:
    - 45 m
    - 90 m
    - 20 m
    - 180 m
  answers:
    - 45 m
  explanation: The sounder times a pulse that travels down to the seabed and back, at about 1,500 metres a second. The whole path is 1,500 x 0.06 = 90 m. The depth is half of that, 45 m. If you chose 90 m, you counted the return journey as well.
  cardId: brm-sounder-principle
  citation: Standard practice
- id: brm-charted-depth-sum
  type: mcq
  figure: diagram:brm-sounder-depths
  stem: A is 3.0 m, the sounder shows B as 8.5 m, and C is 2.0 m. What depth should the chart show?
  options:
    - 9.5 m
    - 13.5 m
    - 7.5 m
    - 11.5 m
  answers:
    - 9.5 m
  explanation: 'First find the depth from the surface: draught 3.0 + sounding 8.5 = 11.5 m. Charted depths are measured from chart datum, which is now 2.0 m below the surface, so 11.5 - 2.0 = 9.5 m. Adding the tide, to get 13.5 m, counts that water twice.'
  cardId: brm-sounding-to-chart
  citation: Standard practice
- id: brm-two-bottom-traces
  type: mcq
  stem: Over hard sand the sounder shows a strong trace at 12 m and a weaker one at 24 m. What is the likely depth?
  options:
    - 12 m, and the other is a double echo
    - 24 m, and the other is a shoal of fish
    - 18 m, the mean of the two traces
    - 24 m, and the other is air bubbles
  answers:
    - 12 m, and the other is a double echo
  explanation: A hard seabed reflects sound so well that the pulse can bounce back down and make the trip again. That gives a weaker trace at exactly twice the depth, here 24 m. Fish would be unlikely to give the stronger trace at exactly half. Believe the shallower reading until you prove it false.
  cardId: brm-sounder-errors
  citation: Standard practice
- id: brm-log-and-gnss-differ
  type: mcq
  stem: On a steady course, a correct electromagnetic log shows 12 knots and the GNSS shows 10. What explains it?
  options:
    - About 2 knots of current against you
    - About 2 knots of current with you
    - A headwind slowing you through the water
    - The log tracking the seabed in shoal water
  answers:
    - About 2 knots of current against you
  explanation: 'This log measures speed through the water, and GNSS measures speed over the ground. The difference is the movement of the water itself: 12 - 10 = 2 knots, against you because the ground speed is lower. A headwind slows you through the water, so it would lower both readings together.'
  cardId: brm-log-types
  citation: MGN 379
- id: brm-turn-rate-sum
  type: mcq
  stem: You plan a turn of radius 0.4 mile at 12 knots. About what rate of turn do you hold?
  options:
    - 30° a minute
    - 5° a minute
    - 12° a minute
    - 48° a minute
  answers:
    - 30° a minute
  explanation: The rate of turn in degrees a minute is roughly the speed in knots divided by the radius in miles. Here 12 / 0.4 = 30° a minute. A tighter turn must need a faster swing. Multiplying instead gives about 5°, which would carry you far outside the planned curve.
  cardId: brm-rate-of-turn
  citation: Standard practice
- id: brm-ais-disagrees
  type: mcq
  stem: AIS gives a ship's CPA as 1.2 miles, but her compass bearing is steady and the range is closing. What do you conclude?
  options:
    - Risk of collision exists and the Rules apply
    - She will pass clear, as AIS uses satellite data
    - There is no risk unless she confirms it by VHF
    - The CPA is about half the AIS figure, so is safe
  answers:
    - Risk of collision exists and the Rules apply
  explanation: Under the Rules, a steady compass bearing with a closing range means risk of collision. That is your own direct observation. The AIS figure is calculated from data that her sensors send, which may be wrong even though it comes from satellites. Act on the bearing.
  cardId: brm-ais-limits
  citation: MGN 324
- id: brm-owner-wants-privacy
  type: mcq
  stem: The owner of a 650 GT commercial yacht wants the AIS off during a coastal passage to avoid photographers. What do you do?
  options:
    - Leave it on and refer the request to the Master
    - Switch it off and record the reason in the log
    - Switch it off but keep the LRIT transmitting
    - Set it to receive only until clear of the coast
  answers:
    - Leave it on and refer the request to the Master
  explanation: AIS stays on so that other vessels can detect and identify you. Only the Master may switch it off, and only when it threatens safety or security. Privacy is not such a reason, and a log entry does not make it one. LRIT is no substitute, because other vessels cannot see it.
  cardId: brm-ais-switch-off
  citation: MGN 324
- id: brm-alarm-flood
  type: mcq
  stem: The ECDIS, AIS, radar and DSC radio all alarm within seconds. What is the likeliest common cause?
  options:
    - Loss of the GNSS position
    - Loss of the echo sounder signal
    - A fouled speed log sensor
    - Loss of the gyro heading
  answers:
    - Loss of the GNSS position
  explanation: When many alarms sound together, look for the one sensor that feeds them all. These four all take their position from GNSS. A gyro failure would alarm the first three, but the radio needs no heading, speed or depth. Check the look-out and steering first, then fix by other means.
  cardId: brm-alarm-handling
  citation: Bridge Procedures Guide
- id: brm-unrecognised-warning
  type: mcq
  stem: NAVTEX reports a drifting container near a position that you will reach in the next officer's watch. What do you do?
  options:
    - Plot it, tell the Master and hand it over
    - File it, as the next officer reads the messages
    - Wait for it to appear in Notices to Mariners
    - Watch for its symbol on the AIS display
  answers:
    - Plot it, tell the Master and hand it over
  explanation: The officer who receives a warning acts on it, because a filed message may never be read. Plotting shows how close the danger lies, the Master can change the route, and the handover warns your relief. A drifting container carries no AIS, and will not wait for Notices to Mariners.
  cardId: brm-navtex-on-watch
  citation: Bridge Procedures Guide
- id: brm-lrit-for-traffic
  type: tf
  stem: LRIT lets you see other ships that are beyond AIS range.
  answers:
    - 'false'
  explanation: LRIT sends your identity, position and time by satellite to the flag State's data centre, normally every six hours. It lets authorities track vessels, and shows nothing on your bridge. Do not confuse it with AIS, which passes directly between vessels by VHF and so has a limited range.
  cardId: brm-lrit-purpose
  citation: SOLAS V/19-1
- id: brm-class-b-lag
  type: tf
  stem: A fast tender with Class B AIS may be well away from the position shown on your display.
  answers:
    - 'true'
  explanation: An AIS symbol is based on the last report received, and Class B commonly reports only every 30 seconds. At 30 knots a tender covers half a mile a minute, so a quarter of a mile between reports. She may also have turned. Follow her by eye and radar.
  cardId: brm-ais-limits
  citation: MGN 324
- id: brm-match-carriage
  type: match
  stem: Match each tonnage to equipment that SOLAS first requires there.
  pairs:
    - left: 150 GT
      right: Signalling lamp
    - left: 300 GT
      right: 9 GHz radar
    - left: 500 GT
      right: Gyro compass
    - left: 3000 GT
      right: Voyage data recorder
  explanation: The SOLAS list grows with tonnage, and each step keeps everything below it. The lamp comes first, at 150 GT. Radar arrives at 300 GT, with the sounder, log and AIS, but the gyro waits until 500 GT. The voyage data recorder comes with the second radar at 3000 GT.
  cardId: brm-carriage-thresholds
  citation: SOLAS V/19
- id: brm-match-ais-data
  type: match
  stem: Match each AIS item to its kind of data.
  pairs:
    - left: Call sign
      right: Static
    - left: Course over the ground
      right: Dynamic
    - left: Destination
      right: Voyage
  explanation: Ask how often the item changes. A call sign is set once, at installation, so it is static. Course changes constantly and comes from a sensor, so it is dynamic. The destination changes with each trip and is typed in, so voyage data is right only if you update it.
  cardId: brm-ais-data
  citation: MGN 324
- id: brm-radar-speed-input
  type: blank
  stem: For collision avoidance, feed the radar with speed through the ____.
  answers:
    - water
  explanation: The Rules depend on which way each vessel is pointing. With speed through the water, the radar's true vectors show the other vessel's heading and aspect. Ground speed from GNSS includes the current, so it shows her track instead, and a crossing vessel may look like a head-on one.
  cardId: brm-log-types
  citation: MGN 379
- id: brm-sound-speed
  type: blank
  stem: An echo sounder assumes that sound travels through sea water at about ____ metres a second.
  answers:
    - "1500"
    - 1,500
    - fifteen hundred
    - 1500 m/s
    - one thousand five hundred
  explanation: A sounder measures only time. It turns that into depth by assuming 1,500 metres a second, then halving the distance because the pulse goes down and back. The true speed changes a little with temperature and salinity, which causes a small error in the reading.
  cardId: brm-sounder-principle
  citation: Standard practice
- id: brm-ais-status-manual
  type: tf
  stem: After weighing anchor, you must change the AIS navigational status yourself.
  answers:
    - 'true'
  explanation: Position, course and speed update themselves from sensors, but no sensor tells the AIS that the anchor is up. Navigational status is entered by hand. If you forget it, other vessels see you described as at anchor while you are under way, and may misjudge what you will do.
  cardId: brm-ais-data
  citation: MGN 324
