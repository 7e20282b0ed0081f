- id: sta-q-crane-point
  type: mcq
  figure: diagram:sta-crane-points
  stem: For stability, at which point does the weight of this hanging tender act?
  options:
    - Point A
    - Point B
    - Point C
    - Point D
  answers:
    - Point A
  explanation: A hanging load stays vertically under its point of suspension, so it acts as if fixed at the crane head. The tender's own position stops mattering once it lifts.
  cardId: sta-suspended-weight
  citation: Stability theory
- id: sta-q-worst-tank
  type: mcq
  figure: diagram:sta-tank-plans
  stem: All four tanks are half full of fresh water. Which has the greatest free surface effect?
  options:
    - Tank B
    - Tank A
    - Tank C
    - Tank D
  answers:
    - Tank B
  explanation: "Compare length × breadth cubed: A gives 32, B 128, C 81 and D 48. D has the largest surface, but breadth matters far more than area."
  cardId: sta-free-surface-breadth
  citation: Stability theory
- id: sta-q-new-kg
  type: mcq
  stem: A 480 tonne yacht has a KG of 3.50 m. She loads 20 tonnes of fuel 1.00 m above the keel. What is her new KG?
  options:
    - 3.40 m
    - 3.54 m
    - 3.60 m
    - 3.36 m
  answers:
    - 3.40 m
  explanation: The moments are 1,680 + 20 = 1,700, and 1,700 ÷ 500 = 3.40 m. Dividing by the old displacement gives 3.54 m, yet a low weight must lower G.
  cardId: sta-keel-moments
  citation: Stability theory
- id: sta-q-fluid-gm
  type: mcq
  stem: Displacement is 500 tonnes, solid GM is 0.75 m and the free surface moments total 60 tonne-metres. What is the fluid GM?
  options:
    - 0.63 m
    - 0.87 m
    - 0.12 m
    - 0.15 m
  answers:
    - 0.63 m
  explanation: The loss is 60 ÷ 500 = 0.12 m, leaving 0.63 m. Free surface always reduces GM, so adding it to get 0.87 m is wrong.
  cardId: sta-free-surface-loss
  citation: Stability theory
- id: sta-q-list-angle
  type: mcq
  stem: You shift 7 tonnes 4 m across a 400 tonne yacht with a GM of 1.00 m. About what list results? (tan 1° = 0.0175)
  options:
    - 4°
    - 1°
    - 7°
    - 2°
  answers:
    - 4°
  explanation: The tangent is 28 ÷ (400 × 1.00) = 0.07, which is four times that of 1°. Leaving out the 4 m distance gives 1°.
  cardId: sta-list-formula
  citation: Stability theory
- id: sta-q-flopping-yacht
  type: mcq
  stem: In light wind your yacht lies 7° to port. A wave passes and she flops over to lie 7° to starboard. What is wrong?
  options:
    - Her GM is negative
    - Her G is off the centreline
    - Her GM is too large
    - She is trimmed by the head
  answers:
    - Her GM is negative
  explanation: Resting at the same angle on either side is loll. With G off the centreline she would always return to the same side.
  cardId: sta-loll-cause
  citation: Stability theory
- id: sta-q-loll-ballast
  type: mcq
  stem: She is lolling to starboard. Top weight and free surface have been dealt with, and you must ballast. Which tank comes first?
  options:
    - A narrow bottom tank to starboard
    - A narrow bottom tank on the port side
    - A full-width bottom tank amidships
    - Both bottom tanks at the same time
  answers:
    - A narrow bottom tank to starboard
  explanation: Filling the low side lowers G without carrying her through the upright. Filling the port side can make her fall violently across. A wide tank, or two at once, adds more free surface.
  cardId: sta-loll-correction
  citation: Stability theory
