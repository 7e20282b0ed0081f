- id: power-under-50m
  title: Power-driven vessel under 50 m, making way
  category: Power-driven
  condition: Making way, under 50 m
  vessel: motor-yacht
  citation: Rule 23(a)
  lights: [masthead, starboard, port, stern]
  optionalLights: [after-masthead]
  fogSignalIds: [fog-making-way]
  note: One masthead light tells you that she is under 50 m. Two do not prove that she is longer.
  keywords: [motor yacht, motorboat, pdv, steaming light, nav lights, navigation lights, running lights, less than 50m, one masthead light, lights, under engine]

- id: power-50m-or-more
  title: Power-driven vessel of 50 m or more, underway
  category: Power-driven
  condition: Underway, 50 m or more
  vessel: large-yacht
  citation: Rule 23(a)
  lights: [masthead, after-masthead, starboard, port, stern]
  fogSignalIds: [fog-making-way, fog-stopped]
  note: The lower masthead light is the forward one, so the pair shows which way she is heading.
  keywords: [ship, superyacht, pdv, over 50m, two masthead lights, 2 white lights, steaming lights, range lights, nav lights, large motor yacht underway, 60m yacht, cargo ship]

- id: power-under-50m-stopped
  title: Power-driven vessel under 50 m, underway but stopped
  category: Power-driven
  condition: Stopped, under 50 m
  vessel: motor-yacht
  citation: Rule 23(a)
  lights: [masthead, starboard, port, stern]
  optionalLights: [after-masthead]
  fogSignalIds: [fog-stopped]
  note: Her lights stay the same when she stops. Only her fog signal changes.
  keywords: [drifting, not making way, pdv, motor yacht stopped]

- id: power-under-12m
  title: Power-driven vessel under 12 m
  category: Power-driven
  condition: Under 12 m
  vessel: tender
  citation: Rule 23(d)(i)
  lights: [all-round-white, starboard, port]
  fogSignalIds: [fog-making-way, fog-stopped, fog-small-vessel]
  note: She may show these in place of a masthead light, sidelights and sternlight.
  keywords: [tender, rib, small motorboat, less than 12m, all round white]

- id: power-under-7m-slow
  title: Power-driven vessel under 7 m and 7 knots
  category: Power-driven
  condition: Under 7 m, top speed 7 knots or less
  vessel: tender
  citation: Rule 23(d)(ii)
  lights: [all-round-white]
  optionalLights: [starboard, port]
  fogSignalIds: [fog-making-way, fog-stopped, fog-small-vessel]
  note: What counts is her top speed, not her speed now. She adds sidelights if practicable.
  keywords: [dinghy, outboard, small tender, single white light, less than 7m, seven knots, jet ski, pwc]

- id: air-cushion
  title: Air-cushion vessel in non-displacement mode
  category: Power-driven
  condition: Hovercraft on her cushion
  vessel: hovercraft
  citation: Rule 23(b)
  lights: [masthead, flashing-yellow, starboard, port, stern]
  optionalLights: [after-masthead]
  fogSignalIds: [fog-making-way]
  note: Wind sets her sideways, so her lights may not show the way she is really moving.
  keywords: [hovercraft, flashing yellow, flashing amber, air cushion]

- id: wig-craft
  title: WIG craft taking off, landing or flying near the surface
  category: Power-driven
  condition: WIG craft near the surface
  vessel: seaplane
  citation: Rule 23(c)
  lights: [masthead, flashing-red, starboard, port, stern]
  optionalLights: [after-masthead]
  fogSignalIds: [fog-making-way]
  note: At other times on the water she is lit as any power-driven vessel.
  keywords: [wing in ground, ground effect, ekranoplan, flashing red]

- id: seaplane
  title: Seaplane underway on the water
  category: Power-driven
  condition: Seaplane on the water
  vessel: seaplane
  citation: Rule 31
  lights: [masthead, starboard, port, stern]
  optionalLights: [after-masthead]
  fogSignalIds: [fog-making-way, fog-stopped]
  note: Where the usual lights are impracticable, she shows the nearest that she can.
  keywords: [float plane, flying boat, aircraft]

