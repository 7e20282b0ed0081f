- id: con-oral-hull-stresses
  title: Stresses in a seaway
  questionText: You are driving into a heavy head sea. What stresses is the hull under, and what can you do about them?
  markingPoints:
    - id: bending
      text: Describes lengthwise bending, as hogging or sagging
      citation: Ship construction
      followUpText: What happens as a wave passes along her length?
      cardId: con-hogging
    - id: panting
      text: Describes panting of the bow plating
      citation: Ship construction
      followUpText: What do the sides of the bow feel?
      cardId: con-panting
    - id: pounding
      text: Describes pounding of the forward bottom
      citation: Standard practice
      followUpText: And when the bow comes out of the water?
      cardId: con-pounding
    - id: action
      text: Reduces speed or alters course
      citation: Standard practice
      isCritical: true
      followUpText: What is within your control?
      cardId: con-pounding
    - id: inspect
      text: Has the forward spaces sounded or inspected
      citation: Standard practice
      followUpText: How would you know if she had been hurt?
      cardId: con-pounding
  unsafeActions:
    - id: press-on
      text: Keeps full speed while she slams, to hold the arrival time
      consequence: The bottom structure can crack and flood the forward compartments.
      citation: Ship construction
  referenceAnswer: She hogs with a crest amidships and sags with crests at the ends. The bow plating pants in and out as the pressure changes, and the forward bottom pounds when it lands. I reduce speed or alter course and tell the Master. Afterwards I have the forward spaces sounded and inspected for cracks and buckling.
- id: con-oral-midship-section
  title: Naming the structure
  figure: diagram:con-member-letters
  questionText: Here is a midship section. Name the four lettered parts and tell me what each one does.
  markingPoints:
    - id: beam
      text: Names A as a beam
      citation: Ship construction
      followUpText: What is the part running across at the top?
      cardId: con-beams
    - id: frame
      text: Names B as a frame
      citation: Ship construction
      followUpText: What stops the sea pushing the side in?
      cardId: con-beams
    - id: floor
      text: Names C as a floor
      citation: Ship construction
      followUpText: What is the plate with the holes in it?
      cardId: con-floors
    - id: pillar
      text: Names D as a pillar
      citation: Ship construction
      followUpText: What do you call the upright in the middle?
      cardId: con-beams
    - id: purpose
      text: Explains what at least two of the parts support or stiffen
      citation: Ship construction
      followUpText: Why are they there?
      cardId: con-beams
  referenceAnswer: A is a deck beam, which supports the deck and holds the sides apart. B is a frame, which stiffens the side plating against water pressure. C is a floor, which stiffens the bottom and ties the frames to the keel. D is a pillar, which carries the deck load down to the bottom structure.
