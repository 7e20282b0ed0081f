- id: saf-oral-work-aloft
  title: Sending someone aloft
  isSittingOnly: true
  questionText: A masthead light has failed and you need to send a deckhand up the mast in port. How do you organise it?
  markingPoints:
    - id: assess
      text: Carries out a risk assessment
      citation: COSWP
      followUpText: Where does your planning start?
      cardId: saf-risk-meaning
    - id: permit
      text: Uses a permit to work
      citation: COSWP
      followUpText: What authorises the job?
      cardId: saf-permit-validity
    - id: isolate
      text: Isolates the equipment on the mast, such as radars and transmitters
      citation: COSWP
      isCritical: true
      followUpText: What up there could hurt someone who never slips?
      cardId: saf-aloft-isolations
    - id: harness
      text: Uses a safety harness that is clipped on
      citation: COSWP
      isCritical: true
      followUpText: What happens if a foot slips?
      cardId: saf-overside-precautions
    - id: brief
      text: Gives a toolbox talk
      citation: COSWP
      followUpText: How does the team know the plan?
      cardId: saf-toolbox-talk
    - id: rescue
      text: Has a rescue plan
      citation: COSWP
      followUpText: The deckhand faints at the top.
      cardId: saf-overside-precautions
  unsafeActions:
    - id: live-radar
      text: Sends someone aloft with radars live or without fall protection
      consequence: The deckhand is struck by a scanner or falls to the deck.
      citation: COSWP
  referenceAnswer: I assess the risks, including wind and wash, and follow COSWP. Radars, transmitters, the whistle and the light's circuit are isolated and tagged. I inspect the harness, lines and anchor points and issue a permit. We hold a toolbox talk and agree the rescue plan. A trained deckhand climbs, always clipped on, with tools tied, an attendant watching and the deck below clear. Afterwards I restore the isolations and close the permit.
- id: saf-oral-work-overside
  title: Working overside
  questionText: The bosun wants to put a deckhand over the side to polish the hull. What do you require before you agree?
  markingPoints:
    - id: permit
      text: Requires a permit to work
      citation: COSWP
      followUpText: What authorises the job?
      cardId: saf-permit-validity
    - id: stopped
      text: Requires the yacht not to be under way
      citation: COSWP
      followUpText: What must the yacht herself be doing?
      cardId: saf-overside-precautions
    - id: isolate
      text: Has thrusters, propellers or discharges isolated
      citation: COSWP
      followUpText: What does the engineer need to do for you?
      cardId: saf-overside-precautions
    - id: line
      text: Requires a safety harness or separate safety line
      citation: COSWP
      isCritical: true
      followUpText: Suppose that the chair's rope parts.
      cardId: saf-overside-precautions
    - id: lifejacket
      text: Requires a lifejacket
      citation: COSWP
      followUpText: And if they do end up in the water?
      cardId: saf-overside-precautions
    - id: attendant
      text: Posts an attendant on deck
      citation: COSWP
      isCritical: true
      followUpText: Who would know that they had fallen?
      cardId: saf-overside-precautions
  unsafeActions:
    - id: under-way
      text: Allows routine overside work under way or unattended
      consequence: A fall goes unseen or carries the deckhand into the propellers.
      citation: COSWP
  referenceAnswer: I first ask whether it can be done from a float or the quay. If not, I need a risk assessment, a permit and a toolbox talk. The yacht is not under way, and thrusters, propellers and discharges are isolated. The deckhand wears a lifejacket and a harness with a separate safety line, all inspected. An attendant stays with a radio, lifebuoy and line, and we have a rescue plan. I stop if the weather or wash changes.
- id: saf-oral-hot-work
  title: A welder comes aboard
  questionText: A shore contractor arrives to weld a bracket in the lazarette. You are the duty officer. What do you do?
  markingPoints:
    - id: permit
      text: Requires a hot work permit
      citation: COSWP
      isCritical: true
      followUpText: He says that it will only take five minutes.
      cardId: saf-permit-validity
    - id: clear
      text: Clears the site of anything that can burn
      citation: COSWP
      isCritical: true
      followUpText: What do you look for when you inspect the site?
      cardId: saf-hot-work-precautions
    - id: far-side
      text: Checks the other side of the bulkhead or deck
      citation: COSWP
      followUpText: The lazarette itself is now bare. Are you satisfied?
      cardId: saf-hot-work-precautions
    - id: watch
      text: Posts a fire watch
      citation: COSWP
      followUpText: He cannot see much through his mask. Does that matter?
      cardId: saf-hot-work-precautions
    - id: after
      text: Keeps checking the area after the work
      citation: COSWP
      followUpText: He has packed up and gone. Is that the end?
      cardId: saf-hot-work-precautions
    - id: detectors
      text: Restores any isolated fire detectors
      citation: COSWP
      followUpText: He asked you to stop the alarms going off. What follows from that?
      cardId: saf-hot-work-precautions
  unsafeActions:
    - id: weld-near-fuel
      text: Allows welding near petrol or without checking the far side
      consequence: Vapour explodes, or a hidden fire starts in the next space.
      citation: COSWP
  referenceAnswer: He does not start without the port's permission, a risk assessment and a hot work permit. I inspect the site and adjoining spaces, remove petrol and other combustibles, ventilate and test for vapour. I brief him and post a fire watch with extinguishers, covering both sides. Afterwards we keep checking the area, restore the detectors and close the permit.
