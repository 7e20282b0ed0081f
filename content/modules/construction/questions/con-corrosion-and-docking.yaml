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
  explanation: Two different metals touching in salt water form a cell, and the less noble one wastes. Aluminium is less noble than stainless steel, so the plate pits and turns to white powder while the bolt is protected. Neither metal rusts like mild steel, but that does not make them safe together.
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
  explanation: Galvanic corrosion needs different metals, electrical contact and an electrolyte, and removing any one stops it. A plastic sleeve and washers break the contact between bolt and plate. Bronze sounds like a good marine metal, but it is also far more noble than aluminium, so the plate would still waste.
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
  explanation: An anode protects by wasting in place of the other metal, and it can do so only through clean electrical contact. New-looking anodes beside pitted propellers have not been in the circuit, perhaps because they were fitted over paint. Lasting well is a sign of failure here, and not of good quality.
  cardId: con-anodes
  citation: Standard practice
- id: con-q-rapid-wasting
  type: mcq
  stem: New anodes have almost gone after three weeks in a marina. What should you suspect?
  options:
    - An electrical leak
    - Poor anode contact
    - Crevice corrosion
    - Paint on the anodes
  answers:
    - An electrical leak
  explanation: Ordinary galvanic action wastes anodes over many months. To lose them in weeks, something must be driving a current through them, such as faulty wiring on your yacht or a neighbour's. Find it quickly, because fittings go next. Paint would have the opposite effect and stop them wasting at all.
  cardId: con-stray-current
  citation: Standard practice
- id: con-q-earth-wire
  type: mcq
  stem: A contractor offers to stop your anode loss by cutting the earth wire in the shore cable. What is your answer?
  options:
    - Refuse, and ask about an isolation transformer
    - Agree, provided that the cable is kept dry
    - Agree, provided that the hull anodes stay bonded
    - Refuse, and have the anodes painted over instead
  answers:
    - Refuse, and ask about an isolation transformer
  explanation: 'The earth wire does connect your hull to the quay and your neighbours, so cutting it would slow the wasting. But it is there to save lives: without it, a fault could make the hull live, however dry the cable is. An isolation transformer breaks the galvanic path and keeps people protected.'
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
  explanation: The surface must be at least 3°C above the dew point, so you need 15 + 3 = 18°C. At 16°C the steel is above the dew point, but by only one degree. That close, a film of moisture can form that you cannot see, and the primer will not stick.
  cardId: con-coatings
  citation: Standard practice
- id: con-q-weld-bulkhead
  type: mcq
  stem: A yard welder is to work on a bulkhead with a guest cabin behind it. Besides the permit, what is essential?
  options:
    - Clearing and watching the cabin side too
    - Shutting the cabin door to keep smoke out
    - Relying on the cabin's detector to give warning
    - Keeping the fire watch to the welder's side only
  answers:
    - Clearing and watching the cabin side too
  explanation: Heat passes straight through the plate and can light the linings on the far side, where the welder cannot see. Hot work therefore needs both sides cleared and watched, with checks afterwards. Shutting the cabin door may keep smoke out, but it would also hide a fire starting inside.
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
  explanation: The blocks hold her upright, so the uneven weight shows nothing until she lifts. She would then lurch over and could slide off them, before you had any chance to correct the list afloat. Tell the Master and dockmaster, and restore or recalculate her condition before flooding begins.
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
  explanation: Critical equipment is anything whose sudden failure could create a hazard. The emergency fire pump may be your only water in an engine room fire, and because it normally stands idle it needs regular testing. Guests would notice the air conditioning first, but losing it is only a discomfort.
  cardId: con-critical-equipment
  citation: ISM Code
- id: con-q-paint-anodes
  type: tf
  stem: Anodes should be given a coat of antifouling to make them last longer.
  answers:
    - "false"
  explanation: An anode protects the hull by wasting away, and for that it needs bare contact with the water. Painted, it would indeed last longer, but only because it had stopped working, and the propellers or plating would corrode instead. Leave anodes bare and renew them when about half has gone.
  cardId: con-anodes
  citation: Standard practice
- id: con-q-stainless-crevice
  type: tf
  stem: Stainless steel can corrode badly under a wet washer while its exposed surface stays bright.
  answers:
    - "true"
  explanation: Stainless steel is protected by a thin surface film that needs oxygen. Still water trapped under a washer soon loses its oxygen, so the metal corrodes there while the exposed part stays bright. This is crevice corrosion. A brown stain may be the only warning, so do not trust the shine.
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
  explanation: Identify the material first. Glass fibre blisters by osmosis, and brass turns pink when it loses its zinc. The other two can both appear at a stainless fitting. White powder is the aluminium beside it wasting galvanically, while a brown weep is the stainless steel itself corroding in a crevice.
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
  explanation: The less noble metal is always the anode, so the zinc wastes and the bronze, as the cathode, is protected. The circuit needs two paths between them. The bolt gives the metal-to-metal connection, and the sea water is the electrolyte, the liquid that carries the current back.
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
  explanation: Out of the water her whole weight rests on a few blocks, so they must bear under strong structure. The docking plan shows those places, and the fins, transducers and drain plugs to avoid. The general arrangement is no substitute, as it shows only the layout of decks and compartments.
  cardId: con-docking-plan
  citation: Standard practice
- id: con-q-anode-kind
  type: blank
  stem: A zinc block that is meant to waste away in place of the hull is called a ____ anode.
  answers:
    - sacrificial
    - galvanic
  explanation: Zinc is less noble than steel or bronze, so in sea water it corrodes first and is sacrificed to protect them. That is why it must be renewed regularly. An impressed current system does the same job differently, using a controlled electrical supply and permanent anodes.
  cardId: con-anodes
  citation: Standard practice
- id: con-q-blister-name
  type: blank
  stem: Blistering of a glass fibre hull, caused by water passing through the gelcoat, is called ____.
  answers:
    - osmosis
    - osmotic blistering
    - hydrolysis
  explanation: 'In osmosis, water passes slowly through the gelcoat and reacts with chemicals left in the laminate, raising blisters that smell of vinegar. The hull must be peeled, washed and dried before recoating, or the problem is sealed in. Delamination is different: the layers separate, often after a blow.'
  cardId: con-osmosis
  citation: Standard practice
