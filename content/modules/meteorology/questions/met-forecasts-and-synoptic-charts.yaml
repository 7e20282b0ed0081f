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
  explanation: "Wind strength depends on the spacing of the isobars: the closer they are, the harder it blows. R is near the centre of the high, where they are far apart and there is almost no pressure gradient. P, among the tightly packed isobars, has the strongest wind."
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
  explanation: "Lay the 100 mile spacing along the 50° line and read about 30 knots. That is the geostrophic wind, which blows above the friction of the sea. At the surface, take two-thirds of it: 30 x 2 / 3 = 20 knots. Answering 30 forgets that last step."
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
  explanation: An app shows raw model output, and its grid may be wider than the strait, so it misses the way the land funnels the wind. A forecaster has allowed for that in the official warning. An exact-looking number is not an accurate one, and averaging only waters the warning down.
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
  explanation: In mid-ocean, official warnings for your METAREA are broadcast by satellite, through SafetyNET or SafetyCast, and these do not depend on your internet connection. NAVTEX carries the same kind of warning, but it is a coastal service that reaches about 400 miles at most. VHF reaches far less.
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
  explanation: T+48 means 48 hours after the start of the model run, so 0000 on Monday plus two days is 0000 on Wednesday. The chart is a forecast for that one moment. It is not a summary of the two days, so a front could pass unseen between one chart and the next.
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
  explanation: A veer from south-west to north-west, rain turning to showers and visibility becoming good all show that cold, clear air is replacing the warm sector. That is a cold front. A warm front also veers the wind, but it leaves drizzle and poor visibility behind it.
  cardId: met-cold-front-wind
  citation: Met Office marine glossary
- id: met-q-same-spacing
  type: tf
  stem: Isobars 100 miles apart give more wind off Gibraltar than off Scotland.
  answers:
    - 'true'
  explanation: The Coriolis effect is weaker nearer the equator, so the air must move faster there to balance the same pressure gradient. Gibraltar is at a lower latitude than Scotland, so equal spacing gives it more wind. That is why the geostrophic scale has a line for each latitude.
  cardId: met-spacing-latitude
  citation: NP100
- id: met-q-chart-p-northerly
  type: tf
  stem: On this northern hemisphere chart, the wind at P is from a southerly direction.
  answers:
    - 'false'
  explanation: In the northern hemisphere the wind blows anticlockwise round a low. P is west of the centre, where that flow comes down from the north, so the wind is northerly. The air moves towards the south, but a wind is named for where it comes from. Southerlies blow on the east side, at Q.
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
  explanation: "The dividing lines are 1,000 m, 2 miles and 5 miles. Below 1,000 m is very poor, which means fog. The middle two are easily confused: 1.5 miles is poor because it is under 2, and 4 miles is only moderate, because good needs more than 5."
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
  explanation: Think of a low as a hollow. Deepening means that its pressure is falling and its wind increasing, and filling is the reverse. Cyclonic does not mean a cyclone, only large changes of direction as a low crosses the area. Fair means no significant weather, and does not promise light wind.
  cardId: met-deepening
  citation: Met Office marine glossary
- id: met-q-imminent-hours
  type: blank
  stem: A gale described as "imminent" is expected within ____ hours of the time of issue.
  answers:
    - '6'
    - six
    - 6 hours
  explanation: Imminent means within 6 hours, soon means 6 to 12, and later means 12 to 24. All three count from the time of issue, and not from when you read the warning. If it is already some hours old, an imminent gale may be about to start.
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
  explanation: SOLAS V/31 requires a danger message for wind of force 10 or more when no storm warning has been received, because other ships will not be expecting it. Force 8 is tempting, as gale warnings begin there. An unforecast gale is worth reporting, but that is not compulsory.
  cardId: met-unforecast-storm
  citation: SOLAS V/31
- id: met-q-radio-signals-volume
  type: blank
  stem: To find the times of weather broadcasts, open Volume ____ of the Admiralty List of Radio Signals.
  answers:
    - '3'
    - three
    - III
  explanation: Volume 3 covers maritime safety information, so it gives the stations, frequencies and times for forecasts and warnings by NAVTEX, satellite, voice and radiofax. Volume 4 sounds right because it concerns weather, but it lists the stations that observe the weather, and not the broadcasts.
  cardId: met-forecast-sources
  citation: NP283
