- id: chart-datum
  term: Chart datum
  moduleId: navigation
  definition: The level from which charted depths and drying heights are measured. On Admiralty charts it is usually close to the lowest astronomical tide.
- id: drying-height
  term: Drying height
  moduleId: navigation
  definition: The height above chart datum of a feature that the tide covers and uncovers. It is underlined on the chart.
- id: lowest-astronomical-tide
  term: Lowest astronomical tide
  moduleId: navigation
  aliases: [LAT]
  definition: The lowest level that the tide is predicted to reach in average weather, under any positions of the Sun and Moon.
- id: spring-tide
  term: Spring tide
  moduleId: navigation
  definition: A tide with a large range and strong streams, which comes a day or two after new moon and full moon.
- id: neap-tide
  term: Neap tide
  moduleId: navigation
  aliases: [neaps]
  definition: A tide with a small range and weak streams, which comes soon after the first and last quarters of the moon.
- id: tidal-stream
  term: Tidal stream
  moduleId: navigation
  definition: The horizontal flow of water caused by the tide. It is described by the direction it flows towards and its speed.
- id: set
  term: Set
  moduleId: navigation
  aliases: [set and drift, set and rate]
  markedIn: []
  definition: The direction towards which a current or tidal stream flows, given in degrees true.
- id: leeway
  term: Leeway
  moduleId: navigation
  definition: The angle between a vessel's heading and her track through the water, caused by the wind pushing her sideways.
- id: dead-reckoning
  term: Dead reckoning
  moduleId: navigation
  aliases: [DR]
  definition: A position worked out from the course steered and distance run since the last fix, with no allowance for tide or leeway.
- id: estimated-position
  term: Estimated position
  moduleId: navigation
  aliases: [EP]
  definition: A dead reckoning position corrected for leeway and for the effect of tidal stream or current.
- id: running-fix
  term: Running fix
  moduleId: navigation
  definition: A position found from two position lines taken at different times, by moving the first along the vessel's track.
- id: cocked-hat
  term: Cocked hat
  moduleId: navigation
  definition: The small triangle formed when three position lines do not meet at one point. A large one warns of an error.
- id: transit
  term: Transit
  moduleId: navigation
  markedIn: [navigation, buoyage, ship-handling]
  definition: Two fixed, charted objects seen in line. It gives an accurate position line and a way to check the compass.
- id: clearing-bearing
  term: Clearing bearing
  moduleId: navigation
  aliases: [clearing line]
  definition: A planned limiting bearing of a charted object. Staying on the safe side of it keeps the vessel clear of a danger.
- id: variation
  term: Variation
  moduleId: navigation
  markedIn: [navigation, watchkeeping]
  definition: The angle between true north and magnetic north at a place. It is shown on the chart and changes slowly with time.
- id: deviation
  term: Deviation
  moduleId: navigation
  markedIn: [navigation, watchkeeping]
  definition: The angle between magnetic north and compass north, caused by the vessel's own magnetism. It changes with her heading.
- id: course-to-steer
  term: Course to steer
  moduleId: navigation
  definition: The heading that makes good the planned track once tidal stream, current and leeway have been allowed for.
- id: nautical-mile
  term: Nautical mile
  moduleId: navigation
  definition: The unit of distance at sea, equal to 1,852 metres, or very nearly one minute of latitude.
- id: rhumb-line
  term: Rhumb line
  moduleId: navigation
  definition: A line that crosses every meridian at the same angle. It appears as a straight line on a Mercator chart.
- id: great-circle
  term: Great circle
  moduleId: navigation
  definition: A circle on the Earth whose centre is the Earth's centre. Its arc is the shortest route between two places.
- id: passage-plan
  term: Passage plan
  moduleId: navigation
  aliases: [voyage plan]
  definition: 'The berth-to-berth plan of a voyage, made and followed in four stages: appraisal, planning, execution and monitoring.'
- id: under-keel-clearance
  term: Under-keel clearance
  moduleId: navigation
  aliases: [UKC]
  definition: The depth of water between the lowest point of the vessel and the seabed.
- id: air-draught
  term: Air draught
  moduleId: navigation
  definition: The height from the waterline to the vessel's highest point, which decides whether she can pass under a bridge or cable.
- id: parallel-indexing
  term: Parallel indexing
  moduleId: navigation
  aliases: [parallel index]
  definition: A radar method of checking the track, by keeping a fixed target's echo on a line drawn parallel to the planned track.
- id: notices-to-mariners
  term: Notices to Mariners
  moduleId: navigation
  aliases: [Notice to Mariners]
  definition: Official notices, published every week, that give the corrections needed to keep charts and nautical publications up to date.
- id: ecdis
  term: ECDIS
  moduleId: navigation
  definition: "Electronic Chart Display and Information System: approved equipment that shows official electronic charts with the vessel's position, and can replace paper charts."
- id: enc
  term: ENC
  moduleId: navigation
  aliases: [electronic navigational chart]
  definition: 'Electronic Navigational Chart: an official vector chart for ECDIS, whose features can be queried and can trigger alarms.'
- id: safety-contour
  term: Safety contour
  moduleId: navigation
  definition: The depth contour that the navigator chooses on an ECDIS to separate safe water from unsafe water and to trigger alarms.
- id: gnss
  term: GNSS
  moduleId: navigation
  definition: 'Global Navigation Satellite System: any satellite system that gives a position worldwide, such as GPS or Galileo.'
- id: arpa
  term: ARPA
  moduleId: navigation
  definition: 'Automatic Radar Plotting Aid: a radar function that tracks targets and calculates their course, speed and closest point of approach.'
- id: index-error
  term: Index error
  moduleId: navigation
  definition: The error of a sextant when its two mirrors are not parallel with the index arm at zero. It is applied to every reading.
- id: colregs
  term: COLREGs
  moduleId: colregs
  definition: 'The International Regulations for Preventing Collisions at Sea: the rules for steering, lights, shapes and signals that all vessels follow.'
- id: power-driven-vessel
  term: Power-driven vessel
  moduleId: colregs
  definition: Any vessel that is being propelled by machinery. A sailing yacht becomes one whenever her engine is driving her.
- id: sailing-vessel
  term: Sailing vessel
  moduleId: colregs
  definition: A vessel under sail that is not using her engine, if she has one, to propel her.
- id: underway
  term: Underway
  moduleId: colregs
  aliases: [under way]
  definition: Not at anchor, not made fast to the shore and not aground. A vessel that is drifting is still underway.
- id: making-way
  term: Making way
  moduleId: colregs
  definition: Moving through the water, rather than lying stopped in it. A vessel can be underway without making way.
- id: not-under-command
  term: Not under command
  moduleId: colregs
  aliases: [NUC]
  definition: Unable to manoeuvre as the Rules require because of an exceptional circumstance, such as engine or steering failure, and so unable to keep clear.
