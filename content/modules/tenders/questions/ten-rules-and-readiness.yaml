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
  explanation: The plate sets two limits, and you must keep within both. Six people is allowed, but they weigh 6 x 80 = 480 kg, and the gear brings that to 580 kg. The maximum load is 540 kg, so she is 40 kg over. A correct head count is not enough; send the gear separately.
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
  explanation: A boat counts as a tender only while she is serving her parent yacht. Hired out on her own, she is a commercial vessel and needs her own certificate and a qualified skipper. Her use decides this, so neither the yacht's name on her side nor its deckhand at the helm covers her.
  cardId: ten-tender-role
  citation: Yacht Code
- id: ten-q-new-driver
  type: mcq
  stem: A deckhand joined today with Powerboat Level 2. Guests want collecting at midnight in the jet tender. Who should drive?
  options:
    - Someone already assessed in that boat at night
    - The new deckhand, as he holds the certificate
    - The new deckhand, if he keeps below ten knots
    - The new deckhand, with a steward as lookout
  answers:
    - Someone already assessed in that boat at night
  explanation: Powerboat Level 2 is a short, basic course taught by day. A driver also needs familiarisation and assessment in that particular boat, and the Master's authority. The new deckhand has shown no skill with this jet drive or in darkness, so holding the certificate is not enough, even at low speed.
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
  explanation: Each coastal State sets its own speed limits, licences and closed areas, and there is no worldwide figure. So ask the agent or harbour office on arrival, and brief the drivers. Your flag State's limits apply to its own beaches, and the collision regulations require a safe speed without giving a number.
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
  explanation: A kill cord that fails its test means that nothing will stop the boat if the driver is thrown out, so she stays out of service whoever is waiting. A second crew member seems a reasonable backup, but the same wave can throw both out. A spare cord will not cure a faulty switch.
  cardId: ten-daily-checks
  citation: Standard practice
- id: ten-q-petrol-smell
  type: mcq
  stem: You lift the engine hatch of a petrol tender and smell fuel strongly. What next?
  options:
    - Leave it open, start nothing and find the leak
    - Start the engine to draw the vapour through
    - Run the blower briefly, then start as usual
    - Switch on the bilge pump to clear the fuel
  answers:
    - Leave it open, start nothing and find the leak
  explanation: A strong smell means a leak, and petrol vapour lying in the bilge needs only one spark to explode. Leave the hatch open to air it, operate nothing and find the source. The bilge pump seems a way to clear the fuel, but its motor could supply that spark and send petrol overboard.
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
  explanation: 'Each 15-mile leg at 20 knots takes 45 minutes and burns 30 litres. The rule of thirds allows equal amounts to go, to return and in reserve: 3 x 30 = 90 litres. Adding a third to the 60 litres burnt gives 80, but the reserve must be a third of the total.'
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
  explanation: The Order extends the offences of dangerous use to powered craft that can carry a person. A paddled kayak has no motor, so it is outside it. Electric boards may look like beach toys, but they are powered, and neither their small size nor their type of motor excludes them.
  cardId: ten-watercraft-order
  citation: MGN 684
- id: ten-q-phone-only
  type: mcq
  stem: The tender's VHF has a flat battery, and the driver wants to go with just his phone. What is the best reason to refuse?
  options:
    - Boats close by could not hear his call for help
    - A phone's position is too rough for a rescue
    - A phone may not be used to call the coastguard
    - A phone has no signal once it leaves the quay
  answers:
    - Boats close by could not hear his call for help
  explanation: A VHF call is heard at once by every vessel in range, including the nearest one that could help, and it needs no network. A phone reaches just one number, and only if it is dry and has a signal. Its position may be perfectly accurate, but the boat next to you will hear nothing.
  cardId: ten-equipment
  citation: Standard practice
- id: ten-q-tender-exempt
  type: tf
  stem: A tender less than 7 m long is exempt from the steering and sailing rules.
  answers:
    - "false"
  explanation: The collision regulations apply to all vessels, and a tender under power is a power-driven vessel like any other. Her driver must keep a lookout, go at a safe speed and give way when required. The 7 m figure belongs to a concession on lights, and has nothing to do with the steering rules.
  cardId: ten-colregs-apply
  citation: Rule 1(a); Rule 3(b)
- id: ten-q-crew-count
  type: tf
  stem: The driver counts towards the maximum number of persons on a tender's plate.
  answers:
    - "true"
  explanation: The builder's plate states how many people the boat can safely carry, and a driver takes up space and weight like anyone else. A plate for six persons with two crew therefore leaves room for four guests. Do not confuse it with the yacht's limit of 12 passengers, which leaves out the crew.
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
  explanation: Each item answers one failure. The anchor stops a drift when the engine cannot, the bailer works without electricity, and the ladder helps someone too tired to climb. A driver who falls out takes the kill cord along, so those left aboard need the spare to restart the engine and fetch him.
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
  explanation: Giving way is the same worldwide, so it comes from the collision regulations, while ages vary by country and come from local law. The builder knows what the hull can carry. A certificate may satisfy the law, but it is the yacht's own procedures that say who is authorised to drive this tender.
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
  explanation: The rule of thirds allows one third to go, one to return and one in reserve. A third of 120 litres is 40, so turn back then, with 80 left. Turning at half a tank, 60 litres, would get you home only in perfect conditions, with nothing spare for a head sea.
  cardId: ten-fuel-thirds
  citation: Standard practice
- id: ten-q-code-name
  type: blank
  stem: Since December 2025, UK commercial craft under 24 m have come under the Sport or ____ Vessel Code.
  answers:
    - Pleasure
  explanation: The Sport or Pleasure Vessel Code began to replace MGN 280 and the older coloured codes in December 2025. Despite its name, it is for craft in commercial use, such as a chase boat that takes paying guests on her own trips. From 24 m the Yacht Code applies instead.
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
  explanation: The blower draws out petrol vapour, which is heavier than air and lies in the bilge, where a spark from the starter could explode it. Run it for several minutes before starting an inboard petrol engine. Then sniff the compartment as well, because a blower cannot cure a leak.
  cardId: ten-blower
  citation: Standard practice
