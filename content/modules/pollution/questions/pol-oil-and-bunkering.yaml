- id: pol-time-to-limit
  type: mcq
  figure: diagram:pol-tank-level
  stem: Fuel is pumped into this tank at 250 litres a minute. When will it reach the filling limit?
  options:
    - After 22 minutes
    - After 26 minutes
    - After 36 minutes
    - After 14 minutes
  answers:
    - After 22 minutes
  explanation: The limit is 9,000 litres, so there is room for 5,500, and 5,500 ÷ 250 = 22. Twenty-six minutes would fill it to the top with no room to expand.
  cardId: pol-bunker-quantity
  citation: Standard practice
- id: pol-separator-at-anchor
  type: mcq
  stem: At anchor, the engineer asks to run the separator overboard. It is reading 5 ppm. What do you say?
  options:
    - No, since we are not en route
    - Yes, since it is under 15 ppm
    - Yes, if we are 3 miles from land
    - No, since the limit here is zero
  answers:
    - No, since we are not en route
  explanation: A low reading meets only one condition. The yacht must also be under way on passage.
  cardId: pol-bilge-conditions
  citation: MARPOL Annex I
- id: pol-med-failed-stop
  type: mcq
  stem: On a 700 GT yacht in the Mediterranean, the separator's automatic stop has failed. What happens to the bilge water?
  options:
    - It stays on board until the fault is repaired
    - It may go out if an engineer watches the meter
    - It may go out beyond 12 miles from land
    - It may go out if mixed with clean sea water
  answers:
    - It stays on board until the fault is repaired
  explanation: In a special area the alarm and automatic stop are conditions of any discharge. Record the failure. Dilution is never allowed.
  cardId: pol-special-area-oil
  citation: MARPOL Annex I
- id: pol-hose-bursts
  type: mcq
  stem: The fuel hose splits on deck during bunkering. What is your first action?
  options:
    - Signal the supplier to stop pumping
    - Fetch the pads from the spill kit
    - Telephone the harbour authority
    - Rig a hose to wash down the deck
  answers:
    - Signal the supplier to stop pumping
  explanation: Every second of pumping adds to the spill, so stop the source first. Containing and reporting follow at once. Washing down would put the oil in the harbour.
  cardId: pol-spill-actions
  citation: MARPOL Annex I; SOPEP
- id: pol-sheen-and-soap
  type: mcq
  stem: A little diesel has reached the water, and a deckhand fetches washing-up liquid. What do you tell him?
  options:
    - Put it away, use absorbent pads and report the spill
    - Use it sparingly, then enter the spill in the log
    - Use it only if the label says biodegradable
    - Put it away and let the sheen evaporate unreported
  answers:
    - Put it away, use absorbent pads and report the spill
  explanation: Detergent drives oil into the water, where it does more harm and cannot be recovered. Even a small spill is recovered and reported.
  cardId: pol-no-detergent
  citation: Standard practice
- id: pol-rain-while-bunkering
  type: mcq
  stem: Heavy rain is filling the plugged deck during bunkering. What do you do?
  options:
    - Check that it is clean, drain it and replug
    - Take the plugs out until the shower has passed
    - Leave it, as water will dilute any spilt fuel
    - Increase the pumping rate to finish sooner
  answers:
    - Check that it is clean, drain it and replug
  explanation: A flooded deck would float any spill over the edge, but open scuppers would let it straight out. Drain clean water under supervision and put the plugs back.
  cardId: pol-bunker-deck
  citation: Standard practice
- id: pol-needs-oil-entry
  type: mcq
  stem: Which of these goes in Oil Record Book Part I?
  options:
    - Landing sludge to a road tanker
    - Landing used galley frying oil
    - Pumping out the black water tank
    - Topping up an air-conditioning gas
  answers:
    - Landing sludge to a road tanker
  explanation: Sludge disposal is a machinery space operation. Cooking oil is garbage and goes in the Garbage Record Book.
  cardId: pol-oil-book-entries
  citation: MARPOL Annex I
