ref: Rule 17
part: B
section: II
title: Action by stand-on vessel
summary: Keep your course and speed, and know when you may act and when you must.
keywords: [stand on, standon, privileged vessel, keep course and speed, maintain course and speed, other vessel not giving way, last moment action, in extremis, do not alter to port, may act must act, not moving, not turning, not keeping clear, last second, stages of collision avoidance]
paragraphs:
  - ref: Rule 17(a)(i)
    text: When one of two vessels has to keep out of the way, the other is the stand-on vessel. She shall keep her course and speed.
  - ref: Rule 17(a)(ii)
    text: But the stand-on vessel may act to avoid collision by her manoeuvre alone. She may do so as soon as it becomes apparent to her that the give-way vessel is not taking appropriate action under these Rules.
  - ref: Rule 17(b)
    text: The stand-on vessel can find herself, from any cause, so close that action by the give-way vessel alone cannot avoid collision. She shall then take such action as will best aid to avoid collision.
  - ref: Rule 17(c)
    text: This applies when a power-driven vessel acts under Rule 17(a)(ii) to avoid another power-driven vessel in a crossing situation. If the circumstances of the case admit, she shall not alter course to port for a vessel on her own port side.
  - ref: Rule 17(d)
    text: Nothing in this Rule frees the give-way vessel from her obligation to keep out of the way.
