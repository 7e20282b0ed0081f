- id: buo-q-isolated-action
  type: mcq
  stem: This mark is ahead. How may you pass it?
  options:
  - On any side, well clear
  - On any side, as close as you like
  - Only to the north of it
  - Only with it on your port side
  answers:
  - On any side, well clear
  explanation: It is an isolated danger mark, with navigable water all round. The danger is directly beneath it and may spread some way, so passing close is unsafe.
  cardId: buo-isolated-day
  citation: IALA R1001
  figure: buoy:isolated-danger/day
- id: buo-q-isolated-night-identify
  type: mcq
  stem: What does this light mark?
  options:
  - The seaward end of a buoyed channel
  - A small danger with navigable water all round
  - The eastern side of a shoal
  - A point where the channel divides
  answers:
  - A small danger with navigable water all round
  explanation: White flashes in groups of two belong to an isolated danger mark. An east cardinal gives three quick flashes, and a junction mark is red or green.
  cardId: buo-isolated-night
  citation: IALA R1001
  figure: buoy:isolated-danger/night
- id: buo-q-safe-water-light-options
  type: mcq
  stem: Which light could this buoy show?
  options:
  - Fl(2) 10s, white
  - Iso 4s, red
  - LFl 10s, white
  - Q(3) 10s, white
  answers:
  - LFl 10s, white
  explanation: A safe water mark is white and isophase, occulting, Morse A or one long flash every ten seconds. Its red stripes do not give it a red light, and Fl(2) means isolated danger.
  cardId: buo-safe-water-night
  citation: IALA R1001
  figure: buoy:safe-water/day
- id: buo-q-safe-water-outbound
  type: mcq
  stem: Outbound in a narrow channel, you see this buoy on the centreline. What is the normal way to pass?
  options:
  - Leave it to starboard, in either region
  - Leave it to port only in Region A
  - Leave it to port only in Region B
  - Leave it to port, in either region
  answers:
  - Leave it to port, in either region
  explanation: You keep to the starboard side of a narrow channel, so a centreline mark passes down your port side. Neither the region nor the direction of buoyage changes that.
  cardId: buo-safe-water-side
  citation: IALA R1001; Rule 9(a)
  figure: buoy:safe-water/day
- id: buo-q-special-near-anchorage
  type: mcq
  stem: This buoy lies close to where you mean to anchor. What should you do?
  options:
  - Find out from the chart what it marks
  - Anchor near it, as it marks good holding
  - Keep north of it, as it marks a shoal
  - Report it, as it marks a new wreck
  answers:
  - Find out from the chart what it marks
  explanation: A special mark could show an anchorage, but equally a cable, pipeline or prohibited area. Only the chart or sailing directions can say. A wreck buoy has blue stripes and an upright cross.
  cardId: buo-special-day
  citation: IALA R1001
  figure: buoy:special/day
- id: buo-q-wreck-night-action
  type: mcq
  stem: You see this light ahead where the chart shows open water. What do you do?
  options:
  - Close it to read its name for a report
  - Keep well clear and check the navigational warnings
  - Pass close on either side at slow speed
  - Hold on, as it is only a weather data buoy
  answers:
  - Keep well clear and check the navigational warnings
  explanation: Alternating blue and yellow is an emergency wreck buoy. The wreck is close to it and may be unsurveyed, so do not approach. A data buoy would show yellow only.
  cardId: buo-wreck-night
  citation: IALA R1001
  figure: buoy:emergency-wreck/night
- id: buo-q-wreck-why-uncharted
  type: mcq
  stem: Your chart is fully corrected, yet it does not show this buoy. What is the likeliest reason?
  options:
  - It has drifted away from a fish farm
  - It is a racing mark laid for the season
  - It has just been laid on a new wreck
  - It is a private mooring for large yachts
  answers:
  - It has just been laid on a new wreck
  explanation: Blue and yellow stripes are used only for emergency wreck marking. The buoy goes in before charts can be corrected, so the details come by navigational warning. Fish farm and racing marks are usually plain yellow.
  cardId: buo-wreck-day
  citation: IALA R1001
  figure: buoy:emergency-wreck/day