- id: restricted-in-her-ability-to-manoeuvre
  term: Restricted in her ability to manoeuvre
  moduleId: colregs
  aliases: [RAM, restricted in ability to manoeuvre, restricted in their ability to manoeuvre]
  definition: Unable to keep out of another vessel's way because the nature of her work, such as dredging or cable laying, limits her manoeuvring.
- id: constrained-by-her-draught
  term: Constrained by her draught
  moduleId: colregs
  aliases: [CBD, constrained by draught, constrained by their draught]
  definition: Describes a power-driven vessel that can barely leave her course, because of her draught compared with the depth and width of navigable water.
- id: engaged-in-fishing
  term: Engaged in fishing
  moduleId: colregs
  definition: Fishing with nets, lines, trawls or other gear that restricts the vessel's manoeuvrability. Fishing with trolling lines does not count.
- id: give-way-vessel
  term: Give-way vessel
  moduleId: colregs
  definition: The vessel that must keep out of the way of another, by taking early and substantial action.
- id: stand-on-vessel
  term: Stand-on vessel
  moduleId: colregs
  definition: The vessel that keeps her course and speed at first while the other keeps clear. She may, and finally must, act herself.
- id: risk-of-collision
  term: Risk of collision
  moduleId: colregs
  definition: The danger that two vessels will meet. It exists if an approaching vessel's compass bearing hardly changes, or if there is any doubt.
- id: close-quarters-situation
  term: Close-quarters situation
  moduleId: colregs
  aliases: [close quarters]
  definition: An approach so near that little room or time is left to avoid collision. The Rules give no fixed distance for it.
- id: safe-speed
  term: Safe speed
  moduleId: colregs
  definition: A speed at which a vessel can act properly to avoid collision and can stop within a distance that suits the conditions.
- id: look-out
  term: Look-out
  moduleId: colregs
  aliases: [lookout]
  definition: The continuous watch kept by sight, hearing and all available means to judge the situation and the risk of collision.
- id: restricted-visibility
  term: Restricted visibility
  moduleId: colregs
  definition: Any condition in which fog, mist, falling snow, heavy rain, a sandstorm or something similar limits how far you can see.
- id: in-sight-of-one-another
  term: In sight of one another
  moduleId: colregs
  definition: Describes two vessels when one can be seen by eye from the other. Detection by radar or AIS does not count.
- id: overtaking
  term: Overtaking
  moduleId: colregs
  markedIn: [colregs, lights]
  definition: Coming up with another vessel from more than 22.5 degrees abaft her beam, where at night only her sternlight can be seen.
- id: head-on-situation
  term: Head-on situation
  moduleId: colregs
  definition: Two power-driven vessels meeting on opposite or nearly opposite courses with risk of collision. Both must alter course to starboard.
- id: crossing-situation
  term: Crossing situation
  moduleId: colregs
  definition: Two power-driven vessels crossing with risk of collision. The one that has the other on her starboard side gives way.
- id: traffic-separation-scheme
  term: Traffic separation scheme
  moduleId: colregs
  aliases: [TSS]
  definition: A routeing measure that keeps opposing streams of traffic apart by giving each its own one-way lane.
- id: inshore-traffic-zone
  term: Inshore traffic zone
  moduleId: colregs
  definition: The area between a traffic separation scheme and the coast, which through traffic should not normally use.
- id: not-impede
  term: Not impede
  moduleId: colregs
  aliases: [not to impede]
  definition: To act early enough to leave another vessel sufficient room to pass safely, if possible before risk of collision develops.
- id: closest-point-of-approach
  term: Closest point of approach
  moduleId: colregs
  aliases: [CPA]
  definition: The smallest distance there will be between two vessels if both keep their present course and speed.
- id: aspect
  term: Aspect
  moduleId: colregs
  markedIn: [colregs, lights]
  definition: 'The way another vessel is facing as you see her: the relative bearing of your vessel from her bow.'
- id: abaft-the-beam
  term: Abaft the beam
  moduleId: colregs
  definition: In a direction further aft than a line drawn at right angles to the vessel's fore-and-aft line.
- id: masthead-light
  term: Masthead light
  moduleId: lights
  definition: A white light over the centreline that shows through 225 degrees, from right ahead to 22.5 degrees abaft the beam on each side.
- id: sidelight
  term: Sidelight
  moduleId: lights
  definition: A green light to starboard or a red light to port, showing through 112.5 degrees from right ahead to abaft the beam.
- id: sternlight
  term: Sternlight
  moduleId: lights
  aliases: [stern light]
  definition: A white light at the stern that shows through 135 degrees, which is 67.5 degrees each side of right aft.
- id: towing-light
  term: Towing light
  moduleId: lights
  definition: A yellow light with the same arc as the sternlight, shown above it by a vessel that is towing astern.
- id: all-round-light
  term: All-round light
  moduleId: lights
  definition: A light that shows without a break through the whole 360 degrees of the horizon.
- id: anchor-light
  term: Anchor light
  moduleId: lights
  definition: An all-round white light shown by a vessel at anchor. A vessel of 50 metres or more shows two, the forward one higher.
- id: day-shape
  term: Day shape
  moduleId: lights
  definition: A black ball, cone, cylinder or diamond that a vessel shows by day to tell others what she is doing.
- id: short-blast
  term: Short blast
  moduleId: lights
  definition: A whistle blast that lasts about one second, used in manoeuvring, warning and fog signals.
- id: prolonged-blast
  term: Prolonged blast
  moduleId: lights
  definition: A whistle blast that lasts from four to six seconds, used in fog, at blind bends and in overtaking signals.
- id: fog-signal
  term: Fog signal
  moduleId: lights
  definition: The sound signal that a vessel makes at fixed intervals in or near restricted visibility, to show her presence and what she is doing.
- id: length-of-tow
  term: Length of tow
  moduleId: lights
  aliases: [length of the tow]
  definition: The distance from the towing vessel's stern to the after end of the tow. Lights and shapes change when it exceeds 200 metres.
- id: composite-unit
  term: Composite unit
  moduleId: lights
  definition: A pushing vessel and the vessel ahead of her, joined so rigidly that they count as one power-driven vessel.
- id: trawling
  term: Trawling
  moduleId: lights
  definition: Fishing by dragging a net or other gear through the water. A trawler shows a green all-round light over a white one.
- id: iala
  term: IALA
  moduleId: buoyage
  definition: The international organisation for marine aids to navigation. Its buoyage system divides the world into Region A and Region B.
- id: lateral-mark
  term: Lateral mark
  moduleId: buoyage
  definition: A red or green mark on one side of a channel. Entering harbour, red is to port in Region A and to starboard in Region B.
- id: cardinal-mark
  term: Cardinal mark
  moduleId: buoyage
  definition: A black and yellow mark named north, east, south or west. The safe water lies on the named side of it.
