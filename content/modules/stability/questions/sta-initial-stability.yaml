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
  explanation: When she heels a little, buoyancy acts straight up from B, at point 3, and the metacentre is where that line crosses the centreline, at point 1. Point 2 is on the centreline too, but the downward force shows that it is G. Point 4 is Z, the end of the righting lever.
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
  explanation: Weight acts down and buoyancy acts up, and they turn her because they are out of line. The righting lever is the horizontal gap between them, from G at point 2 to Z at point 4. The distance from 2 to 1 is GM, which sets the lever's size but is not the lever.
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
    - She rolls back to the other side
  answers:
    - She heels further
  explanation: Compare the heights of G and M. Here G is above M, so GM is negative and her weight acts further towards the low side than the buoyancy does. The two forces turn her further over. She would return upright only with G below M, and stay at this angle with G at M.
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
  explanation: 'GM is the distance from G up to M. Both heights are measured from the keel, so subtract them: 4.30 - 3.45 = 0.85 m. KB is not needed. Using it gives 2.60 m, the distance from B to M, or 1.75 m, the distance from B to G.'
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
  explanation: 'Find the lever first: GZ = GM x sine of the heel = 0.80 x 0.105 = 0.084 m. The righting moment is displacement times that lever: 500 x 0.084 = 42 tonne-metres. Multiplying displacement by GM gives 400, but GM is a height and is not the lever.'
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
  explanation: A slower roll means a smaller GM, because weaker levers bring her back more slowly. G moves away from a removed weight, so burning fuel from the bottom tanks raises it towards M. Being lighter does not make her stiffer when the lost weight was low, and a stiffer yacht would roll faster.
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
  explanation: A very large GM gives large righting levers, so she snaps upright with a short, jerky roll that throws people about and strains the lashings. More is therefore not always better. A slow, hanging roll and heeling easily come from a small GM, and flopping from a negative one.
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
  explanation: As she heels, more hull goes under water on the low side, so the centre of buoyancy moves that way. It then pushes up outboard of her weight and turns her back. It may seem that G swings to the high side, but G moves only when a weight moves, and none has.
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
  explanation: 'The minimum corrected GM is 0.15 m, so G must be at least that far below M: 4.10 - 0.15 = 3.95 m. Adding instead gives 4.25 m, which puts G above M and makes her unstable. This is only one criterion, and the others may demand a lower KG.'
  cardId: sta-minimum-gm
  citation: Yacht Code
- id: sta-q-g-above-b
  type: tf
  stem: A yacht can be stable with her centre of gravity above her centre of buoyancy.
  answers:
    - "true"
  explanation: Stability depends on G being below M, and it need not be below B. When she heels, B moves towards the low side far enough to lie outboard of G, and the forces turn her upright. She does not have to hang like a pendulum, and most motor yachts float with G well above B.
  cardId: sta-equilibrium
  citation: Stability theory
- id: sta-q-fins-add-gm
  type: tf
  stem: Running the fin stabilisers makes up for a GM that is too small.
  answers:
    - "false"
  explanation: GM depends on the hull's shape and on where the weights are, and fins change neither. They damp the roll, so she feels steadier, and that can hide the slow roll that warns of poor stability. Only lowering G or removing free surface puts a small GM right.
  cardId: sta-stabilisers
  citation: Stability theory
- id: sta-q-sine-at-large-angle
  type: tf
  stem: GM multiplied by the sine of the heel gives a reliable GZ at 40°.
  answers:
    - "false"
  explanation: The formula assumes that the metacentre stays in one place, which is true only up to about 10°. By 40° the underwater shape has changed greatly and the deck edge may be under, so the sum can be badly wrong. Read GZ from the curve in the stability book instead.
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
  explanation: The further G is below M, the harder she is pulled upright. Stiff and tender yachts are both stable, with a large and a small GM, so tender does not mean unstable. With G at M there is no lever and she stays where she is put. Above M, the lever heels her further.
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
  explanation: 'K is the keel, from which every height is measured. B and G are both centres: B of the underwater volume, where buoyancy pushes up, and G of her weight, which acts down. Z is not a centre at all, but the point on the line of buoyancy that is level with G.'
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
  explanation: At small angles the righting lever is GM times the sine of the heel. Here 1.20 x 0.087 = 0.104 m, which rounds to 0.10 m. Multiply by the sine, and not by the 5 degrees. As a check, the lever at a small angle is always much smaller than GM.
  cardId: sta-gz-formula
  citation: Stability theory
- id: sta-q-small-gm-name
  type: blank
  stem: A yacht with a small positive GM and a long, slow roll is said to be ____.
  answers:
    - tender
    - crank
  explanation: A tender yacht has small righting levers, so she heels easily and comes back slowly. The motion may feel comfortable, but she has little in reserve for a beam wind or water on deck. She is not unstable, since her GM is still positive. Her opposite, with a quick roll, is stiff.
  cardId: sta-tender
  citation: Stability theory
