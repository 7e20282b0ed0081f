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
  explanation: Read the letter and the number separately. A means that the division stops smoke and flame for 60 minutes. The number is the insulation time, so 0 means that your side heats up almost at once and must be cleared and cooled. An hour without dangerous heat would need A-60.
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
  explanation: The emergency pump exists for the fire that disables the main one, so it must share nothing with the engine room. Position 2 is beyond the A-60 bulkhead, and it needs its own power and sea suction. Being outside is not enough if its electricity comes from the burning space.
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
  explanation: 'C is the low-pressure whistle, which sounds by itself, typically at about 55 bar. B is the gauge: it shows how much air is left, but only when you look. A is the demand valve and D the cylinder valve. Read the gauge often, and plan to be outside before the whistle sounds.'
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
  explanation: The cylinder holds 6 litres x 280 bar = 1,680 litres of air. At 40 litres a minute that lasts 42 minutes, and taking off the 10-minute margin leaves 32. Answering 42 forgets the margin and plans to come out with an empty cylinder. Hard work will shorten the time further.
  cardId: fir-air-duration
  citation: Standard practice
- id: fir-partner-whistle
  type: mcq
  stem: Inside a smoke-filled space your partner's whistle sounds. You have 140 bar. What do you do?
  options:
    - Both leave at once and tell control
    - Send your partner out and hold the hose
    - Both stay until your own whistle sounds
    - Finish searching this cabin, then both leave
  answers:
    - Both leave at once and tell control
  explanation: "A pair enters and leaves together, and the lower of the two gauges decides when. The whistle is your partner's last warning, so go now and tell the entry controller. Your own 140 bar does not let you stay: that would leave two people alone in smoke, one of them nearly out of air."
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
  explanation: Treat every alarm as real until someone has looked. Two false alarms tell you nothing about the third, and hot dryers and lint make the laundry a likely place for fire. Resetting the panel to see whether it sounds again gives a real fire the minutes that it needs to grow.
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
  explanation: A pump that runs well without giving pressure is losing its water somewhere, most likely through pipes burst by the fire. The isolating valve shuts off the engine room's part of the main, so that the deck hydrants get the full supply. Opening more hydrants would only lower the pressure further.
  cardId: fir-emergency-pump
  citation: SOLAS II-2/10
- id: fir-vent-left-open
  type: mcq
  stem: Carbon dioxide is released with one engine room vent still open. What is the main result?
  options:
    - The gas escapes and the fire may survive
    - The vent shuts by itself under the gas pressure
    - The system shuts off and saves its charge
    - The gas cools the space but cannot smother it
  answers:
    - The gas escapes and the fire may survive
  explanation: Carbon dioxide smothers a fire only if enough of it stays in the space. An open vent lets gas out and air in, so the fire may survive. The system cannot sense the leak and save its charge, and there is normally no second one. That is why you seal everything first.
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
  explanation: A fire door protects the yacht only if it shuts without anyone having to remember it. An approved magnetic hold-back keeps it open for service and releases on an alarm or from the bridge. A hook looks tidier than a wedge, but someone would still have to reach it through smoke.
  cardId: fir-doors-and-dampers
  citation: SOLAS II-2/9
- id: fir-all-heads-open
  type: tf
  stem: When one accommodation sprinkler head operates, all the others on that deck open too.
  answers:
    - 'false'
  explanation: Each sprinkler head is sealed by its own glass bulb, which bursts only when heated. So just the heads over the fire open, and the flow of water raises an alarm. Opening a whole deck would waste pressure and add a weight of loose water that threatens stability.
  cardId: fir-sprinkler-operation
  citation: FSS Code
- id: fir-fuel-valves-outside
  type: tf
  stem: The fuel supply to a burning engine room can be shut off without entering it.
  answers:
    - 'true'
  explanation: The fuel tanks have quick-closing valves, and the fuel pumps have remote stops, all worked from outside the space. They let you starve the fire when it is too dangerous to go in. Learn which engines and generators each valve will stop, because you may lose propulsion and power.
  cardId: fir-remote-stops
  citation: SOLAS II-2/5
- id: fir-low-cylinder-entry
  type: tf
  stem: A 300 bar breathing set that reads 200 bar is fit to start an entry.
  answers:
    - 'false'
  explanation: A set should be full for an entry, and never below 80%. For a 300 bar cylinder that is 0.8 x 300 = 240 bar. At 200 bar it is only two-thirds full. It is well above the whistle pressure, but that is a last warning, not a starting limit, so change the cylinder.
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
  explanation: 'Dampers and quick-closing valves both cut off something that the fire needs: a damper stops air in a duct, and the valve stops fuel at the tank. The shore connection is a standard flange for taking in water from a brigade or another ship. A call point lets you raise the alarm by hand.'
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
  explanation: Two checks use the gauge. With the cylinder open it shows the contents; with the cylinder closed, a falling needle shows a leak in the set. Bleeding off that trapped air imitates a cylinder running low, so the whistle should sound. The face seal can only be tested with the mask on.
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
  explanation: An emergency escape breathing device holds at least ten minutes of air, enough to get out of a smoke-filled space such as the engine room. Do not confuse it with breathing apparatus, which has a nominal 30 minutes. The escape device is never used to go in, for firefighting or for rescue.
  cardId: fir-escape-device
  citation: FSS Code
- id: fir-plan-for-brigade
  type: blank
  stem: A duplicate of the fire control ____ is kept outside the deckhouse for shore firefighters.
  answers:
    - plan
    - plans
  explanation: Shore firefighters do not know your yacht, and the fire control plan shows them her divisions, escape routes and equipment deck by deck. The copy displayed inside may be cut off by smoke, so a duplicate is kept outside in a marked, weathertight container where they can reach it safely.
  cardId: fir-fire-plan
  citation: SOLAS II-2/15
