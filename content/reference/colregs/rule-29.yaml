ref: Rule 29
part: C
title: Pilot vessels
summary: White over red while on pilotage duty.
keywords: [pilot boat, pilot lights, white over red, pilotage duty]
paragraphs:
  - ref: Rule 29(a)
    text: 'On pilotage duty, a vessel shall show:'
  - ref: Rule 29(a)(i)
    text: two all-round lights in a vertical line, white over red, at or near the masthead;
  - ref: Rule 29(a)(ii)
    text: sidelights and a sternlight as well, when underway;
  - ref: Rule 29(a)(iii)
    text: at anchor, the anchor light, lights or shape in Rule 30 as well as the lights in Rule 29(a)(i).
  - ref: Rule 29(b)
    text: Off pilotage duty, a pilot vessel shall show the lights or shapes for a similar vessel of her length.
