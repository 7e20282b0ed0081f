- id: col-fog-applies
  front: What two conditions bring Rule 19 into force?
  back: Not in sight of one another, and in or near restricted visibility
  citation: Rule 19(a)
- id: col-fog-no-stand-on
  front: Which vessel stands on when two meet in fog, not in sight?
  back: Neither
  detail: Both must take avoiding action, whatever their type.
  citation: Rule 19(d)
- id: col-fog-engines
  front: What does Rule 19 require of a power-driven vessel's engines?
  back: That they are ready for immediate manoeuvre
  detail: Every vessel must also be at a safe speed.
  citation: Rule 19(b)
- id: col-fog-preparation
  front: What are your first actions as fog approaches?
  back: Slow down, engines ready, call the Master, fog signal, lights, look-out, radar
  detail: Use hand steering in busy water.
  citation: Rule 19(b); STCW A-VIII/2
- id: col-fog-determine
  front: You detect a vessel by radar alone in fog. What must you first determine?
  back: Whether close quarters is developing or risk of collision exists
  detail: If so, act in ample time.
  citation: Rule 19(d)
- id: col-fog-forward
  figure: diagram:col-radar-port-bow
  front: In fog, this echo is closing and you are not overtaking. Which turn do you avoid?
  back: A turn to port
  detail: She is forward of the beam.
  citation: Rule 19(d)(i)
- id: col-fog-abaft
  figure: diagram:col-radar-starboard-quarter
  front: In fog, this echo is closing. Which turn do you avoid?
  back: A turn to starboard, towards her
  detail: She is abaft the beam, so turn away from her.
  citation: Rule 19(d)(ii)
- id: col-fog-overtaking
  front: When does Rule 19 leave you free to turn to port for a vessel forward of the beam?
  back: When you are overtaking her
  citation: Rule 19(d)(i)
- id: col-fog-signal-ahead
  front: You hear a fog signal forward of the beam and have not ruled out risk. What do you do?
  back: Reduce to the minimum speed at which you can hold your course
  detail: Take all way off if necessary, and navigate with extreme caution.
  citation: Rule 19(e)
- id: col-fog-power-signals
  front: What does a power-driven vessel sound in fog when making way, and when stopped?
  back: One prolonged blast; two prolonged blasts
  detail: At intervals of not more than two minutes.
  citation: Rule 35(a); Rule 35(b)
- id: col-fog-hampered-signal
  figure: diagram:col-signal-question-b
  front: Which vessels sound this in fog?
  back: Not under command, restricted, constrained, sailing, fishing, and towing or pushing
  detail: One prolonged and two short blasts. A manned tow sounds one prolonged and three short.
  citation: Rule 35(c); Rule 35(e)
- id: col-fog-anchor-signal
  front: What does a yacht of 60 m sound at anchor in fog?
  back: Rapid ringing of the bell for about five seconds, at least every minute
  detail: A vessel aground adds three strokes before and after.
  citation: Rule 35(g); Rule 35(h)
- id: col-fog-no-manoeuvring-signal
  front: You turn to starboard for a radar contact in fog. Do you sound one short blast?
  back: No
  detail: Manoeuvring signals are only for vessels in sight. Continue the fog signal.
  citation: Rule 34(a)
- id: col-fog-comes-into-sight
  front: A vessel you were plotting in fog comes into view. Which Rules now govern you both?
  back: The in-sight Rules, 11 to 18
  detail: Rules 4 to 10 continue throughout.
  citation: Rule 11
