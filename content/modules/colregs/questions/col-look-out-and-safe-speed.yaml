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
  explanation: A vessel on a steady bearing stays in the same direction from your chair, so the pillar goes on hiding her. She is also the one on a collision course. Even a slowly changing bearing brings a vessel out into view. This is why you must move about the bridge.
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
  explanation: Rule 6 lists background light as a factor, because a small boat's lights are easily lost among those of a town. You will see her later, so you need a lower speed to stop in time. Glare is not restricted visibility, and the Rule sets no speed in knots.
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
  explanation: "The yacht keeps her full speed while you see, think and reach for the levers: 20 seconds x 6 m = 120 m. The crash stop then adds 200 m, making 320 m. Answering 200 m forgets that the trial figure begins only when the levers move."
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
  explanation: A safe speed depends only on whether you can avoid collision and stop in time. Back scatter from your own lights, draught against depth and the radar range scale all affect that, and Rule 6 lists them. The guests' timetable does not, and it is never a defence.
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
  explanation: You may be the sole look-out only in daylight, after assessing the weather, visibility and traffic, and with help immediately available. A clear day in open sea with a deckhand on call meets that test. Radar guard zones do not replace a look-out at night, and fog or chartwork rules it out.
  cardId: col-sole-look-out
  citation: STCW A-VIII/2
- id: col-q-empty-radar
  type: mcq
  stem: In a rough sea and drizzle, your radar shows nothing within six miles. What may you conclude?
  options:
    - Small craft may still be close by
    - Full sea speed is safe for six miles
    - Full sea clutter control would reveal any boat
    - Any vessel missed will appear on AIS
  answers:
    - Small craft may still be close by
  explanation: Rule 6 tells you to allow for what radar may miss. Echoes from waves and rain can hide a small boat, so an empty screen does not prove an empty sea. AIS does not fill the gap, because many small craft do not transmit. Keep the look-out and a cautious speed.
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
  explanation: Visibility is the distance at which your eye loses an object, and radar can measure that distance exactly. So watch a ship fade, and read her range at that moment. The greatest range at which radar paints her tells you nothing, because radar sees through haze.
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
  explanation: Rule 20(b) allows no other light that interferes with a proper look-out, and Rule 5 requires that look-out to be kept by sight. So the floodlights go off. Keeping watch by radar sounds reasonable, but radar only adds to your eyes and may miss a small boat.
  cardId: col-night-vision
  citation: Rule 5; Rule 20(b)
- id: col-q-fleet-ahead
  type: mcq
  stem: At 15 knots you find yourself closing a dense fleet of small boats. The night orders ask for an 0700 arrival. What do you do?
  options:
    - Slow down now, then inform the Master
    - Hold your speed until the Master arrives
    - Hold your speed and weave between them
    - Keep your speed and warn them with the whistle
  answers:
    - Slow down now, then inform the Master
  explanation: Traffic density is a safe speed factor, and this fleet has made 15 knots unsafe. The engines are at the disposal of the officer of the watch, so slow down first and then tell the Master. Waiting for the Master, or protecting the arrival time, only carries you into the fleet.
  cardId: col-engines-at-disposal
  citation: Rule 6(a)(ii); STCW A-VIII/2
- id: col-q-look-out-anchor
  type: tf
  stem: The duty to keep a proper look-out continues while the yacht is at anchor.
  answers:
    - "true"
  explanation: Rule 5 applies to every vessel at all times, and makes no exception for being at anchor. You cannot steer out of trouble, so early warning matters all the more. You may need to signal to an approaching vessel, or notice that another is dragging towards you.
  cardId: col-look-out-when
  citation: Rule 5
- id: col-q-limit-is-safe
  type: tf
  stem: If you keep within a harbour's speed limit, you are at a safe speed.
  answers:
    - "false"
  explanation: A harbour limit is only a maximum. Rule 6 asks whether you can take effective action and stop in an appropriate distance in the conditions of the moment. With heavy traffic, fog or swimmers about, you can be well inside the limit and still be going too fast.
  cardId: col-safe-speed-tests
  citation: Rule 6
- id: col-q-safe-speed-clear
  type: tf
  stem: The safe speed Rule applies on a clear day just as it does in fog.
  answers:
    - "true"
  explanation: Rule 6 says "every vessel shall at all times", and it is in Section I, which applies in any visibility. Visibility is only one factor, beside traffic, depth and manoeuvrability. A clear day may make a higher speed safe, but it does not remove the duty.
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
  explanation: Ask what each situation takes from you. A crowd of boats takes sea room, and city lights hide other vessels' lights. The other two both affect handling, but a lost engine is about the yacht's own stopping and turning, while a small clearance is about her draught in that depth.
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
  explanation: A short range scale gives late warning of everything. Rain clutter masks echoes that would otherwise show, whereas a kayak may give no echo even on a clean screen. Twelve closing echoes are all detected, but take time to assess. Rule 6(b) makes each a reason to reconsider your speed.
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
  explanation: Rule 5 names sight and hearing, because a whistle, an engine or a shout may reach you from something that eyes and radar have missed. Instruments add to both and replace neither. In a closed, air-conditioned wheelhouse you may need an open door or a look-out posted outside.
  cardId: col-look-out-means
  citation: Rule 5
- id: col-q-full-appraisal
  type: blank
  stem: The look-out must allow a full ____ of the situation and of the risk of collision.
  answers:
    - appraisal
    - assessment
  explanation: Rule 5 asks for a full appraisal, which means a complete assessment. Simply noticing a light is not enough. You must work out what she is, where she is going and whether she threatens you, and examiners listen for the Rule's own word.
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
  explanation: Distance is speed multiplied by time. Six minutes is a tenth of an hour, so she runs 15 x 0.1 = 1.5 miles. A ship coming the other way at the same speed would be three miles closer when you looked up, which is why chartwork must not interrupt the look-out.
  cardId: col-plot-six-minutes
  citation: Rule 5
