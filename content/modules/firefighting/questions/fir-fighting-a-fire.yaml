- id: fir-smoke-under-door
  type: mcq
  stem: On rounds you find smoke coming under a store door, and the handle is hot. What do you do first?
  options:
    - Raise the alarm and keep it shut
    - Open it a little to judge the fire
    - Open it and empty an extinguisher
    - Go and put on breathing apparatus
  answers:
    - Raise the alarm and keep it shut
  explanation: Smoke and a hot handle mean a well-developed fire that may be short of air. Opening the door even a little can cause a backdraught and fill the escape route with smoke. Raise the alarm, so that everyone is warned and a team comes with breathing apparatus and a charged hose.
  cardId: fir-hot-door
  citation: Standard practice
- id: fir-fire-on-aft-deck
  type: mcq
  stem: A tender is ablaze on the aft deck, with a fresh wind from astern. How do you handle the yacht?
  options:
    - Turn head to wind at slow speed
    - Hold your course and stop engines
    - Hold your course at slow speed
    - Turn head to wind at full speed
  answers:
    - Turn head to wind at slow speed
  explanation: Turn so that the wind carries flame and smoke off the yacht by the shortest path. For a fire aft, that means wind ahead, at slow speed so as not to fan it. Holding your course, even with the engines stopped, leaves the following wind driving the fire into the accommodation.
  cardId: fir-wind-and-fire
  citation: Bridge Procedures Guide
- id: fir-engineer-missing
  type: mcq
  stem: The engine room is sealed and the carbon dioxide is ready, but the second engineer has not been counted. What happens?
  options:
    - Release waits until the engineer is found
    - Release goes ahead once the alarm has sounded
    - Half the cylinders are released to slow the fire
    - Release goes ahead, and a search follows it
  answers:
    - Release waits until the engineer is found
  explanation: Carbon dioxide puts out a fire by displacing the air, so it kills anyone inside. It is released only after a complete head count and on the Master's order. Sounding the warning alarm is not enough, because the missing engineer may be lying injured and unable to leave.
  cardId: fir-before-gas-release
  citation: FSS Code
- id: fir-looks-out-after-gas
  type: mcq
  stem: Twenty minutes after gas release the smoke has stopped, but the bulkheads are still hot. What do you do?
  options:
    - Keep it sealed and go on cooling
    - Open one door to confirm that it is out
    - Run the fans to clear the gas away
    - Send in a pair in breathing apparatus
  answers:
    - Keep it sealed and go on cooling
  explanation: Gas smothers a fire but does not cool it, and hot bulkheads show that the fuel could still relight. Keep the space sealed and cool its boundaries for many hours. Breathing apparatus would protect a team, but opening the door lets gas out and air in, and you have no second charge.
  cardId: fir-re-entry
  citation: Standard practice
- id: fir-first-boundary
  type: mcq
  figure: diagram:fir-six-boundaries
  stem: You have only one spare hand for the boundaries of this cabin fire. Other things being equal, where do you send them first?
  options:
    - To the space above
    - To the space below
    - To the space forward
    - To the space aft
  answers:
    - To the space above
  explanation: Hot gas and smoke rise, so the deckhead takes the most heat and the space above usually catches fire first. Send your one hand there to move anything that can burn and to cool the deck. The spaces on the same level are easier to reach, but normally heat up more slowly.
  cardId: fir-boundary-cooling
  citation: Standard practice
- id: fir-toy-battery-hissing
  type: mcq
  stem: A charging e-foil battery is hissing and giving off white vapour, with no flame. What do you do?
  options:
    - Get out, raise the alarm and cut the power remotely
    - Unplug it by hand and carry it to the swim platform
    - Cover it with a fire blanket and stay to watch it
    - Discharge carbon dioxide on it until the hissing stops
  answers:
    - Get out, raise the alarm and cut the power remotely
  explanation: Hissing and white vapour mean thermal runaway, and the cloud is toxic and explosive even without flame. Get out, raise the alarm and cut the charging supply from outside, so that a team can cool it with water. Carrying it outside is tempting, but it can erupt in your arms.
  cardId: fir-battery-fire
  citation: MGN 681
- id: fir-hose-water-sum
  type: mcq
  stem: Three hoses each deliver 150 litres a minute onto an enclosed upper deck for 20 minutes. About what weight is added?
  options:
    - 9 tonnes
    - 3 tonnes
    - 0.9 tonne
    - 90 tonnes
  answers:
    - 9 tonnes
  explanation: Three hoses deliver 3 x 150 = 450 litres a minute. In 20 minutes that is 9,000 litres, and 1,000 litres weighs about a tonne, so you have added 9 tonnes. Three tonnes counts only one hose. This weight is high up and free to move, so it must be drained.
  cardId: fir-fire-water-stability
  citation: Standard practice
