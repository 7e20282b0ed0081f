- id: col-q-fog-port-bow
  type: mcq
  figure: diagram:col-radar-port-bow
  stem: In dense fog you plot this echo, and find that she is crossing. You have sea room. What do you do?
  options:
    - Make a large alteration to starboard
    - Stand on, as she is on your port side
    - Make a large alteration to port
    - Hold on and sound five short blasts
  answers:
    - Make a large alteration to starboard
  explanation: "The bearing is steady, so you must act: nobody stands on in fog. She is forward of the beam, so avoid a turn to port. Five short blasts is an in-sight signal."
  cardId: col-fog-forward
  citation: Rule 19(d)(i)
- id: col-q-fog-starboard-quarter
  type: mcq
  figure: diagram:col-radar-starboard-quarter
  stem: Visibility is 200 m and this echo is closing. Which action follows Rule 19?
  options:
    - Alter substantially to port
    - Alter substantially to starboard
    - Hold on, as she is overtaking
    - Sound five short blasts and hold on
  answers:
    - Alter substantially to port
  explanation: She is abaft your starboard beam, so avoid turning towards her and go to port. In sight she would be overtaking and you would stand on, but Rule 13 does not apply here.
  cardId: col-fog-abaft
  citation: Rule 19(d)(ii)
- id: col-q-fog-port-quarter
  type: mcq
  figure: diagram:col-radar-port-quarter
  stem: You hold this echo by radar alone in fog. Which alteration should you avoid?
  options:
    - To port, as it is towards a vessel abaft the beam
    - To starboard, as it takes you across her bow
    - Either, as you must keep your course and speed
    - Neither, as the Rule covers only vessels ahead
  answers:
    - To port, as it is towards a vessel abaft the beam
  explanation: She is on your port quarter on a steady bearing, so you must act. Rule 19(d)(ii) tells you to avoid turning towards a vessel abeam or abaft the beam, so go to starboard. Holding course and speed would suit being overtaken in sight, but nobody stands on under Rule 19.
  cardId: col-fog-abaft
  citation: Rule 19(d)(ii)
- id: col-q-hear-long-two-short
  type: mcq
  figure: diagram:col-signal-question-b
  stem: You hear this signal in fog every two minutes. Which vessel could be making it?
  options:
    - A yacht under sail
    - A motor yacht lying stopped
    - A manned barge under tow
    - A cargo ship at anchor
  answers:
    - A yacht under sail
  explanation: One prolonged and two short blasts is the fog signal of sailing, fishing, towing and hampered vessels, so a yacht under sail fits. Count the short blasts carefully, because a manned tow sounds one prolonged and three short. A stopped motor yacht sounds two prolonged, and an anchored ship rings her bell.
  cardId: col-fog-hampered-signal
  citation: Rule 35(c)
- id: col-q-whistle-no-echo
  type: mcq
  stem: At 9 knots in fog you hear one prolonged blast, apparently on the starboard bow. Radar shows nothing there. What do you do?
  options:
    - Slow to bare steerage way, ready to stop
    - Turn boldly to starboard at the same speed
    - Turn boldly to port, away from the sound
    - Hold your speed while you retune the radar
  answers:
    - Slow to bare steerage way, ready to stop
  explanation: You have heard a fog signal forward of the beam and cannot rule out risk, so Rule 19(e) requires the minimum speed at which you can hold your course. A bold turn to starboard feels familiar, but fog distorts the direction of sound, and you could turn across her bow.
  cardId: col-fog-signal-ahead
  citation: Rule 19(e)
- id: col-q-fog-overtake
  type: mcq
  stem: In fog, your plot shows that you are overtaking a slow vessel right ahead. What does Rule 19 allow?
  options:
    - An early alteration to either side
    - An early alteration to starboard only
    - An early alteration to port only
    - No alteration until she is in sight
  answers:
    - An early alteration to either side
  explanation: Rule 19(d)(i) tells you to avoid turning to port for a vessel forward of the beam, "other than for a vessel being overtaken". That exception applies here, so you are not limited to starboard. Act in ample time, choose the side with more room and pass wide.
  cardId: col-fog-overtaking
  citation: Rule 19(d)(i)
- id: col-q-sailing-in-fog
  type: mcq
  stem: You are under sail in fog. Radar shows a large ship on a steady bearing at five miles. What is your duty?
  options:
    - Take avoiding action in ample time
    - Stand on, as power gives way to sail
    - Stand on until her fog signal is heard
    - Stand on, provided that you transmit AIS
  answers:
    - Take avoiding action in ample time
  explanation: Power gives way to sail only when vessels are in sight of one another. In fog you are just an echo to her, so Rule 19(d) makes every vessel that detects a risk by radar take avoiding action in ample time. Sails and AIS do not make you a stand-on vessel.
  cardId: col-fog-no-stand-on
  citation: Rule 19(d)
- id: col-q-ferry-emerges
  type: mcq
  stem: In patchy fog, a ferry you were plotting comes into clear view two miles off on your starboard bow, bearing steady. You are under power. What now?
  options:
    - Give way under the crossing Rule, with the manoeuvring signal
    - Carry on under Rule 19, with no manoeuvring signal
    - Stop your engines and sound two prolonged blasts until she passes
    - Stop the fog signal and wait for her to act first
  answers:
    - Give way under the crossing Rule, with the manoeuvring signal
  explanation: Rule 19 covers only vessels that are not in sight, so it stops applying to the ferry when you see her. She is crossing from starboard, so you give way under Rule 15 and signal your turn. Keep the fog signal going for any vessel that is still hidden.
  cardId: col-fog-comes-into-sight
  citation: Rule 11; Rule 15; Rule 34(a)
