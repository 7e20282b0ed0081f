- id: shp-oral-board-pilot
  title: Boarding a pilot
  questionText: You are to board a pilot by ladder tonight. How do you prepare, and what do you do during the transfer?
  markingPoints:
    - id: lee
      text: Rigs the ladder on the lee side
      citation: SOLAS V/23
      followUpText: How do you decide where it goes?
      cardId: shp-ladder-position
    - id: inspect
      text: Inspects the ladder before use
      citation: IMO A.1045(27)
      followUpText: How do you know that the ladder is fit to use?
      cardId: shp-ladder-steps
    - id: secure
      text: Secures the side ropes to strong points
      citation: SOLAS V/23
      isCritical: true
      followUpText: What exactly is holding it?
      cardId: shp-ladder-securing
    - id: lifebuoy
      text: Has a lifebuoy with a light ready
      citation: SOLAS V/23
      isCritical: true
      followUpText: What if he falls?
      cardId: shp-ladder-equipment
    - id: officer
      text: Has an officer attend at the ladder
      citation: SOLAS V/23
      followUpText: Who is at the ladder?
      cardId: shp-ladder-officer
    - id: radio
      text: Keeps in contact with the bridge from the ladder
      citation: SOLAS V/23
      followUpText: How does the Master know what is happening?
      cardId: shp-ladder-officer
  unsafeActions:
    - id: rail
      text: Secures the ladder to the guardrail or by a step
      consequence: It can give way and drop the pilot between the two hulls.
      citation: SOLAS V/23
  referenceAnswer: I confirm the side, height and speed with the pilot station, and the bridge makes a lee. I inspect the ladder and rig it amidships, flat against the side and clear of discharges, secured by its side ropes to deck strong points. I have it lit, with a lifebuoy and light, a heaving line and manropes if he wants them. I attend as the officer, in radio contact with the bridge, with my crew in lifejackets. I report pilot on board and boat clear, and have him escorted to the bridge.
- id: shp-oral-emergency-tow
  title: Rigging an emergency tow
  questionText: You have lost both engines in open water, and another vessel has agreed to tow you. How do you rig and look after the tow?
  markingPoints:
    - id: bridle
      text: Uses a bridle or proven strong points
      citation: Standard practice
      followUpText: Where do you make it fast?
      cardId: shp-tow-bridle
    - id: chafe
      text: Protects the line from chafe
      citation: Standard practice
      followUpText: What is most likely to part it over several hours?
      cardId: shp-tow-bridle
    - id: length
      text: Uses a long tow, or adjusts it to keep the vessels in step
      citation: Standard practice
      followUpText: There is a swell running. How do you stop it snatching?
      cardId: shp-tow-length
    - id: clear
      text: Keeps crew clear of the line under load
      citation: COSWP
      isCritical: true
      followUpText: Where are your crew as the weight comes on?
      cardId: shp-tug-fast
    - id: release
      text: Has a way to release the tow quickly
      citation: Standard practice
      followUpText: What if you need to be free of it?
      cardId: shp-tow-bridle
  unsafeActions:
    - id: stand-over
      text: Posts crew beside the loaded towline
      consequence: A parting line or fitting can kill them.
      citation: Standard practice
  referenceAnswer: I follow our emergency towing procedure and agree the radio channel and signals. We pass a light line, then a messenger and the towline. I use a bridle to two strong points, with chafe protection and a means of release. The tow is long enough to stay in the water and keep us in step. The strain is taken up slowly with the foredeck cleared. We watch the line from a safe place and show the lights and shapes of a vessel being towed.
  isSittingOnly: true
