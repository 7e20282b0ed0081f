- id: lss-pilot-underway
  figure: lights:pilot-underway/ahead/night
  front: Give this vessel's duty, state and aspect.
  back: Pilot vessel on duty, underway, end-on
  detail: She may be moving or stopped.
  citation: Rule 29(a)
- id: lss-pilot-astern
  figure: lights:pilot-underway/astern/night
  front: What is the lowest light on this pilot vessel, which is underway?
  back: Her sternlight
  detail: White over red is all-round, so it shows from astern too.
  citation: Rule 29(a)(ii)
- id: lss-pilot-anchored
  figure: lights:pilot-at-anchor/starboard/night
  front: This pilot vessel is not underway. What is the separate white light?
  back: Her anchor light
  detail: She keeps white over red while on duty.
  citation: Rule 29(a)(iii)
- id: lss-pilot-flag
  figure: flags:H
  front: What does this flag mean on a launch off a port?
  back: I have a pilot on board
  detail: It is flag H. The COLREGs give a pilot vessel no special shape.
  citation: Code of Signals
- id: lss-pilot-priority
  front: What priority does pilotage duty give a vessel under Rule 18?
  back: None
  detail: She follows the steering Rules as an ordinary power-driven vessel.
  citation: Rule 18; Rule 29
- id: lss-pilot-off-duty
  front: What lights does a pilot boat show when she is off duty?
  back: The ordinary lights for a vessel of her length
  citation: Rule 29(b)
- id: lss-anchor-one-light
  figure: lights:anchored-under-50m/port/night
  front: Below what length may an anchored vessel show only this?
  back: 50 m
  detail: It is an all-round white, placed where it can best be seen.
  citation: Rule 30(b)
- id: lss-anchor-two-lights
  figure: lights:anchored-50m-to-100m/starboard/night
  front: This vessel is at anchor. Which end is her bow?
  back: The right, under the higher light
  detail: You are looking at her starboard side.
  citation: Rule 30(a)
- id: lss-anchor-deck-lights
  figure: lights:anchored-100m-or-more/port/night
  front: From what length must an anchored ship light her decks like this?
  back: 100 m
  detail: Smaller vessels may do so.
  citation: Rule 30(c)
- id: lss-anchor-ball
  figure: lights:anchored-50m-to-100m/starboard/day
  front: What does this shape mean, and where is it shown?
  back: At anchor; in the fore part
  detail: It is one ball at any length. Pass astern of her, clear of her cable.
  citation: Rule 30(a)(i)
- id: lss-anchor-exempt
  front: When may a boat anchor without a light or ball?
  back: Under 7 m, and clear of channels, fairways, anchorages and normal traffic
  citation: Rule 30(e)
- id: lss-aground-large
  figure: lights:aground-50m-to-100m/port/night
  front: What has happened to this vessel?
  back: She is aground
  detail: Two anchor lights and two all-round reds. She is probably 50 m or more.
  citation: Rule 30(d)
- id: lss-aground-small
  figure: lights:aground-under-50m/starboard/night
  front: This may be a vessel under 50 m aground. What else shows two reds and one white?
  back: A vessel not under command, making way, from astern
  detail: Check the chart and plot her.
  citation: Rule 30(d); Rule 27(a)
- id: lss-aground-day
  figure: lights:aground-100m-or-more/port/day
  front: What do you do first on sighting this ahead?
  back: Slow or stop, and check your own position and depth
  detail: Three balls in line mean that she is aground. Call the Master.
  citation: Rule 30(d)(ii); Rule 2(a)
- id: lss-aground-exempt
  front: Which vessels aground need not show two reds or three balls?
  back: Those under 12 m
  citation: Rule 30(f)
- id: lss-pilot-or-fishing
  figure: lights:fishing-making-way/ahead/night
  front: Is this a pilot vessel?
  back: No, she is fishing
  detail: Red is on top. A pilot vessel shows white over red.
  citation: Rule 26(c); Rule 29(a)
- id: lss-seaplane-lights
  figure: lights:seaplane/ahead/night
  front: What must this craft show if standard lights are impracticable?
  back: Lights as closely similar as possible
  detail: The same applies to a WIG craft, and to shapes.
  citation: Rule 31
