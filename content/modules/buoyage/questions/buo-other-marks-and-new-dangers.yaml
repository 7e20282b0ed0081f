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
  explanation: Two black spheres on a black and red body mark an isolated danger. There is navigable water all round it, so any side will do. But the mark stands on the danger itself, which may spread some way, so passing close is unsafe. Take your clearance from the chart.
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
  explanation: "White flashes in groups of two belong to an isolated danger mark: two flashes for its two black spheres. It stands on a small danger with navigable water all round. Count carefully, because three quick flashes would be an east cardinal. A junction mark's light is red or green."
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
  explanation: This is a safe water mark, so either side is deep enough. But Rule 9(a) keeps you on the starboard side of a narrow channel, so a centreline mark passes down your port side. Lateral marks change sides when you are outbound, but this one never does, in either region.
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
  explanation: Alternating blue and yellow is an emergency wreck buoy, laid on a wreck too new to be charted. It shows no safe side, and the wreck may be unsurveyed, so even a slow, close pass is a gamble. Keep well clear and read the warnings. A data buoy shows yellow only.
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
    - One has dragged, so neither marks a danger here
    - A serious new danger lies west of them
  answers:
    - A serious new danger lies west of them
  explanation: "A mark is duplicated when it guards a new danger of especially high risk, which is why neither is charted. Each keeps its usual meaning: an east cardinal has safe water to the east and the danger to the west. Pass east of both, because they are not a gate."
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
  explanation: The towers on the edge of a wind farm show yellow lights that flash together, so that you can see its outline. The red lights high above them warn aircraft of the turbines. A fish farm can have yellow lights too, but it has no tall structures to carry the reds.
  cardId: buo-wind-farm-lights
  citation: MGN 372
- id: buo-q-special-night-yellow
  type: tf
  stem: This light could mark a spoil ground or a military exercise area.
  answers:
    - 'true'
  explanation: A yellow light belongs to a special mark, which shows an area or feature and not a channel edge. Spoil grounds and military exercise areas are both typical uses, as are cables and anchorages. The light cannot tell you which one it is, so look at the chart.
  cardId: buo-special-night
  citation: IALA R1001
  figure: buoy:special/night
- id: buo-q-safe-water-over-danger
  type: tf
  stem: The buoy that shows this light is moored above a danger.
  answers:
    - 'false'
  explanation: This slow white rhythm belongs to a safe water mark, which has navigable water all round and marks no danger. It shows a landfall or the middle of a channel. The mark moored above a danger is the isolated danger mark, whose white light flashes in groups of two.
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
  explanation: "There are two pairs of look-alikes. Two black spheres stand on an isolated danger, while a single red sphere means safe water. Both crosses are yellow, so look at the angle: an X is a special mark, and an upright cross is an emergency wreck buoy."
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
  explanation: With no colour stated, a light is white. Of the two white lights, Morse A is safe water and two flashes are an isolated danger, like its two spheres. Y is yellow, which alone means a special mark. Al.BuY is alternating blue and yellow, used only for an emergency wreck buoy.
  cardId: buo-safe-water-night
  citation: IALA R1001
- id: buo-q-wreck-racon-letter
  type: blank
  stem: If this buoy carries a racon, it sends the letter ____.
  answers:
    - D
    - Delta
    - Morse D
  explanation: Blue and yellow stripes make this an emergency wreck buoy, which marks a new danger. A racon on a new danger sends Morse D, which paints on your radar as one long and two short marks. Think of D for danger, and not W for wreck.
  cardId: buo-new-danger-racon
  citation: IALA R1001
  figure: buoy:emergency-wreck/day
- id: buo-q-isolated-light-colour
  type: blank
  stem: The light on this mark is coloured ____.
  answers:
    - white
  explanation: Two black spheres on a black and red body make this an isolated danger mark, and its light is white, flashing in groups of two. The red band is only a daytime colour. A red light would make it look like a lateral mark, with just one safe side.
  cardId: buo-isolated-night
  citation: IALA R1001
  figure: buoy:isolated-danger/day
- id: buo-q-isolated-both-regions
  type: tf
  stem: This mark has the same colours and meaning in the Caribbean as in the Mediterranean.
  answers:
    - 'true'
  explanation: Only lateral marks, including preferred channel marks, change colour between Regions A and B. This is an isolated danger mark, which is the same everywhere. Its red band has nothing to do with port or starboard, so in either sea you pass well clear on any side.
  cardId: buo-isolated-day
  citation: IALA R1001
  figure: buoy:isolated-danger/day
