ref: Rule 21
part: C
title: Definitions of lights
summary: The colour, position and arc of each navigation light.
keywords: [arcs of visibility, light arcs, light sectors, light angles, '225', '112.5', '135', navigation lights, nav lights, lights]
paragraphs:
  - ref: Rule 21(a)
    heading: Masthead light
    text: 'A "masthead light" is white and sits over the fore and aft centreline. It shows an unbroken light over 225 degrees of the horizon: from right ahead to 22.5 degrees abaft the beam on each side.'
    keywords: [steaming light, arc]
  - ref: Rule 21(b)
    heading: Sidelights
    text: '"Sidelights" are green to starboard and red to port. Each shows an unbroken light over 112.5 degrees of the horizon: from right ahead to 22.5 degrees abaft the beam on its own side. A vessel under 20 metres long may combine them in one lantern on the fore and aft centreline.'
    keywords: [port light, starboard light, bicolour, arc]
  - ref: Rule 21(c)
    heading: Sternlight
    text: 'A "sternlight" is white and sits as near the stern as practicable. It shows an unbroken light over 135 degrees of the horizon: 67.5 degrees from right aft on each side.'
    keywords: [arc]
  - ref: Rule 21(d)
    heading: Towing light
    text: A "towing light" is yellow, and otherwise has the characteristics of the sternlight in Rule 21(c).
    keywords: [arc]
  - ref: Rule 21(e)
    heading: All-round light
    text: An "all-round light" is unbroken over all 360 degrees of the horizon.
    keywords: [arc]
  - ref: Rule 21(f)
    heading: Flashing light
    text: A "flashing light" flashes at regular intervals, 120 times a minute or more.
