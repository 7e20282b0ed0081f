- id: brm-oral-pilot-standing-into-danger
  title: Doubting the pilot
  questionText: A pilot has the con and the Master has gone below for a moment. What are your duties, and what do you do if you think the yacht is heading out of the channel?
  markingPoints:
    - id: responsible
      text: States that the pilot does not relieve the OOW of responsibility
      citation: STCW A-VIII/2
      isCritical: true
      followUpText: Whose problem is it if she grounds?
      cardId: brm-pilot-responsibility
    - id: monitor
      text: Keeps an independent check on the position
      citation: STCW A-VIII/2
      followUpText: How would you notice in the first place?
      cardId: brm-pilot-responsibility
    - id: ask
      text: Asks the pilot to clarify
      citation: STCW A-VIII/2
      followUpText: What is the first thing that you say, and to whom?
      cardId: brm-doubt-about-pilot
    - id: master
      text: Calls the Master if doubt remains
      citation: STCW A-VIII/2
      followUpText: The answer does not satisfy you.
      cardId: brm-doubt-about-pilot
    - id: act
      text: Takes the action needed before the Master arrives
      citation: STCW A-VIII/2
      isCritical: true
      followUpText: The shoal is thirty seconds away and nobody has come.
      cardId: brm-doubt-about-pilot
  unsafeActions:
    - id: defers-to-pilot
      text: Does nothing because the pilot is in charge
      consequence: The yacht grounds while you watch it happen.
      citation: STCW A-VIII/2
  referenceAnswer: The pilot does not relieve me of my responsibility. I keep fixing, watch the depth and traffic, and check every helm and engine order. If in doubt I tell the pilot what I see and ask what is intended. If doubt remains I call the Master at once, and if there is no time I take the con and slow, stop or turn to keep her safe. Then I log it.
- id: brm-oral-anchor-watch
  title: A night anchor watch
  questionText: You have the anchor watch and the wind is rising. How do you know that the yacht is holding, and what do you do if she is not?
  markingPoints:
    - id: circle
      text: Uses a swinging circle plotted round the anchor
      citation: Standard practice
      followUpText: What do you compare your position with?
      cardId: brm-swinging-radius
    - id: checks
      text: Checks the position by bearings, transits or radar
      citation: STCW A-VIII/2
      followUpText: Suppose the anchor alarm is faulty.
      cardId: brm-anchor-position-checks
    - id: master
      text: Calls the Master on dragging
      citation: STCW A-VIII/2
      isCritical: true
      followUpText: She has left the circle. Who do you need?
      cardId: brm-dragging-actions
    - id: engines
      text: Gets the engines started
      citation: STCW A-VIII/2
      isCritical: true
      followUpText: What can stop her going ashore?
      cardId: brm-dragging-actions
    - id: anchors
      text: Sends the anchor party to veer, use the second anchor or weigh
      citation: STCW A-VIII/2
      followUpText: What can be done forward?
      cardId: brm-dragging-actions
  unsafeActions:
    - id: waits-to-reset
      text: Waits to see whether the anchor will hold again
      consequence: The yacht is ashore before the engines are ready.
      citation: STCW A-VIII/2
  referenceAnswer: I plot the swinging circle round the anchor and check often by beam transits, bearings and radar ranges, with the GNSS alarm as a back-up. With the wind rising I tell the Master and shorten the engine notice. If she drags I call the Master, start engines and send the anchor party. We take the weight with the engines, then veer if there is room, use the second anchor or weigh. I warn vessels to leeward.
