- id: col-steady-bearing
  figure: diagram:col-bearing-lines-question
  front: These are three successive lines of sight to an approaching ship. What do they show?
  back: Risk of collision
  detail: The compass bearing is not changing and the range is closing.
  citation: Rule 7(d)(i)
- id: col-doubt-means-risk
  front: You are unsure whether risk of collision exists. What does Rule 7 say?
  back: It is deemed to exist
  citation: Rule 7(a)
- id: col-changing-bearing-risk
  front: In which three cases may risk exist although the bearing is changing?
  back: A very large vessel, a tow, or close range
  detail: Take bearings of both ends.
  citation: Rule 7(d)(ii)
- id: col-compass-not-relative
  front: Why judge risk by compass bearings and not relative bearings?
  back: Relative bearings change whenever your own heading does
  detail: Yawing can make a steady bearing seem to move.
  citation: Rule 7(d)(i)
- id: col-bearing-drift
  front: Your course is steady and a crossing ship's bearing draws towards your bow. Where will she pass?
  back: Ahead of you
  detail: If it draws towards your stern, she passes astern.
  citation: Standard practice
- id: col-radar-proper-use
  front: What two things does proper use of radar include?
  back: Long-range scanning, and plotting or equivalent systematic observation
  detail: This applies in clear weather too.
  citation: Rule 7(b)
- id: col-scanty-information
  front: On what must you never base an assumption about risk of collision?
  back: Scanty information, especially scanty radar information
  detail: A new radar track needs about three minutes to settle.
  citation: Rule 7(c)
- id: col-positive-action
  front: What three qualities should any avoiding action have?
  back: Positive, in ample time, and with good seamanship
  detail: It must also follow the steering Rules.
  citation: Rule 8(a)
- id: col-readily-apparent
  figure: diagram:col-two-tracks-question
  front: Which track meets Rule 8, and why?
  back: B, because it is readily apparent
  detail: A succession of small alterations is hard to detect by eye or radar.
  citation: Rule 8(b)
- id: col-course-alone
  front: On what conditions may a course alteration alone be most effective?
  back: Sea room, good time, substantial, and no new close-quarters situation
  citation: Rule 8(c)
- id: col-past-and-clear
  front: How long must you check that your avoiding action is working?
  back: Until she is finally past and clear
  detail: The result must be a pass at a safe distance.
  citation: Rule 8(d)
- id: col-slow-to-assess
  front: You need more time to assess a situation. What does Rule 8 require?
  back: Slow down, or take all way off
  detail: Stop or reverse the engines if necessary.
  citation: Rule 8(e)
- id: col-not-impede
  front: What must a vessel do when told "not to impede" another?
  back: Act early to leave her sufficient sea room
  detail: The duty continues if risk of collision arises, and both remain bound by the steering Rules.
  citation: Rule 8(f)
- id: col-vhf-dangers
  front: Why is VHF a poor way to avoid collision?
  back: Wrong ship, misunderstanding, lost time, and agreements against the Rules
  detail: AIS gives you a name but cures none of the others.
  citation: MGN 324
