- id: saf-enclosed-definition
  front: What makes a space an enclosed space?
  back: Not meant for continuous occupation, with limited openings or poor ventilation
  detail: Treat connected spaces as dangerous too. The yacht keeps a register.
  citation: COSWP; MGN 659
- id: saf-oxygen-depletion
  front: Why can a closed chain locker be short of oxygen?
  back: Rusting steel and rotting weed use it up
  citation: COSWP
- id: saf-hydrogen-sulphide
  front: Why can you not trust your nose with hydrogen sulphide?
  back: Higher concentrations deaden the sense of smell
  detail: It forms in sewage and grey water tanks and collects low down. Petrol vapour also sinks, while hydrogen from charging batteries rises.
  citation: COSWP
- id: saf-entry-preparation
  front: What are the steps before an enclosed space entry?
  back: Assess, isolate, ventilate, test, prepare rescue, permit
  detail: First ask whether the job can be done from outside.
  citation: COSWP
- id: saf-atmosphere-testing
  figure: diagram:saf-tank-readings
  front: Why is a tank sampled like this?
  back: Gases form layers, so one level proves nothing about another
  detail: Test from outside with a calibrated meter and the fan stopped, oxygen first.
  citation: COSWP
- id: saf-entry-oxygen
  front: What oxygen reading is needed for entry?
  back: 20.9%, as in fresh air
  detail: Carbon dioxide must also be below 0.5%.
  citation: MSC.581(110)
- id: saf-entry-gas-limits
  front: What are the flammable and toxic gas limits for entry?
  back: Below 1% of the lower flammable limit and 50% of the exposure limit
  citation: MSC.581(110)
- id: saf-attendant-role
  front: What does the attendant at an enclosed space do?
  back: Stays outside, keeps contact and raises the alarm
  detail: The attendant never enters and has no other job.
  citation: COSWP
- id: saf-leave-the-space
  front: When must everyone leave an enclosed space at once?
  back: On a gas alarm, fan stop, lost contact or anyone feeling unwell
  detail: Each person wears a gas detector. Retest before going back, and after any break.
  citation: COSWP
- id: saf-enclosed-rescue
  front: Someone collapses in a tank. What do you do first?
  back: Raise the alarm and stay out
  detail: Only a trained team in breathing apparatus, with back-up, goes in. Once the casualty is out, give first aid and oxygen and call for medical help.
  citation: COSWP
- id: saf-escape-set-limit
  front: May an emergency escape breathing device be used to enter a space?
  back: 'Never: it is only for getting out'
  citation: COSWP
- id: saf-enclosed-drill
  front: How often are enclosed space entry and rescue drills held?
  back: At least every two months
  citation: SOLAS III/19; MGN 659
