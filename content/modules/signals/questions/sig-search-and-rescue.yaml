- id: sig-name-spiral
  type: mcq
  figure: diagram:sig-pattern-spiral
  stem: Which search pattern is shown?
  options:
    - Expanding square
    - Sector search
    - Parallel track
    - Creeping line search
  answers:
    - Expanding square
  explanation: The track starts at the datum and turns 90° each time, with legs that grow longer, so it is an expanding square. One vessel uses it when the position is known fairly closely. A sector search also starts at the datum, but forms triangles and keeps returning through the centre.
  cardId: sig-square-pattern
  citation: IAMSAR Volume III
- id: sig-use-triangles
  type: mcq
  figure: diagram:sig-pattern-triangles
  stem: Which case best suits this pattern?
  options:
    - A person who fell overboard at a marked position
    - A yacht overdue somewhere on a 200-mile passage
    - A raft last reported two days ago in a strong current
    - A wide area to be covered by four ships in company
  answers:
    - A person who fell overboard at a marked position
  explanation: Three triangles make a sector search, which crosses the datum again and again. That concentrates one vessel's effort on a small area, so it needs an accurate position, such as a marked man overboard. A raft reported two days ago could be far from any datum, and a large area needs parallel tracks.
  cardId: sig-sector-pattern
  citation: IAMSAR Volume III
- id: sig-sector-second-course
  type: mcq
  figure: diagram:sig-pattern-triangles
  stem: The first leg of this pattern is 020°. What is the second?
  options:
    - 140°
    - 080°
    - 110°
    - 260°
  answers:
    - 140°
  explanation: 'Every turn in a sector search is 120° to starboard, so add it to the first course: 020° + 120° = 140°. The inside angle of each triangle is 60°, which tempts people to answer 080°, but you turn through the outside angle. A 90° turn, to 110°, belongs to the expanding square.'
  cardId: sig-sector-turns
  citation: IAMSAR Volume III
- id: sig-square-fifth-leg
  type: mcq
  figure: diagram:sig-pattern-spiral
  stem: You run this pattern with a track spacing of 1.5 miles. How long is the fifth leg?
  options:
    - 4.5 miles
    - 3.0 miles
    - 6.0 miles
    - 7.5 miles
  answers:
    - 4.5 miles
  explanation: In an expanding square the leg grows by one track spacing after every second turn, so the legs are 1, 1, 2, 2 and 3 spacings. The fifth is 3 x 1.5 = 4.5 miles. Lengthening every leg would give 7.5 miles and leave gaps between your tracks.
  cardId: sig-square-legs
  citation: IAMSAR Volume III
- id: sig-parallel-speed
  type: mcq
  figure: diagram:sig-pattern-lanes
  stem: Three vessels able to make 10, 14 and 18 knots search together like this in good visibility. Which speed is normally ordered?
  options:
    - 10 knots for all three
    - 14 knots for all three
    - 5 knots for all three
    - Each at her own best speed
  answers:
    - 10 knots for all three
  explanation: In a parallel search the vessels stay abreast, one track spacing apart, so that no water is missed. The fastest speed that all can keep is the slowest vessel's best, 10 knots. Letting each use her own best speed seems quicker, but breaks up the line, and 5 knots wastes time.
  cardId: sig-parallel-pattern
  citation: IAMSAR Volume III
- id: sig-work-out-datum
  type: mcq
  stem: A raft was reported three hours ago. A westerly wind gives it 1 knot of leeway, and the current sets east at 1 knot. Where is the datum?
  options:
    - 6 miles east of the report
    - 3 miles east of the report
    - 6 miles west of the report
    - At the reported position
  answers:
    - 6 miles east of the report
  explanation: 'The datum is the reported position moved by leeway and current. A westerly wind comes from the west and blows the raft east, and this current also flows east, so they add: 1 + 1 = 2 knots. In three hours that is 6 miles east. They seem to cancel only because they are named differently.'
  cardId: sig-datum
  citation: IAMSAR Volume III
- id: sig-charter-and-distress
  type: mcq
  stem: You are the nearest vessel to a sinking boat, but the charterer insists on keeping to schedule. What must the Master do?
  options:
    - Divert and proceed to her assistance with all speed
    - Carry on, and log the charterer's order
    - Relay the call and then resume the passage
    - Wait for the manager to approve a deviation
  answers:
    - Divert and proceed to her assistance with all speed
  explanation: Under SOLAS V/33, a Master who is able to help people in distress must go with all speed, and no charterer or manager can override that. Relaying the call does not end the duty. Logging a reason is for a vessel that cannot reasonably help, and a charter schedule is never such a reason.
  cardId: sig-duty-to-assist
  citation: SOLAS V/33
