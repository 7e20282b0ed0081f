- id: port-hand-a
  name: Port-hand mark
  summary: Leave to port
  category: Lateral
  regions: [A]
  shape: can
  pattern: bands
  colours: [red]
  topmark: can
  topmarkColour: red
  lightColours: [red]
  rhythms: [single, quick]
  meaning: Leave it to port when you follow the direction of buoyage.
  bodyText: Red; can, pillar or spar
  topmarkText: One red can, if fitted
  lightText: Red, in any rhythm except two flashes and then one
  note: The direction of buoyage runs in from seaward, or clockwise round a land mass. The chart shows it with an arrow where there is doubt.
  keywords: [red can, red buoy, port lateral, port marker, channel marker, fl r, iala a, region a, europe, mediterranean, uk, lateral marks, buoyage, red to port, is there any red port left, system a, red and green buoys]

- id: starboard-hand-a
  name: Starboard-hand mark
  summary: Leave to starboard
  category: Lateral
  regions: [A]
  shape: cone
  pattern: bands
  colours: [green]
  topmark: cone
  topmarkColour: green
  lightColours: [green]
  rhythms: [single, quick]
  meaning: Leave it to starboard when you follow the direction of buoyage.
  bodyText: Green; cone, pillar or spar
  topmarkText: One green cone, point up, if fitted
  lightText: Green, in any rhythm except two flashes and then one
  note: The direction of buoyage runs in from seaward, or clockwise round a land mass. The chart shows it with an arrow where there is doubt.
  keywords: [green cone, green buoy, conical, starboard lateral, stbd marker, channel marker, fl g, iala a, region a, europe, mediterranean, uk, lateral marks, buoyage, green to starboard, system a, red and green buoys]

- id: preferred-channel-to-starboard-a
  name: Preferred channel to starboard
  summary: Leave to port
  category: Preferred channel
  regions: [A]
  shape: can
  pattern: bands
  colours: [red, green, red]
  topmark: can
  topmarkColour: red
  lightColours: [red]
  rhythms: [composite]
  meaning: The channel divides. Leave it to port to stay in the main channel.
  bodyText: Red with one green band; can, pillar or spar
  topmarkText: One red can, if fitted
  lightText: Red, two flashes and then one
  note: Treat it as the lateral mark of its main colour and shape to follow the main channel.
  keywords: [red green red, modified lateral, junction buoy, bifurcation, fl 2+1 r, iala a, region a, europe, mediterranean, uk, channel splits, channel divides, red with green band, composite group flashing, fork]

- id: preferred-channel-to-port-a
  name: Preferred channel to port
  summary: Leave to starboard
  category: Preferred channel
  regions: [A]
  shape: cone
  pattern: bands
  colours: [green, red, green]
  topmark: cone
  topmarkColour: green
  lightColours: [green]
  rhythms: [composite]
  meaning: The channel divides. Leave it to starboard to stay in the main channel.
  bodyText: Green with one red band; cone, pillar or spar
  topmarkText: One green cone, point up, if fitted
  lightText: Green, two flashes and then one
  note: Treat it as the lateral mark of its main colour and shape to follow the main channel.
  keywords: [green red green, modified lateral, junction buoy, bifurcation, fl 2+1 g, iala a, region a, europe, mediterranean, uk, channel splits, channel divides, green with red band, composite group flashing, fork]

- id: port-hand-b
  name: Port-hand mark
  summary: Leave to port
  category: Lateral
  regions: [B]
  shape: can
  pattern: bands
  colours: [green]
  topmark: can
  topmarkColour: green
  lightColours: [green]
  rhythms: [single, quick]
  meaning: Leave it to port when you follow the direction of buoyage.
  bodyText: Green; can, pillar or spar
  topmarkText: One green can, if fitted
  lightText: Green, in any rhythm except two flashes and then one
  note: The direction of buoyage runs in from seaward, or clockwise round a land mass. The chart shows it with an arrow where there is doubt.
  keywords: [green can, green buoy, port lateral, port marker, channel marker, fl g, iala b, region b, usa, america, caribbean, japan, lateral marks, system b, antigua, bahamas, florida]

