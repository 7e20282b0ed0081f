- id: brm-oral-alone-on-bridge
  title: Keeping the watch alone
  questionText: The bosun wants to take your look-out away to help wash down. In what circumstances could you keep the watch on your own?
  markingPoints:
    - id: daylight
      text: States that a sole look-out is allowed only in daylight
      citation: STCW A-VIII/2
      isCritical: true
      followUpText: Is there any watch in which you would always refuse?
      cardId: brm-sole-look-out
    - id: assessment
      text: Assesses conditions such as visibility, traffic and nearby dangers
      citation: STCW A-VIII/2
      followUpText: What would you weigh up before agreeing?
      cardId: brm-sole-look-out
    - id: assistance
      text: Has help immediately available
      citation: STCW A-VIII/2
      followUpText: Things change ten minutes later. What have you arranged?
      cardId: brm-sole-look-out
    - id: bnwas
      text: Keeps the BNWAS running
      citation: SOLAS V/19
      followUpText: How would anyone know if you collapsed?
      cardId: brm-bnwas-use
  unsafeActions:
    - id: alone-at-night
      text: Agrees to keep the watch alone at night or in fog
      consequence: A small craft is missed while you work at the radar or chart.
      citation: STCW A-VIII/2
  referenceAnswer: Only in daylight, and if the standing orders allow it. I assess the weather, visibility, traffic, nearby dangers and any separation scheme, and must have no doubt that it is safe. The deckhand stays on immediate call by radio and the BNWAS is running. I recall the look-out before dark or as soon as conditions change.
- id: brm-oral-watch-duties
  title: Duties through a night watch
  questionText: You have just taken over the midnight to four on a coastal passage. What are your duties for the next four hours?
  markingPoints:
    - id: look-out
      text: Keeps a proper look-out
      citation: STCW A-VIII/2
      isCritical: true
      followUpText: What comes before everything else?
      cardId: brm-oow-role
    - id: colregs
      text: Complies with the COLREGs
      citation: STCW A-VIII/2
      followUpText: Other vessels are about. What governs how you deal with them?
      cardId: brm-oow-role
    - id: position
      text: Checks the position frequently
      citation: STCW A-VIII/2
      followUpText: How do you know that you are staying in safe water?
      cardId: brm-oow-role
    - id: checks
      text: Tests hand steering during the watch
      citation: STCW A-VIII/2
      followUpText: You are on autopilot all night. Does that call for any check?
      cardId: brm-once-a-watch
    - id: compass
      text: Checks the compass error during the watch
      citation: STCW A-VIII/2
      followUpText: How do you know that the heading shown is right?
      cardId: brm-once-a-watch
    - id: remain
      text: Remains on the bridge until relieved
      citation: STCW A-VIII/2
      isCritical: true
      followUpText: The chef reports a leak in the galley. Who goes to look?
      cardId: brm-stay-on-bridge
  unsafeActions:
    - id: leaves-bridge
      text: Leaves the bridge without a relief
      consequence: Nobody qualified is watching while the yacht runs on towards traffic and land.
      citation: STCW A-VIII/2
  referenceAnswer: I am the Master's representative and stay on the bridge until relieved. With my look-out I keep watch by sight, hearing and radar, and obey the COLREGs. I follow the passage plan and cross-check the position. I test hand steering, take a compass error, check the lights and keep the radio watch and the log. I follow the Master's orders and call if in any doubt.
- id: brm-oral-fitness-for-watch
  title: Fit to take the watch
  isSittingOnly: true
  questionText: You are on a busy charter and due on watch at midnight. What decides whether you are fit for duty, and what do you do if you are not?
  markingPoints:
    - id: rest
      text: Gives the minimum rest of 10 hours in any 24
      citation: MSN 1877
      followUpText: What does the law say about time off duty in a day?
      cardId: brm-minimum-rest
    - id: weekly
      text: Gives the minimum rest of 77 hours in any 7 days
      citation: MSN 1877
      followUpText: Is a day the only period that the law looks at?
      cardId: brm-minimum-rest
    - id: alcohol
      text: Must be within the legal or company alcohol limit
      citation: Railways and Transport Safety Act 2003
      followUpText: A guest offered you champagne at dinner. What governs that?
      cardId: brm-alcohol-limit
    - id: report
      text: Tells the Master if unfit to take the watch
      citation: STCW A-VIII/2
      isCritical: true
      followUpText: You can hardly keep your eyes open. What now?
      cardId: brm-unfit-relief
  unsafeActions:
    - id: works-unfit
      text: Takes the watch while exhausted or affected by alcohol
      consequence: You fall asleep and the yacht passes her next waypoint towards the shore.
      citation: STCW A-VIII/1
  referenceAnswer: I need at least 10 hours of rest in any 24 and 77 in any 7 days, with the daily rest in no more than two periods, one of 6 hours. I must be below 25 micrograms of alcohol per 100 millilitres of breath, or the company's stricter limit, and not impaired by illness or medicine. If I am unfit I tell the Master so that the watch can be rearranged.
