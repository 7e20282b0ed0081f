- id: col-oral-entering-fog
  title: Fog ahead
  questionText: You are on watch in a motor yacht at fourteen knots, and you see a fog bank ahead. What do you do?
  markingPoints:
    - id: speed
      text: Reduces to a safe speed
      citation: Rule 19(b)
      isCritical: true
      followUpText: What does Rule 19 ask of you before you have detected anyone?
      cardId: col-fog-engines
    - id: signal
      text: Sounds one prolonged blast at least every two minutes
      citation: Rule 35(a)
      isCritical: true
      followUpText: How will others know you are there?
      cardId: col-fog-power-signals
    - id: master
      text: Calls the Master
      citation: STCW A-VIII/2
      followUpText: Who needs to be told?
      cardId: col-fog-preparation
    - id: look-out
      text: Posts a look-out to watch and listen
      citation: Rule 5
      followUpText: Are there enough of you on watch?
      cardId: col-fog-preparation
    - id: lights
      text: Switches on the navigation lights
      citation: Rule 20(c)
      followUpText: It is midday. How do you help a vessel that is close to see you?
      cardId: col-fog-preparation
    - id: radar
      text: Keeps a radar watch, plotting or tracking contacts
      citation: Rule 7(b)
      followUpText: How will you find other traffic?
      cardId: col-fog-determine
  unsafeActions:
    - id: carry-on
      text: Carries on at full speed, relying on radar
      consequence: You cannot stop for a small vessel that radar misses.
      citation: Rule 19(b)
  referenceAnswer: Before entering it I reduce to a safe speed, have the engines ready for immediate manoeuvre and call the Master. I sound one prolonged blast at least every two minutes and switch on the navigation lights. I post a look-out where they can hear, use hand steering if there is traffic, tune the radars and plot all contacts. I fix the position, close watertight doors and log it.
- id: col-oral-fog-echo-port-bow
  title: An echo on the port bow
  figure: diagram:col-radar-port-bow
  questionText: You are in thick fog in open water, and you have plotted this echo. You are not overtaking her. Who gives way, and what do you do?
  markingPoints:
    - id: risk
      text: Recognises risk of collision from the steady bearing
      citation: Rule 19(d)
      followUpText: What does the plot tell you?
      cardId: col-fog-determine
    - id: no-stand-on
      text: States that neither vessel stands on
      citation: Rule 19(a)
      isCritical: true
      followUpText: Does her being to port help you?
      cardId: col-fog-no-stand-on
    - id: action
      text: Acts in ample time, by a large turn to starboard or a large speed reduction
      citation: Rule 19(d)(i)
      isCritical: true
      followUpText: What is your manoeuvre?
      cardId: col-fog-forward
    - id: signal
      text: Keeps to the fog signal, with no manoeuvring signal
      citation: Rule 34(a); Rule 35(a)
      followUpText: What is your whistle doing?
      cardId: col-fog-no-manoeuvring-signal
    - id: replot
      text: Continues plotting until she is past and clear
      citation: Rule 8(d)
      followUpText: How do you know it worked?
      cardId: col-past-and-clear
  unsafeActions:
    - id: stand-on
      text: Stands on as in a crossing situation
      consequence: She may not have detected you, and nobody acts.
      citation: Rule 19(d)
    - id: port
      text: Alters to port
      consequence: She alters to starboard and the two turns cancel out.
      citation: Rule 19(d)(i)
  referenceAnswer: We are not in sight, so Rule 19 applies and there is no stand-on vessel. The bearing is steady, so I must act in ample time. She is forward of the beam, so I avoid turning to port and make a large alteration to starboard, having checked that it is clear. I continue my fog signal, make no manoeuvring signal, and keep plotting until she is past and clear.
- id: col-oral-fog-signal-forward
  title: A whistle in the fog
  questionText: You are making eight knots in fog. Your look-out reports one prolonged blast, somewhere on the bow. There is nothing on the radar. What is it, and what do you do?
  markingPoints:
    - id: identify
      text: Identifies a power-driven vessel making way
      citation: Rule 35(a)
      followUpText: What makes that signal?
      cardId: col-fog-power-signals
    - id: minimum
      text: Reduces to the minimum speed at which the course can be held
      citation: Rule 19(e)
      isCritical: true
      followUpText: What is your first action?
      cardId: col-fog-signal-ahead
    - id: stop
      text: Takes all way off if necessary
      citation: Rule 19(e)
      followUpText: The next blast is louder. Now what?
      cardId: col-fog-signal-ahead
    - id: caution
      text: Navigates with extreme caution until the danger is over
      citation: Rule 19(e)
      followUpText: When can you relax?
      cardId: col-fog-signal-ahead
  unsafeActions:
    - id: blind-turn
      text: Alters course at speed on the sound alone
      consequence: The sound's direction is unreliable and you may turn across her bow.
      citation: Rule 19(e); Rule 7(c)
  referenceAnswer: It is a power-driven vessel making way, apparently forward of my beam, and I cannot rule out risk. I reduce at once to the minimum speed at which I can hold my course, and take all way off if necessary. I do not turn on sound alone. I keep sounding my own signal, call the Master, search on radar and navigate with extreme caution until the danger is over.
  isSittingOnly: true
- id: col-oral-fog-echo-quarter
  title: An echo on the quarter
  figure: diagram:col-radar-starboard-quarter
  questionText: Visibility is two cables. You have been plotting this echo. What is happening, and what will you do about it?
  markingPoints:
    - id: read
      text: Reads a vessel closing on a steady bearing abaft the starboard beam
      citation: Rule 7(d)(i)
      followUpText: Where is she, and how is she moving?
      cardId: col-fog-determine
    - id: must-act
      text: Accepts the duty to act, although she is coming up from astern
      citation: Rule 19(d)
      isCritical: true
      followUpText: Can you leave it to her?
      cardId: col-fog-no-stand-on
    - id: away
      text: Alters substantially to port, away from her
      citation: Rule 19(d)(ii)
      isCritical: true
      followUpText: Which way, and why?
      cardId: col-fog-abaft
    - id: monitor
      text: Keeps plotting to confirm that the CPA opens
      citation: Rule 8(d)
      followUpText: And then?
      cardId: col-past-and-clear
  unsafeActions:
    - id: towards
      text: Alters to starboard out of habit
      consequence: You turn across the bow of a faster vessel.
      citation: Rule 19(d)(ii)
  referenceAnswer: A faster vessel is closing on a steady bearing from my starboard quarter. We are not in sight, so the overtaking Rule does not apply and I cannot stand on. Under Rule 19 I avoid turning towards a vessel abaft the beam, so I check my port side and alter substantially to port. I keep sounding my fog signal and plot until she is past and clear.
