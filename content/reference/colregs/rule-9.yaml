ref: Rule 9
part: B
section: I
title: Narrow channels
summary: Keep to starboard, do not impede vessels that need the channel, and signal to overtake or round a bend.
keywords: [fairway, river, keep to starboard, keep right, which side of the channel, crossing a channel, blind bend, overtaking in a narrow channel, anchoring in a channel, canal, strait, entering port, harbour entrance, buoyed channel]
paragraphs:
  - ref: Rule 9(a)
    text: A vessel following a narrow channel or fairway shall keep to the outer limit on her starboard side, as near to it as is safe and practicable.
  - ref: Rule 9(b)
    text: Vessels under 20 metres long, and sailing vessels, shall not impede the passage of one that can navigate safely only inside a narrow channel or fairway.
  - ref: Rule 9(c)
    text: A vessel engaged in fishing shall not impede any other vessel's passage within a narrow channel or fairway.
  - ref: Rule 9(d)
    text: You shall not cross a narrow channel or fairway if that would impede a vessel that can navigate safely only inside it. If that vessel doubts what the crossing vessel intends, she may sound the signal in Rule 34(d).
  - ref: Rule 9(e)(i)
    text: In a narrow channel or fairway, overtaking is sometimes possible only if the vessel ahead acts to allow safe passing. The vessel that means to overtake shall then show her intention with the right signal from Rule 34(c)(i). If the vessel ahead agrees, she shall sound the signal in Rule 34(c)(ii) and take steps to allow safe passing. If she is in doubt, she may sound the signals in Rule 34(d).
  - ref: Rule 9(e)(ii)
    text: The overtaking vessel still has her full obligation under Rule 13.
  - ref: Rule 9(f)
    text: When nearing a bend, or a stretch of narrow channel or fairway where an obstruction may hide other vessels, a vessel shall navigate with particular alertness and caution. She shall also sound the signal in Rule 34(e).
  - ref: Rule 9(g)
    text: If the circumstances of the case admit, every vessel shall avoid anchoring in a narrow channel.
