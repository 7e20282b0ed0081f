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
  explanation: The anniversary is the day and month of expiry, here 15 October, and the annual survey may be held three months either side of it. Three months before is 15 July and three months after is 15 January, so 5 December fits. July is tempting, but the 5th is ten days too early.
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
  explanation: Certificates are added in steps as tonnage rises. The Safety Radio Certificate starts at 300 GT, so a 350 GT yacht needs it. Safety Construction sounds more basic, but it starts only at 500 GT, with the management and security certificates. Until then her structure is covered by the Yacht Code.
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
  explanation: Gross tonnage measures enclosed volume, so closing in an open deck increases it. At 498 GT she needs very little to reach 500, which brings SOLAS construction and equipment certificates, ISM and ISPS. The weight of the new structure affects her stability, but it has nothing to do with gross tonnage.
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
  explanation: The Safety Equipment Certificate covers life-saving, fire-fighting and navigation equipment, and its attached record lists what must be carried. Liferafts are therefore found there. The Safety Construction Certificate has a similar name but covers structure and machinery, while the Continuous Synopsis Record is only her history of names, flags and owners.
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
  explanation: A certificate is valid only while the yacht remains as she was surveyed, whatever its expiry date. A leaking hull affects her safety, so tell the flag or class at the earliest opportunity; they may call an additional survey. Repairing it quietly is not enough, because they must be satisfied with the repair.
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
  explanation: An initial inspection becomes a detailed one when there are clear grounds for doubt, and crew who do not know their emergency duties are such grounds. Valid certificates do not protect a yacht that fails to match them. The inspector may order drills or detain her, but cannot cancel another State's certificates.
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
  explanation: A yacht is detained when it would be unsafe for her to sail. Without the emergency fire pump she may have no water to fight an engine room fire. The faded lifebuoy, missing placard and pencilled correction are real deficiencies, but none endangers her, so each would be given a deadline for correction.
  cardId: ism-detention
  citation: Paris MoU
- id: ism-known-defect
  type: mcq
  stem: An inspector is boarding, and you know that the echo sounder failed yesterday. What is the best course?
  options:
    - Declare it and show the report and repair order
    - Say nothing unless he asks to see it working
    - Switch it off and say that it is not needed in port
    - Report it to the manager once he has gone ashore
  answers:
    - Declare it and show the report and repair order
  explanation: Equipment fails on every yacht, and an inspector wants to see that you notice, report and repair it. Declaring the echo sounder, with the paperwork, shows that your system works. Keeping quiet may seem harmless, but if he finds the fault himself he has clear grounds for a more detailed inspection.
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
  explanation: A condition of class is a repair that must be made by a set date if the yacht is to stay in class. Miss it and class may be suspended, which usually invalidates the insurance. It does not roll forward to the special survey by itself; any extension must be agreed with the society beforehand.
  cardId: ism-condition-of-class
  citation: Class rules
- id: ism-missed-annual
  type: tf
  stem: A five-year certificate stays valid until its expiry date even if an annual survey is missed.
  answers: [ 'false' ]
  explanation: A five-year certificate depends on annual surveys to show that the yacht is still being kept in order. If the window closes, three months after the anniversary, without an endorsement, the certificate ceases to be valid. The expiry date on the front can mislead you, so check the endorsements too.
  cardId: ism-annual-window
  citation: Harmonised surveys
- id: ism-inspect-without-notice
  type: tf
  stem: A port State may inspect a visiting commercial yacht without giving notice.
  answers: [ 'true' ]
  explanation: A foreign yacht that enters a port comes under that State's authority, and may be inspected without notice. The purpose is to see her as she is normally run, not as she looks after a week of preparation. Valid flag State certificates do not exempt her, so keep her ready every day.
  cardId: ism-clear-grounds
  citation: Paris MoU
- id: ism-registry-proves-title
  type: tf
  stem: The Certificate of Registry is legal proof of who owns the yacht.
  answers: [ 'false' ]
  explanation: The Certificate of Registry proves the yacht's nationality and identity, giving her name, official number and port. It works like a passport, which is why the original stays on board. It may name the owner, but it is not proof of ownership; that comes from documents such as the bill of sale.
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
  explanation: 'The load line certificate goes by length, from 24 m, and the others climb by tonnage: radio at 300 GT, pollution at 400 and construction at 500. Radio and construction are easily confused because both are SOLAS certificates, but the radio chapter starts earlier than most of that convention.'
  cardId: ism-certificates-from-500
  citation: SOLAS; MARPOL; Load Line Convention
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
  explanation: 'The initial survey opens the five-year cycle and the renewal survey closes it. Between them, an annual survey falls around each anniversary, and the fuller intermediate survey replaces the second or third of those. An additional survey is different because it is unplanned: damage, a major repair or an alteration brings it about.'
  cardId: ism-five-year-cycle
  citation: Harmonised surveys
- id: ism-window-months
  type: blank
  stem: An annual survey may be held up to ____ months before or after the anniversary date.
  answers:
    - "3"
    - three
    - 3 months
  explanation: The window opens three months before the anniversary and closes three months after it, so it is six months long in all. That lets a yacht fit the survey round her season. Do not apply it to the renewal survey, because there is no automatic grace after the final expiry date.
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
  explanation: Despite its name, gross tonnage measures the volume of the yacht's enclosed spaces and is not a weight. Enclosing a deck increases it, while loading fuel does not. What the yacht weighs is her displacement. The difference matters because most certificate thresholds are set in gross tonnage.
  cardId: ism-tonnage-certificate
  citation: Tonnage Convention
