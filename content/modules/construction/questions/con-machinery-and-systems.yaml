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
  explanation: The seal at the inboard end of the stern tube holds back the sea. The bracket at C is outside the hull and only supports the shaft.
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
  explanation: Weed drawn into the strainer cuts the cooling flow. Blocked fuel filters make an engine lose power, not overheat.
  cardId: con-strainer
  citation: Standard practice
- id: con-q-no-vacuum
  type: mcq
  stem: You are pumping the lazarette. The pump runs, its gauge shows no vacuum and the level is not falling. What is likely?
  options:
    - A valve is open to a dry compartment
    - The strum box is choked with rags
    - The lazarette suction valve is still shut
    - The water is too deep for the pump
  answers:
    - A valve is open to a dry compartment
  explanation: No vacuum means that the pump is drawing air. A choked strainer or a shut valve would give a high vacuum.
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
  explanation: Water is running backwards out of the bilge main, which the valve on that suction should prevent. A strum box only keeps out rubbish.
  cardId: con-non-return
  citation: Yacht Code
- id: con-q-burst-fire-main
  type: mcq
  stem: An engine room fire has burst the fire main there. The emergency pump is running but deck pressure is poor. What do you do?
  options:
    - Shut the fire main isolating valve
    - Open more hydrants on the deck
    - Trip the fuel quick-closing valves again
    - Shut the emergency pump's sea suction
  answers:
    - Shut the fire main isolating valve
  explanation: The water is escaping through the break. Isolating that section restores pressure, while opening more hydrants would lower it further.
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
  explanation: The valves are on the tank outlets, including the day tank, so the engines and generators stop very soon. The emergency source is independent.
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
  explanation: It is sized for safety services such as lights, radios and alarms. Heavy loads like the thruster need the main generators.
  cardId: con-emergency-power
  citation: Yacht Code
- id: con-q-before-thruster
  type: mcq
  stem: You will need the electric bow thruster in ten minutes, and one generator is running near full load. What do you ask for?
  options:
    - A second generator on the switchboard
    - The emergency generator to be started
    - The preferential trips to be disabled
    - The shore power converter to be ready
  answers:
    - A second generator on the switchboard
  explanation: The thruster's load could trip a single generator just as you berth. Disabling the trips makes a total blackout more likely.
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
  explanation: Heat cannot escape from the inner turns, and the insulation may melt or catch fire. Frequency and phase rotation are set by the supply and its wiring.
  cardId: con-shore-power
  citation: Standard practice
- id: con-q-emergency-location
  type: tf
  stem: The emergency generator is best placed beside the main generators, where the engineer can reach it quickly.
  answers:
    - "false"
  explanation: One fire or flood would then take out both. It must be outside the engine room.
  cardId: con-emergency-power
  citation: Yacht Code
- id: con-q-balanced-effort
  type: tf
  stem: A balanced rudder needs less force from the steering gear than an unbalanced one of the same size.
  answers:
    - "true"
  explanation: Water pressing on the part ahead of the stock helps to turn the blade, offsetting some of the load on the rest.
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
  explanation: The first two belong to the shaft line. The other two serve the engine with cooling and fuel.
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
  explanation: Valves and dampers each remove one thing that a fire needs. Trips shed unimportant loads, and the strum box is a strainer.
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
  explanation: "Divide by the ratio: 1,800 ÷ 3 = 600. A large, slow propeller is more efficient than a small, fast one."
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
  explanation: Expect up to that long on battery-backed equipment alone. Test the automatic start regularly.
  cardId: con-emergency-start
  citation: SOLAS II-1
- id: con-q-suction-strainer
  type: blank
  stem: The strainer on the end of a bilge suction is called a ____ box.
  answers:
    - strum
    - strum box
    - rose
  explanation: It keeps rubbish out of the valves and the pump. Clean bilges stop it from choking when you need it most.
  cardId: con-non-return
  citation: Yacht Code
