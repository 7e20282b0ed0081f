- id: brm-pilot-responsibility
  front: How does a pilot's presence change the OOW's responsibility?
  back: 'It does not: the duty continues'
  detail: Keep checking position, depth, traffic and the execution of orders.
  citation: STCW A-VIII/2
- id: brm-doubt-about-pilot
  front: You doubt the pilot's action. What are your three steps?
  back: Ask the pilot, call the Master, act if necessary
  citation: STCW A-VIII/2
- id: brm-pilot-card-content
  figure: diagram:brm-pilot-card
  front: What is this document for?
  back: Telling the pilot the yacht's present particulars, handling and defects
  detail: Air draught is keel-to-masthead height minus draught. The pilot supplies route, tide, traffic and berth.
  citation: Bridge Procedures Guide
- id: brm-coastal-watch
  front: How does position fixing change in coastal water?
  back: More often, by more than one method, on the largest-scale suitable chart
  citation: STCW A-VIII/2
- id: brm-fog-watch
  front: What are the OOW's actions on meeting restricted visibility?
  back: Safe speed, engines ready, Master, look-out, signals, lights, radar
  detail: Navigation lights go on by day too. Take hand steering in congested water.
  citation: STCW A-VIII/2; Rule 19; Rule 20(c)
- id: brm-heavy-weather-watch
  front: What do you do when the yacht starts to slam?
  back: Slow down or alter course, and tell the Master
  detail: Close the open decks, and have openings and lashings checked.
  citation: Bridge Procedures Guide
- id: brm-swinging-radius
  figure: diagram:brm-swinging-circle
  front: What is the radius of this circle?
  back: Cable out plus the yacht's length
  detail: It is centred on the anchor. One shackle is 27.5 m.
  citation: Standard practice
- id: brm-anchor-position-checks
  front: How do you check your position at anchor, apart from the GNSS alarm?
  back: Transits, bearings and radar ranges of fixed marks
  detail: A transit near the beam shows dragging soonest.
  citation: STCW A-VIII/2
- id: brm-dragging-signs
  front: What shows that the anchor is dragging?
  back: Fixes leaving the swinging circle
  detail: She may lie beam to the wind, with the cable rumbling and going taut then slack.
  citation: Standard practice
- id: brm-dragging-actions
  front: What are your first actions when the anchor drags?
  back: Call the Master, start engines, send the anchor party
  detail: Then veer cable if there is room, use the second anchor or weigh. Warn vessels to leeward.
  citation: STCW A-VIII/2
- id: brm-anchor-watch-duties
  front: Besides position, what does an anchor watch attend to?
  back: Look-out, weather, signals, engine readiness and rounds
  detail: Keep a VHF watch and account for tenders and swimmers.
  citation: STCW A-VIII/2
- id: brm-port-rounds
  front: What do rounds in port cover?
  back: Moorings, access, fire, flooding, security and pollution
  detail: Watch the weather and tide, and know who is on board and which permits are open.
  citation: STCW A-VIII/2