- id: sailing
  title: Sailing vessel underway
  category: Sailing
  condition: Under sail
  vessel: sailing-yacht
  citation: Rule 25(a)
  lights: [starboard, port, stern]
  fogSignalIds: [fog-hampered]
  note: A sidelight with no white light above it is the usual sign of a sailing vessel.
  keywords: [sailboat, sail boat, sailing yacht, under sail, sidelights only, no masthead light, single green light, single red light]

- id: sailing-tricolour
  title: Sailing vessel under 20 m with a tricolour
  category: Sailing
  condition: Tricolour lantern, under 20 m
  vessel: sailing-yacht
  citation: Rule 25(b)
  lights: [tricolour-starboard, tricolour-port, tricolour-stern]
  fogSignalIds: [fog-hampered]
  note: Never used with red over green, or while the engine is driving her.
  keywords: [tricolor, tri colour, trilight, combined lantern, sailboat]

- id: sailing-red-over-green
  title: Sailing vessel with red over green
  category: Sailing
  condition: With red over green
  vessel: sailing-yacht
  citation: Rule 25(c)
  lights: [red-green, starboard, port, stern]
  fogSignalIds: [fog-hampered]
  note: The two all-round lights are her choice. They go with sidelights and a sternlight, never with a tricolour.
  keywords: [red over green sailing machine, red green, sailboat, large sailing yacht]

- id: sailing-under-7m
  title: Sailing vessel under 7 m
  category: Sailing
  condition: Under 7 m
  vessel: sailing-dinghy
  citation: Rule 25(d)(i)
  lights: [torch]
  fogSignalIds: [fog-hampered, fog-small-vessel]
  note: She shows normal sailing lights if practicable. If not, she must have the torch ready.
  keywords: [sailing dinghy, torch, flashlight, lantern]

- id: under-oars
  title: Vessel under oars
  category: Sailing
  condition: Under oars
  vessel: rowing-boat
  citation: Rule 25(d)(ii)
  lights: [torch]
  fogSignalIds: [fog-small-vessel]
  note: She may show the lights of a sailing vessel instead.
  keywords: [rowing boat, rowboat, kayak, canoe, torch, flashlight, paddleboard, paddle]

- id: motor-sailing
  title: Vessel motor-sailing
  category: Sailing
  condition: Motor-sailing
  vessel: sailing-yacht
  citation: Rule 25(e)
  lights: [masthead, starboard, port, stern]
  optionalLights: [after-masthead]
  shapes: [motoring-cone]
  fogSignalIds: [fog-making-way, fog-stopped]
  note: With the engine driving her she is a power-driven vessel, whatever sails are set.
  keywords: [motorsailing, motoring cone, cone apex down, cone point down, inverted cone, black triangle, sail and engine, steaming cone, black cone]

- id: towing-under-50m-tow-200m-or-less
  title: Towing vessel under 50 m, tow of 200 m or less
  category: Towing
  condition: Under 50 m, tow 200 m or less
  vessel: tug
  scenery: towline-astern
  citation: Rule 24(a)
  lights: [two-mastheads, starboard, port, towing, stern]
  optionalLights: [after-masthead]
  fogSignalIds: [fog-hampered]
  note: The length of the tow runs from the tug's stern to the far end of the tow.
  keywords: [tug, short tow, towing astern, yellow over white, white over white, towing light, towing a tender, towing, tug lights, towing a barge, tug and tow, yellow stern light]

- id: towing-under-50m-tow-over-200m
  title: Towing vessel under 50 m, tow over 200 m
  category: Towing
  condition: Under 50 m, tow over 200 m
  vessel: tug
  scenery: towline-astern
  citation: Rule 24(a)
  lights: [three-mastheads, starboard, port, towing, stern]
  optionalLights: [after-masthead]
  shapes: [towing-diamond]
  fogSignalIds: [fog-hampered]
  note: The length of the tow runs from the tug's stern to the far end of the tow.
  keywords: [tug, long tow, three white lights, 3 masthead lights, white white white, yellow over white, diamond, towing a barge, black diamond, 3 white in a line]

- id: towing-50m-or-more-tow-200m-or-less
  title: Towing vessel of 50 m or more, tow of 200 m or less
  category: Towing
  condition: 50 m or more, tow 200 m or less
  vessel: tug
  scenery: towline-astern
  citation: Rule 24(a)
  lights: [two-mastheads, after-masthead, starboard, port, towing, stern]
  fogSignalIds: [fog-hampered]
  note: The length of the tow runs from the tug's stern to the far end of the tow.
  keywords: [large tug, short tow, over 50m, yellow over white]

