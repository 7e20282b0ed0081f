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
  explanation: D is a hydrant and hose, and everything to do with fire protection, detection and extinction is in Chapter II-2. Chapter III is tempting because hoses are emergency gear, but it covers life-saving appliances such as rafts. Chapter II-1 deals with structure and machinery, and Chapter V with navigation.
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
  explanation: 'Part A applies when three tests are all met: commercial use, a load line length of 24 m or more, and no more than 12 passengers. The 38 m charter yacht meets them all. The 70 m yacht is large but private, the 19 m yacht is too short, and 30 guests means Part B.'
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
  explanation: 'A passenger is anyone who is neither crew nor a child under one year old. Count the 10 adults and both older children: 10 + 2 = 12. Adding the baby gives 13, but at five months it is not a passenger, although it is one of the 22 persons on board.'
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
  explanation: SOLAS says what must be carried, and its codes say how well that equipment must perform. A lifebuoy light is a life-saving appliance, so its standard is in the Life-Saving Appliance (LSA) Code. The FSS Code does the same job for fire equipment, while ISM covers management and ISPS security.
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
  explanation: The refit takes her past 500 GT, where the ISM and ISPS Codes begin to apply in full. The safety radio certificate is also set by tonnage, but it starts at 300 GT, so she already had one. Passage planning and the limit of twelve passengers do not depend on tonnage.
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
  explanation: A short range yacht is allowed lighter equipment because she stays near a safe haven and sails only in favourable weather. Both limits apply together, so a calm forecast does not extend her distance. They are conditions of her certificate, which neither a charterer's signature nor an extra raft can change.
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
  explanation: What matters is whether the yacht is used in trade. Hiring her out brings in charter money, so she is commercial even if it is for one week. A large paid crew makes her look like a business, but the owner is spending money on private pleasure, not earning it.
  cardId: saf-private-or-commercial
  citation: Yacht Code
- id: saf-cannot-assist
  type: mcq
  stem: Severe weather makes it unreasonable for your yacht to go to a distress 40 miles away. What must the Master do?
  options:
    - Log the reason and tell the rescue service
    - Log the reason and report it at the next port
    - Relay the Mayday, which ends the yacht's duty
    - Proceed anyway, as there are no exceptions
  answers:
    - Log the reason and tell the rescue service
  explanation: A Master must go to people in distress with all speed, unless unable to or it is unreasonable or unnecessary. In that case the reason is logged and the rescue service told, so that it can send someone else. The duty is strong, but it does not demand that you lose your own yacht trying.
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
  explanation: A half-sunk container is a direct danger to navigation, so SOLAS Chapter V requires a danger message to nearby ships and the authorities. The duty applies to vessels of any size. A report at the next port comes too late for the vessel following you, and a distress relay is wrong because nobody needs rescue.
  cardId: saf-danger-message-duty
  citation: SOLAS V/31
- id: saf-private-yacht-plan
  type: tf
  stem: A private yacht must plan her voyage under SOLAS, even though most of the convention does not apply to her.
  answers:
    - 'true'
  explanation: Most SOLAS chapters leave out pleasure yachts that are not in trade, but Chapter V, on safety of navigation, applies in general to all ships on all voyages. Voyage planning is in that chapter. Being private frees her from many certificates, but not from planning with up-to-date charts.
  cardId: saf-chapter-five-scope
  citation: SOLAS V/1; SOLAS V/34
- id: saf-code-is-optional
  type: tf
  stem: Because the Yacht Code is an equivalence, a large commercial yacht may choose which of its chapters to follow.
  answers:
    - 'false'
  explanation: Equivalence means reaching at least the same level of safety by different means that suit yachts. It does not mean optional. The flag State accepts the Code as a whole in place of the convention rules, so the yacht must follow all that applies to her unless the flag agrees otherwise.
  cardId: saf-equivalence
  citation: Yacht Code
- id: saf-solas-through-flag
  type: tf
  stem: SOLAS becomes binding on a yacht through the law of her flag State.
  answers:
    - 'true'
  explanation: A convention is an agreement between States, so it reaches a yacht only when her flag State turns it into national law. The IMO writes and amends SOLAS but does not enforce it. The flag State does that, and a port State may come aboard to check that she complies.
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
  explanation: 'Chapters II-2 and III both concern emergencies: II-2 is for fighting a fire on board, and III is for the appliances that save you if you must leave. Then come the two bridge chapters, radio in IV and navigation in V. Chapter IX brings in the ISM Code for safety management.'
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
  explanation: Length, tonnage and passengers are separate tests. Length brings a commercial yacht into the Code at 24 m. Of the two tonnages, radio comes first, at 300 GT, and full safety management (ISM) later, at 500 GT. A thirteenth passenger makes her a passenger ship whatever her size.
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
  explanation: Part A covers commercial yachts from 24 m that carry no cargo and no more than 12 passengers. The measure is load line length, which is shorter than overall length. A yacht advertised as a little over 24 m may therefore fall below the threshold, so check her certificate.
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
  explanation: SOLAS Chapter II-2 says what fire equipment must be carried, and the Fire Safety Systems (FSS) Code says how well it must perform, such as how much air a breathing set holds. The LSA Code is its partner for Chapter III, and covers life-saving appliances instead.
  cardId: saf-lsa-fss-codes
  citation: LSA Code; FSS Code
