- id: saf-chapter-for-hoses
  type: mcq
  figure: diagram:saf-chapters-on-board
  stem: Which SOLAS chapter governs the equipment marked D?
  options:
    - Chapter II-2
    - Chapter II-1
    - Chapter III
    - Chapter V
  answers:
    - Chapter II-2
  explanation: Hoses and hydrants are fire equipment, covered by Chapter II-2. Chapter III deals with life-saving appliances such as rafts, and II-1 with structure and machinery.
  cardId: saf-solas-chapters
  citation: SOLAS
- id: saf-which-yacht-part-a
  type: mcq
  stem: Which of these Red Ensign yachts must comply with Part A of the Yacht Code?
  options:
    - A 38 m charter yacht with 10 guests
    - A 19 m charter yacht with 8 guests
    - A 70 m private yacht with 12 guests
    - A 90 m charter yacht with 30 guests
  answers:
    - A 38 m charter yacht with 10 guests
  explanation: Part A needs commercial use, 24 m and no more than 12 passengers. The 19 m yacht comes under the small vessel code, and the one with 30 guests under Part B.
  cardId: saf-code-application
  citation: Yacht Code
- id: saf-count-passengers
  type: mcq
  stem: A yacht carries 9 crew, 10 adult guests, two children aged 4 and 7, and a baby of 5 months. How many passengers has she?
  options:
    - '12'
    - '10'
    - '13'
    - '22'
  answers:
    - '12'
  explanation: Children count from their first birthday, so there are 10 + 2 = 12. The baby is not a passenger, though still one of the 22 persons on board.
  cardId: saf-passenger-definition
  citation: SOLAS I/2
- id: saf-lifebuoy-light-standard
  type: mcq
  stem: Where is the minimum burning time of a lifebuoy light laid down?
  options:
    - The LSA Code
    - The FSS Code
    - The ISM Code
    - The ISPS Code
  answers:
    - The LSA Code
  explanation: The LSA Code holds the performance standards for life-saving appliances. The FSS Code does the same job for fire equipment.
  cardId: saf-lsa-fss-codes
  citation: LSA Code; FSS Code
- id: saf-refit-over-five-hundred
  type: mcq
  stem: A refit takes a charter yacht from 480 GT to 530 GT. What newly applies?
  options:
    - Full ISM and ISPS certification
    - The SOLAS safety radio certificate
    - The duty to make a passage plan
    - The limit of twelve passengers
  answers:
    - Full ISM and ISPS certification
  explanation: ISM and ISPS begin at 500 GT. She already needed the radio certificate at 300 GT, and the other two did not depend on tonnage.
  cardId: saf-five-hundred-step
  citation: SOLAS; Yacht Code
- id: saf-short-range-crossing
  type: mcq
  stem: A charterer wants a short range yacht to make a crossing that goes beyond her certified distance from a safe haven. The forecast is calm. What is the position?
  options:
    - She may not go outside her certified limit
    - She may go, as the weather limit is met
    - She may go if the charterer signs a waiver
    - She may go if an extra liferaft is hired
  answers:
    - She may not go outside her certified limit
  explanation: Both the distance and weather limits apply, because her construction and equipment were accepted on that basis. Only the flag State can vary them.
  cardId: saf-short-range-limits
  citation: Yacht Code
- id: saf-becomes-commercial
  type: mcq
  stem: Which of these makes a private yacht commercial?
  options:
    - Hiring her out for one week a year
    - Employing twelve full-time crew
    - Cruising between several countries
    - Carrying ten of the owner's friends
  answers:
    - Hiring her out for one week a year
  explanation: Taking charter money is trade, however briefly. A paid crew, foreign cruising and unpaying guests are all normal for a pleasure vessel.
  cardId: saf-private-or-commercial
  citation: Yacht Code
