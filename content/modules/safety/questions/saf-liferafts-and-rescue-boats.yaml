- id: saf-part-that-breaks
  type: mcq
  figure: diagram:saf-release-rigging
  stem: The yacht sinks and this raft inflates. Which part is designed to break next?
  options:
    - D
    - A
    - B
    - C
  answers:
    - D
  explanation: D is the weak link, which parts under the raft's buoyancy. B has already released the lashing, and the painter, C, stays with the raft.
  cardId: saf-release-parts
  citation: LSA Code
- id: saf-part-for-manual-launch
  type: mcq
  figure: diagram:saf-release-rigging
  stem: Which part do you open to free this raft from its cradle by hand?
  options:
    - A
    - B
    - C
    - D
  answers:
    - A
  explanation: A is the slip hook in the lashing. B works by water pressure, and the painter must stay attached or the raft will be lost.
  cardId: saf-release-parts
  citation: LSA Code
- id: saf-painter-on-rail
  type: mcq
  stem: A stowed raft's painter is tied directly to a strong rail. What happens if the yacht sinks suddenly in deep water?
  options:
    - The raft inflates and is pulled down
    - The raft floats away without inflating
    - The raft stays locked in its cradle
    - The raft inflates and breaks free normally
  answers:
    - The raft inflates and is pulled down
  explanation: The release unit still frees it and the painter still inflates it, but there is no weak link to part. An unattached painter is what leaves it uninflated.
  cardId: saf-weak-link
  citation: LSA Code
- id: saf-raft-capacity-sum
  type: mcq
  stem: A yacht has easily transferable rafts for 12, 12 and 8 persons. For how many people do they meet the rule on losing one raft?
  options:
    - '20'
    - '32'
    - '24'
    - '16'
  answers:
    - '20'
  explanation: 'Assume that the largest is lost: 12 + 8 leaves 20. The figure of 24 assumes that you would lose the smallest.'
  cardId: saf-raft-capacity
  citation: Yacht Code
- id: saf-raft-not-inflating
  type: mcq
  stem: You have thrown the raft over and pulled in 8 m of slack painter. It has not inflated. What do you do?
  options:
    - Keep pulling until it is tight, then tug hard
    - Cut the painter and launch the next raft
    - Jump in and open the container by hand
    - Wait for the hydrostatic unit to fire it
  answers:
    - Keep pulling until it is tight, then tug hard
  explanation: The painter is long and only fires the cylinder at its end. The hydrostatic unit frees the lashing and plays no part in a hand launch.
  cardId: saf-raft-launch
  citation: Standard practice
- id: saf-where-to-right-raft
  type: mcq
  stem: Your raft has inflated upside down. Where do you climb on to right it?
  options:
    - At the gas cylinder, facing into the wind
    - At the gas cylinder, with your back to the wind
    - Opposite the cylinder, facing into the wind
    - Opposite the cylinder, with your back to the wind
  answers:
    - At the gas cylinder, facing into the wind
  explanation: Facing the wind, you lift the windward edge and the wind helps it over. Standing on the cylinder keeps that weight from swinging over onto your head.
  cardId: saf-raft-righting
  citation: Standard practice
- id: saf-boat-release-order
  type: mcq
  stem: The yacht has 3 knots of headway as the rescue boat touches the water. What is the correct order?
  options:
    - Engine running, release the fall, release the painter
    - Engine running, release the painter, release the fall
    - Release the painter, release the fall, start the engine
    - Release the fall, release the painter, start the engine
  answers:
    - Engine running, release the fall, release the painter
  explanation: The painter tows her straight while the fall is unhooked, and she needs power before it goes. Slipping the painter first leaves her dragged by the fall.
  cardId: saf-rescue-boat-painter
  citation: Standard practice
- id: saf-b-pack-lacks
  type: mcq
  stem: A short range yacht's rafts have SOLAS B packs. What will survivors not find inside?
  options:
    - Drinking water
    - Hand flares
    - A first aid kit
    - A sea anchor
  answers:
    - Drinking water
  explanation: A B pack assumes quick rescue and has no food or water. It still has pyrotechnics, though half the number.
  cardId: saf-raft-packs
  citation: LSA Code
- id: saf-hook-cocked
  type: mcq
  stem: The automatic hook of a davit-launched raft has been cocked. What makes it open?
  options:
    - The weight coming off as the raft floats
    - Water pressure at a depth of about 4 m
    - A sharp pull on the inflation painter
    - The release of the two bowsing lines
  answers:
    - The weight coming off as the raft floats
  explanation: It is an off-load hook, held shut by the raft's weight. Water pressure works the hydrostatic unit of a stowed raft.
  cardId: saf-davit-raft-hook
  citation: LSA Code
- id: saf-extra-raft-strap
  type: tf
  stem: Adding a ratchet strap over a liferaft is a sensible precaution for an ocean crossing.
  answers:
    - 'false'
  explanation: The release unit cannot free an extra strap, so the raft would sink with the yacht. Put right the approved lashing instead.
  cardId: saf-raft-service
  citation: SOLAS III/20
- id: saf-painter-leads-forward
  type: tf
  stem: A rescue boat's painter is led well forward on the yacht before lowering.
  answers:
    - 'true'
  explanation: A long lead keeps her bow pointing ahead and holds her under the davit while the yacht has headway.
  cardId: saf-rescue-boat-preparation
  citation: Standard practice
- id: saf-match-raft-parts
  type: match
  stem: Match each part of a raft's stowage to its job.
  pairs:
    - left: Hydrostatic unit
      right: Frees the lashing under water
    - left: Painter
      right: Fires the gas cylinder
    - left: Weak link
      right: Parts from the sinking yacht
    - left: Slip hook
      right: Frees the lashing by hand
  explanation: Releasing, inflating and breaking free are three separate steps, each with its own part.
  cardId: saf-weak-link
  citation: LSA Code
- id: saf-match-craft-intervals
  type: match
  stem: Match each job to its normal interval.
  pairs:
    - left: Run the rescue boat engine
      right: Weekly
    - left: Launch the rescue boat
      right: Monthly
    - left: Service the liferaft
      right: Yearly
    - left: Replace a disposable HRU
      right: Two-yearly
  explanation: The release unit and the raft fall due at different times, so track both dates.
  cardId: saf-raft-service
  citation: SOLAS III/20
- id: saf-release-depth-metres
  type: blank
  stem: A hydrostatic release unit must operate at a depth of no more than ____ metres.
  answers:
    - "4"
    - four
    - 4 m
    - 4 metres
    - 4 meters
    - 4m
  explanation: 'Makers quote 1.5 to 4 m: deep enough that breaking seas do not set it off, and shallow enough to free the raft early.'
  cardId: saf-release-depth
  citation: LSA Code
- id: saf-rescue-boat-minutes
  type: blank
  stem: A SOLAS rescue boat must be kept ready to launch within ____ minutes.
  answers:
    - "5"
    - five
    - 5 minutes
    - 5 min
  explanation: She cannot be buried under toys, or left without fuel or with a flat battery.
  cardId: saf-rescue-boat-standard
  citation: SOLAS III/14; LSA Code
- id: saf-a-pack-hand-flares
  type: blank
  stem: A SOLAS A pack contains ____ red hand flares.
  answers:
    - '6'
    - six
  explanation: There are six hand flares, with four rockets and two smoke floats. A B pack has three.
  cardId: saf-raft-packs
  citation: LSA Code