- id: isolated-danger-mark
  term: Isolated danger mark
  moduleId: buoyage
  definition: A black mark with red bands and two black balls, placed on a small danger that has navigable water all round it.
- id: safe-water-mark
  term: Safe water mark
  moduleId: buoyage
  definition: A mark with red and white vertical stripes that has navigable water all round it, often at the start of a channel.
- id: special-mark
  term: Special mark
  moduleId: buoyage
  definition: A yellow mark that shows a special area or feature, such as a cable, a fish farm or a water-ski zone.
- id: preferred-channel-mark
  term: Preferred channel mark
  moduleId: buoyage
  definition: A lateral mark with a band of the other colour, placed where a channel divides to show the main route.
- id: emergency-wreck-buoy
  term: Emergency wreck buoy
  moduleId: buoyage
  aliases: [emergency wreck marking buoy]
  definition: A buoy with blue and yellow vertical stripes and an alternating blue and yellow light, placed for a short time on a new wreck.
- id: direction-of-buoyage
  term: Direction of buoyage
  moduleId: buoyage
  definition: The direction that decides the port and starboard sides of a channel, normally that of a vessel coming in from the sea.
- id: topmark
  term: Topmark
  moduleId: buoyage
  definition: A shape on top of a buoy or beacon, such as a cone, can or ball, that identifies the mark by day.
- id: occulting
  term: Occulting
  moduleId: buoyage
  definition: Describes a light that goes out at regular intervals, and is lit for longer than it is dark.
- id: isophase
  term: Isophase
  moduleId: buoyage
  definition: Describes a light that is lit and dark for equal lengths of time, shown on the chart as Iso.
- id: sector-light
  term: Sector light
  moduleId: buoyage
  definition: A light that shows different colours over different arcs, to mark a safe channel and the dangers beside it.
- id: leading-lights
  term: Leading lights
  moduleId: buoyage
  aliases: [leading line]
  definition: Two lights, the rear one higher, that are in line when a vessel is on the safe track.
- id: nominal-range
  term: Nominal range
  moduleId: buoyage
  definition: The distance at which a light can be seen when the meteorological visibility is 10 nautical miles. Charts give this range.
- id: dipping-distance
  term: Dipping distance
  moduleId: buoyage
  definition: The distance at which a light just appears or disappears on the horizon. It depends on the light's height and your height of eye.
- id: racon
  term: Racon
  moduleId: buoyage
  definition: A radar beacon that answers a vessel's radar pulse and shows on the screen as a Morse letter beyond its position.
- id: officer-of-the-watch
  term: Officer of the watch
  moduleId: watchkeeping
  aliases: [OOW]
  definition: The deck officer in charge of the navigational watch, who represents the Master and is responsible for safe navigation during it.
- id: standing-orders
  term: Standing orders
  moduleId: watchkeeping
  definition: The Master's permanent written instructions on how watches are kept on board, which every watchkeeping officer reads and signs.
- id: night-orders
  term: Night orders
  moduleId: watchkeeping
  definition: The Master's written instructions for one particular night or period, which add to the standing orders.
- id: the-con
  term: The con
  moduleId: watchkeeping
  definition: Control of the vessel's course and speed. One person has it at a time, and it is handed over in clear words.
- id: bridge-resource-management
  term: Bridge resource management
  moduleId: watchkeeping
  aliases: [BRM]
  definition: Using all the people, equipment and information on the bridge well, so that one person's mistake is caught before it causes harm.
- id: situational-awareness
  term: Situational awareness
  moduleId: watchkeeping
  definition: Knowing what is happening around the vessel, understanding what it means and foreseeing what will happen next.
- id: closed-loop-communication
  term: Closed-loop communication
  moduleId: watchkeeping
  aliases: [closed loop]
  definition: Giving an order, hearing it repeated back and confirming it, so that both people know it was understood.
- id: error-chain
  term: Error chain
  moduleId: watchkeeping
  definition: A series of small mistakes or failures that together lead to an accident. Breaking any one link can prevent it.
- id: authority-gradient
  term: Authority gradient
  moduleId: watchkeeping
  definition: The difference in power between senior and junior team members. If it is too steep, juniors do not speak up.
- id: bnwas
  term: BNWAS
  moduleId: watchkeeping
  definition: 'Bridge Navigational Watch Alarm System: equipment that alerts others on board if the watchkeeper stops responding.'
- id: ais
  term: AIS
  moduleId: watchkeeping
  definition: 'Automatic Identification System: VHF equipment that automatically exchanges identity, position, course and speed with other vessels and shore stations.'
- id: vessel-traffic-service
  term: Vessel traffic service
  moduleId: watchkeeping
  aliases: [VTS]
  definition: A shore service that monitors vessels in a port or busy area, and gives them information, advice or instructions.
- id: pilot-card
  term: Pilot card
  moduleId: watchkeeping
  definition: A summary of the vessel's size, draught, engines and handling, which is given to the pilot on boarding.
- id: non-follow-up
  term: Non-follow-up
  moduleId: watchkeeping
  aliases: [NFU]
  definition: A steering mode in which the rudder moves while a lever is held, and stays where it is when the lever is released.
- id: echo-sounder
  term: Echo sounder
  moduleId: watchkeeping
  definition: An instrument that measures the depth of water by timing a pulse of sound to the seabed and back.
- id: anchor-watch
  term: Anchor watch
  moduleId: watchkeeping
  definition: The watch kept at anchor to check the vessel's position, the weather, nearby traffic and her lights and shapes.
- id: isobar
  term: Isobar
  moduleId: meteorology
  definition: A line on a weather chart that joins places of equal pressure. The closer the isobars, the stronger the wind.
- id: depression
  term: Depression
  moduleId: meteorology
  markedIn: [meteorology]
  definition: An area of low pressure that usually brings cloud, rain and strong winds. They blow anticlockwise round it in the northern hemisphere.
- id: anticyclone
  term: Anticyclone
  moduleId: meteorology
  definition: An area of high pressure, usually with settled weather. Winds blow clockwise round it in the northern hemisphere.
- id: warm-front
  term: Warm front
  moduleId: meteorology
  definition: The boundary where warm air advances and rises over colder air, bringing lowering cloud, steady rain and poorer visibility.
- id: cold-front
  term: Cold front
  moduleId: meteorology
  definition: The boundary where cold air pushes under warmer air, bringing heavy rain and squalls, then clearer weather with showers.
- id: occluded-front
  term: Occluded front
  moduleId: meteorology
  aliases: [occlusion]
  definition: The front formed when a cold front catches up with a warm front and lifts the warm air off the surface.
- id: veering
  term: Veering
  moduleId: meteorology
  markedIn: [meteorology]
  definition: A clockwise change in the direction of the wind, such as from south-west to north-west.
