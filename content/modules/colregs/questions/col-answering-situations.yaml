- id: col-q-identify-red-over-white
  type: mcq
  figure: lights:fishing-making-way/starboard/night
  stem: What are you looking at here?
  options:
    - A vessel fishing, other than trawling
    - A pilot vessel on pilotage duty
    - A vessel trawling, with her net out
    - A vessel that is not under command
  optionConfigurations:
    - fishing-making-way
    - pilot-underway
    - trawling-under-50m-making-way
    - nuc-making-way
  answers:
    - A vessel fishing, other than trawling
  explanation: "Read all-round lights from the top. Red over white means fishing other than trawling, and her sidelight shows that she is making way. A pilot vessel is the easy mistake, because she has the same colours the other way up: white over red. A trawler shows green over white."
  cardId: col-lights-fishing
  citation: Rule 26(c)
- id: col-q-identify-red-white-red
  type: mcq
  figure: lights:ram-stopped/port/night
  stem: This is right ahead of your motor yacht. What is she?
  options:
    - Restricted in her ability to manoeuvre
    - Not under command and stopped
    - Aground, and under 50 m long
    - Fishing, and not making way
  optionConfigurations:
    - ram-stopped
    - nuc-stopped
    - aground-under-50m
    - fishing-not-making-way
  answers:
    - Restricted in her ability to manoeuvre
  explanation: Red, white, red in a vertical line means restricted by her work. With no masthead light or sidelights she is not making way, and you must keep clear. Not under command would be two reds alone.
  cardId: col-lights-ram
  citation: Rule 27(b)
- id: col-q-yellow-over-white
  type: mcq
  figure: lights:towing-under-50m-tow-over-200m/astern/night
  stem: You are coming up on these lights. What else must you look for?
  options:
    - A tow, somewhere between you and her
    - Nets, stretching out on either side of her
    - A barge, being pushed close ahead of her
    - An anchor cable, leading out ahead of her
  answers:
    - A tow, somewhere between you and her
  explanation: Yellow over white is a towing light above a sternlight, so you are astern of a vessel that is towing. That is where her towline and tow lie, and they may be hard to see. A vessel pushing a barge ahead shows no yellow light.
  cardId: col-lights-towing
  citation: Rule 24(a)(iv)
- id: col-q-three-balls-ahead
  type: mcq
  figure: lights:aground-50m-to-100m/port/day
  stem: A ship ahead shows these shapes. What is the most urgent thing they tell you?
  options:
    - There is shallow water near her
    - She has mines in the water nearby
    - She is dredging on both her sides
    - She is drifting with no engines
  answers:
    - There is shallow water near her
  explanation: Three balls in a vertical line mean that she is aground. The water that caught her may catch you, so check your own position and depth at once. Mine clearance also uses three balls, but they are set in a triangle, and a disabled ship shows only two.
  cardId: col-lights-aground
  citation: Rule 30(d)(ii)
- id: col-q-pilot-crossing
  type: mcq
  figure: lights:pilot-underway/starboard/night
  stem: You are under power in open water. This vessel is on your port bow, on a steady bearing. What is your duty at first?
  options:
    - Stand on, as she is an ordinary power-driven vessel
    - Give way, as she is engaged on pilotage duty
    - Give way, as she is engaged in fishing
    - Give way, as she is restricted by her work
  answers:
    - Stand on, as she is an ordinary power-driven vessel
  explanation: White over red is a pilot vessel on duty. Those lights say who she is, but Rule 18 gives her no priority, so this is a normal crossing. She has you on her starboard side and gives way. You would give way to red over white, which means fishing.
  cardId: col-lights-pilot
  citation: Rule 29(a); Rule 15
- id: col-q-ship-on-each-bow
  type: mcq
  figure: diagram:col-three-vessel-question
  stem: You are the motor yacht in open water. Both ships are in sight at four miles, on steady bearings. What is your best action?
  options:
    - Turn boldly to starboard now and watch both
    - Turn boldly to port now and watch both
    - Hold on, as you must stand on for ship A
    - Increase speed to cross ahead of them both
  answers:
    - Turn boldly to starboard now and watch both
  explanation: B is on your starboard side, so you must give way to her. One early, bold turn to starboard takes you astern of B and also away from A. Holding on for A is tempting, but a duty to stand on for one ship cannot excuse running into another.
  cardId: col-three-vessels
  citation: Rule 15; Rule 8(c); Rule 2(b)
