- id: lss-q-identify-red-green
  type: mcq
  figure: lights:sailing-red-over-green/port/night
  stem: Which vessel shows these lights?
  options:
    - A sailing vessel
    - A trawler making way
    - A vessel line fishing
    - A pilot vessel underway
  optionConfigurations:
    - sailing-red-over-green
    - trawling-under-50m-making-way
    - fishing-making-way
    - pilot-underway
  answers:
    - A sailing vessel
  explanation: Red over green, with a sidelight below, is the optional signal of a vessel under sail. Each of the others has a white light in her all-round pair.
  cardId: lss-sail-red-green
  citation: Rule 25(c)
- id: lss-q-identify-trawler-astern
  type: mcq
  figure: lights:trawling-under-50m-making-way/astern/night
  stem: What is this, and from where are you seeing her?
  options:
    - A trawler making way, from astern
    - A trawler stopped, from her starboard side
    - A sailing vessel, from her starboard side
    - A tug with a short tow, from astern
  answers:
    - A trawler making way, from astern
  explanation: Green over white is trawling. The low white light with no sidelight is her sternlight, so she is making way and you are behind her, where her gear is.
  cardId: lss-trawler-making-way
  citation: Rule 26(b)
- id: lss-q-identify-large-trawler
  type: mcq
  figure: lights:trawling-50m-or-more-not-making-way/starboard/night
  stem: Which description fits this vessel?
  options:
    - Trawling, probably 50 m or more, not making way
    - Trawling, under 50 m, and making way through the water
    - Fishing with lines, with gear out more than 150 m
    - On pilotage duty, and lying at her anchor
  optionConfigurations:
    - trawling-50m-or-more-not-making-way
    - trawling-under-50m-making-way
    - fishing-outlying-gear-not-making-way
    - pilot-at-anchor
  answers:
    - Trawling, probably 50 m or more, not making way
  explanation: Green over white is trawling, and the higher white is the masthead light required from 50 m. With no sidelight she is not making way. A gear light is never higher than the main pair.
  cardId: lss-trawler-large
  citation: Rule 26(b)(ii)
- id: lss-q-gear-side
  type: mcq
  figure: lights:fishing-outlying-gear-not-making-way/ahead/day
  stem: This vessel is stopped right ahead, with open water all round. How do you pass her?
  options:
    - Well clear, on the side away from the single cone
    - Well clear, on the side where the single cone is
    - Close to her, on either side, at slow speed
    - At least 150 m off, on whichever side is nearer
  answers:
    - Well clear, on the side away from the single cone
  explanation: The cone with its point up shows the direction of gear that extends more than 150 m. It may extend for miles, so 150 m is not a safe distance on that side.
  cardId: lss-fishing-gear
  citation: Rule 26(c)(ii)
- id: lss-q-identify-hauling
  type: mcq
  figure: lights:trawler-hauling/ahead/night
  stem: What is this vessel doing?
  options:
    - Hauling her trawl
    - Shooting her trawl
    - Freeing a snagged trawl
    - Putting a pilot aboard
  optionConfigurations:
    - trawler-hauling
    - trawler-shooting
    - trawler-net-fast
    - pilot-underway
  answers:
    - Hauling her trawl
  explanation: Green over white makes her a trawler, and the lower white over red means hauling. The same pair means a pilot vessel only when it stands alone at the masthead.
  cardId: lss-trawler-hauling
  citation: Annex II 2(a)(ii)
- id: lss-q-identify-net-fast
  type: mcq
  figure: lights:trawler-net-fast/starboard/night
  stem: What do these four lights mean?
  options:
    - A trawler with her net caught on an obstruction
    - A trawler that is hauling in her net
    - A dredger with an obstruction on one side
    - A small vessel that has run aground
  optionConfigurations:
    - trawler-net-fast
    - trawler-hauling
    - dredging-not-making-way
    - aground-under-50m
  answers:
    - A trawler with her net caught on an obstruction
  explanation: Two reds below a trawler's green over white mean that her net has come fast. She is held by her gear and may swing or move astern without warning.
  cardId: lss-trawler-fast
  citation: Annex II 2(a)(iii)
- id: lss-q-identify-seiner
  type: mcq
  figure: lights:purse-seiner/starboard/night
  stem: The two yellow lights flash in turn. What should you expect near this vessel?
  options:
    - A ring of net at the surface
    - A towline leading to a barge
    - A trawl on the seabed astern
    - Spray from her air cushion
  answers:
    - A ring of net at the surface
  explanation: Alternating yellows under red over white mark a purse seiner hampered by her gear, which she sets in a circle round the fish. A hovercraft has only one flashing yellow.
  cardId: lss-purse-seiner
  citation: Annex II 3
- id: lss-q-searchlight-pair
  type: mcq
  figure: lights:pair-trawling/starboard/night
  stem: This vessel and a similar one, two cables apart, aim searchlights ahead and towards each other. What do you do?
  options:
    - Pass well outside both of them
    - Pass midway between the two
    - Close them to offer assistance
    - Stand on, as they are only searching
  answers:
    - Pass well outside both of them
  explanation: They are pair trawling, with one net towed between them. The searchlights are there to show that the gap is closed.
  cardId: lss-pair-trawling
  citation: Annex II 2(b)(i)
