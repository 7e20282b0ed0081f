- id: buo-q-plan-region-direction
  type: mcq
  stem: The yacht is correctly in the channel. What is her situation?
  options:
    - Outbound in Region B
    - Inbound in Region A
    - Inbound in Region B
    - Outbound in Region A
  answers:
    - Outbound in Region B
  explanation: Green cans and red cones belong to Region B. She has the cans to starboard, so she is going against the direction of buoyage. Red to port suggests inbound in Region A only if you ignore the shapes.
  cardId: buo-read-channel-plan
  citation: IALA R1001
  figure: diagram:buo-plan-channel
- id: buo-q-plan-safe-track
  type: mcq
  stem: Which of the tracks keeps the yacht clear of the danger that these marks guard?
  options:
    - Track B only
    - Track C only
    - Tracks A and B
    - Tracks B and C
  answers:
    - Track C only
  explanation: The upper mark is a north cardinal and the lower a south cardinal, so the danger lies between them. Tracks A and B both cross that water. Only C stays on a named side.
  cardId: buo-read-cardinal-plan
  citation: IALA R1001
  figure: diagram:buo-plan-cardinals
- id: buo-q-wake-allowance
  type: mcq
  stem: You will pass this buoy heading north, leaving it to starboard. What will the stream do?
  options:
    - Set you away from the buoy
    - Slow you without any set
    - Set you towards the buoy
    - Speed you up without any set
  answers:
    - Set you towards the buoy
  explanation: The wake trails east, so the stream sets east. With the buoy to starboard you are west of it and being carried onto it. Steer up to port and allow extra room.
  cardId: buo-buoy-wake
  citation: Standard practice
  figure: diagram:buo-plan-buoy-wake
- id: buo-q-antigua-night-outbound
  type: mcq
  stem: You are leaving Antigua at night and this channel light is right ahead. What do you do?
  options:
    - Alter to starboard, leaving it to port
    - Hold on, passing close on either side
    - Alter to starboard, passing north of it
    - Alter to port, leaving it to starboard
  answers:
    - Alter to port, leaving it to starboard
  explanation: Antigua is in Region B, where green is left to port going in. You are going out, so it must pass down your starboard side. Green to port outbound is the Region A answer.
  cardId: buo-outbound-b
  citation: IALA R1001
  figure: buoy:port-hand-b/night
- id: buo-q-wrong-side-cone
  type: mcq
  stem: Inbound in a narrow channel, you unexpectedly find this buoy abeam to port, and the depth is falling. What is your first action?
  options:
    - Take the way off and call the Master
    - Turn hard to port at your present speed
    - Alter to starboard to give it more room
    - Hold on and report the buoy as off station
  answers:
    - Take the way off and call the Master
  explanation: A cone should be to starboard going in, so you are probably outside the channel. Stop and fix before choosing a way back. Altering to starboard takes you further out, and the falling depth suggests that the buoy is right.
  cardId: buo-wrong-side-action
  citation: Standard practice
  figure: buoy:starboard-hand-a/day
- id: buo-q-outbound-junction-b
  type: mcq
  stem: You are outbound in the main channel and reach this buoy. How do you pass it?
  options:
    - Leave it to starboard; a side channel joins here
    - Leave it to port; a side channel joins here
    - Leave it to starboard; it marks a small wreck
    - Pass either side; it marks the channel centre
  answers:
    - Leave it to port; a side channel joins here
  explanation: A red cone with a green band is a modified starboard-hand mark in Region B. It is left to starboard going in by the main channel, and so to port going out. Watch for traffic joining.
  cardId: buo-junction-outbound
  citation: IALA R1001
  figure: buoy:preferred-channel-to-port-b/day
- id: buo-q-expected-other-light
  type: mcq
  stem: Your buoy list says that the next mark is a west cardinal, but you see this light in a steady, repeating pattern. What do you do?
  options:
    - Assume that the swell is hiding six flashes
    - Pass west of it, as your list says
    - Slow down and establish your position by other means
    - Treat it as an isolated danger mark
  answers:
    - Slow down and establish your position by other means
  explanation: Groups of three mean an east cardinal. Either it is a different buoy or you are not where you think. Making the light fit the plan could put you on its danger side.
  cardId: buo-identify-at-night
  citation: Standard practice
  figure: buoy:east-cardinal/night
- id: buo-q-buoy-disagrees
  type: mcq
  stem: Leading lights and a radar parallel index both put you on track, but one buoy is 150 m from its charted position. What is the best conclusion?
  options:
    - The leading lights have been moved
    - The radar has a large range error
    - The yacht is 150 m off her track
    - The buoy has probably dragged off its station
  answers:
    - The buoy has probably dragged off its station
  explanation: A buoy lies on a chain and can drag, whereas leading lights and the land used for a parallel index are fixed. Two independent fixed references agree, so doubt the buoy and not your position. Go on with caution, watch the depth, tell the Master and report it.
  cardId: buo-buoys-not-fixes
  citation: NP100
