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
  explanation: When you cannot see the person, your own track is the best guide to where they are. A, the Williamson turn, brings you back along it. B, the single turn, is quicker but relies on keeping them in sight. C, the Scharnow turn, rejoins the track beyond someone who has only just fallen.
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
  explanation: "Turn towards the casualty's side, and reverse the helm 60° from the original course. Turning to port reduces the heading, so subtract: 20° takes you from 020° to north, and the remaining 40° takes you to 320°. Adding 60° gives 080°, which is right only for a fall to starboard."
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
  explanation: 'You reverse the helm at 090° + 60° = 150°, then swing to port, so the heading decreases through north. The reciprocal is 270°, and you order midships 20° before reaching it: 270° + 20° = 290°. Subtracting gives 250°, but in a turn to port that is 20° past the reciprocal.'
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
  explanation: 'With the person in plain view you do not need to find your old track, so choose the fastest way back. That is the single turn: hard over towards them, then midships after 250°. The Williamson turn is better known, but it first carries you further away and is meant for when sight is lost.'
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
  explanation: Stop to windward, so that the casualty is at 2, in your lee. The hull shelters them, the yacht drifts gently towards them, and the bridge can see them. At 1 she would blow away from them. Position 3 is handy for the swim platform but is beside the propellers, and 4 is hidden.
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
  explanation: She may have fallen at any time since she was last seen. From 0240 to 0320 is 40 minutes, or two-thirds of an hour, and 12 x 2/3 = 8 miles. Four miles is only the middle of that stretch; you must search all of it, allowing for drift.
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
  explanation: The GNSS mark is fixed to the ground, but a person moves with the water. Twelve minutes is 0.2 hour, and 2 knots x 0.2 = 0.4 mile, or 4 cables down-current. Searching at the mark finds only where they fell, so look for the lifebuoy, which has drifted with them.
  cardId: fir-overboard-marking
  citation: IAMSAR Volume III
- id: fir-cold-and-shivering
  type: mcq
  stem: A recovered deckhand is conscious, very cold and shivering. What is the right care?
  options:
    - Lay them down, dry them and wrap them up
    - Stand them under a hot shower straight away
    - Rub their arms and legs hard with towels
    - Walk them about to get the blood moving
  answers:
    - Lay them down, dry them and wrap them up
  explanation: A chilled body has a weak circulation, so keep the casualty lying down, remove wet clothes and wrap them up to warm gradually. A hot shower seems quicker, but sudden heat draws blood to the skin, and standing adds to the risk of collapse. Rubbing, exercise and alcohol do similar harm.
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
  explanation: A rudder turns a yacht by pushing her stern the opposite way. If someone falls to starboard, starboard wheel moves the stern and propellers to port, away from them, and starts your turn back. Steering away feels natural, as in a car, but that is what would swing the stern onto them.
  cardId: fir-overboard-helm
  citation: IAMSAR Volume III
- id: fir-scharnow-at-once
  type: tf
  stem: The Scharnow turn is a good choice when you have just seen someone fall.
  answers:
    - 'false'
  explanation: The Scharnow turn rejoins your track well astern of where the turn began. That saves distance when someone fell a while ago, but a person who has just fallen would be behind you when you steadied. Use a single turn if you can see them, or a Williamson turn if you cannot.
  cardId: fir-scharnow-turn
  citation: IAMSAR Volume III
- id: fir-mayday-for-one
  type: tf
  stem: One person lost overboard is enough to justify a Mayday.
  answers:
    - 'true'
  explanation: Distress means grave and imminent danger to a vessel or to a person, so the yacht herself need not be at risk. Someone in the sea can drown or be lost from sight in minutes. Send the Mayday without waiting for a first recovery attempt to fail; you can cancel it later.
  cardId: fir-overboard-mayday
  citation: IAMSAR Volume III
- id: fir-seems-well-after
  type: tf
  stem: A person who inhaled some sea water but now feels well still needs medical advice.
  answers:
    - 'true'
  explanation: Water that has reached the lungs can cause breathing trouble hours later, when you may be much further from help. Feeling well now does not show that the danger has passed. Get radio medical advice straight away, and keep the person under observation instead of leaving them alone to sleep.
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
  explanation: 'The Williamson turn reverses the helm early, at 60°, and goes to midships 20° before the reciprocal. The easily confused figures are 240° and 250°. At 240° the Scharnow turn reverses the helm to regain the track. The single turn never reverses: at 250° you go to midships and start stopping.'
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
  explanation: Ask what moves with the person. The MOB button stores a fixed position, so it shows only where they fell. The buoy drifts with the water and stays near them. A personal AIS beacon is worn, so it shows where they actually are. Flag O locates nobody, but tells other vessels what has happened.
  cardId: fir-overboard-marking
  citation: IAMSAR Volume III
- id: fir-overboard-blasts
  type: blank
  stem: The whistle signal for man overboard is ____ prolonged blasts.
  answers:
    - three
    - '3'
  explanation: Three prolonged blasts are the Morse letter O, which means man overboard, just as flag O does. They alert your own crew and vessels nearby. The length of the blasts matters, because three short ones would say that your engines are going astern.
  cardId: fir-overboard-signals
  citation: IAMSAR Volume III
- id: fir-initial-breaths
  type: blank
  stem: For a drowned casualty who is not breathing normally, begin with ____ rescue breaths.
  answers:
    - '5'
    - five
  explanation: Drowning stops the heart through lack of oxygen, so give five rescue breaths first to put oxygen back into the blood. Starting with compressions, as you would for a sudden collapse on deck, would only circulate blood that has none. Then continue with 30 compressions to 2 breaths.
  cardId: fir-drowning-first-aid
  citation: Ship Captain's Medical Guide
