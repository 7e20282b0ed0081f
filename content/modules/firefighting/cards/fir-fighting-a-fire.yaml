- id: fir-on-discovery
  front: What do the letters FIRE remind you to do on finding a fire?
  back: Find, inform, restrict, extinguish or escape
  detail: Restrict it by shutting doors and cutting the power. Remember the galley duct, the dryer and its vent, petrol in the garage and sleepers in cabins.
  citation: Standard practice
- id: fir-hot-door
  front: Smoke is seeping round a hot cabin door. What do you do about the door?
  back: Keep it shut until a team with a charged hose is ready
  detail: Letting in air can cause a backdraught.
  citation: Standard practice
- id: fir-bridge-fire-actions
  front: What are the OOW's first actions for a fire at sea?
  back: Alarm, Master, ventilation off, pump on, slow and turn
  detail: Check traffic, note the position and prepare the distress message.
  citation: Bridge Procedures Guide
- id: fir-wind-and-fire
  front: How do you turn the yacht in a fire?
  back: So that smoke and flame blow clear of her
  detail: Fire aft, wind ahead. Fire forward, wind astern. Keep the speed low.
  citation: Bridge Procedures Guide
- id: fir-fire-muster
  front: Why is the head count so urgent in a fire?
  back: It shows whether anyone must be rescued
  detail: Rescue comes before attack. The interior crew count the guests, while the Master commands, the mate leads at the scene and the engineer handles fuel and pumps.
  citation: Standard practice
- id: fir-entry-control
  front: What does the entry controller record for each breathing apparatus wearer?
  back: Name, pressure, time in and time due out
  detail: Wearers go in pairs with a charged hose. The controller stays outside, reports trouble and has a standby team ready.
  citation: Standard practice
- id: fir-boundary-cooling
  figure: diagram:fir-six-boundaries
  front: What is done at each of these six boundaries?
  back: Clear combustibles, check for heat and cool if hot
  detail: The deck above matters most. Use no more water than needed.
  citation: Standard practice
- id: fir-battery-fire
  front: How is a lithium-ion battery fire controlled?
  back: By cooling with a great deal of water, for a long time
  detail: Clear the area, cut the charger and wear breathing apparatus. The vapour is toxic and explosive, and it may reignite.
  citation: MGN 681
- id: fir-before-gas-release
  front: What must be done before releasing gas into the engine room?
  back: Evacuate, count heads, stop fans and fuel, seal, get the Master's order
  citation: FSS Code
- id: fir-re-entry
  front: When is a space reopened after gas release?
  back: After many hours, when its boundaries have stayed cool
  detail: Enter with breathing apparatus and a hose. Ventilate and test before anyone goes in without.
  citation: Standard practice
- id: fir-fire-in-port
  front: What extra steps does a fire in port need?
  back: Call the brigade and port, land the guests, hand over the fire plan
  detail: Warn neighbours, and tell the brigade who is missing and where the petrol and batteries are.
  citation: Standard practice
- id: fir-fire-water-stability
  front: How does firefighting water endanger the yacht?
  back: It adds high weight and free surface
  detail: Use it sparingly and pump or drain it from the start.
  citation: Standard practice
