ref: Rule 22
part: C
title: Visibility of lights
summary: The minimum range of each light, by length of vessel.
keywords: [range of lights, light ranges, how far can lights be seen, masthead light range, sidelight range, sternlight range, miles, distance]
paragraphs:
  - ref: Rule 22
    text: 'The prescribed lights shall have the intensity given in section 8 of Annex I, so that they can be seen at these minimum ranges:'
  - ref: Rule 22(a)
    keywords: [light range over 50m]
    text: |-
      Vessels 50 metres long or more:
      • masthead light: 6 miles
      • sidelight: 3 miles
      • sternlight: 3 miles
      • towing light: 3 miles
      • all-round light (white, red, green or yellow): 3 miles
  - ref: Rule 22(b)
    keywords: [light range under 50m]
    text: |-
      Vessels 12 metres long or more, but under 50 metres:
      • masthead light: 5 miles, or 3 miles if she is under 20 metres
      • sidelight: 2 miles
      • sternlight: 2 miles
      • towing light: 2 miles
      • all-round light (white, red, green or yellow): 2 miles
  - ref: Rule 22(c)
    keywords: [light range under 12m]
    text: |-
      Vessels under 12 metres long:
      • masthead light: 2 miles
      • sidelight: 1 mile
      • sternlight: 2 miles
      • towing light: 2 miles
      • all-round light (white, red, green or yellow): 2 miles
  - ref: Rule 22(d)
    text: |-
      Vessels or objects under tow that are inconspicuous and partly submerged:
      • all-round white light: 3 miles
