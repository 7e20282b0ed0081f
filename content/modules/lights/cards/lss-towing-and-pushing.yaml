- id: lss-tug-short
  figure: lights:towing-under-50m-tow-200m-or-less/starboard/night
  front: What may this vessel be doing?
  back: Towing astern with a tow of 200 m or less, pushing, or towing alongside
  detail: She is under 50 m, and you see her starboard side. Both whites are 225° masthead lights.
  citation: Rule 24(a); Rule 24(c)
- id: lss-tug-long
  figure: lights:towing-under-50m-tow-over-200m/port/night
  front: Give the length of this vessel and of her tow.
  back: Vessel under 50 m, tow over 200 m
  detail: Three masthead lights in line, with no separate one.
  citation: Rule 24(a)(i)
- id: lss-tug-large
  figure: lights:towing-50m-or-more-tow-200m-or-less/starboard/night
  front: What does the separate white light tell you about this tug?
  back: She is probably 50 m or more
  detail: The stack of two means a tow of 200 m or less, or that she is pushing or towing alongside.
  citation: Rule 24(d)
- id: lss-tug-astern
  figure: lights:towing-under-50m-tow-over-200m/astern/night
  front: Name these two lights and give their arc.
  back: Towing light over sternlight, both 135°
  detail: They do not show the length of the tug or the tow.
  citation: Rule 21(d); Rule 24(a)(iv)
- id: lss-tug-three-ahead
  figure: lights:towing-under-50m-tow-over-200m/ahead/night
  front: What two vessels could this be?
  back: A tug under 50 m with a long tow, or a larger tug with a short one
  detail: From ahead, the separate masthead light falls in line with the stack.
  citation: Rule 24(a); Rule 24(d)
- id: lss-tow-diamond
  figure: lights:towing-under-50m-tow-over-200m/starboard/day
  front: What does this shape tell you?
  back: Her tow is longer than 200 m
  detail: The tow carries a diamond too.
  citation: Rule 24(a)(v)
- id: lss-tow-length
  front: Between which points is the length of a tow measured?
  back: From the stern of the towing vessel to the after end of the tow
  citation: Rule 24(a)(i)
- id: lss-towed-lights
  figure: lights:towed-200m-or-less/port/night
  front: This light is following a tug at a fixed distance. What is it?
  back: The port sidelight of her tow
  detail: A towed vessel shows sidelights and a sternlight, with no masthead light.
  citation: Rule 24(e)
- id: lss-pusher-astern
  figure: lights:pushing-under-50m/astern/night
  front: This tug is pushing a barge. Which towing signal is absent from astern?
  back: The yellow towing light
  detail: It is shown only when towing astern.
  citation: Rule 24(c)
- id: lss-pushed-lights
  figure: lights:pushed-ahead/ahead/night
  front: This barge is being pushed ahead. Does she carry any other light?
  back: No, only sidelights at her forward end
  detail: Towed alongside, she would add a sternlight.
  citation: Rule 24(f)
- id: lss-composite-unit
  figure: lights:composite-unit/starboard/night
  front: Why does this pusher and barge show no towing lights?
  back: They are rigidly connected as a composite unit
  detail: They count as one power-driven vessel, for lights and for fog signals.
  citation: Rule 24(b)
- id: lss-submerged-tow
  figure: lights:inconspicuous-tow-narrow/starboard/night
  front: These low, all-round lights are following a tug. What do they mark?
  back: The ends of an inconspicuous, partly submerged tow
  detail: From 25 m wide, two more mark its sides. No gap may exceed 100 m.
  citation: Rule 24(g)
- id: lss-submerged-diamond
  figure: lights:inconspicuous-tow-narrow/port/day
  front: When does a partly submerged tow carry this shape at its after end?
  back: Always, by day
  detail: A second goes forward if the tow exceeds 200 m.
  citation: Rule 24(g)(iv)
- id: lss-restricted-tow
  figure: lights:restricted-tow-over-200m/starboard/night
  front: What do the coloured all-round lights add to this tug's status?
  back: She is restricted in her ability to manoeuvre
  detail: Her tow severely limits her ability to deviate, so you keep clear.
  citation: Rule 27(c)
- id: lss-casualty-tow
  front: You have no towing lights and take a casualty in tow at night. What must you do?
  back: Show the connection by all possible means, especially by lighting the towline
  detail: This concession does not cover routine towing of a tender.
  citation: Rule 24(i)
