- id: nav-q-plot-line-b
  type: mcq
  stem: In this plot, what does the line with three arrowheads, from B to C, represent?
  options:
    - The set and drift of the stream
    - The leeway caused by the wind
    - The track made good over the ground
    - The course and distance steered
  answers:
    - The set and drift of the stream
  explanation: One arrowhead marks the water track, two the ground track and three the stream. So B to C is the set and drift, which carries you to the estimated position. Leeway has no line of its own, because it is an angle already included in the water track from A to B.
  cardId: nav-estimated-position
  citation: Standard practice
  figure: diagram:nav-plot-unlabelled
- id: nav-q-clearing-015
  type: mcq
  stem: You are heading in and the church bears 015°T. What does that mean?
  options:
    - 'You are too far east: alter to port'
    - 'You are too far west: alter to starboard'
    - 'You are too far west: alter to port'
    - 'You are between the lines: hold on'
  answers:
    - 'You are too far west: alter to starboard'
  explanation: The western line is marked NMT 010°, not more than 010°. As you move west, the church's bearing increases, so 015° puts you beyond that line. Heading north, east is to starboard, so alter that way until the bearing decreases, and check the depth. Too far east would read less than 350°.
  cardId: nav-clearing-bearing
  citation: Standard practice
  figure: diagram:nav-clearing-bearings
- id: nav-q-leeway-water-track
  type: mcq
  stem: You steer 180°T. A strong easterly wind gives 5° of leeway. What water track do you plot?
  options:
    - 175°T
    - 180°T
    - 185°T
    - 095°T
  answers:
    - 185°T
  explanation: Leeway always carries you downwind. An easterly wind pushes you west, and when you head south, west is to starboard, so the water track is 180° + 5° = 185°T. The answer 175° is what you would steer to cancel the leeway, but here you are plotting where it has taken you.
  cardId: nav-leeway-water-track
  citation: Standard practice
- id: nav-q-best-three-marks
  type: mcq
  stem: Which set of bearings gives the most reliable fix?
  options:
    - 020°, 035° and 050°
    - 020°, 195° and 205°
    - 020°, 030° and 200°
    - 020°, 080° and 140°
  answers:
    - 020°, 080° and 140°
  explanation: Position lines should cross at wide angles, and three marks about 60° apart do that best. Bearings such as 020° and 200° look well spread, but opposite marks give the same line. When lines are nearly parallel, a small error in one moves the fix a long way.
  cardId: nav-choose-marks
  citation: Standard practice
- id: nav-q-large-cocked-hat
  type: mcq
  stem: Three bearings give a cocked hat a mile across, close to a reef. What do you do?
  options:
    - Assume the worst, slow down and fix again
    - Take the centre and carry on at the same speed
    - Drop the bearing that disagrees with the track
    - Use the corner nearest to your planned track
  answers:
    - Assume the worst, slow down and fix again
  explanation: A cocked hat that large shows a mistake, such as a wrong mark or an unknown compass error, and you may not even be inside it. Near a reef, assume the worst, slow down and fix again. Taking the centre is acceptable only for a small triangle away from danger.
  cardId: nav-cocked-hat
  citation: Standard practice
- id: nav-q-double-angle
  type: mcq
  stem: With no stream, a light is 35° on the bow at 2100 and 70° on the bow at 2120. Your speed is 12 knots. How far off is it at 2120?
  options:
    - 2 miles
    - 4 miles
    - 8 miles
    - 6 miles
  answers:
    - 4 miles
  explanation: "When the angle on the bow doubles, with no stream, your distance from the mark at the second bearing equals the distance run between the two. Twenty minutes is a third of an hour, so that is 12 / 3 = 4 miles. Do not double it to 8: only the angle doubles."
  cardId: nav-double-angle
  citation: Standard practice
- id: nav-q-interval-fifteen-knots
  type: mcq
  stem: You make 15 knots with a shoal 3 miles from the track. Using half the time to reach danger, what is the fix interval?
  options:
    - 12 minutes
    - 24 minutes
    - 6 minutes
    - 30 minutes
  answers:
    - 6 minutes
  explanation: You must fix often enough to see an error while there is still time to correct it. At 15 knots a mile takes 4 minutes, so the shoal is 3 x 4 = 12 minutes away, and half of that is 6. Fixing every 12 minutes might show the error only as you ground.
  cardId: nav-fix-interval
  citation: Bridge Procedures Guide
