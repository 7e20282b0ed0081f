- id: nav-set-and-drift
  front: What is the set of a tidal stream?
  back: The true direction towards which it flows
  detail: Rate is its speed, and drift is the distance that it carries you.
  citation: Standard practice
- id: nav-tidal-hour
  front: High water is 0900. What period does the stream for HW+2 cover?
  back: 1030 to 1130
  detail: Each tidal hour is centred on its time.
  citation: Standard practice
- id: nav-tidal-diamond
  front: What does the table for a tidal diamond give for each hour?
  back: Set, spring rate and neap rate
  detail: The hours count from high water at the standard port named above the table.
  citation: NP5011
- id: nav-atlas-figures
  front: What do the figures 15,30 on this atlas page mean?
  back: 1.5 knots at neaps and 3.0 knots at springs
  detail: Rates are printed in tenths of a knot, neaps first.
  citation: Admiralty Tidal Stream Atlases
  figure: diagram:nav-atlas-unlabelled
- id: nav-rate-by-range
  front: What do you use to interpolate between neap and spring rates?
  back: The day's tidal range at the reference port
  citation: Admiralty Tidal Stream Atlases
- id: nav-triangle-order
  front: In a course to steer triangle, what do you lay off from the start point after the track?
  back: The tidal stream
  detail: From its end, cut the track with the distance run through the water. With several hours' streams, check the water to each side of the line.
  citation: Standard practice
- id: nav-triangle-water-track
  front: Which side of this triangle gives the course to steer?
  back: C to D, the water track
  detail: Leeway and compass error are then applied to it.
  citation: Standard practice
  figure: diagram:nav-triangle-unlabelled
- id: nav-speed-made-good
  front: Which side of this one-hour triangle gives the speed made good?
  back: A to D, along the ground track
  detail: Use it, and not the log speed, for the ETA.
  citation: Standard practice
  figure: diagram:nav-triangle-unlabelled
- id: nav-leeway-allowance
  front: Which way do you apply leeway to get a course to steer?
  back: Into the wind
  detail: Do it after the triangle and before the compass error.
  citation: Standard practice
- id: nav-aim-off-rule
  front: How do you estimate the angle to aim off for a beam stream?
  back: 60 × rate ÷ your speed
  detail: The slower you go, the larger it is.
  citation: Standard practice
- id: nav-eta-sum
  front: How do you find the time to a waypoint?
  back: Ground distance ÷ speed made good
  detail: Multiply the decimal part of an hour by 60 to get minutes.
  citation: Standard practice
- id: nav-tidal-race
  front: When is a tidal race at its worst?
  back: At springs, with the wind against the stream
  detail: Pass well outside it, or near slack water.
  citation: NP100
