# `colours` is a vertical line, top first. The top light is at the mount plus `offset`.
masthead: { label: Masthead light, detail: White, arc: masthead, mount: foremast, colours: [white] }
after-masthead: { label: After masthead light, detail: Further aft and higher, arc: masthead, mount: aftermast, colours: [white] }
two-mastheads: { label: Two masthead lights in line, detail: Towing or pushing, arc: masthead, mount: foremast, colours: [white, white] }
three-mastheads: { label: Three masthead lights in line, detail: Tow longer than 200 m, arc: masthead, mount: foremast, colours: [white, white, white] }
starboard: { label: Starboard sidelight, detail: Green, arc: starboard, mount: starboard, colours: [green] }
port: { label: Port sidelight, detail: Red, arc: port, mount: port, colours: [red] }
stern: { label: Sternlight, detail: White, arc: stern, mount: stern, colours: [white] }
towing: { label: Towing light, detail: 'Yellow, above the sternlight', arc: stern, mount: stern, offset: [0, 0, 17], colours: [yellow] }
all-round-white: { label: All-round white light, detail: Replaces the masthead light and sternlight, arc: all-round, mount: foremast, colours: [white] }
flashing-yellow: { label: Flashing yellow light, detail: At least 120 flashes a minute, arc: all-round, mount: signal, colours: [yellow], flashPeriodSeconds: 0.5 }
flashing-red: { label: High-intensity flashing red light, detail: At least 120 flashes a minute, arc: all-round, mount: signal, colours: [red], flashPeriodSeconds: 0.5 }
tow-forward-end: { label: White light at the forward end, detail: Range 3 miles, arc: all-round, mount: bow, colours: [white] }
tow-after-end: { label: White light at the after end, detail: Range 3 miles, arc: all-round, mount: stern, colours: [white] }
tow-starboard-edge: { label: White light at the starboard edge, detail: Marks the breadth, arc: all-round, mount: starboard, colours: [white] }
tow-port-edge: { label: White light at the port edge, detail: Marks the breadth, arc: all-round, mount: port, colours: [white] }
tow-middle: { label: White light between the ends, detail: No gap longer than 100 m, arc: all-round, mount: signal, colours: [white] }
tricolour-starboard: { label: Green sector of the tricolour, detail: At the top of the mast, arc: starboard, mount: signal, offset: [0, 5, 0], colours: [green] }
tricolour-port: { label: Red sector of the tricolour, detail: At the top of the mast, arc: port, mount: signal, offset: [0, -5, 0], colours: [red] }
tricolour-stern: { label: White sector of the tricolour, detail: At the top of the mast, arc: stern, mount: signal, colours: [white] }
red-green: { label: Red over green, detail: An extra that a sailing vessel may show, arc: all-round, mount: signal, colours: [red, green] }
torch: { label: White torch or lantern, detail: 'Kept ready, and shown in time to prevent collision', arc: unspecified, mount: signal, colours: [white] }
green-white: { label: Green over white, detail: Trawling, arc: all-round, mount: signal, colours: [green, white] }
red-white: { label: Red over white, detail: Fishing other than trawling, arc: all-round, mount: signal, colours: [red, white] }
shooting: { label: White over white, detail: Shooting nets, arc: all-round, mount: signal, offset: [-24, 20, -46], colours: [white, white] }
hauling: { label: White over red, detail: Hauling nets, arc: all-round, mount: signal, offset: [-24, 20, -46], colours: [white, red] }
net-fast: { label: Red over red, detail: Net fast on an obstruction, arc: all-round, mount: signal, offset: [-24, 20, -46], colours: [red, red] }
purse-seine: { label: Two yellows flashing alternately, detail: 'Every second, and only when hampered by her gear', arc: all-round, mount: signal, offset: [-24, 20, -46], colours: [yellow, yellow], flashPeriodSeconds: 2 }
searchlight: { label: Searchlight, detail: Aimed ahead and towards the other trawler, arc: unspecified, mount: bow, colours: [white], appearance: beam }
outlying-gear: { label: White light towards the gear, detail: Gear extends more than 150 m, arc: all-round, mount: signal, offset: [-32, 42, -40], colours: [white] }
not-under-command: { label: Red over red, detail: Not under command, arc: all-round, mount: signal, colours: [red, red] }
restricted: { label: 'Red, white, red', detail: Restricted in her ability to manoeuvre, arc: all-round, mount: signal, colours: [red, white, red] }
obstructed-side: { label: Two reds, detail: The side with the obstruction, arc: all-round, mount: signal, offset: [-22, 44, -54], colours: [red, red] }
clear-side: { label: Two greens, detail: The side on which you may pass, arc: all-round, mount: signal, offset: [22, -44, -54], colours: [green, green] }
mine-foremast: { label: Green at the foremast head, detail: Mine clearance, arc: all-round, mount: signal, colours: [green] }
mine-starboard-yard: { label: Green at the starboard yardarm, detail: Mine clearance, arc: all-round, mount: signal, offset: [-14, 34, -30], colours: [green] }
mine-port-yard: { label: Green at the port yardarm, detail: Mine clearance, arc: all-round, mount: signal, offset: [14, -34, -30], colours: [green] }
three-reds: { label: Three reds in line, detail: Constrained by her draught, arc: all-round, mount: signal, colours: [red, red, red] }
pilot: { label: White over red, detail: On pilotage duty, arc: all-round, mount: signal, colours: [white, red] }
anchor: { label: Anchor light, detail: 'White, where best seen', arc: all-round, mount: bow, colours: [white] }
forward-anchor: { label: Forward anchor light, detail: 'White, the higher of the two', arc: all-round, mount: bow, colours: [white] }
after-anchor: { label: After anchor light, detail: 'White, lower and near the stern', arc: all-round, mount: stern, offset: [0, 0, 22], colours: [white] }
deck: { label: Deck lights, detail: Working lights that light up the decks, arc: unspecified, mount: stern, colours: [white], appearance: deck }
aground: { label: Red over red, detail: 'With anchor lights, it means aground', arc: all-round, mount: signal, colours: [red, red] }
