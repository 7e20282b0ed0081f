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
  explanation: Position A is just ahead of the warm front, where warm air is sliding up over the cold air. That makes thickening layer cloud and steady rain, and the pressure falls as the low approaches. Mild drizzle with steady pressure comes later, in the warm sector at B.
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
  explanation: In the northern hemisphere the wind blows anticlockwise round a low, roughly along the isobars. C is behind the cold front, where the wind has veered to west or north-west and brings in the colder air. A south-westerly belongs to the warm sector, before that front arrives.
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
  explanation: B lies in the warm sector, so the warm front has already passed and the cold front is next. Cold air drives under the warm air, bringing squalls, heavy rain and a sharp veer. Steady rain with a veer and warmer air describes the warm front, which is now east of you.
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
  explanation: A thin veil with a halo is cirrostratus. It forms high on the gentle slope of a warm front, hundreds of miles ahead of the front itself, and the falling barometer confirms that one is coming. The sun may still shine, but expect rain and more wind in about 12 hours.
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
  explanation: At a warm front the steady rain eases to drizzle, the wind veers to the south-west and the pressure stops falling, so you are now in the warm sector. A cold front also veers the wind, but it brings squalls, a rising barometer and clearer air.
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
  explanation: Polar maritime air comes from the north-west over the Atlantic. The sea warms it from below, so it becomes unstable and gives gusts and showers, with very clear air between. Tropical maritime air is also damp, but it is cooled from below, and gives drizzle and poor visibility.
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
  explanation: Choose an anchorage for the wind that is coming as well as the wind that you have. A cold front veers it from south-west to west or north-west, so you need shelter right round to north. Shelter from the south-west alone leaves you on a lee shore, in squalls and darkness.
  cardId: met-anchor-before-front
  citation: NP100
- id: met-q-southern-front-backs
  type: tf
  stem: Off Tasmania, the wind normally backs when a cold front passes.
  answers:
    - 'true'
  explanation: Tasmania is in the southern hemisphere, where a depression is a mirror image of a northern one. At the cold front the wind typically shifts from north-west to south-west, which is anticlockwise, and so is backing. The veer that you learnt for British waters applies only in the north.
  cardId: met-cold-front-wind
  citation: NP100
- id: met-q-high-no-gales
  type: tf
  stem: A high barometer reading rules out gale force wind.
  answers:
    - 'false'
  explanation: Wind is driven by the difference in pressure from place to place, and not by the pressure itself. The centre of a high is usually calm, but where a low squeezes the isobars at its edge, it can blow a gale under a blue sky with the barometer still high.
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
  explanation: Semicircles mark a warm front and triangles a cold front. A line with both on the same side is an occluded front, where the cold front has caught the warm one. The warm sector is not a line at all, but the wedge of mild air between the two fronts.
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
  explanation: "The source sets the temperature, and the track sets the moisture, so continental air is dry: hot from the south, bitter from the east in winter. Both maritime types are damp. Tropical air is cooled by the sea, giving drizzle and fog, while polar air is warmed by it, giving showers."
  cardId: met-tropical-maritime
  citation: NP100
- id: met-q-occluded-name
  type: blank
  stem: When a cold front overtakes a warm front, the result is an ____ front.
  answers:
    - occluded
    - occlusion
  explanation: A cold front moves faster than the warm front ahead of it. When it catches up, it lifts the warm sector off the surface, and the two become an occluded front. You get the cloud and rain of a warm front, then the clearance of a cold front, with no mild spell between.
  cardId: met-occlusion
  citation: NP100
- id: met-q-track-isobars
  type: blank
  stem: To estimate where a young depression will go, follow the isobars in its ____ sector.
  answers:
    - warm
  explanation: A young depression moves roughly parallel to the isobars in its warm sector, the wedge between the two fronts, because they lie along the flow that steers it. The isobars in the cold air curve round the low and are no guide. Once it occludes, it slows and the rule fails.
  cardId: met-low-track
  citation: NP100
- id: met-q-nimbostratus-front
  type: tf
  stem: Hours of continuous rain from this cloud are typical just ahead of a warm front.
  answers:
    - 'true'
  explanation: This thick, dark layer is nimbostratus, the last cloud in the sequence ahead of a warm front. The front slopes very gently, so the cloud is wide and its rain lasts for hours. A cold front is steeper, and its cumulonimbus gives heavier rain for a much shorter time.
  cardId: met-warm-front-clouds
  citation: NP100
  figure: cloud:nimbostratus
