- id: brm-verify-position
  front: What must a relieving officer do about the position that is handed over?
  back: Check it personally
  detail: Confirm the track, course, speed and dangers ahead too.
  citation: STCW A-VIII/2
- id: brm-night-vision
  front: What must happen to your eyes before you take over at night?
  back: They must have adjusted to the dark
  detail: Arrive about 15 minutes early. The look-out needs the same time.
  citation: MGN 315
- id: brm-handover-picture
  front: Besides position and orders, what do you learn at a handover?
  back: Traffic, weather and tide, and the state of the equipment and yacht
  citation: STCW A-VIII/2
- id: brm-handover-in-manoeuvre
  front: Your relief arrives while you are avoiding another vessel. When do you hand over?
  back: When the action is complete
  citation: STCW A-VIII/2
- id: brm-unfit-relief
  front: What do you do if your relief seems unfit to keep the watch?
  back: Keep the watch and tell the Master
  detail: If you are the one who is ill, exhausted or drowsy, tell the Master before you take over.
  citation: MGN 315
- id: brm-orders-compared
  front: How do night orders differ from standing orders?
  back: Night orders cover one night or leg; standing orders are permanent
  detail: Read and sign both. Neither overrides the COLREGs.
  citation: Bridge Procedures Guide
- id: brm-call-master-navigation
  front: Which navigational surprises require a call to the Master?
  back: Land, a mark or a sounding that is missing or unexpected
  detail: So do hazards such as ice or a derelict, and difficulty holding course.
  citation: STCW A-VIII/2
- id: brm-call-master-conditions
  front: Which outside conditions require a call to the Master?
  back: Restricted visibility, worrying traffic, or weather that may do damage
  detail: Also call for equipment or radio failure, any emergency and any doubt.
  citation: STCW A-VIII/2
- id: brm-act-while-waiting
  front: You have called the Master and danger is closing. What do you do meanwhile?
  back: Take the action that safety needs at once
  citation: STCW A-VIII/2
- id: brm-transfer-of-con
  front: When does the Master take over responsibility from the OOW?
  back: When the Master says so and the OOW acknowledges
  detail: Being on the bridge is not enough. Log the time.
  citation: STCW A-VIII/2
- id: brm-log-correction
  figure: diagram:brm-log-page
  front: What makes the 0300 correction acceptable?
  back: One line, the original still readable, and initials
  detail: Never erase, paint over or remove a page.
  citation: Standard practice
- id: brm-log-purpose
  front: How detailed must the navigational record be?
  back: Enough to reconstruct the voyage
  detail: The deck log is supported by the bell book, compass error book, radio log and chart. The Official Log Book is separate.
  citation: SOLAS V/28
