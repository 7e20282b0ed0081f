- id: lss-oral-dredger-in-channel
  title: A cluster of lights in the channel
  figure: lights:dredging-not-making-way/ahead/night
  questionText: You are entering port at night, and this is ahead of you in the channel. What is she, where do you pass, and what would she show by day?
  markingPoints:
    - id: type
      text: Identifies a restricted vessel dredging or in underwater operations
      citation: Rule 27(d)
      followUpText: Start with the three lights in the middle.
      cardId: lss-dredger-night
    - id: motion
      text: Says that she is not making way
      citation: Rule 27(d)(iii)
      followUpText: Is she moving?
      cardId: lss-dredger-anchored
    - id: side
      text: Passes on the side of the two greens
      citation: Rule 27(d)(ii)
      isCritical: true
      followUpText: Which side is safe?
      cardId: lss-dredger-night
    - id: day
      text: Gives ball, diamond, ball as her main day signal
      citation: Rule 27(b)(ii)
      followUpText: What replaces the middle group in daylight?
      cardId: lss-ram-day
    - id: day-sides
      text: Gives two diamonds for the clear side, as against two balls for the obstruction
      citation: Rule 27(d)
      followUpText: How would you choose your side in daylight?
      cardId: lss-dredger-day
  unsafeActions:
    - id: red-side
      text: Passes on the side of the two reds
      consequence: You strike her pipeline, wires or dredging gear.
      citation: Rule 27(d)(i)
  referenceAnswer: She is restricted in her ability to manoeuvre, dredging or in underwater operations, and either stopped or at anchor. The two reds mark an obstruction, so I slow down and pass on the side of the two greens, which is to my right. By day she shows ball, diamond, ball, with two balls on the obstructed side and two diamonds on the clear side.
- id: lss-oral-own-breakdown
  title: Your own breakdown
  questionText: At night, your sixty metre yacht loses all propulsion and steering at fourteen knots. What signals do you show as she slows and stops, and what about daylight or fog?
  markingPoints:
    - id: reds
      text: Shows two all-round red lights in a vertical line
      citation: Rule 27(a)(i)
      isCritical: true
      followUpText: How do you tell others that you cannot manoeuvre?
      cardId: lss-nuc-stopped
    - id: mastheads
      text: Switches off the masthead lights
      citation: Rule 27(a)
      followUpText: Does anything go off straight away?
      cardId: lss-nuc-making-way
    - id: sidelights
      text: Keeps sidelights and sternlight only while making way
      citation: Rule 27(a)(iii)
      followUpText: What changes when she stops?
      cardId: lss-nuc-making-way
    - id: day
      text: Shows two balls by day
      citation: Rule 27(a)(ii)
      followUpText: The sun comes up. What now?
      cardId: lss-nuc-day
    - id: fog
      text: Sounds one prolonged and two short blasts in fog
      citation: Rule 35(c)
      followUpText: And if the visibility closes in?
      cardId: lss-fog-one-two
  referenceAnswer: I am not under command. I show two all-round reds in a vertical line and switch off the masthead lights. I keep the sidelights and sternlight while making way, and put them out when stopped. By day I show two balls. In fog I sound one prolonged and two short blasts at least every two minutes. I also call the Master and warn nearby traffic.
- id: lss-oral-three-greens
  title: Green lights aloft
  figure: lights:mine-clearance-underway/ahead/night
  questionText: You see this right ahead at three miles. What is she, what does she show by day, and what do you do?
  markingPoints:
    - id: type
      text: Identifies a vessel engaged in mine clearance
      citation: Rule 27(f)
      isCritical: true
      followUpText: What does the triangle of lights mean?
      cardId: lss-mine-night
    - id: aspect
      text: Says that she is seen end-on
      citation: Rule 23(a)
      followUpText: What do her other lights tell you?
      cardId: lss-power-large-ahead
    - id: day
      text: Gives three balls in the same triangle
      citation: Rule 27(f)
      followUpText: How would you know her in daylight?
      cardId: lss-mine-day
    - id: distance
      text: Keeps more than 1,000 metres away
      citation: Rule 27(f); Rule 18(a)(ii)
      isCritical: true
      followUpText: How close may you go?
      cardId: lss-mine-night
  unsafeActions:
    - id: close-pass
      text: Passes within 1,000 metres
      consequence: You enter the area of her gear and of any mine that she detonates.
      citation: Rule 27(f)
  referenceAnswer: "She is engaged in mine clearance, underway, probably 50 metres or more, and end-on. By day she shows three balls, one near the foremast head and one at each end of the fore yard. I keep out of her way: I sound one short blast, alter boldly to starboard, and pass well over 1,000 metres from her."
  isSittingOnly: true
