- id: fir-oral-guest-collapses
  title: A guest collapses
  questionText: You have the watch, sixty miles offshore. A steward radios that a guest has collapsed in the saloon and is not breathing normally. What do you do?
  markingPoints:
    - id: cpr
      text: Has CPR started at once
      citation: Ship Captain's Medical Guide
      isCritical: true
      followUpText: What do you tell the steward to do?
      cardId: fir-cpr-figures
    - id: defibrillator
      text: Has the defibrillator taken to the casualty
      citation: Ship Captain's Medical Guide
      isCritical: true
      followUpText: What gives him the best chance?
      cardId: fir-cpr-figures
    - id: master
      text: Keeps the bridge manned
      citation: Ship Captain's Medical Guide
      followUpText: Where are you during all this?
      cardId: fir-first-response-order
    - id: advice
      text: Calls the rescue centre or a radio doctor
      citation: IAMSAR Volume III
      isCritical: true
      followUpText: What help can you get out here?
      cardId: fir-radio-medical-advice
    - id: details
      text: Gives the patient's details, such as age, condition and treatment
      citation: IAMSAR Volume III
      followUpText: They have your position. What else do they need from you?
      cardId: fir-radio-medical-advice
    - id: evacuate
      text: Prepares for evacuation, such as by heading towards help or clearing the deck
      citation: IAMSAR Volume III
      followUpText: He is breathing again, and they are sending an aircraft.
      cardId: fir-helicopter-transfer
  unsafeActions:
    - id: leaves-bridge
      text: Leaves the bridge unattended to give first aid
      consequence: The yacht runs on with nobody in charge and no call is made.
      citation: STCW A-VIII/2
  referenceAnswer: I tell the steward to start CPR, thirty to two, and send the first aiders with the defibrillator and oxygen. I call the Master and stay on the bridge. His life is in imminent danger, so we send a Mayday and ask for a doctor and evacuation, giving our position, his age, history, condition and treatment. I turn towards help and log the times. We clear the deck for winching, and brief the crew to let the wire earth and never make it fast.
- id: fir-oral-fire-next-berth
  title: Fire in the next berth
  isSittingOnly: true
  questionText: You are duty officer at night, stern-to, with guests asleep. The yacht alongside you is well alight and the wind is blowing your way. What do you do?
  markingPoints:
    - id: alarm
      text: Raises the alarm on board
      citation: Standard practice
      isCritical: true
      followUpText: What is the first thing that you do?
      cardId: fir-neighbour-on-fire
    - id: brigade
      text: Calls the shore fire brigade
      citation: Standard practice
      isCritical: true
      followUpText: This is too big for two yacht crews. What do you do about that?
      cardId: fir-neighbour-on-fire
    - id: guests
      text: Gets the guests to safety
      citation: Standard practice
      isCritical: true
      followUpText: What about the people in your cabins?
      cardId: fir-guest-protection
    - id: ventilation
      text: Keeps smoke out, by stopping ventilation or closing openings
      citation: Standard practice
      followUpText: Smoke is drifting across your decks.
      cardId: fir-neighbour-on-fire
    - id: cool
      text: Cools the exposed side with hoses
      citation: Standard practice
      followUpText: Your paint is starting to blister.
      cardId: fir-neighbour-on-fire
    - id: engines
      text: Prepares to leave the berth
      citation: Standard practice
      followUpText: The fire is still growing. What option do you give the Master?
      cardId: fir-neighbour-on-fire
  unsafeActions:
    - id: guests-stay
      text: Leaves the guests asleep while the crew fight the fire
      consequence: Smoke or flame cuts off the passerelle and traps them.
      citation: Standard practice
  referenceAnswer: I sound the alarm, call the Master, and call the brigade and port myself. The crew check every cabin, take the guests ashore upwind by a safe route and count them by name. We stop ventilation, close up and start the fire pump to cool our side, clearing cushions and petrol away from it. I find out whether anyone is aboard her. The engineer starts the engines, and we disconnect shore power and stand by to slip on the Master's order.
