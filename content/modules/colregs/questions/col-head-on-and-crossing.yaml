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
- id: col-q-red-starboard-bow
  type: mcq
  figure: lights:power-under-50m/port/night
  stem: From your motor yacht these lights bear 35° on the starboard bow at four miles, steady. You have sea room. What do you do?
  options:
    - Turn about 50° to starboard and sound one short blast
    - Turn about 50° to port and sound two short blasts
    - Turn about 10° to starboard and sound one short blast
    - Hold your course and speed and sound five short blasts
  answers:
    - Turn about 50° to starboard and sound one short blast
  explanation: She is a power-driven vessel crossing from starboard, so you give way. A 50° turn puts her on your port bow and takes you astern of her. Ten degrees is neither obvious nor enough.
  cardId: col-crossing-red-picture
  citation: Rule 15; Rule 16; Rule 34(a)
- id: col-q-green-port-bow
  type: mcq
  figure: lights:power-50m-or-more/starboard/night
  stem: From your motor yacht these lights bear 40° on the port bow at six miles, steady. What is your duty for now?
  options:
    - Keep your course and speed
    - Turn to port to pass astern of her
    - Slow down to let her cross ahead
    - Turn to starboard, as both must act
  answers:
    - Keep your course and speed
  explanation: You see her starboard side, so she has you to starboard and gives way. You stand on and keep taking bearings. Slowing or turning to port could cancel out her turn towards your stern.
  cardId: col-crossing-green-picture
  citation: Rule 15; Rule 17(a)(i)
- id: col-q-three-crossers
  type: mcq
  figure: diagram:col-crossing-question
  stem: You are the motor yacht. A, B and C are power-driven and in sight, each on a steady bearing. Taking each alone, to which must you give way?
  options:
    - B only
    - A only
    - A and B
    - B and C
  answers:
    - B only
  explanation: B is crossing from your starboard side. A is crossing from port and gives way to you. C is also to starboard, but she is coming up from well abaft your beam, so she is overtaking and keeps clear.
  cardId: col-crossing-who-gives-way
  citation: Rule 15; Rule 13(a)
- id: col-q-fine-green
  type: mcq
  stem: A ship is 3° on your starboard bow on a nearly reciprocal course. Her masthead lights are almost in line, and you see green with glimpses of red. The CPA is one cable. What do you do?
  options:
    - Make an early, bold turn to starboard
    - Come 10° to port to widen the gap
    - Hold on, and pass green to green
    - Hold on until she shows only one sidelight
  answers:
    - Make an early, bold turn to starboard
  explanation: Masthead lights nearly in line and both sidelights at times mean head-on, and any doubt means the same. She should be turning to starboard, so a turn to port would take you into her new track.
  cardId: col-head-on-doubt
  citation: Rule 14(b); Rule 14(c)
- id: col-q-sidelights-no-masthead
  type: mcq
  figure: lights:sailing/ahead/night
  stem: You are under power and see only these lights right ahead, closing. Which describes the situation?
  options:
    - She is sailing, so you alone must keep clear
    - It is head-on, so both must turn to starboard
    - She is sailing, so she must tack out of your way
    - It is a crossing, so she must keep clear
  answers:
    - She is sailing, so you alone must keep clear
  explanation: "Sidelights with no masthead light mean a sailing vessel, and Rule 18 makes a power-driven vessel keep out of her way. It looks head-on, but Rule 14 applies only between two power-driven vessels. Do not expect her to turn: she stands on while you give way."
  cardId: col-head-on-power-only
  citation: Rule 18(a)(iv); Rule 25(a)
