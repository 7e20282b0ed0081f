- id: nav-q-read-sextant
  type: mcq
  stem: The index error is 2' on the arc. What is the corrected angle for this reading?
  options:
  - 34°56'
  - 35°56'
  - 35°00'
  - 36°00'
  answers:
  - 34°56'
  explanation: The pointer is just short of 35 and the drum shows 58, so the reading is 34°58'. Error on the arc is subtracted, giving 34°56'. Taking the degrees as 35 is a 60-mile mistake.
  cardId: nav-sextant-reading
  citation: Standard practice
  figure: diagram:nav-sextant-reading
- id: nav-q-view-one-cure
  type: mcq
  stem: With the sextant at zero, a star appears as in view 1. What needs adjusting?
  options:
  - The index mirror, to make it perpendicular
  - The horizon mirror, to make it perpendicular
  - The horizon mirror, to make it parallel
  - The telescope, to bring it into focus
  answers:
  - The horizon mirror, to make it perpendicular
  explanation: Images side by side show side error, so the horizon mirror is not square to the frame. If the mirrors were not parallel, one image would be above the other.
  cardId: nav-side-error
  citation: Standard practice
  figure: diagram:nav-errors-unlabelled
- id: nav-q-off-arc-sum
  type: mcq
  stem: The horizon is unbroken when the pointer is just below zero and the drum shows 57'. You then measure 41°20'. What is the corrected angle?
  options:
  - 41°17'
  - 40°23'
  - 41°23'
  - 42°17'
  answers:
  - 41°23'
  explanation: A drum reading of 57' below zero is 3' off the arc. The sextant reads low, so add 3'. Subtracting it would be right for an error on the arc.
  cardId: nav-on-the-arc
  citation: Standard practice
- id: nav-q-vertical-distance
  type: mcq
  stem: A light with an elevation of 54 m gives a corrected vertical angle of 0°50'. How far off is it?
  options:
  - 1.1 miles
  - 1.7 miles
  - 0.5 mile
  - 2.0 miles
  answers:
  - 2.0 miles
  explanation: 1.856 × 54 ÷ 50 = 2.0 miles. Leaving out the constant gives 1.1, and turning the fraction upside down gives 1.7.
  cardId: nav-vertical-angle
  citation: Standard practice
- id: nav-q-danger-angle
  type: mcq
  stem: To clear rocks below a lighthouse, your vertical danger angle is 45'. You measure 55'. What does that mean?
  options:
  - You are too close and must head out
  - You are outside the limit and safe
  - The tide has risen since you planned
  - You have not yet come abeam of the light
  answers:
  - You are too close and must head out
  explanation: An object looks taller as you get nearer, so an angle above the danger angle puts you inside the safe distance.
  cardId: nav-vertical-angle
  citation: Standard practice
- id: nav-q-noon-contrary
  type: mcq
  stem: At noon the sun bears south with a true altitude of 50°. Its declination is 15°S. What is your latitude?
  options:
  - 55°N
  - 25°N
  - 35°N
  - 25°S
  answers:
  - 25°N
  explanation: The zenith distance is 40°, named north because the sun bears south. The names differ, so subtract 15° to get 25°N. Adding gives 55°N.
  cardId: nav-noon-latitude
  citation: Standard practice
- id: nav-q-intercept-direction
  type: mcq
  stem: The sun's true altitude is 35°14' and the altitude calculated for your DR is 35°08'. Where is the position line?
  options:
  - 6 miles from the DR, away from the sun
  - Through the DR, along the sun's bearing
  - 6 miles from the DR, towards the sun
  - 0.6 mile from the DR, towards the sun
  answers:
  - 6 miles from the DR, towards the sun
  explanation: Each minute is a mile. The sun is higher than it would be at the DR, so you are nearer to the point beneath it.
  cardId: nav-sight-result
  citation: Standard practice
- id: nav-q-great-circle-gain
  type: mcq
  stem: On which 2,000-mile passage does a great circle save most over the rhumb line?
  options:
  - East to west on the equator
  - North to south along 30°W
  - East to west in 12°N
  - East to west in 50°N
  answers:
  - East to west in 50°N
  explanation: The equator and the meridians are already great circles, and in low latitudes the two tracks are almost the same. The gap grows with latitude.
  cardId: nav-great-circle
  citation: NP136
- id: nav-q-arc-step
  type: mcq
  stem: You look into the index mirror and see a step between the arc and its reflection. Which error is this?
  options:
  - Perpendicularity
  - Side error
  - Index error
  - Centring error
  answers:
  - Perpendicularity
  explanation: This test shows whether the index mirror is square to the frame, and it is the first to do. Index error shows as a step in the horizon and not in the arc.
  cardId: nav-perpendicularity
  citation: Standard practice
- id: nav-q-one-sight-fix
  type: tf
  stem: A single morning sight of the sun gives you a fix.
  answers:
  - 'false'
  explanation: It gives one position line. You need a second, such as the noon latitude, and you transfer the first up to it as in a running fix.
  cardId: nav-sight-result
  citation: Standard practice
- id: nav-q-centring-screw
  type: tf
  stem: Centring error cannot be removed with the adjusting screws.
  answers:
  - 'true'
  explanation: It is built into the instrument, because the pivot is not exactly at the centre of the arc. You apply the correction from the certificate.
  cardId: nav-fixed-errors
  citation: Standard practice
- id: nav-q-sextant-letters
  type: match
  stem: Match each letter to the part of the sextant.
  pairs:
  - left: A
    right: Index mirror
  - left: B
    right: Horizon mirror
  - left: C
    right: Arc
  - left: D
    right: Micrometer drum
  explanation: The index mirror turns with the arm, and the horizon mirror is fixed in front of the telescope. The arc gives degrees and the drum minutes.
  cardId: nav-sextant-parts
  citation: Standard practice
  figure: diagram:nav-sextant-unlabelled
- id: nav-q-sextant-error-causes
  type: match
  stem: Match each sextant error to its cause.
  pairs:
  - left: Perpendicularity
    right: Index mirror not square to frame
  - left: Side error
    right: Horizon mirror not square to frame
  - left: Index error
    right: Mirrors not parallel at zero
  - left: Collimation
    right: Telescope not parallel to frame
  explanation: The first three are checked and adjusted on board, in that order. The second and third are both corrected on the horizon mirror.
  cardId: nav-error-order
  citation: Standard practice
- id: nav-q-clock-hours
  type: blank
  stem: You sail from 15°W to 60°W, keeping zone time. The clocks go back ____ hours in all.
  answers:
  - '3'
  - three
  - 3 hours
  explanation: The change of longitude is 45°, and each 15° is one hour. Going west, noon comes later, so the clocks go back.
  cardId: nav-clock-changes
  citation: Standard practice
- id: nav-q-horizon-step-name
  type: blank
  stem: With the sextant set to zero, the step in view 2 shows ____ error.
  answers:
  - index
  - index error
  explanation: The direct and reflected horizons should be level at zero. Turn the drum until they are, and the reading is the error.
  cardId: nav-index-error
  citation: Standard practice
  figure: diagram:nav-errors-unlabelled
- id: nav-q-index-error-once
  type: tf
  stem: Once index error has been measured, the same figure can be used for the rest of the season.
  answers:
  - 'false'
  explanation: Temperature changes and small knocks move the mirrors. It takes only seconds to check, so do it each time you use the sextant.
  cardId: nav-index-error
  citation: Standard practice
