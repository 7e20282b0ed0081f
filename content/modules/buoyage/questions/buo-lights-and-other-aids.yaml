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
  explanation: "Light A is lit for three seconds and dark for one. More light than darkness is occulting, whereas a flashing light is mostly dark. The period is one whole cycle: 3 + 1 = 4 seconds, giving Oc.4s. Oc.3s counts only the time for which it is lit."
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
  explanation: The light is mostly dark, with short flashes in pairs, so it is Fl(2). The period runs from the start of one group to the start of the next, here from 0 to 6 seconds. Twelve seconds is only the length of the strip, which shows two complete cycles.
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
  explanation: The lower light is the front one, and a nearer object appears to shift the opposite way to you. It is left of the rear light, so you are right of the line. Always turn towards the lower light, here to port. Steering towards the upper one takes you farther off.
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
  explanation: Green, white, green means that you may proceed only when you have specific orders, and you have had none. So wait and call port control. The greens make it look like permission, but that is three greens for one-way traffic, or green, green, white for two-way.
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
  explanation: Add the light's horizon to your own, taking each square root separately. The root of 49 is 7 and the root of 4 is 2, so the range is 2.08 x (7 + 2) = 18.7 miles. Adding the heights first gives 15.1, and forgetting your height of eye gives 14.6.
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
  explanation: You see a light only when it is both above the horizon and bright enough to reach you, so take the smaller of the geographical and luminous ranges. It rises at 17 miles, but the haze hides it until 9. The charted 22 miles assumes 10 miles of visibility and ignores the horizon.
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
  explanation: Sector limits are true bearings from seaward, which means bearings of the light taken from your yacht. In the red sector the light bears about 090°, due east of you, so you are west of it. Reading the bearings outwards from the light would put you on the opposite side.
  cardId: buo-sector-bearings
  citation: Admiralty List of Lights
- id: buo-q-ais-no-echo
  type: mcq
  stem: ECDIS shows an AIS north cardinal marked "virtual" one mile ahead. There is no buoy in sight and no echo. What do you do?
  options:
    - Pass north of it, as for a real buoy
    - Ignore it, as it is a false AIS target
    - Report that the buoy has sunk and hold on
    - Pass either side, as there is no buoy to hit
  answers:
    - Pass north of it, as for a real buoy
  explanation: A virtual aid exists only as an AIS signal, so there is no buoy to see and no echo. It is not a false target. It means exactly what a real north cardinal means, and often marks a danger too new to have a buoy, so pass north of it.
  cardId: buo-virtual-ais
  citation: IALA R1001
- id: buo-q-isophase-safe-water
  type: tf
  stem: If it were on a buoy, white light B would indicate safe water.
  answers:
    - 'true'
  explanation: Light B is on for two seconds and off for two. Equal light and darkness is isophase, which in white is a safe water rhythm, like occulting, Morse A and one long flash every ten seconds. Cardinal and isolated danger marks use quick or grouped flashes instead.
  cardId: buo-character-isophase
  citation: IALA R1001
  figure: diagram:buo-three-rhythms
- id: buo-q-nominal-eye-height
  type: tf
  stem: The range printed beside a light on the chart allows for your height of eye.
  answers:
    - 'false'
  explanation: "The chart cannot know your height of eye, so it gives the nominal range: how far the light's brightness carries in 10 miles of visibility. The curve of the earth may hide it well before that. Work out the geographical range yourself, from its elevation and your own height of eye."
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
  explanation: Oc(2) is the character, the pattern of going dark twice, and 10s is the period in which that pattern repeats. The last two are easily swapped. A small m is metres, the light's elevation above the height datum, and a capital M is its nominal range in nautical miles.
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
  explanation: "The reds stop you: fixed reds simply say do not proceed, and flashing makes it a serious emergency. Two greens at the top let you go, and the bottom light says what to expect. Three greens mean one-way traffic, while a white at the bottom warns that you may meet vessels coming the other way."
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
  explanation: To compare lights fairly, nominal range is stated for a standard visibility of 10 miles. It is not a promise for tonight. In haze the light carries less far than charted, and in clearer air it carries farther, provided that it is above your horizon.
  cardId: buo-nominal-range
  citation: Admiralty List of Lights
- id: buo-q-synthetic-ais
  type: blank
  stem: A buoy is in the water, but its AIS signal is sent from a shore station. This kind of AIS aid is called ____.
  answers:
    - synthetic
    - synthetic AIS
  explanation: "Ask two questions: is there a mark in the water, and where is the transmitter? A synthetic aid is a physical mark whose signal comes from elsewhere. It is not virtual, because a virtual aid has no buoy at all, and a real AIS aid carries its own transmitter."
  cardId: buo-virtual-ais
  citation: IALA R1001
- id: buo-q-sector-white-bearing
  type: tf
  stem: In the white sector of this light, the light bears about 000° from you.
  answers:
    - 'true'
  explanation: The white sector spreads due south from the light, so from a yacht inside it the light lies to the north and bears about 000°. The List of Lights gives sectors the same way, from seaward. A bearing of 180° would be the direction of the yacht from the light.
  cardId: buo-sector-bearings
  citation: Admiralty List of Lights
  figure: diagram:buo-sector-plan
