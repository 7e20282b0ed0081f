- id: ism-arriving-at-higher-level
  type: mcq
  figure: diagram:ism-port-level-sign
  stem: What does the ISPS Code require of this yacht?
  options:
    - To apply her level 2 measures before she enters
    - To stay at level 1 until her flag orders a change
    - To go to level 3, one step above the facility
    - To wait outside until the port returns to level 1
  answers:
    - To apply her level 2 measures before she enters
  explanation: She must at least match the port's level, using the measures in her own plan. She needs no order from her flag to do so.
  cardId: ism-match-port-level
  citation: SOLAS XI-2/4
- id: ism-who-sets-level
  type: mcq
  stem: Who sets the security level for a yacht at sea?
  options:
    - Her flag State
    - Her Master
    - Her ship security officer
    - Her company security officer
  answers:
    - Her flag State
  explanation: Levels are set by governments. The Master and security officers apply the measures, and may add precautions of their own.
  cardId: ism-security-levels
  citation: ISPS Code
- id: ism-refuses-bag-search
  type: mcq
  stem: An expected contractor with valid identification refuses to have his bag searched. What do you do?
  options:
    - Refuse him entry and call the security officer
    - Let him aboard, but escort him at all times
    - Let him aboard and note the refusal in the log
    - Take the bag from him and search it anyway
  answers:
    - Refuse him entry and call the security officer
  explanation: Agreeing to a search is a condition of boarding. You have no power to search by force, and an escort does not make the bag safe.
  cardId: ism-gangway-routine
  citation: ISPS Code
- id: ism-unknown-parcel
  type: mcq
  stem: On rounds you find a taped box with wires, hidden behind a liferaft. What do you do?
  options:
    - Leave it, move people away and report from a distance
    - Carry it carefully ashore and leave it on the quay
    - Stay beside it and call the bridge on your radio
    - Open it a little to check before raising an alarm
  answers:
    - Leave it, move people away and report from a distance
  explanation: Moving or opening it could set it off, and so could a radio transmission close by.
  cardId: ism-suspicious-package
  citation: Standard practice
- id: ism-after-pressing-alert
  type: mcq
  stem: You press the ship security alert button. What should you expect?
  options:
    - No sign on board, while the shore is alerted
    - The general alarm, to bring the crew to muster
    - A DSC alert to every ship that is in VHF range
    - An AIS message that shows you as under attack
  answers:
    - No sign on board, while the shore is alerted
  explanation: The alert is covert and goes only to the authority that the flag has chosen. To warn nearby ships you must make a separate call.
  cardId: ism-security-alert
  citation: SOLAS XI-2/6
- id: ism-marina-outside-code
  type: mcq
  stem: Your ISPS-certified yacht is to berth at a marina with no security plan. Which document can record who does what?
  options:
    - A Declaration of Security
    - A Continuous Synopsis Record
    - An interim security certificate
    - A Document of Compliance
  answers:
    - A Declaration of Security
  explanation: The declaration shares out the measures for that visit, and is kept for later ports to see. The synopsis record is the yacht's history of flags and owners.
  cardId: ism-declaration-of-security
  citation: ISPS Code
- id: ism-stowaway-found
  type: mcq
  stem: A day out of port you find a stowaway in the tender garage. Which action is right?
  options:
    - Keep him secure, feed him and inform the authorities
    - Sign him on as a deckhand to work his passage
    - Land him quietly by tender at the nearest beach
    - Lock him in the garage and tell nobody until port
  answers:
    - Keep him secure, feed him and inform the authorities
  explanation: He must be treated humanely and reported to the flag and ports concerned. Putting him to work or landing him secretly is unlawful.
  cardId: ism-stowaways
  citation: FAL Convention
- id: ism-phone-in-ecdis
  type: mcq
  stem: A look-out wants to charge his phone from the ECDIS computer's USB port. Why do you refuse?
  options:
    - It could put malware on the navigation system
    - It would drain the reserve battery of the ECDIS
    - It could cause deviation of the gyro compass
    - It would cancel the licence for the charts
  answers:
    - It could put malware on the navigation system
  explanation: A phone is a storage device and may carry malicious software. Only checked, dedicated media go into bridge equipment.
  cardId: ism-cyber-hygiene
  citation: MSC.428(98)
- id: ism-skiffs-closing
  type: mcq
  stem: In a high-risk area, two skiffs with ladders are closing fast. What do you do?
  options:
    - Raise the alarm, go to full speed and send alerts
    - Slow down to show them that you are no threat
    - Stop and send the crew on deck to repel them
    - Hold your speed and wait for them to open fire
  answers:
    - Raise the alarm, go to full speed and send alerts
  explanation: Speed and wash make boarding hard, and early alerts bring help sooner. The crew muster inside, away from gunfire.
  cardId: ism-piracy-response
  citation: Best Management Practices
- id: ism-inspector-reads-plan
  type: tf
  stem: A port State inspector is entitled to read the whole ship security plan on request.
  answers: ['false']
  explanation: The plan is confidential. With clear grounds he may see limited parts, and the most sensitive only if the flag State agrees.
  cardId: ism-security-plan
  citation: ISPS Code
- id: ism-level-one-has-measures
  type: tf
  stem: At security level 1, access to the yacht must still be controlled.
  answers: ['true']
  explanation: Level 1 is the minimum that is kept at all times. It includes checking identity and securing restricted areas.
  cardId: ism-security-levels
  citation: ISPS Code
- id: ism-match-security-roles
  type: match
  stem: Match each party to its security task.
  pairs:
    - left: Flag State
      right: Approves the plan
    - left: Company security officer
      right: Arranges the assessment
    - left: Ship security officer
      right: Trains the crew on board
    - left: Port facility security officer
      right: Runs security on the quay
  explanation: The plan is prepared by the Company, approved by the flag and carried out on board, in cooperation with the port.
  cardId: ism-security-officers
  citation: ISPS Code
- id: ism-match-levels
  type: match
  stem: Match each security level to its meaning.
  pairs:
    - left: Level 1
      right: Normal operation
    - left: Level 2
      right: Heightened risk
    - left: Level 3
      right: Incident probable or imminent
  explanation: The measures build up with each level. Level 3 is exceptional and is kept only for a limited time.
  cardId: ism-security-levels
  citation: ISPS Code
- id: ism-drill-months
  type: blank
  stem: Security drills should be held at least every ____ months.
  answers:
    - "3"
    - three
    - 3 months
  explanation: An extra drill is due within a week when more than a quarter of the crew are new to the yacht's drills.
  cardId: ism-security-drills
  citation: ISPS Code
- id: ism-isps-tonnage
  type: blank
  stem: The ISPS Code applies to commercial yachts of ____ GT and over.
  answers:
    - "500"
    - five hundred
    - 500 GT
  explanation: It shares this threshold with the ISM Code. Ports may still impose their own measures on smaller yachts.
  cardId: ism-isps-application
  citation: SOLAS XI-2
- id: ism-alert-points
  type: blank
  stem: The ship security alert must have at least ____ activation points.
  answers:
    - "2"
    - two
  explanation: One is on the bridge and another elsewhere, so that the alert can be sent even if the bridge is seized.
  cardId: ism-security-alert
  citation: SOLAS XI-2/6
