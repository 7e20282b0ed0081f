- id: col-q-plot-time-to-cpa
  type: mcq
  figure: diagram:col-radar-starboard-bow
  stem: The marks on this plot are three minutes apart. How long after the latest mark does she reach her CPA?
  options:
    - 12 minutes
    - 6 minutes
    - 18 minutes
    - 24 minutes
  answers:
    - 12 minutes
  explanation: "She closes one mile every three minutes and is now four miles off on a steady bearing: 4 × 3 = 12 minutes. Eighteen would be the time from the first mark."
  cardId: col-plot-tcpa
  citation: Standard practice
- id: col-q-plot-parallel-echo
  type: mcq
  figure: diagram:col-radar-parallel
  stem: You make 12 knots. This echo moves 1.2 miles between marks, which are six minutes apart. What is the contact doing?
  options:
    - Lying stopped in the water
    - Steering the reciprocal course at 12 knots
    - Steering your course at 12 knots
    - Steering your course at 6 knots
  answers:
    - Lying stopped in the water
  explanation: Her relative motion is 12 knots, directly opposite to your course, so it is all caused by you. W and A coincide. A reciprocal course at 12 knots would move the echo twice as fast.
  cardId: col-plot-stopped
  citation: Standard practice
- id: col-q-plot-passes-where
  type: mcq
  figure: diagram:col-radar-crossing-ahead
  stem: If neither vessel alters, what will this contact do?
  options:
    - Cross about two miles ahead of you
    - Cross about two miles astern of you
    - Collide with you, or very nearly
    - Pass down your starboard side
  answers:
    - Cross about two miles ahead of you
  explanation: Extend the line through the three marks. It cuts your heading line at the two-mile ring, so she crosses ahead, with a CPA slightly less than that on your port bow.
  cardId: col-plot-cpa
  citation: Standard practice
- id: col-q-plot-read-course
  type: mcq
  figure: diagram:col-triangle-question
  stem: This triangle is drawn north up. What is the other vessel's true course?
  options:
    - About 090°
    - About 145°
    - About 270°
    - About 000°
  answers:
    - About 090°
  explanation: Her true motion runs from W to A, which points east. The line from O to A points about 145°, but that is only her motion relative to you.
  cardId: col-plot-wa
  citation: Standard practice
- id: col-q-plot-reciprocal
  type: mcq
  stem: You steer 090° at 10 knots. An echo right ahead closes from 8.0 to 5.5 miles in six minutes. What is she doing?
  options:
    - Steering 270° at 15 knots
    - Steering 270° at 25 knots
    - Steering 090° at 15 knots
    - Steering 270° at 5 knots
  answers:
    - Steering 270° at 15 knots
  explanation: She closes 2.5 miles in six minutes, a relative speed of 25 knots. Ten of those are yours, so she is coming towards you at 15.
  cardId: col-plot-oa
  citation: Standard practice
- id: col-q-plot-aspect-sum
  type: mcq
  stem: A contact bears 060° and her true course is 280°. What is her aspect?
  options:
    - Red 40
    - Green 40
    - Red 140
    - Green 60
  answers:
    - Red 40
  explanation: You bear 240° from her, the reciprocal of 060°. That is 40° to the left of her heading of 280°, so you are on her port bow and would see her red light.
  cardId: col-plot-aspect
  citation: Standard practice
- id: col-q-plot-priority
  type: mcq
  stem: You are tracking four contacts in fog. Which needs your attention first?
  options:
    - Range 5 miles, CPA 0.2 miles in 11 minutes
    - Range 2 miles, CPA 1.9 miles in 4 minutes
    - Range 4 miles, CPA 0.1 miles in 50 minutes
    - Range 1.5 miles, past her CPA and opening
  answers:
    - Range 5 miles, CPA 0.2 miles in 11 minutes
  explanation: Urgency comes from a small CPA and a short time together. The nearest contacts are passing clear, and the one with the smallest CPA leaves you fifty minutes.
  cardId: col-plot-several
  citation: Rule 7(b); Rule 19(d)
- id: col-q-plot-bent-track
  type: mcq
  stem: You have held your course and speed, but an echo's fourth and fifth marks bend away from the line of the first three. What should you do?
  options:
    - Start a new plot, as she has probably manoeuvred
    - Draw the best straight line through all five marks
    - Keep the first triangle, as it used three good marks
    - Correct the last two marks for the tidal stream
  answers:
    - Start a new plot, as she has probably manoeuvred
  explanation: A change in relative motion that you did not cause is hers. An average of the old and new tracks describes neither. A stream carries both vessels alike and does not bend the track.
  cardId: col-plot-three-marks
  citation: Rule 7(c)
