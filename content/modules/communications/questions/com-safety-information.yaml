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
  explanation: After ZCZC, the first letter is the station, the second is the subject and the two figures are the serial number. GB17 is therefore station G, subject B, message 17, and B means a weather warning. A navigational warning would have A or L in that place, and a routine forecast E.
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
  explanation: The receiver shows only the stations that you select, and their letters differ from area to area. Still set for Holland, it is working properly but ignoring the local broadcasts. Subject A cannot be the cause, because it cannot be rejected, and 518 kHz is the right frequency for messages in English.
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
  explanation: Beyond the coast, NAVAREA warnings are broadcast by satellite as enhanced group calls, and your terminal picks the area from your position. NAVTEX is the familiar source, but it typically reaches only 250 to 400 miles. Notices to Mariners take far too long for an urgent danger.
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
  explanation: 'A danger message tells others of a serious danger that they do not know about. For wind, both tests must be met: force 10 or more, and no storm warning received. Force 11 is stronger, but ships have already been warned of it. An unforecast gale or fog is not on the SOLAS list.'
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
  explanation: Only a signal that reaches someone proves the transmitter and aerial, so you send a DSC test call and wait for the coast station's acknowledgement. The internal self-test is the daily check, and radiates nothing. Listening proves only the receiver, and the distress button is never used for testing.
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
  explanation: "In an emergency the battery must run the radios alone, so test it that way: charger off and transmitting. A weak battery's voltage then drops sharply. With the charger on, you are reading the charger's voltage, which can hide a failing battery even while you transmit. Switch it back on afterwards."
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
  explanation: A warning is acted on by the officer who receives it. Plotting shows how it affects the track, and telling the Master now leaves time to go round. Leaving it for a later watch loses that time, and it may be missed altogether. NAVTEX is one-way, so there is nothing to acknowledge.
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
  explanation: 'The radio log holds a summary of distress, urgency and safety traffic, whether or not you took part. Your record may be the only evidence of what the casualty said. Making a call yourself does not make it a required entry: marina, tender and private calls are all routine traffic.'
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
  explanation: The time depends on what other power the radios can fall back on. With no compliant emergency source, the reserve battery is all that there is, so it must last 6 hours. One hour is enough only when such a source exists, and 10 hours is the time allowed for recharging.
  cardId: com-reserve-power
  citation: SOLAS IV/13
- id: com-reject-forecasts
  type: tf
  stem: A NAVTEX receiver can be set to reject routine forecasts, but not gale warnings.
  answers: ['true']
  explanation: You may reject some subjects to avoid clutter, but not those that warn of immediate danger. A routine forecast is subject E, which is optional. A gale warning is subject B, which cannot be rejected, like A, D and L. Both concern weather, but only one is a warning.
  cardId: com-navtex-subjects
  citation: NAVTEX Manual
- id: com-portables-on-sixteen
  type: tf
  stem: The monthly test of the survival craft radios should be made on channel 16.
  answers: ['false']
  explanation: Channel 16 is kept for distress, urgency, safety and calling, and a test there could cover a weak call for help. It is the channel that you would use from the raft, but another proves the radio equally well. Use the rechargeable battery too, and leave the sealed one unopened.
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
  explanation: The more a test disturbs, the less often it is made. The internal DSC test radiates nothing, so it is daily, while a live call involves a coast station and is weekly. Survival equipment such as the SART is monthly. The capacity test drains the battery, so it is done yearly in port.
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
  explanation: A and B are the two main warnings, navigation first and weather second. B and E are easily confused because both concern weather, but B is a warning that cannot be rejected and E only a routine forecast. C is ice, and D, which you can link with distress, is rescue and piracy.
  cardId: com-navtex-subjects
  citation: NAVTEX Manual
- id: com-navtex-english
  type: blank
  stem: For NAVTEX in English anywhere in the world, select ____ kHz.
  answers:
    - "518"
    - 518 kHz
    - 518kHz
  explanation: The international NAVTEX service uses one frequency, 518 kHz, and one language, English, so that any ship can read it on any coast. Stations share it by taking turns. The other common setting, 490 kHz, carries national broadcasts, which are often in the local language.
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
  explanation: There are 21 NAVAREAs, each with one coordinating country that issues its long-range warnings by satellite, so that you receive only those for your part of the world. The UK coordinates NAVAREA I. Do not confuse them with the four GMDSS sea areas, which decide what equipment you carry.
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
  explanation: UTC is the same everywhere, so your record can be compared directly with those of coast stations and other ships after an incident. Ship's time will not do, because the yacht's clocks change as she travels and two vessels in the same rescue may keep different times.
  cardId: com-radio-log
  citation: SOLAS IV/17
