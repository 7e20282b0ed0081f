- id: col-q-parallel-sight-lines
  type: mcq
  figure: diagram:col-bearing-lines-question
  stem: The dashed lines join your yacht and a ship at three equal intervals. If neither alters, what happens?
  options:
    - You collide or pass very close
    - She passes well ahead of you
    - She passes well astern of you
    - It depends on which is faster
  answers:
    - You collide or pass very close
  explanation: Each dashed line is a bearing of the ship. They are parallel, so the compass bearing is steady, and they are getting shorter, so the range is closing. Together these mean a collision course. It does not matter which vessel is faster, because both speeds are already built into the lines.
  cardId: col-steady-bearing
  citation: Rule 7(d)(i)
- id: col-q-which-track
  type: mcq
  figure: diagram:col-two-tracks-question
  stem: You must give way to the ship. Both tracks end on the same heading. Which is better, and why?
  options:
    - B, as she can see at once what you have done
    - A, as it keeps you nearer to the planned track
    - A, as each small step can be checked in turn
    - Either, as only the final heading really matters
  answers:
    - B, as she can see at once what you have done
  explanation: Rule 8(b) wants an alteration that is readily apparent and warns against a succession of small ones. During track A she cannot tell that you are acting, and may make a conflicting move.
  cardId: col-readily-apparent
  citation: Rule 8(b)
- id: col-q-tug-bearing-opens
  type: mcq
  figure: lights:towing-under-50m-tow-over-200m/port/night
  stem: This vessel is crossing from starboard at two miles, and her bearing is drawing clearly towards your bow. What must you do next?
  options:
    - Find her tow and take bearings of that too
    - Hold on, as the changing bearing rules out risk
    - Alter to pass as close under her stern as you can
    - Increase speed so that her bearing draws aft
  answers:
    - Find her tow and take bearings of that too
  explanation: Three masthead lights in a vertical line mean a tow over 200 m long. The tug may pass ahead while the tow stays on a steady bearing. Passing close under her stern would take you across the towline.
  cardId: col-changing-bearing-risk
  citation: Rule 7(d)(ii)
- id: col-q-bearing-series
  type: mcq
  stem: You steer 090°. A small vessel bears 050° at 6 miles, 056° at 4.5 miles, then 068° at 3 miles. What is she doing?
  options:
    - Passing ahead of you
    - Passing astern of you
    - Holding a collision course
    - Drawing away from you
  answers:
    - Passing ahead of you
  explanation: She is on your port bow and her bearing is moving towards 090°, your heading. A bearing that draws towards the bow means that she will cross ahead. The falling range alone does not make it a collision course.
  cardId: col-bearing-drift
  citation: Rule 7(d)(i)
- id: col-q-relative-trap
  type: mcq
  stem: On heading 010° a ship bears 40° on your starboard bow. Later, on heading 004°, she is closer and bears 46° on that bow. What do you conclude?
  options:
    - Risk exists, as her compass bearing is unchanged
    - She will pass astern, as she has drawn 6° aft
    - She will pass ahead, as your bow has swung away
    - No conclusion is possible without her AIS data
  answers:
    - Risk exists, as her compass bearing is unchanged
  explanation: "Add each relative bearing to your heading: 010° + 40° = 050°, and 004° + 46° = 050°. Her compass bearing is steady and she is closer, so risk exists. She seemed to draw 6° aft only because your own bow swung 6° to port. That is why Rule 7 specifies compass bearings."
  cardId: col-compass-not-relative
  citation: Rule 7(d)(i)
- id: col-q-new-track-cpa
  type: mcq
  stem: You acquired a radar target 15 seconds ago, and the display gives a CPA of 1.2 miles. How should you treat that figure?
  options:
    - As scanty information until the track settles
    - As reliable, since the radar is type-approved
    - As proof that there is no risk of collision
    - As reliable if you are on the 12 mile scale
  answers:
    - As scanty information until the track settles
  explanation: A tracker needs about a minute for a trend and three for a full prediction. Acting on the first number is the assumption that Rule 7(c) forbids. Keep observing and take bearings.
  cardId: col-scanty-information
  citation: Rule 7(c)
- id: col-q-confusing-lights
  type: mcq
  stem: At 16 knots you see a confusing group of lights fine on the bow, closing. You cannot work out what they are. What does Rule 8 point to?
  options:
    - Slowing or stopping to gain time
    - Holding on until they become clear
    - Altering 5° to see how they respond
    - Calling on VHF before doing anything
  answers:
    - Slowing or stopping to gain time
  explanation: Rule 8(e) requires you to slacken speed if you need more time to assess. Holding on uses up the distance you may need, and a 5° change is too small for anyone to notice.
  cardId: col-slow-to-assess
  citation: Rule 8(e)
- id: col-q-green-to-green-call
  type: mcq
  stem: You are meeting a ship head-on at four miles. A voice on VHF says "Yacht on my bow, green to green." What is the safest response?
  options:
    - Follow the Rules and alter to starboard
    - Agree, and alter to port straight away
    - Hold your course until she calls again
    - Agree, provided that you log the conversation
  answers:
    - Follow the Rules and alter to starboard
  explanation: You cannot be sure who spoke, or to whom, and the proposal conflicts with Rule 14. Act by the Rules, early and visibly, and if you reply, say that you are doing so. Logging an agreement does not make it safe.
  cardId: col-vhf-dangers
  citation: MGN 324; Rule 14(a)
