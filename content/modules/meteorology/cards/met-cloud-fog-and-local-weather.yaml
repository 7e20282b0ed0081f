- id: met-cloud-cumulonimbus
  front: Name this cloud.
  back: Cumulonimbus
  detail: Expect squalls, heavy showers and thunder. Secure the yacht before it arrives.
  citation: NP100
  figure: cloud:cumulonimbus
- id: met-cloud-cumulus
  front: Name this cloud.
  back: Cumulus
  detail: It means fair weather while small, and showers if it towers.
  citation: NP100
  figure: cloud:cumulus
- id: met-cloud-cirrostratus
  front: Name this cloud.
  back: Cirrostratus
  detail: A high veil of ice crystals that makes a halo. It often comes before a warm front.
  citation: NP100
  figure: cloud:cirrostratus
- id: met-cloud-altostratus
  front: Name this cloud.
  back: Altostratus
  detail: A grey sheet with a dim sun and no halo. Rain is likely within hours.
  citation: NP100
  figure: cloud:altostratus
- id: met-cloud-stratus
  front: Name this cloud.
  back: Stratus
  detail: A low, even layer with drizzle. At the surface it is fog.
  citation: NP100
  figure: cloud:stratus
- id: met-cloud-altocumulus
  front: Name this cloud.
  back: Altocumulus
  detail: Medium-level patches with shading. Cirrocumulus is higher, finer and unshaded, and stratocumulus is lower and larger.
  citation: NP100
  figure: cloud:altocumulus
- id: met-advection-fog
  front: When does advection fog form?
  back: When moist air crosses a sea colder than its dew point
  detail: It can persist in strong wind, and clears with drier air or warmer water.
  citation: NP100
- id: met-predict-fog
  front: How do you predict when sea fog will form?
  back: Plot dew point and sea temperature against time
  detail: Expect fog where the two lines meet.
  citation: NP100
- id: met-radiation-fog
  front: Where and when does radiation fog form?
  back: Over land, on clear and nearly calm nights
  detail: It drifts into harbours and usually clears during the morning.
  citation: NP100
- id: met-sea-smoke
  front: What causes sea smoke?
  back: Very cold air flowing over much warmer water
  detail: Frontal fog also comes from added moisture, when rain saturates the cold air near a warm front.
  citation: NP100
- id: met-sea-breeze
  front: Why does a sea breeze blow onshore by day?
  back: The land heats up and the air over it rises
  detail: It peaks in mid-afternoon. A weaker land breeze blows offshore at night.
  citation: NP100
- id: met-katabatic
  front: What is a katabatic wind?
  back: Cold, dense air draining down a slope
  detail: It can strike an anchorage below mountains at night with little warning.
  citation: NP100
- id: met-mediterranean-winds
  front: Which wind is arrow A?
  back: The mistral
  detail: It is a cold, dry northerly or north-westerly. B is the bora, C the meltemi, D the sirocco and E the levanter. The sailing directions describe each.
  citation: NP100
  figure: diagram:met-mediterranean-unlabelled
- id: met-bora
  front: What is the bora?
  back: A violent, gusty north-easterly in the Adriatic
  detail: It falls from the mountains, and is worst in winter.
  citation: NP100
- id: met-meltemi
  front: What is the meltemi?
  back: The dry summer northerly of the Aegean
  detail: It often blows force 5 to 7 for days, with fierce gusts in the lee of high islands.
  citation: NP100
- id: met-downburst
  front: What is a downburst?
  back: Cold air falling from a thundercloud and spreading out on the sea
  detail: It can exceed 60 knots from any direction, and may arrive before the rain.
  citation: NP100
- id: met-squall-preparation
  front: A thundercloud is nearing your anchorage. What comes first?
  back: Call the Master and get people out of the water
  detail: Recover the tenders, close shell doors and hatches, take in awnings and have the engines ready.
  citation: Standard practice
