- id: con-oral-galvanic-corrosion
  title: Galvanic corrosion
  questionText: What is galvanic corrosion, where would you look for it on your yacht, and how is it prevented?
  markingPoints:
    - id: cell
      text: Describes different metals connected in an electrolyte
      citation: Standard practice
      followUpText: What has to be present for it to start?
      cardId: con-cell-needs
    - id: anode
      text: Says the less noble metal wastes
      citation: Standard practice
      followUpText: Which of the two suffers?
      cardId: con-galvanic
    - id: place
      text: Gives a real location, such as stern gear or stainless on aluminium
      citation: Standard practice
      followUpText: Where have you seen it?
      cardId: con-galvanic
    - id: isolate
      text: Isolates or coats the metals
      citation: Standard practice
      followUpText: How would you fit a new cleat to an aluminium deck?
      cardId: con-cell-needs
    - id: protect
      text: Uses sacrificial anodes or impressed current
      citation: Standard practice
      followUpText: What protects her below the waterline?
      cardId: con-anodes
  referenceAnswer: When two different metals are connected in sea water, the less noble one becomes the anode and wastes. I look round the propellers, shafts and sea inlets, and wherever stainless fittings meet aluminium. We prevent it by insulating the metals from each other, keeping coatings sound, and fitting unpainted sacrificial anodes or an impressed current system. On shore power we use an isolation transformer.
- id: con-oral-leaving-dock
  title: Leaving dry dock
  questionText: The yard wants to flood the dock in an hour. What do you check before and during the flooding?
  markingPoints:
    - id: plugs
      text: Sights the drain plugs in place
      citation: Standard practice
      isCritical: true
      followUpText: What was taken out when she docked?
      cardId: con-undocking
    - id: valves
      text: Checks that the sea valves are shut
      citation: Standard practice
      isCritical: true
      followUpText: What else could let the water in?
      cardId: con-undocking
    - id: weights
      text: Confirms that the weights on board match the docking condition
      citation: Standard practice
      isCritical: true
      followUpText: How do you know that she will float upright?
      cardId: con-undocking
    - id: outside
      text: Inspects underwater fittings, such as anodes, gratings or transducers
      citation: Standard practice
      followUpText: What else do you look at under the hull?
      cardId: con-undocking
    - id: pause
      text: Stops the flooding before she lifts to check for leaks
      citation: Standard practice
      followUpText: The water has covered the sea inlets. What now?
      cardId: con-undocking
  unsafeActions:
    - id: assume
      text: Allows flooding on the yard's word without checking the hull openings
      consequence: An open plug or valve floods her as the dock fills.
      citation: Standard practice
  referenceAnswer: I walk the bottom and sight every drain plug in, with gratings and anodes fitted and transducers uncovered. Sea valves are shut and all hull work is complete. I sound the tanks and confirm that weights are as they were on docking, or that stability has been recalculated. People and staging are clear and lines are manned. We stop flooding before she lifts and check every hull fitting from inside, then I report to the Master.
  isSittingOnly: true
- id: con-oral-yard-hot-work
  title: Hot work in the yard
  questionText: You are duty officer in the shipyard, and a contractor arrives to weld a bracket to a bulkhead. What do you need before he starts, and after he finishes?
  markingPoints:
    - id: permit
      text: Requires a hot work permit
      citation: COSWP
      isCritical: true
      followUpText: What authority does he need?
      cardId: con-hot-work
    - id: clear
      text: Clears away anything that can burn
      citation: COSWP
      followUpText: What do you look at before you sign?
      cardId: con-hot-work
    - id: far-side
      text: Checks the other side of the bulkhead
      citation: COSWP
      followUpText: Where else will the heat go?
      cardId: con-hot-work
    - id: watch
      text: Posts a fire watch
      citation: COSWP
      isCritical: true
      followUpText: Who else is there while he works?
      cardId: con-hot-work
    - id: extinguishers
      text: Has firefighting equipment ready
      citation: COSWP
      followUpText: What is to hand if something catches?
      cardId: con-hot-work
    - id: after
      text: Keeps checking the area after the work ends
      citation: COSWP
      followUpText: He has packed up. Are you finished?
      cardId: con-hot-work
  unsafeActions:
    - id: unchecked
      text: Lets him weld without checking the other side
      consequence: Hidden linings or fuel vapour can ignite and destroy the yacht.
      citation: COSWP
  referenceAnswer: I need a risk assessment and a hot work permit. I look at both sides of the bulkhead, have anything that can burn removed, and make sure that no fuel tank or painting is nearby. A fire watch with extinguishers stands on each side, and the fire main is under pressure. Afterwards the area is checked repeatedly, any isolated detectors are restored and the permit is closed.
