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
  explanation: The filling limit is 90% of 10,000 litres, which is 9,000. The tank already holds 3,500, so there is room for 5,500 litres, and 5,500 divided by 250 gives 22 minutes. The answer 26 minutes fills it to the very top, leaving no room for the fuel to expand.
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
  explanation: 'Bilge water may be discharged only when three conditions are all met: the yacht is en route, it passes through approved equipment, and it holds no more than 15 parts per million (ppm) of oil. A reading of 5 ppm passes that last test, but a yacht at anchor is not en route.'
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
  explanation: The Mediterranean is an oil special area, where a yacht of 400 GT or more may discharge only through equipment with a working alarm and automatic stop. An engineer watching the meter cannot legally replace that stop. Keep the water in the tank, and enter the failure in the Oil Record Book.
  cardId: pol-special-area-oil
  citation: MARPOL Annex I
- id: pol-hose-bursts
  type: mcq
  stem: The fuel hose splits on deck during bunkering. What is your first action?
  options:
    - Signal the supplier to stop pumping
    - Fetch the pads from the spill kit
    - Telephone the harbour authority
    - Go below to tell the engineer
  answers:
    - Signal the supplier to stop pumping
  explanation: Stop the source first, because nothing else helps while fuel is still flowing. At 300 litres a minute, ten seconds puts 50 litres on deck. Fetching pads feels useful, but the spill would grow faster than you could soak it up. Once the pump stops, raise the alarm, contain the fuel and report.
  cardId: pol-spill-actions
  citation: MARPOL Annex I; SOPEP
- id: pol-sheen-and-soap
  type: mcq
  stem: A little diesel has reached the water, and a deckhand fetches washing-up liquid. What do you tell him?
  options:
    - Put it away, use absorbent pads and report the spill
    - Use it sparingly, then enter the spill in the log
    - Use it only if the label says biodegradable
    - Put it away, and break up the sheen with the deck hose
  answers:
    - Put it away, use absorbent pads and report the spill
  explanation: Detergent hides a sheen by sinking the oil into the water, where it does more harm and can no longer be recovered. That is true even if it is biodegradable or used sparingly. Absorbent pads really remove the diesel, and the port must be told about even a small spill.
  cardId: pol-no-detergent
  citation: Standard practice
- id: pol-rain-while-bunkering
  type: mcq
  stem: Heavy rain is filling the plugged deck during bunkering. What do you do?
  options:
    - Check that it is clean, drain it and replug
    - Take the plugs out until the shower has passed
    - Leave it, as water will dilute any spilt fuel
    - Leave one scupper open on the low side
  answers:
    - Check that it is clean, drain it and replug
  explanation: The plugs are there to keep a spill on deck, but a deck full of rain would float any fuel over the edge. So check that the water is clean, let it off while you watch and replug at once. Leaving the plugs out for the whole shower gives any leak a direct path overboard.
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
  explanation: Part I of the Oil Record Book covers machinery space operations involving petroleum, such as bunkering and disposing of sludge or bilge water. Landing sludge is therefore entered, and the receipt kept. Frying oil is called oil, but it is garbage and belongs in the Garbage Record Book.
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
  explanation: Overflows usually happen at the end, so ask the supplier to slow down for topping off and take frequent soundings. That leaves time to stop at the limit. The high-level alarm is only a backup, and at full rate it may come too late. Shutting a valve against the pump can burst the hose.
  cardId: pol-bunker-watch
  citation: Standard practice
- id: pol-driver-no-english
  type: mcq
  stem: The fuel truck driver speaks little English and is keen to start. What must be settled before he does?
  options:
    - A stop signal that you both understand
    - The signatures on the delivery note
    - The receipt for the Oil Record Book
    - His phone number, in case of a leak
  answers:
    - A stop signal that you both understand
  explanation: The driver controls the pump, so if anything goes wrong you depend on him stopping it instantly. Agree an emergency stop signal that needs no shared language, and test it before fuel flows. The delivery note is signed afterwards, and a phone call is far too slow to stop a spill.
  cardId: pol-bunker-agreement
  citation: Standard practice
- id: pol-bilge-twelve-miles
  type: tf
  stem: MARPOL requires a yacht to be 12 miles from land before discharging bilge water through her separator.
  answers: [ 'false' ]
  explanation: MARPOL sets no distance from land for this discharge. Its conditions are that the yacht is en route and the water passes through approved equipment with no more than 15 parts per million of oil. Twelve miles belongs to the sewage and garbage rules, although local law or your company may add a distance.
  cardId: pol-bilge-conditions
  citation: MARPOL Annex I
- id: pol-sludge-never-at-sea
  type: tf
  stem: Sludge may not be discharged into the sea, even in mid-ocean.
  answers: [ 'true' ]
  explanation: Sludge is the concentrated oily residue, including the oil that the separator has removed from the bilge water. Only the cleaned water may go overboard, and no distance or speed makes sludge lawful. It is kept in its tank, landed against a receipt and entered in the Oil Record Book.
  cardId: pol-sludge
  citation: MARPOL Annex I
- id: pol-master-signs-pages
  type: tf
  stem: The Master signs each completed page of the Oil Record Book.
  answers: [ 'true' ]
  explanation: The book carries two kinds of signature. The officer in charge signs each entry, to confirm that the operation took place as written. The Master then signs each completed page, taking responsibility for the record as a whole. An engineer's signature alone is therefore not enough on a full page.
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
  explanation: Three of these are barriers, one behind another. The drip tray catches a leak where it starts, scupper plugs keep on deck what the tray misses, and the boom holds oil that has reached the water. The three-way valve is part of the separator, and sends water back when it is too oily.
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
  explanation: 'Agree the stop signal before any fuel flows, since you may need it in the first seconds. You pump slowly twice, for different reasons: at the start to find leaks, and when topping off to avoid an overflow. Afterwards the hose is still full, so drain it before you disconnect.'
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
  explanation: The limit is 15 parts per million, which is only 15 millilitres of oil in a cubic metre and leaves no visible sheen. It must be met without dilution. The figure is the same in a special area; what changes there is that the equipment also needs an alarm and an automatic stop.
  cardId: pol-bilge-conditions
  citation: MARPOL Annex I
- id: pol-oil-book-years
  type: blank
  stem: An Oil Record Book must be kept for ____ years after its last entry.
  answers:
    - "3"
    - three
    - 3 years
  explanation: The Oil Record Book stays on board for three years after its last entry, so that an inspector can trace the yacht's fuel, sludge and bilge water and compare them with the deck log. Do not confuse it with the Garbage Record Book, which is kept for only two.
  cardId: pol-oil-book-retention
  citation: MARPOL Annex I
