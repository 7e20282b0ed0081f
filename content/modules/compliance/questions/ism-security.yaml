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
  explanation: A yacht must never be at a lower security level than the port that she is in. This port is at level 2, so she applies the level 2 measures in her own plan before entering. She does not wait for her flag's order, because the port State sets the level in its own ports.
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
  explanation: Security levels are set by governments, because they hold the intelligence about threats. At sea that means the flag State, and in port the yacht must also meet the port's level. The Master may take extra precautions at any time, but that is not setting the level; the security officers only apply it.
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
  explanation: Agreeing to a search is a condition of coming aboard, so refuse him politely and call the ship security officer. His identification tells you who he is, but not what he is carrying. An escort does not make an unsearched bag safe, and you have no right to search it by force.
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
  explanation: Treat a suspicious package as if it could explode. Moving or opening it could set it off, so leave it and clear the area. Calling the bridge at once is the natural reaction, but a radio or phone used close by might also trigger it. Move well away first, then report.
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
  explanation: The ship security alert is silent, so that attackers do not know that it has been used. It sends the yacht's identity and position only to the authority chosen by her flag. Unlike a DSC distress alert, it does not reach nearby ships, so send a Mayday as well if you want their help.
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
  explanation: A Declaration of Security is a signed agreement stating which security measures the yacht will take and which the other party will. A marina outside the ISPS Code is a typical reason to ask for one. The Document of Compliance has a similar name, but it certifies the Company under the ISM Code.
  cardId: ism-declaration-of-security
  citation: ISPS Code
- id: ism-stowaway-found
  type: mcq
  stem: A day out of port you find a stowaway in the tender garage. Which action is right?
  options:
    - Keep him secure, feed him and inform the authorities
    - Sign him on as a deckhand to work his passage
    - Hand him to the next vessel bound for his country
    - Keep him fed and secure, and report only on arrival
  answers:
    - Keep him secure, feed him and inform the authorities
  explanation: A stowaway must be kept secure and treated humanely, with food, water and medical care. The Master informs the Company, the flag State and the last and next ports, so that he can be landed lawfully. Letting him work his passage may seem kind, but a stowaway must not be put to work.
  cardId: ism-stowaways
  citation: FAL Convention
- id: ism-phone-in-ecdis
  type: mcq
  stem: A look-out wants to charge his phone from the ECDIS computer's USB port. Why do you refuse?
  options:
    - It could put malware on the navigation system
    - It would drain the reserve battery of the ECDIS
    - It would switch the ECDIS into raster mode
    - It would cancel the licence for the charts
  answers:
    - It could put malware on the navigation system
  explanation: A USB port carries data as well as power, and a phone can pass on malicious software without its owner knowing. That could corrupt or stop the system that you navigate by. The small charging current is not the danger. Only checked devices go into the ECDIS, even for a few minutes.
  cardId: ism-cyber-hygiene
  citation: MSC.428(98)
- id: ism-skiffs-closing
  type: mcq
  stem: In a high-risk area, two skiffs with ladders are closing fast. What do you do?
  options:
    - Raise the alarm, go to full speed and send alerts
    - Slow down to show them that you are no threat
    - Keep your speed and send crew aft to repel them
    - Watch them, and send alerts only if they open fire
  answers:
    - Raise the alarm, go to full speed and send alerts
  explanation: Fast skiffs with ladders show an intention to board, so act at once. Full speed makes boarding difficult, the alarm gets everyone to the secure muster point, and early alerts bring help sooner. Waiting for shots to confirm the attack gives away the time and distance that are your best defence.
  cardId: ism-piracy-response
  citation: Best Management Practices
- id: ism-inspector-reads-plan
  type: tf
  stem: A port State inspector is entitled to read the whole ship security plan on request.
  answers: [ 'false' ]
  explanation: The ship security plan describes how the yacht is defended, so it would help an attacker and is kept confidential. Even a port State inspector has no general right to read it. The International Ship Security Certificate is what shows him that the flag State has approved the plan and that it is in use.
  cardId: ism-security-plan
  citation: ISPS Code
- id: ism-level-one-has-measures
  type: tf
  stem: At security level 1, access to the yacht must still be controlled.
  answers: [ 'true' ]
  explanation: 'Level 1 means normal, which is not the same as no security. It is the minimum kept at all times: the access is watched, identities are checked and restricted areas are locked. Levels 2 and 3 add to these measures when the risk rises, but they do not introduce access control.'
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
  explanation: 'The three officers are named for where they work. The company officer, ashore, arranges the assessment and has the plan written. The ship security officer puts it into practice and trains the crew. The port facility officer is the contact on the quay. The flag State approves the plan, or authorises an organisation to do so.'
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
  explanation: 'The number rises with the threat. Level 1 is the everyday minimum. The difference between the other two is how definite the danger is: at level 2 the general risk is higher, so you add patrols and searches, while at level 3 an incident is probable or imminent and operations may stop.'
  cardId: ism-security-levels
  citation: ISPS Code
- id: ism-drill-months
  type: blank
  stem: Security drills should be held at least every ____ months.
  answers:
    - "3"
    - three
    - 3 months
  explanation: Security drills are held at least every three months, so that the crew can carry out the plan without reading it. One is also due within a week if over a quarter of the crew change to people who have not recently drilled on board. The wider exercise with the Company is yearly.
  cardId: ism-security-drills
  citation: ISPS Code
- id: ism-isps-tonnage
  type: blank
  stem: The ISPS Code applies to commercial yachts of ____ GT and over.
  answers:
    - "500"
    - five hundred
    - 500 GT
  explanation: SOLAS applies the ISPS Code to commercial yachts of 500 GT and over on international voyages, the same threshold as for the ISM Code. Smaller and private yachts need no security certificate, but they face the same thieves and stowaways and do well to follow the same practices.
  cardId: ism-isps-application
  citation: SOLAS XI-2
- id: ism-alert-points
  type: blank
  stem: The ship security alert must have at least ____ activation points.
  answers:
    - "2"
    - two
  explanation: There must be at least two activation points, one of them on the bridge. Attackers are likely to go for the bridge first, and with only one button you might be unable to reach it. The second lets someone send the silent alert from another part of the yacht.
  cardId: ism-security-alert
  citation: SOLAS XI-2/6
