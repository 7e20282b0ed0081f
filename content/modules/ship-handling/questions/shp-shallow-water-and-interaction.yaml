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
  explanation: "The bow's high pressure is trapped against the bank and pushes the bow away. Further aft, water races through the gap, its pressure falls and the stern is drawn in. The bank does not push both ends off: the two forces turn her the same way, so she sheers to port across the channel."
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
  explanation: The bank to starboard pushes the bow off and pulls the stern in, and both forces turn her to port. Holding a straight course therefore takes starboard helm. Steering away from the bank feels natural, but adds to the sheer. Needing this helm is your warning to slow down and ease further out.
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
  explanation: At C, the high pressure round your bow first pushes the tender's bow out, so her driver steers in. As she draws ahead, it pushes her stern out instead, and she turns sharply across your stem. At B she is sucked against your side, but is not turned into your path.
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
  explanation: In open water, squat in metres is the block coefficient times the speed squared, divided by 100. Here 10 x 10 = 100, and 0.5 x 100 / 100 = 0.5 m. You double it to 1.0 m only in a confined channel. Forgetting to square the speed gives 0.05 m.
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
  explanation: At rest the clearance is 4.5 - 3.0 = 1.5 m. Squat is 0.5 x 8 x 8 / 100 = 0.32 m, doubled to 0.64 m because a canal confines the flow. That leaves 1.5 - 0.64 = 0.86 m. Forgetting to double gives 1.18 m.
  cardId: shp-squat-formula
  citation: Standard practice
- id: shp-q-vibration
  type: mcq
  stem: Crossing a bank, she begins to vibrate, loses a knot and answers the helm slowly. What do you do?
  options:
    - Reduce speed and check the depth and position
    - Add power to bring the speed back up
    - Hold the speed and use larger helm angles
    - Hold on and have the propellers checked for a rope
  answers:
    - Reduce speed and check the depth and position
  explanation: Vibration, lost speed and sluggish steering together mean very little water under the keel. Squat grows with the square of the speed, so slowing quickly gives you clearance back while you check the depth and position. Adding power to recover the lost knot pulls her lower and may put her aground.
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
  explanation: Interaction weakens with distance and needs time to act. Giving room reduces the forces, and slowing lets her pass sooner, but you must keep enough speed to steer against them. Stopping the engines goes too far and leaves you without control. Matching her speed keeps you in her suction for longer.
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
  explanation: The danger is the time spent beam-on, so turn among the smallest waves and turn quickly. Full helm with a burst of power swings her without building up speed. A gentle turn sounds safer, but leaves her beam-on much longer, and gathering full speed first would make her slam heavily.
  cardId: shp-turn-in-seas
  citation: Standard practice
- id: shp-q-passing-moorings
  type: mcq
  stem: You are within the speed limit, but see your wash rolling moored boats heavily. What should you do?
  options:
    - Slow down further at once
    - Carry on, as you are within the limit
    - Hold your speed and warn them on VHF
    - Speed up to get past them sooner
  answers:
    - Slow down further at once
  explanation: You are responsible for the damage that your wash does, and it can throw someone down on a moored boat. Wash falls quickly as you slow, so reduce speed at once. A speed limit is only a maximum, and keeping to it is no defence if that speed is still too high.
  cardId: shp-wash
  citation: Standard practice
- id: shp-q-squat-in-stream
  type: tf
  stem: A yacht stemming a 5 knot river current, and making no progress over the ground, can still squat.
  answers:
    - "true"
  explanation: Squat is caused by water flowing fast under the hull, so it depends on speed through the water. To stay still against this current she must make 5 knots through it, and in shallow water she squats accordingly. A GNSS speed of zero is misleading here, because it is measured over the ground.
  cardId: shp-squat-formula
  citation: Standard practice
- id: shp-q-tighter-turn
  type: tf
  stem: A yacht turns in a smaller circle in shallow water than in deep water.
  answers:
    - "false"
  explanation: To turn, a hull must swing sideways and push water underneath itself. In shallow water there is little room for that flow, so steering becomes sluggish and the turning circle can double. She does lose speed, but that does not tighten the turn, so start earlier and allow more room.
  cardId: shp-shallow-signs
  citation: MGN 199
- id: shp-q-ease-head-sea
  type: tf
  stem: Taking a steep head sea a little off the bow, at low speed, can reduce slamming.
  answers:
    - "true"
  explanation: Slamming happens when the bow lifts clear and drops on to the next wave. Slowing down and taking the sea 20° to 30° off the bow makes her meet each wave more gently. Keep enough speed to steer, or the bow may be knocked off until she lies beam-on.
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
  explanation: 'Bow cushion and bank suction act together near a bank: high pressure cushions the bow away, while low pressure further aft sucks the stern in. Squat is that same low pressure acting underneath, so it pulls her down. Wash is the waves that you leave behind, and affects other craft.'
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
  explanation: A moving hull has high pressure at the bow and suction along its sides. The two bow pressures meet first and push apart. Once the vessels are abreast, water speeds through the gap and draws the hulls together. As they clear, that suction acts on the sterns and swings each bow towards its own bank.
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
  explanation: Squat follows the square of the speed. Six knots is half of 12, and a half times a half is a quarter, so the squat is 0.8 / 4 = 0.2 m. Simply halving it to 0.4 m misses the square, which is what makes slowing down so effective.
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
  explanation: Squat changes a vessel's trim as well as sinking her, and the hull's shape decides which end goes down. A fine hull usually squats by the stern, which puts the propellers and rudders nearest the bottom. It is full-bodied ships, such as tankers, that squat by the bow.
  cardId: shp-squat
  citation: MGN 199
