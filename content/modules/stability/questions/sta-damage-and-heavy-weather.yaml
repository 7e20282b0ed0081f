- id: sta-q-compare-holes
  type: mcq
  figure: diagram:sta-hole-depths
  stem: Holes B and C are the same size. How does the flow through C compare with that through B?
  options:
    - About twice as much
    - About the same
    - About four times as much
    - About half as much
  answers:
    - About twice as much
  explanation: C is four times as deep, and flow follows the square root of depth, so it is doubled. It is the pressure that is four times as great.
  cardId: sta-inflow
  citation: Stability theory
- id: sta-q-flood-reported
  type: mcq
  stem: You are on watch at night. A deckhand reports water rising fast in the crew mess. What do you do first?
  options:
    - Sound the alarm and shut watertight doors
    - Go below yourself to judge how serious it is
    - Start a pump and see whether the level falls
    - Increase speed towards the nearest harbour
  answers:
    - Sound the alarm and shut watertight doors
  explanation: People must be woken and the flood contained before anything else, and the Master called. Waiting to see what the pump does wastes the minutes in which doors can still be shut.
  cardId: sta-flooding-actions
  citation: Standard practice
- id: sta-q-sweating-door
  type: mcq
  stem: After a collision, the shut watertight door to the bow thruster room is cold and sweating. What do you do?
  options:
    - Leave it shut and sound the space
    - Ease the clips and look through the gap
    - Open it and lead a pump hose inside
    - Open it to spread the water more evenly
  answers:
    - Leave it shut and sound the space
  explanation: The signs suggest water behind it. Once the clips are eased the pressure may throw it open for good, and you lose a second compartment.
  cardId: sta-suspect-space
  citation: Standard practice
- id: sta-q-rate-of-rise
  type: mcq
  stem: With the pumps running, water in a space 5 m by 4 m rises 10 cm in six minutes. By how much does the leak exceed the pumps?
  options:
    - 20 m³ an hour
    - 2 m³ an hour
    - 12 m³ an hour
    - 200 m³ an hour
  answers:
    - 20 m³ an hour
  explanation: The gain is 5 × 4 × 0.1 = 2 m³ in a tenth of an hour, or 20 m³ an hour. The figure of 2 m³ is for six minutes only.
  cardId: sta-timed-soundings
  citation: Standard practice
- id: sta-q-burst-cooling-pipe
  type: mcq
  stem: A generator's sea water cooling pipe bursts and the engine room bilge is filling. Which action deals with the cause?
  options:
    - Stop the generator and shut its seacock
    - Start the second bilge pump on that space
    - Shore up the forward engine room bulkhead
    - Transfer fuel to bring that side higher
  answers:
    - Stop the generator and shut its seacock
  explanation: The hull is intact, so closing the valve ends the flooding. More pumping helps, but treats only the result.
  cardId: sta-stop-leak
  citation: Standard practice
- id: sta-q-growing-roll
  type: mcq
  stem: In a regular beam swell each roll is larger than the last. What is the best action?
  options:
    - Make a bold alteration of course
    - Hold the course and reduce speed
    - Fill the pool to slow her roll
    - Hold the course and increase speed
  answers:
    - Make a bold alteration of course
  explanation: The swell is in step with her roll. With it right abeam, speed makes no difference to how often the waves arrive, so you must turn. Filling the pool would only reduce her stability.
  cardId: sta-synchronous
  citation: MSC.1/Circ.1228
- id: sta-q-surfing
  type: mcq
  stem: Running before a steep sea, she begins to surf and the steering goes light. What do you do?
  options:
    - Slow down and steer by hand
    - Speed up to stay on the wave
    - Put the helm hard over at once
    - Leave her to the autopilot
  answers:
    - Slow down and steer by hand
  explanation: Surfing with little rudder grip is the start of a broach. Slowing lets the crests pass under her. Staying on the wave prolongs the very condition that is dangerous.
  cardId: sta-broaching
  citation: MSC.1/Circ.1228
