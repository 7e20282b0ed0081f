- id: ten-oral-guest-briefing
  title: Briefing the guests
  questionText: Ten charter guests have just arrived, including two small children. When do you brief them, and what do you cover?
  markingPoints:
    - id: timing
      text: Briefs them before or immediately on departure
      citation: SOLAS III/19
      followUpText: They would like to do it tomorrow. Can they?
      cardId: ten-briefing-time
    - id: alarm
      text: Explains the general alarm
      citation: SOLAS III/19
      isCritical: true
      followUpText: How will they know that there is an emergency?
      cardId: ten-briefing-content
    - id: escape
      text: Shows them the way to the muster station
      isCritical: true
      citation: SOLAS III/19
      followUpText: Where do they go then?
      cardId: ten-briefing-content
    - id: lifejackets
      text: Demonstrates lifejackets
      citation: SOLAS III/19
      isCritical: true
      followUpText: What equipment must they be able to use?
      cardId: ten-briefing-content
    - id: overboard
      text: Covers finding a fire or seeing someone fall overboard
      citation: SOLAS III/19
      followUpText: What if a guest is the first to see an accident?
      cardId: ten-briefing-content
    - id: children
      text: Makes an arrangement for the children, such as supervision or lifejackets of their size
      citation: Standard practice
      followUpText: What is different for the two little ones?
      cardId: ten-children
  unsafeActions:
    - id: no-briefing
      text: Sails overnight without briefing the guests
      consequence: In a fire they do not know the alarm or the way out.
      citation: SOLAS III/19
  referenceAnswer: I brief them before we sail. I explain the general alarm, and show them the muster station and two ways out of their cabins. I demonstrate the lifejackets and fit the children with their own sizes. I tell them what to do for fire or a person overboard, where not to go, and never to swim without asking. We agree who is watching the children. I check that they have understood, and log it.
- id: ten-oral-extra-guests
  title: Pressure from the charterer
  questionText: You have twelve guests. The charterer brings two friends aboard and tells you to get under way for a short cruise. The Master is below. What do you do?
  markingPoints:
    - id: limit
      text: Does not sail with more than twelve passengers
      citation: Yacht Code
      isCritical: true
      followUpText: It is only for an hour. Do you go?
      cardId: ten-passenger-limit
    - id: definition
      text: Knows that non-paying day visitors count as passengers
      citation: SOLAS I/2
      followUpText: He says that they are only visitors. Is he right?
      cardId: ten-passenger-definition
    - id: master
      text: Calls the Master
      citation: SOLAS V/34-1
      followUpText: He is getting angry. Who deals with it?
      cardId: ten-master-discretion
    - id: alternative
      text: Offers an alternative
      citation: Standard practice
      followUpText: How do you leave him with something?
      cardId: ten-refusing
  unsafeActions:
    - id: false-crew
      text: Lists the friends as crew and sails
      consequence: The yacht is outside her certificate, and the Master can be prosecuted.
      citation: Yacht Code
  referenceAnswer: That would be fourteen passengers, and we are certified for twelve. I explain politely that we cannot sail, and call the Master. It makes no difference that they are not paying or staying, and they cannot be signed on as crew. I offer an alternative, such as two of the party staying ashore. The charterer cannot overrule the Master on this, and I record what happened.
  isSittingOnly: true