- id: col-q-plot-slow-down
  type: mcq
  stem: In fog, an echo broad on your starboard bow is crossing on a steady bearing. You halve your speed and she holds on. What happens?
  options:
    - Her bearing draws forward and she passes ahead
    - Her bearing draws aft and she passes astern of you
    - Her bearing stays steady but the TCPA doubles
    - Her true vector swings round towards your stern
  answers:
    - Her bearing draws forward and she passes ahead
  explanation: You now reach the crossing point later than she does, so she passes ahead. Your action changes WO and the relative track. It cannot change her true vector.
  cardId: col-plot-own-change
  citation: Rule 8(e)
- id: col-q-plot-fixed-echo
  type: tf
  stem: On a relative-motion display, an echo that stays in the same place while you make 12 knots is a stationary object.
  answers:
    - "false"
  explanation: It is keeping pace with you, on your course at 12 knots. A stationary object would slide past in the direction opposite to your course.
  cardId: col-plot-same-course
  citation: Standard practice
- id: col-q-plot-ground-vectors
  type: tf
  stem: In a strong cross-stream, ground-stabilised true vectors can give a false idea of another vessel's aspect.
  answers:
    - "true"
  explanation: They show her track over the ground, which may differ widely from her heading. Use sea stabilisation when deciding how vessels are meeting.
  cardId: col-plot-sea-stabilised
  citation: MGN 379
- id: col-q-plot-cpa-needs-triangle
  type: tf
  stem: You can find a contact's CPA from a relative plot without knowing her true course or speed.
  answers:
    - "true"
  explanation: The extended OA line alone gives CPA and TCPA. You need the triangle only for her course, speed and aspect, and to test a manoeuvre.
  cardId: col-plot-cpa
  citation: Standard practice
- id: col-q-match-triangle
  type: match
  stem: Match each part of a radar plot to what it gives you.
  pairs:
    - left: W to O
      right: Own course and speed
    - left: W to A
      right: Her course and speed
    - left: O to A
      right: Relative motion
    - left: Centre to OA extended
      right: Closest point of approach
  explanation: The two true vectors both start at W. The side that joins their ends is what you watch on a relative display.
  cardId: col-plot-wo
  citation: Standard practice
- id: col-q-match-echo-motion
  type: match
  stem: You make 10 knots, head up. Match each echo's motion, parallel to your heading line, to the contact.
  pairs:
    - left: Down the screen at 10 knots
      right: Stopped
    - left: Down the screen at 22 knots
      right: Reciprocal course
    - left: Down the screen at 4 knots
      right: Being overtaken by you
    - left: Up the screen at 5 knots
      right: Same course, faster
  explanation: "Your own motion pushes every echo down the screen at 10 knots. Whatever is left over is hers: 12 knots towards you, 6 knots with you, or 15 knots with you."
  cardId: col-plot-stopped
  citation: Standard practice
- id: col-q-plot-wo-length
  type: blank
  stem: You make 15 knots and your plot covers 12 minutes. WO is ____ miles long.
  answers:
    - 3
    - 3.0
    - three
    - 3 miles
    - 3 nm
    - 3nm
    - 3 nautical miles
  explanation: Twelve minutes is a fifth of an hour, and a fifth of 15 is 3. All three sides of the triangle must cover that same interval.
  cardId: col-plot-wo
  citation: Standard practice
- id: col-q-plot-her-speed
  type: blank
  stem: On a plot covering 12 minutes, WA measures 3.6 miles. Her speed is ____ knots.
  answers:
    - 18
    - eighteen
    - 18.0
    - 18 knots
    - 18 kn
    - 18 kts
  explanation: Multiply a 12 minute distance by five. Multiplying by ten, as you would for six minutes, is the common slip.
  cardId: col-plot-six-minutes
  citation: Standard practice
- id: col-q-plot-read-cpa
  type: blank
  figure: diagram:col-radar-parallel
  stem: The CPA of this contact is ____ miles.
  answers:
    - 2
    - two
    - 2.0
    - 2 miles
    - 2 nm
    - 2nm
    - 2 nautical miles
  explanation: Her relative track runs parallel to your heading line and will just touch the first ring, at two miles, as she passes your starboard beam.
  cardId: col-plot-cpa
  citation: Standard practice
