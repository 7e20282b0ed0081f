- id: saf-oral-tank-entry
  title: Entering a tank
  isSittingOnly: true
  questionText: A grey water tank has to be entered for inspection, and you are in charge. Talk me through it.
  markingPoints:
    - id: isolate
      text: Isolates the tank's pipes and pumps
      citation: COSWP
      followUpText: What stops someone's shower draining in on them?
      cardId: saf-entry-preparation
    - id: ventilate
      text: Ventilates the tank
      citation: COSWP
      isCritical: true
      followUpText: The lid is off. What next?
      cardId: saf-entry-preparation
    - id: test
      text: Tests the atmosphere before entry
      citation: COSWP
      isCritical: true
      followUpText: How do you know that the air is fit to breathe?
      cardId: saf-atmosphere-testing
    - id: limits
      text: Requires an oxygen reading of 20.9%, or about 21%
      citation: MSC.581(110)
      followUpText: What numbers do you want to see?
      cardId: saf-entry-oxygen
    - id: permit
      text: Issues a permit to work
      citation: COSWP
      followUpText: What authorises the entry?
      cardId: saf-entry-preparation
    - id: attendant
      text: Posts an attendant at the entrance
      citation: COSWP
      isCritical: true
      followUpText: Who knows how they are getting on?
      cardId: saf-attendant-role
  unsafeActions:
    - id: untested-entry
      text: Allows entry without testing the atmosphere
      consequence: The person collapses from hydrogen sulphide or lack of oxygen.
      citation: COSWP
  referenceAnswer: If it cannot be done from outside, I assess the risks, then isolate, empty, flush and ventilate the tank. With the fan stopped I test top, middle and bottom with a calibrated meter. I need 20.9% oxygen, carbon dioxide below 0.5%, flammables below 1% of the lower limit and toxics below half the exposure limit. With rescue gear and team ready I issue the permit and brief everyone. The fan runs, entrants wear detectors and harnesses, and an attendant keeps contact. Afterwards I count out and close the permit.
- id: saf-oral-collapse-in-locker
  title: Collapse in the chain locker
  questionText: On your rounds you find the chain locker open and a deckhand lying still at the bottom, two metres down. What do you do?
  markingPoints:
    - id: stay-out
      text: Does not enter the locker unprotected
      citation: COSWP
      isCritical: true
      followUpText: He is your friend and you can almost reach him.
      cardId: saf-enclosed-rescue
    - id: alarm
      text: Raises the alarm
      citation: COSWP
      isCritical: true
      followUpText: You are on your own up there.
      cardId: saf-enclosed-rescue
    - id: ventilate
      text: Has the space ventilated
      citation: COSWP
      followUpText: Can you do anything for him from outside?
      cardId: saf-entry-preparation
    - id: apparatus
      text: Has rescuers enter only in breathing apparatus
      citation: COSWP
      isCritical: true
      followUpText: Who does go in, and with what?
      cardId: saf-enclosed-rescue
    - id: aftercare
      text: Gives first aid or resuscitation once he is out
      citation: COSWP
      followUpText: He is out on deck, not responding.
      cardId: saf-enclosed-rescue
    - id: medical
      text: Calls for outside medical help
      citation: COSWP
      followUpText: Your first aider is doing all that can be done on board. Is that enough?
      cardId: saf-enclosed-rescue
  unsafeActions:
    - id: enters-unprotected
      text: Enters without breathing apparatus, or wearing an escape set
      consequence: You collapse beside him and nobody knows that either of you is there.
      citation: COSWP
  referenceAnswer: I do not go in. I raise the alarm, tell the bridge and stay at the entrance to keep others out. I assume that the air is bad, get a fan blowing in and have the windlass isolated. The rescue team enters in breathing apparatus with harnesses, lifelines and a back-up. They give him air and we hoist him out, start resuscitation with oxygen if needed, and call for medical help.
