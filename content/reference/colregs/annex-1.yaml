ref: Annex I
part: Annexes
title: Positioning and technical details of lights and shapes
summary: Heights, spacing, colours, intensity and sectors of lights, and the sizes of shapes.
keywords: [height of masthead light, spacing of lights, size of day shapes, ball diameter, light positions, technical details, how high, how large, distance between lights]
paragraphs:
  - ref: Annex I 1
    heading: Definition
    text: '"Height above the hull" is height above the uppermost continuous deck. It shall be measured from the point directly below the light.'
  - ref: Annex I 2(a)
    heading: Vertical positioning and spacing of lights
    text: 'A power-driven vessel 20 metres long or more shall carry her masthead lights like this:'
  - ref: Annex I 2(a)(i)
    text: the forward masthead light, or the only one, at least 6 metres above the hull. If her breadth is more than 6 metres, the height is at least equal to her breadth, but it need not be more than 12 metres;
  - ref: Annex I 2(a)(ii)
    text: if she carries two, the after one shall be at least 4.5 metres higher, measured vertically.
  - ref: Annex I 2(b)
    text: A power-driven vessel's masthead lights shall be far enough apart vertically that, in every normal trim, the after light is seen above and separate from the forward one by an observer at sea level 1000 metres from the stem.
  - ref: Annex I 2(c)
    text: A power-driven vessel of 12 metres or more, but under 20 metres, shall carry her masthead light at least 2.5 metres above the gunwale.
  - ref: Annex I 2(d)
    text: A power-driven vessel under 12 metres long may have her uppermost light lower than 2.5 metres above the gunwale. But if she carries a masthead light with sidelights and a sternlight, or the all-round light of Rule 23(d)(i) with sidelights, that light shall be at least 1 metre above the sidelights.
  - ref: Annex I 2(e)
    text: When a power-driven vessel tows or pushes, one of her two or three masthead lights shall be in the position of either the forward or the after masthead light. If they are on the aftermast, the lowest of them shall be at least 4.5 metres higher, vertically, than the forward masthead light.
  - ref: Annex I 2(f)(i)
    text: Except as Annex I 2(f)(ii) allows, the masthead light or lights of Rule 23(a) shall be above and clear of every other light and obstruction.
  - ref: Annex I 2(f)(ii)
    text: If it is impracticable to put the all-round lights of Rule 27(b)(i) or Rule 28 below the masthead lights, they may go above the after masthead light or lights. They may instead go at a height between the forward and after masthead lights, and then Annex I 3(c) shall be met.
  - ref: Annex I 2(g)
    text: A power-driven vessel's sidelights shall be no higher above the hull than three quarters of the forward masthead light's height. Nor shall they be so low that deck lights interfere with them.
  - ref: Annex I 2(h)
    text: On a power-driven vessel under 20 metres long, sidelights in a combined lantern shall be at least 1 metre below the masthead light.
  - ref: Annex I 2(i)
    text: 'Two or three lights that the Rules put in a vertical line shall have this spacing:'
  - ref: Annex I 2(i)(i)
    text: on a vessel 20 metres long or more, they shall be at least 2 metres apart. Except where a towing light is required, the lowest shall be at least 4 metres above the hull;
  - ref: Annex I 2(i)(ii)
    text: on a vessel under 20 metres long, they shall be at least 1 metre apart. Except where a towing light is required, the lowest shall be at least 2 metres above the gunwale;
  - ref: Annex I 2(i)(iii)
    text: three lights shall have equal gaps between them.
  - ref: Annex I 2(j)
    text: On a vessel engaged in fishing, the lower of her two all-round lights shall be above the sidelights by at least twice the gap between those two lights.
  - ref: Annex I 2(k)
    text: With two anchor lights, the forward one of Rule 30(a)(i) shall be at least 4.5 metres above the after one. On a vessel 50 metres long or more, it shall also be at least 6 metres above the hull.
  - ref: Annex I 3(a)
    heading: Horizontal positioning and spacing of lights
    text: Where a power-driven vessel must have two masthead lights, they shall be at least half her length apart horizontally, but need not be more than 100 metres apart. The forward one shall be no more than a quarter of her length from the stem.
  - ref: Annex I 3(b)
    text: A power-driven vessel 20 metres long or more shall not have her sidelights ahead of the forward masthead lights. They shall be at or near her sides.
  - ref: Annex I 3(c)
    text: If the all-round lights of Rule 27(b)(i) or Rule 28 are at a height between the forward and after masthead lights, they shall be at least 2 metres athwartships from the fore and aft centreline, measured horizontally.
  - ref: Annex I 3(d)
    text: Where a power-driven vessel needs only one masthead light, it shall be forward of amidships. A vessel under 20 metres long need not meet that, but shall show it as far forward as practicable.
  - ref: Annex I 4(a)
    heading: Direction lights for fishing, dredging and underwater operations
    text: The light of Rule 26(c)(ii), which points to a fishing vessel's outlying gear, shall be between 2 metres and 6 metres horizontally from her all-round red and white lights. It shall be no higher than the all-round white light of Rule 26(c)(i), and no lower than the sidelights.
  - ref: Annex I 4(b)
    text: In dredging or underwater operations, the lights and shapes of Rule 27(d)(i) and Rule 27(d)(ii) mark the obstructed side, the safe side or both. Horizontally they shall be as far as practical, and never less than 2 metres, from those of Rule 27(b)(i) and Rule 27(b)(ii). The upper one shall never be higher than the lowest of those three lights or shapes.
  - ref: Annex I 5
    heading: Screens for sidelights
    text: A vessel 20 metres long or more shall have matt black inboard screens on her sidelights, meeting section 9 of this Annex. A vessel under 20 metres shall have them if she needs them to meet section 9. A combined lantern needs no external screens if it has a single vertical filament and only a very narrow division between green and red.
  - ref: Annex I 6(a)
    heading: Shapes
    text: 'Every shape shall be black, with these sizes:'
  - ref: Annex I 6(a)(i)
    text: a ball shall be at least 0.6 metre in diameter;
  - ref: Annex I 6(a)(ii)
    text: a cone shall be at least 0.6 metre across its base, and as high as it is wide;
  - ref: Annex I 6(a)(iii)
    text: a cylinder shall be at least 0.6 metre in diameter, and twice as high as it is wide;
  - ref: Annex I 6(a)(iv)
    text: a diamond shall be two such cones sharing one base.
  - ref: Annex I 6(b)
    text: Shapes shall be at least 1.5 metres apart vertically.
  - ref: Annex I 6(c)
    text: A vessel under 20 metres long may use smaller shapes in proportion to her size, and may reduce the gaps to match.
  - ref: Annex I 7
    heading: Colour specification of lights
    text: |-
      Every navigation light shall have a chromaticity within the standards below. They lie inside the area that the International Commission on Illumination (CIE) sets for each colour on its diagram.
      Each area is given by the (x, y) co-ordinates of its corners:
  - ref: Annex I 7(i)
    text: 'White: (0.525, 0.382), (0.525, 0.440), (0.452, 0.440), (0.310, 0.348), (0.310, 0.283), (0.443, 0.382)'
  - ref: Annex I 7(ii)
    text: 'Green: (0.028, 0.385), (0.009, 0.723), (0.300, 0.511), (0.203, 0.356)'
  - ref: Annex I 7(iii)
    text: 'Red: (0.680, 0.320), (0.660, 0.320), (0.735, 0.265), (0.721, 0.259)'
  - ref: Annex I 7(iv)
    text: 'Yellow: (0.612, 0.382), (0.618, 0.382), (0.575, 0.425), (0.575, 0.406)'
  - ref: Annex I 8(a)
    heading: Intensity of lights
    text: |-
      This formula shall give a light's minimum luminous intensity:
      I = 3.43 × 10^6 × T × D² × K^(-D)
      • I: luminous intensity in service, in candelas
      • T: the threshold factor, 2 × 10^-7 lux
      • D: the light's luminous range, in nautical miles
      • K: atmospheric transmissivity
      K shall be 0.8 for the prescribed lights, which matches a meteorological visibility of about 13 nautical miles.
  - ref: Annex I 8(b)
    text: |-
      With K = 0.8, the formula gives these intensities for each range in nautical miles:
      • 1 mile: 0.9 candelas
      • 2 miles: 4.3 candelas
      • 3 miles: 12 candelas
      • 4 miles: 27 candelas
      • 5 miles: 52 candelas
      • 6 miles: 94 candelas
      To avoid undue glare, a navigation light's maximum intensity should be limited. A variable intensity control shall not be the way of doing so.
  - ref: Annex I 9(a)(i)
    heading: Horizontal sectors
    text: As fitted, sidelights shall show their minimum required intensity in the forward direction. It shall fall to practical cut-off between 1 degree and 3 degrees beyond the prescribed sector.
  - ref: Annex I 9(a)(ii)
    text: Sternlights, masthead lights, and sidelights at 22.5 degrees abaft the beam, shall keep their minimum required intensity until 5 degrees inside the sector limits of Rule 21. From there to the limit it may fall by 50 per cent. It shall then fall steadily, reaching practical cut-off no more than 5 degrees beyond the sector.
  - ref: Annex I 9(b)(i)
    text: 'Masts, topmasts or structures shall not hide an all-round light over a sector of more than 6 degrees. The anchor lights of Rule 30 are the exception: they need not be impracticably high above the hull.'
  - ref: Annex I 9(b)(ii)
    text: If one all-round light cannot practicably meet Annex I 9(b)(i), two shall be used. They are placed or screened so that, as far as practicable, they look like one light from one mile away.
  - ref: Annex I 10(a)
    heading: Vertical sectors
    text: 'Except on sailing vessels underway, electric lights as fitted shall keep:'
  - ref: Annex I 10(a)(i)
    text: their full required minimum intensity, or more, at every angle within 5 degrees above and below the horizontal;
  - ref: Annex I 10(a)(ii)
    text: 60 per cent of it, or more, within 7.5 degrees above and below the horizontal.
  - ref: Annex I 10(b)
    text: 'On sailing vessels underway, electric lights as fitted shall keep:'
  - ref: Annex I 10(b)(i)
    text: their full required minimum intensity, or more, at every angle within 5 degrees above and below the horizontal;
  - ref: Annex I 10(b)(ii)
    text: 50 per cent of it, or more, within 25 degrees above and below the horizontal.
  - ref: Annex I 10(c)
    text: Lights that are not electric shall come as close to these specifications as possible.
  - ref: Annex I 11
    heading: Intensity of non-electric lights
    text: So far as practicable, a non-electric light shall reach the minimum intensities listed in Annex I 8(b).
  - ref: Annex I 12
    heading: Manoeuvring light
    text: Despite Annex I 2(f), the manoeuvring light of Rule 34(b) shall share a fore and aft vertical plane with the masthead light or lights. Where practicable it shall be at least 2 metres above the forward masthead light, but it shall be at least 2 metres above or below the after one. With only one masthead light, a manoeuvring light, if fitted, shall go where it can best be seen, at least 2 metres above or below that light.
  - ref: Annex I 13(a)
    heading: High-speed craft
    text: A high-speed craft may carry her masthead light lower, for her breadth, than Annex I 2(a)(i) requires. Seen end on, the sidelights and masthead light then have to form an isosceles triangle with base angles of at least 27°.
  - ref: Annex I 13(b)
    text: |-
      A high-speed craft 50 metres long or more may vary the 4.5 metres that Annex I 2(a)(ii) requires between the heights of her foremast and mainmast lights. The separation shall be at least:
      y = (a + 17Ψ) × C / 1000 + 2
      • y: how far the mainmast light is above the foremast light, in metres
      • a: how far the foremast light is above the water in service, in metres
      • Ψ: the trim in service, in degrees
      • C: the horizontal gap between the masthead lights, in metres
      See the 1994 and 2000 International Codes of Safety for High-Speed Craft.
  - ref: Annex I 14
    heading: Approval
    text: The appropriate authority of the vessel's flag State shall be satisfied with how her lights and shapes are constructed, and with how the lights are installed.
