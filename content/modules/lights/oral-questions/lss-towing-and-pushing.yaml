- id: lss-oral-large-tug
  title: A stack of white lights
  figure: lights:towing-50m-or-more-tow-over-200m/port/night
  questionText: What is this vessel? Tell me what you would see from astern of her, and what she shows by day.
  markingPoints:
    - id: towing
      text: Identifies a power-driven vessel towing
      citation: Rule 24(a)
      isCritical: true
      followUpText: What is she doing?
      cardId: lss-tug-long
    - id: tow-length
      text: Says that the tow exceeds 200 metres
      citation: Rule 24(a)(i)
      followUpText: What does the number in the stack tell you?
      cardId: lss-tug-long
    - id: tug-length
      text: Says that she is probably 50 metres or more
      citation: Rule 24(d)
      followUpText: And the white light on its own?
      cardId: lss-tug-large
    - id: astern
      text: Gives a yellow towing light above the sternlight
      citation: Rule 24(a)(iv)
      followUpText: You drop back behind her. What is left?
      cardId: lss-tug-astern
    - id: day
      text: Gives a diamond on both the tug and the tow
      citation: Rule 24(a)(v); Rule 24(e)(iii)
      followUpText: What would you look for at noon?
      cardId: lss-tow-diamond
  unsafeActions:
    - id: cross-wire
      text: Would pass between her and the next light astern
      consequence: You strike the towline and are overrun by the tow.
      citation: Rule 8(d)
  referenceAnswer: She is a power-driven vessel towing, probably 50 metres or more, with a tow exceeding 200 metres, and I see her port side. From astern I would see a yellow towing light above her white sternlight. By day she and the tow each show a diamond. I would find the tow and never pass between them.
- id: lss-oral-towing-chase-boat
  title: Towing the chase boat
  questionText: Your forty-five metre yacht will tow her chase boat overnight, about ninety metres astern. What does each of them show, and what do you sound if fog comes down?
  markingPoints:
    - id: stack
      text: The yacht shows two masthead lights in a vertical line
      citation: Rule 24(a)
      isCritical: true
      followUpText: What changes on your mast?
      cardId: lss-tug-short
    - id: yellow
      text: The yacht shows a yellow towing light above the sternlight
      citation: Rule 24(a)(iv)
      followUpText: What warns a vessel coming up astern?
      cardId: lss-tug-astern
    - id: tow
      text: The chase boat shows sidelights and a sternlight only
      citation: Rule 24(e)
      isCritical: true
      followUpText: Which switches do you leave on in the boat?
      cardId: lss-towed-lights
    - id: fog
      text: Sounds one prolonged and two short blasts at least every two minutes
      citation: Rule 35(c)
      followUpText: Is your fog signal the usual one?
      cardId: lss-fog-one-two
  unsafeActions:
    - id: unlit
      text: Leaves the tow unlit
      consequence: A vessel passing close astern hits the boat or the line.
      citation: Rule 24(e)
  referenceAnswer: The tow is under 200 metres, so the yacht shows two masthead lights in a vertical line, sidelights, a sternlight and a yellow towing light above it. The chase boat shows sidelights and a sternlight, with no masthead light. No day shape is needed. In fog I sound one prolonged and two short blasts at least every two minutes. The unmanned boat sounds nothing.
