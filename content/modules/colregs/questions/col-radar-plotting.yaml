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
  explanation: "Time to CPA is the distance still to run divided by her relative speed. The marks are at 6, 5 and 4 miles on a steady bearing, so she closes one mile every three minutes. Four miles remain: 4 x 3 = 12 minutes. Eighteen wrongly counts from the first mark."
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
  explanation: An echo keeps to its relative track if neither vessel alters, so extend the line through the three marks. It cuts your heading line at the two-mile ring, which means that she crosses ahead. The range is closing, but a collision would need that line to run through the centre.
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
  explanation: W is where her echo would be if she had been stopped, so the step from W to A is her own true motion. It points east, about 090°. The line from O to A points about 145°, but that is relative motion, with your own movement mixed in.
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
  explanation: She closes 8.0 - 5.5 = 2.5 miles in a tenth of an hour, so the relative speed is 25 knots. Your own 10 knots is part of that. The other 25 - 10 = 15 knots is hers, straight towards you on 270°. Answering 25 forgets your own motion.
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
  explanation: "Aspect is your bearing from her, measured from her bow. You bear 060° + 180° = 240° from her. Her heading is 280°, so you are 280° - 240° = 40° to the left of it: red 40. She is to starboard of you, but green would mean seeing her starboard side."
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
  explanation: Deal first with the contact that will come dangerously close soonest, which is 0.2 miles in 11 minutes. The smallest CPA, 0.1 miles, also needs action but leaves you fifty minutes. The two nearest contacts look urgent, yet one is at almost her closest and the other is already opening.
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
  explanation: Slowing makes you reach the crossing point later than she does, so her bearing draws towards your bow and she passes ahead. The bearing cannot stay steady, because that depended on both speeds. Your action changes WO and the relative track, but never her true vector.
  cardId: col-plot-own-change
  citation: Rule 8(e)
- id: col-q-plot-fixed-echo
  type: tf
  stem: On a relative-motion display, an echo that stays in the same place while you make 12 knots is a stationary object.
  answers:
    - "false"
  explanation: A relative display shows her motion combined with yours. An echo that keeps the same range and bearing must therefore be matching you, on your course at 12 knots. A stationary object, such as a buoy, would slide past at 12 knots in the direction opposite to your course.
  cardId: col-plot-same-course
  citation: Standard practice
- id: col-q-plot-ground-vectors
  type: tf
  stem: In a strong cross-stream, ground-stabilised true vectors can give a false idea of another vessel's aspect.
  answers:
    - "true"
  explanation: Aspect depends on where her bow points. A ground-stabilised vector shows her track over the seabed instead, and a cross-stream can make the two very different. You might then mistake a head-on meeting for a crossing, so use sea stabilisation for collision avoidance.
  cardId: col-plot-sea-stabilised
  citation: MGN 379
- id: col-q-plot-cpa-needs-triangle
  type: tf
  stem: You can find a contact's CPA from a relative plot without knowing her true course or speed.
  answers:
    - "true"
  explanation: CPA depends only on how she moves relative to you, and the marks already show that. Extend the line from O through A and measure its distance from the centre. You need the full triangle only to find her course, speed and aspect, or to test a manoeuvre.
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
  explanation: "Both true vectors start at W: WO is the Way of Own ship, and WA the Way of Another. OA is easily mistaken for her course, but it is only how the echo moves on your screen. Extend it, and its shortest distance from the centre is the CPA."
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
  explanation: Your own motion pushes every echo down the screen at 10 knots, so an echo doing just that is stopped. Down at 22 leaves 12 knots of hers towards you. Down at 4 means that she makes 6 knots your way. Up at 5 means that she makes 15 knots your way.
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
  explanation: WO is the distance that you run during the plot. Twelve minutes is a fifth of an hour, so it is 15 divided by 5, or 3 miles. Using the six-minute run of 1.5 miles spoils the triangle, because all three sides must cover the same interval.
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
  explanation: WA is the distance that she really ran during the plot. Twelve minutes is a fifth of an hour, so her speed is 3.6 x 5 = 18 knots. Multiplying by ten gives 36, the common slip, because that shortcut works only for a six-minute interval.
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
  explanation: The CPA is the shortest distance from the centre to her extended relative track. That track runs parallel to your heading line and just touches the first ring on your starboard beam. The rings are two miles apart, so the CPA is 2 miles. Her present range is not the CPA.
  cardId: col-plot-cpa
  citation: Standard practice
