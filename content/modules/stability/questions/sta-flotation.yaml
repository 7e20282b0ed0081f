- id: sta-q-volume-to-tonnes
  type: mcq
  stem: A yacht has an underwater volume of 800 m³ in standard sea water. What is her displacement?
  options:
    - 820 tonnes
    - 800 tonnes
    - 780 tonnes
    - 825 tonnes
  answers:
    - 820 tonnes
  explanation: A floating yacht weighs the same as the water that she pushes aside, so displacement is underwater volume times density. Each cubic metre of sea water weighs 1.025 tonnes, and 800 x 1.025 = 820 tonnes. The answer is 800 only in fresh water, and dividing by the density gives about 780.
  cardId: sta-displacement
  citation: Stability theory
- id: sta-q-read-marks
  type: mcq
  figure: diagram:sta-draught-reading
  stem: You read these metric draught marks from the tender. What is the draught?
  options:
    - 2.85 m
    - 2.80 m
    - 2.75 m
    - 3.85 m
  answers:
    - 2.85 m
  explanation: The bottom edge of each figure is the draught that it names, and each figure is 10 cm high. This 8 is below the 3M mark, so its bottom is 2.80 m. The water is halfway up it, adding 5 cm to make 2.85 m. Reading 2.80 m treats the middle as its value.
  cardId: sta-read-draught
  citation: Stability theory
- id: sta-q-bunker-sinkage
  type: mcq
  stem: Your mean draught is 2.90 m and TPC is 3.5. You load 21 tonnes of fresh water. What is the new mean draught?
  options:
    - 2.96 m
    - 2.84 m
    - 3.50 m
    - 2.91 m
  answers:
    - 2.96 m
  explanation: 'TPC is the weight that sinks her by one centimetre, so divide the weight by it: 21 / 3.5 = 6 cm. Loading makes her deeper, so 2.90 + 0.06 = 2.96 m. Keep the units straight: treating the 6 as millimetres gives about 2.91 m, and subtracting gives 2.84 m.'
  cardId: sta-tpc
  citation: Stability theory
- id: sta-q-fwa-sum
  type: mcq
  stem: A yacht displaces 960 tonnes at her load line and her TPC is 4.0. What is her fresh water allowance?
  options:
    - 60 mm
    - 60 cm
    - 240 mm
    - 24 mm
  answers:
    - 60 mm
  explanation: 'Fresh water allowance is how much deeper she floats in fresh water than in the sea. It is displacement divided by four times the TPC: 4 x 4.0 = 16, and 960 / 16 = 60. This formula gives millimetres, although TPC sums give centimetres, so 60 cm is ten times too much.'
  cardId: sta-fwa
  citation: Load Line Convention
- id: sta-q-dwa-sum
  type: mcq
  stem: Your fresh water allowance is 50 mm and the dock density is 1,005. How far may the load line be submerged?
  options:
    - 40 mm
    - 10 mm
    - 50 mm
    - 20 mm
  answers:
    - 40 mm
  explanation: Dock water earns only part of the fresh water allowance, according to how far its density is below the sea's. Here 1,025 - 1,005 = 20, out of a possible 25, so 50 x 20 / 25 = 40 mm. Measuring up from 1,000 gives 10 mm, too little for nearly fresh water.
  cardId: sta-dwa
  citation: Load Line Convention
- id: sta-q-river-entry
  type: mcq
  stem: Your yacht passes from the sea into a freshwater canal. What changes?
  options:
    - Draught increases and displacement stays the same
    - Draught and displacement both increase a little
    - Draught decreases and displacement stays the same
    - Draught stays the same and displacement decreases
  answers:
    - Draught increases and displacement stays the same
  explanation: Displacement is her weight, and nothing has been loaded, so it stays the same. Fresh water is less dense than sea water, so she must push aside a greater volume to support that weight, and she sinks deeper. The extra draught does not mean that she is heavier, but it does reduce your clearance.
  cardId: sta-fwa
  citation: Load Line Convention
- id: sta-q-tpc-from-area
  type: mcq
  stem: A yacht's waterplane area is 320 m². What is her TPC in sea water?
  options:
    - 3.28
    - 3.20
    - 3.12
    - 32.8
  answers:
    - 3.28
  explanation: TPC is the weight of a slice of water 1 cm thick with the shape of her waterplane. Its volume is 320 x 0.01 = 3.2 cubic metres, and in sea water that weighs 3.2 x 1.025 = 3.28 tonnes. Leaving out the density gives 3.20, her TPC in fresh water.
  cardId: sta-tpc-formula
  citation: Stability theory
- id: sta-q-find-trim
  type: mcq
  stem: The draughts are 3.10 m forward and 2.80 m aft. How is she trimmed?
  options:
    - 0.30 m by the head
    - 0.30 m by the stern
    - 0.15 m by the head
    - 0.15 m by the stern
  answers:
    - 0.30 m by the head
  explanation: Trim is the whole difference between the two draughts, and is named after the deeper end. Here 3.10 - 2.80 = 0.30 m, and the bow is deeper, so she is trimmed by the head. Halving it to 0.15 m gives only how far each end is from the mean draught.
  cardId: sta-trim
  citation: Stability theory
