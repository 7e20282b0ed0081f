- id: met-q-low-from-southerly
  type: mcq
  stem: In the Bay of Biscay the true wind is southerly. Roughly where is the low pressure?
  options:
    - To the west
    - To the east
    - To the north-east
    - To the south
  answers:
    - To the west
  explanation: "Use Buys Ballot's law: in the northern hemisphere, with your back to the true wind, low pressure is on your left. With your back to a southerly you face north, and your left hand points west. You get east if you face the wind by mistake, or use the southern rule."
  cardId: met-buys-ballot
  citation: NP100
- id: met-q-low-southern-westerly
  type: mcq
  stem: Off New Zealand the true wind is westerly. Roughly where is the low pressure?
  options:
    - To the north
    - To the south
    - To the west
    - To the north-east
  answers:
    - To the south
  explanation: "New Zealand is in the southern hemisphere, where Buys Ballot's law is reversed: with your back to the true wind, low pressure is on your right. With your back to a westerly you face east, and your right hand points south. North comes from using the northern rule."
  cardId: met-buys-ballot
  citation: NP100
- id: met-q-barometer-sum
  type: mcq
  stem: An aneroid 8 m above the sea shows 1002.0 hPa. It is known to read 2.0 hPa low. What is the sea-level pressure?
  options:
    - 1003.0 hPa
    - 1001.0 hPa
    - 1005.0 hPa
    - 999.0 hPa
  answers:
    - 1005.0 hPa
  explanation: "Apply two corrections. The instrument reads low, so add its index error: 1002.0 + 2.0 = 1004.0. Pressure is greater at sea level than on the bridge, by about 1 hPa for 8 m, so add that too, giving 1005.0 hPa. Subtracting the height correction gives 1003.0."
  cardId: met-barometer-corrections
  citation: NP100
- id: met-q-barograph-reading
  type: mcq
  stem: Your barograph shows this at 1200. The forecast was for force 4. What should you do?
  options:
    - Log it as the normal daily pressure wave
    - Wait until the pressure is below 1000 hPa
    - Log it, and trust the forecast until the wind rises
    - Tell the Master and prepare the yacht for a gale
  answers:
    - Tell the Master and prepare the yacht for a gale
  explanation: The pressure fell from 1011 to 1004 between 0900 and 1200. Seven hectopascals in three hours is very rapid and far more than any daily variation. The rate matters more than the value.
  cardId: met-pressure-tendency
  citation: NP100
  figure: diagram:met-barograph-trace
- id: met-q-following-wind
  type: mcq
  stem: You are making 15 knots and the anemometer shows 10 knots from right astern. What is the true wind?
  options:
    - 25 knots from astern
    - 5 knots from astern
    - 5 knots from ahead
    - 10 knots from astern
  answers:
    - 25 knots from astern
  explanation: The anemometer shows apparent wind, which includes the effect of your own speed. You are running away at 15 knots and the wind still overtakes you by 10, so it is blowing at 15 + 10 = 25 knots. Subtracting to get 5 is the method for a wind from ahead.
  cardId: met-true-wind
  citation: Standard practice
- id: met-q-equal-bulbs
  type: mcq
  stem: The two thermometers on the right normally differ, as shown. One dry, clear day you find that they read exactly the same. What should you check first?
  options:
    - Whether the breeze is too strong for the wet bulb
    - Whether the wick has dried out
    - Whether the screen is to windward
    - Whether the dry bulb is in the shade
  answers:
    - Whether the wick has dried out
  explanation: Equal readings mean that no water is evaporating. In clear, dry weather the air is not saturated, so the muslin is probably dry. Sun on the dry bulb would widen the difference.
  cardId: met-hygrometer
  citation: NP100
  figure: diagram:met-instruments-unlabelled
- id: met-q-friction-effect
  type: mcq
  stem: How does the surface wind over the North Atlantic compare with the geostrophic wind above it?
  options:
    - Weaker and veered
    - Stronger and backed
    - Weaker and backed
    - Stronger and veered
  answers:
    - Weaker and backed
  explanation: "Friction with the sea slows the air, which weakens the Coriolis effect and lets the wind slant towards low pressure. In the northern hemisphere the low is on its left, so the direction shifts anticlockwise: weaker and backed. Weaker and veered would be right in the southern hemisphere."
  cardId: met-surface-wind
  citation: NP100
