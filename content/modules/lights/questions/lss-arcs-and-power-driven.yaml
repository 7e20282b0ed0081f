- id: lss-q-describe-small-port
  type: mcq
  figure: lights:power-under-50m/port/night
  stem: Which description fits these lights?
  options:
    - Power-driven, under 50 m, port side
    - Power-driven, under 50 m, starboard side
    - Under sail, any length, port side
    - Power-driven, 50 m or more, port side
  answers:
    - Power-driven, under 50 m, port side
  explanation: A masthead light makes her power-driven, and having only one puts her under 50 m. Red is her port side. A vessel under sail alone would show the red without the white.
  cardId: lss-power-small-side
  citation: Rule 23(a)
- id: lss-q-which-way-heading
  type: mcq
  figure: lights:power-50m-or-more/starboard/night
  stem: You are looking due north at these lights. Roughly which way is she heading?
  options:
    - East
    - West
    - North
    - South
  answers:
    - East
  explanation: The lower masthead light, which is forward, is on the right, and you see her green starboard light. She is moving from left to right. Heading south she would show both sidelights, and heading north only her sternlight.
  cardId: lss-power-large-side
  citation: Rule 21; Rule 23(a)
- id: lss-q-lights-closing
  type: mcq
  figure: diagram:lss-closing-question
  stem: You watch a ship's lights change from view 1 to view 2 while you hold your course. What has she done?
  options:
    - Turned to port, towards you
    - Turned to starboard, towards you
    - Turned to port, away from you
    - Reduced her speed sharply
  answers:
    - Turned to port, towards you
  explanation: You were on her port side, seeing red. Her masthead lights have come into line and both sidelights show, so her bow has swung towards you, which is to her port. A change of speed would not alter her aspect so quickly.
  cardId: lss-mastheads-closing
  citation: Rule 21; Rule 23(a)
- id: lss-q-identify-hovercraft
  type: mcq
  figure: lights:air-cushion/port/night
  stem: The yellow light flashes about twice a second. What is this?
  options:
    - An air-cushion vessel on her cushion
    - A WIG craft flying near the surface
    - A tug with a tow astern of her
    - A purse seiner hampered by her gear
  optionConfigurations:
    - air-cushion
    - wig-craft
    - towing-under-50m-tow-200m-or-less
    - purse-seiner
  answers:
    - An air-cushion vessel on her cushion
  explanation: One all-round flashing yellow with ordinary power-driven lights is an air-cushion vessel in non-displacement mode. A towing light is steady and cannot be seen with a sidelight, and a WIG craft flashes red.
  cardId: lss-air-cushion
  citation: Rule 23(b)
- id: lss-q-identify-wig
  type: mcq
  figure: lights:wig-craft/ahead/night
  stem: This fast contact shows an intense, flashing red light. What is she?
  options:
    - A WIG craft in flight near the surface
    - A hovercraft in non-displacement mode
    - A vessel not under command, making way
    - A pilot vessel heading out to a ship
  optionConfigurations:
    - wig-craft
    - air-cushion
    - nuc-making-way
    - pilot-underway
  answers:
    - A WIG craft in flight near the surface
  explanation: A high-intensity all-round flashing red light is shown only by a WIG craft, when she is taking off, landing or flying near the surface. A hovercraft is also fast and also flashes, but her light is yellow. The reds of a pilot vessel or a vessel not under command are steady.
  cardId: lss-wig-craft
  citation: Rule 23(c)
- id: lss-q-single-white-cannot
  type: mcq
  figure: lights:power-50m-or-more/astern/night
  stem: Which of these could NOT be what you are seeing?
  options:
    - A 70 m motor yacht seen from her beam
    - A 70 m motor yacht seen from right astern
    - A 30 m motor yacht lying at anchor
    - A slow 4 m dinghy with an outboard
  answers:
    - A 70 m motor yacht seen from her beam
  explanation: One white light can be a sternlight, the anchor light of a vessel under 50 m, or the only light of a small, slow boat. Even a 70 m yacht shows just one from astern. From her beam, though, she shows two masthead lights when underway, or two anchor lights.
  cardId: lss-power-astern
  citation: Rule 23; Rule 30
