- id: fir-tetrahedron-parts
  front: What are the four parts of the fire tetrahedron?
  back: Fuel, heat, oxygen and the chain reaction
  detail: Remove them by starving, cooling, smothering and inhibiting.
  citation: Standard practice
- id: fir-heat-spread
  front: In which three ways does heat travel from a fire?
  back: Conduction, convection and radiation
  detail: Through solids, upwards in hot gas, and across open space.
  citation: Standard practice
- id: fir-flashpoint
  front: What is a liquid's flashpoint?
  back: The lowest temperature at which its vapour flashes with a flame
  detail: Marine diesel is 60°C or more. Petrol is about minus 40°C.
  citation: SOLAS II-2/4
- id: fir-fire-classes
  front: What burns in class A, B, C, D and F fires?
  back: Solids, liquids, gases, metals and cooking oils
  detail: The UK has no class E.
  citation: BS EN 2
- id: fir-band-colours
  figure: diagram:fir-extinguisher-bands
  front: What is in extinguishers 1 to 4?
  back: Foam, dry powder, carbon dioxide, wet chemical
  detail: Cream, blue, black and yellow. Water is plain red.
  citation: BS EN 3
- id: fir-electrical-fire
  front: How do you tackle a fire in electrical equipment?
  back: Isolate the power and use carbon dioxide
  detail: Ordinary water and foam conduct electricity.
  citation: COSWP
- id: fir-cooking-oil-fire
  front: How do you tackle burning cooking oil?
  back: Heat and fan off, then wet chemical or a fire blanket
  detail: Never use water, and never move the pan. Leave a blanket on until the oil has cooled.
  citation: COSWP
- id: fir-liquid-fire
  front: How is foam applied to a burning pool of fuel?
  back: Against a surface behind it, so that it flows over the top
  citation: Standard practice
- id: fir-gas-fire
  front: What is the first aim with a burning gas leak?
  back: Shut off the gas
  detail: Unburnt gas can collect and explode.
  citation: Standard practice
- id: fir-reignition
  front: Why may a fire restart after powder or carbon dioxide has put it out?
  back: They hardly cool the fuel
  detail: Keep watch, and check nearby ducts and spaces for heat.
  citation: Standard practice
- id: fir-extinguisher-use
  front: What two things come before using an extinguisher?
  back: Raise the alarm and keep an exit behind you
  detail: If one extinguisher is not enough, leave and shut the door.
  citation: COSWP
- id: fir-self-heating
  front: Why are oily rags and hot laundry a fire risk?
  back: They can heat up and ignite by themselves
  detail: Use a closed metal bin for rags, let dryers cool the load, and clean lint filters.
  citation: COSWP
