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
  explanation: A bearing changes fastest when you move across the line of sight. She will drag downwind, straight astern, so the bearing of C on the beam changes first. The mark right ahead seems the natural choice, but she moves directly away from it and its bearing stays the same.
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
  explanation: Watch the distance from the anchor. Fixes 1 to 3 move sideways at a steady distance, which is only swinging, so the dragging did not begin at fix 1. After fix 3 the positions run downwind and leave the circle. Neither yawing nor a turn of the tide can take her outside it.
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
  explanation: The circle must contain the stern, so its radius is the cable plus the yacht's length. Five shackles are 5 x 27.5 = 137.5 m, and adding 60 m gives 197.5 m. The cable alone, about 138 m, is only the circle of the bow, and 395 m is the diameter.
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
  explanation: Two independent signs agree, so treat her as dragging. The Master and the engines both take minutes to be ready, which is why they come first. Veering may help later, but going forward alone leaves the bridge empty and nobody else awake. More bearings only use up your sea room.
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
  explanation: With a lee shore this close you need to gain distance, and only the engines can do that. Veering is the usual cure, but three shackles are 82.5 m and the rocks are 60 m away. Heaving with the windlass alone shortens the scope, so she would drag faster.
  cardId: shp-dragging-actions
  citation: Standard practice
- id: shp-q-heavy-yaw
  type: mcq
  stem: She is sheering widely and snatching at her cable in a strong wind. What will reduce the yaw?
  options:
    - Lowering the second anchor underfoot
    - Shortening in to half the scope
    - Taking the load on the windlass
    - Moving weight aft to raise the bow
  answers:
    - Lowering the second anchor underfoot
  explanation: The snatch at the end of each sheer is what breaks an anchor out. A second anchor, just on the bottom at short stay, drags as the bow moves and so damps the swing. Shortening in may seem to limit her movement, but less cable means harder snatching and worse holding.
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
  explanation: A running moor lays one anchor upstream and one downstream, so the bow stays almost in one place and she swings in little more than her own length. An open moor also uses two anchors, but both lie ahead, so she would swing widely and cross her cables when the tide turned.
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
  explanation: The chain is heavy and under load, so let a rope take its weight. Pass the rope under it, make fast, lower your anchor clear and then slip the rope. Lifting it off from the tender looks quicker, but the chain can crush hands or sink the boat.
  cardId: shp-foul-anchor
  citation: Standard practice
- id: shp-q-ship-dragging-down
  type: mcq
  stem: A yacht to windward is dragging towards you with nobody on deck. You have called the Master. What next?
  options:
    - Sound five or more short blasts and start engines
    - Hold your position, since you anchored there first
    - Heave in cable so that you move up towards her
    - Keep calling her on VHF and wait for a reply
  answers:
    - Sound five or more short blasts and start engines
  explanation: You need to wake her crew and be able to move. Five or more short blasts are the warning signal, and running engines let you sheer clear. Having anchored first will not prevent a collision or excuse doing nothing. Heaving in takes you closer to her and weakens your own holding.
  cardId: shp-other-dragging
  citation: Standard practice
- id: shp-q-wide-moor
  type: tf
  stem: The wider the angle between the cables of an open moor, the less load each one carries.
  answers:
    - "false"
  explanation: The wider the angle, the more the two cables pull against each other instead of against the wind, so the load in each rises. At 120° each carries as much as a single cable would alone, and the second anchor gains you nothing. Keep the angle to about 60° or less.
  cardId: shp-open-moor
  citation: Standard practice
- id: shp-q-aweigh-underway
  type: tf
  stem: A yacht is underway as soon as her anchor leaves the seabed, even though it is still in the water.
  answers:
    - "true"
  explanation: Underway means not at anchor, made fast to the shore or aground. Once the anchor is aweigh, nothing holds her to the ground, so she is underway even if she is not moving. Lower the ball or change the lights then, without waiting for the anchor to come home.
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
  explanation: 'A foul hawse needs two anchors down, because it is the cables that twist round each other. A foul anchor is one anchor caught on something. Aweigh and home are the two ends of the lift: aweigh when it leaves the bottom, and home when it is stowed.'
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
  explanation: 'Running and standing moors both leave her between two anchors. In a running moor she drops the first while steaming ahead, and in a standing moor she stops, drops and falls back. The other two are for strong wind: an open moor adds holding, while an anchor underfoot only damps the yaw.'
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
  explanation: 'Time is distance divided by speed, and the speed is already in metres a minute: 360 / 60 = 6 minutes. That is the time until she strikes, not the time you have to think. If the engines take five minutes to prepare, only one is left, so call for them at once.'
  cardId: shp-dragging-actions
  citation: Standard practice
- id: shp-q-abandon-cable
  type: blank
  stem: To buoy your cable and let all of it run out, so that you can leave at once, is to ____ it.
  answers:
    - slip
    - slip and buoy
  explanation: 'To slip is to release the bitter end and leave the anchor and cable behind, when you must go and cannot weigh. The buoy and a recorded position let you recover them later. Veering is different: you pay out more cable but stay attached to it.'
  cardId: shp-slipping
  citation: Standard practice
- id: shp-q-loaded-cable
  type: blank
  stem: When she is moored between two anchors, the cable that takes the load is the ____ cable.
  answers:
    - riding
  explanation: The yacht rides to the anchor that is upstream of her, so the cable with the load is the riding cable. The slack one is the sleeping cable. The names describe the job and not a particular anchor, so the two change roles when the tide turns.
  cardId: shp-riding-cable
  citation: Standard practice