- id: lss-q-heading-limits
  type: mcq
  figure: lights:power-under-50m/starboard/night
  stem: These lights bear 090° from you. Between which headings must she be steering?
  options:
    - 157.5° and 270°
    - 270° and 022.5°
    - 090° and 202.5°
    - 337.5° and 090°
  answers:
    - 157.5° and 270°
  explanation: You bear 270° from her and are in her green sector. Right ahead of her, her heading would be 270°. At the after edge it would be 270° − 112.5° = 157.5°. The range from 270° to 022.5° would show you red.
  cardId: lss-sidelight-arc
  citation: Rule 21(b)
- id: lss-q-fast-tender-lights
  type: mcq
  stem: Your 6 m tender can make 28 knots. What is the least she may show on a night run at 5 knots?
  options:
    - An all-round white light and sidelights
    - An all-round white light, and nothing else
    - Sidelights and a sternlight, and nothing else
    - A white torch, shown in good time
  answers:
    - An all-round white light and sidelights
  explanation: "A lone white light is allowed only under 7 m and with a maximum speed of 7 knots or less. What counts is what the boat can do, and not her speed tonight. This tender can make 28 knots, so she needs the under-12 m arrangement: an all-round white and sidelights."
  cardId: lss-under-seven
  citation: Rule 23(d)
- id: lss-q-party-lights
  type: mcq
  stem: The interior team wants red and green lamps along the rails for a party while underway. What is the objection?
  options:
    - They could be mistaken for navigation lights
    - They may be shown only with a flashing yellow light
    - Deck lights of any kind are banned underway
    - They would need a range of at least two miles
  answers:
    - They could be mistaken for navigation lights
  explanation: Rule 20(b) allows extra lights only if they cannot be mistaken for navigation lights, do not weaken them and do not hinder the look-out. Red and green lamps look like sidelights, so another officer could misread your heading. Deck lights that pass those tests are not banned.
  cardId: lss-other-lights
  citation: Rule 20(b)
- id: lss-q-proves-making-way
  type: tf
  figure: lights:power-under-50m-stopped/starboard/night
  stem: These lights prove that the vessel is making way through the water.
  answers:
    - "false"
  explanation: A power-driven vessel shows her masthead light, sidelights and sternlight whenever she is underway, whether moving or stopped. Only bearings or a radar plot can tell you which. Sidelights prove making way for some other vessels, such as those fishing or not under command, but not for her.
  cardId: lss-power-stopped
  citation: Rule 23(a)
- id: lss-q-small-two-mastheads
  type: tf
  figure: lights:power-50m-or-more/ahead/night
  stem: A 42 m motor yacht may lawfully show these lights.
  answers:
    - "true"
  explanation: Rule 23(a) makes the second masthead light compulsory from 50 m, and says that a shorter vessel may show it too. So a 42 m yacht may look exactly like this. That is why two masthead lights mean "probably 50 m or more" and never prove her length.
  cardId: lss-power-large-ahead
  citation: Rule 23(a)(ii)
- id: lss-q-all-round-fifteen
  type: tf
  figure: lights:power-under-12m/ahead/night
  stem: "A 15 m chase boat may use this arrangement: sidelights and one all-round white light."
  answers:
    - "false"
  explanation: One all-round white light may replace the masthead light and sternlight only on a vessel under 12 m. At 15 m she needs both as separate lights. The 20 m limit that you may be thinking of is a different concession, for combining the sidelights in one lantern.
  cardId: lss-under-twelve
  citation: Rule 23(d)(i)
- id: lss-q-white-before-colour
  type: tf
  stem: On a clear night you should expect to see a large ship's masthead lights before her sidelights.
  answers:
    - "true"
  explanation: On a vessel of 50 m or more, masthead lights must carry 6 miles and sidelights only 3. So white lights with no colour do not prove that she is anchored or going away. At first, judge her heading from the two whites, remembering that the lower one is forward.
  cardId: lss-ranges-large
  citation: Rule 22(a)
