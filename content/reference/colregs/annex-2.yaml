ref: Annex II
part: Annexes
title: Additional signals for fishing vessels fishing in close proximity
summary: Extra lights for shooting, hauling, a fouled net, pair trawling and purse seining.
keywords: [shooting nets, hauling nets, net fast, pair trawling, purse seiner, fishing fleet, extra fishing signals]
paragraphs:
  - ref: Annex II 1
    heading: General
    text: When shown under Rule 26(d), these lights shall go where they can best be seen. The gap between them shall be at least 0.9 metre, and they sit lower than the lights of Rule 26(b)(i) and Rule 26(c)(i). They shall show all round the horizon for at least 1 mile, but not as far as the fishing lights that the Rules prescribe.
  - ref: Annex II 2(a)
    heading: Signals for trawlers
    text: 'A vessel 20 metres long or more that is trawling, with demersal or pelagic gear, shall show in a vertical line:'
  - ref: Annex II 2(a)(i)
    text: white over white, while shooting her nets;
  - ref: Annex II 2(a)(ii)
    text: white over red, while hauling her nets;
  - ref: Annex II 2(a)(iii)
    text: red over red, when her net has come fast on an obstruction.
  - ref: Annex II 2(b)
    text: 'In pair trawling, each vessel 20 metres long or more shall show:'
  - ref: Annex II 2(b)(i)
    text: at night, a searchlight pointing forward and towards the other vessel of the pair;
  - ref: Annex II 2(b)(ii)
    text: the lights in Annex II 2(a), while shooting or hauling nets or when they have come fast on an obstruction.
  - ref: Annex II 2(c)
    text: A vessel under 20 metres long that is trawling, with demersal or pelagic gear, or is pair trawling, may show whichever lights of Annex II 2(a) or Annex II 2(b) apply.
  - ref: Annex II 3
    heading: Signals for purse seiners
    text: A vessel fishing with purse seine gear may show two yellow lights, one above the other. They shall flash alternately every second, with equal periods of light and darkness. She may show them only while her gear hampers her.
