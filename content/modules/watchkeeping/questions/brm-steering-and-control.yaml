- id: brm-nfu-released
  type: mcq
  stem: In NFU you hold the lever to starboard until the indicator shows 20°, then let go. What does the yacht do?
  options:
    - Keeps turning with 20° of rudder on
    - Steadies as the rudder centres itself
    - Turns faster as the rudder runs to 35°
    - Returns to the last autopilot heading
  answers:
    - Keeps turning with 20° of rudder on
  explanation: A non-follow-up lever moves the rudder only while you hold it over. When you let go, the lever centres but the rudder stays at 20°, so she keeps turning until you drive it back to port. Expecting the rudder to centre itself confuses this with follow-up, where it copies the wheel.
  cardId: brm-nfu-mode
  citation: Standard practice
- id: brm-control-unit-dead
  type: mcq
  figure: diagram:brm-steering-chain
  stem: In this system the control unit has failed, but both pumps are running. What will still move the rudder from the bridge?
  options:
    - The NFU lever
    - The follow-up wheel
    - The autopilot in heading mode
    - The autopilot in track mode
  answers:
    - The NFU lever
  explanation: Trace each line in the diagram to the valve. The NFU lever has its own connection, so it can still send oil from the pumps to the ram. The wheel feels like direct hand steering, but its signal passes through the failed control unit, as do both autopilot modes.
  cardId: brm-steering-failure-backups
  citation: Bridge Procedures Guide
- id: brm-autopilot-overshoots
  type: mcq
  stem: In calm water the autopilot swings past every new heading before coming back. Which adjustment is most likely to help?
  options:
    - More counter rudder
    - A wider weather setting
    - A higher rudder limit
    - A wider off-course alarm
  answers:
    - More counter rudder
  explanation: A turning yacht keeps swinging after the rudder is centred. Counter rudder is the opposite helm that the autopilot applies to stop that swing, so overshooting means that there is too little. The weather setting only decides how much wander is ignored, and a higher rudder limit would allow an even faster swing.
  cardId: brm-autopilot-settings
  citation: Standard practice
- id: brm-autopilot-rough-sea
  type: mcq
  stem: In a rough head sea the steering gear works constantly against each wave. What do you adjust?
  options:
    - Widen the weather setting
    - Narrow the weather setting
    - Raise the rudder gain
    - Narrow the off-course alarm
  answers:
    - Widen the weather setting
  explanation: The weather setting decides how far the heading may wander before the autopilot responds. Each wave pushes the bow off and she mostly returns by herself, so a wider setting saves useless rudder movement. Narrowing it sounds more accurate, but it makes the gear fight every wave even harder.
  cardId: brm-autopilot-settings
  citation: Standard practice
- id: brm-gyro-wander-clue
  type: mcq
  stem: On autopilot the gyro reads a steady 270°, but the magnetic heading has changed by 15° in 20 minutes. No alarm has sounded. What must you suspect?
  options:
    - The gyro is drifting and the yacht is turning with it
    - A cross-current is setting the yacht off her track
    - The variation has changed by 15° over that distance
    - Leeway has increased as the wind has freshened
  answers:
    - The gyro is drifting and the yacht is turning with it
  explanation: The autopilot steers to keep the gyro reading constant, so if the gyro drifts it turns the yacht and sees no error. The independent magnetic compass reveals that turn. Current and leeway change your track but not your heading, so neither would move the compass. Take hand steering and check both compasses.
  cardId: brm-off-course-trap
  citation: Standard practice
- id: brm-jammed-near-rocks
  type: mcq
  stem: The rudder jams at port 20° at 13 knots, with rocks close to port. Which action is most urgent?
  options:
    - Taking the way off with the engines
    - Hoisting two balls on the foremast
    - Warning other vessels on VHF channel 16
    - Sending a deckhand to the steering flat
  answers:
    - Taking the way off with the engines
  explanation: When steering fails near danger, make the yacht safe first. The jammed rudder is turning her towards the rocks at 13 knots, and only the engines can act at once. Local steering may be the cure, but reaching the steering flat and changing over takes minutes. Signals come afterwards too.
  cardId: brm-steering-failure-backups
  citation: Bridge Procedures Guide
- id: brm-wing-no-response
  type: mcq
  stem: When should you first move the levers after transferring control to a wing station?
  options:
    - At once, as a test, while still clear of the berth
    - When the first movement is needed off the berth
    - Only after the first line has been passed ashore
    - Not until needed, if the control lamp shows that it worked
  answers:
    - At once, as a test, while still clear of the berth
  explanation: Only one station has control at a time, and a transfer can fail without your noticing. A small test movement straight away proves it while there is still room to recover. If your first movement is the one needed off the berth, you may find the levers dead with the quay seconds away.
  cardId: brm-station-transfer
  citation: Standard practice
