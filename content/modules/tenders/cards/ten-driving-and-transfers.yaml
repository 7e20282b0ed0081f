- id: ten-kill-cord
  front: When and where do you attach the kill cord?
  back: Before starting, round your thigh or to your lifejacket
  detail: Without it, an empty boat can circle through the people in the water.
  citation: Standard practice
- id: ten-seating
  figure: diagram:ten-seat-letters
  front: Which seat gives the gentlest ride in waves?
  back: D, near the stern
  detail: The bow moves most, and hard landings there injure spines.
  citation: MGN 436
- id: ten-own-wash
  front: When does a planing tender make the most wash?
  back: When half on the plane, with her bow high
  detail: Come right down to idle near other craft.
  citation: Standard practice
- id: ten-boarding
  front: How should guests step into a tender?
  back: One at a time, hands empty, with a forearm grip
  detail: Lifejackets go on first. The boat is secured fore and aft, with crew on both sides of the gap.
  citation: Standard practice
- id: ten-reporting
  front: What does the driver report on leaving?
  back: The number of people, the destination and the expected time
  detail: The bridge logs it. Count heads at both ends.
  citation: Standard practice
- id: ten-overdue
  front: The tender is overdue and does not answer. What do you do?
  back: Tell the Master at once and start looking
  detail: Use radio, phone, radar and AIS, and call the coastguard early.
  citation: Standard practice
- id: ten-night-speed
  front: About how far does a boat travel each second?
  back: Half her speed in knots, in metres
  detail: At 24 knots that is 12 m. At night, slow down and take a lookout.
  citation: Rule 6
- id: ten-tender-lights
  figure: lights:power-under-12m/ahead/night
  front: The white light is all-round. Which power-driven boats may show just these lights?
  back: Those under 12 m
  detail: One all-round white light replaces the masthead light and sternlight. The white alone is only for boats under 7 m that cannot exceed 7 knots.
  citation: Rule 23(d)(i)
- id: ten-beach
  front: How must a tender lie in waves off a beach?
  back: Square to them
  detail: Beam-on she is swamped. Nobody stands between her and the beach.
  citation: Standard practice
- id: ten-overboard-first-actions
  front: Someone falls out of your tender. What do you do first?
  back: Shout, point and throw something that floats
  detail: Tell the yacht, and send a Mayday if you lose sight of them. After recovery, check for injury and cold.
  citation: Standard practice
- id: ten-recovery
  front: How do you approach a person in the water in a tender?
  back: Slowly, heading into the wind
  detail: Keep someone pointing, and never reverse towards them.
  citation: Standard practice
- id: ten-engine-off
  front: What do you do with the engine as you reach a person in the water?
  back: Stop it
  detail: "Neutral is not safe enough: the propeller may turn, or the lever be knocked."
  citation: Standard practice
- id: ten-breakdown
  front: The engine fails and you are drifting towards rocks. What comes first?
  back: Anchor
  detail: Then lifejackets and a call to the yacht. Check the kill cord, neutral, fuel vent, battery switch and propeller. Stay with the boat.
  citation: Standard practice
