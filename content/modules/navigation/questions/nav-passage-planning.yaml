- id: nav-q-ukc-with-squat
  type: mcq
  stem: Charted depth is 3.8 m, height of tide 1.5 m, draught 3.2 m and squat 0.5 m. What is the under-keel clearance?
  options:
  - 1.6 m
  - 2.1 m
  - 2.6 m
  - 0.1 m
  answers:
  - 1.6 m
  explanation: There is 3.8 + 1.5 = 5.3 m of water, and the moving yacht needs 3.2 + 0.5 = 3.7 m. That leaves 1.6 m. Forgetting squat gives 2.1 m.
  cardId: nav-under-keel-clearance
  citation: IMO A.893(21)
- id: nav-q-plan-point-b
  type: mcq
  stem: Beyond point B the channel is too narrow for the yacht to turn. What should B be marked as?
  options:
  - The wheel-over point
  - The abort point
  - The contingency anchorage
  - The clearing line
  answers:
  - The abort point
  explanation: It is the last place where you can still decide not to go in. Engines, steering and the berth should all be confirmed before it. The wheel-over point is A.
  cardId: nav-abort-point
  citation: Bridge Procedures Guide
  figure: diagram:nav-plan-unlabelled
- id: nav-q-turn-at-waypoint
  type: mcq
  stem: The helmsman passes A and starts the turn only on reaching the waypoint. What happens?
  options:
  - She cuts inside, to the west of the new track
  - She settles exactly on the new track
  - She overshoots to the east of the new track
  - She turns more tightly than planned
  answers:
  - She overshoots to the east of the new track
  explanation: A yacht carries on along her old course while the turn develops. She was heading east, so she ends up east of the northbound leg, towards the no-go area.
  cardId: nav-wheel-over
  citation: Bridge Procedures Guide
  figure: diagram:nav-plan-unlabelled
- id: nav-q-owner-changes-bay
  type: mcq
  stem: On your watch, the owner asks you to head for a different anchorage 6 miles away. What do you do?
  options:
  - Alter at once and plan the route as you go
  - Drag the last waypoint across and log it
  - Refuse, as an approved plan cannot change
  - Call the Master, so that a new plan is made and approved
  answers:
  - Call the Master, so that a new plan is made and approved
  explanation: Plans can change, but the new route needs appraisal, checking and the Master's approval first. Dragging a waypoint skips the check for dangers.
  cardId: nav-plan-approval
  citation: SOLAS V/34; SOLAS V/34-1
- id: nav-q-stage-of-tides
  type: mcq
  stem: Sailing is delayed by five hours, so you rework the tides and see that you will now pass a reef in darkness. Which stage is this?
  options:
  - Execution
  - Monitoring
  - Debriefing
  - Reporting
  answers:
  - Execution
  explanation: Execution fits the plan to the actual departure time and conditions. Monitoring is checking progress once you are under way.
  cardId: nav-four-stages
  citation: IMO A.893(21)
- id: nav-q-first-on-chart
  type: mcq
  stem: You have finished the appraisal and opened the charts. What should you mark first?
  options:
  - The shortest line between the ports
  - The areas where the yacht must not go
  - The wheel-over point for each turn
  - The expected position at each hour
  answers:
  - The areas where the yacht must not go
  explanation: The dangers decide where the track can go. If you draw the direct line first, you tend to accept margins that are too small.
  cardId: nav-no-go-areas
  citation: Bridge Procedures Guide
- id: nav-q-ukc-too-small
  type: mcq
  stem: The least depth is 3.0 m, your draught 2.8 m and squat 0.3 m. The Master requires 1.0 m of clearance. What is the least height of tide?
  options:
  - 0.8 m
  - 0.1 m
  - 1.1 m
  - 4.1 m
  answers:
  - 1.1 m
  explanation: You need 2.8 + 0.3 + 1.0 = 4.1 m of water. The chart gives 3.0 m, so the tide must supply 1.1 m. Leaving out squat gives 0.8 m.
  cardId: nav-under-keel-clearance
  citation: IMO A.893(21)
