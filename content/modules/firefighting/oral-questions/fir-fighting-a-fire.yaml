- id: fir-oral-cabin-fire-at-night
  title: Cabin fire at night
  questionText: You have the watch at two in the morning with guests aboard. The panel shows a guest cabin, and your look-out reports thick smoke round its door. What do you do?
  markingPoints:
    - id: alarm
      text: Sounds the fire or general alarm
      citation: Bridge Procedures Guide
      isCritical: true
      followUpText: Everyone else is asleep.
      cardId: fir-bridge-fire-actions
    - id: contain
      text: Contains the fire, by stopping ventilation or keeping doors shut
      citation: Bridge Procedures Guide
      isCritical: true
      followUpText: How do you stop it spreading from where you stand?
      cardId: fir-bridge-fire-actions
    - id: count
      text: Accounts for everyone by a muster or head count
      citation: Standard practice
      isCritical: true
      followUpText: How do you know whether the cabin is empty?
      cardId: fir-fire-muster
    - id: navigate
      text: Slows or turns the yacht so that the smoke blows clear
      citation: Bridge Procedures Guide
      followUpText: What do you do with the yacht herself?
      cardId: fir-wind-and-fire
    - id: message
      text: Prepares or sends a distress or urgency message
      citation: Bridge Procedures Guide
      followUpText: Does anyone ashore know?
      cardId: fir-bridge-fire-actions
    - id: team
      text: Has the fire party enter only in breathing apparatus
      citation: Standard practice
      followUpText: Who deals with the cabin, and how?
      cardId: fir-entry-control
  unsafeActions:
    - id: opens-door
      text: Sends the look-out into the smoke without breathing apparatus
      consequence: The look-out is overcome and the fire spreads into the corridor.
      citation: Standard practice
    - id: leaves-bridge
      text: Leaves the bridge unattended to fight the fire
      consequence: Nobody is navigating or coordinating the response.
      citation: STCW A-VIII/2
  referenceAnswer: I sound the alarm, announce the location and call the Master. The door stays shut. I stop the ventilation, close fire doors and start the fire pump. I check traffic, slow down and turn to take the smoke clear. Everyone is mustered and counted, and I have the position and Mayday ready for the Master. A pair in breathing apparatus with a charged hose search and attack under entry control, while others check the six boundaries. I keep a timed record.
- id: fir-oral-engine-room-fire
  title: Engine room fire
  isSittingOnly: true
  questionText: The alarm has sounded for a fuel fire in the engine room, and it is too big for extinguishers. The Master sends you to prepare the carbon dioxide. Take me through it.
  markingPoints:
    - id: count
      text: Confirms that everyone is out of the space
      citation: FSS Code
      isCritical: true
      followUpText: What must you be certain of above all?
      cardId: fir-before-gas-release
    - id: stop
      text: Shuts down what feeds the fire, such as fuel and fans
      citation: FSS Code
      isCritical: true
      followUpText: What is still running in there?
      cardId: fir-before-gas-release
    - id: seal
      text: Seals the space by closing its openings
      citation: FSS Code
      isCritical: true
      followUpText: What would make the gas fail?
      cardId: fir-before-gas-release
    - id: order
      text: Releases on the Master's order
      citation: FSS Code
      followUpText: Whose decision is it?
      cardId: fir-before-gas-release
    - id: cool
      text: Cools or monitors the boundaries
      citation: Standard practice
      followUpText: The gas has gone in. What do your crew do now?
      cardId: fir-boundary-cooling
    - id: wait
      text: Keeps the space shut until it has cooled
      citation: Standard practice
      followUpText: After half an hour the engineer wants to have a look.
      cardId: fir-re-entry
  unsafeActions:
    - id: no-head-count
      text: Releases the gas without accounting for everyone
      consequence: Anyone still inside is killed.
      citation: FSS Code
    - id: opens-early
      text: Opens the space soon after release
      consequence: Air reaches hot fuel and the fire restarts with no gas left.
      citation: Standard practice
  referenceAnswer: We evacuate the engine room and confirm by head count that everyone is out. We stop engines, fans and fuel pumps, trip the quick-closing valves and close every door and damper. On the Master's order I operate both controls and confirm the discharge. With the emergency pump we cool the boundaries and log temperatures, while the bridge sends the Mayday. The space stays shut for hours, until cool. Re-entry is in breathing apparatus with a charged hose.
- id: fir-oral-battery-fire-in-port
  title: Battery fire alongside
  questionText: You are duty officer in a marina. A toy battery on charge in the garage is hissing and pouring out white vapour, and now it bursts into flames. What do you do?
  markingPoints:
    - id: alarm
      text: Raises the alarm to get people clear
      citation: Standard practice
      isCritical: true
      followUpText: There are guests and contractors aboard.
      cardId: fir-fire-muster
    - id: brigade
      text: Calls the shore fire brigade
      citation: Standard practice
      isCritical: true
      followUpText: What help is there in a marina?
      cardId: fir-fire-in-port
    - id: isolate
      text: Cuts the charging supply
      citation: MGN 681
      followUpText: Is anything still feeding it?
      cardId: fir-battery-fire
    - id: cool
      text: Cools with fixed spray or large amounts of water
      citation: MGN 681
      followUpText: What will actually work on this fire?
      cardId: fir-battery-fire
    - id: apparatus
      text: Lets nobody approach without breathing apparatus
      citation: MGN 681
      isCritical: true
      followUpText: What do you make of that white cloud?
      cardId: fir-battery-fire
    - id: reignition
      text: Keeps watch for reignition
      citation: MGN 681
      followUpText: The flames have died down.
      cardId: fir-battery-fire
  unsafeActions:
    - id: carries-battery
      text: Picks up the burning battery or enters the vapour unprotected
      consequence: You breathe toxic gas and may be caught by a jet of flame or an explosion.
      citation: MGN 681
  referenceAnswer: I raise the alarm, get everyone out of the garage and close it. I call the brigade, the port and the Master, send guests and contractors ashore and count them. We cut the charging supply from outside and start the fixed water spray. Nobody goes near without breathing apparatus. We cool the boundaries, warn the neighbours and watch stability. I give the brigade the fire plan and tell them about the batteries and petrol. Afterwards we keep cooling and watch for reignition.
