- id: col-q-fog-edge-rules
  type: mcq
  figure: diagram:col-fog-edge-encounter
  stem: You can see A. You hold B only on radar. Apart from Section I, which Rules govern each encounter?
  options:
    - Rules 11 to 18 for A, Rule 19 for B
    - Rule 19 for both, as fog is nearby
    - Rules 11 to 18 for both, as you are in clear air
    - Rule 19 for A, Rules 11 to 18 for B
  answers:
    - Rules 11 to 18 for A, Rule 19 for B
  explanation: You choose for each vessel. A is in sight, so Section II applies. B is hidden and you are near restricted visibility, so Rule 19 applies, even though your own yacht is in clear air.
  cardId: col-section-three
  citation: Rule 11; Rule 19(a)
- id: col-q-clear-night-section
  type: mcq
  figure: lights:power-under-50m/starboard/night
  stem: On a clear, moonless night you see these lights but cannot see the hull. Which steering Rules apply?
  options:
    - Sections I and II
    - Sections I and III
    - Section II only
    - Section I only
  answers:
    - Sections I and II
  explanation: Seeing her lights is observing her visually, so she is in sight and Section II applies. Section I applies all the time. Darkness is not restricted visibility, so Section III plays no part.
  cardId: col-section-two
  citation: Rule 4; Rule 11
- id: col-q-anchored-ship-duty
  type: mcq
  figure: lights:anchored-50m-to-100m/port/day
  stem: This vessel lies ahead of your yacht in a bay. What makes it your duty to keep clear of her?
  options:
    - The ordinary practice of seamen
    - Her place in the Rule 18 order of vessels
    - The crossing Rule, if she is to starboard
    - Her status as not under command
  answers:
    - The ordinary practice of seamen
  explanation: The ball shows that she is at anchor. Rule 18 does not list anchored vessels, and the crossing Rule is for vessels underway. You keep clear as a matter of good seamanship, which Rule 2(a) enforces.
  cardId: col-ordinary-practice
  citation: Rule 2(a)
- id: col-q-justified-departure
  type: mcq
  stem: Which of these could justify a departure from the steering Rules?
  options:
    - Obeying them would put you on rocks within seconds
    - The other officer has agreed to it clearly on VHF
    - The Master's night orders say to stay on the track
    - Turning would roll the yacht while guests are dining
  answers:
    - Obeying them would put you on rocks within seconds
  explanation: Rule 2(b) allows a departure only when it is necessary to avoid immediate danger. Rocks that you would hit within seconds meet both parts of that test. A VHF agreement feels official, but two officers cannot agree to set the law aside, and neither can night orders or guests' comfort.
  cardId: col-departure-test
  citation: Rule 2(b)
- id: col-q-port-byelaw
  type: mcq
  stem: A port's byelaws require yachts to keep clear of all ferries. Inside the port, a ferry crosses from your port side. What do you do?
  options:
    - Keep clear, as the byelaw requires
    - Stand on, as international law ranks higher
    - Stand on unless the port control calls you
    - Keep clear only if you fly the local flag
  answers:
    - Keep clear, as the byelaw requires
  explanation: The COLREGs expressly leave room for special rules made by a harbour authority. They bind every vessel in the port, whatever her flag, so you cannot rely on Rule 15 against them.
  cardId: col-local-rules
  citation: Rule 1(b)
- id: col-q-submarine-lights
  type: mcq
  stem: A surfaced submarine carries her masthead light far lower than Annex I requires. How can that be lawful?
  options:
    - Her government has set the closest possible compliance
    - Warships are exempt from the COLREGs in all waters and weather
    - Her commanding officer may choose any lights that suit the task
    - She counts as restricted in her ability to manoeuvre
  answers:
    - Her government has set the closest possible compliance
  explanation: Rule 1(e) lets a government set other arrangements for a vessel of special construction that cannot comply fully. Warships are not exempt from the Rules, and the decision is not her commander's.
  cardId: col-special-construction
  citation: Rule 1(e)
- id: col-q-officer-prosecuted
  type: mcq
  stem: You cross a traffic lane at the wrong angle while the Master sleeps. Nobody has to avoid you. What is your legal position?
  options:
    - You may be prosecuted yourself
    - Only the Master can be prosecuted
    - No offence arises without damage
    - Only the yacht's owner is liable
  answers:
    - You may be prosecuted yourself
  explanation: Breaking the Rules is an offence whether or not any harm follows, and crossing at the wrong angle breaks Rule 10. The person conducting the vessel can be prosecuted, as well as the Master and owner. The Master's overall command does not shield you as officer of the watch.
  cardId: col-breach-is-offence
  citation: SI 1996/75; Rule 2(a)
