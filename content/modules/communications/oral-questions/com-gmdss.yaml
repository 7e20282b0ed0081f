- id: com-oral-sea-areas
  title: The sea areas
  questionText: Define the GMDSS sea areas for me.
  referenceAnswer: A1 is within range of a VHF coast station with continuous DSC alerting. A2 is outside A1 but within range of an MF DSC station. A3 is outside those two and within the coverage of the recognised satellite service that my ship carries, Inmarsat or Iridium. A4 is everything else, and needs HF.
  markingPoints:
    - id: a1
      text: Defines A1 by VHF DSC coast station coverage
      citation: SOLAS IV/2
      followUpText: What makes the area nearest the coast what it is?
      cardId: com-area-a1
    - id: a2
      text: Defines A2 by MF DSC coverage outside A1
      citation: SOLAS IV/2
      followUpText: And the next one out?
      cardId: com-area-a2
    - id: a3
      text: Defines A3 by the recognised satellite service carried
      citation: SOLAS IV/2
      followUpText: What decides the limit of the third area?
      cardId: com-area-a3
    - id: a4
      text: Defines A4 as outside the other three
      citation: SOLAS IV/2
      followUpText: What is left?
      cardId: com-area-a3
- id: com-oral-ocean-radio-outfit
  title: Radio for an ocean crossing
  questionText: Your yacht is about to cross the Atlantic. What GMDSS equipment do you expect to find, and how would you alert the shore from halfway?
  referenceAnswer: I expect VHF with DSC, a float-free EPIRB, a SART, portable VHFs and receivers for safety information, with MF and a recognised satellite terminal for area A3. I need two independent means of alerting the shore. Halfway across, the first is the satellite terminal and the second the EPIRB or HF DSC. I would also alert nearby ships on VHF and MF.
  markingPoints:
    - id: basic
      text: Lists at least three of VHF DSC, EPIRB, SART and portable VHFs
      citation: SOLAS IV/7
      followUpText: What would you carry even close to the coast?
      cardId: com-basic-outfit
    - id: satellite
      text: Names a recognised satellite terminal or HF DSC for long range
      citation: SOLAS chapter IV
      followUpText: What do you add for the ocean?
      cardId: com-recognised-services
    - id: information
      text: Includes a receiver for safety information
      citation: SOLAS IV/7
      followUpText: How will warnings reach you?
      cardId: com-basic-outfit
    - id: two-means
      text: Gives two independent means of alerting the shore
      citation: SOLAS IV/4
      isCritical: true
      followUpText: Your first method fails. What then?
      cardId: com-two-means
