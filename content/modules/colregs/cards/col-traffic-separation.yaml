- id: col-tss-no-priority
  figure: diagram:col-tss-ferry-question
  front: You are following the lane and this ferry is on a steady bearing. Who gives way?
  back: You do
  detail: She is a power-driven vessel on your starboard side. A lane gives no priority.
  citation: Rule 10(a); Rule 15
- id: col-tss-lane-duties
  front: How must you proceed when following a traffic lane?
  back: With the general flow, clear of the separation line or zone
  citation: Rule 10(b)
- id: col-tss-joining
  front: How do you join a traffic lane from the side?
  back: At as small an angle to the flow as practicable
  detail: Normally you join at the termination.
  citation: Rule 10(b)(iii)
- id: col-tss-crossing
  figure: diagram:col-tss-crossing-question
  front: Which yacht is crossing the lane correctly?
  back: B
  detail: Her heading is at right angles to the flow, whatever the stream does to her track.
  citation: Rule 10(c)
- id: col-tss-why-heading
  front: Why cross a lane on a right-angle heading and not a right-angle track?
  back: It is quickest and shows a clear crossing aspect
  citation: Rule 10(c); MGN 364
- id: col-tss-inshore-vessels
  front: Which vessels may always use an inshore traffic zone?
  back: Those under 20 m, sailing vessels and vessels engaged in fishing
  citation: Rule 10(d)(i)
- id: col-tss-inshore-reasons
  front: When may a large motor yacht use an inshore zone although the lane is safe?
  back: Going to or from a place within it, or avoiding immediate danger
  detail: Ports, pilot stations and offshore installations all count.
  citation: Rule 10(d)(ii)
- id: col-tss-separation-zone
  front: Apart from crossing, joining or leaving, why may you enter a separation zone?
  back: To avoid immediate danger in an emergency, or to fish
  citation: Rule 10(e)
- id: col-tss-terminations
  front: What does Rule 10 require near the ends of a scheme?
  back: Particular caution, and avoiding anchoring
  detail: Traffic converges there from several directions.
  citation: Rule 10(f); Rule 10(g)
- id: col-tss-not-using
  front: You are not using a nearby traffic scheme. How far off must you keep?
  back: By as wide a margin as practicable
  citation: Rule 10(h)
- id: col-tss-not-impede
  front: Who must not impede a power-driven vessel following a traffic lane?
  back: Vessels under 20 m, sailing vessels and vessels engaged in fishing
  detail: A fishing vessel must not impede any vessel following a lane.
  citation: Rule 10(i); Rule 10(j)
- id: col-tss-exempt
  figure: lights:ram-50m-or-more-making-way/port/day
  front: For which two jobs is this vessel exempt from Rule 10, as far as necessary?
  back: Maintaining the safety of navigation, and submarine cable work
  detail: She must be restricted in her ability to manoeuvre.
  citation: Rule 10(k); Rule 10(l)
- id: col-tss-yg
  front: What does the signal YG mean?
  back: You appear not to be complying with the traffic separation scheme
  detail: Check your position and heading at once.
  citation: Code of Signals
- id: col-tss-dover
  front: From what size must a yacht report when passing through the Dover Strait?
  back: 300 GT
  detail: The reporting system is called CALDOVREP.
  citation: MGN 364
