- id: sta-oral-read-curve
  title: Reading a GZ curve
  figure: diagram:sta-gz-reading
  questionText: Look at this curve from your stability book. Tell me everything you can learn from it.
  markingPoints:
    - id: gm
      text: Reads a GM of 0.6 m from the tangent
      citation: Stability theory
      followUpText: What is the dashed line for?
      cardId: sta-curve-gm
    - id: peak
      text: Reads the maximum GZ as about 0.4 m
      citation: Stability theory
      followUpText: Where is she strongest?
      cardId: sta-curve-peak
    - id: range
      text: Gives the vanishing angle or range as 80°
      citation: Stability theory
      followUpText: What happens at the right-hand end?
      cardId: sta-curve-vanishing
    - id: area
      text: Says the area represents energy or dynamical stability
      citation: Stability theory
      followUpText: Does the space under the line mean anything?
      cardId: sta-curve-area
    - id: limit
      text: Says downflooding limits the usable curve
      citation: Yacht Code
      followUpText: Could you really count on the whole of it?
      cardId: sta-downflooding
  referenceAnswer: The tangent at the origin, read at 57.3 degrees, gives a GM of 0.6 metres. The deck edge goes under where the curve begins to bend over, a little past 20 degrees. Maximum GZ is 0.4 metres at 40 degrees. Stability vanishes at 80 degrees, so that is her range. The area under the curve is the energy needed to heel her. It holds for one loading condition, and only up to the downflooding angle.
- id: sta-oral-departure-check
  title: Checking stability before sailing
  questionText: The Master asks you to confirm that her stability is adequate for an ocean passage. How do you go about it?
  markingPoints:
    - id: book
      text: Uses the approved stability book
      citation: Yacht Code
      followUpText: What information do you need, and where is it?
      cardId: sta-limiting-kg
    - id: surface
      text: Corrects KG for free surface
      citation: Yacht Code
      isCritical: true
      followUpText: Several tanks are half full. What do you do about that in the calculation?
      cardId: sta-limiting-kg
    - id: compare
      text: Compares the result with the limiting KG or the Code criteria
      citation: Yacht Code
      isCritical: true
      followUpText: You have a figure. How do you know that it is good enough?
      cardId: sta-limiting-kg
    - id: arrival
      text: Checks the arrival or worst condition too
      citation: Yacht Code
      followUpText: Will that answer hold for the whole passage?
      cardId: sta-limiting-kg
  unsafeActions:
    - id: sail-anyway
      text: Accepts a KG above the limit because GM is still positive
      consequence: She lacks the reserve to recover from a large roll and may capsize.
      citation: Yacht Code
  referenceAnswer: I take tank soundings and list all weights, then use the approved stability book. Moments about the keel divided by displacement give KG. I add the free surface correction and compare the fluid KG with the limiting KG for that displacement. I repeat it for arrival, with the fuel and water used. I check the draughts against the result and report to the Master. If she fails, we lower G before sailing.
  isSittingOnly: true
