- id: sta-q-read-gm
  type: mcq
  figure: diagram:sta-gz-reading
  stem: What is the initial GM of the yacht with this curve?
  options:
    - 0.6 m
    - 0.4 m
    - 0.3 m
    - 0.2 m
  answers:
    - 0.6 m
  explanation: The tangent from the origin reaches 0.6 m at 57.3°. The peak of 0.4 m is the maximum GZ, which is a different thing.
  cardId: sta-curve-gm
  citation: Stability theory
- id: sta-q-read-range
  type: mcq
  figure: diagram:sta-gz-reading
  stem: What is the range of positive stability on this curve?
  options:
    - 0° to 80°
    - 0° to 40°
    - 0° to 57°
    - 40° to 80°
  answers:
    - 0° to 80°
  explanation: The lever is positive until the curve meets the axis again at 80°. It is only the growth of the lever that ends at 40°.
  cardId: sta-curve-vanishing
  citation: Stability theory
- id: sta-q-peak-moment
  type: mcq
  figure: diagram:sta-gz-reading
  stem: This curve is for a displacement of 600 tonnes. What is the greatest righting moment?
  options:
    - 240 tonne-metres
    - 360 tonne-metres
    - 120 tonne-metres
    - 1,500 tonne-metres
  answers:
    - 240 tonne-metres
  explanation: The peak lever is 0.4 m, and 600 × 0.4 = 240. Using the GM of 0.6 m in place of the lever gives 360.
  cardId: sta-curve-peak
  citation: Stability theory
- id: sta-q-curve-c-rest
  type: mcq
  figure: diagram:sta-gz-shapes
  stem: How will the yacht with curve C lie in calm water?
  options:
    - At 15° to either side
    - Upright, with a slow roll
    - At 15°, always to one side
    - At 45° to either side
  answers:
    - At 15° to either side
  explanation: The lever is zero when upright and then negative, so she falls either way until it turns positive at 15°. A list would start from a negative lever at 0°. At 45° her stability vanishes.
  cardId: sta-curve-loll
  citation: Stability theory
- id: sta-q-curve-a-to-b
  type: mcq
  figure: diagram:sta-gz-shapes
  stem: At the same displacement, a yacht's curve changes from A to B. What would explain it?
  options:
    - Weight was moved up to the sun deck
    - Weight was moved down into the bilge
    - Slack tanks were combined into full ones
    - The stabilisers were switched off
  answers:
    - Weight was moved up to the sun deck
  explanation: B has a gentler start, a lower peak and a shorter range, all signs of a higher G. Lowering weight or removing free surface does the opposite, and stabilisers do not affect the curve.
  cardId: sta-curve-raise-g
  citation: Stability theory
- id: sta-q-check-limit
  type: mcq
  figure: diagram:sta-kg-limit
  stem: At 600 tonnes your solid KG is 3.62 m and the free surface correction is 0.13 m. What does this graph tell you?
  options:
    - She fails by 0.05 m
    - She passes by 0.08 m
    - She passes by 0.21 m
    - She fails by 0.13 m
  answers:
    - She fails by 0.05 m
  explanation: The limit at 600 tonnes is 3.70 m. Fluid KG is 3.62 + 0.13 = 3.75 m, which is 0.05 m too high. She appears to pass by 0.08 m only if you forget free surface.
  cardId: sta-limiting-kg
  citation: Yacht Code
- id: sta-q-kn-sum
  type: mcq
  stem: KN at 30° is 2.30 m and the fluid KG is 3.80 m. What is GZ at 30°? (sin 30° = 0.5)
  options:
    - 0.40 m
    - 1.15 m
    - 1.90 m
    - 0.75 m
  answers:
    - 0.40 m
  explanation: GZ is 2.30 − (3.80 × 0.5) = 0.40 m. The sine applies only to KG. The 1.90 m is the correction, not the lever.
  cardId: sta-kn-formula
  citation: Stability theory
