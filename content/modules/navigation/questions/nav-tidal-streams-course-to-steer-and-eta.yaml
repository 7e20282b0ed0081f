- id: nav-q-atlas-midway
  type: mcq
  stem: Today's range is halfway between neaps and springs. What rate do you expect at the arrow marked 08,16?
  options:
  - 1.2 knots
  - 0.8 knot
  - 1.6 knots
  - 12 knots
  answers:
  - 1.2 knots
  explanation: The figures mean 0.8 knot at neaps and 1.6 at springs, and halfway between is 1.2. They are tenths of a knot, so 12 is ten times too much.
  cardId: nav-atlas-figures
  citation: Admiralty Tidal Stream Atlases
  figure: diagram:nav-atlas-unlabelled
- id: nav-q-triangle-which-course
  type: mcq
  stem: You want to go from A to B. With no wind, which direction do you steer?
  options:
  - From C to B
  - From C to D
  - From A to B
  - From A to C
  answers:
  - From C to D
  explanation: C to D is one hour's run through the water, ending on the track. Joining C to B would be right only if the passage took exactly an hour, and steering A to B ignores the stream.
  cardId: nav-triangle-water-track
  citation: Standard practice
  figure: diagram:nav-triangle-unlabelled
- id: nav-q-cts-beam-stream
  type: mcq
  stem: The track is 000°T and your speed 10 knots. The stream sets 090° at 2 knots. What is the course to steer?
  options:
  - 012°T
  - 358°T
  - 348°T
  - 336°T
  answers:
  - 348°T
  explanation: The stream carries you east, so aim off to the west by about 60 × 2 ÷ 10 = 12°. Steering 012° goes with the stream and doubles the error.
  cardId: nav-aim-off-rule
  citation: Standard practice
- id: nav-q-cts-leeway-compass
  type: mcq
  stem: The triangle gives a water track of 140°T. A south-westerly wind causes 4° of leeway, and compass error is 3°W. What do you steer?
  options:
  - 139°C
  - 141°C
  - 133°C
  - 147°C
  answers:
  - 147°C
  explanation: 'The wind is on the starboard side, so turn 4° towards it: 144°T. Add the westerly error to get 147°C. Applying leeway downwind gives 139°.'
  cardId: nav-leeway-allowance
  citation: Standard practice
- id: nav-q-eta-foul-stream
  type: mcq
  stem: At 0800 you have 35 miles to go. You make 12 knots through the water against a 2-knot stream. What is your ETA?
  options:
  - '1130'
  - '1055'
  - '1030'
  - '1150'
  answers:
  - '1130'
  explanation: You make good 10 knots, so 35 miles takes 3.5 hours, which is 3 hours 30 minutes. Using the log speed gives 1055.
  cardId: nav-eta-sum
  citation: Standard practice
- id: nav-q-rate-from-range
  type: mcq
  stem: Mean ranges are 2.0 m at neaps and 6.0 m at springs, and today's is 3.0 m. A diamond gives 3.2 knots at springs and 1.2 at neaps. What is today's rate?
  options:
  - 2.2 knots
  - 1.7 knots
  - 2.7 knots
  - 1.2 knots
  answers:
  - 1.7 knots
  explanation: Today is a quarter of the way from neaps to springs. A quarter of the 2.0-knot difference is 0.5, which makes 1.7. Simply averaging the rates gives 2.2.
  cardId: nav-rate-by-range
  citation: Admiralty Tidal Stream Atlases
- id: nav-q-which-tidal-hour
  type: mcq
  stem: High water at the reference port is 1520. Which stream do you use for a leg from 1150 to 1250?
  options:
  - HW−4
  - HW−2
  - HW−3
  - HW+3
  answers:
  - HW−3
  explanation: The middle of the leg is 1220, three hours before high water. That tidal hour runs from half an hour before to half an hour after.
  cardId: nav-tidal-hour
  citation: Standard practice
