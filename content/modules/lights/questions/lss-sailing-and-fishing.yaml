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
  explanation: All-round red over green, with a sidelight below, is the optional signal of a vessel under sail. Red over white, for fishing, is the easy one to confuse with it. A trawler, a line fishing vessel and a pilot vessel all have a white light in their pair, and she has none.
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
  explanation: "All-round green over white means trawling. The low white light is her sternlight, which she shows only when making way, so you are behind her, where her gear is. Do not take the green for a starboard sidelight: it is high up, and shows in every direction."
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
  explanation: "Green over white makes her a trawler. The extra pair below says what her net is doing: two whites for shooting, white over red for hauling, and two reds for caught fast. White over red means a pilot vessel only when it stands alone at the masthead."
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
  explanation: Green over white is a trawler, and two reds below it mean that her net has come fast on an obstruction. She is held by her gear and may swing without warning. Hauling would be white over red. A dredger or a vessel aground shows two reds, but never green over white.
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
  explanation: Two yellow lights flashing in turn, below red over white, mark a purse seiner hampered by her gear. She sets her net in a ring round the fish, so keep well away. A hovercraft has only one flashing yellow, and a towing light is steady.
  cardId: lss-purse-seiner
  citation: Annex II 3
- id: lss-q-searchlight-pair
  type: mcq
  figure: lights:pair-trawling/starboard/night
  stem: This vessel and a similar one, two cables apart, aim searchlights ahead and towards each other. What do you do?
  options:
    - Pass well outside both of them
    - Pass midway between the two
    - Pass between them, nearer the leading boat
    - Stand on, as they are only searching
  answers:
    - Pass well outside both of them
  explanation: Two trawlers that point searchlights forward and towards each other are pair trawling, with one net towed between them. The beams show that the gap is closed, so pass well outside both. The middle looks like two cables of clear water, but it leads across their gear.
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
  explanation: With the engine in gear you are power-driven, even with sails set, so you need a masthead light with your sidelights and sternlight. Red over green means a sailing vessel and must go off. Leaving it on would tell a motor yacht to keep clear when you may have to give way.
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
  explanation: Among a fishing fleet, flag Z means "I am shooting nets", which is putting them out, so keep clear of her stern. At night the same message is two extra white lights. Hauling nets in is flag G, nets caught fast is P, and pair trawling is T.
  cardId: lss-trawler-shooting
  citation: Code of Signals
- id: lss-q-tricolour-large
  type: tf
  figure: lights:sailing-tricolour/ahead/night
  stem: A 24 m sloop may show these lights from a single masthead lantern.
  answers:
    - "false"
  explanation: Rule 25(b) allows the combined masthead lantern, or tricolour, only on a sailing vessel under 20 m. At 24 m she needs separate sidelights and a sternlight. If she wants lights high on the mast as well, she may add all-round red over green, which is allowed at any length.
  cardId: lss-sail-tricolour
  citation: Rule 25(b)
- id: lss-q-fishing-at-anchor
  type: tf
  figure: lights:fishing-not-making-way/port/night
  stem: This vessel could be at anchor.
  answers:
    - "true"
  explanation: Red over white is a vessel fishing, and Rule 26(a) has her show only her fishing lights, whether underway or at anchor. So do not expect an anchor light. With no sidelights or sternlight she is not making way, and she may be either drifting or anchored.
  cardId: lss-fishing-stopped
  citation: Rule 26(a)
- id: lss-q-cones-mean-trawl
  type: tf
  figure: lights:fishing-making-way/starboard/day
  stem: This shape tells you that the vessel is trawling, and not using lines or drift nets.
  answers:
    - "false"
  explanation: "Two cones with their points together are the day shape for every kind of fishing, so they do not tell you what gear she has out. Only the night signals make that difference: green over white for trawling, and red over white for the rest. By day, pass wide and look for gear."
  cardId: lss-fishing-cones
  citation: Rule 26(b)(i); Rule 26(c)(i)
- id: lss-q-motor-sailer-night
  type: tf
  figure: lights:motor-sailing/starboard/night
  stem: These could be the lights of a 30 m ketch that is motor-sailing.
  answers:
    - "true"
  explanation: "A yacht using her engine is power-driven, even with her sails set, so she shows a masthead light with her sidelights and sternlight. At 30 m one masthead light is enough. There is no special night signal for motor-sailing: the cone, point down, is only for daytime."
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
  explanation: "For a trawler's extra pair, the reds increase with her trouble: none when shooting the net, one when hauling it and two when it is stuck. Alternating yellows belong to a purse seiner, which is not trawling. A searchlight aimed towards another boat shows that they share one net."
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
  explanation: "A single cone changes its meaning when turned over: point down is a yacht motor-sailing, and point up shows the direction of fishing gear. With two cones, look at how they join. Points together mean fishing, and bases together make the diamond of a tow over 200 m."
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
  explanation: Red over white is a vessel fishing other than trawling. When her gear extends more than 150 m horizontally, she shows an extra all-round white light in its direction, so pass on the other side. The gear may run for miles. The 200 m figure belongs to towing.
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
  explanation: Green is always the starboard sidelight and red the port, so you are looking at her starboard side. It is her side that counts, and not which side of your own bow she is on. With no masthead lights to compare, you know only that you are somewhere in that 112.5° sector.
  cardId: lss-sail-side
  citation: Rule 25(a)
- id: lss-q-oars-torch
  type: blank
  stem: A dinghy under oars with no fixed lights must have ready a torch that shows a ____ light.
  answers:
    - white
  explanation: Rule 25(d) lets a boat under oars go without fixed lights if she has a white torch or lantern ready, and shows it in time to prevent collision. Its only job is to show that she is there. A red or green torch could be taken for a sidelight.
  cardId: lss-sail-torch
  citation: Rule 25(d)(ii)
