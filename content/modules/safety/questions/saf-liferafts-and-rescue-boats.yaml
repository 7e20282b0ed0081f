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
  explanation: D is the weak link. The sinking yacht pulls the painter to inflate the raft, and the raft's buoyancy then breaks the link so that it can surface. B, the hydrostatic release unit, is tempting, but it has already done its job of freeing the lashing. The painter, C, stays with the raft.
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
  explanation: A is the slip hook, fitted in the lashing so that you can free the container quickly without tools. B, the hydrostatic release unit, frees the same lashing, but only under water pressure. Leave the painter, C, attached, because it both inflates the raft and stops it blowing away.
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
  explanation: The release unit still frees the container, and the painter still pulls tight and fires the gas. But tying it to the rail bypasses the weak link, so the yacht drags the inflated raft down. A raft floats away unopened after the opposite mistake, when its painter is attached to nothing.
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
  explanation: There must be room for everyone with any one raft lost, so assume that you lose the largest. The total is 12 + 12 + 8 = 32 places, and 32 - 12 leaves 20. The answer 24 assumes that the smallest raft is lost, and you cannot choose that.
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
  explanation: 'The painter may be tens of metres long and fires the gas cylinder only when it is all out. After 8 m nothing is wrong, so keep pulling and then tug sharply. Waiting for the hydrostatic unit achieves nothing: it only frees the lashing on a sinking yacht and never inflates the raft.'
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
  explanation: Stand on the gas cylinder, so that the heaviest part stays low and cannot swing over onto you. Face the wind, hold the righting strap and lean back. The wind gets under the rising edge and helps. With your back to the wind, it would press that edge down again.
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
  explanation: The painter leads forward and holds the boat parallel to the yacht, so it is the last thing to go. Release the fall first, with the engine already running so that you can steer away. If the painter goes first, the fall drags her sideways and she may capsize.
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
  explanation: A B pack is meant for yachts that stay near help, so it leaves out the food and drinking water needed for a long wait. Bring water with you. Hand flares are not left out, only halved from six to three, and the first aid kit and sea anchor are in both packs.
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
  explanation: 'This is an off-load hook: even when cocked, it is held shut by the weight of the raft, so it cannot drop people from a height. It opens when the sea takes that weight. Water pressure works a different device, the hydrostatic unit that frees a stowed raft from a sinking yacht.'
  cardId: saf-davit-raft-hook
  citation: LSA Code
- id: saf-extra-raft-strap
  type: tf
  stem: Adding a ratchet strap over a liferaft is a sensible precaution for an ocean crossing.
  answers:
    - 'false'
  explanation: A raft must be able to float free if the yacht sinks suddenly. The hydrostatic unit releases only the lashing that is led through it, so an extra strap would take the raft down with the yacht. If the container moves in its cradle, tighten or repair the approved lashing.
  cardId: saf-raft-service
  citation: SOLAS III/20
- id: saf-painter-leads-forward
  type: tf
  stem: A rescue boat's painter is led well forward on the yacht before lowering.
  answers:
    - 'true'
  explanation: The yacht usually has headway during a launch, so the boat is towed as soon as she touches the water. A painter led well forward pulls her from ahead and keeps her parallel to the yacht. Without it, the fall would drag her sideways and could capsize her.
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
  explanation: 'Two parts free the lashing: you open the slip hook by hand, and water pressure works the hydrostatic unit. Neither inflates the raft. That is the job of the painter, which fires the gas when pulled tight. The weak link then breaks, so that the yacht cannot drag the raft down.'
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
  explanation: Running the rescue boat's engine is a quick check, so it is weekly, while a full launch is monthly where practicable. The raft goes to an approved station every year, but its disposable hydrostatic release unit (HRU) lasts two years from installation. They fall due at different times, so track both dates.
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
  explanation: Water pressure must work the unit by a depth of 4 m, so that the raft is freed early, while the sinking yacht is still near the surface. The unit only releases the lashing. The container then floats up, the painter inflates the raft and the weak link breaks.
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
  explanation: The limit is five minutes, because a person in cold water may have only about ten minutes of useful grip. She must be ready at all times to launch that quickly, so she is kept fuelled, with a charged battery, and never blocked in by toys or stores.
  cardId: saf-rescue-boat-standard
  citation: SOLAS III/14; LSA Code
- id: saf-a-pack-hand-flares
  type: blank
  stem: A SOLAS A pack contains ____ red hand flares.
  answers:
    - '6'
    - six
  explanation: An A pack holds six hand flares, four parachute rockets and two smoke floats. Hand flares are the most numerous, and show your exact position to a rescuer who is already near. Three is the number in a B pack, which carries half as many of each.
  cardId: saf-raft-packs
  citation: LSA Code
