- id: buo-north-day
  front: Which cardinal mark is this?
  back: North cardinal
  detail: Cones point up, black over yellow. Pass north of it.
  citation: IALA R1001
  figure: buoy:north-cardinal/day
- id: buo-east-day
  front: Which cardinal mark is this?
  back: East cardinal
  detail: Cones base to base, black with a yellow band. Pass east of it.
  citation: IALA R1001
  figure: buoy:east-cardinal/day
- id: buo-south-day
  front: Which cardinal mark is this?
  back: South cardinal
  detail: Cones point down, yellow over black. Pass south of it.
  citation: IALA R1001
  figure: buoy:south-cardinal/day
- id: buo-west-day
  front: Which cardinal mark is this?
  back: West cardinal
  detail: Cones point to point, yellow with a black band. Pass west of it.
  citation: IALA R1001
  figure: buoy:west-cardinal/day
- id: buo-north-night
  front: Which mark shows this white light?
  back: North cardinal
  detail: Continuous Q or VQ.
  citation: IALA R1001
  figure: buoy:north-cardinal/night
- id: buo-east-night
  front: Which mark shows this white light?
  back: East cardinal
  detail: Q(3) 10s or VQ(3) 5s.
  citation: IALA R1001
  figure: buoy:east-cardinal/night
- id: buo-south-night
  front: Which mark shows this white light?
  back: South cardinal
  detail: Q(6)+LFl 15s or VQ(6)+LFl 10s. The long flash prevents a miscount.
  citation: IALA R1001
  figure: buoy:south-cardinal/night
- id: buo-west-night
  front: Which mark shows this white light?
  back: West cardinal
  detail: Q(9) 15s or VQ(9) 10s.
  citation: IALA R1001
  figure: buoy:west-cardinal/night
- id: buo-cardinal-danger-side
  front: Where does the danger lie from this mark?
  back: To the east
  detail: A cardinal is named for its safe side, in both regions. The danger is opposite.
  citation: IALA R1001
  figure: buoy:west-cardinal/day
- id: buo-cardinal-wrong-side
  front: You are heading north and this is right ahead. What is your first action?
  back: Stop the yacht
  detail: You are on the danger side. Call the Master, check the depth and fix.
  citation: IALA R1001
  figure: buoy:north-cardinal/day
- id: buo-cones-point-to-black
  front: How does a cardinal topmark tell you the body colours?
  back: The cones point to the black
  citation: IALA R1001
- id: buo-cardinal-quadrants
  front: Which true bearings divide the four cardinal quadrants?
  back: NW, NE, SE and SW
  detail: They are taken from the danger, so the north quadrant runs from 315° to 045°.
  citation: IALA R1001