- id: nav-q-wind-farm-passing
  type: mcq
  stem: Your route passes a wind farm at night. Why leave more room than the depth alone requires?
  options:
  - The turbines cause large compass deviation
  - The towers carry no lights for shipping
  - The collision rules do not apply near it
  - Craft may come out unseen by radar
  answers:
  - Craft may come out unseen by radar
  explanation: Turbine echoes can mask small vessels, and you need sea room to avoid them. The farm is lit, and the collision rules apply as usual.
  cardId: nav-wind-farm-planning
  citation: MGN 372
- id: nav-q-appraisal-item
  type: mcq
  stem: Which of these tasks belongs to appraisal?
  options:
  - Reading the sailing directions
  - Drawing the parallel index lines
  - Fixing the position each hour
  - Marking the wheel-over points
  answers:
  - Reading the sailing directions
  explanation: Appraisal is collecting information. Index lines and wheel-over points belong to planning, and fixing to monitoring.
  cardId: nav-appraisal
  citation: IMO A.893(21)
- id: nav-q-pilot-no-plan
  type: tf
  stem: The passage plan may end at the pilot station, because the pilot plans the rest.
  answers:
  - 'false'
  explanation: It must run to the berth. Without your own plan you cannot monitor the pilot or notice a mistake.
  cardId: nav-berth-to-berth
  citation: SOLAS V/34; IMO A.893(21)
- id: nav-q-air-draught-light
  type: tf
  stem: A yacht's air draught is greater at the end of an ocean crossing than at the start.
  answers:
  - 'true'
  explanation: She has burnt fuel and floats higher. Use the present draught when checking a bridge.
  cardId: nav-air-draught
  citation: Standard practice
- id: nav-q-vts-takes-over
  type: tf
  stem: When you follow advice from a VTS, it takes over responsibility for the yacht's safe navigation.
  answers:
  - 'false'
  explanation: The Master and the officer of the watch remain responsible. Check that any advice is safe for your yacht, and tell the VTS if it is not.
  cardId: nav-vts-responsibility
  citation: SOLAS V/12
- id: nav-q-stage-tasks
  type: match
  stem: Match each task to its stage.
  pairs:
  - left: Collecting forecasts and notices
    right: Appraisal
  - left: Laying off tracks
    right: Planning
  - left: Setting speed for the actual tide
    right: Execution
  - left: Fixing on passage
    right: Monitoring
  explanation: You gather the facts, make the plan, fit it to the day and then check the yacht's progress against it.
  cardId: nav-four-stages
  citation: IMO A.893(21)
- id: nav-q-plan-marks
  type: match
  stem: Match each mark on a plan to its purpose.
  pairs:
  - left: Abort point
    right: Last chance to turn back
  - left: Wheel-over point
    right: Start of a turn
  - left: Contingency anchorage
    right: Safe place if things go wrong
  - left: Reporting point
    right: Radio call to VTS
  explanation: Each is decided in advance so that the officer does not have to work it out under pressure.
  cardId: nav-abort-point
  citation: Bridge Procedures Guide
- id: nav-q-plan-who-approves
  type: blank
  stem: The second officer prepares the passage plan, but the ____ must approve it.
  answers:
  - Master
  - captain
  - skipper
  explanation: The work can be delegated but the responsibility cannot. SOLAS puts the duty on the Master.
  cardId: nav-plan-approval
  citation: SOLAS V/34; SOLAS V/34-1
- id: nav-q-plan-seagrass
  type: blank
  stem: Besides avoiding hazards, SOLAS requires a passage plan to avoid damage to the ____.
  answers:
  - environment
  - marine environment
  - sea environment
  explanation: SOLAS V/34 requires the route to take account of environmental protection measures, as well as hazards, sea room and routeing systems.
  cardId: nav-plan-environment
  citation: SOLAS V/34
