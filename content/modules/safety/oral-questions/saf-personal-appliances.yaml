- id: saf-oral-lifebuoys
  title: Lifebuoys and their fittings
  figure: diagram:saf-lifebuoy-fittings
  questionText: Look at these three lifebuoys. Tell me what each is fitted with, and what you would check on your monthly round.
  markingPoints:
    - id: light
      text: Identifies the self-igniting light
      citation: LSA Code
      followUpText: What is on the left-hand one?
      cardId: saf-lifebuoy-signals
    - id: smoke
      text: Identifies the smoke signal
      citation: LSA Code
      followUpText: Tell me more about the middle one.
      cardId: saf-lifebuoy-signals
    - id: line
      text: Identifies the buoyant lifeline
      citation: SOLAS III/7
      followUpText: And the one on the right?
      cardId: saf-lifebuoy-line
    - id: marking
      text: Checks the name and port of registry
      citation: SOLAS III/7
      followUpText: What should you be able to read on it?
      cardId: saf-lifebuoy-marking
    - id: ready
      text: Checks that each is free for instant use, and not lashed
      citation: SOLAS III/20
      followUpText: It is complete and in its bracket. What could still make it useless?
      cardId: saf-appliance-inspection
    - id: dates
      text: Checks that the lights and smoke signals are in date
      citation: SOLAS III/20
      followUpText: The fittings look perfect. How do you know that they would work?
      cardId: saf-appliance-inspection
  unsafeActions:
    - id: lashes-buoys
      text: Lashes lifebuoys into their brackets
      consequence: The buoy cannot be thrown before the casualty is far astern.
      citation: SOLAS III/7
  referenceAnswer: A has a self-igniting light, good for two hours. B is the man overboard buoy, with a light and fifteen minutes of orange smoke, released from near the bridge. C has a buoyant line of at least thirty metres. I check the body, grab line and reflective tape, the name and port of registry, the lights and expiry dates, and that each is in its place and not lashed. Then I record it.
- id: saf-oral-lifejackets-and-suits
  title: Lifejackets and immersion suits
  isSittingOnly: true
  questionText: A family with young children joins for a cruise in Norway. What do you check about the lifejackets and immersion suits?
  markingPoints:
    - id: sizes
      text: Has a correctly sized lifejacket for everyone, including each child
      citation: Yacht Code
      isCritical: true
      followUpText: What do you need to know about these guests beforehand?
      cardId: saf-lifejacket-numbers
    - id: fittings
      text: Checks the lifejackets' fittings, such as light, whistle or reflective tape
      citation: LSA Code
      followUpText: Pick one jacket up. What should be on it?
      cardId: saf-lifejacket-fittings
    - id: service
      text: Checks that inflatables are serviceable, such as by service date or gas cylinder
      citation: LSA Code
      followUpText: Some are the gas type. Anything more?
      cardId: saf-inflatable-lifejacket
    - id: suits
      text: Knows whether the suits need a lifejacket over them
      citation: LSA Code; Standard practice
      followUpText: Is the suit enough by itself?
      cardId: saf-immersion-suit-use
    - id: donning
      text: Makes sure that people can put the suits on quickly, such as by practice
      citation: LSA Code
      followUpText: How do you know that they could use the suits in time?
      cardId: saf-immersion-suit-donning
  unsafeActions:
    - id: adult-jacket-for-child
      text: Relies on adult lifejackets for small children
      consequence: The child slips out of the jacket in the water.
      citation: Yacht Code
  referenceAnswer: I get everyone's size and make sure that each person, including each child, has an approved lifejacket that fits, with spares. Each needs its light in date, a whistle and reflective tape. Inflatables must be in service with tight, unused cylinders. I check that there are suits to fit, with sound seams and free zips, and whether a lifejacket goes over them. We practise so that a suit goes on within two minutes.
