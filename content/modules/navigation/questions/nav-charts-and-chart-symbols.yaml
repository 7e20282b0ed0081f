- id: nav-q-symbol-a-depth
  type: mcq
  stem: The height of tide is 2.0 m. About how much water is over the feature marked A?
  options:
  - 2.0 m
  - None
  - 4.0 m
  - It cannot be estimated
  answers:
  - 2.0 m
  explanation: A cross with four dots is a rock awash at chart datum, so the water over it equals the height of tide. It is the plain cross that has an unknown depth.
  cardId: nav-rock-awash
  citation: NP5011
  figure: diagram:nav-symbols-unlabelled
- id: nav-q-symbol-c-depth
  type: mcq
  stem: The height of tide is 4.5 m. What is the depth of water at C?
  options:
  - 6.3 m
  - 2.7 m
  - 1.8 m
  - 4.5 m
  answers:
  - 2.7 m
  explanation: The underlined figure dries 1.8 m above chart datum, so the depth is 4.5 − 1.8 = 2.7 m. Reading it as a sounding and adding gives 6.3 m, a dangerous mistake.
  cardId: nav-drying-height
  citation: NP5011
  figure: diagram:nav-symbols-unlabelled
- id: nav-q-symbol-d-anchor
  type: mcq
  stem: Symbol D runs through the bay where you meant to anchor. What does it mean for you?
  options:
  - Check your air draught for a power line
  - Expect overfalls when the stream runs
  - Anchor well clear of a seabed cable
  - Stay inside the limit of the anchorage
  answers:
  - Anchor well clear of a seabed cable
  explanation: The wavy magenta line is a submarine cable, which an anchor can hook and damage. Overfalls are shown by short groups of black waves.
  cardId: nav-cable-symbol
  citation: NP5011
  figure: diagram:nav-symbols-unlabelled
- id: nav-q-longitude-scale-error
  type: mcq
  stem: At 60°N, a deckhand measures a leg as 20 minutes on the longitude scale. What is its real length?
  options:
  - 20 miles
  - 30 miles
  - 40 miles
  - 10 miles
  answers:
  - 10 miles
  explanation: At 60° a minute of longitude is only half a mile, so 20 of them make 10 miles. The latitude scale beside the leg would have given that directly.
  cardId: nav-measure-distance
  citation: NP100
- id: nav-q-datum-shift-west
  type: mcq
  stem: A chart note says to move WGS 84 positions 0.10' eastward. Your GPS longitude is 061°30.40'W. What do you plot?
  options:
  - 061°30.30'W
  - 061°30.50'W
  - 061°30.40'W
  - 061°29.40'W
  answers:
  - 061°30.30'W
  explanation: West longitude gets smaller as you go east, so subtract 0.10'. Adding it moves the position west and doubles the error.
  cardId: nav-horizontal-datum
  citation: NP100
- id: nav-q-new-edition-old-survey
  type: mcq
  stem: A chart was published last year, but its source diagram shows an 1870 lead-line survey for your bay. What follows?
  options:
  - The depths were all checked for the new edition
  - There may be uncharted dangers between the soundings
  - The depths are sure to be greater than shown
  - The chart is safe if you fix by GPS alone
  answers:
  - There may be uncharted dangers between the soundings
  explanation: A new edition does not mean a new survey. A lead line sampled single spots, so isolated rocks could be missed. An accurate position does not help with a danger that is not charted.
  cardId: nav-source-diagram
  citation: NP100
- id: nav-q-zone-c-clearance
  type: mcq
  stem: Your track passes 300 m from a charted rock in zone of confidence C. Is that enough?
  options:
  - Yes, the rock is charted to within 50 m
  - Yes, if the GPS is accurate to 10 m
  - No, the rock may be 500 m out of position
  - No, zone C has never been assessed
  answers:
  - No, the rock may be 500 m out of position
  explanation: Zone C allows a position error of 500 m, which is more than your clearance. Fifty metres is zone B, and unassessed is U.
  cardId: nav-zone-of-confidence
  citation: NP100
