- id: ism-read-rest-record
  type: mcq
  figure: diagram:ism-rest-day
  stem: What is wrong with this record of a deckhand's day?
  options:
    - Neither rest period is long enough
    - The total rest is under the minimum
    - The rest periods are too far apart
    - Nothing, as the rest totals ten hours
  answers:
    - Neither rest period is long enough
  explanation: Daily rest must total ten hours in no more than two periods, and one period must last at least six hours so that you can sleep properly. Here 0100 to 0600 is five hours, and 1300 to 1800 is five. The total of ten looks correct, but neither period reaches six.
  cardId: ism-rest-division
  citation: MSN 1877
- id: ism-ten-every-day
  type: mcq
  stem: A stewardess gets exactly 10 hours of unbroken rest every night for a week. Does that comply?
  options:
    - No, she is 7 hours short over the week
    - Yes, she meets the minimum on every day
    - No, she needs 12 hours on each of the days
    - Yes, provided that she signs the record
  answers:
    - No, she is 7 hours short over the week
  explanation: 'There are two separate tests: 10 hours of rest in any 24, and 77 hours in any seven days. She passes the daily one, but 7 x 10 = 70 hours, which is 7 short of 77. Meeting the daily minimum is therefore not enough; she needs an average of 11 hours.'
  cardId: ism-rest-minimum
  citation: MSN 1877
- id: ism-latest-finish
  type: mcq
  stem: A deckhand starts work at 0700 after a full night's rest, and takes only short meal breaks. By when must he begin his next rest?
  options:
    - "2100"
    - "1900"
    - "2300"
    - "0100"
  answers:
    - "2100"
  explanation: No more than 14 hours may pass between one rest period and the next. He started at 0700, and 0700 plus 14 hours is 2100, which also leaves ten hours for rest in that 24. Short meal breaks do not count as rest, so they cannot push the limit back to 2300.
  cardId: ism-rest-division
  citation: MSN 1877
- id: ism-reason-to-suspend
  type: mcq
  stem: Which of these allows the Master to suspend the schedule of rest?
  options:
    - Going to the help of a sinking boat
    - A guest party that runs until dawn
    - A quick turnaround between charters
    - A long passage to meet the owner on time
  answers:
    - Going to the help of a sinking boat
  explanation: The Master may suspend the schedule only for the immediate safety of the ship or people, or to help others in distress, and must give compensating rest afterwards. A sinking boat qualifies. A quick turnaround may feel urgent, but it can be foreseen and must be met by planning or extra crew.
  cardId: ism-rest-suspension
  citation: MLC 2.3
- id: ism-mlc-at-350
  type: mcq
  stem: How does the MLC affect a 350 GT charter yacht?
  options:
    - It applies, but she needs no certificate
    - It applies, and she must hold the certificate
    - It applies to her deck and engine crew only
    - It does not apply until she reaches 500 GT
  answers:
    - It applies, but she needs no certificate
  explanation: The Maritime Labour Convention applies to commercial yachts of any size, and protects everyone working on board, including the interior crew. The 500 GT threshold decides only whether she must hold a Maritime Labour Certificate. At 350 GT she needs no certificate, but must meet the standards and can be inspected.
  cardId: ism-mlc-application
  citation: MLC 5.1.3
- id: ism-seventeen-year-old
  type: mcq
  stem: A 17-year-old has joined as a deckhand, outside any training programme. Which job may you give him?
  options:
    - Washing down the decks in the morning
    - Keeping the anchor watch from 0000 to 0400
    - Cleaning inside a fuel tank, under a permit
    - Working up the mast, wearing a harness
  answers:
    - Washing down the decks in the morning
  explanation: A seafarer may work from 16, but until 18 must not do hazardous work or normally work at night. A morning wash-down is neither. The anchor watch seems light work, but 0000 to 0400 is night work, which is allowed only within approved training. Tanks and masts are hazardous at any hour.
  cardId: ism-young-seafarers
  citation: MLC 1.1
- id: ism-watchkeeper-leaves
  type: mcq
  stem: The only other deck officer named on the safe manning document is taken to hospital. What is needed before you sail?
  options:
    - A qualified relief, or the flag's permission
    - A log entry by the Master giving the reason
    - The bosun's agreement to stand his watches
    - The written consent of the yacht's owner
  answers:
    - A qualified relief, or the flag's permission
  explanation: The safe manning document states the least crew that the yacht may sail with, and the certificates that they must hold. The flag State sets it, so only the flag can allow less. An experienced bosun cannot fill the post without the certificate, and a log entry only records the breach.
  cardId: ism-safe-manning
  citation: SOLAS V/14
