- id: saf-coswp
  front: What is COSWP?
  back: The MCA's Code of Safe Working Practices for Merchant Seafarers
  detail: An up-to-date copy must be available to all crew.
  citation: COSWP
- id: saf-safety-duties
  front: What are a worker's health and safety duties?
  back: Take care, cooperate, use equipment properly and report defects
  detail: The employer assesses risks and provides training and free PPE.
  citation: COSWP
- id: saf-safety-officer
  front: How often must the safety officer inspect each accessible part of the ship?
  back: At least every three months
  detail: The safety officer also investigates accidents and stops unsafe work. The crew elect safety representatives, and the Master chairs the safety committee.
  citation: COSWP
- id: saf-risk-meaning
  front: Which two things does a risk assessment combine for each hazard?
  back: Likelihood and severity of harm
  detail: Choose controls, record them, tell the crew and review after any change.
  citation: COSWP
- id: saf-control-order
  front: In what order do you consider risk controls?
  back: Eliminate, substitute, engineer, procedures, then PPE
  citation: COSWP
- id: saf-permit-validity
  front: What is the longest that a permit to work may last?
  back: 24 hours
  detail: It covers one job. Stop if conditions change, and close it when the work ends.
  citation: COSWP
- id: saf-toolbox-talk
  front: What is a toolbox talk?
  back: A short briefing at the site just before the job
  detail: It covers roles, hazards and emergency action. Anyone may stop the job.
  citation: COSWP
- id: saf-aloft-isolations
  front: What do you isolate before someone goes up the mast?
  back: Radars, radio and satellite transmitters, and the whistle
  detail: Put notices on the controls.
  citation: COSWP
- id: saf-overside-precautions
  front: What protects a person working overside?
  back: Harness with separate safety line, lifejacket, attendant and lifebuoy
  detail: Isolate thrusters and discharges, and never do it under way. Work aloft also needs a harness, an attendant and a rescue plan.
  citation: COSWP
- id: saf-hot-work-precautions
  front: Where must the fire watch look during and after hot work?
  back: At the site and on the other side of the bulkhead or deck
  detail: Clear combustibles first, and restore isolated detectors afterwards.
  citation: COSWP
- id: saf-lock-out
  front: What are the steps of a safe isolation?
  back: Isolate, lock, tag, release stored energy, prove dead
  citation: COSWP
- id: saf-safety-data-sheet
  front: Where do you find a chemical's hazards, PPE and first aid?
  back: On its safety data sheet
  detail: Keep products labelled and never mix them.
  citation: COSWP
