- id: met-q-plan-position-a
  type: mcq
  stem: This northern hemisphere low is moving east-north-east. What weather do you expect at A?
  options:
  - Thickening cloud, rain and falling pressure
  - Clearing sky, showers and rising pressure
  - Mild drizzle, fog and steady pressure
  - Light airs, haze and very high pressure
  answers:
  - Thickening cloud, rain and falling pressure
  explanation: A is just ahead of the warm front, under the deepening layer cloud. Drizzle with steady pressure belongs to the warm sector at B.
  cardId: met-warm-front-clouds
  citation: NP100
  figure: diagram:met-depression-unlabelled
- id: met-q-plan-wind-at-c
  type: mcq
  stem: What is the likeliest wind direction at C in this northern hemisphere low?
  options:
  - South to south-east
  - West to north-west
  - East to north-east
  - South to south-west
  answers:
  - West to north-west
  explanation: The wind blows anticlockwise along the isobars. C is south-west of the centre and behind the cold front, where it has veered. South-west is the warm sector wind.
  cardId: met-behind-cold-front
  citation: NP100
  figure: diagram:met-depression-unlabelled
- id: met-q-plan-next-at-b
  type: mcq
  stem: You are stopped at B as this northern hemisphere system moves east. What is the next big change?
  options:
  - Steady rain, a veer and warmer air
  - A calm, then fog and warmer air
  - Squalls, a sharp veer and colder air
  - Squalls, a sharp back and warmer air
  answers:
  - Squalls, a sharp veer and colder air
  explanation: B is in the warm sector, so the warm front has already gone through. Line 2, the cold front, arrives next with heavy rain and a veer.
  cardId: met-cold-front-wind
  citation: NP100
  figure: diagram:met-depression-unlabelled
- id: met-q-halo-meaning
  type: mcq
  stem: You see this sky in the Western Approaches, with the barometer falling slowly. What should you expect?
  options:
  - Thunder and hail within the next hour
  - Several days of settled, sunny weather
  - A quick clearance and a north-westerly wind
  - Rain and more wind in about 12 hours
  answers:
  - Rain and more wind in about 12 hours
  explanation: A thin veil with a halo is cirrostratus. With falling pressure it means that a warm front is on its way, though still some hundreds of miles off.
  cardId: met-warm-front-clouds
  citation: NP100
  figure: cloud:cirrostratus
- id: met-q-identify-passage
  type: mcq
  stem: In the Channel, steady rain eases to drizzle, the wind veers from south to south-west and the barometer stops falling. What has passed?
  options:
  - A warm front
  - A cold front
  - A ridge
  - A secondary low
  answers:
  - A warm front
  explanation: These are the marks of entering the warm sector. A cold front also veers the wind, but it brings squalls, rising pressure and clearer air.
  cardId: met-warm-sector
  citation: NP100
- id: met-q-second-fall
  type: mcq
  stem: Six hours after a cold front, the wind backs and the barometer starts to fall fast again. What do you suspect?
  options:
  - The parent low is filling up
  - A secondary low is approaching along the front
  - A ridge is building from the west
  - The cold front has become occluded
  answers:
  - A secondary low is approaching along the front
  explanation: Pressure should keep rising behind a cold front. A new fall with a backing wind suggests a low forming on the trailing front, and it may be worse than the first. A ridge would raise the pressure.
  cardId: met-secondary-low
  citation: NP100
- id: met-q-backing-through-east
  type: mcq
  stem: Off Scotland the wind goes from south-east to east, then north-east and north, in long cold rain. Where did the low pass?
  options:
  - To the north of you
  - Directly over you
  - To the south of you
  - Far to the west of you
  answers:
  - To the south of you
  explanation: Easterly winds blow on the north side of a northern low, and they back as it goes by. If it had passed to the north, the wind would have veered through south-west.
  cardId: met-low-passes-south
  citation: NP100
- id: met-q-air-mass-showers
  type: mcq
  stem: Off Ireland the wind is north-west and gusty, with heavy showers and 20 miles of visibility between them. Which air mass is this?
  options:
  - Tropical maritime
  - Polar continental
  - Tropical continental
  - Polar maritime
  answers:
  - Polar maritime
  explanation: Cold air from the north-west is warmed by the Atlantic and becomes unstable and showery. Tropical maritime air is stable and murky.
  cardId: met-polar-maritime
  citation: NP100
- id: met-q-anchorage-choice
  type: mcq
  stem: You are in a warm sector off Brittany, wind south-west 5, with a cold front due overnight. Which anchorage is best?
  options:
  - One sheltered from south-west round to north
  - One sheltered from south-west round to south-east
  - One sheltered from the south-west alone
  - One sheltered from north-east round to south
  answers:
  - One sheltered from south-west round to north
  explanation: You need shelter now and after the veer to the north-west. Shelter from the present wind alone leaves you on a lee shore when the squalls arrive.
  cardId: met-anchor-before-front
  citation: NP100
- id: met-q-southern-front-backs
  type: tf
  stem: Off Tasmania, the wind normally backs when a cold front passes.
  answers:
  - 'true'
  explanation: Southern hemisphere depressions are a mirror image of northern ones. The usual shift is from north-west to south-west, which is anticlockwise.
  cardId: met-cold-front-wind
  citation: NP100
- id: met-q-high-no-gales
  type: tf
  stem: A high barometer reading rules out gale force wind.
  answers:
  - 'false'
  explanation: Wind depends on the pressure gradient and not on the pressure itself. Isobars squeezed at the edge of a high can give a gale in fine weather.
  cardId: met-high-pressure-gale
  citation: NP100
- id: met-q-plan-features
  type: match
  stem: Match each label on the chart to what it marks.
  pairs:
  - left: Line 1
    right: Warm front
  - left: Line 2
    right: Cold front
  - left: Line 3
    right: Occluded front
  - left: Position B
    right: Warm sector
  explanation: Semicircles mark a warm front and triangles a cold one. The warm sector lies between them, and where they have merged the front is occluded.
  cardId: met-front-symbols
  citation: NP100
  figure: diagram:met-depression-unlabelled
- id: met-q-air-mass-weather
  type: match
  stem: Match each air mass to its typical weather in British waters.
  pairs:
  - left: Tropical maritime
    right: Mild drizzle and sea fog
  - left: Polar maritime
    right: Cool Atlantic showers
  - left: Tropical continental
    right: Hot and hazy
  - left: Polar continental
    right: Bitter winter easterly
  explanation: The source sets the temperature and the track sets the moisture. Air that has crossed an ocean is damp, and air that has crossed land is dry.
  cardId: met-tropical-maritime
  citation: NP100
- id: met-q-occluded-name
  type: blank
  stem: When a cold front overtakes a warm front, the result is an ____ front.
  answers:
  - occluded
  - occlusion
  explanation: The warm air is lifted clear of the surface. You get a band of rain followed by clearer air, with no mild spell between.
  cardId: met-occlusion
  citation: NP100
- id: met-q-track-isobars
  type: blank
  stem: To estimate where a young depression will go, follow the isobars in its ____ sector.
  answers:
  - warm
  explanation: The warm sector isobars are nearly straight and lie along the flow that steers the low. After it occludes, it slows and the rule no longer holds.
  cardId: met-low-track
  citation: NP100
- id: met-q-nimbostratus-front
  type: tf
  stem: Hours of continuous rain from this cloud are typical just ahead of a warm front.
  answers:
  - 'true'
  explanation: This thick, dark layer is nimbostratus, the last of the warm front sequence. Cold front rain is usually heavier and shorter.
  cardId: met-warm-front-clouds
  citation: NP100
  figure: cloud:nimbostratus