- id: fir-officer-goes-to-fire
  type: mcq
  stem: You have the watch in traffic when a steward reports a laundry fire. After sounding the alarm, where should you be?
  options:
    - On the bridge until you are relieved
    - At the laundry with an extinguisher
    - At the fire locker, getting dressed
    - At the muster station with the guests
  answers:
    - On the bridge until you are relieved
  explanation: A fire does not end your watch. The yacht is still moving among traffic, and someone must slow and turn her, stop the ventilation and use the radio. Send others to the fire, and go to your muster duty only after handing over. Running down with an extinguisher risks adding a collision.
  cardId: fir-bridge-fire-actions
  citation: Bridge Procedures Guide
- id: fir-dryer-drum-smoking
  type: mcq
  stem: Towels are smouldering inside a running tumble dryer. The alarm has been raised. What is your next step?
  options:
    - Isolate the power, keeping its door shut
    - Pull the towels out onto the laundry deck
    - Switch it to its cold air cycle to cool them
    - Open its door to see how far it has spread
  answers:
    - Isolate the power, keeping its door shut
  explanation: Restrict the fire before you attack it. Cutting the power stops both the heater and the fan, and the shut door keeps air out until an extinguisher is ready. The cold cycle sounds like cooling, but it blows fresh air through the towels and can turn smouldering into flame.
  cardId: fir-on-discovery
  citation: Standard practice
- id: fir-small-fire-in-port
  type: tf
  stem: In port, you call the fire brigade only once the crew's own attack has failed.
  answers:
    - 'false'
  explanation: Call the brigade and the port at once, whatever the size of the fire. A cabin fire can fill the room in about three minutes, and the brigade needs time to arrive. If you wait for your own attack to fail, that time is lost; if it succeeds, they can simply go home.
  cardId: fir-fire-in-port
  citation: Standard practice
- id: fir-battery-relights
  type: tf
  stem: A lithium-ion battery that seems to be out can reignite many hours later.
  answers:
    - 'true'
  explanation: A damaged lithium-ion cell makes its own heat and passes it to its neighbours, so cells can go into thermal runaway one after another, hours or days later. The end of the flames does not mean the end of the reaction. Keep cooling the battery with water, and keep it under watch.
  cardId: fir-battery-fire
  citation: MGN 681
- id: fir-solo-entry
  type: tf
  stem: One trained person in breathing apparatus may enter a burning cabin alone if they carry a radio.
  answers:
    - 'false'
  explanation: Breathing apparatus wearers always enter as a pair, with a charged hose and an entry controller outside. In smoke, one person can quickly become lost, trapped or short of air. A radio lets you ask for help, but someone who has collapsed cannot use it, and only a partner is close enough to act.
  cardId: fir-entry-control
  citation: Standard practice
- id: fir-match-fire-roles
  type: match
  stem: Match each person to their usual job in a fire.
  pairs:
    - left: Master
      right: Overall command
    - left: Mate
      right: Leading at the scene
    - left: Engineer
      right: Fuel, power and pumps
    - left: Chief steward
      right: Counting the guests
    - left: Entry controller
      right: Tracking air and time
  explanation: 'The Master stays on the bridge to direct the whole emergency, while the mate leads only at the fire itself. The engineer knows the machinery, so handles fuel and pumps. Two people keep count: the chief steward of the guests, and the entry controller of the breathing apparatus wearers and their air.'
  cardId: fir-fire-muster
  citation: Standard practice
- id: fir-match-fire-places
  type: match
  stem: Match each fire to its particular concern.
  pairs:
    - left: Galley
      right: Grease in the extract duct
    - left: Laundry
      right: Lint in the vent
    - left: Garage
      right: Petrol vapour
    - left: Guest cabin
      right: Someone asleep inside
  explanation: 'Galley and laundry fires both travel unseen along ducts, but the fuel differs: grease from cooking in one, lint from the dryers in the other. The garage holds tenders and toys, so expect petrol. In a cabin, assume that someone is inside until the head count proves otherwise.'
  cardId: fir-on-discovery
  citation: Standard practice
- id: fir-boundary-count
  type: blank
  stem: A burning compartment has ____ boundaries to check.
  answers:
    - '6'
    - six
  explanation: 'A compartment is a box with six sides: forward, aft, port, starboard, above and below. Heat can pass through any of them and start a new fire. People who answer four have forgotten the deck below and the one above, which is the most important because heat rises.'
  cardId: fir-boundary-cooling
  citation: Standard practice
- id: fir-backdraught-term
  type: blank
  stem: The explosive rush of flame when air reaches a fire that was starved of it is a ____.
  answers:
    - backdraught
    - backdraft
    - back draught
    - back draft
    - back-draught
  explanation: 'A fire that is short of air fills a closed space with hot, unburnt gas. Opening the door supplies oxygen, and the gas ignites all at once in a backdraught. A quiet space is therefore not a safe one: leave a hot door shut until a team is ready with a charged hose.'
  cardId: fir-hot-door
  citation: Standard practice