- id: col-q-rules-in-dense-fog
  type: mcq
  stem: Visibility is 100 m and no other vessel can be seen. Which of these duties still applies?
  options:
    - Keeping to the starboard side of a narrow channel
    - Holding your course and speed as the stand-on vessel
    - Giving way to a sailing vessel under Rule 18
    - Sounding one short blast for a turn to starboard
  answers:
    - Keeping to the starboard side of a narrow channel
  explanation: Rule 9 is in Section I, so it applies in any visibility. Standing on, the Rule 18 order and manoeuvring signals all need the vessels to be in sight of one another.
  cardId: col-section-one
  citation: Rule 4; Rule 9(a)
- id: col-q-where-shape-sizes
  type: mcq
  stem: The bosun asks how large a new anchor ball must be. Where do you look?
  options:
    - Annex I
    - Annex II
    - Annex III
    - Part E
  answers:
    - Annex I
  explanation: COLREGs Annex I gives the positions and technical details of lights and shapes, including the size of a ball. Annex II is tempting because it also concerns signals, but only those of vessels fishing close together. Annex III covers sound equipment, and Part E covers exemptions for older ships.
  cardId: col-four-annexes
  citation: Annex I 6(a)
- id: col-q-rules-in-harbour
  type: tf
  stem: The COLREGs apply in a harbour that is connected to the sea and used by seagoing vessels.
  answers:
    - "true"
  explanation: Rule 1(a) applies the Rules on the high seas and in all connected waters that seagoing vessels can navigate, which includes this harbour. The harbour authority may make special rules, and you obey those too. They sit alongside the COLREGs, which do not stop at the breakwater.
  cardId: col-where-rules-apply
  citation: Rule 1(a)
- id: col-q-literal-compliance
  type: tf
  stem: If you obey every steering Rule to the letter, you cannot be blamed for a collision.
  answers:
    - "false"
  explanation: No set of rules can foresee everything, so Rule 2(a) also holds you to the precautions required by the ordinary practice of seamen and by the special circumstances of the case. If you follow the words while ignoring an obvious danger, that is neglect, and you can be blamed.
  cardId: col-ordinary-practice
  citation: Rule 2(a)
- id: col-q-part-f-watch
  type: tf
  stem: Rules 39 to 41 place duties on States, and none on the officer of the watch.
  answers:
    - "true"
  explanation: Rules 39 to 41 form Part F, which checks that governments apply the Convention properly by making them undergo periodic IMO audits. It is the State that is audited, and not your yacht. Part F adds no steering, light or sound duty for you on watch.
  cardId: col-part-f
  citation: Rule 40; Rule 41
- id: col-q-match-parts
  type: match
  stem: Match each Part of the COLREGs to its subject.
  pairs:
    - left: Part A
      right: General
    - left: Part B
      right: Steering and sailing
    - left: Part C
      right: Lights and shapes
    - left: Part D
      right: Sound and light signals
    - left: Part E
      right: Exemptions
  explanation: "The order follows your needs: who is covered, how to steer, what to show and what to sound, with exemptions for older ships afterwards. Parts C and D both mention light. Part C has the lights that say what you are, and Part D the signals that you make."
  cardId: col-six-parts
  citation: MSN 1781
- id: col-q-match-annexes
  type: match
  stem: Match each item to the COLREGs Annex that deals with it.
  pairs:
    - left: Height of a masthead light
      right: Annex I
    - left: Trawler hauling nets
      right: Annex II
    - left: Pitch of a whistle
      right: Annex III
    - left: Orange smoke
      right: Annex IV
  explanation: "Annexes I and III are the technical ones: I for lights and shapes, such as their height, and III for sound equipment, such as its pitch. The other two list signals. Annex II has the extra ones for vessels fishing close together, and Annex IV has those for distress."
  cardId: col-four-annexes
  citation: MSN 1781
- id: col-q-immediate-danger
  type: blank
  stem: A departure from the Rules is allowed only when necessary to avoid ____ danger.
  answers:
    - immediate
  explanation: Rule 2(b) allows a departure only when it is necessary to avoid immediate danger. The test is strict because other vessels rely on your being predictable. A danger that is serious but still miles away does not qualify, as there is time to solve it within the Rules.
  cardId: col-departure-test
  citation: Rule 2(b)
- id: col-q-msn-number
  type: blank
  stem: The UK publishes the text of the COLREGs in Merchant Shipping Notice number ____.
  answers:
    - 1781
    - MSN 1781
    - MSN1781
  explanation: MSN 1781 contains the Rules as they apply in UK law, so it is the official text to name in the oral. A Merchant Shipping Notice carries mandatory detail. Do not confuse it with a Marine Guidance Note, which gives advice on matters such as using radar or VHF.
  cardId: col-uk-text
  citation: MSN 1781
- id: col-q-owner-master-crew
  type: blank
  stem: Rule 2 does not excuse any vessel, or her owner, master or ____, from the consequences of neglect.
  answers:
    - crew
    - the crew
    - her crew
  explanation: Rule 2(a) names the vessel, her owner, her master and her crew. Responsibility therefore does not stop with the person in command. It includes you as officer of the watch, so you answer for your own neglect of the Rules or of good seamanship, even while the Master sleeps.
  cardId: col-who-is-responsible
  citation: Rule 2(a)
