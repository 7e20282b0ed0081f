- id: met-q-chart-lightest-wind
  type: mcq
  stem: At which position on this chart would you expect the lightest wind?
  options:
  - R
  - P
  - Q
  - S
  answers:
  - R
  explanation: R is near the centre of the high, where the isobars are far apart and there is almost no gradient. P, with the tightest spacing, has the most wind.
  cardId: met-isobar-spacing
  citation: NP100
  figure: diagram:met-synoptic-unlabelled
- id: met-q-chart-wind-at-s
  type: mcq
  stem: This is a northern hemisphere chart. What is the approximate wind direction at S?
  options:
  - Westerly
  - Easterly
  - Southerly
  - North-westerly
  answers:
  - Easterly
  explanation: S is due north of the low. Air going anticlockwise round the centre moves towards the west there, so it is an easterly, angled a little towards north-east. Westerlies blow on the south side.
  cardId: met-wind-from-isobars
  citation: NP100
  figure: diagram:met-synoptic-unlabelled
- id: met-q-scale-reading
  type: mcq
  stem: At 50°N the isobars are 100 miles apart. Using this scale, what mean wind do you expect at the sea surface?
  options:
  - About 30 knots
  - About 45 knots
  - About 20 knots
  - About 10 knots
  answers:
  - About 20 knots
  explanation: The scale gives about 30 knots, but that is the wind above the friction layer. Two-thirds of it is 20 knots. Dividing by two-thirds instead gives 45.
  cardId: met-geostrophic-scale
  citation: NP100
  figure: diagram:met-geostrophic-scale
- id: met-q-warning-window
  type: mcq
  stem: A warning issued at 0900 says "gale 8 expected soon". You read it at 1400. When is the gale due?
  options:
  - Between 2000 and 0200
  - Between 0900 and 1500
  - Between 2100 and 0900
  - Between 1500 and 2100
  answers:
  - Between 1500 and 2100
  explanation: Soon means 6 to 12 hours from the time of issue, so the gale may be only an hour away. Counting from when you read it gives 2000, five hours too late.
  cardId: met-gale-timing
  citation: Met Office marine glossary
- id: met-q-low-arrival
  type: mcq
  stem: A low 480 miles to the west is moving east "steadily". What is the earliest that you expect its centre?
  options:
  - In about 19 hours
  - In about 11 hours
  - In about 32 hours
  - In about 48 hours
  answers:
  - In about 19 hours
  explanation: Steadily means 15 to 25 knots. At the top of that range, 480 ÷ 25 is about 19 hours, and 32 hours is the latest. Its wind and fronts will arrive well before the centre.
  cardId: met-system-speed
  citation: Met Office marine glossary
- id: met-q-grib-against-warning
  type: mcq
  stem: An app shows 18 knots in the Strait of Bonifacio, but NAVTEX carries a gale warning for it. Which do you plan on?
  options:
  - The app, as its figures are more precise
  - The warning, as the model may miss funnelling
  - The app, as its data arrived more recently
  - The average of the two, as both may be in error
  answers:
  - The warning, as the model may miss funnelling
  explanation: A forecaster has allowed for the strait, which may be narrower than the model's grid. A precise-looking number is not an accurate one, and averaging only waters down the warning.
  cardId: met-grib-limits
  citation: Standard practice
- id: met-q-ocean-forecast
  type: mcq
  stem: You are 1,000 miles from land and the internet has failed. What brings you official storm warnings?
  options:
  - NAVTEX on 518 kHz
  - A coast station on VHF
  - The satellite broadcast for your METAREA
  - The AIS receiver on the bridge
  answers:
  - The satellite broadcast for your METAREA
  explanation: High seas bulletins for each METAREA go out by SafetyNET or SafetyCast. NAVTEX is a coastal service, reliable to about 400 miles at most.
  cardId: met-metareas
  citation: NP283
