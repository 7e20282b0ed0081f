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
  explanation: The lever springs back but the rudder does not. It stays at 20° until you drive it to port. Self-centring belongs to a follow-up wheel put amidships.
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
  explanation: The lever is wired straight to the valve. The wheel and both autopilot modes all depend on the control unit.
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
  explanation: Counter rudder checks the swing as the heading approaches. The weather setting only changes how much wander is ignored.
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
  explanation: A wider setting lets the yacht yaw and return naturally. Narrowing it or raising the gain makes the gear work even harder.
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
  explanation: The autopilot keeps the gyro reading constant even when the gyro is wrong. Current and leeway alter the track and not the heading. Take hand steering and check both compasses.
  cardId: brm-off-course-trap
  citation: Standard practice
- id: brm-jammed-near-rocks
  type: mcq
  stem: The rudder jams at port 20° at 13 knots, with rocks close to port. Which action is most urgent?
  options:
    - Taking the way off with the engines
    - Hoisting two balls on the foremast
    - Changing the status shown on the AIS
    - Sending a deckhand to the steering flat
  answers:
    - Taking the way off with the engines
  explanation: The yacht is turning into danger and only the engines can help at once. Signals and local steering follow, but they take minutes.
  cardId: brm-steering-failure-backups
  citation: Bridge Procedures Guide
- id: brm-wing-no-response
  type: mcq
  stem: When should you first move the levers after transferring control to a wing station?
  options:
    - At once, as a test, while still clear of the berth
    - When the first movement is needed off the berth
    - After the centre levers have been put to full ahead
    - Only when the engineer has taken local control
  answers:
    - At once, as a test, while still clear of the berth
  explanation: A small test proves that the transfer worked while there is room to recover. Waiting until you need astern power leaves no time.
  cardId: brm-station-transfer
  citation: Standard practice
- id: brm-stuck-in-gear
  type: mcq
  stem: Approaching a quay, the port engine stays ahead with its lever at neutral and contact is seconds away. What do you use?
  options:
    - The port engine's emergency stop
    - The telegraph to the engine room
    - The levers on the other wing
    - The autopilot's rudder limit
  answers:
    - The port engine's emergency stop
  explanation: The emergency stop works independently of the lever and removes the thrust at once. The telegraph or another station would be reasonable only with time in hand.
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
  explanation: Two all-round reds alone mean not under command and stopped. Making way would add sidelights and a sternlight, and aground would add anchor lights.
  cardId: brm-steering-failure-signals
  citation: Rule 27(a)
- id: brm-wheel-centres-rudder
  type: tf
  stem: In follow-up mode, putting the wheel amidships brings the rudder amidships.
  answers:
    - 'true'
  explanation: The rudder follows the wheel's angle, using feedback to stop in the right place. In non-follow-up it has to be driven back.
  cardId: brm-follow-up-mode
  citation: Standard practice
- id: brm-changeover-last-moment
  type: tf
  stem: In a busy strait it is good practice to stay on autopilot until avoiding action is actually needed.
  answers:
    - 'false'
  explanation: Change over early, so that the helmsman is settled and the steering proved. The autopilot's rudder limit may also prevent a hard turn.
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
  explanation: Midships only centres the rudder, and the yacht may go on swinging. Meeting her uses opposite helm to check that swing.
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
  explanation: Each back-up replaces the part that has failed. Local valves still need oil pressure, so without power you must pump by hand.
  cardId: brm-emergency-steering-method
  citation: SOLAS V/26
- id: brm-emergency-steering-months
  type: blank
  stem: Emergency steering must be drilled at least once every ____ months.
  answers:
    - "3"
    - three
    - 3 months
  explanation: The drill is three-monthly and is separate from the steering test before each departure.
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
  explanation: In non-follow-up the lever opens the valve directly, so the rudder indicator is your only guide to the angle.
  cardId: brm-nfu-mode
  citation: Standard practice
- id: brm-rudder-orders-aft
  type: tf
  stem: With no compass repeater in the steering flat, the bridge should give the emergency helmsman rudder angles instead of courses.
  answers:
    - 'true'
  explanation: The person aft cannot see out or read a heading, but can set an angle against the scale on the rudder stock. The bridge watches the heading.
  cardId: brm-emergency-steering-method
  citation: SOLAS V/26
