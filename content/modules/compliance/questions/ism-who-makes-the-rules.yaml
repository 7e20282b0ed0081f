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
  explanation: Between 12 and 24 miles a State may act against breaches of its customs, tax, immigration and health laws. Its territorial sea ended 6 miles further in.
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
  explanation: On the high seas jurisdiction belongs to the flag State. The nationality of the owner or manager does not change that.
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
  explanation: An MSN carries detail that the regulations make compulsory. An MGN advises, a MIN informs, and Notices to Mariners correct charts.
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
  explanation: More than 12 passengers makes her a passenger ship, needing Part B or full SOLAS. Calling guests crew does not make them so.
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
  explanation: Fishing is expressly not innocent. Stops caused by ordinary navigation, breakdown or rescue are part of passage.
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
  explanation: A port State may detain a substandard foreign vessel. The IMO has no inspectors, and class can only withdraw its own certificate.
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
  explanation: Red Ensign registers share the Yacht Code but each has its own legislation. UK notices are useful there only as far as that flag adopts them.
  cardId: ism-red-ensign-group
  citation: Red Ensign Group
- id: ism-class-surveyor-statutory
  type: mcq
  stem: Why can a class surveyor issue your load line certificate?
  options:
    - The flag State has authorised the society to act for it
    - Class societies are departments of the IMO
    - The port State appoints him for each visit
    - The load line is a class matter, outside the law
  answers:
    - The flag State has authorised the society to act for it
  explanation: It is a statutory certificate, which the flag may delegate to a recognised organisation. The flag remains responsible for it.
  cardId: ism-class-society
  citation: SOLAS II-1/3-1
- id: ism-purpose-of-code
  type: mcq
  stem: What is the legal idea behind the Yacht Code?
  options:
    - It gives safety equivalent to the conventions
    - It exempts yachts from all of the conventions
    - It is voluntary advice from the yacht builders
    - It replaces the COLREGs and MARPOL for yachts
  answers:
    - It gives safety equivalent to the conventions
  explanation: The conventions let a flag accept other arrangements that are at least as effective. The COLREGs and MARPOL apply to a yacht in the ordinary way.
  cardId: ism-code-equivalence
  citation: Yacht Code
- id: ism-imo-prosecutes
  type: tf
  stem: The IMO can prosecute a Master who breaks SOLAS.
  answers: ['false']
  explanation: The IMO only provides the forum in which conventions are agreed. Prosecution is by a State, under its own law.
  cardId: ism-imo-role
  citation: IMO Convention
- id: ism-two-laws-in-port
  type: tf
  stem: In a foreign port, a yacht must obey both her flag State's law and local law.
  answers: ['true']
  explanation: Flag law travels with her, and a port is part of the host's internal waters. Where they overlap, meet the stricter.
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
  explanation: SOLAS deals with the ship's safety, STCW with the crew's competence and the MLC with their welfare. Pollution and freeboard each have a convention.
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
  explanation: The State's power is complete in internal waters and narrows in each zone further out.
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
  explanation: Part A stops at 12 passengers. Part B, the former Passenger Yacht Code, covers 13 to 36, and beyond that the full passenger ship rules apply.
  cardId: ism-code-part-a
  citation: Yacht Code
- id: ism-main-act
  type: blank
  stem: Most UK shipping regulations are made under the Merchant Shipping Act of the year ____.
  answers:
    - "1995"
  explanation: The Act gives the powers, and statutory instruments made under it contain the detailed duties.
  cardId: ism-uk-law-chain
  citation: Merchant Shipping Act
- id: ism-expiring-notice
  type: blank
  stem: The kind of M-notice that carries short-lived information and an expiry date is the ____.
  answers:
    - MIN
    - Marine Information Note
    - information note
  explanation: MINs announce such things as examination arrangements. MSNs and MGNs stay in force until they are replaced.
  cardId: ism-m-notices
  citation: MCA notices