- id: lss-q-match-masthead-ranges
  type: match
  stem: Match each length to the minimum range of the masthead light.
  pairs:
    - left: 9 m tender
      right: 2 miles
    - left: 16 m chase boat
      right: 3 miles
    - left: 38 m yacht
      right: 5 miles
    - left: 72 m yacht
      right: 6 miles
  explanation: "A bigger vessel must be seen sooner, so the range rises in steps: 2 miles under 12 m, 3 miles from 12 m, 5 miles from 20 m and 6 miles from 50 m. The step at 20 m is often forgotten, because it affects only the masthead light."
  cardId: lss-ranges-medium
  citation: Rule 22
- id: lss-q-match-arc-sectors
  type: match
  figure: diagram:lss-observers-question
  stem: A power-driven yacht heads up the page. Match each observer to the lights seen.
  pairs:
    - left: A
      right: Masthead and both sidelights
    - left: B
      right: Masthead and green
    - left: C
      right: Sternlight only
    - left: D
      right: Masthead and red
  explanation: A is right ahead, B is on her starboard beam and D is on her port bow. C is on her quarter, more than 22.5° abaft the beam, where the masthead light and sidelights are cut off.
  cardId: lss-sidelight-arc
  citation: Rule 21
- id: lss-q-match-annex-sizes
  type: match
  stem: Match each minimum measurement on a 60 m yacht to its value.
  pairs:
    - left: Diameter of a ball
      right: 0.6 m
    - left: Gap between shapes
      right: 1.5 m
    - left: Gap between lights in line
      right: 2 m
    - left: After masthead above forward
      right: 4.5 m
  explanation: "These sizes stop signals from merging at a distance. The two that get swapped are the gaps: shapes need 1.5 m, and lights in a vertical line need 2 m. The masthead lights need the most, 4.5 m, so that you can tell forward from aft. The ball itself is 0.6 m across."
  cardId: lss-shape-size
  citation: Annex I 2; Annex I 6
- id: lss-q-vertical-gap
  type: blank
  figure: lights:power-50m-or-more/port/night
  stem: On this 60 m yacht, the after masthead light must be at least ____ metres higher than the forward one.
  answers:
    - 4.5
    - 4,5
    - four and a half
    - 4.5 m
    - 4.5m
    - 4.5 metres
    - 4.5 meters
  explanation: COLREGs Annex I puts the after masthead light at least 4.5 m above the forward one. That keeps the two separate when seen from ahead, and makes it clear that the lower one marks the bow. The 2 m spacing is for lights carried in one vertical line.
  cardId: lss-masthead-spacing
  citation: Annex I 2(a)(ii)
- id: lss-q-red-range
  type: blank
  figure: lights:power-under-50m/port/night
  stem: On this 35 m yacht, the coloured light must be visible for at least ____ miles.
  answers:
    - 2
    - two
    - 2 miles
    - 2 nm
    - 2nm
    - 2 nautical miles
  explanation: The coloured light is a sidelight. From 12 m to under 50 m, Rule 22 requires it to be visible for 2 miles. The 3 mile range begins only at 50 m. Her masthead light must carry 5 miles, so you will see the white well before the red.
  cardId: lss-ranges-medium
  citation: Rule 22(b)
- id: lss-q-flash-rate
  type: blank
  figure: lights:air-cushion/astern/night
  stem: The yellow light on this craft must flash at least ____ times a minute.
  answers:
    - 120
    - one hundred and twenty
    - a hundred and twenty
    - 120 times
  explanation: This is an air-cushion vessel, and Rule 21(f) defines a flashing light as 120 or more flashes a minute, or at least two a second. That is about twice the rate of a quick-flashing buoy, so do not borrow the buoyage figure of 50 or 60.
  cardId: lss-air-cushion
  citation: Rule 21(f)