- id: nav-q-slowing-in-stream
  type: mcq
  stem: You are aiming off 6° for a beam stream at 14 knots. You slow to 7 knots for fog. What allowance do you need now?
  options:
  - About 3°
  - About 6°
  - About 24°
  - About 12°
  answers:
  - About 12°
  explanation: The stream is the same, but it now has twice as long to act on each mile. Halving the speed doubles the angle.
  cardId: nav-aim-off-rule
  citation: Standard practice
- id: nav-q-race-timing
  type: mcq
  stem: When is the safest time to pass close to a headland with a charted race?
  options:
  - Near slack water on a neap tide, in light wind
  - At full fair stream at springs
  - At mid-ebb with an opposing wind
  - At local high water on any day
  answers:
  - Near slack water on a neap tide, in light wind
  explanation: The race is made by the stream, so it is quietest when the stream is weakest. Slack water does not always fall at local high water.
  cardId: nav-tidal-race
  citation: NP100
- id: nav-q-diamond-local-hw
  type: tf
  stem: The hours in a tidal diamond table always count from high water at the nearest harbour.
  answers:
  - 'false'
  explanation: They count from the standard port named at the head of the table, which may be a long way off. Using the wrong port can reverse the stream.
  cardId: nav-tidal-diamond
  citation: NP5011
- id: nav-q-single-course-off-line
  type: tf
  stem: Steering one course across several hours of changing stream can take you miles from the direct line.
  answers:
  - 'true'
  explanation: The streams cancel only by the end. On the way you are carried to one side and back, so that water must be checked for dangers.
  cardId: nav-triangle-order
  citation: Standard practice
- id: nav-q-triangle-sides
  type: match
  stem: Match each part of this one-hour triangle to what it shows.
  pairs:
  - left: A to C
    right: Set and drift
  - left: Direction C to D
    right: Water track
  - left: Length C to D
    right: Speed through the water
  - left: Length A to D
    right: Speed made good
  explanation: The yacht's movement through the water and the water's own movement add up to her movement over the ground.
  cardId: nav-speed-made-good
  citation: Standard practice
  figure: diagram:nav-triangle-unlabelled
- id: nav-q-stream-terms
  type: match
  stem: Match each term to its meaning.
  pairs:
  - left: Set
    right: Direction of the stream
  - left: Rate
    right: Speed of the stream
  - left: Drift
    right: Distance carried
  - left: Leeway
    right: Angle caused by wind
  explanation: A stream setting 090° at a rate of 2 knots gives a drift of 1 mile in half an hour. Leeway is movement through the water and is treated separately.
  cardId: nav-set-and-drift
  citation: Standard practice
- id: nav-q-speed-required
  type: blank
  stem: You must cover 42 miles in 3 hours, with a fair stream of 1 knot. You need ____ knots through the water.
  answers:
  - '13'
  - thirteen
  - 13 knots
  - 13 kn
  - 13.0
  explanation: You must make good 42 ÷ 3 = 14 knots. The stream supplies one of them, which leaves 13.
  cardId: nav-eta-sum
  citation: Standard practice
- id: nav-q-minutes-to-run
  type: blank
  stem: At a speed made good of 15 knots, 6 miles takes ____ minutes.
  answers:
  - '24'
  - twenty-four
  - twenty four
  - 24 min
  - 24 minutes
  explanation: 6 ÷ 15 = 0.4 hour, and 0.4 × 60 = 24 minutes. Do not read 0.4 hour as 40 minutes.
  cardId: nav-eta-sum
  citation: Standard practice
- id: nav-q-drift-forty-minutes
  type: blank
  stem: A 3-knot stream acts for 40 minutes. The drift is ____ miles.
  answers:
  - '2'
  - two
  - '2.0'
  - 2 miles
  - 2 nm
  explanation: Forty minutes is two-thirds of an hour. In a 40-minute triangle, the yacht's run must be scaled by the same fraction.
  cardId: nav-set-and-drift
  citation: Standard practice
