- id: nav-radar-bands
  front: Which radar band sees better through heavy rain?
  back: 'S band: 3 GHz, 10 cm'
  detail: X band, 9 GHz and 3 cm, gives finer detail and shows a radar SART.
  citation: MGN 379
- id: nav-radar-horizon
  front: How far is the radar horizon, in miles?
  back: About 2.2 × √height in metres
  detail: Add the target's own horizon to find when it can first show.
  citation: Standard practice
- id: nav-scanner-clear
  front: What do you check before switching on a radar?
  back: That nobody is aloft and the scanner is clear
  detail: A turning scanner can strike someone, and its radiation is harmful close up.
  citation: Standard practice
- id: nav-radar-gain
  front: How do you set radar gain?
  back: Raise it until a light speckle just shows
  detail: Start with the clutter controls off. Then tune for the strongest echoes. Brilliance changes only the screen.
  citation: Standard practice
- id: nav-sea-clutter
  front: What is the danger of too much sea clutter control?
  back: It removes small, close targets as well
  detail: Leave a few specks of clutter showing.
  citation: MGN 379
- id: nav-radar-performance
  front: How do you check that a radar has not lost performance?
  back: Use its performance monitor
  detail: Do it before sailing and each watch. Check the heading line and inputs too.
  citation: MGN 379
- id: nav-stabilisation
  front: Which stabilisation do you use for collision avoidance?
  back: Sea stabilisation
  detail: Speed through the water gives the target's heading and aspect. Ground stabilisation suits pilotage.
  citation: MGN 379
- id: nav-arpa-input-error
  front: Which ARPA data does a wrong speed input spoil?
  back: Targets' true courses and speeds
  detail: Range, bearing and CPA are measured directly, so they stay right.
  citation: MGN 379
- id: nav-discrimination
  front: What decides a radar's bearing discrimination?
  back: Horizontal beam width
  detail: Range discrimination depends on pulse length.
  citation: Standard practice
- id: nav-false-echoes
  front: One large ship is close on your beam. What are echoes 2 and 3?
  back: Multiple echoes
  detail: They repeat on her bearing at equal steps of range. Only the nearest is real.
  citation: Standard practice
  figure: diagram:nav-radar-unlabelled
- id: nav-side-lobes
  front: What causes an arc of echoes at the same range as a strong target?
  back: Side lobes
  detail: An echo in a shadow sector may be an indirect one. Dotted spirals come from another radar.
  citation: Standard practice
- id: nav-parallel-index
  front: The headland's echo should be on the dashed index line. What does this picture show?
  back: The yacht is off track, away from the headland
  detail: The echo is further out than planned, so come to port. An echo inside the line would mean too close.
  citation: MGN 379
  figure: diagram:nav-index-unlabelled
- id: nav-set-index-line
  front: Where do you set a parallel index line?
  back: Parallel to the track, at the planned passing distance
  detail: Use a fixed, identified target. It shows only distance off the track, so keep fixing.
  citation: MGN 379
- id: nav-arpa-vectors
  front: What does a relative vector pointing at the centre of the display mean?
  back: The target is on a collision course
  detail: A true vector shows her own course and speed instead.
  citation: MGN 379
- id: nav-arpa-delay
  front: How long does ARPA need to give a full prediction?
  back: About three minutes of steady tracking
  detail: It gives a trend in one. Allow the same after either vessel alters.
  citation: MSC.192(79)
- id: nav-target-swap
  front: What is target swap?
  back: The tracker jumps from one echo to another close by
  detail: The data then belongs to the wrong vessel.
  citation: MGN 379
- id: nav-trial-manoeuvre
  front: What does ARPA's trial manoeuvre assume?
  back: That every target keeps her course and speed
  citation: MGN 379
