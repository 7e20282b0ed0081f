- id: nav-oral-course-to-steer
  title: Finding a course to steer
  questionText: You have an hour's run to the next waypoint with a cross tide and a beam wind. Talk me through finding the compass course and your ETA.
  markingPoints:
  - id: stream
    text: Lays off the stream from the start of the ground track
    citation: Standard practice
    followUpText: You have drawn the track. What goes on next?
    cardId: nav-triangle-order
  - id: arc
    text: Cuts the track from the end of the stream with the distance through the water
    citation: Standard practice
    followUpText: How do you close the triangle?
    cardId: nav-triangle-water-track
  - id: leeway
    text: Applies leeway into the wind
    citation: Standard practice
    followUpText: What about the wind?
    cardId: nav-leeway-allowance
  - id: compass
    text: Applies variation and deviation
    citation: Standard practice
    followUpText: Can the helmsman use that figure?
    cardId: nav-compass-to-true
  - id: eta
    text: Works the ETA from speed made good
    citation: Standard practice
    followUpText: Which speed gives your arrival time?
    cardId: nav-speed-made-good
  unsafeActions:
  - id: downstream
    text: Aims off down-stream, or makes no allowance
    consequence: The yacht is set off the track towards whatever lies down-stream.
    citation: Standard practice
  referenceAnswer: I draw the ground track through the waypoint and lay off an hour of stream from the start. From its end I cut the track with an hour's distance through the water, which gives the water track. I apply leeway into the wind, then variation and deviation. The length along the ground track is my speed made good, and the distance divided by that gives the ETA.
- id: nav-oral-read-atlas
  title: Using a stream atlas
  figure: diagram:nav-atlas-unlabelled
  questionText: Here is a page from a tidal stream atlas. How do you know that it is the right page, what do the figures mean, and what would concern you off that headland?
  markingPoints:
  - id: hour
    text: Chooses the page from the time of high water at the reference port
    citation: Standard practice
    followUpText: How do you link the page to the clock?
    cardId: nav-tidal-hour
  - id: figures
    text: Reads the figures as neap and spring rates in tenths of a knot
    citation: Admiralty Tidal Stream Atlases
    followUpText: What is fifteen comma thirty?
    cardId: nav-atlas-figures
  - id: range
    text: Interpolates using the day's range
    citation: Admiralty Tidal Stream Atlases
    followUpText: Today is neither springs nor neaps. What then?
    cardId: nav-rate-by-range
  - id: race
    text: Expects a race, overfalls or rough water off the headland
    citation: NP100
    followUpText: What might the sea be like there?
    cardId: nav-tidal-race
  isSittingOnly: true
  referenceAnswer: I look up high water at the atlas's reference port and pick the page for my time, which covers half an hour either side. Fifteen comma thirty means one and a half knots at neaps and three at springs, and I interpolate using today's range. The stream is strongest off the headland, so I expect a race, especially against the wind, and would pass well off or at slack water.
