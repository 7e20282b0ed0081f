- id: sta-oral-river-bunkering
  title: Bunkering at a river berth
  questionText: You are about to take a full load of fuel at a river berth. How do you work out your sailing draught, and know that she will not be overloaded?
  markingPoints:
    - id: read
      text: Reads the present draughts forward and aft
      citation: Stability theory
      followUpText: Where does your calculation start?
      cardId: sta-read-draught
    - id: weight
      text: Converts the fuel volume to tonnes using its density
      citation: Stability theory
      followUpText: The supplier quotes litres. What do you do with that figure?
      cardId: sta-liquid-weight
    - id: sinkage
      text: Divides the weight by TPC to find the sinkage
      citation: Stability theory
      followUpText: How do you know how far she will go down?
      cardId: sta-tpc
    - id: density
      text: Measures the dock density with a hydrometer
      citation: Standard practice
      followUpText: What do you need to know about the water at the berth?
      cardId: sta-hydrometer
    - id: allowance
      text: Lets the load line submerge by no more than the dock water allowance
      citation: Load Line Convention
      isCritical: true
      followUpText: How deep may you load her at this berth?
      cardId: sta-dwa
  unsafeActions:
    - id: overload
      text: Sails with the load line submerged beyond the allowance
      consequence: She is illegally overloaded and has lost reserve buoyancy.
      citation: Load Line Convention
  referenceAnswer: I read the draughts forward and aft on both sides. I multiply the fuel's volume by its density to get tonnes, and divide by the TPC to get the sinkage in centimetres. I measure the dock density with the hydrometer and work out the dock water allowance. The load line may be submerged by no more than that. I read and log the draughts again before sailing.
- id: sta-oral-explain-floating
  title: Displacement and reserve buoyancy
  questionText: Explain displacement, deadweight and reserve buoyancy to me, and tell me how you protect her reserve buoyancy.
  markingPoints:
    - id: displacement
      text: Says displacement is her weight, equal to the water displaced
      citation: Stability theory
      followUpText: What does a floating yacht have in common with the water she pushes aside?
      cardId: sta-displacement
    - id: deadweight
      text: Defines deadweight as displacement minus lightship
      citation: Stability theory
      followUpText: What would you count as deadweight?
      cardId: sta-deadweight
    - id: reserve
      text: Defines reserve buoyancy as watertight volume above the waterline
      citation: Stability theory
      followUpText: Which part of the hull keeps her up if a space floods?
      cardId: sta-reserve-buoyancy
    - id: protect
      text: Keeps openings shut or preserves freeboard
      citation: Stability theory
      followUpText: How could the crew lose it without any damage?
      cardId: sta-reserve-buoyancy
  referenceAnswer: "Displacement is her total weight, equal to the weight of water she displaces. Deadweight is displacement minus lightship: fuel, water, stores and people. Reserve buoyancy is the watertight volume above the waterline. I protect it by never overloading and by keeping hull and deck openings shut at sea."
