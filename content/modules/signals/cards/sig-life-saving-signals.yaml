- id: sig-signals-table
  front: Who must have the table of life-saving signals readily available?
  back: The officer of the watch
  detail: It covers signals between those in distress and rescue stations, vessels and aircraft.
  citation: SOLAS V/29
- id: sig-you-are-seen
  front: How does a rescue station signal that you have been seen?
  back: Orange smoke by day, three white stars by night
  detail: The stars are fired about a minute apart.
  citation: SOLAS V/29
- id: sig-land-here
  front: Which shore signal means that this is the best place to land?
  back: Vertical movement of arms, a white flag or a light
  detail: Morse K or a green star means the same.
  citation: SOLAS V/29
- id: sig-landing-dangerous
  figure: diagram:sig-shore-side-to-side
  front: You are bringing a boat ashore. What does this signal mean?
  back: Landing here is highly dangerous
  detail: Morse S means the same. R or L after it sends you right or left.
  citation: SOLAS V/29
- id: sig-aircraft-follow
  front: An aircraft circles you, crosses ahead rocking its wings and flies off. What does it want?
  back: Follow it to a casualty
  detail: Acknowledge with the answering pennant or Ts. Flag N means that you cannot comply.
  citation: IAMSAR Volume III
- id: sig-aircraft-release
  figure: diagram:sig-aircraft-astern
  front: An aircraft does this while rocking its wings. What does it mean?
  back: Your assistance is no longer required
  citation: IAMSAR Volume III
- id: sig-surface-to-air
  front: Laid out for an aircraft to see, what do V and X mean?
  back: "V: require assistance. X: require medical assistance"
  detail: Y is yes, N is no, and an arrow shows your direction of travel.
  citation: SOLAS V/29
- id: sig-helicopter-deck
  front: What is the main deck task before a helicopter arrives?
  back: Clear the area and secure everything loose
  detail: Lower aerials, ready the fire party, and shine no lights at the aircraft.
  citation: IAMSAR Volume III
- id: sig-helicopter-course
  front: What course do you steer for a helicopter transfer?
  back: The steady course that the pilot asks for
  detail: For winching aft, often with the wind about 30° on the port bow.
  citation: IAMSAR Volume III
- id: sig-earth-the-wire
  front: What must a winch wire do before anyone touches it?
  back: Touch the vessel or the sea
  detail: This discharges the helicopter's static electricity.
  citation: IAMSAR Volume III
- id: sig-hi-line-handling
  front: How do you tend a hi-line?
  back: By hand, flaked into a bucket, never made fast
  detail: It guides the hook and takes no weight.
  citation: IAMSAR Volume III
- id: sig-casualty-for-lift
  front: How do you prepare a casualty for winching?
  back: Lifejacket on, notes and passport attached, briefed to keep arms down
  detail: Raised arms can let a person slip out of the strop.
  citation: IAMSAR Volume III
