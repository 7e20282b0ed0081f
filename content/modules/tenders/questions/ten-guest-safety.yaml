- id: ten-q-count-passengers
  type: mcq
  stem: On board are nine adult guests, children aged ten and two, a baby of eight months and nine crew. How many passengers is that?
  options:
    - 11
    - 9
    - 12
    - 10
  answers:
    - 11
  explanation: 'Everyone is a passenger except the Master, those working on board and children under one year old. So count the nine adults and both older children: 9 + 2 = 11. A two-year-old counts like an adult. Including the baby gives 12, but at eight months it counts only as a person on board.'
  cardId: ten-passenger-definition
  citation: SOLAS I/2
- id: ten-q-thirteenth-guest
  type: mcq
  stem: Your Part A yacht has 12 charter guests. They ask to bring one friend for a two-hour cruise. What is the answer?
  options:
    - She cannot sail with the extra person
    - She can, as he is not paying for the trip
    - She can, as he will not sleep on board
    - She can, if he is put on the crew list
  answers:
    - She cannot sail with the extra person
  explanation: A Part A yacht may carry no more than 12 passengers, and the friend would be the thirteenth. A passenger is anyone who is neither working on board nor under one year old, even if he pays nothing and has no cabin. Putting him on the crew list is a false declaration.
  cardId: ten-passenger-limit
  citation: Yacht Code
- id: ten-q-skip-briefing
  type: mcq
  stem: Guests join at 1700 for a week, and you sail at 1800. They ask to leave the safety briefing until breakfast. What do you do?
  options:
    - Give a short briefing before you sail
    - Agree, as it is still within 24 hours
    - Leave a safety card on each pillow instead
    - Brief the principal guest and let him pass it on
  answers:
    - Give a short briefing before you sail
  explanation: Guests must be briefed before departure or immediately on sailing, because an alarm on the first night would find them asleep in a yacht that they do not know. Keep it short, but give it now. The old allowance of 24 hours has gone, and a card only backs up the briefing.
  cardId: ten-briefing-time
  citation: SOLAS III/19
- id: ten-q-approach-helicopter
  type: mcq
  figure: diagram:ten-helicopter-sides
  stem: The rotors are turning and the pilot signals you to bring the guests. From where do you approach?
  options:
    - Position A
    - Position B
    - Position C
    - Position D
  answers:
    - Position A
  explanation: Approach only where the pilot can see you, which is from ahead and to one side, at A. B, C and D are all out of the pilot's view and close to the tail rotor, which is almost invisible when spinning. C and D may look clear, but lead guests along the boom towards it.
  cardId: ten-helicopter
  citation: Standard practice
- id: ten-q-midnight-ride
  type: mcq
  stem: After a long dinner with wine, the charterer demands a jet ski at midnight. What do you do?
  options:
    - Decline, offer the morning and call the Master
    - Launch it, once he has signed a disclaimer
    - Launch it, with the tender following him
    - Launch it, if he stays within the yacht's lights
  answers:
    - Decline, offer the morning and call the Master
  explanation: Nobody rides a jet ski after drinking or after dark, and here both apply. Refuse politely, give the reason, offer the morning and let the Master back you up. Following with the tender looks like a compromise, but an escort cannot make him sober or stop him hitting something unlit.
  cardId: ten-refusing
  citation: Standard practice
- id: ten-q-parent-returns
  type: mcq
  stem: At a fire muster, a father finds that his son is missing and starts for the cabins. What do you do?
  options:
    - Stop him, and tell the bridge where the boy was
    - Go with him, taking an extinguisher with you
    - Let him go, as he knows where to look
    - Finish the lifejacket checks, then report it
  answers:
    - Stop him, and tell the bridge where the boy was
  explanation: No guest goes back, even for a child, because without breathing apparatus he would become a second casualty. The quickest help is to tell the bridge at once who is missing and where he was last seen, so that a trained team goes straight there. An extinguisher would not protect either of you from smoke.
  cardId: ten-muster
  citation: Standard practice
- id: ten-q-wheelchair-plan
  type: mcq
  stem: A guest who uses a wheelchair is joining. What is the best preparation for a fire?
  options:
    - Named helpers and a practised route by the stairs
    - A key that keeps the lift running during an alarm
    - An instruction to wait in the cabin for the fire team
    - A lifejacket kept on the back of the wheelchair
  answers:
    - Named helpers and a practised route by the stairs
  explanation: A guest with reduced mobility needs a personal evacuation plan, with named crew who have practised the route to the muster station. The lift is the easy way on any other day, but in a fire it may lose power or fill with smoke. The plan must therefore work by the stairs.
  cardId: ten-mobility
  citation: Standard practice
