- id: sig-distress-meaning
  front: When may a distress signal be used?
  back: Only in distress, when assistance is needed
  detail: Distress is grave and imminent danger. Signals that could be confused with these are also prohibited.
  citation: Rule 37; Annex IV 2
- id: sig-distress-by-sound
  front: Which two distress signals are purely sounds?
  back: A gun or explosion about every minute, and a continuous fog signal
  detail: SOS may also be sounded, as it can be sent by any method.
  citation: Annex IV 1
- id: sig-distress-by-radio
  front: Name the five radio distress signals.
  back: Mayday, DSC alert, satellite alert, EPIRB and SART
  detail: The old radiotelephone and radiotelegraph alarms are no longer listed.
  citation: Annex IV 1
- id: sig-distress-visual
  front: Apart from pyrotechnics and SOS, which four distress signals can be seen?
  back: Flames, flags NC, a square flag and ball, and arms raised and lowered
  detail: Dye and orange canvas are listed separately, as aids to being found.
  citation: Annex IV 1
- id: sig-square-and-ball
  figure: diagram:sig-square-and-ball
  front: What is this vessel signalling?
  back: Distress
  detail: A square flag with a ball, or anything like one, above or below it.
  citation: Annex IV 1(g)
- id: sig-pyrotechnic-colours
  front: What colours are distress flares and distress smoke?
  back: Red flares and orange smoke
  detail: A white flare only attracts attention.
  citation: Annex IV 1(i); Annex IV 1(j)
- id: sig-rocket-performance
  front: How high must a parachute rocket climb, and how long must it burn?
  back: At least 300 m and 40 seconds
  detail: It raises the alarm at long range.
  citation: LSA Code 3.1
- id: sig-flare-and-smoke-times
  front: How long must a hand flare and a buoyant smoke signal last?
  back: At least 1 minute and 3 minutes
  detail: Both pinpoint you once help is near, and smoke is for daylight. A parachute rocket burns for at least 40 seconds.
  citation: LSA Code chapter 3
- id: sig-rocket-aim
  front: How do you aim a parachute rocket in a fresh wind?
  back: Slightly downwind, from the lee side
  detail: Tilt it about 15°, or about 45° under low cloud, clear of people and rigging. Never fire one near a helicopter.
  citation: Standard practice
- id: sig-raft-pyrotechnics
  front: Which pyrotechnics are in a SOLAS A liferaft pack?
  back: 4 rockets, 6 hand flares and 2 smoke floats
  detail: A B pack has half of each.
  citation: LSA Code 4.1.5
- id: sig-expired-flares
  front: What do you do with expired pyrotechnics?
  back: Land them to an authorised receiver
  detail: Never fire them off, dump them or put them in the garbage.
  citation: Standard practice
- id: sig-sighting-a-flare
  front: You see a red flare. What are your first three actions?
  back: Take its bearing, call the Master, report to the rescue centre
  detail: Log the time and your position, and prepare to assist.
  citation: SOLAS V/33; IAMSAR Volume III
