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
  explanation: Every level must pass, and the lower ones do not. Averages mean nothing to someone who bends down or slips to the bottom.
  cardId: saf-atmosphere-testing
  citation: COSWP
- id: saf-attendant-sees-collapse
  type: mcq
  figure: diagram:saf-entry-arrangement
  stem: In this arrangement the worker collapses and does not answer. What does the attendant do first?
  options:
    - Raises the alarm from outside
    - Puts on a rescue set and climbs in
    - Holds a breath and lifts the worker
    - Stops the fan to listen for breathing
  answers:
    - Raises the alarm from outside
  explanation: The alarm brings the rescue team. Even in breathing apparatus, a lone attendant who enters leaves nobody outside and nobody coming.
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
  explanation: Only fresh air readings pass. Five per cent of the LFL is over the 1% limit, 19.5% is depleted, and 23.5% is enriched and a fire risk.
  cardId: saf-entry-gas-limits
  citation: MSC.581(110)
- id: saf-smell-fades
  type: mcq
  stem: Beside an opened sewage tank, a strong smell of rotten eggs suddenly fades. What should you assume?
  options:
    - The gas may have increased, so get clear
    - The gas has dispersed, so work may start
    - The gas has turned to harmless vapour
    - The gas has sunk, so the top is now safe
  answers:
    - The gas may have increased, so get clear
  explanation: Hydrogen sulphide deadens the sense of smell as it becomes more dangerous. Only a meter can show that it has gone.
  cardId: saf-hydrogen-sulphide
  citation: COSWP
- id: saf-fan-trips
  type: mcq
  stem: The fan trips while two people are painting a void. Their detectors are silent. What happens?
  options:
    - Both come out immediately
    - They work until a detector alarms
    - One comes out and the other finishes
    - They put on dust masks and continue
  answers:
    - Both come out immediately
  explanation: Ventilation is a condition of the permit, and solvent vapour builds quickly. A dust mask stops neither vapour nor lack of oxygen.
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
  explanation: The atmosphere can change while nobody is there. A permit's time limit does not replace the retest.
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
  explanation: A few breaths of oxygen-poor air cause collapse, so the length of the job is irrelevant. Lack of oxygen has no smell.
  cardId: saf-enclosed-definition
  citation: COSWP; MGN 659
- id: saf-why-stop-fan
  type: mcq
  stem: Why is the fan stopped before the pre-entry test?
  options:
    - So that you sample the space's own air
    - So that the meter's alarm can be heard
    - So that heavy gases rise to the opening
    - So that the sensor is not cooled too much
  answers:
    - So that you sample the space's own air
  explanation: With the fan running you may only measure the fresh air being blown in. It is restarted before entry.
  cardId: saf-atmosphere-testing
  citation: COSWP
- id: saf-first-entry-question
  type: mcq
  stem: The engineer wants a void inspected for leaks. What is the first thing to consider?
  options:
    - Whether it can be done without entering
    - Which crew member is small enough to fit
    - How long the permit should be issued for
    - Which breathing set should be kept ready
  answers:
    - Whether it can be done without entering
  explanation: Avoiding entry removes the risk altogether. A camera on a pole may do the job, and the rest follows only if it cannot.
  cardId: saf-entry-preparation
  citation: COSWP
- id: saf-escape-set-for-rescue
  type: tf
  stem: An escape breathing device may be worn for a quick rescue from a tank.
  answers:
    - 'false'
  explanation: It has a short supply and is designed only for leaving. Rescuers need self-contained breathing apparatus and a back-up team.
  cardId: saf-escape-set-limit
  citation: COSWP
- id: saf-empty-steel-void
  type: tf
  stem: A steel void that has never held fuel or waste can still have a deadly atmosphere.
  answers:
    - 'true'
  explanation: Rusting takes oxygen from the trapped air without any smell or sign.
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
  explanation: What the space has held tells you what to test for, though oxygen is tested in every case.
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
  explanation: All four must be met, with steady readings, at every level of the space.
  cardId: saf-entry-oxygen
  citation: MSC.581(110)
- id: saf-enclosed-drill-months
  type: blank
  stem: Enclosed space entry and rescue drills are held at least every ____ months.
  answers:
    - "2"
    - two
    - 2 months
  explanation: The drill covers the meter, communications, breathing apparatus, rescue gear and resuscitation.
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
  explanation: The attendant is the link between those inside and help, and so must have no other job.
  cardId: saf-attendant-role
  citation: COSWP
- id: saf-first-gas-tested
  type: blank
  stem: When testing an enclosed space, read the level of ____ first.
  answers:
    - oxygen
    - O2
  explanation: Lack of it is the commonest killer, and many flammable gas sensors read falsely low without it.
  cardId: saf-atmosphere-testing
  citation: COSWP
