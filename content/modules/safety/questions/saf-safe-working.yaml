- id: saf-read-risk-matrix
  type: mcq
  figure: diagram:saf-risk-matrix
  stem: With the present controls, a fall is "possible" and would be fatal. What does this matrix require?
  options:
    - Do not start until the risk is reduced
    - Proceed with an officer supervising
    - Proceed once the worker signs for it
    - Proceed, but limit the job to an hour
  answers:
    - Do not start until the risk is reduced
  explanation: 'Risk is likelihood multiplied by severity. Possible scores 2 and fatal scores 3, so 2 x 3 = 6, which this matrix marks as high: do not start. Add controls that make a fall unlikely, then score it again. An officer watching does not, by itself, stop a fall or make it less severe.'
  cardId: saf-risk-meaning
  citation: COSWP
- id: saf-best-control
  type: mcq
  stem: High windows need cleaning. Which control is the best?
  options:
    - Using a long pole from the deck
    - Wearing a new fall-arrest harness
    - Giving a thorough toolbox talk
    - Choosing the most skilled deckhand
  answers:
    - Using a long pole from the deck
  explanation: 'Controls are chosen in order, and the best is to eliminate the hazard. With a long pole nobody leaves the deck, so nobody can fall. A harness feels like the safe answer, but protective equipment comes last: it only limits the harm after a fall, and only if it is worn correctly.'
  cardId: saf-control-order
  citation: COSWP
- id: saf-permit-conditions-change
  type: mcq
  stem: A permit for work aloft runs until 1600. At 1400 the wind rises beyond the limit in the risk assessment. What do you do?
  options:
    - Stop the work and bring the person down
    - Continue, as the permit is still in date
    - Continue with a second attendant on deck
    - Amend the wind limit and initial the permit
  answers:
    - Stop the work and bring the person down
  explanation: A permit is valid only while the conditions on which it was issued still hold. The wind is now over the assessed limit, so bring the person down and reassess. The time of 1600 is the latest that the permit can end; it is no promise that the job stays safe until then.
  cardId: saf-permit-validity
  citation: COSWP
- id: saf-radar-on-standby
  type: mcq
  stem: A deckhand is about to climb the mast. The radar is on standby. What more is needed for it?
  options:
    - Isolate its supply and tag the controls
    - Nothing, as standby stops it transmitting
    - Tell the bridge team to leave it on standby
    - Ask the deckhand to keep below the scanner
  answers:
    - Isolate its supply and tag the controls
  explanation: Switching off is not isolating. A radar on standby is not transmitting now, but one touch by someone who does not know about the job will set it turning and radiating beside the climber. Cut off the supply and put a notice on the controls, so that this cannot happen by mistake.
  cardId: saf-aloft-isolations
  citation: COSWP
- id: saf-why-two-lines
  type: mcq
  figure: diagram:saf-overside-rig
  stem: Why do the two lines in this rig lead to different points?
  options:
    - One failure cannot then drop the worker
    - The worker can then move further along
    - Each line can then be half as strong
    - The worker then needs no rescue plan
  answers:
    - One failure cannot then drop the worker
  explanation: 'The safety line is there to catch the worker if the working line or its anchor point fails. If both lines shared one point, a single failure would release both. They do not share the load, so neither can be weaker: each must be able to hold the worker alone.'
  cardId: saf-overside-precautions
  citation: COSWP
- id: saf-welding-on-bulkhead
  type: mcq
  stem: A contractor will weld a bracket to a steel bulkhead that backs onto a linen store. What is essential?
  options:
    - Clear and watch the store side as well
    - Close the store door to keep out sparks
    - Isolate the store's detector and lock it
    - Watch for fire on the welder's side only
  answers:
    - Clear and watch the store side as well
  explanation: Steel conducts heat, so welding on one side can set fire to linen touching the other. Clear the store side, post a fire watch there and keep checking after the work ends. Closing the door keeps sparks out, but the heat comes through the bulkhead and the fire would start unseen.
  cardId: saf-hot-work-precautions
  citation: COSWP
- id: saf-crane-hose-change
  type: mcq
  stem: The crane's pump is locked off so that a hose can be changed. The jib is raised. What danger remains?
  options:
    - Trapped pressure and the jib falling
    - The pump restarting by remote control
    - The hoist winch starting under power
    - None, once the isolation is tagged
  answers:
    - Trapped pressure and the jib falling
  explanation: Isolation stops new energy reaching a machine, but does not remove the energy already stored in it. Oil under pressure is holding the jib up, so opening a hose can release a jet and drop the jib. The lock and tag only stop the pump. Lower or support the jib, then release the pressure.
  cardId: saf-lock-out
  citation: COSWP