- id: col-q-fog-bank-ahead
  type: mcq
  stem: You are in sunshine at 15 knots, half a mile from a thick fog bank. When do you start fog signals and slow down?
  options:
    - Now, before you enter it
    - When the bow enters the fog
    - When an echo appears inside it
    - When the Master reaches the bridge
  answers:
    - Now, before you enter it
  explanation: Rules 19 and 35 apply in or near restricted visibility, and half a mile from a fog bank is near. At 15 knots you reach it in two minutes. Waiting until the bow enters is too late, because a vessel just inside cannot see you and could emerge at any moment.
  cardId: col-fog-preparation
  citation: Rule 19(b); Rule 35
- id: col-q-fog-short-blast
  type: tf
  stem: When you alter to starboard in fog for a vessel that you cannot see, you sound one short blast.
  answers:
    - "false"
  explanation: The manoeuvring signals of Rule 34(a) are only for vessels in sight of one another. She cannot see who is turning, and an extra blast could be taken for part of a fog signal. Make the alteration large enough to show on her radar, and keep sounding your fog signal.
  cardId: col-fog-no-manoeuvring-signal
  citation: Rule 34(a)
- id: col-q-fog-risk-ruled-out
  type: tf
  stem: You need not slow to steerage way for a fog signal forward of the beam if you have determined that there is no risk of collision.
  answers:
    - "true"
  explanation: Rule 19(e) begins with an exception for when it has been determined that risk of collision does not exist. That needs a proper plot, and not a hopeful guess. Be very sure that the sound comes from the vessel you have plotted, because radar may have missed a second one.
  cardId: col-fog-signal-ahead
  citation: Rule 19(e)
- id: col-q-fog-act-on-first-echo
  type: tf
  stem: In fog you should alter to starboard as soon as any echo appears ahead, before plotting it.
  answers:
    - "false"
  explanation: Rule 19(d) tells you first to determine whether a close-quarters situation or risk of collision is developing, and that means plotting. Starboard is often the right turn afterwards, but turning on one glimpse is acting on scanty information. It may change a safe pass into a dangerous one.
  cardId: col-fog-determine
  citation: Rule 19(d); Rule 7(c)
- id: col-q-match-fog-signals
  type: match
  stem: Match each sound heard in fog to the vessel.
  pairs:
    - left: One prolonged
      right: Power-driven, making way
    - left: Two prolonged
      right: Power-driven, stopped
    - left: One prolonged, two short
      right: Engaged in fishing
    - left: One prolonged, three short
      right: Manned vessel under tow
    - left: Rapid bell
      right: At anchor
  explanation: "Prolonged blasts alone mean an ordinary power-driven vessel: one when making way, two when stopped. Added short blasts mean something else. Two follow the prolonged blast for a vessel fishing, sailing, towing or hampered, and three for a manned tow. A rapid bell means that she is not underway."
  cardId: col-fog-power-signals
  citation: Rule 35
- id: col-q-match-rule-nineteen
  type: match
  stem: Match each paragraph of Rule 19 to its subject.
  pairs:
    - left: Paragraph (a)
      right: When the Rule applies
    - left: Paragraph (b)
      right: Safe speed, engines ready
    - left: Paragraph (c)
      right: Due regard under Rules 4 to 10
    - left: Paragraph (d)
      right: Detection by radar alone
    - left: Paragraph (e)
      right: Fog signal forward of the beam
  explanation: "The Rule follows an encounter inwards. It says when it applies, how to prepare your speed and engines, and that Section I still binds you. The last two paragraphs are the ones to separate: (d) is early action on radar, and (e) is slowing when she is heard or cannot be avoided."
  cardId: col-fog-applies
  citation: Rule 19
- id: col-q-immediate-manoeuvre
  type: blank
  stem: In restricted visibility, a power-driven vessel must have her engines ready for ____ manoeuvre.
  answers:
    - immediate
    - instant
  explanation: Rule 19(b) requires engines ready for immediate manoeuvre, because in fog a vessel may appear only seconds away and you must be able to stop or go astern at once. A safe speed alone is not enough. Warn the engineer and have both engines available before you enter the fog.
  cardId: col-fog-engines
  citation: Rule 19(b)
- id: col-q-fog-interval
  type: blank
  stem: A motor yacht making way in fog sounds her signal at intervals of not more than ____ minutes.
  answers:
    - 2
    - two
    - 2 minutes
    - 2 min
    - 2 mins
  explanation: A power-driven vessel making way sounds one prolonged blast at intervals of not more than two minutes. That is the longest gap allowed, so you may sound more often when another vessel is near. The one-minute interval belongs to the bell of a vessel at anchor.
  cardId: col-fog-power-signals
  citation: Rule 35(a)
- id: col-q-bell-seconds
  type: blank
  stem: At anchor in fog, the bell is rung rapidly for about ____ seconds.
  answers:
    - 5
    - five
    - 5 seconds
    - 5 s
    - 5s
    - 5 sec
  explanation: Rule 35(g) has a vessel at anchor ring her bell rapidly for about five seconds, long enough for another vessel to notice it and listen for its direction. She repeats it at least once a minute, twice as often as the whistle signals of vessels underway.
  cardId: col-fog-anchor-signal
  citation: Rule 35(g)
