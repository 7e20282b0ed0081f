- id: buo-character-occulting
  front: Name the character of light A.
  back: Occulting
  detail: It is lit for longer than it is dark. A flashing light is the reverse.
  citation: NP5011
  figure: diagram:buo-three-rhythms
- id: buo-character-isophase
  front: Name the character of light B.
  back: Isophase
  detail: Light and darkness are equal.
  citation: NP5011
  figure: diagram:buo-three-rhythms
- id: buo-light-period
  front: What is the period of light C?
  back: 6 seconds
  detail: Time a whole cycle, from the start of one group to the start of the next.
  citation: NP5011
  figure: diagram:buo-three-rhythms
- id: buo-light-elevation
  front: In Fl(3)15s 36m 18M, what does 36m mean?
  back: The light is 36 metres above MHWS
  detail: That is its elevation. 18M is the nominal range in miles.
  citation: NP5011
- id: buo-nominal-range
  front: What is the nominal range of a light?
  back: Its luminous range when visibility is 10 miles
  detail: It ignores the curve of the earth and your height of eye.
  citation: Admiralty List of Lights
- id: buo-sighting-range
  front: Which two ranges decide when you first see a light?
  back: 'Luminous and geographical: whichever is smaller'
  detail: Luminous range depends on visibility, and geographical range on the two heights.
  citation: Admiralty List of Lights
- id: buo-dipping-formula
  front: How do you work out a dipping distance in miles?
  back: 2.08 × (√elevation + √height of eye)
  detail: Both heights are in metres.
  citation: Standard practice
- id: buo-sector-bearings
  front: How are the limits of light sectors given?
  back: As true bearings from seaward
  detail: They are bearings of the light from the vessel.
  citation: Admiralty List of Lights
- id: buo-leading-lights
  front: You are heading in on these leading lights. Which way do you alter to regain the line?
  back: To port
  detail: Steer towards the front, lower light. Once on the line, allow for stream and wind to stay there.
  citation: Standard practice
  figure: diagram:buo-leading-lights-open
- id: buo-sector-colours
  front: Inbound on this sector light, you see it turn green. Which way do you alter?
  back: To port
  detail: Here green lies on the starboard side of the white fairway sector.
  citation: IALA R1001
  figure: diagram:buo-sector-plan
- id: buo-virtual-ais
  front: What is a virtual AIS aid to navigation?
  back: A broadcast symbol with no physical mark
  detail: A real AIS aid transmits from the mark itself. A synthetic one is a mark whose signal is sent from elsewhere.
  citation: IALA R1001
- id: buo-port-signals
  front: What does this port traffic signal mean?
  back: Proceed only on specific orders
  detail: Three reds mean do not proceed, or an emergency if flashing. Three greens mean one-way traffic, and green, green, white two-way.
  citation: IALA port traffic signals
  figure: diagram:buo-port-signal
