- id: con-shaft-seal
  figure: diagram:con-drive-letters
  front: What is the fitting at B, and why does it matter?
  back: The shaft seal, which keeps the sea out
  detail: It is at the inboard end of the stern tube. Check it early if the bilge is filling.
  citation: Standard practice
- id: con-gearbox
  front: What does the gearbox do?
  back: Reduces engine speed and gives ahead, neutral and astern
  detail: The thrust bearing, often inside it, passes the propeller's push to the hull.
  citation: Standard practice
- id: con-strainer
  front: An engine overheats in shallow, weedy water. What is the likely cause?
  back: A blocked sea water strainer
  detail: Call the engineer, and slow or stop that engine when it is safe.
  citation: Standard practice
- id: con-balanced-rudder
  front: What makes a rudder balanced?
  back: Part of the blade is ahead of the stock
  detail: This reduces the force needed to turn it.
  citation: Standard practice
- id: con-thruster-load
  front: What is usually needed before you use an electric bow thruster?
  back: A second generator on the switchboard
  detail: Its load can cause a blackout, and long use can trip the motor.
  citation: Standard practice
- id: con-emergency-power
  front: Where is the emergency source of power placed?
  back: Outside the engine room, clear of flooding
  detail: It feeds emergency lights, navigation lights, radios and alarms.
  citation: Yacht Code
- id: con-emergency-start
  front: How soon must an automatic SOLAS emergency generator be on load?
  back: Within 45 seconds
  detail: Smaller yachts may use batteries as their emergency source.
  citation: SOLAS II-1
- id: con-shore-power
  front: What do you check before connecting shore power?
  back: Voltage, frequency and phase rotation
  detail: Connect with the breakers open and the cable fully uncoiled.
  citation: Standard practice
- id: con-non-return
  front: Why do bilge suctions have non-return valves?
  back: To stop water passing from one compartment to another
  detail: Each suction also has a strainer, called a strum box.
  citation: Yacht Code
- id: con-pumping-a-space
  front: How do you set the bilge valves to pump one compartment?
  back: Open its suction and shut all the others
  detail: Every suction joins the bilge main, which has at least two pumps. Check that the level is falling.
  citation: Standard practice
- id: con-pump-faults
  front: A bilge pump runs but moves no water. What are the two usual causes?
  back: A blocked strainer, or air in the suction
  detail: High vacuum means a blockage. No vacuum means air.
  citation: Standard practice
- id: con-fire-isolation
  front: What is the fire main isolating valve for?
  back: Shutting off the engine room section of the main
  detail: The emergency pump can then keep pressure on the other hydrants.
  citation: SOLAS II-2
- id: con-remote-stops
  front: What can be shut off from outside the engine room?
  back: Fuel valves, fuel pumps, fans and dampers
  detail: Tripping the quick-closing valves also stops the engines and generators.
  citation: SOLAS II-2
