- id: buo-q-rhythm-a-description
  type: mcq
  stem: How would light A be described on the chart?
  options:
  - Oc.4s
  - Fl.4s
  - Iso.4s
  - Oc.3s
  answers:
  - Oc.4s
  explanation: It is lit for three seconds and dark for one, so it is occulting. The period is the whole four-second cycle, not just the time that it is lit.
  cardId: buo-character-occulting
  citation: NP5011
  figure: diagram:buo-three-rhythms
- id: buo-q-rhythm-c-description
  type: mcq
  stem: How would light C be described on the chart?
  options:
  - Fl(2)12s
  - Fl(2)6s
  - Oc(2)6s
  - Fl(4)12s
  answers:
  - Fl(2)6s
  explanation: Two short flashes repeat every six seconds. The strip shows two complete cycles, so twelve seconds is twice the period.
  cardId: buo-light-period
  citation: NP5011
  figure: diagram:buo-three-rhythms
- id: buo-q-leading-open-left
  type: mcq
  stem: Entering harbour, you see the leading lights like this. Where are you, and what do you do?
  options:
  - 'Left of the line: alter to starboard'
  - 'Right of the line: alter to starboard'
  - 'Right of the line: alter to port'
  - 'Left of the line: alter to port'
  answers:
  - 'Right of the line: alter to port'
  explanation: The lower light is the nearer one. It appears left of the rear light when you are right of the line. Turn towards the lower light until they close.
  cardId: buo-leading-lights
  citation: Standard practice
  figure: diagram:buo-leading-lights-open
- id: buo-q-sector-turns-red
  type: mcq
  stem: You are inbound towards this light in its white sector, and it turns red. What has happened?
  options:
  - 'You are off to starboard: come to port'
  - 'You are too close: reduce your speed'
  - 'The port has closed: wait in the fairway'
  - 'You are off to port: come to starboard'
  answers:
  - 'You are off to port: come to starboard'
  explanation: As you head towards the light, the red sector lies on your port side of the white. Alter to starboard to regain the fairway. The colour depends on your bearing, not your range.
  cardId: buo-sector-colours
  citation: IALA R1001
  figure: diagram:buo-sector-plan
- id: buo-q-signal-green-white-green
  type: mcq
  stem: This signal is showing at the breakwater. Port control has not spoken to you. What do you do?
  options:
  - Wait outside and call port control for orders
  - Enter, as the traffic is one-way
  - Enter, expecting to meet outbound traffic
  - Divert, as there is a serious emergency
  answers:
  - Wait outside and call port control for orders
  explanation: Green, white, green allows a vessel to move only when she has specific orders. Two-way traffic is green, green, white, with the white at the bottom.
  cardId: buo-port-signals
  citation: IALA port traffic signals
  figure: diagram:buo-port-signal
- id: buo-q-dipping-49-4
  type: mcq
  stem: A powerful light has an elevation of 49 m. Your height of eye is 4 m. At about what range does it dip?
  options:
  - 15.1 miles
  - 18.7 miles
  - 14.6 miles
  - 10.4 miles
  answers:
  - 18.7 miles
  explanation: 2.08 × (7 + 2) = 18.7 miles. Adding the heights before taking the root gives 15.1, and forgetting your own height of eye gives 14.6.
  cardId: buo-dipping-formula
  citation: Standard practice
- id: buo-q-first-sighting
  type: mcq
  stem: A light has a nominal range of 22 miles and a geographical range of 17. In tonight's haze its luminous range is 9. When do you expect to see it?
  options:
  - At 10 miles
  - At 17 miles
  - At 9 miles
  - At 22 miles
  answers:
  - At 9 miles
  explanation: The light must be both above the horizon and bright enough. It clears the horizon at 17 miles, but the haze hides it until 9.
  cardId: buo-sighting-range
  citation: Admiralty List of Lights
