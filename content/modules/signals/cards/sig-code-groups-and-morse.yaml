- id: sig-code-purpose
  front: What is the International Code of Signals for?
  back: Passing safety messages when there is a language difficulty
  detail: Each signal has a complete meaning. SOLAS requires the book on ships that must carry radio.
  citation: Code of Signals; SOLAS V/21
- id: sig-code-layout
  front: What are one-, two- and three-letter signals used for?
  back: Urgent or common, general, and medical messages
  detail: Medical groups all begin with M.
  citation: Code of Signals
- id: sig-group-nc
  figure: flags:N/C
  front: Read this hoist.
  back: "NC: I am in distress and require immediate assistance"
  citation: Annex IV 1(f)
- id: sig-group-yg
  figure: flags:Y/G
  front: Read this hoist.
  back: "YG: You appear not to be complying with the traffic separation scheme"
  detail: Check your position and heading against the lane at once.
  citation: Code of Signals
- id: sig-group-cb6
  figure: flags:C/B/6
  front: Read this hoist.
  back: "CB 6: I require immediate assistance; I am on fire"
  detail: The numeral is a complement, which adds detail to CB.
  citation: Code of Signals
- id: sig-group-ry
  figure: flags:R/Y
  front: Read this hoist.
  back: "RY: Proceed at slow speed when passing me"
  detail: Often shown by workboats that your wash could harm.
  citation: Code of Signals
- id: sig-group-zl
  figure: flags:Z/L
  front: Read this hoist.
  back: "ZL: Your signal is received but not understood"
  detail: If you cannot make out the flags at all, keep the answering pennant at the dip.
  citation: Code of Signals
- id: sig-group-an
  figure: flags:A/N
  front: Read this hoist.
  back: "AN: I need a doctor"
  detail: AC, with the same top flag, means that I am abandoning my vessel.
  citation: Code of Signals
- id: sig-interco
  front: Which spoken word warns that code groups follow?
  back: INTERCO
  detail: Then spell each group in the phonetic alphabet.
  citation: Code of Signals
- id: sig-morse-timing
  front: How long is a Morse dash compared with a dot?
  back: Three times as long
  detail: Gaps are one unit inside a letter, three between letters and seven between words.
  citation: Code of Signals
- id: sig-morse-u
  front: A lamp flashes two short and one long at you. What does it mean?
  back: "U: You are running into danger"
  detail: Slow down and check your position. Offshore platforms show the same letter.
  citation: Code of Signals
- id: sig-lamp-procedure
  front: By lamp, how is an unknown vessel called, and how does she answer?
  back: AA AA AA, answered by a string of Ts
  detail: DE means from, RPT asks for a repeat, AR ends the message and R acknowledges it.
  citation: Code of Signals
