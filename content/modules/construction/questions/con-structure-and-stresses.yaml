- id: con-q-find-floor
  type: mcq
  figure: diagram:con-member-letters
  stem: A surveyor reports a buckled floor. Which part does he mean?
  options:
    - Part C
    - Part A
    - Part B
    - Part D
  answers:
    - Part C
  explanation: In a hull, a floor is a vertical plate that runs across the bottom and joins the frames to the keel, as at C. The everyday meaning suggests A, but that is a beam, and the surface that you walk on is a deck or sole. B is a frame and D a pillar.
  cardId: con-floors
  citation: Ship construction
- id: con-q-wave-stress
  type: mcq
  figure: diagram:con-wave-support
  stem: What is happening to this yacht's hull amidships?
  options:
    - Deck in compression, bottom in tension
    - Deck in tension, bottom in compression
    - Deck and bottom both in tension
    - Deck and bottom both in compression
  answers:
    - Deck in compression, bottom in tension
  explanation: The crests support her ends and the middle drops into the trough, so she sags. A hull bent that way is squeezed along the deck, which is compression, and stretched along the bottom, which is tension. The reverse is hogging, which happens with a crest amidships.
  cardId: con-sagging
  citation: Ship construction
- id: con-q-draughts-hog
  type: mcq
  stem: The draughts are 3.00 m forward, 3.40 m aft and 3.16 m amidships. What do they show?
  options:
    - She is hogged by 4 cm
    - She is sagged by 4 cm
    - She is hogged by 24 cm
    - She is sagged by 16 cm
  answers:
    - She is hogged by 4 cm
  explanation: 'A straight hull would draw the mean of the ends amidships: (3.00 + 3.40) / 2 = 3.20 m. She draws 3.16 m, which is 4 cm less, so her middle is arched upwards and she is hogged. A sagging hull droops in the middle and would draw more than the mean.'
  cardId: con-hogging
  citation: Ship construction
- id: con-q-slamming-watch
  type: mcq
  stem: On your watch the bow starts to lift clear and slam, shaking the whole yacht. What do you do?
  options:
    - Reduce speed, and tell the Master what is happening
    - Speed up to drive her through the crests
    - Hold on, as the bow is reinforced for it
    - Turn the stabilisers up to full gain
  answers:
    - Reduce speed, and tell the Master what is happening
  explanation: Slamming is the forward bottom crashing on to the sea, and the force rises steeply with speed. Slowing is the cure, and the Master must know because damage is possible. The bow is reinforced, but only up to a limit. Stabilisers cannot help, as they reduce roll and not pitch.
  cardId: con-pounding
  citation: Standard practice
- id: con-q-resists-racking
  type: mcq
  stem: Which structure does most to resist racking in a heavy beam sea?
  options:
    - Transverse bulkheads
    - Bottom longitudinals
    - Panting stringers
    - The keel and garboards
  answers:
    - Transverse bulkheads
  explanation: Racking is the deck trying to move sideways over the bottom as she rolls, like a box pushed out of square. A transverse bulkhead fills the whole section and holds its shape. The keel and longitudinals are strong, but they run fore and aft and resist lengthwise bending instead.
  cardId: con-racking
  citation: Ship construction
- id: con-q-crack-location
  type: mcq
  stem: After a hard ocean passage, where are fatigue cracks from hull bending most likely to start?
  options:
    - At the corners of large openings amidships
    - In the middle of flat plates near the bow
    - Along the top of the transom bulwark
    - At the centre of a small inner bulkhead
  answers:
    - At the corners of large openings amidships
  explanation: Hogging and sagging are greatest near amidships, and stress gathers at corners, so the corners of large openings there crack first. That is why shell doors and windows are rounded. The bow takes local panting and pounding, but the ends of the yacht carry little of the overall bending.
  cardId: con-hogging
  citation: Ship construction
- id: con-q-composite-knock
  type: mcq
  stem: A tender hits your composite hull hard. There is hardly a mark, but the area sounds dull when tapped. What does that suggest?
  options:
    - The layers have separated inside
    - The gelcoat needs only a polish
    - There is a frame behind that spot
    - The laminate is thicker just there
  answers:
    - The layers have separated inside
  explanation: A blow can separate the layers of a composite while the surface springs back looking perfect. Sound laminate rings sharply when tapped, and a dull note means a gap inside, so report it for survey. A frame or thicker laminate behind the spot would sound more solid, and polishing cures nothing.
  cardId: con-delamination
  citation: Ship construction
