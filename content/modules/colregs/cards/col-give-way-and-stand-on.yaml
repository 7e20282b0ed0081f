- id: col-give-way-action
  front: What action must a give-way vessel take?
  back: Early and substantial action to keep well clear
  citation: Rule 16
- id: col-stand-on-hold
  front: What is the stand-on vessel's first duty?
  back: Keep her course and speed
  detail: The give-way vessel is relying on it.
  citation: Rule 17(a)(i)
- id: col-stand-on-may
  front: When may the stand-on vessel act?
  back: As soon as it is apparent that the other is not taking appropriate action
  citation: Rule 17(a)(ii)
- id: col-stand-on-must
  front: When must the stand-on vessel act?
  back: When the give-way vessel alone can no longer avoid collision
  detail: She takes whatever action will best help.
  citation: Rule 17(b)
- id: col-no-port-turn
  figure: diagram:col-stand-on-question
  front: The ship is not giving way and you decide to act early. Which of these turns must you avoid?
  back: A, the turn to port
  detail: She may still turn to starboard, towards you.
  citation: Rule 17(c)
- id: col-five-blasts
  front: You doubt that a vessel in sight is doing enough to avoid you. What must you sound?
  back: At least five short and rapid blasts
  detail: You may add at least five short flashes.
  citation: Rule 34(d)
- id: col-give-way-remains
  front: The stand-on vessel starts to manoeuvre. Is the give-way vessel released?
  back: No
  detail: She must still keep out of the way.
  citation: Rule 17(d)
- id: col-power-keeps-clear
  front: Which four kinds of vessel must a power-driven vessel keep clear of?
  back: Not under command, restricted, fishing and sailing
  citation: Rule 18(a)
- id: col-sail-keeps-clear
  figure: lights:trawling-under-50m-making-way/starboard/night
  front: You are under sail and this vessel is crossing. Who keeps clear?
  back: You do
  detail: She is trawling. Sail keeps clear of fishing, restricted and not-under-command vessels.
  citation: Rule 18(b)
- id: col-fishing-keeps-clear
  front: Whom must a vessel engaged in fishing keep clear of, so far as possible?
  back: Vessels not under command or restricted in their ability to manoeuvre
  citation: Rule 18(c)
- id: col-rule-eighteen-exceptions
  front: Which three Rules take priority over Rule 18?
  back: Rules 9, 10 and 13
  detail: Narrow channels, traffic schemes and overtaking.
  citation: Rule 18
- id: col-cbd-duty
  figure: lights:constrained-by-draught/starboard/day
  front: What is your duty to a ship that shows this shape?
  back: Avoid impeding her safe passage
  detail: A cylinder means constrained by her draught.
  citation: Rule 18(d)(i); Rule 28
- id: col-nuc-meets-ram
  front: A vessel not under command meets one restricted in her ability to manoeuvre. Which has priority?
  back: Neither
  detail: Each does what she can, as good seamanship requires.
  citation: Rule 18; Rule 2(a)
- id: col-seaplane-wig
  front: What must a WIG craft do when taking off, landing or flying near the surface?
  back: Keep well clear of all vessels and avoid impeding them
  detail: On the water she is a power-driven vessel. A seaplane on the water generally keeps well clear too.
  citation: Rule 18(e); Rule 18(f)