- id: lss-q-start-engine-lights
  type: mcq
  stem: Your 45 m sloop is sailing at night, showing red over green. You put the engine in gear. What do you change?
  options:
    - Red over green off, masthead light on
    - Masthead light on, red over green left on
    - Sidelights off, masthead light on
    - Nothing, while the sails are still set
  answers:
    - Red over green off, masthead light on
  explanation: You are now power-driven and must look it. Leaving red over green on would claim a status that you no longer have.
  cardId: lss-sail-cone
  citation: Rule 23(a); Rule 25(c)
- id: lss-q-flag-on-trawler
  type: mcq
  figure: flags:Z
  stem: A trawler among a fishing fleet flies this flag. What is she telling you?
  options:
    - I am shooting my nets
    - I am hauling my nets
    - My nets are caught fast
    - I am pair trawling
  answers:
    - I am shooting my nets
  explanation: On the fishing grounds, Z means shooting nets, which at night is two extra white lights. Hauling is G, nets fast is P and pair trawling is T.
  cardId: lss-trawler-shooting
  citation: Code of Signals
- id: lss-q-tricolour-large
  type: tf
  figure: lights:sailing-tricolour/ahead/night
  stem: A 24 m sloop may show these lights from a single masthead lantern.
  answers:
    - "false"
  explanation: The combined lantern is allowed only under 20 m. She needs separate sidelights and a sternlight, and may add red over green.
  cardId: lss-sail-tricolour
  citation: Rule 25(b)
- id: lss-q-fishing-at-anchor
  type: tf
  figure: lights:fishing-not-making-way/port/night
  stem: This vessel could be at anchor.
  answers:
    - "true"
  explanation: A vessel engaged in fishing shows only her fishing lights, whether underway or at anchor. With no sidelights or sternlight, she may be doing either.
  cardId: lss-fishing-stopped
  citation: Rule 26(a)
- id: lss-q-cones-mean-trawl
  type: tf
  figure: lights:fishing-making-way/starboard/day
  stem: This shape tells you that the vessel is trawling, and not using lines or drift nets.
  answers:
    - "false"
  explanation: Two cones with their points together are shown for every kind of fishing. Only the night signals separate trawling from the rest.
  cardId: lss-fishing-cones
  citation: Rule 26(b)(i); Rule 26(c)(i)
- id: lss-q-motor-sailer-night
  type: tf
  figure: lights:motor-sailing/starboard/night
  stem: These could be the lights of a 30 m ketch that is motor-sailing.
  answers:
    - "true"
  explanation: At night a motor-sailing yacht looks like any power-driven vessel, and under the steering Rules she is one.
  cardId: lss-sail-cone
  citation: Rule 23(a)
- id: lss-q-match-trawler-extras
  type: match
  stem: Match each extra signal in a fishing fleet to its meaning.
  pairs:
    - left: White over white
      right: Shooting nets
    - left: White over red
      right: Hauling nets
    - left: Red over red
      right: Net fast
    - left: Alternating yellows
      right: Purse seining
    - left: Searchlight towards another
      right: Pair trawling
  explanation: The first three appear below a trawler's green over white. The yellows go with red over white, because seining is not trawling.
  cardId: lss-trawler-shooting
  citation: Annex II
- id: lss-q-match-cones
  type: match
  stem: Match each arrangement of cones to its meaning.
  pairs:
    - left: One, point down
      right: Motor-sailing
    - left: One, point up
      right: Outlying gear
    - left: Two, points together
      right: Engaged in fishing
    - left: Two, bases together
      right: Tow over 200 m
  explanation: Two cones base to base make a diamond. A single cone changes its meaning completely when it is turned over.
  cardId: lss-fishing-cones
  citation: Rule 24(a)(v); Rule 25(e); Rule 26
- id: lss-q-gear-distance
  type: blank
  figure: lights:fishing-outlying-gear-not-making-way/astern/night
  stem: The separate white light shows that this stopped vessel's gear extends more than ____ metres.
  answers:
    - 150
    - 150 m
    - one hundred and fifty
    - 150m
    - 150 metres
    - 150 meters
  explanation: Gear reaching more than 150 m horizontally is marked by an all-round white light in its direction.
  cardId: lss-fishing-gear
  citation: Rule 26(c)(ii)
- id: lss-q-sail-aspect
  type: blank
  figure: lights:sailing/starboard/night
  stem: This sailing vessel is showing you her ____ side.
  answers:
    - starboard
    - stbd
    - right
    - starboard side
  explanation: Green is the starboard sidelight. With no masthead lights to compare, you know only that you are somewhere in its 112.5° sector.
  cardId: lss-sail-side
  citation: Rule 25(a)
- id: lss-q-oars-torch
  type: blank
  stem: A dinghy under oars with no fixed lights must have ready a torch that shows a ____ light.
  answers:
    - white
  explanation: It must be shown in time to prevent collision. A coloured torch could be taken for a sidelight.
  cardId: lss-sail-torch
  citation: Rule 25(d)(ii)
