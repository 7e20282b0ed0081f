- id: ten-q-read-signal
  type: mcq
  figure: diagram:ten-crane-signal
  stem: You are driving the crane when a deckhand, who is not the signaller, does this. What do you do?
  options:
    - Stop all crane movement at once
    - Hoist the load more quickly
    - Carry on until the signaller agrees
    - Lower the load to the deck
  answers:
    - Stop all crane movement at once
  explanation: Both arms up is the emergency stop, and it is obeyed from anyone. He may have seen something that the signaller cannot.
  cardId: ten-signals
  citation: COSWP
- id: ten-q-wet-tender
  type: mcq
  stem: A tender weighs 1,600 kg dry, with 120 kg of fuel, 80 kg of gear and 300 kg of bilge water. The crane's SWL at that reach is 2,000 kg. What do you do?
  options:
    - Pump the bilge dry, and only then lift
    - Lift now, as she is 400 kg inside the limit
    - Lift slowly, and let her drain in the air
    - Lift now, relying on the safety factor
  answers:
    - Pump the bilge dry, and only then lift
  explanation: She weighs 2,100 kg now and 1,800 kg when pumped out. Draining her in the air overloads the crane first, and the safety factor is not yours to use.
  cardId: ten-lift-weight
  citation: MGN 332
- id: ten-q-swinging-boat
  type: mcq
  stem: As the yacht rolls, the hanging tender swings towards the superstructure. What should a deckhand do?
  options:
    - Stay clear and check it with the tag line
    - Step in and push it off with both hands
    - Hold a fender between it and the side
    - Wrap the tag line round a wrist for grip
  answers:
    - Stay clear and check it with the tag line
  explanation: Nobody can stop tonnes of boat, and the gap is where people are crushed. A line wrapped round the hand can drag its holder over.
  cardId: ten-danger-zone
  citation: COSWP
- id: ten-q-recovery-order
  type: mcq
  stem: The tender comes alongside under the crane for recovery. What is connected first?
  options:
    - The painter
    - The crane hook
    - The after tag line
    - The lashings
  answers:
    - The painter
  explanation: The painter holds her in place and head to sea. Hooked on without it, she can be swung beam-on and dragged by the wire.
  cardId: ten-painter
  citation: Standard practice
- id: ten-q-swell-timing
  type: mcq
  stem: The tender is hooked on and rising and falling half a metre. When do you hoist?
  options:
    - As she reaches the top of a wave
    - As she reaches the bottom of a trough
    - As she begins to fall from a crest
    - In short steps, one for each wave
  answers:
    - As she reaches the top of a wave
  explanation: From the crest the water drops away beneath her. Lifted from a trough, she is hit by the next wave, which slackens the wire and then drops her on it.
  cardId: ten-swell-recovery
  citation: Standard practice
- id: ten-q-tender-lights
  type: mcq
  stem: What lights should your 11 m tender show while she is being towed at night?
  options:
    - Sidelights and a sternlight
    - Masthead light, sidelights and sternlight
    - A yellow light above a sternlight
    - A white strobe only
  answers:
    - Sidelights and a sternlight
  explanation: A towed vessel shows no masthead light, because she is not under power. The yellow light belongs on the towing yacht.
  cardId: ten-tow-lights
  citation: Rule 24(a); Rule 24(e)
- id: ten-q-astern-view
  type: mcq
  figure: lights:towing-under-50m-tow-200m-or-less/astern/night
  stem: You are overtaking a yacht at night and see these lights on her stern. What should you expect?
  options:
    - A line and a tow astern of her
    - A pilot boat alongside her
    - An anchor cable ahead of her
    - Divers in the water near her
  answers:
    - A line and a tow astern of her
  explanation: Yellow over white is the towing light above the sternlight. Find the tow, and never pass between the two.
  cardId: ten-tow-lights
  citation: Rule 24(a); Rule 24(e)
