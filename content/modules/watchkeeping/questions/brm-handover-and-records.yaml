- id: brm-relief-smells-of-drink
  type: mcq
  stem: Your relief arrives unsteady and smelling of drink, but insists on taking over. What do you do?
  options:
    - Keep the watch and call the Master
    - Hand over and tell the look-out to watch closely
    - Hand over and note your concern in the log
    - Stay an extra hour while the relief has coffee
  answers:
    - Keep the watch and call the Master
  explanation: You must not hand over to someone who you believe cannot keep a proper watch, and the Master must be told so that a fit relief can be found. A log entry protects nobody on board. Covering for an hour feels kind, but it hides the problem, and coffee does not remove alcohol.
  cardId: brm-unfit-relief
  citation: MGN 315
- id: brm-relief-arrives-mid-turn
  type: mcq
  stem: At 0400 you are halfway through a turn to avoid a trawler, and your relief is ready. Who deals with the trawler?
  options:
    - You, handing over once the action is complete
    - The relief, as the watch changes at 0400 exactly
    - The relief, once you have explained your plan
    - Both of you, sharing the watch until she is clear
  answers:
    - You, handing over once the action is complete
  explanation: The officer who begins avoiding action finishes it, and the handover waits, whatever the clock says. You know the plan and have watched how the trawler is moving. Explaining it would take your attention at the worst moment, and leave the relief completing a manoeuvre that they never planned.
  cardId: brm-handover-in-manoeuvre
  citation: STCW A-VIII/2
- id: brm-master-present-silent
  type: mcq
  stem: The Master comes up with a coffee and looks at the radar without speaking. A vessel on your starboard bow is on a steady bearing. Who must act?
  options:
    - You, as the con has not been transferred
    - The Master, as the senior officer present
    - The Master, having now seen the contact
    - You, but only once the Master has agreed
  answers:
    - You, as the con has not been transferred
  explanation: The OOW stays responsible until the Master says "I have the con" and the OOW acknowledges it. Nothing has been said, so you deal with this vessel and need no permission. If you assume that the senior officer has taken over, each of you may wait for the other to act.
  cardId: brm-transfer-of-con
  citation: STCW A-VIII/2
- id: brm-sounder-shoals
  type: mcq
  stem: The chart shows 80 m, but the sounder falls steadily through 15 m. What is your best response?
  options:
    - Take the way off, call the Master and fix the position
    - Call the Master and hold your speed until told otherwise
    - Hold on, as the GNSS shows you exactly on the track
    - Change the sounder range and check again in ten minutes
  answers:
    - Take the way off, call the Master and fix the position
  explanation: An unexpected sounding means that the position or the chart is wrong, and you must call the Master. Calling does not move the responsibility, and the yacht could ground before the Master arrives, so take the way off now. A GNSS position on the track proves nothing if the chart is wrong.
  cardId: brm-act-while-waiting
  citation: STCW A-VIII/2
- id: brm-fog-bank-ahead
  type: mcq
  stem: Visibility is 8 miles, but you can see a fog bank that you will enter in 20 minutes. When do you call the Master?
  options:
    - Now, because fog is expected
    - When the bow enters the fog
    - When a radar contact appears in it
    - When you first hear a fog signal
  answers:
    - Now, because fog is expected
  explanation: The Master is called when restricted visibility is met or expected, and you can already see it coming. Calling now gives 20 minutes to reach the bridge, post a look-out and ready the engines. If you wait until the bow enters the fog, you do all that while unable to see.
  cardId: brm-call-master-conditions
  citation: STCW A-VIII/2
- id: brm-read-log-correction
  type: mcq
  figure: diagram:brm-log-page
  stem: Why has the officer left the wrong 0300 course visible on this page?
  options:
    - To show that nothing has been concealed
    - Because only the Master may erase an entry
    - Because both courses were steered that hour
    - To show the compass course beside the true
  answers:
    - To show that nothing has been concealed
  explanation: The deck log is legal evidence, and a hidden entry looks like a false one. The officer has therefore ruled one line through 254, written 245 and initialled it, so anyone can see what changed and who changed it. Nobody may erase an entry, not even the Master.
  cardId: brm-log-correction
  citation: Standard practice
- id: brm-call-at-the-cape
  type: mcq
  stem: Where would you expect to find the instruction "Call me at 0430, or 5 miles before the strait"?
  options:
    - In the night orders
    - In the standing orders
    - In the Official Log Book
    - In the bell book
  answers:
    - In the night orders
  explanation: Night orders are written for one night or one leg, so they hold particular times and places such as these. Standing orders also say when to call the Master, but they are permanent rules for every passage, such as the minimum CPA. You read and sign both.
  cardId: brm-orders-compared
  citation: Bridge Procedures Guide
