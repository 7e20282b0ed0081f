- id: saf-oral-float-free
  title: The float-free arrangement
  figure: diagram:saf-release-rigging
  questionText: Look at this liferaft stowage. The yacht sinks before anyone can reach it. Tell me what happens, and what you check to make sure that it would.
  markingPoints:
    - id: release
      text: Says that water pressure works the hydrostatic unit, which frees the raft
      citation: LSA Code
      followUpText: What happens first?
      cardId: saf-release-depth
    - id: depth
      text: Gives the release depth as no more than 4 m
      citation: LSA Code
      followUpText: How far down is she by then?
      cardId: saf-release-depth
    - id: inflate
      text: Says that the painter pulls out and inflates the raft
      citation: LSA Code
      followUpText: The container is floating. What opens it?
      cardId: saf-release-depth
    - id: weak-link
      text: Says that the weak link parts to free the raft
      citation: LSA Code
      isCritical: true
      followUpText: Why does the yacht not take it down with her?
      cardId: saf-weak-link
    - id: dates
      text: Checks that the release unit or the raft's service is in date
      citation: SOLAS III/20
      followUpText: What would you read on your inspection?
      cardId: saf-raft-service
    - id: clear
      text: Checks that no extra lashing or obstruction holds the raft
      citation: SOLAS III/20
      followUpText: It is rigged correctly. Could anything else stop it?
      cardId: saf-raft-service
  unsafeActions:
    - id: painter-to-rail
      text: Stows the raft with its painter tied directly to the yacht
      consequence: The raft inflates and is dragged under.
      citation: LSA Code
  referenceAnswer: By four metres, water pressure works the hydrostatic unit and frees the lashing. The container floats up, the sinking yacht pulls out the painter and the raft inflates. Its buoyancy breaks the weak link and it floats clear. I check that the painter is on the weak link as the maker shows, that the unit is within its two years and the raft in service, and that there are no extra lashings or anything overhead.
- id: saf-oral-launch-raft
  title: Launching a liferaft
  questionText: The Master orders you to launch a throw-over liferaft. Take me through it. And it comes up upside down.
  markingPoints:
    - id: painter
      text: Checks that the painter is made fast
      citation: Standard practice
      isCritical: true
      followUpText: What do you confirm before you lift it?
      cardId: saf-raft-launch
    - id: slip
      text: Releases the lashing at the slip hook
      citation: LSA Code
      followUpText: How do you get it out of the cradle?
      cardId: saf-release-parts
    - id: clear
      text: Checks that the water below is clear
      citation: Standard practice
      followUpText: You are at the rail with it. Anything else?
      cardId: saf-raft-launch
    - id: inflate
      text: Pulls out the painter and tugs to inflate
      citation: Standard practice
      followUpText: It is floating, still shut.
      cardId: saf-raft-launch
    - id: right
      text: Rights it by standing on the cylinder side and pulling it over
      citation: Standard practice
      followUpText: How does one person turn it over?
      cardId: saf-raft-righting
    - id: wind
      text: Uses the wind to help turn it over
      citation: Standard practice
      followUpText: It is blowing force five. Does that change how you go about it?
      cardId: saf-raft-righting
  unsafeActions:
    - id: unsecured-painter
      text: Throws the raft over with the painter unsecured
      consequence: The raft drifts away and cannot be used.
      citation: Standard practice
  referenceAnswer: I check that the painter is fast to a strong point, open the slip hook and check that the water is clear. We launch on the lee side, pull out all the painter and tug to inflate. If it is inverted, one person in a suit and lifejacket stands on the cylinder, facing the wind, and leans back on the righting strap. Then we bring it alongside and board as dry as we can.
- id: saf-oral-launch-rescue-boat
  title: Launching the rescue boat
  isSittingOnly: true
  questionText: You are in charge on deck. Talk me through launching and recovering the rescue boat while the yacht has a little headway.
  markingPoints:
    - id: lee
      text: Has the bridge make a lee or slow down for the launch
      citation: Standard practice
      followUpText: What do you need from the bridge?
      cardId: saf-rescue-boat-preparation
    - id: crew
      text: Has the boat's crew in lifejackets
      citation: Standard practice
      followUpText: Who may get in, dressed how?
      cardId: saf-rescue-boat-preparation
    - id: boat
      text: Checks the boat before lowering, such as her plug, fuel or lashings
      citation: Standard practice
      followUpText: What do you look at before she leaves the cradle?
      cardId: saf-rescue-boat-preparation
    - id: order
      text: Releases the fall first and the painter last
      citation: Standard practice
      isCritical: true
      followUpText: She is in the water. In what order do you let go?
      cardId: saf-rescue-boat-painter
    - id: recovery
      text: Secures the painter before hooking on at recovery
      citation: Standard practice
      followUpText: And when she comes back?
      cardId: saf-rescue-boat-painter
  unsafeActions:
    - id: painter-first
      text: Lets go the painter while the boat is still on the fall
      consequence: The fall tows the boat sideways and capsizes her.
      citation: Standard practice
  referenceAnswer: I brief the crew and agree a lee and slow speed with the bridge. The crew wear lifejackets and helmets and test the radio. Plug in, fuel checked, painter led well forward, lashings off. We lower, get the engine running, release the fall and then the painter, and sheer away. For recovery the painter goes on first, then the hook. We lift on a crest, check the hook just clear of the water, hoist and make her ready again.
