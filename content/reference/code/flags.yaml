- id: A
  category: Letters
  name: Flag A
  summary: Diver down
  phonetic: Alfa
  morse: .-
  meaning: I have a diver down. Keep well clear, at slow speed.
  appearance: A swallowtail, white at the hoist and blue at the fly
  keywords: [alfa flag, alpha, diving flag, dive flag, blue and white swallowtail]

- id: B
  category: Letters
  name: Flag B
  summary: Dangerous goods
  phonetic: Bravo
  morse: "-..."
  meaning: I am loading, discharging or carrying dangerous goods.
  appearance: A plain red swallowtail
  isSoundRestricted: true
  keywords: [bravo flag, red flag, bunkering, fuelling, refueling, dangerous cargo, diesel, explosives, petrol]

- id: C
  category: Letters
  name: Flag C
  summary: Yes
  phonetic: Charlie
  morse: "-.-."
  meaning: Yes. The group before this is to be read as affirmative.
  appearance: Horizontal stripes of blue, white, red, white and blue
  isSoundRestricted: true
  keywords: [charlie flag, affirmative, blue white red white blue]

- id: D
  category: Letters
  name: Flag D
  summary: Manoeuvring with difficulty
  phonetic: Delta
  morse: "-.."
  meaning: Keep clear of me. I am manoeuvring with difficulty.
  appearance: A broad blue horizontal band between two yellow ones
  isSoundRestricted: true
  keywords: [delta flag, keep clear, maneuvering, yellow blue yellow]

- id: E
  category: Letters
  name: Flag E
  summary: Altering to starboard
  phonetic: Echo
  morse: .
  meaning: I am altering my course to starboard.
  appearance: Blue above red
  isSoundRestricted: true
  keywords: [echo flag, blue over red, turning to starboard]

- id: F
  category: Letters
  name: Flag F
  summary: Disabled
  phonetic: Foxtrot
  morse: ..-.
  meaning: I am disabled. Communicate with me.
  appearance: A red diamond on white
  keywords: [foxtrot flag, red diamond, broken down, disabled]

- id: G
  category: Letters
  name: Flag G
  summary: I need a pilot
  phonetic: Golf
  morse: "--."
  meaning: "I require a pilot. From a fishing vessel close to others: I am hauling nets."
  appearance: Six vertical stripes, yellow and blue in turn
  isSoundRestricted: true
  keywords: [golf flag, pilot required, request pilot, yellow and blue stripes, hauling nets, calling for a pilot]

- id: H
  category: Letters
  name: Flag H
  summary: Pilot on board
  phonetic: Hotel
  morse: ....
  meaning: I have a pilot on board.
  appearance: White at the hoist and red at the fly
  isSoundRestricted: true
  keywords: [hotel flag, pilot flag, pilot aboard, white and red, red and white]

- id: I
  category: Letters
  name: Flag I
  summary: Altering to port
  phonetic: India
  morse: ..
  meaning: I am altering my course to port.
  appearance: A black disc on yellow
  isSoundRestricted: true
  keywords: [india flag, yellow with black circle, black dot, turning to port]

- id: J
  category: Letters
  name: Flag J
  summary: On fire with dangerous cargo
  phonetic: Juliett
  morse: .---
  meaning: Keep well clear. I am on fire with dangerous cargo on board, or I am leaking dangerous cargo.
  appearance: Horizontal stripes of blue, white and blue
  keywords: [juliett flag, juliet, blue white blue, fire]

- id: K
  category: Letters
  name: Flag K
  summary: I wish to communicate
  phonetic: Kilo
  morse: "-.-"
  meaning: I wish to communicate with you.
  appearance: Yellow at the hoist and blue at the fly
  keywords: [kilo flag, yellow and blue]

- id: L
  category: Letters
  name: Flag L
  summary: Stop instantly
  phonetic: Lima
  morse: .-..
  meaning: You should stop your vessel instantly.
  appearance: Yellow and black quarters
  keywords: [lima flag, yellow and black squares, checkered, stop]

- id: M
  category: Letters
  name: Flag M
  summary: Stopped
  phonetic: Mike
  morse: "--"
  meaning: My vessel is stopped and making no way through the water.
  appearance: A white diagonal cross on blue
  keywords: [mike flag, blue with white x, saltire, scottish flag]

