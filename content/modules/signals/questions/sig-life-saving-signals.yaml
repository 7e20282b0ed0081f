- id: sig-read-beach-signal
  type: mcq
  figure: diagram:sig-shore-side-to-side
  stem: You are steering a rescue boat towards a beach and see this. What do you do?
  options:
    - Stay outside the surf and look for directions
    - Run straight in towards the person signalling
    - Fire a flare to show that you have understood
    - Throw a line, as the person is ready to haul
  answers:
    - Stay outside the surf and look for directions
  explanation: 'Landing signals work like nodding and shaking the head. A flag moved from side to side means no: landing here is highly dangerous. Wait outside the surf, because the signaller may show you a better place. It can look like a welcoming wave, but an invitation to land is an up-and-down movement.'
  cardId: sig-landing-dangerous
  citation: SOLAS V/29
- id: sig-read-aircraft-astern
  type: mcq
  figure: diagram:sig-aircraft-astern
  stem: You are heading for a casualty when a search aircraft does this, rocking its wings. What is the message?
  options:
    - Your help is no longer required
    - Follow me on this heading
    - Stop and prepare for winching
    - You are running into danger
  answers:
    - Your help is no longer required
  explanation: Where the aircraft crosses gives the message. Crossing your wake close astern, rocking its wings, means that your help is no longer required. The rocking only draws your attention, and appears in both signals. To make you follow, it would circle you, cross close ahead and fly off towards the casualty.
  cardId: sig-aircraft-release
  citation: IAMSAR Volume III
- id: sig-november-to-aircraft
  type: mcq
  figure: flags:N
  stem: An aircraft directs a vessel towards a casualty, and she hoists this flag. What is she saying?
  options:
    - I am unable to comply
    - I am following you now
    - I have survivors aboard
    - I need medical assistance
  answers:
    - I am unable to comply
  explanation: The blue and white chequered flag is N, which means no. Shown to an aircraft that is directing you, it says that you cannot comply, so the crew can look for other help. To accept, she would turn to follow, hoist the answering pennant close up or flash a series of Ts.
  cardId: sig-aircraft-follow
  citation: IAMSAR Volume III
- id: sig-three-white-stars
  type: mcq
  stem: After firing a rocket at night, you see three white stars from the coast, a minute apart. What do they mean?
  options:
    - You are seen and help will come
    - This is the best place to land
    - Another vessel is also in distress
    - Landing here is highly dangerous
  answers:
    - You are seen and help will come
  explanation: "Three white stars at about one-minute intervals are a rescue station's night reply: you are seen, and assistance will be given as soon as possible. The colour matters, because another vessel in distress would fire red stars. They do not invite you to land, which would be a green star."
  cardId: sig-you-are-seen
  citation: SOLAS V/29
- id: sig-winching-course
  type: mcq
  stem: The wind is from 200°. The helicopter pilot wants it 30° on your port bow. What do you steer?
  options:
    - 230°
    - 170°
    - 050°
    - 350°
  answers:
    - 230°
  explanation: "A wind on the port bow comes from the left of your heading, so your heading must be to the right of the wind's direction. Add the angle: 200° + 30° = 230°. Subtracting gives 170°, which puts the wind 30° on the starboard bow instead."
  cardId: sig-helicopter-course
  citation: IAMSAR Volume III
- id: sig-hi-line-on-deck
  type: mcq
  stem: A hi-line has landed on your aft deck. What should the deckhand do with it?
  options:
    - Take in the slack and flake it into a bucket
    - Take two turns on a cleat and hold the tail
    - Lead it to the capstan and heave in gently
    - Clip it to his harness to keep both hands free
  answers:
    - Take in the slack and flake it into a bucket
  explanation: The helicopter must be free to pull away at any moment, so the hi-line is tended by hand and never made fast. A bucket keeps the slack clear of feet and fittings. Even two turns on a cleat can jam and tie the aircraft to the yacht, and a harness could drag him overboard.
  cardId: sig-hi-line-handling
  citation: IAMSAR Volume III
- id: sig-night-winching-lights
  type: mcq
  stem: How should you light the yacht for a night winching?
  options:
    - Floodlight the deck and the obstructions
    - Hold the searchlight on the helicopter
    - Fire a white rocket as it makes its approach
    - Use a strobe aimed up from the winching area
  answers:
    - Floodlight the deck and the obstructions
  explanation: The pilot hovers by looking at your yacht, and needs to see the winching area and anything that could snag the wire. Light those, and keep every beam away from the aircraft. A searchlight on the helicopter may seem to help it find you, but it destroys the crew's night vision.
  cardId: sig-helicopter-deck
  citation: IAMSAR Volume III
