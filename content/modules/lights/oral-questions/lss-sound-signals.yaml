- id: lss-oral-fog-signals-own
  title: Your own fog signals
  questionText: You are in a sixty metre motor yacht in fog. You steam in, stop in the water, and then anchor. What do you sound at each stage?
  markingPoints:
    - id: making-way
      text: One prolonged blast at least every two minutes while making way
      citation: Rule 35(a)
      isCritical: true
      followUpText: Start with the yacht moving.
      cardId: lss-fog-making-way
    - id: stopped
      text: Two prolonged blasts once stopped in the water
      citation: Rule 35(b)
      followUpText: When does the signal first change, and to what?
      cardId: lss-fog-stopped
    - id: bell
      text: Rapid ringing of the bell for about five seconds at least every minute at anchor
      citation: Rule 35(g)
      isCritical: true
      followUpText: The anchor is holding. What now, and how often?
      cardId: lss-fog-gong
    - id: warning
      text: May add short, prolonged, short to warn an approaching vessel
      citation: Rule 35(g)
      followUpText: An echo is heading straight for you. Can you do more?
      cardId: lss-fog-anchor-warning
  unsafeActions:
    - id: silent
      text: Stops sounding signals so as not to disturb guests
      consequence: A vessel without radar has no warning of you.
      citation: Rule 35
  referenceAnswer: Making way, I sound one prolonged blast at intervals of not more than two minutes. Once stopped in the water, I sound two prolonged blasts about two seconds apart, at the same interval. At anchor I ring the bell rapidly for about five seconds at least every minute, and may add short, prolonged, short to warn an approaching vessel. Under 100 metres I need no gong.
- id: lss-oral-one-prolonged-two-short
  title: A signal in the fog
  figure: diagram:lss-signal-k
  questionText: You hear this in fog, forward of the beam, and you have not found her on radar. Which vessels could it be, and what do you do?
  markingPoints:
    - id: hampered
      text: Names not under command, restricted in ability to manoeuvre and constrained by draught
      citation: Rule 35(c)
      followUpText: Which vessels that cannot easily manoeuvre use it?
      cardId: lss-fog-one-two
    - id: others
      text: Names sailing, fishing, and towing or pushing
      citation: Rule 35(c)
      followUpText: There are three more. Which?
      cardId: lss-fog-one-two
    - id: anchored
      text: Adds a fishing or working restricted vessel at anchor
      citation: Rule 35(d)
      followUpText: Must she be underway?
      cardId: lss-fog-working-anchor
    - id: slow
      text: Reduces to minimum steerage way, or stops
      citation: Rule 19(e)
      isCritical: true
      followUpText: What do you do with your own yacht?
      cardId: lss-signal-heard-ahead
  unsafeActions:
    - id: keep-speed
      text: Keeps speed or turns on the sound alone
      consequence: You may run into her, her gear or her tow before you see it.
      citation: Rule 19(e)
  referenceAnswer: One prolonged and two short is a vessel not under command, restricted in her ability to manoeuvre, constrained by her draught, sailing, fishing, or towing or pushing. She could also be fishing, or restricted and working, at anchor. I reduce to the minimum speed at which I can hold my course, stop if necessary, call the Master, and navigate with extreme caution, listening for a tow.
  isSittingOnly: true
