- id: saf-oral-which-rules
  title: The rules for your yacht
  questionText: You join a six hundred gross ton Red Ensign charter yacht. What safety standard is she run to, who does it apply to, and how does it relate to SOLAS?
  markingPoints:
    - id: code
      text: Names the Red Ensign Group Yacht Code
      citation: Yacht Code
      followUpText: Which book would the surveyor bring?
      cardId: saf-code-application
    - id: scope
      text: Gives its scope as commercial yachts of 24 m or more
      citation: Yacht Code
      followUpText: Does every yacht come under it?
      cardId: saf-code-application
    - id: passengers
      text: States the limit of 12 passengers
      citation: SOLAS I/2
      followUpText: How large a charter party could you take to sea?
      cardId: saf-passenger-definition
    - id: equivalence
      text: Explains that it is an equivalence to SOLAS
      citation: Yacht Code
      followUpText: Why is she not simply built like a cargo ship?
      cardId: saf-equivalence
    - id: tonnage
      text: Knows that ISM, ISPS or SOLAS certificates apply from 500 GT
      citation: SOLAS; Yacht Code
      followUpText: What would differ on a yacht two hundred tons smaller?
      cardId: saf-five-hundred-step
  referenceAnswer: She complies with the Red Ensign Group Yacht Code Part A, which covers commercial yachts of 24 metres load line length and over, with no cargo and no more than 12 passengers. It is an equivalence to SOLAS, Load Line and STCW, giving the same safety in a way that suits yachts. Being over 500 GT she also holds SOLAS construction and equipment certificates and complies fully with ISM and ISPS.
- id: saf-oral-chapter-five
  title: Duties on a private yacht
  questionText: The owner of a private yacht tells you that SOLAS does not apply to him. Is he right, and what duties would you point to?
  markingPoints:
    - id: scope
      text: Says that Chapter V applies even to private yachts
      citation: SOLAS V/1; SOLAS V/34
      followUpText: Is any part of the convention wider than the rest?
      cardId: saf-chapter-five-scope
    - id: plan
      text: Names the duty to plan the voyage
      citation: SOLAS V/1; SOLAS V/34
      followUpText: What must be done before leaving?
      cardId: saf-chapter-five-scope
    - id: assist
      text: Names the duty to assist people in distress
      citation: SOLAS V/33
      isCritical: true
      followUpText: What might he owe to other people at sea?
      cardId: saf-duty-to-assist
    - id: danger
      text: Names the duty to report dangers
      citation: SOLAS V/31
      followUpText: You nearly hit a drifting hulk. Does anything follow?
      cardId: saf-danger-message-duty
  unsafeActions:
    - id: ignores-distress
      text: Says that a private yacht may ignore a distress call
      consequence: People die who could have been reached, and the Master breaks the law.
      citation: SOLAS V/33
  referenceAnswer: Only partly. Most chapters leave out pleasure yachts, but Chapter V applies to all ships on all voyages. We must plan the voyage, report dangers to navigation, assist people in distress, keep the life-saving signals table to hand and not misuse distress signals. The COLREGs and MARPOL apply as well.