- id: starboard-hand-b
  name: Starboard-hand mark
  summary: Leave to starboard
  category: Lateral
  regions: [B]
  shape: cone
  pattern: bands
  colours: [red]
  topmark: cone
  topmarkColour: red
  lightColours: [red]
  rhythms: [single, quick]
  meaning: Leave it to starboard when you follow the direction of buoyage.
  bodyText: Red; cone, pillar or spar
  topmarkText: One red cone, point up, if fitted
  lightText: Red, in any rhythm except two flashes and then one
  note: The direction of buoyage runs in from seaward, or clockwise round a land mass. The chart shows it with an arrow where there is doubt.
  keywords: [red right returning, red cone, red nun, red buoy, conical, starboard lateral, stbd marker, fl r, iala b, region b, usa, america, caribbean, japan, lateral marks, system b, antigua, bahamas, florida]

- id: preferred-channel-to-starboard-b
  name: Preferred channel to starboard
  summary: Leave to port
  category: Preferred channel
  regions: [B]
  shape: can
  pattern: bands
  colours: [green, red, green]
  topmark: can
  topmarkColour: green
  lightColours: [green]
  rhythms: [composite]
  meaning: The channel divides. Leave it to port to stay in the main channel.
  bodyText: Green with one red band; can, pillar or spar
  topmarkText: One green can, if fitted
  lightText: Green, two flashes and then one
  note: Treat it as the lateral mark of its main colour and shape to follow the main channel.
  keywords: [green red green, modified lateral, junction buoy, bifurcation, fl 2+1 g, iala b, region b, usa, america, caribbean, japan, channel splits, channel divides, green with red band]

- id: preferred-channel-to-port-b
  name: Preferred channel to port
  summary: Leave to starboard
  category: Preferred channel
  regions: [B]
  shape: cone
  pattern: bands
  colours: [red, green, red]
  topmark: cone
  topmarkColour: red
  lightColours: [red]
  rhythms: [composite]
  meaning: The channel divides. Leave it to starboard to stay in the main channel.
  bodyText: Red with one green band; cone, pillar or spar
  topmarkText: One red cone, point up, if fitted
  lightText: Red, two flashes and then one
  note: Treat it as the lateral mark of its main colour and shape to follow the main channel.
  keywords: [red green red, modified lateral, junction buoy, bifurcation, fl 2+1 r, iala b, region b, usa, america, caribbean, japan, channel splits, channel divides, red with green band]

