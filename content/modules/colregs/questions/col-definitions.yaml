- id: col-q-cone-status
  type: mcq
  figure: lights:motor-sailing/starboard/day
  stem: This yacht is crossing from your port bow with risk of collision. You are under power. Who gives way?
  options:
    - She does, as she is power-driven
    - You do, as she has her sails set
    - You do, as she is hampered by her rig
    - Both do, as neither has priority
  answers:
    - She does, as she is power-driven
  explanation: The cone, point down, shows that she is also using her engine. That makes her power-driven, and she has you on her starboard side. Her sails give her no status while the propeller drives her.
  cardId: col-def-motor-sailing
  citation: Rule 3(c); Rule 15
- id: col-q-two-balls-cause
  type: mcq
  figure: lights:nuc-stopped/starboard/day
  stem: Which event would entitle a yacht to show these shapes?
  options:
    - Her steering gear has failed completely
    - She has stopped so that guests can swim
    - She is recovering a helicopter on deck
    - Her Master is ashore and the mate is in charge
  answers:
    - Her steering gear has failed completely
  explanation: Two balls mean not under command, which needs an exceptional circumstance that stops her manoeuvring. A swim stop is a choice. Helicopter work restricts her by its nature and has a different signal.
  cardId: col-def-nuc
  citation: Rule 3(f); Rule 27(a)
- id: col-q-ball-diamond-ball-work
  type: mcq
  figure: lights:ram-stopped/port/day
  stem: Which vessel would correctly show these shapes?
  options:
    - A ship lifting a navigation buoy
    - A coaster with a main engine failure
    - A loaded tanker in a dredged channel
    - A trawler with her net in the water
  answers:
    - A ship lifting a navigation buoy
  explanation: Ball, diamond, ball means restricted by the nature of her work, and servicing a navigation mark is a listed example. The broken-down coaster is also unable to keep clear, but her cause is exceptional, so she shows two balls.
  cardId: col-def-ram
  citation: Rule 3(g)(i); Rule 27(b)
- id: col-q-trolling-boat
  type: mcq
  stem: A 15 m sport-fishing boat is trolling four lures at 8 knots. What is she under the Rules?
  options:
    - A power-driven vessel
    - A vessel engaged in fishing
    - A vessel restricted by her work
    - A vessel engaged in towing
  answers:
    - A power-driven vessel
  explanation: Trolling lines do not restrict manoeuvrability, and the definition excludes them by name. Catching fish is not enough to make her a vessel engaged in fishing.
  cardId: col-def-fishing
  citation: Rule 3(d)
- id: col-q-drifting-status
  type: mcq
  stem: Your yacht lies stopped in the water with healthy engines shut down. The current sets her east at 1.5 knots. What is her state?
  options:
    - Underway but not making way
    - Underway and making way
    - Not under command, and stopped
    - Neither underway nor making way
  answers:
    - Underway but not making way
  explanation: She is not anchored, moored or aground, so she is underway. She moves over the ground but not through the water, so she makes no way. Shutting down by choice is not an exceptional circumstance.
  cardId: col-def-making-way
  citation: Rule 3(i); Rule 3(f)
- id: col-q-deep-keel-sloop
  type: mcq
  stem: A sloop drawing 7 m is under sail alone in a channel 8 m deep. Why can she not claim to be constrained by her draught?
  options:
    - The status is only for power-driven vessels
    - The status needs a draught of at least 10 m
    - The status is only for commercial cargo ships
    - The status needs the harbour master's consent
  answers:
    - The status is only for power-driven vessels
  explanation: "The definition begins with \"a power-driven vessel\". It sets no minimum draught, type or permission: what matters is draught against the available depth and width."
  cardId: col-def-cbd
  citation: Rule 3(h)
- id: col-q-chase-boat-tow
  type: mcq
  stem: Your 60 m yacht tows her 11 m chase boat in calm weather and can turn freely. What is her status under the steering Rules?
  options:
    - An ordinary power-driven vessel
    - Restricted in her ability to manoeuvre
    - Not under command until the tow is slipped
    - Stand-on to all other power-driven vessels
  answers:
    - An ordinary power-driven vessel
  explanation: Towing restricts a vessel in the legal sense only if it severely limits her ability to deviate. You show towing lights, but you give way like any other power-driven vessel.
  cardId: col-towing-status
  citation: Rule 3(g)(vi)
