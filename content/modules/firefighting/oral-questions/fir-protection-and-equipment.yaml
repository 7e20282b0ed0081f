- id: fir-oral-main-pump-lost
  title: No water on the fire main
  isSittingOnly: true
  questionText: There is a fire in the engine room. The yacht has blacked out and your hose team has no water. What do you do to get water and hold the fire?
  markingPoints:
    - id: pump
      text: Starts the emergency fire pump
      citation: SOLAS II-2/10
      isCritical: true
      followUpText: Where else can water come from?
      cardId: fir-emergency-pump
    - id: isolate
      text: Shuts the isolating valve to the engine room's fire main
      citation: SOLAS II-2/10
      followUpText: That is running, but the pressure is poor.
      cardId: fir-emergency-pump
    - id: fuel
      text: Trips the fuel valves from outside
      citation: SOLAS II-2/5
      isCritical: true
      followUpText: What is feeding the fire?
      cardId: fir-remote-stops
    - id: seal
      text: Seals the engine room by closing its openings
      citation: SOLAS II-2/9
      isCritical: true
      followUpText: Smoke is pouring from the vents.
      cardId: fir-doors-and-dampers
    - id: boundaries
      text: Cools the boundaries
      citation: Standard practice
      followUpText: You now have water. Where do you use it?
      cardId: fir-boundary-cooling
  unsafeActions:
    - id: enters-dry
      text: Sends the team into the engine room without water
      consequence: They have no protection from the heat and may be trapped.
      citation: Standard practice
  referenceAnswer: I keep the team out and tell the Master. We start the emergency fire pump and shut the isolating valve so that damaged engine room pipes do not drain the main. From outside we trip the fuel valves and confirm that fans are stopped and all dampers and doors shut. With water restored I cool the boundaries, and we count heads ready for the fixed system.
- id: fir-oral-team-low-on-air
  title: A team running out of air
  questionText: You are the entry controller at an accommodation fire. One of the two people inside reports that his whistle is sounding, and then the radio goes quiet. What do you do?
  markingPoints:
    - id: withdraw
      text: Orders both wearers out together
      citation: Standard practice
      isCritical: true
      followUpText: His partner has plenty of air. What do you want them to do?
      cardId: fir-air-duration
    - id: report
      text: Tells the officer in charge at once
      citation: Standard practice
      followUpText: Who needs to hear about this?
      cardId: fir-entry-control
    - id: backup
      text: Sends in the standby team in breathing apparatus
      citation: Standard practice
      isCritical: true
      followUpText: There is still no answer.
      cardId: fir-entry-control
    - id: checks
      text: Records the standby team's entry, such as names and air pressures
      citation: Standard practice
      followUpText: What do you need from anyone before they pass you?
      cardId: fir-entry-control
    - id: stay
      text: Stays at the entry point
      citation: Standard practice
      followUpText: The standby team has gone in. Where are you?
      cardId: fir-entry-control
  unsafeActions:
    - id: escape-set-rescue
      text: Goes in, or sends someone in, wearing an escape set or no apparatus
      consequence: There is another casualty and nobody knows who is inside.
      citation: FSS Code
  referenceAnswer: I order both out together, by radio and the agreed evacuation signal, and tell the officer in charge. With no reply I treat it as an emergency. The standby pair, with sets checked and their names, pressures and time recorded, follow the hose in with water to protect them. I stay at the board, ask for first aid and fresh cylinders, and count everyone out.
