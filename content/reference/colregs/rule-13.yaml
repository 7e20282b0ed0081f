ref: Rule 13
part: B
section: II
title: Overtaking
summary: Any vessel overtaking keeps out of the way until finally past and clear.
keywords: [overtaking vessel, being overtaken, passing from astern, coming up from behind, 22.5 degrees abaft the beam, two points abaft the beam, past and clear, only her sternlight, sail overtaking power, who gives way, passing a slower vessel, being passed, catching up, take over, faster vessel, following, from the stern]
paragraphs:
  - ref: Rule 13(a)
    text: Any vessel that is overtaking shall keep out of the way of the one she overtakes. This holds whatever else Sections I and II of Part B say.
  - ref: Rule 13(b)
    text: A vessel shall be deemed to be overtaking if she comes up with another from more than 22.5 degrees abaft that vessel's beam. At night, from there, she could see only the other's sternlight and neither sidelight.
  - ref: Rule 13(c)
    text: A vessel in any doubt whether she is overtaking shall assume that she is, and act accordingly.
  - ref: Rule 13(d)
    text: No later change of bearing between the two shall turn the overtaking vessel into a crossing vessel under these Rules. Nor shall it end her duty to keep clear, which lasts until she is finally past and clear.
