- id: brm-oral-ais-use
  title: Using AIS
  questionText: What does AIS tell you, and how far would you trust it when deciding whether to alter course for another vessel?
  markingPoints:
    - id: data
      text: Gives examples of its data, such as identity, course and speed, or destination
      citation: MGN 324
      followUpText: What sorts of information does it carry?
      cardId: brm-ais-data
    - id: missing
      text: Knows that some vessels do not transmit
      citation: MGN 324
      followUpText: The display is empty. What does that prove?
      cardId: brm-ais-limits
    - id: wrong
      text: Knows that transmitted data may be wrong
      citation: MGN 324
      followUpText: Where do the other vessel's figures come from?
      cardId: brm-ais-limits
    - id: bearings
      text: Bases collision avoidance on compass bearings or radar plotting
      citation: MGN 324
      isCritical: true
      followUpText: So what do you base the decision on?
      cardId: brm-ais-limits
  unsafeActions:
    - id: ais-only
      text: Relies on AIS alone for look-out or collision avoidance
      consequence: A vessel without AIS, or with bad data, is not avoided.
      citation: Rule 5; Rule 7
  referenceAnswer: It gives static data such as name and size, dynamic data such as position, course and speed over the ground, and voyage data such as draught and destination. It helps me identify vessels and notice alterations. But some vessels send nothing and others send wrong or late data. I decide from compass bearings and radar plotting, and act under the COLREGs.
- id: brm-oral-echo-sounder
  title: Trusting the echo sounder
  isSittingOnly: true
  questionText: You are approaching a shallow anchorage. How does your echo sounder work, how do you use its reading, and what might mislead you?
  markingPoints:
    - id: principle
      text: Explains that it times a sound pulse to the seabed and back
      citation: Standard practice
      followUpText: What is it actually measuring?
      cardId: brm-sounder-principle
    - id: datum
      text: Checks whether it reads from the keel, transducer or waterline
      citation: Standard practice
      isCritical: true
      followUpText: It says four metres. Four metres of what?
      cardId: brm-sounding-to-chart
    - id: chart
      text: Allows for the height of tide when comparing with the chart
      citation: Standard practice
      followUpText: Should it show the same figure as the chart?
      cardId: brm-sounding-to-chart
    - id: errors
      text: Gives an error such as aeration or false echoes
      citation: Standard practice
      followUpText: When have you seen it read badly?
      cardId: brm-sounder-errors
  unsafeActions:
    - id: ignores-shoal
      text: Dismisses an unexpected shallow reading and carries on
      consequence: The yacht grounds on a shoal that the sounder had shown.
      citation: STCW A-VIII/2
  referenceAnswer: It times a pulse to the seabed and back at about 1,500 metres a second. I check the units and whether it reads from the keel or the waterline, and set the alarm. I add draught as needed and subtract the tide to compare with the chart. Bubbles, double echoes and fish can mislead, and it cannot see ahead. If it reads shallower than expected I slow down and check.
