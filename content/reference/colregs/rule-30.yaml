ref: Rule 30
part: C
title: Anchored vessels and vessels aground
summary: Anchor lights and the anchor ball, and what a vessel aground adds.
keywords: [anchor light, anchor ball, riding light, at anchor, aground, three balls, deck illumination]
paragraphs:
  - ref: Rule 30(a)
    text: 'At anchor, a vessel shall show, where they can best be seen:'
  - ref: Rule 30(a)(i)
    text: an all-round white light or one ball, in the fore part;
  - ref: Rule 30(a)(ii)
    text: an all-round white light at or near the stern, lower than the light in Rule 30(a)(i).
  - ref: Rule 30(b)
    text: Instead of the lights in Rule 30(a), a vessel under 50 metres long may show one all-round white light where it can best be seen.
  - ref: Rule 30(c)
    text: Any vessel at anchor may also light her decks with the available working lights or their equivalent. A vessel 100 metres long or more shall do so.
  - ref: Rule 30(d)
    text: 'When aground, a vessel shall show the lights in Rule 30(a) or Rule 30(b). Where they can best be seen, she shall add:'
  - ref: Rule 30(d)(i)
    text: two all-round red lights, one above the other;
  - ref: Rule 30(d)(ii)
    text: three balls, one above another.
  - ref: Rule 30(e)
    text: An anchored vessel under 7 metres long shall not be required to show the lights or shape in Rule 30(a) and Rule 30(b). This holds only if she is not in or near a narrow channel, a fairway, an anchorage, or a place where other vessels normally navigate.
  - ref: Rule 30(f)
    text: A vessel under 12 metres long that is aground shall not be required to show the lights or shapes in Rule 30(d)(i) and Rule 30(d)(ii).
