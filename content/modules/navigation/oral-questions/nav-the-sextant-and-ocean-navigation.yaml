- id: nav-oral-sextant-errors
  title: Adjusting a sextant
  figure: diagram:nav-sextant-unlabelled
  questionText: Here is a sextant. Tell me the errors that you can adjust, in order, with the cause of each and how you would find it. What do you do about any that is left?
  markingPoints:
  - id: order
    text: Gives the order perpendicularity, side error, index error
    citation: Standard practice
    followUpText: Which comes first, and which last?
    cardId: nav-error-order
  - id: perpendicularity
    text: Finds perpendicularity by a step between the arc and its reflection
    citation: Standard practice
    followUpText: How do you test the mirror marked A?
    cardId: nav-perpendicularity
  - id: side
    text: Finds side error by two images lying side by side
    citation: Standard practice
    followUpText: How do you find the second error?
    cardId: nav-side-error
  - id: index
    text: Finds index error by a step in the horizon at zero
    citation: Standard practice
    followUpText: How do you find the third?
    cardId: nav-index-error
  - id: mirrors
    text: Says that perpendicularity is in the index mirror and the other two in the horizon mirror
    citation: Standard practice
    followUpText: Which part do you adjust for each?
    cardId: nav-error-order
  - id: apply
    text: Subtracts an index error that is on the arc
    citation: Standard practice
    followUpText: Two minutes are left over, on the arc. What do you do with them?
    cardId: nav-on-the-arc
  referenceAnswer: First is perpendicularity, when the index mirror is not square to the frame. I look for a step between the arc and its reflection. Second is side error, when the horizon mirror is not square, and a star at zero appears double, side by side. Third is index error, when the mirrors are not parallel at zero and the horizon is stepped. That is adjusted on the horizon mirror too. I subtract any remainder on the arc and add it off the arc.
- id: nav-oral-vertical-angle
  title: Distance off by sextant
  questionText: Your radar and GPS have both failed. A lighthouse of known height is in sight. How can the sextant help you to fix and to stay off the rocks at its foot?
  markingPoints:
  - id: index
    text: Allows for index error
    citation: Standard practice
    followUpText: What do you do before you trust the reading?
    cardId: nav-on-the-arc
  - id: measure
    text: Measures from the centre of the lantern to the shoreline
    citation: Standard practice
    followUpText: Exactly which angle do you take?
    cardId: nav-vertical-angle
  - id: distance
    text: Converts height and angle to a distance by formula or tables
    citation: Standard practice
    followUpText: How does an angle become a range?
    cardId: nav-vertical-angle
  - id: bearing
    text: Crosses the range with a compass bearing
    citation: Standard practice
    followUpText: Is that a fix yet?
    cardId: nav-vertical-angle
  - id: danger
    text: Knows that an increasing angle means that the yacht is closer
    citation: Standard practice
    isCritical: true
    followUpText: The angle keeps growing. What does that tell you?
    cardId: nav-vertical-angle
  isSittingOnly: true
  unsafeActions:
  - id: bigger-safer
    text: Takes a larger angle to mean more distance off
    consequence: The yacht closes the rocks while the officer believes that she is clearing them.
    citation: Standard practice
  referenceAnswer: I check the index error, then measure from the centre of the lantern to the shoreline. The distance in miles is one point eight five six times the height in metres, divided by the angle in minutes. With a compass bearing, that is a fix. I also work out the angle for my least safe distance, and head out if the reading grows towards it.