- id: backing
  term: Backing
  moduleId: meteorology
  markedIn: [meteorology]
  definition: An anticlockwise change in the direction of the wind, such as from west to south-west.
- id: buys-ballots-law
  term: Buys Ballot's law
  moduleId: meteorology
  definition: With your back to the wind, low pressure is on your left in the northern hemisphere and on your right in the southern.
- id: dew-point
  term: Dew point
  moduleId: meteorology
  definition: The temperature to which air must cool to become saturated, so that fog, cloud or dew starts to form.
- id: advection-fog
  term: Advection fog
  moduleId: meteorology
  aliases: [sea fog]
  definition: Fog that forms when warm, moist air moves over a colder sea. It can last for days, even in a fresh wind.
- id: radiation-fog
  term: Radiation fog
  moduleId: meteorology
  definition: Fog that forms over land on clear, calm nights as the ground cools. It can drift over rivers and coastal waters.
- id: katabatic-wind
  term: Katabatic wind
  moduleId: meteorology
  definition: A wind of cold, dense air that flows down a slope, often at night, and can strike an anchorage suddenly.
- id: sea-breeze
  term: Sea breeze
  moduleId: meteorology
  definition: A daytime wind that blows from the sea towards the land, because the land heats faster than the water.
- id: squall
  term: Squall
  moduleId: meteorology
  definition: A sudden, sharp increase in wind that lasts at least a minute, often with heavy rain and a change of direction.
- id: beaufort-scale
  term: Beaufort scale
  moduleId: meteorology
  definition: A scale of wind strength from force 0, calm, to force 12, hurricane force, which can be judged from the look of the sea.
- id: apparent-wind
  term: Apparent wind
  moduleId: meteorology
  definition: The wind felt on a moving vessel, which combines the true wind with the wind made by her own motion.
- id: fetch
  term: Fetch
  moduleId: meteorology
  markedIn: [meteorology]
  definition: The distance of open water over which the wind has blown. A longer fetch builds bigger waves.
- id: swell
  term: Swell
  moduleId: meteorology
  markedIn: [meteorology, navigation, buoyage, watchkeeping, ship-handling, tenders]
  definition: Long, regular waves made by wind that blew somewhere else or at an earlier time.
- id: tropical-revolving-storm
  term: Tropical revolving storm
  moduleId: meteorology
  aliases: [TRS]
  definition: An intense low-pressure system that forms over warm tropical seas. The strongest are called hurricanes, typhoons or cyclones.
- id: dangerous-semicircle
  term: Dangerous semicircle
  moduleId: meteorology
  definition: 'The half of a tropical storm where winds are strongest and push a vessel towards its path: the right half in the northern hemisphere.'
- id: synoptic-chart
  term: Synoptic chart
  moduleId: meteorology
  definition: A weather map that shows isobars, pressure systems and fronts over a wide area at one moment.
- id: displacement
  term: Displacement
  moduleId: stability
  markedIn: [stability, construction]
  definition: The total weight of a vessel and everything in her, which equals the weight of the water she pushes aside.
- id: deadweight
  term: Deadweight
  moduleId: stability
  definition: 'The weight that a vessel carries, such as fuel, water, stores and people: her displacement minus her lightship weight.'
- id: lightship
  term: Lightship
  moduleId: stability
  markedIn: [stability, construction]
  definition: The weight of the complete vessel when she is empty, without fuel, water, stores, crew or guests.
- id: draught
  term: Draught
  moduleId: stability
  markedIn: [stability, construction, navigation, watchkeeping, ship-handling]
  definition: The vertical distance from the waterline down to the lowest part of the vessel's keel.
- id: freeboard
  term: Freeboard
  moduleId: stability
  definition: The vertical distance from the waterline up to the edge of the main watertight deck, measured amidships.
- id: reserve-buoyancy
  term: Reserve buoyancy
  moduleId: stability
  definition: The volume of the watertight spaces above the waterline, which keeps the vessel afloat when weight or water is added.
- id: trim
  term: Trim
  moduleId: stability
  markedIn: [stability]
  definition: The difference between the draught forward and the draught aft. A vessel that is deeper aft is trimmed by the stern.
- id: centre-of-gravity
  term: Centre of gravity
  moduleId: stability
  definition: The point, called G, through which the whole weight of the vessel acts vertically downwards.
- id: centre-of-buoyancy
  term: Centre of buoyancy
  moduleId: stability
  definition: The centre of the underwater volume of the hull, called B, through which buoyancy acts vertically upwards.
- id: metacentre
  term: Metacentre
  moduleId: stability
  definition: The point, called M, where the upward line of buoyancy crosses the centreline when the vessel heels to a small angle.
- id: metacentric-height
  term: Metacentric height
  moduleId: stability
  aliases: [GM]
  definition: The distance from the centre of gravity up to the metacentre, called GM. It measures stability at small angles of heel.
- id: righting-lever
  term: Righting lever
  moduleId: stability
  aliases: [GZ]
  definition: The horizontal distance, called GZ, between the lines of weight and buoyancy in a heeled vessel. It turns her back upright.
- id: free-surface-effect
  term: Free surface effect
  moduleId: stability
  aliases: [free surface]
  definition: The loss of stability caused by liquid moving across a partly filled tank or space as the vessel heels.
- id: heel
  term: Heel
  moduleId: stability
  markedIn: [stability, ship-handling]
  definition: A sideways lean caused by an outside force, such as wind, waves or a tight turn.
- id: list
  term: List
  moduleId: stability
  aliases: [angle of list]
  markedIn: []
  definition: A steady lean to one side, caused by weight on board being placed off the centreline.
- id: angle-of-loll
  term: Angle of loll
  moduleId: stability
  aliases: [loll]
  definition: The angle at which a vessel with negative initial stability comes to rest. She can flop to the same angle on the other side.
- id: stiff-vessel
  term: Stiff vessel
  moduleId: stability
  aliases: [stiff yacht, stiff ship]
  definition: A vessel with a large metacentric height, which comes upright quickly and has a short, jerky roll.
- id: tender-vessel
  term: Tender vessel
  moduleId: stability
  aliases: [tender ship]
  definition: A vessel with a small metacentric height, which heels easily and has a long, slow roll.
- id: angle-of-vanishing-stability
  term: Angle of vanishing stability
  moduleId: stability
  definition: The angle of heel at which the righting lever falls to zero. Beyond it the vessel will capsize.
- id: downflooding
  term: Downflooding
  moduleId: stability
  definition: Water entering the hull through an opening that cannot be closed weathertight, when the vessel heels far enough to put it under.
- id: watertight
  term: Watertight
  moduleId: stability
  markedIn: [stability]
  definition: Able to stop water passing in either direction, even under the pressure of a flooded compartment.
