ref: Rule 24
part: C
title: Towing and pushing
summary: Lights and shapes for the towing or pushing vessel and for her tow.
keywords: [tug lights, towing lights, tow lights, towing a tender, length of tow, 200 metres, diamond, barge, composite unit, dracone]
paragraphs:
  - ref: Rule 24(a)
    text: 'When towing, a power-driven vessel shall show:'
  - ref: Rule 24(a)(i)
    text: two masthead lights in a vertical line, in place of the light in Rule 23(a)(i) or Rule 23(a)(ii). She shows three if the tow is longer than 200 metres, measured from her own stern to the after end of the tow;
  - ref: Rule 24(a)(ii)
    text: sidelights;
  - ref: Rule 24(a)(iii)
    text: a sternlight;
  - ref: Rule 24(a)(iv)
    text: a towing light, vertically above the sternlight;
  - ref: Rule 24(a)(v)
    text: a diamond shape, where it can best be seen, if the tow is longer than 200 metres.
  - ref: Rule 24(b)
    text: A pushing vessel and the vessel ahead of her, rigidly connected as a composite unit, shall count as one power-driven vessel and show the lights in Rule 23.
  - ref: Rule 24(c)
    text: 'Unless she is part of a composite unit, a power-driven vessel that is pushing ahead or towing alongside shall show:'
  - ref: Rule 24(c)(i)
    text: two masthead lights in a vertical line, in place of the light in Rule 23(a)(i) or Rule 23(a)(ii);
  - ref: Rule 24(c)(ii)
    text: sidelights;
  - ref: Rule 24(c)(iii)
    text: a sternlight.
  - ref: Rule 24(d)
    text: A power-driven vessel covered by Rule 24(a) or Rule 24(c) shall follow Rule 23(a)(ii) as well.
  - ref: Rule 24(e)
    text: 'Unless Rule 24(g) covers it, a vessel or object under tow shall show:'
  - ref: Rule 24(e)(i)
    text: sidelights;
  - ref: Rule 24(e)(ii)
    text: a sternlight;
  - ref: Rule 24(e)(iii)
    text: a diamond shape, where it can best be seen, if the tow is longer than 200 metres.
  - ref: Rule 24(f)
    text: 'A group of vessels towed alongside or pushed, however many, shall be lit as one vessel. Subject to that:'
  - ref: Rule 24(f)(i)
    text: a vessel pushed ahead shall show sidelights at her forward end, unless she is part of a composite unit;
  - ref: Rule 24(f)(ii)
    text: a vessel towed alongside shall show a sternlight, and sidelights at her forward end.
  - ref: Rule 24(g)
    text: 'A towed vessel or object that is inconspicuous and partly submerged, or a combination of them, shall show:'
  - ref: Rule 24(g)(i)
    text: if under 25 metres in breadth, an all-round white light at or near each end, forward and aft. A dracone need not show the forward one;
  - ref: Rule 24(g)(ii)
    text: if 25 metres or more in breadth, two more all-round white lights, at or near its widest points;
  - ref: Rule 24(g)(iii)
    text: if over 100 metres long, more all-round white lights between those in Rule 24(g)(i) and Rule 24(g)(ii), so that no gap between lights shall be more than 100 metres;
  - ref: Rule 24(g)(iv)
    text: a diamond shape at or near the very after end of the last vessel or object in the tow. If the tow is longer than 200 metres, a second diamond goes where it can best be seen, as far forward as practicable.
  - ref: Rule 24(h)
    text: If any sufficient cause makes it impracticable for the tow to show the lights or shapes in Rule 24(e) or Rule 24(g), all possible measures shall be taken to light it, or at least to show that it is there.
  - ref: Rule 24(i)
    text: This covers a vessel that does not normally tow, when she is towing another that is in distress or otherwise needs assistance. If any sufficient cause makes the lights in Rule 24(a) or Rule 24(c) impracticable, she shall not be required to show them. All possible measures shall be taken, as Rule 36 allows, to show how the two vessels are connected, in particular by illuminating the towline.
