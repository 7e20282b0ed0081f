- id: ism-isps-application
  front: Which yachts must comply with the ISPS Code?
  back: Commercial yachts of 500 GT and over on international voyages
  detail: They hold a five-year International Ship Security Certificate.
  citation: SOLAS XI-2
- id: ism-security-levels
  front: What are the three security levels, and who sets them?
  back: Normal, heightened and exceptional, set by governments
  detail: Level 3 means that an incident is probable or imminent.
  citation: ISPS Code
- id: ism-match-port-level
  figure: diagram:ism-port-level-sign
  front: What must this yacht do before entering?
  back: Go up to level 2
  detail: A ship is never at a lower level than the port that she is in.
  citation: SOLAS XI-2/4
- id: ism-security-officers
  front: Name the three security officers in the ISPS Code.
  back: Company, ship and port facility security officers
  detail: The ship security officer implements the plan on board and answers to the Master.
  citation: ISPS Code
- id: ism-security-plan
  front: Who may read the ship security plan?
  back: Only those authorised. It is confidential
  detail: The flag approves it. Port State inspectors have no general right to see it.
  citation: ISPS Code
- id: ism-declaration-of-security
  front: What is a Declaration of Security?
  back: An agreement on who takes which security measures
  detail: It is made with a port facility or ship, for example one at a lower level or outside the Code.
  citation: ISPS Code
- id: ism-security-alert
  front: What happens when the ship security alert is activated?
  back: A silent alert goes to the flag's chosen authority
  detail: Nothing sounds on board and no other ships are told. There are at least two buttons.
  citation: SOLAS XI-2/6
- id: ism-security-drills
  front: How often are security drills held?
  back: At least every three months
  detail: An exercise is held each calendar year, no more than 18 months apart.
  citation: ISPS Code
- id: ism-gangway-routine
  front: What do you do with a visitor at the gangway?
  back: Identify, confirm, search, log and escort
  detail: Refuse anyone who will not cooperate, and call the ship security officer.
  citation: ISPS Code
- id: ism-suspicious-package
  front: What do you do on finding a suspicious package?
  back: Leave it, clear the area and report it
  detail: Do not use a radio or phone near it.
  citation: Standard practice
- id: ism-piracy-response
  front: What do you do if pirates attack?
  back: Alarm, full speed, security alert, call for help and muster
  detail: Do not resist once they are aboard.
  citation: Best Management Practices
- id: ism-stowaways
  front: How must a stowaway be treated?
  back: Humanely and securely, and not put to work
  detail: The Master informs the Company, the flag and the last and next ports.
  citation: FAL Convention
- id: ism-cyber-hygiene
  front: How do you protect the bridge systems from cyber attack?
  back: Separate networks, no unchecked USB devices, controlled access and backups
  detail: Cyber risk is part of the safety management system.
  citation: MSC.428(98)
