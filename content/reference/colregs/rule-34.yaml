ref: Rule 34
part: D
title: Manoeuvring and warning signals
summary: Whistle and light signals for turning, going astern, overtaking, doubt and blind bends.
keywords: [manoeuvring, sound signals, sound signals in sight, whistle signals, horn signals, manoeuvring signals, manoeuvring light]
paragraphs:
  - ref: Rule 34(a)
    text: |-
      This applies to a power-driven vessel underway and in sight of another vessel. When she manoeuvres as these Rules authorise or require, she shall signal it on her whistle:
      • one short blast: "I am altering my course to starboard"
      • two short blasts: "I am altering my course to port"
      • three short blasts: "I am operating astern propulsion"
  - ref: Rule 34(b)
    text: 'Any vessel may add light signals to the whistle signals in Rule 34(a), and repeat them as appropriate during the manoeuvre:'
  - ref: Rule 34(b)(i)
    text: |-
      the light signals shall mean:
      • one flash: "I am altering my course to starboard"
      • two flashes: "I am altering my course to port"
      • three flashes: "I am operating astern propulsion"
  - ref: Rule 34(b)(ii)
    text: each flash shall last about one second, with about one second between flashes and at least ten seconds between one signal and the next;
  - ref: Rule 34(b)(iii)
    text: if a light is fitted for this, it shall be all-round and white, be visible for at least 5 miles, and meet Annex I.
  - ref: Rule 34(c)
    text: 'In a narrow channel or fairway, between vessels in sight of one another:'
  - ref: Rule 34(c)(i)
    text: |-
      a vessel that means to overtake shall show her intention on her whistle, as Rule 9(e)(i) requires:
      • two prolonged blasts, then one short: "I intend to overtake you on your starboard side"
      • two prolonged blasts, then two short: "I intend to overtake you on your port side"
  - ref: Rule 34(c)(ii)
    text: |-
      the vessel about to be overtaken, acting under Rule 9(e)(i), shall show that she agrees with four blasts on her whistle:
      • one prolonged, one short, one prolonged, one short
  - ref: Rule 34(d)
    text: This applies when vessels in sight of one another are approaching. Either one can, from any cause, fail to understand the other's intentions or actions, or doubt that the other is doing enough to avoid collision. The vessel in doubt shall immediately give at least five short and rapid blasts on the whistle. She may add a light signal of at least five short and rapid flashes.
  - ref: Rule 34(e)
    text: When nearing a bend, or a stretch of channel or fairway where an obstruction may hide other vessels, a vessel shall sound one prolonged blast. Any approaching vessel that hears it from round the bend or behind the obstruction shall answer with a prolonged blast.
  - ref: Rule 34(f)
    text: If a vessel's whistles are more than 100 metres apart, she shall use only one of them for manoeuvring and warning signals.
