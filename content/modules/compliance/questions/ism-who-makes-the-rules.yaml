- id: ism-powers-at-eighteen
  type: mcq
  figure: diagram:ism-eighteen-miles-off
  stem: A patrol boat stops this yacht, which has just left the coast with undeclared goods. Which zone gives it that customs power here?
  options:
    - The contiguous zone
    - The territorial sea
    - Internal waters
    - The high seas
  answers:
    - The contiguous zone
  explanation: The yacht is 18 miles from the baseline, between the 12-mile and 24-mile limits, so she is in the contiguous zone. There a State may act to prevent or punish breaches of its customs, tax, immigration and health laws. The territorial sea gives wider powers, but it ended 6 miles further in.
  cardId: ism-sea-zones
  citation: UNCLOS
- id: ism-law-in-mid-ocean
  type: mcq
  stem: A UK-registered yacht with a Swiss owner and a French manager is in mid-Atlantic. Whose law governs her?
  options:
    - The United Kingdom's
    - Switzerland's
    - That of France
    - That of her next port
  answers:
    - The United Kingdom's
  explanation: A yacht takes the nationality of the State where she is registered, and that State's law follows her everywhere. On the high seas it normally applies alone, so UK law governs her. The owner's nationality and the manager's address make no difference, and the next port's law applies only in its own waters.
  cardId: ism-flag-state
  citation: UNCLOS
- id: ism-which-notice-binds
  type: mcq
  stem: You need the mandatory technical detail behind a UK regulation. Where do you look?
  options:
    - A Merchant Shipping Notice
    - A Marine Guidance Note
    - A Marine Information Note
    - An Admiralty Notice to Mariners
  answers:
    - A Merchant Shipping Notice
  explanation: Regulations create the duty, and a Merchant Shipping Notice (MSN) gives the technical detail that they make compulsory. A Marine Guidance Note can look just as official, but it gives advice and best practice. A Marine Information Note carries short-lived news, and Notices to Mariners correct charts and publications.
  cardId: ism-m-notices
  citation: MCA notices
- id: ism-thirteenth-guest
  type: mcq
  stem: The charterer of a Part A yacht wants 14 guests aboard for a coastal passage. What is the position?
  options:
    - It is not allowed, as the limit is 12
    - It is allowed if there are lifejackets for all
    - It is allowed if the trip is made in daylight
    - It is allowed if two sign on as crew
  answers:
    - It is not allowed, as the limit is 12
  explanation: Part A of the Yacht Code allows no more than 12 passengers. With 14 she would be a passenger ship, which needs a higher standard of construction as well as more equipment, so extra lifejackets do not solve it. Writing two guests into the crew list does not make them crew.
  cardId: ism-code-part-a
  citation: Yacht Code
- id: ism-not-innocent
  type: mcq
  stem: Which of these is outside the right of innocent passage through a territorial sea?
  options:
    - Stopping to let guests fish
    - Anchoring to repair a failed engine
    - Diverting to help a boat in distress
    - Slowing down for crossing traffic
  answers:
    - Stopping to let guests fish
  explanation: Innocent passage means passing through continuously and harmlessly. Fishing takes the coastal State's resources and is never part of it, even for sport. Anchoring may look less like passage, but you may stop when a breakdown forces you to, as you may for ordinary navigation or to help people in distress.
  cardId: ism-innocent-passage
  citation: UNCLOS
- id: ism-who-detains
  type: mcq
  stem: A Cayman yacht in Genoa has expired liferafts. Who can detain her there?
  options:
    - The Italian port State authority
    - An inspector sent by the IMO
    - Her classification society
    - Her liability insurer
  answers:
    - The Italian port State authority
  explanation: A port State may inspect a foreign vessel in its ports and detain her if she is unsafe, so in Genoa that power is Italy's. The IMO writes the conventions but does not enforce them. Her classification society can suspend class, and an insurer can refuse cover, but neither can hold her in port.
  cardId: ism-port-state
  citation: SOLAS I/19
- id: ism-cayman-notices
  type: mcq
  stem: You move from a UK yacht to a Cayman Islands one. Which national rules now govern her?
  options:
    - Cayman law and its registry's notices
    - UK regulations, as she is a British ship
    - The law of the manager's home country
    - None, as the Yacht Code replaces them
  answers:
    - Cayman law and its registry's notices
  explanation: The Red Ensign registers share the Yacht Code, but each has its own laws and notices. A Cayman yacht is governed by Cayman law, so look to that registry first. She is indeed a British ship, but that does not make her a UK ship or put her under UK regulations.
  cardId: ism-red-ensign-group
  citation: Red Ensign Group
