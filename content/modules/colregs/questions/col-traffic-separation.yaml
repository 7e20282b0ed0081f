- id: col-q-lane-ferry
  type: mcq
  figure: diagram:col-tss-ferry-question
  stem: Your 50 m motor yacht is following the lane. The ferry is in sight on a steady bearing. What do you do?
  options:
    - Give way, and pass astern of her
    - Stand on, as you are following the lane
    - Stand on, as she must not impede you
    - Turn to port into the separation zone
  answers:
    - Give way, and pass astern of her
  explanation: It is an ordinary crossing and she is on your starboard side, so turn to starboard or slow down. Only fishing vessels, sailing vessels and those under 20 m have a duty not to impede lane traffic.
  cardId: col-tss-no-priority
  citation: Rule 10(a); Rule 15
- id: col-q-which-crosses
  type: mcq
  figure: diagram:col-tss-crossing-question
  stem: Each yacht is shown on her heading, with her ground track dashed. Which crosses as Rule 10 requires?
  options:
    - B only
    - A only
    - C only
    - Both A and B
  answers:
    - B only
  explanation: B points straight across and accepts being set along the lane. A has a right-angle track, but gets it by heading into the stream, which is the classic mistake. C crosses obliquely on both counts.
  cardId: col-tss-crossing
  citation: Rule 10(c)
- id: col-q-sail-crossing-lane
  type: mcq
  figure: lights:sailing/starboard/night
  stem: Your motor yacht is following a lane. This vessel is crossing from port, now close and on a steady bearing. What is the position?
  options:
    - She should not have impeded you, but you must keep clear
    - She should not have impeded you, so you must stand on
    - She is to port of you, so the crossing Rule makes her give way
    - She had no duty towards you, and you must keep clear
  answers:
    - She should not have impeded you, but you must keep clear
  explanation: A green sidelight with no masthead light is a sailing vessel. Rule 10(j) required her to leave you room. Now that risk exists you are still bound by the steering Rules, and power keeps clear of sail.
  cardId: col-tss-not-impede
  citation: Rule 10(j); Rule 8(f)(iii); Rule 18(a)(iv)
- id: col-q-wrong-way-worker
  type: mcq
  figure: lights:ram-50m-or-more-making-way/starboard/day
  stem: A ship showing these shapes is moving slowly against the flow in your lane, lifting a telephone cable. Is she breaking Rule 10?
  options:
    - No, she is exempt as far as the work requires
    - No, these shapes exempt any vessel from the Rule
    - Yes, she may work only in the separation zone
    - Yes, only vessels servicing buoys are exempt
  answers:
    - No, she is exempt as far as the work requires
  explanation: Rule 10(l) exempts a restricted vessel that is laying, servicing or picking up a submarine cable, as far as the work requires, because she must follow the cable wherever it lies. Work on the safety of navigation is exempt too. Other restricted vessels are not, so the shapes alone are not enough.
  cardId: col-tss-exempt
  citation: Rule 10(l)
- id: col-q-inshore-who
  type: mcq
  stem: Which of these may use the inshore traffic zone when the adjacent lane is safe?
  options:
    - A 60 m motor yacht bound for a port inside the zone
    - A 30 m motor yacht on passage, saving six miles
    - A 45 m ketch on passage, motoring with her sails set
    - A 25 m trawler on passage, with her gear stowed
  answers:
    - A 60 m motor yacht bound for a port inside the zone
  explanation: "Any vessel may use the zone to reach a place within it. The other three are all power-driven, 20 m or more and passing through: the ketch is not sailing and the trawler is not fishing."
  cardId: col-tss-inshore-reasons
  citation: Rule 10(d)
- id: col-q-join-side
  type: mcq
  stem: You leave a port halfway along a scheme and need to join the nearer lane, which runs 270°. Which heading is best as you enter from its northern side?
  options:
    - 255°
    - 180°
    - 225°
    - 285°
  answers:
    - 255°
  explanation: Join at as small an angle to the flow as practicable. From the north you need a little southing, so 255° merges at 15°. A heading of 180° is for crossing, and 285° takes you away from the lane.
  cardId: col-tss-joining
  citation: Rule 10(b)(iii)
- id: col-q-enter-separation-zone
  type: mcq
  stem: Which is a permitted reason for entering a separation zone?
  options:
    - To avoid immediate danger
    - To overtake a slow ship in the lane
    - To drift while waiting for a pilot
    - To keep away from the wash of ships
  answers:
    - To avoid immediate danger
  explanation: A separation zone keeps opposing traffic apart, so it must stay empty. Apart from crossing, joining or leaving, Rule 10(e) lets you enter only in an emergency to avoid immediate danger, or to fish. It looks like spare room for overtaking or waiting, but those are only conveniences.
  cardId: col-tss-separation-zone
  citation: Rule 10(e)
- id: col-q-receive-yg
  type: mcq
  stem: A patrol vessel flashes YG at you in the Dover Strait. What should you do first?
  options:
    - Check your position and heading against the scheme
    - Stop your engines and prepare to receive a boarding party
    - Switch on your AIS and send your passage report again
    - Reduce your speed, as your wash is causing damage
  answers:
    - Check your position and heading against the scheme
  explanation: YG means that you appear not to be complying with the traffic separation scheme. So check that you are in the right lane and on the right heading, correct the error safely and call the Master. It is not an order to stop, and stopping could endanger ships astern.
  cardId: col-tss-yg
  citation: Code of Signals; MGN 364
