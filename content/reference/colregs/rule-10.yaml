ref: Rule 10
part: B
section: I
title: Traffic separation schemes
summary: How to use, join, leave and cross a scheme, and who may use the inshore traffic zone.
keywords: [tss, crossing a tss, shipping lane, traffic lane, separation zone, inshore traffic zone, itz, right angles, 90 degrees, joining a lane, dover strait]
paragraphs:
  - ref: Rule 10(a)
    text: This Rule covers the traffic separation schemes that the Organization (the IMO) has adopted. Every vessel keeps her obligations under all the other Rules.
  - ref: Rule 10(b)
    text: 'When using a scheme, a vessel shall:'
  - ref: Rule 10(b)(i)
    text: follow the appropriate traffic lane, in that lane's general direction of traffic flow;
  - ref: Rule 10(b)(ii)
    text: keep clear of any separation line or separation zone, so far as practicable;
  - ref: Rule 10(b)(iii)
    text: normally join or leave a lane at its termination. If she joins or leaves from either side, she shall make the angle to the general direction of traffic flow as small as practicable.
  - ref: Rule 10(c)
    text: So far as practicable, a vessel shall avoid crossing traffic lanes. If she has to cross, her heading shall be at right angles to the general direction of traffic flow, as nearly as practicable.
  - ref: Rule 10(d)(i)
    text: If a vessel can safely use the appropriate lane of the adjacent scheme, she shall not use the inshore traffic zone. But vessels under 20 metres long, sailing vessels and vessels engaged in fishing may use the zone.
  - ref: Rule 10(d)(ii)
    text: Despite Rule 10(d)(i), any vessel may use an inshore traffic zone to avoid immediate danger. She may also use it on her way to or from a place inside the zone, such as a port, an offshore installation or structure, or a pilot station.
  - ref: Rule 10(e)
    text: 'Unless she is crossing, or joining or leaving a lane, a vessel shall not normally enter a separation zone or cross a separation line. The exceptions are:'
  - ref: Rule 10(e)(i)
    text: to avoid immediate danger in an emergency;
  - ref: Rule 10(e)(ii)
    text: to fish inside a separation zone.
  - ref: Rule 10(f)
    text: Near the terminations of a scheme, a vessel shall navigate with particular caution.
  - ref: Rule 10(g)
    text: So far as practicable, a vessel shall avoid anchoring in a scheme or near its terminations.
  - ref: Rule 10(h)
    text: If she is not using a scheme, a vessel shall keep away from it by as wide a margin as practicable.
  - ref: Rule 10(i)
    text: When any vessel is following a traffic lane, a vessel engaged in fishing shall not impede her passage.
  - ref: Rule 10(j)
    text: Vessels under 20 metres long, and sailing vessels, shall not impede the safe passage of a power-driven vessel that is following a lane.
  - ref: Rule 10(k)
    text: A vessel restricted in her ability to manoeuvre, working to maintain the safety of navigation in a scheme, is exempt from this Rule as far as the work makes necessary.
  - ref: Rule 10(l)
    text: A vessel restricted in her ability to manoeuvre, working to lay, service or pick up a submarine cable in a scheme, is exempt from this Rule as far as the work makes necessary.
