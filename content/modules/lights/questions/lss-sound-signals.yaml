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
  explanation: Three short blasts mean "I am operating astern propulsion". They report what her engines are doing, and not how she is moving. A ferry at 12 knots will carry on ahead for some time, so do not assume that she is going backwards. Two blasts would mean a turn to port.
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
  explanation: Two prolonged blasts mean a power-driven vessel that is underway but stopped in the water. She may start moving at any time. A drifting vessel that is not under command sounds one prolonged and two short instead, and a turn to port is two short blasts, used only in sight.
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
  explanation: One prolonged and two short could come from several kinds of vessel. But one prolonged and three short is made only by a manned vessel under tow, just after her tug's signal. So there is a towline between the two sounds. Pair trawlers would each sound one prolonged and two short.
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
  explanation: The bell tells you that she is not underway, and short, prolonged, short is the extra warning that an anchored vessel may give when she thinks you could hit her. Take your way off and find her on radar. A vessel aground would add three separate strokes before and after the ringing.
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
  explanation: Rapid ringing alone means at anchor, but three separate strokes before and after it mean aground. From 100 m she would also sound a gong, and there is none, so she is under 100 m. There is shallow water near you, so check your own position at once.
  cardId: lss-fog-aground
  citation: Rule 35(h)
- id: lss-q-hear-overtake
  type: mcq
  figure: diagram:lss-signal-d
  stem: In a narrow channel in clear weather, the ship astern sounds this. What is she asking?
  options:
    - To pass on your starboard side
    - To pass on your port side
    - For you to alter course to starboard
    - For you to stop until she is past
  answers:
    - To pass on your starboard side
  explanation: Two prolonged blasts introduce a request to overtake in a narrow channel, and the short blasts give the side. As in the turning signals, one means starboard and two mean port. So she intends to pass on your starboard side. If you agree, sound prolonged, short, prolonged, short.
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
  explanation: Green over white with no sidelight is a trawler that is not making way. A vessel engaged in fishing sounds one prolonged and two short blasts whether she is moving, stopped or anchored. Two prolonged blasts are tempting because she is stopped, but they are only for an ordinary power-driven vessel.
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
  explanation: Ball, diamond, ball with an anchor ball shows a restricted vessel working at anchor. Rule 35(d) has her sound one prolonged and two short blasts instead of the bell. The bell would suggest an ordinary anchored ship, and give no warning that she may have work going on around her.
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
  explanation: The fog signal follows your movement through the water, and not the engine levers. At 4 knots you are still making way, so you keep sounding one prolonged blast. Two prolonged blasts begin only when you are stopped in the water. Three short blasts are for astern propulsion in sight.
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
  explanation: Rule 36 lets you attract attention with any light or sound that cannot be mistaken for another signal or an aid to navigation. It tells you to avoid strobes, because intense flashing can be taken for exactly that. A searchlight sounds more drastic, but pointing it at the danger is expressly allowed.
  cardId: lss-attention
  citation: Rule 36
- id: lss-q-sail-doubt
  type: tf
  figure: diagram:lss-signal-c
  stem: A yacht under sail must give this signal if she doubts that a ship in sight is keeping clear.
  answers:
    - "true"
  explanation: At least five short and rapid blasts is the signal of doubt, and Rule 34(d) requires it immediately from any vessel in sight of another, under sail or power. It is only the manoeuvring signals of one, two and three short blasts that are limited to power-driven vessels.
  cardId: lss-doubt-signal
  citation: Rule 34(d)
- id: lss-q-two-short-in-fog
  type: tf
  figure: diagram:lss-signal-a
  stem: You should sound this when you turn to port for a contact held only on radar in fog.
  answers:
    - "false"
  explanation: Two short blasts do mean "I am altering my course to port", but manoeuvring signals are only for vessels in sight of one another. A radar echo is not in sight, and she could mistake the blasts for part of a fog signal. Keep sounding your fog signal and nothing else.
  cardId: lss-manoeuvre-signals
  citation: Rule 34(a)
- id: lss-q-composite-fog
  type: tf
  figure: lights:composite-unit/starboard/night
  stem: This rigidly connected pusher and barge, making way in fog, sounds one prolonged blast.
  answers:
    - "true"
  explanation: When a pusher and barge are rigidly connected, they handle as one ship, so Rule 35(f) treats the composite unit as an ordinary power-driven vessel. Making way, she sounds one prolonged blast. One prolonged and two short is for a pusher that is not rigidly connected to her barge.
  cardId: lss-composite-unit
  citation: Rule 35(f)
- id: lss-q-whistle-three-miles
  type: tf
  stem: You can rely on a 60 m yacht's whistle being heard three miles away.
  answers:
    - "false"
  explanation: The typical range of a whistle on a vessel from 20 m to under 75 m is only about one mile in still air, and less in wind or on a noisy bridge. Even the largest ships are rated at two. At three miles, a light is far more likely to be noticed.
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
  explanation: "Each step adds one item: a whistle from 12 m, a bell from 20 m and a gong from 100 m. Below 12 m, any efficient sound signal will do. The 16 m boat is the trap, because older books give 12 m for the bell, which is out of date."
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
  explanation: "A short blast is about a second and a prolonged blast four to six, so they cannot be confused. The two intervals are often swapped: the anchor bell comes at least every minute, and the whistle of a vessel underway at least every two. You may always sound more often."
  cardId: lss-blast-timing
  citation: Rule 32; Rule 35
- id: lss-q-gong-aft
  type: blank
  figure: lights:anchored-100m-or-more/starboard/day
  stem: This 150 m ship follows her fog bell with five seconds on the ____.
  answers:
    - gong
  explanation: A vessel of 100 m or more at anchor rings the bell forward, then at once sounds the gong aft, each for about five seconds. The two different sounds let a listener tell where both ends of her are. The whistle is only an optional extra warning.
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
  explanation: Rule 34(b) says that the manoeuvring lamp, if fitted, is an all-round white light visible for at least 5 miles, whatever the vessel's length. Do not use the 2 or 3 miles of other all-round lights. It reaches much farther than any whistle, which is why it is so useful.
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
  explanation: Four short blasts are the identity signal that a pilot vessel on duty may add to her ordinary fog signal, so that ships can pick her out. Count carefully, because one prolonged followed by only three short blasts is a manned vessel under tow.
  cardId: lss-fog-pilot
  citation: Rule 35(k)