- id: col-q-crosser-near-beam
  type: mcq
  stem: A ship is 80° on your starboard bow at three miles, steady. Another is close on your starboard quarter, so you cannot turn that way. Which action is sound?
  options:
    - Reduce to bare steerage way in one step
    - Reduce speed by a knot every two minutes
    - Increase speed to get across ahead of her
    - Hold on, as she is very nearly overtaking you
  answers:
    - Reduce to bare steerage way in one step
  explanation: She is forward of your starboard beam, so this is a crossing and you give way. Overtaking begins only 22.5° abaft the beam. As you cannot turn, one large cut in speed lets her pass ahead. A knot at a time is too gradual for her to notice.
  cardId: col-crossing-by-speed
  citation: Rule 15; Rule 8(b); Rule 8(e)
- id: col-q-red-to-red
  type: tf
  stem: A power-driven vessel 30° on your port bow shows her red sidelight, and her bearing is drawing quickly aft. Rule 14 requires you to alter course.
  answers:
    - "false"
  explanation: Rule 14 needs a vessel ahead or nearly ahead, and risk of collision. This one is 30° on the bow, shows only one sidelight and is drawing quickly aft, so neither condition is met. You are already passing red to red. Hold your course and keep watching.
  cardId: col-risk-before-action
  citation: Rule 14(a); Rule 14(b)
- id: col-q-flashes-supplement
  type: tf
  stem: You may add one flash of an all-round white light to your short blast when you turn to starboard.
  answers:
    - "true"
  explanation: "Rule 34(b) lets you add flashes of an all-round white light to your manoeuvring signal: one for starboard, two for port and three for astern propulsion. They help when her bridge is closed up and she cannot hear you. They add to the whistle and never replace it."
  cardId: col-manoeuvring-light
  citation: Rule 34(b)
- id: col-q-match-night-views
  type: match
  stem: You are under power, closing a power-driven vessel on a steady bearing. Match each view to your action.
  pairs:
    - left: Both sidelights, right ahead
      right: Both turn to starboard
    - left: Red, on your starboard bow
      right: Give way as a crossing vessel
    - left: Green, on your port bow
      right: Stand on
    - left: Sternlight only
      right: Keep clear as overtaking
  explanation: Her lights show which side of her you see. Red on your starboard bow means that she is crossing from starboard, so you give way. Green on your port bow is the reverse, so you stand on. Both sidelights mean head-on, and a sternlight alone means that you are overtaking.
  cardId: col-head-on-picture
  citation: Rule 13; Rule 14; Rule 15
- id: col-q-heading-to-show-red
  type: blank
  stem: You steer 020° and a crossing ship bears 065°. To put her 15° on your port bow, you alter to ____ degrees.
  answers:
    - 080
    - 80
    - 080°
    - 80°
    - 080 degrees
  explanation: "To put her on your port bow, you must turn past her bearing. Your new heading is 15° to the right of it: 065° + 15° = 080°. That 60° turn shows her your red light and points you astern of her. Subtracting gives 050°, which leaves her to starboard."
  cardId: col-show-red
  citation: Rule 8(b); Rule 16
- id: col-q-head-on-minutes
  type: blank
  stem: You make 14 knots and a ship right ahead makes 16 on the reciprocal course. At six miles, you are ____ minutes from collision.
  answers:
    - 12
    - twelve
    - 12 minutes
    - 12 min
    - 12 mins
  explanation: "On reciprocal courses the two speeds add: 14 + 16 = 30 knots, or a mile every two minutes. Six miles therefore takes 6 x 2 = 12 minutes. Using only your own speed would make you think that you had more than twice as long."
  cardId: col-plot-tcpa
  citation: Rule 14(a)
- id: col-q-masts-in-line
  type: blank
  stem: By day, a ship right ahead is end-on and meeting you when you see her bow with her masts in ____.
  answers:
    - line
    - a line
    - transit
    - one line
    - alignment
  explanation: Rule 14(b) describes head-on by night as masthead lights in line or nearly so, and by day you look for the same aspect in her masts. If they are well open, you are seeing her side. If you cannot be sure, assume head-on and turn to starboard.
  cardId: col-head-on-by-day
  citation: Rule 14(b)
