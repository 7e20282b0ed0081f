- id: col-q-pillar-sector
  type: mcq
  figure: diagram:col-blind-sector-question
  stem: A window pillar hides the shaded sector from your chair. Which vessel could stay unseen there until it is too late?
  options:
    - One whose bearing is steady
    - One whose bearing draws slowly forward
    - One whose bearing draws quickly aft
    - One that will cross a mile ahead
  answers:
    - One whose bearing is steady
  explanation: A vessel whose bearing changes soon comes out from behind the pillar. The one that stays hidden is the one on a collision course, so you must move about the bridge.
  cardId: col-blind-sector
  citation: Rule 5; Rule 7(d)(i)
- id: col-q-harbour-glare
  type: mcq
  figure: diagram:col-shore-lights
  stem: This is your view as you approach a port on a clear night. Why does Rule 6 point to a lower speed?
  options:
    - Vessels' lights are hard to pick out from the shore
    - Bright shore lighting counts as restricted visibility
    - Radar cannot be relied on within a mile of any town
    - The Rule sets a 6 knot limit in harbour approaches
  answers:
    - Vessels' lights are hard to pick out from the shore
  explanation: Background light is a listed factor because it delays your detection of other vessels. It is not restricted visibility, and the Rule sets no speed in knots.
  cardId: col-background-light
  citation: Rule 6(a)(iv)
- id: col-q-stopping-sum
  type: mcq
  stem: You make 12 knots, about 6 m a second. You need 20 seconds to react, and the crash stop takes 200 m. How far do you run after a boat appears?
  options:
    - 320 m
    - 200 m
    - 440 m
    - 260 m
  answers:
    - 320 m
  explanation: Reacting takes 20 × 6 = 120 m, and stopping adds 200 m, making 320 m. The trial figure of 200 m begins only when the levers move.
  cardId: col-stopping-distance
  citation: Rule 6(a)(iii)
- id: col-q-not-a-factor
  type: mcq
  stem: Which of these has no place in deciding a safe speed?
  options:
    - The time at which guests expect to arrive
    - The glare from your own foredeck lighting
    - The depth of water compared with your draught
    - The range scale selected on the radar
  answers:
    - The time at which guests expect to arrive
  explanation: Back scatter, draught and range scale are all listed in Rule 6. Commercial pressure is the usual reason for going too fast, and it is never a defence.
  cardId: col-safe-speed-factors
  citation: Rule 6
- id: col-q-sole-look-out-case
  type: mcq
  stem: In which case may you be the only look-out on the bridge?
  options:
    - Clear day, open sea, a deckhand on immediate call
    - Clear night, open sea, both radar guard zones switched on
    - Daytime fog, no traffic on radar, the Master on call
    - Clear day, busy strait, while you correct the charts
  answers:
    - Clear day, open sea, a deckhand on immediate call
  explanation: Sole look-out is for daylight only, after assessing the conditions and with help at hand. Radar alarms do not make it acceptable at night.
  cardId: col-sole-look-out
  citation: STCW A-VIII/2
- id: col-q-empty-radar
  type: mcq
  stem: In a rough sea and drizzle, your radar shows nothing within six miles. What may you conclude?
  options:
    - Small craft may still be close by
    - Full sea speed is safe for six miles
    - The look-out can be stood down for now
    - Any vessel missed will appear on AIS
  answers:
    - Small craft may still be close by
  explanation: Sea clutter and rain can hide small boats, and many carry no AIS. Rule 6 requires you to allow for what radar may miss.
  cardId: col-small-targets
  citation: Rule 6(b)(iii); Rule 6(b)(iv)
- id: col-q-judge-visibility
  type: mcq
  stem: Haze is thickening. What is the most exact way to find the visibility?
  options:
    - Take the radar range of a ship as she fades from view
    - Note the greatest range at which the radar paints a ship
    - Read the figure given in the latest shipping forecast
    - Note the greatest range at which AIS targets appear
  answers:
    - Take the radar range of a ship as she fades from view
  explanation: You need the distance at which your eye loses an object, and radar measures that exactly. How far the radar itself can detect a ship says nothing about visibility.
  cardId: col-measure-visibility
  citation: Rule 6(b)(vi)
