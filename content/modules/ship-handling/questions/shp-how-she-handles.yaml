- id: shp-q-split-engines
  type: mcq
  figure: diagram:shp-split-engines
  stem: This yacht is stopped with her rudders amidships. What do these engine movements do?
  options:
    - Turn her bow to starboard
    - Turn her bow to port
    - Move her bodily to starboard
    - Move her bodily to port
  answers:
    - Turn her bow to starboard
  explanation: The shafts lie on opposite sides of the centreline. The port engine pushes its side forward and the starboard engine pulls its side back, so the bow turns to starboard, towards the engine going astern. That is only a twist. Moving bodily sideways needs another force, such as the bow thruster.
  cardId: shp-twin-screw
  citation: Standard practice
- id: shp-q-name-distance
  type: mcq
  figure: diagram:shp-turn-letters
  stem: Which measurement of this turning circle is marked C?
  options:
    - Tactical diameter
    - Transfer
    - Advance
    - Head reach in a crash stop
  answers:
    - Tactical diameter
  explanation: C is measured across the original course to the point where she has turned 180°, which is the tactical diameter. It tells you the width needed to turn right round. Transfer is also a sideways distance, but after only 90°, as at B. Advance, at A, is measured along the original course.
  cardId: shp-turning-circle
  citation: Standard practice
- id: shp-q-going-astern
  type: mcq
  stem: Your yacht has one right-handed fixed propeller. From slow ahead in calm water, you go half astern. What does she do?
  options:
    - The bow swings to starboard
    - The bow swings to port
    - She stops on a steady heading
    - She moves bodily to starboard
  answers:
    - The bow swings to starboard
  explanation: A propeller pushes sideways as well, most strongly when going astern. A right-handed fixed one walks the stern to port, so she pivots and the bow swings to starboard. If you chose port, you remembered the right direction but applied it to the wrong end of the yacht.
  cardId: shp-transverse-thrust
  citation: Standard practice
- id: shp-q-leave-quay
  type: mcq
  stem: You are moving slowly ahead with a quay one metre off your port side. What is the danger in going hard to starboard?
  options:
    - The port quarter swings into the quay
    - The port bow is drawn into the quay
    - The starboard quarter swings out into the fairway
    - She slides bodily to starboard without turning
  answers:
    - The port quarter swings into the quay
  explanation: A rudder turns a yacht by pushing her stern the opposite way. With headway the pivot point is well forward, so starboard helm swings most of her length to port, into a quay only one metre away. The bow does move clear, which is why people watching it forget the stern.
  cardId: shp-stern-swing
  citation: Standard practice
- id: shp-q-weak-thruster
  type: mcq
  stem: At 6 knots ahead, full bow thrust hardly turns her. Why?
  options:
    - It is near the pivot and the flow weakens it
    - The pivot has moved aft, away from the thruster
    - Transverse thrust is cancelling the thruster
    - The thruster only works with the rudder over
  answers:
    - It is near the pivot and the flow weakens it
  explanation: A force turns her best when it acts far from the pivot point. Headway moves the pivot forward, close to the thruster, and water rushing past the tunnel also weakens its jet. The pivot moves aft only with sternway, and that lengthens the lever and makes the thruster more effective.
  cardId: shp-thruster
  citation: Standard practice
- id: shp-q-tight-corner
  type: mcq
  stem: At 2 knots you need a tighter turn, with as little extra speed as possible. What do you do?
  options:
    - Helm hard over, then a short burst ahead
    - A long burst ahead, then helm hard over
    - Stop the engines, then put the helm hard over
    - Go slow astern with the helm hard over
  answers:
    - Helm hard over, then a short burst ahead
  explanation: A rudder needs water flowing past it, and the propeller's wash can supply that without much boat speed. With the helm already hard over, a short burst goes straight into turning her. Power before helm only adds speed, and stopping the engines takes away the flow that the rudder needs.
  cardId: shp-kick-ahead
  citation: Standard practice
- id: shp-q-gust-force
  type: mcq
  stem: A 10 knot beam wind pushes your yacht with 0.8 tonnes. What will a 30 knot gust give?
  options:
    - 7.2 tonnes
    - 2.4 tonnes
    - 3.2 tonnes
    - 4.8 tonnes
  answers:
    - 7.2 tonnes
  explanation: 'Wind force rises with the square of the wind speed. From 10 to 30 knots is three times the speed, so the force is 3 x 3 = 9 times as great: 0.8 x 9 = 7.2 tonnes. Simply trebling it gives 2.4 tonnes, which badly underestimates what your thrusters must hold.'
  cardId: shp-wind-force
  citation: Standard practice
