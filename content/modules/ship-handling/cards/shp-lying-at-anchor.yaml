- id: shp-swinging-circle
  front: What is the radius of the swinging circle?
  back: Length of cable plus length of the yacht
  detail: Centre it on the anchor, and add a safety margin.
  citation: Standard practice
- id: shp-beam-bearing
  figure: diagram:shp-anchor-marks
  front: Which mark's bearing will show dragging soonest?
  back: C, on the beam
  detail: Bearings ahead and astern hardly change as she moves downwind.
  citation: Standard practice
- id: shp-dragging-signs
  figure: diagram:shp-position-history
  front: What do these positions show?
  back: She swung, and then began to drag
  detail: Other signs are a rumbling cable and lying beam-on to the wind.
  citation: Standard practice
- id: shp-dragging-actions
  front: You suspect that she is dragging. What comes first?
  back: Call the Master and start the engines
  detail: Then veer cable if there is room, use the second anchor, or weigh and leave.
  citation: STCW A-VIII/2
- id: shp-other-dragging
  front: Another vessel is dragging towards you. How do you warn her?
  back: At least five short blasts, and a VHF call
  detail: Call the Master, start engines and rig fenders.
  citation: Standard practice
- id: shp-yawing
  front: How can the second anchor reduce yawing?
  back: Lower it underfoot, at short stay
  detail: It drags along the bottom and damps the swing.
  citation: Standard practice
- id: shp-open-moor
  front: What is an open moor?
  back: Two anchors spread ahead in a V
  detail: It gives more holding. Keep the angle to about 60° or less, because a wider one increases the load on each cable.
  citation: Standard practice
- id: shp-running-moor
  front: How is the first anchor dropped in a running moor?
  back: With headway, at the downstream position
  detail: She runs on, drops the second and middles between them. In a standing moor the first is dropped upstream, and she falls back.
  citation: Standard practice
- id: shp-riding-cable
  front: Moored between two anchors, which is the riding cable?
  back: The one that takes the load
  detail: The slack one is the sleeping cable. Lying between them, she needs very little swinging room.
  citation: Standard practice
- id: shp-foul-hawse
  front: What is a foul hawse?
  back: Your two cables crossed or twisted together
  detail: Clear it by turning the yacht the opposite way.
  citation: Standard practice
- id: shp-foul-anchor
  front: Your anchor lifts another yacht's chain. How do you free it?
  back: Hang the chain on a rope, and lower your anchor clear
  detail: Then slip the rope. Never use your hands on the chain.
  citation: Standard practice
- id: shp-slipping
  front: What do you do before slipping a cable?
  back: Buoy it and record the position
  detail: The buoy line must be longer than the depth at high water.
  citation: Standard practice
- id: shp-aweigh
  front: When does a yacht that is weighing become underway?
  back: When the anchor is aweigh, clear of the bottom
  detail: Change the lights or shape then. Use engines, not the windlass, to move her up to it.
  citation: Rule 3(i)
