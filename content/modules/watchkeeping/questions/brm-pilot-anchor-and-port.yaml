- id: brm-pilot-misses-turn
  type: mcq
  stem: The pilot has passed the planned wheel-over point and given no order. There is still time. What do you do first?
  options:
    - Ask the pilot what is intended
    - Put the wheel over without speaking
    - Log the time and keep on fixing
    - Wait, as the pilot has local knowledge
  answers:
    - Ask the pilot what is intended
  explanation: "When you doubt a pilot's action, ask first: there may be a good reason, or the pilot may be distracted. If doubt remains, call the Master and act as needed. Local knowledge does not prevent mistakes, so waiting is wrong, and turning without speaking leaves two people conning the yacht."
  cardId: brm-doubt-about-pilot
  citation: STCW A-VIII/2
- id: brm-air-draught-from-card
  type: mcq
  figure: diagram:brm-pilot-card
  stem: The pilot asks for your air draught. From this card, what is it?
  options:
    - 18.0 m
    - 21.2 m
    - 24.4 m
    - 11.6 m
  answers:
    - 18.0 m
  explanation: 'Air draught is the height from the waterline to the highest point, and it decides whether you can pass under a bridge. Subtract the draught from the keel-to-masthead height: 21.2 - 3.2 = 18.0 m. The 21.2 m on the card includes the part of the hull that is under water.'
  cardId: brm-pilot-card-content
  citation: Bridge Procedures Guide
- id: brm-swing-radius-sum
  type: mcq
  stem: A 60 m yacht lies to 6 shackles. What radius do you allow for her swinging circle?
  options:
    - 225 m
    - 165 m
    - 195 m
    - 285 m
  answers:
    - 225 m
  explanation: The yacht swings round her anchor, and her stern reaches furthest, so the radius is the cable out plus her length. The cable is 6 x 27.5 = 165 m, and 165 + 60 = 225 m. Using 165 m allows only for the bow and leaves the stern outside your circle.
  cardId: brm-swinging-radius
  citation: Standard practice
- id: brm-read-anchor-fixes
  type: mcq
  figure: diagram:brm-swinging-circle
  stem: These two sets of fixes were taken at anchor on different nights. What do they show?
  options:
    - A is yawing on her cable and B is dragging
    - A is dragging and B is yawing on her cable
    - Both show normal swinging to the wind
    - Both show that the anchor is dragging
  answers:
    - A is yawing on her cable and B is dragging
  explanation: While the anchor holds, the cable keeps the yacht inside her swinging circle. The A fixes move from side to side but stay the same distance from the anchor, so that movement is only yawing. The B fixes run downwind and leave the circle, which is possible only if the anchor is moving.
  cardId: brm-dragging-signs
  citation: Standard practice
- id: brm-best-anchor-mark
  type: mcq
  stem: Which gives the earliest reliable visual warning of dragging astern?
  options:
    - A chimney in line with a tower, abeam
    - A chimney in line with a tower, right ahead
    - The bearing of an anchored yacht, abeam
    - The bearing of a mooring buoy, right astern
  answers:
    - A chimney in line with a tower, abeam
  explanation: A transit opens when you move across its line. Dragging astern takes you across a beam transit, so the two marks separate at once. You would move along a transit right ahead, and it would stay in line. Yachts and buoys swing and drift themselves, so their bearings prove nothing.
  cardId: brm-anchor-position-checks
  citation: STCW A-VIII/2
- id: brm-dragging-rocks-astern
  type: mcq
  stem: You are dragging, with rocks 60 m astern. The Master has been called. What will help most?
  options:
    - Using the engines to hold her off
    - Veering three more shackles of cable
    - Weighing anchor with the windlass alone
    - Taking more bearings to be certain
  answers:
    - Using the engines to hold her off
  explanation: Engines stop the drift and take the weight off the cable without using any room astern. Veering is the usual cure for dragging, but only where there is space. Three shackles is 3 x 27.5 = 82.5 m, so with rocks 60 m away it would put the stern on them.
  cardId: brm-dragging-actions
  citation: STCW A-VIII/2
- id: brm-daytime-fog-omission
  type: mcq
  stem: In daytime fog you have slowed, readied the engines, called the Master, posted a look-out, started the fog signal and begun plotting. What is missing?
  options:
    - Switching on the navigation lights
    - Switching on the deck floodlights
    - Changing the AIS status to restricted
    - Broadcasting an urgency message
  answers:
    - Switching on the navigation lights
  explanation: 'Navigation lights must be shown in restricted visibility, by day as well as by night, because another vessel may see them before she sees your hull. Floodlights are no substitute: they do not show your aspect, and their glare in the fog would dazzle your own look-out.'
  cardId: brm-fog-watch
  citation: Rule 20(c); STCW A-VIII/2
