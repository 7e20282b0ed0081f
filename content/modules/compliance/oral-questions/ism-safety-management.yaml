- id: ism-oral-explain-ism
  title: The ISM Code
  questionText: You join a seven hundred ton charter yacht. What is the ISM Code for, what certificates go with it, and how does it affect your work?
  referenceAnswer: It aims at safety at sea, preventing injury and protecting the environment. The Company runs a safety management system and holds a Document of Compliance, and the yacht holds a Safety Management Certificate. Both last five years. I complete my familiarisation, follow the procedures, checklists and permits, carry out drills and maintenance, and report accidents, near misses and non-conformities.
  markingPoints:
    - id: objectives
      text: Gives safety at sea as an aim
      citation: ISM Code 1.2
      followUpText: Why was the Code brought in?
      cardId: ism-code-objectives
    - id: environment
      text: Gives protection of the environment as an aim
      citation: ISM Code 1.2
      followUpText: Is it concerned only with people and the ship?
      cardId: ism-code-objectives
    - id: doc
      text: Names the Company's Document of Compliance
      citation: ISM Code 13
      followUpText: What does the manager hold?
      cardId: ism-doc
    - id: smc
      text: Names the yacht's Safety Management Certificate
      citation: ISM Code 13
      followUpText: And the yacht herself?
      cardId: ism-smc
    - id: follow
      text: Follows the system's procedures or checklists
      citation: ISM Code 6; ISM Code 7
      followUpText: Where do you meet it on an ordinary day?
      cardId: ism-officer-duties
    - id: report
      text: Reports problems, such as near misses or non-conformities
      citation: ISM Code 9
      followUpText: What does it expect when something goes wrong?
      cardId: ism-near-miss
- id: ism-oral-unsafe-crane
  title: A defect is ignored
  questionText: You find broken strands in the tender crane's wire. The chief officer says to keep using it until the charter ends. What do you do?
  referenceAnswer: I stop the lift and take the crane out of use, because the wire could part. I tell the Master and make a written report under the safety management system. The Master has overriding authority on safety, whatever the charter needs. If nothing is done, I call the designated person ashore, who has direct access to top management. The wire is replaced and we find out why it was missed.
  markingPoints:
    - id: stop
      text: Stops using the crane
      citation: ISM Code 6; ISM Code 7
      isCritical: true
      followUpText: The guests want the tender now. Do you launch it?
      cardId: ism-officer-duties
    - id: master
      text: Takes it to the Master
      citation: ISM Code 5.2
      followUpText: Who on board has the final say?
      cardId: ism-overriding-authority
    - id: report
      text: Makes a written report under the SMS
      citation: ISM Code 1.1
      followUpText: How is it put on record?
      cardId: ism-non-conformity
    - id: dpa
      text: Contacts the designated person if it is not resolved
      citation: ISM Code 4
      followUpText: Nobody on board will listen. What is left?
      cardId: ism-designated-person
  unsafeActions:
    - id: keep-lifting
      text: Goes on lifting with the damaged wire
      consequence: The wire can part and drop the tender on to the people below.
      citation: ISM Code 10
- id: ism-oral-near-miss-follow-up
  title: After a near miss
  questionText: A mooring line parts and just misses a deckhand. Nobody is hurt and the yacht is now secure. What happens next under your safety management system?
  referenceAnswer: I tell the Master and write a near miss report, which goes to the designated person. We investigate the cause without blame, looking at the line, the load and where people stood. We take corrective action, such as changing the inspection routine and risk assessment, brief the crew, and check later that it has worked before closing the report.
  isSittingOnly: true
  markingPoints:
    - id: report
      text: Reports it as a near miss
      citation: ISM Code 9
      followUpText: There was no injury. Is there anything to write?
      cardId: ism-near-miss
    - id: company
      text: Sends the report to the Company or DPA
      citation: ISM Code 4
      followUpText: Who sees it beyond the yacht?
      cardId: ism-designated-person
    - id: cause
      text: Investigates the underlying cause
      citation: ISM Code 9
      followUpText: Is a new line the whole answer?
      cardId: ism-corrective-action
    - id: prevent
      text: Changes practice to prevent a repeat
      citation: ISM Code 9
      followUpText: What will be different next time?
      cardId: ism-corrective-action
