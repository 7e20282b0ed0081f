- id: col-oral-proper-look-out
  title: Keeping a proper look-out
  questionText: You have the midnight to four on passage. How do you make sure that a proper look-out is kept?
  markingPoints:
    - id: senses
      text: Keeps it by sight and hearing
      citation: Rule 5
      isCritical: true
      followUpText: What does the Rule itself ask for?
      cardId: col-look-out-means
    - id: means
      text: Also uses all available means, such as radar, AIS and VHF
      citation: Rule 5
      followUpText: What else on the bridge helps you?
      cardId: col-look-out-means
    - id: purpose
      text: Aims at a full appraisal of the situation and risk of collision
      citation: Rule 5
      followUpText: What is it all meant to achieve?
      cardId: col-look-out-purpose
    - id: posted
      text: Has a separate look-out at night
      citation: STCW A-VIII/2
      isCritical: true
      followUpText: Who is on the bridge?
      cardId: col-sole-look-out
    - id: vision
      text: Protects night vision by dimming screens and deck lights
      citation: Rule 20(b)
      followUpText: The yacht is brightly lit for the guests. Does that matter?
      cardId: col-night-vision
  unsafeActions:
    - id: radar-only
      text: Relies on radar or AIS alarms in place of a visual look-out
      consequence: A small boat with no echo or AIS is run down unseen.
      citation: Rule 5
  referenceAnswer: I keep a look-out at all times by sight and hearing, and by all available means, including radar, AIS and VHF, to make a full appraisal of the situation and the risk of collision. At night I have a separate look-out with no other duties. We dim the screens, put out lights that dazzle us and move about to cover blind sectors.
- id: col-oral-safe-speed
  title: Deciding a safe speed
  questionText: What is a safe speed, and what does every vessel have to consider in deciding it?
  markingPoints:
    - id: action
      text: It allows proper and effective action to avoid collision
      citation: Rule 6
      isCritical: true
      followUpText: What must that speed let you do?
      cardId: col-safe-speed-tests
    - id: stop
      text: It allows stopping within an appropriate distance
      citation: Rule 6
      followUpText: There is a second test. What is it?
      cardId: col-safe-speed-tests
    - id: surroundings
      text: Names the state of visibility
      citation: Rule 6(a)(i)
      followUpText: What do you see from the window that affects it?
      cardId: col-safe-speed-factors
    - id: vessel
      text: Names manoeuvrability, such as stopping distance or turning ability
      citation: Rule 6(a)(iii)
      followUpText: What about the yacht herself?
      cardId: col-safe-speed-factors
    - id: weather
      text: Names wind, sea, current or nearby hazards
      citation: Rule 6(a)(v)
      followUpText: What natural conditions count?
      cardId: col-safe-speed-factors
    - id: light
      text: Names at least two of background light, traffic density and draught
      citation: Rule 6(a)
      followUpText: The Rule lists six factors. Which are left?
      cardId: col-safe-speed-factors
  referenceAnswer: It is a speed at which I can take proper and effective action to avoid collision and stop within a distance appropriate to the circumstances. I consider visibility, traffic density, manoeuvrability, background light at night, wind, sea, current and hazards, and my draught in relation to the depth. With operational radar there are six further factors.
- id: col-oral-radar-and-speed
  title: Radar and safe speed
  questionText: The owner says that with two good radars you can keep full speed in mist. What does Rule 6 tell you to consider about those radars?
  markingPoints:
    - id: limits
      text: Considers the equipment's efficiency and limitations
      citation: Rule 6(b)(i)
      followUpText: Is every set as good as the next?
      cardId: col-radar-factors
    - id: scale
      text: Considers the range scale in use
      citation: Rule 6(b)(ii)
      followUpText: How could your own settings limit you?
      cardId: col-radar-factors
    - id: clutter
      text: Considers sea state, weather and interference
      citation: Rule 6(b)(iii)
      followUpText: What might spoil the picture?
      cardId: col-radar-factors
    - id: small
      text: Allows for small vessels and objects going undetected
      citation: Rule 6(b)(iv)
      isCritical: true
      followUpText: The screen is empty. Is the sea?
      cardId: col-small-targets
    - id: traffic
      text: Considers the number, location and movement of contacts
      citation: Rule 6(b)(v)
      followUpText: What about the things it does show?
      cardId: col-radar-factors
    - id: visibility
      text: Uses radar ranges to assess the visibility
      citation: Rule 6(b)(vi)
      followUpText: How thick is this mist, exactly?
      cardId: col-measure-visibility
  unsafeActions:
    - id: full-speed
      text: Keeps full speed because the owner asks and the screen is clear
      consequence: You cannot stop for a boat that radar has missed.
      citation: Rule 6
  referenceAnswer: Radar does not by itself make full speed safe. I consider the sets' limitations, the range scale, the effect of sea, weather and interference, and the chance that small craft, ice or floating objects will not be detected. I weigh the number, position and movement of contacts, and use radar ranges to measure the visibility. I reduce to a safe speed and call the Master.
  isSittingOnly: true
- id: col-oral-sole-look-out
  title: Alone on the bridge
  questionText: The bosun wants your look-out for a wash-down. When could you agree to be on the bridge alone?
  markingPoints:
    - id: daylight
      text: Only in daylight
      citation: STCW A-VIII/2
      isCritical: true
      followUpText: Does the time matter?
      cardId: col-sole-look-out
    - id: assess
      text: After assessing weather, visibility, traffic and dangers
      citation: STCW A-VIII/2
      followUpText: What do you weigh up first?
      cardId: col-sole-look-out
    - id: help
      text: With help able to come to the bridge immediately
      citation: STCW A-VIII/2
      followUpText: What if things get busy?
      cardId: col-sole-look-out
    - id: recall
      text: Recalls the look-out before any task that takes attention away
      citation: Rule 5
      followUpText: You then need ten minutes at the chart table. What do you do?
      cardId: col-look-out-when
  unsafeActions:
    - id: night-alone
      text: Agrees to keep watch alone at night or in fog
      consequence: Nobody is looking out when your attention moves to anything else.
      citation: STCW A-VIII/2
  referenceAnswer: Only in daylight, once I have assessed the weather, visibility, traffic, navigational dangers and any traffic scheme and have no doubt that it is safe, and if the standing orders allow it. Help must be immediately available. I call the look-out back if conditions change or if I need to give my attention to another task.
