- id: saf-judge-tank-readings
  type: mcq
  figure: diagram:saf-tank-readings
  stem: You obtain these readings. What is your decision?
  options:
    - 'No entry: clean, ventilate and test again'
    - Enter, as the average oxygen is over 20%
    - Enter, but work only in the upper half
    - Enter for ten minutes with an escape set
  answers:
    - 'No entry: clean, ventilate and test again'
  explanation: Gases form layers, so every level must pass. The top is normal, but at the bottom oxygen is 19.6% instead of 20.9%, with 12 ppm of hydrogen sulphide. Nobody enters until that is cured. Working in the upper half fails as soon as someone bends down, slips or stirs the sludge.
  cardId: saf-atmosphere-testing
  citation: COSWP
- id: saf-attendant-sees-collapse
  type: mcq
  figure: diagram:saf-entry-arrangement
  stem: In this arrangement the worker collapses and does not answer. What does the attendant do first?
  options:
    - Raises the alarm from outside
    - Puts on a rescue set and climbs in
    - Climbs in with an escape breathing device
    - Hauls on the lifeline before calling anyone
  answers:
    - Raises the alarm from outside
  explanation: Assume that bad air caused the collapse. The attendant stays outside and raises the alarm, which brings a trained team with breathing apparatus and back-up. Putting on a rescue set and going in looks safe, but then nobody knows of the emergency and nobody is left outside to haul.
  cardId: saf-enclosed-rescue
  citation: COSWP
- id: saf-which-readings-pass
  type: mcq
  stem: Carbon dioxide is normal. Which set of readings allows entry?
  options:
    - Oxygen 20.9%, flammable 0% LFL, toxic nil
    - Oxygen 20.9%, flammable 5% LFL, toxic nil
    - Oxygen 19.5%, flammable 0% LFL, toxic nil
    - Oxygen 23.5%, flammable 0% LFL, toxic nil
  answers:
    - Oxygen 20.9%, flammable 0% LFL, toxic nil
  explanation: 'Every test must pass: oxygen at 20.9%, flammable gas below 1% of the lower flammable limit (LFL), and toxic gas below half its exposure limit. So 5% LFL fails. Oxygen at 19.5% looks close, but something has used or replaced it, and at 23.5% things burn fiercely.'
  cardId: saf-entry-gas-limits
  citation: MSC.581(110)
- id: saf-smell-fades
  type: mcq
  stem: Beside an opened sewage tank, a strong smell of rotten eggs suddenly fades. What should you assume?
  options:
    - The gas may have increased, so get clear
    - The gas has dispersed, so work may start
    - The gas is now too weak to harm anyone
    - The gas has sunk, so the top is now safe
  answers:
    - The gas may have increased, so get clear
  explanation: The smell of rotten eggs is hydrogen sulphide, and higher concentrations of it deaden your sense of smell. A smell that suddenly fades may therefore mean more gas, so move into fresh air. It is natural to think that the gas has blown away, but only a meter can show that.
  cardId: saf-hydrogen-sulphide
  citation: COSWP
- id: saf-fan-trips
  type: mcq
  stem: The fan trips while two people are painting a void. Their detectors are silent. What happens?
  options:
    - Both come out immediately
    - They work until a detector alarms
    - They stay in while the fan is being reset
    - They put on filter masks and continue
  answers:
    - Both come out immediately
  explanation: Continuous ventilation is a condition of the permit, so when the fan stops the permit ends and everyone leaves. Paint keeps giving off solvent vapour, which now has nowhere to go. Silent detectors only describe the air at this moment; waiting for an alarm uses up the time needed to climb out.
  cardId: saf-leave-the-space
  citation: COSWP
- id: saf-after-lunch
  type: mcq
  stem: A tank tested safe at 0900. The team returns at 1330 after an hour's break. What is needed before they go back in?
  options:
    - A new test of the atmosphere
    - Only a new entry in the attendant's log
    - Only a check that the fan is turning
    - Nothing, if the permit is still in date
  answers:
    - A new test of the atmosphere
  explanation: A test only describes the air at the time that it was taken. Sludge, rust or a leaking pipe can change the atmosphere while the tank is empty, so you retest after every break. A permit that is still in date is no evidence that the air is still safe.
  cardId: saf-leave-the-space
  citation: COSWP
- id: saf-quick-look
  type: mcq
  stem: A deckhand wants to drop into the closed chain locker for 30 seconds to free a kink. What applies?
  options:
    - The full enclosed space procedure
    - A toolbox talk, as the job is so short
    - An open hatch and someone watching
    - A lifeline, provided that nothing smells
  answers:
    - The full enclosed space procedure
  explanation: A closed chain locker is an enclosed space, where rust and rotting weed use up the oxygen. A few breaths can cause collapse, so even 30 seconds needs ventilation, testing, a permit and an attendant. Someone watching at an open hatch cannot see or smell the danger, and often becomes the second casualty.
  cardId: saf-enclosed-definition
  citation: COSWP; MGN 659
