- id: con-q-leak-point
  type: mcq
  figure: diagram:con-drive-letters
  stem: Sea water is spraying into the yacht round the turning shaft. Which part has failed?
  options:
    - Part B
    - Part A
    - Part C
    - Part D
  answers:
    - Part B
  explanation: The shaft leaves the hull through the stern tube, and the seal at its inboard end, B, is what keeps the sea out while the shaft turns. The bracket at C also surrounds the shaft, but it is outside the hull and only gives support, so its bearing cannot let water in.
  cardId: con-shaft-seal
  citation: Standard practice
- id: con-q-hot-engine
  type: mcq
  stem: Leaving a shallow bay full of weed, one engine's cooling water temperature climbs. What should be checked first?
  options:
    - Its sea water strainer
    - Its fuel filters
    - Its shaft seal
    - Its air intake filter
  answers:
    - Its sea water strainer
  explanation: The engine is cooled by sea water drawn through a strainer, and weed can block it within minutes. Less flow means a rising temperature, so the clue is where you have just been. Blocked fuel filters are another common fault, but they make an engine lose power and do not overheat it.
  cardId: con-strainer
  citation: Standard practice
- id: con-q-no-vacuum
  type: mcq
  stem: You are pumping the lazarette. The pump runs, its gauge shows no vacuum and the level is not falling. What is likely?
  options:
    - A valve is open to a dry compartment
    - The strum box is choked with rags
    - The lazarette suction valve is still shut
    - The lazarette non-return valve is stuck shut
  answers:
    - A valve is open to a dry compartment
  explanation: A pump lifts water by making a vacuum, and it cannot make one while air is getting in. A valve left open to a dry space lets it suck air instead of water. A choked strum box or a shut valve also stops the flow, but the gauge would then show a high vacuum.
  cardId: con-pump-faults
  citation: Standard practice
- id: con-q-flood-spreads
  type: mcq
  stem: One compartment floods, and water then wells up from the bilge suction in the next. What has failed?
  options:
    - A non-return valve
    - A strum box
    - The high-level bilge alarm
    - The pump's priming line
  answers:
    - A non-return valve
  explanation: Every compartment's suction joins the same bilge main, so the pipework could carry a flood past the bulkheads. A non-return valve on each suction lets water flow only towards the pump. Water welling up means that one is passing backwards. A strum box is only a strainer and never stops water.
  cardId: con-non-return
  citation: Yacht Code
- id: con-q-burst-fire-main
  type: mcq
  stem: An engine room fire has burst the fire main there. The emergency pump is running but deck pressure is poor. What do you do?
  options:
    - Shut the fire main isolating valve
    - Open more hydrants on the deck
    - Change to larger nozzles on the hoses
    - Throttle the emergency pump's discharge
  answers:
    - Shut the fire main isolating valve
  explanation: "The emergency pump's water is escaping through the break instead of reaching your hoses. The isolating valve shuts off the engine room section, so the rest of the main holds pressure again. Opening more hydrants would not bring more water: it would share the same supply and lower the pressure further."
  cardId: con-fire-isolation
  citation: SOLAS II-2
- id: con-q-trip-fuel
  type: mcq
  stem: The engineer is about to trip all the quick-closing valves. What must you expect on the bridge?
  options:
    - Loss of propulsion and main power
    - Loss of the emergency lighting too
    - Release of the fixed gas system
    - No change until the day tank is empty
  answers:
    - Loss of propulsion and main power
  explanation: Quick-closing valves starve a fire by shutting the fuel off at the tanks. That includes the day tank, so you cannot run on what is left in it, and the engines and generators stop very soon. Emergency lighting stays on, because its source is separate and outside the engine room.
  cardId: con-remote-stops
  citation: SOLAS II-2
- id: con-q-blackout-services
  type: mcq
  stem: The yacht blacks out at night. Which of these should the emergency source supply?
  options:
    - The navigation lights
    - The bow thruster
    - The fin stabiliser pumps
    - The air conditioning
  answers:
    - The navigation lights
  explanation: 'The emergency source is small, so it feeds only what keeps people safe: emergency lighting, navigation lights, radios, alarms and essential navigation equipment. Other vessels must still be able to see you. A bow thruster would be useful while drifting, but such a heavy load needs the main generators.'
  cardId: con-emergency-power
  citation: Yacht Code
- id: con-q-before-thruster
  type: mcq
  stem: You will need the electric bow thruster in ten minutes, and one generator is running near full load. What do you ask for?
  options:
    - A second generator on the switchboard
    - The emergency generator to be started
    - The preferential trips to be disabled
    - The main engines to be run at higher revs
  answers:
    - A second generator on the switchboard
  explanation: An electric thruster draws a very heavy current, and added to a nearly full load it could black out the yacht as you berth. A second generator provides the spare power. The emergency generator is only for safety services, and disabling the preferential trips would make a total blackout more likely.
  cardId: con-thruster-load
  citation: Standard practice
