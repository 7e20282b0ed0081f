- id: fir-pick-for-fryer
  type: mcq
  figure: diagram:fir-extinguisher-bands
  stem: The deep fat fryer is alight. Which of these extinguishers do you take?
  options:
    - Number 4
    - Number 1
    - Number 2
    - Number 3
  answers:
    - Number 4
  explanation: Yellow is wet chemical, which cools and seals hot oil. Foam contains water and may make it erupt, and gas or powder can splash it and leave it hot.
  cardId: fir-band-colours
  citation: BS EN 3
- id: fir-pick-for-console
  type: mcq
  figure: diagram:fir-extinguisher-bands
  stem: Smoke and small flames come from a live bridge console. Which of these does the job with least damage?
  options:
    - Number 3
    - Number 1
    - Number 2
    - Number 4
  answers:
    - Number 3
  explanation: Black is carbon dioxide, which neither conducts nor leaves residue. Powder would work but ruin the electronics. Isolate the supply as well.
  cardId: fir-electrical-fire
  citation: COSWP
- id: fir-barbecue-hose
  type: mcq
  stem: A jet of flame is burning at a split propane hose on deck. The cylinder valve can be reached safely. What do you do?
  options:
    - Close the cylinder valve
    - Blow it out with carbon dioxide
    - Cover the split with foam
    - Wrap the hose in a fire blanket
  answers:
    - Close the cylinder valve
  explanation: Closing the valve starves the fire. Any other method leaves gas escaping, and propane sinks into the yacht, where it may explode.
  cardId: fir-gas-fire
  citation: Standard practice
- id: fir-far-side-ignites
  type: mcq
  stem: Linen stacked against a sound steel bulkhead catches light from a fire in the next space. How did the heat cross the bulkhead?
  options:
    - By conduction
    - By convection
    - By direct burning
    - By self-heating
  answers:
    - By conduction
  explanation: Metal conducts heat without any opening. Convection needs a path for hot gas, such as a duct or stairway.
  cardId: fir-heat-spread
  citation: Standard practice
- id: fir-petrol-or-diesel
  type: mcq
  stem: At 20°C, why is a petrol spill in the garage more dangerous than a diesel spill?
  options:
    - Petrol is above its flashpoint and diesel is below it
    - Petrol is below its flashpoint and diesel is above it
    - Petrol vapour rises and collects under the deckhead
    - Petrol ignites with no spark at room temperature
  answers:
    - Petrol is above its flashpoint and diesel is below it
  explanation: Petrol gives off ignitable vapour down to about minus 40°C, while diesel must be warmed to 60°C. The vapour sinks, and still needs a source of ignition.
  cardId: fir-flashpoint
  citation: SOLAS II-2/4
- id: fir-mattress-after-powder
  type: mcq
  stem: Powder has knocked down the flames on a mattress. What next?
  options:
    - Soak it with water and keep watch
    - Open the ports to clear the powder
    - Close the cabin and stand everyone down
    - Follow up with a carbon dioxide extinguisher
  answers:
    - Soak it with water and keep watch
  explanation: The inside is still smouldering and only water cools it. Fresh air would fan it, and carbon dioxide does not cool either.
  cardId: fir-reignition
  citation: Standard practice
- id: fir-foam-on-diesel
  type: mcq
  stem: Diesel is burning in a drip tray against a bulkhead. Where do you aim the foam?
  options:
    - At the bulkhead, so that it runs down
    - Hard into the middle of the burning fuel
    - At the tips of the flames, sweeping
    - At the deck in front of the tray
  answers:
    - At the bulkhead, so that it runs down
  explanation: The foam must spread as an unbroken layer. Driving it into the fuel splashes burning liquid out of the tray.
  cardId: fir-liquid-fire
  citation: Standard practice
- id: fir-extinguisher-empty
  type: mcq
  stem: Your extinguisher is empty, the cabin fire is still growing and smoke is down to head height. What do you do?
  options:
    - Leave, shut the door and report
    - Fetch another and go back inside
    - Open a port to let the smoke out
    - Beat the flames with a wet towel
  answers:
    - Leave, shut the door and report
  explanation: The fire is beyond first aid, and a few breaths of that smoke can disable you. A shut door holds it for the team in breathing apparatus.
  cardId: fir-extinguisher-use
  citation: COSWP
- id: fir-teak-oil-rags
  type: mcq
  stem: Where should rags soaked in teak oil go at the end of the day?
  options:
    - In a closed metal bin, to be landed
    - In a plastic sack in the paint store
    - In a neat pile in a warm deck locker
    - In the tumble dryer after a rinse
  answers:
    - In a closed metal bin, to be landed
  explanation: The oil gives off heat as it dries, and a pile traps it until the rags ignite. A closed metal bin limits the air and contains any fire.
  cardId: fir-self-heating
  citation: COSWP
- id: fir-class-e-exists
  type: tf
  stem: In the UK system, a fire in live electrical equipment is class E.
  answers:
    - 'false'
  explanation: There is no class E. Once the power is isolated, the fire is classed by the material that is burning.
  cardId: fir-fire-classes
  citation: BS EN 2
- id: fir-blanket-stays-on
  type: tf
  stem: A fire blanket should stay on a pan of oil long after the flames have gone.
  answers:
    - 'true'
  explanation: The oil is still above the temperature at which it lights by itself. Lifting the blanket lets in air and it reignites.
  cardId: fir-cooking-oil-fire
  citation: COSWP
- id: fir-gas-on-open-deck
  type: tf
  stem: Carbon dioxide is a poor choice for burning cushions on a windy deck.
  answers:
    - 'true'
  explanation: The gas blows away and does not cool the smouldering filling. Water is the right medium.
  cardId: fir-reignition
  citation: Standard practice
- id: fir-match-methods
  type: match
  stem: Match each action to the way in which it puts out fire.
  pairs:
    - left: Spraying water
      right: Cooling
    - left: Laying a blanket
      right: Smothering
    - left: Shutting a fuel valve
      right: Starving
    - left: Applying dry powder
      right: Inhibiting
  explanation: 'Each removes one face of the tetrahedron: heat, oxygen, fuel or the chain reaction.'
  cardId: fir-tetrahedron-parts
  citation: Standard practice
- id: fir-match-classes
  type: match
  stem: Match each fire to its UK class.
  pairs:
    - left: Cabin curtains
      right: Class A
    - left: Tender petrol
      right: Class B
    - left: Propane
      right: Class C
    - left: Fryer oil
      right: Class F
  explanation: Cooking oil is a liquid, but burns so hot that it has its own class and its own extinguisher.
  cardId: fir-fire-classes
  citation: BS EN 2
- id: fir-diesel-flashpoint
  type: blank
  stem: Marine diesel must normally have a flashpoint of at least ____ °C.
  answers:
    - "60"
    - sixty
    - 60 °C
    - 60 degrees
    - 60°C
  explanation: That keeps it below its flashpoint in a normal engine room, although a fine spray or a hot surface can still ignite it.
  cardId: fir-flashpoint
  citation: SOLAS II-2/4
- id: fir-foam-band
  type: blank
  stem: A foam extinguisher has a ____ band.
  answers:
    - cream
    - beige
    - cream-coloured
    - cream-colored
    - off-white
  explanation: Cream marks foam. Do not confuse it with the bright yellow of wet chemical.
  cardId: fir-band-colours
  citation: BS EN 3