- id: sig-strop-briefing
  type: mcq
  stem: What do you tell a guest who is about to be lifted in a single strop?
  options:
    - Keep your arms down by your sides
    - Hold the hook above your head
    - Reach for the door as you arrive
    - Carry your bag in your free hand
  answers:
    - Keep your arms down by your sides
  explanation: A strop passes under the armpits, and it is your lowered arms that keep you in it. Holding the hook feels safer, but with arms raised you can slide out. For the same reason the guest must not reach for the door, and should let the aircrew pull them in.
  cardId: sig-casualty-for-lift
  citation: IAMSAR Volume III
- id: sig-lamp-s-then-r
  type: mcq
  stem: As your boat nears the shore at night, a lamp flashes S and then R. What should you do?
  options:
    - Look for a landing further to your right
    - Look for a landing further to your left
    - Land at the lamp, as it has received you
    - Go astern and return to your own vessel
  answers:
    - Look for a landing further to your right
  explanation: 'In the landing signals, S means that landing here is highly dangerous. The letter after it points to a better place: R to the right and L to the left, as seen in your direction of approach. R means "received" in ordinary lamp signalling, but not here, and "land here" would be K.'
  cardId: sig-landing-dangerous
  citation: SOLAS V/29
- id: sig-catch-the-hook
  type: tf
  stem: A deckhand should catch the winch hook before it touches the deck, to protect the teak.
  answers: ['false']
  explanation: A helicopter builds up a strong static charge in flight, and it passes through the first thing that the wire touches. If that is a deckhand, the shock can injure them or throw them off their feet. Let the hook or its earthing wire touch the deck or sea first, whatever the teak suffers.
  cardId: sig-earth-the-wire
  citation: IAMSAR Volume III
- id: sig-pennant-to-aircraft
  type: tf
  figure: flags:answering
  stem: Hoisting this close up tells a directing aircraft that you have understood.
  answers: ['true']
  explanation: This red and white striped pennant is the answering pennant, and close up, meaning fully hoisted, it says "understood". The aircraft then knows that you will follow. Flashing a series of Ts or altering course does the same. If you could not comply, you would hoist flag N instead.
  cardId: sig-aircraft-follow
  citation: IAMSAR Volume III
- id: sig-ground-x-means-stop
  type: tf
  stem: Survivors on a beach have laid out a large X. They are warning an aircraft to keep away.
  answers: ['false']
  explanation: Symbols laid out for aircraft have their own meanings, and X is "require medical assistance". These survivors want help to come quickly. A cross suggests "keep away", and code flag X does tell a vessel to stop what she intends, but that meaning does not apply on the ground.
  cardId: sig-surface-to-air
  citation: SOLAS V/29
- id: sig-match-ground-signals
  type: match
  stem: Match each symbol laid out for an aircraft to its meaning.
  pairs:
    - left: V
      right: Require assistance
    - left: N
      right: "No"
    - left: Y
      right: "Yes"
    - left: Arrow
      right: Going this way
  explanation: 'Y and N are simply the first letters of yes and no, and an arrow points the way that the survivors are going. V asks for assistance, as code flag V does. Do not rely on the flags for the rest: flag Y reports a dragging anchor, and the flag for yes is C.'
  cardId: sig-surface-to-air
  citation: SOLAS V/29
- id: sig-match-shore-signals
  type: match
  stem: Match each signal from the shore to its meaning.
  pairs:
    - left: Light moved up and down
      right: Land here
    - left: Light moved side to side
      right: Danger, no direction given
    - left: Three white stars
      right: You are seen
    - left: Morse S, then L
      right: Better landing to the left
  explanation: 'Think of a head nodding and shaking: up and down means land here, and side to side means danger. Morse S gives the same warning, and the L after it adds a better place to the left. Three white stars are not about landing at all, but answer your distress signal.'
  cardId: sig-land-here
  citation: SOLAS V/29
- id: sig-static-charge
  type: blank
  stem: A winch wire is allowed to touch the sea first to discharge ____ electricity.
  answers:
    - static
    - electrostatic
  explanation: A helicopter builds up static electricity in flight, and has no way to lose it until the wire touches something. Letting the hook touch the sea or the yacht earths it safely. If a person catches it first, the charge passes through them, so wait even when the hook is within reach.
  cardId: sig-earth-the-wire
  citation: IAMSAR Volume III
- id: sig-table-for-whom
  type: blank
  stem: The illustrated table that SOLAS requires to be readily available to the officer of the watch shows the ____ signals.
  answers:
    - life-saving
  explanation: The life-saving signals are those that pass between people in distress and rescue stations, vessels and aircraft. The table must be at hand because an aircraft's signal is over in seconds. They differ from the distress signals of Annex IV, which only raise the alarm and do not give directions.
  cardId: sig-signals-table
  citation: SOLAS V/29