- id: buo-q-time-to-next-buoy
  type: mcq
  stem: The next buoy on your list is 8 cables away and you are making 12 knots over the ground. When should it be abeam?
  options:
    - In 4 minutes
    - In 6 minutes
    - In 8 minutes
    - In 40 minutes
  answers:
    - In 4 minutes
  explanation: Time is distance divided by speed. A cable is a tenth of a mile, so 8 cables is 0.8 miles. At 12 knots you cover 12 / 60 = 0.2 miles a minute, and 0.8 / 0.2 = 4 minutes. Forty minutes comes from reading cables as miles.
  cardId: buo-buoy-list
  citation: Standard practice
- id: buo-q-nice-outbound-red
  type: tf
  stem: Leaving a port in the south of France, you keep this channel light on your port side.
  answers:
    - 'false'
  explanation: France is in Region A, where a red lateral light is a port-hand mark. But port-hand means to port when you follow the direction of buoyage, coming in from sea. You are leaving, so the sides are reversed and you keep this light on your starboard side.
  cardId: buo-outbound-a
  citation: IALA R1001
  figure: buoy:port-hand-a/night
- id: buo-q-cardinal-outbound-swap
  type: tf
  stem: You passed north of this mark on the way in, so you pass south of it on the way out.
  answers:
    - 'false'
  explanation: Cones pointing up make this a north cardinal. The danger lies to the south and does not move, so you pass north of the mark in both directions. It will be on the other side of the yacht as you leave, but the safe compass side stays the same.
  cardId: buo-cardinal-any-direction
  citation: IALA R1001
  figure: buoy:north-cardinal/day
- id: buo-q-junction-outbound-starboard
  type: tf
  stem: Outbound in the main channel in Region A, you leave this light to starboard.
  answers:
    - 'true'
  explanation: A red (2+1) light is a preferred channel mark, and in the main channel you treat it as a plain red lateral. In Region A, red is left to port going in. You are outbound, against the direction of buoyage, so the side is reversed and you leave it to starboard.
  cardId: buo-junction-outbound
  citation: IALA R1001
  figure: buoy:preferred-channel-to-starboard-a/night
- id: buo-q-red-marks-by-passage
  type: match
  stem: Match each passage to what you keep on your starboard side.
  pairs:
    - left: Region A, inbound
      right: Green cones
    - left: Region A, outbound
      right: Red cans
    - left: Region B, inbound
      right: Red cones
    - left: Region B, outbound
      right: Green cans
  explanation: "Settle the shape first, because it is the same everywhere: cones are to starboard going in, and cans are to starboard going out. Then let the region give the colour. Region A has green cones and red cans, while Region B has red cones and green cans."
  cardId: buo-outbound-a
  citation: IALA R1001
- id: buo-q-pilotage-problems
  type: match
  stem: Match each observation to its likeliest cause.
  pairs:
    - left: Buoy stays ahead, land slides behind it
      right: Cross set
    - left: Radar echo in place, but no light
      right: Buoy unlit
    - left: One buoy disagrees with a good fix
      right: Buoy off station
    - left: Buoy numbers are falling
      right: Heading to seaward
  explanation: Land sliding behind a buoy shows that you are being set sideways, although your bow points at it. An echo in the right place with no light is a buoy that is there but unlit. One that disagrees with a good fix has moved. Numbers rise from seaward, so they fall going out.
  cardId: buo-buoys-not-fixes
  citation: NP100
- id: buo-q-newport-inbound-red
  type: blank
  stem: Entering Newport, Rhode Island, you leave this channel light to ____.
  answers:
    - starboard
    - stbd
    - right
    - the right
    - starboard side
  explanation: 'The United States is in Region B, where red marks are starboard-hand marks. Entering, you follow the direction of buoyage, so this red light goes to starboard: "red, right, returning". Leaving red to port is the European habit, and here it would take you out of the channel.'
  cardId: buo-inbound-b
  citation: IALA R1001
  figure: buoy:starboard-hand-b/night
- id: buo-q-drifting-buoy-signal
  type: blank
  stem: A large unlit buoy is adrift in a shipping lane. Your radio warning begins with the safety signal ____.
  answers:
    - Securite
    - Sécurité
    - Securité
    - Securitay
    - Sécurite
  explanation: A drifting, unlit buoy is a danger to navigation, and Securite is the signal that introduces a navigational or weather warning to other ships. Pan-Pan is tempting because the matter feels urgent, but it is for the safety of a particular vessel or person. Mayday is only for distress.
  cardId: buo-report-defect
  citation: NP100; SOLAS V/31
