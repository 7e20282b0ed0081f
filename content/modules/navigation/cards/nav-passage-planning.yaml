- id: nav-four-stages
  front: What are the four stages of passage planning?
  back: Appraisal, planning, execution, monitoring
  detail: You gather the facts, put the plan on the chart, fit it to the actual time and conditions, then check progress against it.
  citation: IMO A.893(21)
- id: nav-berth-to-berth
  front: How much of a voyage must the passage plan cover?
  back: Berth to berth
  detail: That includes waters where a pilot is on board, and short moves.
  citation: SOLAS V/34; IMO A.893(21)
- id: nav-appraisal
  front: What is appraisal in passage planning?
  back: Gathering all the information that affects the passage
  detail: It covers the yacht, crew, route, conditions and rules.
  citation: IMO A.893(21)
- id: nav-no-go-areas
  front: What do the hatched areas on this plan show?
  back: No-go areas
  detail: Mark them before you lay the track, then add a margin of safety.
  citation: Bridge Procedures Guide
  figure: diagram:nav-plan-unlabelled
- id: nav-wheel-over
  front: What is point A, just before the waypoint?
  back: The wheel-over point
  detail: Starting the turn there brings the yacht out on the new track.
  citation: Bridge Procedures Guide
  figure: diagram:nav-plan-unlabelled
- id: nav-abort-point
  front: What is an abort point?
  back: The last place where you can safely turn away or stop
  detail: Beyond it you are committed, and rely on the contingency plan.
  citation: Bridge Procedures Guide
- id: nav-contingency-anchorage
  front: What is a contingency anchorage?
  back: A safe place, chosen in advance, to go if the plan fails
  detail: Mark one before every narrow or shallow approach.
  citation: Bridge Procedures Guide
- id: nav-under-keel-clearance
  front: How do you work out under-keel clearance?
  back: Charted depth + height of tide − draught − squat
  detail: Allow for swell and the quality of the survey as well.
  citation: IMO A.893(21)
- id: nav-air-draught
  front: What is air draught?
  back: The height from the waterline to the yacht's highest point
  detail: It increases as she gets lighter.
  citation: Standard practice
- id: nav-vts-responsibility
  front: Who is responsible for the yacht's navigation inside a VTS area?
  back: The Master, as everywhere else
  detail: Put the VTS channels and reporting points on the plan.
  citation: SOLAS V/12
- id: nav-wind-farm-planning
  front: How can a wind farm affect your radar?
  back: It can cause false echoes and hide small craft
  detail: Pass with room to manoeuvre, and respect any safety zones.
  citation: MGN 372
- id: nav-plan-approval
  front: Who approves the passage plan and any change to it?
  back: The Master
  detail: The bridge team is then briefed. An owner or charterer may not overrule a safety decision.
  citation: SOLAS V/34; SOLAS V/34-1
- id: nav-plan-environment
  front: Besides safety, what must a passage plan protect?
  back: The marine environment
  detail: Mark discharge limits, reserves, speed zones and anchoring bans.
  citation: SOLAS V/34