- id: sta-q-sample-after-rain
  type: mcq
  stem: It has rained heavily overnight. Where should you draw water to measure the dock density?
  options:
    - At about half the draught, clear of outlets
    - From the surface, right beside the draught marks
    - From the generator cooling water discharge
    - From just above the mud under the keel
  answers:
    - At about half the draught, clear of outlets
  explanation: You need a sample of the water that the hull really floats in, so take it from about half the draught and away from discharges. The surface is easiest to reach, but rain is lighter than salt water and lies on top. That sample would read too low and overstate your allowance.
  cardId: sta-hydrometer
  citation: Standard practice
- id: sta-q-open-garage-buoyancy
  type: tf
  stem: A tender garage above the waterline still gives reserve buoyancy while its shell door is open.
  answers:
    - "false"
  explanation: 'Reserve buoyancy is the watertight volume above the waterline, and it works only by keeping the sea out when she heels or sinks deeper. With the door open, the garage simply fills and gives no lift. Being dry and above the water at present is not enough: the space must be closed.'
  cardId: sta-reserve-buoyancy
  citation: Stability theory
- id: sta-q-hydrometer-deeper
  type: tf
  stem: A hydrometer floats deeper in river water than in sea water.
  answers:
    - "true"
  explanation: A hydrometer floats like a yacht, by pushing aside its own weight of water. River water is less dense than sea water, so it must push aside more and sinks further. That is why the scale seems upside down, with the lowest densities at the top of the stem.
  cardId: sta-hydrometer
  citation: Standard practice
- id: sta-q-flotation-terms
  type: match
  stem: Match each measure of a yacht's size to its meaning.
  pairs:
    - left: Lightship
      right: The empty yacht's weight
    - left: Deadweight
      right: The weight she carries
    - left: Displacement
      right: Her total weight
    - left: Gross tonnage
      right: A measure of volume
  explanation: 'Three of these are weights, and they add up: lightship plus deadweight equals displacement. Deadweight sounds like the empty hull, but it is what you put aboard, such as fuel, water, stores and people. Gross tonnage sounds like a weight too, but is worked out from enclosed volume.'
  cardId: sta-deadweight
  citation: Stability theory
- id: sta-q-liquid-densities
  type: match
  stem: Match each liquid to its usual relative density.
  pairs:
    - left: Sea water
      right: 1.025
    - left: Fresh water
      right: 1.000
    - left: Marine gas oil
      right: 0.85
    - left: Brackish dock water
      right: 1.012
  explanation: Relative density compares a liquid with fresh water, so fresh water is 1.000. Salt makes water heavier, which gives 1.025 for the sea, and brackish water is a mixture that must lie between the two. Gas oil floats on water, so it is the only one below 1.
  cardId: sta-densities
  citation: Stability theory
- id: sta-q-fuel-tonnes
  type: blank
  stem: 30,000 litres of fuel of relative density 0.84 weigh ____ tonnes.
  answers:
    - 25.2
    - 25,2
    - 25.20
    - 25.2 t
    - 25.2 tonnes
    - 25.2t
    - 25.2 tons
  explanation: 'First turn litres into cubic metres: 30,000 / 1,000 = 30. Then multiply by the relative density: 30 x 0.84 = 25.2 tonnes. Only fresh water weighs one tonne for every thousand litres. Fuel is lighter, so your answer must be less than 30.'
  cardId: sta-liquid-weight
  citation: Stability theory
- id: sta-q-deadweight-sum
  type: blank
  stem: A yacht displaces 740 tonnes and her lightship weight is 610 tonnes. Her deadweight is ____ tonnes.
  answers:
    - 130
    - 130 t
    - 130 tonnes
    - one hundred and thirty
  explanation: 'Displacement is her total weight, and lightship is the yacht when empty. Deadweight is the difference, which is everything put aboard: 740 - 610 = 130 tonnes of fuel, water, stores and people. Do not add the two figures, because the displacement already includes the lightship weight.'
  cardId: sta-deadweight
  citation: Stability theory
- id: sta-q-weight-to-marks
  type: blank
  stem: Your TPC is 4.5 and she may sink another 8 cm in sea water. You can load ____ tonnes.
  answers:
    - 36
    - 36 t
    - 36 tonnes
    - thirty-six
    - thirty six
  explanation: TPC is the number of tonnes that sinks her by one centimetre. Each of the 8 cm takes 4.5 tonnes, so you can load 8 x 4.5 = 36 tonnes. You divide by TPC only in the opposite problem, when you know the weight and want the change of draught.
  cardId: sta-tpc
  citation: Stability theory
