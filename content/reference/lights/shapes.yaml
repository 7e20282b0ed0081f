# `shapes` is a vertical line, top first. The top shape is at the mount plus `offset`.
towing-diamond: { label: Diamond, detail: Tow longer than 200 m, mount: foremast, offset: [0, 0, -14], shapes: [diamond] }
towed-diamond: { label: Diamond, detail: Tow longer than 200 m, mount: signal, shapes: [diamond] }
after-diamond: { label: Diamond at the after end, detail: Whatever the length of the tow, mount: stern, shapes: [diamond] }
forward-diamond: { label: Diamond well forward, detail: Added when the tow is longer than 200 m, mount: bow, shapes: [diamond] }
motoring-cone: { label: 'Cone, point down', detail: Shown forward when the engine is driving her, mount: bow, shapes: [cone-down] }
fishing-cones: { label: 'Two cones, points together', detail: Fishing or trawling, mount: signal, offset: [0, 0, -10], shapes: [two-cones] }
gear-cone: { label: 'Cone, point up', detail: Towards gear that extends more than 150 m, mount: signal, offset: [-32, 42, -52], shapes: [cone-up] }
two-balls: { label: Two balls, detail: Not under command, mount: signal, shapes: [ball, ball] }
restricted: { label: 'Ball, diamond, ball', detail: Restricted in her ability to manoeuvre, mount: signal, shapes: [ball, diamond, ball] }
obstructed-side: { label: Two balls, detail: The side with the obstruction, mount: signal, offset: [-22, 44, -74], shapes: [ball, ball] }
clear-side: { label: Two diamonds, detail: The side on which you may pass, mount: signal, offset: [22, -44, -74], shapes: [diamond, diamond] }
flag-a: { label: Rigid flag A, detail: At least 1 m high and visible all round, mount: signal, shapes: [flag-a] }
mine-foremast: { label: Ball at the foremast head, detail: Mine clearance, mount: signal, shapes: [ball] }
mine-starboard-yard: { label: Ball at the starboard yardarm, detail: Mine clearance, mount: signal, offset: [-14, 34, -30], shapes: [ball] }
mine-port-yard: { label: Ball at the port yardarm, detail: Mine clearance, mount: signal, offset: [14, -34, -30], shapes: [ball] }
cylinder: { label: Cylinder, detail: Constrained by her draught, mount: signal, shapes: [cylinder] }
anchor-ball: { label: Anchor ball, detail: In the fore part, mount: bow, shapes: [ball] }
three-balls: { label: Three balls, detail: Aground, mount: signal, shapes: [ball, ball, ball] }
