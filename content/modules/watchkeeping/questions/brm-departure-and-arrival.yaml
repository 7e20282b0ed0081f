- id: brm-delayed-departure-test
  type: mcq
  stem: You tested the steering at 0700. Departure is put back from 0900 to 2100. What is required?
  options:
    - A new test before sailing
    - Nothing, as it is the same calendar day
    - Nothing, as a test is valid for 24 hours
    - A new test once clear of the harbour
  answers:
    - A new test before sailing
  explanation: By 2100 the test is 14 hours old, outside the 12-hour limit. Testing after leaving defeats the purpose of finding faults alongside.
  cardId: brm-steering-test-window
  citation: SOLAS V/26
- id: brm-why-person-aft
  type: mcq
  stem: Why is someone sent to the steering flat during the steering test?
  options:
    - To confirm the rudder's real angle and look for leaks
    - To hold the bypass valve open while the pumps run
    - To reset the autopilot after each full movement
    - To push the tiller over if the pump runs too slowly
  answers:
    - To confirm the rudder's real angle and look for leaks
  explanation: The bridge indicator may be wrong, so someone must see the gear itself. An open bypass would stop the rams from moving the rudder.
  cardId: brm-steering-test-indicator
  citation: SOLAS V/26
- id: brm-slow-rudder
  type: mcq
  stem: Alongside, the main gear takes 41 seconds to go from port 35° to starboard 30°. What do you conclude?
  options:
    - It is too slow and must be reported
    - It passes, as the limit is 60 seconds
    - It passes, as no limit applies to yachts
    - It will speed up once you have headway
  answers:
    - It is too slow and must be reported
  explanation: The standard is 28 seconds, even with the load of full speed on the rudder. Water flow makes the work harder. Sixty seconds is the figure for auxiliary gear over a smaller arc.
  cardId: brm-rudder-timing
  citation: SOLAS II-1/29
- id: brm-diver-under-stern
  type: mcq
  stem: You are ready to test engines, but cannot confirm that a diver who was cleaning the hull has left the water. What do you do?
  options:
    - Test nothing until the diver is seen to be out
    - Test the bow thruster only, and the engines later
    - Give the shortest possible kick ahead only
    - Sound the whistle as a warning and then test
  answers:
    - Test nothing until the diver is seen to be out
  explanation: Any propeller, thruster or rudder movement can kill a diver. A whistle may not be heard under water and is no proof that the water is clear.
  cardId: brm-engine-test-precautions
  citation: Standard practice
- id: brm-most-dangerous-opening
  type: mcq
  figure: diagram:brm-hull-openings
  stem: Which of these, left open, threatens the fastest flooding when the yacht meets a swell?
  options:
    - A, the side door
    - B, the foredeck hatch
    - C, the upper deck door
    - D, the pool
  answers:
    - A, the side door
  explanation: The shell door is large and barely above the waterline, so a small roll puts it under. The hatch matters too, but only takes water that comes on deck.
  cardId: brm-shell-door-check
  citation: Yacht Code
- id: brm-pool-before-sea
  type: mcq
  figure: diagram:brm-hull-openings
  stem: Why might the stability book require D to be emptied before sailing?
  options:
    - It is high weight with a free surface
    - It adds too much trim by the head
    - It makes the yacht too stiff in a seaway
    - It lowers the centre of gravity too far
  answers:
    - It is high weight with a free surface
  explanation: Water on the top deck raises the centre of gravity, and its movement reduces stability further. That makes the yacht more tender, the opposite of stiff.
  cardId: brm-departure-stability
  citation: Yacht Code
- id: brm-count-one-short
  type: mcq
  stem: The list shows 9 guests, but only 8 have been seen. A steward thinks that the ninth is asleep. What do you report?
  options:
    - That the count is open until the guest is seen
    - Nine guests, as the steward knows their habits
    - Eight guests, and amend the list to match
    - Nine guests, with a check to follow at sea
  answers:
    - That the count is open until the guest is seen
  explanation: Only a sighting counts. The guest may be ashore, and a wrong number would later send rescuers looking for someone who was never aboard.
  cardId: brm-head-count
  citation: Standard practice
