- id: met-oral-instruments
  title: Weather instruments
  figure: diagram:met-instruments-unlabelled
  questionText: Here are two instruments from your bridge. Tell me how each works and how you get a reliable reading from it.
  markingPoints:
  - id: capsule
    text: Explains that the aneroid's evacuated capsule moves with pressure
    citation: NP100
    followUpText: What makes the pointer move?
    cardId: met-aneroid-capsule
  - id: corrections
    text: Corrects the barometer for index error
    citation: NP100
    followUpText: Do you log exactly what the dial says?
    cardId: met-barometer-corrections
  - id: height
    text: Corrects the barometer for its height above the sea
    citation: NP100
    followUpText: Does it matter where on the yacht it hangs?
    cardId: met-barometer-corrections
  - id: evaporation
    text: Explains that evaporation cools the wet bulb
    citation: NP100
    followUpText: Why do the two thermometers differ?
    cardId: met-hygrometer
  - id: dew-point
    text: Uses the readings with tables to find dew point or humidity
    citation: NP100
    followUpText: What do you do with the two temperatures?
    cardId: met-hygrometer
  - id: siting
    text: Sites the hygrometer on the windward side
    citation: NP100
    followUpText: Where would you put the second instrument?
    cardId: met-hygrometer
  referenceAnswer: The first is an aneroid barometer. A partly evacuated capsule is squeezed by air pressure and moves the pointer through levers. I tap it, read it and correct for index error and height. The second is a wet and dry bulb hygrometer. Evaporation cools the wet bulb, and tables give me the dew point. It hangs in a screen to windward, with clean muslin and distilled water.
- id: met-oral-falling-glass
  title: A falling barometer
  figure: diagram:met-barograph-trace
  questionText: You are crossing Biscay and the true wind is southerly and freshening. This is your barograph. What does it tell you, and what do you do?
  markingPoints:
  - id: rate
    text: Expects a gale from the rapid fall in pressure
    citation: Met Office marine glossary
    followUpText: What do the last three hours tell you to expect?
    cardId: met-pressure-tendency
  - id: centre
    text: Places the low to the west by Buys Ballot's law
    citation: NP100
    followUpText: Where is the system that is causing it?
    cardId: met-buys-ballot
  - id: master
    text: Calls the Master
    citation: STCW A-VIII/2
    isCritical: true
    followUpText: Does anyone else need to know?
    cardId: met-pressure-tendency
  - id: forecast
    text: Gets the latest forecast and warnings
    citation: NP100
    followUpText: What other information would you want?
    cardId: met-pressure-tendency
  - id: secure
    text: Has the yacht secured for heavy weather
    citation: Standard practice
    followUpText: What should be happening on deck and inside?
    cardId: met-pressure-tendency
  unsafeActions:
  - id: ignore
    text: Does nothing because the last forecast was good
    consequence: The gale finds the yacht unsecured, with the chance to reach shelter gone.
    citation: NP100
  referenceAnswer: Pressure has fallen seven hectopascals in three hours, which is very rapid, so I expect a gale. With my back to a southerly wind the low is on my left, to the west. I call the Master, get the latest forecast and warnings, and have the decks, openings and interior secured. I log the pressure and wind more often and look at the options for shelter.