- id: col-q-impede-then-risk
  type: mcq
  stem: You were required not to impede a ship, but risk of collision has now developed. What is the position?
  options:
    - Your duty continues, and she must also follow the steering Rules
    - Your duty ends, and only the ordinary steering Rules apply
    - She is freed from the steering Rules until you are clear
    - You automatically become the stand-on vessel
  answers:
    - Your duty continues, and she must also follow the steering Rules
  explanation: Rule 8(f) keeps both obligations alive. You must still leave her room, and she must still do what the steering Rules require of her. Being protected from impeding is not a right of way.
  cardId: col-not-impede
  citation: Rule 8(f)(ii); Rule 8(f)(iii)
- id: col-q-radar-clear-day
  type: tf
  stem: On a clear day you may leave an operational radar unused and rely on visual bearings to judge every risk of collision.
  answers:
    - "false"
  explanation: Rule 7(b) requires proper use of radar whenever it is fitted and operational, and Rule 7 applies in any visibility. Visual bearings are valuable, but they give no range or CPA, and radar can warn you earlier. Use both, including long-range scanning and plotting.
  cardId: col-radar-proper-use
  citation: Rule 7(b)
- id: col-q-doubtful-bearing
  type: tf
  stem: If the yacht is rolling so much that you cannot tell whether a bearing is changing, you must treat risk of collision as existing.
  answers:
    - "true"
  explanation: Rule 7(a) says that if there is any doubt, risk of collision is deemed to exist. Bearings that you cannot trust leave you in doubt, so treat her as a risk and follow the steering Rules. Waiting for proof only shortens the time that you have left to act.
  cardId: col-doubt-means-risk
  citation: Rule 7(a)
- id: col-q-thirty-degrees-rule
  type: tf
  stem: Rule 8 states that an alteration of course must be at least 30°.
  answers:
    - "false"
  explanation: Rule 8(b) gives no figure. Its test is whether the alteration is large enough to be readily apparent to a vessel watching by eye or by radar. Thirty degrees is only a rule of thumb, and it is often too little when she has nothing but radar to watch you with.
  cardId: col-readily-apparent
  citation: Rule 8(b)
- id: col-q-match-rule-eight
  type: match
  stem: Match each mistake to the requirement of Rule 8 that it breaks.
  pairs:
    - left: Turning at the last moment
      right: Ample time
    - left: Four turns of 5°
      right: Readily apparent
    - left: Clearing her by 30 m
      right: Safe distance
    - left: Leaving the bridge after turning
      right: Check the result
  explanation: "Rule 8 tests four separate things: when you act, how clearly, how wide you pass and whether you check. Small turns fail because she cannot see them, even if they add up to enough. A 30 m miss fails because the result is unsafe, however early and obvious the turn was."
  cardId: col-positive-action
  citation: Rule 8
- id: col-q-match-bearing-drift
  type: match
  stem: Your course is steady. Match each observation of a small vessel to its meaning.
  pairs:
    - left: Closing, bearing steady
      right: Collision course
    - left: Closing, drawing forward
      right: Will pass ahead
    - left: Closing, drawing aft
      right: Will pass astern
    - left: Range and bearing both steady
      right: Same course and speed
  explanation: "Read bearing and range together. A closing vessel passes on the side towards which her bearing moves: ahead if it draws forward, astern if it draws aft. A steady bearing means collision only when the range is closing. If the range is steady too, she is keeping pace with you."
  cardId: col-bearing-drift
  citation: Rule 7(d)
- id: col-q-appreciably
  type: blank
  stem: Risk of collision exists if the compass bearing of an approaching vessel does not ____ change.
  answers:
    - appreciably
    - noticeably
    - significantly
  explanation: Rule 7(d)(i) says "appreciably", which means by a clear and significant amount. The bearing need not be exactly constant for risk to exist. A change of a degree or two over several miles still means a dangerously close pass, so do not take it as proof of safety.
  cardId: col-steady-bearing
  citation: Rule 7(d)(i)
- id: col-q-minutes-to-meet
  type: blank
  stem: A ship on a steady bearing closes from 6 miles to 5 miles in three minutes. If nothing changes, you meet in another ____ minutes.
  answers:
    - 15
    - fifteen
    - 15 minutes
    - 15 min
    - 15 mins
  explanation: On a steady bearing she comes straight towards you at a constant rate. She has closed 6 - 5 = 1 mile in three minutes, so the remaining five miles take 5 x 3 = 15 minutes. Eighteen minutes wrongly counts from the first range instead of the present one.
  cardId: col-plot-tcpa
  citation: Rule 7(d)(i)
- id: col-q-finally-past
  type: blank
  stem: You must check the effect of your action until the other vessel is finally past and ____.
  answers:
    - clear
  explanation: Rule 8(d) makes you keep checking until she is finally past and clear. A good CPA just after your turn is not the end of the job, because she may alter, or your own return to track may bring the risk back. Keep taking bearings until neither can happen.
  cardId: col-past-and-clear
  citation: Rule 8(d)
