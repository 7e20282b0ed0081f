- id: pol-oral-emptying-black-water
  title: Emptying the black water tank
  questionText: The engineer rings the bridge and asks to empty the black water tank. It is untreated. What do you check before you agree, and what do you do afterwards?
  referenceAnswer: We must be more than twelve miles from the nearest land, measured from the baseline, and stay there throughout. We must be en route at four knots or more, discharging at the approved moderate rate. I check local restrictions and the Master's orders. I log the start and stop times and positions, and confirm that the valve is shut before we close the land.
  markingPoints:
    - id: distance
      text: Requires more than 12 miles from the nearest land
      citation: MARPOL Annex IV
      isCritical: true
      followUpText: Where must the yacht be?
      cardId: pol-untreated-sewage
    - id: speed
      text: Requires a speed of at least 4 knots
      citation: MARPOL Annex IV
      followUpText: Could you do it while stopped?
      cardId: pol-holding-tank-rate
    - id: rate
      text: Requires a moderate rate
      citation: MARPOL Annex IV
      followUpText: Can he let it all go at once?
      cardId: pol-holding-tank-rate
    - id: local
      text: Checks local restrictions
      citation: Local law
      followUpText: Is MARPOL the only law that matters?
      cardId: pol-local-sewage-rules
    - id: log
      text: Logs the discharge
      citation: Standard practice
      followUpText: How could you prove where it was done?
      cardId: pol-sewage-log
  unsafeActions:
    - id: discharge-inshore
      text: Allows untreated sewage to be discharged close inshore
      consequence: Bathing water is contaminated and the yacht can be fined or detained.
      citation: MARPOL Annex IV
- id: pol-oral-plant-fails-at-anchor
  title: The sewage plant fails
  questionText: You are anchored in a bay with guests for three days, and the sewage treatment plant breaks down. What does that change, and what are your options?
  referenceAnswer: Its output is now untreated sewage, so the overboard valve is shut and everything goes to the holding tank. That includes any grey water sharing the tank. I work out how long the free capacity will last and tell the Master. We can cut water use, arrange a pump-out, or go beyond twelve miles and discharge under way. Nobody enters the tank without enclosed space precautions.
  markingPoints:
    - id: hold
      text: Stops the overboard discharge
      citation: MARPOL Annex IV
      isCritical: true
      followUpText: What is going over the side at this moment?
      cardId: pol-treated-effluent
    - id: endurance
      text: Works out how long the tank will last
      citation: Standard practice
      followUpText: How urgent is the problem?
      cardId: pol-tank-endurance
    - id: shore
      text: Offers pumping to a shore facility or barge
      citation: MARPOL Annex IV
      followUpText: How could you empty it without going to sea?
      cardId: pol-sewage-systems
    - id: offshore
      text: Offers discharging beyond 12 miles under way
      citation: MARPOL Annex IV
      followUpText: And if the port can offer nothing?
      cardId: pol-untreated-sewage
  unsafeActions:
    - id: enter-tank
      text: Sends someone into the tank without enclosed space precautions
      consequence: Hydrogen sulphide can kill within a few breaths.
      citation: COSWP
