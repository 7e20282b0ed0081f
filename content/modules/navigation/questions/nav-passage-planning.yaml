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
  explanation: Under-keel clearance is the water that you have, less the water that you use. You have 3.8 + 1.5 = 5.3 m. The moving yacht uses 3.2 m of draught + 0.5 m of squat = 3.7 m. That leaves 5.3 - 3.7 = 1.6 m. Forgetting squat gives 2.1 m.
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
  explanation: The abort point is the last place where you can still turn away or stop safely. Beyond B you are committed, so confirm the engines, steering and berth before you reach it. A wheel-over point, such as A, only shows where to start a planned turn.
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
  explanation: A yacht cannot turn on the spot, and carries on along her old course while the turn develops. That is why the wheel-over point, A, comes before the waypoint. She was heading east, so a late turn leaves her east of the northbound leg. Cutting inside comes from turning too early.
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
  explanation: A different anchorage is a new passage, however short, so it needs appraisal, planning and the Master's approval before you follow it. You need not refuse, because plans can change. Dragging the waypoint across is quick, but it sends the yacht along a line that nobody has checked for dangers.
  cardId: nav-plan-approval
  citation: SOLAS V/34; SOLAS V/34-1
- id: nav-q-stage-of-tides
  type: mcq
  stem: Your plan is approved, but sailing is delayed by five hours. You check the new times against the tides and daylight. In the IMO guidelines, which stage is this?
  options:
    - Execution
    - Monitoring
    - Planning
    - Appraisal
  answers:
    - Execution
  explanation: Execution is the stage that fits the finished plan to the actual departure time, with its tides, daylight and weather. That is what you are doing after the delay. Appraisal and planning come earlier, when you gather the facts and draw the route, and monitoring means checking progress under way.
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
  explanation: The dangers decide where the track can go, so mark the no-go areas first and then lay the track with a safe margin from them. If you draw the shortest line first, you tend to defend it and accept margins that are too small. Wheel-over points come after the track.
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
  explanation: "Add up the water that you need: 2.8 m draught + 0.3 m squat + 1.0 m clearance = 4.1 m. The chart already gives 3.0 m, so the tide must supply 4.1 - 3.0 = 1.1 m. Leaving out squat gives 0.8 m, and 4.1 m forgets the charted depth."
  cardId: nav-under-keel-clearance
  citation: IMO A.893(21)
- id: nav-q-wind-farm-passing
  type: mcq
  stem: Your route passes a wind farm at night. Why leave more room than the depth alone requires?
  options:
    - The turbines cause large compass deviation
    - The towers carry no lights for shipping
    - Service craft always have priority near it
    - Craft may come out unseen by radar
  answers:
    - Craft may come out unseen by radar
  explanation: Turbines give strong and false radar echoes that can hide small craft, and service vessels may come out from between them with little warning. You need sea room to alter course for them. The towers are lit for shipping, and the collision rules apply there as they do anywhere.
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
  explanation: Appraisal is gathering the facts before you draw anything, and the sailing directions are one of the main sources. Parallel index lines and wheel-over points are also prepared before sailing, but putting things on the chart is planning. Fixing the position on passage is monitoring.
  cardId: nav-appraisal
  citation: IMO A.893(21)
- id: nav-q-pilot-no-plan
  type: tf
  stem: The passage plan may end at the pilot station, because the pilot plans the rest.
  answers:
    - 'false'
  explanation: A passage plan runs from berth to berth, including the waters where a pilot is on board. The pilot brings local knowledge, but the Master remains responsible for the yacht. Without your own plan for that part, you cannot monitor the pilot or notice a mistake.
  cardId: nav-berth-to-berth
  citation: SOLAS V/34; IMO A.893(21)
- id: nav-q-air-draught-light
  type: tf
  stem: A yacht's air draught is greater at the end of an ocean crossing than at the start.
  answers:
    - 'true'
  explanation: Air draught is the height from the waterline to the yacht's highest point. After a crossing she has burnt fuel and floats higher, so her draught is less but her air draught is greater. Use the present figure for a bridge, and not the one from departure.
  cardId: nav-air-draught
  citation: Standard practice
- id: nav-q-vts-takes-over
  type: tf
  stem: When you follow advice from a VTS, it takes over responsibility for the yacht's safe navigation.
  answers:
    - 'false'
  explanation: A VTS gives information, advice or instructions, but it does not take over the navigation of your yacht. The Master and the officer of the watch remain responsible. Check that any advice is safe for your draught and handling, and tell the VTS if it is not.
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
  explanation: Appraisal gathers the facts, and planning puts them on the chart. The last two are the ones confused. Execution fits the plan to the day, such as setting speed for the actual tide, while monitoring checks that the yacht is really following it, by fixing her position.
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
  explanation: A wheel-over point starts a turn that you always meant to make, while the abort point is your last chance to give up and turn back. A contingency anchorage is where you go if the plan fails, even beyond that point. A reporting point only prompts a radio call.
  cardId: nav-abort-point
  citation: Bridge Procedures Guide
- id: nav-q-plan-who-approves
  type: blank
  stem: The second officer prepares the passage plan, but the ____ must approve it.
  answers:
    - Master
    - captain
    - skipper
  explanation: SOLAS puts the duty to have the voyage planned on the Master. The work can be given to an officer, but the responsibility cannot, so the Master checks and approves the plan before departure, and any change to it. Neither the owner nor a charterer can do that instead.
  cardId: nav-plan-approval
  citation: SOLAS V/34; SOLAS V/34-1
- id: nav-q-plan-seagrass
  type: blank
  stem: Besides avoiding hazards, SOLAS requires a passage plan to avoid damage to the ____.
  answers:
    - environment
    - marine environment
    - sea environment
  explanation: SOLAS V/34 requires a plan to protect the marine environment as well as the yacht. So a route that is safe from grounding is not yet complete. Mark the discharge limits, marine reserves, speed zones and places where anchoring is banned, such as seagrass beds.
  cardId: nav-plan-environment
  citation: SOLAS V/34