- id: nav-q-reduce-sounding
  type: mcq
  stem: The sounder reads 14.0 m below the keel. Draught is 3.0 m and the height of tide 2.0 m. Which charted depth should you be on?
  options:
    - 19.0 m
    - 13.0 m
    - 9.0 m
    - 15.0 m
  answers:
    - 15.0 m
  explanation: "Charted depths are measured from chart datum, so work back to it. Add the draught to get the whole depth of water: 14.0 + 3.0 = 17.0 m. Then take away the tide that stands above datum: 17.0 - 2.0 = 15.0 m. Adding the tide instead gives 19.0 m."
  cardId: nav-reduce-sounding
  citation: Standard practice
- id: nav-q-unknown-compass-error
  type: mcq
  stem: You suspect a large, unknown compass error. Three charted marks are in sight. Which method still gives a good fix?
  options:
    - Plotting the angles between their bearings
    - Plotting the bearings and taking the centre
    - Making a running fix on the nearest mark
    - Using just the two that are 90° apart
  answers:
    - Plotting the angles between their bearings
  explanation: The same compass error is in all three bearings, so it cancels when you subtract one from the next. The angles between the marks are therefore right, and give a fix by horizontal angles. Taking the centre of the cocked hat still uses the faulty bearings, and you may be outside it.
  cardId: nav-horizontal-angles
  citation: Standard practice
- id: nav-q-two-gps-agree
  type: tf
  stem: If two GPS receivers agree, the position has been independently checked.
  answers:
    - 'false'
  explanation: A check is independent only if it cannot share the same fault. Both receivers use the same satellite signals, so interference, spoofing or a wrong chart datum would mislead them equally, and they would still agree. Use something different, such as radar ranges, visual bearings or the depth.
  cardId: nav-independent-check
  citation: MGN 379
- id: nav-q-beam-bearing-last
  type: tf
  stem: When taking a three-bearing fix, you take the mark on the beam last.
  answers:
    - 'true'
  explanation: The yacht moves while you take the bearings, and a mark on the beam changes its bearing fastest. Taking it last puts it closest to the time that you record for the fix. Marks near the bow or stern change slowly, so they can be taken first with little error.
  cardId: nav-choose-marks
  citation: Standard practice
- id: nav-q-direct-to-waypoint
  type: tf
  stem: When you find yourself a mile off track, steering straight for the next waypoint is always safe.
  answers:
    - 'false'
  explanation: Only the planned track was checked for dangers. A straight line from your present position to the waypoint is a new track, and it may cross a shoal. Examine it on the chart first, and allow for whatever set you off, or the same thing will happen again.
  cardId: nav-off-track
  citation: STCW A-VIII/2
- id: nav-q-plot-symbols
  type: match
  stem: Match each chartwork symbol to its meaning.
  pairs:
    - left: Dot in a circle
      right: Fix
    - left: Dot in a triangle
      right: Estimated position
    - left: Line with one arrowhead
      right: Water track
    - left: Line with two arrowheads
      right: Ground track
  explanation: "A circle is a fix, which you observed, and a triangle is an estimated position, which you only worked out. For the lines, count the arrowheads: one is your path through the water, and two is your path over the ground, after the stream has been added."
  cardId: nav-estimated-position
  citation: Standard practice
- id: nav-q-position-line-shapes
  type: match
  stem: Match each observation to the position line that it gives.
  pairs:
    - left: Two beacons in line
      right: Straight line, no compass needed
    - left: Radar range
      right: Circle centred on the mark
    - left: Horizontal angle
      right: Circle through two marks
    - left: Corrected sounding
      right: Depth contour
  explanation: A transit is a straight line that needs no compass, and a sounding puts you on a contour. The two circles differ. A radar range is a distance from one mark, so that mark is the centre. A horizontal angle is measured between two marks, and its circle passes through both.
  cardId: nav-transit-line
  citation: Standard practice
- id: nav-q-dr-distance
  type: blank
  stem: At 14 knots, your DR moves ____ miles in 18 minutes.
  answers:
    - '4.2'
    - 4,2
    - 4.2 miles
    - 4.2 nm
    - 4.20
  explanation: "Six minutes is a tenth of an hour, so in that time you run a tenth of your speed: 1.4 miles. Eighteen minutes is three such periods, and 3 x 1.4 = 4.2 miles. Take care not to treat 18 minutes as 0.18 of an hour, when it is 0.3."
  cardId: nav-dead-reckoning
  citation: Standard practice
- id: nav-q-radar-fix-with
  type: blank
  stem: For the most accurate radar fix, cross three ____ of distinct features.
  answers:
    - ranges
    - range
    - distances
    - radar ranges
    - range arcs
  explanation: Radar finds range by timing the echo, which it does very accurately, so three ranges give the best fix. Bearings may feel more familiar, but a radar bearing is blurred by the width of the beam and includes any error in the heading input. Choose steep, distinct features.
  cardId: nav-radar-range-fix
  citation: MGN 379
