- id: met-q-storm-yacht-a-shift
  type: mcq
  stem: This storm is in the northern hemisphere. If yacht A stays stopped, what will her wind do?
  options:
    - Veer and increase
    - Back and increase
    - Hold its direction and increase
    - Back and die away
  answers:
    - Veer and increase
  explanation: A is ahead of the storm and right of its path. Her wind goes from about north-east through east to south-east as the centre passes south of her. Backing is what C would see.
  cardId: met-storm-wind-shift
  citation: NP100
  figure: diagram:met-storm-positions
- id: met-q-storm-yacht-b-action
  type: mcq
  stem: This storm is in the northern hemisphere. What should yacht B do?
  options:
    - Steam with the wind on the starboard bow
    - Run with the wind on the starboard quarter
    - Run with the wind on the port quarter
    - Heave to with the wind fine on the port bow
  answers:
    - Run with the wind on the starboard quarter
  explanation: B is directly in the storm's path, so she must get off it towards the safer side. In the northern hemisphere, running with the wind on the starboard quarter takes her into the navigable semicircle. The starboard bow is for a yacht already on the dangerous side, and would take B into it.
  cardId: met-north-navigable-action
  citation: NP100
  figure: diagram:met-storm-positions
- id: met-q-storm-southern-c
  type: mcq
  stem: This storm is in the southern hemisphere. What should yacht C do?
  options:
    - Put the wind on the port quarter
    - Put the wind on the starboard bow
    - Put the wind on the port bow
    - Put the wind on the starboard quarter
  answers:
    - Put the wind on the port bow
  explanation: C is left of the path, which is the dangerous side in the south. She steams away with the wind on the port bow. The port quarter is for the path and the navigable side.
  cardId: met-south-storm-action
  citation: NP100
  figure: diagram:met-storm-positions
- id: met-q-storm-centre-bearing
  type: mcq
  stem: Near a Caribbean hurricane, the true wind is from 000°. Roughly how does the centre bear?
  options:
    - 250°
    - 020°
    - 180°
    - 110°
  answers:
    - 110°
  explanation: In the northern hemisphere, face the true wind and the storm's centre is about 100° to 125° on your right. Facing 000°, that gives a bearing between 100° and 125°, so 110° fits. A bearing of 250° is the same angle to the left, which is the southern hemisphere rule.
  cardId: met-storm-centre
  citation: NP100
- id: met-q-storm-pressure-sum
  type: mcq
  stem: In hurricane season your fully corrected barometer reads 1008 hPa. The mean for the month is 1014. What do you conclude?
  options:
    - A storm is probably within 200 miles
    - This is the normal afternoon dip
    - There is no risk until it is below 1000
    - A storm may form in about a week
  answers:
    - A storm is probably within 200 miles
  explanation: You are 6 hPa below the mean, past the 5 hPa at which you should act. The daily dip has already been removed by the correction, and tropical pressure normally varies very little.
  cardId: met-storm-pressure
  citation: NP100
- id: met-q-storm-radius-72
  type: mcq
  stem: At 72 hours a storm's 34-knot winds are forecast to extend 140 miles. What radius do you avoid under the 1-2-3 rule?
  options:
    - 300 miles
    - 440 miles
    - 340 miles
    - 420 miles
  answers:
    - 440 miles
  explanation: The 1-2-3 rule adds 100, 200 and 300 miles of forecast error at 24, 48 and 72 hours to the radius of 34-knot wind. At 72 hours that is 140 + 300 = 440 miles. The 300 alone covers only where the centre might be, and 340 uses the 48-hour allowance.
  cardId: met-one-two-three
  citation: US National Hurricane Center
- id: met-q-storm-backing-north
  type: mcq
  stem: Stopped near a typhoon off Japan, you find the wind backing and the pressure falling. Where are you?
  options:
    - In the dangerous semicircle
    - Directly in the storm's path
    - In the navigable semicircle
    - Directly behind the storm
  answers:
    - In the navigable semicircle
  explanation: When you are stopped, a backing wind means that you are left of the storm's path, in either hemisphere. Japan is in the north, where the left side is the navigable semicircle, so put the wind on the starboard quarter. Backing would mean the dangerous side only in the south.
  cardId: met-storm-wind-shift
  citation: NP100
