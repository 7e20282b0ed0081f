ref: Rule 7
part: B
section: I
title: Risk of collision
summary: How to tell whether risk of collision exists. If in doubt, it does.
keywords: [roc, steady bearing, constant bearing decreasing range, cbdr, compass bearing not changing, scanty information, radar plotting, arpa, cpa, collision course, bearing stays the same, getting closer, closest point of approach, going to collide, ais, ebl, vrm, hand bearing compass]
paragraphs:
  - ref: Rule 7(a)
    text: To determine whether risk of collision exists, every vessel shall use all available means that suit the prevailing circumstances and conditions. If there is any doubt, the risk shall be deemed to exist.
  - ref: Rule 7(b)
    text: A vessel with radar that is fitted and operational shall make proper use of it. That includes long-range scanning, for early warning of risk of collision, and radar plotting or an equivalent systematic observation of what it detects.
  - ref: Rule 7(c)
    text: You shall not base assumptions on scanty information, and least of all on scanty radar information.
  - ref: Rule 7(d)
    text: 'What you take into account in deciding whether risk of collision exists shall include these points:'
  - ref: Rule 7(d)(i)
    text: if an approaching vessel's compass bearing does not appreciably change, the risk shall be deemed to exist;
  - ref: Rule 7(d)(ii)
    text: even with an appreciable change of bearing there may sometimes be risk, particularly when you approach a very large vessel, a tow, or a vessel at close range.
