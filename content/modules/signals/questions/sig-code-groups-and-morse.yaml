- id: sig-read-yg
  type: mcq
  figure: flags:Y/G
  stem: A patrol vessel shows you this hoist. What is her message?
  options:
    - You seem not to be following the traffic scheme
    - I am dragging my anchor and I require a pilot
    - You should stop, as I intend to send a boarding party
    - You should reduce your speed while you are passing me
  answers:
    - You seem not to be following the traffic scheme
  explanation: A hoist is read from the top down as one group, with one complete meaning. Y over G says that you appear not to be complying with the traffic separation scheme, so check your position and heading. Dragging anchor and wanting a pilot are the two flags' single meanings, which do not apply in a group.
  cardId: sig-group-yg
  citation: Code of Signals
- id: sig-read-nc
  type: mcq
  figure: flags:N/C
  stem: A coaster lying stopped shows this hoist. What does it tell you?
  options:
    - She is in distress and needs help now
    - She is not under command but is safe
    - She is correcting an earlier signal
    - She is waiting for customs clearance
  answers:
    - She is in distress and needs help now
  explanation: The blue and white chequered flag is N, and the striped one below it is C. Together they are the Code's distress signal, so call the Master and prepare to assist. The letters look like an abbreviation of "not under command", but that is shown by two black balls.
  cardId: sig-group-nc
  citation: Annex IV 1(f)
- id: sig-read-ry
  type: mcq
  figure: flags:R/Y
  stem: A moored work barge shows this hoist. What should you do?
  options:
    - Slow down while you pass her
    - Keep clear, as she is dragging
    - Send a doctor across to her
    - Stand by to take her in tow
  answers:
    - Slow down while you pass her
  explanation: The hoist is R over Y, which asks you to proceed at slow speed when passing. Workboats show it because your wash could endanger their people or gear. The lower flag alone would mean a dragging anchor, but in a group it loses that meaning, and she is not asking for a tow.
  cardId: sig-group-ry
  citation: Code of Signals
- id: sig-read-cb6
  type: mcq
  figure: flags:C/B/6
  stem: What is the purpose of the bottom pennant in this hoist?
  options:
    - It adds the nature of the emergency
    - It gives the number of people aboard
    - It names the VHF channel to call on
    - It gives her distance from the shore
  answers:
    - It adds the nature of the emergency
  explanation: A numeral after a group is a complement, which adds a fixed detail listed in the Code. CB means "I require immediate assistance", and the 6 adds "I am on fire". It is natural to read it as six people or channel 6, but here it is not a quantity at all.
  cardId: sig-group-cb6
  citation: Code of Signals
- id: sig-reply-zl
  type: mcq
  figure: flags:Z/L
  stem: You hoist a signal and the other vessel replies with this. What should you do?
  options:
    - Check your group, as she cannot understand it
    - Haul down, as she has understood and agrees
    - Wait for her, as she is about to shoot her nets
    - Stop your engines, as she is ordering you to
  answers:
    - Check your group, as she cannot understand it
  explanation: Z over L means "Your signal is received but not understood". She can read your flags, but they make no sense to her, so check your group in the book. The single meanings, shooting nets for Z and stop for L, do not apply. Had she understood, her answering pennant would be close up.
  cardId: sig-group-zl
  citation: Code of Signals
- id: sig-read-an
  type: mcq
  figure: flags:A/N
  stem: A yacht with a failed radio shows this hoist. What does she want?
  options:
    - A doctor
    - A diver
    - A tug
    - A position
  answers:
    - A doctor
  explanation: The hoist is A over N, and that group means "I need a doctor". Flags hoisted together are read as one signal and lose their single meanings. The white and blue swallowtail would mean a diver down only if it flew alone, and a tug is asked for with Z.
  cardId: sig-group-an
  citation: Code of Signals
- id: sig-decode-three-letters
  type: mcq
  stem: You receive the group MAA. Where in the Code do you look it up?
  options:
    - The medical section
    - The general section
    - The procedure signals
    - The table of complements
  answers:
    - The medical section
  explanation: The length of a group tells you where to look. Three letters beginning with M are always medical, and MAA means "I request urgent medical advice". The general section holds the two-letter groups, and the tables of complements explain numerals that follow a group.
  cardId: sig-code-layout
  citation: Code of Signals
