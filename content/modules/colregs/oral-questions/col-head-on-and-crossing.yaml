- id: col-oral-crossing-from-starboard
  title: Night crossing from the starboard bow
  figure: lights:power-50m-or-more/port/night
  questionText: You have the watch on a motor yacht in open water. You see these lights four points on your starboard bow at five miles. Talk me through what you do.
  markingPoints:
    - id: assess-risk
      text: Takes compass bearings to establish risk of collision
      citation: Rule 7(d)(i)
      followUpText: How do you know whether you need to do anything at all?
      cardId: col-risk-before-action
    - id: give-way
      text: Identifies a crossing in which the yacht gives way
      citation: Rule 15
      isCritical: true
      followUpText: What are the duties of each of you here?
      cardId: col-crossing-who-gives-way
    - id: pass-astern
      text: Makes an early, large turn to starboard, or slows, to pass astern of her
      citation: Rule 15; Rule 16
      isCritical: true
      followUpText: The bearing is steady. Exactly what do you do with the yacht?
      cardId: col-crossing-not-ahead
    - id: signal
      text: Sounds one short blast when turning to starboard
      citation: Rule 34(a)
      followUpText: How do you let her know what you are doing?
      cardId: col-manoeuvring-blasts
  unsafeActions:
    - id: stand-on
      text: Stands on, or speeds up to cross ahead
      consequence: She is holding her course and speed, so you run across her bow and may be struck amidships.
      citation: Rule 15
  referenceAnswer: She is a power-driven vessel, probably 50 metres or more, showing her port side. I take compass bearings. If they are steady and the range is closing, there is risk of collision. It is a crossing under Rule 15 and I give way. I check that it is clear, sound one short blast and make an early, bold turn to starboard to pass astern of her. I keep checking until she is finally past and clear.
- id: col-oral-head-on-night
  title: Lights right ahead
  figure: lights:power-50m-or-more/ahead/night
  questionText: You are in a motor yacht in open water, and you see this right ahead at six miles. What is it and what do you do?
  markingPoints:
    - id: identify
      text: Identifies a power-driven vessel seen end-on
      citation: Rule 23(a)
      followUpText: What do the lights tell you?
      cardId: col-head-on-picture
    - id: risk
      text: Confirms risk with compass bearings
      citation: Rule 7(d)(i)
      followUpText: How do you confirm there is a problem?
      cardId: col-steady-bearing
    - id: both
      text: Names a head-on situation in which both must alter
      citation: Rule 14(a)
      followUpText: Which of you stands on?
      cardId: col-head-on-action
    - id: starboard
      text: Alters early and boldly to starboard to pass port to port
      citation: Rule 14(a)
      isCritical: true
      followUpText: What is your helm order?
      cardId: col-head-on-action
    - id: signal
      text: Sounds one short blast
      citation: Rule 34(a)
      followUpText: What does she hear from you?
      cardId: col-manoeuvring-blasts
  unsafeActions:
    - id: port-turn
      text: Alters to port, or waits for her to act
      consequence: She turns to starboard as required and you meet at your combined speed.
      citation: Rule 14(a)
  referenceAnswer: She is a power-driven vessel, probably 50 metres or more, seen end-on. I take compass bearings. If they are steady, it is a head-on situation under Rule 14 and we must both alter. I check my starboard side, sound one short blast and turn boldly to starboard to pass port to port, then monitor until she is past and clear.
- id: col-oral-crossing-no-room
  title: Giving way without sea room
  questionText: A ferry is crossing from your starboard bow on a steady bearing, three miles off. You are under power with a reef close along your starboard side. What do you do?
  markingPoints:
    - id: still-give-way
      text: Accepts that the yacht still gives way
      citation: Rule 15
      isCritical: true
      followUpText: Does the reef change who keeps clear?
      cardId: col-crossing-who-gives-way
    - id: slow
      text: Slows substantially or stops to let her pass ahead
      citation: Rule 8(e)
      isCritical: true
      followUpText: You cannot turn that way. What is left?
      cardId: col-crossing-by-speed
    - id: signal
      text: Sounds three short blasts if the engines go astern
      citation: Rule 34(a)
      followUpText: You put the engines astern. Anything else?
      cardId: col-manoeuvring-blasts
    - id: check
      text: Checks her bearing until she is past and clear
      citation: Rule 8(d)
      followUpText: How do you know it has worked?
      cardId: col-past-and-clear
  unsafeActions:
    - id: cross-ahead
      text: Speeds up or holds on to cross ahead
      consequence: The ferry stands on and strikes your starboard side.
      citation: Rule 15
    - id: onto-reef
      text: Turns to starboard regardless of the reef
      consequence: You avoid the ferry and put the yacht aground.
      citation: Rule 2(b)
  referenceAnswer: I am still the give-way vessel. With no room to starboard, I make an early, large reduction of speed, or stop, so that she passes ahead. If I use astern propulsion I sound three short blasts. I call the Master, watch my set towards the reef, and check that her bearing draws left until she is past and clear.
  isSittingOnly: true
