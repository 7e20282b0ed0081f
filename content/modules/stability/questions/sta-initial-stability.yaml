- id: sta-q-name-metacentre
  type: mcq
  figure: diagram:sta-numbered-points
  stem: In this heeled section, which point is the metacentre?
  options:
    - Point 1
    - Point 2
    - Point 3
    - Point 4
  answers:
    - Point 1
  explanation: The metacentre is where the line of buoyancy cuts the centreline. Point 2 is also on the centreline, but the weight acts through it, so it is G.
  cardId: sta-point-m
  citation: Stability theory
- id: sta-q-name-lever
  type: mcq
  figure: diagram:sta-numbered-points
  stem: Which distance in this section is the righting lever?
  options:
    - From 2 to 4
    - From 2 to 1
    - From 3 to 1
    - From 3 to 4
  answers:
    - From 2 to 4
  explanation: The lever is the horizontal gap between the two vertical forces, from G at 2 to Z at 4. The distance from 2 to 1 is GM.
  cardId: sta-gz-definition
  citation: Stability theory
- id: sta-q-released-case
  type: mcq
  figure: diagram:sta-heeled-case
  stem: A wave has heeled this yacht slightly and passed on. What does she do next?
  options:
    - She heels further
    - She returns upright
    - She stays at this angle
    - She trims by the head
  answers:
    - She heels further
  explanation: G is above M, so her weight acts on the low side of the buoyancy and turns her further over. She would stay at this angle only if G were at M.
  cardId: sta-equilibrium
  citation: Stability theory
- id: sta-q-gm-sum
  type: mcq
  stem: KB is 1.70 m, KG is 3.45 m and KM is 4.30 m. What is GM?
  options:
    - 0.85 m
    - 1.75 m
    - 2.60 m
    - 0.90 m
  answers:
    - 0.85 m
  explanation: "GM is 4.30 − 3.45 = 0.85 m. KB is not needed: 2.60 m is the distance from B to M, and 1.75 m from B to G."
  cardId: sta-gm-formula
  citation: Stability theory
- id: sta-q-moment-sum
  type: mcq
  stem: A 500 tonne yacht has a GM of 0.80 m. What is her righting moment at 6° of heel? (sin 6° = 0.105)
  options:
    - 42 tonne-metres
    - 400 tonne-metres
    - 52.5 tonne-metres
    - 4.2 tonne-metres
  answers:
    - 42 tonne-metres
  explanation: GZ is 0.80 × 0.105 = 0.084 m, and 500 × 0.084 = 42. Multiplying displacement by GM gives 400, but GM is not the lever.
  cardId: sta-righting-moment
  citation: Stability theory
- id: sta-q-longer-roll
  type: mcq
  stem: Over ten days at sea the roll period has grown from 7 to 10 seconds. What is the likely reason?
  options:
    - G has risen as bottom fuel was used
    - G has fallen as bottom fuel was used
    - She has become stiffer as she got lighter
    - Her reserve buoyancy has increased
  answers:
    - G has risen as bottom fuel was used
  explanation: A longer period means a smaller GM. Taking weight from low down raises G. A stiffer yacht would roll more quickly.
  cardId: sta-tender
  citation: Stability theory
- id: sta-q-excess-gm
  type: mcq
  stem: What is the main drawback of a very large GM?
  options:
    - A violent roll that strains lashings
    - A slow roll that hangs at each side
    - A large heel in a moderate beam wind
    - A tendency to flop from side to side
  answers:
    - A violent roll that strains lashings
  explanation: Large righting levers snap her upright, giving high accelerations. Hanging, heeling easily and flopping all come from too little GM.
  cardId: sta-stiff
  citation: Stability theory
- id: sta-q-why-rights
  type: mcq
  stem: What creates a righting lever when a stable yacht is heeled by the wind?
  options:
    - B moves towards the low side
    - G moves towards the high side
    - M moves towards the low side
    - B moves towards the high side
  answers:
    - B moves towards the low side
  explanation: The immersed wedge adds volume on the low side, so buoyancy acts outboard of the weight. G cannot move, because no weight has shifted.
  cardId: sta-point-b
  citation: Stability theory
- id: sta-q-greatest-kg
  type: mcq
  stem: A motor yacht's KM is 4.10 m. On the minimum GM criterion alone, what is her greatest corrected KG?
  options:
    - 3.95 m
    - 4.25 m
    - 3.90 m
    - 4.10 m
  answers:
    - 3.95 m
  explanation: "G must be at least 0.15 m below M: 4.10 − 0.15 = 3.95 m. Adding it would put G above M. The other criteria may demand a lower KG."
  cardId: sta-minimum-gm
  citation: Yacht Code
- id: sta-q-g-above-b
  type: tf
  stem: A yacht can be stable with her centre of gravity above her centre of buoyancy.
  answers:
    - "true"
  explanation: Most motor yachts float this way. What matters is that G is below M, so that B moves outboard of G when she heels.
  cardId: sta-equilibrium
  citation: Stability theory
- id: sta-q-fins-add-gm
  type: tf
  stem: Running the fin stabilisers makes up for a GM that is too small.
  answers:
    - "false"
  explanation: Fins resist the rolling motion but move neither G nor M. Only lowering G or removing free surface puts the GM right.
  cardId: sta-stabilisers
  citation: Stability theory
- id: sta-q-sine-at-large-angle
  type: tf
  stem: GM multiplied by the sine of the heel gives a reliable GZ at 40°.
  answers:
    - "false"
  explanation: The formula assumes that M stays still, which holds only to about 10°. At 40° you read GZ from the curve.
  cardId: sta-gz-formula
  citation: Stability theory
- id: sta-q-equilibrium-states
  type: match
  stem: Match each position of G to the yacht's condition.
  pairs:
    - left: Far below M
      right: Stiff
    - left: Just below M
      right: Tender
    - left: At M
      right: Neutral
    - left: Above M
      right: Unstable
  explanation: Stiff and tender yachts both have a positive GM and differ in its size. With no GM there is no lever, and a negative GM gives a capsizing lever.
  cardId: sta-equilibrium
  citation: Stability theory
- id: sta-q-stability-points
  type: match
  stem: Match each letter to what it marks.
  pairs:
    - left: K
      right: Datum for heights
    - left: B
      right: Centre of underwater volume
    - left: G
      right: Where weight acts
    - left: Z
      right: Outer end of the righting lever
  explanation: Heights start at the keel. Weight acts down through G, and buoyancy up through B and Z.
  cardId: sta-point-b
  citation: Stability theory
- id: sta-q-lever-sum
  type: blank
  stem: With a GM of 1.20 m and 5° of heel (sine 0.087), GZ is ____ m to two decimal places.
  answers:
    - 0.10
    - 0.1
    - ".10"
    - ".1"
    - 0,10
    - 0.10 m
    - 0.104
    - 0.1 m
    - 0.10m
  explanation: GZ is 1.20 × 0.087 = 0.104 m, or 0.10 m when rounded. The lever is always much smaller than GM at small angles.
  cardId: sta-gz-formula
  citation: Stability theory
- id: sta-q-small-gm-name
  type: blank
  stem: A yacht with a small positive GM and a long, slow roll is said to be ____.
  answers:
    - tender
    - crank
  explanation: Small levers bring her back slowly. She is still stable, but has little in reserve. Her opposite is a stiff yacht.
  cardId: sta-tender
  citation: Stability theory