- id: col-q-master-not-arrived
  type: mcq
  stem: You must give way to a ship now at two miles. You have called the Master, who has not arrived. What do you do?
  options:
    - Take the avoiding action yourself, now
    - Call again and hold on until relieved
    - Ask the ship by VHF to alter for you
    - Sound five short blasts and hold on
  answers:
    - Take the avoiding action yourself, now
  explanation: The watch is yours until the Master expressly takes it over, and Rule 16 requires early and substantial action from the give-way vessel. So act now. Calling again uses up the distance that you need, and neither five blasts nor a VHF call passes your duty to the other ship.
  cardId: col-calling-master
  citation: Rule 16; STCW A-VIII/2
- id: col-q-warn-of-reef
  type: mcq
  stem: At night you see a yacht heading for an unlit reef. Which way of attracting her attention do the Rules allow?
  options:
    - Pointing your searchlight towards the reef
    - Shining your searchlight into her wheelhouse
    - Firing a red parachute rocket above her
    - Switching on a high-intensity strobe light
  answers:
    - Pointing your searchlight towards the reef
  explanation: Rule 36 lets you point a searchlight towards the danger, in a way that does not embarrass any vessel. Lighting the reef shows her the problem, whereas lighting her wheelhouse blinds her. Strobes are to be avoided, and a red rocket would mean that you are in distress.
  cardId: col-attract-attention
  citation: Rule 36
- id: col-q-which-is-distress
  type: mcq
  stem: Which of these tells you that a vessel is in distress and needs assistance?
  options:
    - A fog horn sounded continuously
    - Two black balls in a vertical line
    - Five short and rapid whistle blasts
    - Three all-round red lights in line
  answers:
    - A fog horn sounded continuously
  explanation: Only the signals in COLREGs Annex IV mean distress, and continuous sounding of a fog signal is one of them. Two balls are tempting because a vessel not under command is in difficulty, but Rule 27(h) says that they are not a distress signal. Five short blasts show doubt.
  cardId: col-distress-signals
  citation: Annex IV 1(b); Rule 27(h)
- id: col-q-first-question
  type: mcq
  stem: An examiner describes a faster sloop under sail coming up from astern of your own sloop in clear weather. Which Rule settles it?
  options:
    - Rule 13, overtaking
    - Rule 12, sailing vessels
    - Rule 15, crossing
    - Rule 18, kinds of vessel
  answers:
    - Rule 13, overtaking
  explanation: Once you know that a vessel is in sight, ask whether anyone is overtaking, because Rule 13 overrides the other in-sight steering Rules. She is coming up from astern, so she keeps clear. Rule 12 looks right for two sloops, but tacks matter only when neither is overtaking.
  cardId: col-rule-order
  citation: Rule 13(a)
- id: col-q-two-mastheads-certain
  type: tf
  figure: lights:power-50m-or-more/port/night
  stem: These lights prove that the vessel is at least 50 m long.
  answers:
    - "false"
  explanation: A second masthead light is compulsory from 50 m, but a shorter vessel may choose to carry one, and many yachts do. Two masthead lights therefore suggest her size without proving it. In the oral, say "a power-driven vessel, probably 50 m or more".
  cardId: col-lights-second-masthead
  citation: Rule 23(a)(ii)
- id: col-q-lights-in-day-fog
  type: tf
  stem: Navigation lights must be shown in fog at midday.
  answers:
    - "true"
  explanation: Rule 20(c) requires navigation lights in restricted visibility by day, as well as from sunset to sunrise. In fog a light may be seen before the hull, so daylight is no reason to leave them off. Any day shapes stay up too.
  cardId: col-lights-when
  citation: Rule 20(c)
- id: col-q-nuc-not-moving
  type: tf
  figure: lights:nuc-stopped/ahead/night
  stem: The vessel showing these lights is making way through the water.
  answers:
    - "false"
  explanation: Two all-round reds mean not under command. Such a vessel adds sidelights and a sternlight only when she is making way, so the reds alone tell you that she is stopped in the water. She is still underway and may be drifting, so keep well clear.
  cardId: col-lights-nuc
  citation: Rule 27(a)
