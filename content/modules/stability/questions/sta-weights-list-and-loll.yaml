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
  explanation: A hanging load always pulls straight down from the point that it hangs from, however the yacht heels. Its weight therefore acts as if fixed at the crane head, A, from the moment it leaves the chocks. The tender itself is lower, at B, but using that point would underestimate the rise of G.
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
  explanation: Free surface effect depends on length times breadth cubed, because the liquid runs across the yacht as she heels. A gives 4 x 8 = 32, B 2 x 64 = 128, C 3 x 27 = 81 and D 6 x 8 = 48. D has the largest area, but breadth matters far more.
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
  explanation: KG is the total moment about the keel divided by the total weight. The yacht gives 480 x 3.50 = 1,680 and the fuel 20 x 1.00 = 20. Then 1,700 / 500 = 3.40 m. Dividing by the old 480 tonnes gives 3.54 m, yet a low weight must lower G.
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
  explanation: 'Liquid running to the low side acts as if G had risen, so free surface always reduces GM. The loss is the moment divided by the displacement: 60 / 500 = 0.12 m. That leaves 0.75 - 0.12 = 0.63 m. Adding it to get 0.87 m would make slack tanks seem helpful.'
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
  explanation: The tangent of the list is the listing moment divided by displacement times GM. The moment is 7 x 4 = 28 tonne-metres, and 28 / (400 x 1.00) = 0.07. Then 0.07 / 0.0175 = 4, so about 4°. Leaving out the 4 m distance gives only 1°.
  cardId: sta-list-formula
  citation: Stability theory
- id: sta-q-flopping-yacht
  type: mcq
  stem: In light wind your yacht lies 7° to port. A wave passes and she flops over to lie 7° to starboard. What is wrong?
  options:
    - Her GM is negative
    - Her G is off the centreline
    - Her GM is too large
    - Her stabilisers have failed
  answers:
    - Her GM is negative
  explanation: A yacht that rests at the same angle on either side is lolling. G is on the centreline but above M, so she cannot stay upright and falls whichever way she is pushed. With G off the centreline she would have a list, and always return to the same side. The cure is to lower G.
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
  explanation: A loll is cured by lowering G, and filling the low side does that without carrying her through the upright. Filling the high, port side feels right, but she would then fall violently across with the new weight helping her over. A wide tank, or two at once, adds more free surface.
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
  explanation: G moves directly away from a weight that is removed. The fuel was low down and to port, so G moves up and to starboard, and she loses GM and lists to starboard. Moving down and to port is what G would do if you were filling that tank.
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
  explanation: Free surface effect depends on the breadth of the water cubed, and not on its depth. Even 8 cm runs to the low side across the whole beam, and its weight high up also raises G. Being shallow does not make it safe, so drain or pump it away as you use the hoses.
  cardId: sta-fire-water
  citation: Stability theory
- id: sta-q-hoist-higher
  type: tf
  stem: With the crane head fixed, hoisting a hanging tender one metre higher raises the yacht's G further.
  answers:
    - "false"
  explanation: A suspended weight acts at the crane head, however long or short the wire is. The whole rise of G therefore happened at the instant when the tender left her chocks. You can see the tender going higher, but while she hangs there, G moves only if the crane head itself moves.
  cardId: sta-suspended-weight
  citation: Stability theory
- id: sta-q-low-tank-surface
  type: tf
  stem: A slack tank has the same free surface moment in the bottom of the yacht as it would on deck.
  answers:
    - "true"
  explanation: The free surface moment depends on the length and breadth of the surface and on the liquid's density. Height is not in the formula, so a slack bottom tank is not harmless. The liquid's weight would raise G if it were on deck, but that is a separate effect, added to this one.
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
  explanation: Heel, list and loll all look alike on an inclinometer. Heel comes from outside and ends when the force does. A list is weight to one side, while a loll is weight too high, and the cure for a list can capsize a lolling yacht. Trim is fore and aft, not sideways.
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
  explanation: G moves towards a weight that you add, so full bottom tanks lower it and a tender on the sun deck raises it. When you only shift a weight, G moves parallel to it. Pumping fuel across or carrying stores aft keeps them at the same height, so G neither rises nor falls.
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
  explanation: 'Free surface effect depends on breadth cubed. Each half has half the breadth, so it has one eighth of the effect, and the two halves together make a quarter: 0.20 / 4 = 0.05 m. It is not simply halved to 0.10 m. The cross-connection must be shut for this to hold.'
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
  explanation: "Once lifted, the tender's weight acts at the crane head, as if it had moved up 5 m. The shift of G is weight x distance / displacement: 6 x 5 / 600 = 0.05 m. Do not add the 6 tonnes to the displacement, because the tender was already on board."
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
  explanation: The moment is length x breadth cubed x density / 12, and fresh water's density is 1. Breadth cubed is 3 x 3 x 3 = 27, so 4 x 27 / 12 = 9 tonne-metres. Cube the breadth because water runs sideways as she heels. Cubing the length gives 16.
  cardId: sta-free-surface-breadth
  citation: Stability theory
