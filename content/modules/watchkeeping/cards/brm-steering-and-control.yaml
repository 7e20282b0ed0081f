- id: brm-follow-up-mode
  front: In follow-up steering, what does the rudder do?
  back: Goes to the angle set on the wheel and stops
  citation: Standard practice
- id: brm-nfu-mode
  front: What does the rudder do when you release a non-follow-up lever?
  back: Stays where it is
  detail: Drive it back to midships while watching the indicator.
  citation: Standard practice
- id: brm-helm-orders
  front: What does "steady as she goes" tell the helmsman?
  back: Steer the heading shown at that moment
  detail: "\"Midships\" centres the rudder, \"meet her\" checks the swing and \"ease to five\" reduces the angle. Every order is repeated back, and you check the rudder indicator."
  citation: SMCP
- id: brm-autopilot-settings
  front: What do the autopilot's rudder, counter rudder and weather controls set?
  back: Amount of helm, checking of the swing, and wander allowed
  detail: A rudder limit caps the angle that it may use.
  citation: Standard practice
- id: brm-off-course-trap
  front: Why may a drifting gyro not set off the autopilot's off-course alarm?
  back: The autopilot follows the gyro and sees no error
  detail: Compare with the magnetic compass.
  citation: Standard practice
- id: brm-hand-steering-when
  front: Where must you be able to take hand steering immediately?
  back: In heavy traffic, restricted visibility and other hazardous situations
  detail: Change over in good time, under the OOW's supervision, and prove the rudder.
  citation: SOLAS V/24
- id: brm-station-transfer
  front: What do you do straight after taking control at a wing station?
  back: Confirm aloud and test with a small movement
  detail: Match the levers first, and transfer well clear of danger.
  citation: Standard practice
- id: brm-steering-failure-backups
  front: The autopilot stops steering. Which back-ups do you try on the bridge?
  back: Hand steering, the other pump and system, then NFU
  detail: Near danger, take the way off at once. Call the Master and engineer.
  citation: Bridge Procedures Guide
- id: brm-steering-failure-signals
  figure: lights:nuc-stopped/ahead/night
  front: Your steering has failed at night. Why would you show these lights?
  back: To show that you are not under command
  detail: Masthead lights are off. Add sidelights and sternlight while making way. By day show two balls.
  citation: Rule 27(a)
- id: brm-emergency-steering-method
  front: How is the yacht steered from the steering flat?
  back: By local valves or hand pump, on rudder orders from the bridge
  detail: Establish communication and isolate the bridge control first.
  citation: SOLAS V/26
- id: brm-emergency-steering-drill
  front: How often must emergency steering be drilled?
  back: At least every three months
  detail: Include direct control, communications and alternative power.
  citation: SOLAS V/26
- id: brm-engine-control-failure
  front: Bridge engine control fails altogether. How do you manoeuvre?
  back: Pass control to the engine room and order by telegraph or telephone
  detail: Use the emergency stop if an engine is stuck in gear near danger.
  citation: Bridge Procedures Guide