- id: ism-class-surveyor-statutory
  type: mcq
  stem: Why can a class surveyor issue your load line certificate?
  options:
    - The flag State has authorised the society to act for it
    - The IMO licenses class societies to act for every flag
    - The port State appoints him for each visit
    - The load line is a class matter, outside the law
  answers:
    - The flag State has authorised the society to act for it
  explanation: The load line certificate is statutory, meaning required by law, so it is the flag State's responsibility. A classification society is an independent body, but the flag may authorise it, as a recognised organisation, to survey on its behalf. The certificate does not become a class matter because the same surveyor signs it.
  cardId: ism-class-society
  citation: Load Line Convention; SOLAS XI-1/1
- id: ism-purpose-of-code
  type: mcq
  stem: What is the legal idea behind the Yacht Code?
  options:
    - It gives safety equivalent to the conventions
    - It exempts yachts from all of the conventions
    - It is voluntary guidance on best practice
    - It replaces the COLREGs and MARPOL for yachts
  answers:
    - It gives safety equivalent to the conventions
  explanation: 'The conventions were written for merchant ships, but they let a flag State accept other arrangements that are at least as effective. The Yacht Code is such an equivalent to SOLAS, the Load Line Convention and STCW. It is not an exemption: the same safety is required, and the COLREGs and MARPOL still apply.'
  cardId: ism-code-equivalence
  citation: Yacht Code
- id: ism-imo-prosecutes
  type: tf
  stem: The IMO can prosecute a Master who breaks SOLAS.
  answers: [ 'false' ]
  explanation: The International Maritime Organization is where governments agree conventions, and it has no power to enforce them. SOLAS binds a Master only once a State has written it into national law. Any prosecution is therefore brought by a State, such as the flag State, under its own regulations.
  cardId: ism-imo-role
  citation: IMO Convention
- id: ism-two-laws-in-port
  type: tf
  stem: In a foreign port, a yacht must obey both her flag State's law and local law.
  answers: [ 'true' ]
  explanation: Flag State law follows the yacht everywhere, and a port is part of the host State's internal waters, where local law applies in full. Neither replaces the other. Her flag may govern manning while local law governs the jet skis, and where both cover the same thing you meet the stricter rule.
  cardId: ism-port-state
  citation: SOLAS I/19
- id: ism-match-conventions
  type: match
  stem: Match each subject to its convention.
  pairs:
    - left: Liferafts and fire safety
      right: SOLAS
    - left: Officers' certificates
      right: STCW
    - left: Wages and repatriation
      right: MLC
    - left: Oily bilge water
      right: MARPOL
    - left: Freeboard
      right: Load Line
  explanation: "STCW and the MLC are both about seafarers: STCW says what you must be able to do, and the MLC how you must be treated. SOLAS covers the ship's safety equipment and fire protection, but freeboard has its own Load Line Convention. MARPOL covers what she may discharge, including oily water."
  cardId: ism-four-pillars
  citation: IMO; ILO
- id: ism-match-zones
  type: match
  stem: Match each zone to its extent from the baseline.
  pairs:
    - left: Territorial sea
      right: Up to 12 miles
    - left: Contiguous zone
      right: Up to 24 miles
    - left: Exclusive economic zone
      right: Up to 200 miles
    - left: Internal waters
      right: On the landward side
  explanation: Every zone is measured from the baseline, and the State's power weakens with distance. Internal waters lie inside that line. The territorial sea runs to 12 miles, and the contiguous zone, for customs and immigration, adds another 12 to make 24. The economic zone, for fishing and other resources, reaches 200.
  cardId: ism-sea-zones
  citation: UNCLOS
- id: ism-code-length
  type: blank
  stem: A yacht built to Part B of the Yacht Code may carry up to ____ passengers.
  answers:
    - "36"
    - thirty-six
    - thirty six
    - 36 passengers
  explanation: Part B covers passenger yachts carrying 13 to 36 passengers. Twelve is the limit for Part A, because a vessel with more than that is a passenger ship and needs a higher standard of safety. Above 36 the Yacht Code no longer applies, and the full passenger ship rules do.
  cardId: ism-code-part-a
  citation: Yacht Code
- id: ism-main-act
  type: blank
  stem: Most UK shipping regulations are made under the Merchant Shipping Act of the year ____.
  answers:
    - "1995"
  explanation: The Merchant Shipping Act 1995 is the UK's main shipping law. It gives ministers the power to make regulations, called statutory instruments, which turn the conventions into duties and offences. The regulations carry their own later dates and are often replaced, while the Act remains the source of their authority.
  cardId: ism-uk-law-chain
  citation: Merchant Shipping Act
- id: ism-expiring-notice
  type: blank
  stem: The kind of M-notice that carries short-lived information and an expiry date is the ____.
  answers:
    - MIN
    - Marine Information Note
    - information note
  explanation: 'A Marine Information Note (MIN) carries news that matters only for a limited time, so it has an expiry date. The other two kinds stay in force until they are replaced or withdrawn: a Merchant Shipping Notice gives mandatory detail, and a Marine Guidance Note gives advice.'
  cardId: ism-m-notices
  citation: MCA notices
