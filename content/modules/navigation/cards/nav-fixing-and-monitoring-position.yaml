- id: nav-dead-reckoning
  front: What goes into a dead reckoning position?
  back: Course steered and distance run through the water
  citation: Standard practice
- id: nav-estimated-position
  front: What does the triangle at C mark?
  back: An estimated position
  detail: It allows for leeway and stream. A circle is a fix. One arrowhead is the water track, two the ground track and three the stream.
  citation: Standard practice
  figure: diagram:nav-plot-unlabelled
- id: nav-leeway-water-track
  front: Which way do you apply leeway to a heading to get the water track?
  back: Downwind
  detail: Heading 180°T with an easterly wind and 5° of leeway, the water track is 185°T.
  citation: Standard practice
- id: nav-transit-line
  front: Why is a transit the best position line?
  back: It does not depend on the compass
  detail: A radar range gives a circle round the mark, a horizontal angle a circle through both marks, and a sounding a depth contour.
  citation: Standard practice
- id: nav-radar-range-fix
  front: Which is more accurate, a radar range or a radar bearing?
  back: A radar range
  detail: Beam width and heading error both spoil a bearing.
  citation: MGN 379
- id: nav-choose-marks
  front: How far apart should three marks for a fix be?
  back: About 60°
  detail: Two marks should be about 90° apart. Take the beam bearing last.
  citation: Standard practice
- id: nav-cocked-hat
  front: Where in a small cocked hat do you assume that you are, when near danger?
  back: At the corner nearest the danger
  detail: If the triangle is large, find the mistake and fix again.
  citation: Standard practice
- id: nav-horizontal-angles
  front: What is the advantage of a fix by horizontal angles?
  back: It is not affected by compass error
  detail: It fails if the yacht and all three marks lie on one circle.
  citation: Standard practice
- id: nav-running-fix
  front: In a running fix, by what do you move the first position line?
  back: The run over the ground between the bearings
  detail: That is the water track and distance, plus the stream.
  citation: Standard practice
- id: nav-double-angle
  front: With no stream, the angle of a mark on the bow doubles. How far off is it?
  back: The distance run between the two bearings
  detail: That is its distance at the second bearing.
  citation: Standard practice
- id: nav-clearing-bearing
  front: What does NMT 010° on a clearing line mean?
  back: The mark must bear not more than 010°
  detail: A greater bearing means that you have crossed to the danger side.
  citation: Standard practice
  figure: diagram:nav-clearing-bearings
- id: nav-fix-interval
  front: What decides how often you fix?
  back: The time that it would take to reach danger
  detail: Half that time is a good working interval.
  citation: Bridge Procedures Guide
- id: nav-independent-check
  front: Why is a second GPS receiver not an independent check?
  back: It uses the same signals, so it can share the same error
  detail: Use visual bearings, radar ranges and depth.
  citation: MGN 379
- id: nav-reduce-sounding
  front: How do you compare a depth below the keel with the chart?
  back: Add the draught and subtract the height of tide
  detail: The result is the depth below chart datum.
  citation: Standard practice
- id: nav-off-track
  front: A fix puts you well off track. What do you establish first?
  back: That the yacht is in safe water
  detail: Slow or turn away if she is not, and call the Master. Then confirm the fix, find the cause and return by a checked course.
  citation: STCW A-VIII/2