- id: col-q-passing-outside
  type: mcq
  stem: Your route passes seaward of a scheme that you do not need to use. How should you draw it?
  options:
    - As far from the scheme as is practicable
    - Just outside the edge of the outer lane
    - Along the middle of the separation zone
    - Inside the outer lane, close to its seaward edge
  answers:
    - As far from the scheme as is practicable
  explanation: Rule 10(h) tells a vessel that is not using a scheme to avoid it by as wide a margin as practicable. Running just outside the edge may look legal, but it puts you close to the ships in the lane, perhaps head-on, and leaves neither of you room to turn.
  cardId: col-tss-not-using
  citation: Rule 10(h)
- id: col-q-fish-in-zone
  type: tf
  stem: A vessel may enter a separation zone in order to fish.
  answers:
    - "true"
  explanation: "A separation zone is normally kept empty, but Rule 10(e) gives two exceptions: an emergency, to avoid immediate danger, and fishing within the zone. So expect to meet fishing vessels there. They must still not impede any vessel that is following a traffic lane."
  cardId: col-tss-separation-zone
  citation: Rule 10(e)(ii)
- id: col-q-tss-fog
  type: tf
  stem: Rule 10 is suspended in fog, when Rule 19 takes its place.
  answers:
    - "false"
  explanation: Rule 10 is in Section I, which applies in any visibility, so you keep to your lane and cross at right angles in fog too. Rule 19 takes the place only of the in-sight Rules, 11 to 18. In fog you obey Rules 10 and 19 together.
  cardId: col-section-one
  citation: Rule 4; Rule 19(c)
- id: col-q-heading-quickest
  type: tf
  stem: With a stream running along the lane, a right-angle heading gets you across sooner than a right-angle ground track.
  answers:
    - "true"
  explanation: On a right-angle heading all of your speed carries you across, and the stream only moves you along the lane. To hold a right-angle track you must point partly into the stream, which wastes some speed. The track looks shorter on the plotter, but it takes longer.
  cardId: col-tss-why-heading
  citation: Rule 10(c)
- id: col-q-match-tss-actions
  type: match
  stem: Match each intention at a traffic scheme to the correct method.
  pairs:
    - left: Crossing a lane
      right: Right-angle heading
    - left: Joining from the side
      right: Small angle
    - left: Not using the scheme
      right: Wide margin
    - left: Passing a termination
      right: Particular caution
  explanation: Crossing and joining are opposites, so that other ships can tell which you intend. A right-angle heading gets you across quickly, and a small angle lets you merge with the flow. The ends need particular caution because traffic converges there, and a vessel not using the scheme stays well away.
  cardId: col-tss-terminations
  citation: Rule 10
- id: col-q-match-tss-parts
  type: match
  stem: Match each part of a scheme to its purpose.
  pairs:
    - left: Traffic lane
      right: One-way flow
    - left: Separation zone
      right: Keeps opposing streams apart
    - left: Inshore traffic zone
      right: Local and small craft
    - left: Termination
      right: Normal place to join
  explanation: Through traffic joins at a termination and follows the one-way lane. The two zones are easily confused. The separation zone divides the traffic and is normally kept empty. The inshore traffic zone lies between the scheme and the coast, and is used by local, small, sailing and fishing vessels.
  cardId: col-tss-inshore-vessels
  citation: Rule 10(b); Rule 10(d)
- id: col-q-crossing-heading
  type: blank
  stem: A lane runs 070° and the stream sets 070° at 2 knots. To cross it towards the south-south-east, you steer ____ degrees true.
  answers:
    - 160
    - 160°
    - 160T
    - 160°T
    - 160 degrees
  explanation: "Rule 10(c) requires a heading at right angles to the traffic flow: 070° + 90° = 160°. Make no allowance for the 2 knot stream. Steering up into it would give a right-angle track, but it would keep you in the lane longer and show other ships a misleading aspect."
  cardId: col-tss-crossing
  citation: Rule 10(c)
- id: col-q-set-along-lane
  type: blank
  stem: You cross a 6 mile lane at 12 knots on a right-angle heading. A 4 knot stream runs along it. You are set ____ miles along the lane.
  answers:
    - 2
    - two
    - 2.0
    - 2 miles
    - 2 nm
    - 2nm
    - 2 nautical miles
  explanation: On a right-angle heading, crossing takes 6 miles divided by 12 knots, which is half an hour. In that time the stream carries you 4 x 0.5 = 2 miles along the lane. Plan for this by starting up-stream, and do not change your heading to cancel it.
  cardId: col-tss-why-heading
  citation: Rule 10(c)
- id: col-q-dover-tonnage
  type: blank
  stem: Reporting in the Dover Strait is compulsory for vessels of ____ GT and over.
  answers:
    - 300
    - three hundred
    - 300 GT
    - 300GT
  explanation: The Dover Strait reporting system, CALDOVREP, is compulsory from 300 GT, so that the shore stations know who is in this crowded water. It is not only for merchant ships, and takes in many large yachts. South-west bound you report to Channel VTS, and north-east bound to Gris-Nez Traffic.
  cardId: col-tss-dover
  citation: MGN 364
