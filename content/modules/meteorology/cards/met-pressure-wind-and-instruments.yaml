- id: met-low-circulation
  front: Which way does the wind blow round a northern hemisphere low?
  back: Anticlockwise, and slightly inwards
  detail: It blows clockwise and outwards round a high. Both rotations reverse in the south.
  citation: NP100
- id: met-buys-ballot
  front: State Buys Ballot's law for the northern hemisphere.
  back: Back to the true wind, low pressure is on your left
  detail: In the southern hemisphere it is on your right.
  citation: NP100
- id: met-veer-back
  front: What is a veering wind?
  back: One that shifts clockwise
  detail: Backing is anticlockwise. The words are the same in both hemispheres.
  citation: NP100
- id: met-surface-wind
  front: How strong is the surface wind at sea compared with the geostrophic wind?
  back: About two-thirds
  detail: Friction also turns it 10° to 20° towards low pressure.
  citation: NP100
- id: met-true-wind
  front: What must you remove from the apparent wind to find the true wind?
  back: The headwind made by the yacht's own motion
  detail: The true wind is further aft than the apparent wind.
  citation: Standard practice
- id: met-aneroid-capsule
  front: What is part A of the instrument on the left?
  back: A partly evacuated metal capsule
  detail: It is squeezed as pressure rises, and levers turn the pointer.
  citation: NP100
  figure: diagram:met-instruments-unlabelled
- id: met-barometer-corrections
  front: Which two corrections does an aneroid barometer need?
  back: Index error and height above sea level
  detail: Add about 1 hPa for every 8 m of height.
  citation: NP100
- id: met-pressure-tendency
  front: What does this barograph trace warn of?
  back: A gale is likely
  detail: It has fallen 7 hPa in the last three hours, and more than 6 is "falling very rapidly". Call the Master, get a new forecast and secure the yacht.
  citation: Met Office marine glossary
  figure: diagram:met-barograph-trace
- id: met-diurnal-variation
  front: At what local times does the daily pressure wave peak?
  back: About 1000 and 2200
  detail: It dips at about 0400 and 1600. The range is about 3 hPa in the tropics.
  citation: NP100
- id: met-hygrometer
  front: What do you find from the two thermometers on the right?
  back: Dew point and relative humidity
  detail: Evaporation cools the wet bulb. Equal readings mean saturated air or a dry wick. Hang them in a screen to windward.
  citation: NP100
  figure: diagram:met-instruments-unlabelled
- id: met-beaufort-gale
  front: What mean wind speed is gale force 8?
  back: 34 to 40 knots
  detail: Force 6 starts at 22 knots, 7 at 28, 9 at 41, 10 at 48 and 12 at 64.
  citation: Beaufort scale
- id: met-beaufort-streaks
  front: At what force does foam begin to blow in streaks?
  back: Force 7
  detail: Force 5 has many white horses, and by force 9 the streaks are dense.
  citation: Beaufort scale
- id: met-douglas-rough
  front: What wave height is a "rough" sea?
  back: 2.5 to 4 metres
  detail: Slight is 0.5 to 1.25 m, moderate up to 2.5 m and very rough 4 to 6 m.
  citation: Douglas scale
