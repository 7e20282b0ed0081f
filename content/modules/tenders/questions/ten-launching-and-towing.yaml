- id: ten-q-read-signal
  type: mcq
  figure: diagram:ten-crane-signal
  stem: You are driving the crane when a deckhand, who is not the signaller, does this. What do you do?
  options:
    - Stop all crane movement at once
    - Hoist the load, as his arms point up
    - Carry on until the signaller agrees
    - Lower the load to the deck
  answers:
    - Stop all crane movement at once
  explanation: Both arms raised with the palms forward is the emergency stop. Only the signaller directs a lift, but anyone may stop it, because they may have seen a danger that the signaller cannot. Stop all movement without waiting for confirmation. Even lowering could put the load on someone beneath it.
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
  explanation: "Use today's weight: 1,600 + 120 + 80 + 300 = 2,100 kg, which is over the safe working load (SWL) of 2,000 kg. Pumping out 300 kg leaves 1,800 kg, so the lift becomes safe. She seems 400 kg inside the limit only if you use her dry weight."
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
  explanation: A swinging tender weighs tonnes and will crush anyone between it and the yacht. Tag lines let you control it from a safe distance, held in the hand and never wrapped round it. Stepping in with a fender is a natural way to save the paint, but it puts you in exactly that gap.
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
  explanation: The painter is first on and last off. Led well forward, it holds the tender under the crane and pointing the right way while the crew handle the hook. If you hook on first, a sea or current can swing her beam-on, and the wire may then drag her over.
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
  explanation: Take the weight on the top of a wave and hoist without stopping, so that the water falls away and she is clear before the next crest. Lifted from a trough, she is caught by the next wave, which slackens the wire and then drops her. That snatch can be several times her weight.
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
  explanation: A vessel being towed shows sidelights and a sternlight, so that others can see where she is and which way she is pointing. She shows no masthead light, because that would say that she is under her own power. The yellow towing light belongs on the yacht that is doing the towing.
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
  explanation: A yellow light above the white sternlight is the towing light, so this yacht has something on a line astern of her. The tow may be low and hard to see, so find it before you overtake and never pass between the two. A pilot vessel would show white over red instead.
  cardId: ten-tow-lights
  citation: Rule 24(a); Rule 24(e)
- id: ten-q-slowing-with-tow
  type: mcq
  stem: You are towing the tender at 12 knots and approaching the anchorage. What do you do?
  options:
    - Slow gradually, taking in the slack as you go
    - Stop quickly, so that the towline sinks clear
    - Go astern gently to bring the tender alongside
    - Keep the full length out until you have anchored
  answers:
    - Slow gradually, taking in the slack as you go
  explanation: The tender has no brakes, so when you slow down she runs up on you and the towline goes slack near your propellers. Reduce speed gradually and take in the slack as it comes. Do not trust the line to sink clear after a quick stop, and never go astern over it.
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
  explanation: No boat is worth a life, so nobody goes into that sea to recover her. But she is now a hazard to shipping, and an empty boat may start a search. Keep track of her, warn other vessels and tell the coastguard that nobody is aboard. A report on arrival would be too late.
  cardId: ten-lost-tow
  citation: Standard practice
- id: ten-q-ride-down
  type: tf
  stem: A driver may ride down in the tender on any crane, provided that the total weight is within its safe working load.
  answers:
    - "false"
  explanation: The safe working load tells you what a crane may lift as cargo, not whether it may lift people. For that, the crane and its gear must be specially certified, because a failure would kill the rider. Otherwise lower the tender empty, and let the driver board once she is afloat.
  cardId: ten-riding
  citation: MGN 332
- id: ten-q-inner-door
  type: tf
  stem: The watertight door from the garage to the rest of the yacht should stay shut while the shell door is open.
  answers:
    - "true"
  explanation: An open shell door is a large hole close to the waterline, and one wave or passing wash can flood the garage. The inner watertight door is then all that keeps the sea out of the rest of the yacht. Keep it shut, even when the crew are going in and out with gear.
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
  explanation: 'A circling hand asks for movement in the direction of the arm: up to raise and down to lower. Raise and stop both have the right arm up, so watch the hand, which is still with the palm forward for stop. Both arms up is the emergency stop, which anyone may give.'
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
  explanation: The painter and the tag lines are both used in a launch, but at different stages. Tag lines steady her while she hangs in the air, and the painter holds her in position once she floats. Lashings secure her in the chocks at sea, and a bridle spreads the towing load between two points.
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
  explanation: "The length of a tow runs from the towing vessel's stern to the after end of the tow, so add the tender's own length: 85 + 12 = 97 m. The towline alone gives only 85. As 97 m is not over 200 m, you show two masthead lights in line and need no diamond."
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
  explanation: 'A listing moment is the weight multiplied by the distance that it moves from the centreline: 2.5 tonnes x 6 m = 15 tonne-metres. So the same tender lists the yacht more at a longer reach. The moment is not the angle: divide it by displacement times GM to find the tangent of the list.'
  cardId: ten-lift-list
  citation: Stability theory
- id: ten-q-long-tow-shape
  type: blank
  stem: When a tow is longer than 200 m, both vessels show a ____ shape by day.
  answers:
    - diamond
    - black diamond
  explanation: When the tow is over 200 m, the two vessels are so far apart that others may not realise that they are joined. A diamond on each warns them not to pass between. At night the same length is shown by three masthead lights in line instead of two. A tender on a shorter tow needs no shape.
  cardId: ten-tow-length
  citation: Rule 24(a); Rule 24(e)
