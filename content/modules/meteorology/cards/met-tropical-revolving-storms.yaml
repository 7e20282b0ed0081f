- id: met-storm-formation
  front: What sea temperature does a tropical revolving storm need?
  back: At least 26 to 27°C
  detail: It must also be more than about 5° from the equator, for the Coriolis effect.
  citation: NP100
- id: met-storm-seasons
  front: When is the North Atlantic hurricane season?
  back: June to November
  detail: The South Pacific and South Indian Ocean season is November to April. The north Indian Ocean peaks around May and October, and the north-west Pacific has storms all year.
  citation: NP100
- id: met-hurricane-threshold
  front: From what sustained wind is a tropical storm a hurricane?
  back: 64 knots
  detail: It is a tropical storm from 34 knots, and a tropical depression below that.
  citation: NP100
- id: met-storm-eye
  front: What follows the calm in the eye of a hurricane?
  back: Violent wind from the opposite direction
  detail: The eyewall around the eye has the strongest wind.
  citation: NP100
- id: met-storm-pressure
  front: In the tropics, what corrected pressure tells you to take avoiding action?
  back: 5 hPa or more below the seasonal mean
  detail: The storm is probably within 200 miles. At 3 hPa below, be on your guard.
  citation: NP100
- id: met-storm-swell
  front: What is often the earliest natural sign of a tropical storm?
  back: A long swell from the direction of the centre
  citation: NP100
- id: met-storm-sky
  front: What does the sky show as a tropical storm approaches?
  back: Bands of cirrus, then thickening cloud and squalls
  detail: The steady trade wind also changes in direction or strength.
  citation: NP100
- id: met-storm-centre
  front: You face the wind in the northern hemisphere. Where is the storm centre?
  back: About 100° to 125° on your right
  detail: In the southern hemisphere it is on your left.
  citation: NP100
- id: met-dangerous-semicircle
  front: This storm is in the northern hemisphere. Which yacht is in the dangerous semicircle?
  back: Yacht A
  detail: She is to the right of the path. In the southern hemisphere it would be yacht C.
  citation: NP100
  figure: diagram:met-storm-positions
- id: met-why-dangerous
  front: Why is the dangerous semicircle worse than the other?
  back: Its wind is stronger and drives you towards the path
  detail: The storm may also recurve towards you.
  citation: NP100
- id: met-storm-wind-shift
  front: You are stopped near a tropical storm and the wind veers. Which side of the path are you on?
  back: The right-hand side, in either hemisphere
  detail: Backing means the left-hand side. Steady with falling pressure means in the path.
  citation: NP100
- id: met-north-dangerous-action
  front: 'Northern hemisphere: where should yacht A put the wind?'
  back: On the starboard bow
  detail: She makes best speed and alters to starboard as the wind veers.
  citation: NP100
  figure: diagram:met-storm-positions
- id: met-north-navigable-action
  front: 'Northern hemisphere: where should yachts B and C put the wind?'
  back: On the starboard quarter
  detail: That takes them away from the path on the navigable side.
  citation: NP100
  figure: diagram:met-storm-positions
- id: met-south-storm-action
  front: 'Southern hemisphere, dangerous semicircle: where do you put the wind?'
  back: On the port bow
  detail: Make best speed, and alter to port as it backs. In the path or the navigable semicircle, put it on the port quarter.
  citation: NP100
- id: met-one-two-three
  front: What does the 1-2-3 rule add to the 34-knot wind radius?
  back: 100, 200 and 300 miles at 24, 48 and 72 hours
  citation: US National Hurricane Center
- id: met-storm-report
  front: Who must the Master tell on meeting a tropical storm?
  back: Ships nearby and the competent authorities
  detail: That message is compulsory. Further reports, one to three hours apart, are desirable but not obligatory.
  citation: SOLAS V/31; SOLAS V/32
