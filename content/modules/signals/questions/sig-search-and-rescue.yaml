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
  explanation: Right-angle turns with legs that grow outwards from the datum make an expanding square. A sector search keeps returning through the datum.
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
  explanation: This is a sector search, which concentrates on a small area round an accurate datum. An old or vague position needs parallel tracks.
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
  explanation: Each turn in a sector search is 120° to starboard, and 020° plus 120° is 140°. The inside angle of the triangle is 60°, which tempts people to 080°.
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
  explanation: The legs are 1, 1, 2, 2 and 3 spacings, so the fifth is 3 × 1.5 = 4.5 miles. Growing every leg would wrongly give 7.5.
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
  explanation: The best speed of the slowest keeps the line abreast and covers the most water without gaps. Different speeds would break up the formation.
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
  explanation: A westerly wind blows the raft east, the same way as the current. Two knots for three hours is 6 miles. They do not cancel, because wind is named for where it comes from.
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
  explanation: The duty rests on the Master, and no owner or charterer may override it. Logging a reason is for a vessel that cannot reasonably help, and a schedule is no such reason.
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
  explanation: The first to arrive normally acts as on-scene coordinator until the mission coordinator arranges otherwise. Size gives no automatic authority.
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
  explanation: Out of the water, blood drains to the legs and a cold heart may fail, so keep him horizontal. His hands will be too weak to climb or grip.
  cardId: sig-horizontal-recovery
  citation: IAMSAR Volume III
- id: sig-spacing-in-rough-sea
  type: tf
  stem: When the sea gets up during a search, the track spacing should be increased.
  answers: ['false']
  explanation: Waves and whitecaps hide the object, so it is seen at a shorter range and the tracks must be closer together.
  cardId: sig-track-spacing
  citation: IAMSAR Volume III
- id: sig-square-starts-at-datum
  type: tf
  figure: diagram:sig-pattern-spiral
  stem: This pattern begins at the most probable position of the search object.
  answers: ['true']
  explanation: An expanding square starts at the datum and works outwards, so the likeliest water is searched first.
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
  explanation: Leeway and current add up to drift. Drift moves the reported position to the datum, and the tracks are spaced out from there.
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
  explanation: The plan comes from the centre ashore. The on-scene coordinator adapts it to conditions, allots tracks and reports back.
  cardId: sig-sar-roles
  citation: IAMSAR Volume III
- id: sig-area-covered
  type: blank
  stem: Searching at 10 knots with a track spacing of 2 miles, you cover ____ square miles in three hours.
  answers:
    - "60"
    - sixty
    - 60 square miles
  explanation: "Area is spacing times speed times time: 2 × 10 × 3 = 60. Thirty is only the distance run."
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
  explanation: The spokes are 60° apart, so a 30° offset puts the new legs midway between the old ones.
  cardId: sig-sector-turns
  citation: IAMSAR Volume III
- id: sig-iamsar-on-bridge
  type: blank
  stem: The search patterns are on your bridge in IAMSAR Volume ____.
  answers:
    - III
    - "3"
    - three
  explanation: Volume III is written for ships and aircraft. The first two volumes are for governments and rescue centres.
  cardId: sig-iamsar-volume
  citation: SOLAS V/21
