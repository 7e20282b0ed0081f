- id: shp-pressure
  front: Where is the water pressure low round a moving hull?
  back: Along the sides and underneath
  detail: It is high at the bow and, less strongly, at the stern.
  citation: MGN 199
- id: shp-squat
  front: What is squat?
  back: Loss of under-keel clearance caused by moving through shallow water
  detail: She sinks and changes trim. A fine hull usually goes down by the stern.
  citation: MGN 199
- id: shp-squat-formula
  front: How do you estimate squat in metres?
  back: Block coefficient × knots squared ÷ 100
  detail: Use speed through the water, and double the answer in a confined channel.
  citation: Standard practice
- id: shp-squat-speed
  front: What does halving your speed do to squat?
  back: Cuts it to a quarter
  detail: Slowing down is the remedy for every kind of interaction.
  citation: MGN 199
- id: shp-shallow-signs
  front: What are the signs of shallow water effect?
  back: Bigger waves, lost speed, vibration and sluggish steering
  detail: The turning circle grows too. Slow down and check the depth.
  citation: MGN 199
- id: shp-bank-effect
  figure: diagram:shp-near-bank
  front: Which way will this yacht tend to sheer?
  back: To port, away from the bank
  detail: The bow is pushed off and the stern is sucked in, so she needs helm towards the bank.
  citation: MGN 199
- id: shp-meeting
  front: Two vessels meet close in a channel. What is the first effect?
  back: Their bows are pushed apart
  detail: Then the hulls and sterns are drawn together.
  citation: MGN 199
- id: shp-overtaking
  front: Why is interaction worse when overtaking than when meeting?
  back: The forces act for much longer
  detail: The smaller vessel is affected most. Give room, use hand steering and slow to a speed at which you still steer well.
  citation: MGN 199
- id: shp-boat-at-bow
  figure: diagram:shp-boat-positions
  front: Which position is the most dangerous for a small boat?
  back: C, close to the bow
  detail: Pressure on her stern can turn her across the stem.
  citation: MGN 199
- id: shp-wash
  front: Who is responsible for damage caused by your wash?
  back: You are
  detail: Keeping to the speed limit is no defence if the speed was still too high.
  citation: Standard practice
- id: shp-heave-to
  front: How do you heave to under power?
  back: Seas fine on the bow, with just enough speed to steer
  detail: About 20° to 30° off the bow often eases the slamming.
  citation: Standard practice
- id: shp-turn-in-seas
  front: When do you turn across a heavy sea?
  back: In a group of smaller waves
  detail: Warn everyone, then use full helm and a burst of power.
  citation: Standard practice
