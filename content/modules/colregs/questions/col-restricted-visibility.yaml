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
  explanation: She is on your port quarter on a steady bearing. Rule 19(d)(ii) warns against turning towards her, so turn to starboard. There is no duty to hold your course.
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
  explanation: One prolonged and two short is sounded by sailing, fishing, towing and hampered vessels. The manned tow sounds one prolonged and three short, and a stopped motor yacht two prolonged.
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
  explanation: You have not ruled out risk, so Rule 19(e) requires minimum steerage speed. The direction of sound in fog is unreliable, so a turn either way is a guess.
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
  explanation: The warning against turning to port makes an exception for a vessel being overtaken. Choose the side with more room and pass wide.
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
  explanation: Rule 18 applies only in sight. Rule 19(d) binds every vessel that detects another by radar, so a sailing vessel must act too.
  cardId: col-fog-no-stand-on
  citation: Rule 19(d)
- id: col-q-ferry-emerges
  type: mcq
  stem: In patchy fog, a ferry you were plotting comes into clear view two miles off on your starboard bow, bearing steady. You are under power. What now?
  options:
    - Give way under the crossing Rule, with the manoeuvring signal
    - Carry on under Rule 19, with no manoeuvring signal
    - Stand on, as you detected her before she appeared
    - Stop the fog signal and wait for her to act first
  answers:
    - Give way under the crossing Rule, with the manoeuvring signal
  explanation: She is now in sight, so Rule 15 makes you give way and Rule 34 requires the signal. Keep your fog signal going for anything still hidden.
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
  explanation: The Rules apply in or near restricted visibility. A vessel just inside the bank cannot see you and could emerge in seconds.
  cardId: col-fog-preparation
  citation: Rule 19(b); Rule 35
- id: col-q-fog-short-blast
  type: tf
  stem: When you alter to starboard in fog for a vessel that you cannot see, you sound one short blast.
  answers:
    - "false"
  explanation: Manoeuvring signals are for vessels in sight of one another. An extra blast in fog could be taken for part of a fog signal.
  cardId: col-fog-no-manoeuvring-signal
  citation: Rule 34(a)
- id: col-q-fog-risk-ruled-out
  type: tf
  stem: You need not slow to steerage way for a fog signal forward of the beam if you have determined that there is no risk of collision.
  answers:
    - "true"
  explanation: Rule 19(e) opens with that exception. Be very sure that the sound comes from the vessel you have plotted and not from another.
  cardId: col-fog-signal-ahead
  citation: Rule 19(e)
- id: col-q-fog-act-on-first-echo
  type: tf
  stem: In fog you should alter to starboard as soon as any echo appears ahead, before plotting it.
  answers:
    - "false"
  explanation: You must first determine whether close quarters or risk is developing. Turning on one glimpse is acting on scanty information, and may turn a safe pass into a dangerous one.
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
  explanation: Whistle signals come at least every two minutes and the anchor bell at least every minute. The tow sounds just after her tug when practicable.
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
  explanation: "The Rule follows an encounter inwards: entering the fog, preparing, detecting her at a distance and finally hearing her close by."
  cardId: col-fog-applies
  citation: Rule 19
- id: col-q-immediate-manoeuvre
  type: blank
  stem: In restricted visibility, a power-driven vessel must have her engines ready for ____ manoeuvre.
  answers:
    - immediate
    - instant
  explanation: There must be no delay in stopping or going astern, so warn the engineer and have both engines available.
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
  explanation: Two minutes is the longest gap allowed. Sound more often when another vessel is near.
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
  explanation: About five seconds of ringing is repeated at least once a minute, twice as often as the whistle signals of vessels underway.
  cardId: col-fog-anchor-signal
  citation: Rule 35(g)
