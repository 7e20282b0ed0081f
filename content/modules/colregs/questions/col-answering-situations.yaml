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
  explanation: Red over white is fishing other than trawling, and the sidelight shows that she is making way. A pilot vessel has the same colours the other way up.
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
    - A pilot ladder, rigged on her lee side
    - An anchor cable, leading out ahead of her
  answers:
    - A tow, somewhere between you and her
  explanation: Yellow over white is a towing light above a sternlight. You are astern of a tug, which is where her towline and tow are.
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
  explanation: Three balls in a vertical line mean aground, so check your own position and depth at once. Mine clearance also uses three balls, but set in a triangle.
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
  explanation: White over red is a pilot vessel. That identifies her but gives her no place in Rule 18, so it is a normal crossing and she has you to starboard.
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
  explanation: You must give way to B, and a starboard turn does that while taking you away from A. Your duty to stand on for one ship cannot excuse running into another.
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
  explanation: The watch is yours until the Master expressly takes over. A call is never a manoeuvre, and five blasts do not pass your duty to the other ship.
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
  explanation: Rule 36 lets you direct a searchlight at the danger, so long as it embarrasses nobody. Strobes are to be avoided, and a red rocket would mean that you are in distress.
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
  explanation: Continuous sounding of a fog signal is in the distress list. Two balls mean not under command, which the Rules expressly say is not a distress signal.
  cardId: col-distress-signals
  citation: Annex IV 1(b); Rule 27(h)
- id: col-q-first-question
  type: mcq
  stem: An examiner describes a faster sloop under sail coming up from astern of your own sloop in clear weather. Which Rule settles it?
  options:
    - Rule 13, overtaking
    - Rule 12, sailing vessels
    - Rule 15, crossing
    - Rule 19, restricted visibility
  answers:
    - Rule 13, overtaking
  explanation: She is in sight, so ask next whether anyone is overtaking. She is, and that settles it before you need to consider tacks or which yacht is to windward.
  cardId: col-rule-order
  citation: Rule 13(a)
- id: col-q-two-mastheads-certain
  type: tf
  figure: lights:power-50m-or-more/port/night
  stem: These lights prove that the vessel is at least 50 m long.
  answers:
    - "false"
  explanation: A second masthead light is compulsory from 50 m, but a shorter vessel may carry one. Say "probably 50 m or more".
  cardId: col-lights-second-masthead
  citation: Rule 23(a)(ii)
- id: col-q-lights-in-day-fog
  type: tf
  stem: Navigation lights must be shown in fog at midday.
  answers:
    - "true"
  explanation: They are required in restricted visibility as well as from sunset to sunrise. Any day shapes stay up too.
  cardId: col-lights-when
  citation: Rule 20(c)
- id: col-q-nuc-not-moving
  type: tf
  figure: lights:nuc-stopped/ahead/night
  stem: The vessel showing these lights is making way through the water.
  answers:
    - "false"
  explanation: She is not under command, and would add sidelights and a sternlight if she were making way. With only the two reds showing she is stopped, though she may be drifting.
  cardId: col-lights-nuc
  citation: Rule 27(a)
- id: col-q-dredger-diamonds
  type: tf
  stem: You may pass a working dredger on the side where she shows two diamonds.
  answers:
    - "true"
  explanation: Two diamonds, or two green lights at night, mark the clear side. Two balls or two reds mark the obstruction.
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
  explanation: "Count the lights and read from the top. Order matters: turn the pilot's lights upside down and you have a vessel fishing."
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
  explanation: All shapes are black, so only form and number matter. One, two and three balls in line mean anchored, not under command and aground.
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
  explanation: The requirements add up, so a 60 m yacht has a whistle, a bell and two masthead lights, but needs no gong.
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
  explanation: Three all-round greens in a triangle mean mine clearance. The danger extends 1,000 m, a little over half a mile, in every direction.
  cardId: col-lights-mines
  citation: Rule 27(f)
- id: col-q-masthead-arc
  type: blank
  stem: A masthead light shows over an arc of ____ degrees.
  answers:
    - 225
    - 225°
    - 225 degrees
  explanation: It covers the same arc as the two sidelights together, 2 × 112.5°. The sternlight fills the remaining 135°.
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
  explanation: Count it out, because a blast cut short may be heard as a turn to starboard. A short blast lasts about one second.
  cardId: col-blast-lengths
  citation: Rule 32(c)
