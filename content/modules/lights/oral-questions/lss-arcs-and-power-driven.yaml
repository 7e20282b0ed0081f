- id: lss-oral-describe-power
  title: Describing a vessel's lights
  figure: lights:power-50m-or-more/starboard/night
  questionText: Tell me everything you can about this vessel, including the arcs of the lights you can see and her signal in fog.
  markingPoints:
    - id: type
      text: Identifies a power-driven vessel underway
      citation: Rule 23(a)
      isCritical: true
      followUpText: What kind of vessel is she?
      cardId: lss-power-large-side
    - id: length
      text: Says probably 50 metres or more
      citation: Rule 23(a)(ii)
      followUpText: What can you say about her size, and how sure are you?
      cardId: lss-power-large-ahead
    - id: aspect
      text: Says that her starboard side is showing
      citation: Rule 21(b)
      isCritical: true
      followUpText: Which way is she pointing?
      cardId: lss-sidelight-arc
    - id: arcs
      text: Gives 225 degrees for the masthead lights
      citation: Rule 21(a)
      followUpText: How far round do the white lights show?
      cardId: lss-sidelight-arc
    - id: sidelight-arc
      text: Gives 112.5 degrees for the sidelight
      citation: Rule 21(b)
      followUpText: And the arc of the coloured one?
      cardId: lss-sidelight-arc
    - id: fog
      text: Gives one prolonged blast at least every two minutes when making way
      citation: Rule 35(a)
      followUpText: What would you hear if the fog came down?
      cardId: lss-fog-making-way
  referenceAnswer: She is a power-driven vessel underway, probably 50 metres or more, showing her starboard side. The masthead lights show over 225 degrees and the green sidelight over 112.5, each to 22.5 degrees abaft the beam. She has no day shape. In fog she sounds one prolonged blast at least every two minutes when making way, and two when stopped.
- id: lss-oral-own-lights
  title: Your own yacht's lights
  questionText: You have joined a fifty-five metre motor yacht. What lights must she show underway, how far must they be visible, and when do you switch them on?
  markingPoints:
    - id: lights
      text: Names two masthead lights, sidelights and a sternlight
      citation: Rule 23(a)
      isCritical: true
      followUpText: List them from forward to aft.
      cardId: lss-power-large-ahead
    - id: higher
      text: Places the after masthead light higher than the forward one
      citation: Rule 23(a)(ii)
      followUpText: How are the white lights arranged?
      cardId: lss-masthead-spacing
    - id: ranges
      text: Gives 6 miles for masthead lights and 3 for the others
      citation: Rule 22(a)
      followUpText: How bright do they need to be?
      cardId: lss-ranges-large
    - id: when
      text: Shows them from sunset to sunrise
      citation: Rule 20(b)
      followUpText: On a clear day, when do they go on and off?
      cardId: lss-daytime-lights
    - id: visibility
      text: Also shows them in restricted visibility
      citation: Rule 20(c)
      followUpText: When else are they compulsory?
      cardId: lss-daytime-lights
  referenceAnswer: She shows a masthead light forward, a second one aft and at least 4.5 metres higher, sidelights and a sternlight. The masthead lights must be visible for six miles and the others for three. I show them from sunset to sunrise, in restricted visibility and whenever else I think it necessary, and make sure that no deck lighting confuses them.
  isSittingOnly: true
