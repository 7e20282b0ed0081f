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
  explanation: Steering must be tested within 12 hours before departure, so that the proof is recent. From 0700 to 2100 is 14 hours, so you test again. The calendar day makes no difference, and a test outside the harbour comes after the narrow water where you most need the rudder.
  cardId: brm-steering-test-window
  citation: SOLAS V/26
- id: brm-why-person-aft
  type: mcq
  stem: Why is someone sent to the steering flat during the steering test?
  options:
    - To confirm the rudder's real angle and look for leaks
    - To hold the bypass valve open while the pumps run
    - To work the local valves while the bridge times the rudder
    - To bleed air from the rams at each hard-over position
  answers:
    - To confirm the rudder's real angle and look for leaks
  explanation: The bridge indicator shows only what its sensor tells it, so it can be wrong. Someone must watch the gear itself, read the real angle and look for oil leaks. Nobody holds the bypass open, because oil would then flow round the rams and the rudder would not move.
  cardId: brm-steering-test-indicator
  citation: SOLAS V/26
- id: brm-slow-rudder
  type: mcq
  stem: Alongside on a 700 GT charter yacht, the main gear takes 41 seconds to go from port 35° to starboard 30°. What do you conclude?
  options:
    - It is too slow and must be reported
    - It passes, as the limit is 60 seconds
    - It passes, as no limit applies to yachts
    - It will speed up once you have headway
  answers:
    - It is too slow and must be reported
  explanation: 'Main gear must make this movement in 28 seconds, even at full ahead and deepest draught. Alongside there is no water flowing past, so the work is easier, and 41 seconds points to a fault. Headway will not help: it adds load to the rudder. Tell the Master before sailing.'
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
  explanation: Any movement of a propeller, thruster or rudder can kill a diver, and you do not know where this one is. Only seeing the diver out of the water proves that it is safe. A whistle may not be heard below the surface, and even the shortest kick turns the blades.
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
  explanation: An opening floods fastest when it is large and low. The side door is both, so a small roll puts it under and the sea pours straight into the hull. The foredeck hatch must be shut too, but it takes only the water that comes on deck.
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
  explanation: Water on the top deck is a heavy weight high up, so it raises the centre of gravity. It also runs to the low side as she rolls, which reduces stability further. Both effects make the yacht more tender. A stiff yacht is the opposite case, with her weight low down.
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
  explanation: People are counted by sight, because rescuers will rely on that number. Until someone sees the ninth guest, you do not know whether they are in bed or ashore. Accepting the steward's guess could leave a guest behind, and later send rescuers searching for someone who was never aboard.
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
  explanation: After days of running ahead, you have no recent proof that the engines will go astern. Test them in open water, where a failure does no harm and the engineer has time. When swinging off the berth you already depend on astern power, so it is too late to find a fault.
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
  explanation: A checklist works only if every tick means that you saw the item done. The item in hand when the telephone rang may be unfinished, so go back to the last one that you are sure of. Starting at the next line is exactly how a check gets skipped.
  cardId: brm-bridge-gear-test
  citation: Bridge Procedures Guide
- id: brm-test-one-pump
  type: tf
  stem: If the first steering pump works correctly, the second need not be tested before departure.
  answers:
    - 'false'
  explanation: The departure test covers the main and auxiliary gear, using each pump, as well as the alarms. The second pump is what you will turn to if the first stops between the breakwaters. A good result from one pump tells you nothing about the other.
  cardId: brm-steering-test-backups
  citation: SOLAS V/26
- id: brm-report-minor-defect
  type: tf
  stem: You should tell the Master about a failed wing control even if you expect the other wing to be used.
  answers:
    - 'true'
  explanation: The Master plans the manoeuvre around the equipment that works, so every defect is reported before letting go. The defect may seem unimportant today, but wind or traffic can force a quick change of side. That is the worst moment to discover that the levers are dead.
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
  explanation: AIS and ECDIS both keep the last voyage's data. AIS tells others your draught and destination, while ECDIS needs the route and safety contour to warn you of shallow water. Gyro repeaters can fall out of step with the compass, and a turning radar scanner can injure someone on the mast.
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
  explanation: Each message goes to the person who must act on it. Port control manages traffic, so it gives permission to leave. The Master decides whether the yacht is ready, so needs your checks and defects. The engineer needs time to warm through, and the mooring party must know which line goes first.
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
  explanation: The SOLAS standard is 28 seconds for this 65° of travel, with the yacht at full ahead and deepest draught. Time the rudder at each departure test. Alongside it has no water flow to push against, so a slower time there points to a fault.
  cardId: brm-rudder-timing
  citation: SOLAS II-1/29
- id: brm-early-navtex
  type: blank
  stem: Switch on the ____ receiver hours before sailing, so that it collects the coastal warnings broadcast on 518 kHz.
  answers:
    - NAVTEX
  explanation: NAVTEX receives navigational and weather warnings in English on 518 kHz. Stations broadcast in turn at set times, and the receiver collects only what is sent while it is on. If you switch on at departure, an empty screen may just mean that you have missed the broadcast.
  cardId: brm-departure-information
  citation: SOLAS V/34
- id: brm-indicator-panel-enough
  type: tf
  stem: A green light on the bridge panel is enough to confirm that a shell door is ready for sea.
  answers:
    - 'false'
  explanation: The panel reports only what a sensor tells it. A sensor can stick, or show closed when the locking pins are not home. A shell door is large and close to the water, so a mistake can flood the yacht quickly. Have someone see it closed and locked as well.
  cardId: brm-shell-door-check
  citation: Yacht Code
