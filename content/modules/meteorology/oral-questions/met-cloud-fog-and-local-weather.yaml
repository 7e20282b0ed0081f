- id: met-oral-fog-types
  title: Fog and its prediction
  questionText: What are the two main kinds of fog that you will meet, how does each clear, and how would you predict fog on passage?
  markingPoints:
  - id: advection
    text: Explains advection fog as moist air over a sea colder than its dew point
    citation: NP100
    followUpText: What causes fog far from land?
    cardId: met-advection-fog
  - id: advection-clears
    text: Says that advection fog needs drier air or warmer water to clear
    citation: NP100
    followUpText: What would clear that kind?
    cardId: met-advection-fog
  - id: radiation
    text: Explains radiation fog as forming over land on clear, calm nights
    citation: NP100
    followUpText: What about fog in a river at dawn?
    cardId: met-radiation-fog
  - id: radiation-clears
    text: Says that sun or wind usually clears radiation fog
    citation: NP100
    followUpText: How long would you expect that one to last?
    cardId: met-radiation-fog
  - id: predict
    text: Compares dew point with sea temperature over time
    citation: NP100
    followUpText: Which readings would you take, and what would you do with them?
    cardId: met-predict-fog
  referenceAnswer: Advection fog forms when warm, moist air crosses a sea colder than its dew point. It can last in strong wind, and clears with drier air or warmer water. Radiation fog forms over land on clear, calm nights and drifts into harbours, and the sun usually clears it. I plot dew point against sea temperature, and expect fog where the lines meet.
- id: met-oral-thundercloud
  title: A cloud to windward
  figure: cloud:cumulonimbus
  questionText: You are at anchor with the tender and toys out and the shell door open. You see this building to windward. What is it, and what do you do?
  markingPoints:
  - id: name
    text: Identifies cumulonimbus
    citation: NP100
    followUpText: What do you call that cloud?
    cardId: met-cloud-cumulonimbus
  - id: hazard
    text: Expects violent gusts, squalls or a downburst
    citation: NP100
    followUpText: What could it do to you?
    cardId: met-downburst
  - id: people
    text: Gets people out of the water
    citation: Standard practice
    isCritical: true
    followUpText: What about the guests?
    cardId: met-squall-preparation
  - id: close
    text: Closes the shell door
    citation: Standard practice
    isCritical: true
    followUpText: What about the hull?
    cardId: met-squall-preparation
  - id: master
    text: Calls the Master
    citation: STCW A-VIII/2
    followUpText: Who do you tell?
    cardId: met-squall-preparation
  - id: engines
    text: Has the engines made ready
    citation: Standard practice
    followUpText: How do you prepare for the anchor not holding?
    cardId: met-squall-preparation
  isSittingOnly: true
  unsafeActions:
  - id: leave-open
    text: Leaves the shell door open until the squall arrives
    consequence: A sudden heel or rising sea can flood the yacht through the opening.
    citation: Standard practice
  referenceAnswer: It is a cumulonimbus, so I expect lightning and squalls or a downburst, with the wind ahead of the rain. I call the Master, get everyone out of the water and recover the tender and toys. We close the shell door and hatches and take in the awnings. I have the engines and windlass ready, track the cell on radar and watch the position.
- id: met-oral-mediterranean-winds
  title: Winds of the Mediterranean
  figure: diagram:met-mediterranean-unlabelled
  questionText: You are planning a season from the south of France to Croatia and Greece. Tell me about the winds marked A, B and C, and where you would read up on them.
  markingPoints:
  - id: mistral
    text: Names A as the mistral
    citation: NP100
    followUpText: What might you meet off Marseille?
    cardId: met-mediterranean-winds
  - id: bora
    text: Names B as the bora
    citation: NP100
    followUpText: What about the Croatian coast?
    cardId: met-bora
  - id: meltemi
    text: Names C as the meltemi
    citation: NP100
    followUpText: And the Greek islands in August?
    cardId: met-meltemi
  - id: strength
    text: Says that these winds can be strong, sudden or gale force
    citation: NP100
    followUpText: Why do they matter to your plan?
    cardId: met-bora
  - id: source
    text: Consults the sailing directions
    citation: NP100
    followUpText: Which book on the bridge covers local weather?
    cardId: met-mediterranean-winds
  referenceAnswer: A is the mistral, a cold, dry north-westerly that can reach gale force quickly under a clear sky. B is the bora, a violent north-easterly falling from the mountains, worst in winter. C is the meltemi, a summer northerly that blows force five to seven for days and gusts hard in the lee of islands. The sailing directions describe each, and I would follow the local forecasts.
