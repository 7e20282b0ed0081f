- id: ten-q-frail-guest
  type: mcq
  figure: diagram:ten-seat-letters
  stem: An elderly guest with a bad back must cross a choppy bay. Where do you seat her?
  options:
    - Seat D
    - Seat A
    - Seat B
    - Seat C
  answers:
    - Seat D
  explanation: A planing boat pitches about a point near her stern, so the shocks are least there. The bow seat may look comfortable, but takes the hardest landings.
  cardId: ten-seating
  citation: MGN 436
- id: ten-q-cord-place
  type: mcq
  stem: Where is the best place for the driver to attach the kill cord?
  options:
    - Round the thigh
    - Loosely round the wrist
    - To the steering wheel
    - To the console grab rail
  answers:
    - Round the thigh
  explanation: It must go with the driver and not slip off. From a wrist it can slide free or tangle in the wheel, and fixed to the boat it does nothing.
  cardId: ten-kill-cord
  citation: Standard practice
- id: ten-q-full-hands
  type: mcq
  stem: A guest is about to step into the tender, which is rising and falling, with a toddler on one arm and a bag in the other. What do you do?
  options:
    - Stop her, and pass the child and bag separately
    - Hold her elbow firmly while she steps across
    - Take the bag, and let her carry the child over
    - Ask the driver to hold the boat in with the engine
  answers:
    - Stop her, and pass the child and bag separately
  explanation: She needs both hands for herself. The child, in a lifejacket, is handed from one crew member to another once the boat is steady.
  cardId: ten-boarding
  citation: Standard practice
- id: ten-q-missed-call
  type: mcq
  stem: At 0100 the tender is 15 minutes overdue with five people. Radio and phone go unanswered. What do you do?
  options:
    - Call the Master and begin to search
    - Wait another half an hour, then try again
    - Take the second tender and go alone
    - Log it and leave it for the next watch
  answers:
    - Call the Master and begin to search
  explanation: They may be in the water, where minutes count. Leaving by yourself abandons the watch with nobody else aware.
  cardId: ten-overdue
  citation: Standard practice
- id: ten-q-fast-small-boat
  type: mcq
  stem: Your 5 m tender can make 30 knots. At night you keep to 5 knots. Which lights are the least that she may show?
  options:
    - An all-round white light and sidelights
    - An all-round white light on its own
    - Sidelights and a sternlight only
    - A torch, kept ready to show in time
  answers:
    - An all-round white light and sidelights
  explanation: The single white light is allowed only if her maximum speed is 7 knots or less. It is what she can do that counts, not what she is doing.
  cardId: ten-tender-lights
  citation: Rule 23(d)
- id: ten-q-final-approach
  type: mcq
  stem: A guest has fallen out of the tender in a fresh breeze. How do you make the final approach?
  options:
    - Slowly into the wind, then stop the engine
    - Slowly astern, so that the ladder is nearest
    - Quickly downwind, then hard astern to stop
    - Across the wind, circling close round him
  answers:
    - Slowly into the wind, then stop the engine
  explanation: Heading into the wind keeps steerage at low speed and helps you stop. Going astern points the propeller at him.
  cardId: ten-recovery
  citation: Standard practice
- id: ten-q-surf-landing
  type: mcq
  stem: From seaward, you can see the backs of waves breaking on the beach that your guests have chosen. What do you do?
  options:
    - Find a sheltered landing somewhere else
    - Run in fast, just ahead of a breaking wave
    - Lie beam-on in the shallows to unload
    - Have the guests swim in through the surf
  answers:
    - Find a sheltered landing somewhere else
  explanation: Surf is bigger than it looks from behind. A boat that is caught by it broaches and rolls on to the people round her.
  cardId: ten-beach
  citation: Standard practice
- id: ten-q-engine-dies
  type: mcq
  stem: The tender's engine stops 100 m upwind of rocks, in 6 m of water. What is your first action?
  options:
    - Let go the anchor
    - Take off the engine cover
    - Swim a line to the shore
    - Phone the yacht's engineer
  answers:
    - Let go the anchor
  explanation: The anchor stops the drift and gives you time for everything else. Fault-finding first may use all the distance that you have.
  cardId: ten-breakdown
  citation: Standard practice
- id: ten-q-passing-boats
  type: mcq
  stem: You are planing towards some small boats at anchor. Which speed makes the least wash as you pass?
  options:
    - Idle, with the hull level
    - Half speed, with the bow high
    - Just below planing speed
    - Whatever the local limit allows
  answers:
    - Idle, with the hull level
  explanation: A boat half on the plane digs the deepest hole in the water. Easing off only a little can make your wash worse.
  cardId: ten-own-wash
  citation: Standard practice
- id: ten-q-neutral-enough
  type: tf
  stem: Putting the engine in neutral makes it safe for a swimmer to use the ladder beside the outboard.
  answers:
    - "false"
  explanation: The propeller may still turn, and anyone can knock the lever. Stop the engine.
  cardId: ten-engine-off
  citation: Standard practice
- id: ten-q-stay-with-boat
  type: tf
  stem: If a broken-down tender is drifting out to sea, everyone should stay in her rather than swim for the shore.
  answers:
    - "true"
  explanation: The shore is further than it looks, and searchers can see a boat much more easily than a head.
  cardId: ten-breakdown
  citation: Standard practice
- id: ten-q-count-both-ends
  type: tf
  stem: The driver should count heads and report at both ends of even a short run.
  answers:
    - "true"
  explanation: A wrong count means that nobody is missed when someone falls in or is left behind. The bridge also needs it for a muster.
  cardId: ten-reporting
  citation: Standard practice
- id: ten-q-tender-defences
  type: match
  stem: Match each danger to its main defence.
  pairs:
    - left: Runaway boat
      right: Kill cord
    - left: Spinal injury
      right: Less speed in waves
    - left: Propeller injury at the ladder
      right: Engine stopped
    - left: Guest left ashore
      right: Head count
  explanation: Each defence is a habit that takes seconds. They fail when a short, familiar run seems not to need them.
  cardId: ten-kill-cord
  citation: Standard practice
- id: ten-q-engine-symptoms
  type: match
  stem: Match each symptom to the first thing to check.
  pairs:
    - left: Nothing electrical works
      right: Battery switch
    - left: Starter will not turn, lights work
      right: Gear lever in neutral
    - left: Fades after a few minutes
      right: Fuel tank vent
    - left: Stalls when put in gear
      right: Rope round the propeller
  explanation: Most breakdowns are simple. A shut vent starves the engine slowly, and a safety switch prevents starting in gear.
  cardId: ten-breakdown
  citation: Standard practice
- id: ten-q-seconds-to-react
  type: blank
  stem: At 20 knots, about 10 m a second, you sight an unlit buoy 40 m ahead. You have ____ seconds.
  answers:
    - 4
    - four
    - 4 s
    - 4 seconds
    - 4s
  explanation: Divide 40 by 10. Much of that goes in recognising the danger, which is why you slow down in the dark.
  cardId: ten-night-speed
  citation: Rule 6
- id: ten-q-all-round-length
  type: blank
  figure: lights:power-under-12m/ahead/night
  stem: A power-driven boat may show only these lights if she is less than ____ m long.
  answers:
    - 12
    - twelve
    - 12 m
    - 12m
    - 12 metres
    - 12 meters
  explanation: From 12 m she needs a separate masthead light and sternlight. The 7 m limit belongs to slow boats that show a white light alone.
  cardId: ten-tender-lights
  citation: Rule 23(d)(i)
