- id: lss-q-identify-large-long-tow
  type: mcq
  figure: lights:towing-50m-or-more-tow-over-200m/port/night
  stem: What do these lights show?
  options:
    - Tug probably 50 m or more, tow over 200 m
    - Tug under 50 m, with a tow over 200 m
    - Tug probably 50 m or more, tow 200 m or less
    - Tug under 50 m, with a tow of 200 m or less
  optionConfigurations:
    - towing-50m-or-more-tow-over-200m
    - towing-under-50m-tow-over-200m
    - towing-50m-or-more-tow-200m-or-less
    - towing-under-50m-tow-200m-or-less
  answers:
    - Tug probably 50 m or more, tow over 200 m
  explanation: "Read the stack and the single light separately. Three masthead lights in a vertical line give the tow: more than 200 m. The separate masthead light gives the tug: probably 50 m or more. A smaller tug with the same tow needs only the stack, and a short tow needs only two in it."
  cardId: lss-tug-large
  citation: Rule 24(a); Rule 24(d)
- id: lss-q-identify-stack-of-two
  type: mcq
  figure: lights:pushing-under-50m/port/night
  stem: Which vessel could be showing these lights?
  options:
    - A tug under 50 m, pushing a barge
    - A ship of 90 m, with no tow
    - A tug under 50 m, with a 400 m tow
    - A barge, being towed astern
  optionConfigurations:
    - pushing-under-50m
    - power-50m-or-more
    - towing-under-50m-tow-over-200m
    - towed-200m-or-less
  answers:
    - A tug under 50 m, pushing a barge
  explanation: You see only one sidelight, yet the white lights are in a vertical line, so they are a towing stack. An ordinary ship's masthead lights would be spread apart from this side. A 400 m tow needs three.
  cardId: lss-tug-short
  citation: Rule 24(c)
- id: lss-q-astern-tells-what
  type: mcq
  figure: lights:towing-50m-or-more-tow-200m-or-less/astern/night
  stem: What can you tell for certain from these lights?
  options:
    - She is towing something astern
    - Her tow is more than 200 m long
    - She is less than 50 m in length
    - She is pushing something ahead
  answers:
    - She is towing something astern
  explanation: A yellow towing light above the sternlight is shown for any tow astern, and never for pushing. That is all it tells you. It is tempting to guess at lengths, but both the tug's length and the tow's are signalled by masthead lights, which you cannot see from astern.
  cardId: lss-tug-astern
  citation: Rule 24(a)(iv)
- id: lss-q-three-ahead-alternative
  type: mcq
  figure: lights:towing-50m-or-more-tow-200m-or-less/ahead/night
  stem: This could be a tug under 50 m with a long tow. What else could it be?
  options:
    - A tug of 50 m or more with a short tow
    - A tug of 50 m or more with a long tow
    - A composite unit of more than 200 m
    - A ship constrained by her draught
  answers:
    - A tug of 50 m or more with a short tow
  explanation: From right ahead, all her masthead lights fall into one line. A tug of 50 m or more with a short tow has a stack of two plus her other masthead light, which also makes three. With a long tow she would show four. A ship constrained by her draught shows three reds.
  cardId: lss-tug-three-ahead
  citation: Rule 24(a); Rule 24(d)
- id: lss-q-barge-diamond
  type: mcq
  figure: lights:towed-over-200m/port/day
  stem: A barge shows this shape. What should you look for?
  options:
    - A tug, some way ahead of her
    - An anchor cable, leading from her bow
    - Divers, working close beside her
    - A tug, made fast at her stern
  answers:
    - A tug, some way ahead of her
  explanation: A single diamond marks a tow of more than 200 m, so a tug is some way ahead of her, showing a diamond too. Find the tug and never pass between them. A barge pushed by a tug at her stern shows no shape, and one at anchor shows a ball.
  cardId: lss-tow-diamond
  citation: Rule 24(e)(iii)
