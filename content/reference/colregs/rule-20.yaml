ref: Rule 20
part: C
title: Application of lights and shapes
summary: When lights and shapes are shown, and what other lights are allowed.
keywords: [part c, when to show navigation lights, when are lights required, sunset to sunrise, when to turn on nav lights, deck lights, underwater lights, lights by day, switch on lights, lights, confusing lights, dusk, dawn]
paragraphs:
  - ref: Rule 20(a)
    text: Vessels shall follow the Rules of this Part in all weathers.
  - ref: Rule 20(b)
    text: The Rules on lights shall be followed from sunset to sunrise. During that time you shall show no other lights, except ones that cannot be mistaken for the lights in these Rules, do not impair their visibility or distinctive character, and do not interfere with keeping a proper look-out.
  - ref: Rule 20(c)
    text: In restricted visibility, a vessel that carries the prescribed lights shall also show them from sunrise to sunset. She may show them at any other time when it is thought necessary.
  - ref: Rule 20(d)
    text: By day, the Rules on shapes shall be followed.
  - ref: Rule 20(e)
    text: Every light and shape in these Rules shall meet Annex I.
