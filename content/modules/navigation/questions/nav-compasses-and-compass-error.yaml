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
  explanation: 'From true to compass, add west and subtract east. Variation first: 215° + 4° = 219°M. Then deviation: 219° - 2° = 217°C. As a check, the total error is 2°W, and "error west, compass best" means the compass reads higher. Using the compass-to-true signs gives 213°.'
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
  explanation: "Deviation depends on the yacht's heading, so enter the curve with 270° and read 4°W. With 1°W of variation the error is 5°W. From compass to true, subtract west: 090° - 5° = 085°T. Entering the curve with the bearing instead gives 4°E and the wrong answer, 093°."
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
  explanation: "The figure in brackets is the change each year. From 2018 to 2027 is nine years, and 9 x 10' = 90', or 1°30' east. An easterly change reduces a westerly variation: 4°30' - 1°30' = 3°00'W. Adding the change gives 6°00'W, and applying only one year gives 4°20'W."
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
  explanation: Unlike deviation, gyro error is taken as the same on every heading. The gyro reads 308° for a true 310°, so it is 2° low, and it will show 045° - 2° = 043° when you are heading 045°T. Adding the 2° is for going from gyro to true. Steering 047° would make 049°T.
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
  explanation: Deviation comes from the yacht's own magnetism, and new steelwork has changed it. A qualified adjuster must swing her, reset the correctors and make a new card. Moving the spheres yourself may cure one heading and spoil the others. Variation belongs to the earth, so a refit cannot alter it.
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
  explanation: The magnetic compass follows the earth's field and needs no signal or power, so jamming cannot touch it. A satellite compass may seem a separate instrument, but it uses the same jammed signals as the GPS course over ground. AIS only repeats the heading that it is fed.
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
  explanation: To find compass error, compare an observed bearing with a known true one. An azimuth does that with the sun above the horizon, using the almanac and the exact time. An amplitude works only at rising or setting. Course over ground is no check, because it includes current and leeway.
  cardId: nav-error-methods
  citation: Standard practice
- id: nav-q-variation-with-heading
  type: tf
  stem: Variation changes when the yacht alters course.
  answers:
    - 'false'
  explanation: Variation comes from the earth's magnetic field, so it depends on where you are and is the same on every heading. It is deviation that changes when you alter course, because it comes from the yacht's own steel and electrical equipment, which turn with her.
  cardId: nav-variation
  citation: Standard practice
- id: nav-q-amplitude-moment
  type: tf
  stem: For an amplitude, you take the bearing while the whole sun is still clear of the visible horizon.
  answers:
    - 'true'
  explanation: An amplitude needs the sun's centre on the true horizon, but refraction lifts its image. At that moment its lower edge appears about half a diameter above the sea. If you wait until the sun looks cut in half, it is really below the horizon and its bearing has changed.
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
  explanation: "Like cures like: soft iron corrects induced magnetism, and magnets correct permanent magnetism. Of the soft iron, the spheres deal with horizontal iron and the upright Flinders bar with vertical iron. The vertical magnet under the bowl is separate, and corrects the error that appears when she heels."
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
  explanation: "Compass error is variation and deviation combined. When their names are the same they pull the same way, so add: 3°W and 2°W make 5°W. When they differ, subtract and keep the name of the larger. So 3°W with 2°E is 1°W, but 3°E with 2°W is 1°E."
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
  explanation: "A relative bearing is measured clockwise from your bow, so add it to your true heading: 290° + 110° = 400°. That is more than a full circle, so take away 360° to get 040°T. Subtracting the relative bearing gives 180°, which puts the object on the wrong side."
  cardId: nav-pelorus
  citation: Standard practice
- id: nav-q-error-each
  type: blank
  stem: The officer of the watch should find the compass error at least once every ____.
  answers:
    - watch
    - 4 hours
    - four hours
  explanation: STCW asks you to find the compass error at least once a watch, so that every officer knows it and a fault is caught within hours. Once a day is not enough. Check it after a major alteration of course too, when possible, because deviation differs on the new heading.
  cardId: nav-error-frequency
  citation: STCW A-VIII/2
- id: nav-q-gyro-needs-inputs
  type: tf
  stem: A wrong latitude or speed setting can give a gyro compass an error.
  answers:
    - 'true'
  explanation: A gyro finds north from the earth's rotation, and uses your latitude and speed to correct for the yacht's own movement over the earth. A wrong value gives a wrong heading. Having no variation or deviation does not make it free of error, so check both settings with the repeaters.
  cardId: nav-gyro-inputs
  citation: Standard practice