- id: shp-q-zero-pitch
  type: mcq
  stem: Approaching at 6 knots, you put a single controllable-pitch propeller straight to zero pitch. What should you expect?
  options:
    - She becomes hard to steer
    - The shaft stops turning at once
    - The rudder becomes more effective
    - She holds her speed for longer
  answers:
    - She becomes hard to steer
  explanation: A controllable-pitch propeller keeps turning and changes only the angle of its blades. At zero pitch the flat, spinning blades act like a disc that blocks the flow to the rudder, so steering becomes poor. It is not like neutral on a gearbox, because the shaft does not stop. Reduce pitch in stages.
  cardId: shp-controllable-pitch
  citation: Standard practice
- id: shp-q-object-ahead
  type: mcq
  stem: Your advance is 170 m and your crash stop distance is 320 m. In clear, open water you sight wreckage 260 m ahead. What do you do?
  options:
    - Put the helm hard over at once
    - Go full astern with the helm amidships
    - Stop the engines and let her drift
    - Reduce to half speed and then decide
  answers:
    - Put the helm hard over at once
  explanation: Compare each distance with the 260 m available. She turns through 90° within her advance of 170 m, which leaves 90 m in hand. A crash stop needs 320 m, which is 60 m too much. Full astern is the natural reaction, but she would still hit, and you would lose steering as well.
  cardId: shp-stopping
  citation: Standard practice
- id: shp-q-stern-to-wind
  type: tf
  stem: A motor yacht making sternway tends to turn her stern into the wind.
  answers:
    - "true"
  explanation: "With sternway the pivot point moves aft, so most of the yacht's high side lies forward of it. The wind pushes on that long lever and blows the bow away, leaving the stern pointing into the wind. Rather than fight this, use it: stern to wind is an easy way to wait."
  cardId: shp-stern-seeks-wind
  citation: Standard practice
- id: shp-q-jet-coasting
  type: tf
  stem: A waterjet yacht with no rudders steers normally while she coasts with the jets stopped.
  answers:
    - "false"
  explanation: A waterjet steers by pointing its stream of water with a nozzle, so with no thrust there is nothing to point. A yacht with rudders can steer while she coasts, because water still flows past them. Without rudders, speed alone does not help, and you must keep some thrust on.
  cardId: shp-jets-and-pods
  citation: Standard practice
- id: shp-q-downstream-approach
  type: tf
  stem: Berthing with the stream behind you gives better control than heading into it.
  answers:
    - "false"
  explanation: Steering depends on speed through the water, but you meet the berth at your speed over the ground. At 3 knots into a 2 knot stream you steer well and approach at only 1 knot. With that stream behind you, the same steering would mean arriving at 5 knots.
  cardId: shp-stem-stream
  citation: Standard practice
- id: shp-q-pivot-positions
  type: match
  stem: Match her movement to the position of the pivot point.
  pairs:
    - left: Making headway
      right: Towards the bow
    - left: Stopped
      right: Near amidships
    - left: Making sternway
      right: Towards the stern
  explanation: 'The pivot point starts near amidships and moves in the direction of travel: forward with headway and aft with sternway. A control works best when it is far from the pivot. That is why the rudder has the long lever going ahead, and the bow thruster has it going astern.'
  cardId: shp-pivot
  citation: Standard practice
- id: shp-q-propulsion-astern
  type: match
  stem: Match each system to the way that it gives astern thrust.
  pairs:
    - left: Fixed-pitch propeller
      right: The shaft reverses
    - left: Controllable-pitch propeller
      right: The blades twist
    - left: Waterjet
      right: A bucket drops
    - left: Azimuth pod
      right: The unit swivels
  explanation: Fixed blades cannot change their angle, so the shaft must turn the other way. A controllable-pitch shaft never reverses, and twists its blades instead. A waterjet always pumps aft, so a bucket drops to deflect the stream forward, while a pod turns the whole unit to point its thrust.
  cardId: shp-jets-and-pods
  citation: Standard practice
- id: shp-q-short-round-side
  type: blank
  stem: With a single left-handed fixed propeller and no wind, it is best to turn short round to ____.
  answers:
    - port
    - left
    - the left
    - port side
  explanation: Turn the way that transverse thrust helps during the astern movements. A left-handed fixed propeller going astern takes the stern to starboard and the bow to port, so it keeps a port turn going. Starboard is the familiar answer, but that is for the more common right-handed propeller.
  cardId: shp-transverse-thrust
  citation: Standard practice
- id: shp-q-ground-speed
  type: blank
  stem: You head into a 2.5 knot stream at 4 knots through the water. You approach the berth at ____ knots.
  answers:
    - 1.5
    - 1,5
    - one and a half
    - 1.5 knots
    - 1.5 kn
  explanation: 'The berth is fixed to the ground, so you need your speed over the ground. The stream is against you, so subtract it: 4 - 2.5 = 1.5 knots, while the rudder still feels 4 knots. Adding gives 6.5 knots, which is what you would make with the stream behind you.'
  cardId: shp-stem-stream
  citation: Standard practice
