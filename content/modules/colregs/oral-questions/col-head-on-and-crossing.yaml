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