- id: col-q-which-in-sight
  type: mcq
  stem: In which case is the other vessel "in sight"?
  options:
    - You see her sidelight through binoculars
    - You hold a firm radar echo at half a mile
    - You hear her whistle close on the port bow
    - You see her name and vector on the AIS display
  answers:
    - You see her sidelight through binoculars
  explanation: Only visual observation counts, and binoculars are still visual. However close or certain a radar echo is, it does not bring the in-sight Rules into force.
  cardId: col-def-in-sight
  citation: Rule 3(k)
- id: col-q-length-for-lights
  type: mcq
  stem: A yacht is 52 m overall, 47 m in load line length and 44 m on the waterline. Which length decides her lights?
  options:
    - 52 m
    - 47 m
    - 44 m
    - The mean of the three
  answers:
    - 52 m
  explanation: The COLREGs always mean length overall, so she needs the lights for 50 m or more. Load line length matters for the Yacht Code but not here.
  cardId: col-def-length
  citation: Rule 3(j)
- id: col-q-generator-sailing
  type: tf
  stem: A yacht under sail with her propeller stopped and a generator running for the air conditioning is a sailing vessel.
  answers:
    - "true"
  explanation: The test is whether propelling machinery is being used. A generator that supplies only domestic power does not propel her.
  cardId: col-def-sailing
  citation: Rule 3(c)
- id: col-q-visibility-two-miles
  type: tf
  stem: The COLREGs define restricted visibility as less than two miles.
  answers:
    - "false"
  explanation: The definition lists causes and gives no distance. A figure such as two or three miles comes from a Master's standing orders.
  cardId: col-def-restricted-visibility
  citation: Rule 3(l)
- id: col-q-tender-is-vessel
  type: tf
  stem: A yacht's 4 m outboard tender is too small to count as a vessel under the Rules.
  answers:
    - "false"
  explanation: Any water craft that can be used for transport is a vessel. Small size changes her lights and sound equipment, but she must still follow the Rules.
  cardId: col-def-vessel
  citation: Rule 3(a)
- id: col-q-match-status-cause
  type: match
  stem: Match each status to the cause of the vessel's difficulty.
  pairs:
    - left: Not under command
      right: An exceptional circumstance
    - left: Restricted in ability to manoeuvre
      right: The nature of her work
    - left: Constrained by draught
      right: Depth and width of water
    - left: Engaged in fishing
      right: Nets, lines or trawls
  explanation: "Each definition turns on its cause. The pair most often confused is the first two: one has suffered something unplanned, and the other is doing a job."
  cardId: col-def-ram
  citation: Rule 3
- id: col-q-match-vessel-status
  type: match
  stem: Match each vessel to her status.
  pairs:
    - left: Ship laying a cable
      right: Restricted in ability to manoeuvre
    - left: Ferry in a blackout
      right: Not under command
    - left: Trawler with nets stowed
      right: Power-driven
    - left: Drifter lying to her nets
      right: Engaged in fishing
  explanation: Look at what she is doing now. A trawler with her gear aboard is not hampered at all, while a cable ship is hampered by her work and the ferry by a failure.
  cardId: col-ram-examples
  citation: Rule 3
- id: col-q-underway-aground
  type: blank
  stem: A vessel is underway when she is not at anchor, made fast to the shore or ____.
  answers:
    - aground
    - grounded
  explanation: These are the only three states that are not underway. Being stopped or drifting is not among them.
  cardId: col-def-underway
  citation: Rule 3(i)
- id: col-q-depth-and-width
  type: blank
  stem: A vessel is constrained by her draught in relation to the available depth and ____ of navigable water.
  answers:
    - width
    - breadth
  explanation: Shallow water alone does not constrain her if it is equally deep all round. She must lack the width in which to turn away.
  cardId: col-def-cbd
  citation: Rule 3(h)
- id: col-q-aircraft-recovery
  type: blank
  stem: A yacht landing a helicopter may be restricted in her ability to manoeuvre, because she is launching or recovering ____.
  answers:
    - aircraft
    - an aircraft
    - aircrafts
  explanation: Flying operations are one of the six listed kinds of work. She has to hold a steady heading, and shows ball, diamond, ball while she does.
  cardId: col-ram-examples
  citation: Rule 3(g)(iv)
