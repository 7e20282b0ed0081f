- id: col-windward-side
  front: How does Rule 12 define the windward side?
  back: The side opposite to the mainsail
  detail: In a square-rigger, opposite to the largest fore-and-aft sail.
  citation: Rule 12(b)
- id: col-opposite-tacks
  figure: diagram:col-sail-question-opposite
  front: Both yachts are under sail alone. Which keeps out of the way?
  back: A
  detail: Her mainsail is to starboard, so she has the wind on her port side.
  citation: Rule 12(a)(i)
- id: col-same-tack
  figure: diagram:col-sail-question-same
  front: These two sailing yachts are converging. Which must keep clear?
  back: B
  detail: Both have the wind on the starboard side, and B is to windward.
  citation: Rule 12(a)(ii)
- id: col-tack-doubt
  front: You are sailing on port tack and cannot tell the tack of a yacht to windward. What do you do?
  back: Keep out of her way
  citation: Rule 12(a)(iii)
- id: col-sail-rule-scope
  front: Does Rule 12 apply if one of two yachts under sail is also using her engine?
  back: No
  detail: She is power-driven, and keeps clear of the other unless being overtaken.
  citation: Rule 3(c); Rule 18(a)(iv)
- id: col-racing-yachts
  front: Which rules apply between a racing yacht and a vessel that is not racing?
  back: The COLREGs
  detail: Racing gives no special status.
  citation: Rule 1(a)
- id: col-overtaking-duty
  front: Which vessel keeps out of the way when one overtakes another?
  back: The overtaking vessel, whatever her type
  citation: Rule 13(a)
- id: col-overtaking-precedence
  front: A sailing vessel is overtaking a motor yacht. Which Rule prevails, 13 or 18?
  back: Rule 13
  detail: The sailing vessel keeps clear. Rule 13 overrides the rest of Sections I and II.
  citation: Rule 13(a)
- id: col-overtaking-angle
  front: From what direction must you come up with a vessel to be overtaking?
  back: More than 22.5° abaft her beam
  detail: That is more than 112.5° from her bow.
  citation: Rule 13(b)
- id: col-overtaking-night
  figure: lights:power-50m-or-more/astern/night
  front: You are closing on a moving vessel and see only this. What is the situation?
  back: You are overtaking
  detail: You see her sternlight and neither sidelight.
  citation: Rule 13(b)
- id: col-overtaking-doubt
  front: You are not sure whether you are overtaking or crossing. What do you assume?
  back: That you are overtaking
  detail: Keep out of her way.
  citation: Rule 13(c)
- id: col-overtaking-ends
  front: When does an overtaking vessel's duty end?
  back: When she is finally past and clear
  detail: No change of bearing makes her a crossing vessel.
  citation: Rule 13(d)
- id: col-overtaking-side
  front: On which side must you overtake in open water?
  back: Either side
  detail: Choose the one with more room, and pass wide.
  citation: Rule 13(a); Rule 8(d)
- id: col-being-overtaken
  front: What is your duty while being overtaken in open water?
  back: Keep your course and speed
  detail: Watch her, and be ready to act if she does not keep clear.
  citation: Rule 17(a)(i)
