- id: lss-q-hear-three-short
  type: mcq
  figure: diagram:lss-signal-b
  stem: A ferry in sight ahead, moving at 12 knots, sounds this. What do you know?
  options:
    - Her engines are going astern
    - She is already moving astern
    - She is turning round to port
    - She doubts your intentions
  answers:
    - Her engines are going astern
  explanation: Three short blasts report astern propulsion and nothing more. At 12 knots she will keep moving ahead for some time.
  cardId: lss-astern-signal
  citation: Rule 34(a)
- id: lss-q-hear-two-prolonged
  type: mcq
  figure: diagram:lss-signal-f
  stem: You hear this in fog, repeated every two minutes. What is she?
  options:
    - A power-driven vessel stopped in the water
    - A power-driven vessel lying at her anchor
    - A power-driven vessel altering to port
    - A vessel not under command and drifting
  answers:
    - A power-driven vessel stopped in the water
  explanation: Two prolonged blasts mean underway but making no way. A drifting vessel that is not under command sounds one prolonged and two short. Do not assume that she will stay stopped.
  cardId: lss-fog-stopped
  citation: Rule 35(b)
- id: lss-q-hear-tow
  type: mcq
  figure: diagram:lss-signal-g
  stem: In fog you hear one prolonged and two short blasts, followed at once by this from a slightly different bearing. What is out there?
  options:
    - A tug with a manned tow
    - Two trawlers working as a pair
    - A pilot vessel meeting a ship
    - A ship overtaking another
  answers:
    - A tug with a manned tow
  explanation: One prolonged and three short is made only by a manned vessel under tow, just after her tug's signal. There is a towline between the two sounds.
  cardId: lss-fog-towed
  citation: Rule 35(e)
- id: lss-q-hear-anchor-warning
  type: mcq
  figure: diagram:lss-signal-h
  stem: Feeling your way into a foggy bay, you hear this ahead, between spells of a bell. What does it mean?
  options:
    - An anchored vessel is warning you of her position
    - A vessel aground is asking you for assistance
    - A vessel underway is agreeing to be overtaken
    - A pilot vessel is telling you where to find her
  answers:
    - An anchored vessel is warning you of her position
  explanation: Short, prolonged, short is the optional warning of a vessel at anchor that thinks you may hit her. Take your way off and find her on radar.
  cardId: lss-fog-anchor-warning
  citation: Rule 35(g)
- id: lss-q-hear-aground
  type: mcq
  figure: diagram:lss-signal-i
  stem: You hear this every minute in fog. What is the vessel?
  options:
    - Aground, and under 100 m long
    - At anchor, and under 100 m long
    - Aground, and 100 m or more long
    - At anchor, and engaged in fishing
  answers:
    - Aground, and under 100 m long
  explanation: The three strokes on each side of the ringing mean aground. With no gong after the bell, she is under 100 m. Check your own position at once.
  cardId: lss-fog-aground
  citation: Rule 35(h)
- id: lss-q-hear-overtake
  type: mcq
  figure: diagram:lss-signal-d
  stem: In a narrow channel in clear weather, the ship astern sounds this. What is she asking?
  options:
    - To pass on your starboard side
    - To pass on your port side
    - For you to stop your engines
    - For you to overtake her instead
  answers:
    - To pass on your starboard side
  explanation: Two prolonged blasts introduce an overtaking request, and one short blast means your starboard side. Two short would mean your port side.
  cardId: lss-overtake-request
  citation: Rule 34(c)(i)
- id: lss-q-trawler-fog-signal
  type: mcq
  figure: lights:trawling-under-50m-not-making-way/starboard/night
  stem: Fog closes round this vessel. What will she sound?
  options:
    - One prolonged and two short blasts
    - Two prolonged blasts, two seconds apart
    - One prolonged and three short blasts
    - Rapid ringing of a bell for five seconds
  answers:
    - One prolonged and two short blasts
  explanation: She is trawling and not making way. A vessel engaged in fishing gives the same signal whether moving, stopped or anchored. Two prolonged is only for an ordinary power-driven vessel.
  cardId: lss-fog-one-two
  citation: Rule 35(c); Rule 35(d)
- id: lss-q-working-anchor-fog
  type: mcq
  figure: lights:ram-at-anchor/starboard/day
  stem: This vessel is carrying out her work when fog arrives. Which signal must she give?
  options:
    - One prolonged and two short, at least every two minutes
    - Rapid ringing of the bell, at least once every minute
    - Two prolonged blasts, at least once every two minutes
    - Three strokes before and after the bell, every minute
  answers:
    - One prolonged and two short, at least every two minutes
  explanation: She is restricted in her ability to manoeuvre and at anchor. While working, she uses the whistle signal in place of the anchor bell.
  cardId: lss-fog-working-anchor
  citation: Rule 35(d)
