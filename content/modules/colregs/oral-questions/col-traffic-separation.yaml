- id: col-oral-cross-scheme
  title: Crossing a scheme
  questionText: You have to cross a traffic separation scheme in a fifty metre motor yacht, with a strong stream running along the lanes. How do you do it?
  markingPoints:
    - id: heading
      text: Crosses on a heading as near as practicable at right angles to the flow
      citation: Rule 10(c)
      isCritical: true
      followUpText: What do you steer?
      cardId: col-tss-crossing
    - id: stream
      text: Does not steer into the stream to correct the track
      citation: Rule 10(c)
      followUpText: The plotter shows you sliding sideways. What do you do about it?
      cardId: col-tss-crossing
    - id: reason
      text: Explains that this is quickest or shows a clear aspect
      citation: MGN 364
      followUpText: Why is the Rule written that way?
      cardId: col-tss-why-heading
    - id: rules
      text: Applies the ordinary steering Rules to ships in the lanes
      citation: Rule 10(a)
      isCritical: true
      followUpText: A ship in the lane is on a steady bearing. How is that decided?
      cardId: col-tss-no-priority
  unsafeActions:
    - id: oblique
      text: Cuts across diagonally, against the flow
      consequence: You meet lane traffic nearly head-on and nobody can read your intention.
      citation: Rule 10(c)
  referenceAnswer: I avoid crossing if practicable. If I must, I pick a gap, away from the terminations, and steer a heading as nearly as practicable at right angles to the flow. I do not correct for the stream, because the right-angle heading is quickest and shows a clear crossing aspect. The ordinary steering Rules apply to every ship I meet.
- id: col-oral-lane-crossing-ferry
  title: A ferry crosses your lane
  figure: diagram:col-tss-ferry-question
  questionText: You are the motor yacht following this lane, in clear weather. The ferry is at four miles and her bearing is steady. What do you do?
  markingPoints:
    - id: no-priority
      text: Says that the yacht gives way, although she is following the lane
      citation: Rule 10(a); Rule 15
      isCritical: true
      followUpText: Does being in the lane change your duty?
      cardId: col-tss-no-priority
    - id: action
      text: Turns boldly to starboard, or slows substantially, to pass astern
      citation: Rule 16
      isCritical: true
      followUpText: What exactly is your manoeuvre?
      cardId: col-crossing-not-ahead
    - id: signal
      text: Sounds one short blast if turning to starboard
      citation: Rule 34(a)
      followUpText: Is there anything to sound?
      cardId: col-manoeuvring-blasts
    - id: resume
      text: Resumes the direction of flow once past and clear
      citation: Rule 10(b)(i)
      followUpText: And afterwards?
      cardId: col-tss-lane-duties
  unsafeActions:
    - id: stand-on
      text: Stands on because the yacht is in the lane
      consequence: The ferry is also standing on, and you collide.
      citation: Rule 10(a)
  referenceAnswer: Risk of collision exists, and the lane gives me no priority. She is a power-driven vessel on my starboard side, so I give way under Rule 15. I check for ships overtaking me, sound one short blast and turn boldly to starboard to pass astern, or slow right down. When she is past and clear I resume the direction of the lane.
- id: col-oral-inshore-zone
  title: Using the inshore zone
  questionText: The owner of your forty metre motor yacht wants to run through the inshore traffic zone to see the cliffs. Who is allowed to use that zone, and can you?
  markingPoints:
    - id: not-through
      text: Says no, if the yacht can safely use the lane
      citation: Rule 10(d)(i)
      isCritical: true
      followUpText: So what do you tell the owner?
      cardId: col-tss-inshore-reasons
    - id: classes
      text: Names vessels under 20 metres
      citation: Rule 10(d)(i)
      followUpText: Who can always go there?
      cardId: col-tss-inshore-vessels
    - id: sailing
      text: Names sailing vessels
      citation: Rule 10(d)(i)
      followUpText: Which larger yachts may always use it?
      cardId: col-tss-inshore-vessels
    - id: fishing
      text: Names vessels engaged in fishing
      citation: Rule 10(d)(i)
      followUpText: There is a third group. Who are they?
      cardId: col-tss-inshore-vessels
    - id: destination
      text: Allows it when bound to or from a place within the zone
      citation: Rule 10(d)(ii)
      followUpText: Could a different passage plan change the answer?
      cardId: col-tss-inshore-reasons
    - id: danger
      text: Allows it to avoid immediate danger
      citation: Rule 10(d)(ii)
      followUpText: Is there any unplanned reason?
      cardId: col-tss-inshore-reasons
  referenceAnswer: Not for sightseeing on passage, if we can safely use the lane. Vessels under 20 metres, sailing vessels and vessels engaged in fishing may use the zone. We could use it only when going to or from a port, pilot station, installation or other place within it, or to avoid immediate danger. I would refer the request to the Master.
  isSittingOnly: true
- id: col-oral-follow-scheme
  title: Following a scheme
  questionText: Your passage takes you through the scheme off Ushant. What does Rule 10 require as you join it and follow it?
  markingPoints:
    - id: join
      text: Joins at the termination, or from the side at a small angle
      citation: Rule 10(b)(iii)
      followUpText: Where and how do you get in?
      cardId: col-tss-joining
    - id: flow
      text: Follows the appropriate lane in the general direction of flow
      citation: Rule 10(b)(i)
      isCritical: true
      followUpText: Which water do you use?
      cardId: col-tss-lane-duties
    - id: zone
      text: Keeps clear of the separation line or zone
      citation: Rule 10(b)(ii)
      followUpText: Whereabouts in the lane?
      cardId: col-tss-lane-duties
    - id: ends
      text: Uses particular caution near the terminations
      citation: Rule 10(f)
      followUpText: Which part is most dangerous?
      cardId: col-tss-terminations
  unsafeActions:
    - id: wrong-way
      text: Would use the opposite lane when it looks empty
      consequence: You meet ships head-on where they least expect it.
      citation: Rule 10(b)(i)
  referenceAnswer: I join at the termination if I can, otherwise from the side at as small an angle as practicable. I follow the appropriate lane in the general direction of flow and keep clear of the separation zone. I take particular care near the ends, make any required reports, and remember that all the other Rules still apply.
  isSittingOnly: true
