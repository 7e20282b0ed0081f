- id: saf-oral-tank-entry
  title: Entering a tank
  isSittingOnly: true
  questionText: A grey water tank has to be entered for inspection, and you are in charge. Talk me through it.
  markingPoints:
    - id: isolate
      text: Assesses the risks and isolates the tank
      citation: COSWP
      followUpText: What stops someone's shower draining in on them?
      cardId: saf-entry-preparation
    - id: ventilate
      text: Ventilates before and throughout the entry
      citation: COSWP
      isCritical: true
      followUpText: The lid is off. What next?
      cardId: saf-entry-preparation
    - id: test
      text: Tests the atmosphere from outside at several levels
      citation: COSWP
      isCritical: true
      followUpText: How do you know that the air is fit to breathe?
      cardId: saf-atmosphere-testing
    - id: limits
      text: Gives acceptable readings, including 20.9% oxygen
      citation: MSC.581(110)
      followUpText: What numbers do you want to see?
      cardId: saf-entry-oxygen
    - id: permit
      text: Issues a permit with rescue equipment ready
      citation: COSWP
      followUpText: What must be in place before you say go?
      cardId: saf-entry-preparation
    - id: attendant
      text: Posts an attendant in contact with those inside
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
      text: Does not enter, and stops others entering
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
      text: Suspects the atmosphere and ventilates the space
      citation: COSWP
      followUpText: Why might he have collapsed, and can you help from outside?
      cardId: saf-oxygen-depletion
    - id: apparatus
      text: Has a trained team enter in breathing apparatus with back-up
      citation: COSWP
      isCritical: true
      followUpText: Who does go in, and with what?
      cardId: saf-enclosed-rescue
    - id: aftercare
      text: Gives first aid and calls for medical help
      citation: COSWP
      followUpText: He is out on deck, not responding.
      cardId: saf-enclosed-rescue
  unsafeActions:
    - id: enters-unprotected
      text: Enters without breathing apparatus, or wearing an escape set
      consequence: You collapse beside him and nobody knows that either of you is there.
      citation: COSWP
  referenceAnswer: I do not go in. I raise the alarm, tell the bridge and stay at the entrance to keep others out. I assume that the air is bad, get a fan blowing in and have the windlass isolated. The rescue team enters in breathing apparatus with harnesses, lifelines and a back-up. They give him air and we hoist him out, start resuscitation with oxygen if needed, and call for medical help.
