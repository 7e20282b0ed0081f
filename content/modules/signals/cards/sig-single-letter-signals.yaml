- id: sig-flag-a
  figure: flags:A
  front: What does this flag tell you?
  back: "A: I have a diver down; keep well clear at slow speed"
  detail: Divers may surface well away from their boat.
  citation: Code of Signals
- id: sig-flag-b
  figure: flags:B
  front: What does this flag tell you?
  back: "B: I am taking in, discharging or carrying dangerous goods"
  detail: A yacht flies it while bunkering.
  citation: Code of Signals
- id: sig-flag-c
  figure: flags:C
  front: What does this flag tell you?
  back: "C: Yes"
  detail: Below flag N it forms the distress signal.
  citation: Code of Signals
- id: sig-flag-d
  figure: flags:D
  front: What does this flag tell you?
  back: "D: Keep clear of me; I am manoeuvring with difficulty"
  detail: Its Morse, one long and two short, is also a hampered vessel's fog signal.
  citation: Code of Signals
- id: sig-flag-e
  figure: flags:E
  front: What does this flag tell you?
  back: "E: I am altering my course to starboard"
  detail: One dot, like one short blast.
  citation: Code of Signals
- id: sig-flag-f
  figure: flags:F
  front: What does this flag tell you?
  back: "F: I am disabled; communicate with me"
  detail: It is not a distress signal.
  citation: Code of Signals
- id: sig-flag-g
  figure: flags:G
  front: Give both meanings of this flag.
  back: "G: I require a pilot; or, I am hauling nets"
  detail: The second applies to fishing vessels working close together.
  citation: Code of Signals
- id: sig-flag-h
  figure: flags:H
  front: What does this flag tell you?
  back: "H: I have a pilot on board"
  detail: It replaces G when the pilot boards.
  citation: Code of Signals
- id: sig-flag-i
  figure: flags:I
  front: What does this flag tell you?
  back: "I: I am altering my course to port"
  detail: Two dots, like two short blasts.
  citation: Code of Signals
- id: sig-flag-j
  figure: flags:J
  front: What does this flag tell you?
  back: "J: Keep well clear; I am on fire with dangerous cargo, or leaking it"
  detail: Stay upwind of her.
  citation: Code of Signals
- id: sig-flag-k
  figure: flags:K
  front: What does this flag tell you?
  back: "K: I wish to communicate with you"
  detail: With a numeral it says by which method.
  citation: Code of Signals
- id: sig-flag-l
  figure: flags:L
  front: What does this flag tell you?
  back: "L: You should stop your vessel instantly"
  detail: Patrol and customs vessels use it.
  citation: Code of Signals
- id: sig-flag-m
  figure: flags:M
  front: What does this flag tell you?
  back: "M: I am stopped and making no way through the water"
  detail: She is still underway.
  citation: Code of Signals
- id: sig-flag-n
  figure: flags:N
  front: What does this flag tell you?
  back: "N: No"
  detail: Above flag C it forms the distress signal.
  citation: Code of Signals
- id: sig-flag-o
  figure: flags:O
  front: What does this flag tell you?
  back: "O: Man overboard"
  detail: By whistle it is three prolonged blasts.
  citation: Code of Signals
- id: sig-flag-p
  figure: flags:P
  front: What does this flag mean in harbour, and from a fishing vessel at sea?
  back: "P: All aboard, about to sail; or, my nets are fast on an obstruction"
  detail: Known as the Blue Peter. By sound it can also ask for a pilot.
  citation: Code of Signals
- id: sig-flag-q
  figure: flags:Q
  front: What does this flag tell you?
  back: "Q: My vessel is healthy and I request free pratique"
  detail: Keep it flying until you are cleared.
  citation: Code of Signals
- id: sig-flag-r
  figure: flags:R
  front: Name this flag. What does it mean alone?
  back: "R: It has no single-flag meaning"
  detail: By light, R is the procedure signal for received.
  citation: Code of Signals
- id: sig-flag-s
  figure: flags:S
  front: What does this flag tell you?
  back: "S: I am operating astern propulsion"
  detail: She may still be moving ahead.
  citation: Code of Signals
- id: sig-flag-t
  figure: flags:T
  front: What does this flag tell you?
  back: "T: Keep clear of me; I am pair trawling"
  detail: Never pass between the two vessels.
  citation: Code of Signals
- id: sig-flag-u
  figure: flags:U
  front: What does this flag tell you?
  back: "U: You are running into danger"
  detail: Slow down and check your position at once.
  citation: Code of Signals
- id: sig-flag-v
  figure: flags:V
  front: What does this flag tell you?
  back: "V: I require assistance"
  detail: It does not claim distress.
  citation: Code of Signals
- id: sig-flag-w
  figure: flags:W
  front: What does this flag tell you?
  back: "W: I require medical assistance"
  detail: Blue border, white band, red centre.
  citation: Code of Signals
- id: sig-flag-x
  figure: flags:X
  front: What does this flag tell you?
  back: "X: Stop carrying out your intentions and watch for my signals"
  detail: L is the flag that tells you to stop the vessel.
  citation: Code of Signals
- id: sig-flag-y
  figure: flags:Y
  front: What does this flag tell you?
  back: "Y: I am dragging my anchor"
  detail: Check whether you lie downwind or downtide of her.
  citation: Code of Signals
- id: sig-flag-z
  figure: flags:Z
  front: Give both meanings of this flag.
  back: "Z: I require a tug; or, I am shooting nets"
  detail: The second applies to fishing vessels working close together.
  citation: Code of Signals
- id: sig-substitutes
  front: What does a substitute pennant repeat?
  back: The first, second or third flag of the class immediately above it
  detail: Letters and numerals are counted separately. No substitute is used twice in a group.
  citation: Code of Signals
- id: sig-answering-pennant
  figure: flags:answering
  front: What does this pennant mean at the dip, and close up?
  back: "At the dip: signal seen. Close up: understood"
  detail: Among numerals it is a decimal point.
  citation: Code of Signals
- id: sig-courtesy-flag
  front: Where does a visiting yacht fly the courtesy flag?
  back: At the starboard spreader or yardarm
  detail: Her own ensign stays at the stern.
  citation: Flag etiquette
