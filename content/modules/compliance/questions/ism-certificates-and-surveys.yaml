- id: ism-survey-date
  type: mcq
  figure: diagram:ism-load-line-dates
  stem: On which date could this certificate's annual survey be held?
  options:
    - 5 December
    - 5 February
    - 5 April
    - 5 July
  answers:
    - 5 December
  explanation: The anniversary is 15 October, so the window runs from 15 July to 15 January. The 5th of July is ten days too early.
  cardId: ism-annual-window
  citation: Harmonised surveys
- id: ism-held-at-350
  type: mcq
  stem: Which certificate does a 350 GT commercial yacht on international voyages need?
  options:
    - Safety Radio
    - Safety Construction
    - Safety Management
    - Ship Security
  answers:
    - Safety Radio
  explanation: The radio certificate starts at 300 GT. The other three begin at 500 GT.
  cardId: ism-certificates-from-24
  citation: Yacht Code
- id: ism-enclose-sun-deck
  type: mcq
  stem: The owner of a 498 GT charter yacht wants to enclose the sun deck. What is the main regulatory risk?
  options:
    - Her tonnage may pass 500 and bring in more rules
    - Her added weight may raise her gross tonnage
    - Her Certificate of Registry will lapse at once
    - Her passenger limit will fall to below twelve
  answers:
    - Her tonnage may pass 500 and bring in more rules
  explanation: Gross tonnage is enclosed volume, whatever the structure weighs. At 500 GT she would need SOLAS construction and equipment certificates, ISM and ISPS.
  cardId: ism-tonnage-certificate
  citation: Tonnage Convention
- id: ism-where-rafts-listed
  type: mcq
  stem: On a 900 GT yacht, which document lists the liferafts that must be on board?
  options:
    - The record attached to the Safety Equipment Certificate
    - The annex attached to the Safety Construction Certificate
    - The latest entry in the Continuous Synopsis Record
    - The conditions printed on the Load Line Certificate
  answers:
    - The record attached to the Safety Equipment Certificate
  explanation: Life-saving appliances belong to safety equipment. The construction certificate covers the hull and machinery, and the synopsis record is her history.
  cardId: ism-equipment-certificate
  citation: SOLAS I/8
- id: ism-touched-bottom
  type: mcq
  stem: Your yacht touches a rock and bends a stabiliser shaft, with a slight leak. Her certificates are in date. What is required?
  options:
    - Report it to the flag or class, who may survey her
    - Note it for the surveyor at the next annual survey
    - Repair it first, and report only if the repair fails
    - Nothing, as the certificates have not yet expired
  answers:
    - Report it to the flag or class, who may survey her
  explanation: Damage that affects safety must be reported at the earliest opportunity. The certificates assume that she is still as surveyed.
  cardId: ism-report-damage
  citation: SOLAS I/11
- id: ism-drill-goes-badly
  type: mcq
  stem: During an initial inspection, a deckhand cannot say where his muster station is. What may the inspector do?
  options:
    - Go on to a more detailed inspection, with drills
    - Nothing more, since the certificates are valid
    - Cancel the yacht's Safety Management Certificate
    - Withdraw the Master's certificate of competency
  answers:
    - Go on to a more detailed inspection, with drills
  explanation: Crew who do not know their duties are clear grounds for looking further. Only the issuing State can cancel a certificate.
  cardId: ism-clear-grounds
  citation: Paris MoU
- id: ism-likely-detention
  type: mcq
  stem: Which finding is most likely to get a yacht detained?
  options:
    - An emergency fire pump that will not start
    - A faded name on one of the lifebuoys
    - A garbage placard missing in the pantry
    - One chart correction made in pencil
  answers:
    - An emergency fire pump that will not start
  explanation: Detention is for deficiencies that make it unsafe to sail. The others would be recorded, with a time to put them right.
  cardId: ism-detention
  citation: Paris MoU
- id: ism-known-defect
  type: mcq
  stem: An inspector is boarding, and you know that the echo sounder failed yesterday. What is the best course?
  options:
    - Declare it and show the report and repair order
    - Say nothing unless he asks to see it working
    - Switch it off and say that it is not needed in port
    - Ask him to return when the Master is less busy
  answers:
    - Declare it and show the report and repair order
  explanation: A declared defect shows a working safety system. Hiding it suggests the opposite and invites a detailed inspection.
  cardId: ism-receiving-inspector
  citation: Standard practice
- id: ism-overdue-condition
  type: mcq
  stem: A condition of class passes its due date with nothing done. What is the likely result?
  options:
    - Class is suspended, putting the insurance at risk
    - It is carried forward to the next special survey
    - It lapses, since the yacht has operated safely
    - It becomes a matter for the port State alone
  answers:
    - Class is suspended, putting the insurance at risk
  explanation: The date is a condition of staying in class. Any extension must be agreed with the society beforehand.
  cardId: ism-condition-of-class
  citation: Class rules
- id: ism-missed-annual
  type: tf
  stem: A five-year certificate stays valid until its expiry date even if an annual survey is missed.
  answers: ['false']
  explanation: It ceases to be valid when the survey window closes without an endorsement.
  cardId: ism-annual-window
  citation: Harmonised surveys
- id: ism-inspect-without-notice
  type: tf
  stem: A port State may inspect a visiting commercial yacht without giving notice.
  answers: ['true']
  explanation: By entering the port she accepts its jurisdiction. The yacht should be ready on any day.
  cardId: ism-clear-grounds
  citation: Paris MoU
- id: ism-registry-proves-title
  type: tf
  stem: The Certificate of Registry is legal proof of who owns the yacht.
  answers: ['false']
  explanation: It proves nationality and identity. Title is shown by documents such as the bill of sale.
  cardId: ism-registry
  citation: Merchant Shipping Act
- id: ism-match-thresholds
  type: match
  stem: Match each certificate to the size at which it begins.
  pairs:
    - left: Load line
      right: 24 m
    - left: Safety radio
      right: 300 GT
    - left: Oil pollution prevention
      right: 400 GT
    - left: Safety construction
      right: 500 GT
  explanation: Load line goes by length and the others by tonnage. Radio comes in earlier than the rest of SOLAS.
  cardId: ism-certificates-from-500
  citation: SOLAS; MLC
- id: ism-match-surveys
  type: match
  stem: Match each survey to its timing.
  pairs:
    - left: Initial
      right: Before entering service
    - left: Annual
      right: Round each anniversary
    - left: Intermediate
      right: At the second or third year
    - left: Renewal
      right: Just before expiry
    - left: Additional
      right: After damage
  explanation: The first four make up the planned cycle. An additional survey is called whenever damage or alteration makes it necessary.
  cardId: ism-five-year-cycle
  citation: Harmonised surveys
- id: ism-window-months
  type: blank
  stem: An annual survey may be held up to ____ months before or after the anniversary date.
  answers:
    - "3"
    - three
    - 3 months
  explanation: That gives a six-month window. The renewal survey has no such allowance after the expiry date.
  cardId: ism-annual-window
  citation: Harmonised surveys
- id: ism-tonnage-measures
  type: blank
  stem: Gross tonnage is a measure of a yacht's enclosed ____.
  answers:
    - volume
    - space
    - spaces
    - internal volume
    - volumes
    - capacity
  explanation: It has no unit of weight. What she weighs is her displacement.
  cardId: ism-tonnage-certificate
  citation: Tonnage Convention
