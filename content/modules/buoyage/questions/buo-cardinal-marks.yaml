- id: buo-q-north-heading-east
  type: mcq
  stem: You are steering 090° and this mark is right ahead. What do you do?
  options:
    - Alter to port and pass north of it
    - Alter to starboard and pass south of it
    - Alter to starboard and pass north of it
    - Alter to port and pass south of it
  answers:
    - Alter to port and pass north of it
  explanation: Cones pointing up make it a north cardinal. Heading east, north is on your port hand, so you alter to port and leave the buoy to starboard. The water south of it holds the danger.
  cardId: buo-north-day
  citation: IALA R1001
  figure: buoy:north-cardinal/day
- id: buo-q-east-heading-south
  type: mcq
  stem: You are steering 180° and this mark is right ahead. What do you do?
  options:
    - Alter to starboard and pass east of it
    - Alter to port and pass east of it
    - Alter to starboard and pass west of it
    - Alter to port and pass west of it
  answers:
    - Alter to port and pass east of it
  explanation: "Cones base to base make it an east cardinal, and you pass on the named side. Picture the chart: when you head south, east is on your port hand, so you alter to port. The habit of turning to starboard would take you west of the mark, where the danger lies."
  cardId: buo-east-day
  citation: IALA R1001
  figure: buoy:east-cardinal/day
- id: buo-q-south-night-heading-west
  type: mcq
  stem: Steering 270° at night, you see this light right ahead. What do you do?
  options:
    - Alter to starboard, leaving it to port
    - Hold on and pass close on either side
    - Alter to port, leaving it to starboard
    - Stop, as you are already north of the mark
  answers:
    - Alter to port, leaving it to starboard
  explanation: Six flashes and a long flash mean a south cardinal. Heading west, south is to port, so the buoy ends up on your starboard side. You are east of it now, not north.
  cardId: buo-south-night
  citation: IALA R1001
  figure: buoy:south-cardinal/night
- id: buo-q-west-night-danger
  type: mcq
  stem: Where is the danger in relation to this light?
  options:
    - To the west
    - To the north
    - To the south
    - To the east
  answers:
    - To the east
  explanation: Cardinal lights follow a clock face, so nine flashes, as at nine o'clock, mean a west cardinal. The name tells you where the safe water is, and not the danger. The mark stands to the west of the hazard, so the danger lies to the east of it.
  cardId: buo-west-night
  citation: IALA R1001
  figure: buoy:west-cardinal/night
- id: buo-q-south-from-danger-side
  type: mcq
  stem: Steering 180° in haze, you sight this mark three cables right ahead. What is your first action?
  options:
    - Take all way off, call the Master and check the depth
    - Hold your speed until you reach its safe side
    - Alter to starboard and pass west of it
    - Hold on and leave it close to port
  answers:
    - Take all way off, call the Master and check the depth
  explanation: It is a south cardinal and you are north of it, on the danger side. The hazard may lie between you and the buoy, so any onward course is a guess. Stop, call the Master and fix.
  cardId: buo-cardinal-wrong-side
  citation: IALA R1001; STCW A-VIII/2
  figure: buoy:south-cardinal/day
- id: buo-q-west-light-character
  type: mcq
  stem: Which light could this buoy show?
  options:
    - VQ(3) 5s
    - VQ(9) 10s
    - Q(6)+LFl 15s
    - Fl(9)Y 15s
  answers:
    - VQ(9) 10s
  explanation: "Cones point to point make it a west cardinal, and west is nine on the clock face, so it shows nine quick or very quick flashes. Three would be east. Every cardinal light is white, even though this buoy is mostly yellow: a yellow light belongs to a special mark."
  cardId: buo-west-night
  citation: IALA R1001
  figure: buoy:west-cardinal/day
- id: buo-q-east-ahead-heading-west
  type: mcq
  stem: Steering 270°, you see this light right ahead. What is your situation?
  options:
    - On the danger side, with safe water beyond it
    - In a channel, with the mark on its centreline
    - In safe water, but heading for the danger
    - Clear of danger if you pass close north of it
  answers:
    - In safe water, but heading for the danger
  explanation: Three flashes in a group mean an east cardinal. You are east of it, on the safe side, but the danger lies beyond it on your course. Stay east and consult the chart, because the mark says nothing about how wide the danger is.
  cardId: buo-east-night
  citation: IALA R1001
  figure: buoy:east-cardinal/night
