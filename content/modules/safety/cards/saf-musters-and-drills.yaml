- id: saf-familiarisation-when
  front: When must a new crew member have safety familiarisation?
  back: Before being given any duties
  detail: It covers alarms, muster station, escape routes, lifejacket, extinguishers and doors.
  citation: STCW A-VI/1
- id: saf-appliance-training
  front: How soon must new crew be trained in the yacht's life-saving and fire appliances?
  back: Within two weeks of joining
  citation: SOLAS III/19
- id: saf-general-alarm
  figure: diagram:saf-alarm-signal
  front: What is this signal, and what do you do?
  back: 'The general emergency alarm: go to your muster station'
  detail: It is seven or more short blasts and one long. Abandoning needs the Master's spoken order.
  citation: LSA Code
- id: saf-muster-list-content
  front: What does a muster list tell the crew?
  back: Alarm signals, stations, duties and substitutes
  detail: It also says who looks after the guests and who maintains the appliances.
  citation: SOLAS III/37
- id: saf-muster-list-update
  front: When must the muster list be ready or revised?
  back: Before sailing, and whenever a crew change affects it
  detail: Post it on the bridge, in the engine room and in the crew accommodation.
  citation: SOLAS III/37
- id: saf-drill-intervals
  front: How often must each crew member take part in fire and abandon ship drills?
  back: Every month
  detail: Enclosed space drills are two-monthly, emergency steering three-monthly and davit-launched raft training four-monthly.
  citation: SOLAS III/19
- id: saf-quarter-crew-rule
  front: When must drills be held within 24 hours of leaving port?
  back: When over 25% of the crew missed the previous month's drills on board
  citation: SOLAS III/19
- id: saf-guest-muster
  front: When are guests on a week's charter mustered?
  back: Before or immediately on departure
  citation: SOLAS III/19
- id: saf-drill-conduct
  front: What follows every drill?
  back: A debrief, equipment made ready again, and a log entry
  detail: A drill that is missed is logged too, with the reason.
  citation: SOLAS III/19; MGN 71
- id: saf-training-manual
  front: Where can crew read how this yacht's own life-saving equipment works?
  back: In the training manual
  detail: It is kept where all can reach it, usually the mess.
  citation: SOLAS III/35
- id: saf-sign-colours
  front: What do green, blue and yellow safety signs mean?
  back: Escape or safety, mandatory action, and warning
  detail: Red marks fire equipment or, as a ring with a bar, a prohibition.
  citation: COSWP
- id: saf-weekly-checks
  front: Which life-saving checks are weekly?
  back: Look over craft and launching gear, run the rescue boat engine, test the alarm
  detail: The full inspection by checklist is monthly.
  citation: SOLAS III/20
