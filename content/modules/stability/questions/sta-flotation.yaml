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
  explanation: "Displacement is volume times density: 800 × 1.025 = 820 tonnes. Dividing by the density gives about 780, and 800 is true only in fresh water."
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
  explanation: The 8 is below the 3M mark, so its bottom edge is 2.80 m. The figure is 10 cm high and is half covered, giving 2.85 m. Reading 2.80 m treats the middle of the figure as its value.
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
  explanation: "Sinkage is 21 ÷ 3.5 = 6 cm, which you add to get 2.96 m. The result is in centimetres: treating it as millimetres gives about 2.91 m."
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
  explanation: 960 ÷ (4 × 4.0) = 60, and this formula gives millimetres. Leaving out the 4 gives 240.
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
  explanation: The dock is 20 below sea density, so the allowance is 50 × 20 ÷ 25 = 40 mm. Measuring up from 1,000 by mistake gives 10 mm.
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
  explanation: Her weight has not changed, so neither has her displacement. She needs a larger volume of the lighter water to support it and sinks deeper. A deeper draught does not mean that she is heavier.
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
  explanation: A 1 cm layer holds 3.2 m³, which weighs 3.2 × 1.025 = 3.28 tonnes. The figure 3.20 is her TPC in fresh water.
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
  explanation: Trim is the whole difference between the draughts, named after the deeper end. Half the difference, 0.15 m, is only how far each end is from the mean.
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
  explanation: You need the water that the hull actually floats in. Rain leaves a fresh surface layer that would read too low, and discharged water is warm.
  cardId: sta-hydrometer
  citation: Standard practice
- id: sta-q-open-garage-buoyancy
  type: tf
  stem: A tender garage above the waterline still gives reserve buoyancy while its shell door is open.
  answers:
    - "false"
  explanation: Only a closed volume can give buoyancy. With the door open, the sea enters the garage as she heels or sinks deeper.
  cardId: sta-reserve-buoyancy
  citation: Stability theory
- id: sta-q-hydrometer-deeper
  type: tf
  stem: A hydrometer floats deeper in river water than in sea water.
  answers:
    - "true"
  explanation: Its weight is fixed, so it must displace more of the less dense water. This is why the low numbers are at the top of the stem.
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
  explanation: Lightship plus deadweight equals displacement. Gross tonnage sounds like a weight but is worked out from enclosed volume.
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
  explanation: Salt makes water denser, and a river mouth lies between fresh and salt. Gas oil is lighter than either, so it floats on them.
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
  explanation: 30,000 litres is 30 m³, and 30 × 0.84 = 25.2 tonnes. Only fresh water weighs one tonne per thousand litres.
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
  explanation: "Deadweight is what has been added to the empty yacht: 740 − 610 = 130 tonnes."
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
  explanation: Each centimetre takes 4.5 tonnes, so 8 cm takes 8 × 4.5 = 36 tonnes. Divide by TPC only when you start from a weight.
  cardId: sta-tpc
  citation: Stability theory
