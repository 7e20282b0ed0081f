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
  explanation: The nine adults and both older children count. Only the baby, being under one, is left out. A two-year-old is a passenger like any other.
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
  explanation: He would be a thirteenth passenger, however short the trip and whoever pays. Calling him crew is a false declaration.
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
  explanation: They need it for their first night, when the yacht is least familiar. The 24-hour allowance is out of date.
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
  explanation: The pilot can see you there. The other three are out of sight and close to the tail rotor, which is almost invisible when it spins.
  cardId: ten-helicopter
  citation: Standard practice
- id: ten-q-midnight-ride
  type: mcq
  stem: After a long dinner with wine, the charterer demands a jet ski at midnight. What do you do?
  options:
    - Decline, offer the morning and call the Master
    - Launch it, once he has signed a disclaimer
    - Launch it, with the tender following him
    - Tell him that both of the jet skis are broken
  answers:
    - Decline, offer the morning and call the Master
  explanation: A signature or an escort does not make him sober or visible. An honest refusal, backed by the Master, also settles the next request.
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
  explanation: Without breathing apparatus he becomes a second casualty. What he knows is most useful to the search team, at once.
  cardId: ten-muster
  citation: Standard practice
- id: ten-q-wheelchair-plan
  type: mcq
  stem: A guest who uses a wheelchair is joining. What is the best preparation for a fire?
  options:
    - Named helpers and a practised route by the stairs
    - A key that keeps the lift running during an alarm
    - An instruction to wait in the cabin until it is over
    - A lifejacket kept on the back of the wheelchair
  answers:
    - Named helpers and a practised route by the stairs
  explanation: A lift can stop or fill with smoke. The plan must get the guest to the muster station with people who know how.
  cardId: ten-mobility
  citation: Standard practice
- id: ten-q-chest-pain
  type: mcq
  stem: At anchor, a guest has had chest pain for 20 minutes, but asks you not to make a fuss. What do you do?
  options:
    - Call the Master and get medical advice now
    - Respect his wish and check again in an hour
    - Book a doctor ashore for the next morning
    - Suggest a gentle swim to ease the tension
  answers:
    - Call the Master and get medical advice now
  explanation: It may be a heart attack, where early treatment decides the outcome. Keep him at rest, with the defibrillator close by.
  cardId: ten-medical
  citation: Standard practice
- id: ten-q-child-lifejacket
  type: mcq
  stem: A four-year-old joins, and the yacht has only adult lifejackets. What is needed?
  options:
    - A child's lifejacket, before you sail
    - An adult one with its straps pulled tight
    - Armbands, worn whenever she is on deck
    - A parent's promise to hold her in an emergency
  answers:
    - A child's lifejacket, before you sail
  explanation: A child can slide out of an adult jacket, or be held face down by it. Armbands are swimming aids, not life-saving equipment.
  cardId: ten-children
  citation: Standard practice
- id: ten-q-charterer-overrules
  type: tf
  stem: A charterer may order the Master to sail in unsafe weather if he accepts the risk in writing.
  answers:
    - "false"
  explanation: Nobody may restrict a decision that the Master judges necessary for safety of life. A signed paper changes nothing.
  cardId: ten-master-discretion
  citation: SOLAS V/34-1
- id: ten-q-baby-raft-place
  type: tf
  stem: A six-month-old baby is not counted as a passenger, but must be included in the number of persons on board.
  answers:
    - "true"
  explanation: The exception applies only to the passenger limit. Rescuers and the muster need the true number of lives.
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
  explanation: One standard briefing does not reach everybody. Ask before the charter, so that each arrangement is ready.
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
  explanation: Guests remember only a few things, so give one simple action for each event and show them where it happens.
  cardId: ten-briefing-content
  citation: SOLAS III/19
- id: ten-q-part-b-limit
  type: blank
  stem: Part B of the Yacht Code covers yachts that carry from 13 to ____ passengers.
  answers:
    - 36
    - thirty-six
    - thirty six
  explanation: Above twelve she is a passenger ship, and Part B gives an equivalent standard for yachts up to this number.
  cardId: ten-passenger-limit
  citation: Yacht Code
- id: ten-q-alarm-blasts
  type: blank
  stem: You tell guests that the general alarm is ____ or more short blasts followed by one long blast.
  answers:
    - 7
    - seven
  explanation: Let them hear it if you can. It means go to the muster station, not abandon ship.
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
  explanation: Even a small drone can wreck a helicopter's rotor or windscreen. The bridge controls drone flights so that it can stop them in time.
  cardId: ten-drones
  citation: Standard practice
