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
  explanation: 1,500 × 0.06 is 90 m there and back, so the depth is 45 m. Forgetting to halve gives 90 m.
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
  explanation: The water is 3.0 + 8.5 = 11.5 m deep. Chart datum is 2.0 m below the surface, so the charted depth is 9.5 m. Adding the tide gives the false 13.5 m.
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
  explanation: A trace at exactly twice the depth is sound that has made the trip twice. The shallower reading is also the safe one to assume.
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
  explanation: You move at 12 knots through water that is moving the other way at 2. A headwind would lower both readings, and this type of log cannot track the bottom.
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
  explanation: 'Divide speed by radius: 12 ÷ 0.4 is about 30° a minute. Multiplying gives about 5°, which would run far wide.'
  cardId: brm-rate-of-turn
  citation: Standard practice
- id: brm-ais-disagrees
  type: mcq
  stem: AIS gives a ship's CPA as 1.2 miles, but her compass bearing is steady and the range is closing. What do you conclude?
  options:
    - Risk of collision exists and the Rules apply
    - She will pass clear, as AIS uses satellite data
    - The compass is in error and should be checked
    - The CPA is about half the AIS figure, so is safe
  answers:
    - Risk of collision exists and the Rules apply
  explanation: A steady bearing with a closing range is your own direct evidence. AIS depends on her sensors and may be wrong.
  cardId: brm-ais-limits
  citation: MGN 324
- id: brm-owner-wants-privacy
  type: mcq
  stem: The owner of a 650 GT commercial yacht wants the AIS off during a coastal passage to avoid photographers. What do you do?
  options:
    - Leave it on and refer the request to the Master
    - Switch it off and record the reason in the log
    - Switch it off but keep the LRIT transmitting
    - Leave it on but enter another vessel's name
  answers:
    - Leave it on and refer the request to the Master
  explanation: It may be turned off only when the Master judges that it threatens safety or security. Logging does not make privacy a valid reason, and LRIT is invisible to other vessels.
  cardId: brm-ais-switch-off
  citation: MGN 324
- id: brm-alarm-flood
  type: mcq
  stem: The ECDIS, AIS, radar and DSC radio all alarm within seconds. What is the likeliest common cause?
  options:
    - Loss of the GNSS position
    - Loss of the echo sounder signal
    - A fouled speed log sensor
    - A new NAVTEX message
  answers:
    - Loss of the GNSS position
  explanation: All four take their position from GNSS. The radio has no use for depth or log speed. Check the steering and look-out, then fix by other means.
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
  explanation: The warning affects the route, so act on it now. A drifting object will not wait for a printed notice, and it carries no AIS.
  cardId: brm-navtex-on-watch
  citation: Bridge Procedures Guide
- id: brm-lrit-for-traffic
  type: tf
  stem: LRIT lets you see other ships that are beyond AIS range.
  answers:
    - 'false'
  explanation: LRIT reports go by satellite to authorities only. It is a tracking system and gives the watchkeeper no picture of traffic.
  cardId: brm-lrit-purpose
  citation: SOLAS V/19-1
- id: brm-class-b-lag
  type: tf
  stem: A fast tender with Class B AIS may be well away from the position shown on your display.
  answers:
    - 'true'
  explanation: At 30 knots she covers a quarter of a mile in the 30 seconds between typical reports.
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
  explanation: Each step adds to the one before. The Yacht Code may ask for an item earlier or accept an alternative.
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
  explanation: Static data is set once, dynamic data comes from sensors, and voyage data is only right if someone updates it.
  cardId: brm-ais-data
  citation: MGN 324
- id: brm-radar-speed-input
  type: blank
  stem: For collision avoidance, feed the radar with speed through the ____.
  answers:
    - water
  explanation: Water speed gives vectors that show each vessel's heading and aspect, which are what the Rules work on.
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
  explanation: The true speed changes a little with temperature and salinity, which gives a small error in depth.
  cardId: brm-sounder-principle
  citation: Standard practice
- id: brm-ais-status-manual
  type: tf
  stem: After weighing anchor, you must change the AIS navigational status yourself.
  answers:
    - 'true'
  explanation: Position and speed update from sensors, but status is a manual entry. Left unchanged, it tells other vessels that you are still at anchor.
  cardId: brm-ais-data
  citation: MGN 324
