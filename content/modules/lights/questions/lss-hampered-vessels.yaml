- id: lss-q-identify-nuc-side
  type: mcq
  figure: lights:nuc-making-way/starboard/night
  stem: What is the status of this vessel?
  options:
    - Not under command, making way
    - Restricted by her work, making way
    - Constrained by her draught
    - Aground, and under 50 m long
  optionConfigurations:
    - nuc-making-way
    - ram-under-50m-making-way
    - constrained-by-draught
    - aground-under-50m
  answers:
    - Not under command, making way
  explanation: Two all-round reds mean not under command, and her green sidelight shows that she is making way. She shows no masthead light. A small vessel aground also has two reds, but with a white anchor light and no sidelights. A restricted vessel has a white between her reds.
  cardId: lss-nuc-making-way
  citation: Rule 27(a)
- id: lss-q-identify-ram-astern
  type: mcq
  figure: lights:ram-50m-or-more-making-way/astern/night
  stem: Which vessel are you coming up on?
  options:
    - One restricted in her ability to manoeuvre
    - One not under command and still making way
    - One constrained by her draught in a channel
    - One fishing with nets and making way
  optionConfigurations:
    - ram-50m-or-more-making-way
    - nuc-making-way
    - constrained-by-draught
    - fishing-making-way
  answers:
    - One restricted in her ability to manoeuvre
  explanation: All-round red, white, red in a vertical line means restricted in her ability to manoeuvre. The low white is her sternlight, and her masthead lights are hidden from astern. Look for the white between the reds, because without it she would be not under command.
  cardId: lss-ram-making-way
  citation: Rule 27(b)
- id: lss-q-identify-cbd
  type: mcq
  figure: lights:constrained-by-draught/starboard/night
  stem: What is this ship telling you?
  options:
    - Her draught stops her leaving her course
    - Her steering gear or engines have failed
    - Her work stops her keeping out of the way
    - She is aground at the edge of the channel
  optionConfigurations:
    - constrained-by-draught
    - nuc-making-way
    - ram-50m-or-more-making-way
    - aground-100m-or-more
  answers:
    - Her draught stops her leaving her course
  explanation: "Three all-round reds in line, with full power-driven lights, mean that she is constrained by her draught. She has no room to turn, so avoid impeding her. Count the reds carefully: a breakdown would be only two, and her masthead lights would be switched off."
  cardId: lss-cbd-night
  citation: Rule 28
- id: lss-q-dredger-pass-night
  type: mcq
  figure: lights:dredging-not-making-way/astern/night
  stem: This vessel is ahead of you in a channel. Where do you pass?
  options:
    - To the left of her, as you see her
    - To the right of her, as you see her
    - On either side, at slow speed
    - On neither side until she moves
  answers:
    - To the left of her, as you see her
  explanation: The two greens are on the left of the picture and mark the side on which you may pass. The habit of keeping to starboard would take you onto the obstruction under her two reds.
  cardId: lss-dredger-night
  citation: Rule 27(d)
- id: lss-q-dredger-pass-day
  type: mcq
  figure: lights:dredging-not-making-way/ahead/day
  stem: You are heading straight for this vessel. Which way do you alter to pass her safely?
  options:
    - To starboard, towards the two diamonds
    - To port, towards the two balls
    - To starboard, as you always must in a channel
    - To port, away from the two diamonds
  answers:
    - To starboard, towards the two diamonds
  explanation: "A dredger shows two diamonds on the side where you may pass, and two balls on the side with the obstruction. The diamonds are on your right, so alter to starboard. It is the signal that decides, and not the usual channel habit: with diamonds on the left, you would go left."
  cardId: lss-dredger-day
  citation: Rule 27(d)
- id: lss-q-identify-ram-anchored
  type: mcq
  figure: lights:ram-at-anchor/port/night
  stem: What is this vessel doing?
  options:
    - Working at anchor, restricted by that work
    - Making way, and restricted by her work
    - Lying aground, with her anchor lights on
    - Drifting, and not under command
  optionConfigurations:
    - ram-at-anchor
    - ram-50m-or-more-making-way
    - aground-50m-to-100m
    - nuc-stopped
  answers:
    - Working at anchor, restricted by that work
  explanation: Red, white, red shows that she is restricted. There is no sidelight, so the two whites are anchor lights, with the higher one forward. Making way, she would show you red or green low down.
  cardId: lss-ram-anchored
  citation: Rule 27(b)(iv)
