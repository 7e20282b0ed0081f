- id: col-look-out-means
  front: By what means must a look-out be kept?
  back: Sight, hearing and all available means appropriate
  detail: Instruments add to eyes and ears. They do not replace them.
  citation: Rule 5
- id: col-look-out-purpose
  front: What must a look-out allow you to make?
  back: A full appraisal of the situation and of the risk of collision
  citation: Rule 5
- id: col-look-out-when
  front: When must a vessel keep a look-out?
  back: At all times
  detail: That includes at anchor and in clear weather.
  citation: Rule 5
- id: col-sole-look-out
  front: When may the officer of the watch be the sole look-out?
  back: In daylight, after a careful assessment, with help immediately available
  detail: A separate look-out is needed at night.
  citation: STCW A-VIII/2
- id: col-blind-sector
  figure: diagram:col-blind-sector-question
  front: Why is a vessel in this shaded sector so dangerous?
  back: On a steady bearing she stays hidden
  detail: Move about the bridge to see round pillars and masts.
  citation: Rule 5
- id: col-night-vision
  front: What must deck and decorative lights never interfere with?
  back: The look-out, or the recognition of your navigation lights
  detail: Eyes take up to half an hour to adapt fully to darkness.
  citation: Rule 20(b)
- id: col-safe-speed-tests
  front: What two things must a safe speed allow?
  back: Proper and effective avoiding action, and stopping in an appropriate distance
  detail: The Rule gives no figure in knots.
  citation: Rule 6
- id: col-safe-speed-factors
  front: List the six safe speed factors for all vessels.
  back: Visibility, traffic, manoeuvrability, background light, weather and hazards, draught
  detail: Weather here means wind, sea and current.
  citation: Rule 6(a)
- id: col-radar-factors
  front: List the six extra safe speed factors for vessels with radar.
  back: Set's limits, range scale, interference, missed small objects, traffic detected, measured visibility
  citation: Rule 6(b)
- id: col-background-light
  figure: diagram:col-shore-lights
  front: Which safe speed factor does this view illustrate?
  back: Background light at night
  detail: A vessel's lights are easily lost among those on shore.
  citation: Rule 6(a)(iv)
- id: col-measure-visibility
  front: How do you measure visibility with radar?
  back: Read the range of an object as it appears or disappears
  citation: Rule 6(b)(vi)
- id: col-small-targets
  front: What does Rule 6 warn that radar may detect too late?
  back: Small vessels, ice and other floating objects
  detail: An empty screen does not prove an empty sea.
  citation: Rule 6(b)(iv)
- id: col-stopping-distance
  front: What two distances add up to the room you need to stop?
  back: The distance run while reacting, and the crash stop distance
  detail: One knot is about half a metre a second.
  citation: Rule 6(a)(iii)
- id: col-engines-at-disposal
  front: Does the officer of the watch need the Master's permission to slow down?
  back: No
  detail: Use the engines when needed, then inform the Master.
  citation: STCW A-VIII/2
