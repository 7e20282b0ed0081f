- id: sig-oral-helicopter-evacuation
  title: Helicopter evacuation
  questionText: A helicopter will reach you in thirty minutes to lift off an injured deckhand by hi-line. How do you prepare, and how is the line handled?
  referenceAnswer: I make contact on VHF and steer the steady course and speed that the pilot wants. We clear the winching area, secure everything loose and lower aerials, with the fire party and rescue boat ready. The casualty has a lifejacket, passport and medical notes. We let the line and the wire earth before touching them, flake the hi-line into a bucket and never make anything fast.
  markingPoints:
    - id: course
      text: Steers as the pilot directs
      citation: IAMSAR Volume III
      followUpText: How do you decide your heading?
      cardId: sig-helicopter-course
    - id: deck
      text: Clears the winching area of loose gear
      citation: IAMSAR Volume III
      followUpText: What worries you about the sun deck?
      cardId: sig-helicopter-deck
    - id: casualty
      text: Puts the casualty in a lifejacket
      citation: IAMSAR Volume III
      followUpText: What is your deckhand wearing for the lift?
      cardId: sig-casualty-for-lift
    - id: notes
      text: Sends medical notes or identity papers with the casualty
      citation: IAMSAR Volume III
      followUpText: What will the hospital need?
      cardId: sig-casualty-for-lift
    - id: earth
      text: Lets the wire earth before it is touched
      citation: IAMSAR Volume III
      isCritical: true
      followUpText: The hook is swinging towards your bosun. What has he been told?
      cardId: sig-earth-the-wire
    - id: not-fast
      text: Never makes the line or wire fast
      citation: IAMSAR Volume III
      isCritical: true
      followUpText: What do you do with your end of the line?
      cardId: sig-hi-line-handling
  unsafeActions:
    - id: make-fast
      text: Secures the hi-line or winch wire to the yacht
      consequence: The wire can part or pull the helicopter down on to the deck.
      citation: IAMSAR Volume III
- id: sig-oral-aircraft-circling
  title: An aircraft circles you
  questionText: In mid-ocean an aircraft circles you, crosses low ahead rocking its wings, and flies off to the north. What does it mean, what do you do, and where could you check?
  referenceAnswer: It is directing me to a vessel or aircraft in distress. I note its heading, call the Master and acknowledge by turning to follow, hoisting the answering pennant or flashing Ts. I try channel 16 and contact the rescue centre. The signal is in the table of life-saving signals on the bridge.
  isSittingOnly: true
  markingPoints:
    - id: meaning
      text: Recognises that it is directing the yacht to a distress
      citation: IAMSAR Volume III
      isCritical: true
      followUpText: Why would a pilot do that?
      cardId: sig-aircraft-follow
    - id: follow
      text: Follows the aircraft's heading
      citation: IAMSAR Volume III
      followUpText: What happens to your course?
      cardId: sig-aircraft-follow
    - id: acknowledge
      text: Gives a correct way to acknowledge
      citation: IAMSAR Volume III
      followUpText: How does the pilot know that you have understood?
      cardId: sig-aircraft-follow
    - id: table
      text: Refers to the table of life-saving signals
      citation: SOLAS V/29
      followUpText: What on your bridge explains this?
      cardId: sig-signals-table
