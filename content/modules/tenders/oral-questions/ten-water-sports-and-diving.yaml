- id: ten-oral-afternoon-sports
  title: Swimmers and jet skis
  questionText: You have the anchor watch. Some guests want to swim and others want the jet skis. How do you make that safe?
  markingPoints:
    - id: conditions
      text: Checks the conditions, such as wind or current
      citation: Standard practice
      followUpText: What do you find out before saying yes?
      cardId: ten-separate
    - id: local
      text: Checks the local rules
      citation: Local law
      followUpText: Can jet skis be used in any bay?
      cardId: ten-local-rules
    - id: isolate
      text: Isolates underwater machinery, such as propellers, thrusters or fins
      citation: Standard practice
      isCritical: true
      followUpText: What on the yacht herself could hurt a swimmer?
      cardId: ten-swimmers
    - id: apart
      text: Keeps swimmers and powered craft apart
      citation: Standard practice
      isCritical: true
      followUpText: Both groups are at the stern. Is that all right?
      cardId: ten-separate
    - id: riders
      text: Requires riders' safety gear, such as a buoyancy aid or kill cord
      citation: Standard practice
      followUpText: What do you require of the riders?
      cardId: ten-pwc-rider
    - id: lookout
      text: Posts a lookout
      citation: Standard practice
      followUpText: How would you know if someone was in trouble?
      cardId: ten-separate
  unsafeActions:
    - id: live-machinery
      text: Allows swimming with fins or thrusters live
      consequence: A swimmer can be struck or drawn in and killed.
      citation: Standard practice
  referenceAnswer: I check the local rules, weather, current and traffic. Propellers, thrusters and fins are isolated before anyone goes in. Swimmers and jet skis get separate areas, with a slow lane to the yacht. Riders must be sober, legally allowed and briefed, and wear buoyancy aids and kill cords. I post a lookout with a radio and have a tender ready. We count everyone out and back.
- id: ten-oral-sick-diver
  title: A diver feels unwell
  questionText: An hour after a dive, a guest tells you that her legs feel weak and numb. What do you do?
  markingPoints:
    - id: recognise
      text: Suspects decompression illness
      citation: Standard practice
      followUpText: What do you think is wrong?
      cardId: ten-decompression-signs
    - id: oxygen
      text: Gives her oxygen
      citation: Standard practice
      isCritical: true
      followUpText: What treatment can you give on board?
      cardId: ten-decompression
    - id: advice
      text: Gets urgent medical advice
      citation: Standard practice
      isCritical: true
      followUpText: She says that she feels a little better. What now?
      cardId: ten-decompression
    - id: chamber
      text: Arranges evacuation to a recompression chamber
      citation: Standard practice
      followUpText: Where does she need to end up?
      cardId: ten-decompression
    - id: details
      text: Passes on the dive details or computer
      citation: Standard practice
      followUpText: What will the doctor want to know?
      cardId: ten-decompression
    - id: buddy
      text: Checks her dive buddy
      citation: Standard practice
      followUpText: Could anyone else be affected?
      cardId: ten-decompression-signs
  unsafeActions:
    - id: recompress
      text: Sends her back under water to recompress
      consequence: She may lose consciousness and drown, and proper treatment is delayed.
      citation: Standard practice
  referenceAnswer: I treat it as decompression illness. I lay her flat and give one hundred per cent oxygen. I call the Master and get radio medical advice through the coastguard, asking for urgent evacuation to a chamber. I give water if she is fully alert and keep monitoring her. I check her buddy, and send her dive computer and the dive details with her. She does not go back in the water.
- id: ten-oral-toy-batteries
  title: Lithium-ion batteries
  questionText: Your yacht carries electric foils and underwater scooters. What is the danger from their batteries, how do you control it, and what do you do if one fails?
  markingPoints:
    - id: hazard
      text: Describes thermal runaway
      citation: MGN 681
      followUpText: What happens when one fails?
      cardId: ten-runaway
    - id: storage
      text: Keeps them in a dedicated space or cabinet
      citation: MGN 681
      followUpText: Where are they at night?
      cardId: ten-charging
    - id: damage
      text: Takes a damaged battery out of use
      citation: MGN 681
      isCritical: true
      followUpText: One comes back swollen. What do you do?
      cardId: ten-charging
    - id: alarm
      text: Raises the alarm if one vents
      citation: MGN 681
      isCritical: true
      followUpText: You hear one hissing. What then?
      cardId: ten-runaway
    - id: withdraw
      text: Gets people away from a venting battery
      citation: MGN 681
      isCritical: true
      followUpText: A deckhand is standing over it. What do you tell him?
      cardId: ten-runaway
    - id: cooling
      text: Cools it for a long time
      citation: MGN 681
      followUpText: How does the fire party deal with it?
      cardId: ten-runaway
  unsafeActions:
    - id: carry
      text: Picks up a venting battery or approaches without breathing apparatus
      consequence: The gas can poison them or explode.
      citation: MGN 681
  referenceAnswer: A damaged or overcharged battery can go into thermal runaway, giving toxic, flammable gas and a fierce fire that can reignite. Following MGN 681, we store and charge them in a dedicated, monitored cabinet, with the maker's chargers and someone able to respond. We inspect them after use and never charge a damaged one. If one starts to vent, we get out, close up and raise the alarm, then cool it for a long time, wearing breathing apparatus.
  isSittingOnly: true
