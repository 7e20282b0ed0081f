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
  explanation: With your back to a southerly wind you face north, and your left hand points west. East would be right in the southern hemisphere.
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
  explanation: With your back to the wind you face east. In the southern hemisphere the low is on your right, which is south. North comes from using the northern rule.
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
  explanation: It reads low, so add 2.0. Pressure is greater at sea level than on the bridge, so add another 1.0 for 8 m. Subtracting the height correction gives 1003.0.
  cardId: met-barometer-corrections
  citation: NP100
- id: met-q-barograph-reading
  type: mcq
  stem: Your barograph shows this at 1200. The forecast was for force 4. What should you do?
  options:
  - Log it as the normal daily pressure wave
  - Wait until the pressure is below 1000 hPa
  - Reset the instrument to match the forecast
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
  explanation: The wind is overtaking you by 10 knots while you run away at 15, so it is blowing at 25. You subtract your speed only when the wind is from ahead.
  cardId: met-true-wind
  citation: Standard practice
- id: met-q-equal-bulbs
  type: mcq
  stem: The two thermometers on the right normally differ, as shown. One dry, clear day you find that they read exactly the same. What should you check first?
  options:
  - Whether the barometer has been tapped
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
  explanation: Friction slows the air, which weakens the Coriolis effect and lets it turn towards low pressure. In the northern hemisphere that is a shift anticlockwise.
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
  explanation: The first streaks mark force 7, 28 to 33 knots. Force 5 has many white horses but no streaks, and by force 9 the streaks are dense.
  cardId: met-beaufort-streaks
  citation: Beaufort scale
- id: met-q-southern-veer
  type: tf
  stem: In the southern hemisphere, a shift from north-west to south-west is called backing.
  answers:
  - 'true'
  explanation: From 315° to 225° is anticlockwise, which is backing anywhere. The circulation reverses south of the equator but the words do not.
  cardId: met-veer-back
  citation: NP100
- id: met-q-high-clockwise-south
  type: tf
  stem: Off South Africa, the wind blows clockwise round an area of high pressure.
  answers:
  - 'false'
  explanation: In the southern hemisphere it blows anticlockwise round a high and clockwise round a low.
  cardId: met-low-circulation
  citation: NP100
- id: met-q-capsule-squeezed
  type: tf
  stem: Part A is squeezed flatter when atmospheric pressure rises.
  answers:
  - 'true'
  explanation: The capsule has most of its air removed, so greater outside pressure compresses it against the spring. The levers turn this into a higher reading.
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
  explanation: The boundaries are 1.25, 2.5, 4 and 6 m. A "moderate" sea can already be too much for guests or for launching a tender.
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
  explanation: The direction has increased, which is a clockwise shift. From 270° to 200° it would have backed.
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
  explanation: Thirteen knots of what you feel is your own speed. 31 − 13 = 18 knots, which is force 5 although it feels like force 7.
  cardId: met-true-wind
  citation: Standard practice
