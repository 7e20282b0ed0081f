- id: col-lights-when
  front: When must navigation lights be shown?
  back: Sunset to sunrise, and in restricted visibility
  detail: Shapes are shown by day.
  citation: Rule 20
- id: col-lights-arcs
  front: What are the arcs of the masthead light, each sidelight and the sternlight?
  back: 225°, 112.5° and 135°
  citation: Rule 21
- id: col-lights-second-masthead
  figure: lights:power-50m-or-more/starboard/night
  front: What is this vessel, and which side do you see?
  back: Power-driven, probably 50 m or more, starboard side
  detail: The lower masthead light is the forward one.
  citation: Rule 23(a)
- id: col-lights-sailing
  figure: lights:sailing/ahead/night
  front: What kind of vessel shows only these lights from ahead?
  back: A sailing vessel
  detail: She has no masthead light. A vessel being towed looks the same, so check for a tug.
  citation: Rule 25(a)
- id: col-lights-towing
  figure: lights:towing-under-50m-tow-200m-or-less/astern/night
  front: What does the upper light tell you?
  back: She is towing astern
  detail: The yellow towing light sits above the sternlight.
  citation: Rule 24(a)(iv)
- id: col-lights-long-tow
  front: What does a tug show when her tow is over 200 m?
  back: Three masthead lights in a vertical line, or a diamond by day
  detail: Pass astern of the whole tow, and never between her and it.
  citation: Rule 24(a)
- id: col-lights-fishing
  figure: lights:trawling-under-50m-not-making-way/port/night
  front: What is this vessel doing?
  back: Trawling
  detail: Green over white is trawling. Red over white is any other fishing.
  citation: Rule 26(b); Rule 26(c)
- id: col-lights-nuc
  figure: lights:nuc-making-way/starboard/night
  front: What is this vessel's status, and is she moving through the water?
  back: Not under command, and making way
  detail: Two all-round reds, with a sidelight and no masthead light.
  citation: Rule 27(a)
- id: col-lights-ram
  figure: lights:ram-stopped/ahead/night
  front: What status do these lights show?
  back: Restricted in her ability to manoeuvre
  detail: By day she shows ball, diamond, ball.
  citation: Rule 27(b)
- id: col-lights-dredger
  front: On which side do you pass a dredger?
  back: The side with two green lights or two diamonds
  detail: Two reds or two balls mark the obstruction.
  citation: Rule 27(d)
- id: col-lights-mines
  figure: lights:mine-clearance-underway/ahead/night
  front: How far must you keep from this vessel?
  back: More than 1,000 m
  detail: Three green lights in a triangle mean mine clearance.
  citation: Rule 27(f)
- id: col-lights-cbd
  figure: lights:constrained-by-draught/starboard/night
  front: What do the three lights in a vertical line mean?
  back: Constrained by her draught
  detail: They are all-round reds. Her day shape is a cylinder.
  citation: Rule 28
- id: col-lights-pilot
  figure: lights:pilot-underway/starboard/night
  front: Which vessel shows the upper pair of these lights?
  back: A pilot vessel on duty
  detail: White over red. It gives her no priority under Rule 18.
  citation: Rule 29(a)
- id: col-lights-anchor
  front: What does a vessel of 50 m or more show at anchor at night?
  back: An all-round white forward and a lower one aft
  detail: By day, one ball forward. Under 50 m, one light is enough.
  citation: Rule 30(a); Rule 30(b)
- id: col-lights-aground
  figure: lights:aground-50m-to-100m/starboard/day
  front: What do these shapes mean?
  back: She is aground
  detail: At night she shows anchor lights and two all-round reds.
  citation: Rule 30(d)
- id: col-blast-lengths
  front: How long are a short blast and a prolonged blast?
  back: About one second; four to six seconds
  citation: Rule 32
- id: col-sound-equipment
  front: From what lengths are a whistle, a bell and a gong required?
  back: 12 m, 20 m and 100 m
  citation: Rule 33(a)
- id: col-attract-attention
  front: How may you use a searchlight to warn another vessel?
  back: Point it towards the danger, without dazzling anyone
  detail: Avoid strobes, and anything like another signal.
  citation: Rule 36
- id: col-distress-signals
  front: Which colours of flare and smoke mean distress?
  back: Red flares and orange smoke
  detail: Other distress signals include MAYDAY, SOS, a DSC alert, an EPIRB, flags N over C, a continuous fog signal and slowly raised and lowered arms.
  citation: Rule 37; Annex IV 1
- id: col-answer-order
  front: What are the six steps in answering a collision situation?
  back: Identify, assess risk, name the Rule, act, signal, check
  citation: Standard practice
- id: col-calling-master
  front: You have called the Master about a closing ship. Who must act in the meantime?
  back: You
  detail: Call early, but the watch is yours until the Master expressly takes it.
  citation: STCW A-VIII/2
- id: col-rule-order
  front: Which three questions lead you to the right steering Rule?
  back: In sight? Overtaking? Different kinds of vessel?
  detail: They point to Rules 19, 13 and 18.
  citation: Rule 11; Rule 13(a); Rule 18
- id: col-three-vessels
  figure: diagram:col-three-vessel-question
  front: Both ships are on steady bearings. What single action suits both?
  back: An early, bold turn to starboard
  detail: It gives way to B and takes you away from A.
  citation: Rule 8(c); Rule 15; Rule 17(c)