- id: nav-q-approach-chart-choice
  type: mcq
  stem: Four corrected charts cover a harbour entrance. Which do you use to enter?
  options:
  - 1:25,000
  - 1:75,000
  - 1:150,000
  - 1:7,500
  answers:
  - 1:7,500
  explanation: The smallest number after the colon is the largest scale and carries the most detail. Smaller-scale charts leave out inshore marks and dangers.
  cardId: nav-chart-scale
  citation: NP100
- id: nav-q-straight-on-mercator
  type: mcq
  stem: You rule a straight line from Bermuda to the Azores on a Mercator chart. What have you drawn?
  options:
  - A track of constant true course
  - The shortest possible track
  - A track of constant compass course
  - A great circle through both places
  answers:
  - A track of constant true course
  explanation: It is a rhumb line, which cuts every meridian at the same angle. The great circle is shorter and curves towards the pole. The compass course would change with the variation.
  cardId: nav-projections
  citation: NP100
- id: nav-q-symbol-b-safe
  type: tf
  stem: Symbol B shows a wreck that is deep enough for surface vessels to ignore.
  answers:
  - 'false'
  explanation: 'The dotted danger line says the opposite: its depth is unknown and it is considered dangerous. Without the dotted line, it would not be thought a danger to surface navigation.'
  cardId: nav-dangerous-wreck
  citation: NP5011
  figure: diagram:nav-symbols-unlabelled
- id: nav-q-cable-length
  type: tf
  stem: Three cables is about 555 metres.
  answers:
  - 'true'
  explanation: A cable is a tenth of a nautical mile, or about 185 m. Three of them make 0.3 mile.
  cardId: nav-measure-distance
  citation: NP100
- id: nav-q-datum-pairs
  type: match
  stem: Match each item to its reference on a modern Admiralty chart of tidal waters.
  pairs:
  - left: Drying height
    right: Chart datum
  - left: Elevation of a light
    right: MHWS
  - left: Clearance under a bridge
    right: HAT
  - left: Latitude and longitude
    right: WGS 84
  explanation: Depths and drying heights use a very low tide, and clearances a very high one, so each shows nearly the worst case. WGS 84 is the horizontal datum.
  cardId: nav-vertical-datums
  citation: NP5011
- id: nav-q-chart-abbreviations
  type: match
  stem: Match each chart abbreviation to its meaning.
  pairs:
  - left: PA
    right: Position approximate
  - left: ED
    right: Existence doubtful
  - left: Obstn
    right: Obstruction
  - left: Wd
    right: Weed
  - left: Sh
    right: Shells
  explanation: PA and ED warn that a danger is not well established, so give it extra room. The seabed letters help you to judge the holding ground.
  cardId: nav-doubtful-dangers
  citation: NP5011
- id: nav-q-symbols-publication
  type: blank
  stem: To identify an unfamiliar symbol on an Admiralty paper chart, look in NP____.
  answers:
  - '5011'
  - NP5011
  - NP 5011
  explanation: NP5011 is the key to paper charts. The symbols on electronic charts differ and are in NP5012.
  cardId: nav-symbols-book
  citation: NP5011
- id: nav-q-latitude-distance
  type: blank
  stem: You steam due north from 43°10'N to 43°55'N. You have covered ____ nautical miles.
  answers:
  - '45'
  - forty-five
  - forty five
  - 45 miles
  - 45 nm
  explanation: The latitude has changed by 45 minutes, and each minute is one mile. This would not work with minutes of longitude.
  cardId: nav-measure-distance
  citation: NP100
- id: nav-q-cables-magenta
  type: tf
  stem: On an Admiralty chart, pipelines and traffic separation schemes are printed in magenta.
  answers:
  - 'true'
  explanation: Magenta sets apart information such as routeing measures, restricted areas, cables and pipelines from physical features like rocks and soundings, which are black.
  cardId: nav-cable-symbol
  citation: NP5011