- id: ism-harassment-report
  type: mcq
  stem: A junior stewardess tells you that her head of department is harassing her. What is the right course?
  options:
    - Record what she says and help her go to the Master
    - Tell her that she must first raise it with that person
    - Advise her to collect proof before she tells anyone else
    - Arrange for her to be moved to another yacht quietly
  answers:
    - Record what she says and help her go to the Master
  explanation: A seafarer may always go straight to the Master, and may bring someone with her. Make sure that she is safe, write down what she says and support her. Complaints are often settled at the lowest level, but she need not face the person she is accusing. Moving her away could be victimisation.
  cardId: ism-complaints
  citation: MLC 5.1.5
- id: ism-agency-fee
  type: mcq
  stem: A crew agency asks you for a week's wages for placing you on a charter yacht. What does the MLC say?
  options:
    - The seafarer may not be charged a fee
    - A fee is allowed if it is in the agreement
    - A fee is allowed up to one month's wages
    - A fee is allowed only for officers' posts
  answers:
    - The seafarer may not be charged a fee
  explanation: Under the MLC a crew agency may not charge a seafarer for finding a job; the owner pays for recruitment. The rule stops people having to buy their work, and it protects every rank. Writing the fee into an agreement does not make it lawful, because you cannot sign the right away.
  cardId: ism-employment-agreement
  citation: MLC 1.4
- id: ism-rest-resets-at-midnight
  type: tf
  stem: Hours of rest comply as long as each calendar day shows ten hours.
  answers: [ 'false' ]
  explanation: The rule is ten hours in any 24-hour period, starting at any moment. Suppose you rest until 1000 on Monday, work until 0400 on Tuesday and then rest until 1400. Each calendar day can show ten hours, yet the 24 hours from 1000 on Monday contain only six.
  cardId: ism-rest-minimum
  citation: MSN 1877
- id: ism-complain-ashore
  type: tf
  stem: A seafarer may complain to a port State officer without first using the procedure on board.
  answers: [ 'true' ]
  explanation: Seafarers are encouraged to settle a complaint on board, at the lowest level, but they never have to. The complaint may be about the very people who run that procedure. So the right to go directly to the Master or the authorities ashore always remains, and victimising someone who uses it is prohibited.
  cardId: ism-complaints
  citation: MLC 5.1.5
- id: ism-match-titles
  type: match
  stem: Match each subject to its MLC title.
  pairs:
    - left: Minimum age
      right: Title 1
    - left: Wages and leave
      right: Title 2
    - left: Cabins and food
      right: Title 3
    - left: Medical care
      right: Title 4
    - left: Inspections
      right: Title 5
  explanation: "The titles follow a seafarer's path: qualifying for the job (1), its terms (2), living on board (3) and being cared for (4), with enforcement last (5). Take care with medical matters. Being fit to start work belongs with minimum age in Title 1, but medical care afterwards is Title 4."
  cardId: ism-mlc-titles
  citation: MLC
- id: ism-match-periods
  type: match
  stem: Match each item to its period.
  pairs:
    - left: Adult's ENG1
      right: 2 years
    - left: ENG1 under age 18
      right: 1 year
    - left: Certificate of competency
      right: 5 years
    - left: Longest gap between wage payments
      right: 1 month
  explanation: Health changes faster than competence, so an adult's ENG1 medical lasts up to two years while a certificate of competency lasts five. Under 18 the medical lasts only one year. You need both documents in date to serve as an officer. Wages must be paid at least monthly, with an account.
  cardId: ism-eng1
  citation: MSN 1886
- id: ism-leave-earned
  type: blank
  stem: After six months' work, the MLC minimum of paid leave earned is ____ days.
  answers:
    - "15"
    - fifteen
    - 15 days
  explanation: The MLC gives at least 2.5 days of paid leave for each month worked, so six months earn 6 x 2.5 = 15 days. This is the international minimum. UK yachts add eight days a year for public holidays, but those come on top and are not part of the MLC figure.
  cardId: ism-leave-and-repatriation
  citation: MLC 2.4; MLC 2.5
- id: ism-weekly-rest
  type: blank
  stem: A seafarer must have at least ____ hours of rest in any seven days.
  answers:
    - "77"
    - seventy-seven
    - seventy seven
    - 77 hours
    - 77 h
  explanation: The weekly minimum is 77 hours, and it is a separate test from the daily one. Multiplying the daily ten hours by seven gives only 70, which is the common mistake. Tiredness builds up over several days, so across the week you need an average of 11 hours a day.
  cardId: ism-rest-minimum
  citation: MSN 1877
- id: ism-refresher-years
  type: blank
  stem: Fire fighting and survival training must be refreshed every ____ years.
  answers:
    - "5"
    - five
    - 5 years
  explanation: Fire fighting and survival skills are rarely used for real and fade without practice, so the training is refreshed every five years. That matches the period of a certificate of competency, and you need the refreshers in order to revalidate it. The two-year period belongs to the ENG1 medical.
  cardId: ism-revalidation
  citation: STCW I/11; STCW VI/1
