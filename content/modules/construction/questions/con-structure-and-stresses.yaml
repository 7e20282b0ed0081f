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
  explanation: A floor is a vertical plate across the bottom. It is not the deck that you walk on, which is carried by the beam at A.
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
  explanation: With crests at the ends the middle drops, so she sags. That shortens the deck and stretches the bottom. A crest amidships would reverse them.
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
  explanation: A straight hull would draw 3.20 m amidships. The middle is 4 cm shallower than that, so it is arched up. A sagging hull draws more amidships.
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
  explanation: Slamming loads rise steeply with speed. The reinforcement has limits, and fin stabilisers act on roll, not pitch.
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
  explanation: A bulkhead fills the section and stops it being pushed out of square. Fore-and-aft members resist lengthwise bending instead.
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
  explanation: Bending is greatest near amidships, and stress gathers at corners. The ends of the yacht carry little of the overall bending load.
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
  explanation: A dull note means a void, so report it for survey. A frame or thicker laminate would sound sharper and more solid.
  cardId: con-delamination
  citation: Ship construction
- id: con-q-insulation-removed
  type: mcq
  stem: Contractors leave the insulation off an aluminium bulkhead beside the galley. What is the main risk?
  options:
    - It could soften and collapse in a fire
    - It could rust through from condensation
    - It could turn brittle in cold weather
    - It could upset the magnetic compass
  answers:
    - It could soften and collapse in a fire
  explanation: Aluminium loses its strength at a far lower temperature than steel, and relies on insulation to survive a fire. It does not rust and is not magnetic.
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
  explanation: The windward shrouds carry the sideways load. Tacking puts it on the sound side. A backstay supports the mast only fore and aft.
  cardId: con-rigging
  citation: Ship construction
- id: con-q-longitudinal-bending
  type: tf
  stem: For the same weight, longitudinal framing resists hogging and sagging better than transverse framing.
  answers:
    - "true"
  explanation: Its stiffeners run in the direction of the load and share it with the plating. Transverse frames add little lengthwise strength.
  cardId: con-framing
  citation: Ship construction
- id: con-q-weld-direct
  type: tf
  stem: An aluminium superstructure is normally welded directly to the steel deck.
  answers:
    - "false"
  explanation: The metals cannot be joined by ordinary welding. A bonded bimetallic strip lets each be welded to its own kind.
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
  explanation: Panting and pounding both come with pitching, one on the sides and one underneath. Racking distorts the section, while hogging bends the length.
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
  explanation: Beams and frames form rings across the hull. Stringers link those rings lengthwise, and pillars take deck loads downwards.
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
  explanation: Frames resist the sea's pressure on the sides. They are numbered, so they also give positions along the hull.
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
  explanation: They take the whole pull of the rig, so check them for cracks, rust stains and leaks where they pass through the deck.
  cardId: con-rigging
  citation: Ship construction
- id: con-q-bow-flexing
  type: blank
  stem: The in-and-out flexing of the bow plating as she pitches is called ____.
  answers:
    - panting
  explanation: "Water pressure rises and falls as the bow plunges and lifts. Pounding is different: it is the impact on the bottom."
  cardId: con-panting
  citation: Ship construction
