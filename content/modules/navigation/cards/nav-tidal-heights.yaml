- id: nav-springs-neaps
  front: When do spring tides occur?
  back: A day or two after new and full moon
  detail: They have the greatest range and strongest streams. Neaps follow the quarter moons.
  citation: Admiralty Tide Tables
- id: nav-chart-datum-lat
  front: Which tidal level is Admiralty chart datum close to?
  back: Lowest astronomical tide
  detail: Weather can still take the sea below it.
  citation: Admiralty Tide Tables
- id: nav-height-of-tide
  front: What is measurement A?
  back: The height of tide
  detail: It runs from chart datum up to the sea surface. B is the charted depth and C a drying height.
  citation: Admiralty Tide Tables
  figure: diagram:nav-levels-unlabelled
- id: nav-depth-of-water
  front: How do you find the depth of water from measurements A and B?
  back: Add them
  detail: Depth of water is charted depth plus height of tide.
  citation: Admiralty Tide Tables
  figure: diagram:nav-levels-unlabelled
- id: nav-depth-over-drying
  front: How do you find the depth over a bank that dries?
  back: Height of tide minus drying height
  detail: So the tide that you need is drying height + draught + clearance.
  citation: Admiralty Tide Tables
- id: nav-overhead-clearance
  front: How do you find the present clearance under a bridge?
  back: Charted clearance + (HAT − height of tide)
  detail: Check the chart's datum for clearances, then subtract your air draught.
  citation: Admiralty Tide Tables
- id: nav-tidal-curve
  front: What must you draw on a tidal curve diagram before using it?
  back: A line joining the day's high and low water heights
  detail: Then go from height to line to curve to time, or the reverse.
  citation: Admiralty Tide Tables
  figure: diagram:nav-tidal-curve
- id: nav-secondary-ports
  front: How do you find high water at a secondary port?
  back: Apply interpolated differences to the standard port's time and height
  detail: Use the standard port's curve for times in between.
  citation: Admiralty Tide Tables
- id: nav-tide-time-zone
  front: When do you add the hour for summer time in a tidal calculation?
  back: Last
  detail: Work in the zone time of the tables, which is UT for UK ports.
  citation: Admiralty Tide Tables
- id: nav-rule-of-twelfths
  front: What is the rule of twelfths?
  back: The tide moves 1, 2, 3, 3, 2, 1 twelfths of its range each hour
  detail: It is only a rough check, for a regular six-hour tide.
  citation: Standard practice
- id: nav-anchoring-depth
  front: What is the least depth in which to anchor on a falling tide?
  back: Fall to low water + draught + clearance
  detail: The fall is the present height of tide minus the low water height.
  citation: Standard practice
- id: nav-pressure-on-tide
  front: How does high atmospheric pressure affect the tide?
  back: It lowers the sea, by about 1 cm per hectopascal
  detail: A strong offshore wind lowers it too.
  citation: Admiralty Tide Tables
- id: nav-co-tidal-chart
  front: What is a co-tidal chart for?
  back: Predicting times and heights of tide offshore
  detail: Its lines join places with the same time of high water, and with the same range.
  citation: Admiralty Tide Tables
