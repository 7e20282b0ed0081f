- id: con-oral-pump-a-space
  title: Using the bilge system
  questionText: The lazarette is taking water and the engineer is busy. Describe the bilge system, and how you would pump that space.
  markingPoints:
    - id: layout
      text: Describes each compartment's suction joining a bilge main
      citation: Yacht Code
      followUpText: How is each space connected to the pumps?
      cardId: con-pumping-a-space
    - id: valves
      text: Opens the lazarette suction
      citation: Standard practice
      followUpText: How do you set the valves?
      cardId: con-pumping-a-space
    - id: others
      text: Shuts the suctions to the other spaces
      citation: Standard practice
      followUpText: What about the rest of the valves?
      cardId: con-pumping-a-space
    - id: confirm
      text: Confirms that the level is falling
      citation: Standard practice
      followUpText: The pump is running. Is that enough?
      cardId: con-pumping-a-space
    - id: fault
      text: Checks for a blocked strainer or air leak if it fails
      citation: Standard practice
      followUpText: Nothing is coming out. Why might that be?
      cardId: con-pump-faults
    - id: second
      text: Knows that there is a second pump
      citation: Yacht Code
      followUpText: And if that pump is dead?
      cardId: con-pumping-a-space
  referenceAnswer: Each compartment has an alarm and a suction with a strum box, joined to the bilge main by a non-return valve. There are at least two pumps. With the Master told, I open the lazarette suction, check that the others are shut, open the discharge and start the pump. I confirm that the level is falling. If not, I look for a blocked strainer or an air leak, and use the second pump.
- id: con-oral-remote-shutdowns
  title: Remote stops and emergency supplies
  questionText: There is a fuel fire in the engine room. What can be shut down from outside, what will that do to the yacht, and what will still work?
  markingPoints:
    - id: fuel
      text: Trips the quick-closing fuel valves
      citation: SOLAS II-2
      isCritical: true
      followUpText: What is feeding the fire?
      cardId: con-remote-stops
    - id: air
      text: Stops the ventilation fans
      citation: SOLAS II-2
      isCritical: true
      followUpText: What else does the fire need?
      cardId: con-remote-stops
    - id: dampers
      text: Closes the fire dampers
      citation: SOLAS II-2
      followUpText: The ducts are still open. What about them?
      cardId: con-remote-stops
    - id: loss
      text: Expects to lose propulsion or main power
      citation: SOLAS II-2
      followUpText: What will you notice on the bridge?
      cardId: con-remote-stops
    - id: power
      text: Says the emergency source supplies essential services
      citation: Yacht Code
      followUpText: Can you still use the radio?
      cardId: con-emergency-power
    - id: water
      text: Uses the emergency fire pump
      citation: SOLAS II-2
      followUpText: Where does your hose water come from now?
      cardId: con-fire-isolation
  unsafeActions:
    - id: enter
      text: Sends someone into the burning space to shut the valves by hand
      consequence: They can be killed by heat and smoke, when the valves could be tripped from outside.
      citation: SOLAS II-2
  referenceAnswer: From outside we trip the quick-closing fuel valves, stop the fuel pumps and fans and close the dampers. That stops the engines and generators, so we lose propulsion and main power. The emergency source supplies lighting, navigation lights, radios and alarms. The emergency fire pump is outside the space, and with the isolating valve shut it keeps the hydrants supplied.
  isSittingOnly: true
