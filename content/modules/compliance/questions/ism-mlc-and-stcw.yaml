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
  explanation: The two periods of five hours do total ten, but one of them must be at least six hours long.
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
  explanation: Seven tens make 70, and the weekly minimum is 77. Both tests must be met, and a signature waives nothing.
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
  explanation: No more than 14 hours may pass between rest periods, and 0700 plus 14 hours is 2100. Short breaks are not rest.
  cardId: ism-rest-division
  citation: MSN 1877
- id: ism-reason-to-suspend
  type: mcq
  stem: Which of these allows the Master to suspend the schedule of rest?
  options:
    - Going to the help of a sinking boat
    - A guest party that runs until dawn
    - A quick turnaround between charters
    - Finishing the varnish before a show
  answers:
    - Going to the help of a sinking boat
  explanation: Only immediate safety or a distress qualifies. Commercial pressure is foreseeable and must be met by planning or more crew.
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
  explanation: The standards cover every seafarer on a commercial yacht. Only the certificate depends on being 500 GT or more.
  cardId: ism-mlc-application
  citation: MLC 5.1.3
- id: ism-seventeen-year-old
  type: mcq
  stem: A 17-year-old has joined as a deckhand, outside any training programme. Which job may you give him?
  options:
    - Washing down the decks in the morning
    - Keeping the anchor watch from 0000 to 0400
    - Cleaning the inside of a fuel tank
    - Working aloft alone on the mast
  answers:
    - Washing down the decks in the morning
  explanation: Under 18, night work and hazardous work are prohibited. Ordinary daytime duties are allowed from 16.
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
  explanation: The document is the legal minimum set by the flag State, and only the flag can vary it.
  cardId: ism-safe-manning
  citation: SOLAS V/14
- id: ism-harassment-report
  type: mcq
  stem: A junior stewardess tells you that her head of department is harassing her. What is the right course?
  options:
    - Record what she says and help her go to the Master
    - Tell her that she must first raise it with that person
    - Advise her to wait until the charter season is over
    - Arrange for her to be moved to another yacht quietly
  answers:
    - Record what she says and help her go to the Master
  explanation: She has the right to go directly to the Master or ashore, and to be accompanied. Moving her against her wishes would be victimisation.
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
  explanation: Recruitment costs fall on the owner. You pay only for your own passport, medical certificate and similar personal documents.
  cardId: ism-employment-agreement
  citation: MLC 1.4
- id: ism-rest-resets-at-midnight
  type: tf
  stem: Hours of rest comply as long as each calendar day shows ten hours.
  answers: ['false']
  explanation: The test is any 24-hour period. A long stretch of work across midnight can fail it while both calendar days look correct.
  cardId: ism-rest-minimum
  citation: MSN 1877
- id: ism-complain-ashore
  type: tf
  stem: A seafarer may complain to a port State officer without first using the procedure on board.
  answers: ['true']
  explanation: Settling things on board is encouraged, but the right to go to the authorities is always there.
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
  explanation: "The titles follow a seafarer's path: qualifying, being hired, living aboard and being cared for. The last enforces the other four."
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
  explanation: The medical expires well before the certificate of competency, and you may not serve without both in date.
  cardId: ism-eng1
  citation: MSN 1886
- id: ism-leave-earned
  type: blank
  stem: After six months' work, the MLC minimum of paid leave earned is ____ days.
  answers:
    - "15"
    - fifteen
    - 15 days
  explanation: Leave builds up at 2.5 days a month, and 6 × 2.5 = 15. A flag may add more, as the UK does for public holidays.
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
  explanation: That averages 11 hours a day. The figure of 70 is only a temporary exception that has to be authorised.
  cardId: ism-rest-minimum
  citation: MSN 1877
- id: ism-refresher-years
  type: blank
  stem: Fire fighting and survival training must be refreshed every ____ years.
  answers:
    - "5"
    - five
    - 5 years
  explanation: In-date refresher certificates are also needed to revalidate your certificate of competency.
  cardId: ism-revalidation
  citation: STCW I/11; STCW VI/1
