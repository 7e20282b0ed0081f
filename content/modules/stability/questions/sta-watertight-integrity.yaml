- id: sta-q-bow-damage-boundary
  type: mcq
  figure: diagram:sta-bulkhead-letters
  stem: Which of these is the collision bulkhead?
  options:
    - Bulkhead D
    - Bulkhead A
    - Bulkhead B
    - Bulkhead C
  answers:
    - Bulkhead D
  explanation: The collision bulkhead is the first one abaft the stem, placed to hold the sea when the bow is crushed. A is at the other end and closes off the steering space.
  cardId: sta-collision-bulkhead
  citation: Yacht Code
- id: sta-q-must-be-watertight
  type: mcq
  stem: Which of these must be watertight, and not just weathertight?
  options:
    - A door in the engine room bulkhead
    - The saloon door to the open aft deck
    - A ventilator cover on the foredeck
    - The wheelhouse door to the bridge wing
  answers:
    - A door in the engine room bulkhead
  explanation: A subdivision door may have a flooded compartment pressing on either side. The others only have to keep out spray and passing seas.
  cardId: sta-watertight
  citation: Yacht Code
- id: sta-q-closing-door
  type: mcq
  stem: You are carrying a box when the powered watertight door ahead sounds its alarm and starts to close. What do you do?
  options:
    - Stand clear and let it close
    - Step through quickly while there is room
    - Put the box in the gap to hold it open
    - Push against its edge to stop it moving
  answers:
    - Stand clear and let it close
  explanation: The door will not stop for you or the box, and can crush you. If you must pass afterwards, open it fully with the lever and have someone else handle the load.
  cardId: sta-powered-door
  citation: COSWP
- id: sta-q-green-light
  type: mcq
  stem: The bridge panel shows the garage door shut, but the bosun says that one locking pin has not gone home. What do you do?
  options:
    - Treat the door as unsecured and tell the Master
    - Trust the panel, as it is the approved system
    - Sail, and have it checked on the first rounds
    - Log the defect and sail at a reduced speed
  answers:
    - Treat the door as unsecured and tell the Master
  explanation: A direct sighting outranks a sensor. A partly locked door can be forced open by the sea, so it is put right before you sail, whatever the speed.
  cardId: sta-shell-doors
  citation: Standard practice
- id: sta-q-refit-cable
  type: mcq
  stem: After a refit you find a new cable led through an open hole, high in a watertight bulkhead. What is needed?
  options:
    - Report it and have an approved sealing gland fitted
    - Nothing, as the hole is above the waterline
    - Fill the hole with household expanding foam
    - Note it for the next five-yearly survey
  answers:
    - Report it and have an approved sealing gland fitted
  explanation: The bulkhead must be tight right up to the bulkhead deck, since she sinks deeper and trims when flooded. Foam will not hold a head of water.
  cardId: sta-penetrations
  citation: Yacht Code
- id: sta-q-blocked-ports
  type: mcq
  stem: Paddleboards are lashed across the freeing ports on the aft deck. What is the main danger at sea?
  options:
    - A shipped sea stays on deck and reduces her GM
    - Rainwater backs up and stains the teak
    - The boards add windage and make her heel
    - The tanks below can no longer breathe
  answers:
    - A shipped sea stays on deck and reduces her GM
  explanation: Tonnes of trapped water raise G and add a free surface as wide as the deck. Tanks breathe through air pipes, not freeing ports.
  cardId: sta-freeing-ports
  citation: Load Line Convention
- id: sta-q-salt-in-fuel
  type: mcq
  stem: After a night of seas on deck, the engineer finds salt water in a fuel tank. Which fitting do you suspect first?
  options:
    - The tank's air pipe head
    - The nearest freeing port flap
    - The engine cooling seacock
    - A cabin portlight's deadlight
  answers:
    - The tank's air pipe head
  explanation: The air pipe leads straight from the deck to the tank, and a stuck float lets each sea in. The other fittings have no connection with the tank.
  cardId: sta-air-pipes
  citation: Load Line Convention
