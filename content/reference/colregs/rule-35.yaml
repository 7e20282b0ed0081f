ref: Rule 35
part: D
title: Sound signals in restricted visibility
summary: The fog signal of each kind of vessel, underway, at anchor and aground.
keywords: [fog signals, fog sound signals, foghorn, sound signals in fog, every 2 minutes]
paragraphs:
  - ref: Rule 35
    text: 'By day or night, in or near an area of restricted visibility, vessels shall use these signals:'
  - ref: Rule 35(a)
    text: When making way through the water, a power-driven vessel shall sound one prolonged blast, at intervals of not more than 2 minutes.
  - ref: Rule 35(b)
    text: When underway but stopped and making no way through the water, a power-driven vessel shall sound two prolonged blasts about 2 seconds apart, at intervals of not more than 2 minutes.
  - ref: Rule 35(c)
    text: |-
      These vessels shall sound three blasts in a row, one prolonged and then two short, at intervals of not more than 2 minutes. The signal replaces those in Rule 35(a) and Rule 35(b).
      • not under command
      • restricted in her ability to manoeuvre
      • constrained by her draught
      • sailing
      • engaged in fishing
      • towing or pushing another vessel
  - ref: Rule 35(d)
    text: 'Two kinds of vessel at anchor shall sound the signal in Rule 35(c) instead of those in Rule 35(g): one engaged in fishing, and one restricted in her ability to manoeuvre that is carrying out her work.'
  - ref: Rule 35(e)
    text: A towed vessel, or the last one if there are several, shall signal if she is manned. She sounds four blasts in a row, one prolonged and then three short, at intervals of not more than 2 minutes. When practicable, she shall do so immediately after the towing vessel's signal.
  - ref: Rule 35(f)
    text: A pushing vessel and the vessel ahead of her, rigidly connected as a composite unit, shall count as one power-driven vessel and give the signals in Rule 35(a) or Rule 35(b).
  - ref: Rule 35(g)
    text: 'At anchor, a vessel shall ring the bell rapidly for about 5 seconds, at intervals of not more than one minute. If she is 100 metres long or more, she shall ring the bell in the forepart, and immediately afterwards sound the gong rapidly for about 5 seconds in the after part. To warn an approaching vessel of her position and of possible collision, she may also sound three blasts in a row: one short, one prolonged, one short.'
  - ref: Rule 35(h)
    text: When aground, a vessel shall give the bell signal in Rule 35(g), and the gong signal if it is required. She shall add three separate and distinct strokes on the bell immediately before the rapid ringing, and again immediately after it. She may also sound an appropriate whistle signal.
  - ref: Rule 35(i)
    text: A vessel 12 metres long or more, but under 20 metres, does not have to give the bell signals in Rule 35(g) and Rule 35(h). If she does not, she shall make another efficient sound signal at intervals of not more than 2 minutes.
  - ref: Rule 35(j)
    text: A vessel under 12 metres long does not have to give any of the signals above. If she does not, she shall make another efficient sound signal at intervals of not more than 2 minutes.
  - ref: Rule 35(k)
    text: On pilotage duty, a pilot vessel may add an identity signal of four short blasts to the signals in Rule 35(a), Rule 35(b) or Rule 35(g).