- id: lss-q-green-behind-tug
  type: mcq
  figure: lights:towed-over-200m/starboard/night
  stem: A tug with three masthead lights in line has crossed ahead from port. This light follows 500 m behind at the same speed. What do you do?
  options:
    - Treat it as her tow and pass astern of it
    - Treat it as a yacht and pass ahead of it
    - Steer for the middle of the gap between them
    - Pass close astern of the tug to clear it
  answers:
    - Treat it as her tow and pass astern of it
  explanation: A vessel being towed shows sidelights and a sternlight, just like a sailing vessel. But the tug's three masthead lights tell you that her tow is over 200 m long, and this light is keeping pace with her. Pass astern of it, because any route between them crosses the towline.
  cardId: lss-towed-lights
  citation: Rule 24(e)
- id: lss-q-restricted-tug-duty
  type: mcq
  figure: lights:restricted-tow-200m-or-less/starboard/night
  stem: You are under power in open water. This is on your port bow, on a steady bearing. What is your duty?
  options:
    - Keep out of the way of her and her tow
    - Stand on, because she is on your port side
    - Stand on, because towing gives no priority
    - Give way only if her tow is over 200 m
  answers:
    - Keep out of the way of her and her tow
  explanation: Besides her towing lights she shows all-round red, white, red, so her tow restricts her ability to manoeuvre. Rule 18 makes you keep out of her way, whichever side she is on. Towing alone gives no priority, and without those three lights you would indeed stand on.
  cardId: lss-restricted-tow
  citation: Rule 27(c); Rule 18(a)(ii)
- id: lss-q-row-of-whites
  type: mcq
  figure: lights:inconspicuous-tow-long/starboard/night
  stem: These low all-round lights are moving slowly along behind a tug. What are they most likely to be?
  options:
    - A partly submerged tow over 100 m long
    - Three barges, each lit as a towed vessel
    - A group of barges being pushed ahead
    - The sternlights of three escorting boats
  answers:
    - A partly submerged tow over 100 m long
  explanation: A partly submerged tow shows an all-round white light at each end. If it is over 100 m long, it has extra ones between them so that no gap exceeds 100 m. These are one object, with no way through. Ordinary barges under tow would show you coloured sidelights from the beam.
  cardId: lss-submerged-tow
  citation: Rule 24(g)(iii)
- id: lss-q-chase-boat-lights
  type: mcq
  stem: You tow an unmanned 11 m chase boat astern at night. What should she show?
  options:
    - Sidelights and a sternlight
    - Her usual all-round white and sidelights
    - A yellow light above her sternlight
    - Nothing, as she has nobody aboard
  answers:
    - Sidelights and a sternlight
  explanation: She is a vessel being towed. Her white steaming light must be off, or she will look like an independent boat that can be passed ahead. The yellow light belongs on the yacht.
  cardId: lss-towed-lights
  citation: Rule 24(e)
- id: lss-q-rescue-tow
  type: mcq
  stem: Your yacht has no towing lights and has taken a disabled boat in tow at dusk. What does Rule 24 expect?
  options:
    - Keep your normal lights and illuminate the towline
    - Show two all-round red lights until you reach port
    - Switch on a strobe light at the stern of each vessel
    - Slip the tow at sunset and stand by until daylight
  answers:
    - Keep your normal lights and illuminate the towline
  explanation: Rule 24(i) excuses a vessel that does not normally tow from the towing lights while she helps a casualty, if showing them is impracticable. She must still show the connection, especially by lighting the towline. Two reds would be wrong, because you can still manoeuvre, and strobes are to be avoided.
  cardId: lss-casualty-tow
  citation: Rule 24(i); Rule 36
- id: lss-q-composite-lights
  type: tf
  figure: lights:composite-unit/port/night
  stem: A pusher and barge that are rigidly connected as one unit may correctly show these lights.
  answers:
    - "true"
  explanation: A pusher and barge that are rigidly connected form a composite unit and handle as one ship. Rule 24(b) therefore gives them the ordinary lights of a power-driven vessel. Two masthead lights in a vertical line are needed only when the pusher is not rigidly connected.
  cardId: lss-composite-unit
  citation: Rule 24(b)
- id: lss-q-alongside-yellow
  type: tf
  figure: lights:towing-alongside-under-50m/astern/night
  stem: This tug is towing a barge alongside. She should also be showing a yellow light above this sternlight.
  answers:
    - "false"
  explanation: The yellow towing light warns of a towline and tow astern, so it is shown only when towing astern. With the barge alongside there is nothing behind the tug to warn you about. She shows a plain sternlight, and the barge shows one too.
  cardId: lss-pusher-astern
  citation: Rule 24(c)
