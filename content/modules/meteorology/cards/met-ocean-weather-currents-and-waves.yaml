- id: met-trade-winds
  front: From which directions do the trade winds blow?
  back: North-east in the northern hemisphere, south-east in the southern
  detail: They flow from the subtropical highs, near 30°, towards the ITCZ. The westerlies lie on the polar side of the highs.
  citation: NP100
- id: met-itcz
  front: What weather do you expect in the ITCZ?
  back: Light, variable wind with heavy showers and squalls
  detail: It is the low-pressure belt where the trade winds meet.
  citation: NP100
- id: met-monsoons
  front: When does the south-west monsoon blow in the Arabian Sea?
  back: About June to September
  detail: It is wet and strong. The north-east monsoon, about November to March, is gentler there.
  citation: NP100
- id: met-atlantic-currents
  front: Name the current marked A.
  back: The Gulf Stream
  detail: It runs at up to 4 knots. B is the North Atlantic Current, C the Canary, D the North Equatorial and E the Labrador, which carries icebergs.
  citation: NP100
  figure: diagram:met-currents-unlabelled
- id: met-current-direction
  front: Which way does the water move in a westerly current?
  back: Towards the west
  detail: A westerly wind blows from the west, so the two oppose each other.
  citation: NP100
- id: met-wave-growth
  front: Which three things decide the height of wind waves?
  back: Wind speed, duration and fetch
  detail: Fetch is the distance of open water to windward.
  citation: NP100
- id: met-swell
  front: How does swell differ from sea?
  back: Swell was raised by a distant or earlier wind
  detail: Sea is raised by the wind blowing here and now.
  citation: NP100
- id: met-significant-height
  front: What is significant wave height?
  back: The average of the highest third of the waves
  detail: An occasional wave is nearly twice as high.
  citation: NP100
- id: met-wind-against-tide
  front: What happens to waves that meet an opposing stream?
  back: They shorten, steepen and may break
  detail: Pass well clear of a headland, or wait for slack water.
  citation: NP100
- id: met-icing
  front: Why is icing dangerous to a yacht?
  back: Weight high up reduces her stability
  detail: Spray freezes when the air is below about −2°C in strong wind. Slow down or run off, and make for shelter.
  citation: NP100
- id: met-growlers
  front: What is a growler?
  back: A small piece of ice, almost awash
  detail: It may give no radar echo, and tends to lie to leeward of a berg.
  citation: NP100
- id: met-wind-rose
  front: What is the prevailing wind on this rose?
  back: North-east
  detail: The arrows fly with the wind, and the longest is the most frequent. There is a routeing chart for each month.
  citation: Admiralty routeing charts
  figure: diagram:met-wind-rose-unlabelled
- id: met-routeing-chart
  front: What does a routeing chart tell you?
  back: One month's average winds, currents, ice and storms
  detail: It helps you to choose the season and route, with Ocean Passages for the World. You still need a forecast.
  citation: Admiralty routeing charts
