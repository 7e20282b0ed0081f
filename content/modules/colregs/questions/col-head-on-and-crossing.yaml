- id: col-crossing-reef-to-starboard
  type: mcq
  stem: A ferry is crossing from your starboard bow on a steady bearing. A reef lies close to starboard of your motor yacht. What is your best action?
  options:
    - Slow right down and let her pass ahead
    - Hold your course and speed, as you lack sea room
    - Increase speed and cross well ahead of her
    - Alter 10° to port and sound two short blasts
  answers:
    - Slow right down and let her pass ahead
  explanation: She is on your starboard side, so you give way, and the reef does not pass that duty to her. With no room to turn, a large cut in speed lets her cross ahead. Speeding up would take you across her bow, which Rule 15 tells you to avoid.
  cardId: col-crossing-not-ahead
  citation: Rule 15; Rule 8(e)
- id: col-identify-end-on-lights
  type: mcq
  figure: lights:power-50m-or-more/ahead/night
  stem: These lights are right ahead of your motor yacht. What are you meeting?
  options:
    - A power-driven vessel
    - A sailing vessel under sail alone
    - A trawler making way
    - A pilot vessel on duty
  optionConfigurations: [power-50m-or-more, sailing, trawling-under-50m-making-way, pilot-underway]
  answers:
    - A power-driven vessel
  explanation: White masthead lights above both sidelights show a power-driven vessel end-on. A vessel under sail alone carries no masthead light, a trawler would show green over white, and a pilot vessel white over red.
  cardId: col-head-on-picture
  citation: Rule 14(b); Rule 23(a)
- id: col-head-on-larger-stands-on
  type: tf
  stem: Your 40 m motor yacht meets a 300 m tanker head-on in open water. The tanker should keep her course and speed.
  answers: ['false']
  explanation: A head-on meeting has no stand-on vessel, and size makes no difference in open water. Both alter to starboard. You can turn more quickly, so do not wait for her.
  cardId: col-head-on-action
  citation: Rule 14(a)
- id: col-match-manoeuvring-blasts
  type: match
  stem: Match each whistle signal to its meaning between vessels in sight.
  pairs:
    - { left: One short, right: Turning to starboard }
    - { left: Two short, right: Turning to port }
    - { left: Three short, right: Astern propulsion }
    - { left: Five or more short, right: I doubt your action }
  explanation: One, two and three short blasts report your own manoeuvre. Three means that your engines are going astern, though you may still be moving ahead. Five or more question what the other vessel is doing.
  cardId: col-manoeuvring-blasts
  citation: Rule 34(a); Rule 34(d)
- id: col-crossing-side-blank
  type: blank
  stem: In a crossing, a power-driven vessel gives way to another that is on her own ____ side.
  answers: [starboard, stbd, right, right-hand]
  explanation: You give way to the vessel on your starboard side. At night she shows you her red sidelight. One on your port side shows green and should give way to you.
  cardId: col-crossing-who-gives-way
  citation: Rule 15
