ref: Rule 25
part: C
title: Sailing vessels underway and vessels under oars
summary: Lights for sailing and rowing boats, and the cone for motor-sailing.
keywords: [sailing lights, sailing yacht lights, tricolour, red over green, motor sailing cone, rowing boat, dinghy, kayak, torch]
paragraphs:
  - ref: Rule 25(a)
    text: 'When underway, a sailing vessel shall show:'
  - ref: Rule 25(a)(i)
    text: sidelights;
  - ref: Rule 25(a)(ii)
    text: a sternlight.
  - ref: Rule 25(b)
    text: A sailing vessel under 20 metres long may combine the lights in Rule 25(a) in one lantern, at or near the masthead where it can best be seen.
  - ref: Rule 25(c)
    text: As well as the lights in Rule 25(a), a sailing vessel underway may show two all-round lights in a vertical line, red over green. They go where they can best be seen, at the top of the mast or near it. She shall not show them together with the combined lantern of Rule 25(b).
  - ref: Rule 25(d)(i)
    text: If practicable, a sailing vessel under 7 metres long shall show the lights in Rule 25(a) or Rule 25(b). If she does not, she shall keep a white electric torch or lighted lantern ready at hand, and show it in sufficient time to prevent collision.
  - ref: Rule 25(d)(ii)
    text: A vessel under oars may show a sailing vessel's lights from this Rule. If she does not, she shall keep a white electric torch or lighted lantern ready at hand, and show it in sufficient time to prevent collision.
  - ref: Rule 25(e)
    text: A vessel under sail that is also being propelled by machinery shall show a cone, apex downwards. It goes forward, where it can best be seen.
