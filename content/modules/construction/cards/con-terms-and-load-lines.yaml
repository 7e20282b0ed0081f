- id: con-perpendiculars
  front: Where is the forward perpendicular?
  back: Where the front of the stem meets the summer load waterline
  detail: The after perpendicular is at the rudder stock or post. Amidships is halfway between.
  citation: Ship construction
- id: con-code-length
  front: Which length decides whether Part A of the Yacht Code applies?
  back: Load line length, from 24 m
  detail: It is usually well short of the length overall.
  citation: Yacht Code
- id: con-camber
  figure: diagram:con-section-letters
  front: What is the curve at A called?
  back: Camber
  detail: It drains the deck to the sides. The slope at C is rise of floor, and D is the turn of the bilge.
  citation: Ship construction
- id: con-flare
  figure: diagram:con-section-letters
  front: What is the outward lean at B called?
  back: Flare
  detail: It throws spray clear, and can overhang a quay. An inward lean is tumblehome.
  citation: Ship construction
- id: con-sheer
  front: What is sheer?
  back: The rise of the deck towards the bow and stern
  detail: It adds reserve buoyancy at the ends. Rake is a slope from the vertical.
  citation: Ship construction
- id: con-air-draught
  front: What happens to her air draught as she uses fuel?
  back: It increases
  detail: It is the height from the waterline to her highest point, and she floats higher when light.
  citation: Ship construction
- id: con-gross-tonnage
  front: What does gross tonnage measure?
  back: The volume of all enclosed spaces
  detail: It is not a weight. Stricter rules begin at 500 GT. Net tonnage represents the earning spaces.
  citation: Tonnage Convention
- id: con-freeboard-measure
  figure: diagram:con-freeboard-edges
  front: Between which edges is the assigned freeboard measured?
  back: From A to C
  detail: "Both are upper edges: of the deck line, and of the line through the ring."
  citation: Load Line Convention
- id: con-load-line-purpose
  front: Why does a yacht have a load line?
  back: To keep a minimum freeboard, and so her reserve buoyancy
  detail: Many yachts have one all-seasons mark, which applies in every zone and must not be submerged at sea.
  citation: Load Line Convention
- id: con-seasonal-lines
  front: How far are the tropical and winter lines from the summer line?
  back: One forty-eighth of the summer draught
  detail: Tropical is above it and winter below.
  citation: Load Line Convention
- id: con-load-line-survey
  front: What does a load line survey mainly check?
  back: Closures, drainage, guardrails and the marks
  detail: It is held every year, within a five-year certificate.
  citation: Load Line Convention
- id: con-plans
  front: Which plan shows the layout of every deck and compartment?
  back: The general arrangement
  detail: Tanks are on the capacity plan, blocks on the docking plan and plates on the shell expansion.
  citation: Ship construction
