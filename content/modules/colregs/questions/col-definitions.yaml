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
    - She is drifting overnight to save fuel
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
  explanation: A vessel is engaged in fishing only when her gear restricts her ability to manoeuvre. Trolling lines do not, and Rule 3(d) excludes them by name. She may well be catching fish, but she can still turn and stop, so she is an ordinary power-driven vessel.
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
  explanation: Rule 3(h) limits the status to "a power-driven vessel", so a yacht under sail alone can never qualify, however deep her keel. There is no minimum draught, type of ship or permission. For a power-driven vessel, what counts is draught against the available depth and width of water.
  cardId: col-def-cbd
  citation: Rule 3(h)
- id: col-q-chase-boat-tow
  type: mcq
  stem: Your 60 m yacht tows her 11 m chase boat in calm weather and can turn freely. What is her status under the steering Rules?
  options:
    - An ordinary power-driven vessel
    - Restricted in her ability to manoeuvre
    - A hampered vessel that others must not impede
    - Stand-on to all other power-driven vessels
  answers:
    - An ordinary power-driven vessel
  explanation: Towing alone gives no special status. You become restricted only when the tow severely limits your ability to deviate from your course, and here you can turn freely. You show the towing lights at night, but you give way like any other power-driven vessel.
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
  explanation: Rule 3(k) says that vessels are in sight only when one can be observed visually from the other. Binoculars still use your eyes, and seeing her light is enough. A firm radar echo feels just as certain, but however close it is, it does not bring in the in-sight Rules.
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
  explanation: In the COLREGs, length always means length overall. She is 52 m, so she needs the lights for a vessel of 50 m or more, including a second masthead light. Load line length is tempting because the Yacht Code uses it, but it plays no part here.
  cardId: col-def-length
  citation: Rule 3(j)
- id: col-q-generator-sailing
  type: tf
  stem: A yacht under sail with her propeller stopped and a generator running for the air conditioning is a sailing vessel.
  answers:
    - "true"
  explanation: Under Rule 3(c), a vessel under sail is a sailing vessel provided that her propelling machinery is not being used. A generator that supplies only the air conditioning does not drive her. She becomes power-driven when an engine turns the propeller, and not merely when one is running.
  cardId: col-def-sailing
  citation: Rule 3(c)
- id: col-q-visibility-two-miles
  type: tf
  stem: The COLREGs define restricted visibility as less than two miles.
  answers:
    - "false"
  explanation: Rule 3(l) defines restricted visibility by its causes, such as fog, mist, falling snow, heavy rainstorms and sandstorms, and gives no distance. A figure such as two miles comes from the Master's standing orders. It tells you when to call, but is not part of the Rules.
  cardId: col-def-restricted-visibility
  citation: Rule 3(l)
- id: col-q-tender-is-vessel
  type: tf
  stem: A yacht's 4 m outboard tender is too small to count as a vessel under the Rules.
  answers:
    - "false"
  explanation: Rule 3(a) makes a vessel of any water craft that can be used for transport on water, with no minimum size. Being small changes the lights and sound equipment that the tender needs. She is still a power-driven vessel, and her driver must follow the steering Rules.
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
  explanation: "Each definition turns on why she cannot manoeuvre freely. Not under command and restricted are the pair most often confused: the first has suffered something unplanned, such as a steering failure, while the second is doing a job. Fishing is about gear, and constrained is about the water around her."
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
  explanation: "Rule 3(i) gives only three states in which a vessel is not underway: at anchor, made fast to the shore, or aground. In each, something holds her to the land or seabed. A yacht that is stopped or drifting is held by nothing, so she is still underway."
  cardId: col-def-underway
  citation: Rule 3(i)
- id: col-q-depth-and-width
  type: blank
  stem: A vessel is constrained by her draught in relation to the available depth and ____ of navigable water.
  answers:
    - width
    - breadth
  explanation: She is constrained because she cannot turn away from her course, and that depends on the width of deep water as well as its depth. A ship with little under her keel can still turn if it is equally deep all round. Candidates often forget the word width.
  cardId: col-def-cbd
  citation: Rule 3(h)
- id: col-q-aircraft-recovery
  type: blank
  stem: A yacht landing a helicopter may be restricted in her ability to manoeuvre, because she is launching or recovering ____.
  answers:
    - aircraft
    - an aircraft
    - aircrafts
  explanation: Launching or recovering aircraft is one of the six kinds of work listed in Rule 3(g). The yacht must hold a steady heading for the helicopter, so she cannot keep out of the way and shows ball, diamond, ball. She is not "not under command", because nothing has failed.
  cardId: col-ram-examples
  citation: Rule 3(g)(iv)
