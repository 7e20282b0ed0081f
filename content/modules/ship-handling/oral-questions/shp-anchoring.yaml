- id: shp-oral-anchor-party
  title: In charge of the foredeck
  questionText: You are in charge forward for anchoring in fifteen metres. Take me from arriving on the foredeck to being brought up.
  markingPoints:
    - id: equipment
      text: Uses protective equipment, including eye protection
      citation: COSWP
      followUpText: What are you and your team wearing?
      cardId: shp-before-letting-go
    - id: brake
      text: Confirms the brake is on before removing the stopper
      citation: Standard practice
      followUpText: In what order do you clear the anchor away?
      cardId: shp-stopper
    - id: look
      text: Checks over the side before letting go
      citation: COSWP
      isCritical: true
      followUpText: The order comes. Is there anything you do first?
      cardId: shp-before-letting-go
    - id: report
      text: Reports the amount, direction and weight of cable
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
      followUpText: The bay is calm now. Is that enough?
      cardId: shp-holding-ground
    - id: holding
      text: Chooses good holding, clear of cables and protected seabed
      citation: Standard practice
      followUpText: What do you look for on the chart?
      cardId: shp-holding-ground
    - id: room
      text: Checks depth and swinging room for the whole tide
      citation: Standard practice
      isCritical: true
      followUpText: What if she swings at low water?
      cardId: shp-scope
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
  referenceAnswer: I want shelter from the forecast wind and swell, good holding such as sand, and enough depth at low water over the whole swinging circle. I keep clear of cables, fairways and protected seagrass, and check local rules. I work out the scope for high water. I plan to approach into the wind or stream on a head bearing, with a let-go position and a way out by night.
  isSittingOnly: true
