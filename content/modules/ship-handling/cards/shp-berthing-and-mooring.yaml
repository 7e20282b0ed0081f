- id: shp-fore-spring
  figure: diagram:shp-line-letters
  front: What is line C, and what does it stop?
  back: The fore spring, which stops her moving ahead
  detail: B is the aft spring and D the head line, which both stop her moving astern. A is the stern line.
  citation: Standard practice
- id: shp-breast-lines
  front: What do breast lines do?
  back: Hold her in to the quay
  detail: They are short, so they need tending as the tide changes.
  citation: Standard practice
- id: shp-dip-eye
  front: How do you put your line on a bollard that is already in use?
  back: Dip your eye up through the other one
  detail: Either line can then be lifted off first.
  citation: Standard practice
- id: shp-easy-side
  front: Which side to is easier with one right-handed fixed propeller?
  back: Port side to
  detail: Going astern stops her and draws the stern in.
  citation: Standard practice
- id: shp-spring-off
  front: How do you spring the stern off a quay?
  back: Slow ahead on the fore spring, helm towards the quay
  detail: Fender the bow. To get the bow off, go astern on the aft spring.
  citation: Standard practice
- id: shp-med-moor
  front: Berthing stern-to in a crosswind, which stern line goes first?
  back: The windward one
  detail: It stops the stern from blowing down on to your neighbour. The officer aft calls the distance to the quay.
  citation: Standard practice
- id: shp-stern-to-drop
  front: Berthing stern-to, how far from the quay is the bow when you let go?
  back: Cable wanted + the yacht's length + the gap astern
  detail: Back in, steering with the thruster and veering both cables. Heave them taut once the stern lines are fast.
  citation: Standard practice
- id: shp-lines-clear
  front: What must the bridge hear before using propellers after letting go?
  back: That the lines are clear of the water
  detail: Ground lines can foul thrusters too.
  citation: Standard practice
- id: shp-buoys-and-locks
  front: How do you handle lines in a lock when the level is falling?
  back: Tend and ease them, and never make them fast
  detail: Otherwise she hangs on them until something parts.
  citation: Standard practice
- id: shp-slip-rope
  front: What is a slip rope?
  back: A line led through a buoy's ring and back on board
  detail: It lets you leave without anyone going to the buoy.
  citation: Standard practice
- id: shp-snap-back
  front: Which part of the mooring deck is a snap-back danger area?
  back: All of it
  detail: Painted zones are discouraged. Synthetic line may part without warning.
  citation: COSWP
- id: shp-bight
  front: Why must you never stand in a bight?
  back: It can close round you when the line runs or tightens
  detail: Flake lines down and keep your feet outside them.
  citation: COSWP
- id: shp-supervise
  front: What is the officer's job at a mooring station?
  back: To brief, supervise and talk to the bridge
  detail: Stand where you can see everyone, and do not handle lines.
  citation: COSWP
- id: shp-capstan
  front: Where is a mooring line made fast after heaving?
  back: On the bitts
  detail: Heave with about three turns, and do not let the line slip on a turning drum.
  citation: COSWP
