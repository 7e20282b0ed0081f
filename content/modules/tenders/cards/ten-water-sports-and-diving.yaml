- id: ten-swimmers
  front: What must be isolated before anyone swims from the yacht?
  back: Propellers, thrusters and stabiliser fins
  detail: Check the current and post a lookout. Count everyone back before restarting.
  citation: Standard practice
- id: ten-separate
  front: How do you run swimming and jet skis at the same time?
  back: In separate areas, with a lookout and a safety boat
  detail: Beware of an offshore wind, which carries boards out to sea.
  citation: Standard practice
- id: ten-pwc-steering
  front: What happens to a PWC's steering when you release the throttle?
  back: It is mostly or wholly lost
  detail: It steers by its jet, so it carries straight on.
  citation: Standard practice
- id: ten-pwc-rider
  front: What must a PWC rider wear?
  back: A buoyancy aid, the kill cord and protective shorts
  detail: Local law sets the licence, age and distance from shore.
  citation: Standard practice
- id: ten-observer
  front: How many crew does a ski boat need?
  back: "Two: a driver and an observer"
  detail: Inflatables swing wide and fast in a turn, so allow extra room.
  citation: Standard practice
- id: ten-ski-signals
  front: A fallen skier clasps both hands overhead. What does it mean?
  back: I am all right
  detail: Thumb up is faster, thumb down slower, and a hand across the throat is stop.
  citation: Standard practice
- id: ten-flag-a
  figure: flags:A
  front: What does this flag mean?
  back: "I have a diver down: keep well clear at slow speed"
  detail: A small dive boat shows a rigid copy at least 1 m high.
  citation: Code of Signals; Rule 27(e)
- id: ten-decompression
  front: What is the first aid for suspected decompression illness?
  back: Lay the diver flat and give 100% oxygen
  detail: Get medical advice and evacuate to a chamber, with the dive computer. Never recompress in the water.
  citation: Standard practice
- id: ten-decompression-signs
  front: What are the signs of decompression illness?
  back: Joint pain, rash, tingling, weakness or confusion
  detail: They can start hours after a dive that was within the limits. Check the diver's buddy too.
  citation: Standard practice
- id: ten-petrol
  front: Where does petrol vapour collect?
  back: Low down, as it is heavier than air
  detail: Keep the garage extraction and vapour detector running.
  citation: Yacht Code
- id: ten-runaway
  front: What does a lithium-ion battery in thermal runaway need?
  back: Prolonged cooling
  detail: Its gas is toxic and flammable, and it can reignite. Leave, close up and raise the alarm.
  citation: MGN 681
- id: ten-charging
  front: What do you do with a swollen or dropped toy battery?
  back: Isolate it, and do not charge it
  detail: Charge sound ones in the dedicated space, with the maker's charger.
  citation: MGN 681
