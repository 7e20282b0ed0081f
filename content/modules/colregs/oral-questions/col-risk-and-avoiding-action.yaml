- id: col-oral-determine-risk
  title: Determining risk of collision
  questionText: You sight a ship on the bow. How do you decide whether there is risk of collision?
  markingPoints:
    - id: bearings
      text: Takes a series of compass bearings
      citation: Rule 7(d)(i)
      isCritical: true
      followUpText: What do you measure?
      cardId: col-steady-bearing
    - id: steady
      text: Says that risk exists if the bearing does not appreciably change
      citation: Rule 7(d)(i)
      isCritical: true
      followUpText: What result would worry you?
      cardId: col-steady-bearing
    - id: radar
      text: Uses radar plotting or tracking as well
      citation: Rule 7(b)
      followUpText: What other equipment must you use?
      cardId: col-radar-proper-use
    - id: exceptions
      text: Knows that risk may remain with a very large vessel, a tow or at close range
      citation: Rule 7(d)(ii)
      followUpText: The bearing is changing. Are you always safe?
      cardId: col-changing-bearing-risk
    - id: scanty
      text: Makes no assumptions on scanty information
      citation: Rule 7(c)
      followUpText: Would one quick look at the screen do?
      cardId: col-scanty-information
    - id: doubt
      text: Treats any doubt as risk
      citation: Rule 7(a)
      isCritical: true
      followUpText: And if you still cannot tell?
      cardId: col-doubt-means-risk
  unsafeActions:
    - id: ais-only
      text: Decides from AIS data alone
      consequence: Wrong or missing data hides a vessel on a collision course.
      citation: Rule 7(a)
  referenceAnswer: I use all available means. I take a series of compass bearings, and if they do not appreciably change as she approaches, risk exists. I also track her by radar and make no assumptions on scanty information. Risk can exist on a changing bearing with a very large vessel, a tow or at close range. If I am in any doubt, I treat it as existing.
- id: col-oral-good-action
  title: Action to avoid collision
  questionText: You have decided that you must alter for another vessel. What does Rule 8 expect of that action?
  markingPoints:
    - id: early
      text: It is made early, in ample time
      citation: Rule 8(a)
      isCritical: true
      followUpText: When do you make it?
      cardId: col-positive-action
    - id: large
      text: It is large enough to be readily apparent
      citation: Rule 8(b)
      isCritical: true
      followUpText: How will she know that you have acted?
      cardId: col-readily-apparent
    - id: others
      text: It does not create another close-quarters situation
      citation: Rule 8(c)
      followUpText: She is not the only ship about. Does that matter?
      cardId: col-course-alone
    - id: speed
      text: Speed is reduced or way taken off if necessary
      citation: Rule 8(e)
      followUpText: Is the wheel your only tool?
      cardId: col-slow-to-assess
    - id: check
      text: Its effect is checked until she is finally past and clear
      citation: Rule 8(d)
      followUpText: You have altered. Are you finished?
      cardId: col-past-and-clear
  unsafeActions:
    - id: nudges
      text: Makes a series of small autopilot changes
      consequence: She cannot detect them and may turn into your new track.
      citation: Rule 8(b)
  referenceAnswer: It must follow the steering Rules and be positive, in ample time and seamanlike. I make one alteration large enough to be readily apparent by eye or radar, having checked that it will not create another close-quarters situation. If necessary I slow down or stop. It must give a safe passing distance, and I check that until she is finally past and clear.
- id: col-oral-vhf-agreement
  title: Sorting it out on VHF
  questionText: You are the give-way vessel. Your look-out says, her name is on the AIS, why not call her and agree something? What is your view?
  markingPoints:
    - id: act
      text: Acts under the Rules without waiting for a call
      citation: Rule 8(a)
      isCritical: true
      followUpText: What comes first?
      cardId: col-positive-action
    - id: identity
      text: Mentions the risk of talking to the wrong vessel or being misunderstood
      citation: MGN 324
      followUpText: What can go wrong in the conversation?
      cardId: col-vhf-dangers
    - id: time
      text: Mentions that the call uses up time
      citation: MGN 324
      followUpText: What is happening while you talk?
      cardId: col-vhf-dangers
    - id: conflict
      text: Will not agree to a manoeuvre that conflicts with the Rules
      citation: MGN 324
      followUpText: Suppose she suggests something unusual?
      cardId: col-vhf-dangers
  unsafeActions:
    - id: delay
      text: Delays giving way until she answers
      consequence: The range closes until no safe action remains.
      citation: Rule 16
  referenceAnswer: I give way under the Rules, early and substantially, so that no call is needed. MGN 324 warns against using VHF for this. I might reach the wrong ship or be misunderstood, the range closes while we talk, and I could be drawn into an action that conflicts with the Rules. AIS helps with identity but does not remove those dangers.
  isSittingOnly: true
- id: col-oral-not-impede
  title: Not impeding
  questionText: Some Rules say keep out of the way, and others say do not impede. What does not impede require?
  markingPoints:
    - id: early-room
      text: Early action to leave sufficient sea room for her safe passage
      citation: Rule 8(f)(i)
      isCritical: true
      followUpText: What do you actually do, and when?
      cardId: col-not-impede
    - id: continues
      text: The duty continues after risk of collision arises
      citation: Rule 8(f)(ii)
      followUpText: You left it late and the bearing is steady. Are you released?
      cardId: col-not-impede
    - id: both-bound
      text: The other vessel remains bound by the steering Rules
      citation: Rule 8(f)(iii)
      followUpText: Can she simply carry on regardless?
      cardId: col-not-impede
  referenceAnswer: I must take early action to leave her sufficient sea room to pass safely, ideally before any risk of collision arises. If risk does develop, I still have that duty and must act with regard to the steering Rules. She also remains fully bound by those Rules, so it does not give her a right of way.