- id: brm-told-on-track
  type: mcq
  stem: The outgoing officer says that the yacht is exactly on track. What should you do before accepting the watch?
  options:
    - Confirm it with a fix of your own
    - Have the officer sign for the position
    - Accept it if the last log entry agrees
    - Accept it and fix at the next full hour
  answers:
    - Confirm it with a fix of your own
  explanation: Once you accept the watch, any error in the position becomes your responsibility, so you must check it personally first. Your own fix is independent evidence. The last log entry is not, because the same officer wrote it and it would repeat the same mistake.
  cardId: brm-verify-position
  citation: STCW A-VIII/2
- id: brm-light-not-raised
  type: mcq
  stem: A lighthouse should have been raised 15 minutes ago and is still not in sight. The plotter looks normal. What do you do?
  options:
    - Cross-check the position and call the Master
    - Log the light as unlit and continue the passage
    - Alter towards the coast until you can see it
    - Wait until it is abeam before calling anyone
  answers:
    - Cross-check the position and call the Master
  explanation: Failing to sight a mark when expected is one of the STCW reasons to call the Master. The position may be wrong, the visibility may have closed in, or the light may be out. Logging it as unlit assumes the most comfortable answer, so check by another method first.
  cardId: brm-call-master-navigation
  citation: STCW A-VIII/2
- id: brm-orders-override-rules
  type: tf
  stem: If the night orders say "stay on the track", you need the Master's permission before leaving it to give way.
  answers:
    - 'false'
  explanation: Neither standing orders nor night orders can excuse you from the COLREGs, and the helm and engines are always at your disposal. Waiting for permission would turn an early, safe alteration into a late one. Give way in good time, inform the Master as ordered, then return to the track.
  cardId: brm-orders-compared
  citation: Bridge Procedures Guide
- id: brm-radio-failure-call
  type: tf
  stem: Failure of the radio equipment is a reason to call the Master immediately, even in clear, empty water.
  answers:
    - 'true'
  explanation: Radio failure is on the STCW list of reasons to call the Master immediately. Without the radio you can neither send nor hear a distress call, and you may miss warnings. Clear, empty water does not make it less urgent, because the radio is then your way of reaching help.
  cardId: brm-call-master-conditions
  citation: STCW A-VIII/2
- id: brm-wait-for-night-vision
  type: tf
  stem: You should delay taking over at night if your eyes have not yet adjusted, even when the hour has struck.
  answers:
    - 'true'
  explanation: You cannot keep a look-out, or check the traffic being handed over, until your eyes have adjusted to the dark. The watch changes when you are ready to keep it, whatever the clock says. Come up about 15 minutes early so that the other officer is not kept waiting.
  cardId: brm-night-vision
  citation: MGN 315
- id: brm-match-bridge-records
  type: match
  stem: Match each entry to its record.
  pairs:
    - left: Hourly position and weather
      right: Deck log
    - left: Engine movements
      right: Bell book
    - left: Deviation found by transit
      right: Compass error book
    - left: Distress call heard
      right: Radio log
  explanation: The deck log tells the general story of the voyage, including positions and weather. The other books each hold one kind of detail. The bell book is named after the engine telegraph's bell and records engine movements. Deviation is a compass error, and a distress call heard is radio traffic.
  cardId: brm-log-purpose
  citation: SOLAS V/28
- id: brm-match-handover-checks
  type: match
  stem: Match each handover check to the best place to make it.
  pairs:
    - left: Closest approach of a ship
      right: Radar plot
    - left: New navigational warning
      right: NAVTEX
    - left: Pressure trend
      right: Barograph
    - left: Time to call the Master
      right: Night orders
  explanation: Check each fact at its source, because a tired colleague's summary may be incomplete. Radar plotting predicts a ship's closest approach. NAVTEX brings warnings from ashore, while the barograph records the pressure on board. A particular time to call the Master belongs to that night, so it is in the night orders.
  cardId: brm-handover-picture
  citation: STCW A-VIII/2
- id: brm-con-phrase
  type: blank
  stem: To take control of course and speed from you, the Master says "I have the ____."
  answers:
    - con
    - conn
  explanation: The con is the control of the yacht's course and speed. It passes only by clear words, so that two people never each think that the other has it. You reply "You have the con" and log the time. Until then you remain responsible, even with the Master beside you.
  cardId: brm-transfer-of-con
  citation: STCW A-VIII/2
- id: brm-call-in-any-doubt
  type: blank
  stem: The STCW list of times to call the Master ends with any other emergency, or if in any ____.
  answers:
    - doubt
  explanation: No list can cover every situation, so STCW ends with any doubt. You do not need to be sure that something is wrong. If you are wondering whether to call, this case already applies, and waiting for certainty uses up the time that the Master needs to help.
  cardId: brm-call-master-conditions
  citation: STCW A-VIII/2
