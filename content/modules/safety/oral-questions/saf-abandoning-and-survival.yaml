- id: saf-oral-prepare-to-abandon
  title: Preparing to abandon
  questionText: The flooding cannot be controlled and the Master tells you to prepare to abandon ship. You have about twenty minutes. What do you do?
  markingPoints:
    - id: distress
      text: Makes sure that a distress alert or Mayday is sent
      citation: Standard practice
      isCritical: true
      followUpText: Who knows that you are sinking?
      cardId: saf-before-abandoning
    - id: count
      text: Accounts for everyone by a muster or head count
      citation: Standard practice
      isCritical: true
      followUpText: How do you know that nobody is left below?
      cardId: saf-before-abandoning
    - id: dress
      text: Has everyone dressed for survival, such as in immersion suits and lifejackets
      citation: Standard practice
      followUpText: The guests are in evening dress.
      cardId: saf-before-abandoning
    - id: equipment
      text: Takes a means of being found, such as the EPIRB or SART
      citation: Standard practice
      followUpText: What goes with you?
      cardId: saf-what-to-take
    - id: order
      text: Leaves only on the Master's order
      citation: Standard practice
      followUpText: Everything is ready. When do you go?
      cardId: saf-abandon-order
    - id: dry
      text: Boards dry if possible
      citation: Standard practice
      followUpText: How do the guests get into the raft?
      cardId: saf-board-dry
  unsafeActions:
    - id: leaves-early
      text: Abandons without the Master's order or a head count
      consequence: People are left aboard, or exposed in rafts without need.
      citation: Standard practice
  referenceAnswer: I make sure that the distress alert and Mayday have gone, with position and numbers. We muster and count everyone. All dress warmly, with suits and lifejackets, take seasickness tablets and drink water. We collect the EPIRB, SARTs, radios, flares, grab bags and extra water, and prepare the rafts with painters secured. On the Master's spoken order we board, dry if possible, and count again.
- id: saf-oral-in-the-raft
  title: In charge of the raft
  questionText: You are the senior person in a liferaft with ten survivors, still alongside the sinking yacht. What do you do now, and over the next day?
  markingPoints:
    - id: cut
      text: Cuts the painter
      citation: Standard practice
      isCritical: true
      followUpText: The yacht is starting to roll towards you.
      cardId: saf-raft-first-actions
    - id: stream
      text: Streams the sea anchor
      citation: Standard practice
      followUpText: The wind is blowing you away fast.
      cardId: saf-sea-anchor-purpose
    - id: protect
      text: Protects survivors from cold, such as by closing the entrances or bailing
      citation: Standard practice
      followUpText: Everyone is wet and cold.
      cardId: saf-raft-first-actions
    - id: epirb
      text: Activates a locating beacon, the EPIRB or SART
      citation: IAMSAR Volume III
      isCritical: true
      followUpText: How will anyone find you?
      cardId: saf-raft-location
    - id: look-out
      text: Posts a look-out
      citation: IAMSAR Volume III
      followUpText: How would you know if a ship passed?
      cardId: saf-raft-location
    - id: water
      text: Rations the drinking water
      citation: Standard practice
      followUpText: A guest asks for a drink after two hours.
      cardId: saf-water-ration
  unsafeActions:
    - id: sea-water
      text: Allows survivors to drink sea water
      consequence: They dehydrate faster and may become delirious.
      citation: Standard practice
  referenceAnswer: With everyone aboard I cut the painter, paddle clear and pick up any swimmers. I stream the sea anchor, close the entrances, bail and check for leaks. We count heads, give first aid and seasickness tablets and join the other rafts. The EPIRB goes on and stays on, the SART is mounted high and I set a look-out rota. I control the flares. Fit adults get no water for 24 hours, then half a litre a day.