- id: towing-50m-or-more-tow-over-200m
  title: Towing vessel of 50 m or more, tow over 200 m
  category: Towing
  condition: 50 m or more, tow over 200 m
  vessel: tug
  scenery: towline-astern
  citation: Rule 24(a)
  lights: [three-mastheads, after-masthead, starboard, port, towing, stern]
  shapes: [towing-diamond]
  fogSignalIds: [fog-hampered]
  note: The length of the tow runs from the tug's stern to the far end of the tow.
  keywords: [large tug, ocean tow, long tow, over 50m, four white lights, yellow over white, diamond]

- id: pushing-under-50m
  title: Vessel under 50 m pushing ahead
  category: Towing
  condition: Pushing ahead, under 50 m
  vessel: tug
  scenery: barge-ahead
  citation: Rule 24(c)
  lights: [two-mastheads, starboard, port, stern]
  optionalLights: [after-masthead]
  fogSignalIds: [fog-hampered]
  note: The International Rules give her no yellow towing light.
  keywords: [pusher tug, push boat, pushing a barge]

- id: towing-alongside-under-50m
  title: Vessel under 50 m towing alongside
  category: Towing
  condition: Towing alongside, under 50 m
  vessel: tug
  scenery: barge-alongside
  citation: Rule 24(c)
  lights: [two-mastheads, starboard, port, stern]
  optionalLights: [after-masthead]
  fogSignalIds: [fog-hampered]
  note: The International Rules give her no yellow towing light.
  keywords: [tug, hip tow, on the hip, side tow]

- id: pushing-or-alongside-50m-or-more
  title: Vessel of 50 m or more pushing ahead or towing alongside
  category: Towing
  condition: Pushing or alongside, 50 m or more
  vessel: tug
  scenery: barge-ahead
  citation: Rule 24(c)
  lights: [two-mastheads, after-masthead, starboard, port, stern]
  fogSignalIds: [fog-hampered]
  note: The International Rules give her no yellow towing light.
  keywords: [large pusher tug, hip tow, over 50m]

- id: composite-unit
  title: Composite unit of 50 m or more
  category: Towing
  condition: Composite unit, 50 m or more
  vessel: composite-unit
  citation: Rule 24(b)
  lights: [masthead, after-masthead, starboard, port, stern]
  fogSignalIds: [fog-making-way, fog-stopped]
  note: Tug and barge are locked rigidly together, so they count as one power-driven vessel.
  keywords: [rigidly connected, integrated tug and barge, itb]

- id: towed-200m-or-less
  title: Vessel being towed, tow of 200 m or less
  category: Being towed
  condition: Tow 200 m or less
  vessel: barge
  scenery: towline-ahead
  citation: Rule 24(e)
  lights: [starboard, port, stern]
  fogSignalIds: [fog-towed]
  note: She is lit like a sailing vessel. Look for the tug ahead of her, and never pass between them.
  keywords: [under tow, barge, towed vessel, towed tender, short tow]

- id: towed-over-200m
  title: Vessel being towed, tow over 200 m
  category: Being towed
  condition: Tow over 200 m
  vessel: barge
  scenery: towline-ahead
  citation: Rule 24(e)
  lights: [starboard, port, stern]
  shapes: [towed-diamond]
  fogSignalIds: [fog-towed]
  note: By day both tug and tow show a diamond.
  keywords: [under tow, barge, towed vessel, long tow, diamond]

- id: pushed-ahead
  title: Vessel being pushed ahead
  category: Being towed
  condition: Pushed ahead
  vessel: barge
  citation: Rule 24(f)(i)
  lights: [starboard, port]
  note: Her sidelights are at the forward end. A group is lit as one vessel, and the pusher sounds the fog signal.
  keywords: [pushed barge]

- id: towed-alongside
  title: Vessel being towed alongside
  category: Being towed
  condition: Towed alongside
  vessel: barge
  citation: Rule 24(f)(ii)
  lights: [starboard, port, stern]
  fogSignalIds: [fog-towed]
  note: Her sidelights are at the forward end. A group is lit as one vessel.
  keywords: [barge alongside, hip tow]

