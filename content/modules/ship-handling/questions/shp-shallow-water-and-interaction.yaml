- id: shp-q-bank-sheer
  type: mcq
  figure: diagram:shp-near-bank
  stem: This yacht is going too fast for her position. What will the bank do to her?
  options:
    - Push the bow off and draw the stern in
    - Draw the bow in and push the stern off
    - Push both the bow and the stern off equally
    - Slow her down without turning her
  answers:
    - Push the bow off and draw the stern in
  explanation: High pressure at the bow acts as a cushion, and the fast flow further aft gives suction. She sheers to port, across the channel.
  cardId: shp-bank-effect
  citation: MGN 199
- id: shp-q-bank-helm
  type: mcq
  figure: diagram:shp-near-bank
  stem: What helm will this yacht need to carry to hold a straight course?
  options:
    - Starboard helm, towards the bank
    - Port helm, away from the bank
    - None, as the forces cancel out
    - Port and starboard helm in turn
  answers:
    - Starboard helm, towards the bank
  explanation: The bank is turning her to port, so she needs starboard helm. Steering away from the bank would add to the sheer.
  cardId: shp-bank-effect
  citation: MGN 199
- id: shp-q-tender-danger
  type: mcq
  figure: diagram:shp-boat-positions
  stem: Your yacht is making 8 knots. In which position is a tender most at risk of being turned across your stem?
  options:
    - Position C
    - Position A
    - Position B
    - Position D
  answers:
    - Position C
  explanation: As she draws ahead, the bow's pressure pushes her stern out and swings her inwards. At B she is drawn against the side, but not across the bow.
  cardId: shp-boat-at-bow
  citation: MGN 199
- id: shp-q-open-squat
  type: mcq
  stem: Your block coefficient is 0.5. Estimate the squat at 10 knots in open, shallow water.
  options:
    - 0.5 m
    - 1.0 m
    - 0.05 m
    - 0.25 m
  answers:
    - 0.5 m
  explanation: The sum is 0.5 × 10 × 10 ÷ 100 = 0.5 m. It would be 1.0 m in a confined channel.
  cardId: shp-squat-formula
  citation: Standard practice
- id: shp-q-canal-clearance
  type: mcq
  stem: You draw 3.0 m in a narrow canal 4.5 m deep. At 8 knots, with a block coefficient of 0.5, about what clearance is left?
  options:
    - 0.86 m
    - 1.18 m
    - 1.50 m
    - 0.64 m
  answers:
    - 0.86 m
  explanation: Squat is 0.5 × 64 ÷ 100 = 0.32 m, doubled to 0.64 m in a canal. That leaves 1.5 − 0.64 = 0.86 m. Forgetting to double gives 1.18 m.
  cardId: shp-squat-formula
  citation: Standard practice
- id: shp-q-vibration
  type: mcq
  stem: Crossing a bank, she begins to vibrate, loses a knot and answers the helm slowly. What do you do?
  options:
    - Reduce speed and check the depth and position
    - Add power to bring the speed back up
    - Hold the speed and use larger helm angles
    - Switch the stabilisers off and carry on
  answers:
    - Reduce speed and check the depth and position
  explanation: These are signs of very little water under the keel. More power increases the squat and may put her aground.
  cardId: shp-shallow-signs
  citation: MGN 199
- id: shp-q-being-overtaken
  type: mcq
  stem: A ship is about to overtake your yacht in a narrow channel. What best reduces the interaction?
  options:
    - Give her room and slow, keeping good steerage
    - Speed up to match her until the channel widens
    - Stop your engines and let the yacht drift
    - Move as close to the bank as you can at full speed
  answers:
    - Give her room and slow, keeping good steerage
  explanation: Distance weakens the forces, and slowing shortens the time alongside. Matching her speed keeps you in her suction, and drifting leaves you no control.
  cardId: shp-overtaking
  citation: MGN 199
- id: shp-q-reverse-course
  type: mcq
  stem: You must turn from a head sea to run before a gale. How do you do it?
  options:
    - Wait for a lull, then full helm and a burst of power
    - Build up to full speed first, then put the helm over
    - Use five degrees of helm so that the turn is gentle
    - Stop the engines and let the bow blow round by itself
  answers:
    - Wait for a lull, then full helm and a burst of power
  explanation: The aim is to spend the least time beam-on, among the smallest waves. A gentle turn or a drift leaves her there much longer.
  cardId: shp-turn-in-seas
  citation: Standard practice
- id: shp-q-passing-moorings
  type: mcq
  stem: You are within the speed limit, but see your wash rolling moored boats heavily. What should you do?
  options:
    - Slow down further at once
    - Carry on, as you are within the limit
    - Sound one prolonged blast as a warning
    - Speed up to get past them sooner
  answers:
    - Slow down further at once
  explanation: You answer for your wash at any speed. The limit is a maximum, and a signal does nothing to protect people on those boats.
  cardId: shp-wash
  citation: Standard practice
- id: shp-q-squat-in-stream
  type: tf
  stem: A yacht stemming a 5 knot river current, and making no progress over the ground, can still squat.
  answers:
    - "true"
  explanation: Squat comes from water flowing past the hull. She is making 5 knots through it, whatever the satellite speed shows.
  cardId: shp-squat-formula
  citation: Standard practice
- id: shp-q-tighter-turn
  type: tf
  stem: A yacht turns in a smaller circle in shallow water than in deep water.
  answers:
    - "false"
  explanation: Water cannot pass easily under the hull as she swings, so the circle grows and may double. Start turns earlier.
  cardId: shp-shallow-signs
  citation: MGN 199
- id: shp-q-ease-head-sea
  type: tf
  stem: Taking a steep head sea a little off the bow, at low speed, can reduce slamming.
  answers:
    - "true"
  explanation: She meets each wave at an angle and less often. Keep enough speed to stop the bow from being knocked beam-on.
  cardId: shp-heave-to
  citation: Standard practice
- id: shp-q-interaction-names
  type: match
  stem: Match each effect to what it does.
  pairs:
    - left: Squat
      right: Reduces keel clearance
    - left: Bow cushion
      right: Pushes the bow off a bank
    - left: Bank suction
      right: Draws the stern in
    - left: Wash
      right: Rolls craft that you have passed
  explanation: All four come from the water that the hull pushes aside, and all weaken quickly as you slow down.
  cardId: shp-pressure
  citation: MGN 199
- id: shp-q-meeting-stages
  type: match
  stem: Two vessels meet close in a canal. Match each stage to its main effect.
  pairs:
    - left: Bow to bow
      right: Bows pushed apart
    - left: Side by side
      right: Hulls drawn together
    - left: Quarter to quarter
      right: Sterns drawn together
  explanation: High pressure meets high pressure first. After that, each hull lies in the other's suction.
  cardId: shp-meeting
  citation: MGN 199
- id: shp-q-quarter-squat
  type: blank
  stem: Your squat is 0.8 m at 12 knots. At 6 knots it will be about ____ m.
  answers:
    - 0.2
    - ".2"
    - 0,2
    - 0.20
    - 0.2 m
    - 0.2m
  explanation: Squat follows the square of the speed, so half the speed gives a quarter of the squat, not half.
  cardId: shp-squat-speed
  citation: MGN 199
- id: shp-q-squat-end
  type: blank
  stem: A fine-lined yacht on an even keel usually squats deepest at the ____.
  answers:
    - stern
    - aft
    - after end
    - aft end
    - back
  explanation: That puts the propellers and rudders nearest the bottom. It is full-bodied ships that squat by the bow.
  cardId: shp-squat
  citation: MGN 199
