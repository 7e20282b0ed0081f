- id: lss-q-identify-pilot
  type: mcq
  figure: lights:pilot-underway/starboard/night
  stem: Approaching a port, you see these lights. What is she?
  options:
    - A pilot vessel on duty
    - A vessel fishing with lines
    - A vessel not under command
    - A sailing vessel
  optionConfigurations:
    - pilot-underway
    - fishing-making-way
    - nuc-making-way
    - sailing-red-over-green
  answers:
    - A pilot vessel on duty
  explanation: Read all-round lights from the top. White over red is a pilot vessel on duty, and the green light is her starboard sidelight. A fishing vessel has the same colours with the red on top. To keep them apart, picture a pilot's white cap above a red face.
  cardId: lss-pilot-underway
  citation: Rule 29(a)
- id: lss-q-identify-pilot-anchor
  type: mcq
  figure: lights:pilot-at-anchor/port/night
  stem: Which vessel fits these lights?
  options:
    - A pilot vessel on duty, at anchor
    - A fishing vessel with outlying gear
    - A vessel under 50 m, aground
    - A restricted vessel, stopped
  optionConfigurations:
    - pilot-at-anchor
    - fishing-outlying-gear-not-making-way
    - aground-under-50m
    - ram-stopped
  answers:
    - A pilot vessel on duty, at anchor
  explanation: The pair in a vertical line is white over red, so she is a pilot vessel on duty. The separate white, with no sidelight, fits an anchor light. A fishing vessel with outlying gear also shows a separate white, but her pair is red over white. Aground would need two reds.
  cardId: lss-pilot-anchored
  citation: Rule 29(a)(iii)
- id: lss-q-anchored-aspect
  type: mcq
  figure: lights:anchored-50m-to-100m/port/night
  stem: Radar confirms that this vessel, half a mile away, is at anchor. What are you looking at?
  options:
    - Her port side, with her bow to the left
    - Her starboard side, with her bow to the right
    - Her port side, with her bow to the right
    - Her starboard side, with her bow to the left
  answers:
    - Her port side, with her bow to the left
  explanation: The higher anchor light is forward, and it is on the left. A vessel with her bow to your left shows you her port side. Reading them as masthead lights would give the opposite answer.
  cardId: lss-anchor-two-lights
  citation: Rule 30(a)
- id: lss-q-identify-aground
  type: mcq
  figure: lights:aground-50m-to-100m/starboard/night
  stem: What do these lights mean?
  options:
    - Aground, probably 50 m or more
    - Not under command, making way
    - At anchor, and restricted by her work
    - Constrained by her draught
  optionConfigurations:
    - aground-50m-to-100m
    - nuc-making-way
    - ram-at-anchor
    - constrained-by-draught
  answers:
    - Aground, probably 50 m or more
  explanation: A vessel aground shows her anchor lights with two all-round reds. Here there are two anchor lights, so she is probably 50 m or more. The reds alone might suggest not under command, but that vessel never shows two whites, and when making way she would show you a sidelight from here.
  cardId: lss-aground-large
  citation: Rule 30(d)
- id: lss-q-two-reds-one-white
  type: mcq
  figure: lights:nuc-making-way/astern/night
  stem: You see these lights in 2,000 m of water, and radar shows her moving away at 4 knots. What is she?
  options:
    - Not under command, seen from astern
    - Aground, and under 50 m in length
    - A pilot vessel, seen from astern
    - At anchor, with dangerous cargo
  answers:
    - Not under command, seen from astern
  explanation: Two reds and a white could be a small vessel aground, but not in deep water and moving. The white is the sternlight of a vessel not under command that is making way.
  cardId: lss-aground-small
  citation: Rule 27(a); Rule 30(d)
- id: lss-q-aground-ahead-action
  type: mcq
  figure: lights:aground-50m-to-100m/starboard/day
  stem: This vessel is a mile ahead, almost on your planned track. What do you do first?
  options:
    - Take your way off and check your position and depth
    - Alter ten degrees and pass her at your present speed
    - Close her on your present track so that you can offer a tow
    - Hold your track, since the passage plan was checked
  answers:
    - Take your way off and check your position and depth
  explanation: Three balls in line mean aground, so there is a shoal on or near your track. Either she or you is not where the navigator intended. Stop, fix your position and check the depth. A small alteration is only a guess, because you do not yet know which side is safe.
  cardId: lss-aground-day
  citation: Rule 30(d)(ii); Rule 2(a)
