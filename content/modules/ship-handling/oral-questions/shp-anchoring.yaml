- id: shp-oral-anchor-party
  title: In charge of the foredeck
  questionText: You are in charge forward for anchoring in fifteen metres. Take me from arriving on the foredeck to being brought up.
  markingPoints:
    - id: equipment
      text: Has the party wear protective equipment
      citation: COSWP
      followUpText: What are you and your team wearing?
      cardId: shp-before-letting-go
    - id: brake
      text: Confirms the brake is on before removing the stopper
      citation: Standard practice
      followUpText: In what order do you clear the anchor away?
      cardId: shp-clear-away
    - id: look
      text: Checks over the side before letting go
      citation: COSWP
      isCritical: true
      followUpText: The order comes. Is there anything you do first?
      cardId: shp-before-letting-go
    - id: report
      text: Keeps the bridge told about the cable, such as the amount out, its lead or its weight
      citation: Standard practice
      followUpText: What does the bridge need from you?
      cardId: shp-cable-reports
    - id: brought-up
      text: Recognises brought up by the cable tightening and then slackening
      citation: Standard practice
      followUpText: How do you know that it is holding?
      cardId: shp-brought-up
    - id: secure
      text: Puts the load on the stopper
      citation: Standard practice
      followUpText: How do you leave the windlass?
      cardId: shp-stopper
  unsafeActions:
    - id: blind-drop
      text: Lets go without looking below the bow
      consequence: The anchor can fall on a tender or swimmer.
      citation: COSWP
  referenceAnswer: We wear protective gear, including goggles, and test the radio and windlass. With the brake on and the windlass in gear, I remove the lashings and stopper. I look over the side, walk the anchor out, brake on, out of gear, and report ready. On the order I look again and let go, with everyone clear of the cable. I report the amount, lead and weight. When the cable comes taut and then slackens, she is brought up. I put the stopper on and show the ball or lights.
- id: shp-oral-choose-anchorage
  title: Choosing an anchorage
  questionText: The Master asks you to pick an anchorage for tonight and plan the approach. What do you consider?
  markingPoints:
    - id: shelter
      text: Considers shelter for the forecast weather
      citation: Standard practice
      followUpText: The bay is calm now. What else do you want to know?
      cardId: shp-anchorage-shelter
    - id: holding
      text: Chooses good holding ground
      citation: Standard practice
      followUpText: What do you want the anchor to land on?
      cardId: shp-holding-ground
    - id: room
      text: Checks that there is enough depth at low water
      citation: Standard practice
      isCritical: true
      followUpText: The sounder shows plenty of water as you arrive. Are you satisfied?
      cardId: shp-anchorage-shelter
    - id: swing
      text: Checks that there is room to swing
      citation: Standard practice
      isCritical: true
      followUpText: What about the rocks and other yachts around you?
      cardId: shp-swinging-circle
    - id: scope
      text: Works out the cable from the depth at high water
      citation: Standard practice
      followUpText: How much cable will you use?
      cardId: shp-scope
    - id: approach
      text: Approaches into the wind or stream
      citation: Standard practice
      followUpText: From which direction do you come in?
      cardId: shp-approach
  unsafeActions:
    - id: lee-shore
      text: Anchors close to a lee shore with strong wind forecast
      consequence: If she drags there is no time to start engines before she grounds.
      citation: Standard practice
  referenceAnswer: I want shelter from the forecast wind and swell, good holding such as sand, room to swing, and enough depth at low water over the whole circle. I keep clear of cables, fairways and protected seagrass, and check local rules. I work out the scope for high water. I plan to approach into the wind or stream on a head bearing, with a let-go position and a way out by night.
  isSittingOnly: true
