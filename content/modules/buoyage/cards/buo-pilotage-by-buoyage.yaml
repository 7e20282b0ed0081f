- id: buo-outbound-a
  front: Outbound in Region A, on which side do you leave this light?
  back: To starboard
  detail: Against the direction of buoyage, the sides are reversed.
  citation: IALA R1001
  figure: buoy:port-hand-a/night
- id: buo-outbound-b
  front: Outbound in Region B, on which side do you leave this light?
  back: To starboard
  detail: Green is the port-hand colour in Region B, and you are going against the direction of buoyage.
  citation: IALA R1001
  figure: buoy:port-hand-b/night
- id: buo-inbound-b
  front: Inbound in Region B, on which side do you leave this light?
  back: To starboard
  detail: Red, right, returning.
  citation: IALA R1001
  figure: buoy:starboard-hand-b/night
- id: buo-read-channel-plan
  front: The yacht is between the channel marks. Is she inbound or outbound?
  back: Outbound
  detail: She has the cans to starboard and the cones to port.
  citation: IALA R1001
  figure: diagram:buo-plan-channel
- id: buo-junction-outbound
  front: You are outbound in the main channel. On which side do you leave this mark?
  back: To starboard
  detail: It acts as a port-hand mark for the main channel, so it is to port only going in.
  citation: IALA R1001
  figure: buoy:preferred-channel-to-starboard-a/day
- id: buo-cardinal-any-direction
  front: You passed west of this mark going in. Which side of it do you pass going out?
  back: West again
  detail: A cardinal takes no account of the direction of buoyage.
  citation: IALA R1001
  figure: buoy:west-cardinal/day
- id: buo-read-cardinal-plan
  front: Which track is safe?
  back: Track C
  detail: It passes south of the south cardinal. The shoal lies between the two marks.
  citation: IALA R1001
  figure: diagram:buo-plan-cardinals
- id: buo-buoy-wake
  front: Which way is the stream setting past this buoy?
  back: Towards the east
  detail: The wake trails down-stream. Allow extra room when passing on the up-stream side.
  citation: Standard practice
  figure: diagram:buo-plan-buoy-wake
- id: buo-identify-at-night
  front: Which three things confirm a buoy's light?
  back: Colour, rhythm and period
  detail: Time it first, then compare with the chart. Take the buoys in order.
  citation: Standard practice
- id: buo-buoys-not-fixes
  front: Why should you avoid fixing by buoys?
  back: They swing, and may drag off station
  detail: Use fixed marks, radar ranges of land and the sounder.
  citation: NP100
- id: buo-report-defect
  front: Who do you tell about an unlit or drifting buoy?
  back: The Master, then VTS, the port or the coastguard
  detail: Give its name, the fault, the position and the time, and log it. A radio warning to other ships begins with Securite.
  citation: NP100; SOLAS V/31
- id: buo-wrong-side-action
  front: A channel buoy appears on the wrong side of you. What comes first?
  back: Take the way off
  detail: Then call the Master, check the depth and fix before returning by known deep water.
  citation: Standard practice
- id: buo-buoy-list
  front: What do you note for each mark on a buoy list?
  back: Its name, light and side, and the course and distance to the next
  detail: Tick each one off. Distance divided by speed tells you when the next is due.
  citation: Standard practice
