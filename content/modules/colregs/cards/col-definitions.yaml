- id: col-def-vessel
  front: What counts as a vessel under the Rules?
  back: Any water craft used, or usable, for transport on water
  detail: It includes hovercraft, WIG craft and seaplanes.
  citation: Rule 3(a)
- id: col-def-sailing
  front: When is a yacht a sailing vessel?
  back: Under sail, with no propelling machinery in use
  detail: A generator supplying only the hotel load does not count.
  citation: Rule 3(c)
- id: col-def-motor-sailing
  figure: lights:motor-sailing/starboard/day
  front: What is this vessel's status under the steering Rules?
  back: Power-driven
  detail: A cone, point down, shows that she is using her engine as well as her sails.
  citation: Rule 3(b); Rule 25(e)
- id: col-def-fishing
  front: What makes a vessel "engaged in fishing"?
  back: Fishing with gear that restricts her manoeuvrability
  detail: Trolling lines do not qualify.
  citation: Rule 3(d)
- id: col-def-nuc
  figure: lights:nuc-stopped/port/day
  front: What has made this vessel unable to keep out of the way?
  back: An exceptional circumstance
  detail: Two balls mean not under command, for example after a steering failure.
  citation: Rule 3(f); Rule 27(a)
- id: col-def-ram
  figure: lights:ram-under-50m-making-way/starboard/day
  front: Why can this vessel not keep out of the way?
  back: The nature of her work
  detail: Ball, diamond, ball means restricted in her ability to manoeuvre.
  citation: Rule 3(g); Rule 27(b)
- id: col-ram-examples
  front: Name the six listed kinds of work that restrict a vessel's ability to manoeuvre.
  back: Marks and cables; dredging and surveys; transfers underway; aircraft; mines; difficult tows
  detail: Pipelines and underwater operations are included, and the list is not complete.
  citation: Rule 3(g)
- id: col-towing-status
  front: When is a towing vessel restricted in her ability to manoeuvre?
  back: When the tow severely restricts their ability to deviate from their course
  detail: Otherwise she is an ordinary power-driven vessel.
  citation: Rule 3(g)(vi)
- id: col-def-cbd
  front: Define a vessel constrained by her draught.
  back: Power-driven, and severely restricted in deviating by her draught against the depth and width of water
  detail: The same ship may be constrained in one place and free in another.
  citation: Rule 3(h)
- id: col-def-underway
  front: Define "underway".
  back: Not at anchor, made fast to the shore or aground
  detail: A drifting yacht is underway. She shows her normal lights and keeps her engines available, because she must still give way.
  citation: Rule 3(i)
- id: col-def-making-way
  front: What does "making way" mean?
  back: Moving through the water
  detail: Drifting with a current is not making way.
  citation: Rule 35(a); Rule 35(b)
- id: col-def-length
  front: Which length do the COLREGs use?
  back: Length overall
  detail: Breadth means greatest breadth.
  citation: Rule 3(j)
- id: col-def-in-sight
  front: When are two vessels in sight of one another?
  back: Only when one can be observed visually from the other
  detail: Radar and AIS do not count.
  citation: Rule 3(k)
- id: col-def-restricted-visibility
  front: Which causes of restricted visibility does Rule 3 name?
  back: Fog, mist, falling snow, heavy rainstorms and sandstorms
  detail: Similar causes count too. No distance is given.
  citation: Rule 3(l)
