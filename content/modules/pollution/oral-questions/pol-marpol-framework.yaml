- id: pol-oral-marpol-on-your-yacht
  title: MARPOL on your yacht
  questionText: You join a yacht of six hundred gross tons. What does MARPOL cover, and what documents would you expect her to carry for it?
  referenceAnswer: The six annexes cover oil, noxious liquids in bulk, packaged harmful substances, sewage, garbage and air. Being over four hundred gross tons, she holds oil, sewage and air pollution prevention certificates. She has an Oil Record Book and a SOPEP, and garbage placards, a management plan and a record book.
  markingPoints:
    - id: annexes
      text: Gives the subjects of at least five of the six annexes
      citation: MARPOL
      followUpText: Take me through the convention in order.
      cardId: pol-six-annexes
    - id: certificates
      text: Names at least two of the oil, sewage and air certificates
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
    - id: garbage
      text: "Names a garbage document: the placards, plan or record book"
      citation: MARPOL Annex V
      followUpText: And what covers the waste from the galley?
      cardId: pol-garbage-plan
- id: pol-oral-lawful-exception
  title: Pumping to stay afloat
  questionText: Your engine room is flooding, eight miles offshore, and the water is oily. May you pump it overboard, and what follows if you do?
  referenceAnswer: Yes. MARPOL allows a discharge that is necessary to secure the safety of the ship or save life, so I pump. We limit the oil as far as we reasonably can. The Master reports without delay to the nearest coastal State, giving our identity, position, what happened and the quantity. We tell the company and flag, and record it in the Oil Record Book.
  isSittingOnly: true
  markingPoints:
    - id: exception
      text: Pumps the water overboard
      citation: MARPOL
      isCritical: true
      followUpText: What do you do with the water?
      cardId: pol-exceptions
    - id: reason
      text: Says that MARPOL excuses a discharge made to save the ship or life
      citation: MARPOL
      followUpText: How would you defend that to an inspector?
      cardId: pol-exceptions
    - id: report
      text: Reports to the nearest coastal State without delay
      citation: MARPOL Protocol I
      followUpText: Who ashore must hear of it?
      cardId: pol-report-to-whom
    - id: content
      text: Gives details for the report, such as the position or quantity
      citation: MARPOL Protocol I
      followUpText: What will they want to know?
      cardId: pol-report-content
    - id: record
      text: Records the discharge
      citation: MARPOL
      followUpText: How will you show later that it was justified?
      cardId: pol-exceptions
  unsafeActions:
    - id: refuse-to-pump
      text: Refuses to pump because the water is oily
      consequence: The yacht may sink, risking lives and releasing all her fuel.
      citation: MARPOL Annex I
