- id: met-oral-depression-passage
  title: The passage of a depression
  figure: diagram:met-depression-unlabelled
  questionText: This is a northern hemisphere chart and you are at position A. The system moves east over you. Talk me through the weather that you will get.
  markingPoints:
  - id: ahead
    text: Describes thickening cloud or steady rain ahead of the warm front
    citation: NP100
    followUpText: What is it like where you are now?
    cardId: met-warm-front-clouds
  - id: pressure
    text: Says that the pressure falls ahead of the warm front
    citation: NP100
    followUpText: What is the barometer doing at A?
    cardId: met-warm-front-clouds
  - id: warm-front
    text: Says that the wind veers at the warm front
    citation: NP100
    followUpText: What changes as line one goes through?
    cardId: met-warm-sector
  - id: sector
    text: Describes the warm sector as damp or murky, with drizzle, low cloud or poor visibility
    citation: NP100
    followUpText: What is it like between the two lines?
    cardId: met-warm-sector
  - id: cold-front
    text: Says that the wind veers sharply at the cold front
    citation: NP100
    followUpText: What does the wind do at line two?
    cardId: met-cold-front-wind
  - id: behind
    text: Describes clearer, showery weather behind the cold front
    citation: NP100
    followUpText: And after that?
    cardId: met-behind-cold-front
  isSittingOnly: true
  referenceAnswer: At A the cloud lowers to nimbostratus with steady rain, a southerly wind and falling pressure. At the warm front the wind veers south-west and the pressure steadies. The warm sector is mild, with drizzle and poor visibility. The cold front brings heavy rain, squalls and a sharp veer to the north-west. Then the pressure rises and it turns colder and clear, with showers.
- id: met-oral-front-at-anchor
  title: A cold front at anchor
  questionText: You have the anchor watch in the Channel, in a bay open to the north-west. The wind is south-west five, and a cold front is due in three hours. What concerns you, and what do you do?
  markingPoints:
  - id: veer
    text: Expects a sharp veer to the west or north-west
    citation: NP100
    followUpText: What will the wind direction do?
    cardId: met-cold-front-wind
  - id: squalls
    text: Expects squalls or stronger gusts
    citation: NP100
    followUpText: And its strength?
    cardId: met-cold-front-wind
  - id: lee-shore
    text: Recognises that the bay will become a lee shore
    citation: NP100
    isCritical: true
    followUpText: Will the bay still suit you afterwards, and why?
    cardId: met-anchor-before-front
  - id: master
    text: Tells the Master in time to move
    citation: STCW A-VIII/2
    isCritical: true
    followUpText: When do you raise it, and with whom?
    cardId: met-anchor-before-front
  - id: ready
    text: Has the engines made ready
    citation: Standard practice
    followUpText: How do you prepare the yacht?
    cardId: met-anchor-before-front
  unsafeActions:
  - id: wait
    text: Waits to see whether the anchor drags before telling anyone
    consequence: The yacht may be driven ashore before the engines are ready.
    citation: NP100
  referenceAnswer: The front will bring squalls and a veer to the north-west, straight into the bay. We will swing towards a lee shore with a rising sea. I tell the Master now and suggest moving before it arrives. Meanwhile I have the tenders recovered, the engines and windlass made ready, and I watch the position, barometer and radar for the front.
