ref: Rule 26
part: C
title: Fishing vessels
summary: Lights and shapes for trawling and for other fishing.
keywords: [fishing lights, trawler lights, green over white, red over white, outlying gear, nets, two cones]
paragraphs:
  - ref: Rule 26(a)
    text: Underway or at anchor, a vessel engaged in fishing shall show only this Rule's lights and shapes.
  - ref: Rule 26(b)
    text: 'Trawling means dragging a dredge net or other fishing apparatus through the water. A vessel engaged in trawling shall show:'
  - ref: Rule 26(b)(i)
    text: two all-round lights in a vertical line, green over white, or a shape of two cones, one above the other, with their apexes together;
  - ref: Rule 26(b)(ii)
    text: a masthead light, abaft the all-round green light and higher. A vessel under 50 metres long may show it but does not have to;
  - ref: Rule 26(b)(iii)
    text: sidelights and a sternlight as well, when she is making way through the water.
  - ref: Rule 26(c)
    text: 'A vessel engaged in any fishing except trawling shall show:'
  - ref: Rule 26(c)(i)
    text: two all-round lights in a vertical line, red over white, or a shape of two cones, one above the other, with their apexes together;
  - ref: Rule 26(c)(ii)
    text: towards any outlying gear that reaches more than 150 metres from her horizontally, an all-round white light or a cone, apex upwards;
  - ref: Rule 26(c)(iii)
    text: sidelights and a sternlight as well, when she is making way through the water.
  - ref: Rule 26(d)
    text: When she fishes in close proximity to other vessels engaged in fishing, the additional signals of Annex II apply.
  - ref: Rule 26(e)
    text: When she is not engaged in fishing, a vessel shall not show this Rule's lights or shapes. She shows only those for a vessel of her length.
