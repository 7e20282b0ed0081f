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
  explanation: Two images side by side at zero show side error, which means that the horizon mirror is not perpendicular to the frame. Index error is corrected on the same mirror, but it means that the two mirrors are not parallel, and it puts one image above the other.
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
  explanation: "Below zero the drum counts backwards from 60, so 57' means 60 - 57 = 3' off the arc. The sextant reads too low, so add the error: 41°20' + 3' = 41°23'. Remember \"if it's off, put it on\". Subtracting gives 41°17', which suits an error on the arc."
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
  explanation: Distance in miles is 1.856 x height in metres, divided by the angle in minutes. Here 1.856 x 54 is about 100, and 100 / 50 = 2.0 miles. Leaving out the constant gives 1.1, and swapping the height and the angle gives 1.7.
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
  explanation: An object looks taller as you get nearer, so a larger vertical angle means a shorter distance. The danger angle of 45' is the most that you may allow, and 55' puts you inside the safe distance. It is tempting to read a bigger number as a bigger margin, but you must head out.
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
  explanation: "First find the zenith distance: 90° - 50° = 40°. Name it opposite to the sun's bearing, so it is north. The declination is south, and with different names you take the difference: 40° - 15° = 25°N. Adding them gives 55°N, and is right only when the names are the same."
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
  explanation: "The intercept is the difference between the altitudes: 35°14' - 35°08' = 6', and each minute is a mile. The sun stands higher the nearer you are to the point beneath it. Your true altitude is the greater, so the line is 6 miles towards the sun, and not away."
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
  explanation: A great circle saves most on a long east-west passage in a high latitude, where it curves farthest from the rhumb line, so 50°N wins. The equator and the meridians are already great circles, so there is nothing to save along them. In 12°N the two tracks are almost the same.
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
  explanation: One sight gives one position line, at right angles to the sun's bearing, and you could be anywhere along it. A fix needs a second line that crosses it, such as the noon latitude. You then transfer the morning line by your run, just as in a running fix.
  cardId: nav-sight-result
  citation: Standard practice
- id: nav-q-centring-screw
  type: tf
  stem: Centring error cannot be removed with the adjusting screws.
  answers:
    - 'true'
  explanation: Centring error is built into the instrument, because the arm does not pivot at the exact centre of the arc. The screws move only the mirrors, so they cure only perpendicularity, side error and index error. For centring error, apply the correction from the certificate in the box.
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
  explanation: The two mirrors are the parts most often swapped. The index mirror sits at the pivot and turns with the index arm, while the horizon mirror is fixed in front of the telescope. You read whole degrees from the curved arc, and minutes from the micrometer drum.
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
  explanation: "Perpendicularity and side error are the same fault in different mirrors: the first in the index mirror, the second in the horizon mirror. Index error concerns both mirrors, which should be parallel at zero. Collimation is not about the mirrors at all, but about the line of the telescope."
  cardId: nav-error-order
  citation: Standard practice
- id: nav-q-clock-hours
  type: blank
  stem: You sail from 15°W to 60°W, keeping zone time. The clocks go back ____ hours in all.
  answers:
    - '3'
    - three
    - 3 hours
  explanation: The earth turns 360° in 24 hours, so each 15° of longitude is one hour. You change longitude by 60° - 15° = 45°, and 45 / 15 = 3 hours. Four hours would be the difference from Greenwich. Going west, noon comes later, so the clocks go back.
  cardId: nav-clock-changes
  citation: Standard practice
- id: nav-q-horizon-step-name
  type: blank
  stem: With the sextant set to zero, the step in view 2 shows ____ error.
  answers:
    - index
    - index error
  explanation: At zero the two mirrors should be parallel, so the direct and reflected horizons form one line. A step shows index error. Turn the drum until the line is unbroken, and the reading is the error. Perpendicularity also shows as a step, but in the arc and not the horizon.
  cardId: nav-index-error
  citation: Standard practice
  figure: diagram:nav-errors-unlabelled
- id: nav-q-index-error-once
  type: tf
  stem: Once index error has been measured, the same figure can be used for the rest of the season.
  answers:
    - 'false'
  explanation: Index error is not fixed, because changes of temperature and small knocks move the mirrors. Each minute of error moves a position line by a mile, and the check takes only seconds, so measure it every time. It is the errors on the maker's certificate that stay the same.
  cardId: nav-index-error
  citation: Standard practice
