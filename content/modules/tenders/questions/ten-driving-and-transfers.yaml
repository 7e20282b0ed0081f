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
  explanation: A fast boat pitches about a point near her stern, so the further aft you sit, the smaller the shocks. Seat D protects her back best, and you should slow down as well. The bow seat, A, may look comfortable but takes the hardest landings, and on the tube, B, she could be thrown out.
  cardId: ten-seating
  citation: MGN 436
- id: ten-q-cord-place
  type: mcq
  stem: Where is the best place for a RIB's driver to attach the kill cord?
  options:
    - Round the thigh
    - Round the wrist
    - To a belt loop
    - Round the palm
  answers:
    - Round the thigh
  explanation: The cord must be pulled out whenever the driver is thrown from the helm, so it needs a place where it cannot come off. Round the thigh it is secure and clear of the controls. A wrist is the common choice, but the cord can slip over the hand or wind round the wheel.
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
  explanation: People cross one at a time with empty hands, so that they can hold on if the boat moves. The crew pass the child, in a lifejacket, and the bag separately. Taking only the bag is half right, but one slip would still put both her and the child in the gap.
  cardId: ten-boarding
  citation: Standard practice
- id: ten-q-missed-call
  type: mcq
  stem: At 0100 the tender is 15 minutes overdue with five people. Radio and phone go unanswered. What do you do?
  options:
    - Call the Master and begin to search
    - Wait another half an hour, then try again
    - Take the second tender and go alone
    - Keep calling, and wake the Master at 0200
  answers:
    - Call the Master and begin to search
  explanation: An overdue tender that answers neither radio nor phone may have five people in the water, in darkness. Call the Master now, look on radar and AIS, and alert the coastguard early if you cannot find her. She may only be late, but waiting half an hour to learn that could cost lives.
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
  explanation: A power-driven boat under 12 m may show an all-round white light and sidelights. The white light alone is allowed only if she is under 7 m and her maximum speed is no more than 7 knots. This tender can make 30, so driving her at 5 knots does not earn that concession.
  cardId: ten-tender-lights
  citation: Rule 23(d)
- id: ten-q-final-approach
  type: mcq
  stem: A guest has fallen out of the tender in a fresh breeze. How do you make the final approach?
  options:
    - Slowly into the wind, then stop the engine
    - Slowly astern, so that the ladder is nearest
    - Quickly downwind, then hard astern to stop
    - Slowly downwind, then stay in neutral
  answers:
    - Slowly into the wind, then stop the engine
  explanation: Heading into the wind lets you keep steering at low speed, and the wind helps you to stop. Use neutral for the last few metres and stop the engine as you reach him. Backing up would bring the ladder closer, but it also brings the turning propeller straight towards him.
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
  explanation: From seaward you see only the smooth backs of the waves, so surf is always bigger than it looks. If it is breaking, land somewhere else. Running in fast may seem a way to beat it, but a wave that catches the stern can turn the boat beam-on and roll her over the guests.
  cardId: ten-beach
  citation: Standard practice
- id: ten-q-engine-dies
  type: mcq
  stem: The tender's engine stops 100 m upwind of rocks, in 6 m of water. What is your first action?
  options:
    - Let go the anchor
    - Take off the engine cover
    - Keep trying the starter
    - Phone the yacht's engineer
  answers:
    - Let go the anchor
  explanation: The wind is carrying you on to the rocks, so first stop the drift. In 6 m the anchor can reach the bottom and hold, which gives you time for lifejackets, a call to the yacht and fault-finding. Looking at the engine first may use up the whole 100 m without curing it.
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
  explanation: A planing boat makes her biggest wash when she is half on the plane, with her bow high and her stern dug in. Easing to half speed feels considerate but can make things worse. Come right down to idle, so that the hull is level; even the local speed limit may be too fast.
  cardId: ten-own-wash
  citation: Standard practice
- id: ten-q-neutral-enough
  type: tf
  stem: Putting the engine in neutral makes it safe for a swimmer to use the ladder beside the outboard.
  answers:
    - "false"
  explanation: A propeller can still turn in neutral, and anyone moving about the boat can knock the lever into gear. The swimmer's legs are right beside the blades while they climb. Stop the engine before anyone comes near the ladder, and restart it only when they are fully aboard.
  cardId: ten-engine-off
  citation: Standard practice
- id: ten-q-stay-with-boat
  type: tf
  stem: If a broken-down tender is drifting out to sea, everyone should stay in her rather than swim for the shore.
  answers:
    - "true"
  explanation: The boat keeps everyone afloat, together and out of the water, and searchers can see her far more easily than a swimmer's head. The shore is further than it looks, and the wind or current carrying you out will oppose a swimmer too. Put on lifejackets, anchor if you can and call the yacht.
  cardId: ten-breakdown
  citation: Standard practice
- id: ten-q-count-both-ends
  type: tf
  stem: The driver should count heads and report at both ends of even a short run.
  answers:
    - "true"
  explanation: The officer of the watch must always know where the tender is and who is in her. A count at each end shows at once if someone has fallen in or been left behind, which can happen on the shortest run. It also keeps the list of people ashore correct for an emergency muster.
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
  explanation: The kill cord and stopping the engine both guard against the propeller, but at different moments. The cord acts by itself when the driver is thrown out, whereas at the ladder you must switch off deliberately. Slowing down softens the landings that injure spines, and a head count shows who is missing.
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
  explanation: If everything is dead, no power is getting past the battery switch. If the lights work but the starter does not, a safety switch is probably preventing a start in gear. A shut tank vent starves the engine of fuel gradually, whereas a rope round the propeller stalls it the moment you engage gear.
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
  explanation: Time is distance divided by speed, so 40 m at 10 m a second gives 4 seconds. In that time you must recognise the buoy, decide and turn, which leaves almost nothing to spare. At a quarter of the speed you would have four times as long, so slow down in the dark.
  cardId: ten-night-speed
  citation: Rule 6
- id: ten-q-all-round-length
  type: blank
  figure: lights:power-under-12m/ahead/night
  stem: The white light is all-round. A power-driven boat may show only these lights if she is less than ____ m long.
  answers:
    - 12
    - twelve
    - 12 m
    - 12m
    - 12 metres
    - 12 meters
  explanation: The picture shows an all-round white light with sidelights. A power-driven boat under 12 m may use that one white light in place of a separate masthead light and sternlight. The 7 m limit is a different concession, for slow boats that show the white light and add sidelights only if practicable.
  cardId: ten-tender-lights
  citation: Rule 23(d)(i)