- id: inconspicuous-tow-narrow
  title: Partly submerged tow under 25 m wide
  category: Being towed
  condition: Partly submerged, under 25 m wide
  vessel: submerged-tow
  scenery: towline-ahead
  citation: Rule 24(g)(i)
  lights: [tow-forward-end, tow-after-end]
  shapes: [after-diamond]
  fogSignalIds: [fog-towed]
  note: An object that is hard to see carries a white light at each end, and no sidelights.
  keywords: [inconspicuous tow, semi submerged object, logs, pipeline]

- id: inconspicuous-tow-wide
  title: Partly submerged tow 25 m wide or more
  category: Being towed
  condition: Partly submerged, 25 m wide or more
  vessel: submerged-tow
  scenery: towline-ahead
  citation: Rule 24(g)(ii)
  lights: [tow-forward-end, tow-after-end, tow-starboard-edge, tow-port-edge]
  shapes: [after-diamond]
  fogSignalIds: [fog-towed]
  note: "Four white lights in all: both ends and both sides."
  keywords: [inconspicuous tow, semi submerged object, log raft, fish cage, breadth]

- id: inconspicuous-tow-long
  title: Partly submerged tow over 100 m long
  category: Being towed
  condition: Partly submerged, over 100 m long
  vessel: submerged-tow
  scenery: towline-ahead
  citation: Rule 24(g)(iii)
  lights: [tow-forward-end, tow-middle, tow-after-end]
  shapes: [after-diamond, forward-diamond]
  fogSignalIds: [fog-towed]
  note: Drawn for an object 150 m long and under 25 m wide, on a tow longer than 200 m.
  keywords: [inconspicuous tow, semi submerged object, pipeline]

- id: dracone
  title: Dracone being towed
  category: Being towed
  condition: Dracone
  vessel: submerged-tow
  scenery: towline-ahead
  citation: Rule 24(g)(i)
  lights: [tow-after-end]
  optionalLights: [tow-forward-end]
  shapes: [after-diamond]
  fogSignalIds: [fog-towed]
  note: A dracone is a long, flexible bag of liquid cargo. It need not be lit at the forward end.
  keywords: [oil bag, flexible barge, inconspicuous tow]

- id: trawling-under-50m-making-way
  title: Trawler under 50 m, making way
  category: Fishing
  condition: Trawling, under 50 m, making way
  vessel: trawler
  scenery: trawl
  citation: Rule 26(b)
  lights: [green-white, starboard, port, stern]
  optionalLights: [after-masthead]
  shapes: [fishing-cones]
  fogSignalIds: [fog-hampered]
  note: Sidelights and a sternlight tell you that she is making way.
  keywords: [trawling, green over white trawling tonight, green white, two cones apexes together, hourglass, trawler, trawler lights]

- id: trawling-under-50m-not-making-way
  title: Trawler under 50 m, not making way
  category: Fishing
  condition: Trawling, under 50 m, not making way
  vessel: trawler
  scenery: trawl
  citation: Rule 26(b)
  lights: [green-white]
  optionalLights: [after-masthead]
  shapes: [fishing-cones]
  fogSignalIds: [fog-hampered, fog-working-at-anchor]
  note: She shows the same at anchor, with no anchor light or ball.
  keywords: [trawling stopped, green over white, green white]

- id: trawling-50m-or-more-making-way
  title: Trawler of 50 m or more, making way
  category: Fishing
  condition: Trawling, 50 m or more, making way
  vessel: trawler
  scenery: trawl
  citation: Rule 26(b)
  lights: [green-white, after-masthead, starboard, port, stern]
  shapes: [fishing-cones]
  fogSignalIds: [fog-hampered]
  note: Her masthead light is abaft the green light and higher than it.
  keywords: [large trawler, trawling over 50m, green over white, white green white, white over green]

- id: trawling-50m-or-more-not-making-way
  title: Trawler of 50 m or more, not making way
  category: Fishing
  condition: Trawling, 50 m or more, not making way
  vessel: trawler
  scenery: trawl
  citation: Rule 26(b)
  lights: [green-white, after-masthead]
  shapes: [fishing-cones]
  fogSignalIds: [fog-hampered, fog-working-at-anchor]
  note: Her masthead light stays on when she stops. She shows the same at anchor, with no anchor light or ball.
  keywords: [large trawler stopped, trawling over 50m, green over white]

