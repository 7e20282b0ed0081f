- id: fir-oral-overboard-at-night
  title: Man overboard at night
  questionText: You are on watch at night in open water, steering north at twelve knots. Your look-out shouts that a deckhand has just fallen from the starboard side. What do you do?
  markingPoints:
    - id: helm
      text: Puts the wheel hard to starboard
      citation: IAMSAR Volume III
      followUpText: What is your first helm order?
      cardId: fir-overboard-helm
    - id: mark
      text: Marks the position, by lifebuoy or MOB button
      citation: IAMSAR Volume III
      isCritical: true
      followUpText: How will you find the place again?
      cardId: fir-overboard-marking
    - id: alarm
      text: Raises the alarm, by sounding it or by calling the Master
      citation: IAMSAR Volume III
      isCritical: true
      followUpText: There are only two of you awake.
      cardId: fir-overboard-signals
    - id: turn
      text: Describes a Williamson turn back to the reciprocal
      citation: IAMSAR Volume III
      followUpText: You cannot see him. Give me the headings that bring you back.
      cardId: fir-williamson-steps
    - id: mayday
      text: Has a distress alert or Mayday sent
      citation: IAMSAR Volume III
      followUpText: Who else could help?
      cardId: fir-overboard-mayday
    - id: recover
      text: Keeps the propellers stopped or clear of the casualty
      citation: IAMSAR Volume III
      isCritical: true
      followUpText: He is close alongside now. What is the greatest danger to him, and what do you do about it?
      cardId: fir-recovery-position
  unsafeActions:
    - id: astern-onto-casualty
      text: Backs down on the casualty with the propellers turning
      consequence: The person is drawn into the propellers.
      citation: IAMSAR Volume III
    - id: holds-course
      text: Holds course until the Master arrives
      consequence: The person is left far astern and may never be found.
      citation: IAMSAR Volume III
  referenceAnswer: Hand steering, hard to starboard, release the lifebuoy with light and smoke and press the MOB button. I sound the alarm and three prolonged blasts, call the Master and keep the look-out pointing. At 060 I go hard to port, midships at 200, and steady on 180, slowing down. We send the Mayday and ready the rescue boat, searchlight and first aid. I stop to windward, with propellers stopped when he is close, and we lift him horizontally.
- id: fir-oral-guest-missing
  title: A guest is missing
  isSittingOnly: true
  questionText: It is five in the morning on passage. A guest tells you that her husband is not in the cabin and was last seen on the aft deck an hour ago. What do you do?
  markingPoints:
    - id: master
      text: Raises the alarm, by sounding it or by calling the Master
      citation: IAMSAR Volume III
      isCritical: true
      followUpText: Who do you wake?
      cardId: fir-overboard-signals
    - id: turn
      text: Turns back along the track without waiting for the search on board
      citation: IAMSAR Volume III
      isCritical: true
      followUpText: The yacht is still making twelve knots.
      cardId: fir-missing-person
    - id: search
      text: Has the yacht searched
      citation: IAMSAR Volume III
      followUpText: Might he still be aboard?
      cardId: fir-missing-person
    - id: area
      text: Works out the search area from when he was last seen
      citation: IAMSAR Volume III
      followUpText: Where exactly will you look?
      cardId: fir-missing-person
    - id: alert
      text: Alerts the rescue centre, such as by a Mayday
      citation: IAMSAR Volume III
      isCritical: true
      followUpText: Can you cover that area alone?
      cardId: fir-overboard-mayday
    - id: look-outs
      text: Posts extra look-outs
      citation: IAMSAR Volume III
      followUpText: How do you give yourself the best chance of seeing him?
      cardId: fir-missing-person
  unsafeActions:
    - id: carries-on
      text: Continues on passage until a full search of the yacht is finished
      consequence: Every five minutes adds a mile to the way back, while he gets colder.
      citation: IAMSAR Volume III
  referenceAnswer: I treat it as a man overboard. I call the Master, sound the alarm, mark the position and make a Williamson or Scharnow turn onto the reciprocal. Meanwhile the crew muster and search the yacht and check the cameras. We send a Mayday with the positions and times. I plot where we were when he was last seen, allow for drift and search that whole track with extra look-outs and searchlights, the rescue boat ready. Then we follow the rescue centre's search plan.