- id: lss-q-mine-cpa
  type: mcq
  figure: lights:mine-clearance-underway/ahead/day
  stem: Your CPA with this vessel is 0.4 miles. Is that enough?
  options:
    - No, you need more than about 0.54 miles
    - No, you need more than about 2.5 miles
    - Yes, provided that you pass ahead of her
    - Yes, as the danger extends only 500 m
  answers:
    - No, you need more than about 0.54 miles
  explanation: Three balls in a triangle mean mine clearance, and it is dangerous to come within 1,000 m in any direction, even ahead. That is a little over half a mile, or 0.54 miles. Your CPA of 0.4 miles is only about 740 m, which is well inside the danger area.
  cardId: lss-mine-day
  citation: Rule 27(f)
- id: lss-q-dive-tender-seen
  type: mcq
  figure: lights:diving-small-vessel/starboard/day
  stem: A small boat near your anchorage shows this. What should your tender driver do?
  options:
    - Keep well clear, at slow speed
    - Pass close, but with the engine at idle
    - Pass close, as she is only at anchor
    - Keep clear of her stern only, at any speed
  answers:
    - Keep well clear, at slow speed
  explanation: A rigid flag A means that she has divers down. They may surface some way from the boat, so your tender must keep well clear at slow speed, with a sharp look-out. The boat may look simply anchored, but passing close would put a propeller over people in the water.
  cardId: lss-diving-flag
  citation: Rule 27(e); Code of Signals
- id: lss-q-blackout-switches
  type: mcq
  stem: Your 60 m yacht loses her steering at night and is still moving at 10 knots. Besides two all-round reds, what do you show?
  options:
    - Sidelights and sternlight
    - Masthead lights, sidelights and sternlight
    - Masthead lights only
    - Anchor lights fore and aft
  answers:
    - Sidelights and sternlight
  explanation: You are not under command. While still making way, you show sidelights and a sternlight with the two reds, and you switch the masthead lights off. Leaving them on is the usual mistake. That is right for a restricted vessel, but on you it could suggest a deep-draught ship.
  cardId: lss-nuc-making-way
  citation: Rule 27(a)(iii)
- id: lss-q-identify-mine-anchor
  type: mcq
  figure: lights:mine-clearance-at-anchor/ahead/night
  stem: Which vessel shows these lights?
  options:
    - A mine clearance vessel at anchor
    - A mine clearance vessel underway
    - A dredger at work, lying at anchor
    - A large trawler that is not making way
  optionConfigurations:
    - mine-clearance-at-anchor
    - mine-clearance-underway
    - dredging-not-making-way
    - trawling-50m-or-more-not-making-way
  answers:
    - A mine clearance vessel at anchor
  explanation: Three all-round greens in a triangle mean mine clearance. Underway she would show you both sidelights from this direction, and there are none, so the whites are anchor lights. A dredger's greens are a vertical pair. The 1,000 m danger area still applies while she is anchored.
  cardId: lss-mine-night
  citation: Rule 27(f)
- id: lss-q-two-balls-distress
  type: tf
  figure: lights:nuc-stopped/port/day
  stem: A yacht showing these shapes is signalling that she needs immediate assistance.
  answers:
    - "false"
  explanation: "Two balls mean not under command: she cannot manoeuvre, so you must keep clear. Rule 27(h) says that this is not a distress signal, because a disabled yacht may be in no danger. If she needs help, she must make a distress or urgency signal as well."
  cardId: lss-nuc-day
  citation: Rule 27(h)
- id: lss-q-dredger-maybe-anchored
  type: tf
  figure: lights:dredging-not-making-way/ahead/night
  stem: This vessel may be at anchor, although she shows no anchor light.
  answers:
    - "true"
  explanation: Most restricted vessels add anchor lights when anchored, but a dredger showing her obstruction signals is the exception. Rule 27(d) has her show those signals instead of anchor lights. She therefore looks the same whether she is anchored or underway and stopped. Pass on the side with the two greens.
  cardId: lss-dredger-anchored
  citation: Rule 27(d)(iii)