- id: met-q-why-dangerous
  type: mcq
  stem: Why is one semicircle of a tropical storm called dangerous?
  options:
    - Its wind blows outwards and drives you onto the land
    - It holds the eye, where the wind is at its strongest
    - It has no swell or cloud to warn of the approach
    - Its wind is stronger and drives you towards the path
  answers:
    - Its wind is stronger and drives you towards the path
  explanation: The storm's forward speed adds to the wind on that side, the wind carries you ahead of the centre, and the storm may recurve towards you. The eye is central and has light wind.
  cardId: met-why-dangerous
  citation: NP100
- id: met-q-sudden-calm
  type: mcq
  stem: After hours of hurricane force wind it falls almost calm, with a wild sea and a very low barometer. What comes next?
  options:
    - Violent wind from the opposite direction
    - A steady improvement as the storm fills
    - Violent wind from the same direction
    - Light wind for a day or two, as the storm has passed
  answers:
    - Violent wind from the opposite direction
  explanation: A sudden calm with a wild sea and a very low barometer is the eye. The other side of the eyewall is coming, and because the wind circles the centre, it will blow from the opposite direction. It feels like the end, but if the storm had passed, the pressure would be rising.
  cardId: met-storm-eye
  citation: NP100
- id: met-q-storm-on-equator
  type: tf
  stem: Tropical revolving storms form most often on the equator, where the sea is warmest.
  answers:
    - 'false'
  explanation: Warm water supplies a storm's energy, but it also needs the Coriolis effect to make it spin, and that effect is zero at the equator. So these storms very rarely form within about 5° of it, however warm the sea is there. They begin farther north or south.
  cardId: met-storm-formation
  citation: NP100
- id: met-q-swell-before-storm
  type: tf
  stem: A long swell from an unusual direction can warn of a hurricane before the barometer does.
  answers:
    - 'true'
  explanation: Swell travels faster than the storm that made it, so a long, low swell from the direction of the centre can arrive days ahead. The barometer falls clearly only when the storm is within a few hundred miles. A normal reading is therefore no reason to ignore the swell.
  cardId: met-storm-swell
  citation: NP100
- id: met-q-storm-report-duty
  type: tf
  stem: A Master who meets a tropical storm must send a danger message, even if the storm has been forecast.
  answers:
    - 'true'
  explanation: Meeting a tropical storm always calls for a danger message. It is only for other winds of force 10 or more that the duty depends on having had no warning. Further reports, one to three hours apart, are desirable but not obligatory.
  cardId: met-storm-report
  citation: SOLAS V/31; SOLAS V/32
- id: met-q-storm-actions
  type: match
  stem: Match each position to where you put the wind.
  pairs:
    - left: North, dangerous side
      right: Starboard bow
    - left: North, navigable side
      right: Starboard quarter
    - left: South, dangerous side
      right: Port bow
    - left: South, navigable side
      right: Port quarter
  explanation: "Make two separate choices. The hemisphere gives the side: starboard in the north and port in the south. The semicircle gives the end. On the dangerous side the wind blows you towards the path, so you fight out with it on the bow. On the navigable side you run, with it on the quarter."
  cardId: met-south-storm-action
  citation: NP100
- id: met-q-storm-season-areas
  type: match
  stem: Match each area to its tropical storm season.
  pairs:
    - left: Caribbean
      right: June to November
    - left: Fiji
      right: November to April
    - left: Philippines
      right: Possible in any month
    - left: Arabian Sea
      right: Around May and October
  explanation: Storms follow the warmest water, so the Caribbean season is the northern summer and autumn, and Fiji's is the southern. The other two are exceptions. The north-west Pacific, round the Philippines, has no closed season, and the Arabian Sea has two short ones, at the changes of monsoon.
  cardId: met-storm-seasons
  citation: NP100
- id: met-q-hurricane-knots
  type: blank
  stem: A tropical storm becomes a hurricane when its sustained wind reaches ____ knots.
  answers:
    - '64'
    - sixty-four
    - sixty four
    - 64 knots
    - 64 kn
  explanation: A tropical storm becomes a hurricane at a sustained 64 knots, which is where Beaufort force 12 begins. The other figure to know is 34 knots, when a tropical depression becomes a tropical storm. It is that much larger area of 34-knot wind that a yacht must keep out of.
  cardId: met-hurricane-threshold
  citation: NP100
- id: met-q-storm-a-bow
  type: blank
  stem: In the northern hemisphere, yacht A should make best speed with the wind on her starboard ____.
  answers:
    - bow
  explanation: A is in the dangerous semicircle, so she must work to windward, away from the path. Running with the wind on the quarter would carry her across the front of the storm.
  cardId: met-north-dangerous-action
  citation: NP100
  figure: diagram:met-storm-positions