- id: trawler-shooting
  title: Trawler shooting nets
  category: Fishing
  condition: Trawler shooting nets
  vessel: trawler
  scenery: trawl
  citation: Annex II 2(a)(i)
  lights: [green-white, shooting, starboard, port, stern]
  optionalLights: [after-masthead]
  shapes: [fishing-cones]
  fogSignalIds: [fog-hampered]
  note: "An extra signal for fishing close to other boats: compulsory from 20 m, optional below. Flag Z says the same."
  keywords: [white over white, two whites, setting nets]

- id: trawler-hauling
  title: Trawler hauling nets
  category: Fishing
  condition: Trawler hauling nets
  vessel: trawler
  scenery: trawl
  citation: Annex II 2(a)(ii)
  lights: [green-white, hauling, starboard, port, stern]
  optionalLights: [after-masthead]
  shapes: [fishing-cones]
  fogSignalIds: [fog-hampered]
  note: "An extra signal for fishing close to other boats: compulsory from 20 m, optional below. Flag G says the same."
  keywords: [white over red, recovering nets]

- id: trawler-net-fast
  title: Trawler with her net fast on an obstruction
  category: Fishing
  condition: Trawler with net fast
  vessel: trawler
  scenery: trawl
  citation: Annex II 2(a)(iii)
  lights: [green-white, net-fast]
  optionalLights: [after-masthead]
  shapes: [fishing-cones]
  fogSignalIds: [fog-hampered]
  note: "An extra signal for fishing close to other boats: compulsory from 20 m, optional below. Flag P says the same."
  keywords: [net snagged, net caught, fouled net, green white red red]

- id: pair-trawling
  title: Vessel pair trawling
  category: Fishing
  condition: Pair trawling
  vessel: trawler
  scenery: trawl
  citation: Annex II 2(b)(i)
  lights: [green-white, searchlight, starboard, port, stern]
  optionalLights: [after-masthead]
  shapes: [fishing-cones]
  fogSignalIds: [fog-hampered]
  note: "An extra signal for fishing close to other boats: compulsory from 20 m, optional below. By day look for flag T. Never pass between the pair."
  keywords: [pair trawlers, searchlight, two trawlers]

- id: fishing-making-way
  title: Fishing vessel, making way
  category: Fishing
  condition: Fishing, making way
  vessel: trawler
  citation: Rule 26(c)
  lights: [red-white, starboard, port, stern]
  shapes: [fishing-cones]
  fogSignalIds: [fog-hampered]
  note: She shows no masthead light, whatever her length.
  keywords: [red over white fishing at night, red over white frying tonight, red white, fishing boat, other than trawling, longliner, two cones apexes together, hourglass, fishing, fishing lights, basket, diabolo, pots]

- id: fishing-not-making-way
  title: Fishing vessel, not making way
  category: Fishing
  condition: Fishing, not making way
  vessel: trawler
  citation: Rule 26(c)
  lights: [red-white]
  shapes: [fishing-cones]
  fogSignalIds: [fog-hampered, fog-working-at-anchor]
  note: She shows the same at anchor, with no anchor light or ball.
  keywords: [red over white, red white, fishing boat stopped, fishing at anchor]

- id: fishing-outlying-gear-making-way
  title: Fishing vessel with gear out over 150 m, making way
  category: Fishing
  condition: Gear over 150 m, making way
  vessel: trawler
  citation: Rule 26(c)(ii)
  lights: [red-white, outlying-gear, starboard, port, stern]
  shapes: [fishing-cones, gear-cone]
  fogSignalIds: [fog-hampered]
  note: The extra white light or cone is on the side where her gear lies. Pass on the other side.
  keywords: [outlying gear, drift nets, 150m, cone apex up, cone point up]

- id: fishing-outlying-gear-not-making-way
  title: Fishing vessel with gear out over 150 m, not making way
  category: Fishing
  condition: Gear over 150 m, not making way
  vessel: trawler
  citation: Rule 26(c)(ii)
  lights: [red-white, outlying-gear]
  shapes: [fishing-cones, gear-cone]
  fogSignalIds: [fog-hampered, fog-working-at-anchor]
  note: She shows the same at anchor, with no anchor light or ball.
  keywords: [outlying gear, drift nets, 150m, cone apex up]

