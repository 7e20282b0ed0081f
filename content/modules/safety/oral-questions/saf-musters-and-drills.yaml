- id: saf-oral-joining
  title: Joining a yacht
  isSittingOnly: true
  questionText: You join a yacht as officer of the watch this afternoon, and she sails tonight. What do you do about safety before you take a watch?
  markingPoints:
    - id: familiarise
      text: Completes safety familiarisation before taking duties
      citation: STCW A-VI/1
      isCritical: true
      followUpText: What must happen before you start work?
      cardId: saf-familiarisation-when
    - id: escape
      text: Finds the escape routes
      citation: STCW A-VI/1
      followUpText: You wake to a cabin full of smoke. What do you need to know already?
      cardId: saf-familiarisation-when
    - id: lifejacket
      text: Finds own lifejacket
      citation: STCW A-VI/1
      followUpText: Which piece of equipment is yours alone?
      cardId: saf-familiarisation-when
    - id: muster
      text: Reads the muster list for own station and duties
      citation: SOLAS III/37
      followUpText: How do you learn your part in an emergency?
      cardId: saf-muster-list-content
    - id: alarm
      text: Knows the general emergency alarm
      citation: LSA Code
      followUpText: What would call you there?
      cardId: saf-general-alarm
    - id: equipment
      text: Learns the yacht's own safety equipment, using the plan or training manual
      citation: SOLAS III/35
      followUpText: The rafts are a make that you have never seen.
      cardId: saf-training-manual
  referenceAnswer: I report to the Master and complete familiarisation before any duties. I walk two escape routes, find and try my lifejacket, and read the muster list for my station, duties and the alarms. The general alarm is seven or more short and one long. With the safety plan and training manual I go round the life-saving and fire equipment. Then I take a handover, learn the bridge and sign the standing orders.
- id: saf-oral-drill-programme
  title: Organising drills
  questionText: The Master puts you in charge of drills. A third of the crew are new this week. What drills must you hold, when, and what do you do afterwards?
  markingPoints:
    - id: sailing
      text: Holds fire and abandon ship drills within 24 hours of sailing
      citation: SOLAS III/19
      followUpText: Does the crew change affect your timing?
      cardId: saf-quarter-crew-rule
    - id: monthly
      text: Gives every crew member both drills monthly
      citation: SOLAS III/19
      followUpText: And in a normal season?
      cardId: saf-drill-intervals
    - id: others
      text: Includes enclosed space drills two-monthly or steering drills three-monthly
      citation: SOLAS III/19
      followUpText: Are any other drills required?
      cardId: saf-drill-intervals
    - id: restore
      text: Has the equipment made ready for use again
      citation: SOLAS III/19; MGN 71
      followUpText: The scenario is over and there is gear all over the deck.
      cardId: saf-drill-conduct
    - id: debrief
      text: Debriefs the crew
      citation: SOLAS III/19; MGN 71
      followUpText: How does the next drill get any better?
      cardId: saf-drill-conduct
    - id: record
      text: Records the drills in the log book
      citation: SOLAS III/19; MGN 71
      followUpText: How would port State control know?
      cardId: saf-drill-conduct
  referenceAnswer: More than a quarter of the crew are new, so I hold fire and abandon ship drills within 24 hours of leaving port, and preferably before. Then everyone does both monthly, with enclosed space drills every two months, emergency steering every three and the rescue boat launched monthly where practicable. After each I debrief, have the equipment made ready again and see it entered in the Official Log Book.
