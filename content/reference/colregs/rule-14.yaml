ref: Rule 14
part: B
section: II
title: Head-on situation
summary: Two power-driven vessels meeting head-on both alter course to starboard.
keywords: [head on, end on, reciprocal courses, bow to bow, port to port, red to red, both turn to starboard, meeting, dead ahead, coming straight at me, oncoming, opposite course, nose to nose, face to face, towards each other, green to green, both sidelights, red and green ahead, masthead lights in line]
paragraphs:
  - ref: Rule 14(a)
    text: If two power-driven vessels meet on reciprocal or nearly reciprocal courses and there is risk of collision, each shall alter course to starboard, so that they pass port side to port side.
  - ref: Rule 14(b)
    text: A head-on situation shall be deemed to exist when you see the other vessel ahead or nearly ahead, with this aspect. By night you could see her masthead lights in line or nearly in line, or both her sidelights, or both of these. By day you see the corresponding aspect.
  - ref: Rule 14(c)
    text: A vessel in any doubt whether the situation is head-on shall assume that it is, and act accordingly.