- id: lss-q-nuc-length
  type: tf
  figure: lights:nuc-making-way/port/night
  stem: The absence of masthead lights shows that this vessel is under 50 m.
  answers:
    - "false"
  explanation: Two reds with a sidelight mean not under command and making way. Such a vessel shows no masthead lights whatever her size, so their absence tells you nothing about her length. She could be a small yacht or a supertanker, so allow room for the larger.
  cardId: lss-nuc-making-way
  citation: Rule 27(a)
- id: lss-q-small-dive-tender
  type: tf
  figure: lights:diving-small-vessel/ahead/night
  stem: A 6 m tender engaged in diving at night must show these lights.
  answers:
    - "true"
  explanation: Vessels under 12 m are excused the Rule 27 signals, except when they are engaged in diving, because people in the water need protecting whatever the size of the boat. So this tender must show all-round red, white, red at night, and a rigid flag A by day.
  cardId: lss-small-exempt
  citation: Rule 27(e); Rule 27(g)
- id: lss-q-match-lights-to-shapes
  type: match
  stem: Match each night signal to its day shape.
  pairs:
    - left: Two reds
      right: Two balls
    - left: Red, white, red
      right: Ball, diamond, ball
    - left: Three reds
      right: Cylinder
    - left: Two greens in line
      right: Two diamonds
    - left: Three greens
      right: Three balls in a triangle
  explanation: A red light usually becomes a ball, so two reds are two balls, and red, white, red is ball, diamond, ball. Three reds become a cylinder, because three balls in line mean aground. A dredger's two greens become diamonds, while the three greens of mine clearance become balls in the same triangle.
  cardId: lss-ram-day
  citation: Rule 27; Rule 28
- id: lss-q-match-added-lights
  type: match
  stem: Match each vessel to the lights that she adds to her all-round signal.
  pairs:
    - left: Not under command, making way
      right: Side and stern lights only
    - left: Restricted, making way
      right: Masthead, side and stern lights
    - left: Restricted, at anchor
      right: Anchor lights
    - left: Restricted, underway but stopped
      right: None
  explanation: For both kinds of vessel, sidelights and a sternlight mean making way. The difference is the masthead lights, which the restricted vessel shows and the vessel not under command never does. When a restricted vessel stops, all of those go off, and she adds anchor lights only if she anchors.
  cardId: lss-ram-stopped
  citation: Rule 27(a); Rule 27(b)
- id: lss-q-flag-height
  type: blank
  figure: lights:diving-small-vessel/port/day
  stem: This rigid signal must be at least ____ metre high.
  answers:
    - 1
    - one
    - 1.0
    - 1 m
    - 1m
    - 1 metre
    - 1 meter
  explanation: Rule 27(e) requires a rigid replica of flag A at least 1 m high, visible all round, so that other craft know in time that divers are down. It is rigid so that it can be read in a calm. A small cloth flag hanging limp does not comply.
  cardId: lss-diving-flag
  citation: Rule 27(e)(ii)
- id: lss-q-cylinder-meaning
  type: blank
  figure: lights:constrained-by-draught/port/day
  stem: This ship is constrained by her ____.
  answers:
    - draught
    - draft
  explanation: A cylinder is the day signal of a vessel constrained by her draught, and matches three all-round reds at night. She is too deep to leave the channel, so avoid impeding her safe passage. A vessel restricted by her work would show ball, diamond, ball instead.
  cardId: lss-cbd-night
  citation: Rule 28
- id: lss-q-two-reds-shape
  type: blank
  figure: lights:nuc-stopped/astern/night
  stem: By day, this vessel would show two ____ in a vertical line.
  answers:
    - balls
    - black balls
    - spheres
    - ball shapes
  explanation: Two all-round reds mean not under command, and by day each red is replaced by a black ball. With no sternlight she is not making way, but the day signal is the same whether she moves or not. Three balls would mean aground, and one would mean at anchor.
  cardId: lss-nuc-stopped
  citation: Rule 27(a)(ii)
