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
  explanation: You must not hand over, and the Master must be told. Quietly covering for an hour hides the problem and will not make the relief fit.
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
  explanation: The relief is deferred until avoiding action is finished. A briefing does not alter that, and shared control leaves nobody clearly in charge.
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
  explanation: You remain responsible until the Master expressly takes over and you both understand it. Assuming that the senior person has it is how two officers watch a collision develop.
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
  explanation: An unexpected sounding requires a call, but the yacht may ground before the Master arrives. Stop first and find out afterwards. The GNSS or the chart may be the thing that is wrong.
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
  explanation: The duty covers restricted visibility that is met or expected. Waiting until you are in it removes the time needed to prepare.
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
  explanation: The log is evidence, so a mistake is ruled through once and initialled. Nobody may erase an entry, including the Master.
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
  explanation: It concerns one particular night. Standing orders hold permanent rules, such as the minimum CPA.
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
  explanation: The relieving officer must be personally satisfied. The log was written by the same person and would repeat the same mistake.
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
  explanation: Failing to sight a mark on time is a listed reason to call. You may be out of position or in poor visibility, so closing the coast would be dangerous.
  cardId: brm-call-master-navigation
  citation: STCW A-VIII/2
- id: brm-orders-override-rules
  type: tf
  stem: If the night orders say "stay on the track", you need the Master's permission before leaving it to give way.
  answers:
    - 'false'
  explanation: No order excuses you from the COLREGs. Give way in good time and inform the Master as the orders require.
  cardId: brm-orders-compared
  citation: Bridge Procedures Guide
- id: brm-radio-failure-call
  type: tf
  stem: Failure of the radio equipment is a reason to call the Master immediately, even in clear, empty water.
  answers:
    - 'true'
  explanation: STCW lists it. Without the radio you can neither send nor hear a distress call, whatever the weather.
  cardId: brm-call-master-conditions
  citation: STCW A-VIII/2
- id: brm-wait-for-night-vision
  type: tf
  stem: You should delay taking over at night if your eyes have not yet adjusted, even when the hour has struck.
  answers:
    - 'true'
  explanation: You cannot check the traffic until you can see it. Arriving early avoids keeping the other officer waiting.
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
  explanation: Together these records let someone reconstruct the voyage. Each has its own subject, though a serious event appears in the deck log as well.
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
  explanation: Go to the source of each fact instead of relying on the spoken summary of a tired colleague.
  cardId: brm-handover-picture
  citation: STCW A-VIII/2
- id: brm-con-phrase
  type: blank
  stem: To take control of course and speed from you, the Master says "I have the ____."
  answers:
    - con
    - conn
  explanation: You reply "You have the con" and log the time. Until that exchange the responsibility is yours.
  cardId: brm-transfer-of-con
  citation: STCW A-VIII/2
- id: brm-call-in-any-doubt
  type: blank
  stem: The STCW list of times to call the Master ends with any other emergency, or if in any ____.
  answers:
    - doubt
  explanation: This last case covers everything that the list leaves out. If you are wondering whether to call, it already applies.
  cardId: brm-call-master-conditions
  citation: STCW A-VIII/2