- id: sta-q-failed-criterion
  type: mcq
  stem: Which of these results fails the standard intact criteria for a motor monohull?
  options:
    - Maximum GZ occurs at 22°
    - GZ at 30° is 0.26 m
    - The corrected GM is 0.45 m
    - The area to 30° is 0.07 metre-radians
  answers:
    - Maximum GZ occurs at 22°
  explanation: The peak must not come before 25°. The other results beat their minimums of 0.20 m, 0.15 m and 0.055 metre-radians.
  cardId: sta-lever-criteria
  citation: Yacht Code
- id: sta-q-inclining-sum
  type: mcq
  stem: In an inclining test, 2 tonnes moved 6 m heels a 400 tonne yacht to an angle whose tangent is 0.025. What is her GM?
  options:
    - 1.20 m
    - 0.03 m
    - 0.83 m
    - 0.60 m
  answers:
    - 1.20 m
  explanation: GM is 12 ÷ (400 × 0.025) = 1.20 m. The figure 0.03 m is the sideways shift of G, before dividing by the tangent.
  cardId: sta-inclining
  citation: Yacht Code
- id: sta-q-past-the-peak
  type: tf
  figure: diagram:sta-gz-reading
  stem: Rolled to 55° and then released, the intact yacht with this curve still tends to come upright.
  answers:
    - "true"
  explanation: At 55° GZ is about 0.3 m and positive. She has passed the peak, but the lever does not reverse until 80°.
  cardId: sta-curve-peak
  citation: Stability theory
- id: sta-q-squall-protection
  type: tf
  stem: Keeping a sailing yacht below her maximum steady heel angle protects her from downflooding in any squall.
  answers:
    - "false"
  explanation: That angle allows for gusts. A squall can bring several times the wind pressure, so you use the squall curves and shorten sail early.
  cardId: sta-steady-heel
  citation: Yacht Code
- id: sta-q-curve-features
  type: match
  stem: Match each feature of a GZ curve to what it shows.
  pairs:
    - left: Slope at the origin
      right: Initial GM
    - left: Point of inflexion
      right: Deck edge immersion
    - left: Area beneath
      right: Energy to heel her
    - left: Return to zero
      right: Vanishing stability
  explanation: "Read from left to right: the start shows stiffness, the bend shows the deck edge going under and the end shows where she would capsize. The area sums the whole."
  cardId: sta-curve-deck-edge
  citation: Stability theory
- id: sta-q-criteria-values
  type: match
  stem: Match each motor monohull criterion to its minimum.
  pairs:
    - left: Area to 30°
      right: 0.055 metre-radians
    - left: Area to 40°
      right: 0.09 metre-radians
    - left: Area from 30° to 40°
      right: 0.03 metre-radians
    - left: GZ at 30° or more
      right: 0.20 m
    - left: Corrected GM
      right: 0.15 m
  explanation: She must pass every one. Note that the two smaller areas add up to only 0.085, so meeting both does not guarantee the 0.09.
  cardId: sta-area-criteria
  citation: Yacht Code
- id: sta-q-intake-angle
  type: blank
  stem: The heel at which open engine room air intakes go under water is the ____ angle.
  answers:
    - downflooding
    - down flooding
    - down-flooding
    - flooding
  explanation: From this angle water enters the hull, so the levers beyond it cannot be trusted. It often comes well before the vanishing angle.
  cardId: sta-downflooding
  citation: Yacht Code
- id: sta-q-sailing-range
  type: blank
  stem: A 35 m sailing monohull normally needs a positive range of stability of at least ____ degrees.
  answers:
    - 90
    - ninety
    - 90°
    - 90 degrees
  explanation: She must still have a righting lever when knocked down with her mast level. A smaller range may be accepted only for yachts over 45 m.
  cardId: sta-sailing-range
  citation: Yacht Code
- id: sta-q-tangent-angle
  type: blank
  stem: To find GM from a GZ curve, read the height of the initial tangent at ____ degrees.
  answers:
    - 57.3
    - 57,3
    - 57
    - 57.3°
    - 57.3 degrees
    - 57°
  explanation: That angle is one radian. Near the upright GZ equals GM times the angle in radians, so the tangent reaches GM there.
  cardId: sta-curve-gm
  citation: Stability theory