- id: saf-cannot-assist
  type: mcq
  stem: Severe weather makes it unreasonable for your yacht to go to a distress 40 miles away. What must the Master do?
  options:
    - Log the reason and tell the rescue service
    - Get the owner's written agreement to continue
    - Keep radio silence and continue the passage
    - Proceed anyway, as there are no exceptions
  answers:
    - Log the reason and tell the rescue service
  explanation: SOLAS allows for a ship that cannot reasonably help, but the reason is recorded and the rescue service told. The owner has no say in it.
  cardId: saf-duty-to-assist
  citation: SOLAS V/33
- id: saf-floating-container
  type: mcq
  stem: You pass a half-sunk container in a busy route. No warning mentions it. What is required?
  options:
    - A danger message to ships and the authorities
    - A log entry and a report at the next port of call
    - A distress relay on behalf of the container ship
    - Nothing, unless the yacht is 500 GT or more
  answers:
    - A danger message to ships and the authorities
  explanation: It is a direct danger to navigation, and the duty applies at any size. A report days later would not protect the next vessel, and nobody is in distress.
  cardId: saf-danger-message-duty
  citation: SOLAS V/31
- id: saf-private-yacht-plan
  type: tf
  stem: A private yacht must plan her voyage under SOLAS, even though most of the convention does not apply to her.
  answers:
    - 'true'
  explanation: Voyage planning is in Chapter V, which reaches all ships on all voyages.
  cardId: saf-chapter-five-scope
  citation: SOLAS V/1; SOLAS V/34
- id: saf-code-is-optional
  type: tf
  stem: Because the Yacht Code is an equivalence, a large commercial yacht may choose which of its chapters to follow.
  answers:
    - 'false'
  explanation: The Code is the approved way of meeting the conventions, and has legal force. Any departure needs the flag State's agreement.
  cardId: saf-equivalence
  citation: Yacht Code
- id: saf-solas-through-flag
  type: tf
  stem: SOLAS becomes binding on a yacht through the law of her flag State.
  answers:
    - 'true'
  explanation: The IMO writes the convention but does not enforce it. Flag States make it law, and port States inspect against it.
  cardId: saf-solas-name
  citation: SOLAS
- id: saf-match-solas-chapters
  type: match
  stem: Match each SOLAS chapter to its subject.
  pairs:
    - left: II-2
      right: Fire safety
    - left: III
      right: Life-saving
    - left: IV
      right: Radio
    - left: V
      right: Navigation
    - left: IX
      right: Safety management
  explanation: These are the chapters that an OOW uses most. II-1, easily confused with II-2, covers structure, stability and machinery.
  cardId: saf-solas-chapters
  citation: SOLAS
- id: saf-match-size-thresholds
  type: match
  stem: Match each threshold to what it brings for a commercial yacht.
  pairs:
    - left: 24 m
      right: Yacht Code Part A
    - left: 300 GT
      right: Safety radio certificate
    - left: 500 GT
      right: Full ISM
    - left: 13 passengers
      right: Passenger ship rules
  explanation: Length, tonnage and passenger numbers are separate tests, so check all three for your own yacht.
  cardId: saf-five-hundred-step
  citation: SOLAS; Yacht Code
- id: saf-part-a-length
  type: blank
  stem: Part A of the Yacht Code applies from a load line length of ____ metres.
  answers:
    - "24"
    - twenty-four
    - twenty four
    - 24 m
    - 24 metres
    - 24 meters
    - 24m
  explanation: Load line length is shorter than overall length, so a yacht a little over 24 m overall may fall below it.
  cardId: saf-code-application
  citation: Yacht Code
- id: saf-fire-standards-code
  type: blank
  stem: The technical standards for fire equipment are in the ____ Code.
  answers:
    - FSS
    - Fire Safety Systems
    - Fire Safety System
    - FSS Code
  explanation: SOLAS Chapter II-2 says what is needed, and the Fire Safety Systems Code says how it must perform.
  cardId: saf-lsa-fss-codes
  citation: LSA Code; FSS Code
