- id: shp-q-best-bearing
  type: mcq
  figure: diagram:shp-anchor-marks
  stem: You can watch only one compass bearing. Which mark gives the earliest warning of dragging?
  options:
    - Mark C
    - Mark A
    - Mark B
    - Mark D
  answers:
    - Mark C
  explanation: She will drag down the page, across the line of sight to C. She moves almost along the lines to the others, so their bearings barely change.
  cardId: shp-beam-bearing
  citation: Standard practice
- id: shp-q-read-plot
  type: mcq
  figure: diagram:shp-position-history
  stem: These fixes were taken two minutes apart. The circle is your swinging circle. What is happening?
  options:
    - She has been dragging since about fix 3
    - She is yawing normally on her cable
    - She is swinging to the turn of the tide
    - She has been dragging since fix 1
  answers:
    - She has been dragging since about fix 3
  explanation: Fixes 1 to 3 lie on an arc at a steady distance from the anchor, which is swinging. After that the distance grows downwind.
  cardId: shp-dragging-signs
  citation: Standard practice
- id: shp-q-circle-radius
  type: mcq
  stem: A 60 m yacht lies to five shackles. Before any safety margin, what swinging radius should you allow?
  options:
    - About 198 m
    - About 138 m
    - About 168 m
    - About 395 m
  answers:
    - About 198 m
  explanation: Five shackles are 137.5 m, and the stern is another 60 m from the anchor. The cable alone gives only the circle of the bow.
  cardId: shp-swinging-circle
  citation: Standard practice
- id: shp-q-first-action
  type: mcq
  stem: At 0300 the anchor alarm sounds in a squall and a beam transit is opening. What do you do first?
  options:
    - Call the Master and have the engines started
    - Widen the alarm circle and take more bearings
    - Go forward alone and veer two more shackles
    - Wait for the squall to pass, then fix again
  answers:
    - Call the Master and have the engines started
  explanation: Two separate signs agree, and engines take time. Going forward alone leaves the bridge empty and nobody else awake.
  cardId: shp-dragging-actions
  citation: STCW A-VIII/2
- id: shp-q-rocks-astern
  type: mcq
  stem: She is dragging with rocks 60 m astern. The engines are now running. What is the best action?
  options:
    - Motor ahead, weigh and move clear
    - Veer three more shackles quickly
    - Go astern to dig the anchor in
    - Heave in with the windlass alone
  answers:
    - Motor ahead, weigh and move clear
  explanation: Three shackles are over 80 m, so veering would put her on the rocks. Only the engines can gain you distance.
  cardId: shp-dragging-actions
  citation: Standard practice
- id: shp-q-heavy-yaw
  type: mcq
  stem: She is sheering widely and snatching at her cable in a strong wind. What will reduce the yaw?
  options:
    - Lowering the second anchor underfoot
    - Shortening in to half the scope
    - Taking the load on the windlass
    - Running the stabilisers at full gain
  answers:
    - Lowering the second anchor underfoot
  explanation: The second anchor drags on the bottom and brakes the bow. Less cable would make the snatching harder and the holding worse.
  cardId: shp-yawing
  citation: Standard practice
- id: shp-q-narrow-river
  type: mcq
  stem: You must anchor for two days in a narrow tidal river with very little swinging room. Which method suits?
  options:
    - A running moor
    - An open moor
    - One anchor at long stay
    - One anchor with a second underfoot
  answers:
    - A running moor
  explanation: Lying between an upstream and a downstream anchor keeps the bow almost in one place. With an open moor she swings widely and crosses her cables at each tide.
  cardId: shp-riding-cable
  citation: Standard practice
- id: shp-q-lifted-chain
  type: mcq
  stem: Your anchor comes up with a neighbour's chain across its flukes. What do you do?
  options:
    - Hang the chain on a rope and lower the anchor
    - Send a deckhand in the tender to lift it off
    - Go full astern until the chain slides clear
    - Heave the anchor home with the chain on it
  answers:
    - Hang the chain on a rope and lower the anchor
  explanation: The rope holds the weight while the anchor drops out from under it. A loaded chain can crush hands or sink the tender.
  cardId: shp-foul-anchor
  citation: Standard practice
- id: shp-q-ship-dragging-down
  type: mcq
  stem: A yacht to windward is dragging towards you with nobody on deck. You have called the Master. What next?
  options:
    - Sound five or more short blasts and start engines
    - Hold your position, since you anchored there first
    - Heave in cable so that you move up towards her
    - Fire a red parachute flare to wake up her crew
  answers:
    - Sound five or more short blasts and start engines
  explanation: You need to wake her crew and be able to move. Having anchored first will not prevent the collision.
  cardId: shp-other-dragging
  citation: Standard practice
- id: shp-q-wide-moor
  type: tf
  stem: The wider the angle between the cables of an open moor, the less load each one carries.
  answers:
    - "false"
  explanation: As with a sling, a wide angle increases the load. At 120° each cable carries the whole force of the wind.
  cardId: shp-open-moor
  citation: Standard practice
- id: shp-q-aweigh-underway
  type: tf
  stem: A yacht is underway as soon as her anchor leaves the seabed, even though it is still in the water.
  answers:
    - "true"
  explanation: She is no longer held to the ground. The anchor ball comes down then, and the steering rules apply to her.
  cardId: shp-aweigh
  citation: Rule 3(i)
- id: shp-q-anchor-states
  type: match
  stem: Match each anchor report to its meaning.
  pairs:
    - left: Foul hawse
      right: Two cables twisted together
    - left: Foul anchor
      right: Caught on an obstruction
    - left: Aweigh
      right: Just off the bottom
    - left: Home
      right: Stowed in the hawse pipe
  explanation: A foul hawse needs two anchors down, while a foul anchor can happen with one. Aweigh and home are stages of weighing.
  cardId: shp-foul-hawse
  citation: Standard practice
- id: shp-q-kinds-of-moor
  type: match
  stem: Match each way of using two anchors to its description.
  pairs:
    - left: Running moor
      right: First anchor dropped with headway
    - left: Standing moor
      right: Falls back between the two drops
    - left: Open moor
      right: Both cables lead ahead
    - left: Anchor underfoot
      right: Drags to damp the yaw
  explanation: Running and standing moors end the same way and differ in how they are laid. The other two are for strong wind.
  cardId: shp-running-moor
  citation: Standard practice
- id: shp-q-time-to-rocks
  type: blank
  stem: She is dragging at 2 knots, about 60 m a minute, towards a reef 360 m astern. You have ____ minutes.
  answers:
    - 6
    - six
    - 6 min
    - 6 minutes
  explanation: Divide 360 by 60. Compare that with the time needed to wake the crew and start the engines.
  cardId: shp-dragging-actions
  citation: Standard practice
- id: shp-q-abandon-cable
  type: blank
  stem: To buoy your cable and let all of it run out, so that you can leave at once, is to ____ it.
  answers:
    - slip
    - slip and buoy
  explanation: You release the bitter end and leave the anchor behind. The buoy and a recorded position let you recover it.
  cardId: shp-slipping
  citation: Standard practice
- id: shp-q-loaded-cable
  type: blank
  stem: When she is moored between two anchors, the cable that takes the load is the ____ cable.
  answers:
    - riding
  explanation: The slack one is the sleeping cable. They change roles when the tide turns.
  cardId: shp-riding-cable
  citation: Standard practice