- id: purse-seiner
  title: Purse seiner hampered by her gear
  category: Fishing
  condition: Purse seiner, not making way
  vessel: trawler
  citation: Annex II 3
  lights: [red-white, purse-seine]
  shapes: [fishing-cones]
  fogSignalIds: [fog-hampered]
  note: The yellow lights are her choice. She adds sidelights and a sternlight when making way.
  keywords: [purse seine net, yellow over yellow, two flashing yellow lights, alternating yellow]

- id: nuc-making-way
  title: Vessel not under command, making way
  category: Not under command
  condition: Making way
  vessel: motor-yacht
  citation: Rule 27(a)
  lights: [not-under-command, starboard, port, stern]
  shapes: [two-balls]
  fogSignalIds: [fog-hampered]
  note: She switches off her masthead lights. Sidelights and a sternlight show that she is making way.
  keywords: [nuc, red over red captain is dead, two red lights, 2 reds, red red, two black balls, 2 balls, broken down, steering failure, nuc lights, two all round reds, the captain is dead, out of control, no steering, lost engines, steering jammed, blackout, dead ship, disabled]

- id: nuc-stopped
  title: Vessel not under command, not making way
  category: Not under command
  condition: Not making way
  vessel: motor-yacht
  citation: Rule 27(a)
  lights: [not-under-command]
  shapes: [two-balls]
  fogSignalIds: [fog-hampered]
  note: Two red lights and nothing else, from every side.
  keywords: [nuc stopped, red over red, two red lights, 2 reds, red red, two black balls, 2 balls, engine failure, drifting, two all round reds]

- id: ram-under-50m-making-way
  title: Vessel restricted in her ability to manoeuvre, under 50 m, making way
  category: Restricted
  condition: Under 50 m, making way
  vessel: motor-yacht
  citation: Rule 27(b)
  lights: [masthead, restricted, starboard, port, stern]
  optionalLights: [after-masthead]
  shapes: [restricted]
  fogSignalIds: [fog-hampered]
  note: Unlike a vessel not under command, she keeps her masthead light on while making way.
  keywords: [ram, red white red, ball diamond ball, restricted maneuverability, maneuver, helicopter operations, red over white over red, ram lights, ram day shapes]

- id: ram-50m-or-more-making-way
  title: Vessel restricted in her ability to manoeuvre, 50 m or more, making way
  category: Restricted
  condition: 50 m or more, making way
  vessel: ship
  citation: Rule 27(b)
  lights: [masthead, after-masthead, restricted, starboard, port, stern]
  shapes: [restricted]
  fogSignalIds: [fog-hampered]
  note: "The nature of her work restricts her: laying cable, servicing marks or replenishing underway, for example."
  keywords: [ram, red white red, ball diamond ball, cable layer, survey ship, over 50m, maneuver, red over white over red, laying pipe, replenishment, aircraft carrier]

- id: ram-stopped
  title: Vessel restricted in her ability to manoeuvre, not making way
  category: Restricted
  condition: Underway, not making way
  vessel: large-yacht
  citation: Rule 27(b)
  lights: [restricted]
  shapes: [restricted]
  fogSignalIds: [fog-hampered]
  note: When she stops, her masthead lights, sidelights and sternlight go off.
  keywords: [ram stopped, red white red, ball diamond ball, buoy tender, maneuver, red over white over red]

- id: ram-at-anchor
  title: Vessel restricted in her ability to manoeuvre, at anchor
  category: Restricted
  condition: At anchor, 50 m to under 100 m
  vessel: large-yacht
  scenery: anchor-cable
  citation: Rule 27(b)(iv)
  lights: [restricted, forward-anchor, after-anchor]
  optionalLights: [deck]
  shapes: [restricted, anchor-ball]
  fogSignalIds: [fog-working-at-anchor]
  note: Under 50 m, one anchor light is enough.
  keywords: [ram anchored, red white red, ball diamond ball, working at anchor]

- id: restricted-tow-200m-or-less
  title: Restricted towing vessel, tow of 200 m or less
  category: Restricted
  condition: Difficult tow, 200 m or less
  vessel: tug
  scenery: towline-astern
  citation: Rule 27(c)
  lights: [two-mastheads, restricted, starboard, port, towing, stern]
  optionalLights: [after-masthead]
  shapes: [restricted]
  fogSignalIds: [fog-hampered]
  note: A tow alone does not make her restricted. She adds red, white, red only when it severely limits her ability to change course.
  keywords: [ram towing, tug unable to deviate, severely restricted, red white red]

