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
  explanation: GM is shown by how steeply the curve starts. Follow the dashed tangent from the origin to the line at 57.3°, and read its height there, which is 0.6 m. The peak of 0.4 m is the maximum GZ, and about 0.3 m is the curve's own height near 57.3°. Neither is GM.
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
  explanation: 'The range of stability is the span of angles over which GZ is positive, so that she tries to come upright. This curve stays above the axis from 0° to 80°. The peak at 40° is only where the lever stops growing: beyond it the lever is smaller, but still rights her.'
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
  explanation: Righting moment is displacement times the righting lever, so it is greatest at the peak of the curve. The peak is 0.4 m, and 600 x 0.4 = 240 tonne-metres. Using the tangent's 0.6 m gives 360, but that figure is her GM, and the lever never reaches it.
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
  explanation: Curve C starts at zero and dips below the axis, so GM is negative and she cannot stay upright. She falls until the lever returns to zero at 15°, her angle of loll, and can do so on either side. A list, always to one side, would start from a negative lever at 0°.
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
  explanation: Raising G shortens the righting lever at every angle. B has a gentler start, a lower peak and a shorter range than A, so weight has gone up. Lowering weight or removing free surface would lift the curve instead. Stabilisers only damp the rolling, so switching them off leaves the curve unchanged.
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
  explanation: 'The graph gives the highest KG allowed, which is 3.70 m at 600 tonnes. You must compare it with the fluid KG: 3.62 + 0.13 = 3.75 m. That is 0.05 m too high, so she fails. She appears to pass by 0.08 m only if you forget the free surface.'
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
  explanation: 'KN is the lever measured from the keel, so you subtract a correction for the height of G. The correction is KG times the sine: 3.80 x 0.5 = 1.90 m. Then GZ = 2.30 - 1.90 = 0.40 m. Stopping at 1.90 m gives only the correction, and the sine never multiplies KN.'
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
  explanation: The greatest lever must not come before 25°, so that she still has strength when well heeled, and a peak at 22° fails. The other results look small but pass. GZ of 0.26 m beats 0.20 m, GM of 0.45 m beats 0.15 m, and an area of 0.07 beats 0.055 metre-radians.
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
  explanation: 'Moving the weight shifts G sideways by weight x distance / displacement: 2 x 6 / 400 = 0.03 m. GM is that shift divided by the tangent of the heel: 0.03 / 0.025 = 1.20 m. If you chose 0.03 m, you stopped after the first step.'
  cardId: sta-inclining
  citation: Yacht Code
- id: sta-q-past-the-peak
  type: tf
  figure: diagram:sta-gz-reading
  stem: Rolled to 55° and then released, the intact yacht with this curve still tends to come upright.
  answers:
    - "true"
  explanation: She tends to come upright at any angle where GZ is positive. At 55° the curve is still about 0.3 m above the axis, so she recovers. It is tempting to think that she capsizes after the peak at 40°, but the lever is only shrinking there, and does not reverse until 80°.
  cardId: sta-curve-peak
  citation: Stability theory
- id: sta-q-squall-protection
  type: tf
  stem: Keeping a sailing yacht below her maximum steady heel angle protects her from downflooding in any squall.
  answers:
    - "false"
  explanation: The maximum steady heel angle leaves enough margin for a gust, which is a brief rise in the wind that you already have. A squall can be far stronger, and may knock her down to her downflooding angle from a modest heel. Use the separate squall curves, and shorten sail early.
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
  explanation: Read from left to right. A steep start means a large GM. The point of inflexion, where the curve stops getting steeper, is the deck edge going under, and comes before the peak. Where the curve returns to zero she has no lever left. The area adds up the effort needed to heel her.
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
  explanation: 'Among the areas, the wider the span of angles, the larger the figure: 0.03 for the ten degrees from 30° to 40°, 0.055 up to 30°, and 0.09 up to 40°. The two lengths are easily swapped. The lever GZ needs the larger, 0.20 m, and GM the smaller, 0.15 m.'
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
  explanation: The downflooding angle is the heel at which openings that cannot be closed weathertight go under. The GZ curve assumes a closed hull, so beyond this angle she is filling and it cannot be trusted. The angle of vanishing stability, where the lever reaches zero, often comes much later.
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
  explanation: A sailing yacht can be knocked down until her mast is level with the sea, so she needs a righting lever all the way to 90°. A smaller range may be accepted only above 45 m, and this yacht is 35 m. The 45 in that rule is a length, and not an angle.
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
  explanation: Near the upright, GZ equals GM times the angle in radians, and the tangent continues that straight line. At one radian, which is 57.3°, its height is therefore exactly GM. Read the tangent there and not the curve, which has usually bent well away from it by then.
  cardId: sta-curve-gm
  citation: Stability theory
