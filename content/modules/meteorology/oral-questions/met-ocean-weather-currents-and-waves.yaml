- id: met-oral-atlantic-crossing
  title: Weather for an Atlantic crossing
  questionText: The Master asks you when and by which route to take the yacht from the Mediterranean to the Caribbean. What do you advise, and what would you consult?
  markingPoints:
  - id: season
    text: Crosses outside the hurricane season, for example from late November or December
    citation: NP136
    isCritical: true
    followUpText: Which months would you avoid?
    cardId: met-storm-seasons
  - id: trades
    text: Goes south by the Canaries to pick up the north-east trades
    citation: NP100
    followUpText: Which winds are you looking for?
    cardId: met-trade-winds
  - id: currents
    text: Makes use of the fair current, such as the Canary or North Equatorial
    citation: NP100
    followUpText: What will the water be doing?
    cardId: met-atlantic-currents
  - id: charts
    text: Consults the routeing chart or Ocean Passages for the World
    citation: Admiralty routeing charts
    followUpText: Where does that information come from?
    cardId: met-routeing-chart
  - id: forecast
    text: Uses current forecasts or weather routeing as well
    citation: Admiralty routeing charts
    followUpText: How do you choose the day on which to leave?
    cardId: met-routeing-chart
  isSittingOnly: true
  unsafeActions:
  - id: peak-season
    text: Plans to cross in the hurricane season without considering storms
    consequence: The route follows the usual hurricane track, with no shelter for over two thousand miles.
    citation: NP100
  referenceAnswer: I would leave the Canaries in late November or December, once the hurricane season is ending, and go south-west into the north-east trades. The Canary and North Equatorial Currents then help us. I would use that month's routeing chart, Ocean Passages for the World and the sailing directions, and choose the day from forecasts and routeing advice, still watching for a late storm.
- id: met-oral-wind-against-tide
  title: Wind against tide
  questionText: Your track passes close to a headland where the stream will be setting west at four knots. The wind is westerly force six. What do you expect, and what do you advise?
  markingPoints:
  - id: opposed
    text: Recognises that wind and stream are opposed
    citation: NP100
    followUpText: Which way is each of them going?
    cardId: met-current-direction
  - id: steep
    text: Expects steep or breaking seas
    citation: NP100
    isCritical: true
    followUpText: What will that do to the waves?
    cardId: met-wind-against-tide
  - id: avoid
    text: Passes well offshore or waits for slack water
    citation: NP100
    followUpText: How could you change the plan?
    cardId: met-wind-against-tide
  - id: prepare
    text: Has the yacht secured for rough water
    citation: Standard practice
    followUpText: What happens on board before you get there?
    cardId: met-wind-against-tide
  unsafeActions:
  - id: press-on
    text: Goes through at full speed to use the fair tide
    consequence: Breaking seas can smash windows and injure people on board.
    citation: NP100
  referenceAnswer: The stream is going west and the wind is coming from the west, so it is wind against tide. The seas will be short, steep and breaking, and worst in the race off the headland. I check the chart and sailing directions and advise the Master to pass well outside or wait for slack water. We secure the yacht, keep people off the deck and reduce speed.
