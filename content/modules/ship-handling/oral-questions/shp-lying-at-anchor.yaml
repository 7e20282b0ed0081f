- id: shp-oral-dragging
  title: Dragging at night
  questionText: You have the anchor watch at night and the wind is rising. How would you know that she was dragging, and what would you do?
  markingPoints:
    - id: fix
      text: Detects dragging by bearings, transits or radar ranges
      citation: Standard practice
      followUpText: What do you have besides the anchor alarm?
      cardId: shp-beam-bearing
    - id: master
      text: Calls the Master at once
      citation: STCW A-VIII/2
      isCritical: true
      followUpText: Who do you tell, and when?
      cardId: shp-dragging-actions
    - id: engines
      text: Gets the engines started
      citation: STCW A-VIII/2
      isCritical: true
      followUpText: The Master has not arrived yet. What are you doing?
      cardId: shp-dragging-actions
    - id: veer
      text: Veers more cable if there is room
      citation: Standard practice
      followUpText: How could you make the anchor hold?
      cardId: shp-dragging-actions
    - id: fallback
      text: Uses the second anchor, or weighs and leaves
      citation: Standard practice
      followUpText: She is still moving. What now?
      cardId: shp-dragging-actions
  unsafeActions:
    - id: wait
      text: Silences the alarm and waits to see whether she stops
      consequence: She can be aground before the engines are ready.
      citation: Standard practice
  referenceAnswer: I watch beam transits and bearings, radar ranges and the position against the swinging circle. The cable may rumble and she may lie beam-on. As soon as I suspect it, I call the Master, have the engines started and send the anchor party forward. We ease the load with the engines and veer cable if there is room. If that fails we use the second anchor, or weigh and leave. I warn nearby vessels.
- id: shp-oral-weighing
  title: Weighing anchor
  questionText: Talk me through weighing anchor from the foredeck. And what would you do if it came up with another yacht's chain across it?
  markingPoints:
    - id: lead
      text: Tells the bridge how the cable is leading
      citation: Standard practice
      followUpText: How do you avoid straining the windlass?
      cardId: shp-aweigh
    - id: aweigh
      text: Reports when the anchor is aweigh
      citation: Standard practice
      followUpText: It leaves the bottom. What do you do?
      cardId: shp-aweigh
    - id: signals
      text: Has the anchor ball lowered or the lights changed
      citation: Rule 3(i); Rule 30
      followUpText: What should other vessels now see?
      cardId: shp-aweigh
    - id: clear
      text: Takes the weight of the fouling chain on a rope so that the anchor can be lowered clear
      citation: Standard practice
      isCritical: true
      followUpText: How do you get that chain off?
      cardId: shp-foul-anchor
    - id: secure
      text: Secures the anchor once it is home, with the brake or stopper
      citation: Standard practice
      followUpText: It is home. How do you leave it?
      cardId: shp-stopper
  unsafeActions:
    - id: by-hand
      text: Sends someone to lift the loaded chain off by hand
      consequence: The chain can crush or drag them under when it comes free.
      citation: Standard practice
  referenceAnswer: With engines and windlass ready, I put it in gear and take off the stopper and brake. I show the bridge the lead so that they drive up to the anchor. I report the shackles, up and down, and aweigh, when the ball comes down. If it is foul I stop and tell the bridge. I hang the other chain on a rope, lower my anchor clear and slip the rope. Then I heave home and secure with the brake and stopper.
- id: shp-oral-two-anchors
  title: Mooring to two anchors
  questionText: When would you use two anchors? Describe a running moor, and tell me what can go wrong afterwards.
  markingPoints:
    - id: why
      text: Uses two anchors for more holding or less swinging room
      citation: Standard practice
      followUpText: What does the second anchor gain you?
      cardId: shp-open-moor
    - id: first
      text: Lets go the first anchor with headway
      citation: Standard practice
      followUpText: How do you begin?
      cardId: shp-running-moor
    - id: middle
      text: Finishes with the yacht lying midway between the two anchors
      citation: Standard practice
      followUpText: And how do you finish?
      cardId: shp-running-moor
    - id: hawse
      text: Warns of a foul hawse as she swings
      citation: Standard practice
      followUpText: The tide turns several times. What might you find?
      cardId: shp-foul-hawse
  referenceAnswer: I would use an open moor for more holding in a strong, steady wind, and a running or standing moor where there is little room to swing. For a running moor I stem the stream and let go the first anchor with headway. I pay out twice the final length, stop and let go the second. Then I drop back, heaving on the first and veering the second until she is in the middle. If she keeps swinging the same way she gets a foul hawse.
  isSittingOnly: true
