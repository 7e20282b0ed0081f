- id: lss-nuc-stopped
  figure: lights:nuc-stopped/port/night
  front: Give this vessel's status and motion.
  back: Not under command, not making way
  detail: She shows no sidelights or sternlight.
  citation: Rule 27(a)
- id: lss-nuc-making-way
  figure: lights:nuc-making-way/ahead/night
  front: Give this vessel's status, motion and aspect.
  back: Not under command, making way, end-on
  detail: She never shows masthead lights, so her length is unknown.
  citation: Rule 27(a)(iii)
- id: lss-nuc-day
  figure: lights:nuc-stopped/starboard/day
  front: Is this a distress signal?
  back: No
  detail: It means not under command, and asks only that you keep clear.
  citation: Rule 27(a)(ii); Rule 27(h)
- id: lss-ram-stopped
  figure: lights:ram-stopped/starboard/night
  front: Is this restricted vessel making way?
  back: No
  detail: She would add masthead lights, sidelights and a sternlight.
  citation: Rule 27(b)
- id: lss-ram-making-way
  figure: lights:ram-50m-or-more-making-way/port/night
  front: Describe this vessel fully.
  back: Restricted in ability to manoeuvre, probably 50 m or more, making way, port side
  citation: Rule 27(b)(iii)
- id: lss-ram-anchored
  figure: lights:ram-at-anchor/starboard/night
  front: What do the two separate white lights add to this signal?
  back: She is at anchor
  detail: A restricted vessel shows her anchor lights as well as red, white, red.
  citation: Rule 27(b)(iv)
- id: lss-ram-day
  figure: lights:ram-stopped/port/day
  front: Which lights replace these shapes at night?
  back: All-round red, white, red
  detail: She is restricted in her ability to manoeuvre.
  citation: Rule 27(b)
- id: lss-dredger-night
  figure: lights:dredging-not-making-way/ahead/night
  front: On which side of this vessel, as you see her, may you pass?
  back: The right, where the two greens are
  detail: The two reds mark the obstruction.
  citation: Rule 27(d)
- id: lss-dredger-day
  figure: lights:dredging-not-making-way/astern/day
  front: Which of this dredger's shapes mark the clear side?
  back: The two diamonds
  detail: The two balls mark the obstructed side.
  citation: Rule 27(d)
- id: lss-dredger-anchored
  front: What anchor lights does a dredger show when working at anchor with an obstruction?
  back: None
  detail: Her dredging signals replace them.
  citation: Rule 27(d)(iii)
- id: lss-diving-flag
  figure: lights:diving-small-vessel/port/day
  front: What are the requirements for this signal on a dive tender?
  back: Rigid, at least 1 m high and visible all round
  detail: At night she shows red, white, red.
  citation: Rule 27(e)
- id: lss-mine-night
  figure: lights:mine-clearance-underway/astern/night
  front: What work is this vessel doing?
  back: Mine clearance
  detail: It is dangerous to approach within 1,000 m.
  citation: Rule 27(f)
- id: lss-mine-day
  figure: lights:mine-clearance-underway/ahead/day
  front: What do three balls arranged like this mean?
  back: Mine clearance
  detail: Three in a vertical line would mean aground.
  citation: Rule 27(f)
- id: lss-cbd-night
  figure: lights:constrained-by-draught/port/night
  front: What is this vessel's status, and what is her day shape?
  back: Constrained by her draught; a cylinder
  detail: The three reds go with her full power-driven lights.
  citation: Rule 28
- id: lss-small-exempt
  front: Which vessels need not show the Rule 27 signals?
  back: Those under 12 m, unless engaged in diving
  citation: Rule 27(g)