- id: lss-q-pass-anchored-ship
  type: mcq
  figure: lights:anchored-100m-or-more/starboard/day
  stem: You must pass this ship, which is lying to a strong tidal stream. Which way is safest?
  options:
    - Well astern of her
    - Close across her bow
    - Ahead of her, where her bridge can see you
    - Either end, at the same distance
  answers:
    - Well astern of her
  explanation: The ball shows that she is at anchor, so she lies with her bow into the stream and her cable out ahead. If you cross ahead, the stream sets you down onto her cable and bow. The same distance astern is much safer, because there the stream carries you clear.
  cardId: lss-anchor-ball
  citation: Rule 30(a); Rule 2(a)
- id: lss-q-identify-fishing-astern
  type: mcq
  figure: lights:fishing-making-way/astern/night
  stem: Which vessel could this be?
  options:
    - A fishing vessel making way, from astern
    - A pilot vessel underway, seen from astern
    - A trawler making way, seen from astern
    - A tug towing, seen from astern
  optionConfigurations:
    - fishing-making-way
    - pilot-underway
    - trawling-under-50m-making-way
    - towing-under-50m-tow-200m-or-less
  answers:
    - A fishing vessel making way, from astern
  explanation: "Read from the top: red over white is fishing other than trawling. The low white is her sternlight, so she is making way and you are astern of her. A pilot vessel from astern reads white, red, white, a trawler has green on top, and a tug shows yellow."
  cardId: lss-pilot-or-fishing
  citation: Rule 26(c)
- id: lss-q-own-anchor-lights
  type: mcq
  stem: Your 65 m yacht anchors for the night. What must she show?
  options:
    - A white light forward and a lower one aft
    - A white light forward and a higher one aft
    - One white light, wherever it is best seen
    - Two white lights, and all her deck lights
  answers:
    - A white light forward and a lower one aft
  explanation: From 50 m, a vessel at anchor needs two all-round white lights, one forward and a lower one aft. That is the opposite slope to masthead lights, where the higher one is aft. One light is enough only under 50 m, and deck lighting is compulsory only from 100 m.
  cardId: lss-anchor-two-lights
  citation: Rule 30(a); Rule 30(c)
- id: lss-q-tender-anchored
  type: mcq
  stem: Your 6 m tender is left anchored overnight in a busy yacht anchorage. What must she show?
  options:
    - An all-round white light
    - Nothing, as she is under 7 m
    - Nothing, as nobody is aboard
    - Sidelights and a sternlight
  answers:
    - An all-round white light
  explanation: A boat under 7 m may anchor without a light only when she is away from channels, fairways, anchorages and normal traffic. A busy anchorage is exactly where someone could hit her, so she needs an all-round white light. Having nobody aboard makes no difference.
  cardId: lss-anchor-exempt
  citation: Rule 30(b); Rule 30(e)
- id: lss-q-pilot-may-be-stopped
  type: tf
  figure: lights:pilot-underway/port/night
  stem: This pilot vessel may be stopped in the water.
  answers:
    - "true"
  explanation: Rule 29 gives a pilot vessel sidelights and a sternlight whenever she is underway, and underway includes lying stopped while she waits for a ship. So the red sidelight does not prove that she is moving. That differs from a fishing vessel, whose sidelights do mean making way.
  cardId: lss-pilot-underway
  citation: Rule 29(a)(ii)
- id: lss-q-one-light-large
  type: tf
  figure: lights:anchored-under-50m/starboard/night
  stem: This is a correct anchor signal for a 55 m yacht.
  answers:
    - "false"
  explanation: A single all-round white light is enough only under 50 m. At 55 m she needs one in the fore part and a lower one at or near the stern, so that others can see how long she is and which way she is lying.
  cardId: lss-anchor-one-light
  citation: Rule 30(a); Rule 30(b)