- id: lss-q-gliding-in-fog
  type: mcq
  stem: In fog you stop both engines, but the log still shows 4 knots. What do you sound?
  options:
    - One prolonged blast
    - Two prolonged blasts
    - Three short blasts
    - One prolonged and two short
  answers:
    - One prolonged blast
  explanation: You are still making way, so the signal does not change until the yacht is stopped in the water. Three short blasts are for astern propulsion in sight of another vessel.
  cardId: lss-fog-stopped
  citation: Rule 35(a); Rule 35(b)
- id: lss-q-attention-method
  type: mcq
  stem: You want to attract the attention of a boat whose crew seem to be asleep. Which method does Rule 36 tell you to avoid?
  options:
    - A high-intensity strobe
    - A call on the loudhailer
    - A searchlight aimed at the danger
    - Floodlighting your own decks
  answers:
    - A high-intensity strobe
  explanation: Intense flashing or revolving lights can be taken for aids to navigation or other signals. The rest cannot be mistaken for anything in the Rules.
  cardId: lss-attention
  citation: Rule 36
- id: lss-q-sail-doubt
  type: tf
  figure: diagram:lss-signal-c
  stem: A yacht under sail must give this signal if she doubts that a ship in sight is keeping clear.
  answers:
    - "true"
  explanation: The doubt signal binds every vessel. It is only the one, two and three short blasts that are limited to power-driven vessels.
  cardId: lss-doubt-signal
  citation: Rule 34(d)
- id: lss-q-two-short-in-fog
  type: tf
  figure: diagram:lss-signal-a
  stem: You should sound this when you turn to port for a contact held only on radar in fog.
  answers:
    - "false"
  explanation: Two short blasts are a manoeuvring signal, used only between vessels in sight. Keep sounding your fog signal.
  cardId: lss-manoeuvre-signals
  citation: Rule 34(a)
- id: lss-q-composite-fog
  type: tf
  figure: lights:composite-unit/starboard/night
  stem: This rigidly connected pusher and barge, making way in fog, sounds one prolonged blast.
  answers:
    - "true"
  explanation: A composite unit counts as one power-driven vessel. A pusher that is not rigidly connected sounds one prolonged and two short.
  cardId: lss-composite-unit
  citation: Rule 35(f)
- id: lss-q-whistle-three-miles
  type: tf
  stem: You can rely on a 60 m yacht's whistle being heard three miles away.
  answers:
    - "false"
  explanation: Its typical range is about one mile in still air, and less in wind or on a noisy bridge. At three miles, a light is far more likely to be noticed.
  cardId: lss-whistle-range
  citation: Annex III 1(c)
- id: lss-q-match-sound-equipment
  type: match
  stem: Match each vessel to the least sound equipment that she must carry.
  pairs:
    - left: 8 m tender
      right: Any efficient sound signal
    - left: 16 m chase boat
      right: Whistle
    - left: 70 m yacht
      right: Whistle and bell
    - left: 110 m yacht
      right: Whistle, bell and gong
  explanation: The steps are 12 m, 20 m and 100 m. Older books give 12 m for the bell, which is out of date.
  cardId: lss-equipment
  citation: Rule 33
- id: lss-q-match-durations
  type: match
  stem: Match each signal to its timing.
  pairs:
    - left: Short blast
      right: About 1 second
    - left: Prolonged blast
      right: 4 to 6 seconds
    - left: Longest gap between anchor bells
      right: 1 minute
    - left: Longest gap between fog blasts
      right: 2 minutes
  explanation: The intervals are maximums, so you may sound more often. The bell is repeated twice as often as the whistle.
  cardId: lss-blast-timing
  citation: Rule 32; Rule 35
- id: lss-q-gong-aft
  type: blank
  figure: lights:anchored-100m-or-more/starboard/day
  stem: This 150 m ship follows her fog bell with five seconds on the ____.
  answers:
    - gong
  explanation: From 100 m, the bell is rung forward and the gong aft, so that a listener can tell where both ends of her are.
  cardId: lss-fog-gong
  citation: Rule 35(g)
- id: lss-q-lamp-range
  type: blank
  stem: A manoeuvring lamp must be visible for at least ____ miles.
  answers:
    - 5
    - five
    - 5 miles
    - 5 nm
    - 5nm
    - 5 nautical miles
  explanation: It is an all-round white light with a 5 mile range, which is much farther than any whistle carries.
  cardId: lss-manoeuvring-lamp
  citation: Rule 34(b)(iii)
- id: lss-q-four-short
  type: blank
  figure: diagram:lss-signal-j
  stem: In fog, a vessel that follows her prolonged blast, after a pause, with this signal is on ____ duty.
  answers:
    - pilotage
    - pilot
    - piloting
  explanation: Four short blasts are the optional identity signal of a pilot vessel on duty. Count carefully, because a tow sounds one prolonged and three short.
  cardId: lss-fog-pilot
  citation: Rule 35(k)
