- id: sta-point-b
  figure: diagram:sta-numbered-points
  front: In this heeled section, what is point 3?
  back: The centre of buoyancy
  detail: It is the centre of the underwater volume, and moves to the low side as she heels. Point 2 is G, where the weight acts, and point 4 is Z.
  citation: Stability theory
- id: sta-point-m
  figure: diagram:sta-numbered-points
  front: In this heeled section, what is point 1?
  back: The metacentre, M
  detail: The vertical through the new centre of buoyancy crosses the centreline here.
  citation: Stability theory
- id: sta-g-in-heel
  front: What happens to G when the wind heels a yacht?
  back: It stays where it is in the hull
  detail: G moves only when weight is added, removed or shifted.
  citation: Stability theory
- id: sta-gm-formula
  front: How do you find GM?
  back: KM − KG
  detail: KM comes from the hydrostatic tables and KG from the loading calculation.
  citation: Stability theory
- id: sta-gz-definition
  front: What is GZ?
  back: The horizontal distance between the lines of weight and buoyancy
  detail: It is called the righting lever.
  citation: Stability theory
- id: sta-gz-formula
  front: How do you calculate GZ at a small angle?
  back: GM × sine of the angle of heel
  detail: It holds to about 10°. Beyond that, use the GZ curve.
  citation: Stability theory
- id: sta-righting-moment
  front: How do you calculate the righting moment?
  back: Displacement × GZ
  detail: The answer is in tonne-metres.
  citation: Stability theory
- id: sta-equilibrium
  figure: diagram:sta-heeled-case
  front: What state of equilibrium is this yacht in when upright?
  back: Unstable
  detail: G is above M. She is stable with G below M, and neutral with G at M.
  citation: Stability theory
- id: sta-minimum-gm
  front: What is the least GM allowed for a motor monohull at sea?
  back: 0.15 m, after free surface correction
  detail: She must meet the GZ curve criteria too.
  citation: Yacht Code
- id: sta-stiff
  front: How does a stiff yacht roll?
  back: Quickly and jerkily
  detail: Her large GM strains people, structure and lashings.
  citation: Stability theory
- id: sta-tender
  front: What does a slow, hanging roll tell you?
  back: "GM is small: she is tender"
  detail: If the period lengthens on passage, suspect used bottom fuel, slack tanks or flooding, and call the Master.
  citation: Stability theory
- id: sta-stabilisers
  front: What do fin stabilisers do to GM?
  back: Nothing
  detail: They damp rolling, and can hide the signs of poor stability.
  citation: Stability theory
