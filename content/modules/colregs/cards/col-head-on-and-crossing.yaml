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
- id: col-head-on-by-day
  front: How do you recognise a head-on situation by day?
  back: She is ahead or nearly ahead, and end-on
  detail: Her masts are in line or nearly so.
  citation: Rule 14(b)
- id: col-crossing-red-picture
  figure: lights:power-under-50m/port/night
  front: You are under power and see this on your starboard bow, on a steady bearing. What is your duty?
  back: Give way
  detail: You see the port side of a power-driven vessel crossing from starboard.
  citation: Rule 15
- id: col-crossing-green-picture
  figure: lights:power-50m-or-more/starboard/night
  front: You are under power and see this on your port bow, on a steady bearing. What is your duty?
  back: Stand on, and watch her closely
  detail: She has you on her starboard side and must give way.
  citation: Rule 15; Rule 17(a)(i)
- id: col-crossing-by-speed
  front: How can you give way in a crossing without turning?
  back: Slow down substantially or stop, and let her pass ahead
  detail: A small change of speed is very hard for her to see.
  citation: Rule 8(b); Rule 8(e)
- id: col-head-on-power-only
  front: A motor yacht meets a yacht under sail bow to bow. Does the head-on Rule apply?
  back: "No: the motor yacht keeps clear"
  detail: Rule 14 needs two power-driven vessels.
  citation: Rule 14(a); Rule 18(a)(iv)
- id: col-show-red
  front: You turn to starboard for a vessel crossing from starboard at night. What should she see?
  back: Your green light change to red
  detail: Turn far enough to put her on your port bow.
  citation: Rule 8(b); Rule 16
- id: col-manoeuvring-light
  front: What light may accompany your manoeuvring blasts?
  back: An all-round white, with the same number of flashes
  detail: It is optional and does not replace the whistle.
  citation: Rule 34(b)
