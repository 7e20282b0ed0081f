- id: sta-oral-bilge-alarm
  title: Flooding at night
  questionText: You are on watch at two in the morning. A bilge alarm sounds, and your lookout reports water rising quickly in the forward guest cabins. What are your actions?
  markingPoints:
    - id: alarm
      text: Sounds the general alarm
      citation: Standard practice
      isCritical: true
      followUpText: Everyone else is asleep. What about them?
      cardId: sta-flooding-actions
    - id: master
      text: Calls the Master
      citation: STCW A-VIII/2
      isCritical: true
      followUpText: Who needs to hear from you directly?
      cardId: sta-flooding-actions
    - id: doors
      text: Closes the watertight doors
      citation: Standard practice
      isCritical: true
      followUpText: How do you stop it spreading?
      cardId: sta-flooding-actions
    - id: pump
      text: Starts the bilge pumps
      citation: Standard practice
      followUpText: What do you want from the engineer?
      cardId: sta-flooding-actions
    - id: source
      text: Has the leak stopped or slowed at its source
      citation: Standard practice
      followUpText: The level is still rising. What else can be done?
      cardId: sta-stop-leak
    - id: call
      text: Prepares an urgency or distress call
      citation: Standard practice
      followUpText: Who outside the yacht should know?
      cardId: sta-flooding-actions
  unsafeActions:
    - id: leave-bridge
      text: Leaves the bridge unattended to investigate
      consequence: Nobody raises the alarm or keeps a lookout while the flood spreads.
      citation: Standard practice
  referenceAnswer: I sound the general alarm and call the Master. I close the watertight doors, and everyone is mustered and counted. I slow down, note the position and stay on the bridge. The engineer starts the pumps and isolates power there. The party finds the source and shuts valves or plugs it. We sound all round, record the levels against time and check the damage information. I prepare a distress or urgency call and the liferafts.
- id: sta-oral-heavy-weather
  title: Preparing for a gale
  questionText: A gale is forecast for tonight and you cannot reach shelter. It will come from astern. How do you prepare the yacht, and what will you watch for once it arrives?
  markingPoints:
    - id: stability
      text: Improves stability, for example by draining the pool or reducing slack tanks
      citation: Standard practice
      followUpText: What can you do for her stability?
      cardId: sta-weather-preparation
    - id: close
      text: Has the hull and deck openings closed
      citation: Standard practice
      isCritical: true
      followUpText: How do you keep the sea out?
      cardId: sta-weather-preparation
    - id: secure
      text: Secures loose gear, such as the tenders
      citation: Standard practice
      followUpText: What could move?
      cardId: sta-weather-preparation
    - id: people
      text: Keeps people off the open decks
      citation: Standard practice
      followUpText: What about the people on board?
      cardId: sta-weather-preparation
    - id: broach
      text: Recognises the risk of broaching in a following sea
      citation: MSC.1/Circ.1228
      isCritical: true
      followUpText: What is the particular danger with the sea astern?
      cardId: sta-broaching
    - id: slow
      text: Reduces speed to stop her surfing
      citation: MSC.1/Circ.1228
      isCritical: true
      followUpText: She starts to run down the face of the waves. What now?
      cardId: sta-broaching
  unsafeActions:
    - id: outrun
      text: Speeds up to surf with the seas
      consequence: She can broach and be rolled on to her side.
      citation: Standard practice
  referenceAnswer: I tell the Master and all departments. We drain the pool, reduce slack tanks and pump bilges. We shut all openings, fit deadlights and shutters and clear the freeing ports. Tenders, anchors and the interior are secured, and the decks are closed. With the sea astern I watch for surfing, broaching and pooping, so I steer by hand and keep well below the wave speed. If the roll builds I alter course.
  isSittingOnly: true
- id: sta-oral-dock-stability
  title: Stability in dry dock
  questionText: Why is stability a concern when you dry dock, and how should the yacht be prepared for it?
  markingPoints:
    - id: loss
      text: Says the upthrust reduces GM
      citation: Stability theory
      isCritical: true
      followUpText: What do the blocks do to her as the water falls?
      cardId: sta-docking-gm
    - id: period
      text: Identifies the critical period from first touch to landing overall
      citation: Stability theory
      followUpText: When is she most at risk?
      cardId: sta-docking-condition
    - id: upright
      text: Enters upright, with no list
      citation: Stability theory
      followUpText: How should she be floating as she enters?
      cardId: sta-docking-condition
    - id: trim
      text: Enters with only a small trim
      citation: Stability theory
      followUpText: What about her draughts forward and aft?
      cardId: sta-docking-condition
    - id: margin
      text: Ensures an adequate GM beforehand, for example by removing free surface
      citation: Stability theory
      followUpText: What would you want done with the tanks?
      cardId: sta-docking-condition
  referenceAnswer: When the keel touches, the upthrust acts like weight removed from the keel, so GM falls. The critical period lasts from the stern touching until she sits along her length, because the side supports cannot hold her until then. She should enter upright, with a small trim as agreed with the yard, a good GM and as little free surface as possible.