- id: brm-when-test-astern
  type: mcq
  stem: After a five-day passage, when should you first try the engines astern?
  options:
    - In open water before the approach
    - Between the harbour breakwaters
    - When swinging off the berth
    - Once the first line is ashore
  answers:
    - In open water before the approach
  explanation: Test where a failure does no harm. Off the berth is where you depend on astern power, so it is too late to learn that you have none.
  cardId: brm-arrival-astern-test
  citation: Bridge Procedures Guide
- id: brm-checklist-interrupted
  type: mcq
  stem: A telephone call interrupts you halfway through the departure checklist. How do you continue?
  options:
    - Go back to the last item that you are sure of
    - Start at the item after the one you were reading
    - Tick the rest if it all worked on yesterday's trip
    - Finish the remaining items after letting go
  answers:
    - Go back to the last item that you are sure of
  explanation: The item in hand when you were interrupted is the one most likely to be missed. Yesterday's result proves nothing about today.
  cardId: brm-bridge-gear-test
  citation: Bridge Procedures Guide
- id: brm-test-one-pump
  type: tf
  stem: If the first steering pump works correctly, the second need not be tested before departure.
  answers:
    - 'false'
  explanation: The test covers the main and auxiliary arrangements and their alarms. A back-up that has not been tried cannot be relied on.
  cardId: brm-steering-test-backups
  citation: SOLAS V/26
- id: brm-report-minor-defect
  type: tf
  stem: You should tell the Master about a failed wing control even if you expect the other wing to be used.
  answers:
    - 'true'
  explanation: The Master may need to change sides in a hurry. Every defect is reported before letting go so that the plan can allow for it.
  cardId: brm-departure-report
  citation: Bridge Procedures Guide
- id: brm-match-departure-checks
  type: match
  stem: Match each item to its pre-departure check.
  pairs:
    - left: AIS
      right: Draught and destination entered
    - left: ECDIS
      right: Route and safety contour set
    - left: Gyro
      right: Repeaters aligned
    - left: Radar
      right: Nobody aloft before it turns
  explanation: "Each check deals with that equipment's usual trap: stale voyage data, old settings, a repeater out of step and a scanner that can injure."
  cardId: brm-bridge-gear-test
  citation: Bridge Procedures Guide
- id: brm-match-departure-contacts
  type: match
  stem: Match each message before sailing to its receiver.
  pairs:
    - left: Request to leave the berth
      right: Port control
    - left: Notice to start engines
      right: Engineer
    - left: Checks done, with defects
      right: Master
    - left: Order of letting go
      right: Mooring party
  explanation: Departure depends on several people acting together, and each needs their information before the first line is slackened.
  cardId: brm-departure-report
  citation: Bridge Procedures Guide
- id: brm-rudder-seconds
  type: blank
  stem: Main steering gear must move the rudder from 35° on one side to 30° on the other within ____ seconds.
  answers:
    - "28"
    - twenty-eight
    - twenty eight
    - 28 seconds
    - 28 s
  explanation: That is 65° of travel in 28 seconds. Timing it at every test shows up a failing pump.
  cardId: brm-rudder-timing
  citation: SOLAS II-1/29
- id: brm-early-navtex
  type: blank
  stem: Switch on the ____ receiver hours before sailing, so that it collects the coastal warnings broadcast on 518 kHz.
  answers:
    - NAVTEX
  explanation: Stations transmit in turn at set times. A receiver switched on at departure may show nothing for hours.
  cardId: brm-departure-information
  citation: SOLAS V/34
- id: brm-indicator-panel-enough
  type: tf
  stem: A green light on the bridge panel is enough to confirm that a shell door is ready for sea.
  answers:
    - 'false'
  explanation: A sensor can stick, or show closed when the locking pins are not home. Have someone see the door closed and locked as well.
  cardId: brm-shell-door-check
  citation: Yacht Code
