ref: Rule 33
part: D
title: Equipment for sound signals
summary: Which vessels carry a whistle, a bell and a gong.
keywords: [whistle bell gong, need a bell, carry a gong, horn requirements, sound equipment, carriage requirements]
paragraphs:
  - ref: Rule 33(a)
    text: A vessel 12 metres long or more shall have a whistle. At 20 metres or more she shall also have a bell. At 100 metres or more she shall also have a gong, whose tone and sound cannot be confused with the bell's. All three shall meet the specifications of Annex III. Other equipment with the same sound characteristics may replace the bell, the gong or both, but it shall always be possible to sound the prescribed signals by hand.
  - ref: Rule 33(b)
    text: A vessel under 12 metres long does not have to carry the appliances in Rule 33(a). If she does not, she shall have some other means of making an efficient sound signal.
