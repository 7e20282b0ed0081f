- id: sta-g-movement
  front: Which way does G move when you add or remove a weight?
  back: Towards an added weight, away from a removed one
  detail: When a weight is shifted, G moves parallel to it.
  citation: Stability theory
- id: sta-g-shift
  front: What is the formula for the shift of G?
  back: Weight × distance ÷ displacement
  detail: Use the final displacement when weight is added or removed.
  citation: Stability theory
- id: sta-keel-moments
  front: How do you find KG after loading several weights?
  back: Total moment about the keel ÷ total weight
  detail: Each moment is a weight times its height above the keel.
  citation: Stability theory
- id: sta-suspended-weight
  figure: diagram:sta-crane-points
  front: At which point does this tender's weight act?
  back: A, the crane head
  detail: It acts there from the instant that it lifts clear.
  citation: Stability theory
- id: sta-free-surface-loss
  front: How do you find the loss of GM from slack tanks?
  back: Total free surface moment ÷ displacement
  detail: Subtract it from the solid GM to get the fluid GM.
  citation: Stability theory
- id: sta-free-surface-breadth
  figure: diagram:sta-tank-plans
  front: These slack tanks hold the same liquid. Which costs the most GM?
  back: B, the widest
  detail: The moment is length × breadth³ × density ÷ 12. Height in the yacht plays no part.
  citation: Stability theory
- id: sta-tank-division
  front: What does one centreline division do to a tank's free surface effect?
  back: Cuts it to a quarter
  detail: Each half has an eighth of the effect. The cross-connection must be shut.
  citation: Stability theory
- id: sta-fire-water
  front: Why is firefighting water on an upper deck so dangerous?
  back: It is high weight with a wide free surface
  detail: Drain it down or pump it out as you use it.
  citation: Stability theory
- id: sta-list-cause
  front: What causes a list?
  back: G is off the centreline
  detail: GM is positive. Correct it by moving weight to the high side.
  citation: Stability theory
- id: sta-list-formula
  front: How do you calculate a small angle of list?
  back: tan (list) = listing moment ÷ (displacement × GM)
  detail: The smaller the GM, the bigger the list from the same weight.
  citation: Stability theory
- id: sta-loll-cause
  front: What causes an angle of loll?
  back: A negative GM
  detail: G is on the centreline but too high. She can flop to either side.
  citation: Stability theory
- id: sta-loll-correction
  front: You must ballast to correct a loll. Which tank do you fill first?
  back: A small bottom tank on the low side
  detail: The aim is to lower G. Remove free surface and top weight first, and fill one tank at a time. If in doubt, treat a lean as loll.
  citation: Stability theory