- id: met-q-tropical-afternoon-fall
  type: mcq
  stem: Off Grenada the barometer falls 2.5 hPa between 1000 and 1600, as it did yesterday. What is the likeliest cause?
  options:
    - An approaching tropical storm
    - A growing index error
    - A cold front to the west
    - The normal diurnal variation
  answers:
    - The normal diurnal variation
  explanation: Tropical pressure falls by about 3 hPa from the morning peak to the afternoon dip every day. The warning sign is a break in that pattern, or a corrected reading well below normal.
  cardId: met-diurnal-variation
  citation: NP100
- id: met-q-sea-streaks
  type: mcq
  stem: In open water the sea is heaping up and foam is just beginning to blow in streaks. What force do you log?
  options:
    - Force 7
    - Force 5
    - Force 9
    - Force 10
  answers:
    - Force 7
  explanation: Each Beaufort force has a sign in the open sea, and foam beginning to blow in streaks marks force 7, which is 28 to 33 knots. Force 5 has many white horses but no streaks. By force 9 the streaks are dense, and at force 10 the surface looks white.
  cardId: met-beaufort-streaks
  citation: Beaufort scale
- id: met-q-southern-veer
  type: tf
  stem: In the southern hemisphere, a shift from north-west to south-west is called backing.
  answers:
    - 'true'
  explanation: Backing is an anticlockwise shift and veering a clockwise one, in both hemispheres. North-west is 315° and south-west is 225°, so the direction has decreased and the wind has backed. The circulation round highs and lows reverses south of the equator, but these two words do not.
  cardId: met-veer-back
  citation: NP100
- id: met-q-high-clockwise-south
  type: tf
  stem: Off South Africa, the wind blows clockwise round an area of high pressure.
  answers:
    - 'false'
  explanation: South Africa is in the southern hemisphere, where the Coriolis effect turns moving air to the left. The wind there blows anticlockwise round a high and clockwise round a low. Clockwise round a high is the northern pattern, so always settle the hemisphere before you answer.
  cardId: met-low-circulation
  citation: NP100
- id: met-q-capsule-squeezed
  type: tf
  stem: Part A is squeezed flatter when atmospheric pressure rises.
  answers:
    - 'true'
  explanation: Part A is the aneroid capsule, a thin metal box with most of its air removed. Rising pressure outside squeezes it against a spring, and levers turn that small movement into a higher reading. It does not swell with rising pressure, because the pressure acts only on the outside.
  cardId: met-aneroid-capsule
  citation: NP100
  figure: diagram:met-instruments-unlabelled
- id: met-q-beaufort-speeds
  type: match
  stem: Match each mean wind speed to its Beaufort force.
  pairs:
    - left: 14 knots
      right: Force 4
    - left: 25 knots
      right: Force 6
    - left: 37 knots
      right: Force 8
    - left: 50 knots
      right: Force 10
  explanation: Force 4 is 11 to 16 knots, force 6 is 22 to 27, force 8 is 34 to 40 and force 10 is 48 to 55. The scale uses the mean wind and not the gusts.
  cardId: met-beaufort-gale
  citation: Beaufort scale
- id: met-q-sea-state-heights
  type: match
  stem: Match each wave height to its sea state.
  pairs:
    - left: 1 m
      right: Slight
    - left: 2 m
      right: Moderate
    - left: 3 m
      right: Rough
    - left: 5 m
      right: Very rough
  explanation: "The sea state changes at 1.25 m, 2.5 m, 4 m and 6 m. So 1 m is slight, 2 m moderate, 3 m rough and 5 m very rough. The words sound milder than they feel: a moderate sea can already be too much for launching a tender."
  cardId: met-douglas-rough
  citation: Douglas scale
- id: met-q-wind-shift-name
  type: blank
  stem: The wind goes from 200° to 270°. It has ____.
  answers:
    - veered
    - veer
    - veered clockwise
    - been veering
  explanation: A wind veers when its direction shifts clockwise round the compass. From 200° to 270° the figure has increased, from about south-south-west to west, so it has veered. A shift the other way, from 270° to 200°, would be backing. The words are the same in both hemispheres.
  cardId: met-veer-back
  citation: NP100
- id: met-q-headwind-true
  type: blank
  stem: You are making 13 knots with an apparent wind of 31 knots from right ahead. The true wind is ____ knots.
  answers:
    - '18'
    - eighteen
    - 18 knots
    - 18 kn
  explanation: "Your own motion makes a headwind equal to your speed, and with the wind right ahead the two add together. So take it away: 31 - 13 = 18 knots. Log that as force 5, although it feels like force 7. You add your speed only when the apparent wind is from astern."
  cardId: met-true-wind
  citation: Standard practice
