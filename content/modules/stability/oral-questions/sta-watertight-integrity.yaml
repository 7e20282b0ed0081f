- id: sta-oral-secure-for-sea
  title: Closing up for sea
  questionText: What is the difference between watertight and weathertight, and how do you make sure that your yacht is properly closed up before sailing?
  markingPoints:
    - id: watertight
      text: Defines watertight as holding water from either side
      citation: Yacht Code
      followUpText: What must a bulkhead door be able to do?
      cardId: sta-watertight
    - id: weathertight
      text: Defines weathertight as keeping the sea out from outside
      citation: Yacht Code
      followUpText: And a door on to the open deck?
      cardId: sta-weathertight
    - id: sight
      text: Has shell doors and other openings physically checked shut
      citation: Standard practice
      isCritical: true
      followUpText: The panel is all green. Are you satisfied?
      cardId: sta-shell-doors
    - id: ports
      text: Checks that freeing ports are clear
      citation: Load Line Convention
      followUpText: Is there anything that must be left open?
      cardId: sta-freeing-ports
    - id: log
      text: Logs the checks
      citation: Standard practice
      followUpText: How could you show later that it was done?
      cardId: sta-shell-doors
  unsafeActions:
    - id: open-door
      text: Sails with a shell door open or not locked
      consequence: The sea can flood a large, low space and capsize her within minutes.
      citation: Yacht Code
  referenceAnswer: Watertight stops water in either direction under a head of pressure. Weathertight stops it entering in any sea condition. I use the checklist and have shell doors, hatches, portlights, deadlights and watertight doors shut and physically sighted. I compare that with the bridge indicators, check that freeing ports are clear and test the bilge alarms. Then I report to the Master and log it.
- id: sta-oral-door-briefing
  title: Powered watertight doors
  questionText: A new stewardess has joined. What do you teach her about the powered watertight doors?
  markingPoints:
    - id: purpose
      text: Says that the doors are kept shut at sea
      citation: Yacht Code
      followUpText: How should she leave them?
      cardId: sta-watertight
    - id: fully-open
      text: Passes through only when the door is fully open
      citation: COSWP
      isCritical: true
      followUpText: It is half open and she is in a hurry. What should she do?
      cardId: sta-powered-door
    - id: load
      text: Gets a second person when carrying a load
      citation: COSWP
      followUpText: She has her arms full of laundry. What then?
      cardId: sta-powered-door
    - id: remote
      text: Warns that the doors can be closed from the bridge
      citation: SOLAS II-1
      followUpText: She hears an alarm at the door. What is happening?
      cardId: sta-door-mode
  unsafeActions:
    - id: dash
      text: Allows passing through a closing door
      consequence: The door does not stop and can crush her to death.
      citation: Yacht Code
  referenceAnswer: They keep a flood in one compartment, so they are kept shut at sea and never wedged. She opens a door fully, holds the levers on both sides and only then steps through. She never passes a moving door, and gets help if she is carrying anything. The bridge can close them, with an alarm sounding, and a door will then shut again as soon as she lets go. I show her the hand pump and watch her practise.
  isSittingOnly: true
