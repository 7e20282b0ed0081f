- id: met-q-cloud-at-anchor
  type: mcq
  stem: This cloud is approaching your anchorage while guests are swimming. What should you do?
  options:
    - Recover everyone, secure and ready the engines
    - Wait for the rain before taking any action
    - Veer more cable and let the guests swim until it thunders
    - Recover the guests, then spread the awnings for the rain
  answers:
    - Recover everyone, secure and ready the engines
  explanation: A towering cloud with an anvil is cumulonimbus, which brings lightning and violent gusts from any direction. Get people out of the water, secure the yacht and have the engines ready in case she drags. Waiting for the rain is too late, because the wind usually arrives first.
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
  explanation: Separate white wisps are cirrus, which is made of ice crystals at high level. If it spreads and thickens, a warm front may be coming. The other three all have "strat" in their names, meaning a layer, and they cover much of the sky in sheets or rolls.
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
  explanation: Use the sun to tell the layer clouds apart. A dim, watery sun behind a grey sheet means altostratus, and rain is likely within hours. Cirrostratus is higher and thinner and makes a halo, while nimbostratus is so thick that it hides the sun completely.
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
  explanation: Small heaps with flat bases are cumulus. If they stay small, the air is not rising far, so the weather stays fair and clear. The same cloud can grow into a cumulonimbus with thunder and squalls, but only if it towers, so it is the height that you watch.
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
  explanation: Fog in open water with a fresh wind is advection fog, made by moist air crossing a colder sea. It lasts until the air or the water changes, and a cold front brings drier air. The sun clears radiation fog by warming the land, but it hardly warms the sea.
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
  explanation: "On a clear night, high ground loses heat and chills the air on it. That cold, dense air drains down the slope as a katabatic wind, and can reach gale force with little warning. An anabatic wind is the opposite: it blows up a slope warmed by the sun."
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
  explanation: Arrow B blows from the north-east into the Adriatic, so it is the bora. Cold air falls from the mountains onto the sea, which makes it sudden and violently gusty, especially in winter. Heat and dust come from Africa with the sirocco, and damp air with the levanter.
  cardId: met-bora
  citation: NP100
  figure: diagram:met-mediterranean-unlabelled
- id: met-q-halo-cloud-ice
  type: tf
  stem: This cloud is at high level and is made of ice crystals.
  answers:
    - 'true'
  explanation: A thin veil with a halo is cirrostratus, and "cirro" means high cloud, which is made of ice crystals. The halo is the proof, because it is sunlight bent by that ice. Altostratus is also a sheet, but it is lower and thicker, and only dims the sun.
  cardId: met-cloud-cirrostratus
  citation: NP100
  figure: cloud:cirrostratus
- id: met-q-stratus-squalls
  type: tf
  stem: This cloud warns of violent squalls and hail.
  answers:
    - 'false'
  explanation: A low, even, grey layer is stratus, which forms in stable air that is not rising strongly. It may look gloomy, but its hazards are drizzle and poor visibility. Squalls and hail need the powerful rising air of a tall cumulonimbus, so look for a tower and not a sheet.
  cardId: met-cloud-stratus
  citation: NP100
  figure: cloud:stratus
- id: met-q-downburst-direction
  type: tf
  stem: A downburst always blows from the same direction as the wind before it.
  answers:
    - 'false'
  explanation: A downburst is cold air that falls from a thundercloud and spreads outwards in every direction when it hits the sea. What you get depends on where the cloud is, and not on the earlier wind. A yacht lying head to that earlier wind may be struck on the beam.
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
  explanation: "Advection and radiation fog both form by cooling the air: the first over a cold sea, the second over land at night. The other two add moisture to cold air, from rain or from warm water. Sea smoke is the reverse of advection fog, because the water is warmer than the air."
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
  explanation: Cloud names are built from height and shape. "Alto" means medium level and "cumulus" means heaped, so shaded patches at medium level are altocumulus. Cirrocumulus looks similar but is higher, finer and unshaded, and stratocumulus is lower, with larger rolls.
  cardId: met-cloud-altocumulus
  citation: NP100
  figure: cloud:altocumulus
- id: met-q-afternoon-onshore
  type: blank
  stem: A bay is calm at breakfast, but each sunny afternoon a force 4 blows onshore. This is a ____ breeze.
  answers:
    - sea
    - sea breeze
  explanation: On a sunny day the land heats faster than the sea, so air rises over it and cooler air flows in from the water. A wind is named for where it comes from, so this is a sea breeze. A land breeze is the weaker one that blows offshore at night.
  cardId: met-sea-breeze
  citation: NP100
