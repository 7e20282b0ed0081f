- id: ten-q-plate-check
  type: mcq
  figure: diagram:ten-capacity-plate
  stem: Two crew and four guests average 80 kg each. They have 100 kg of dive gear. May this tender take them all in one trip?
  options:
    - No, she would be 40 kg overloaded
    - Yes, as there are only six persons
    - Yes, as the crew's weight is not counted
    - No, she would have two persons too many
  answers:
    - No, she would be 40 kg overloaded
  explanation: "Six people weigh 480 kg, and the gear makes 580 kg against a limit of 540. Meeting the head count is not enough: both limits apply."
  cardId: ten-capacity
  citation: Standard practice
- id: ten-q-chase-boat
  type: mcq
  stem: A broker wants to hire out your chase boat for day trips while the yacht is in refit elsewhere. What does the law require?
  options:
    - She needs certifying as a vessel in her own right
    - She is covered while she carries the yacht's name
    - She is covered if one of the yacht's crew drives
    - She needs nothing if she stays within the harbour
  answers:
    - She needs certifying as a vessel in her own right
  explanation: She would be trading on her own, with no parent yacht to serve. A marking or a familiar driver does not make that tender work.
  cardId: ten-tender-role
  citation: Yacht Code
- id: ten-q-new-driver
  type: mcq
  stem: A deckhand joined today with Powerboat Level 2. Guests want collecting at midnight in the jet tender. Who should drive?
  options:
    - Someone already assessed in that boat at night
    - The new deckhand, as he holds the certificate
    - The new deckhand, if he keeps below ten knots
    - One of the guests who has a boat of his own
  answers:
    - Someone already assessed in that boat at night
  explanation: The certificate shows basic daytime skill. It says nothing about this boat, jet drive or darkness, and a speed limit does not supply that experience.
  cardId: ten-driver
  citation: Standard practice
- id: ten-q-new-country
  type: mcq
  stem: You arrive in a new country. How do you find the speed limit for tenders near the beach?
  options:
    - Ask the agent or harbour authority
    - Look it up in the Yacht Code
    - Use the figure in the collision regulations
    - Apply the limit of your flag State
  answers:
    - Ask the agent or harbour authority
  explanation: The coastal State makes these rules for its own waters. The collision regulations require a safe speed but give no figure.
  cardId: ten-local-rules
  citation: Local law
- id: ten-q-failed-cord
  type: mcq
  stem: In the morning check the engine keeps running when the kill cord is pulled. Guests are waiting. What do you do?
  options:
    - Take the tender out of service and report it
    - Use it with a second crew member by the helm
    - Use it at low speed and repair it this evening
    - Fit the spare cord and go without testing again
  answers:
    - Take the tender out of service and report it
  explanation: The fault may be in the switch, so nothing would stop the boat if the driver fell out. A second person can be thrown out by the same wave.
  cardId: ten-daily-checks
  citation: Standard practice
- id: ten-q-petrol-smell
  type: mcq
  stem: You lift the engine hatch of a petrol tender and smell fuel strongly. What next?
  options:
    - Leave it open, start nothing and find the leak
    - Start the engine to draw the vapour through
    - Shut the hatch and run at speed to air it
    - Switch on the bilge pump to clear the fuel
  answers:
    - Leave it open, start nothing and find the leak
  explanation: A strong smell means a leak and possibly an explosive mixture. A starter motor or pump could supply the spark.
  cardId: ten-blower
  citation: Standard practice
- id: ten-q-fuel-needed
  type: mcq
  stem: The beach is 15 miles away. The tender cruises at 20 knots on 40 litres an hour. By the rule of thirds, what fuel do you need for the round trip?
  options:
    - 90 litres
    - 60 litres
    - 80 litres
    - 45 litres
  answers:
    - 90 litres
  explanation: Each leg takes 45 minutes and 30 litres. Out, back and reserve make 90. Adding only a third of the 60 litres gives 80, which is too little.
  cardId: ten-fuel-thirds
  citation: Standard practice