- id: sig-lamp-short-short-long
  type: mcq
  stem: At night a station ashore keeps flashing short, short, long at you. What is your first response?
  options:
    - Slow down and check your own position
    - Steer towards it, as it is in distress
    - Hold your course, as it marks safe water
    - Hoist flag G, as it is offering a pilot
  answers:
    - Slow down and check your own position
  explanation: Short, short, long is Morse U, which means "You are running into danger". It is about your own track, so slow down to gain time and check your position. Safe water is the similar letter A, with only one short before the long, and distress would be SOS.
  cardId: sig-morse-u
  citation: Code of Signals
- id: sig-answer-general-call
  type: mcq
  stem: A warship flashes AA AA AA at your yacht. How do you answer by lamp?
  options:
    - With a string of Ts
    - With a string of Es
    - With the letters AR
    - With the letters RPT
  answers:
    - With a string of Ts
  explanation: AA AA AA is the call to a station whose name is unknown, so she means you. You show that you are ready by flashing T, a single long flash, until she stops. A string of Es, which are short flashes, erases a word, while AR ends a message and RPT asks for a repeat.
  cardId: sig-lamp-procedure
  citation: Code of Signals
- id: sig-code-needs-english
  type: tf
  stem: Two vessels can use the Code of Signals only if both crews can read English.
  answers: ['false']
  explanation: The Code exists to overcome language difficulty. It is published in several languages, and each group has the same complete meaning in all of them. Each crew looks up the letters in its own book, so although your copy is in English, theirs need not be.
  cardId: sig-code-purpose
  citation: Code of Signals; SOLAS V/21
- id: sig-code-by-radio
  type: tf
  stem: Code groups may be spoken over VHF as well as shown by flags or lamp.
  answers: ['true']
  explanation: A group has the same meaning however it is sent, so the Code works by radio as well as by flag or lamp. That helps when you can hear a crew clearly but share no language. Say "Interco" to warn that code groups follow, then spell them in the phonetic alphabet.
  cardId: sig-interco
  citation: Code of Signals
- id: sig-match-lamp-signals
  type: match
  stem: Match each lamp procedure signal to its use.
  pairs:
    - left: AA AA AA
      right: Calling an unknown vessel
    - left: DE
      right: From
    - left: AR
      right: End of message
    - left: R
      right: Message received
    - left: RPT
      right: Repeat
  explanation: 'Follow an exchange in order. The sender calls with AA AA AA, gives her identity after DE, which means "from", and closes with AR. AR and R are easily confused: AR is the sender''s ending, and R is the receiver''s reply to it. RPT, short for repeat, asks for something again.'
  cardId: sig-lamp-procedure
  citation: Code of Signals
- id: sig-match-signal-forms
  type: match
  stem: Match each form of signal to its use in the Code.
  pairs:
    - left: One letter
      right: Urgent or very common
    - left: Two letters
      right: General section
    - left: Three letters from M
      right: Medical section
    - left: Numeral after a group
      right: Complement
  explanation: 'The more urgent or common the message, the shorter its signal, so single letters can be read without the book. Two letters cover the general section, and three beginning with M, for medical, describe a patient. A complement is no signal by itself: it adds detail to the group before it.'
  cardId: sig-code-layout
  citation: Code of Signals
- id: sig-dash-length
  type: blank
  stem: If your dots by lamp last half a second, each dash should last ____ seconds.
  answers:
    - "1.5"
    - "1,5"
    - one and a half
    - 1.5 s
    - 1 1/2
    - 1.5 seconds
  explanation: A Morse dash lasts three times as long as a dot, whatever your speed, so here it is 3 x 0.5 = 1.5 seconds. The receiver tells them apart only by that contrast. A one-second dash is just twice the length of your dot, and is easily misread.
  cardId: sig-morse-timing
  citation: Code of Signals
- id: sig-say-interco
  type: blank
  stem: Before spelling out Code of Signals groups by radio, you say the word ____.
  answers:
    - INTERCO
  explanation: INTERCO warns the listener that the next letters are groups from the International Code of Signals, to be looked up in the book. Without it, "Mike Alfa Alfa" could be taken for a call sign or a name. By lamp, the same warning is given with the letters YU.
  cardId: sig-interco
  citation: Code of Signals
- id: sig-read-ac
  type: tf
  figure: flags:A/C
  stem: A vessel that replaces her distress hoist with this one is telling you that she is being abandoned.
  answers: ['true']
  explanation: The hoist is A over C, and that group means "I am abandoning my vessel", so look for rafts and people in the water. Read both flags together, because the top one does not mean a diver here. With N as the lower flag, she would be asking for a doctor instead.
  cardId: sig-group-an
  citation: Code of Signals