- id: sta-q-docking-loss
  type: mcq
  stem: A 500 tonne yacht has a KM of 4.0 m and a GM of 0.60 m. In dock the upthrust reaches 25 tonnes. What GM is left?
  options:
    - 0.40 m
    - 0.20 m
    - 0.80 m
    - 0.55 m
  answers:
    - 0.40 m
  explanation: "The loss is 25 × 4.0 ÷ 500 = 0.20 m, leaving 0.40 m. Support at the keel does not add stability: it acts like weight taken from the very bottom."
  cardId: sta-docking-gm
  citation: Stability theory
- id: sta-q-gale-preparation
  type: mcq
  stem: A gale is forecast. Which of these improves her stability?
  options:
    - Draining the sun deck pool
    - Half filling every empty tank
    - Opening the tank cross-connections
    - Moving spare chain to the upper deck
  answers:
    - Draining the sun deck pool
  explanation: Draining the pool removes both top weight and a free surface. Half-filled tanks and open cross-connections add free surface, and lifting the chain raises G.
  cardId: sta-weather-preparation
  citation: Standard practice
- id: sta-q-two-compartments
  type: tf
  stem: A yacht built to a one-compartment standard may sink from a single hole if a watertight door is left open.
  answers:
    - "true"
  explanation: The calculation assumes that the flood stops at the bulkheads. An open door lets it fill two compartments, which she was never shown to survive.
  cardId: sta-damage-standard
  citation: Yacht Code
- id: sta-q-shore-force-back
  type: tf
  stem: Shores should be tightened until a bulging bulkhead is pushed back flat.
  answers:
    - "false"
  explanation: Forcing strained plating back can split it. Shores are set only to stop it moving further, and are then watched.
  cardId: sta-shoring-aim
  citation: Standard practice
- id: sta-q-sea-motions
  type: match
  stem: Match each danger to its description.
  pairs:
    - left: Broaching
      right: Thrown beam-on while surfing
    - left: Pooping
      right: A sea breaks over the stern
    - left: Synchronous rolling
      right: One wave for every roll
    - left: Parametric rolling
      right: Two waves for every roll
  explanation: The first two belong to following seas. The other two are kinds of resonance, and both are broken by changing how often she meets the waves.
  cardId: sta-parametric
  citation: MSC.1/Circ.1228
- id: sta-q-damage-gear
  type: match
  stem: Match each problem to the best first remedy.
  pairs:
    - left: Small round hole
      right: Softwood plug
    - left: Split pipe
      right: Rubber and clamps
    - left: Bulging bulkhead
      right: Shores
    - left: Large ragged hole
      right: Mattress and board
  explanation: "Choose what fits the shape of the damage. None needs to be perfect: the aim is to cut the flow to what the pumps can handle."
  cardId: sta-stop-leak
  citation: Standard practice
- id: sta-q-time-in-hand
  type: blank
  stem: Floodwater is rising 4 cm a minute and is 80 cm below the batteries. At that rate you have ____ minutes.
  answers:
    - 20
    - twenty
    - 20 min
    - 20 minutes
  explanation: "Divide the height left by the rate: 80 ÷ 4 = 20 minutes. Give the Master a time, since that decides when to call for help."
  cardId: sta-timed-soundings
  citation: Standard practice
- id: sta-q-docking-period
  type: blank
  stem: In dry dock, the time between the stern touching and the whole keel landing is the ____ period.
  answers:
    - critical
  explanation: The upthrust is growing and GM is falling, but the side supports cannot yet hold her up.
  cardId: sta-docking-condition
  citation: Stability theory
- id: sta-q-bow-flood-trim
  type: blank
  stem: When a compartment near the bow is opened to the sea, she sinks deeper and trims by the ____.
  answers:
    - head
    - bow
    - bows
  explanation: Buoyancy has been lost forward, so that end goes down until enough intact hull is immersed to replace it.
  cardId: sta-flooding-effects
  citation: Stability theory
