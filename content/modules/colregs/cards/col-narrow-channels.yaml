- id: col-channel-side
  figure: diagram:col-channel-position-question
  front: Which yacht is correctly placed in this narrow channel?
  back: D
  detail: Keep as near to the outer limit on your starboard side as is safe and practicable.
  citation: Rule 9(a)
- id: col-channel-undefined
  front: How wide can a "narrow channel" be under the Rules?
  back: No width is given
  detail: It depends on the waterway and how it is used.
  citation: Rule 9
- id: col-channel-small-sail
  front: Whom must a sailing vessel, or one under 20 m, not impede in a narrow channel?
  back: A vessel that can safely navigate only within it
  detail: This covers sailing vessels of any length.
  citation: Rule 9(b)
- id: col-channel-fishing
  figure: lights:fishing-making-way/port/day
  front: Whom must this vessel not impede in a narrow channel?
  back: Any other vessel navigating within it
  detail: She is engaged in fishing. The other vessel need not be confined to the channel.
  citation: Rule 9(c)
- id: col-channel-crossing
  front: When must you not cross a narrow channel?
  back: When it would impede a vessel that can safely navigate only within it
  detail: This applies whatever your size.
  citation: Rule 9(d)
- id: col-channel-doubt
  front: What may a ship confined to a channel sound if she doubts a crossing vessel's intention?
  back: At least five short and rapid blasts
  detail: If risk of collision develops, she must still slow or stop as necessary.
  citation: Rule 9(d); Rule 34(d)
- id: col-channel-signal-when
  front: When are the narrow channel overtaking signals required?
  back: When you can pass only if she acts to let you
  detail: The vessels must be in sight of one another.
  citation: Rule 9(e)(i); Rule 34(c)
- id: col-overtake-starboard-signal
  front: What do you sound to overtake on her starboard side in a narrow channel?
  back: Two prolonged blasts and one short
  citation: Rule 34(c)(i)
- id: col-overtake-port-signal
  figure: diagram:col-signal-question-a
  front: A vessel astern in a narrow channel sounds this. What does it mean?
  back: I intend to overtake you on your port side
  detail: Two prolonged blasts and two short.
  citation: Rule 34(c)(i)
- id: col-overtake-agree
  front: How does a vessel agree to be overtaken in a narrow channel?
  back: Prolonged, short, prolonged, short
  detail: She then takes steps to let you pass. If she sounds five short blasts, or nothing, stay astern.
  citation: Rule 34(c)(ii)
- id: col-channel-overtaker-duty
  front: She has agreed to be overtaken. Who must keep clear?
  back: You, the overtaking vessel
  detail: Rule 13 still applies in full.
  citation: Rule 9(e)(ii)
- id: col-bend-signal
  front: What do you sound when nearing a blind bend?
  back: One prolonged blast
  detail: An approaching vessel that hears it answers with the same.
  citation: Rule 34(e)
- id: col-bend-caution
  front: How must you navigate near a bend that may hide other vessels?
  back: With particular alertness and caution
  detail: Slow down and do not cut the corner.
  citation: Rule 9(f)
- id: col-channel-anchoring
  front: What does Rule 9 say about anchoring in a narrow channel?
  back: Avoid it, if the circumstances admit
  detail: An emergency may leave no choice.
  citation: Rule 9(g)