- id: brm-stuck-in-gear
  type: mcq
  stem: Approaching a quay, the port engine stays ahead with its lever at neutral and contact is seconds away. What do you use?
  options:
    - The port engine's emergency stop
    - The telegraph to the engine room
    - The levers on the other wing
    - The bow thruster at full power
  answers:
    - The port engine's emergency stop
  explanation: The emergency stop works independently of the lever, so it stops the engine and removes the thrust at once. The telegraph is the right back-up when there is time, but the engineer must hear, answer and act. With seconds left, neither that nor a transfer to the other wing is quick enough.
  cardId: brm-engine-control-failure
  citation: Bridge Procedures Guide
- id: brm-two-reds-after-failure
  type: mcq
  figure: lights:nuc-stopped/ahead/night
  stem: After a total steering failure you show only these lights. What do they tell other vessels?
  options:
    - Not under command, and not making way
    - Not under command, and making way
    - Restricted in ability to manoeuvre
    - Aground, with the anchor down
  answers:
    - Not under command, and not making way
  explanation: Two all-round red lights in a vertical line mean not under command. Such a vessel adds sidelights and a sternlight only while making way, so the reds alone say that she is stopped in the water. A vessel aground also shows two reds, but with anchor lights as well.
  cardId: brm-steering-failure-signals
  citation: Rule 27(a)
- id: brm-wheel-centres-rudder
  type: tf
  stem: In follow-up mode, putting the wheel amidships brings the rudder amidships.
  answers:
    - 'true'
  explanation: 'In follow-up mode the rudder copies the angle set on the wheel, and a feedback unit stops it in the right place. Centring the wheel therefore centres the rudder. Non-follow-up is different: releasing the lever leaves the rudder where it is, and you must drive it back while watching the indicator.'
  cardId: brm-follow-up-mode
  citation: Standard practice
- id: brm-changeover-last-moment
  type: tf
  stem: In a busy strait it is good practice to stay on autopilot until avoiding action is actually needed.
  answers:
    - 'false'
  explanation: In heavy traffic you change to hand steering in good time, so that the helmsman is settled and the rudder is proved before you need it. A last-moment change costs seconds and may reveal a fault too late. Turning on autopilot is no answer, as its rudder limit may prevent a hard turn.
  cardId: brm-hand-steering-when
  citation: SOLAS V/24
- id: brm-match-helm-orders
  type: match
  stem: Match each helm order to its meaning.
  pairs:
    - left: Midships
      right: Rudder fore and aft
    - left: Meet her
      right: Check the swing
    - left: Ease to five
      right: Reduce the rudder angle
    - left: Steady as she goes
      right: Hold the present heading
  explanation: '"Midships" and "ease to five" are about the rudder: one centres it and the other reduces its angle, and the yacht may go on swinging. The other two are about her heading. "Meet her" uses opposite helm to check the swing, and "steady as she goes" means steer the heading shown at that moment.'
  cardId: brm-helm-orders
  citation: SMCP
- id: brm-match-control-failures
  type: match
  stem: Match each failure to the back-up that answers it.
  pairs:
    - left: Autopilot fault
      right: Hand steering
    - left: One pump trips
      right: Second pump
    - left: All bridge steering controls dead
      right: Local valves aft
    - left: No power to either pump
      right: Hand pump
  explanation: Each back-up replaces only the part that has failed. Hand steering replaces the autopilot, and the second pump replaces the first. Local valves replace the signal from the bridge, but still need a running pump for oil pressure. With no power to either pump, you must make that pressure by hand.
  cardId: brm-emergency-steering-method
  citation: SOLAS V/26
- id: brm-emergency-steering-months
  type: blank
  stem: Emergency steering must be drilled at least once every ____ months.
  answers:
    - "3"
    - three
    - 3 months
  explanation: SOLAS requires the drill at least every three months, so that the crew can change over quickly when it matters. It covers direct control in the steering flat, communication with the bridge and any alternative power. It is separate from the steering test made within 12 hours before departure.
  cardId: brm-emergency-steering-drill
  citation: SOLAS V/26
- id: brm-nfu-name
  type: blank
  stem: The mode in which the rudder moves only while a lever is held over is called ____ steering.
  answers:
    - non-follow-up
    - non follow up
    - NFU
    - non follow-up
    - non-followup
  explanation: In non-follow-up the lever works the valve directly, so the rudder moves while you hold it and stays there when you let go. You must watch the indicator to know the angle. In follow-up, by contrast, the rudder goes to the angle set on the wheel and stops by itself.
  cardId: brm-nfu-mode
  citation: Standard practice
- id: brm-rudder-orders-aft
  type: tf
  stem: With no compass repeater in the steering flat, the bridge should give the emergency helmsman rudder angles instead of courses.
  answers:
    - 'true'
  explanation: An order is useful only if the helmsman can see how to obey it. The person aft has no view and no compass, so cannot steer a course, but can set an angle against the scale on the rudder stock. The bridge watches the heading and gives each rudder order.
  cardId: brm-emergency-steering-method
  citation: SOLAS V/26