- id: saf-new-teak-cleaner
  type: mcq
  stem: A new two-part teak cleaner arrives. Where do you find which gloves and first aid it needs?
  options:
    - Its safety data sheet
    - The chemicals section of COSWP
    - The old cleaner's risk assessment
    - The training manual
  answers:
    - Its safety data sheet
  explanation: Each chemical has its own safety data sheet from the supplier, giving its hazards, protective equipment, first aid and spill action. Read it before opening the product. COSWP gives general advice on handling chemicals, but it cannot tell you which gloves resist this particular cleaner.
  cardId: saf-safety-data-sheet
  citation: COSWP
- id: saf-frayed-harness
  type: mcq
  stem: A deckhand finds a cut in the webbing of the only harness. What is their duty?
  options:
    - Report it and leave it unused
    - Stitch it and load-test it first
    - Finish the job, then report it
    - Use it for low jobs only
  answers:
    - Report it and leave it unused
  explanation: Workers must report defects and use equipment properly, and cut webbing may part under the shock of a fall. So the job waits until the employer provides a sound harness. Keeping it for low jobs is no answer, because even a short fall loads the webbing heavily and can injure you.
  cardId: saf-safety-duties
  citation: COSWP
- id: saf-junior-stops-job
  type: tf
  stem: The most junior deckhand may stop a job that they believe has become unsafe.
  answers:
    - 'true'
  explanation: Anyone may stop a job, whatever their rank, because the person nearest the work often sees the danger first. Every worker also has a duty to take care of themselves and others. Waiting for an officer to notice could be too late, so say this clearly in the toolbox talk.
  cardId: saf-toolbox-talk
  citation: COSWP
- id: saf-coswp-for-yachts
  type: tf
  stem: COSWP applies to work on a UK commercial yacht, although its title speaks of merchant seafarers.
  answers:
    - 'true'
  explanation: Crew on a commercial yacht are seafarers, protected by the same health and safety law as those on cargo ships. COSWP shows how to meet that law, so an up-to-date copy must be available to them. Although it is guidance, a court will ask why you did not follow it.
  cardId: saf-coswp
  citation: COSWP
- id: saf-match-safety-roles
  type: match
  stem: Match each person to their safety role.
  pairs:
    - left: Employer
      right: Provides PPE free
    - left: Master
      right: Chairs the committee
    - left: Safety officer
      right: Makes safety inspections
    - left: Safety representative
      right: Elected by the crew
  explanation: The two similar titles are different jobs. The safety officer is appointed to inspect the yacht and investigate accidents, while a safety representative is elected to speak for the crew. Both sit on the committee, which the Master chairs. Paying for personal protective equipment (PPE) is always the employer's duty.
  cardId: saf-safety-officer
  citation: COSWP
- id: saf-match-job-precautions
  type: match
  stem: Match each job to its particular precaution.
  pairs:
    - left: Work on the mast
      right: Isolate the radars
    - left: Work overside
      right: Lifebuoy and line ready
    - left: Welding
      right: Fire watch
    - left: Electrical repair
      right: Prove the circuit dead
  explanation: Start from what could harm you. On the mast it is a scanner turning and transmitting, whereas overside it is falling into the water. Welding can leave a hidden fire, so someone keeps watch. A circuit that is switched off may still be live, so you prove it dead before touching it.
  cardId: saf-hot-work-precautions
  citation: COSWP
- id: saf-permit-hours
  type: blank
  stem: A permit to work should never be valid for more than ____ hours.
  answers:
    - "24"
    - twenty-four
    - twenty four
    - 24 hours
    - 24 h
  explanation: A permit records that the precautions were seen to be in place at a certain time. Weather, people and nearby work all change, so it never lasts more than 24 hours and is often much shorter. A longer job needs a fresh inspection and a new permit, not an extended date.
  cardId: saf-permit-validity
  citation: COSWP
- id: saf-safety-officer-threshold
  type: blank
  stem: The safety officer must inspect each accessible part of the ship at least every ____ months.
  answers:
    - "3"
    - three
    - 3 months
    - three months
  explanation: The safety officer inspects each accessible area at least every three months, so that hazards are found before they cause an accident. This is a check on working conditions throughout the yacht. Do not confuse it with the weekly and monthly inspections, which are for the life-saving appliances.
  cardId: saf-safety-officer
  citation: COSWP
- id: saf-risk-severity
  type: blank
  stem: Risk combines the likelihood of harm with its ____.
  answers:
    - severity
    - seriousness
    - consequence
    - consequences
    - impact
  explanation: 'Risk combines how likely harm is with how severe it would be, and a risk matrix multiplies the two. That is why an unlikely fall that would kill can matter more than a frequent small cut. The hazard is something different: it is the thing that can cause the harm, such as a height.'
  cardId: saf-risk-meaning
  citation: COSWP
