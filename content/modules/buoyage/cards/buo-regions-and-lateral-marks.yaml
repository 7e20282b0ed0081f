- id: buo-region-b-areas
  front: Which parts of the world are in IALA Region B?
  back: The Americas, Japan, South Korea and the Philippines
  detail: The Caribbean is included.
  citation: IALA R1001
- id: buo-direction-of-buoyage
  front: Which way does the local direction of buoyage run?
  back: From seaward into the harbour or river
  detail: Where it is unclear, a magenta arrow on the chart shows it. Buoy numbers rise in that direction.
  citation: IALA R1001
- id: buo-port-hand-a
  front: Name this lateral mark and its region.
  back: Port-hand mark, Region A
  detail: Red, can shape or topmark. Leave it to port going in.
  citation: IALA R1001
  figure: buoy:port-hand-a/day
- id: buo-starboard-hand-a
  front: Name this lateral mark and its region.
  back: Starboard-hand mark, Region A
  detail: Green, cone shape or topmark. Leave it to starboard going in.
  citation: IALA R1001
  figure: buoy:starboard-hand-a/day
- id: buo-port-hand-b
  front: Name this lateral mark and its region.
  back: Port-hand mark, Region B
  detail: Green, can shape or topmark. Leave it to port going in. Its light is green, in any rhythm except (2+1).
  citation: IALA R1001
  figure: buoy:port-hand-b/day
- id: buo-starboard-hand-b
  front: Name this lateral mark and its region.
  back: Starboard-hand mark, Region B
  detail: Red, cone shape or topmark. Leave it to starboard going in.
  citation: IALA R1001
  figure: buoy:starboard-hand-b/day
- id: buo-preferred-starboard-a
  front: Name this banded mark and its region.
  back: Preferred channel to starboard, Region A
  detail: Going in, leave it to port for the main channel. Light Fl(2+1)R.
  citation: IALA R1001
  figure: buoy:preferred-channel-to-starboard-a/day
- id: buo-preferred-port-a
  front: Name this banded mark and its region.
  back: Preferred channel to port, Region A
  detail: Going in, leave it to starboard for the main channel. Light Fl(2+1)G.
  citation: IALA R1001
  figure: buoy:preferred-channel-to-port-a/day
- id: buo-preferred-starboard-b
  front: Name this banded mark and its region.
  back: Preferred channel to starboard, Region B
  detail: Going in, leave it to port for the main channel. Light Fl(2+1)G.
  citation: IALA R1001
  figure: buoy:preferred-channel-to-starboard-b/day
- id: buo-preferred-port-b
  front: Name this banded mark and its region.
  back: Preferred channel to port, Region B
  detail: Going in, leave it to starboard for the main channel. Light Fl(2+1)R.
  citation: IALA R1001
  figure: buoy:preferred-channel-to-port-b/day
- id: buo-junction-rhythm
  front: What does this rhythm on a red or green buoy light tell you?
  back: 'The channel divides: it is a preferred channel mark'
  detail: Fl(2+1) is reserved for these marks. The light has the main body colour.
  citation: IALA R1001
  figure: buoy:preferred-channel-to-port-a/night
- id: buo-regions-difference
  front: What differs between IALA Regions A and B?
  back: Only the colours of lateral marks and their lights
  detail: 'Shapes do not change: going in, cans are to port and cones to starboard.'
  citation: IALA R1001