- id: buo-q-twin-cardinals
  type: mcq
  stem: Two identical east cardinals lie close together, and neither is on your chart. What do you conclude?
  options:
  - A serious new danger lies east of them
  - They form a gate for you to pass between
  - One is a spare and both can be ignored
  - A serious new danger lies west of them
  answers:
  - A serious new danger lies west of them
  explanation: Duplication marks a new danger of high risk. Each buoy keeps its usual meaning, so pass east of both. They are not a gate.
  cardId: buo-duplicated-marks
  citation: IALA R1001
- id: buo-q-wind-farm-yellow
  type: mcq
  stem: Far ahead, several widely spaced yellow lights flash together, with red lights high above them. What are you approaching?
  options:
  - An offshore wind farm
  - A group of pair trawlers
  - The cages of a fish farm
  - A newly marked wreck
  answers:
  - An offshore wind farm
  explanation: Synchronised yellow lights mark the edge of a wind farm, and the high red lights warn aircraft. A fish farm can have yellow lights but has no tall structures.
  cardId: buo-wind-farm-lights
  citation: MGN 372
- id: buo-q-special-night-yellow
  type: tf
  stem: This light could mark a spoil ground or a military exercise area.
  answers:
  - 'true'
  explanation: A yellow light belongs to a special mark, and both are typical uses. The chart tells you which it is.
  cardId: buo-special-night
  citation: IALA R1001
  figure: buoy:special/night
- id: buo-q-safe-water-over-danger
  type: tf
  stem: The buoy that shows this light is moored above a danger.
  answers:
  - 'false'
  explanation: This slow white rhythm belongs to a safe water mark, which marks no danger. The mark moored above a danger flashes in groups of two.
  cardId: buo-safe-water-night
  citation: IALA R1001
  figure: buoy:safe-water/night
- id: buo-q-other-topmarks
  type: match
  stem: Match each topmark to its mark.
  pairs:
  - left: Two black spheres
    right: Isolated danger
  - left: One red sphere
    right: Safe water
  - left: Yellow X
    right: Special
  - left: Upright yellow cross
    right: Emergency wreck
  explanation: Count the spheres and look at the angle of the cross. The X and the upright cross are both yellow, but only the upright one means a wreck.
  cardId: buo-special-day
  citation: IALA R1001
- id: buo-q-other-lights
  type: match
  stem: Match each charted light to its mark.
  pairs:
  - left: Mo(A) 8s
    right: Safe water
  - left: Fl(2) 5s
    right: Isolated danger
  - left: Fl(4)Y 10s
    right: Special
  - left: Al.BuY 3s
    right: Emergency wreck
  explanation: With no colour stated, a light is white. Y is yellow and Bu is blue, and Al means that the colours alternate.
  cardId: buo-safe-water-night
  citation: IALA R1001
- id: buo-q-wreck-racon-letter
  type: blank
  stem: If this buoy carries a racon, it sends the letter ____.
  answers:
  - D
  - Delta
  - Morse D
  explanation: The emergency wreck buoy marks a new danger, and racon D is reserved for those. Think of D for danger.
  cardId: buo-new-danger-racon
  citation: IALA R1001
  figure: buoy:emergency-wreck/day
- id: buo-q-isolated-light-colour
  type: blank
  stem: The light on this mark is coloured ____.
  answers:
  - white
  explanation: An isolated danger mark shows Fl(2) white. Despite its red band it never shows red, which would make it look like a lateral mark.
  cardId: buo-isolated-night
  citation: IALA R1001
  figure: buoy:isolated-danger/day
- id: buo-q-isolated-both-regions
  type: tf
  stem: This mark has the same colours and meaning in the Caribbean as in the Mediterranean.
  answers:
  - 'true'
  explanation: The isolated danger mark is common to both regions. The red on it has nothing to do with port or starboard.
  cardId: buo-isolated-day
  citation: IALA R1001
  figure: buoy:isolated-danger/day