- id: sig-first-on-scene
  type: mcq
  stem: Your yacht reaches a distress position first, with two ships following. Nobody has been appointed to coordinate. Who normally does so?
  options:
    - Your yacht, until she is relieved
    - The largest ship, once she arrives
    - The ship with the most senior Master
    - Nobody, until a lifeboat arrives
  answers:
    - Your yacht, until she is relieved
  explanation: Someone must coordinate from the start, so the first vessel to arrive normally acts as on-scene coordinator until the mission coordinator ashore arranges otherwise. That can be a yacht. A larger ship may be given the role later, but neither size nor a Master's seniority gives it automatically.
  cardId: sig-sar-roles
  citation: IAMSAR Volume III
- id: sig-lift-cold-survivor
  type: mcq
  stem: A survivor has been in cold water for an hour. How do you bring him aboard?
  options:
    - Lying flat, in a cradle or two strops
    - Upright, in one strop under the arms
    - By having him climb the scrambling net
    - By a line that he holds in both hands
  answers:
    - Lying flat, in a cradle or two strops
  explanation: The water has been supporting his circulation. If you lift him upright, blood drains to his legs and his cold heart may stop, so keep him horizontal. A single strop is quicker, but carries exactly that risk. After an hour his hands will be too weak to climb a net or hold a line.
  cardId: sig-horizontal-recovery
  citation: IAMSAR Volume III
- id: sig-spacing-in-rough-sea
  type: tf
  stem: When the sea gets up during a search, the track spacing should be increased.
  answers: ['false']
  explanation: Track spacing depends on how far away you can spot the object. Waves and whitecaps hide a raft or a person, so that distance shrinks and the tracks must be closer together. Wider spacing would cover the area sooner, but you could pass the casualty without seeing them.
  cardId: sig-track-spacing
  citation: IAMSAR Volume III
- id: sig-square-starts-at-datum
  type: tf
  figure: diagram:sig-pattern-spiral
  stem: This pattern begins at the most probable position of the search object.
  answers: ['true']
  explanation: This is an expanding square, which starts at the datum and works outwards, so the likeliest water is searched first. The datum is the most probable position when you arrive. It is not simply the reported position, because you must first allow for the leeway and current since the report.
  cardId: sig-square-pattern
  citation: IAMSAR Volume III
- id: sig-match-sar-terms
  type: match
  stem: Match each search term to its meaning.
  pairs:
    - left: Datum
      right: Most probable position
    - left: Leeway
      right: Movement caused by wind
    - left: Track spacing
      right: Gap between adjacent legs
    - left: Drift
      right: Wind and current combined
  explanation: Leeway and drift are easily confused. Leeway is only the part caused by wind, and drift is the total after you add the current. Applying that drift to the reported position gives the datum, where the search begins. Track spacing then sets how far apart your legs are.
  cardId: sig-datum
  citation: IAMSAR Volume III
- id: sig-match-sar-roles
  type: match
  stem: Match each role in a rescue to its task.
  pairs:
    - left: Mission coordinator
      right: Directs from the rescue centre
    - left: On-scene coordinator
      right: Runs the local search
    - left: Aircraft coordinator
      right: Keeps helicopters apart
    - left: Assisting vessel
      right: Searches her allotted track
  explanation: The mission coordinator is ashore and plans the whole operation, while the on-scene coordinator is at sea or in the air and turns that plan into a local search. Each assisting vessel searches the track that she is given. The aircraft coordinator has the narrower job of keeping aircraft safely apart.
  cardId: sig-sar-roles
  citation: IAMSAR Volume III
- id: sig-area-covered
  type: blank
  stem: Searching at 10 knots with a track spacing of 2 miles, you cover ____ square miles in three hours.
  answers:
    - "60"
    - sixty
    - 60 square miles
  explanation: You search a strip as wide as the track spacing and as long as the distance run. The distance is 10 knots x 3 hours = 30 miles, and 30 x 2 = 60 square miles. If you answered 30, you found the length of the strip and left out its width.
  cardId: sig-track-spacing
  citation: IAMSAR Volume III
- id: sig-sector-offset
  type: blank
  figure: diagram:sig-pattern-triangles
  stem: If this pattern finds nothing, you turn it by ____ degrees and run it again.
  answers:
    - "30"
    - thirty
    - 30°
    - 30 degrees
  explanation: The legs of a sector search spread from the datum like spokes 60° apart. Turning the pattern by half of that, 30°, puts the new legs midway between the old ones, over the water seen least well. Turning it by 60° or 120° would only take you along the same spokes again.
  cardId: sig-sector-turns
  citation: IAMSAR Volume III
- id: sig-iamsar-on-bridge
  type: blank
  stem: The search patterns are on your bridge in IAMSAR Volume ____.
  answers:
    - III
    - "3"
    - three
  explanation: Volume III, Mobile Facilities, is written for the ships and aircraft that carry out a rescue, so it is the one kept on board. It covers search patterns, coordinating on scene and your own emergencies. Volume I is about organisation and management, and Volume II is for mission coordinators ashore.
  cardId: sig-iamsar-volume
  citation: SOLAS V/21