- id: pol-nearing-full
  type: mcq
  stem: The last tank is approaching its filling limit. What should happen?
  options:
    - The rate is reduced and the level watched closely
    - The valve is shut against the running pump
    - The rate is held until the high-level alarm sounds
    - Filling continues until fuel shows at the vent
  answers:
    - The rate is reduced and the level watched closely
  explanation: Topping off slowly leaves time to stop. Shutting a valve against the pump can burst the hose, and the alarm is only a backup.
  cardId: pol-bunker-watch
  citation: Standard practice
- id: pol-driver-no-english
  type: mcq
  stem: The fuel truck driver speaks little English and is keen to start. What must be settled before he does?
  options:
    - A stop signal that you both understand
    - The wording of the delivery note
    - Who will sign the Oil Record Book
    - Where the fuel sample will be stored
  answers:
    - A stop signal that you both understand
  explanation: If you cannot stop his pump instantly, you cannot control a spill. The paperwork can be completed afterwards.
  cardId: pol-bunker-agreement
  citation: Standard practice
- id: pol-bilge-twelve-miles
  type: tf
  stem: MARPOL requires a yacht to be 12 miles from land before discharging bilge water through her separator.
  answers: ['false']
  explanation: The conditions are en route, approved equipment and 15 ppm. Twelve miles belongs to the sewage and garbage rules, though local law or your company may add a distance.
  cardId: pol-bilge-conditions
  citation: MARPOL Annex I
- id: pol-sludge-never-at-sea
  type: tf
  stem: Sludge may not be discharged into the sea, even in mid-ocean.
  answers: ['true']
  explanation: It is concentrated oil residue. It stays in its tank until it is landed, or is burnt in an approved incinerator.
  cardId: pol-sludge
  citation: MARPOL Annex I
- id: pol-master-signs-pages
  type: tf
  stem: The Master signs each completed page of the Oil Record Book.
  answers: ['true']
  explanation: The officer in charge signs for each operation, and the Master signs the page when it is full.
  cardId: pol-oil-book-signing
  citation: MARPOL Annex I
- id: pol-match-oil-equipment
  type: match
  stem: Match each item to its job.
  pairs:
    - left: Scupper plug
      right: Keeps a spill on deck
    - left: Drip tray
      right: Catches leaks at the connection
    - left: Floating boom
      right: Holds oil on the water
    - left: Three-way valve
      right: Returns oily water to the tank
  explanation: Tray, plugs and boom are three barriers, one behind another. The three-way valve belongs to the separator.
  cardId: pol-bunker-deck
  citation: Standard practice
- id: pol-match-bunker-stages
  type: match
  stem: Match each task to its stage in bunkering.
  pairs:
    - left: Agree the stop signal
      right: Before pumping
    - left: Check for leaks at a low rate
      right: Starting
    - left: Slow down and sound often
      right: Topping off
    - left: Drain and cap the hose
      right: After pumping
  explanation: The riskiest moments are the start, when a bad joint shows, and the end, when a tank can overflow or a full hose be dropped.
  cardId: pol-bunker-watch
  citation: Standard practice
- id: pol-ppm-limit
  type: blank
  stem: Discharged bilge water may contain no more than ____ parts per million of oil.
  answers:
    - "15"
    - fifteen
    - 15 ppm
    - 15ppm
  explanation: The limit is the same inside and outside special areas, and must be met without dilution.
  cardId: pol-bilge-conditions
  citation: MARPOL Annex I
- id: pol-oil-book-years
  type: blank
  stem: An Oil Record Book must be kept for ____ years after its last entry.
  answers:
    - "3"
    - three
    - 3 years
  explanation: The period is three years for oil. The Garbage Record Book is kept for two.
  cardId: pol-oil-book-retention
  citation: MARPOL Annex I