- id: sta-q-use-port-fuel
  type: mcq
  stem: You burn fuel only from a port double-bottom tank. Which way does G move?
  options:
    - Up and to starboard
    - Down and to starboard
    - Up and to port
    - Down and to port
  answers:
    - Up and to starboard
  explanation: G moves directly away from a removed weight. The fuel was low and to port, so she loses GM and lists to starboard.
  cardId: sta-g-movement
  citation: Stability theory
- id: sta-q-saloon-water
  type: mcq
  stem: Hoses have left 8 cm of water across the full width of the upper saloon. What is the main threat to stability?
  options:
    - Its wide free surface, high in the yacht
    - The extra draught from the added weight
    - A trim that lifts the rudders clear
    - Nothing yet, because it is so shallow
  answers:
    - Its wide free surface, high in the yacht
  explanation: Even shallow water runs to the low side across the whole beam, and its weight also raises G. The change of draught is tiny by comparison.
  cardId: sta-fire-water
  citation: Stability theory
- id: sta-q-hoist-higher
  type: tf
  stem: With the crane head fixed, hoisting a hanging tender one metre higher raises the yacht's G further.
  answers:
    - "false"
  explanation: The whole rise happened when the tender left the chocks. G now moves only if the crane head moves.
  cardId: sta-suspended-weight
  citation: Stability theory
- id: sta-q-low-tank-surface
  type: tf
  stem: A slack tank has the same free surface moment in the bottom of the yacht as it would on deck.
  answers:
    - "true"
  explanation: The moment depends on the surface's size and the liquid's density. The weight of the liquid would raise G if placed high, but that is a separate effect.
  cardId: sta-free-surface-breadth
  citation: Stability theory
- id: sta-q-lean-causes
  type: match
  stem: Match each condition to its cause.
  pairs:
    - left: Heel
      right: An outside force
    - left: List
      right: G off the centreline
    - left: Loll
      right: G above M
    - left: Trim by the stern
      right: Weight moved aft
  explanation: All but trim look alike on an inclinometer. You must know the cause before you act, because the cure for a list is dangerous in a loll.
  cardId: sta-list-cause
  citation: Stability theory
- id: sta-q-actions-on-g
  type: match
  stem: Match each action to its effect.
  pairs:
    - left: Filling bottom tanks full
      right: G falls
    - left: Landing a tender on the sun deck
      right: G rises
    - left: Pumping fuel from port to starboard
      right: G moves sideways
    - left: Moving stores aft on one deck
      right: G moves aft
  explanation: G follows the weight. It goes towards anything added and parallel to anything shifted.
  cardId: sta-g-movement
  citation: Stability theory
- id: sta-q-divided-tank
  type: blank
  stem: A slack tank costs 0.20 m of GM. With a watertight division on its centreline, it would cost ____ m.
  answers:
    - 0.05
    - ".05"
    - 0,05
    - 0.05 m
    - 0.050
    - 0.05m
  explanation: Halving the breadth gives each half an eighth of the effect, and two eighths make a quarter. It is not simply halved.
  cardId: sta-tank-division
  citation: Stability theory
- id: sta-q-crane-rise
  type: blank
  stem: A 600 tonne yacht lifts her 6 tonne tender off the deck. The crane head is 5 m above the tender's centre of gravity. G rises ____ m.
  answers:
    - 0.05
    - ".05"
    - 0,05
    - 0.05 m
    - 0.050
    - 0.05m
  explanation: The weight moves in effect to the crane head, so G rises 6 × 5 ÷ 600 = 0.05 m. The displacement is unchanged, as the tender was already on board.
  cardId: sta-g-shift
  citation: Stability theory
- id: sta-q-pool-moment
  type: blank
  stem: A freshwater pool is 4 m long, fore and aft, and 3 m wide. Its free surface moment is ____ tonne-metres.
  answers:
    - 9
    - nine
    - 9.0
    - 9 tm
    - 9 tonne-metres
    - 9 tonne-meters
  explanation: Length × breadth cubed ÷ 12 is 4 × 27 ÷ 12 = 9. Cubing the length by mistake gives 16.
  cardId: sta-free-surface-breadth
  citation: Stability theory
