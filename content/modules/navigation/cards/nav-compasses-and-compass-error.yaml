- id: nav-variation
  front: What is variation?
  back: The angle between true and magnetic north
  detail: It depends on place and date. Update the figure on the compass rose by its annual change.
  citation: Standard practice
- id: nav-deviation
  front: What do you use to enter this deviation curve?
  back: The yacht's heading
  detail: Deviation comes from her own magnetism, so it changes as she turns. Never enter with a bearing.
  citation: Standard practice
  figure: diagram:nav-deviation-curve
- id: nav-compass-to-true
  front: Going from compass to true, what do you do with easterly error?
  back: Add it
  detail: CADET. Going from true to compass, add westerly error.
  citation: Standard practice
- id: nav-combine-error
  front: How do you combine variation and deviation into compass error?
  back: Add them if their names are the same, and subtract if not
  detail: When you subtract, keep the name of the larger. 3°W and 2°E make 1°W.
  citation: Standard practice
- id: nav-error-rhyme
  front: The compass reads more than the true bearing. Is its error east or west?
  back: West
  detail: Error west, compass best. Error east, compass least.
  citation: Standard practice
- id: nav-binnacle-correctors
  front: What do the spheres on a binnacle correct?
  back: Magnetism induced in horizontal soft iron
  detail: The Flinders bar deals with vertical iron, and the magnets with permanent magnetism and heeling.
  citation: Standard practice
- id: nav-compass-swing
  front: When should a magnetic compass be swung and adjusted?
  back: When new, unreliable, or after anything that alters the yacht's magnetism
  detail: Examples are structural or electrical work, lightning and a long lay-up.
  citation: Standard practice
- id: nav-compass-care
  front: What must be kept away from a magnetic compass?
  back: Anything magnetic or electrical
  detail: Radios, phones, speakers and tools all cause deviation that is not on the card.
  citation: Standard practice
- id: nav-gyro-error
  front: The gyro reads 2° high. How do you get a true bearing?
  back: Subtract 2°
  detail: To steer a true course, add 2° to get the gyro course.
  citation: Standard practice
- id: nav-gyro-inputs
  front: Which two settings does a gyro compass need to be right?
  back: Latitude and speed
  detail: A wrong value for either gives a heading error.
  citation: Standard practice
- id: nav-satellite-compass
  front: What is the main weakness of a satellite compass?
  back: It fails when satellite signals are blocked or jammed
  detail: You may lose heading and position together.
  citation: Standard practice
- id: nav-pelorus
  front: How do you turn a relative bearing from a pelorus into a true one?
  back: Add the true heading at that instant
  detail: Subtract 360° if the total is more than that.
  citation: Standard practice
- id: nav-error-methods
  front: Name three ways to find compass error.
  back: Transit, azimuth and amplitude
  detail: Each compares an observed bearing with a known true bearing.
  citation: Standard practice
- id: nav-amplitude
  front: When do you take the sun's bearing for an amplitude?
  back: When its lower edge is half a diameter above the horizon
  detail: sin amplitude = sin declination ÷ cos latitude.
  citation: Standard practice
- id: nav-error-frequency
  front: How often should the compass error be found?
  back: At least once a watch
  detail: Also after a major alteration, when possible. Record it in the compass error book.
  citation: STCW A-VIII/2
