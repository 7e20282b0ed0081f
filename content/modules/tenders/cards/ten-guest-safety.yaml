- id: ten-passenger-limit
  front: How many passengers may a Part A yacht carry?
  back: Twelve
  detail: Part B of the Code covers 13 to 36.
  citation: Yacht Code
- id: ten-passenger-definition
  front: Who on board is not a passenger?
  back: The Master, those working in the vessel's business, and children under one
  detail: Payment makes no difference. A baby still needs a lifejacket and a raft place.
  citation: SOLAS I/2
- id: ten-briefing-time
  front: When are guests given their safety briefing and muster?
  back: Before departure, or immediately on sailing
  detail: Anyone who joins later is briefed too.
  citation: SOLAS III/19
- id: ten-briefing-content
  front: What three things must every guest know after the briefing?
  back: The alarm, the way to the muster station and how to wear a lifejacket
  detail: Show two escape routes, and cover fire and person overboard.
  citation: SOLAS III/19
- id: ten-children
  front: What is the main defence against a child drowning?
  back: One named adult watching at all times
  detail: Fit a lifejacket of the right size, and secure pools and gates.
  citation: Standard practice
- id: ten-mobility
  front: What does a guest with reduced mobility need?
  back: A personal evacuation plan, with named helpers
  detail: Practise the route, without using the lift.
  citation: Standard practice
- id: ten-refusing
  front: How do you refuse an unsafe request?
  back: Give the reason, offer an alternative and call the Master if pressed
  detail: Nobody who has been drinking drives a toy or swims at night.
  citation: Standard practice
- id: ten-master-discretion
  front: May an owner or charterer overrule the Master on safety?
  back: No
  detail: The Master's decisions on safety of life and the environment are protected.
  citation: SOLAS V/34-1
- id: ten-muster
  front: A guest is missing at muster. What do you do?
  back: Tell the bridge who, and where they were last seen
  detail: A trained team searches. No guest goes back.
  citation: Standard practice
- id: ten-medical
  front: A guest is seriously ill. Where do you get advice?
  back: From a radio medical service, through the coastguard
  detail: Give first aid and call the Master. Have age, symptoms, medicines and allergies ready.
  citation: Standard practice
- id: ten-helicopter
  figure: diagram:ten-helicopter-sides
  front: From which position do you approach this helicopter?
  back: A, in the pilot's view, and only on the pilot's signal
  detail: Never go near the tail rotor. Secure all loose items first.
  citation: Standard practice
- id: ten-drones
  front: What must happen before a guest flies a drone?
  back: Check local law and get the bridge's permission
  detail: It never flies during helicopter operations.
  citation: Standard practice