- id: sta-q-chalk-gap
  type: mcq
  stem: After a chalk test, 10 cm of a hatch's rubber seal has no chalk on it. What does this mean?
  options:
    - The seal is not touching there
    - The seal is tightest at that point
    - The clips there have been overtightened
    - The seal there needs a coat of paint
  answers:
    - The seal is not touching there
  explanation: Chalk transfers wherever the metal edge presses on the rubber. A clean length is a gap, so adjust the hatch or renew the seal. Paint hardens rubber and makes it worse.
  cardId: sta-chalk-test
  citation: Standard practice
- id: sta-q-remote-mode-risk
  type: mcq
  stem: Why is the watertight door master switch not left at "doors closed" in normal service?
  options:
    - A door shuts on anyone who lets go of its lever
    - The doors cannot then be opened from below at all
    - The bridge indicators stop showing door positions
    - The hand pumps are disconnected in that setting
  answers:
    - A door shuts on anyone who lets go of its lever
  explanation: In that mode a door can still be opened locally, so nobody is trapped, but it closes again by itself. That is the crushing risk.
  cardId: sta-door-mode
  citation: SOLAS II-1
- id: sta-q-weathertight-submerged
  type: tf
  stem: A weathertight door is designed to hold back the sea while it stays under water.
  answers:
    - "false"
  explanation: It is designed for spray and passing waves. Only a watertight closure is built to hold a steady head of water.
  cardId: sta-weathertight
  citation: Yacht Code
- id: sta-q-unused-seacock
  type: tf
  stem: A seacock that is normally left open should still be shut and reopened regularly.
  answers:
    - "true"
  explanation: An unused valve seizes with growth and corrosion. You need it to move at once on the day that its pipe fails.
  cardId: sta-seacocks
  citation: Standard practice
- id: sta-q-anchor-wash
  type: tf
  stem: An open beach club door can cause serious flooding while the yacht is at anchor.
  answers:
    - "true"
  explanation: Its sill is close to the water, so swell or ferry wash can roll straight in. The watchkeeper monitors the conditions and has it shut in good time.
  cardId: sta-shell-doors
  citation: Standard practice
- id: sta-q-closing-devices
  type: match
  stem: Match each opening to what protects it.
  pairs:
    - left: Portlight
      right: Deadlight
    - left: Large window
      right: Storm shutter
    - left: Sea inlet
      right: Seacock
    - left: Tank air pipe
      right: Float valve
  explanation: Each kind of opening has its own closure. Deadlights and shutters back up glass, a seacock shuts a pipe at the hull and a float shuts an air pipe by itself.
  cardId: sta-deadlight
  citation: Yacht Code
- id: sta-q-deck-fittings
  type: match
  stem: Match each fitting to its job.
  pairs:
    - left: Freeing port
      right: Dumps a shipped sea
    - left: Scupper
      right: Drains rainwater
    - left: Coaming
      right: Raises an opening above the deck
    - left: Gland
      right: Seals round a cable
  explanation: Freeing ports and scuppers both drain the deck, but only the ports are big enough for a sea. Coamings and glands keep water from passing further.
  cardId: sta-freeing-ports
  citation: Load Line Convention
- id: sta-q-deck-water-weight
  type: blank
  stem: Sea water lies 0.2 m deep on a deck 10 m by 5 m. To the nearest tonne, it weighs ____ tonnes.
  answers:
    - 10
    - ten
    - 10.25
    - 10 t
    - 10 tonnes
    - 10.3
  explanation: The volume is 10 × 5 × 0.2 = 10 m³, which weighs 10.25 tonnes. Water only ankle deep can outweigh your tenders.
  cardId: sta-freeing-ports
  citation: Load Line Convention
- id: sta-q-either-direction
  type: blank
  stem: A closure that holds a head of water from either side is described as ____.
  answers:
    - watertight
    - water tight
    - water-tight
  explanation: Either direction is the test. A weathertight closure only has to keep the sea from coming in from outside.
  cardId: sta-watertight
  citation: Yacht Code
