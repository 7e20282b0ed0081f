- id: com-read-navtex-header
  type: mcq
  figure: diagram:com-navtex-header
  stem: What kind of message follows this NAVTEX heading?
  options:
    - A weather warning
    - A navigational warning
    - A routine forecast
    - A search and rescue notice
  answers:
    - A weather warning
  explanation: The second letter is the subject, and B is a weather warning. The G before it identifies only the transmitting station.
  cardId: com-navtex-header
  citation: NAVTEX Manual
- id: com-silent-navtex
  type: mcq
  stem: After a refit in Holland, your yacht reaches Italy. The NAVTEX passes its self-test but has shown nothing for days. What is the likeliest cause?
  options:
    - The local stations are not selected
    - Subject A has been switched off
    - It is set to 518 kHz instead of 490
    - NAVTEX does not cover that coast
  answers:
    - The local stations are not selected
  explanation: The receiver shows only the stations chosen, and the letters differ from area to area. Subject A cannot be rejected, and 518 kHz is the right frequency for English.
  cardId: com-navtex-stations
  citation: Standard practice
- id: com-mid-atlantic-warning
  type: mcq
  stem: You are 900 miles from land. How should a new navigational warning reach you?
  options:
    - By satellite enhanced group call
    - By NAVTEX on 518 kHz
    - By a Securite call from a VHF coast station
    - By the weekly Notices to Mariners
  answers:
    - By satellite enhanced group call
  explanation: NAVAREA warnings are broadcast by satellite. NAVTEX reaches only a few hundred miles, and notices are too slow for urgent dangers.
  cardId: com-ocean-warnings
  citation: SOLAS IV/7
- id: com-which-needs-danger-message
  type: mcq
  stem: Which of these obliges the Master to send a danger message?
  options:
    - Force 10 with no storm warning received
    - Force 8 with no gale warning received
    - Force 11 that was correctly forecast
    - Dense fog that was not in the forecast
  answers:
    - Force 10 with no storm warning received
  explanation: The duty applies to winds of force 10 or more for which no storm warning has been received. An unforecast gale or fog is worth reporting but is not on the list.
  cardId: com-danger-message
  citation: SOLAS V/31
- id: com-prove-mf-transmits
  type: mcq
  stem: How do you prove each week that the MF DSC set really transmits?
  options:
    - Send a test call to a coast station
    - Run the set's internal self-test
    - Press the distress button briefly
    - Listen for traffic on 2182 kHz
  answers:
    - Send a test call to a coast station
  explanation: Only a live call, answered by an acknowledgement, proves the transmitter and aerial. The internal test radiates nothing, and listening tests only the receiver.
  cardId: com-weekly-test
  citation: GMDSS log book
- id: com-battery-on-load
  type: mcq
  stem: Which check best shows that the radio's reserve battery is healthy?
  options:
    - Voltage while transmitting, charger off
    - Voltage while transmitting, charger on
    - Voltage with the radios off, charger on
    - The green lamp on the front of the charger
  answers:
    - Voltage while transmitting, charger off
  explanation: With the charger on, you are reading the charger. A weak battery shows itself when it must carry the load alone.
  cardId: com-daily-tests
  citation: GMDSS log book
- id: com-firing-range-warning
  type: mcq
  stem: A NAVTEX warning gives a live firing area that your track crosses in three hours. What do you do?
  options:
    - Plot it and call the Master about the route
    - File it for the next chart correction session
    - Acknowledge it to the station and carry on
    - Leave it for the officer who has that watch
  answers:
    - Plot it and call the Master about the route
  explanation: A warning that affects the passage needs a decision while there is still time to go round. NAVTEX is one-way and is never acknowledged.
  cardId: com-acting-on-warning
  citation: Standard practice
- id: com-what-to-log
  type: mcq
  stem: Which of these must be entered in the GMDSS radio log?
  options:
    - A Mayday that you heard but could not help with
    - A call to the marina to confirm tonight's berth
    - Each radio check with your own tender driver
    - A guest's private call on the satellite phone
  answers:
    - A Mayday that you heard but could not help with
  explanation: Distress, urgency and safety traffic is summarised whether or not you take part. Routine and private calls need not be.
  cardId: com-radio-log
  citation: SOLAS IV/17
- id: com-reserve-without-generator
  type: mcq
  stem: A SOLAS ship has no compliant emergency source of power. How long must her radio reserve battery last?
  options:
    - 6 hours
    - 1 hour
    - 10 hours
    - 48 hours
  answers:
    - 6 hours
  explanation: Six hours is needed when the battery is the only backup, and one when there is a compliant emergency source. Ten hours is the recharging time.
  cardId: com-reserve-power
  citation: SOLAS IV/13
- id: com-reject-forecasts
  type: tf
  stem: A NAVTEX receiver can be set to reject routine forecasts, but not gale warnings.
  answers: ['true']
  explanation: Forecasts are subject E, which is optional. Weather warnings are B, which cannot be rejected.
  cardId: com-navtex-subjects
  citation: NAVTEX Manual
- id: com-portables-on-sixteen
  type: tf
  stem: The monthly test of the survival craft radios should be made on channel 16.
  answers: ['false']
  explanation: Use another channel, so that the test does not interfere with the distress and calling channel.
  cardId: com-monthly-tests
  citation: GMDSS log book
- id: com-match-test-intervals
  type: match
  stem: Match each radio check to its interval.
  pairs:
    - left: Internal DSC test
      right: Daily
    - left: Live DSC test call
      right: Weekly
    - left: SART self-test
      right: Monthly
    - left: Reserve battery capacity
      right: Yearly
  explanation: The quick internal check is made most often. The capacity test drains the battery, so it is done once a year in port.
  cardId: com-weekly-test
  citation: GMDSS log book
- id: com-match-navtex-subjects
  type: match
  stem: Match each NAVTEX subject letter to its content.
  pairs:
    - left: A
      right: Navigational warning
    - left: B
      right: Weather warning
    - left: C
      right: Ice report
    - left: D
      right: Rescue and piracy
    - left: E
      right: Forecast
  explanation: A, B and D concern immediate safety and cannot be switched off. Ice reports and forecasts can.
  cardId: com-navtex-subjects
  citation: NAVTEX Manual
- id: com-navtex-english
  type: blank
  stem: For NAVTEX in English anywhere in the world, select ____ kHz.
  answers:
    - "518"
    - 518 kHz
    - 518kHz
  explanation: The international service is on 518 kHz. National broadcasts on 490 kHz are often in the local language.
  cardId: com-navtex-frequencies
  citation: NAVTEX Manual
- id: com-navarea-count
  type: blank
  stem: The world is divided into ____ NAVAREAs.
  answers:
    - "21"
    - twenty-one
    - twenty one
    - XXI
  explanation: Five Arctic areas were added to the original sixteen. Each has one coordinator, who issues its long-range warnings.
  cardId: com-ocean-warnings
  citation: SOLAS IV/7
- id: com-log-time-zone
  type: blank
  stem: Times in the radio log are kept in ____.
  answers:
    - UTC
    - GMT
    - universal time
    - coordinated universal time
    - Zulu
    - UT
  explanation: Using UTC lets your record be compared with those of coast stations and other ships, whatever the yacht's clocks show.
  cardId: com-radio-log
  citation: SOLAS IV/17
