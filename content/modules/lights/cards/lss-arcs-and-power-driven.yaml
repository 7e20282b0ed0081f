- id: lss-power-small-side
  figure: lights:power-under-50m/starboard/night
  front: Give this vessel's type, length and aspect.
  back: Power-driven, under 50 m, starboard side
  detail: She is underway, but may be moving or stopped.
  citation: Rule 23(a)
- id: lss-power-large-side
  figure: lights:power-50m-or-more/port/night
  front: Which way is this vessel heading across your view?
  back: From right to left
  detail: The lower masthead light is forward, and red is her port side.
  citation: Rule 23(a)
- id: lss-power-large-ahead
  figure: lights:power-50m-or-more/ahead/night
  front: Give this vessel's type, likely length and aspect.
  back: Power-driven, probably 50 m or more, end-on
  detail: A tug under 50 m with a short tow looks the same from ahead.
  citation: Rule 23(a)
- id: lss-power-astern
  figure: lights:power-50m-or-more/astern/night
  front: This is a large motor yacht underway. Why can you see only one light?
  back: You are in the 135° arc of her sternlight
  detail: Masthead lights and sidelights stop 22.5° abaft the beam.
  citation: Rule 21
- id: lss-power-stopped
  figure: lights:power-under-50m-stopped/ahead/night
  front: This motor yacht has stopped to drift. Should she change these lights?
  back: No
  detail: She is still a power-driven vessel underway.
  citation: Rule 23(a)
- id: lss-under-twelve
  figure: lights:power-under-12m/port/night
  front: The white light on this tender is all-round. Below what length is that allowed?
  back: 12 m
  detail: It replaces her masthead light and sternlight.
  citation: Rule 23(d)(i)
- id: lss-under-seven
  figure: lights:power-under-7m-slow/ahead/night
  front: Which power-driven vessels may show only this light when underway?
  back: Under 7 m, with a maximum speed of 7 knots or less
  detail: They add sidelights if practicable.
  citation: Rule 23(d)(ii)
- id: lss-air-cushion
  figure: lights:air-cushion/starboard/night
  front: The yellow light is flashing rapidly. What is she?
  back: An air-cushion vessel in non-displacement mode
  detail: It flashes at least 120 times a minute. She may be moving partly sideways.
  citation: Rule 23(b)
- id: lss-wig-craft
  figure: lights:wig-craft/starboard/night
  front: The red light is very bright and flashing. What is she?
  back: A WIG craft taking off, landing or flying near the surface
  citation: Rule 23(c)
- id: lss-mastheads-closing
  figure: diagram:lss-closing-question
  front: A ship's masthead lights change like this. What is she doing?
  back: Turning towards you
  detail: The gap closes as she comes end-on.
  citation: Rule 23(a)(ii)
- id: lss-sidelight-arc
  figure: lights:power-50m-or-more/starboard/night
  front: Over what arc does this green light show?
  back: 112.5°
  detail: From right ahead to 22.5° abaft her starboard beam. A masthead light covers both sides, 225° in all.
  citation: Rule 21(b)
- id: lss-ranges-large
  front: What are the minimum light ranges for a vessel of 50 m or more?
  back: Masthead 6 miles, all others 3
  citation: Rule 22(a)
- id: lss-ranges-medium
  front: What are the minimum light ranges for a 40 m yacht?
  back: Masthead 5 miles, all others 2
  detail: The masthead light needs 3 miles from 12 m to under 20 m, and 2 miles under 12 m.
  citation: Rule 22(b)
- id: lss-masthead-spacing
  front: How much higher than the forward masthead light must the after one be?
  back: At least 4.5 m
  detail: This applies to vessels of 20 m or more.
  citation: Annex I 2(a)(ii)
- id: lss-shape-size
  figure: lights:anchored-under-50m/starboard/day
  front: How large must this shape be on a yacht of 20 m or more?
  back: At least 0.6 m across
  detail: Shapes are black, and at least 1.5 m apart when hoisted together. Lights in line are at least 2 m apart.
  citation: Annex I 6
- id: lss-daytime-lights
  front: When are navigation lights compulsory between sunrise and sunset?
  back: In restricted visibility
  detail: They are always required from sunset to sunrise, and you may show them whenever you think it necessary.
  citation: Rule 20(c)
- id: lss-other-lights
  front: What three things must decorative lights never do underway?
  back: Be mistaken for navigation lights, impair them, or hinder the look-out
  citation: Rule 20(b)
