ref: Rule 27
part: C
title: Vessels not under command or restricted in their ability to manoeuvre
summary: Lights and shapes for NUC and RAM vessels, dredgers, dive boats and mine clearance.
keywords: [nuc, ram, red over red, red white red, ball diamond ball, dredger, diving, minesweeper]
paragraphs:
  - ref: Rule 27(a)
    text: 'When not under command, a vessel shall show:'
  - ref: Rule 27(a)(i)
    text: where they can best be seen, two all-round red lights in a vertical line;
  - ref: Rule 27(a)(ii)
    text: where they can best be seen, two balls or similar shapes in a vertical line;
  - ref: Rule 27(a)(iii)
    text: sidelights and a sternlight as well, when she is making way through the water.
  - ref: Rule 27(b)
    text: 'Unless she is clearing mines, a vessel restricted in her ability to manoeuvre shall show:'
  - ref: Rule 27(b)(i)
    text: where they can best be seen, three all-round lights in a vertical line. From the top they shall be red, white, red;
  - ref: Rule 27(b)(ii)
    text: where they can best be seen, three shapes in a vertical line. From the top they shall be ball, diamond, ball;
  - ref: Rule 27(b)(iii)
    text: when making way through the water, her masthead light or lights, sidelights and sternlight as well as the lights in Rule 27(b)(i);
  - ref: Rule 27(b)(iv)
    text: when at anchor, the light, lights or shape in Rule 30 as well as the lights or shapes in Rule 27(b)(i) and Rule 27(b)(ii).
  - ref: Rule 27(c)
    text: A towing operation can severely restrict a power-driven vessel and her tow in their ability to deviate from their course. She shall then add the lights or shapes in Rule 27(b)(i) and Rule 27(b)(ii) to those in Rule 24(a).
  - ref: Rule 27(d)
    text: 'When dredging or underwater operations restrict her ability to manoeuvre, a vessel shall show the lights and shapes in Rule 27(b)(i), Rule 27(b)(ii) and Rule 27(b)(iii). If there is an obstruction, she shall also show:'
  - ref: Rule 27(d)(i)
    text: on the side of the obstruction, two all-round red lights or two balls in a vertical line;
  - ref: Rule 27(d)(ii)
    text: on the side where another vessel may pass, two all-round green lights or two diamonds in a vertical line;
  - ref: Rule 27(d)(iii)
    text: at anchor, this paragraph's lights or shapes in place of those in Rule 30.
  - ref: Rule 27(e)
    text: 'If a vessel engaged in diving operations is too small for all the lights and shapes in Rule 27(d) to be practicable, she shall show:'
  - ref: Rule 27(e)(i)
    text: where they can best be seen, three all-round lights in a vertical line. From the top they shall be red, white, red;
  - ref: Rule 27(e)(ii)
    text: a rigid replica of International Code flag "A", at least 1 metre high. She shall take measures to make it visible all round.
  - ref: Rule 27(f)
    text: A vessel engaged in mine clearance shall show three all-round green lights or three balls. These are added to the power-driven vessel's lights in Rule 23, or to the anchor lights or shape in Rule 30, whichever applies. One shall be near the foremast head, and the other two at the ends of the fore yard. They mean that it is dangerous to come within 1000 metres of her.
  - ref: Rule 27(g)
    text: A vessel under 12 metres long shall not be required to show this Rule's lights and shapes, unless she is engaged in diving operations.
  - ref: Rule 27(h)
    text: None of this Rule's signals means that a vessel is in distress and needs assistance. Those signals are in Annex IV.
