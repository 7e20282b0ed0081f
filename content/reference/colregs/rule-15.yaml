ref: Rule 15
part: B
section: II
title: Crossing situation
summary: The power-driven vessel with the other on her starboard side keeps out of the way.
keywords: [crossing vessels, vessel on my starboard bow, give way to the right, if to starboard red appear, pass astern, cross ahead, who gives way, two motor boats, vessel from the right, vessel from the left, vessel on my port bow, converging, go behind, red light on starboard side, green light on port side]
paragraphs:
  - ref: Rule 15
    text: If two power-driven vessels are crossing and there is risk of collision, the one with the other on her own starboard side shall keep out of the way. If the circumstances of the case admit, she shall avoid crossing ahead of the other.