- id: buo-q-sector-where-am-i
  type: mcq
  stem: A light is listed as red from 080° to 100°. Where are you when you see red?
  options:
  - East of the light
  - North of the light
  - South of the light
  - West of the light
  answers:
  - West of the light
  explanation: Sector bearings are from seaward, so the light bears about 090° from you. That puts you to the west. Reading them outwards from the light gives the opposite side.
  cardId: buo-sector-bearings
  citation: Admiralty List of Lights
- id: buo-q-ais-no-echo
  type: mcq
  stem: ECDIS shows an AIS north cardinal marked "virtual" one mile ahead. There is no buoy in sight and no echo. What do you do?
  options:
  - Pass north of it, as for a real buoy
  - Ignore it, as it is a false AIS target
  - Report that the buoy has sunk and hold on
  - Retune the radar until the echo appears
  answers:
  - Pass north of it, as for a real buoy
  explanation: A virtual aid has no physical structure, so there is nothing to see. It carries the same meaning as a buoy and often marks a new danger.
  cardId: buo-virtual-ais
  citation: IALA R1001
- id: buo-q-isophase-safe-water
  type: tf
  stem: If it were on a buoy, white light B would indicate safe water.
  answers:
  - 'true'
  explanation: Equal light and darkness is isophase, one of the four safe water rhythms.
  cardId: buo-character-isophase
  citation: IALA R1001
  figure: diagram:buo-three-rhythms
- id: buo-q-nominal-eye-height
  type: tf
  stem: The range printed beside a light on the chart allows for your height of eye.
  answers:
  - 'false'
  explanation: The chart gives nominal range, which describes brightness alone. You must work out the geographical range for your own height of eye.
  cardId: buo-nominal-range
  citation: Admiralty List of Lights
- id: buo-q-description-parts
  type: match
  stem: A light is charted as Oc(2)10s 24m 12M. Match each part to what it gives.
  pairs:
  - left: Oc(2)
    right: Character
  - left: 10s
    right: Period
  - left: 24m
    right: Elevation
  - left: 12M
    right: Nominal range
  explanation: The light goes dark twice in each ten-second cycle. A small m is metres above the height datum, and a capital M is nautical miles.
  cardId: buo-light-elevation
  citation: NP5011
- id: buo-q-port-signal-meanings
  type: match
  stem: Match each port traffic signal, read from the top, to its meaning.
  pairs:
  - left: Three flashing red
    right: Serious emergency
  - left: Three fixed red
    right: Do not proceed
  - left: Three green
    right: Proceed, one-way
  - left: Green, green, white
    right: Proceed, two-way
  explanation: Red always stops you, and flashing makes it an emergency. A white light at the bottom warns that you may meet traffic coming the other way.
  cardId: buo-port-signals
  citation: IALA port traffic signals
- id: buo-q-nominal-visibility
  type: blank
  stem: Nominal range assumes a meteorological visibility of ____ nautical miles.
  answers:
  - '10'
  - ten
  - 10 miles
  - 10 nm
  - 10nm
  - 10 nautical miles
  explanation: Ten miles is the standard. In clearer air the light carries further than charted, provided that it is above your horizon.
  cardId: buo-nominal-range
  citation: Admiralty List of Lights
- id: buo-q-synthetic-ais
  type: blank
  stem: A buoy is in the water, but its AIS signal is sent from a shore station. This kind of AIS aid is called ____.
  answers:
  - synthetic
  - synthetic AIS
  explanation: A real AIS aid carries its own transmitter, and a virtual one has no buoy at all. A synthetic aid is a physical mark with a remote transmitter.
  cardId: buo-virtual-ais
  citation: IALA R1001
- id: buo-q-sector-white-bearing
  type: tf
  stem: In the white sector of this light, the light bears about 000° from you.
  answers:
  - 'true'
  explanation: The white sector lies due south of the light, so from the yacht the light bears north. The List of Lights gives the sector in the same way, from seaward.
  cardId: buo-sector-bearings
  citation: Admiralty List of Lights
  figure: diagram:buo-sector-plan
