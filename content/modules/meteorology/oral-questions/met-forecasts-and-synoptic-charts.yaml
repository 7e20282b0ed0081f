- id: met-oral-read-chart
  title: Wind from a synoptic chart
  figure: diagram:met-synoptic-unlabelled
  questionText: This is a North Atlantic surface chart and you are at position Q. How do you work out your wind direction and strength from it?
  markingPoints:
  - id: valid
    text: Checks the chart's valid time
    citation: NP100
    followUpText: What do you look at before you trust any weather chart?
    cardId: met-analysis-chart
  - id: direction
    text: Gives the wind at Q as roughly southerly
    citation: NP100
    followUpText: Which way is the air moving at Q?
    cardId: met-wind-from-isobars
  - id: inflow
    text: Angles the surface wind slightly towards the low
    citation: NP100
    followUpText: Does it follow the lines exactly?
    cardId: met-surface-wind
  - id: scale
    text: Measures isobar spacing against the geostrophic scale for the latitude
    citation: NP100
    followUpText: How do you put a number on its speed?
    cardId: met-geostrophic-scale
  - id: reduce
    text: Takes about two-thirds for the sea surface
    citation: NP100
    followUpText: Is that figure what you feel on deck?
    cardId: met-geostrophic-scale
  isSittingOnly: true
  referenceAnswer: I check the valid time first. Q is east of the low and the flow is anticlockwise, so the wind is southerly, backed ten to twenty degrees towards the low. I measure the gap between adjacent isobars and lay it on the geostrophic scale at my latitude. I take two-thirds of that speed for the surface, and allow more for gusts.
- id: met-oral-forecast-sources
  title: Forecasts for a crossing
  questionText: You are preparing to sail from Gibraltar to Antigua. Where will you get your weather information, and what are the limits of the app on your tablet?
  markingPoints:
  - id: publication
    text: Finds stations and schedules in Radio Signals Volume 3
    citation: NP283
    followUpText: How do you find out who broadcasts, and when?
    cardId: met-forecast-sources
  - id: coastal
    text: Uses NAVTEX or VHF near the coast
    citation: NP283
    followUpText: What serves you for the first few days?
    cardId: met-metareas
  - id: ocean
    text: Uses satellite safety broadcasts for the METAREAs crossed
    citation: NP283
    followUpText: And in the middle of the ocean?
    cardId: met-metareas
  - id: grib
    text: Gives a limit of app or GRIB data, such as no forecaster check, no warnings or missed local effects
    citation: Standard practice
    followUpText: Where do the app's arrows come from?
    cardId: met-grib-limits
  - id: observe
    text: Compares forecasts with the yacht's own observations
    citation: NP100
    followUpText: How do you know that the forecast is coming true?
    cardId: met-pressure-tendency
  unsafeActions:
  - id: app-only
    text: Relies on the app alone and leaves the safety receivers unset
    consequence: The yacht misses an official storm warning.
    citation: NP283
  referenceAnswer: I look up the services in Radio Signals Volume 3. Near land I use VHF and NAVTEX, and offshore the satellite broadcasts for METAREAs two and four. I add synoptic charts and routeing advice by internet. The app shows raw model data with no forecaster's check, so it misses squalls and carries no warnings. I compare everything with our own barometer and wind.
