ref: Rule 23
part: C
title: Power-driven vessels underway
summary: Lights for power-driven vessels, hovercraft, WIG craft and small boats.
keywords: [motor yacht lights, motor boat lights, steaming lights, second masthead light, hovercraft, tender lights, pdv lights]
paragraphs:
  - ref: Rule 23(a)
    text: 'When underway, a power-driven vessel shall show:'
  - ref: Rule 23(a)(i)
    text: a masthead light forward;
  - ref: Rule 23(a)(ii)
    text: a second masthead light, abaft the forward one and higher. A vessel under 50 metres long may show it but does not have to;
  - ref: Rule 23(a)(iii)
    text: sidelights;
  - ref: Rule 23(a)(iv)
    text: a sternlight.
  - ref: Rule 23(b)
    text: In the non-displacement mode, an air-cushion vessel shall add an all-round flashing yellow light to the lights in Rule 23(a).
  - ref: Rule 23(c)
    text: A WIG craft shall add a high intensity all-round flashing red light to the lights in Rule 23(a), but only while taking off, landing or flying near the surface.
  - ref: Rule 23(d)(i)
    text: Instead of the lights in Rule 23(a), a power-driven vessel under 12 metres long may show an all-round white light and sidelights.
  - ref: Rule 23(d)(ii)
    text: Instead of the lights in Rule 23(a), a power-driven vessel under 7 metres long, with a maximum speed of no more than 7 knots, may show an all-round white light. If practicable she shall show sidelights too.
  - ref: Rule 23(d)(iii)
    text: On a power-driven vessel under 12 metres long, the masthead light or all-round white light may be off the fore and aft centreline if it is not practicable to fit it there. Her sidelights then have to be combined in one lantern. It shall be on the centreline, or as nearly as practicable in the same fore and aft line as that white light.
