- id: ism-oral-injury-reporting
  title: Reporting an injury
  questionText: A deckhand on your UK charter yacht has broken his arm while mooring. He is now in hospital. What reports and records are needed?
  referenceAnswer: He will be unfit for more than seventy-two hours, so it is a serious injury and a marine casualty. The Master notifies the MAIB as soon as practicable by the quickest means, and sends a written report. We tell the Company and enter it in the Official Log Book. I preserve the evidence, including the CCTV, the line and the risk assessment, and take witness statements.
  markingPoints:
    - id: serious
      text: Classes it as a serious injury or marine casualty
      citation: SI 2026/430
      followUpText: How would you class this accident?
      cardId: ism-serious-injury
    - id: maib
      text: Has the MAIB notified
      citation: SI 2026/430
      isCritical: true
      followUpText: Which authority must hear of it?
      cardId: ism-notify-maib
    - id: promptly
      text: Says that the MAIB is told as soon as practicable
      citation: SI 2026/430
      followUpText: How long do you have to tell the authorities?
      cardId: ism-notify-maib
    - id: company
      text: Reports it to the Company
      citation: ISM Code 4
      followUpText: Who else ashore needs to know?
      cardId: ism-designated-person
    - id: log
      text: Enters it in the Official Log Book
      citation: Official Log Books Regs
      followUpText: Where is it recorded on board?
      cardId: ism-official-log
    - id: evidence
      text: Preserves the evidence
      citation: SI 2026/430
      followUpText: An inspector may come next week. What do you do today?
      cardId: ism-preserve-evidence
  unsafeActions:
    - id: alter-records
      text: Alters or completes records after the event to look better
      consequence: Evidence is destroyed, the cause stays hidden and a criminal offence is committed.
      citation: SI 2026/430
- id: ism-oral-relief-has-been-drinking
  title: A relief who has been drinking
  questionText: Your relief comes to the bridge at midnight smelling of alcohol. What do you do, and what does the law say?
  referenceAnswer: I do not hand over. I keep the watch and call the Master, and the facts are recorded. The limits are twenty-five micrograms in a hundred millilitres of breath, or fifty milligrams in blood, and it is an offence to be impaired at any level. Keeping a watch drunk can also be conduct endangering the ship. The Company's own limit may be zero.
  markingPoints:
    - id: keep-watch
      text: Refuses to hand over the watch
      citation: STCW A-VIII/2
      isCritical: true
      followUpText: He says that he is fine, and you have been up for hours.
      cardId: ism-alcohol-limits
    - id: master
      text: Calls the Master
      citation: STCW A-VIII/2
      isCritical: true
      followUpText: Who sorts this out?
      cardId: ism-alcohol-limits
    - id: limits
      text: Gives the limit of 25 in breath or 50 in blood
      citation: Railways and Transport Safety Act 2003
      followUpText: What are the legal figures?
      cardId: ism-alcohol-limits
    - id: offence
      text: Knows that it is a criminal offence
      citation: Merchant Shipping Act s.58
      followUpText: What could it lead to for him?
      cardId: ism-endangering-conduct
  unsafeActions:
    - id: hand-over
      text: Hands over the watch to him
      consequence: An impaired officer has sole charge of the yacht and everyone asleep in her.
      citation: STCW A-VIII/2
- id: ism-oral-official-log-book
  title: The Official Log Book
  questionText: What is the Official Log Book, what goes in it, and how are entries made and corrected?
  referenceAnswer: It is the legal record of the ship and her crew, separate from the deck log. It holds crew changes, musters and drills, steering tests, inspections of accommodation, food and water, and a narrative of accidents, illness and discipline, with any births and deaths. Entries are made promptly in ink, and most are signed by the Master and witnessed. Nothing is erased. A mistake is corrected by a further entry.
  isSittingOnly: true
  markingPoints:
    - id: separate
      text: Distinguishes it from the deck log
      citation: Official Log Books Regs
      followUpText: Is that the book you write your positions in?
      cardId: ism-official-log
    - id: routine
      text: Gives drills or inspections as routine entries
      citation: Official Log Books Regs
      followUpText: What goes in it in an ordinary month?
      cardId: ism-official-log
    - id: events
      text: Gives accidents, illness or discipline as entries
      citation: Official Log Books Regs
      followUpText: And when something unusual happens?
      cardId: ism-official-log
    - id: signed
      text: Says that entries are witnessed as well as signed
      citation: Official Log Books Regs
      followUpText: Whose names go beside an entry?
      cardId: ism-official-log
    - id: correction
      text: Corrects without erasing
      citation: Standard practice
      followUpText: You find a mistake in it. What do you do?
      cardId: ism-log-correction
