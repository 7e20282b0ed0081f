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
  explanation: Three arrowheads mark the stream. Leeway is an angle already included in the water track from A to B, and the ground track runs from A to C.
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
  explanation: 015° is more than the 010° limit, so you are across the western line. Come to starboard, far enough to make the bearing decrease, and check the depth.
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
  explanation: An easterly wind pushes you west. Heading south, west is to starboard, so the track is 185°. You would steer 175° to counter the leeway, which is a different problem.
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
  explanation: Lines 60° apart cut cleanly. Marks that are close together or nearly opposite give lines that are almost parallel, so a small error moves the fix a long way.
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
  explanation: A triangle that large shows a mistake, and you may not even be inside it. Choosing the lines or corner that suit the plan only hides the problem.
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
  explanation: The angle has doubled, so the distance off equals the run. Twenty minutes at 12 knots is 4 miles. It is the angle that doubles and not the distance.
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
  explanation: Three miles at 15 knots takes 12 minutes, and half of that is 6. Fixing every 12 minutes could show the error only as you ground.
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
  explanation: The water is 14.0 + 3.0 = 17.0 m deep. Take off the 2.0 m of tide to get 15.0 m below chart datum. Adding the tide gives 19.0 m.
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
  explanation: The same error is in every bearing, so the differences between them are right. All the other methods plot the faulty bearings themselves.
  cardId: nav-horizontal-angles
  citation: Standard practice
- id: nav-q-two-gps-agree
  type: tf
  stem: If two GPS receivers agree, the position has been independently checked.
  answers:
  - 'false'
  explanation: Interference, spoofing or a chart datum error would affect both alike. An independent check uses something different, such as radar ranges.
  cardId: nav-independent-check
  citation: MGN 379
- id: nav-q-beam-bearing-last
  type: tf
  stem: When taking a three-bearing fix, you take the mark on the beam last.
  answers:
  - 'true'
  explanation: Its bearing changes fastest, so it should be taken closest to the recorded time of the fix.
  cardId: nav-choose-marks
  citation: Standard practice
- id: nav-q-direct-to-waypoint
  type: tf
  stem: When you find yourself a mile off track, steering straight for the next waypoint is always safe.
  answers:
  - 'false'
  explanation: That line is not the one that was checked in planning, and it may cross a danger. Examine it on the chart first, and allow for whatever set you off.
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
  explanation: Standard symbols let the next officer see at once what was observed and what was only estimated.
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
  explanation: Any two of these that cross at a good angle make a fix. They need not be of the same kind.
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
  explanation: You run a tenth of your speed, 1.4 miles, every 6 minutes. Three such periods make 4.2 miles.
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
  explanation: Radar measures distance very well. Its bearings suffer from beam width and from any error in the heading input.
  cardId: nav-radar-range-fix
  citation: MGN 379
