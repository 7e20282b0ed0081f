- id: con-oral-lifting-gear-checks
  title: Is the lifting gear fit for use?
  questionText: You have just joined and are asked to lift a two tonne tender. How do you satisfy yourself that the crane and slings are fit for it?
  markingPoints:
    - id: records
      text: Checks that thorough examinations are in date
      citation: MGN 332
      followUpText: What paperwork would you look at?
      cardId: con-examination
    - id: test
      text: Knows that the crane is load tested every five years
      citation: MGN 332
      followUpText: How do you know that the crane has been proved?
      cardId: con-load-test
    - id: swl
      text: Confirms that the SWL of every part covers the load
      citation: COSWP
      isCritical: true
      followUpText: How do you know that it is strong enough?
      cardId: con-swl
    - id: angle
      text: Allows for the angle between the sling legs
      citation: COSWP
      followUpText: Does the way that the slings are rigged matter?
      cardId: con-sling-angle
    - id: inspect
      text: Inspects the gear for damage before use
      citation: COSWP
      isCritical: true
      followUpText: The papers are in order. Is that enough?
      cardId: con-wire-rejection
  unsafeActions:
    - id: use-damaged
      text: Uses unmarked or damaged gear for one quick lift
      consequence: It can fail without warning and drop the tender on someone.
      citation: MGN 332
  referenceAnswer: "I check the register and certificates: the crane examined within twelve months and load tested within five years, and the slings and shackles examined within six months. I confirm that the marked safe working load of every part covers the load, at that reach and sling angle. I inspect the wire, hook and slings and test the limits and emergency stop. Anything doubtful is taken out of service."
- id: con-oral-rope-inspection
  title: Inspecting ropes and wires
  questionText: How would you inspect a synthetic mooring line and a crane wire, and what would make you condemn each of them?
  markingPoints:
    - id: chafe
      text: Looks for cuts, chafe or glazing on the line
      citation: COSWP
      followUpText: What might you see on the outside of the line?
      cardId: con-rope-rejection
    - id: inside
      text: Checks for internal damage
      citation: COSWP
      followUpText: Could it be damaged where you cannot see?
      cardId: con-rope-rejection
    - id: distortion
      text: Rejects a kinked, crushed or birdcaged wire
      citation: COSWP
      followUpText: What changes of shape would worry you in the wire?
      cardId: con-wire-rejection
    - id: breaks
      text: Looks for broken wires
      citation: COSWP
      followUpText: And what would you look for close up?
      cardId: con-wire-rejection
    - id: corrosion
      text: Looks for corrosion of the wire
      citation: COSWP
      followUpText: What does a season of salt do to it?
      cardId: con-wire-rejection
    - id: remove
      text: Removes condemned gear from service
      citation: COSWP
      followUpText: What happens to it then?
      cardId: con-wire-rejection
  referenceAnswer: I go along the whole length of the line, looking inside it where I can. I condemn it for cut strands, heavy chafe, glazing, inner powdering or lumps and thin places. With gloves on, I check the wire and its terminals for broken wires, kinks, crushing, birdcaging, corrosion and loss of diameter. Condemned gear is removed so that it cannot be used, and I record it.
  isSittingOnly: true
- id: con-oral-sling-geometry
  title: Sling angles
  figure: diagram:con-wide-sling
  questionText: Your bosun has rigged this lift with two slings, each with a safe working load of two tonnes. Are you happy, and what would you do?
  markingPoints:
    - id: load
      text: Says each leg carries the full three tonnes
      citation: COSWP
      followUpText: How much is each leg carrying?
      cardId: con-sling-angle
    - id: stop
      text: Stops the lift because the SWL is exceeded
      citation: COSWP
      isCritical: true
      followUpText: May he go ahead?
      cardId: con-swl
    - id: remedy
      text: Narrows the angle, or uses a spreader or stronger slings
      citation: COSWP
      followUpText: How would you rig it?
      cardId: con-sling-angle
  unsafeActions:
    - id: halve
      text: Allows the lift, believing that each leg carries half the weight
      consequence: Both slings are overloaded by half and may part.
      citation: COSWP
  referenceAnswer: No. With 120 degrees between the legs, each carries the full three tonnes, so both are overloaded. I stop the lift. At 90 degrees each would still carry about 2.1 tonnes, so I need longer legs giving 60 degrees, which is about 1.7 tonnes each, or a spreader bar or stronger slings.
