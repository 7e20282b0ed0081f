- id: sig-oral-no-common-language
  title: No common language
  questionText: A fishing vessel calls you on VHF about a sick man, but you share almost no language. Which publication helps, how is it laid out, and how would you use it over the radio?
  referenceAnswer: I use the International Code of Signals, where each group has the same complete meaning in every language. Single letters are urgent or common signals, two letters are the general section, and three letters beginning with M are medical. I say Interco and spell the groups phonetically. I also call the Master and involve the coastguard for medical advice.
  isSittingOnly: true
  markingPoints:
    - id: publication
      text: Names the International Code of Signals
      citation: Code of Signals; SOLAS V/21
      followUpText: Which book on your bridge was written for this problem?
      cardId: sig-code-purpose
    - id: general
      text: Says that two-letter groups form the general section
      citation: Code of Signals
      followUpText: Where in the book would you find a message about damage or the weather?
      cardId: sig-code-layout
    - id: medical
      text: Says that medical groups have three letters starting with M
      citation: Code of Signals
      followUpText: How would you recognise a group about his symptoms?
      cardId: sig-code-layout
    - id: interco
      text: Introduces the groups with INTERCO
      citation: Code of Signals
      followUpText: How will he know that your letters are code?
      cardId: sig-interco
- id: sig-oral-signalled-by-lamp
  title: Signalled by lamp
  questionText: At night a vessel flashes two short and one long at you, again and again. What does it mean and what do you do? And how would you have known if she was just calling you up?
  referenceAnswer: "It is Morse Uniform: I am running into danger. I slow down or stop, fix the position, check the chart, sounder and radar, and call the Master. I try her on channel 16. A simple call would be AA repeated, which I would answer with a string of Ts."
  markingPoints:
    - id: meaning
      text: Reads it as the warning that you are running into danger
      citation: Code of Signals
      isCritical: true
      followUpText: What is she trying to tell you?
      cardId: sig-morse-u
    - id: slow
      text: Slows or stops until the danger is understood
      citation: Code of Signals
      isCritical: true
      followUpText: You are doing fourteen knots. What now?
      cardId: sig-morse-u
    - id: position
      text: Checks the yacht's position
      citation: Code of Signals
      followUpText: How do you find out what she means?
      cardId: sig-morse-u
    - id: call
      text: Gives repeated AA as the general call
      citation: Code of Signals
      followUpText: What does a ship flash when she does not know your name?
      cardId: sig-lamp-procedure
  unsafeActions:
    - id: ignore
      text: Ignores the signal and holds course and speed
      consequence: The yacht runs on towards the hazard that she was warned about.
      citation: Code of Signals
