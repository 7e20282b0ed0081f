- id: nav-q-true-to-compass
  type: mcq
  stem: The course is 215°T, variation 4°W and deviation 2°E. What is the compass course?
  options:
  - 217°C
  - 213°C
  - 221°C
  - 209°C
  answers:
  - 217°C
  explanation: 'From true to compass add west: 219°M. Then subtract east: 217°C. The total error is 2°W, so the compass is best. Reversing both signs gives 213°.'
  cardId: nav-compass-to-true
  citation: Standard practice
- id: nav-q-bearing-with-curve
  type: mcq
  stem: Heading 270°C, you take a bearing of 090°C. Variation is 1°W. Using this curve, what is the true bearing?
  options:
  - 093°T
  - 085°T
  - 095°T
  - 087°T
  answers:
  - 085°T
  explanation: Enter with the heading, 270°, to get 4°W. The total error is 5°W, so 090° − 5° = 085°T. Entering with the bearing gives 4°E and the wrong answer, 093°.
  cardId: nav-deviation
  citation: Standard practice
  figure: diagram:nav-deviation-curve
- id: nav-q-update-variation
  type: mcq
  stem: A compass rose reads 4°30'W 2018 (10'E). What is the variation in 2027?
  options:
  - 6°00'W
  - 4°20'W
  - 3°00'W
  - 3°40'W
  answers:
  - 3°00'W
  explanation: Nine years at 10' is 90', or 1°30'. An easterly change reduces a westerly variation, leaving 3°00'W. Adding it gives 6°00'W.
  cardId: nav-variation
  citation: Standard practice
- id: nav-q-transit-deviation
  type: mcq
  stem: A transit charted as 124°T bears 121°C. Variation is 2°W. What is the deviation?
  options:
  - 1°E
  - 5°W
  - 1°W
  - 5°E
  answers:
  - 5°E
  explanation: 'The compass is least, so the error is 3°E. The magnetic bearing is 126°, and the compass reads 5° less than that, so the deviation is 5°E. Check: 5°E with 2°W makes 3°E.'
  cardId: nav-error-rhyme
  citation: Standard practice
- id: nav-q-gyro-course
  type: mcq
  stem: Leading lights charted as 310°T bear 308° by gyro. What gyro course gives 045°T?
  options:
  - 043°
  - 047°
  - 045°
  - 041°
  answers:
  - 043°
  explanation: The gyro reads 2° less than true, so it is 2° low on every heading. It will show 043° when you are heading 045°T. Steering 047° would make 049°T.
  cardId: nav-gyro-error
  citation: Standard practice
- id: nav-q-amplitude-sunset
  type: mcq
  stem: At sunset the sun's amplitude is W 15° S. It bears 258°C. What is the compass error?
  options:
  - 3°E
  - 3°W
  - 27°E
  - 12°W
  answers:
  - 3°W
  explanation: W 15° S is 270° − 15° = 255°T. The compass reads 3° more, so the error is west. Going north from west instead gives 285° and a false error of 27°E.
  cardId: nav-amplitude
  citation: Standard practice
- id: nav-q-after-refit
  type: mcq
  stem: After a refit with new steelwork near the bridge, deviations differ from the card by up to 7°. What is needed?
  options:
  - A new variation figure from the chart
  - Moving the spheres until the error goes
  - A swing and a new card from a qualified adjuster
  - Topping up the liquid in the compass bowl
  answers:
  - A swing and a new card from a qualified adjuster
  explanation: The yacht's magnetism has changed, so the correctors must be reset and a new card made. Moving a corrector yourself may fix one heading and spoil the others.
  cardId: nav-compass-swing
  citation: Standard practice
- id: nav-q-heading-and-position-lost
  type: mcq
  stem: Position and heading alarms sound together in an area known for jamming. Which heading source is unaffected?
  options:
  - The satellite compass
  - The GPS course over ground
  - The AIS heading readout
  - The magnetic compass
  answers:
  - The magnetic compass
  explanation: The magnetic compass needs no signal. A satellite compass and course over ground both depend on the jammed signals, and AIS only repeats what it is fed.
  cardId: nav-satellite-compass
  citation: Standard practice
- id: nav-q-mid-ocean-check
  type: mcq
  stem: It is mid-afternoon in mid-ocean, with the sun 25° high. How can you find the compass error?
  options:
  - By an azimuth of the sun
  - By an amplitude of the sun
  - By comparing with course over ground
  - By reading the nearest compass rose
  answers:
  - By an azimuth of the sun
  explanation: An azimuth works whenever you can take the body's bearing. An amplitude needs it on the horizon, and course over ground includes current and leeway.
  cardId: nav-error-methods
  citation: Standard practice
- id: nav-q-variation-with-heading
  type: tf
  stem: Variation changes when the yacht alters course.
  answers:
  - 'false'
  explanation: Variation belongs to the place and is the same on every heading. It is deviation that changes as she turns.
  cardId: nav-variation
  citation: Standard practice
- id: nav-q-amplitude-moment
  type: tf
  stem: For an amplitude, you take the bearing while the whole sun is still clear of the visible horizon.
  answers:
  - 'true'
  explanation: Refraction raises the image. The centre is on the true horizon when the lower edge appears about half a diameter above the sea.
  cardId: nav-amplitude
  citation: Standard practice
- id: nav-q-corrector-jobs
  type: match
  stem: Match each corrector to what it corrects.
  pairs:
  - left: Spheres
    right: Induced in horizontal iron
  - left: Flinders bar
    right: Induced in vertical iron
  - left: Horizontal magnets
    right: Permanent magnetism when upright
  - left: Vertical magnet
    right: Heeling error
  explanation: 'Like cures like: soft iron corrects induced magnetism, and permanent magnets correct permanent magnetism.'
  cardId: nav-binnacle-correctors
  citation: Standard practice
- id: nav-q-combine-errors
  type: match
  stem: Match each variation and deviation to the compass error.
  pairs:
  - left: Var 3°W, dev 2°W
    right: 5°W
  - left: Var 3°W, dev 2°E
    right: 1°W
  - left: Var 3°E, dev 2°W
    right: 1°E
  - left: Var 3°E, dev 2°E
    right: 5°E
  explanation: Add when the names are the same. When they differ, subtract and keep the name of the larger.
  cardId: nav-combine-error
  citation: Standard practice
- id: nav-q-pelorus-sum
  type: blank
  stem: Your heading is 290°T and the pelorus gives a relative bearing of 110°. The true bearing is ____ degrees.
  answers:
  - '040'
  - '40'
  - 040°
  - 40°
  - 040T
  - 040°T
  - 040 T
  - 040 degrees
  - forty
  explanation: 290° + 110° = 400°. Take away 360° to get 040°T.
  cardId: nav-pelorus
  citation: Standard practice
- id: nav-q-error-each
  type: blank
  stem: The officer of the watch should find the compass error at least once every ____.
  answers:
  - watch
  - 4 hours
  - four hours
  explanation: STCW asks for it once a watch and, when possible, after any major alteration of course, since deviation differs on the new heading.
  cardId: nav-error-frequency
  citation: STCW A-VIII/2
- id: nav-q-gyro-needs-inputs
  type: tf
  stem: A wrong latitude or speed setting can give a gyro compass an error.
  answers:
  - 'true'
  explanation: The gyro corrects itself for the yacht's movement over the turning earth using those two inputs. Check them when you check the repeaters.
  cardId: nav-gyro-inputs
  citation: Standard practice
