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
  explanation: The port side is pushed forward and the starboard side pulled back, so she twists to starboard. Moving bodily sideways needs a second force, such as the bow thruster.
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
  explanation: C is the sideways distance after 180° of turn. Transfer is the sideways distance after only 90°, marked B.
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
  explanation: Transverse thrust walks the stern to port, which points the bow to starboard. It is easy to remember "port" and apply it to the wrong end.
  cardId: shp-transverse-thrust
  citation: Standard practice
- id: shp-q-leave-quay
  type: mcq
  stem: You are moving slowly ahead with a quay one metre off your port side. What is the danger in going hard to starboard?
  options:
    - The port quarter swings into the quay
    - The port bow is drawn into the quay
    - She heels inwards and loses her steering
    - The pivot point jumps to the stern
  answers:
    - The port quarter swings into the quay
  explanation: The rudder turns her by pushing the stern to port. The bow does move away, but the long after part swings the other way.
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
  explanation: Headway brings the pivot forward and shortens the lever, and the passing water spoils the jet. A pivot further aft would help the thruster.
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
  explanation: With the rudder already over, the wash turns her at once. Power before helm only adds speed, and stopping the engines takes away the flow.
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
  explanation: "Three times the speed gives nine times the force: 0.8 × 9 = 7.2 tonnes. Simply trebling it to 2.4 badly underestimates a gust."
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
  explanation: The flat, spinning blades act like a disc in front of the rudder. The shaft keeps turning, so take the pitch off in stages.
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
  explanation: She can turn through 90° within 170 m, but cannot stop within 260 m. Going astern would also take away your steering.
  cardId: shp-stopping
  citation: Standard practice
- id: shp-q-stern-to-wind
  type: tf
  stem: A motor yacht making sternway tends to turn her stern into the wind.
  answers:
    - "true"
  explanation: The pivot is aft, so the wind acts mostly forward of it and blows the bow away, like a weathervane.
  cardId: shp-stern-seeks-wind
  citation: Standard practice
- id: shp-q-jet-coasting
  type: tf
  stem: A waterjet yacht with no rudders steers normally while she coasts with the jets stopped.
  answers:
    - "false"
  explanation: She steers by pointing her thrust. With none, the nozzles do nothing, whatever her speed.
  cardId: shp-jets-and-pods
  citation: Standard practice
- id: shp-q-downstream-approach
  type: tf
  stem: Berthing with the stream behind you gives better control than heading into it.
  answers:
    - "false"
  explanation: To keep water flowing past the rudder you would have to go faster than the stream. Heading into it lets you steer while almost stopped over the ground.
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
  explanation: The pivot moves in the direction of travel. The control furthest from it has the most leverage.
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
  explanation: Knowing the method tells you the delay and the side effects. A controllable-pitch shaft, for example, never changes direction.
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
  explanation: Going astern, a left-handed propeller takes the stern to starboard and the bow to port. That keeps a port turn going.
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
  explanation: "Subtract the stream: 4 − 2.5 = 1.5 knots over the ground, while the rudder still feels 4 knots."
  cardId: shp-stem-stream
  citation: Standard practice
