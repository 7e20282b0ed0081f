- id: met-q-cloud-at-anchor
  type: mcq
  stem: This cloud is approaching your anchorage while guests are swimming. What should you do?
  options:
  - Recover everyone, secure and ready the engines
  - Wait for the rain before taking any action
  - Start fog signals and post an extra look-out
  - Spread the awnings to keep the aft deck dry
  answers:
  - Recover everyone, secure and ready the engines
  explanation: It is a cumulonimbus, with a risk of lightning and violent gusts. The wind usually comes before the rain, so waiting for rain is too late, and awnings should come down.
  cardId: met-squall-preparation
  citation: NP100
  figure: cloud:cumulonimbus
- id: met-q-identify-wisps
  type: mcq
  stem: Which cloud type is shown here?
  options:
  - Stratus
  - Cirrus
  - Altostratus
  - Stratocumulus
  answers:
  - Cirrus
  explanation: Separate white wisps are cirrus, made of ice crystals at high level. The other three are sheets or layers that cover much of the sky.
  cardId: met-warm-front-clouds
  citation: NP100
  figure: cloud:cirrus
- id: met-q-identify-dim-sun
  type: mcq
  stem: The sun shows dimly through this cloud, with no halo. What is it?
  options:
  - Cirrostratus
  - Nimbostratus
  - Altostratus
  - Cirrocumulus
  answers:
  - Altostratus
  explanation: A watery sun behind a grey sheet means altostratus. Cirrostratus is thinner and makes a halo, while nimbostratus hides the sun completely.
  cardId: met-cloud-altostratus
  citation: NP100
  figure: cloud:altostratus
- id: met-q-small-heaps
  type: mcq
  stem: These clouds stay small all afternoon. What weather do they indicate?
  options:
  - Continuous rain within the hour
  - Drizzle, with fog patches
  - Thunder, with violent squalls
  - Fair, with good visibility
  answers:
  - Fair, with good visibility
  explanation: Small heaps with flat bases are fair-weather cumulus. They threaten showers or thunder only if they grow tall.
  cardId: met-cloud-cumulus
  citation: NP100
  figure: cloud:cumulus
- id: met-q-fog-time
  type: mcq
  stem: The dew point is steady at 11°C. The sea is 14°C at 0600 and 13°C at 0800, and keeps cooling at that rate. When do you expect fog?
  options:
  - About 1200
  - About 0900
  - About 1000
  - About 1400
  answers:
  - About 1200
  explanation: The sea cools 1°C every two hours. At 0800 it is 2°C above the dew point, so it gets there four hours later. At 1000 there is still a degree to go.
  cardId: met-predict-fog
  citation: NP100
- id: met-q-fog-with-wind
  type: mcq
  stem: You are in thick fog in mid-Channel in June, with a south-westerly force 5. What is most likely to clear it?
  options:
  - The sun climbing towards noon
  - A cold front bringing drier air
  - The wind rising by one force
  - The sea cooling after sunset
  answers:
  - A cold front bringing drier air
  explanation: Fog with a fresh wind in open water is advection fog. The sun hardly changes the sea temperature, so it needs a change of air. Morning sun clears radiation fog.
  cardId: met-advection-fog
  citation: NP100
- id: met-q-harbour-fog
  type: mcq
  stem: After a clear, still October night your river berth is in fog, but ships 10 miles out report good visibility. What do you expect?
  options:
  - It will last until the air mass changes
  - It will spread far out to sea by midday
  - It will probably lift during the morning
  - It will thicken as the land warms up
  answers:
  - It will probably lift during the morning
  explanation: This is radiation fog from the cold land. It thins as the sun warms the ground, and disperses over the warmer sea. Waiting for a new air mass applies to sea fog.
  cardId: met-radiation-fog
  citation: NP100
