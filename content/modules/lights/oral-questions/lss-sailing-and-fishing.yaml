- id: lss-oral-green-over-white
  title: Green over white
  figure: lights:trawling-50m-or-more-making-way/port/night
  questionText: Describe this vessel fully. What does she show by day, and what would you hear from her in fog?
  markingPoints:
    - id: type
      text: Identifies a vessel engaged in trawling
      citation: Rule 26(b)(i)
      isCritical: true
      followUpText: What is she doing?
      cardId: lss-trawler-making-way
    - id: length
      text: Says probably 50 metres or more
      citation: Rule 26(b)(ii)
      followUpText: What is the highest light for?
      cardId: lss-trawler-large
    - id: motion
      text: Says that she is making way
      citation: Rule 26(b)(iii)
      followUpText: What does the red light add?
      cardId: lss-trawler-making-way
    - id: aspect
      text: Says that her port side is showing
      citation: Rule 21(b)
      followUpText: Which way is she pointing?
      cardId: lss-trawler-making-way
    - id: day
      text: Gives two cones with their points together
      citation: Rule 26(b)(i)
      followUpText: What would be in her rigging?
      cardId: lss-fishing-cones
    - id: fog
      text: Gives one prolonged and two short blasts at least every two minutes
      citation: Rule 35(c)
      followUpText: And when you cannot see her at all?
      cardId: lss-fog-one-two
  referenceAnswer: She is engaged in trawling, probably 50 metres or more because of the masthead light, making way and showing her port side. By day she shows two cones with their points together. In fog she sounds one prolonged and two short blasts at least every two minutes. I keep out of her way and well clear of her stern.
- id: lss-oral-gear-ahead
  title: Lights stopped ahead
  figure: lights:fishing-outlying-gear-not-making-way/ahead/night
  questionText: You are under power. Radar shows that this vessel is stopped, two miles right ahead. What is she, and how will you pass?
  markingPoints:
    - id: type
      text: Identifies a vessel fishing, other than trawling
      citation: Rule 26(c)(i)
      isCritical: true
      followUpText: What do the two lights in line mean?
      cardId: lss-fishing-stopped
    - id: gear
      text: Reads the separate white light as gear extending more than 150 metres
      citation: Rule 26(c)(ii)
      followUpText: Why is there a third light?
      cardId: lss-fishing-gear
    - id: pass
      text: Keeps well clear on the side away from the gear light
      citation: Rule 18(a)(iii)
      isCritical: true
      followUpText: Which side do you choose?
      cardId: lss-fishing-gear
    - id: signal
      text: Sounds the manoeuvring signal for the turn
      citation: Rule 34(a)
      followUpText: What do you sound as you alter?
      cardId: lss-manoeuvre-signals
  unsafeActions:
    - id: over-gear
      text: Passes on the side of the gear light
      consequence: You run over her nets and foul your propellers.
      citation: Rule 26(c)(ii)
  referenceAnswer: She is engaged in fishing, other than trawling, and not making way. The separate white light shows gear extending more than 150 metres in that direction. I keep out of her way, altering early to pass well clear on the opposite side, with one short blast for starboard or two for port, and look out for net buoys.
  isSittingOnly: true
- id: lss-oral-sailing-yacht-lights
  title: Lighting a sailing yacht
  figure: lights:sailing-red-over-green/starboard/night
  questionText: This is your forty metre sloop, seen from another vessel. Explain her lights. What changes, by night and by day, when you start motoring with the sails up?
  markingPoints:
    - id: basic
      text: Names sidelights and a sternlight as the required lights
      citation: Rule 25(a)
      followUpText: Which lights must she have?
      cardId: lss-sail-side
    - id: optional
      text: Explains all-round red over green as optional
      citation: Rule 25(c)
      followUpText: What about the pair aloft?
      cardId: lss-sail-red-green
    - id: night
      text: Switches on the masthead light when motoring
      citation: Rule 23(a)
      isCritical: true
      followUpText: The engine is in gear. Which switches do you touch?
      cardId: lss-sail-cone
    - id: red-green-off
      text: Puts out the red over green when motoring
      citation: Rule 25(c)
      followUpText: Is every light in the picture still correct?
      cardId: lss-sail-cone
    - id: day
      text: By day shows a cone, point down, forward
      citation: Rule 25(e)
      followUpText: How would anyone know in daylight?
      cardId: lss-sail-cone
  unsafeActions:
    - id: false-sail
      text: Keeps sailing lights on and stands on while motoring
      consequence: Other vessels misread your duty, and you fail to give way.
      citation: Rule 3(c)
  referenceAnswer: Under sail she must show sidelights and a sternlight, and here she adds the optional all-round red over green at the masthead. She is too long for a tricolour. Once the engine drives her she is power-driven, so I put out the red over green and switch on the masthead light. By day I hoist a cone forward, point down.
