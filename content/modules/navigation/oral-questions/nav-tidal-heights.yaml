- id: nav-oral-cross-bar
  title: Crossing a drying bar
  questionText: You draw two point five metres and want one metre under the keel over a bar that dries one metre. It is at a secondary port in England, in July. What height of tide do you need, and how do you find the earliest time to cross?
  markingPoints:
  - id: height
    text: Gives a required height of tide of 4.5 metres
    citation: Admiralty Tide Tables
    isCritical: true
    followUpText: Sketch it. What has to be added up?
    cardId: nav-depth-over-drying
  - id: differences
    text: Applies the secondary port's differences to the standard port's predictions
    citation: Admiralty Tide Tables
    followUpText: The harbour has no daily predictions. What do you do?
    cardId: nav-secondary-ports
  - id: curve
    text: Uses the standard port's curve to find the time
    citation: Admiralty Tide Tables
    followUpText: How do you get from a height to a time?
    cardId: nav-tidal-curve
  - id: bst
    text: Adds an hour for summer time at the end
    citation: Admiralty Tide Tables
    followUpText: Is that the time on the bridge clock?
    cardId: nav-tide-time-zone
  - id: weather
    text: Allows for weather changing the predicted height
    citation: Admiralty Tide Tables
    followUpText: Will the sea do just what the book says?
    cardId: nav-pressure-on-tide
  isSittingOnly: true
  unsafeActions:
  - id: subtract-drying
    text: Treats the drying height as a depth
    consequence: The yacht arrives with two metres less water than planned and grounds.
    citation: Admiralty Tide Tables
  referenceAnswer: I need one plus two point five plus one, so four point five metres. I take the standard port's high and low water and apply the interpolated differences. On the standard port's curve I draw the line for those heights and read the time for four point five on the rising side. I add an hour for BST last, and allow for high pressure, offshore wind and swell.
- id: nav-oral-tidal-levels
  title: Tidal levels and datums
  figure: diagram:nav-levels-unlabelled
  questionText: Look at this sketch. Name A, B and C, tell me what the dashed line is, and explain how you would work out the clearance under a bridge.
  markingPoints:
  - id: datum
    text: Identifies the dashed line as chart datum
    citation: Admiralty Tide Tables
    followUpText: What are they all measured from?
    cardId: nav-chart-datum-lat
  - id: height
    text: Names A as the height of tide
    citation: Admiralty Tide Tables
    followUpText: Which one comes from the tide tables?
    cardId: nav-height-of-tide
  - id: depth
    text: Names B as the charted depth
    citation: Admiralty Tide Tables
    followUpText: Which one is the sounding on the chart?
    cardId: nav-depth-of-water
  - id: drying
    text: Names C as a drying height
    citation: Admiralty Tide Tables
    followUpText: How would the top of that bank be charted?
    cardId: nav-depth-over-drying
  - id: bridge
    text: Adds HAT minus the height of tide to the charted clearance
    citation: Admiralty Tide Tables
    followUpText: From which level is a bridge measured?
    cardId: nav-overhead-clearance
  referenceAnswer: The dashed line is chart datum, about lowest astronomical tide. A is the height of tide, B the charted depth and C a drying height. A bridge's clearance is charted above highest astronomical tide, so I add the amount by which the tide is below HAT, then subtract my air draught and keep a margin.
