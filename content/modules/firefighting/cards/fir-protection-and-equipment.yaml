- id: fir-division-classes
  figure: diagram:fir-control-plan
  front: For how long do A-class and B-class divisions hold back flame?
  back: A-class 60 minutes, B-class 30
  detail: A-class also stops smoke. The number after the letter is the insulation time.
  citation: SOLAS II-2/3
- id: fir-doors-and-dampers
  front: Why close fire doors and dampers?
  back: To keep air from the fire and smoke from the rest of the yacht
  detail: Never wedge a fire door open.
  citation: SOLAS II-2/9
- id: fir-remote-stops
  front: From where are engine room fans and fuel shut off in a fire?
  back: From remote stops and quick-closing valves outside the space
  citation: SOLAS II-2/5
- id: fir-alarm-is-real
  front: How do you treat a fire detector alarm?
  back: As real until someone has checked
  detail: Read the location on the panel. Smoke detectors protect accommodation, and heat detectors suit galleys.
  citation: Standard practice
- id: fir-emergency-pump
  front: Why is the emergency fire pump outside the engine room?
  back: So that it still works when the engine room is on fire
  detail: It has its own power and suction. Shut the isolating valve to the engine room's part of the main.
  citation: SOLAS II-2/10
- id: fir-shore-connection
  front: What is the international shore connection for?
  back: Letting a fire brigade or another ship supply your fire main
  citation: FSS Code
- id: fir-sprinkler-operation
  front: Which sprinkler heads open in a fire?
  back: Only those whose bulbs are burst by the heat
  detail: Water mist works with much less water and is safe with people present.
  citation: FSS Code
- id: fir-gas-system-danger
  front: What are the two great limits of a fixed carbon dioxide system?
  back: It kills anyone inside, and there is only one charge
  detail: The space must be empty and sealed.
  citation: FSS Code
- id: fir-breathing-set-parts
  figure: diagram:fir-breathing-set
  front: Name the parts A to D of this set.
  back: Demand valve, pressure gauge, warning whistle, cylinder valve
  detail: Before use check pressure (at least 80%), leaks, whistle and face seal.
  citation: FSS Code; Standard practice
- id: fir-air-duration
  front: How do you estimate the working time of a breathing set?
  back: Litres times bar, divided by 40, less 10 minutes
  detail: Hard work shortens it. Watch the gauge, and leave as a pair before the whistle.
  citation: Standard practice
- id: fir-escape-device
  front: How long must an emergency escape breathing device last?
  back: At least 10 minutes
  detail: It is for escape only, never for firefighting or rescue.
  citation: FSS Code
- id: fir-fire-plan
  front: Where does the shore fire brigade find the fire control plan?
  back: In a marked weathertight container outside the deckhouse
  citation: SOLAS II-2/15
