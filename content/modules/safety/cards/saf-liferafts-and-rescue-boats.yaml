- id: saf-raft-capacity
  front: How much liferaft capacity does the Yacht Code require?
  back: Enough for everyone with any one raft lost
  detail: If rafts cannot easily be moved across, each side needs enough.
  citation: Yacht Code
- id: saf-raft-packs
  front: What pyrotechnics are in a SOLAS A pack?
  back: 4 rockets, 6 hand flares and 2 smoke floats
  detail: A B pack has half as many, and no food or water.
  citation: LSA Code
- id: saf-release-parts
  figure: diagram:saf-release-rigging
  front: Name the parts A to D.
  back: Slip hook, hydrostatic release unit, painter, weak link
  detail: The slip hook frees the raft by hand. The release unit frees it under water.
  citation: LSA Code
- id: saf-release-depth
  front: By what depth must a hydrostatic release unit operate?
  back: 4 m
  detail: The raft floats up, the painter inflates it and the weak link breaks.
  citation: LSA Code
- id: saf-weak-link
  front: Why is a stowed raft's painter attached at the weak link?
  back: So that it inflates the raft and then breaks free
  detail: Tied directly to the yacht, it would drag the raft down.
  citation: LSA Code
- id: saf-raft-service
  front: How long do a liferaft service and a disposable release unit normally last?
  back: The service one year, the release unit two
  detail: Check the rigging too. An extra strap, a cover or a deck overhead can hold the raft down. The rescue boat has its engine run weekly and is launched monthly.
  citation: SOLAS III/20
- id: saf-raft-launch
  front: What do you check before throwing a liferaft overboard?
  back: That the painter is made fast and the water is clear
  detail: Then pull out all the painter and tug sharply to inflate.
  citation: Standard practice
- id: saf-raft-righting
  front: How do you right an upturned liferaft?
  back: Stand on the gas cylinder, hold the strap and lean back
  detail: Face the wind so that it gets under the rising edge.
  citation: Standard practice
- id: saf-davit-raft-hook
  front: When does a davit-launched raft's cocked hook open?
  back: When the raft floats and the load comes off
  detail: The raft is inflated and boarded at deck level, held in by bowsing lines.
  citation: LSA Code
- id: saf-rescue-boat-standard
  front: How quickly must a SOLAS rescue boat be ready to launch?
  back: Within 5 minutes
  detail: She must make 6 knots for 4 hours and be able to tow a raft.
  citation: SOLAS III/14; LSA Code
- id: saf-rescue-boat-preparation
  front: What do you check before lowering the rescue boat?
  back: A lee, crew dressed, radio, plug in, painter forward, lashings off
  citation: Standard practice
- id: saf-rescue-boat-painter
  front: When launching a rescue boat with headway, what is let go last?
  back: The painter
  detail: On recovery it is made fast first. A boat towed by her fall can capsize.
  citation: Standard practice
