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
  explanation: An atlas prints the neap and spring rates in tenths of a knot, so 08,16 means 0.8 knots at neaps and 1.6 at springs. Halfway between is (0.8 + 1.6) / 2 = 1.2 knots. Reading the figures as whole knots gives 12, which is ten times too much.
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
  explanation: The stream sets 090°, so it carries you east and you must aim off to the west. For a beam stream the angle is about 60 x rate / speed, or 60 x 2 / 10 = 12°. So steer 360° - 12° = 348°T. Steering 012° goes with the stream and doubles the error.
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
  explanation: "Apply leeway first, by turning into the wind. On 140°, a south-westerly is on your starboard side, so steer 140° + 4° = 144°T. Then, from true to compass, add westerly error: 144° + 3° = 147°C. Applying the leeway downwind gives 139°, and doubles its effect."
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
  explanation: An ETA uses speed over the ground. Against the stream you make good 12 - 2 = 10 knots, so 35 miles takes 3.5 hours. That is 3 hours 30 minutes, giving 1130. Using the log speed of 12 knots gives 1055, and reading 3.5 hours as 3 hours 50 gives 1150.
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
  explanation: The rate follows the range. Today's 3.0 m is a quarter of the way from neaps, 2.0 m, to springs, 6.0 m. The rates differ by 3.2 - 1.2 = 2.0 knots, and a quarter of that is 0.5. So the rate is 1.2 + 0.5 = 1.7 knots. Simply averaging gives 2.2.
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
  explanation: Each tidal hour is centred on its time, and runs from half an hour before to half an hour after. The middle of your leg is 1220, which is three hours before 1520, so use HW-3. Counting from the start of the leg tempts you towards HW-4, which ends at 1150.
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
  explanation: "The angle to aim off depends on the stream's rate divided by your speed. At half the speed, the same stream has twice as long to act on each mile, so the angle doubles: 6° x 2 = 12°. Keeping 6°, or halving it, lets you be set off track in fog."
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
  explanation: A race is made by a fast stream squeezed round a headland, and wind against it makes the seas break. So it is quietest near slack water, at neaps and in light wind. Local high water sounds like the same thing, but the stream may still be running hard then.
  cardId: nav-tidal-race
  citation: NP100
- id: nav-q-diamond-local-hw
  type: tf
  stem: The hours in a tidal diamond table always count from high water at the nearest harbour.
  answers:
    - 'false'
  explanation: The hours count from high water at the standard port named at the head of the table, which may be a long way off. The nearest harbour's high water can differ by hours, so using it may give you a stream running the opposite way. Read the heading first.
  cardId: nav-tidal-diamond
  citation: NP5011
- id: nav-q-single-course-off-line
  type: tf
  stem: Steering one course across several hours of changing stream can take you miles from the direct line.
  answers:
    - 'true'
  explanation: One course for the whole crossing is quicker, because streams in opposite directions cancel out. But they cancel only by the end. On the way, you are carried well to one side of the line and back, so check that water for dangers. Near hazards, work hour by hour instead.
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
  explanation: C to D is your movement through the water, so its direction is the water track and its length is your speed through the water. A to C is the water's own movement. Together they give A to D, your movement over the ground, and that is the speed to use for an ETA.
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
  explanation: "Set, rate and drift all describe the stream: its direction, its speed and the distance that it carries you. A rate of 2 knots gives a drift of 1 mile in half an hour. Leeway sounds like drift, but it is the angle by which the wind pushes you sideways through the water."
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
  explanation: "First find the speed that you need over the ground: 42 miles / 3 hours = 14 knots. A fair stream runs with you and supplies 1 knot of that, so you need 14 - 1 = 13 knots through the water. Adding it to get 15 would be right for a stream against you."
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
  explanation: "Time is distance divided by speed: 6 / 15 = 0.4 of an hour. Multiply by 60 to turn that into minutes: 0.4 x 60 = 24. The usual slip is to read 0.4 of an hour as 40 minutes, but an hour has 60 minutes and not 100."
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
  explanation: "Drift is the distance that the stream carries you, which is its rate multiplied by the time. Forty minutes is two-thirds of an hour, so it is two-thirds of 3, or 2 miles. Using the full 3 miles is the usual slip: every side of the triangle must cover the same time."
  cardId: nav-set-and-drift
  citation: Standard practice