- id: restricted-tow-over-200m
  title: Restricted towing vessel, tow over 200 m
  category: Restricted
  condition: Difficult tow, over 200 m
  vessel: tug
  scenery: towline-astern
  citation: Rule 27(c)
  lights: [three-mastheads, restricted, starboard, port, towing, stern]
  optionalLights: [after-masthead]
  shapes: [towing-diamond, restricted]
  fogSignalIds: [fog-hampered]
  note: A tow alone does not make her restricted. She adds red, white, red only when it severely limits her ability to change course.
  keywords: [ram towing, long tow, tug unable to deviate, severely restricted, red white red]

- id: dredging-making-way
  title: Dredger with an obstruction, making way
  category: Restricted
  condition: Dredging, making way
  vessel: dredger
  citation: Rule 27(d)
  lights: [masthead, restricted, obstructed-side, clear-side, starboard, port, stern]
  optionalLights: [after-masthead]
  shapes: [restricted, obstructed-side, clear-side]
  fogSignalIds: [fog-hampered]
  note: Pass on the side with the greens or diamonds. The obstruction can be on either side; here it is to starboard.
  keywords: [dredging, dredge, underwater operations, two greens two reds, green over green, two diamonds, safe side to pass, red red green green]

- id: dredging-not-making-way
  title: Dredger with an obstruction, stopped or at anchor
  category: Restricted
  condition: Dredging, stopped or at anchor
  vessel: dredger
  citation: Rule 27(d)
  lights: [restricted, obstructed-side, clear-side]
  shapes: [restricted, obstructed-side, clear-side]
  fogSignalIds: [fog-hampered, fog-working-at-anchor]
  note: At anchor these replace the anchor lights and ball. Here the obstruction is on her starboard side.
  keywords: [dredging, dredge, underwater operations, two greens two reds, green over green, two diamonds]

- id: diving-small-vessel
  title: Small vessel engaged in diving
  category: Restricted
  condition: Diving, small vessel
  vessel: tender
  citation: Rule 27(e)
  lights: [restricted]
  shapes: [flag-a]
  fogSignalIds: [fog-hampered, fog-working-at-anchor]
  note: For a boat too small to show the full signals for underwater work. It applies even under 12 m.
  keywords: [dive boat, dive tender, divers down, scuba, rigid replica, alpha flag, red white red]

- id: mine-clearance-underway
  title: Mine clearance vessel, underway
  category: Restricted
  condition: Mine clearance, underway
  vessel: minehunter
  citation: Rule 27(f)
  lights: [masthead, after-masthead, mine-foremast, mine-starboard-yard, mine-port-yard, starboard, port, stern]
  shapes: [mine-foremast, mine-starboard-yard, mine-port-yard]
  fogSignalIds: [fog-hampered]
  note: It is dangerous to come within 1,000 m. She does not show red, white, red.
  keywords: [minesweeper, minehunter, minesweeping, three green lights, 3 greens, green triangle, three balls in a triangle, 1000m, green over green over green, mines]

- id: mine-clearance-at-anchor
  title: Mine clearance vessel, at anchor
  category: Restricted
  condition: Mine clearance, at anchor
  vessel: minehunter
  scenery: anchor-cable
  citation: Rule 27(f)
  lights: [mine-foremast, mine-starboard-yard, mine-port-yard, forward-anchor, after-anchor]
  optionalLights: [deck]
  shapes: [mine-foremast, mine-starboard-yard, mine-port-yard, anchor-ball]
  fogSignalIds: [fog-working-at-anchor]
  note: It is dangerous to come within 1,000 m, even while she is anchored.
  keywords: [minesweeper anchored, minehunter, three green lights, 3 greens]

- id: constrained-by-draught
  title: Vessel constrained by her draught
  category: Deep draught
  condition: Constrained by her draught
  vessel: ship
  citation: Rule 28
  lights: [masthead, after-masthead, three-reds, starboard, port, stern]
  shapes: [cylinder]
  fogSignalIds: [fog-hampered]
  note: The Rule says that she may show the reds or the cylinder. Others must avoid impeding her only while she does.
  keywords: [cbd, constrained by draft, deep draft, three red lights, 3 reds, red red red, red over red over red, black cylinder, tanker, vlcc]