- id: con-q-insulation-removed
  type: mcq
  stem: Contractors leave the insulation off an aluminium bulkhead beside the galley. What is the main risk?
  options:
    - It could soften and collapse in a fire
    - It could rust through from condensation
    - It could sweat and stain the cabin linings
    - It could pass galley noise to the cabins
  answers:
    - It could soften and collapse in a fire
  explanation: Aluminium loses much of its strength at temperatures that a fire soon passes, so it relies on insulation to stay standing. Beside a galley, the bare bulkhead could collapse and let a fire spread. The insulation is not there just to stop condensation, and aluminium does not rust as steel does.
  cardId: con-aluminium
  citation: Ship construction
- id: con-q-shroud-parts
  type: mcq
  stem: You are sailing to windward when a windward shroud parts. What best protects the mast?
  options:
    - Ease sheets and tack the damage to leeward
    - Sheet in hard to steady the top of the mast
    - Hold the course and tighten the backstay
    - Bear away to a beam reach on the same tack
  answers:
    - Ease sheets and tack the damage to leeward
  explanation: Shrouds hold the mast sideways, and the windward ones carry the load. Easing sheets takes that load off at once, and tacking puts it on the undamaged side. Tightening the backstay supports the mast only fore and aft, and bearing away on the same tack leaves the broken side to windward.
  cardId: con-rigging
  citation: Ship construction
- id: con-q-longitudinal-bending
  type: tf
  stem: For the same weight, longitudinal framing resists hogging and sagging better than transverse framing.
  answers:
    - "true"
  explanation: Hogging and sagging stretch and squeeze the hull along its length. Longitudinal stiffeners run in that direction, so they share the load with the plating. Transverse frames resist water pressure well, but add little lengthwise strength. That is why long, light or fast hulls are often framed longitudinally.
  cardId: con-framing
  citation: Ship construction
- id: con-q-weld-direct
  type: tf
  stem: An aluminium superstructure is normally welded directly to the steel deck.
  answers:
    - "false"
  explanation: Aluminium and steel cannot be joined by ordinary welding, and if simply bolted together the aluminium would corrode. They meet at a bonded bimetallic strip, which is steel on one face and aluminium on the other. The joint looks welded because each metal is welded to its own kind.
  cardId: con-aluminium
  citation: Ship construction
- id: con-q-stress-causes
  type: match
  stem: Match each stress to its cause.
  pairs:
    - left: Panting
      right: Changing pressure on the bow sides
    - left: Pounding
      right: The bottom hitting the sea
    - left: Racking
      right: Heavy rolling
    - left: Hogging
      right: A crest amidships
  explanation: 'Panting and pounding both come from pitching: panting flexes the sides of the bow, while pounding strikes the bottom. The other two affect the whole hull. Racking pushes her section out of square as she rolls, and hogging bends her length when a crest lifts the middle and the ends droop.'
  cardId: con-panting
  citation: Ship construction
- id: con-q-member-positions
  type: match
  stem: Match each member to where it runs.
  pairs:
    - left: Beam
      right: Across, under a deck
    - left: Frame
      right: Up the side
    - left: Stringer
      right: Along the side
    - left: Pillar
      right: Upright between decks
  explanation: 'Frames and stringers both stiffen the side, but a frame runs up it like a rib and a stringer runs along it. Beams and pillars both support a deck: a beam runs across underneath it, and a pillar stands upright to carry the load down to the bottom structure.'
  cardId: con-girders
  citation: Ship construction
- id: con-q-name-frame
  type: blank
  figure: diagram:con-member-letters
  stem: The rib at B, which stiffens the side plating, is called a ____.
  answers:
    - frame
    - side frame
    - transverse frame
  explanation: Frames run up the side and stop the thin plating from being pushed in by the sea. They are numbered, so you also use them to report where damage lies. A stringer stiffens the side too, but runs fore and aft, and a beam runs across under the deck.
  cardId: con-beams
  citation: Ship construction
- id: con-q-rigging-anchor
  type: blank
  stem: Shrouds are attached to the hull structure by fittings called ____.
  answers:
    - chainplates
    - chain plates
    - chain-plates
    - chainplate
    - chain plate
  explanation: Chainplates pass the whole pull of the shrouds into the hull structure, so if one fails the mast can fall. Check them for cracks, rust stains and leaks at the deck. Spreaders also carry the shrouds, but they are up on the mast and only widen the shrouds' angle.
  cardId: con-rigging
  citation: Ship construction
- id: con-q-bow-flexing
  type: blank
  stem: The in-and-out flexing of the bow plating as she pitches is called ____.
  answers:
    - panting
  explanation: As the bow plunges and lifts, the water pressure on its sides rises and falls, so the plating moves in and out like a chest breathing. Panting beams and stringers stiffen it. Pounding also comes with pitching, but it is the impact of the bottom landing on the sea.
  cardId: con-panting
  citation: Ship construction