- id: weathertight
  term: Weathertight
  moduleId: stability
  definition: Able to keep out rain, spray and waves in any sea conditions, but not built to stay under water.
- id: broaching
  term: Broaching
  moduleId: stability
  definition: Being swung suddenly beam-on to the waves, out of control, while running before a heavy following sea.
- id: length-overall
  term: Length overall
  moduleId: construction
  aliases: [LOA]
  definition: The greatest length of the vessel, from the furthest point forward to the furthest point aft.
- id: gross-tonnage
  term: Gross tonnage
  moduleId: construction
  aliases: [GT]
  definition: A measure of the total enclosed volume of a vessel, not her weight. It decides which regulations apply to her.
- id: load-line
  term: Load line
  moduleId: construction
  definition: The mark on a vessel's side that shows the deepest draught to which she may legally be loaded.
- id: bulkhead
  term: Bulkhead
  moduleId: construction
  definition: A vertical wall inside a vessel. It divides her into compartments, adds strength and can hold back water or fire.
- id: collision-bulkhead
  term: Collision bulkhead
  moduleId: construction
  definition: The strong watertight bulkhead nearest the bow, which limits flooding if the bow is damaged.
- id: sheer
  term: Sheer
  moduleId: construction
  markedIn: [construction, stability]
  definition: The upward curve of the deck from amidships towards the bow and the stern.
- id: camber
  term: Camber
  moduleId: construction
  definition: The curve of a deck from the centreline down to each side, which lets water run off.
- id: hogging
  term: Hogging
  moduleId: construction
  definition: Bending of the hull in which the middle rises and the ends drop, as on a wave crest amidships.
- id: sagging
  term: Sagging
  moduleId: construction
  markedIn: [construction, stability]
  definition: Bending of the hull in which the middle drops and the ends rise, as with a wave trough amidships.
- id: racking
  term: Racking
  moduleId: construction
  markedIn: [construction]
  definition: Sideways distortion of the hull's cross-section, caused by rolling. Bulkheads and brackets between frames and beams resist it.
- id: panting
  term: Panting
  moduleId: construction
  definition: The in-and-out movement of the hull plating near the bow, caused by changing water pressure as the vessel pitches.
- id: pounding
  term: Pounding
  moduleId: construction
  aliases: [slamming]
  definition: The heavy impact of the forward part of the bottom on the sea when a vessel pitches.
- id: bilge
  term: Bilge
  moduleId: construction
  definition: The lowest part of the inside of the hull, where leaked water and oil collect.
- id: seacock
  term: Seacock
  moduleId: construction
  definition: A valve fitted where a pipe passes through the hull, so that the sea can be shut out.
- id: freeing-port
  term: Freeing port
  moduleId: construction
  definition: An opening in the bulwark that lets water shipped on deck drain quickly overboard.
- id: galvanic-corrosion
  term: Galvanic corrosion
  moduleId: construction
  definition: The wasting of the less noble of two different metals when they are electrically connected in seawater.
- id: sacrificial-anode
  term: Sacrificial anode
  moduleId: construction
  aliases: [anode]
  definition: A block of zinc, aluminium or magnesium that is fitted to corrode in place of the hull, shafts and propellers.
- id: safe-working-load
  term: Safe working load
  moduleId: construction
  aliases: [SWL, working load limit, WLL]
  definition: The greatest load that a piece of lifting equipment is certified to carry in normal use.
- id: pivot-point
  term: Pivot point
  moduleId: ship-handling
  definition: The point about which a vessel seems to turn. It lies forward when she moves ahead, and aft when she moves astern.
- id: transverse-thrust
  term: Transverse thrust
  moduleId: ship-handling
  aliases: [propeller walk]
  definition: The sideways push of a turning propeller. Going astern, a right-handed fixed propeller swings the stern to port.
- id: turning-circle
  term: Turning circle
  moduleId: ship-handling
  definition: The path that a vessel follows when the rudder is put over and held there.
- id: steerage-way
  term: Steerage way
  moduleId: ship-handling
  definition: Enough speed through the water for the rudder to control the vessel's heading.
- id: windage
  term: Windage
  moduleId: ship-handling
  definition: The area of a vessel above the water that the wind can push against.
- id: squat
  term: Squat
  moduleId: ship-handling
  definition: The sinking and change of trim of a vessel moving in shallow water. It grows roughly with the square of her speed.
- id: bank-effect
  term: Bank effect
  moduleId: ship-handling
  definition: The tendency near a bank for a moving vessel's bow to be pushed away and her stern to be drawn in.
- id: interaction
  term: Interaction
  moduleId: ship-handling
  markedIn: [ship-handling]
  definition: The pushing and pulling between vessels that pass close together, caused by the water pressure around their hulls.
- id: scope
  term: Scope
  moduleId: ship-handling
  aliases: [scope of cable]
  markedIn: [ship-handling]
  definition: The length of anchor cable paid out, compared with the depth of water.
- id: shackle-of-cable
  term: Shackle of cable
  moduleId: ship-handling
  aliases: [shackles of cable]
  definition: A standard length of anchor cable, equal to 15 fathoms, which is about 27.5 metres.
- id: catenary
  term: Catenary
  moduleId: ship-handling
  definition: The curve in which an anchor cable or towline hangs. It absorbs shocks and keeps the pull on an anchor horizontal.
- id: windlass
  term: Windlass
  moduleId: ship-handling
  definition: The powered winch on the foredeck that lowers and raises the anchor and its cable.
- id: brought-up
  term: Brought up
  moduleId: ship-handling
  markedIn: [ship-handling]
  definition: Describes a vessel that is riding to her anchor, with the anchor holding, after the cable has tightened and then eased.
- id: dragging-anchor
  term: Dragging anchor
  moduleId: ship-handling
  aliases: [dragging her anchor, anchor dragging]
  definition: Moving out of position because the anchor is sliding over the seabed instead of holding.
- id: swinging-circle
  term: Swinging circle
  moduleId: ship-handling
  definition: The area that an anchored vessel can sweep. Its radius is the length of cable out plus her own length.
- id: spring-line
  term: Spring line
  moduleId: ship-handling
  aliases: [fore spring, back spring, aft spring, forward spring, head spring]
  definition: A mooring line led along the vessel's side, which stops her moving ahead or astern at the berth.
- id: mediterranean-moor
  term: Mediterranean moor
  moduleId: ship-handling
  aliases: [Med moor]
  definition: Berthing with the stern to the quay, and the bow held off by anchors or by a laid ground line.
- id: snap-back
  term: Snap-back
  moduleId: ship-handling
  definition: The violent recoil of a line that parts under load. It can kill anyone standing in its path.
- id: bight
  term: Bight
  moduleId: ship-handling
  definition: A loop or slack curve in a rope. Never stand in one, because it can tighten without warning.
