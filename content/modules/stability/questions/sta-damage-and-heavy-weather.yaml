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
  explanation: Flow through a hole grows with the square root of its depth. C is 2 / 0.5 = 4 times as deep as B, and the square root of 4 is 2, so it admits twice as much. It is the pressure that is four times as great.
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
  explanation: People are asleep and the water is spreading, so wake everyone, call the Master and contain the flood while the doors can still be shut. Pumping comes next, but a leak can easily beat a bilge pump, and waiting to find out wastes those minutes. Going below yourself leaves the bridge without its officer.
  cardId: sta-flooding-actions
  citation: Standard practice
- id: sta-q-sweating-door
  type: mcq
  stem: After a collision, the shut watertight door to the bow thruster room is cold and sweating. What do you do?
  options:
    - Leave it shut and sound the space
    - Ease the clips and look through the gap
    - Open it and lead a pump hose inside
    - Open it briefly to shut the seacock inside
  answers:
    - Leave it shut and sound the space
  explanation: A cold, sweating door suggests sea water behind it, and that door is what confines the flood. Check by sounding pipe, gauge or camera. Easing the clips for a look seems cautious, but the pressure can throw the door open so that nobody can shut it, and you lose a second compartment.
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
  explanation: The pumps are running, so any rise is water that they cannot remove. The volume gained is 5 x 4 x 0.1 = 2 cubic metres. Six minutes is a tenth of an hour, so the rate is 2 x 10 = 20 cubic metres an hour. The figure of 2 covers only the six minutes.
  cardId: sta-timed-soundings
  citation: Standard practice
- id: sta-q-burst-cooling-pipe
  type: mcq
  stem: A generator's sea water cooling pipe bursts and the engine room bilge is filling. Which action deals with the cause?
  options:
    - Stop the generator and shut its seacock
    - Start the second bilge pump on that space
    - Shore up the forward engine room bulkhead
    - Stop the generator and shut off its fuel
  answers:
    - Stop the generator and shut its seacock
  explanation: The hull is intact, and the sea is entering through the generator's own intake. Shutting that seacock ends the flooding, and the generator must be stopped because it then has no cooling. A second bilge pump is worth starting, but it only removes water while more keeps coming in.
  cardId: sta-stop-leak
  citation: Standard practice
- id: sta-q-growing-roll
  type: mcq
  stem: In a regular beam swell each roll is larger than the last. What is the best action?
  options:
    - Make a bold alteration of course
    - Hold the course and reduce speed
    - Hold the course and ballast the windward side
    - Hold the course and increase speed
  answers:
    - Make a bold alteration of course
  explanation: 'This is synchronous rolling: the waves arrive in step with her natural roll, and each adds to the last. You must change how often she meets them. Slowing is the usual reaction to bad weather, but with the swell right abeam speed does not alter that timing, so only a turn will.'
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
  explanation: Surfing with light steering is the start of a broach, in which the rudders lose grip and she is thrown beam-on. Slowing to well below the speed of the waves lets each crest pass under her, and a helmsman can anticipate them. Speeding up keeps her on the wave, where the danger is.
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
  explanation: 'Upthrust on the keel acts like removing weight from the very bottom, so GM falls. The loss is upthrust x KM / displacement: 25 x 4.0 / 500 = 0.20 m. That leaves 0.60 - 0.20 = 0.40 m. Support from the blocks sounds helpful, but adding to get 0.80 m is wrong.'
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
  explanation: Stability improves when you lower G or remove free surface, and draining a high pool does both. Half filling the empty tanks is tempting because it adds low weight, but it makes every one of them slack. Open cross-connections widen the free surface, and chain on the upper deck raises G.
  cardId: sta-weather-preparation
  citation: Standard practice
- id: sta-q-two-compartments
  type: tf
  stem: A yacht built to a one-compartment standard may sink from a single hole if a watertight door is left open.
  answers:
    - "true"
  explanation: A one-compartment standard shows that she floats with any one compartment flooded, and assumes that the water stops at the bulkheads. An open door turns two compartments into one, so a single hole fills both. She was never shown to survive that, which is why the doors stay shut at sea.
  cardId: sta-damage-standard
  citation: Yacht Code
- id: sta-q-shore-force-back
  type: tf
  stem: Shores should be tightened until a bulging bulkhead is pushed back flat.
  answers:
    - "false"
  explanation: The purpose of shoring is to hold damaged plating where it is. The bulging bulkhead has already been strained, and forcing it flat can split it and release the flood. Spread the load with a pad, tighten only until it is supported, and post someone to watch, because shores work loose.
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
  explanation: 'Broaching and pooping both come with a following sea: broaching swings the yacht round, while pooping brings the water aboard. The other two are rolling that builds up. Synchronous means in step, so one wave for each roll, while parametric rolling needs about two. Altering course or speed breaks the rhythm.'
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
  explanation: Choose what fits the shape of the damage. Softwood swells to fill a small round hole, but a large ragged one needs a mattress to mould to its edges and a board to back it. Rubber and clamps wrap round a pipe. Shores seal nothing themselves, and give strength to a weakened bulkhead.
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
  explanation: 'Divide the height that is left by the rate of rise: 80 cm / 4 cm a minute = 20 minutes. This is why you record soundings against time. A level alone tells the Master little, but a time shows how soon the batteries will be lost and when to call for help.'
  cardId: sta-timed-soundings
  citation: Standard practice
- id: sta-q-docking-period
  type: blank
  stem: In dry dock, the time between the stern touching and the whole keel landing is the ____ period.
  answers:
    - critical
  explanation: Once the stern touches, the blocks push up on the keel, which acts like removing low weight and reduces GM. The period is called critical because the side supports cannot hold her until she sits along her whole keel. So enter upright, with a small trim and a good GM.
  cardId: sta-docking-condition
  citation: Stability theory
- id: sta-q-bow-flood-trim
  type: blank
  stem: When a compartment near the bow is opened to the sea, she sinks deeper and trims by the ____.
  answers:
    - head
    - bow
    - bows
  explanation: A compartment that is open to the sea no longer gives buoyancy. The loss is forward, so the bow sinks until enough intact hull is under water to replace it. Trim is named after the deeper end, so she is trimmed by the head, even though the stern may be the end that you see lifting.
  cardId: sta-flooding-effects
  citation: Stability theory
