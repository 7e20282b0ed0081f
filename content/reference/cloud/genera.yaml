- id: cirrus
  name: Cirrus
  abbreviation: Ci
  summary: Mares' tails
  level: high
  appearance: Thin white wisps, often hooked at one end, high in a blue sky
  weather: Fair for now. If it thickens while the barometer falls, a warm front is about a day away.
  keywords: [mares tails, wispy, feathery, streaks, ice crystals, hair]

- id: cirrocumulus
  name: Cirrocumulus
  abbreviation: Cc
  summary: Fine ripples
  level: high
  appearance: Very small white grains in ripples, with no shading
  weather: The air aloft is unstable. It often comes with cirrus ahead of a front.
  keywords: [mackerel sky, ripples, fish scales]

- id: cirrostratus
  name: Cirrostratus
  abbreviation: Cs
  summary: Veil with a halo
  level: high
  appearance: A thin, milky veil with a ring of light round the sun
  weather: A warm front is on its way, and rain is likely in roughly 12 hours.
  keywords: [halo, ring around the sun, ring around the moon, veil]

- id: altocumulus
  name: Altocumulus
  abbreviation: Ac
  summary: Shaded patches
  level: medium
  appearance: Rows of rounded white patches, each with a shaded side
  weather: The middle levels are unstable. Turrets in the morning can mean thunder later.
  keywords: [castellanus, patches, sheep, mackerel sky]

- id: altostratus
  name: Altostratus
  abbreviation: As
  summary: Watery sun
  level: medium
  appearance: A smooth grey sheet with a dim sun and no halo
  weather: The warm front is close. Expect rain within hours.
  keywords: [watery sun, grey sheet, gray, frosted glass]

- id: nimbostratus
  name: Nimbostratus
  abbreviation: Ns
  summary: Steady rain
  level: medium
  appearance: A thick, dark layer that hides the sun, with steady rain and ragged scraps below
  weather: The front is here, with continuous rain or snow and poor visibility. Its base is often much lower than its class suggests.
  keywords: [rain cloud, continuous rain, steady rain, dark, scud, nimbus]

- id: stratocumulus
  name: Stratocumulus
  abbreviation: Sc
  summary: Lumpy rolls
  level: low
  appearance: A low layer of large grey and white rolls with gaps between them
  weather: Mostly dry. It is common in a warm sector or under high pressure.
  keywords: [lumpy, rolls, overcast]

- id: stratus
  name: Stratus
  abbreviation: St
  summary: Low grey layer
  level: low
  appearance: A flat, even grey layer, low enough to hide the top of a headland
  weather: Drizzle and poor visibility. At the surface it is fog.
  keywords: [low cloud, drizzle, hill fog, grey layer, gray, overcast]

- id: cumulus
  name: Cumulus
  abbreviation: Cu
  summary: Heaps
  level: low
  appearance: Separate white heaps with flat bases in a blue sky
  weather: Fair weather while they stay small. Showers if they tower.
  keywords: [fluffy, puffy, cotton wool, cauliflower, fair weather cloud, sunny]

- id: cumulonimbus
  name: Cumulonimbus
  abbreviation: Cb
  summary: Thundercloud
  level: low
  appearance: A huge tower with a flat, spreading top, a dark base and heavy rain below
  weather: Squalls, heavy showers, hail and lightning. Secure the deck and recover the toys early.
  keywords: [thundercloud, thunderstorm, anvil, storm cloud, squall, lightning, cunim, thunderhead, thunder, black cloud, nimbus, cold front, waterspout]