- id: ten-q-slowing-with-tow
  type: mcq
  stem: You are towing the tender at 12 knots and approaching the anchorage. What do you do?
  options:
    - Slow gradually, taking in the slack as you go
    - Stop quickly, so that the towline sinks clear
    - Go astern gently to bring the tender alongside
    - Put a deckhand in the tender at this speed
  answers:
    - Slow gradually, taking in the slack as you go
  explanation: Slack line near the propellers is the danger, and the tender carries her way. Going astern backs you over the line.
  cardId: ten-tow-rig
  citation: Standard practice
- id: ten-q-tow-parted
  type: mcq
  stem: The tow parts at night in a gale, and it is too rough to board the tender. What is the right decision?
  options:
    - Report her adrift and unmanned, and track her
    - Put a swimmer across with a new towline
    - Launch the rescue boat to go and get her
    - Carry on, and tell the insurer on arrival
  answers:
    - Report her adrift and unmanned, and track her
  explanation: She is a hazard to others, and an empty boat may start a search. Property does not justify putting anyone in that sea.
  cardId: ten-lost-tow
  citation: Standard practice
- id: ten-q-ride-down
  type: tf
  stem: A driver may ride down in the tender on any crane, provided that the total weight is within its safe working load.
  answers:
    - "false"
  explanation: Lifting people needs equipment certified for it, with larger margins and extra safeguards. Being within the load is not enough.
  cardId: ten-riding
  citation: MGN 332
- id: ten-q-inner-door
  type: tf
  stem: The watertight door from the garage to the rest of the yacht should stay shut while the shell door is open.
  answers:
    - "true"
  explanation: If a wave floods the garage, that door is all that keeps the water out of the next compartment.
  cardId: ten-garage
  citation: Standard practice
- id: ten-q-hand-signals
  type: match
  stem: Match each crane signal to its meaning.
  pairs:
    - left: Right arm up, hand circling
      right: Raise
    - left: Right arm down, hand circling
      right: Lower
    - left: Right arm up, held still
      right: Stop
    - left: Both arms up
      right: Emergency stop
  explanation: A circling hand asks for movement in the direction of the arm. A still, open palm asks for none.
  cardId: ten-signals
  citation: COSWP
- id: ten-q-launch-lines
  type: match
  stem: Match each of the tender's lines to its job.
  pairs:
    - left: Painter
      right: Holds the floating boat in position
    - left: Tag line
      right: Controls the swing in the air
    - left: Lashing
      right: Holds her in the chocks
    - left: Bridle
      right: Shares the towing load
  explanation: Each line is rigged for one stage. A tag line is too light to hold her alongside in a stream.
  cardId: ten-painter
  citation: Standard practice
- id: ten-q-length-of-tow
  type: blank
  stem: From your stern to the tender's bow is 85 m, and the tender is 12 m long. Under Rule 24 the length of the tow is ____ m.
  answers:
    - 97
    - 97 m
    - ninety-seven
    - ninety seven
    - 97m
    - 97 metres
    - 97 meters
  explanation: "Measure to the after end of the tow: 85 + 12 = 97 m. That is within 200 m, so you show two masthead lights in line and no diamond."
  cardId: ten-tow-length
  citation: Rule 24(a); Rule 24(e)
- id: ten-q-heeling-moment
  type: blank
  stem: Moving a 2.5 tonne tender 6 m out from the centreline gives a listing moment of ____ tonne-metres.
  answers:
    - 15
    - fifteen
    - 15.0
    - 15 tm
    - 15 tonne-metres
  explanation: "Multiply weight by distance: 2.5 × 6 = 15. Divide that by displacement times GM to find the tangent of the list."
  cardId: ten-lift-list
  citation: Stability theory
- id: ten-q-long-tow-shape
  type: blank
  stem: When a tow is longer than 200 m, both vessels show a ____ shape by day.
  answers:
    - diamond
    - black diamond
  explanation: It warns that the two are joined, though far apart. A shorter tow needs no shape.
  cardId: ten-tow-length
  citation: Rule 24(a); Rule 24(e)
