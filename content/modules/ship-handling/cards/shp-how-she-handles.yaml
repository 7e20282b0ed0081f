- id: shp-pivot
  front: Where is the pivot point when she is making headway?
  back: A quarter to a third of her length from the bow
  detail: It is near amidships when stopped, and moves aft with sternway.
  citation: Standard practice
- id: shp-stern-swing
  front: You put the helm to starboard with headway. What does the stern do?
  back: It swings out to port
  detail: Most of her length is abaft the pivot point.
  citation: Standard practice
- id: shp-kick-ahead
  front: How do you turn sharply without gaining much speed?
  back: Rudder hard over, then a short kick ahead
  detail: The propeller's wash gives the rudder its flow.
  citation: Standard practice
- id: shp-transverse-thrust
  front: A right-handed fixed propeller goes astern. Which way does the stern move?
  back: To port
  detail: The bow swings to starboard, so turn short round to starboard.
  citation: Standard practice
- id: shp-twin-screw
  figure: diagram:shp-split-engines
  front: Which way does this yacht turn?
  back: To starboard
  detail: The bow turns towards the engine that is going astern.
  citation: Standard practice
- id: shp-thruster
  front: When does a bow thruster steer her best?
  back: When stopped or making sternway
  detail: With headway it is close to the pivot, and it fades above a few knots.
  citation: Standard practice
- id: shp-controllable-pitch
  front: What happens to steering when a controllable-pitch propeller is put to zero pitch?
  back: It becomes poor
  detail: The spinning blades block the flow to the rudder, and can still catch a line.
  citation: Standard practice
- id: shp-jets-and-pods
  front: What does a waterjet yacht need in order to steer?
  back: Thrust
  detail: There is normally no rudder, so steering goes when the jet stops. A jet reverses with a bucket, and a pod by swivelling.
  citation: Standard practice
- id: shp-wind-force
  front: What happens to the wind's force when its speed doubles?
  back: It becomes four times as great
  detail: The force rises with the square of the speed.
  citation: Standard practice
- id: shp-stern-seeks-wind
  front: What does a motor yacht do when making sternway in a wind?
  back: Her stern seeks the wind
  detail: The pivot point is aft, so the bow blows off.
  citation: Standard practice
- id: shp-stem-stream
  front: Which way should you head when berthing in a stream?
  back: Into it
  detail: You keep steerage way with little speed over the ground.
  citation: Standard practice
- id: shp-turning-circle
  figure: diagram:shp-turn-letters
  front: What is distance A called?
  back: Advance
  detail: It is the distance run ahead while turning 90°. B, the transfer, is the distance sideways by then. C, the tactical diameter, is the distance sideways after 180°.
  citation: Standard practice
- id: shp-stopping
  front: At full speed in open water, what usually avoids a close danger soonest?
  back: A hard turn
  detail: Advance is usually less than the crash stop distance. Know your own yacht's figures.
  citation: Standard practice