- id: pilot-underway
  title: Pilot vessel on duty, underway
  category: Pilot
  condition: On duty, underway
  vessel: pilot-boat
  citation: Rule 29(a)
  lights: [pilot, starboard, port, stern]
  fogSignalIds: [fog-making-way, fog-stopped, fog-pilot]
  note: She has no masthead light and no day shape. By day look for flag H. Off duty she is lit like any vessel of her length.
  keywords: [pilot boat, pilot launch, white over red pilot ahead, white red, white hat red nose, pilot, pilot lights]

- id: pilot-at-anchor
  title: Pilot vessel on duty, at anchor
  category: Pilot
  condition: On duty, at anchor, under 50 m
  vessel: pilot-boat
  scenery: anchor-cable
  citation: Rule 29(a)(iii)
  lights: [pilot, anchor]
  optionalLights: [deck]
  shapes: [anchor-ball]
  fogSignalIds: [fog-anchored, fog-anchor-warning, fog-pilot]
  note: Her anchor light replaces the sidelights and sternlight.
  keywords: [pilot boat anchored, white over red, white red white]

- id: anchored-under-50m
  title: Vessel at anchor, under 50 m
  category: At anchor
  condition: Under 50 m
  vessel: motor-yacht
  scenery: anchor-cable
  citation: Rule 30(b)
  lights: [anchor]
  optionalLights: [deck]
  shapes: [anchor-ball]
  fogSignalIds: [fog-anchored, fog-anchor-warning]
  note: She may show two anchor lights instead, like a larger vessel.
  keywords: [anchored, anchor light, riding light, anchor ball, one black ball, 1 ball, single white light, anchor, at anchor, black ball, on the hook, moored]

- id: anchored-50m-to-100m
  title: Vessel at anchor, 50 m to under 100 m
  category: At anchor
  condition: 50 m to under 100 m
  vessel: large-yacht
  scenery: anchor-cable
  citation: Rule 30(a)
  lights: [forward-anchor, after-anchor]
  optionalLights: [deck]
  shapes: [anchor-ball]
  fogSignalIds: [fog-anchored, fog-anchor-warning]
  note: "The higher light is forward: the opposite of masthead lights."
  keywords: [anchored over 50m, two anchor lights, anchor ball, superyacht at anchor, forward light higher]

- id: anchored-100m-or-more
  title: Vessel at anchor, 100 m or more
  category: At anchor
  condition: 100 m or more
  vessel: ship
  scenery: anchor-cable
  citation: Rule 30(c)
  lights: [forward-anchor, after-anchor, deck]
  shapes: [anchor-ball]
  fogSignalIds: [fog-anchored-100m, fog-anchor-warning]
  note: From 100 m she must light her decks as well.
  keywords: [anchored over 100m, ship at anchor, deck lights, working lights, anchor ball]

- id: aground-under-50m
  title: Vessel aground, 12 m to under 50 m
  category: Aground
  condition: 12 m to under 50 m
  vessel: motor-yacht
  scenery: rocks
  citation: Rule 30(d)
  lights: [aground, anchor]
  shapes: [three-balls]
  fogSignalIds: [fog-aground]
  note: Three balls replace the anchor ball. In fog she may add a whistle signal, commonly U. Under 12 m she need not show the reds or the balls.
  keywords: [grounded, run aground, three black balls, 3 balls, ball ball ball, two reds and anchor light, aground, stuck, on the rocks, sandbank]

- id: aground-50m-to-100m
  title: Vessel aground, 50 m to under 100 m
  category: Aground
  condition: 50 m to under 100 m
  vessel: large-yacht
  scenery: rocks
  citation: Rule 30(d)
  lights: [aground, forward-anchor, after-anchor]
  shapes: [three-balls]
  fogSignalIds: [fog-aground]
  note: Three balls replace the anchor ball. In fog she may add a whistle signal, commonly U.
  keywords: [grounded over 50m, three black balls, 3 balls, two reds and anchor lights]

- id: aground-100m-or-more
  title: Vessel aground, 100 m or more
  category: Aground
  condition: 100 m or more
  vessel: ship
  scenery: rocks
  citation: Rule 30(d)
  lights: [aground, forward-anchor, after-anchor]
  shapes: [three-balls]
  fogSignalIds: [fog-aground-100m]
  note: Three balls replace the anchor ball. In fog she may add a whistle signal, commonly U.
  keywords: [grounded over 100m, ship aground, three black balls, 3 balls]