- id: north-cardinal
  name: North cardinal mark
  summary: Pass to the north
  category: Cardinal
  regions: [A, B]
  shape: pillar
  pattern: bands
  colours: [black, yellow]
  topmark: cones-up
  topmarkColour: black
  lightColours: [white]
  rhythms: [quick, very-quick]
  meaning: Pass to the north of it.
  bodyText: Black above yellow; pillar or spar
  topmarkText: Two black cones, both points up
  lightText: White, quick or very quick flashes without a break
  note: "The cones point to the black. On a clock face, north is 12 o'clock: the flashes never stop."
  keywords: [north cardinal buoy, black over yellow, black yellow, by, two cones up, continuous quick flashing, q, vq, ncm, n cardinal, cones pointing up, 12 o'clock]

- id: east-cardinal
  name: East cardinal mark
  summary: Pass to the east
  category: Cardinal
  regions: [A, B]
  shape: pillar
  pattern: bands
  colours: [black, yellow, black]
  topmark: cones-base-to-base
  topmarkColour: black
  lightColours: [white]
  rhythms: [quick-3, very-quick-3]
  meaning: Pass to the east of it.
  bodyText: Black with one yellow band; pillar or spar
  topmarkText: Two black cones, base to base
  lightText: White, three quick or very quick flashes
  note: "The topmark looks like an egg: E for east. Three flashes for 3 o'clock."
  keywords: [east cardinal buoy, black yellow black, byb, cones base to base, egg, 3 flashes, three flashes, q3, vq3, ecm, e cardinal, cones pointing away, cones pointing apart, black with yellow band]

- id: south-cardinal
  name: South cardinal mark
  summary: Pass to the south
  category: Cardinal
  regions: [A, B]
  shape: pillar
  pattern: bands
  colours: [yellow, black]
  topmark: cones-down
  topmarkColour: black
  lightColours: [white]
  rhythms: [quick-6, very-quick-6]
  meaning: Pass to the south of it.
  bodyText: Yellow above black; pillar or spar
  topmarkText: Two black cones, both points down
  lightText: White, six quick or very quick flashes and one long flash
  note: Six flashes for 6 o'clock. The long flash stops you confusing six with three or nine.
  keywords: [south cardinal buoy, yellow over black, yellow black, yb, two cones down, 6 flashes and a long flash, six flashes, q6 lfl, vq6, scm, s cardinal, cones pointing down]

- id: west-cardinal
  name: West cardinal mark
  summary: Pass to the west
  category: Cardinal
  regions: [A, B]
  shape: pillar
  pattern: bands
  colours: [yellow, black, yellow]
  topmark: cones-point-to-point
  topmarkColour: black
  lightColours: [white]
  rhythms: [quick-9, very-quick-9]
  meaning: Pass to the west of it.
  bodyText: Yellow with one black band; pillar or spar
  topmarkText: Two black cones, point to point
  lightText: White, nine quick or very quick flashes
  note: "The topmark looks like a wine glass: W for west. Nine flashes for 9 o'clock."
  keywords: [west cardinal buoy, yellow black yellow, yby, cones point to point, wine glass, wineglass, 9 flashes, nine flashes, q9, vq9, wcm, w cardinal, cones pointing together, cones pointing inwards, yellow with black band, cones pointing at each other, hourglass buoy, bobbin]

- id: isolated-danger
  name: Isolated danger mark
  summary: Keep clear of it
  category: Other marks
  regions: [A, B]
  shape: pillar
  pattern: bands
  colours: [black, red, black]
  topmark: two-spheres
  topmarkColour: black
  lightColours: [white]
  rhythms: [group-2]
  meaning: It stands on or over a small danger with navigable water all round.
  bodyText: Black with one or more red bands; pillar or spar
  topmarkText: Two black spheres, one above the other
  lightText: White, two flashes
  note: Two balls, two flashes. Check the chart to see how far the danger extends.
  keywords: [black red black, brb, two black balls buoy, 2 spheres, fl 2, two white flashes, rock, idm, black with red band]

- id: safe-water
  name: Safe water mark
  summary: Clear water all round
  category: Other marks
  regions: [A, B]
  shape: pillar
  pattern: stripes
  colours: [red, white, red, white, red]
  topmark: sphere
  topmarkColour: red
  lightColours: [white]
  rhythms: [long-flash, isophase, occulting, morse-a]
  meaning: There is navigable water all round it.
  bodyText: Red and white vertical stripes; sphere, pillar or spar
  topmarkText: One red sphere
  lightText: "White: one long flash every 10 s, isophase, occulting or Morse A"
  note: It marks a landfall, the start of a channel or its centreline.
  keywords: [fairway buoy, landfall buoy, sea buoy, mid channel, red and white stripes, rw, red ball, iso, isophase, occulting, lfl 10s, mo a, morse a, equal light and dark]

- id: special
  name: Special mark
  summary: Check the chart
  category: Other marks
  regions: [A, B]
  shape: pillar
  pattern: bands
  colours: [yellow]
  topmark: saltire
  topmarkColour: yellow
  lightColours: [yellow]
  rhythms: [single, group-4]
  meaning: It marks a special area or feature. The chart says which.
  bodyText: Yellow; any shape that does not conflict with another mark
  topmarkText: One yellow X, if fitted
  lightText: Yellow, in any rhythm not used by cardinal, isolated danger or safe water marks
  note: Typical uses are cables, outfalls, spoil grounds, exercise areas and swimming zones.
  keywords: [yellow buoy, yellow x, yellow cross, fl y, spoil ground, outfall, fish farm, swim area, odas, data buoy]

- id: emergency-wreck
  name: Emergency wreck marking buoy
  summary: New wreck
  category: Other marks
  regions: [A, B]
  shape: pillar
  pattern: stripes
  colours: [blue, yellow, blue, yellow]
  topmark: cross
  topmarkColour: yellow
  lightColours: [blue, yellow]
  rhythms: [alternating]
  meaning: It marks a new wreck that may not be on your chart yet.
  bodyText: Blue and yellow vertical stripes; pillar or spar
  topmarkText: One upright yellow cross, if fitted
  lightText: Blue and yellow in turn, 1 s each with 0.5 s of darkness between
  note: It stays until the wreck is well known and permanently marked. It may carry AIS or a racon sending D.
  keywords: [new wreck, new danger, ewmb, blue and yellow stripes, blue yellow light, alternating, al buy, racon d]
