- id: ism-oral-m-notices
  title: M-notices
  questionText: What are M-notices? Tell me the types, what force each has, and where they fit into the law.
  referenceAnswer: They are published by the MCA. Conventions become UK law through regulations under the Merchant Shipping Act. Merchant Shipping Notices give the mandatory detail of those regulations, such as MSN 1781 for the collision rules. Marine Guidance Notes give guidance, such as MGN 315 on watchkeeping. Marine Information Notes give short-lived information and expire.
  markingPoints:
    - id: msn
      text: Says that MSNs carry mandatory detail
      citation: MCA notices
      followUpText: Which kind must you obey?
      cardId: ism-m-notices
    - id: mgn
      text: Says that MGNs give guidance
      citation: MCA notices
      followUpText: What is the second kind for?
      cardId: ism-m-notices
    - id: min
      text: Says that MINs give short-lived information
      citation: MCA notices
      followUpText: And the third?
      cardId: ism-m-notices
    - id: law
      text: Links them to regulations under the Merchant Shipping Act
      citation: Merchant Shipping Act
      followUpText: What gives a notice any legal force?
      cardId: ism-uk-law-chain
- id: ism-oral-whose-rules
  title: Whose rules apply
  questionText: You are on a forty-five metre British charter yacht lying in a Spanish port. Which code is she run to, and what part do the flag, the port State and class each play?
  referenceAnswer: She comes under Part A of the Red Ensign Group Yacht Code, for commercial yachts of twenty-four metres or more with up to twelve passengers. It is an equivalent to the main conventions. The flag registers and certifies her, and its law applies on board. Spain may inspect and detain her, and local law applies too. Class surveys the hull and machinery, often acting for the flag as well.
  isSittingOnly: true
  markingPoints:
    - id: code
      text: Names the Red Ensign Group Yacht Code
      citation: Yacht Code
      followUpText: What standard was she certified to?
      cardId: ism-code-part-a
    - id: flag
      text: Says that the flag State regulates or certifies her
      citation: UNCLOS
      followUpText: What does her registration mean in practice?
      cardId: ism-flag-state
    - id: port
      text: Says that the port State may inspect her
      citation: SOLAS I/19
      followUpText: What can the Spanish authorities do?
      cardId: ism-port-state
    - id: detain
      text: Says that the port State may detain her
      citation: SOLAS I/19
      followUpText: They find her liferafts out of date. How far can they go?
      cardId: ism-port-state
    - id: class
      text: Says that class surveys hull and machinery
      citation: SOLAS II-1/3-1
      followUpText: Why does a surveyor from Lloyd's Register visit?
      cardId: ism-class-society