- id: ten-q-chest-pain
  type: mcq
  stem: At anchor, a guest has had chest pain for 20 minutes, but asks you not to make a fuss. What do you do?
  options:
    - Call the Master and get medical advice now
    - Respect his wish and check again in an hour
    - Book a doctor ashore for the next morning
    - Give indigestion tablets and let him lie down
  answers:
    - Call the Master and get medical advice now
  explanation: Chest pain lasting 20 minutes may be a heart attack, and early treatment can decide whether he survives. Call the Master, get radio medical advice and keep him at rest with the defibrillator close by. You can be discreet, but his wish to avoid a fuss is no reason to wait an hour.
  cardId: ten-medical
  citation: Standard practice
- id: ten-q-child-lifejacket
  type: mcq
  stem: A four-year-old joins, and the yacht has only adult lifejackets. What is needed?
  options:
    - A child's lifejacket, before you sail
    - An adult one with its straps pulled tight
    - Armbands, worn whenever she is on deck
    - A water sports buoyancy aid in her size
  answers:
    - A child's lifejacket, before you sail
  explanation: Everyone on board needs a lifejacket of the right size, so get one for the child before you sail. An adult jacket can slip over her head in the water, however tightly the straps are pulled. Armbands are only a swimming aid, and will not keep an unconscious child face up.
  cardId: ten-children
  citation: Standard practice
- id: ten-q-charterer-overrules
  type: tf
  stem: A charterer may order the Master to sail in unsafe weather if he accepts the risk in writing.
  answers:
    - "false"
  explanation: Under SOLAS, no owner, charterer or company may prevent the Master from taking a decision that is necessary for the safety of life at sea. A charterer cannot accept the risk on behalf of the crew and the other guests. His signature changes neither the weather nor the Master's responsibility.
  cardId: ten-master-discretion
  citation: SOLAS V/34-1
- id: ten-q-baby-raft-place
  type: tf
  stem: A six-month-old baby is not counted as a passenger, but must be included in the number of persons on board.
  answers:
    - "true"
  explanation: There are two different counts. Children under one are left out of the limit of 12 passengers, but the number of persons on board includes every life. The baby needs a lifejacket, a liferaft place and a name on the muster, and rescuers must be told the true total.
  cardId: ten-passenger-definition
  citation: SOLAS I/2
- id: ten-q-guest-needs
  type: match
  stem: Match each guest to the arrangement that they most need.
  pairs:
    - left: A toddler
      right: Pool covered and gates shut
    - left: A deaf guest
      right: Fetched when the alarm sounds
    - left: A guest with no English
      right: A translated briefing
    - left: A late arrival
      right: A separate briefing on joining
  explanation: Ask what would stop each guest from being safe. A toddler cannot follow any briefing, so needs barriers. A deaf guest may understand it fully but will not hear the alarm, so is fetched. A guest with no English hears the briefing without understanding it, while a late arrival has missed it altogether.
  cardId: ten-mobility
  citation: Standard practice
- id: ten-q-guest-emergency-actions
  type: match
  stem: Match each event to what a guest should do.
  pairs:
    - left: General alarm sounds
      right: Go to the muster station
    - left: Someone falls overboard
      right: Shout, throw a lifebuoy and point
    - left: Smoke blocks the stairs
      right: Use the escape hatch
    - left: Wanting a swim
      right: Ask the crew first
  explanation: The general alarm always means go to the muster station, and the escape hatch is the second way there when smoke blocks the stairs. If someone falls in, guests throw a lifebuoy and point instead of jumping after them. They ask before swimming because the crew must first isolate the propellers and fins.
  cardId: ten-briefing-content
  citation: SOLAS III/19
- id: ten-q-part-b-limit
  type: blank
  stem: Part B of the Yacht Code covers yachts that carry from 13 to ____ passengers.
  answers:
    - 36
    - thirty-six
    - thirty six
  explanation: Part A stops at 12 passengers, because with 13 or more a vessel is a passenger ship in law and needs a far higher standard of construction. Part B sets that standard for yachts carrying up to 36. The figure counts passengers only, so the crew are additional.
  cardId: ten-passenger-limit
  citation: Yacht Code
- id: ten-q-alarm-blasts
  type: blank
  stem: You tell guests that the general alarm is ____ or more short blasts followed by one long blast.
  answers:
    - 7
    - seven
  explanation: The general alarm is seven or more short blasts followed by one long blast. Guests will not count blasts when woken at night, so let them hear it during the briefing if you can. Explain that it means go to the muster station, and is not an order to abandon ship.
  cardId: ten-briefing-content
  citation: SOLAS III/19
- id: ten-q-drone-grounded
  type: blank
  stem: Besides obeying local law, a guest needs permission from the ____ before flying a drone from the yacht.
  answers:
    - bridge
    - officer of the watch
    - OOW
    - Master
    - captain
    - watchkeeper
    - duty officer
  explanation: "The bridge gives permission because it knows what else is happening round the yacht, above all whether a helicopter is expected. Even a small drone can wreck a rotor, so none flies during helicopter operations. Being lawful ashore is not enough: it must also stay clear of the yacht's people and aerials."
  cardId: ten-drones
  citation: Standard practice