- id: ten-q-order-scope
  type: mcq
  stem: Which of these is outside the UK's Watercraft Order 2023?
  options:
    - A paddled kayak
    - A personal watercraft
    - An electric hydrofoil board
    - An electric surfboard
  answers:
    - A paddled kayak
  explanation: The Order applies to powered craft that can carry a person, however small and whatever their fuel. A craft with no motor is not covered.
  cardId: ten-watercraft-order
  citation: MGN 684
- id: ten-q-phone-only
  type: mcq
  stem: The tender's VHF has a flat battery, and the driver wants to go with just his phone. What is the best reason to refuse?
  options:
    - Boats close by could not hear his call for help
    - A phone's position is too rough for a rescue
    - Phones may not be used within a harbour
    - The yacht is not allowed to answer a phone
  answers:
    - Boats close by could not hear his call for help
  explanation: A VHF call reaches everyone in range at once and needs no network. A phone reaches one person, if it has a signal and is dry.
  cardId: ten-equipment
  citation: Standard practice
- id: ten-q-tender-exempt
  type: tf
  stem: A tender less than 7 m long is exempt from the steering and sailing rules.
  answers:
    - "false"
  explanation: The Rules apply to all vessels. Her size changes some of her lights and sound equipment, but not her duty to keep a lookout or give way.
  cardId: ten-colregs-apply
  citation: Rule 1(a); Rule 3(b)
- id: ten-q-crew-count
  type: tf
  stem: The driver counts towards the maximum number of persons on a tender's plate.
  answers:
    - "true"
  explanation: The plate concerns what the boat can carry, so everyone counts. It is the yacht's passenger limit that leaves out the crew.
  cardId: ten-capacity
  citation: Standard practice
- id: ten-q-equipment-needs
  type: match
  stem: Match each problem to the item that answers it.
  pairs:
    - left: Drifting towards rocks
      right: Anchor
    - left: Bilge pump fails
      right: Bailer
    - left: Guest cannot climb back in
      right: Ladder
    - left: Driver overboard with the cord
      right: Spare kill cord
  explanation: Each item is carried for a particular failure. Without a spare cord, those left on board could not restart the engine to fetch the driver.
  cardId: ten-anchor-carried
  citation: Standard practice
- id: ten-q-rule-sources
  type: match
  stem: Match each matter to where its rule is found.
  pairs:
    - left: Who gives way
      right: Collision regulations
    - left: Minimum age on a jet ski
      right: Local law
    - left: Maximum load
      right: Builder's plate
    - left: Who may drive your tender
      right: The yacht's procedures
  explanation: Several sets of rules apply at once. Where two cover the same point, keep to the stricter.
  cardId: ten-local-rules
  citation: Local law
- id: ten-q-fuel-reserve
  type: blank
  stem: A tender leaves with 120 litres. By the rule of thirds, she should turn back once she has used ____ litres.
  answers:
    - 40
    - forty
    - 40 litres
    - 40 l
    - 40 liters
    - 40l
  explanation: One third takes her out, leaving 40 litres to return and 40 in reserve. Turning at half a tank leaves nothing for a head sea.
  cardId: ten-fuel-thirds
  citation: Standard practice
- id: ten-q-code-name
  type: blank
  stem: Since December 2025, UK commercial craft under 24 m have come under the Sport or ____ Vessel Code.
  answers:
    - Pleasure
  explanation: It is being phased in to replace MGN 280 and the Yellow, Blue and Red Codes.
  cardId: ten-small-vessel-code
  citation: SI 2025/1195
- id: ten-q-vapour-fan
  type: blank
  stem: The fan that clears petrol vapour from an engine compartment before starting is called the ____.
  answers:
    - blower
    - bilge blower
    - engine blower
    - extractor
    - extractor fan
    - extraction fan
    - exhaust fan
  explanation: Vapour is heavier than air and lies in the bilge. Run the fan for several minutes, and still use your nose.
  cardId: ten-blower
  citation: Standard practice
