- id: buo-isolated-day
  front: What is this mark?
  back: Isolated danger mark
  detail: Two black spheres. It stands on or above a small danger with navigable water all round, so pass well clear on any side.
  citation: IALA R1001
  figure: buoy:isolated-danger/day
- id: buo-isolated-night
  front: Which mark shows this white light?
  back: Isolated danger mark
  detail: 'Fl(2): two flashes for two spheres.'
  citation: IALA R1001
  figure: buoy:isolated-danger/night
- id: buo-safe-water-day
  front: What is this mark?
  back: Safe water mark
  detail: Red and white vertical stripes, one red sphere. It marks a landfall or mid-channel.
  citation: IALA R1001
  figure: buoy:safe-water/day
- id: buo-safe-water-night
  front: Which mark shows this white light?
  back: Safe water mark
  detail: It may be isophase, occulting, LFl 10s or Morse A.
  citation: IALA R1001
  figure: buoy:safe-water/night
- id: buo-safe-water-side
  front: On which side do you normally leave this mark?
  back: To port
  detail: That keeps you on the starboard side of the fairway, in or out.
  citation: IALA R1001; Rule 9(a)
  figure: buoy:safe-water/day
- id: buo-special-day
  front: What is this mark?
  back: Special mark
  detail: Yellow with an X. The chart tells you what area or feature it marks.
  citation: IALA R1001
  figure: buoy:special/day
- id: buo-special-night
  front: Which type of buoy shows this light?
  back: Special mark
  detail: Yellow, in a rhythm not used by the white-lit marks.
  citation: IALA R1001
  figure: buoy:special/night
- id: buo-wreck-day
  front: What is this mark?
  back: Emergency wreck marking buoy
  detail: Blue and yellow vertical stripes, upright yellow cross. Keep well clear, call the Master and check the warnings.
  citation: IALA R1001
  figure: buoy:emergency-wreck/day
- id: buo-wreck-night
  front: Which type of buoy shows this light?
  back: Emergency wreck marking buoy
  detail: One second each of blue and yellow, with half-second gaps.
  citation: IALA R1001
  figure: buoy:emergency-wreck/night
- id: buo-new-danger-racon
  front: Which Morse letter does the racon on a new danger send?
  back: 'D: long, short, short'
  citation: IALA R1001
- id: buo-duplicated-marks
  front: What do two identical cardinal or lateral marks side by side mean?
  back: A new danger of especially high risk
  detail: It may not be on your chart yet.
  citation: IALA R1001
- id: buo-wind-farm-lights
  front: Which marine lights mark the corners of a wind farm?
  back: Synchronised flashing yellow lights
  detail: The red lights higher up are for aircraft.
  citation: MGN 372