- id: con-q-coiled-cable
  type: mcq
  stem: Why should a shore power cable be run right off its reel before use?
  options:
    - A coiled cable can overheat under load
    - A coiled cable reverses the phase rotation
    - A coiled cable lowers the supply frequency
    - A coiled cable wastes the hull's anodes
  answers:
    - A coiled cable can overheat under load
  explanation: A cable carrying current gets warm, and relies on the air to cool it. On a reel, the heat cannot escape from the inner turns, so the insulation may melt or catch fire. Frequency and phase rotation do need checking, but they are set by the supply and its wiring, whatever the cable's shape.
  cardId: con-shore-power
  citation: Standard practice
- id: con-q-emergency-location
  type: tf
  stem: The emergency generator is best placed beside the main generators, where the engineer can reach it quickly.
  answers:
    - "false"
  explanation: The emergency generator exists for the day when the engine room is on fire or flooded. Beside the main generators it would be convenient, but the same accident would stop them all. It must be outside the engine room and high enough to keep supplying lights, radios and alarms.
  cardId: con-emergency-power
  citation: Yacht Code
- id: con-q-balanced-effort
  type: tf
  stem: A balanced rudder needs less force from the steering gear than an unbalanced one of the same size.
  answers:
    - "true"
  explanation: A balanced rudder has part of its blade ahead of the stock. Water pressing on that part helps to turn the rudder, and offsets some of the load on the part behind. An unbalanced blade is all abaft the stock, so the steering gear has to overcome the whole force.
  cardId: con-balanced-rudder
  citation: Standard practice
- id: con-q-train-parts
  type: match
  stem: Match each part of the propulsion plant to its job.
  pairs:
    - left: Thrust bearing
      right: Passes the push to the hull
    - left: Stern tube
      right: Leads the shaft through the hull
    - left: Heat exchanger
      right: Cools the engine's fresh water
    - left: Day tank
      right: Holds clean fuel ready for use
  explanation: "The thrust bearing and stern tube are both on the shaft line. The bearing takes the propeller's push and passes it to the hull, while the tube is just the shaft's way out. The other two serve the engine: the heat exchanger cools it with sea water, and the day tank feeds it."
  cardId: con-gearbox
  citation: Standard practice
- id: con-q-system-safeguards
  type: match
  stem: Match each device to what it prevents.
  pairs:
    - left: Quick-closing valve
      right: Fuel feeding a fire
    - left: Fire damper
      right: Air reaching a fire
    - left: Preferential trip
      right: Generator overload
    - left: Strum box
      right: Rubbish entering a pump
  explanation: Quick-closing valves and dampers both starve a fire, but the valves are on fuel tanks and the dampers are in air ducts. A preferential trip is electrical, and drops services such as air conditioning to save the generator. A strum box is the strainer on a bilge suction.
  cardId: con-remote-stops
  citation: SOLAS II-2
- id: con-q-shaft-speed
  type: blank
  stem: An engine turns at 1,800 rpm through a 3 to 1 reduction gearbox. The propeller turns at ____ rpm.
  answers:
    - 600
    - six hundred
    - 600 rpm
    - 600rpm
  explanation: A reduction gearbox makes the propeller turn more slowly than the engine, because a large, slow propeller is more efficient. At 3 to 1 the engine turns three times for each turn of the shaft, so 1,800 / 3 = 600 rpm. Multiplying would give 5,400, an increase instead of a reduction.
  cardId: con-gearbox
  citation: Standard practice
- id: con-q-generator-seconds
  type: blank
  stem: Under SOLAS, an emergency generator that starts automatically must take the load within ____ seconds.
  answers:
    - 45
    - forty-five
    - forty five
    - 45 s
    - 45s
    - 45 seconds
  explanation: SOLAS allows 45 seconds for the generator to start and take the load, so that emergency lights, radios and alarms are quickly supplied again. The change is not instant, and meanwhile you have only equipment with batteries. Find out whether your steering and engine controls keep working during that gap.
  cardId: con-emergency-start
  citation: SOLAS II-1
- id: con-q-suction-strainer
  type: blank
  stem: The strainer on the end of a bilge suction is called a ____ box.
  answers:
    - strum
    - strum box
    - rose
  explanation: 'The strum box keeps rags and rubbish out of the valves and the pump. Because it catches them, it can choke just when you need it, so keep the bilges clean. A high vacuum with no flow is the sign. A sea chest is different: it admits sea water from outside the hull.'
  cardId: con-non-return
  citation: Yacht Code