- id: met-q-chart-valid-time
  type: mcq
  stem: A T+48 chart comes from the model run of 0000 UTC on Monday. What does it show?
  options:
  - The observed pattern at 0000 on Monday
  - The expected pattern at 0000 on Tuesday
  - The worst weather between Monday and Wednesday
  - The expected pattern at 0000 on Wednesday
  answers:
  - The expected pattern at 0000 on Wednesday
  explanation: T+48 is a snapshot 48 hours after the start time. It is neither an observation nor a summary of the period, so a front could pass between two charts.
  cardId: met-analysis-chart
  citation: NP100
- id: met-q-decode-front
  type: mcq
  stem: A forecast reads "South-west 6 veering north-west 7. Rain then showers. Poor becoming good." What is crossing the area?
  options:
  - A cold front
  - A warm front
  - A ridge of high pressure
  - A belt of sea fog
  answers:
  - A cold front
  explanation: A veer to the north-west, rain turning to showers and improving visibility all mark a cold front. After a warm front the visibility would stay poor.
  cardId: met-cold-front-wind
  citation: Met Office marine glossary
- id: met-q-same-spacing
  type: tf
  stem: Isobars 100 miles apart give more wind off Gibraltar than off Scotland.
  answers:
  - 'true'
  explanation: The same gradient produces a stronger wind at a lower latitude. That is why the geostrophic scale has a line for each latitude.
  cardId: met-spacing-latitude
  citation: NP100
- id: met-q-chart-p-northerly
  type: tf
  stem: On this northern hemisphere chart, the wind at P is from a southerly direction.
  answers:
  - 'false'
  explanation: P is west of the low, where the anticlockwise flow comes down from the north. Southerly winds are on the east side, at Q.
  cardId: met-wind-from-isobars
  citation: NP100
  figure: diagram:met-synoptic-unlabelled
- id: met-q-visibility-distances
  type: match
  stem: Match each visibility to its forecast term.
  pairs:
  - left: 500 metres
    right: Very poor
  - left: 1.5 miles
    right: Poor
  - left: 4 miles
    right: Moderate
  - left: 8 miles
    right: Good
  explanation: The dividing lines are 1,000 m, 2 miles and 5 miles. "Poor" already means that a ship may appear only minutes away.
  cardId: met-visibility-terms
  citation: Met Office marine glossary
- id: met-q-synopsis-words
  type: match
  stem: Match each forecast word to its meaning.
  pairs:
  - left: Deepening
    right: Central pressure falling
  - left: Filling
    right: Central pressure rising
  - left: Cyclonic
    right: Large changes of wind direction
  - left: Fair
    right: No significant weather
  explanation: A deepening low brings more wind and a filling one less. Cyclonic is used when the centre crosses the area, and fair does not promise light wind.
  cardId: met-deepening
  citation: Met Office marine glossary
- id: met-q-imminent-hours
  type: blank
  stem: A gale described as "imminent" is expected within ____ hours of the time of issue.
  answers:
  - '6'
  - six
  - 6 hours
  explanation: Imminent is the shortest of the three terms. If the warning is already some hours old, the gale may be about to start.
  cardId: met-gale-timing
  citation: Met Office marine glossary
- id: met-q-danger-force
  type: blank
  stem: SOLAS requires a danger message if you meet wind of force ____ or more for which no storm warning was received.
  answers:
  - '10'
  - ten
  - force 10
  - F10
  explanation: Force 10 is storm force, from 48 knots. An unforecast force 8 is worth reporting, but it is not compulsory.
  cardId: met-unforecast-storm
  citation: SOLAS V/31
- id: met-q-radio-signals-volume
  type: blank
  stem: To find the times of weather broadcasts, open Volume ____ of the Admiralty List of Radio Signals.
  answers:
  - '3'
  - three
  - III
  explanation: Volume 3 covers maritime safety information services. Volume 4 lists weather observing stations and not broadcast schedules.
  cardId: met-forecast-sources
  citation: NP283
