ref: Rule 8
part: B
section: I
title: Action to avoid collision
summary: Act positively and in ample time, pass at a safe distance, and know what "not impede" asks.
keywords: [avoiding action, collision avoidance, bold alteration, ample time, readily apparent, small alterations, safe distance, not impede, slow down, take all way off, how much to alter, evasive action, dodge, large alteration, small course changes, near miss, close quarters]
paragraphs:
  - ref: Rule 8(a)
    text: Action to avoid collision shall follow the Rules of this Part. If the circumstances of the case admit, it shall be positive, made in ample time, and made with due regard to good seamanship.
  - ref: Rule 8(b)
    text: If the circumstances of the case admit, a change of course, speed or both to avoid collision shall be large enough to be readily apparent to a vessel watching by eye or by radar. You should avoid a succession of small alterations, whether of course or of speed.
  - ref: Rule 8(c)
    text: Given enough sea-room, altering course alone may be the most effective way to avoid a close-quarters situation. It has to be made in good time, be substantial, and not lead to another close-quarters situation.
  - ref: Rule 8(d)
    text: Your action to avoid collision shall result in passing at a safe distance. You shall check carefully that it is working until the other vessel is finally past and clear.
  - ref: Rule 8(e)
    text: Where it is necessary for avoiding collision, or for gaining more time to assess the situation, a vessel shall slacken her speed, or else stop or reverse her propulsion to take all way off.
  - ref: Rule 8(f)(i)
    text: Some Rules require a vessel not to impede the passage, or safe passage, of another. When the circumstances require it, she shall take early action so that the other has sufficient sea-room to pass safely.
  - ref: Rule 8(f)(ii)
    text: Her duty not to impede continues even if the two approach so as to involve risk of collision. When she acts, she shall have full regard to any action that the Rules of this Part may require.
  - ref: Rule 8(f)(iii)
    text: Once the two approach so as to involve risk of collision, the vessel that is not to be impeded is still fully bound by the Rules of this Part.
