- id: pol-oral-bunkering-precautions
  title: Taking bunkers
  questionText: You are the deck officer and a truck is arriving with twenty thousand litres of diesel. What precautions do you take?
  referenceAnswer: I follow the bunkering checklist. We sound the tanks and agree quantity, rate and an emergency stop signal with the driver. Scuppers are plugged, with drip trays, spill kit and extinguisher ready. There is no smoking or hot work, and flag Bravo is up. Someone stays at the connection. We start slowly, sound as we go and top off slowly. Then we drain the hose and complete the Oil Record Book.
  markingPoints:
    - id: capacity
      text: Confirms that the tanks can take the quantity
      citation: Standard practice
      followUpText: How do you know that it will all go in?
      cardId: pol-bunker-quantity
    - id: stop-signal
      text: Agrees with the supplier how to stop the pumping in an emergency
      citation: Standard practice
      isCritical: true
      followUpText: What do you settle with the driver?
      cardId: pol-bunker-agreement
    - id: containment
      text: Prepares to contain a spill, such as by plugging the scuppers or laying out the spill kit
      citation: Standard practice
      isCritical: true
      followUpText: If some lands on deck, where will it go?
      cardId: pol-bunker-deck
    - id: fire
      text: Takes fire precautions
      citation: Standard practice
      followUpText: What other hazard comes with fuel?
      cardId: pol-bunker-deck
    - id: watch
      text: Keeps a constant watch on the transfer
      citation: Standard practice
      followUpText: Where are your crew while it is pumping?
      cardId: pol-bunker-watch
    - id: record
      text: Records it in the Oil Record Book
      citation: MARPOL Annex I
      followUpText: What is written down afterwards?
      cardId: pol-oil-book-entries
  unsafeActions:
    - id: unattended
      text: Leaves the transfer unattended
      consequence: An overflow runs into the harbour for minutes before anyone stops the pump.
      citation: Standard practice
- id: pol-oral-spill-alongside
  title: A spill alongside
  questionText: During bunkering, diesel pours from a vent and some goes into the harbour. What do you do?
  referenceAnswer: I stop the pumping and close the valves, raise the alarm and call the Master. We follow the SOPEP, containing the oil on deck and removing ignition sources. We report to the port authority at once, then the company. We recover it with booms and pads, using no detergent, and land the waste. I record it all, including in the Oil Record Book.
  markingPoints:
    - id: stop
      text: Stops the transfer first
      citation: MARPOL Annex I; SOPEP
      isCritical: true
      followUpText: Fuel is still coming out. What about that?
      cardId: pol-spill-actions
    - id: alarm
      text: Raises the alarm
      citation: MARPOL Annex I; SOPEP
      followUpText: Are you dealing with this alone?
      cardId: pol-spill-actions
    - id: master
      text: Calls the Master
      citation: MARPOL Annex I; SOPEP
      followUpText: Who on board must be told in person?
      cardId: pol-spill-actions
    - id: contain
      text: Contains the oil, such as with booms or absorbents
      citation: MARPOL Annex I; SOPEP
      followUpText: How do you keep it from spreading?
      cardId: pol-spill-actions
    - id: report
      text: Reports to the port authority
      citation: MARPOL Annex I; SOPEP
      isCritical: true
      followUpText: Who outside the yacht needs to know?
      cardId: pol-spill-actions
    - id: record
      text: Records the spill
      citation: MARPOL Annex I
      followUpText: What will an inspector ask to see next month?
      cardId: pol-oil-book-entries
  unsafeActions:
    - id: detergent
      text: Disperses the oil with detergent or hides the spill
      consequence: The harm to marine life increases, and an accident becomes a deliberate offence.
      citation: MARPOL Annex I
- id: pol-oral-pumping-bilges
  title: Pumping bilges on passage
  questionText: You have the watch on an eight hundred ton yacht in the Mediterranean. The engineer asks to discharge bilge water. What conditions apply, and what is recorded?
  referenceAnswer: We must be en route, and it must go through the approved separator at no more than fifteen parts per million, undiluted. This is a special area, so the alarm and automatic stop must work. I check local rules and the Master's orders, give the start and stop positions and watch the wake. It is entered in the Oil Record Book.
  isSittingOnly: true
  markingPoints:
    - id: en-route
      text: Requires the yacht to be en route
      citation: MARPOL Annex I
      followUpText: Does it matter what the yacht is doing at the time?
      cardId: pol-bilge-conditions
    - id: limit
      text: Gives the limit of 15 ppm
      citation: MARPOL Annex I
      isCritical: true
      followUpText: How clean must the water be?
      cardId: pol-bilge-conditions
    - id: equipment
      text: Requires it to pass through the approved separator
      citation: MARPOL Annex I
      followUpText: Can he use any pump that he likes?
      cardId: pol-bilge-conditions
    - id: auto-stop
      text: Requires a working automatic stop in this special area
      citation: MARPOL Annex I
      followUpText: Does this particular sea change anything?
      cardId: pol-special-area-oil
    - id: record
      text: Has it entered in the Oil Record Book
      citation: MARPOL Annex I
      followUpText: Why does he want your position?
      cardId: pol-oil-book-entries
  unsafeActions:
    - id: bypass
      text: Allows the bilges to be pumped directly overboard
      consequence: Oil enters the sea illegally, and those responsible face prosecution.
      citation: MARPOL Annex I
