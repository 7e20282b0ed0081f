- id: nav-sextant-parts
  front: What is part A of this sextant?
  back: The index mirror
  detail: B is the horizon mirror, C the arc and D the micrometer drum. Put the shades in before looking at the sun.
  citation: Standard practice
  figure: diagram:nav-sextant-unlabelled
- id: nav-sextant-reading
  front: What does this sextant read?
  back: 34°58'
  detail: The pointer has not quite reached 35 on the arc. The drum gives the minutes.
  citation: Standard practice
  figure: diagram:nav-sextant-reading
- id: nav-error-order
  front: In what order do you adjust a sextant's errors?
  back: Perpendicularity, side error, index error
  detail: The first is adjusted on the index mirror. The last two share the horizon mirror, so recheck side error at the end.
  citation: Standard practice
- id: nav-perpendicularity
  front: What causes error of perpendicularity?
  back: The index mirror is not perpendicular to the frame
  detail: The arc and its reflection show a step.
  citation: Standard practice
- id: nav-side-error
  front: With the sextant at zero, a star looks like view 1. Which error is this?
  back: Side error
  detail: The horizon mirror is not perpendicular to the frame.
  citation: Standard practice
  figure: diagram:nav-errors-unlabelled
- id: nav-index-error
  front: With the sextant at zero, the horizon looks like view 2. Which error is this?
  back: Index error
  detail: The two mirrors are not parallel at zero. It is adjusted on the horizon mirror, and checked at every use.
  citation: Standard practice
  figure: diagram:nav-errors-unlabelled
- id: nav-on-the-arc
  front: How do you apply an index error that is on the arc?
  back: Subtract it
  detail: If it's on, take it off. If it's off, put it on.
  citation: Standard practice
- id: nav-fixed-errors
  front: Name three sextant errors that you cannot adjust.
  back: Centring, graduation and shade error
  detail: The maker's certificate lists the corrections for the instrument.
  citation: Standard practice
- id: nav-vertical-angle
  front: How do you find distance off from a vertical sextant angle?
  back: 1.856 × height in metres ÷ angle in minutes
  detail: Measure from the centre of the lantern to the shoreline. The answer is in miles, and a larger angle means that you are closer.
  citation: Standard practice
- id: nav-sight-result
  front: What does one sextant sight of the sun give you?
  back: One position line, at right angles to its bearing
  detail: The intercept is towards the sun if the true altitude exceeds the calculated one.
  citation: Standard practice
- id: nav-noon-latitude
  front: How do you get latitude from the sun's true altitude at noon?
  back: Combine zenith distance with declination
  detail: Zenith distance is 90° minus the altitude, named opposite to the bearing. Add same names and subtract different ones.
  citation: Standard practice
- id: nav-great-circle
  front: When does a great circle save the most distance?
  back: On long east-west passages in high latitudes
  detail: It curves towards the pole, so check for ice and weather.
  citation: NP136
- id: nav-clock-changes
  front: How do the clocks change as you travel west?
  back: Back one hour for every 15° of longitude
  detail: The chronometer stays on UTC.
  citation: Standard practice
