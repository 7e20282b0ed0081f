- id: con-floors
  figure: diagram:con-member-letters
  front: What is the vertical plate at C called?
  back: A floor
  detail: Floors run across the bottom and join the frames to the keel.
  citation: Ship construction
- id: con-beams
  figure: diagram:con-member-letters
  front: What is the member at A called?
  back: A deck beam
  detail: It supports the deck. B is a frame, which stiffens the side, and D is a pillar, which carries deck loads down.
  citation: Ship construction
- id: con-girders
  front: Which way do girders and stringers run?
  back: Fore and aft
  detail: Girders are under decks and in the bottom. Stringers are on the sides.
  citation: Ship construction
- id: con-framing
  front: Which framing system best resists lengthwise bending for its weight?
  back: Longitudinal framing
  detail: Many fore-and-aft stiffeners are carried on widely spaced web frames.
  citation: Ship construction
- id: con-hogging
  front: What is hogging?
  back: The ends droop while the middle is supported
  detail: The deck is in tension and the bottom in compression.
  citation: Ship construction
- id: con-sagging
  figure: diagram:con-wave-support
  front: Which stress does this wave cause?
  back: Sagging
  detail: The ends are supported, so the bottom is stretched and the deck squeezed.
  citation: Ship construction
- id: con-racking
  front: What is racking?
  back: Sideways distortion of the section as she rolls
  detail: Transverse bulkheads and brackets resist it.
  citation: Ship construction
- id: con-panting
  front: What is panting?
  back: The bow plating flexing in and out as she pitches
  detail: Panting beams and stringers stiffen it.
  citation: Ship construction
- id: con-pounding
  front: How does the watchkeeper reduce pounding?
  back: Slow down or alter course
  detail: Afterwards, sound and inspect the forward bottom structure.
  citation: Standard practice
- id: con-aluminium
  front: Why build the superstructure of aluminium?
  back: It is light, so the centre of gravity stays low
  detail: It needs fire insulation, and a bimetallic strip where it meets steel.
  citation: Ship construction
- id: con-delamination
  front: How can you find delamination in a composite hull?
  back: Tap it and listen for a dull sound
  detail: The surface may look perfect after a blow.
  citation: Ship construction
- id: con-rigging
  front: What do shrouds and stays each do?
  back: Shrouds hold the mast sideways, stays fore and aft
  detail: Both are standing rigging, fixed to the hull at chainplates.
  citation: Ship construction
