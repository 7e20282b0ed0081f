- id: col-plot-oa
  figure: diagram:col-triangle-question
  front: In this triangle, what does the line from O to A show?
  back: Her motion relative to you
  detail: Extend it past the centre to find the CPA.
  citation: Standard practice
- id: col-plot-wo
  front: What does WO represent in a radar plot?
  back: Your own course and distance run in the plotting interval
  detail: Way of Own ship. It points from W to O.
  citation: Standard practice
- id: col-plot-wa
  figure: diagram:col-triangle-question
  front: Which side of this triangle gives her true course and speed?
  back: W to A
  detail: Way of Another.
  citation: Standard practice
- id: col-plot-cpa
  front: How do you measure CPA on a relative plot?
  back: From the centre to the extended OA line, at right angles
  citation: Standard practice
- id: col-plot-tcpa
  front: How do you find the time to CPA?
  back: Distance from A to the CPA point, divided by the relative speed
  detail: On a steady bearing, that is the range divided by the closing speed.
  citation: Standard practice
- id: col-plot-six-minutes
  front: A vessel runs 1.4 miles in six minutes. What is her speed?
  back: 14 knots
  detail: Six minutes is a tenth of an hour.
  citation: Standard practice
- id: col-plot-three-marks
  front: Why plot at least three positions of an echo?
  back: To confirm that her course and speed are steady
  detail: The marks should be in line and evenly spaced.
  citation: Rule 7(b); Rule 7(c)
- id: col-plot-aspect
  front: What is a target's aspect?
  back: Your bearing from her, measured red or green from her bow
  detail: Red 90 means that you face her port beam.
  citation: Standard practice
- id: col-plot-stopped
  figure: diagram:col-radar-parallel
  front: You make 12 knots. Marks are six minutes apart and 1.2 miles apart. What is this echo doing?
  back: She is stopped in the water
  detail: The echo moves opposite to your course at exactly your speed.
  citation: Standard practice
- id: col-plot-same-course
  front: An echo keeps the same range and bearing. What is she doing?
  back: Matching your course and speed
  detail: She has no relative motion.
  citation: Standard practice
- id: col-plot-own-change
  front: How do you show your own alteration of course on the triangle?
  back: Swing WO about W, leaving WA fixed
  detail: For a reduction of speed, shorten WO.
  citation: Standard practice
- id: col-plot-sea-stabilised
  front: Which speed input should a radar use for collision avoidance?
  back: Speed through the water
  detail: Sea stabilisation gives her heading, and so her aspect.
  citation: MGN 379
- id: col-plot-several
  front: With several contacts, which do you deal with first?
  back: The one with a small CPA soonest
  detail: Test the action against all the others.
  citation: Rule 8(c)
- id: col-plot-report
  front: What does a full radar report contain?
  back: Bearing and its trend, range and its trend, CPA, TCPA, her course, speed and aspect
  citation: Standard practice
