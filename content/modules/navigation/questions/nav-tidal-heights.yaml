- id: nav-q-levels-over-bank
  type: mcq
  stem: In this sketch A is 3.6 m, B is 5.0 m and C is 1.4 m. How deep is the water over the top of the bank?
  options:
    - 2.2 m
    - 5.0 m
    - 8.6 m
    - 3.6 m
  answers:
    - 2.2 m
  explanation: The bank stands 1.4 m above chart datum and the sea 3.6 m above it, which leaves 2.2 m. The 8.6 m, from A plus B, is the depth in the channel beside it.
  cardId: nav-depth-over-drying
  citation: Admiralty Tide Tables
  figure: diagram:nav-levels-unlabelled
- id: nav-q-tide-needed-sill
  type: mcq
  stem: A sill dries 1.2 m. You draw 2.4 m and want 0.5 m of clearance. What height of tide do you need?
  options:
    - 1.7 m
    - 4.1 m
    - 2.9 m
    - 3.6 m
  answers:
    - 4.1 m
  explanation: 'The tide must first cover the sill, then float you, then give the margin: 1.2 + 2.4 + 0.5 = 4.1 m. Treating the sill as a depth of 1.2 m gives 1.7 m.'
  cardId: nav-depth-over-drying
  citation: Admiralty Tide Tables
- id: nav-q-curve-three-hours
  type: mcq
  stem: Using this curve and its sloping line, what is the height of tide three hours before high water?
  options:
    - 2.0 m
    - 4.2 m
    - 3.2 m
    - 2.6 m
  answers:
    - 3.2 m
  explanation: At three hours before, the curve is halfway up. Go across to the sloping line and read 3.2 m, which is low water 1.2 m plus half of the 4.0 m range. The 2.0 m is only the rise above low water.
  cardId: nav-tidal-curve
  citation: Admiralty Tide Tables
  figure: diagram:nav-tidal-curve
- id: nav-q-secondary-time
  type: mcq
  stem: HW differences are +0010 at 1200 and +0040 at 1800. Standard port HW is 1600 UT. When is HW at the secondary port, in BST?
  options:
    - '1630'
    - '1740'
    - '1710'
    - '1730'
  answers:
    - '1730'
  explanation: Interpolate using the standard port's time. 1600 is two-thirds of the way from 1200 to 1800, so the difference is 10 + two-thirds of 30 = 30 minutes. That gives 1630 UT. Add the hour for summer time last, making 1730 BST. Stopping at 1630 forgets that hour.
  cardId: nav-secondary-ports
  citation: Admiralty Tide Tables
- id: nav-q-secondary-height
  type: mcq
  stem: At a standard port MHWS is 6.0 m and MHWN 4.0 m. The differences are −0.8 m and −0.4 m. Today's HW there is 5.5 m. What is it at the secondary port?
  options:
    - 4.8 m
    - 5.0 m
    - 4.7 m
    - 6.2 m
  answers:
    - 4.8 m
  explanation: Today's 5.5 m is three-quarters of the way from neaps, 4.0 m, to springs, 6.0 m. So the difference is three-quarters of the way from -0.4 to -0.8, which is -0.7 m. Then 5.5 - 0.7 = 4.8 m. Working from the wrong end gives -0.5 m and 5.0 m.
  cardId: nav-secondary-ports
  citation: Admiralty Tide Tables
- id: nav-q-bridge-spare
  type: mcq
  stem: A bridge has a charted clearance of 20 m above HAT. HAT is 6.0 m, the height of tide 2.5 m and your air draught 22 m. What is the result?
  options:
    - You clear it by 0.5 m
    - You clear it by 1.5 m
    - You clear it by 4.0 m
    - You are 2.0 m too tall
  answers:
    - You clear it by 1.5 m
  explanation: The sea is 3.5 m below HAT, so the clearance is 23.5 m. That is 1.5 m more than you need. Adding the height of tide itself gives 0.5 m, and ignoring the tide makes you 2.0 m too tall.
  cardId: nav-overhead-clearance
  citation: Admiralty Tide Tables
- id: nav-q-anchor-least-depth
  type: mcq
  stem: The height of tide is 5.0 m and low water will be 1.5 m. You draw 3.0 m and want 2.0 m under the keel. What is the least depth of water to anchor in now?
  options:
    - 6.5 m
    - 10.0 m
    - 8.5 m
    - 5.0 m
  answers:
    - 8.5 m
  explanation: You must still have your clearance at low water. The sea will fall 5.0 - 1.5 = 3.5 m. Add 3.0 m of draught and 2.0 m of clearance to get 8.5 m. Using the low water height instead of the fall gives 6.5 m, which leaves nothing under the keel.
  cardId: nav-anchoring-depth
  citation: Standard practice
