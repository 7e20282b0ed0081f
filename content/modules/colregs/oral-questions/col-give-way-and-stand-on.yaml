- id: col-oral-stand-on-no-action
  title: She does not give way
  figure: lights:power-50m-or-more/starboard/night
  questionText: You are in a motor yacht in open water. These lights are four points on your port bow on a steady bearing. The range keeps closing and she does nothing. Take me through it.
  markingPoints:
    - id: hold
      text: Keeps course and speed at first, as the stand-on vessel
      citation: Rule 17(a)(i)
      followUpText: What is your duty to begin with?
      cardId: col-stand-on-hold
    - id: doubt
      text: Sounds at least five short and rapid blasts when in doubt
      citation: Rule 34(d)
      followUpText: How do you show your concern?
      cardId: col-five-blasts
    - id: may
      text: Acts once it is apparent that she is not giving way
      citation: Rule 17(a)(ii)
      isCritical: true
      followUpText: Two miles, and no change. How long do you wait?
      cardId: col-stand-on-may
    - id: starboard
      text: Turns away to starboard and not to port
      citation: Rule 17(c)
      isCritical: true
      followUpText: Which way do you go, and why?
      cardId: col-no-port-turn
    - id: must
      text: Knows that action is compulsory once she alone cannot avoid collision
      citation: Rule 17(b)
      followUpText: Is there a point where you have no choice?
      cardId: col-stand-on-must
    - id: master
      text: Calls the Master in good time
      citation: STCW A-VIII/2
      followUpText: Who else should know?
      cardId: col-calling-master
  unsafeActions:
    - id: port
      text: Turns to port to pass round her stern
      consequence: She makes a late turn to starboard and you meet bow to bow.
      citation: Rule 17(c)
    - id: never-acts
      text: Holds on indefinitely, claiming right of way
      consequence: Nobody acts and the vessels collide.
      citation: Rule 17(b)
  referenceAnswer: She is a power-driven vessel crossing from port, so I keep my course and speed and watch her bearing. When in doubt I sound at least five short and rapid blasts, flash the lamp and call the Master. Once it is apparent that she is not acting, I sound one short blast and turn boldly to starboard, never to port, taking a round turn if needed. If she alone could no longer avoid collision, I would be obliged to act.
- id: col-oral-responsibilities
  title: Responsibilities between vessels
  questionText: You are in a power-driven vessel in open water. Which kinds of vessel do you keep clear of, whichever side they are on? And are there exceptions?
  markingPoints:
    - id: hampered
      text: Names vessels not under command
      citation: Rule 18(a)(i)
      isCritical: true
      followUpText: Who is least able to avoid you?
      cardId: col-power-keeps-clear
    - id: restricted
      text: Names vessels restricted in their ability to manoeuvre
      citation: Rule 18(a)(ii)
      isCritical: true
      followUpText: Who shows ball, diamond, ball, and what do you owe her?
      cardId: col-power-keeps-clear
    - id: fish-sail
      text: Names vessels engaged in fishing
      citation: Rule 18(a)(iii)
      isCritical: true
      followUpText: Who else?
      cardId: col-power-keeps-clear
    - id: sailing
      text: Names sailing vessels
      citation: Rule 18(a)(iv)
      isCritical: true
      followUpText: The Rule lists four kinds. Which is the last?
      cardId: col-power-keeps-clear
    - id: draught
      text: Avoids impeding a vessel constrained by her draught
      citation: Rule 18(d)(i)
      followUpText: What about a ship showing a cylinder?
      cardId: col-cbd-duty
    - id: exceptions
      text: Names narrow channels, traffic schemes and overtaking as exceptions
      citation: Rule 18
      followUpText: Does that order hold everywhere?
      cardId: col-rule-eighteen-exceptions
  referenceAnswer: I keep out of the way of vessels not under command, restricted in their ability to manoeuvre, engaged in fishing and sailing. I also avoid impeding a vessel constrained by her draught that shows her signals. This applies except where Rule 9 on narrow channels, Rule 10 on traffic schemes or Rule 13 on overtaking requires otherwise.
- id: col-oral-trawler-to-port
  title: Lights on the port bow
  figure: lights:trawling-under-50m-making-way/starboard/night
  questionText: You are under power in open water. You see this three points on your port bow at three miles, and the bearing is steady. What is she, and what do you do?
  markingPoints:
    - id: identify
      text: Identifies a vessel engaged in trawling
      citation: Rule 26(b)
      followUpText: What do the upper two lights mean?
      cardId: col-lights-fishing
    - id: give-way
      text: Gives way although she is to port
      citation: Rule 18(a)(iii)
      isCritical: true
      followUpText: Which of you keeps clear?
      cardId: col-power-keeps-clear
    - id: wide
      text: Takes early, substantial action that also clears her gear astern
      citation: Rule 16
      followUpText: What is in the water near her?
      cardId: col-give-way-action
    - id: signal
      text: Sounds the manoeuvring signal for the action chosen
      citation: Rule 34(a)
      followUpText: What do you sound?
      cardId: col-manoeuvring-blasts
  unsafeActions:
    - id: stand-on
      text: Stands on because she is on the port side
      consequence: She cannot turn with her trawl down, and you hit her or her wires.
      citation: Rule 18(a)(iii)
  referenceAnswer: She is engaged in trawling, making way, under 50 metres, and I see her starboard side. There is risk of collision, and under Rule 18 I keep out of her way. I act early and substantially. With sea room I could turn boldly to port, sounding two short blasts, and pass well astern of her and her gear, or slow down and let her cross well ahead. I check until past and clear.
  isSittingOnly: true
- id: col-oral-giving-way-to-sail
  title: A light with nothing above it
  figure: lights:sailing/starboard/night
  questionText: You are in a motor yacht offshore at night. This single light is on your port bow at a mile and a half, on a steady bearing. What do you make of it, and what do you do?
  markingPoints:
    - id: identify
      text: Identifies a sailing vessel showing her starboard side
      citation: Rule 25(a)
      followUpText: What is missing from the picture?
      cardId: col-lights-sailing
    - id: give-way
      text: States that the motor yacht keeps out of the way
      citation: Rule 18(a)(iv)
      isCritical: true
      followUpText: Whose duty is it?
      cardId: col-power-keeps-clear
    - id: action
      text: Makes a prompt, large alteration or slows, to pass well clear
      citation: Rule 16
      followUpText: What do you do with the yacht?
      cardId: col-give-way-action
    - id: check
      text: Keeps checking until past and clear
      citation: Rule 8(d)
      followUpText: She might tack. How do you allow for that?
      cardId: col-past-and-clear
  unsafeActions:
    - id: stand-on
      text: Stands on for a green light to port
      consequence: She is also standing on, and you run her down.
      citation: Rule 18(a)(iv)
  referenceAnswer: A green sidelight with no masthead light is a sailing vessel, showing her starboard side. There is risk of collision and I keep out of her way under Rule 18. I act at once, for example with a bold turn to port and two short blasts to pass well astern of her, or by taking my way off. I keep taking bearings until she is past and clear.
  isSittingOnly: true
