- id: sta-q-bow-damage-boundary
  type: mcq
  figure: diagram:sta-bulkhead-letters
  stem: Which of these is the collision bulkhead?
  options:
    - Bulkhead D
    - Bulkhead A
    - Bulkhead B
    - Bulkhead C
  answers:
    - Bulkhead D
  explanation: The collision bulkhead is the foremost watertight bulkhead, placed to hold back the sea if the bow is crushed. The bow is on the right of this drawing, so it is D. Bulkhead A is also nearest to an end, but that end is the stern, where it closes off the steering space.
  cardId: sta-collision-bulkhead
  citation: Yacht Code
- id: sta-q-must-be-watertight
  type: mcq
  stem: Which of these must be watertight, and not just weathertight?
  options:
    - A door in the engine room bulkhead
    - The saloon door to the open aft deck
    - A ventilator cover on the foredeck
    - The wheelhouse door to the bridge wing
  answers:
    - A door in the engine room bulkhead
  explanation: Watertight means holding a head of water from either side. A door in a subdivision bulkhead may have a flooded compartment pressing on it for hours, so it must be as tight as the bulkhead. The outside doors and ventilator get wet more often, but face only spray and passing seas, so weathertight is enough.
  cardId: sta-watertight
  citation: Yacht Code
- id: sta-q-closing-door
  type: mcq
  stem: You are carrying a box when the powered watertight door ahead sounds its alarm and starts to close. What do you do?
  options:
    - Stand clear and let it close
    - Step through quickly while there is room
    - Hold the lever with one hand and squeeze through
    - Pass the box through first and then follow it
  answers:
    - Stand clear and let it close
  explanation: A powered watertight door closes with enough force to kill, and it will not stop for a person or a box. Never pass through one that is moving, however wide the gap looks. If you must go through afterwards, open it fully, hold both levers and let someone else handle the load.
  cardId: sta-powered-door
  citation: COSWP
- id: sta-q-green-light
  type: mcq
  stem: The bridge panel shows the garage door shut, but the bosun says that one locking pin has not gone home. What do you do?
  options:
    - Treat the door as unsecured and tell the Master
    - Trust the panel, as it is the approved system
    - Sail, and have it checked on the first rounds
    - Log the defect and sail at a reduced speed
  answers:
    - Treat the door as unsecured and tell the Master
  explanation: The panel shows only that a switch has moved, while the bosun has seen the lock itself, so believe the bosun. A partly locked shell door can be forced open by the sea and flood her quickly. Reduced speed or a later check still takes her to sea with that risk, so put it right first.
  cardId: sta-shell-doors
  citation: Standard practice
- id: sta-q-refit-cable
  type: mcq
  stem: After a refit you find a new cable led through an open hole, high in a watertight bulkhead. What is needed?
  options:
    - Report it and have an approved sealing gland fitted
    - Nothing, as the hole is above the waterline
    - Fill the hole with household expanding foam
    - Note it for the next five-yearly survey
  answers:
    - Report it and have an approved sealing gland fitted
  explanation: A bulkhead is only as good as its worst hole, and must be tight right up to the bulkhead deck. The hole is above the waterline now, but a flooded yacht sinks deeper and trims, so water can reach it. Only an approved gland will hold that pressure, which household foam cannot.
  cardId: sta-penetrations
  citation: Yacht Code
- id: sta-q-blocked-ports
  type: mcq
  stem: Paddleboards are lashed across the freeing ports on the aft deck. What is the main danger at sea?
  options:
    - A shipped sea stays on deck and reduces her GM
    - Their weight aft trims her too far by the stern
    - The boards add windage and make her heel
    - The tanks below can no longer breathe
  answers:
    - A shipped sea stays on deck and reduces her GM
  explanation: Freeing ports let a sea run quickly off a deck that has bulwarks. If they are blocked, tonnes of water stay aboard, raising G and adding a free surface as wide as the deck. The scuppers cannot take over, because they are sized only for rain. The boards' windage is tiny by comparison.
  cardId: sta-freeing-ports
  citation: Load Line Convention
- id: sta-q-salt-in-fuel
  type: mcq
  stem: After a night of seas on deck, the engineer finds salt water in a fuel tank. Which fitting do you suspect first?
  options:
    - The tank's air pipe head
    - The nearest freeing port flap
    - The engine cooling seacock
    - A cabin portlight's deadlight
  answers:
    - The tank's air pipe head
  explanation: Ask which fitting connects the deck to the inside of the tank. The air pipe does, so that the tank can breathe, and a seized float in its head lets each sea run down into the fuel. A cooling seacock does carry salt water, but its pipework has no connection with the tank.
  cardId: sta-air-pipes
  citation: Load Line Convention