- id: N
  category: Letters
  name: Flag N
  summary: No
  phonetic: November
  morse: "-."
  meaning: No. The group before this is to be read as negative.
  appearance: Blue and white chequers, four by four
  keywords: [november flag, negative, blue and white checkered, checks]

- id: O
  category: Letters
  name: Flag O
  summary: Man overboard
  phonetic: Oscar
  morse: "---"
  meaning: Man overboard.
  appearance: Split diagonally, red above yellow
  keywords: [oscar flag, mob flag, person overboard, red and yellow diagonal, red and yellow triangles, person in the sea]

- id: P
  category: Letters
  name: Flag P
  summary: About to sail
  phonetic: Papa
  morse: .--.
  meaning: "In harbour: everyone should report on board, as we are about to sail. From a fishing vessel at sea: my nets are fast on an obstruction. By sound: I require a pilot."
  appearance: A white square in a blue border
  keywords: [papa flag, blue peter, departure, leaving port, blue with white square, all aboard]

- id: Q
  category: Letters
  name: Flag Q
  summary: Request free pratique
  phonetic: Quebec
  morse: "--.-"
  meaning: My vessel is healthy and I request free pratique.
  appearance: Plain yellow
  keywords: [quebec flag, yellow flag, quarantine flag, customs, clearing in, clearance, immigration, new country, foreign port, arrival]

- id: R
  category: Letters
  name: Flag R
  summary: No single-flag meaning
  phonetic: Romeo
  morse: .-.
  meaning: It has no meaning as a single flag. As a procedure signal it means received.
  appearance: An upright yellow cross on red
  keywords: [romeo flag, red with yellow cross, received]

- id: S
  category: Letters
  name: Flag S
  summary: Astern propulsion
  phonetic: Sierra
  morse: ...
  meaning: I am operating astern propulsion.
  appearance: A blue square in a white border
  isSoundRestricted: true
  keywords: [sierra flag, white with blue square, going astern]

- id: T
  category: Letters
  name: Flag T
  summary: Pair trawling
  phonetic: Tango
  morse: "-"
  meaning: Keep clear of me. I am pair trawling.
  appearance: Vertical stripes of red, white and blue
  isSoundRestricted: true
  keywords: [tango flag, red white blue, tricolour]

- id: U
  category: Letters
  name: Flag U
  summary: Running into danger
  phonetic: Uniform
  morse: ..-
  meaning: You are running into danger.
  appearance: Red and white quarters
  keywords: [uniform flag, standing into danger, red and white squares, checkered, short short long]

- id: V
  category: Letters
  name: Flag V
  summary: I need assistance
  phonetic: Victor
  morse: ...-
  meaning: I require assistance. This is not a distress signal.
  appearance: A red diagonal cross on white
  keywords: [victor flag, white with red x, red saltire, need help]

- id: W
  category: Letters
  name: Flag W
  summary: I need medical assistance
  phonetic: Whiskey
  morse: .--
  meaning: I require medical assistance.
  appearance: A red centre inside a white border and a blue border
  keywords: [whiskey flag, whisky, doctor, medical help, blue white red squares]

- id: X
  category: Letters
  name: Flag X
  summary: Stop and watch my signals
  phonetic: X-ray
  morse: "-..-"
  meaning: Stop carrying out your intentions, and watch for my signals.
  appearance: An upright blue cross on white
  keywords: [x-ray flag, xray, white with blue cross]

- id: Y
  category: Letters
  name: Flag Y
  summary: Dragging anchor
  phonetic: Yankee
  morse: "-.--"
  meaning: I am dragging my anchor.
  appearance: Diagonal stripes of yellow and red
  keywords: [yankee flag, anchor dragging, red and yellow stripes, anchor not holding]

- id: Z
  category: Letters
  name: Flag Z
  summary: I need a tug
  phonetic: Zulu
  morse: "--.."
  meaning: "I require a tug. From a fishing vessel close to others: I am shooting nets."
  appearance: "Four triangles: yellow on top, blue at the fly, red below and black at the hoist"
  isSoundRestricted: true
  keywords: [zulu flag, tug required, four triangles, shooting nets]

- id: 0
  category: Numerals
  name: Numeral pennant 0
  summary: Zero
  phonetic: Nadazero
  morse: "-----"
  meaning: The figure 0 in a hoist, such as a bearing, a time or the complement to a group.
  appearance: A tapered pennant. Yellow, red and yellow from hoist to tip
  keywords: [number 0 flag, number zero, pendant 0]

