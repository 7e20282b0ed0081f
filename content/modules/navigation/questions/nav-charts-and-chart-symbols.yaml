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
  explanation: A wavy magenta line is a submarine cable. An anchor can hook it, damaging the cable and trapping your ground tackle, so anchor well clear of it. Overfalls are also drawn with wavy lines, but those come in short black groups and do not run in one long line across the bay.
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
  explanation: Only a minute of latitude is always a mile. The meridians close towards the poles, and at 60° a minute of longitude is half a mile, so the leg is 20 x 0.5 = 10 miles. Answering 20 treats the two scales alike. Always measure on the latitude scale, level with your position.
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
  explanation: "Longitude is counted away from Greenwich, so west longitude gets smaller as you move east. Subtract the shift: 30.40' - 0.10' = 30.30', giving 061°30.30'W. Adding is right only in east longitude. Here it would move the position west and double the error."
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
  explanation: A zone of confidence tells you how far to trust the survey. In zone C, a charted feature may be 500 m from where it is drawn, which is more than your 300 m clearance. An accurate GPS does not help, because the error is in the chart. Fifty metres is zone B.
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
  explanation: "Always use the largest-scale chart, because smaller scales leave out inshore marks and dangers. A scale is a fraction, so the smallest number after the colon is the largest scale: 1:7,500. The 1:150,000 chart has the biggest number, but it shows a wide area with the least detail."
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
  explanation: A Mercator chart draws the meridians parallel, so a straight line cuts them all at the same angle. It is a rhumb line, with one true course. It looks shortest, but the great circle is shorter and curves towards the pole. The compass course would change as the variation changed.
  cardId: nav-projections
  citation: NP100
- id: nav-q-symbol-b-safe
  type: tf
  stem: Symbol B shows a wreck that is deep enough for surface vessels to ignore.
  answers:
    - 'false'
  explanation: A dotted line round any symbol is a danger line. This wreck's depth is unknown and it is considered dangerous to surface vessels, so keep clear of it. The same wreck symbol without the dotted line is the one that is not thought a danger to surface navigation.
  cardId: nav-dangerous-wreck
  citation: NP5011
  figure: diagram:nav-symbols-unlabelled
- id: nav-q-cable-length
  type: tf
  stem: Three cables is about 555 metres.
  answers:
    - 'true'
  explanation: A cable is a tenth of a nautical mile. A mile is 1,852 m, so a cable is about 185 m, and three are 3 x 185 = 555 m. Do not take a cable as 100 m, which would make three cables only 300 m.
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
  explanation: "Drying heights, like depths, use chart datum, a very low tide. The two high levels are easily swapped: a light's elevation is above MHWS, but a bridge clearance is above HAT, the highest tide, so that it shows the least room. WGS 84 is a horizontal datum, for position only."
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
  explanation: PA and ED are different doubts. With PA the danger exists but its position is approximate, and with ED it may not exist at all. Give both extra room. Obstn is an obstruction. Wd and Sh describe the seabed, weed and shells, and help you to judge the holding.
  cardId: nav-doubtful-dangers
  citation: NP5011
- id: nav-q-symbols-publication
  type: blank
  stem: To identify an unfamiliar symbol on an Admiralty paper chart, look in NP____.
  answers:
    - '5011'
    - NP5011
    - NP 5011
  explanation: NP5011, Symbols and Abbreviations, is the key to Admiralty paper charts. Look a symbol up and never guess, because small differences, such as the dots round a cross, change the meaning. The similar number NP5012 is for the symbols on electronic charts, which differ.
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
  explanation: One minute of latitude is one nautical mile, and steaming due north changes only your latitude. The change is 55' - 10' = 45 minutes, so you have covered 45 miles. This would not work going east or west, because a minute of longitude is a mile only at the equator.
  cardId: nav-measure-distance
  citation: NP100
- id: nav-q-cables-magenta
  type: tf
  stem: On an Admiralty chart, pipelines and traffic separation schemes are printed in magenta.
  answers:
    - 'true'
  explanation: "Magenta picks out information laid over the natural features: routeing measures, restricted areas, cables and pipelines. Rocks and soundings are printed in black. So a magenta line across your track or anchorage is not a depth contour. Find out what it restricts before you cross it or anchor."
  cardId: nav-cable-symbol
  citation: NP5011
