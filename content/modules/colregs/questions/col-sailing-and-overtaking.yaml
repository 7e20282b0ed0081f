- id: col-q-opposite-tacks
  type: mcq
  figure: diagram:col-sail-question-opposite
  stem: A and B are under sail alone, with risk of collision. Who keeps out of the way, and why?
  options:
    - A, as she has the wind on her port side
    - B, as she has the wind on her port side
    - B, as she has A on her own port side
    - Both, as each must turn to starboard
  answers:
    - A, as she has the wind on her port side
  explanation: A carries her mainsail to starboard, so the wind is on her port side. B's is to port, so she is on starboard tack and stands on. Always read the tack from the side opposite the boom.
  cardId: col-opposite-tacks
  citation: Rule 12(a)(i)
- id: col-q-same-tack
  type: mcq
  figure: diagram:col-sail-question-same
  stem: These yachts are under sail alone and their bearing is steady. Neither is overtaking. Who gives way?
  options:
    - B, as she is the windward vessel
    - A, as she is the leeward vessel
    - A, as she has B to starboard of her
    - B, as she has the wind on her port side
  answers:
    - B, as she is the windward vessel
  explanation: Both mainsails are to port, so both have the wind on the starboard side. The one nearer the wind, B, keeps clear. Having a vessel to starboard decides only between power-driven vessels.
  cardId: col-same-tack
  citation: Rule 12(a)(ii)
- id: col-q-which-overtaking
  type: mcq
  figure: diagram:col-overtaking-question
  stem: Four faster vessels are closing on the ship in the centre. Which of them are overtaking her?
  options:
    - C and D
    - B, C and D
    - D only
    - A and B
  answers:
    - C and D
  explanation: The sector begins 22.5° abaft her beam. C is 50° abaft it and D is nearly astern. B is abaft the beam, but by only 10°, so she is crossing, though if in doubt she should keep clear.
  cardId: col-overtaking-angle
  citation: Rule 13(b)
- id: col-q-white-light-closing
  type: mcq
  figure: lights:power-under-50m/astern/night
  stem: Your sloop is sailing at 13 knots and gaining on this light right ahead. Radar shows a vessel on your course at 8 knots. What is your duty?
  options:
    - Keep out of her way
    - Stand on, if she is power-driven
    - Stand on, if you are on starboard tack
    - Keep clear only if she is also sailing
  answers:
    - Keep out of her way
  explanation: You see only her sternlight and are coming up with her, so you are overtaking. Rule 13 overrides both the sailing Rule and the duty of power to keep clear of sail.
  cardId: col-overtaking-precedence
  citation: Rule 13(a); Rule 13(b)
- id: col-q-green-opens
  type: mcq
  figure: lights:power-50m-or-more/starboard/night
  stem: You began overtaking a ship from her starboard quarter. You now see this on your port beam, and your courses converge. Who keeps clear?
  options:
    - You do, until finally past and clear
    - She does, as you are to starboard of her
    - Both do, as it has become a crossing
    - She does, once you are ahead of her beam
  answers:
    - You do, until finally past and clear
  explanation: You came up from her quarter, so you are the overtaking vessel. Her green light on your port side now looks like a crossing in which you stand on, but Rule 13(d) says that no later change of bearing can make it one. You keep clear until finally past and clear.
  cardId: col-overtaking-ends
  citation: Rule 13(d)
- id: col-q-night-unknown-tack
  type: mcq
  stem: Sailing on port tack at night, you see another sailing vessel's sidelight to windward on a steady bearing. You cannot tell her tack. What do you do?
  options:
    - Keep out of her way in good time
    - Stand on, as the leeward vessel
    - Stand on until her sails can be seen
    - Sound two short blasts and stand on
  answers:
    - Keep out of her way in good time
  explanation: If she is on starboard tack, you must give way. If she is on port tack, she must, as the windward vessel. You cannot tell which, so Rule 12(a)(iii) makes you take the safe choice and keep clear. Standing on as the leeward vessel assumes a tack that you do not know.
  cardId: col-tack-doubt
  citation: Rule 12(a)(iii)
- id: col-q-bearing-from-her
  type: mcq
  stem: A ship is steering 090°. You are faster and closing, and you bear 225° from her. What is the situation?
  options:
    - You are overtaking, from her starboard quarter
    - You are overtaking, from her port quarter
    - You are crossing, from her starboard side
    - You are crossing, from her port side
  answers:
    - You are overtaking, from her starboard quarter
  explanation: "Measure your position from her bow: 225° - 090° = 135° clockwise, which is on her starboard side. Her beam is at 90°, so you are 135° - 90° = 45° abaft it. More than 22.5° abaft the beam is overtaking, so this is not a crossing, even though your courses converge."
  cardId: col-overtaking-angle
  citation: Rule 13(b)
- id: col-q-dead-run-tack
  type: mcq
  stem: A yacht runs with the wind dead astern, her mainsail out to port and her headsail poled out to starboard. How does Rule 12 treat her?
  options:
    - As having the wind on her starboard side
    - As having the wind on her port side
    - As having the wind on neither side
    - As giving way to all sailing vessels
  answers:
    - As having the wind on her starboard side
  explanation: Rule 12(b) makes the windward side the side opposite the mainsail, so that there is an answer even with the wind dead astern. Her mainsail is out to port, so she has the wind on her starboard side. The poled-out headsail suggests the opposite, but the Rule ignores it.
  cardId: col-windward-side
  citation: Rule 12(b)