- id: lss-q-submerged-short-diamond
  type: tf
  figure: lights:inconspicuous-tow-narrow/starboard/day
  stem: A partly submerged object on a tow of only 120 m must still show this shape.
  answers:
    - "true"
  explanation: A partly submerged tow is hard to see at any length, so it always carries a diamond at its after end. An ordinary tow needs a diamond only over 200 m, which is the tempting rule here. For this kind, exceeding 200 m just adds a second diamond forward.
  cardId: lss-submerged-diamond
  citation: Rule 24(g)(iv)
- id: lss-q-exactly-two-hundred
  type: tf
  stem: A tow measuring exactly 200 m requires three masthead lights in a vertical line.
  answers:
    - "false"
  explanation: Rule 24(a) requires the third masthead light only when the tow exceeds 200 m, measured from the tug's stern to the after end of the tow. Exactly 200 m does not exceed it, so she shows two. This differs from limits worded "50 m or more", which include the figure itself.
  cardId: lss-tow-length
  citation: Rule 24(a)(i)
- id: lss-q-match-tow-lights
  type: match
  stem: Match each vessel to the lights that she shows.
  pairs:
    - left: Barge pushed ahead
      right: Sidelights only
    - left: Barge towed astern
      right: Sidelights and sternlight
    - left: Narrow raft, awash
      right: All-round white at each end
    - left: Tug, seen from astern
      right: Yellow over white
  explanation: The two barges differ by the sternlight. A pushed barge needs none, because the pusher's marks the after end, but a barge towed astern is the after end. The yellow towing light belongs on the tug and never on the tow. A raft that is awash is outlined in white lights.
  cardId: lss-pushed-lights
  citation: Rule 24
- id: lss-q-match-tow-thresholds
  type: match
  stem: Match each measurement to what it changes.
  pairs:
    - left: Tug 50 m or more
      right: Separate masthead light
    - left: Tow over 200 m
      right: Third light in the stack
    - left: Awash tow 25 m wide
      right: Lights at its sides
    - left: Awash tow over 100 m long
      right: Lights between its ends
  explanation: Ask what each figure measures. The tug's own length adds a separate masthead light, while the length of the whole tow adds a third light to the stack. For an object awash, width adds lights at its sides and length adds lights between its ends, so that its outline shows.
  cardId: lss-submerged-tow
  citation: Rule 24
- id: lss-q-measure-tow
  type: blank
  figure: diagram:lss-tow-question
  stem: For the purposes of Rule 24, the length of this tow is ____ metres.
  answers:
    - 210
    - 210 m
    - two hundred and ten
    - 210m
    - 210 metres
    - 210 meters
  explanation: "The tow is measured from the stern of the tug to the after end of the last thing towed: 150 m of line + 60 m of barge = 210 m. Leave out the tug, but do not forget the barge. It takes the tow over 200 m, so she needs three masthead lights."
  cardId: lss-tow-length
  citation: Rule 24(a)(i)
- id: lss-q-long-tow-lights
  type: blank
  figure: lights:towing-under-50m-tow-over-200m/starboard/night
  stem: The three white lights show that this vessel's tow exceeds ____ metres.
  answers:
    - 200
    - two hundred
    - 200 m
    - 200m
    - 200 metres
    - 200 meters
  explanation: A vessel towing shows two masthead lights in a vertical line, and a third when the tow exceeds 200 m. There is no upper limit, and an ocean tow can be over half a mile long, so find its end before you pass astern. The 150 m figure belongs to fishing gear.
  cardId: lss-tug-long
  citation: Rule 24(a)(i)
- id: lss-q-stack-arc
  type: blank
  figure: lights:towing-under-50m-tow-200m-or-less/port/night
  stem: Each of the white lights on this tug shows over an arc of ____ degrees.
  answers:
    - 225
    - 225°
    - 225 degrees
  explanation: A tug's stacked white lights are masthead lights, so each shows over 225°, from right ahead to 22.5° abaft the beam on both sides. Lights in a vertical line are usually all-round, but these are not. From astern they vanish, and you see only yellow over white.
  cardId: lss-tug-short
  citation: Rule 21(a); Rule 24(a)(i)
