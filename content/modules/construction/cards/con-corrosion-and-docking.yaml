- id: con-galvanic
  figure: diagram:con-metal-joint
  front: Which metal corrodes in this joint?
  back: The aluminium
  detail: It is less noble, so it is the anode. Isolate the two with sleeves, washers and paste.
  citation: Standard practice
- id: con-cell-needs
  front: What three things does galvanic corrosion need?
  back: Different metals, electrical contact and an electrolyte
  detail: Remove any one and it stops.
  citation: Standard practice
- id: con-anodes
  front: What does an anode that shows no wear tell you?
  back: It is not working
  detail: It may be painted or have poor contact. Renew anodes when about half gone.
  citation: Standard practice
- id: con-stray-current
  front: What can destroy an underwater fitting within days?
  back: Stray current corrosion
  detail: Look for faulty wiring or badly earthed welding gear.
  citation: Standard practice
- id: con-crevice
  front: Where does stainless steel corrode?
  back: In wet crevices that have no oxygen
  detail: Look for brown stains at washers, terminals and chainplates.
  citation: Standard practice
- id: con-shore-earth
  front: What safely stops galvanic current through the shore power earth?
  back: An isolation transformer or galvanic isolator
  detail: Never disconnect the earth wire.
  citation: Standard practice
- id: con-osmosis
  front: What is the sign of osmosis in a glass fibre hull?
  back: Blisters holding a liquid that smells of vinegar
  detail: Peel, wash, dry thoroughly and recoat with epoxy.
  citation: Standard practice
- id: con-coatings
  front: How warm must a surface be for painting?
  back: At least 3°C above the dew point
  detail: Otherwise an invisible film of moisture stops the paint from sticking.
  citation: Standard practice
- id: con-critical-equipment
  front: What is critical equipment?
  back: Equipment whose sudden failure could create a hazard
  detail: Standby items must be tested regularly. Report, tag and record any defect.
  citation: ISM Code
- id: con-docking-plan
  front: What does the docking plan show the yard?
  back: Where blocks may bear, and which fittings they must miss
  detail: Send it ahead, and agree draughts and trim.
  citation: Standard practice
- id: con-hot-work
  front: What does hot work in the yard need?
  back: A permit, and a fire watch on both sides of the plate
  detail: Clear away anything that can burn, have extinguishers ready, and keep checking afterwards.
  citation: COSWP
- id: con-undocking
  front: What must you confirm before the dock is flooded?
  back: Plugs in, sea valves shut and weights as on docking
  detail: See that anodes and gratings are fitted and transducers uncovered. Pause while she is still on the blocks and check for leaks.
  citation: Standard practice
