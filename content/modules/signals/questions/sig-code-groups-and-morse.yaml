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
  explanation: Y over G is one group, about the traffic separation scheme. Adding together the meanings of the two single flags gives a false message.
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
  explanation: N over C is the Code's distress signal. The letters do not stand for not under command, which is shown by two black balls.
  cardId: sig-group-nc
  citation: Annex IV 1(f)
- id: sig-read-ry
  type: mcq
  figure: flags:R/Y
  stem: A moored work barge shows this hoist. What should you do?
  options:
    - Slow down while you pass her
    - Anchor clear of the channel
    - Send a doctor across to her
    - Stand by to take her in tow
  answers:
    - Slow down while you pass her
  explanation: RY asks you to proceed slowly when passing, because wash endangers her work. A request for a doctor would be AN.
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
  explanation: A numeral after a group is a complement with a fixed meaning. CB asks for immediate assistance, and 6 adds that she is on fire. It is not a count of anything.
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
  explanation: ZL means that your signal was received but not understood. Had she understood, she would have hauled her answering pennant close up.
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
  explanation: AN means I need a doctor. The top flag alone would mean a diver down, but flags in a group lose their single meanings.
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
  explanation: Three-letter groups beginning with M are medical, and MAA requests urgent medical advice. The general section holds the two-letter groups.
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
  explanation: Two short and one long is U, you are running into danger. Safe water is A, one short and one long, and distress is SOS.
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
  explanation: AA is the call for an unknown station, and repeated Ts answer it. A string of Es erases a word, and AR ends a message.
  cardId: sig-lamp-procedure
  citation: Code of Signals
- id: sig-code-needs-english
  type: tf
  stem: Two vessels can use the Code of Signals only if both crews can read English.
  answers: ['false']
  explanation: The book is published in several languages and each group has the same complete meaning in all of them. Overcoming language difficulty is its purpose.
  cardId: sig-code-purpose
  citation: Code of Signals; SOLAS V/21
- id: sig-code-by-radio
  type: tf
  stem: Code groups may be spoken over VHF as well as shown by flags or lamp.
  answers: ['true']
  explanation: The Code works by any signalling method. By voice, say INTERCO and spell the groups phonetically.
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
  explanation: An exchange opens with the call, identifies the sender with DE and closes with AR. The receiver answers that ending with R, or asks for a repeat with RPT.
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
  explanation: The more urgent the message, the shorter the signal. A numeral refines the group that it follows.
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
  explanation: A dash is three units and a dot one, so three times half a second is 1.5 seconds. Dashes only twice as long are easily misread.
  cardId: sig-morse-timing
  citation: Code of Signals
- id: sig-say-interco
  type: blank
  stem: Before spelling out Code of Signals groups by radio, you say the word ____.
  answers:
    - INTERCO
  explanation: INTERCO tells the listener to decode the letters from the book, and not to read them as a name or call sign.
  cardId: sig-interco
  citation: Code of Signals
- id: sig-read-ac
  type: tf
  figure: flags:A/C
  stem: A vessel that replaces her distress hoist with this one is telling you that she is being abandoned.
  answers: ['true']
  explanation: A over C means I am abandoning my vessel, so look for rafts and people in the water. With N as the lower flag it would ask for a doctor.
  cardId: sig-group-an
  citation: Code of Signals
