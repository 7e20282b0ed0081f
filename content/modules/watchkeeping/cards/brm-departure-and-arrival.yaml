- id: brm-steering-test-window
  front: How long before departure must the steering gear be tested?
  back: Within 12 hours
  citation: SOLAS V/26
- id: brm-steering-test-indicator
  front: What do you compare the rudder indicator with during the steering test?
  back: The real rudder angle, read in the steering flat
  detail: Move the rudder fully both ways on each pump, and prove the communications.
  citation: SOLAS V/26
- id: brm-steering-test-backups
  front: Which back-ups does the pre-departure steering test include?
  back: Auxiliary gear, emergency power and failure alarms
  citation: SOLAS V/26
- id: brm-rudder-timing
  front: How fast must main steering gear move the rudder?
  back: 35° one side to 30° the other in 28 seconds
  detail: The standard applies at full ahead and deepest draught.
  citation: SOLAS II-1/29
- id: brm-engine-test-precautions
  front: What do you confirm before testing engines at the berth?
  back: Propellers clear, moorings tended, passerelle empty
  detail: Tell the engineer, then try ahead and astern from each station. Check that the rudders are clear before a steering test too.
  citation: Standard practice
- id: brm-shell-door-check
  figure: diagram:brm-hull-openings
  front: How do you confirm that opening A is ready for sea?
  back: See it closed and locked, and check the indicator
  detail: A shell door is large and close to the water, so it can flood the yacht quickly.
  citation: Yacht Code
- id: brm-departure-stability
  front: How do you confirm that the yacht is safely loaded for sea?
  back: Read the draughts and compare her loading with the stability book
  detail: Keep slack tanks few, and drain the pool if the book requires it.
  citation: Yacht Code
- id: brm-head-count
  front: How do you establish the number of persons on board before sailing?
  back: Count by sight against the crew and guest lists
  detail: Log the number and leave it with someone ashore.
  citation: Standard practice
- id: brm-departure-information
  front: What information must be fresh before you sail on an approved passage plan?
  back: Forecast, tides and navigational warnings
  detail: Switch the NAVTEX on early.
  citation: SOLAS V/34
- id: brm-bridge-gear-test
  front: How do you make sure that no bridge equipment test is missed before sailing?
  back: Follow the checklist, ticking only what you have seen
  detail: Include compasses, radars, ECDIS, sounder, AIS, radios, lights and whistle. Check that nobody is aloft first. If interrupted, go back to the last item that you are sure of.
  citation: Bridge Procedures Guide
- id: brm-departure-report
  front: What do you do when the departure checks are finished?
  back: Log them and report to the Master, with any defects
  detail: Get the port's permission before letting go.
  citation: Bridge Procedures Guide
- id: brm-arrival-astern-test
  front: Which engine test matters most before arrival?
  back: Going astern, while there is still sea room
  detail: Also change to hand steering, start the second pump and clear the anchors.
  citation: Bridge Procedures Guide