- id: saf-why-stop-fan
  type: mcq
  stem: Why is the fan stopped before the pre-entry test?
  options:
    - So that you sample the space's own air
    - So that the fan cannot ignite any vapour
    - So that heavy gases rise to the opening
    - So that the meter can be zeroed in the space
  answers:
    - So that you sample the space's own air
  explanation: The test must show the air that the worker may really breathe. With the fan running, the meter may only sample the fresh stream from the duct, so stop it for about ten minutes and restart it before entry. Heavy gases do not rise when it stops; you lower the tube to them.
  cardId: saf-atmosphere-testing
  citation: COSWP
- id: saf-first-entry-question
  type: mcq
  stem: The engineer wants a void inspected for leaks. What is the first thing to consider?
  options:
    - Whether it can be done without entering
    - Who will act as attendant at the entrance
    - How long the permit should be issued for
    - Which breathing set should be kept ready
  answers:
    - Whether it can be done without entering
  explanation: The best control is to remove the risk altogether, and bad air cannot harm someone who stays outside. A camera on a pole may be enough to find a leak. The permit, the attendant and the breathing sets all matter, but only after you have decided that entry cannot be avoided.
  cardId: saf-entry-preparation
  citation: COSWP
- id: saf-escape-set-for-rescue
  type: tf
  stem: An escape breathing device may be worn for a quick rescue from a tank.
  answers:
    - 'false'
  explanation: An emergency escape breathing device holds only about ten minutes of air and is designed for getting out, never for going in. Lifting a casualty is slow, heavy work, and the air could run out inside. Rescuers need self-contained breathing apparatus, lifelines and a back-up outside.
  cardId: saf-escape-set-limit
  citation: COSWP
- id: saf-empty-steel-void
  type: tf
  stem: A steel void that has never held fuel or waste can still have a deadly atmosphere.
  answers:
    - 'true'
  explanation: Rusting steel takes oxygen out of the air, and in a closed void nothing replaces it. The space can look clean and smell normal, yet cause collapse in a few breaths. It does not need to have held anything dangerous, so ventilate and test it like any tank.
  cardId: saf-oxygen-depletion
  citation: COSWP
- id: saf-match-space-hazards
  type: match
  stem: Match each space to its typical atmospheric hazard.
  pairs:
    - left: Chain locker
      right: Oxygen used by rust
    - left: Sewage tank
      right: Hydrogen sulphide
    - left: Lead-acid battery locker
      right: Hydrogen
    - left: Petrol tank
      right: Heavy flammable vapour
  explanation: 'Think what happens in each space. Rusting chain removes oxygen, while petrol adds a heavy vapour that burns. The two similar names are different gases: hydrogen sulphide comes from rotting sewage, is poisonous and collects low down, whereas hydrogen comes from charging batteries, rises and can explode.'
  cardId: saf-hydrogen-sulphide
  citation: COSWP
- id: saf-match-entry-limits
  type: match
  stem: Match each test to its entry figure.
  pairs:
    - left: Oxygen
      right: 20.9%
    - left: Carbon dioxide
      right: Below 0.5%
    - left: Flammable gas
      right: Below 1% of LFL
    - left: Toxic gas
      right: Below 50% of exposure limit
  explanation: Oxygen must equal fresh air, at 20.9%, and carbon dioxide must be below 0.5% of the air. The other two figures are fractions of a limit, so ask which limit. Flammable gas must be under 1% of the weakest mixture that burns, and toxic gas under 50% of its exposure limit.
  cardId: saf-entry-oxygen
  citation: MSC.581(110)
- id: saf-enclosed-drill-months
  type: blank
  stem: Enclosed space entry and rescue drills are held at least every ____ months.
  answers:
    - "2"
    - two
    - 2 months
  explanation: The longest interval is two months, unlike fire and abandon ship drills, which are monthly. Many people who die in enclosed spaces are rescuers who rushed in, so the crew practise staying out, testing the air, wearing breathing apparatus and lifting a dummy through a real manhole.
  cardId: saf-enclosed-drill
  citation: SOLAS III/19; MGN 659
- id: saf-person-at-entrance
  type: blank
  stem: The person who stays at the entrance, keeps contact and never goes in is the ____.
  answers:
    - attendant
    - standby person
    - stand-by person
    - standby man
    - stand-by man
    - standby
    - sentry
    - watchman
    - safety attendant
  explanation: 'The attendant is the only link between the people inside and help. They record who has entered, keep in contact and raise the alarm by radio, so they have no other job. They are not the rescuer: if they went in and collapsed too, nobody would know.'
  cardId: saf-attendant-role
  citation: COSWP
- id: saf-first-gas-tested
  type: blank
  stem: When testing an enclosed space, read the level of ____ first.
  answers:
    - oxygen
    - O2
  explanation: Read oxygen first, because common flammable gas sensors need oxygen in order to work. In a space that is short of it, the meter may show no flammable gas when there is plenty. Once you have seen 20.9%, you can trust the other readings.
  cardId: saf-atmosphere-testing
  citation: COSWP
