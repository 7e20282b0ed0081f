ref: Rule 28
part: C
title: Vessels constrained by their draught
summary: Three all-round red lights, or a cylinder.
keywords: [cbd, deep draught, three reds, cylinder]
paragraphs:
  - ref: Rule 28
    text: A vessel constrained by her draught may add three all-round red lights in a vertical line, or a cylinder, to the power-driven vessel's lights in Rule 23. They go where they can best be seen.