- id: brm-slamming-at-night
  type: mcq
  stem: The yacht begins to slam heavily into a rising sea. The night orders give an ETA that needs full speed. What do you do?
  options:
    - Ease the speed and call the Master
    - Hold the speed and log the weather hourly
    - Hold the speed until the Master agrees to slow
    - Increase speed to lift the bow clear
  answers:
    - Ease the speed and call the Master
  explanation: Slamming can damage the hull and injure people, and slowing down reduces it at once. Possible weather damage is also a listed reason to call the Master. The ETA was set before the sea rose and never outranks safety, so holding your speed just to obey the night orders is wrong.
  cardId: brm-heavy-weather-watch
  citation: Bridge Procedures Guide
- id: brm-port-wind-forecast
  type: mcq
  stem: You are duty officer, stern-to, with most of the crew ashore. A new forecast gives 40 knots on the beam in two hours. What is your best action?
  options:
    - Tell the Master, recall crew and add lines now
    - Wait to see whether the wind really arrives
    - Ease all the lines to reduce the strain on them
    - Log the forecast for the morning handover
  answers:
    - Tell the Master, recall crew and add lines now
  explanation: A port watch must act on a forecast while there is still time. Extra lines are easy to run in calm weather with enough hands, and two hours lets the crew return. If you wait to see the wind, you will face heavily loaded lines with too few people to handle them.
  cardId: brm-port-rounds
  citation: STCW A-VIII/2
- id: brm-pilot-takes-responsibility
  type: tf
  stem: Once a compulsory pilot has the con, the OOW may stop fixing the position.
  answers:
    - 'false'
  explanation: A pilot's presence does not relieve the Master or the OOW of their duty for the yacht's safety, even where pilotage is compulsory. The pilot knows the port but may not know your yacht, and can make mistakes. You will notice one only if you keep checking position, depth and traffic.
  cardId: brm-pilot-responsibility
  citation: STCW A-VIII/2
- id: brm-look-out-at-anchor
  type: tf
  stem: A proper look-out is part of an anchor watch.
  answers:
    - 'true'
  explanation: Anchoring stops your own movement, but other vessels can still drag or steer into you, and tenders and swimmers need watching. The anchor watch therefore includes a look-out and a VHF watch. An anchor alarm monitors only your own position, so it detects none of these dangers.
  cardId: brm-anchor-watch-duties
  citation: STCW A-VIII/2
- id: brm-match-pilot-exchange
  type: match
  stem: Match each piece of information to its source.
  pairs:
    - left: Today's draught and defects
      right: Pilot card
    - left: Local traffic and berth
      right: Pilot
    - left: Planned track and no-go areas
      right: Passage plan
    - left: Actual depth under the keel
      right: Echo sounder
  explanation: The pilot card describes the yacht as she is today, while the passage plan describes where she should and should not go. The pilot adds local knowledge that neither document holds, such as today's traffic and berth. Only the echo sounder measures the depth that is really under you.
  cardId: brm-pilot-card-content
  citation: Bridge Procedures Guide
- id: brm-match-watch-precautions
  type: match
  stem: Match each watch to its particular precaution.
  pairs:
    - left: Coastal passage
      right: Fix more often
    - left: Fog
      right: Sound signals
    - left: Heavy weather
      right: Close the open decks
    - left: At anchor
      right: Watch a beam transit
    - left: Alongside
      right: Tend the moorings
  explanation: Each precaution answers the nearest danger. On the coast that is grounding, so you fix more often. In fog others cannot see you, and in heavy weather people can be swept off the deck. At anchor a beam transit reveals dragging, while alongside the tide and wind change the load on your lines.
  cardId: brm-coastal-watch
  citation: STCW A-VIII/2
- id: brm-circle-centre
  type: blank
  stem: The swinging circle is centred on the position of the ____.
  answers:
    - anchor
  explanation: The anchor is the fixed point that the yacht swings round, so plot where it lies and draw the circle from there. After bringing up, the yacht herself is already near the edge. A circle centred on her would give false alarms as she swings, and a late warning of dragging.
  cardId: brm-swinging-radius
  citation: Standard practice
- id: brm-coastal-chart-scale
  type: blank
  stem: In coastal water, navigate on the ____-scale chart that suits the area.
  answers:
    - largest
    - large
    - larger
    - biggest
  explanation: A large-scale chart covers a small area in great detail, so it shows the rocks, depths and marks that matter near the coast. The name is easy to reverse. A small-scale chart covers a large area, and leaves out inshore dangers to stay readable.
  cardId: brm-coastal-watch
  citation: STCW A-VIII/2
- id: brm-anchor-alarm-alone
  type: tf
  stem: With the GNSS anchor alarm set, there is no need to take bearings or radar ranges.
  answers:
    - 'false'
  explanation: The alarm depends on one position source and on the settings that someone entered. It may have the wrong centre or radius, or lose its position. Bearings, transits and radar ranges of fixed marks are independent of all that, and often show dragging before the alarm would sound.
  cardId: brm-anchor-position-checks
  citation: STCW A-VIII/2
