ref: Rule 5
part: B
section: I
title: Look-out
summary: Keep a proper look-out at all times, by sight, hearing and all available means.
keywords: [lookout, proper lookout, sight and hearing, all available means, full appraisal, keeping watch, watchkeeping, eyes and ears, alone on watch, bridge watch, oow, binoculars, leave the bridge, wheelhouse, asleep, distracted]
paragraphs:
  - ref: Rule 5
    text: At all times, every vessel shall maintain a proper look-out. She shall keep it by sight and hearing, and by all available means that suit the prevailing circumstances and conditions. The aim is a full appraisal of the situation and the risk of collision.
