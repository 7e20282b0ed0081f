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
  explanation: Horizontal movement means that landing here is highly dangerous. The signaller may then show a better place. An invitation to land is a vertical movement.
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
  explanation: Crossing the wake close astern releases you. To lead you somewhere it would circle and then cross ahead.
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
  explanation: Flag N means no, and here that she cannot comply. To accept she would hoist the answering pennant close up or turn to follow.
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
  explanation: Three white stars are a rescue station's reply. Distress stars would be red, and a safe landing is shown by a green star or a light moved vertically.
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
  explanation: "For the wind to be on the port bow, your heading must be to the right of it: 200° + 30° = 230°. Steering 170° puts it on the starboard bow."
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
  explanation: The line must be able to run out freely at any moment. A cleat, capstan or harness ties the aircraft to the yacht or drags a person overboard.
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
  explanation: The pilot needs to see the deck and anything that could snag the wire. Light aimed at the aircraft destroys the crew's night vision.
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
  explanation: The strop holds under the armpits, so raising the arms can let the wearer slide out. The aircrew will bring the guest in through the door.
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
  explanation: S says that landing here is dangerous. R adds that a better place lies to the right in your direction of approach, and L would send you left.
  cardId: sig-landing-dangerous
  citation: SOLAS V/29
- id: sig-catch-the-hook
  type: tf
  stem: A deckhand should catch the winch hook before it touches the deck, to protect the teak.
  answers: ['false']
  explanation: The wire may carry a static charge strong enough to injure. It must earth on the yacht or in the sea first.
  cardId: sig-earth-the-wire
  citation: IAMSAR Volume III
- id: sig-pennant-to-aircraft
  type: tf
  figure: flags:answering
  stem: Hoisting this close up tells a directing aircraft that you have understood.
  answers: ['true']
  explanation: The answering pennant close up acknowledges the signal. Flashing a series of Ts or turning to follow does the same.
  cardId: sig-aircraft-follow
  citation: IAMSAR Volume III
- id: sig-ground-x-means-stop
  type: tf
  stem: Survivors on a beach have laid out a large X. They are warning an aircraft to keep away.
  answers: ['false']
  explanation: Laid out for an aircraft, X means that medical assistance is required. It has nothing to do with the code flag X, which tells a vessel to stop what she intends.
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
  explanation: "V and N match their flag meanings. Y does not: as a flag it reports a dragging anchor, and yes is C."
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
  explanation: Vertical movement is a nod and horizontal a shake of the head. White stars answer your distress signal, and L or R adds a direction to the warning.
  cardId: sig-land-here
  citation: SOLAS V/29
- id: sig-static-charge
  type: blank
  stem: A winch wire is allowed to touch the sea first to discharge ____ electricity.
  answers:
    - static
    - electrostatic
  explanation: The rotors build up a charge in flight. Without earthing, it passes through the first person to touch the hook.
  cardId: sig-earth-the-wire
  citation: IAMSAR Volume III
- id: sig-table-for-whom
  type: blank
  stem: The illustrated table that SOLAS requires to be readily available to the officer of the watch shows the ____ signals.
  answers:
    - life-saving
  explanation: The table of life-saving signals belongs on the bridge, because an aircraft's signal is over in seconds and there is no time to search for a book.
  cardId: sig-signals-table
  citation: SOLAS V/29
