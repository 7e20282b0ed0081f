- id: con-nylon
  front: Which rope fibre stretches most?
  back: Nylon
  detail: It absorbs shock loads, but recoils violently if it parts.
  citation: COSWP
- id: con-floating-ropes
  front: Which two common synthetic ropes float?
  back: Polypropylene and HMPE
  detail: Both melt easily. Nylon and polyester sink.
  citation: COSWP
- id: con-rope-rejection
  front: What does a hard, glazed patch on a synthetic rope show?
  back: Heat damage from friction
  detail: Reject it, as you would for cut strands, inner powdering or a lumpy core.
  citation: COSWP
- id: con-wire-rejection
  front: What do you do with a kinked lifting wire?
  back: Take it out of service
  detail: Straightening does not restore it. Crushing, birdcaging, clusters of broken wires and heavy corrosion also condemn it.
  citation: COSWP
- id: con-swl
  front: How is safe working load related to breaking load?
  back: Breaking load ÷ factor of safety
  detail: A rig's limit is that of its weakest part, and a crane's depends on its reach.
  citation: COSWP
- id: con-knots
  front: Which knot joins two ropes of different sizes?
  back: A sheet bend
  detail: A bowline makes a fixed loop, and a rolling hitch grips for a lengthwise pull.
  citation: Standard practice
- id: con-stoppers
  front: Which stopper do you use on a synthetic mooring line?
  back: A synthetic West Country stopper
  detail: Use like on like. Chain stoppers are for wire.
  citation: COSWP
- id: con-sling-angle
  figure: diagram:con-wide-sling
  front: What load is in each leg of this sling?
  back: 3 tonnes
  detail: At 120° each leg carries the whole weight. Keep the angle within 90°.
  citation: COSWP
- id: con-purchase
  front: How do you find the advantage of a purchase?
  back: Count the parts of rope at the moving block
  detail: For friction, add a tenth of the load for each sheave.
  citation: Standard practice
- id: con-examination
  front: How often is lifting gear thoroughly examined?
  back: 6 months for accessories and lifting people, otherwise 12
  detail: A competent person does it. The user also checks it before each use.
  citation: MGN 332
- id: con-load-test
  front: How often is a crane or davit load tested?
  back: Every 5 years
  detail: Also after a repair that affects its strength. Keep the certificate with the register.
  citation: MGN 332
- id: con-puwer
  front: What does PUWER require of work equipment?
  back: That it is suitable, maintained and used by trained people
  detail: LOLER adds the rules for lifting.
  citation: MGN 331
