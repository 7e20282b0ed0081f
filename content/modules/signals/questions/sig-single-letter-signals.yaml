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
  explanation: 'The white and blue swallowtail is A: "I have a diver down; keep well clear at slow speed". Divers can surface far from their boat, so you need both distance and low speed. A stopped RIB may look broken down, but closing her could kill someone, and a request for help would be V.'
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
  explanation: The plain red swallowtail is B, which says that she is taking in, discharging or carrying dangerous goods. On a yacht that usually means bunkering, so keep flames and sparks away. The diver flag, A, has the same shape, but is white and blue.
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
  explanation: Yellow and blue vertical stripes make G. From most vessels it asks for a pilot, but among fishing vessels working close together it means "I am hauling nets". Shooting nets, which means putting them out, is Z. Nets caught on an obstruction is P, and pair trawling is T.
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
  explanation: Yellow and black quarters make L, which means "You should stop your vessel instantly". It is an order about your own vessel, so take the way off and call the Master. U, "You are running into danger", has the same quartered pattern but in red and white.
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
  explanation: 'Red and white quarters make U: "You are running into danger". It is a warning about your own track, so slow down and check your position at once. H, for a pilot on board, uses the same two colours, but in two vertical halves.'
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
  explanation: 'Red and yellow diagonal stripes make Y: "I am dragging my anchor". She is to windward, so the wind will carry her down on you, and you should call the Master and ready the engines. O, man overboard, has the same colours, but in two plain triangles.'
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
  explanation: A flag split diagonally into red and yellow is O, which means man overboard, and her hard turn is to go back for the person. Keep clear, post look-outs and listen on channel 16. A sudden turn might suggest a steering failure, but a disabled vessel would show F.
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
  explanation: 'A white flag with a blue square in the centre is S: "I am operating astern propulsion". It describes her engines, so she may still be moving ahead. P, which recalls the crew before sailing, is the same design with the colours reversed: blue with a white centre.'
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
  explanation: 'A set has only one of each pennant, so a substitute repeats one by its position, counted from the top. This hoist is 2, 3, second substitute, 0. The second pennant is 3, giving 2330. The second substitute does not stand for the figure 2: making 2320 would need the first substitute.'
  cardId: sig-substitutes
  citation: Code of Signals
- id: sig-victor-is-distress
  type: tf
  figure: flags:V
  stem: A vessel showing only this flag is making a recognised distress signal.
  answers: ['false']
  explanation: A red diagonal cross on white is V, "I require assistance". It asks for help, such as a tow, without claiming grave and imminent danger. You should still respond, but it is not a distress signal. Distress by code flags takes two letters, N over C.
  cardId: sig-flag-v
  citation: Code of Signals
- id: sig-tango-two-trawlers
  type: tf
  figure: flags:T
  stem: Two fishing vessels on parallel courses each show this flag. You should avoid passing between them.
  answers: ['true']
  explanation: 'Red, white and blue vertical bands make T: "Keep clear of me; I am pair trawling". The two vessels are towing one net between them. The gap may look like open water, but their wires and net lie under it, so pass well outside both of them.'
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
  explanation: 'The two pilot flags follow the alphabet: G asks for the pilot, and H replaces it once he is aboard. Z also asks for a service, but a tug. Q and P mark the two ends of the visit: Q requests health clearance on arrival, and P recalls everyone before sailing.'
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
  explanation: F and D both report trouble in moving, but F is disabled and wants you to communicate, while D can still manoeuvre and wants you to keep clear. J also says keep clear, because of dangerous cargo that is burning or leaking. M only reports that she has stopped, and nothing need be wrong.
  cardId: sig-flag-f
  citation: Code of Signals
- id: sig-delta-wants-tow
  type: tf
  figure: flags:D
  stem: A ship showing this flag is asking you to come close and take her in tow.
  answers: ['false']
  explanation: 'Yellow, blue and yellow horizontal bands make D: "Keep clear of me; I am manoeuvring with difficulty". She has a problem, but what she wants from you is room, so closing her is the opposite of her request. A ship that wanted a tug would hoist Z.'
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
  explanation: 'White at the hoist and red at the fly is H: "I have a pilot on board". It gives her no privilege under the steering rules. While she was still asking for the pilot she would have shown G, and she changes to H when he boards.'
  cardId: sig-flag-h
  citation: Code of Signals
- id: sig-name-whiskey
  type: blank
  figure: flags:W
  stem: This flag means that the vessel requires ____ assistance.
  answers:
    - medical
  explanation: 'A blue border, a white band and a red centre make W: "I require medical assistance". It tells you that a person needs help, and not the vessel. Its neighbour in the alphabet, V, a red diagonal cross on white, asks for assistance of any other kind. Neither is a distress signal.'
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
  explanation: 'Yellow at the hoist and blue at the fly is K: "I wish to communicate with you". It calls for a response, so hoist the answering pennant or call her on VHF. G uses the same two colours in narrow vertical stripes, and asks for a pilot.'
  cardId: sig-flag-k
  citation: Code of Signals
- id: sig-courtesy-side
  type: blank
  stem: On arrival in Italy, you hoist the courtesy flag at the ____ spreader.
  answers:
    - starboard
    - stbd
    - right
  explanation: The courtesy flag honours the country that you are visiting, so it flies at the starboard spreader, which is senior to the port one. It never replaces your own ensign. That shows the yacht's nationality and keeps the most senior position of all, at the stern.
  cardId: sig-courtesy-flag
  citation: Flag etiquette
