- id: ten-lift-weight
  front: What weight do you use when planning a tender lift?
  back: The boat plus her fuel, gear and bilge water
  detail: Compare it with the crane's safe working load at that reach, and inspect the slings and lifting points.
  citation: MGN 332
- id: ten-lift-limits
  front: What must you have before launching or recovering the tender?
  back: The bridge's permission, and conditions within the lift plan's limits
  detail: Make a lee or move to shelter. If it is too rough, do not lift, and call the Master.
  citation: Standard practice
- id: ten-danger-zone
  front: Where must nobody stand during a lift?
  back: Under the load, or between it and anything solid
  detail: Steady the boat with a tag line at each end.
  citation: COSWP
- id: ten-riding
  front: When may crew ride in a tender on the crane?
  back: Only if the crane and gear are certified for lifting people
  detail: Otherwise they board once she is afloat.
  citation: MGN 332
- id: ten-signals
  figure: diagram:ten-crane-signal
  front: What does this crane signal mean?
  back: "Danger: emergency stop"
  detail: The right arm circles up to raise, circles down to lower, and is held up still to stop. Anyone may stop a lift.
  citation: COSWP
- id: ten-painter
  front: When is the painter let go in a launch?
  back: Last, after the hook is clear
  detail: On recovery it is made fast first.
  citation: Standard practice
- id: ten-swell-recovery
  front: When do you take the tender's weight in a swell?
  back: On the top of a wave
  detail: Hoist clear without stopping, in the best lee that you can make.
  citation: Standard practice
- id: ten-lift-list
  front: What does swinging the tender outboard do to the yacht?
  back: Lists her towards the load, with a reduced GM
  detail: The listing moment is weight times distance from the centreline. Watch any open shell door on that side.
  citation: Stability theory
- id: ten-garage
  front: Who gives permission to open the garage door?
  back: The bridge
  detail: Keep the inner watertight door shut, and report when the shell door is locked again.
  citation: Standard practice
- id: ten-tow-rig
  front: Where is the towline attached to a towed tender?
  back: To her reinforced towing eye
  detail: Nobody rides in her. Shorten the tow before you slow down.
  citation: Standard practice
- id: ten-tow-precautions
  front: Before towing the tender, for how long must the forecast be within limits?
  back: The whole passage
  detail: Under way, watch her by camera and by eye, and log the checks.
  citation: Standard practice
- id: ten-tow-lights
  figure: lights:towing-under-50m-tow-200m-or-less/astern/night
  front: Your yacht shows these lights astern. What is she doing?
  back: Towing
  detail: The yellow towing light is above the sternlight. You also show two masthead lights in line. The tender shows sidelights and a sternlight.
  citation: Rule 24(a); Rule 24(e)
- id: ten-tow-length
  front: What changes when a tow is longer than 200 m?
  back: Three masthead lights in line, and a diamond on both vessels
  detail: Measure from your stern to the after end of the tow.
  citation: Rule 24(a); Rule 24(e)
- id: ten-lost-tow
  front: You have to abandon a towed tender. What must the coastguard be told?
  back: Her position, and that nobody is on board
  detail: Warn shipping too. Never risk a life to recover her.
  citation: Standard practice