- id: lss-q-pilot-going-home
  type: tf
  figure: lights:pilot-underway/ahead/night
  stem: A pilot launch that has finished duty and is going for fuel should keep these lights on.
  answers:
    - "false"
  explanation: White over red says what a vessel is doing, and not what she was built for. It is shown only on pilotage duty. Once off duty, the launch must show the ordinary lights of a power-driven vessel of her length, or a ship may take her for the pilot.
  cardId: lss-pilot-off-duty
  citation: Rule 29(b)
- id: lss-q-seaplane-similar
  type: tf
  stem: A seaplane on the water may place her lights differently from a ship if the standard positions are impracticable.
  answers:
    - "true"
  explanation: An aircraft's shape may leave nowhere to put lights where a ship would carry them. Rule 31 accepts this for seaplanes and WIG craft, but it does not excuse them from showing lights. They must show ones as closely similar as possible, in both character and position.
  cardId: lss-seaplane-lights
  citation: Rule 31
- id: lss-q-match-balls
  type: match
  stem: Match each arrangement of balls to its meaning.
  pairs:
    - left: One
      right: At anchor
    - left: Two in line
      right: Not under command
    - left: Three in line
      right: Aground
    - left: Three in a triangle
      right: Mine clearance
  explanation: "One ball is at anchor and two are not under command. Add them together for a vessel aground, which is both held fast and unable to manoeuvre. Mine clearance also uses three, so check the layout: a vertical line means aground, and a triangle means mines."
  cardId: lss-aground-day
  citation: Rule 27; Rule 30
- id: lss-q-match-anchor-lengths
  type: match
  stem: Match each length to its concession or duty under Rule 30.
  pairs:
    - left: Under 7 m
      right: No anchor light if clear of traffic
    - left: Under 12 m
      right: No red lights when aground
    - left: Under 50 m
      right: One anchor light is enough
    - left: 100 m or more
      right: Decks must be lit
  explanation: "The duties grow with length. The two small limits are easily swapped: under 7 m may omit the anchor light when clear of traffic, while under 12 m may omit only the extra signals for being aground. The second anchor light begins at 50 m, and compulsory deck lighting at 100 m."
  cardId: lss-aground-exempt
  citation: Rule 30
- id: lss-q-match-look-alikes
  type: match
  figure: diagram:lss-four-views-question
  stem: Match each night view to the vessel.
  pairs:
    - left: A
      right: Fishing, not making way
    - left: B
      right: Pilot vessel, underway
    - left: C
      right: Not under command, stopped
    - left: D
      right: Aground
  explanation: "A and B have the same two colours, so read from the top: red over white is fishing, and white over red is a pilot. C and D both have two reds. Alone, they mean not under command and stopped. With white anchor lights added, they mean aground."
  cardId: lss-pilot-or-fishing
  citation: Rule 26; Rule 27; Rule 29; Rule 30
- id: lss-q-deck-light-length
  type: blank
  figure: lights:anchored-100m-or-more/starboard/night
  stem: Lighting the decks at anchor, as this ship does, is compulsory from ____ metres in length.
  answers:
    - 100
    - one hundred
    - 100 m
    - a hundred
    - hundred
    - 100m
    - 100 metres
    - 100 meters
  explanation: Rule 30(c) lets any anchored vessel light her decks, and requires it from 100 m. On a ship that long, the two anchor lights could be taken for two small vessels with clear water between them. The 50 m limit is for the second anchor light.
  cardId: lss-anchor-deck-lights
  citation: Rule 30(c)
- id: lss-q-pilot-identity
  type: blank
  figure: lights:pilot-underway/astern/night
  stem: In fog, this vessel may add an identity signal of ____ short blasts.
  answers:
    - 4
    - four
  explanation: White over red, with a sternlight below, is a pilot vessel seen from astern. On duty she may add four short blasts to her ordinary fog signal, so that a ship can find her. That is Morse H, like her flag. Five or more would be the signal of doubt.
  cardId: lss-fog-pilot
  citation: Rule 35(k)
