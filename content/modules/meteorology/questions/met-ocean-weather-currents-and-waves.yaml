- id: met-q-rose-best-course
  type: mcq
  stem: According to this wind rose, on which course would you most often have a following wind?
  options:
  - 225°
  - 045°
  - 135°
  - 315°
  answers:
  - 225°
  explanation: The longest arrow comes in from the north-east, so the wind most often blows towards the south-west. Steering 045° would put it right ahead.
  cardId: met-wind-rose
  citation: Admiralty routeing charts
  figure: diagram:met-wind-rose-unlabelled
- id: met-q-current-with-ice
  type: mcq
  stem: Which of these currents carries icebergs into the shipping routes?
  options:
  - A
  - E
  - C
  - D
  answers:
  - E
  explanation: E is the Labrador Current, flowing south from the Arctic to the Grand Banks. C, the Canary Current, is also cool but carries no ice.
  cardId: met-atlantic-currents
  citation: NP100
  figure: diagram:met-currents-unlabelled
- id: met-q-gulf-stream-norther
  type: mcq
  stem: You plan to cross from Fort Lauderdale to the Bahamas. Which 25-knot wind gives the most dangerous sea?
  options:
  - Southerly
  - Westerly
  - Northerly
  - South-westerly
  answers:
  - Northerly
  explanation: The Gulf Stream sets north here at up to 4 knots. A northerly blows straight against it and makes short, breaking seas. A southerly goes with it and lengthens them.
  cardId: met-wind-against-tide
  citation: NP100
- id: met-q-largest-wave
  type: mcq
  stem: The forecast significant wave height is 2.5 m. What is the largest wave that you should be ready for?
  options:
  - About 2.5 m
  - About 3 m
  - Nearly 10 m
  - Nearly 5 m
  answers:
  - Nearly 5 m
  explanation: The forecast figure is an average of the highest third. Over some hours, one wave will approach twice that height, so 2.5 m is not a ceiling.
  cardId: met-significant-height
  citation: NP100
- id: met-q-offshore-fetch
  type: mcq
  stem: A force 6 blows straight off the land and the sea at your anchorage is slight. What do you expect 40 miles out?
  options:
  - A much bigger sea, as the fetch is longer
  - The same sea, as the wind force is the same
  - A smaller sea, as the water there is deeper
  - Only a low swell, as the land gives shelter
  answers:
  - A much bigger sea, as the fetch is longer
  explanation: Waves grow with the distance over which the wind has blown. The flat water under the land says little about conditions offshore.
  cardId: met-wave-growth
  citation: NP100
- id: met-q-indian-ocean-month
  type: mcq
  stem: Which month is best for taking a yacht from the Red Sea to the Maldives?
  options:
  - June
  - February
  - July
  - August
  answers:
  - February
  explanation: February is in the north-east monsoon, with moderate wind and fine weather. From June to August the south-west monsoon often blows force 7 or more in the western Arabian Sea.
  cardId: met-monsoons
  citation: NP100
- id: met-q-icing-action
  type: mcq
  stem: Steaming into a gale at −6°C, you see ice building on the rails and mast. What is the best action?
  options:
  - Speed up to get through the area sooner
  - Hold on and hose the ice with sea water
  - Slow or run off, and make for shelter
  - Pump out low tanks to offset the weight
  answers:
  - Slow or run off, and make for shelter
  explanation: The ice comes from spray, so reduce the spray and get out of the conditions. More speed throws more of it, and emptying low tanks raises the centre of gravity further.
  cardId: met-icing
  citation: NP100
- id: met-q-equator-weather
  type: mcq
  stem: Heading south at 6°N in the Atlantic, you lose the trade wind and meet calms and thundery squalls. Where are you?
  options:
  - In the horse latitudes
  - In the south-east trades
  - In a warm sector
  - In the ITCZ
  answers:
  - In the ITCZ
  explanation: The trades die where they converge, a little north of the equator in the Atlantic. The horse latitudes also have calms, but they are near 30° and mostly fine.
  cardId: met-itcz
  citation: NP100
- id: met-q-current-gain
  type: mcq
  stem: You make 12 knots through the water for 180 miles with 3 knots of Gulf Stream behind you. How much time does the current save?
  options:
  - 3 hours
  - 5 hours
  - 2 hours
  - 4 hours
  answers:
  - 3 hours
  explanation: Without it the run takes 180 ÷ 12 = 15 hours. At 15 knots over the ground it takes 12. Five hours is what you would lose going against it at 9 knots.
  cardId: met-atlantic-currents
  citation: NP100
- id: met-q-westerly-with-westerly
  type: tf
  stem: A westerly wind and a westerly current move in the same direction.
  answers:
  - 'false'
  explanation: The wind comes from the west and the current goes towards the west. They oppose each other, so expect a steep sea.
  cardId: met-current-direction
  citation: NP100
- id: met-q-growler-radar
  type: tf
  stem: A piece of ice big enough to hole a yacht may give no echo on a well-tuned radar.
  answers:
  - 'true'
  explanation: Growlers are low and smooth, and are easily lost in sea clutter. Slow down and keep a visual look-out.
  cardId: met-growlers
  citation: NP100
- id: met-q-routeing-chart-forecast
  type: tf
  stem: This rose tells you what the wind will be on the day that you pass through the area.
  answers:
  - 'false'
  explanation: It summarises many years of observations for one month. It helps to choose a route and season, but only a forecast covers a particular day.
  cardId: met-routeing-chart
  citation: Admiralty routeing charts
  figure: diagram:met-wind-rose-unlabelled
- id: met-q-current-letters
  type: match
  stem: Match each letter to its current.
  pairs:
  - left: A
    right: Gulf Stream
  - left: B
    right: North Atlantic Current
  - left: C
    right: Canary Current
  - left: D
    right: North Equatorial Current
  explanation: 'The gyre turns clockwise: up the American coast, across towards Europe, down past Africa and west in the trade wind belt.'
  cardId: met-atlantic-currents
  citation: NP100
  figure: diagram:met-currents-unlabelled
- id: met-q-belt-latitudes
  type: match
  stem: Match each latitude to its usual ocean wind.
  pairs:
  - left: 50°N
    right: Westerlies
  - left: 32°N
    right: Light winds under a high
  - left: 15°N
    right: North-east trades
  - left: 15°S
    right: South-east trades
  explanation: Air sinks in the subtropical highs and flows out both ways. It becomes the trades on the equator side and the westerlies on the polar side.
  cardId: met-trade-winds
  citation: NP100
- id: met-q-fetch-word
  type: blank
  stem: The distance of open water over which the wind has blown is called the ____.
  answers:
  - fetch
  explanation: With wind speed and duration, fetch decides how big the waves can grow. Anchoring close under a weather shore keeps it short.
  cardId: met-wave-growth
  citation: NP100
- id: met-q-swell-word
  type: blank
  stem: It is calm, yet long, smooth waves from a distant gale make the yacht roll. You log them as ____.
  answers:
  - swell
  - a swell
  - ground swell
  - groundswell
  explanation: Swell outlasts and outruns the wind that made it. Record its direction and height separately from the sea.
  cardId: met-swell
  citation: NP100
