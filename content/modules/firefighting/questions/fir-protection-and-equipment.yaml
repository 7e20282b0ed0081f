- id: fir-a-zero-meaning
  type: mcq
  stem: A fire is burning behind an A-0 bulkhead. What should you expect on your side?
  options:
    - No flame for an hour, but great heat very soon
    - No flame and no dangerous heat for an hour
    - Flame and smoke coming through almost at once
    - No flame for half an hour, but smoke at once
  answers:
    - No flame for an hour, but great heat very soon
  explanation: The A gives 60 minutes against smoke and flame. The 0 means no insulation time, so clear and cool your side.
  cardId: fir-division-classes
  citation: SOLAS II-2/3
- id: fir-where-emergency-pump
  type: mcq
  figure: diagram:fir-control-plan
  stem: The main fire pump is at position 1. Which arrangement suits the emergency fire pump?
  options:
    - Position 2, with its own power and suction
    - Position 1, with its own power and suction
    - Position 2, powered from the engine room
    - Position 1, driven by the other main engine
  answers:
    - Position 2, with its own power and suction
  explanation: One fire must not disable both pumps. A pump in the lazarette is no use if its power comes from the burning engine room.
  cardId: fir-emergency-pump
  citation: SOLAS II-2/10
- id: fir-which-part-warns
  type: mcq
  figure: diagram:fir-breathing-set
  stem: Which part of this set gives an audible warning that the air is running low?
  options:
    - C
    - A
    - B
    - D
  answers:
    - C
  explanation: C is the whistle on the gauge line. B, the gauge, shows the pressure but only if you look at it.
  cardId: fir-breathing-set-parts
  citation: FSS Code
- id: fir-working-time-sum
  type: mcq
  stem: A 6-litre cylinder reads 280 bar. At 40 litres a minute with a 10-minute margin, what is the working time?
  options:
    - 32 minutes
    - 42 minutes
    - 22 minutes
    - 52 minutes
  answers:
    - 32 minutes
  explanation: 6 × 280 is 1,680 litres, which lasts 42 minutes. Taking off the margin leaves 32.
  cardId: fir-air-duration
  citation: Standard practice
- id: fir-partner-whistle
  type: mcq
  stem: Inside a smoke-filled space your partner's whistle sounds. You have 140 bar. What do you do?
  options:
    - Both leave at once and tell control
    - Send your partner out and hold the hose
    - Both stay until your own whistle sounds
    - Share your mask and finish the search
  answers:
    - Both leave at once and tell control
  explanation: A team enters and leaves together, governed by the lower gauge. Splitting up leaves two people alone in smoke.
  cardId: fir-air-duration
  citation: Standard practice
- id: fir-third-false-alarm
  type: mcq
  stem: The laundry detector alarms for the third time this week. The first two were steam. What do you do?
  options:
    - Have the laundry checked at once
    - Reset it and see if it sounds again
    - Isolate that zone until the morning
    - Wait for a second detector to alarm
  answers:
    - Have the laundry checked at once
  explanation: Earlier false alarms say nothing about this one, and laundries are a common seat of fire. Waiting gives it minutes to grow.
  cardId: fir-alarm-is-real
  citation: Standard practice
- id: fir-no-pressure-on-deck
  type: mcq
  stem: In an engine room fire the emergency pump is running well, but there is little pressure on deck. What is the likely cure?
  options:
    - Shut the engine room isolating valve
    - Open more hydrants to clear the air
    - Fit the international shore connection
    - Trip the quick-closing fuel valves
  answers:
    - Shut the engine room isolating valve
  explanation: Water is probably escaping from damaged pipework in the engine room. Opening more hydrants would lower the pressure further.
  cardId: fir-emergency-pump
  citation: SOLAS II-2/10
- id: fir-vent-left-open
  type: mcq
  stem: Carbon dioxide is released with one engine room vent still open. What is the main result?
  options:
    - The gas escapes and the fire may survive
    - The gas works faster with a through draught
    - The system shuts off and saves its charge
    - The gas cools the space but cannot smother it
  answers:
    - The gas escapes and the fire may survive
  explanation: The concentration must be reached and held. The system does not sense the leak, and there is normally no second charge.
  cardId: fir-gas-system-danger
  citation: FSS Code
- id: fir-wedged-pantry-door
  type: mcq
  stem: Stewards have wedged a self-closing fire door open for dinner service. What is the right answer?
  options:
    - Remove the wedge and use an approved hold-back
    - Allow it while a steward remains within sight
    - Allow it if an extinguisher is placed beside it
    - Replace the wedge with a hook that lifts off
  answers:
    - Remove the wedge and use an approved hold-back
  explanation: A magnetic hold-back releases when the alarm sounds or from the bridge. A wedge or hook needs someone to remember it in smoke.
  cardId: fir-doors-and-dampers
  citation: SOLAS II-2/9
- id: fir-all-heads-open
  type: tf
  stem: When one accommodation sprinkler head operates, all the others on that deck open too.
  answers:
    - 'false'
  explanation: Each head has its own heat-sensitive bulb. Only those near the fire open, which limits the water taken aboard.
  cardId: fir-sprinkler-operation
  citation: FSS Code
- id: fir-fuel-valves-outside
  type: tf
  stem: The fuel supply to a burning engine room can be shut off without entering it.
  answers:
    - 'true'
  explanation: Quick-closing valves and pump stops are worked from outside for exactly that reason.
  cardId: fir-remote-stops
  citation: SOLAS II-2/5
- id: fir-low-cylinder-entry
  type: tf
  stem: A 300 bar breathing set that reads 200 bar is fit to start an entry.
  answers:
    - 'false'
  explanation: A third of its air has gone. The usual minimum for entry is 80% of a full charge, which is 240 bar, so change the cylinder.
  cardId: fir-breathing-set-parts
  citation: Standard practice
- id: fir-match-fire-equipment
  type: match
  stem: Match each item to its purpose.
  pairs:
    - left: Damper
      right: Closes a duct
    - left: Quick-closing valve
      right: Cuts off fuel
    - left: Shore connection
      right: Feeds the fire main
    - left: Call point
      right: Raises the alarm
  explanation: All of them are marked on the fire control plan, and you should be able to find each in the dark.
  cardId: fir-shore-connection
  citation: FSS Code
- id: fir-match-set-checks
  type: match
  stem: Match each breathing apparatus check to its method.
  pairs:
    - left: Contents
      right: Open the cylinder, read the gauge
    - left: Leaks
      right: Close the cylinder, watch the gauge
    - left: Whistle
      right: Bleed the air down slowly
    - left: Face seal
      right: Mask on, listen for escaping air
  explanation: Do them in that order, and open the cylinder fully again before you put on the mask.
  cardId: fir-breathing-set-parts
  citation: Standard practice
- id: fir-escape-device-minutes
  type: blank
  stem: An emergency escape breathing device must supply air for at least ____ minutes.
  answers:
    - "10"
    - ten
    - 10 minutes
    - 10 min
  explanation: That is enough to get out of a smoke-filled space, and not enough to go in and work.
  cardId: fir-escape-device
  citation: FSS Code
- id: fir-plan-for-brigade
  type: blank
  stem: A duplicate of the fire control ____ is kept outside the deckhouse for shore firefighters.
  answers:
    - plan
    - plans
  explanation: It shows strangers the layout, divisions and equipment without anyone having to go into the smoke for it.
  cardId: fir-fire-plan
  citation: SOLAS II-2/15
