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
  explanation: Burning cooking oil is a class F fire, and number 4, with the yellow band, holds the wet chemical made for it. It cools the oil and seals it under a soapy crust. Foam, number 1, suits other burning liquids, but its water would flash into steam and throw the oil about.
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
  explanation: Live equipment needs a medium that does not conduct. Number 3, with the black band, is carbon dioxide, which also leaves no mess. Powder, number 2, would put out the flames but ruin the bridge electronics. Foam and wet chemical are water-based and could give you a shock. Isolate the supply as well.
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
  explanation: 'For a gas fire, shut off the supply first: closing the valve starves the flame and stops the leak together. Carbon dioxide might put the flame out, but propane would go on escaping and sink into the yacht. You would have swapped a fire for the risk of an explosion.'
  cardId: fir-gas-fire
  citation: Standard practice
- id: fir-far-side-ignites
  type: mcq
  stem: Linen stacked against a sound steel bulkhead catches light from a fire in the next space. How did the heat cross the bulkhead?
  options:
    - By conduction
    - By convection
    - By direct burning
    - By radiation
  answers:
    - By conduction
  explanation: Conduction is heat passing through a solid, and steel conducts well enough to light whatever touches its far side. The bulkhead is sound, so no flame or gas came through. Convection is heat carried by hot gas, and needs an opening such as a duct or stairway.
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
  explanation: 'A liquid gives off enough vapour to ignite only when it is warmer than its flashpoint. At 20°C, petrol is far above its flashpoint of about minus 40°C, while diesel is well below its 60°C. Petrol still needs a spark, and its vapour does not rise: it sinks and creeps into bilges.'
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
  explanation: Powder stops flames by interrupting the chemical reaction, but it hardly cools. The inside of the mattress is still smouldering and can reignite, so soak it with water and keep watch. Carbon dioxide feels cold, but it works by smothering and will not take the heat out of the filling.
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
  explanation: Foam works by floating on the fuel as an unbroken layer that seals in the vapour. Played against the bulkhead, it runs down and spreads gently across the surface. Aiming at the heart of the fire suits burning solids, but here it would splash burning diesel out of the tray.
  cardId: fir-liquid-fire
  citation: Standard practice
- id: fir-extinguisher-empty
  type: mcq
  stem: Your extinguisher is empty, the cabin fire is still growing and smoke is down to head height. What do you do?
  options:
    - Leave, shut the door and report
    - Fetch another and go back inside
    - Open a port to let the smoke out
    - Leave, with the door open for the team
  answers:
    - Leave, shut the door and report
  explanation: A portable extinguisher is for a small fire, and if one has not done the job it is time to leave. Shutting the door holds back air and smoke until a team arrives in breathing apparatus. Going back with another means entering smoke that can disable you in a few breaths.
  cardId: fir-extinguisher-use
  citation: COSWP
- id: fir-teak-oil-rags
  type: mcq
  stem: Where should rags soaked in teak oil go at the end of the day?
  options:
    - In a closed metal bin, to be landed
    - In a plastic sack in the paint store
    - Folded in a deck locker, to be reused
    - In the tumble dryer after a rinse
  answers:
    - In a closed metal bin, to be landed
  explanation: Teak oil gives off heat as it dries, and rags packed together trap that heat until they ignite by themselves. A closed metal bin keeps air out and contains any fire until they are landed. The paint store seems the place for oily things, but a plastic sack would melt among flammable liquids.
  cardId: fir-self-heating
  citation: COSWP
- id: fir-class-e-exists
  type: tf
  stem: In the UK system, a fire in live electrical equipment is class E.
  answers:
    - 'false'
  explanation: 'The UK classes describe what is burning: A for solids, B for liquids, C for gases, D for metals and F for cooking oils. There is no class E, because electricity is a source of heat and not a fuel. Isolate it, and treat the fire according to the material that is alight.'
  cardId: fir-fire-classes
  citation: BS EN 2
- id: fir-blanket-stays-on
  type: tf
  stem: A fire blanket should stay on a pan of oil long after the flames have gone.
  answers:
    - 'true'
  explanation: A blanket smothers the flames but does not cool the oil, which stays hot enough to light again by itself. Lifting it to look lets the air back in. Turn off the heat, leave the pan where it is and keep it covered for at least half an hour.
  cardId: fir-cooking-oil-fire
  citation: COSWP
- id: fir-gas-on-open-deck
  type: tf
  stem: Carbon dioxide is a poor choice for burning cushions on a windy deck.
  answers:
    - 'true'
  explanation: Carbon dioxide works by keeping air away from the fire, and on an open deck the wind removes it at once. It also leaves the filling hot enough to reignite. Cushions are a class A fire, so use water, which soaks in and cools them right through.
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
  explanation: 'Each method removes one thing that fire needs, and water removes heat. Smothering and starving are easily confused: a blanket smothers by keeping out oxygen, while shutting a valve starves by cutting off fuel. Powder looks like a covering, but it mainly inhibits, interrupting the chain reaction in the flame.'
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
  explanation: 'The first three classes run solid, liquid, gas: curtains are A, petrol is B and propane is C. Fryer oil is a liquid too, so B is tempting, but it burns so hot that ordinary foam is unsafe on it. It has its own class, F, and needs wet chemical.'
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
  explanation: The flashpoint is the lowest temperature at which a liquid gives off enough vapour to flash when a flame is applied. A minimum of 60°C keeps marine diesel below that point in a normal engine room, unlike petrol. It can still ignite if it sprays onto a hot exhaust.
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
  explanation: UK extinguishers are all red, so the coloured band is what names the contents, and cream means foam. It is used on burning liquids and solids. Do not confuse it with the yellow band of wet chemical, because foam on a burning fryer can throw the oil across the galley.
  cardId: fir-band-colours
  citation: BS EN 3