- id: 1
  category: Numerals
  name: Numeral pennant 1
  summary: One
  phonetic: Unaone
  morse: .----
  meaning: The figure 1 in a hoist, such as a bearing, a time or the complement to a group.
  appearance: A tapered pennant. A red disc on white
  keywords: [number 1 flag, number one, pendant 1]

- id: 2
  category: Numerals
  name: Numeral pennant 2
  summary: Two
  phonetic: Bissotwo
  morse: ..---
  meaning: The figure 2 in a hoist, such as a bearing, a time or the complement to a group.
  appearance: A tapered pennant. A white disc on blue
  keywords: [number 2 flag, number two, pendant 2]

- id: 3
  category: Numerals
  name: Numeral pennant 3
  summary: Three
  phonetic: Terrathree
  morse: ...--
  meaning: The figure 3 in a hoist, such as a bearing, a time or the complement to a group.
  appearance: A tapered pennant. Red, white and blue from hoist to tip
  keywords: [number 3 flag, number three, pendant 3]

- id: 4
  category: Numerals
  name: Numeral pennant 4
  summary: Four
  phonetic: Kartefour
  morse: ....-
  meaning: The figure 4 in a hoist, such as a bearing, a time or the complement to a group.
  appearance: A tapered pennant. A white cross on red
  keywords: [number 4 flag, number four, pendant 4]

- id: 5
  category: Numerals
  name: Numeral pennant 5
  summary: Five
  phonetic: Pantafive
  morse: .....
  meaning: The figure 5 in a hoist, such as a bearing, a time or the complement to a group.
  appearance: A tapered pennant. Yellow at the hoist and blue at the tip
  keywords: [number 5 flag, number five, pendant 5]

- id: 6
  category: Numerals
  name: Numeral pennant 6
  summary: Six
  phonetic: Soxisix
  morse: "-...."
  meaning: The figure 6 in a hoist, such as a bearing, a time or the complement to a group.
  appearance: A tapered pennant. Black above white
  keywords: [number 6 flag, number six, pendant 6]

- id: 7
  category: Numerals
  name: Numeral pennant 7
  summary: Seven
  phonetic: Setteseven
  morse: "--..."
  meaning: The figure 7 in a hoist, such as a bearing, a time or the complement to a group.
  appearance: A tapered pennant. Yellow above red
  keywords: [number 7 flag, number seven, pendant 7]

- id: 8
  category: Numerals
  name: Numeral pennant 8
  summary: Eight
  phonetic: Oktoeight
  morse: "---.."
  meaning: The figure 8 in a hoist, such as a bearing, a time or the complement to a group.
  appearance: A tapered pennant. A red cross on white
  keywords: [number 8 flag, number eight, pendant 8]

- id: 9
  category: Numerals
  name: Numeral pennant 9
  summary: Nine
  phonetic: Novenine
  morse: "----."
  meaning: The figure 9 in a hoist, such as a bearing, a time or the complement to a group.
  appearance: A tapered pennant. White and black quarters above red and yellow ones
  keywords: [number 9 flag, number nine, pendant 9]

- id: substitute-1
  category: Substitutes and answering
  name: First substitute
  summary: Repeats the top flag
  meaning: It repeats the top flag of the class, letters or numerals, that comes directly above it. One set of flags can then make a signal with repeats.
  appearance: A yellow triangle edged with blue
  keywords: [1st substitute, first repeater]

- id: substitute-2
  category: Substitutes and answering
  name: Second substitute
  summary: Repeats the second flag
  meaning: It repeats the second flag of the class, letters or numerals, that comes directly above it. One set of flags can then make a signal with repeats.
  appearance: A triangle, blue at the hoist and white at the tip
  keywords: [2nd substitute, second repeater]

- id: substitute-3
  category: Substitutes and answering
  name: Third substitute
  summary: Repeats the third flag
  meaning: It repeats the third flag of the class, letters or numerals, that comes directly above it. One set of flags can then make a signal with repeats.
  appearance: A white triangle with a black horizontal stripe
  keywords: [3rd substitute, third repeater]

- id: answering
  category: Substitutes and answering
  name: Answering pennant
  summary: Seen, or understood
  meaning: "At the dip: I have seen your hoist. Close up: I understand it. Alone after the last hoist: the signal is complete. Among numerals it is the decimal point."
  appearance: A tapered pennant with five vertical stripes of red and white
  keywords: [code pennant, answer pendant, ap, at the dip, close up, decimal point, red and white stripes]
