- id: fir-turn-for-night
  type: mcq
  figure: diagram:fir-three-turns
  stem: A person has just fallen overboard in darkness and is lost from sight. Which track do you follow, and why?
  options:
    - A, as it returns along your track
    - B, as it returns along your track
    - C, as it is the quickest way back
    - B, as it keeps the person ahead
  answers:
    - A, as it returns along your track
  explanation: A is the Williamson turn. B is quicker but depends on seeing the person, and C would rejoin the track beyond someone who has only just fallen.
  cardId: fir-turn-shapes
  citation: IAMSAR Volume III
- id: fir-williamson-reverse-heading
  type: mcq
  stem: You are steering 020° and a person falls from the port side. In a Williamson turn, at what heading do you reverse the helm?
  options:
    - 320°
    - 080°
    - 140°
    - 200°
  answers:
    - 320°
  explanation: 'Turn towards the casualty, to port, through 60°: 020° − 60° is 320°. The heading 080° would be right for a fall to starboard.'
  cardId: fir-williamson-steps
  citation: IAMSAR Volume III
- id: fir-williamson-midships-heading
  type: mcq
  stem: From 090° you begin a Williamson turn to starboard. At what heading do you order midships?
  options:
    - 290°
    - 250°
    - 150°
    - 270°
  answers:
    - 290°
  explanation: After reversing at 150° you swing to port, with the heading decreasing through north. You reach 290° twenty degrees before the reciprocal of 270°. At 250° you would already have overshot.
  cardId: fir-williamson-steps
  citation: IAMSAR Volume III
- id: fir-daylight-in-sight
  type: mcq
  stem: In calm daylight a guest falls from your handy twin-screw yacht and stays in plain view. Which manoeuvre gets back soonest?
  options:
    - A single turn
    - A Williamson turn
    - A Scharnow turn
    - An expanding square
  answers:
    - A single turn
  explanation: With the person in sight you do not need to regain the track, so take the shortest way round. The Williamson first carries you further off.
  cardId: fir-single-turn
  citation: IAMSAR Volume III
- id: fir-where-to-stop
  type: mcq
  figure: diagram:fir-recovery-lee
  stem: In a moderate breeze you stop the yacht as shown for a recovery over the side. Where should the casualty be?
  options:
    - Position 2
    - Position 1
    - Position 3
    - Position 4
  answers:
    - Position 2
  explanation: The lee side is sheltered and the yacht drifts towards it. She would blow away from 1, the propellers are at 3, and 4 is hidden under the bow.
  cardId: fir-recovery-position
  citation: IAMSAR Volume III
- id: fir-not-seen-since
  type: mcq
  stem: At 0320 a steward cannot be found. She was last seen at 0240, and you have been making 12 knots. How far back along the track may she be?
  options:
    - 8 miles
    - 4 miles
    - 12 miles
    - 5 miles
  answers:
    - 8 miles
  explanation: Forty minutes at 12 knots is 8 miles. She could be anywhere along that length, shifted by the drift, so search all of it.
  cardId: fir-missing-person
  citation: IAMSAR Volume III
- id: fir-empty-at-the-mark
  type: mcq
  stem: You return to the GNSS man overboard mark after 12 minutes, in a 2-knot current. Where is the person likely to be?
  options:
    - About 4 cables down-current
    - About 4 cables up-current
    - About 1 cable down-current
    - Within a length of the mark
  answers:
    - About 4 cables down-current
  explanation: Two knots for a fifth of an hour is 0.4 mile. The mark is fixed to the ground, while the person and the lifebuoy move with the water.
  cardId: fir-overboard-marking
  citation: IAMSAR Volume III
- id: fir-cold-and-shivering
  type: mcq
  stem: A recovered deckhand is conscious, very cold and shivering. What is the right care?
  options:
    - Lay them down, dry them and wrap them up
    - Stand them under a hot shower straight away
    - Rub their arms and legs hard with towels
    - Walk them about and give them a brandy
  answers:
    - Lay them down, dry them and wrap them up
  explanation: Gentle, gradual warming while lying flat protects the heart. Sudden heat, rubbing, exercise and alcohol all draw blood to the cold skin and can cause collapse.
  cardId: fir-recovery-lift
  citation: IAMSAR Volume III
- id: fir-why-wheel-towards
  type: mcq
  stem: Why do you put the wheel towards the side from which the person fell?
  options:
    - It swings the stern away from them
    - It swings the stern in to shelter them
    - It heels the low side towards them
    - It slows the yacht more on that side
  answers:
    - It swings the stern away from them
  explanation: A yacht steers by pushing her stern sideways. Starboard wheel moves the stern and propellers to port, away from a person on the starboard side.
  cardId: fir-overboard-helm
  citation: IAMSAR Volume III
- id: fir-scharnow-at-once
  type: tf
  stem: The Scharnow turn is a good choice when you have just seen someone fall.
  answers:
    - 'false'
  explanation: It rejoins the track astern of where the turn began, so you would steady up with the person behind you.
  cardId: fir-scharnow-turn
  citation: IAMSAR Volume III
- id: fir-mayday-for-one
  type: tf
  stem: One person lost overboard is enough to justify a Mayday.
  answers:
    - 'true'
  explanation: Distress covers a person in grave and imminent danger as well as a vessel. An early call brings more eyes and aircraft.
  cardId: fir-overboard-mayday
  citation: IAMSAR Volume III
- id: fir-seems-well-after
  type: tf
  stem: A person who inhaled some sea water but now feels well still needs medical advice.
  answers:
    - 'true'
  explanation: The lungs can become worse over the following hours, so get advice and keep them under watch.
  cardId: fir-recovery-lift
  citation: IAMSAR Volume III
- id: fir-match-turn-figures
  type: match
  stem: Match each angle to its action.
  pairs:
    - left: 60° off course
      right: 'Williamson: reverse the helm'
    - left: 240° off course
      right: 'Scharnow: reverse the helm'
    - left: 250° off course
      right: 'Single turn: midships'
    - left: 20° before the reciprocal
      right: 'Williamson: midships'
  explanation: The two turns that regain the track both reverse the helm. The single turn never does.
  cardId: fir-williamson-steps
  citation: IAMSAR Volume III
- id: fir-match-overboard-tools
  type: match
  stem: Match each aid to what it gives you.
  pairs:
    - left: MOB button
      right: Where the person fell
    - left: Smoke and light buoy
      right: A marker drifting nearby
    - left: Personal AIS beacon
      right: The person's present position
    - left: Flag O
      right: A warning to other vessels
  explanation: Each does something that the others cannot, so use all that you have.
  cardId: fir-overboard-marking
  citation: IAMSAR Volume III
- id: fir-overboard-blasts
  type: blank
  stem: The whistle signal for man overboard is ____ prolonged blasts.
  answers:
    - three
    - '3'
  explanation: Three long sounds are the Morse letter O, the same signal as the flag.
  cardId: fir-overboard-signals
  citation: IAMSAR Volume III
- id: fir-initial-breaths
  type: blank
  stem: For a drowned casualty who is not breathing normally, begin with ____ rescue breaths.
  answers:
    - '5'
    - five
  explanation: Their heart has stopped for lack of oxygen, so air comes first. Continue with 30 compressions to 2 breaths.
  cardId: fir-drowning-first-aid
  citation: Ship Captain's Medical Guide
