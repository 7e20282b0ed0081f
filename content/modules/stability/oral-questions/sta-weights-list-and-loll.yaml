- id: sta-oral-list-or-loll
  title: List or loll
  questionText: You come on watch in calm weather and find her leaning six degrees to port. How do you tell whether it is list or loll, and how is each corrected?
  markingPoints:
    - id: list
      text: Says that a list is caused by G being off the centreline
      citation: Stability theory
      followUpText: Where is G in a list?
      cardId: sta-list-cause
    - id: loll
      text: Says a loll comes from a negative GM
      citation: Stability theory
      isCritical: true
      followUpText: What is different about her stability in a loll?
      cardId: sta-loll-cause
    - id: behaviour
      text: Uses the slow roll or flopping from side to side to recognise loll
      citation: Stability theory
      followUpText: What would you feel or see?
      cardId: sta-loll-cause
    - id: correct-list
      text: Corrects a list by moving weight to the high side
      citation: Stability theory
      followUpText: Suppose it is only uneven fuel. What then?
      cardId: sta-list-cause
    - id: correct-loll
      text: Corrects a loll by lowering G
      citation: Stability theory
      isCritical: true
      followUpText: It is loll. What must you achieve?
      cardId: sta-loll-correction
    - id: low-side
      text: Fills a tank on the low side first when ballasting for loll
      citation: Stability theory
      isCritical: true
      followUpText: You have an empty bottom tank on each side. What exactly do you do?
      cardId: sta-loll-correction
  unsafeActions:
    - id: high-side
      text: Corrects a loll by adding or moving weight to the high side
      consequence: She falls through the upright to a larger angle on the other side and may capsize.
      citation: Stability theory
  referenceAnswer: I call the Master and sound tanks and bilges to rule out flooding. In a list G is off the centreline with a positive GM, so she rolls normally about one side. I would move weight to the high side. In a loll GM is negative, and she is sluggish and may flop across. I lower G by removing free surface and top weight, then fill a small bottom tank on the low side first. In doubt I treat it as loll.
- id: sta-oral-free-surface
  title: Free surface on board
  questionText: What is free surface effect, what decides how bad it is, and how do you control it on your yacht?
  markingPoints:
    - id: loss
      text: Says that moving liquid causes a virtual loss of GM
      citation: Stability theory
      isCritical: true
      followUpText: What does it do to her stability?
      cardId: sta-free-surface-loss
    - id: breadth
      text: Names breadth as the main factor
      citation: Stability theory
      followUpText: Which dimension of the tank matters most?
      cardId: sta-free-surface-breadth
    - id: tanks
      text: Keeps tanks full or empty, or keeps them divided
      citation: Stability theory
      followUpText: How would you like the engineer to manage the tanks?
      cardId: sta-tank-division
    - id: other
      text: Controls other loose water, such as the pool, bilges or firefighting water
      citation: Stability theory
      followUpText: Where else might you find it, apart from tanks?
      cardId: sta-fire-water
  referenceAnswer: Liquid in a slack tank runs to the low side as she heels, which causes a virtual rise of G and a loss of GM. It depends mainly on the breadth of the surface, cubed. I keep as few tanks slack as possible, keep cross-connections shut, keep bilges dry and drain the pool before heavy weather. I subtract the free surface correction whenever I work out GM.
  isSittingOnly: true
- id: sta-oral-lifting-effect
  title: Lifting a weight
  figure: diagram:sta-crane-points
  questionText: You lift the tender off the sun deck with the crane and swing it out to starboard. Tell me what happens to the yacht's stability at each stage, and how you would prepare for it.
  markingPoints:
    - id: head
      text: Says the weight acts at the crane head once lifted
      citation: Stability theory
      isCritical: true
      followUpText: Where does the weight act when the tender is just clear of the deck?
      cardId: sta-suspended-weight
    - id: rise
      text: Says that G rises, or that GM falls
      citation: Stability theory
      followUpText: What does that do to the yacht's own centre of gravity?
      cardId: sta-g-shift
    - id: list
      text: Says that she lists to starboard as the tender is swung out
      citation: Stability theory
      followUpText: And as you slew?
      cardId: sta-list-formula
    - id: prepare
      text: Checks beforehand that GM is enough for the lift
      citation: Stability theory
      followUpText: What would you want to know before you begin?
      cardId: sta-free-surface-loss
  referenceAnswer: As soon as it leaves the chocks its weight acts at the crane head, so G rises and GM falls. As I slew out, G moves to starboard and she lists. The smaller the GM, the greater that list. Beforehand I check the lifting condition in the stability book, start upright and keep free surface to a minimum.
