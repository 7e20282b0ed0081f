- id: fir-gasping-casualty
  type: mcq
  stem: A guest has collapsed, does not respond and gives an occasional gasp. What do you do?
  options:
    - Start CPR and send for the defibrillator
    - Use the recovery position and observe
    - Search for a pulse for a full minute
    - Give rescue breaths only, without compressions
  answers:
    - Start CPR and send for the defibrillator
  explanation: Someone who is unresponsive and not breathing normally is treated as being in cardiac arrest, and occasional gasps are not normal breathing. Start CPR and get the defibrillator. The gasps may tempt you to use the recovery position, but that only protects the airway and does nothing to move the blood.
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
  explanation: Check for danger before you touch any casualty. The cable may still be live, and so may the deckhand, so isolate the supply first. Pulling them clear feels more urgent, but the current would pass through you too, leaving two casualties and nobody to open the airway or start CPR.
  cardId: fir-first-response-order
  citation: Ship Captain's Medical Guide
- id: fir-collapse-while-on-watch
  type: mcq
  stem: You are the only officer on the bridge, in traffic, when you are told that a guest has collapsed. What do you do?
  options:
    - Stay, call the Master and send first aiders
    - Go yourself, leaving the look-out in charge
    - Stop the engines and take the kit down yourself
    - Send the look-out to check before calling anyone
  answers:
    - Stay, call the Master and send first aiders
  explanation: 'The officer of the watch stays on the bridge, because everyone on board depends on the yacht being navigated safely. Calling the Master and sending first aiders with the defibrillator gets help there quickly. Stopping the engines does not free you to go: she is still under way, drifting among traffic.'
  cardId: fir-first-response-order
  citation: STCW A-VIII/2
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
  explanation: Heat goes on damaging the deeper skin after the scald, so cool it under running water for a full 20 minutes and then cover it loosely. Ice seems stronger, but it injures the skin further. Two minutes of water is too short, and cream holds the remaining heat in.
  cardId: fir-burn-cooling
  citation: Ship Captain's Medical Guide
- id: fir-doctor-gives-dose
  type: mcq
  stem: Over a poor link, the doctor tells you to give a drug from the stores. What do you do before giving it?
  options:
    - Write down the name and dose and read them back
    - Halve the dose in case you heard it incorrectly
    - Log what you heard, to confirm at the next call
    - Use the usual dose printed on the packet instead
  answers:
    - Write down the name and dose and read them back
  explanation: Drug names and numbers are easily misheard on a poor link. Writing them down and reading them back lets the doctor correct a mistake before it reaches the patient. Halving the dose seems cautious, but too little may not work, and it does not help if you have misheard the name.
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
  explanation: A helicopter must be free to move away at any moment, so its line is never made fast. Tend it by hand and coil the slack into a bucket so that it cannot snag. Turns on a cleat feel seamanlike, but one roll could then snatch the line and endanger the aircraft.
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
  explanation: You only have to reach the edge of the helicopter's range. That is 205 - 160 = 45 miles away, and 45 miles at 15 knots takes 3 hours. The answer 13.7 hours comes from steaming all 205 miles to the base, which the helicopter makes unnecessary.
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
  explanation: Your duty is to save life without throwing away your own crew; you need not save the boat. Her people are already off, so recover them while keeping upwind of the fire. Lying downwind to catch the drifting raft would put you in the path of smoke, sparks and the burning boat herself.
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
  explanation: Nobody goes back for possessions. Once the cabins have been checked and the guests counted by name, the Master relies on those spaces being empty. Sending a steward along seems safer, but it puts two people into smoke without breathing apparatus, and the fire team may then have to rescue both.
  cardId: fir-guest-protection
  citation: Standard practice
- id: fir-advice-needs-subscription
  type: tf
  stem: A yacht needs a paid subscription to get a doctor's advice by radio.
  answers:
    - 'false'
  explanation: Radio medical advice is free, day and night. Call the coastguard or rescue coordination centre by VHF, MF or satellite, and they will connect you to a doctor. Many yachts also pay for a private service, but that is an extra, and the rescue centre still arranges any evacuation.
  cardId: fir-radio-medical-advice
  citation: IAMSAR Volume III
- id: fir-fans-off-for-neighbour
  type: tf
  stem: You should stop your own ventilation when the yacht alongside is on fire.
  answers:
    - 'true'
  explanation: Your ventilation takes its air from outside, so it would draw the neighbour's smoke and sparks into your accommodation and engine room. Running the fans will not keep the air fresh. Stop them, get the guests ashore by a safe route and cool your own side with hoses.
  cardId: fir-neighbour-on-fire
  citation: Standard practice
- id: fir-checklist-after-actions
  type: tf
  stem: In a sudden emergency you take the immediate actions first and then confirm them against the checklist.
  answers:
    - 'true'
  explanation: Some actions, such as sounding the alarm or turning towards a person overboard, cannot wait while you find a page. You drill them so that you can do them from memory. Then pick up the checklist, because under stress even experienced officers miss a step.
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
  explanation: 'Treat the cause. Pressure stops blood from escaping, and rapid cooling removes the heat in heat stroke. The other two can both cause collapse: a severe allergic reaction needs adrenaline in the outer thigh, whereas someone unresponsive and not breathing normally needs CPR and the defibrillator.'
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
  explanation: The doctor advises, the rescue centre finds the means and the Master decides. So a doctor may recommend evacuation, but does not send the helicopter or give orders to the yacht. The designated person works for the company, not the rescue service, and deals with support ashore, families and the press.
  cardId: fir-contingency-plans
  citation: ISM Code
- id: fir-compressions-count
  type: blank
  stem: Adult CPR uses ____ chest compressions to every 2 breaths.
  answers:
    - '30'
    - thirty
  explanation: Give 30 compressions and then 2 breaths. Compressions keep blood moving to the brain, and the flow stops at every pause, so they come in long runs. Press 5 to 6 cm deep at 100 to 120 a minute; that last figure is the speed, not the number in each run.
  cardId: fir-cpr-figures
  citation: Ship Captain's Medical Guide
- id: fir-recovery-position-term
  type: blank
  stem: Someone who is unresponsive but breathing normally is placed in the ____ position.
  answers:
    - recovery
    - lateral recovery
    - safe airway
  explanation: An unresponsive person on their back can choke on their tongue or on vomit. The recovery position puts them on their side, so that the airway stays open and fluid drains out. It is only for someone breathing normally, so keep checking, and start CPR if that changes.
  cardId: fir-unconscious-breathing
  citation: Ship Captain's Medical Guide
