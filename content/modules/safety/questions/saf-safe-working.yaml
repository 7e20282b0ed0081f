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
  explanation: Possible (2) times fatal (3) is 6, which is high. More controls are needed first, and a signature is not a control.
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
  explanation: The pole removes the work at height altogether. A harness only limits the harm once someone has fallen.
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
  explanation: A permit holds only while its conditions do. Changing the figure on the paper does nothing to the risk.
  cardId: saf-permit-validity
  citation: COSWP
- id: saf-radar-on-standby
  type: mcq
  stem: A deckhand is about to climb the mast. The radar is on standby. What more is needed for it?
  options:
    - Isolate its supply and tag the controls
    - Nothing, as standby stops it transmitting
    - Select the shortest range and pulse
    - Ask the deckhand to keep below the scanner
  answers:
    - Isolate its supply and tag the controls
  explanation: One touch takes it from standby to turning and transmitting. Isolation and a notice protect against someone who does not know about the job.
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
    - The attendant can then leave the deck
  answers:
    - One failure cannot then drop the worker
  explanation: The safety line must hold if the working line or its anchor point fails. Each must take the full load, and the attendant stays throughout.
  cardId: saf-overside-precautions
  citation: COSWP
- id: saf-welding-on-bulkhead
  type: mcq
  stem: A contractor will weld a bracket to a steel bulkhead that backs onto a linen store. What is essential?
  options:
    - Clear and watch the store side as well
    - Close the store door to keep out sparks
    - Isolate the store's detector and lock it
    - Wet the welded side before work begins
  answers:
    - Clear and watch the store side as well
  explanation: Heat passes through steel and can ignite whatever touches the far side. Shutting the store would only hide the fire.
  cardId: saf-hot-work-precautions
  citation: COSWP
- id: saf-crane-hose-change
  type: mcq
  stem: The crane's pump is locked off so that a hose can be changed. The jib is raised. What danger remains?
  options:
    - Trapped pressure and the jib falling
    - The pump restarting by remote control
    - Static electricity in the hoist wire
    - None, once the isolation is tagged
  answers:
    - Trapped pressure and the jib falling
  explanation: Stored energy is still there. Lower or support the jib and release the pressure before opening the system.
  cardId: saf-lock-out
  citation: COSWP
- id: saf-new-teak-cleaner
  type: mcq
  stem: A new two-part teak cleaner arrives. Where do you find which gloves and first aid it needs?
  options:
    - Its safety data sheet
    - The training manual
    - The fire control plan
    - The muster list
  answers:
    - Its safety data sheet
  explanation: The supplier's sheet is specific to that product. The training manual deals with life-saving and fire equipment.
  cardId: saf-safety-data-sheet
  citation: COSWP
- id: saf-frayed-harness
  type: mcq
  stem: A deckhand finds a cut in the webbing of the only harness. What is their duty?
  options:
    - Report it and leave it unused
    - Tape it and use it with care
    - Buy a replacement themselves
    - Use it for low jobs only
  answers:
    - Report it and leave it unused
  explanation: Workers must report defects and not use unsafe gear. Providing a replacement is the employer's duty, at no cost to the crew.
  cardId: saf-safety-duties
  citation: COSWP
- id: saf-junior-stops-job
  type: tf
  stem: The most junior deckhand may stop a job that they believe has become unsafe.
  answers:
    - 'true'
  explanation: The person nearest the work often sees the danger first. The toolbox talk should say so, and the officer should back them.
  cardId: saf-toolbox-talk
  citation: COSWP
- id: saf-coswp-for-yachts
  type: tf
  stem: COSWP applies to work on a UK commercial yacht, although its title speaks of merchant seafarers.
  answers:
    - 'true'
  explanation: Yacht crew are seafarers, and the same health and safety law protects them. They must have access to a current copy.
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
  explanation: The safety officer is appointed and the representative elected. Neither takes away the duties of the employer or the Master.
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
  explanation: All four need an assessment and a permit, but each has one hazard that the general routine would miss.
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
  explanation: Conditions and people change, so a longer job needs a fresh check and a new permit.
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
  explanation: Inspections come sooner if working conditions have changed substantially. On a yacht the job often goes to the mate.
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
  explanation: A rare event can still be a high risk if it would kill.
  cardId: saf-risk-meaning
  citation: COSWP
