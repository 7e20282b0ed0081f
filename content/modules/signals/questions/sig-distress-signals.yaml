- id: sig-read-square-and-ball
  type: mcq
  figure: diagram:sig-square-and-ball
  stem: You pass a small vessel showing this. What does it mean?
  options:
    - She is in distress
    - She is at anchor
    - She is hauling her nets
    - She has divers down
  answers:
    - She is in distress
  explanation: Any square flag with a ball, or anything like a ball, above or below it is a distress signal under Annex IV. Colour does not matter, so a small boat can make it from whatever she has. A ball means at anchor only when it is shown without the flag.
  cardId: sig-square-and-ball
  citation: Annex IV 1(g)
- id: sig-horn-without-break
  type: mcq
  stem: In fog you hear a horn sounding without a break. What does it indicate?
  options:
    - A vessel in distress
    - A vessel aground
    - A vessel not under command
    - A vessel doubting your action
  answers:
    - A vessel in distress
  explanation: Ordinary fog signals are separate blasts repeated at intervals, so a horn that never stops stands out, and Annex IV makes it a distress signal. A vessel not under command is in difficulty too, but sounds three blasts and then pauses. One aground uses her bell, and doubt is shown by short blasts.
  cardId: sig-distress-by-sound
  citation: Annex IV 1
- id: sig-which-is-listed
  type: mcq
  stem: Which of these is a recognised distress signal from a small boat?
  options:
    - Outstretched arms slowly raised and lowered
    - Her national ensign flown upside down
    - A white hand flare held above the cockpit
    - Code flag V hoisted alone at her masthead
  answers:
    - Outstretched arms slowly raised and lowered
  explanation: Only the signals in Annex IV are recognised, and slowly raising and lowering outstretched arms is one that needs no equipment. Flag V is the closest wrong answer, but it asks for assistance without claiming distress. An upside-down ensign is only a tradition, and a white flare just draws attention.
  cardId: sig-distress-visual
  citation: Annex IV 1
- id: sig-flare-for-helicopter
  type: mcq
  stem: By day a rescue helicopter is a mile from your raft and searching. Which signal do you use?
  options:
    - A buoyant orange smoke signal
    - A red parachute rocket, aimed high
    - A red parachute rocket, aimed low
    - A red star shell, fired downwind
  answers:
    - A buoyant orange smoke signal
  explanation: The helicopter is already close, so you need to mark your exact position. Orange smoke shows up well by day, lasts at least three minutes and shows the pilot the wind. Rockets are for raising the alarm at long range, and must never be fired near a helicopter, however you aim them.
  cardId: sig-rocket-aim
  citation: Standard practice
- id: sig-rocket-in-wind
  type: mcq
  stem: The sky is clear and the wind is force 4. How do you aim a parachute rocket?
  options:
    - Nearly vertical, tilted downwind
    - Nearly vertical, tilted upwind
    - Halfway to level, into the wind
    - Level, towards the ship you can see
  answers:
    - Nearly vertical, tilted downwind
  explanation: A rocket turns into the wind as it climbs, so tilting it about 15° downwind makes it burst roughly overhead at its full height. Aiming upwind seems to allow for drift, but the rocket then turns further that way and flies low. An angle of 45° is only for low cloud.
  cardId: sig-rocket-aim
  citation: Standard practice
- id: sig-distant-ship-at-night
  type: mcq
  stem: From a raft at night you glimpse a ship's masthead light on the horizon. Which signal is most likely to alert her?
  options:
    - A parachute rocket
    - A red hand flare
    - An orange smoke float
    - A dye marker
  answers:
    - A parachute rocket
  explanation: To be seen from the horizon you need height and brightness. A rocket climbs to 300 m and is twice as bright as a hand flare, which is held just above the waves. Save hand flares to pinpoint you when she is closer. Smoke and dye cannot be seen in the dark.
  cardId: sig-rocket-performance
  citation: LSA Code 3.1
- id: sig-red-flare-first-action
  type: mcq
  stem: A red flare appears on your beam and is already falling. What must you do before it goes out?
  options:
    - Take a compass bearing of it
    - Fire a red flare to answer it
    - Enter the sighting in the log
    - Search for her echo on the radar
  answers:
    - Take a compass bearing of it
  explanation: A rocket flare may burn for only 40 seconds, and its bearing may be your only clue to where the casualty is. Take that first, then call the Master and report it. The log entry can be made afterwards. Never answer with a red flare, which would signal a second vessel in distress.
  cardId: sig-sighting-a-flare
  citation: SOLAS V/33; IAMSAR Volume III
