- id: fir-gasping-casualty
  type: mcq
  stem: A guest has collapsed, does not respond and gives an occasional gasp. What do you do?
  options:
    - Start CPR and send for the defibrillator
    - Use the recovery position and observe
    - Search for a pulse for a full minute
    - Raise the legs and give sips of water
  answers:
    - Start CPR and send for the defibrillator
  explanation: Occasional gasps are a sign of cardiac arrest and are not normal breathing. The recovery position is only for someone who breathes normally.
  cardId: fir-cpr-figures
  citation: Ship Captain's Medical Guide
- id: fir-shocked-at-shore-lead
  type: mcq
  stem: A deckhand lies still, holding a damaged shore power cable. What comes first?
  options:
    - Isolating the supply
    - Pulling the deckhand clear
    - Opening the airway
    - Attaching the defibrillator
  answers:
    - Isolating the supply
  explanation: Danger comes before everything else. Touching the deckhand while the cable is live would make you the second casualty.
  cardId: fir-first-response-order
  citation: Ship Captain's Medical Guide
- id: fir-collapse-while-on-watch
  type: mcq
  stem: You are the only officer on the bridge, in traffic, when you are told that a guest has collapsed. What do you do?
  options:
    - Stay, call the Master and send first aiders
    - Go yourself, leaving the look-out in charge
    - Stop the engines and take the kit down yourself
    - Wait for more details before waking anyone
  answers:
    - Stay, call the Master and send first aiders
  explanation: Help can be sent faster than you could go, and the yacht still needs an officer. She is under way even with the engines stopped.
  cardId: fir-first-response-order
  citation: Ship Captain's Medical Guide
- id: fir-galley-scald
  type: mcq
  stem: The chef has a large scald on the forearm. What is the best first aid?
  options:
    - Cool running water for 20 minutes
    - Ice packed on it for 20 minutes
    - Cool water for 2 minutes, then cream
    - A tight dry bandage straight away
  answers:
    - Cool running water for 20 minutes
  explanation: Long, gentle cooling limits the depth of the burn. Ice damages the skin further, and cream traps heat.
  cardId: fir-burn-cooling
  citation: Ship Captain's Medical Guide
- id: fir-doctor-gives-dose
  type: mcq
  stem: Over a poor link, the doctor tells you to give a drug from the stores. What do you do before giving it?
  options:
    - Write down the name and dose and read them back
    - Halve the dose in case you heard it incorrectly
    - Ask the patient what dose they think is right
    - Give the largest dose printed on the packet
  answers:
    - Write down the name and dose and read them back
  explanation: A read-back lets the doctor catch a mistake. Guessing either way may harm the patient.
  cardId: fir-radio-medical-advice
  citation: IAMSAR Volume III
- id: fir-hi-line-on-deck
  type: mcq
  stem: A helicopter's line has landed on deck and the yacht is rolling. What does the deckhand do with it?
  options:
    - Tends it by hand, coiling it into a bucket
    - Takes two turns round the nearest cleat
    - Ties it to the stretcher and to the rail
    - Wraps it round a wrist for a better grip
  answers:
    - Tends it by hand, coiling it into a bucket
  explanation: Nothing from the aircraft may be attached to the yacht or a person tending it. A snagged line can bring the helicopter down.
  cardId: fir-helicopter-transfer
  citation: IAMSAR Volume III
- id: fir-closing-the-range
  type: mcq
  stem: A helicopter can winch up to 160 miles from its base. You are 205 miles from the base and can make 15 knots. How soon can you be in range?
  options:
    - 3 hours
    - 2 hours
    - 4.5 hours
    - 13.7 hours
  answers:
    - 3 hours
  explanation: You must close 205 − 160 = 45 miles, which takes 3 hours. You do not need to steam the whole distance to the base.
  cardId: fir-helicopter-transfer
  citation: IAMSAR Volume III
- id: fir-burning-boat-approach
  type: mcq
  stem: You reach a burning motor boat whose crew have taken to a raft. What is your task?
  options:
    - Recover the people, keeping out of the smoke
    - Go alongside and put a hose team on board
    - Take the boat in tow before she drifts off
    - Lie close downwind of her to catch the raft
  answers:
    - Recover the people, keeping out of the smoke
  explanation: Your duty is to life. Boarding or towing risks your crew for property, and downwind is where the smoke and burning fuel go.
  cardId: fir-assisting-others
  citation: SOLAS V/33
- id: fir-guest-wants-passport
  type: mcq
  stem: At the muster for a fire, a guest wants to run to the cabin for jewellery. What do you do?
  options:
    - Keep the guest with the group
    - Allow it if a steward goes too
    - Allow two minutes and time it
    - Send a steward to get it instead
  answers:
    - Keep the guest with the group
  explanation: Nobody goes back for possessions. It would spoil the count and put someone into smoke without breathing apparatus.
  cardId: fir-guest-protection
  citation: Standard practice
- id: fir-advice-needs-subscription
  type: tf
  stem: A yacht needs a paid subscription to get a doctor's advice by radio.
  answers:
    - 'false'
  explanation: Coastal States provide it free at all hours through their rescue centres. A private service is an extra.
  cardId: fir-radio-medical-advice
  citation: IAMSAR Volume III
- id: fir-fans-off-for-neighbour
  type: tf
  stem: You should stop your own ventilation when the yacht alongside is on fire.
  answers:
    - 'true'
  explanation: Your fans would draw smoke and sparks into the accommodation and engine room.
  cardId: fir-neighbour-on-fire
  citation: Standard practice
- id: fir-checklist-after-actions
  type: tf
  stem: In a sudden emergency you take the immediate actions first and then confirm them against the checklist.
  answers:
    - 'true'
  explanation: Some actions cannot wait while you find the page. The list then catches whatever stress has made you miss.
  cardId: fir-contingency-plans
  citation: ISM Code
- id: fir-match-first-aid
  type: match
  stem: Match each problem to its first aid.
  pairs:
    - left: Severe bleeding
      right: Direct pressure
    - left: Severe allergic reaction
      right: Adrenaline injector
    - left: Cardiac arrest
      right: CPR and defibrillator
    - left: Heat stroke
      right: Rapid cooling
  explanation: Each can kill before outside help arrives, so treat first and get medical advice as you do so.
  cardId: fir-severe-bleeding
  citation: Ship Captain's Medical Guide
- id: fir-match-evacuation-roles
  type: match
  stem: Match each party to its part in a medical evacuation.
  pairs:
    - left: Radio doctor
      right: Advises on treatment
    - left: Rescue centre
      right: Sends the helicopter
    - left: Master
      right: Decides for the yacht
    - left: Designated person
      right: Arranges company support
  explanation: Knowing who does what saves time. A doctor can recommend evacuation, but the rescue centre organises it.
  cardId: fir-contingency-plans
  citation: ISM Code
- id: fir-compressions-count
  type: blank
  stem: Adult CPR uses ____ chest compressions to every 2 breaths.
  answers:
    - '30'
    - thirty
  explanation: Press 5 to 6 cm deep at 100 to 120 a minute, with as few pauses as possible.
  cardId: fir-cpr-figures
  citation: Ship Captain's Medical Guide
- id: fir-recovery-position-term
  type: blank
  stem: Someone who is unresponsive but breathing normally is placed in the ____ position.
  answers:
    - recovery
    - lateral recovery
    - safe airway
  explanation: Lying on the side keeps the tongue and any vomit out of the airway.
  cardId: fir-unconscious-breathing
  citation: Ship Captain's Medical Guide
