- id: sig-rib-flying-alfa
  type: mcq
  figure: flags:A
  stem: A RIB lies stopped ahead of your tender, showing this flag. What do you do?
  options:
    - Slow down and give her a wide berth
    - Close her at once and offer a tow
    - Hold your speed and pass close astern
    - Stop instantly and wait to be boarded
  answers:
    - Slow down and give her a wide berth
  explanation: Flag A means that she has a diver down. Divers can surface far from the boat, so both distance and slow speed matter. A request for help such as a tow would be V.
  cardId: sig-flag-a
  citation: Code of Signals
- id: sig-bravo-alongside
  type: mcq
  figure: flags:B
  stem: The yacht on the next berth hoists this flag. What is she most likely doing?
  options:
    - Taking on diesel fuel
    - Waiting for clearance
    - Preparing to sail
    - Sending down a diver
  answers:
    - Taking on diesel fuel
  explanation: The red swallowtail is B, for dangerous goods, and is flown while bunkering. The other swallowtail, white and blue, is the diver flag.
  cardId: sig-flag-b
  citation: Code of Signals
- id: sig-golf-on-the-grounds
  type: mcq
  figure: flags:G
  stem: A trawler working among a fleet shows this flag. What is she doing?
  options:
    - Hauling in her nets
    - Shooting her nets
    - Clearing a fouled net
    - Trawling as one of a pair
  answers:
    - Hauling in her nets
  explanation: On the fishing grounds G means hauling nets. Shooting is Z, nets fast is P and pair trawling is T. From other vessels G asks for a pilot.
  cardId: sig-flag-g
  citation: Code of Signals
- id: sig-patrol-boat-lima
  type: mcq
  figure: flags:L
  stem: A patrol boat closes you with this flag flying. What is she telling you?
  options:
    - You should stop your vessel instantly
    - You are running into danger
    - Follow me into the harbour
    - I wish to communicate with you
  answers:
    - You should stop your vessel instantly
  explanation: Yellow and black quarters make L, the order to stop. U is also quartered, but in red and white, and warns of danger.
  cardId: sig-flag-l
  citation: Code of Signals
- id: sig-guard-boat-uniform
  type: mcq
  figure: flags:U
  stem: A guard boat hoists this flag as you approach. What does it mean?
  options:
    - You are running into danger
    - I am manoeuvring with difficulty
    - I require medical assistance
    - I have a pilot on board
  answers:
    - You are running into danger
  explanation: Red and white quarters make U, a warning about your own track. Slow down and fix your position. H uses the same colours in two vertical halves.
  cardId: sig-flag-u
  citation: Code of Signals
- id: sig-yankee-to-windward
  type: mcq
  figure: flags:Y
  stem: The yacht anchored to windward of you hoists this flag. Why does it concern you?
  options:
    - She is dragging her anchor towards you
    - She has a person in the water
    - She is leaking dangerous cargo
    - She is about to get under way
  answers:
    - She is dragging her anchor towards you
  explanation: "Red and yellow diagonal stripes make Y: she is dragging her anchor, and the wind will carry her your way. O has the same colours in two triangles and means man overboard."
  cardId: sig-flag-y
  citation: Code of Signals
- id: sig-ferry-oscar
  type: mcq
  figure: flags:O
  stem: A ferry ahead turns hard and hoists this flag. What has happened?
  options:
    - Someone has fallen overboard
    - Her steering gear has failed
    - She has a fire in her cargo
    - She has sighted a danger to you
  answers:
    - Someone has fallen overboard
  explanation: The flag split diagonally into red and yellow is O, man overboard. Keep clear of her turn, post look-outs and listen on channel 16. A disabled vessel would show F.
  cardId: sig-flag-o
  citation: Code of Signals
- id: sig-sierra-or-papa
  type: mcq
  figure: flags:S
  stem: A ship in harbour shows this flag. What does it report?
  options:
    - Her engines are going astern
    - All her crew must return aboard
    - She is stopped in the water
    - She is turning to starboard
  answers:
    - Her engines are going astern
  explanation: White with a blue centre is S, operating astern propulsion. Reverse the colours and you have P, the recall before sailing.
  cardId: sig-flag-s
  citation: Code of Signals