- id: col-q-ship-coming-up
  type: mcq
  stem: A container ship is two miles astern of your motor yacht in open water, gaining and shaping to pass well clear. What should you do?
  options:
    - Keep your course and speed, and watch her
    - Turn to starboard to leave her the track
    - Slow down so that she gets past sooner
    - Sound prolonged, short, prolonged, short
  answers:
    - Keep your course and speed, and watch her
  explanation: She is overtaking, so she keeps clear and you keep your course and speed. Her plan depends on your being predictable, and a helpful turn to starboard could take you into the side that she has chosen. Keep watching her. The agreement signal belongs only to narrow channels.
  cardId: col-being-overtaken
  citation: Rule 13(a); Rule 17(a)(i)
- id: col-q-overtake-port-only
  type: tf
  stem: In open water, Rule 13 requires you to overtake on the other vessel's port side.
  answers:
    - "false"
  explanation: Rule 13 tells you to keep out of the way but names no side. Passing up her port side often leaves her free to turn to starboard, so it can be good seamanship, but it is not a requirement. Choose the side with more room and less traffic, and pass wide.
  cardId: col-overtaking-side
  citation: Rule 13(a)
- id: col-q-flickering-sidelight
  type: tf
  stem: Closing a ship from her quarter, you see her sternlight with occasional glimpses of her green sidelight. You should act as the overtaking vessel.
  answers:
    - "true"
  explanation: Her sternlight and sidelight meet at 22.5° abaft her beam, so seeing both by turns puts you on the edge of the overtaking sector. Rule 13(c) says that in any doubt you assume you are overtaking. Treating the green as a crossing could leave both vessels standing on.
  cardId: col-overtaking-doubt
  citation: Rule 13(c)
- id: col-q-racing-priority
  type: tf
  stem: A yacht that is racing has priority over a cruising yacht under sail.
  answers:
    - "false"
  explanation: The COLREGs give no status to racing, and racing rules bind only the yachts that have agreed to them. Between these two, Rule 12 decides by tack and windward position as usual. Keeping well away from a race in good time is a courtesy, and not a duty.
  cardId: col-racing-yachts
  citation: Rule 12(a)
- id: col-q-match-sail-cases
  type: match
  stem: Match each encounter between yachts with sails set to the one that keeps clear.
  pairs:
    - left: Different tacks
      right: Port tack yacht
    - left: Same tack
      right: Windward yacht
    - left: One coming up from astern
      right: Overtaking yacht
    - left: Crossing, one with engine in gear
      right: Motor-sailing yacht
  explanation: "Ask about overtaking first, because it overrides everything else here. Then look for an engine in gear, which makes a yacht power-driven. Only between two true sailing vessels does the wind decide: port tack keeps clear on different tacks, and windward keeps clear only when the tack is the same."
  cardId: col-sail-rule-scope
  citation: Rule 12(a); Rule 13(a); Rule 18(a)(iv)
- id: col-q-match-sector-angles
  type: match
  stem: Match each description to its angle.
  pairs:
    - left: Overtaking limit, abaft the beam
      right: 22.5°
    - left: Overtaking limit, from the bow
      right: 112.5°
    - left: Overtaking limit, from right astern
      right: 67.5°
    - left: Whole overtaking sector
      right: 135°
  explanation: All four figures describe one boundary, 22.5° abaft the beam. From the bow, that is 90° + 22.5° = 112.5°. From right astern it is 180° - 112.5° = 67.5°. There is one such angle on each side, so the whole sector is 135°, the arc of the sternlight.
  cardId: col-overtaking-angle
  citation: Rule 13(b); Rule 21(c)
- id: col-q-only-sternlight
  type: blank
  stem: At night, an overtaking vessel can see only the other's ____ and neither sidelight.
  answers:
    - sternlight
    - stern light
    - stern-light
    - stern
  explanation: The sternlight shows over 135°, from 22.5° abaft one beam round to the other, and that is exactly the overtaking sector. Her sidelights and masthead lights are screened from you there. So if you are closing a moving vessel and see only that white light, you keep clear.
  cardId: col-overtaking-night
  citation: Rule 13(b)
- id: col-q-boom-starboard
  type: blank
  stem: A yacht carrying her mainsail on the starboard side has the wind on her ____ side.
  answers:
    - port
    - left
    - port side
  explanation: The wind pushes the mainsail away from itself, so Rule 12(b) makes the windward side the side opposite the sail. With her mainsail to starboard she has the wind on her port side and is on port tack. The usual slip is to name the side where you see the boom.
  cardId: col-windward-side
  citation: Rule 12(b)
- id: col-q-overtake-duration
  type: blank
  stem: At 14 knots, you are one mile astern of a ship making 10. It will take ____ minutes to get one mile ahead of her.
  answers:
    - 30
    - thirty
    - 30 minutes
    - 30 min
    - 30 mins
  explanation: You must gain one mile to draw level and another to get ahead, two miles in all. You gain at 14 - 10 = 4 knots, so it takes half an hour, or 30 minutes. Fifteen minutes only brings you level, and you must keep clear for the whole time.
  cardId: col-overtaking-duty
  citation: Rule 13(d)
