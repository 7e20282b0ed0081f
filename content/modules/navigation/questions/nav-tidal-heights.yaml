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
  explanation: 1600 is two-thirds of the way from 1200 to 1800, so the difference is +30 minutes, giving 1630 UT. Add the hour last to get 1730 BST.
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
  explanation: 5.5 m is three-quarters of the way from neaps to springs, so the difference is −0.7 m and the height 4.8 m. Working from the wrong end gives −0.5 m and 5.0 m.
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
  explanation: The sea will fall 3.5 m. Add the draught and clearance to get 8.5 m. Adding the low water height instead of the fall gives 6.5 m and leaves nothing under the keel.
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
  explanation: The pressure is 30 hPa above average, and each one lowers the sea by about a centimetre. That takes away 0.3 m. It is low pressure that adds water.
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
  explanation: Springs stretch the range both ways. An anchorage that was deep enough at neaps may not be a week later.
  cardId: nav-springs-neaps
  citation: Admiralty Tide Tables
- id: nav-q-never-below-datum
  type: tf
  stem: The sea can never fall below chart datum.
  answers:
  - 'false'
  explanation: Chart datum is about the lowest tide in average weather. High pressure or a strong offshore wind can take the level below it.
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
  explanation: All three are measured from chart datum. The height of tide and a drying height go up from it, and a charted depth goes down.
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
  explanation: Everything starts from a standard port's daily predictions. Differences and co-tidal charts move them to another place, and the curve to another time.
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
  explanation: The charted depth lies below chart datum and the tide stands above it, so you add them. Subtract your draught from this to find the clearance.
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
  explanation: British Summer Time is one hour ahead of UT. Near half tide, an hour's mistake can be a quarter of the whole range.
  cardId: nav-tide-time-zone
  citation: Admiralty Tide Tables
- id: nav-q-offshore-wind-lowers
  type: tf
  stem: A strong wind blowing off the land for a day or two tends to make the tide lower than predicted.
  answers:
  - 'true'
  explanation: It drives surface water away from the coast. Together with high pressure, it can remove a small under-keel margin.
  cardId: nav-pressure-on-tide
  citation: Admiralty Tide Tables