- id: buo-q-lost-topmark
  type: mcq
  stem: A pillar buoy has lost its topmark. It is yellow with one black band in the middle. Which side do you pass?
  options:
    - East of it
    - South of it
    - Any side of it
    - West of it
  answers:
    - West of it
  explanation: "The cones of a cardinal point to its black bands, so the colours still name it without a topmark. Black in the middle means cones meeting point to point, which is west, and you pass on the named side. An east cardinal is the reverse: black with a yellow band."
  cardId: buo-cones-point-to-black
  citation: IALA R1001
- id: buo-q-two-cardinals-gap
  type: mcq
  stem: Steering 000°, you have an east cardinal on your port bow and a west cardinal on your starboard bow. What do they show?
  options:
    - A passage of safe water between the two marks
    - A shoal between the two marks
    - Safe water only to the west of both
    - Safe water only to the east of both
  answers:
    - A passage of safe water between the two marks
  explanation: Between them you are east of the east cardinal and west of the west cardinal, so on the safe side of each. A shoal between them would have the west cardinal on your port bow.
  cardId: buo-cardinal-danger-side
  citation: IALA R1001
- id: buo-q-north-night-pass
  type: tf
  stem: You should pass to the north of the mark that shows this light.
  answers:
    - 'true'
  explanation: A white light that flashes quickly or very quickly without a break is a north cardinal. The other three cardinals flash in groups, with darkness between. A cardinal is named for its safe side, so you pass to the north of it and the danger lies to the south.
  cardId: buo-north-night
  citation: IALA R1001
  figure: buoy:north-cardinal/night
- id: buo-q-cardinal-region-b
  type: tf
  stem: In Region B you pass to the west of this mark.
  answers:
    - 'false'
  explanation: Cones base to base make this an east cardinal, and you pass east of it anywhere in the world. Cardinals work from the compass, so they need no region. It is only the colours of lateral marks that are reversed in Region B. West of this mark lies the danger.
  cardId: buo-cardinal-danger-side
  citation: IALA R1001
  figure: buoy:east-cardinal/day
- id: buo-q-cardinal-quadrant-030
  type: tf
  stem: A cardinal buoy that bears 030° from the rock it marks should be a north cardinal.
  answers:
    - 'true'
  explanation: A cardinal takes the name of the quadrant in which it lies, measured from the danger. The north quadrant runs from 315° through north to 045°, and 030° is inside it. The buoy is a little east of the rock, but the east quadrant begins only at 045°.
  cardId: buo-cardinal-quadrants
  citation: IALA R1001
- id: buo-q-cardinal-topmarks
  type: match
  stem: Match each pair of cones to its body colours, read from the top.
  pairs:
    - left: Both point up
      right: Black, yellow
    - left: Both point down
      right: Yellow, black
    - left: Base to base
      right: Black, yellow, black
    - left: Point to point
      right: Yellow, black, yellow
  explanation: "The cones point to the black. Pointing up, black is on top, and pointing down it is at the bottom. East and west are the pair to watch: base to base, the points face outwards, so black is at both ends. Point to point, they meet at a black middle."
  cardId: buo-cones-point-to-black
  citation: IALA R1001
- id: buo-q-cardinal-light-danger
  type: match
  stem: Match each white light to where the danger lies.
  pairs:
    - left: VQ
      right: South of the mark
    - left: VQ(3) 5s
      right: West of the mark
    - left: VQ(6)+LFl 10s
      right: North of the mark
    - left: VQ(9) 10s
      right: East of the mark
  explanation: "There are two steps. First name the mark from the clock face: three flashes east, six south, nine west and continuous north. Then go to the opposite side, because the name is the safe side. Three flashes mean an east cardinal, so the danger is to the west."
  cardId: buo-cardinal-danger-side
  citation: IALA R1001
- id: buo-q-south-flash-count
  type: blank
  stem: At night this buoy shows ____ quick flashes followed by a long flash.
  answers:
    - '6'
    - six
  explanation: Two cones pointing down make this a south cardinal, and south is at six on the clock face, so it gives six quick flashes. Only this cardinal adds a long flash. That stops you mistaking its group for the three of an east cardinal or the nine of a west.
  cardId: buo-south-night
  citation: IALA R1001
  figure: buoy:south-cardinal/day
- id: buo-q-west-leave-side
  type: blank
  stem: You are steering 000°. To pass this mark safely, leave it on your ____ side.
  answers:
    - starboard
    - stbd
    - right
    - starboard side
  explanation: Cones point to point make it a west cardinal, so you must go west of it. Heading north, west is on your left, so the yacht goes to the left of the buoy and it passes down your starboard side. "Port" is the way you turn, and not where you leave the mark.
  cardId: buo-west-day
  citation: IALA R1001
  figure: buoy:west-cardinal/day