- id: nav-q-high-pressure-margin
  type: mcq
  stem: You calculate 0.5 m under the keel on a bar. The barometer has stood at 1043 hPa for days. What clearance is more likely?
  options:
    - About 0.8 m
    - About 0.5 m
    - About 0.47 m
    - About 0.2 m
  answers:
    - About 0.2 m
  explanation: Tide tables assume average pressure, about 1013 hPa, and each extra hectopascal presses the sea down by about a centimetre. You have 1043 - 1013 = 30 hPa extra, which removes 0.3 m and leaves 0.5 - 0.3 = 0.2 m. It is low pressure that would add water and give 0.8 m.
  cardId: nav-pressure-on-tide
  citation: Admiralty Tide Tables
- id: nav-q-twelfths-two-hours
  type: mcq
  stem: Low water is 1.0 m and high water 7.0 m, six hours later. By the rule of twelfths, what is the height two hours after low water?
  options:
    - 2.5 m
    - 1.5 m
    - 3.0 m
    - 2.0 m
  answers:
    - 2.5 m
  explanation: The range is 6.0 m, so a twelfth is 0.5 m. Three twelfths rise in two hours, which is 1.5 m on top of the 1.0 m at low water. A steady rise would give 3.0 m, which is too much.
  cardId: nav-rule-of-twelfths
  citation: Standard practice
- id: nav-q-springs-low-water
  type: tf
  stem: Low water is lower at springs than at neaps.
  answers:
    - 'true'
  explanation: "At springs the sun and moon pull in line, which stretches the range both ways: high water is higher and low water is lower. It is easy to think of springs only as more water. An anchorage that was deep enough at neaps may be too shallow a week later."
  cardId: nav-springs-neaps
  citation: Admiralty Tide Tables
- id: nav-q-never-below-datum
  type: tf
  stem: The sea can never fall below chart datum.
  answers:
    - 'false'
  explanation: Chart datum is close to the lowest tide that can be predicted in average weather, so it is not an absolute floor. High pressure or a strong offshore wind can take the sea below it. There is then less water than the chart shows, so keep a margin.
  cardId: nav-chart-datum-lat
  citation: Admiralty Tide Tables
- id: nav-q-levels-letters
  type: match
  stem: Match each measurement in the sketch to its name.
  pairs:
    - left: A
      right: Height of tide
    - left: B
      right: Charted depth
    - left: C
      right: Drying height
    - left: A plus B
      right: Depth of water
  explanation: "All three measurements start at chart datum. Charted depth goes down from it to the seabed. The two that go up differ in where they end: height of tide at the sea surface, and drying height at the top of the bank. Depth of water is charted depth plus height of tide."
  cardId: nav-height-of-tide
  citation: Admiralty Tide Tables
  figure: diagram:nav-levels-unlabelled
- id: nav-q-tide-tools
  type: match
  stem: Match each need to the right tool.
  pairs:
    - left: HW at a major port
      right: Daily predictions
    - left: HW at a small harbour
      right: Table of differences
    - left: Height between HW and LW
      right: Tidal curve
    - left: Height on an offshore bank
      right: Co-tidal chart
  explanation: "Everything starts from a standard port's daily predictions. The curve moves them to another time, between high and low water. The other two move them to another place: the table of differences to a small harbour, and the co-tidal chart to open sea, where there is no port to list."
  cardId: nav-co-tidal-chart
  citation: Admiralty Tide Tables
- id: nav-q-depth-sum
  type: blank
  stem: The charted depth is 2.6 m and the height of tide is 3.1 m. The depth of water is ____ metres.
  answers:
    - '5.7'
    - 5,7
    - 5.7 m
    - 5.7m
    - 5.70
    - 5.7 metres
    - 5.7 meters
  explanation: "The charted depth is measured down from chart datum and the height of tide up from it, so the whole depth of water is their sum: 2.6 + 3.1 = 5.7 m. You subtract only for a drying height. To find the clearance, take your draught from this figure."
  cardId: nav-depth-of-water
  citation: Admiralty Tide Tables
- id: nav-q-hw-in-bst
  type: blank
  stem: The tide tables give high water at Falmouth as 0940 UT on a day in July. By clocks on BST it is at ____.
  answers:
    - '1040'
    - '10:40'
    - '10.40'
    - 1040 BST
    - 10:40 BST
    - 10:40 am
    - 10h40
  explanation: "UK tide tables are in UT all year, and British Summer Time is one hour ahead of it, so add the hour: 0940 + 1 hour = 1040. Subtracting gives 0840, two hours out. Near half tide, even one hour's mistake can be a quarter of the whole range."
  cardId: nav-tide-time-zone
  citation: Admiralty Tide Tables
- id: nav-q-offshore-wind-lowers
  type: tf
  stem: A strong wind blowing off the land for a day or two tends to make the tide lower than predicted.
  answers:
    - 'true'
  explanation: Tide tables assume average weather. A strong offshore wind drives surface water away from the coast, so the level is lower than predicted, while an onshore wind piles it up. The sea may look calm and safe under the land, yet a small under-keel margin may have gone.
  cardId: nav-pressure-on-tide
  citation: Admiralty Tide Tables