- id: sig-expired-flare-request
  type: mcq
  stem: The owner wants to use the expired red flares at a beach party. What do you advise?
  options:
    - Refuse, and land them to an authorised receiver
    - Agree, provided that they are fired from the shore
    - Agree, provided that a Securite call is made
    - Refuse, and sink them more than 12 miles offshore
  answers:
    - Refuse, and land them to an authorised receiver
  explanation: Annex IV prohibits using a distress signal except in distress, because anyone who sees a red flare will start a rescue. Its age, firing it from the beach or making a Securite call does not change that. Flares are explosives and may not be dumped at sea either, so land them for proper disposal.
  cardId: sig-expired-flares
  citation: Standard practice
- id: sig-two-raft-rockets
  type: mcq
  stem: Two liferafts, each with a SOLAS A pack, are tied together. How many parachute rockets do they hold in all?
  options:
    - "8"
    - "4"
    - "12"
    - "24"
  answers:
    - "8"
  explanation: A SOLAS A pack holds four parachute rockets, six hand flares and two smoke floats. Two rafts therefore have 2 x 4 = 8 rockets, so save them until someone is likely to see one. Twelve is the number of hand flares, and 24 counts every pyrotechnic in both packs.
  cardId: sig-raft-pyrotechnics
  citation: LSA Code 4.1.5
- id: sig-sart-is-listed
  type: tf
  stem: The signal of a survival craft's radar transponder is a recognised distress signal.
  answers: ['true']
  explanation: "Annex IV lists five radio signals: Mayday, a DSC alert, a satellite alert, an EPIRB and approved signals that include the SART's. Its main job is to guide searchers, but it is switched on only in distress. If you see its line of dots, respond as you would to a red flare."
  cardId: sig-distress-by-radio
  citation: Annex IV 1
- id: sig-flare-for-breakdown
  type: tf
  stem: A tender with a failed engine, safely anchored near the yacht, may fire a red flare to ask for a tow.
  answers: ['false']
  explanation: A red flare says that someone is in grave and imminent danger and needs immediate help, and any other use is prohibited. This tender is safely anchored and only needs a tow, so the driver should use the radio. A flare seen from the shore could launch a lifeboat for nothing.
  cardId: sig-distress-meaning
  citation: Rule 37; Annex IV 2
- id: sig-white-flare-attention
  type: tf
  stem: A white hand flare may be shown to attract the attention of a ship without signalling distress.
  answers: ['true']
  explanation: It is the colour that makes a flare a distress signal, and distress flares are red. A white one says only "I am here", so you may use it when a ship has not seen you and a collision threatens. Know which is which in your locker before you need one in the dark.
  cardId: sig-pyrotechnic-colours
  citation: Rule 36; Annex IV 1(i)
- id: sig-match-burn-times
  type: match
  stem: Match each pyrotechnic to its minimum burning time.
  pairs:
    - left: Parachute rocket
      right: 40 seconds
    - left: Hand flare
      right: 1 minute
    - left: Buoyant smoke float
      right: 3 minutes
  explanation: The brighter the signal, the sooner it burns out. The rocket is brightest and lasts only 40 seconds, so a look-out must take its bearing quickly. A hand flare gives one minute to pinpoint you. Smoke lasts longest, at three minutes, giving an aircraft time to turn towards you.
  cardId: sig-flare-and-smoke-times
  citation: LSA Code chapter 3
- id: sig-match-distress-details
  type: match
  stem: Match each means of signalling to the detail that makes it a distress signal.
  pairs:
    - left: Gun
      right: About once a minute
    - left: Foghorn
      right: Continuous
    - left: Smoke
      right: Orange
    - left: Star shells
      right: Red, one at a time
    - left: Square flag
      right: With a ball
  explanation: The detail is what separates distress from ordinary use. Of the two sounds, a gun repeats about once a minute, but a horn must be continuous, because at intervals it is just a fog signal. Of the colours, stars are red and smoke is orange. A square flag means distress only with the ball.
  cardId: sig-distress-by-sound
  citation: Annex IV 1
- id: sig-rocket-height
  type: blank
  stem: Fired vertically, a SOLAS parachute rocket must reach at least ____ metres.
  answers:
    - "300"
    - three hundred
    - 300 m
    - 300m
    - 300 metres
    - 300 meters
  explanation: A rocket must reach at least 300 m, because height is what carries its light beyond your own horizon. On a clear night it can be seen for 20 miles or more. That height can also put it inside low cloud, so under cloud you fire it at about 45°.
  cardId: sig-rocket-performance
  citation: LSA Code 3.1
- id: sig-smoke-colour
  type: blank
  stem: Distress smoke is coloured ____.
  answers:
    - orange
  explanation: Annex IV specifies orange smoke, which stands out against sea and sky and cannot be mistaken for exhaust. It is a daylight signal that marks your position and shows a helicopter pilot the wind. Red is the tempting answer, but that is the colour of distress flares and stars.
  cardId: sig-pyrotechnic-colours
  citation: Annex IV 1(i); Annex IV 1(j)
