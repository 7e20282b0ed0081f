ref: Rule 32
part: D
title: Definitions of sound signals
summary: What a whistle, a short blast and a prolonged blast are.
keywords: [part d, how long is a blast, blast duration, length of blast, seconds]
paragraphs:
  - ref: Rule 32(a)
    heading: Whistle
    text: A "whistle" is any sound signalling appliance that can produce the prescribed blasts and meets the specifications of Annex III.
  - ref: Rule 32(b)
    heading: Short blast
    text: A "short blast" lasts about one second.
    keywords: [how long, duration]
  - ref: Rule 32(c)
    heading: Prolonged blast
    text: A "prolonged blast" lasts from four to six seconds.
    keywords: [how long, duration]
