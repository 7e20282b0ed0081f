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
  explanation: Seek clarification at once, since the pilot may have a reason or may be distracted. If doubt remains, call the Master and act. Silence protects nobody.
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
  explanation: 'Air draught is measured from the waterline: 21.2 − 3.2 = 18.0 m. The 21.2 m figure includes the part under water.'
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
  explanation: Six shackles of 27.5 m make 165 m, and her length adds 60 m. The cable alone would leave the stern outside your circle.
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
  explanation: The A fixes keep the same distance from the anchor. The B fixes move steadily downwind and leave the circle, which swinging cannot do.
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
  explanation: Moving astern opens a beam transit at once, while a transit ahead stays in line. Floating objects move and prove nothing.
  cardId: brm-anchor-position-checks
  citation: STCW A-VIII/2
- id: brm-dragging-rocks-astern
  type: mcq
  stem: You are dragging, with rocks 60 m astern. The Master has been called. What will help most?
  options:
    - Using the engines to hold her off
    - Veering three more shackles of cable
    - Resetting the anchor alarm radius
    - Taking more bearings to be certain
  answers:
    - Using the engines to hold her off
  explanation: Engines stop the drift. Three shackles is over 80 m, so veering would itself put the stern on the rocks.
  cardId: brm-dragging-actions
  citation: STCW A-VIII/2
- id: brm-daytime-fog-omission
  type: mcq
  stem: In daytime fog you have slowed, readied the engines, called the Master, posted a look-out, started the fog signal and begun plotting. What is missing?
  options:
    - Switching on the navigation lights
    - Switching on the deck floodlights
    - Hoisting two black balls
    - Broadcasting an urgency message
  answers:
    - Switching on the navigation lights
  explanation: Navigation lights are required in restricted visibility by day too. Floodlights would dazzle your own look-out.
  cardId: brm-fog-watch
  citation: Rule 20(c); STCW A-VIII/2
- id: brm-slamming-at-night
  type: mcq
  stem: The yacht begins to slam heavily into a rising sea. The night orders give an ETA that needs full speed. What do you do?
  options:
    - Ease the speed and call the Master
    - Hold the speed and log the weather hourly
    - Send a deckhand forward alone to inspect
    - Increase speed to lift the bow clear
  answers:
    - Ease the speed and call the Master
  explanation: Slamming can damage the hull and injure people, and possible weather damage is a reason to call. An ETA never outranks that. The foredeck is unsafe at this speed.
  cardId: brm-heavy-weather-watch
  citation: Bridge Procedures Guide
- id: brm-port-wind-forecast
  type: mcq
  stem: You are duty officer, stern-to, with most of the crew ashore. A new forecast gives 40 knots on the beam in two hours. What is your best action?
  options:
    - Tell the Master, recall crew and add lines now
    - Wait to see whether the wind really arrives
    - Slack all lines so that they cannot part
    - Log the forecast for the morning handover
  answers:
    - Tell the Master, recall crew and add lines now
  explanation: Extra lines are easy to run in calm weather with enough hands. Once the wind arrives it may be too late, and slack lines let her surge and snatch.
  cardId: brm-port-rounds
  citation: STCW A-VIII/2
- id: brm-pilot-takes-responsibility
  type: tf
  stem: Once a compulsory pilot has the con, the OOW may stop fixing the position.
  answers:
    - 'false'
  explanation: The OOW must keep an accurate check on position and movement. It is the only way to notice a pilot's mistake.
  cardId: brm-pilot-responsibility
  citation: STCW A-VIII/2
- id: brm-look-out-at-anchor
  type: tf
  stem: A proper look-out is part of an anchor watch.
  answers:
    - 'true'
  explanation: Other vessels may drag or steer into you, and tenders and swimmers need watching. An anchor alarm detects none of these.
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
  explanation: The exchange joins what the yacht knows with what the pilot knows, and your own instruments check both.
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
  explanation: The principles stay the same in every watch, but the nearest danger changes, and your routine changes with it.
  cardId: brm-coastal-watch
  citation: STCW A-VIII/2
- id: brm-circle-centre
  type: blank
  stem: The swinging circle is centred on the position of the ____.
  answers:
    - anchor
  explanation: The yacht swings round her anchor. A circle drawn round her own position after bringing up would be in the wrong place.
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
  explanation: The largest scale shows the most detail. Small-scale charts leave out inshore dangers.
  cardId: brm-coastal-watch
  citation: STCW A-VIII/2
- id: brm-anchor-alarm-alone
  type: tf
  stem: With the GNSS anchor alarm set, there is no need to take bearings or radar ranges.
  answers:
    - 'false'
  explanation: The alarm may have the wrong centre or radius, or lose its position. Fixed marks give an independent check and often an earlier warning.
  cardId: brm-anchor-position-checks
  citation: STCW A-VIII/2