- id: col-q-dredger-diamonds
  type: tf
  stem: You may pass a working dredger on the side where she shows two diamonds.
  answers:
    - "true"
  explanation: A dredger's gear may block one side, so she marks both. Two diamonds, or two green lights at night, show the side on which you may pass. Two balls, or two reds, mark the obstruction. Do not confuse these pairs with her ball, diamond, ball, which gives her status.
  cardId: col-lights-dredger
  citation: Rule 27(d)(ii)
- id: col-q-match-status-lights
  type: match
  stem: Match each set of all-round lights, top first, to the vessel.
  pairs:
    - left: Green, white
      right: Trawling
    - left: White, red
      right: Pilot on duty
    - left: Red, red
      right: Not under command
    - left: Red, white, red
      right: Restricted by her work
    - left: Red, red, red
      right: Constrained by draught
  explanation: "Count the lights, then read from the top. Two reds mean that something has gone wrong, and three mean deep draught. A white between two reds means restricted by her work. Order matters: white over red is a pilot, but red or green over white is fishing."
  cardId: col-lights-cbd
  citation: Rule 26; Rule 27; Rule 28; Rule 29
- id: col-q-match-day-shapes
  type: match
  stem: Match each day shape to its meaning.
  pairs:
    - left: One ball
      right: At anchor
    - left: Two balls
      right: Not under command
    - left: One diamond
      right: Tow over 200 m
    - left: Cone, point down
      right: Motor-sailing
    - left: Two cones, points together
      right: Fishing
  explanation: All shapes are black, so only their form and number matter. One ball is at anchor, and a second makes it not under command. Two cones with points together mean fishing, but joined at their bases they form the diamond of a long tow. One cone, point down, is motor-sailing.
  cardId: col-lights-anchor
  citation: Rule 24; Rule 25; Rule 26; Rule 27; Rule 30
- id: col-q-match-equipment-length
  type: match
  stem: Match each requirement to the length at which it begins.
  pairs:
    - left: Whistle
      right: 12 m
    - left: Bell
      right: 20 m
    - left: Second masthead light
      right: 50 m
    - left: Gong
      right: 100 m
  explanation: "Sound equipment builds up with length: a whistle from 12 m, a bell as well from 20 m, and a gong from 100 m. The 50 m step belongs to lights. So a 60 m yacht has a whistle, a bell and two masthead lights, but needs no gong."
  cardId: col-sound-equipment
  citation: Rule 33(a); Rule 23(a)(ii)
- id: col-q-mine-distance
  type: blank
  figure: lights:mine-clearance-underway/ahead/night
  stem: It is dangerous to approach within ____ metres of this vessel.
  answers:
    - 1000
    - 1,000
    - one thousand
    - 1000 m
    - a thousand
    - 1000m
    - 1000 metres
    - 1000 meters
  explanation: Three all-round green lights in a triangle mean mine clearance. Rule 27(f) warns that it is dangerous to come within 1,000 m of her, a little over half a mile. That applies in every direction, so these greens do not mark a safe side as a dredger's do.
  cardId: col-lights-mines
  citation: Rule 27(f)
- id: col-q-masthead-arc
  type: blank
  stem: A masthead light shows over an arc of ____ degrees.
  answers:
    - 225
    - 225°
    - 225 degrees
  explanation: "A masthead light shows from right ahead to 22.5° abaft the beam on each side. That is 90° + 22.5° = 112.5° a side, or 225° in all, the same as both sidelights together. It is not all-round: the sternlight fills the remaining 135°."
  cardId: col-lights-arcs
  citation: Rule 21(a)
- id: col-q-prolonged-seconds
  type: blank
  stem: A prolonged blast lasts from four to ____ seconds.
  answers:
    - 6
    - six
    - 6 seconds
    - 6 s
    - 6s
    - 6 sec
  explanation: Rule 32 makes a prolonged blast four to six seconds and a short blast about one second, so that nobody can confuse them. Count it out as you press, because a prolonged blast cut short may be heard as "I am altering my course to starboard".
  cardId: col-blast-lengths
  citation: Rule 32(c)
