- id: ism-oral-stranger-at-gangway
  title: A stranger at the gangway
  questionText: You are on gangway duty at security level one. A man arrives with a toolbag and says that the engineer sent for him. What do you do?
  referenceAnswer: I keep him on the quay and check his photo identification. I confirm by radio that he is expected, without leaving the gangway. I search his bag as the plan requires, log him in, give him a pass and have him escorted, then sign him out later. If anything is wrong or he refuses, he does not board and I call the ship security officer.
  markingPoints:
    - id: identity
      text: Checks photo identification
      citation: ISPS Code
      isCritical: true
      followUpText: How do you know who he is?
      cardId: ism-gangway-routine
    - id: confirm
      text: Confirms that he is expected
      citation: ISPS Code
      followUpText: Do you take his word about the engineer?
      cardId: ism-gangway-routine
    - id: search
      text: Searches the bag as the plan requires
      citation: ISPS Code
      followUpText: What about the thing he is carrying?
      cardId: ism-gangway-routine
    - id: log
      text: Enters him in the visitors' log
      citation: ISPS Code
      followUpText: He checks out. How will anyone know later that he was aboard?
      cardId: ism-gangway-routine
    - id: escort
      text: Has him escorted on board
      citation: ISPS Code
      followUpText: He says that he knows the way to the engine room.
      cardId: ism-gangway-routine
    - id: refuse
      text: Refuses him entry if in doubt
      citation: ISPS Code
      followUpText: He becomes angry and will not cooperate. What then?
      cardId: ism-gangway-routine
  unsafeActions:
    - id: wave-aboard
      text: Lets him aboard unchecked
      consequence: An unknown person gains access to the guests and the machinery.
      citation: ISPS Code
- id: ism-oral-port-at-level-two
  title: A port at level two
  questionText: Your next port has gone to security level two. Explain the levels, who decides them, and what this means for your yacht.
  referenceAnswer: Level one is normal, two is heightened and three is exceptional, when an incident is probable or imminent. Governments set them. We must go to level two before entering, using the measures in our ship security plan, such as fewer access points and more patrols and searches. The ship security officer contacts the port facility security officer, and completes a Declaration of Security if one is required.
  isSittingOnly: true
  markingPoints:
    - id: levels
      text: Describes the three levels
      citation: ISPS Code
      followUpText: What does each number mean?
      cardId: ism-security-levels
    - id: government
      text: Says that governments set them
      citation: ISPS Code
      followUpText: Whose decision is it?
      cardId: ism-security-levels
    - id: match
      text: Raises the yacht to level 2 before entry
      citation: SOLAS XI-2/4
      isCritical: true
      followUpText: You are at level one now. What happens as you approach?
      cardId: ism-match-port-level
    - id: plan
      text: Takes the extra measures from the ship security plan
      citation: ISPS Code
      followUpText: How do you know what to do differently?
      cardId: ism-security-plan
    - id: liaison
      text: Has the SSO liaise with the port facility
      citation: ISPS Code
      followUpText: Who talks to the shore about it?
      cardId: ism-security-officers
