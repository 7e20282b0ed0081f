- id: sta-displacement
  front: How do you find displacement from underwater volume?
  back: Multiply by the density of the water
  detail: A floating yacht displaces her own weight. 600 m³ in sea water is 615 tonnes.
  citation: Stability theory
- id: sta-densities
  front: What are the standard densities of fresh water and sea water?
  back: 1,000 and 1,025 kg per cubic metre
  detail: Their relative densities are 1.000 and 1.025. Brackish water lies between, and gas oil is about 0.85.
  citation: Stability theory
- id: sta-liquid-weight
  front: How do you turn litres of fuel into tonnes?
  back: Litres ÷ 1,000 × relative density
  detail: 20,000 litres at 0.85 weigh 17 tonnes.
  citation: Stability theory
- id: sta-deadweight
  front: What is deadweight?
  back: Displacement minus lightship
  detail: It is the fuel, water, stores, people and baggage on board. Gross tonnage is a volume and not a weight.
  citation: Stability theory
- id: sta-reserve-buoyancy
  front: What is reserve buoyancy?
  back: The watertight volume above the waterline
  detail: It depends on freeboard and on keeping openings shut.
  citation: Stability theory
- id: sta-trim
  front: What is trim?
  back: The difference between the forward and after draughts
  detail: Deeper aft is trim by the stern. Equal draughts are an even keel.
  citation: Stability theory
- id: sta-read-draught
  figure: diagram:sta-draught-reading
  front: What draught do these marks show?
  back: 2.85 m
  detail: The bottom of the 8 is 2.80 m, and the figure is 10 cm high.
  citation: Stability theory
- id: sta-tpc
  front: How does TPC give the change of draught?
  back: Weight ÷ TPC, in centimetres
  detail: TPC is the weight that changes the mean draught by 1 cm.
  citation: Stability theory
- id: sta-tpc-formula
  front: What is the formula for TPC?
  back: Waterplane area × density ÷ 100
  detail: Use square metres and tonnes per cubic metre. It changes with draught.
  citation: Stability theory
- id: sta-fwa
  front: What is the formula for fresh water allowance?
  back: Displacement ÷ (4 × TPC), in millimetres
  detail: She floats this much deeper in fresh water, though her weight is unchanged.
  citation: Load Line Convention
- id: sta-dwa
  front: What is the formula for dock water allowance?
  back: FWA × (1,025 − dock density) ÷ 25
  detail: The load line may be submerged by this much in that dock.
  citation: Load Line Convention
- id: sta-hydrometer
  front: Where do you take a water sample for the hydrometer?
  back: From about half the draught, clear of discharges
  detail: Let it float freely and read at the liquid surface. It floats deeper in fresher water.
  citation: Standard practice
