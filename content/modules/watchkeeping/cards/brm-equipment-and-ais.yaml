- id: brm-carriage-thresholds
  front: From what tonnage does SOLAS require radar, an echo sounder, a log and AIS?
  back: 300 GT
  detail: The signalling lamp comes at 150 GT, the gyro at 500 GT and the second radar at 3000 GT. The Yacht Code varies the list.
  citation: SOLAS V/19
- id: brm-sounder-principle
  front: How does an echo sounder work out depth?
  back: Speed of sound times echo time, divided by two
  detail: Sound travels at about 1,500 m a second in sea water.
  citation: Standard practice
- id: brm-sounding-to-chart
  figure: diagram:brm-sounder-depths
  front: The sounder shows B. How do you get a depth to compare with the chart?
  back: Add the draught (A) and subtract the height of tide (C)
  detail: Always know whether the display reads from keel, transducer or waterline.
  citation: Standard practice
- id: brm-sounder-errors
  front: Why does an echo sounder often lose the bottom when you go astern?
  back: Air bubbles under the transducer block the sound
  detail: A double echo shows twice the true depth. Fish or layers can give a false bottom.
  citation: Standard practice
- id: brm-log-types
  front: Which speed does an electromagnetic log measure?
  back: Speed through the water
  detail: GNSS and a bottom-tracking Doppler log give speed over the ground. Use water speed for collision avoidance.
  citation: MGN 379
- id: brm-rate-of-turn
  front: How do you estimate the rate of turn for a planned radius?
  back: Knots divided by radius in miles gives degrees per minute
  detail: The indicator shows the rate, and a course recorder traces heading against time.
  citation: Standard practice
- id: brm-navtex-on-watch
  front: What do you do with a new NAVTEX warning?
  back: Read it at once and plot it if it affects the route
  detail: English messages come on 518 kHz.
  citation: Bridge Procedures Guide
- id: brm-ais-data
  front: What are the three main kinds of AIS data?
  back: Static, dynamic and voyage
  detail: Draught, destination, ETA and navigational status are entered by hand.
  citation: MGN 324
- id: brm-ais-limits
  front: Why must collision avoidance not rest on AIS?
  back: Vessels may send nothing, or send wrong data
  detail: Class B reports can also lag. Use compass bearings and radar plotting.
  citation: MGN 324
- id: brm-ais-switch-off
  front: When may a required AIS be switched off?
  back: When the Master judges that it threatens safety or security
  detail: Log the reason and restart it when the danger has passed.
  citation: MGN 324
- id: brm-lrit-purpose
  front: Who receives a yacht's LRIT reports?
  back: The flag State's data centre, and entitled authorities
  detail: They go by satellite, normally every six hours. Other vessels cannot see them.
  citation: SOLAS V/19-1
- id: brm-alarm-handling
  front: What do you do before silencing a bridge alarm?
  back: Read it and understand it
  detail: Then deal with the cause. Many alarms at once often mean one failed sensor.
  citation: Bridge Procedures Guide
