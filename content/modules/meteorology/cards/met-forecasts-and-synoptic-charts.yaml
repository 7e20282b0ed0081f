- id: met-forecast-sources
  front: Which publication lists weather broadcast stations and times?
  back: Admiralty List of Radio Signals, Volume 3
  detail: It covers NAVTEX, satellite, voice and radiofax services.
  citation: NP283
- id: met-metareas
  front: How do you receive official forecasts in mid-ocean?
  back: By satellite broadcast for your METAREA
  detail: The services are SafetyNET and SafetyCast. NAVTEX reaches only a few hundred miles.
  citation: NP283
- id: met-gale-timing
  front: In a gale warning, what does "soon" mean?
  back: 6 to 12 hours from the time of issue
  detail: Imminent is within 6 hours, and later is 12 to 24.
  citation: Met Office marine glossary
- id: met-visibility-terms
  front: What does "poor" visibility mean in a marine forecast?
  back: 1,000 metres to 2 miles
  detail: Very poor is less. Moderate is 2 to 5 miles, and good is more than 5.
  citation: Met Office marine glossary
- id: met-system-speed
  front: How fast is a low that is moving "steadily"?
  back: 15 to 25 knots
  detail: Slowly is under 15, rather quickly 25 to 35 and rapidly 35 to 45.
  citation: Met Office marine glossary
- id: met-deepening
  front: What does a forecast mean by a "deepening" low?
  back: Its central pressure is falling
  detail: Filling is the opposite. Cyclonic means large changes of wind direction, and fair means no significant weather.
  citation: Met Office marine glossary
- id: met-analysis-chart
  front: How does an analysis differ from a forecast chart?
  back: It shows what was observed at the stated time
  detail: A forecast chart shows what is expected at its valid time, such as T+24.
  citation: NP100
- id: met-isobar-spacing
  front: At which lettered position is the wind strongest?
  back: At P
  detail: The isobars are closest together there.
  citation: NP100
  figure: diagram:met-synoptic-unlabelled
- id: met-wind-from-isobars
  front: This is a northern hemisphere chart. Roughly what is the wind direction at Q?
  back: Southerly
  detail: Q is east of the low, and the wind blows anticlockwise round it and slightly inwards.
  citation: NP100
  figure: diagram:met-synoptic-unlabelled
- id: met-geostrophic-scale
  front: What do you measure on the chart to use this scale?
  back: The distance between adjacent isobars
  detail: Lay it along the line for your latitude. Take two-thirds of the result for the sea surface.
  citation: NP100
  figure: diagram:met-geostrophic-scale
- id: met-spacing-latitude
  front: 'For the same isobar spacing, where is the wind stronger: 35°N or 55°N?'
  back: At 35°N
  detail: The Coriolis effect is weaker there, so the air must move faster to balance the gradient.
  citation: NP100
- id: met-grib-limits
  front: What is a GRIB forecast?
  back: Raw model output that no forecaster has checked
  detail: It smooths out local effects and squalls, and carries no warnings.
  citation: Standard practice
- id: met-unforecast-storm
  front: What unforecast wind strength requires a danger message?
  back: Force 10 or more
  detail: The Master sends it to ships nearby and to the authorities.
  citation: SOLAS V/31
