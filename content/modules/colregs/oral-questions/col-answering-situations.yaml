- id: col-oral-tow-crossing
  title: White lights in a line
  figure: lights:towing-under-50m-tow-over-200m/port/night
  questionText: You are in a motor yacht in open water. You see this on your starboard bow at four miles, and the bearing is steady. What is she, and what do you do?
  markingPoints:
    - id: identify
      text: Identifies a vessel with a tow of over 200 metres
      citation: Rule 24(a)
      followUpText: What do the white lights tell you?
      cardId: col-lights-long-tow
    - id: find-tow
      text: Looks for the tow and takes bearings of it too
      citation: Rule 7(d)(ii)
      followUpText: Is she the only thing to take a bearing of?
      cardId: col-changing-bearing-risk
    - id: give-way
      text: Gives way by a bold turn to starboard or by slowing
      citation: Rule 15; Rule 16
      isCritical: true
      followUpText: Who keeps clear, and how?
      cardId: col-crossing-who-gives-way
    - id: astern-of-tow
      text: Passes astern of the whole tow
      citation: Rule 8(d)
      isCritical: true
      followUpText: Where exactly will you pass?
      cardId: col-lights-long-tow
    - id: signal
      text: Sounds one short blast for a starboard turn
      citation: Rule 34(a)
      followUpText: What signal goes with that?
      cardId: col-manoeuvring-blasts
  unsafeActions:
    - id: between
      text: Passes close astern of the tug
      consequence: You run onto the towline and are struck by the tow.
      citation: Rule 8(d)
  referenceAnswer: She is a power-driven vessel towing, with a tow over 200 metres, showing her port side. I find the tow's sidelight and take bearings of both. It is a crossing with her to starboard, so I give way. I sound one short blast and alter boldly to starboard to pass well astern of the tow, never between them, and check until both are past and clear.
- id: col-oral-three-vessel-situation
  title: A ship on each bow
  figure: diagram:col-three-vessel-question
  questionText: You are the motor yacht in this picture, in clear weather and open water. Both ships are power-driven, at four miles, on steady bearings. What do you do?
  markingPoints:
    - id: duties
      text: States the duty to give way to B
      citation: Rule 15
      followUpText: Take B alone. What is your duty to her?
      cardId: col-three-vessels
    - id: duty-to-a
      text: States that the yacht would normally stand on for A
      citation: Rule 17(a)(i)
      followUpText: And if A were the only ship?
      cardId: col-crossing-green-picture
    - id: action
      text: Takes one early, substantial action that is safe for both, such as a bold starboard turn
      citation: Rule 8(c); Rule 16
      isCritical: true
      followUpText: You cannot do both. So what do you do?
      cardId: col-three-vessels
    - id: signal
      text: Sounds the matching manoeuvring signal
      citation: Rule 34(a)
      followUpText: How do they know?
      cardId: col-manoeuvring-blasts
    - id: monitor
      text: Checks the bearings of both until past and clear
      citation: Rule 8(d)
      followUpText: What do you watch afterwards?
      cardId: col-past-and-clear
  unsafeActions:
    - id: port
      text: Turns to port
      consequence: You turn towards A as she gives way, and stay ahead of B.
      citation: Rule 17(c)
    - id: hold
      text: Holds on because of the ship to port
      consequence: You fail to give way to B, which is standing on.
      citation: Rule 15
  referenceAnswer: I give way to B, on my starboard side, and would normally stand on for A. I need one early action that is safe for both. I check my starboard quarter, sound one short blast and turn boldly to starboard to pass astern of B, which also takes me away from A. I call the Master and watch both bearings until they are past and clear, slowing if I need time.
  isSittingOnly: true
