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
  explanation: Any square flag with a ball above or below it is a distress signal. A ball alone would mean that she is at anchor.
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
  explanation: Continuous sounding of fog-signalling apparatus is a distress signal. A vessel aground uses her bell, and one not under command gives three blasts at intervals.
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
  explanation: The slow arm signal is in Annex IV. An inverted ensign is only a tradition, a white flare draws attention, and V asks for assistance short of distress.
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
  explanation: Smoke marks your position and shows the pilot the wind. Any rocket or shell may hit the aircraft or distract the crew.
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
  explanation: A rocket turns into the wind as it climbs, so a small downwind tilt puts it overhead. Aimed upwind it flies low and may drift back on to you.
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
  explanation: A rocket burns at 300 m and is twice as bright as a hand flare. Keep hand flares to guide her in. Smoke and dye cannot be seen in the dark.
  cardId: sig-rocket-performance
  citation: LSA Code 3.1
- id: sig-red-flare-first-action
  type: mcq
  stem: A red flare appears on your beam and is already falling. What must you do before it goes out?
  options:
    - Take a compass bearing of it
    - Fire a red flare to answer it
    - Enter the sighting in the log
    - Switch on the deck lights
  answers:
    - Take a compass bearing of it
  explanation: The bearing may be your only clue to her position, and it is gone within a minute. The log can follow. Your own red flare would signal a second distress.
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
  explanation: A red flare means distress whoever fires it and however old it is. Dumping is prohibited too, so expired pyrotechnics go ashore for proper disposal.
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
  explanation: Each A pack has four rockets, making eight. Twelve is the total of hand flares, at six to a pack.
  cardId: sig-raft-pyrotechnics
  citation: LSA Code 4.1.5
- id: sig-sart-is-listed
  type: tf
  stem: The signal of a survival craft's radar transponder is a recognised distress signal.
  answers: ['true']
  explanation: It is one of the five radio signals, with Mayday, DSC, satellite alerts and the EPIRB. Respond to it as you would to a flare.
  cardId: sig-distress-by-radio
  citation: Annex IV 1
- id: sig-flare-for-breakdown
  type: tf
  stem: A tender with a failed engine, safely anchored near the yacht, may fire a red flare to ask for a tow.
  answers: ['false']
  explanation: Nobody is in grave and imminent danger, so a distress signal is prohibited. The driver should call the yacht by radio.
  cardId: sig-distress-meaning
  citation: Rule 37; Annex IV 2
- id: sig-white-flare-attention
  type: tf
  stem: A white hand flare may be shown to attract the attention of a ship without signalling distress.
  answers: ['true']
  explanation: Distress flares are red. A white one says only that you are there, and is used to prevent a collision.
  cardId: sig-pyrotechnic-colours
  citation: Annex IV 1(i); Annex IV 1(j)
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
  explanation: The brightest signal lasts the shortest time. A rocket gives a look-out well under a minute to take a bearing, while smoke lasts long enough for an aircraft to turn.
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
  explanation: The detail separates distress from ordinary use. A horn at intervals is a fog signal, and a flag without the ball is only a flag.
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
  explanation: That height makes it visible far beyond your own horizon, but can also put it inside low cloud.
  cardId: sig-rocket-performance
  citation: LSA Code 3.1
- id: sig-smoke-colour
  type: blank
  stem: Distress smoke is coloured ____.
  answers:
    - orange
  explanation: Orange stands out against sea and sky and cannot be mistaken for exhaust. Red is the colour of distress flares.
  cardId: sig-pyrotechnic-colours
  citation: Annex IV 1(i); Annex IV 1(j)
