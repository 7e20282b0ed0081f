- id: com-navtex-frequencies
  front: On which frequency is international NAVTEX broadcast in English?
  back: 518 kHz
  detail: National services use 490 kHz. Each station has a slot every four hours.
  citation: NAVTEX Manual
- id: com-navtex-header
  figure: diagram:com-navtex-header
  front: What does GB17 tell you in this NAVTEX heading?
  back: Station G, subject B (weather warning), message 17
  detail: A message numbered 00 always prints.
  citation: NAVTEX Manual
- id: com-navtex-subjects
  front: Which NAVTEX subjects cannot be rejected?
  back: A, B, D and L
  detail: A and L are navigational warnings, B weather warnings, and D rescue and piracy. E, forecasts, can be rejected.
  citation: NAVTEX Manual
- id: com-navtex-stations
  front: Which NAVTEX stations do you select?
  back: The one for your area and the next on the route
  detail: They are in the List of Radio Signals, Volumes 3 and 5.
  citation: Standard practice
- id: com-ocean-warnings
  front: How do warnings reach you beyond NAVTEX range?
  back: By satellite enhanced group call, for your NAVAREA
  detail: There are 21 areas. The services are SafetyNET and SafetyCast.
  citation: SOLAS IV/7
- id: com-acting-on-warning
  front: What do you do with a new navigational warning?
  back: Read it, plot it, and tell the Master if it affects the passage
  detail: Hand it over, and keep it until it is cancelled.
  citation: Standard practice
- id: com-danger-message
  front: What must a Master report in a danger message?
  back: Ice, derelicts or other direct dangers, tropical storms, severe icing, unforecast force 10
  detail: Send it to nearby ships and the authorities, starting with Securite.
  citation: SOLAS V/31
- id: com-daily-tests
  front: Which GMDSS checks are made daily?
  back: Internal DSC test, batteries and printer paper
  detail: Check the battery on load, with the charger off.
  citation: GMDSS log book
- id: com-weekly-test
  front: Which GMDSS test is made weekly?
  back: A live DSC test call to a coast station
  detail: Use the test call in the menu, never the distress button.
  citation: GMDSS log book
- id: com-monthly-tests
  front: Which GMDSS equipment is checked monthly?
  back: EPIRB, SART, survival craft VHFs, aerials and battery connections
  detail: Try the portables on a channel other than 16.
  citation: GMDSS log book
- id: com-reserve-power
  front: For how long must the radio reserve battery last under SOLAS?
  back: 1 hour with a compliant emergency source, otherwise 6
  detail: Its capacity is checked yearly, in port.
  citation: SOLAS IV/13
- id: com-radio-log
  front: What goes in the GMDSS radio log?
  back: Distress, urgency and safety traffic, faults, tests and a daily position
  detail: Times are in UTC, and the Master signs each day.
  citation: SOLAS IV/17