- id: col-oral-two-reds-ahead
  title: Red lights ahead
  figure: lights:nuc-making-way/ahead/night
  questionText: You are under power at night and see this right ahead at two miles. Tell me what she is, what she shows by day, and what you will do.
  markingPoints:
    - id: identify
      text: Identifies a vessel not under command
      citation: Rule 27(a)
      isCritical: true
      followUpText: What do the two lights in line mean?
      cardId: col-lights-nuc
    - id: motion
      text: Says that she is making way
      citation: Rule 27(a)(iii)
      followUpText: What do her sidelights add?
      cardId: col-lights-nuc
    - id: shape
      text: Gives two balls as the day shape
      citation: Rule 27(a)(ii)
      followUpText: And in daylight?
      cardId: col-def-nuc
    - id: keep-clear
      text: Keeps well out of her way, without expecting her to turn
      citation: Rule 18(a)(i)
      isCritical: true
      followUpText: Is this a head-on situation?
      cardId: col-power-keeps-clear
  unsafeActions:
    - id: expects-turn
      text: Makes a small turn and relies on her to do the same
      consequence: She cannot manoeuvre and may sheer towards you.
      citation: Rule 18(a)(i)
  referenceAnswer: She is not under command, making way, and seen from ahead. By day she shows two balls in a vertical line. I take compass bearings, and under Rule 18 I keep out of her way. I sound one short blast and alter boldly to starboard, giving her a wide berth because her heading may change without warning. I tell the Master and check until past and clear.
- id: col-oral-shapes-in-daylight
  title: Shapes on the port bow
  figure: lights:ram-under-50m-making-way/starboard/day
  questionText: It is a clear afternoon and you are under power. This vessel is on your port bow on a steady bearing. What is she, what would she show at night, and what do you do?
  markingPoints:
    - id: identify
      text: Identifies a vessel restricted in her ability to manoeuvre
      citation: Rule 27(b)(ii)
      isCritical: true
      followUpText: Read me the shapes from the top. What do they mean?
      cardId: col-def-ram
    - id: lights
      text: Gives all-round red, white, red as her night signal
      citation: Rule 27(b)(i)
      followUpText: What replaces them after sunset?
      cardId: col-lights-ram
    - id: give-way
      text: Keeps out of her way although she is to port
      citation: Rule 18(a)(ii)
      isCritical: true
      followUpText: Does the side she is on matter?
      cardId: col-power-keeps-clear
    - id: wide
      text: Passes wide, allowing for gear in the water
      citation: Rule 16
      followUpText: How close would you go?
      cardId: col-give-way-action
  unsafeActions:
    - id: stand-on
      text: Stands on as in an ordinary crossing
      consequence: Her work prevents her from keeping clear, and you collide.
      citation: Rule 18(a)(ii)
  referenceAnswer: Ball, diamond, ball means that she is restricted in her ability to manoeuvre. At night she shows all-round red, white, red, with masthead light, sidelights and sternlight when making way. There is risk of collision and I keep out of her way under Rule 18. I slow down or alter early and substantially, with the proper signal, and pass wide because she may be towing gear.
  isSittingOnly: true
- id: col-oral-distress-recognition
  title: Recognising distress
  questionText: The Rules list the signals that mean distress. Tell me the ones you might see, hear or receive on watch.
  markingPoints:
    - id: pyrotechnics
      text: Names a pyrotechnic signal such as a red flare, a red rocket or orange smoke
      citation: Annex IV 1
      isCritical: true
      followUpText: What might be fired or burnt?
      cardId: col-distress-signals
    - id: radio
      text: Names radio signals such as MAYDAY, a DSC alert or an EPIRB
      citation: Annex IV 1
      followUpText: What could reach you from over the horizon?
      cardId: col-distress-signals
    - id: visual
      text: Names a visual signal such as flags N C, a square flag and ball, or raised and lowered arms
      citation: Annex IV 1
      followUpText: She has no flares and no power. What could she do by day?
      cardId: col-distress-signals
    - id: sound
      text: Names a continuous fog signal, a gun each minute or SOS
      citation: Annex IV 1
      followUpText: And in fog?
      cardId: col-distress-signals
  referenceAnswer: I might see red parachute or hand flares, red star rockets, orange smoke, flames, flags N over C, a square flag with a ball, or arms slowly raised and lowered. I might hear a continuous fog signal or a gun about every minute, or get SOS by any method. By radio there are MAYDAY, DSC and satellite alerts, EPIRBs and radar transponders.
