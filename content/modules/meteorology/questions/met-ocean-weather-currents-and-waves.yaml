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
  explanation: The arrows of a wind rose fly with the wind, towards the centre, and the longest shows the most frequent wind. It comes from the north-east, 045°, so that wind blows towards 045° + 180° = 225°. On that course it follows you. Steering 045° would put it right ahead.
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
  explanation: Icebergs come from the Arctic, so look for a current flowing south from there. E is the Labrador Current, which carries them to the Grand Banks and the shipping routes. C, the Canary Current, also flows south and is cool, but it starts far from any ice.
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
  explanation: Waves shorten, steepen and break when the wind blows against a current. The Gulf Stream sets north here at up to 4 knots, and a northerly wind blows from the north, straight against it. A southerly sounds like the opposite of the current, but it blows the same way and lengthens the seas.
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
  explanation: "Significant wave height is the average of the highest third of the waves, so it is not a ceiling. An occasional wave will be nearly twice as high: 2 x 2.5 m, or nearly 5 m. Secure the yacht for that wave, and not for the forecast figure."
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
  explanation: Waves grow with the wind's speed, its duration and the fetch, which is the distance of open water over which it has blown. Close under the land there is almost no fetch. The same force 6 has 40 miles to work on out there, so the sea will be much bigger.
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
  explanation: The north Indian Ocean is ruled by the monsoons. February falls in the north-east monsoon, which is dry and moderate. Summer may sound like the fair season, but from about June to September the south-west monsoon often blows force 7 or more in the western Arabian Sea.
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
  explanation: The ice is frozen spray, and its weight high up can capsize the yacht. So reduce the spray by slowing or running off, and make for shelter. Speeding up to get through sooner throws more spray aboard, and emptying low tanks raises the centre of gravity even further.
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
  explanation: The Intertropical Convergence Zone, or doldrums, is where the two trade winds meet, a little north of the equator in the Atlantic. The air rises there, giving calms and thundery squalls. The horse latitudes also have calms, but they lie near 30°, where sinking air keeps the weather fine.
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
  explanation: The two are named in opposite ways. A westerly wind comes from the west, so it blows towards the east, but a westerly current sets towards the west. They therefore oppose each other, and wind against current makes a short, steep sea.
  cardId: met-current-direction
  citation: NP100
- id: met-q-growler-radar
  type: tf
  stem: A piece of ice big enough to hole a yacht may give no echo on a well-tuned radar.
  answers:
    - 'true'
  explanation: Ice reflects radar poorly, and a growler floats almost awash, so its weak echo is easily lost in sea clutter however well the set is tuned. A clear screen does not prove clear water. Near reported ice, slow down at night and post extra look-outs.
  cardId: met-growlers
  citation: NP100
- id: met-q-routeing-chart-forecast
  type: tf
  stem: This rose tells you what the wind will be on the day that you pass through the area.
  answers:
    - 'false'
  explanation: A wind rose sums up many years of observations for one month, so it shows how often each wind blows. The longest arrow is only the likeliest wind, and any other may blow on the day. Use it to choose the route and season, and a forecast for the passage itself.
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
  explanation: Follow the gyre clockwise. The Gulf Stream runs up the American coast, and becomes the North Atlantic Current as it crosses towards Europe. The Canary Current turns south past Africa. It feeds the North Equatorial Current, which the trade winds drive west to the Caribbean.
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
  explanation: "Air sinks in the subtropical highs near 30°, where winds are light, and flows out both ways. On the polar side it becomes the westerlies. On the other side it becomes the trades, which blow towards the equator: from the north-east in the north, and from the south-east in the south."
  cardId: met-trade-winds
  citation: NP100
- id: met-q-fetch-word
  type: blank
  stem: The distance of open water over which the wind has blown is called the ____.
  answers:
    - fetch
  explanation: Fetch is the distance of open water to windward. With the wind's speed and duration, it decides how big the waves can grow. That is why the same wind gives a small sea close under the land and a rough one offshore. Duration is the time for which it has blown.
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
  explanation: Swell is made by a distant or earlier wind, and travels on as long, smooth waves, so it can reach you in a calm. Sea means only the waves raised by the wind blowing here and now. Log the two separately, each with its own direction and height.
  cardId: met-swell
  citation: NP100
