- id: fir-overboard-helm
  front: Someone has just fallen overboard. Which way do you put the wheel?
  back: Hard over towards their side
  detail: It swings the stern away from them. Check that there is room to turn.
  citation: IAMSAR Volume III
- id: fir-overboard-marking
  front: How do you mark the position of a person overboard?
  back: Lifebuoy with light and smoke, MOB button and a pointing look-out
  detail: The buoy drifts with the person. The electronic mark does not.
  citation: IAMSAR Volume III
- id: fir-overboard-signals
  figure: flags:O
  front: Which whistle signal and flag mean man overboard?
  back: Three prolonged blasts and flag O
  detail: Sound the yacht's alarm and call the Master too.
  citation: IAMSAR Volume III
- id: fir-overboard-mayday
  front: What priority of radio call fits a person lost overboard?
  back: 'Distress: a DSC alert and Mayday'
  detail: Cancel it when they are recovered.
  citation: IAMSAR Volume III
- id: fir-turn-shapes
  figure: diagram:fir-three-turns
  front: Name the turns A, B and C.
  back: Williamson, single turn and Scharnow
  citation: IAMSAR Volume III
- id: fir-williamson-steps
  front: What are the helm orders in a Williamson turn?
  back: Hard towards, reverse at 60°, midships 20° before the reciprocal
  detail: It returns along the track, so use it at night or when the person is out of sight.
  citation: IAMSAR Volume III
- id: fir-single-turn
  front: When is the single turn the best choice?
  back: When the person is in sight, as it is fastest
  detail: Hard over towards them, then midships and start stopping after 250°.
  citation: IAMSAR Volume III
- id: fir-scharnow-turn
  front: When is a Scharnow turn used?
  back: When the person fell some time ago, well astern
  detail: Reverse the helm at 240°. It is not for immediate action.
  citation: IAMSAR Volume III
- id: fir-missing-person
  front: Someone cannot be found at sea. What do you do while the yacht is searched?
  back: Turn back along the track and alert the rescue centre
  detail: Establish when they were last seen, allow for drift and post extra look-outs.
  citation: IAMSAR Volume III
- id: fir-recovery-position
  figure: diagram:fir-recovery-lee
  front: Where do you want the casualty when the yacht stops?
  back: 'At 2: in her lee, well forward of the propellers'
  detail: Stop propellers and thrusters when they are close.
  citation: IAMSAR Volume III
- id: fir-recovery-lift
  front: How should a cold casualty be lifted and handled?
  back: Horizontally and gently
  detail: Dry and wrap them, with no rubbing or alcohol, and get medical advice.
  citation: IAMSAR Volume III
- id: fir-drowning-first-aid
  front: How does resuscitation begin for someone pulled from the water?
  back: With five rescue breaths
  detail: Then give 30 compressions to 2 breaths.
  citation: Ship Captain's Medical Guide