- id: met-q-night-gusts
  type: mcq
  stem: Anchored below high mountains on a clear, calm night, you are suddenly hit by cold gusts from the shore. What is the cause?
  options:
  - An early sea breeze
  - A passing warm front
  - An anabatic wind
  - A katabatic wind
  answers:
  - A katabatic wind
  explanation: Air cooled on the high ground has drained down the slope. A sea breeze and an anabatic, or upslope, wind both need sunshine and blow towards the land.
  cardId: met-katabatic
  citation: NP100
- id: met-q-map-wind-b
  type: mcq
  stem: What should you expect from the wind marked B?
  options:
  - Sudden, violent, cold gusts
  - Hot, dusty air and haze
  - Damp air with low cloud
  - A gentle afternoon breeze
  answers:
  - Sudden, violent, cold gusts
  explanation: B is the bora, which falls from the mountains onto the Adriatic from the north-east. Heat and dust come with the sirocco, marked D.
  cardId: met-bora
  citation: NP100
  figure: diagram:met-mediterranean-unlabelled
- id: met-q-halo-cloud-ice
  type: tf
  stem: This cloud is at high level and is made of ice crystals.
  answers:
  - 'true'
  explanation: It is cirrostratus. The halo is sunlight bent by the ice crystals, which lower sheets of water droplets do not produce.
  cardId: met-cloud-cirrostratus
  citation: NP100
  figure: cloud:cirrostratus
- id: met-q-stratus-squalls
  type: tf
  stem: This cloud warns of violent squalls and hail.
  answers:
  - 'false'
  explanation: A low, even grey layer is stratus, which forms in stable air. Its hazard is poor visibility. Squalls and hail need a tall cumulonimbus.
  cardId: met-cloud-stratus
  citation: NP100
  figure: cloud:stratus
- id: met-q-downburst-direction
  type: tf
  stem: A downburst always blows from the same direction as the wind before it.
  answers:
  - 'false'
  explanation: The falling air spreads outwards in every direction, so what you get depends on where the cloud is. An anchored yacht may be struck on the beam.
  cardId: met-downburst
  citation: NP100
- id: met-q-map-winds
  type: match
  stem: Match each arrow to its wind.
  pairs:
  - left: A
    right: Mistral
  - left: B
    right: Bora
  - left: C
    right: Meltemi
  - left: D
    right: Sirocco
  - left: E
    right: Levanter
  explanation: The mistral blows into the Gulf of Lion, the bora into the Adriatic and the meltemi down the Aegean. The sirocco comes from Africa, and the levanter blows west through the Strait of Gibraltar.
  cardId: met-mediterranean-winds
  citation: NP100
  figure: diagram:met-mediterranean-unlabelled
- id: met-q-fog-causes
  type: match
  stem: Match each kind of fog to its cause.
  pairs:
  - left: Advection fog
    right: Moist air over a cold sea
  - left: Radiation fog
    right: Land cooling at night
  - left: Sea smoke
    right: Very cold air over warmer water
  - left: Frontal fog
    right: Rain saturating cold air
  explanation: Advection and radiation fog form by cooling the air to its dew point. Sea smoke and frontal fog form by adding moisture to cold air.
  cardId: met-sea-smoke
  citation: NP100
- id: met-q-medium-patches
  type: blank
  stem: These shaded patches at medium level are called ____.
  answers:
  - altocumulus
  - alto cumulus
  - alto-cumulus
  - Ac
  explanation: Alto means medium level and cumulus means heaped. If they sprout turrets in the morning, thunder may follow.
  cardId: met-cloud-altocumulus
  citation: NP100
  figure: cloud:altocumulus
- id: met-q-afternoon-onshore
  type: blank
  stem: A bay is calm at breakfast, but each sunny afternoon a force 4 blows onshore. This is a ____ breeze.
  answers:
  - sea
  - sea breeze
  explanation: Like any wind, it is named for where it comes from. It can make a quiet lunch anchorage a lee shore, and it dies at sunset.
  cardId: met-sea-breeze
  citation: NP100
