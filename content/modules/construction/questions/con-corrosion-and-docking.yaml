- id: con-q-joint-result
  type: mcq
  figure: diagram:con-metal-joint
  stem: What will you find at this joint after a season?
  options:
    - White powder and pitting in the plate
    - A wasted bolt in an undamaged plate
    - Equal wasting of the bolt and the plate
    - No change, as neither metal can rust
  answers:
    - White powder and pitting in the plate
  explanation: Aluminium is less noble than stainless steel, so it becomes the anode and corrodes to a white powder. The bolt is protected.
  cardId: con-galvanic
  citation: Standard practice
- id: con-q-joint-remedy
  type: mcq
  figure: diagram:con-metal-joint
  stem: What is the best way to prevent corrosion at this joint?
  options:
    - Fit a plastic sleeve and washers
    - Change to a bronze bolt and nut
    - Add a copper washer under the head
    - Tighten it for better metal contact
  answers:
    - Fit a plastic sleeve and washers
  explanation: Insulation breaks the electrical connection that the cell needs. Bronze and copper are also far more noble than aluminium, and would attack it.
  cardId: con-cell-needs
  citation: Standard practice
- id: con-q-perfect-anodes
  type: mcq
  stem: After 18 months afloat the shaft anodes look new, but the propellers are pitted. What is the likely reason?
  options:
    - The anodes have poor electrical contact
    - The anodes are of especially good quality
    - Too many anodes were fitted to the shaft
    - The water was too salty for zinc to work
  answers:
    - The anodes have poor electrical contact
  explanation: A working anode wastes. These were not connected to the metal that they should protect, perhaps because they were fitted over paint.
  cardId: con-anodes
  citation: Standard practice
- id: con-q-rapid-wasting
  type: mcq
  stem: New anodes have almost gone after three weeks in a marina. What should you suspect?
  options:
    - An electrical leak
    - Osmosis
    - Crevice corrosion
    - Paint on the anodes
  answers:
    - An electrical leak
  explanation: Such speed needs a driven current, from your wiring or a neighbour's. Paint would have stopped the anodes from wasting at all.
  cardId: con-stray-current
  citation: Standard practice
- id: con-q-earth-wire
  type: mcq
  stem: A contractor offers to stop your anode loss by cutting the earth wire in the shore cable. What is your answer?
  options:
    - Refuse, and ask about an isolation transformer
    - Agree, provided that the cable is kept dry
    - Agree, but only while no guests are on board
    - Refuse, and have the anodes painted over instead
  answers:
    - Refuse, and ask about an isolation transformer
  explanation: Without the earth, a fault could make the hull and the water round it live. A transformer breaks the galvanic path and keeps the protection.
  cardId: con-shore-earth
  citation: Standard practice
- id: con-q-paint-or-wait
  type: mcq
  stem: The dew point is 15°C and the steel deck is at 16°C. It looks dry. Should you prime it?
  options:
    - No, wait until the steel is at least 18°C
    - Yes, because it is above the dew point
    - Yes, if you thin the primer a little first
    - No, wait until the steel cools below 15°C
  answers:
    - No, wait until the steel is at least 18°C
  explanation: You need a margin of 3°C. So close to the dew point, moisture can form unseen and be trapped under the paint.
  cardId: con-coatings
  citation: Standard practice
- id: con-q-weld-bulkhead
  type: mcq
  stem: A yard welder is to work on a bulkhead with a guest cabin behind it. Besides the permit, what is essential?
  options:
    - Clearing and watching the cabin side too
    - Shutting the cabin door to keep smoke out
    - Covering the cabin's detector and leaving it
    - Finishing just before the yard closes
  answers:
    - Clearing and watching the cabin side too
  explanation: Heat passes through the plate and lights linings on the far side, where the welder cannot see. Work that ends at closing time leaves nobody to find a smouldering fire.
  cardId: con-hot-work
  citation: COSWP
- id: con-q-moved-fuel
  type: mcq
  stem: Just before undocking, you learn that fuel was moved to one side while she was on the blocks. What do you do?
  options:
    - Have the flooding held until it is put right
    - Flood up, then correct any list once afloat
    - Double the mooring lines on the high side
    - Ask the yard to flood the dock more quickly
  answers:
    - Have the flooding held until it is put right
  explanation: She would take up the list suddenly as she lifts, and could slip off the blocks. Tell the Master and dockmaster, and restore or recalculate the condition first.
  cardId: con-undocking
  citation: Standard practice
- id: con-q-pick-critical
  type: mcq
  stem: Which of these should the maintenance system treat as critical equipment?
  options:
    - The emergency fire pump
    - The air conditioning chiller
    - The galley cold room
    - The fresh water softener
  answers:
    - The emergency fire pump
  explanation: Its failure when needed would endanger the yacht, and as a standby item it must be tested regularly. Losing the others is only an inconvenience.
  cardId: con-critical-equipment
  citation: ISM Code
- id: con-q-paint-anodes
  type: tf
  stem: Anodes should be given a coat of antifouling to make them last longer.
  answers:
    - "false"
  explanation: They would last because they had stopped working. An anode needs bare contact with the water.
  cardId: con-anodes
  citation: Standard practice
- id: con-q-stainless-crevice
  type: tf
  stem: Stainless steel can corrode badly under a wet washer while its exposed surface stays bright.
  answers:
    - "true"
  explanation: Its protective film needs oxygen, which still water in a crevice soon loses. A brown weep is the warning.
  cardId: con-crevice
  citation: Standard practice
- id: con-q-decay-signs
  type: match
  stem: Match each sign to its cause.
  pairs:
    - left: Blisters smelling of vinegar
      right: Osmosis
    - left: A pink, brittle valve
      right: Dezincification
    - left: White powder round a screw
      right: Galvanic corrosion
    - left: A brown weep from a rigging terminal
      right: Crevice corrosion
  explanation: "The material is the clue: glass fibre, brass, aluminium and stainless steel each fail in their own way."
  cardId: con-osmosis
  citation: Standard practice
- id: con-q-cell-parts
  type: match
  stem: A zinc block is bolted to a bronze strut afloat. Match each item to its part in the cell.
  pairs:
    - left: Zinc block
      right: Anode
    - left: Bronze strut
      right: Cathode
    - left: Sea water
      right: Electrolyte
    - left: Fixing bolt
      right: Electrical connection
  explanation: The zinc is less noble, so it wastes and the bronze is protected. The bolt and the water complete the circuit.
  cardId: con-cell-needs
  citation: Standard practice
- id: con-q-block-drawing
  type: blank
  stem: The drawing that tells the yard where to place the blocks is the ____ plan.
  answers:
    - docking
    - dry docking
    - drydocking
    - dry-docking
    - dock
    - blocking
  explanation: It puts the load under strong structure and keeps the blocks clear of fins, transducers and drain plugs.
  cardId: con-docking-plan
  citation: Standard practice
- id: con-q-anode-kind
  type: blank
  stem: A zinc block that is meant to waste away in place of the hull is called a ____ anode.
  answers:
    - sacrificial
    - galvanic
  explanation: It is less noble than the metals that it protects. An impressed current system uses permanent anodes instead.
  cardId: con-anodes
  citation: Standard practice
- id: con-q-blister-name
  type: blank
  stem: Blistering of a glass fibre hull, caused by water passing through the gelcoat, is called ____.
  answers:
    - osmosis
    - osmotic blistering
    - hydrolysis
  explanation: The water reacts with chemicals in the laminate and builds up pressure. The hull must be dried before it is recoated.
  cardId: con-osmosis
  citation: Standard practice
