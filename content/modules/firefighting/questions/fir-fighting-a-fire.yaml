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
  explanation: The alarm starts everything else. Opening the door feeds the fire and lets smoke into the escape route, and one person in a set is not a team.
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
  explanation: With the wind ahead, flame and smoke blow off the stern. A following wind drives them over the accommodation, and full speed fans the fire.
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
  explanation: The gas would kill anyone inside, and an injured person cannot obey an alarm. Half a charge can still kill and may not put out the fire.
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
  explanation: The metal is hot enough to relight the fuel. Any opening lets gas out and air in, and there is no second charge.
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
  explanation: Heat and smoke rise, so the deck above is usually the first to be threatened. The other five still need checking.
  cardId: fir-boundary-cooling
  citation: Standard practice
- id: fir-toy-battery-hissing
  type: mcq
  stem: A charging e-foil battery is hissing and giving off white vapour, with no flame. What do you do?
  options:
    - Get out, raise the alarm and cut the power remotely
    - Unplug it by hand and carry it to the swim platform
    - Cover it with a fire blanket and stay to watch it
    - Spray it with carbon dioxide and resume charging
  answers:
    - Get out, raise the alarm and cut the power remotely
  explanation: This is thermal runaway. The cloud is toxic and may explode, and the battery can erupt in your arms. Smothering does not stop the reaction.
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
  explanation: 3 × 150 × 20 is 9,000 litres, about 9 tonnes, high up and free to move. One hose alone would give 3.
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
  explanation: The yacht is still under way, and the fans, pump and radio are worked from the bridge. Go to your muster duty only after handing over.
  cardId: fir-bridge-fire-actions
  citation: Bridge Procedures Guide
- id: fir-dryer-drum-smoking
  type: mcq
  stem: Towels are smouldering inside a running tumble dryer. The alarm has been raised. What is your next step?
  options:
    - Isolate the power, keeping its door shut
    - Pull the towels out onto the laundry deck
    - Switch it to its cold air cycle to cool them
    - Open its door and turn up the room's fan
  answers:
    - Isolate the power, keeping its door shut
  explanation: Restrict the fire by removing the heat and air. Opening the drum or blowing air through it can turn smouldering into flame.
  cardId: fir-on-discovery
  citation: Standard practice
- id: fir-small-fire-in-port
  type: tf
  stem: In port, you call the fire brigade only once the crew's own attack has failed.
  answers:
    - 'false'
  explanation: Call at once. They take time to arrive, and can easily be sent home if the fire is out.
  cardId: fir-fire-in-port
  citation: Standard practice
- id: fir-battery-relights
  type: tf
  stem: A lithium-ion battery that seems to be out can reignite many hours later.
  answers:
    - 'true'
  explanation: Damaged cells can go into runaway one after another. Keep it cooled, apart from other things and under watch.
  cardId: fir-battery-fire
  citation: MGN 681
- id: fir-solo-entry
  type: tf
  stem: One trained person in breathing apparatus may enter a burning cabin alone if they carry a radio.
  answers:
    - 'false'
  explanation: Wearers work in pairs with a charged hose. A radio cannot drag out someone who has collapsed.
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
  explanation: The jobs happen at the same time, which is why the muster list gives each to a different person.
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
  explanation: The general routine is the same, but each place has a danger that must be dealt with early.
  cardId: fir-on-discovery
  citation: Standard practice
- id: fir-boundary-count
  type: blank
  stem: A burning compartment has ____ boundaries to check.
  answers:
    - '6'
    - six
  explanation: There are four sides, the deck above and the deck below.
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
  explanation: Hot unburnt gases ignite as air mixes with them. That is why a hot door is opened only by a protected team.
  cardId: fir-hot-door
  citation: Standard practice
