- id: ism-oral-hours-of-rest
  title: Hours of rest
  questionText: You are writing the deck rota for a busy charter. What are the rules on rest, and when can they be set aside?
  referenceAnswer: Everyone needs at least ten hours' rest in any twenty-four, and seventy-seven in any seven days. The ten may be in no more than two periods, one of at least six hours, with no more than fourteen hours between them. The schedule is posted and true records are signed. The Master may suspend it only for immediate safety or a distress, with compensating rest afterwards.
  markingPoints:
    - id: daily
      text: Gives 10 hours in any 24
      citation: MSN 1877
      isCritical: true
      followUpText: What is the least that anyone may have in a day?
      cardId: ism-rest-minimum
    - id: weekly
      text: Gives 77 hours in any 7 days
      citation: MSN 1877
      followUpText: And over a longer period?
      cardId: ism-rest-minimum
    - id: division
      text: Allows the daily rest in no more than two periods
      citation: MSN 1877
      followUpText: How may the daily rest be divided?
      cardId: ism-rest-division
    - id: long-period
      text: Requires one rest period of at least 6 hours
      citation: MSN 1877
      followUpText: A deckhand gets five hours and then five more. What do you say to that?
      cardId: ism-rest-division
    - id: records
      text: Keeps true records of rest
      citation: MLC 2.3
      followUpText: How is it shown to an inspector?
      cardId: ism-rest-suspension
    - id: emergency
      text: Allows suspension only for safety or distress
      citation: MLC 2.3
      followUpText: The guests want a late night. Is that enough reason?
      cardId: ism-rest-suspension
  unsafeActions:
    - id: falsify
      text: Adjusts the records to hide the breaches
      consequence: Exhausted crew keep working, and the evidence that would bring help is lost.
      citation: MSN 1877
- id: ism-oral-new-crew-rights
  title: A new deckhand's papers
  questionText: A new deckhand joins your charter yacht. What documents must he have, and what is he entitled to under the Maritime Labour Convention?
  referenceAnswer: He needs an in-date ENG1 or equivalent and his basic training certificates. He must have a signed seafarer employment agreement. He is entitled to wages at least monthly, two and a half days' paid leave a month, minimum rest, free food and medical care, and repatriation. He gets a copy of the complaints procedure and may use it without being victimised.
  isSittingOnly: true
  markingPoints:
    - id: medical
      text: Checks for a valid medical certificate
      citation: MSN 1886
      followUpText: How do you know that he is fit?
      cardId: ism-eng1
    - id: training
      text: Checks his basic safety training
      citation: STCW I/11; STCW VI/1
      followUpText: What courses must he have done?
      cardId: ism-revalidation
    - id: agreement
      text: Requires a signed employment agreement
      citation: MLC 2.1
      followUpText: Where are his terms written?
      cardId: ism-employment-agreement
    - id: rights
      text: Gives repatriation among his rights
      citation: MLC 2.4; MLC 2.5
      followUpText: What is he owed when his contract ends abroad?
      cardId: ism-leave-and-repatriation
    - id: leave
      text: Gives paid leave among his rights
      citation: MLC 2.4
      followUpText: Besides wages, what does he earn for each month worked?
      cardId: ism-leave-and-repatriation
    - id: complaints
      text: Mentions the complaints procedure
      citation: MLC 5.1.5
      followUpText: What can he do if he is badly treated?
      cardId: ism-complaints
