- id: fir-first-response-order
  front: In what order do you assess a collapsed person?
  back: Danger, response, airway, breathing
  detail: Call for help early. If you have the watch, stay on the bridge and send the first aiders.
  citation: Ship Captain's Medical Guide
- id: fir-cpr-figures
  front: What is the ratio and rate for adult CPR?
  back: 30 compressions to 2 breaths, at 100 to 120 a minute
  detail: Start if breathing is not normal, and use the defibrillator as soon as it arrives.
  citation: Ship Captain's Medical Guide
- id: fir-unconscious-breathing
  front: What do you do for someone who is unresponsive but breathing normally?
  back: Use the recovery position and keep checking
  citation: Ship Captain's Medical Guide
- id: fir-severe-bleeding
  front: What is the first treatment for severe bleeding?
  back: Firm direct pressure
  detail: Use a tourniquet if a limb still bleeds dangerously. Other treatments that cannot wait are adrenaline for a severe allergic reaction and rapid cooling for heat stroke.
  citation: Ship Captain's Medical Guide
- id: fir-burn-cooling
  front: How long do you cool a burn with running water?
  back: 20 minutes
  detail: Then cover it loosely and keep the person warm.
  citation: Ship Captain's Medical Guide
- id: fir-medical-stores
  front: Which category of UK medical stores is for unlimited voyages?
  back: Category A
  detail: Controlled drugs are locked up and recorded. Use the stores with the Ship Captain's Medical Guide and a doctor's advice.
  citation: Ship Captain's Medical Guide
- id: fir-radio-medical-advice
  front: How do you reach a doctor from sea?
  back: Through the coastguard or rescue centre, by radio or satellite
  detail: It is free at all hours. Give position, history and vital signs, and read back the advice.
  citation: IAMSAR Volume III
- id: fir-helicopter-transfer
  front: What are the two rules for a helicopter's winch wire?
  back: Let it earth first, and never make it fast
  detail: Clear all loose gear and steer as the pilot asks.
  citation: IAMSAR Volume III
- id: fir-assisting-others
  front: What is your duty to a vessel in distress?
  back: To save life, without throwing away your own crew
  detail: Call the Master, tell the rescue centre and prepare to recover people.
  citation: SOLAS V/33
- id: fir-neighbour-on-fire
  front: The yacht in the next berth is on fire. What do you do?
  back: Alarm, brigade, guests ashore, fans off, cool your side
  detail: Have the engines ready in case the Master decides to leave.
  citation: Standard practice
- id: fir-guest-protection
  front: How are guests accounted for in an emergency?
  back: Every cabin is checked and they are counted by name
  detail: A crew member stays with them at the muster station.
  citation: Standard practice
- id: fir-contingency-plans
  front: Where do you find the yacht's planned response to each emergency?
  back: In the safety management system's checklists
  detail: Act from memory first, then check the list. The Master decides, the rescue centre sends help and the designated person arranges the company's support.
  citation: ISM Code