- id: sta-q-chalk-gap
  type: mcq
  stem: After a chalk test, 10 cm of a hatch's rubber seal has no chalk on it. What does this mean?
  options:
    - The seal is not touching there
    - The seal is tightest at that point
    - The clips there have been overtightened
    - The rubber there is too dry to take chalk
  answers:
    - The seal is not touching there
  explanation: The chalk is rubbed on the metal edge, and prints on the rubber wherever the two press together. A clean length therefore shows a gap where water can enter, and the tightest places would have the clearest print. Adjust the hatch or renew the seal, then prove it with a hose test.
  cardId: sta-chalk-test
  citation: Standard practice
- id: sta-q-remote-mode-risk
  type: mcq
  stem: Why is the watertight door master switch not left at "doors closed" in normal service?
  options:
    - A door shuts on anyone who lets go of its lever
    - The doors cannot then be opened from below at all
    - The bridge indicators stop showing door positions
    - The hand pumps are disconnected in that setting
  answers:
    - A door shuts on anyone who lets go of its lever
  explanation: In the doors closed mode, a door starts to close by itself as soon as its lever is released, and can crush someone passing through. That risk is accepted only in emergencies and drills. The mode does not lock people in, since each door can still be opened locally for escape.
  cardId: sta-door-mode
  citation: SOLAS II-1
- id: sta-q-weathertight-submerged
  type: tf
  stem: A weathertight door is designed to hold back the sea while it stays under water.
  answers:
    - "false"
  explanation: A weathertight door keeps out rain, spray and a passing wave, all of which press on it only briefly. It is not built for the steady pressure of staying under water. That needs a watertight door, which holds a head of water from either side, although the two can look alike.
  cardId: sta-weathertight
  citation: Yacht Code
- id: sta-q-unused-seacock
  type: tf
  stem: A seacock that is normally left open should still be shut and reopened regularly.
  answers:
    - "true"
  explanation: A valve that is never moved seizes with growth and corrosion, and looks no different from one that works. If its pipe bursts, that seacock is the quickest way to stop the flooding, so it must shut at once. Leaving it alone because it is not leaking only hides the fault.
  cardId: sta-seacocks
  citation: Standard practice
- id: sta-q-anchor-wash
  type: tf
  stem: An open beach club door can cause serious flooding while the yacht is at anchor.
  answers:
    - "true"
  explanation: A beach club door is a very large opening with its sill close to the water. A calm anchorage feels safe, but rising swell or one ferry's wash can roll straight in, and the water then spreads as free surface. The watchkeeper must watch the conditions and have the door shut in good time.
  cardId: sta-shell-doors
  citation: Standard practice
- id: sta-q-closing-devices
  type: match
  stem: Match each opening to what protects it.
  pairs:
    - left: Portlight
      right: Deadlight
    - left: Large window
      right: Storm shutter
    - left: Sea inlet
      right: Seacock
    - left: Tank air pipe
      right: Float valve
  explanation: 'Deadlights and storm shutters both back up glass: a deadlight is the inner cover of a portlight, and a shutter protects a window. The other two close pipes. A seacock is a valve that you shut at the hull, while an air pipe must breathe, so its float closes only when a sea covers it.'
  cardId: sta-deadlight
  citation: Yacht Code
- id: sta-q-deck-fittings
  type: match
  stem: Match each fitting to its job.
  pairs:
    - left: Freeing port
      right: Dumps a shipped sea
    - left: Scupper
      right: Drains rainwater
    - left: Coaming
      right: Raises an opening above the deck
    - left: Gland
      right: Seals round a cable
  explanation: Freeing ports and scuppers both drain the deck, but only the large ports can clear a sea quickly, and scuppers cope with rain. The other two keep water from going further. A coaming is a raised edge round a hatch, and a gland seals the hole where a cable passes through a bulkhead.
  cardId: sta-freeing-ports
  citation: Load Line Convention
- id: sta-q-deck-water-weight
  type: blank
  stem: Sea water lies 0.2 m deep on a deck 10 m by 5 m. To the nearest tonne, it weighs ____ tonnes.
  answers:
    - 10
    - ten
    - 10.25
    - 10 t
    - 10 tonnes
    - 10.3
  explanation: Weight is volume times density. The volume is 10 x 5 x 0.2 = 10 cubic metres, and 10 x 1.025 = 10.25 tonnes, or 10 to the nearest tonne. Shallow water looks harmless, but this much is heavy, high up and free to move, so keep the freeing ports clear.
  cardId: sta-freeing-ports
  citation: Load Line Convention
- id: sta-q-either-direction
  type: blank
  stem: A closure that holds a head of water from either side is described as ____.
  answers:
    - watertight
    - water tight
    - water-tight
  explanation: Watertight means that water cannot pass in either direction under the pressure for which the closure was designed. A bulkhead door needs this, because either compartment might be the one that floods. Weathertight is the lower standard, and only keeps spray and passing seas from coming in from outside.
  cardId: sta-watertight
  citation: Yacht Code
