- id: ism-oral-certificate-file
  title: The certificate file
  questionText: What certificates would you expect to find on a commercial yacht of six hundred and fifty gross tons, and how are they kept valid?
  referenceAnswer: Registry, tonnage, load line, class and the Yacht Code certificate. Safety radio, safety construction and safety equipment. The oil, sewage and air pollution certificates. The Safety Management Certificate with a copy of the DOC, the security certificate, the labour certificate and the safe manning document. Most last five years, with annual surveys within three months of the anniversary, an intermediate and a renewal.
  markingPoints:
    - id: registry
      text: Names the Certificate of Registry
      citation: Merchant Shipping Act
      followUpText: What shows her nationality?
      cardId: ism-registry
    - id: code
      text: Names the load line or Yacht Code certificate
      citation: Yacht Code
      followUpText: What would even a thirty metre charter yacht hold?
      cardId: ism-certificates-from-24
    - id: solas
      text: "Names a SOLAS safety certificate: construction, equipment or radio"
      citation: SOLAS; MLC
      followUpText: Which ones come from the safety convention?
      cardId: ism-certificates-from-500
    - id: management
      text: Names the safety management, security or labour certificate
      citation: SOLAS; MLC
      followUpText: Which cover the way that she is run?
      cardId: ism-certificates-from-500
    - id: validity
      text: Says that most certificates last five years
      citation: Harmonised surveys
      followUpText: How long do they run?
      cardId: ism-five-year-cycle
    - id: surveys
      text: Says that they depend on annual or intermediate surveys
      citation: Harmonised surveys
      followUpText: Once issued, can they be left in the file?
      cardId: ism-five-year-cycle
- id: ism-oral-port-state-visit
  title: A port State inspection
  questionText: You are duty officer when a port State control inspector arrives at the passerelle. What do you do, what will he look at, and what can he do if he is not satisfied?
  referenceAnswer: I check his identity, sign him in, call the Master and escort him. He starts with the certificates and the general condition of the yacht. With clear grounds he makes a detailed inspection, which may include drills. I answer honestly and declare any defects. He can list deficiencies with deadlines, or detain the yacht if she is unsafe.
  markingPoints:
    - id: identity
      text: Checks his identity
      citation: Standard practice
      followUpText: Does he walk straight aboard?
      cardId: ism-receiving-inspector
    - id: master
      text: Calls the Master
      citation: Standard practice
      followUpText: Who needs to know that he is here?
      cardId: ism-receiving-inspector
    - id: escort
      text: Has him escorted on board
      citation: Standard practice
      followUpText: He sets off towards the engine room.
      cardId: ism-receiving-inspector
    - id: initial
      text: Expects him to check the certificates
      citation: Paris MoU
      followUpText: Where will he begin?
      cardId: ism-clear-grounds
    - id: detailed
      text: Knows that clear grounds lead to a detailed inspection
      citation: Paris MoU
      followUpText: He sees something that worries him. What follows?
      cardId: ism-clear-grounds
    - id: detain
      text: Knows that he can detain the yacht
      citation: Paris MoU
      followUpText: What is the worst outcome?
      cardId: ism-detention