- id: sig-read-substitute-hoist
  type: mcq
  figure: flags:2/3/substitute-2/0
  stem: What number does this hoist make?
  options:
    - "2330"
    - "2320"
    - "2230"
    - "2300"
  answers:
    - "2330"
  explanation: The hoist is 2, 3, second substitute, 0. The second substitute repeats the second numeral, which is 3. To make 2320 you would use the first substitute.
  cardId: sig-substitutes
  citation: Code of Signals
- id: sig-victor-is-distress
  type: tf
  figure: flags:V
  stem: A vessel showing only this flag is making a recognised distress signal.
  answers: ['false']
  explanation: This is V, I require assistance. It deserves a response, but the distress signal by code flags is N over C.
  cardId: sig-flag-v
  citation: Code of Signals
- id: sig-tango-two-trawlers
  type: tf
  figure: flags:T
  stem: Two fishing vessels on parallel courses each show this flag. You should avoid passing between them.
  answers: ['true']
  explanation: Red, white and blue vertical bands make T, pair trawling. One net is towed between the two vessels.
  cardId: sig-flag-t
  citation: Code of Signals
- id: sig-match-port-flags
  type: match
  stem: Match each moment of a port call to its flag.
  pairs:
    - left: Asking for a pilot
      right: G
    - left: Pilot on board
      right: H
    - left: Asking for pratique
      right: Q
    - left: Asking for a tug
      right: Z
    - left: About to sail
      right: P
  explanation: G asks for the pilot and H replaces it when he boards. Q requests health clearance, Z a tug, and P recalls everyone before sailing.
  cardId: sig-flag-h
  citation: Code of Signals
- id: sig-match-trouble-flags
  type: match
  stem: Match each vessel's situation to the flag she would show.
  pairs:
    - left: Disabled, wants contact
      right: F
    - left: Manoeuvring with difficulty
      right: D
    - left: Leaking dangerous cargo
      right: J
    - left: Stopped, making no way
      right: M
  explanation: F invites you to communicate, while D and J tell you to keep clear. M only reports that she has stopped and does not mean that anything is wrong.
  cardId: sig-flag-f
  citation: Code of Signals
- id: sig-delta-wants-tow
  type: tf
  figure: flags:D
  stem: A ship showing this flag is asking you to come close and take her in tow.
  answers: ['false']
  explanation: "Yellow, blue and yellow bands make D: keep clear of me, I am manoeuvring with difficulty. A ship that wanted a tug would hoist Z."
  cardId: sig-flag-d
  citation: Code of Signals
- id: sig-name-hotel
  type: blank
  figure: flags:H
  stem: A ship in the fairway shows this flag. She has a ____ on board.
  answers:
    - pilot
    - harbour pilot
    - harbor pilot
    - marine pilot
  explanation: White at the hoist and red at the fly is H. It gives her no privilege under the steering rules. While still waiting for the pilot she would show G.
  cardId: sig-flag-h
  citation: Code of Signals
- id: sig-name-whiskey
  type: blank
  figure: flags:W
  stem: This flag means that the vessel requires ____ assistance.
  answers:
    - medical
  explanation: It is W. Assistance of any other kind is requested with V, the red diagonal cross on white.
  cardId: sig-flag-w
  citation: Code of Signals
- id: sig-name-kilo
  type: blank
  figure: flags:K
  stem: "This flag means: I wish to ____ with you."
  answers:
    - communicate
    - speak
    - talk
  explanation: Yellow at the hoist and blue at the fly is K. Answer it with the answering pennant or call her on VHF.
  cardId: sig-flag-k
  citation: Code of Signals
- id: sig-courtesy-side
  type: blank
  stem: On arrival in Italy, you hoist the courtesy flag at the ____ spreader.
  answers:
    - starboard
    - stbd
    - right
  explanation: The starboard spreader is the senior signalling position. The stern is kept for the yacht's own ensign.
  cardId: sig-courtesy-flag
  citation: Flag etiquette
