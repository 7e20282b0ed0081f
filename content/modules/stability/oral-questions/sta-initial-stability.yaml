- id: sta-oral-why-upright
  title: Why she comes upright
  questionText: A gust heels your yacht to starboard. Explain, using the usual points and forces, why she comes upright again.
  markingPoints:
    - id: g
      text: Says G does not move
      citation: Stability theory
      followUpText: What happens to the centre of gravity?
      cardId: sta-g-in-heel
    - id: b
      text: Says B moves to the low side
      citation: Stability theory
      followUpText: What changes under the water?
      cardId: sta-point-b
    - id: lever
      text: Describes GZ as the lever between weight and buoyancy
      citation: Stability theory
      followUpText: How do the two forces manage to turn her?
      cardId: sta-gz-definition
    - id: condition
      text: Says G must be below M
      citation: Stability theory
      followUpText: Would every yacht come back? What decides it?
      cardId: sta-equilibrium
  referenceAnswer: G stays on the centreline because no weight has moved. The underwater shape changes, so B moves to starboard. Weight acts down through G and buoyancy acts up through the new B and the metacentre. The horizontal distance between them is GZ, and displacement times GZ is the righting moment. It rights her as long as G is below M.
- id: sta-oral-slow-roll
  title: A roll that has slowed
  questionText: Near the end of an ocean crossing you notice that she rolls more slowly and hangs at the end of each roll. What does it mean, and what do you do?
  markingPoints:
    - id: meaning
      text: Recognises a reduced GM
      citation: Stability theory
      isCritical: true
      followUpText: What does the roll period tell you about her?
      cardId: sta-tender
    - id: cause
      text: Gives a cause such as low fuel used, slack tanks or flooding
      citation: Stability theory
      followUpText: What could have changed since departure?
      cardId: sta-tender
    - id: master
      text: Calls the Master
      citation: STCW A-VIII/2
      followUpText: Who needs to know?
      cardId: sta-tender
    - id: calculate
      text: Recalculates the stability for her present condition
      citation: Stability theory
      followUpText: How would you confirm your suspicion?
      cardId: sta-gm-formula
  unsafeActions:
    - id: ignore
      text: Treats the easy roll as a sign of good stability and carries on
      consequence: GM may become negative, and she can loll or capsize.
      citation: Stability theory
  referenceAnswer: "She has become tender: her GM is small. The likely causes are fuel used from low tanks, slack tanks or water somewhere it should not be. I call the Master, have tanks and bilges sounded and recalculate GM, which must be at least 0.15 metres with the other criteria met. Meanwhile I avoid sharp turns, and we lower G."
  isSittingOnly: true
