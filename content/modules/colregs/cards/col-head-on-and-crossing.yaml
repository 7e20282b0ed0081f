- id: col-head-on-action
  front: Two power-driven vessels meet head-on with risk of collision. What does each do?
  back: Each alters course to starboard
  detail: They pass port to port. Neither is the stand-on vessel.
  citation: Rule 14(a)
- id: col-head-on-doubt
  front: You cannot tell whether a meeting is head-on or a fine crossing. What do you assume?
  back: That it is head-on
  detail: Then act on that assumption and turn to starboard.
  citation: Rule 14(c)
- id: col-head-on-picture
  figure: lights:power-50m-or-more/ahead/night
  front: You are under power and see this right ahead, closing. What is the situation?
  back: Head-on with a power-driven vessel
  detail: Her masthead lights are in line and you see both sidelights.
  citation: Rule 14(b)
- id: col-crossing-who-gives-way
  front: Two power-driven vessels are crossing with risk of collision. Which keeps out of the way?
  back: The one that has the other on her own starboard side
  citation: Rule 15
- id: col-crossing-not-ahead
  front: What must the give-way vessel in a crossing avoid, if circumstances admit?
  back: Crossing ahead of the other vessel
  detail: Turn to starboard round her stern, or slow down and let her pass.
  citation: Rule 15
- id: col-manoeuvring-blasts
  front: In sight of another vessel, what do one, two and three short blasts mean?
  back: Altering to starboard, altering to port, operating astern propulsion
  detail: Each says what you are doing now, and needs no reply.
  citation: Rule 34(a)
- id: col-risk-before-action
  front: What three conditions do the head-on and crossing Rules share?
  back: In sight, both power-driven, and risk of collision
  detail: A steady compass bearing with a closing range shows the risk.
  citation: Rule 11; Rule 14(a); Rule 15