- id: pilot-ladder
  term: Pilot ladder
  moduleId: ship-handling
  definition: A rope ladder with rigid steps and spreaders, built and rigged to international standards so that a pilot can board safely.
- id: tender
  term: Tender
  moduleId: tenders
  aliases: [yacht's tender]
  markedIn: [tenders]
  definition: A small boat that a yacht carries or tows, used to move people and stores and for water sports.
- id: kill-cord
  term: Kill cord
  moduleId: tenders
  definition: A cord between the driver and a switch, which stops the engine if the driver is thrown from the controls.
- id: personal-watercraft
  term: Personal watercraft
  moduleId: tenders
  aliases: [PWC, jet ski]
  definition: A small craft driven by a water jet, which the rider sits or stands on rather than in.
- id: rib
  term: RIB
  moduleId: tenders
  definition: 'Rigid inflatable boat: a fast open boat with a solid hull and inflatable tubes along its sides.'
- id: davit
  term: Davit
  moduleId: tenders
  definition: A crane or arm that swings a boat or liferaft over the side to launch and recover it.
- id: painter
  term: Painter
  moduleId: tenders
  definition: The line attached to the bow of a boat, or to a liferaft, to secure it or tow it.
- id: lee
  term: Lee
  moduleId: tenders
  aliases: [make a lee, making a lee]
  markedIn: []
  definition: The sheltered side of a vessel or of land, away from the wind. A yacht makes a lee to protect a boat alongside.
- id: towing-bridle
  term: Towing bridle
  moduleId: tenders
  aliases: [bridle]
  definition: A line with two legs that shares the load of a tow between two strong points and helps it follow straight.
- id: passerelle
  term: Passerelle
  moduleId: tenders
  definition: A yacht's gangway, usually extended from the stern to the quay when she is moored stern-to.
- id: passenger
  term: Passenger
  moduleId: tenders
  markedIn: [tenders, compliance]
  definition: Anyone on board except the Master, those employed in the vessel's business, and children under one year old.
- id: decompression-illness
  term: Decompression illness
  moduleId: tenders
  aliases: [decompression sickness]
  definition: Injury caused by gas bubbles forming in a diver's body during or after the ascent. It needs oxygen and urgent medical advice.
- id: thermal-runaway
  term: Thermal runaway
  moduleId: tenders
  definition: Uncontrolled self-heating of a lithium-ion battery, which releases toxic, flammable gas and can cause a fire or explosion.
- id: solas
  term: SOLAS
  moduleId: safety
  definition: The International Convention for the Safety of Life at Sea, which sets minimum standards for building, equipping and operating ships.
- id: yacht-code
  term: Yacht Code
  moduleId: safety
  aliases: [REG Yacht Code, Red Ensign Group Yacht Code]
  definition: The Red Ensign Group's safety standard for large commercial yachts, accepted as equivalent to conventions that were written for merchant ships.
- id: life-saving-appliances
  term: Life-saving appliances
  moduleId: safety
  aliases: [LSA]
  definition: The equipment carried to save life when people enter the water or abandon ship, such as lifejackets, lifebuoys and liferafts.
- id: muster-list
  term: Muster list
  moduleId: safety
  definition: The notice that gives the alarm signals and tells each crew member where to go and what to do in an emergency.
- id: muster-station
  term: Muster station
  moduleId: safety
  definition: The place where crew and guests gather, and are counted, when the emergency alarm sounds.
- id: general-emergency-alarm
  term: General emergency alarm
  moduleId: safety
  aliases: [general alarm, general emergency signal]
  definition: Seven or more short blasts followed by one long blast on the whistle and alarm bells, calling everyone to muster.
- id: liferaft
  term: Liferaft
  moduleId: safety
  aliases: [life raft]
  definition: An inflatable survival craft with a canopy and an emergency pack, which keeps people out of the water after abandoning ship.
- id: hydrostatic-release-unit
  term: Hydrostatic release unit
  moduleId: safety
  aliases: [HRU, hydrostatic release]
  definition: A device that frees a liferaft or beacon automatically under water pressure, before the sinking vessel takes it deeper than four metres.
- id: weak-link
  term: Weak link
  moduleId: safety
  markedIn: [safety]
  definition: The part that holds a liferaft's painter long enough to inflate the raft, then breaks so that the sinking vessel cannot drag it down.
- id: immersion-suit
  term: Immersion suit
  moduleId: safety
  definition: A waterproof suit that covers the whole body except the face, and slows heat loss in cold water.
- id: rescue-boat
  term: Rescue boat
  moduleId: safety
  definition: A boat kept ready for quick launching, to recover people from the water and to gather liferafts together.
- id: cold-shock
  term: Cold shock
  moduleId: safety
  aliases: [cold water shock]
  definition: The gasping, fast breathing and strain on the heart that come in the first minutes after entering cold water.
- id: hypothermia
  term: Hypothermia
  moduleId: safety
  definition: A dangerous fall in the body's core temperature to below 35 °C, which causes confusion and can lead to death.
- id: risk-assessment
  term: Risk assessment
  moduleId: safety
  definition: A careful look at what could cause harm in a task, how likely and serious that is, and what will control it.
- id: permit-to-work
  term: Permit to work
  moduleId: safety
  definition: A signed, time-limited document that confirms the precautions are in place before a dangerous job starts.
- id: toolbox-talk
  term: Toolbox talk
  moduleId: safety
  definition: A short briefing just before a job, so that everyone involved understands the task, its hazards and their own part.
- id: enclosed-space
  term: Enclosed space
  moduleId: safety
  definition: A space with limited openings and poor ventilation that is not designed for continuous work. Its atmosphere can kill.
- id: coswp
  term: COSWP
  moduleId: safety
  aliases: [Code of Safe Working Practices]
  definition: "The Code of Safe Working Practices for Merchant Seafarers: the UK's official guidance on health and safety on board."
- id: fire-tetrahedron
  term: Fire tetrahedron
  moduleId: firefighting
  definition: 'The four things that a fire needs: fuel, heat, oxygen and a chemical chain reaction. Removing any one puts it out.'
- id: flashpoint
  term: Flashpoint
  moduleId: firefighting
  aliases: [flash point]
  definition: The lowest temperature at which a liquid gives off enough vapour to ignite briefly when a flame is applied.
- id: boundary-cooling
  term: Boundary cooling
  moduleId: firefighting
  definition: Spraying water on the outside of the decks and bulkheads around a fire, to stop heat spreading to the next spaces.
- id: fire-damper
  term: Fire damper
  moduleId: firefighting
  definition: A flap in a ventilation duct that closes to cut off air and to stop smoke and flame spreading.
- id: fire-main
  term: Fire main
  moduleId: firefighting
  definition: The pipe system that carries seawater under pressure from the fire pumps to the hydrants around the vessel.
- id: fire-control-plan
  term: Fire control plan
  moduleId: firefighting
  aliases: [fire plan]
  definition: A drawing of each deck that shows the fire divisions, detection, firefighting equipment, ventilation controls and escape routes.
- id: breathing-apparatus
  term: Breathing apparatus
  moduleId: firefighting
  aliases: [SCBA, BA]
  definition: A face mask and compressed air cylinder that let a trained person work in smoke or an unsafe atmosphere.
- id: eebd
  term: EEBD
  moduleId: firefighting
  aliases: [emergency escape breathing device]
  definition: 'Emergency escape breathing device: a hood with at least ten minutes of air, only for escape and never for firefighting or entry.'
- id: international-shore-connection
  term: International shore connection
  moduleId: firefighting
  definition: A standard flange that lets a shore supply or another vessel pump water into the fire main.
- id: quick-closing-valve
  term: Quick-closing valve
  moduleId: firefighting
  definition: A valve on a fuel tank that can be shut from outside the space, to cut off fuel in a fire.
- id: williamson-turn
  term: Williamson turn
  moduleId: firefighting
  definition: 'A man overboard turn: helm hard over, then hard the other way at 60 degrees off course, to return along the original track.'
- id: scharnow-turn
  term: Scharnow turn
  moduleId: firefighting
  definition: 'A turn to regain the track for a person lost earlier: helm hard over, then hard the other way at 240 degrees off course.'
- id: blackout
  term: Blackout
  moduleId: firefighting
  definition: A total loss of the main electrical supply, which can also stop propulsion, steering and navigation equipment.
- id: salvage
  term: Salvage
  moduleId: firefighting
  definition: Voluntary help that saves a vessel or property from danger at sea, and for which the helper can claim a reward.
- id: marpol
  term: MARPOL
  moduleId: pollution
  definition: The International Convention for the Prevention of Pollution from Ships. Its six annexes cover oil, noxious liquids, packaged substances, sewage, garbage and air.
- id: special-area
  term: Special area
  moduleId: pollution
  markedIn: [pollution]
  definition: A sea area where MARPOL sets stricter limits on discharges, because of its ecology, its waters or its traffic.
- id: emission-control-area
  term: Emission control area
  moduleId: pollution
  aliases: [ECA]
  definition: A sea area with stricter limits on the sulphur, particles or nitrogen oxides in a vessel's exhaust.
- id: nearest-land
  term: Nearest land
  moduleId: pollution
  markedIn: [pollution]
  definition: The baseline from which a State's territorial sea is measured. MARPOL discharge distances run from it, not always from the shore.
- id: oil-record-book
  term: Oil Record Book
  moduleId: pollution
  definition: The official record of a vessel's operations with oil, such as bunkering, sludge disposal and the discharge of bilge water.
- id: oily-water-separator
  term: Oily water separator
  moduleId: pollution
  aliases: [OWS]
  definition: Equipment that removes oil from bilge water, so that any discharge holds no more than 15 parts per million.
- id: sopep
  term: SOPEP
  moduleId: pollution
  definition: 'Shipboard Oil Pollution Emergency Plan: the approved plan that tells the crew how to control and report an oil spill.'
- id: bunkering
  term: Bunkering
  moduleId: pollution
  definition: Taking on fuel or lubricating oil, following a checklist that guards against spills and fire.
- id: garbage-record-book
  term: Garbage Record Book
  moduleId: pollution
  definition: The official record of every discharge, landing, incineration or accidental loss of a vessel's garbage.
- id: sewage
  term: Sewage
  moduleId: pollution
  aliases: [black water]
  definition: Waste water from toilets, urinals and medical spaces, and any other water mixed with it. MARPOL Annex IV controls its discharge.
- id: grey-water
  term: Grey water
  moduleId: pollution
  definition: Waste water from showers, basins, laundries and galleys. MARPOL does not control it, but local rules often do.
- id: ballast-water
  term: Ballast water
  moduleId: pollution
  definition: Water taken on board to control trim, draught or stability. It can carry harmful species from one sea to another.
- id: imo
  term: IMO
  moduleId: compliance
  aliases: [International Maritime Organization]
  definition: 'The International Maritime Organization: the United Nations agency that makes the conventions on safety, security and pollution at sea.'
- id: mca
  term: MCA
  moduleId: compliance
  aliases: [Maritime and Coastguard Agency]
  definition: 'The Maritime and Coastguard Agency: the UK authority that enforces maritime safety standards, certifies seafarers and runs the Coastguard.'
- id: maib
  term: MAIB
  moduleId: compliance
  definition: 'The Marine Accident Investigation Branch: the UK body that investigates accidents at sea to improve safety, not to assign blame.'
- id: flag-state
  term: Flag State
  moduleId: compliance
  definition: The country in which a vessel is registered, whose laws apply on board and which issues her certificates.
- id: port-state-control
  term: Port State control
  moduleId: compliance
  aliases: [PSC]
  definition: The inspection of foreign vessels in a country's ports, to check that they meet the international conventions. Unsafe vessels can be detained.
- id: classification-society
  term: Classification society
  moduleId: compliance
  definition: An independent organisation that sets technical rules for hulls and machinery, and surveys vessels against them.
- id: merchant-shipping-notice
  term: Merchant Shipping Notice
  moduleId: compliance
  aliases: [MSN]
  definition: A UK notice that gives the technical detail of a regulation. It must be obeyed when the regulation refers to it.
- id: marine-guidance-note
  term: Marine Guidance Note
  moduleId: compliance
  aliases: [MGN]
  definition: A UK notice that gives advice and recommendations on safety, pollution prevention and how to meet the law.
- id: ism-code
  term: ISM Code
  moduleId: compliance
  aliases: [International Safety Management Code]
  definition: The International Safety Management Code, which requires a company to run a documented system for safe operation and pollution prevention.
- id: safety-management-system
  term: Safety management system
  moduleId: compliance
  aliases: [SMS]
  definition: A company's documented policies and procedures for operating its vessels safely, handling emergencies and learning from incidents.
- id: designated-person-ashore
  term: Designated person ashore
  moduleId: compliance
  aliases: [DPA, designated person]
  definition: The person who links the crew with the company's highest management, and monitors safety and pollution prevention on each vessel.
- id: document-of-compliance
  term: Document of Compliance
  moduleId: compliance
  aliases: [DOC]
  definition: The certificate that shows a company meets the ISM Code. Each of its vessels carries a copy.
- id: non-conformity
  term: Non-conformity
  moduleId: compliance
  aliases: [non-conformities]
  definition: A situation in which objective evidence shows that a requirement of the safety management system has not been met.
- id: near-miss
  term: Near miss
  moduleId: compliance
  definition: An event that could have caused injury, damage or pollution but did not. It is reported so that others can learn.
- id: mlc
  term: MLC
  moduleId: compliance
  aliases: [Maritime Labour Convention]
  definition: The Maritime Labour Convention, 2006, which sets seafarers' minimum rights on employment, rest, accommodation, health and welfare.
- id: seafarer-employment-agreement
  term: Seafarer employment agreement
  moduleId: compliance
  aliases: [SEA, seafarers' employment agreement, seafarer's employment agreement]
  definition: The written contract between a seafarer and the shipowner, which covers wages, leave, notice and repatriation.
- id: hours-of-rest
  term: Hours of rest
  moduleId: compliance
  definition: Time off duty. The usual minimum is 10 hours in any 24 hours and 77 hours in any seven days.
- id: stcw
  term: STCW
  moduleId: compliance
  definition: The international convention on Standards of Training, Certification and Watchkeeping, which sets the qualifications and watchkeeping standards for seafarers.
- id: isps-code
  term: ISPS Code
  moduleId: compliance
  aliases: [ISPS]
  definition: The International Ship and Port Facility Security Code, which sets three security levels and requires security plans and officers.
- id: official-log-book
  term: Official Log Book
  moduleId: compliance
  definition: The legal record that the flag State requires, covering such things as drills, inspections, crew changes, accidents, births and deaths.
- id: gmdss
  term: GMDSS
  moduleId: communications
  definition: 'The Global Maritime Distress and Safety System: the radio and satellite arrangements for raising the alarm and receiving safety information anywhere at sea.'
- id: sea-area-a1
  term: Sea area A1
  moduleId: communications
  definition: The area within range of at least one VHF coast station that keeps a continuous watch for DSC alerts.
- id: digital-selective-calling
  term: Digital selective calling
  moduleId: communications
  aliases: [DSC]
  definition: A radio system that sends a short digital alert or call, with the vessel's identity, to one station or to all stations.
- id: mmsi
  term: MMSI
  moduleId: communications
  definition: 'Maritime Mobile Service Identity: the nine-digit number that identifies a vessel or coast station in DSC and AIS.'
- id: mayday
  term: Mayday
  moduleId: communications
  definition: The spoken distress signal, used when a vessel or person is in grave and imminent danger and needs immediate help.
- id: mayday-relay
  term: Mayday relay
  moduleId: communications
  definition: A distress message that one station sends on behalf of another vessel or person in distress.
- id: pan-pan
  term: Pan-Pan
  moduleId: communications
  definition: The spoken urgency signal, for a very urgent message about the safety of a vessel or person that is not yet distress.
- id: securite
  term: Sécurité
  moduleId: communications
  aliases: [Securite]
  definition: The spoken safety signal, which comes before an important warning about navigation or the weather.
- id: seelonce-mayday
  term: Seelonce Mayday
  moduleId: communications
  definition: The spoken order that imposes radio silence on a channel while distress traffic is being handled.
- id: epirb
  term: EPIRB
  moduleId: communications
  definition: "Emergency Position-Indicating Radio Beacon: a floating beacon that sends a distress alert and the vessel's identity by satellite on 406 MHz."
- id: sart
  term: SART
  moduleId: communications
  definition: 'Search and Rescue Transponder: a device that guides rescuers to survivors by showing a line of twelve dots on an X-band radar.'
- id: navtex
  term: NAVTEX
  moduleId: communications
  definition: A system that automatically receives navigational warnings and weather forecasts as text in coastal waters, in English on 518 kHz.
- id: maritime-safety-information
  term: Maritime safety information
  moduleId: communications
  aliases: [MSI]
  definition: Navigational warnings, weather warnings, forecasts and other urgent safety messages that are broadcast to vessels.
- id: smcp
  term: SMCP
  moduleId: communications
  aliases: [Standard Marine Communication Phrases]
  definition: "Standard Marine Communication Phrases: the IMO's simple, fixed English phrases for clear speech between vessels, with the shore and on board."
- id: simplex
  term: Simplex
  moduleId: communications
  definition: Radio working on a single frequency, so that two stations must take turns to speak.
- id: international-code-of-signals
  term: International Code of Signals
  moduleId: signals
  definition: The system of letters and numbers, sent by flag, light, sound or radio, that has the same meaning in every language.
- id: flag-hoist
  term: Flag hoist
  moduleId: signals
  definition: One or more signal flags flown together on a single halyard and read from the top down.
- id: answering-pennant
  term: Answering pennant
  moduleId: signals
  definition: The red and white striped pennant, hoisted halfway when a signal is seen and fully when it is understood.
- id: substitute
  term: Substitute
  moduleId: signals
  aliases: [substitute flag, first substitute, second substitute, third substitute]
  markedIn: []
  definition: A triangular flag that repeats an earlier flag in the same hoist, so that one set of flags is enough.
- id: ensign
  term: Ensign
  moduleId: signals
  definition: The flag that shows a vessel's nationality, normally flown at or near the stern.
- id: courtesy-flag
  term: Courtesy flag
  moduleId: signals
  definition: The maritime flag of the country being visited, flown from the starboard side of the mast as a mark of respect.
- id: morse-code
  term: Morse code
  moduleId: signals
  definition: A way of sending letters and numbers as dots and dashes, by light or by sound.
- id: rocket-parachute-flare
  term: Rocket parachute flare
  moduleId: signals
  aliases: [parachute flare, parachute rocket]
  definition: A distress rocket that climbs to at least 300 metres and releases a red flare, which burns for at least 40 seconds.
- id: hand-flare
  term: Hand flare
  moduleId: signals
  definition: A red distress flare held in the hand, which burns for at least a minute and shows rescuers your exact position.
- id: iamsar
  term: IAMSAR
  moduleId: signals
  definition: The International Aeronautical and Maritime Search and Rescue Manual. Volume III is carried on board and guides vessels that give or need help.
- id: rescue-coordination-centre
  term: Rescue coordination centre
  moduleId: signals
  aliases: [MRCC, RCC]
  definition: The shore centre that organises and directs search and rescue operations within its own region.
- id: on-scene-coordinator
  term: On-scene coordinator
  moduleId: signals
  aliases: [OSC, on-scene co-ordinator]
  definition: The person, often a vessel's Master, who is appointed to coordinate the units searching at the scene of a distress.
- id: search-datum
  term: Search datum
  moduleId: signals
  definition: The most probable position of the people or craft being searched for, allowing for drift. Search patterns are based on it.
- id: expanding-square-search
  term: Expanding square search
  moduleId: signals
  aliases: [expanding square]
  definition: A search by one vessel that starts at the datum and works outwards in a square spiral with ever longer legs.
- id: sector-search
  term: Sector search
  moduleId: signals
  definition: A search of a small area along legs that cross the datum like spokes, with every turn 120 degrees to starboard.
- id: hi-line
  term: Hi-line
  moduleId: signals
  definition: A light, weighted line lowered from a helicopter so that the crew can guide the winch wire. It must never be made fast.