- id: col-q-foredeck-lights
  type: mcq
  stem: A guest wants the foredeck floodlights left on during a night passage. They dazzle the bridge. What do you do?
  options:
    - Have them switched off and explain why
    - Leave them on and keep watch by radar
    - Leave them on and add a note to the log
    - Leave them on until a ship is detected
  answers:
    - Have them switched off and explain why
  explanation: No light may interfere with a proper look-out. Radar cannot replace sight, and waiting for a ship assumes that you can detect her while dazzled.
  cardId: col-night-vision
  citation: Rule 5; Rule 20(b)
- id: col-q-fleet-ahead
  type: mcq
  stem: At 15 knots you find yourself closing a dense fleet of small boats. The night orders ask for an 0700 arrival. What do you do?
  options:
    - Slow down now, then inform the Master
    - Hold your speed until the Master arrives
    - Hold your speed and weave between them
    - Ask the engineer for permission to slow
  answers:
    - Slow down now, then inform the Master
  explanation: Traffic density has made the speed unsafe, and the engines are at your disposal. Calling the Master is right, but it must not delay the action.
  cardId: col-engines-at-disposal
  citation: Rule 6(a)(ii); STCW A-VIII/2
- id: col-q-look-out-anchor
  type: tf
  stem: The duty to keep a proper look-out continues while the yacht is at anchor.
  answers:
    - "true"
  explanation: Rule 5 applies to every vessel at all times. At anchor you may need to warn an approaching vessel or notice one dragging towards you.
  cardId: col-look-out-when
  citation: Rule 5
- id: col-q-limit-is-safe
  type: tf
  stem: If you keep within a harbour's speed limit, you are at a safe speed.
  answers:
    - "false"
  explanation: The limit is only a maximum. Traffic, visibility or swimmers may make a much lower speed necessary under Rule 6.
  cardId: col-safe-speed-tests
  citation: Rule 6
- id: col-q-safe-speed-clear
  type: tf
  stem: The safe speed Rule applies on a clear day just as it does in fog.
  answers:
    - "true"
  explanation: Rule 6 is in Section I and applies at all times. Visibility is only one of its factors, so good visibility changes the answer but not the duty.
  cardId: col-safe-speed-tests
  citation: Rule 4; Rule 6
- id: col-q-match-speed-factors
  type: match
  stem: Match each situation to the safe speed factor that it raises.
  pairs:
    - left: Forty boats fishing ahead
      right: Traffic density
    - left: One engine out of use
      right: Manoeuvrability
    - left: City lights ahead
      right: Background light
    - left: Two metres under the keel
      right: Draught and depth
  explanation: Each is a Rule 6(a) factor. Losing an engine lengthens your stopping distance, and shallow water causes squat and a wider turn.
  cardId: col-safe-speed-factors
  citation: Rule 6(a)
- id: col-q-match-radar-factors
  type: match
  stem: Match each radar problem to the factor that Rule 6 lists.
  pairs:
    - left: Display left on 1.5 miles
      right: Range scale in use
    - left: Squall clutters the screen
      right: Weather interference
    - left: Kayak gives no echo
      right: Small objects undetected
    - left: Twelve echoes closing
      right: Number and movement of vessels
  explanation: A short scale gives little warning, rain masks echoes, small craft may not paint, and many contacts take time to assess. Each is a reason to slow down.
  cardId: col-radar-factors
  citation: Rule 6(b)
- id: col-q-sight-and-hearing
  type: blank
  stem: A proper look-out is kept by sight and ____, as well as by all available means.
  answers:
    - hearing
    - ear
    - listening
    - sound
    - by hearing
  explanation: Hearing is compulsory too. In a closed, air-conditioned wheelhouse you may need an open door or a look-out posted outside.
  cardId: col-look-out-means
  citation: Rule 5
- id: col-q-full-appraisal
  type: blank
  stem: The look-out must allow a full ____ of the situation and of the risk of collision.
  answers:
    - appraisal
    - assessment
  explanation: "The Rule's word is appraisal. Noticing a light is not enough: you must understand what it is and whether it threatens you."
  cardId: col-look-out-purpose
  citation: Rule 5
- id: col-q-distance-in-six-minutes
  type: blank
  stem: At 15 knots, a yacht runs ____ miles while her officer spends six minutes at the chart table.
  answers:
    - 1.5
    - 1,5
    - one and a half
    - 1.5 miles
    - 1½
    - 1.5 nm
    - 1.5nm
    - 1.5 nautical miles
  explanation: Six minutes is a tenth of an hour, so she runs a tenth of 15. A ship coming the other way at the same speed would be three miles closer.
  cardId: col-plot-six-minutes
  citation: Rule 5
