- id: lss-oral-reds-and-whites
  title: Reds and whites ahead
  figure: lights:aground-50m-to-100m/starboard/night
  questionText: You are closing the coast at night, and you see this fine on the bow. What is it, what are her day and fog signals, and what do you do?
  markingPoints:
    - id: type
      text: Identifies a vessel aground
      citation: Rule 30(d)
      isCritical: true
      followUpText: Put the white lights and the red ones together. What do they say?
      cardId: lss-aground-large
    - id: day
      text: Gives three balls in a vertical line
      citation: Rule 30(d)(ii)
      followUpText: What would she hoist in the morning?
      cardId: lss-aground-day
    - id: fog
      text: Gives three strokes, rapid ringing and three strokes on the bell
      citation: Rule 35(h)
      followUpText: What would you hear in fog?
      cardId: lss-fog-aground
    - id: action
      text: Slows right down or stops
      citation: Rule 2(a)
      isCritical: true
      followUpText: What is the first thing you do with your own yacht?
      cardId: lss-aground-day
    - id: position
      text: Checks the yacht's own position or depth
      citation: Rule 2(a)
      followUpText: What does she tell you about your own safety?
      cardId: lss-aground-day
    - id: master
      text: Calls the Master
      citation: STCW A-VIII/2
      followUpText: Do you deal with this alone?
      cardId: lss-aground-day
  unsafeActions:
    - id: pass-close
      text: Alters slightly and passes her at speed
      consequence: You run onto the same shoal.
      citation: Rule 2(a)
  referenceAnswer: She is aground, probably 50 metres or more, and I see her starboard side. By day she shows three balls in a vertical line. In fog she gives three strokes, five seconds of rapid ringing and three strokes, at least every minute, with a gong if 100 metres or more. I take my way off, call the Master, fix my position and check the depth before choosing a way clear.
- id: lss-oral-white-over-red
  title: White over red
  figure: lights:pilot-underway/port/night
  questionText: What is this vessel? How would you know her by day and in fog, and does she have any priority over you?
  markingPoints:
    - id: type
      text: Identifies a pilot vessel on duty
      citation: Rule 29(a)
      isCritical: true
      followUpText: Read the upper pair from the top.
      cardId: lss-pilot-underway
    - id: aspect
      text: Says that her port side is showing
      citation: Rule 29(a)(ii)
      followUpText: What does the lowest light tell you?
      cardId: lss-pilot-underway
    - id: day
      text: Mentions flag H
      citation: Code of Signals
      followUpText: What would she fly?
      cardId: lss-pilot-flag
    - id: fog
      text: Gives four short blasts as her identity signal
      citation: Rule 35(k)
      followUpText: How could you pick her out by ear?
      cardId: lss-fog-pilot
    - id: priority
      text: Says that she has no special priority
      citation: Rule 18
      followUpText: Where does she come in Rule 18?
      cardId: lss-pilot-priority
  referenceAnswer: She is a pilot vessel on duty, underway, showing her port side. By day she flies flag H. In fog she sounds the normal power-driven signal and may add four short blasts. She has no special status under Rule 18, so the ordinary steering Rules apply, though I would give her room to work.
  isSittingOnly: true
