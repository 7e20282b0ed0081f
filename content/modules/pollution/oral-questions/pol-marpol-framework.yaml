- id: pol-oral-marpol-on-your-yacht
  title: MARPOL on your yacht
  questionText: You join a yacht of six hundred gross tons. What does MARPOL cover, and what documents would you expect her to carry for it?
  referenceAnswer: The six annexes cover oil, noxious liquids in bulk, packaged harmful substances, sewage, garbage and air. Being over four hundred gross tons, she holds oil, sewage and air pollution prevention certificates. She has an Oil Record Book and a SOPEP, and garbage placards, a management plan and a record book.
  markingPoints:
    - id: annexes
      text: Names the six annexes
      citation: MARPOL
      followUpText: Take me through the convention in order.
      cardId: pol-six-annexes
    - id: certificates
      text: Names the oil, sewage and air certificates
      citation: MARPOL
      followUpText: What would be in the certificate file?
      cardId: pol-certificates-400
    - id: oil-book
      text: Names the Oil Record Book
      citation: MARPOL Annex I
      followUpText: Where does the engineer record transfers?
      cardId: pol-oil-papers
    - id: sopep
      text: Names the SOPEP
      citation: MARPOL Annex I
      followUpText: What would you reach for after a spill?
      cardId: pol-oil-papers
- id: pol-oral-lawful-exception
  title: Pumping to stay afloat
  questionText: Your engine room is flooding, eight miles offshore, and the water is oily. May you pump it overboard, and what follows if you do?
  referenceAnswer: Yes. MARPOL allows a discharge that is necessary to secure the safety of the ship or save life, so I pump. We limit the oil as far as we reasonably can. The Master reports without delay to the nearest coastal State, giving our identity, position, what happened and the quantity. We tell the company and flag, and record it in the Oil Record Book.
  isSittingOnly: true
  markingPoints:
    - id: exception
      text: Pumps, citing the exception for safety of ship or life
      citation: MARPOL
      isCritical: true
      followUpText: Which comes first here, the yacht or the sea?
      cardId: pol-exceptions
    - id: report
      text: Reports to the nearest coastal State without delay
      citation: MARPOL Protocol I
      followUpText: Who ashore must hear of it?
      cardId: pol-report-to-whom
    - id: content
      text: Gives position, substance and estimated quantity
      citation: MARPOL Protocol I
      followUpText: What will they want to know?
      cardId: pol-report-content
    - id: record
      text: Records the discharge and the reason
      citation: MARPOL
      followUpText: How will you show later that it was justified?
      cardId: pol-exceptions
  unsafeActions:
    - id: refuse-to-pump
      text: Refuses to pump because the water is oily
      consequence: The yacht may sink, risking lives and releasing all her fuel.
      citation: MARPOL Annex I
