ref: Rule 18
part: B
section: II
title: Responsibilities between vessels
summary: Which kind of vessel keeps out of the way of which.
keywords: [pecking order, precedence, hampered vessel, hierarchy, order of priority, right of way, who gives way, power gives way to sail, steam gives way to sail, power v sail, sail v fishing, new reels catch fish so purchase some, sail vs motor, nuc vs ram, higher priority, ferry, top of the list, ranking]
paragraphs:
  - ref: Rule 18
    text: 'Unless Rule 9, Rule 10 or Rule 13 requires otherwise:'
  - ref: Rule 18(a)
    text: 'When underway, a power-driven vessel shall keep out of the way of:'
  - ref: Rule 18(a)(i)
    text: vessels not under command;
  - ref: Rule 18(a)(ii)
    text: vessels restricted in their ability to manoeuvre;
  - ref: Rule 18(a)(iii)
    text: vessels engaged in fishing;
  - ref: Rule 18(a)(iv)
    text: sailing vessels.
  - ref: Rule 18(b)
    text: 'When underway, a sailing vessel shall keep out of the way of:'
  - ref: Rule 18(b)(i)
    text: vessels not under command;
  - ref: Rule 18(b)(ii)
    text: vessels restricted in their ability to manoeuvre;
  - ref: Rule 18(b)(iii)
    text: vessels engaged in fishing.
  - ref: Rule 18(c)
    text: 'So far as possible, a vessel that is underway and engaged in fishing shall keep out of the way of:'
  - ref: Rule 18(c)(i)
    text: vessels not under command;
  - ref: Rule 18(c)(ii)
    text: vessels restricted in their ability to manoeuvre.
  - ref: Rule 18(d)(i)
    text: If the circumstances of the case admit, you shall avoid impeding the safe passage of a vessel constrained by her draught that shows the signals in Rule 28. This binds every vessel except those not under command or restricted in their ability to manoeuvre.
  - ref: Rule 18(d)(ii)
    text: With full regard to her special condition, a vessel constrained by her draught shall navigate with particular caution.
  - ref: Rule 18(e)
    text: In general, a seaplane on the water shall keep well clear of all vessels and shall avoid impeding their navigation. But where there is risk of collision, she shall follow the Rules of this Part.
  - ref: Rule 18(f)(i)
    text: While taking off, landing or flying near the surface, a WIG craft shall keep well clear of every other vessel and avoid impeding its navigation.
  - ref: Rule 18(f)(ii)
    text: On the surface of the water, a WIG craft shall follow the Rules of this Part as a power-driven vessel.
