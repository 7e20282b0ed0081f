- id: brm-oral-steering-failure
  title: Steering failure in traffic
  questionText: You are on autopilot in a busy traffic lane at night. The off-course alarm sounds and the yacht is swinging to port. What do you do?
  markingPoints:
    - id: backups
      text: Changes to hand steering
      citation: Bridge Procedures Guide
      isCritical: true
      followUpText: What is the first thing that you touch?
      cardId: brm-steering-failure-backups
    - id: alternatives
      text: Tries another back-up, such as the other pump or NFU
      citation: Bridge Procedures Guide
      followUpText: That has no effect. What else can you try from where you stand?
      cardId: brm-steering-failure-backups
    - id: speed
      text: Reduces speed or stops if control is not regained
      citation: Bridge Procedures Guide
      isCritical: true
      followUpText: Nothing works and she is still swinging at fourteen knots.
      cardId: brm-steering-failure-backups
    - id: call
      text: Calls the Master
      citation: Bridge Procedures Guide
      followUpText: Who needs to know on board?
      cardId: brm-steering-failure-backups
    - id: signals
      text: Warns other vessels, by not under command lights or by radio
      citation: Rule 27(a)
      followUpText: What do the ships around you know about this?
      cardId: brm-steering-failure-signals
    - id: local
      text: Has emergency steering manned
      citation: SOLAS V/26
      followUpText: The bridge controls cannot be repaired tonight. What next?
      cardId: brm-emergency-steering-method
  unsafeActions:
    - id: full-speed
      text: Continues at full speed without steering
      consequence: The yacht swings across the lane into the path of a ship.
      citation: Rule 6
  referenceAnswer: I go to hand steering, then try the other pump and NFU. If she does not answer I take the way off, watching the traffic astern, and use the engines to control her head. I call the Master and engineer, show two all-round reds with masthead lights off, and warn traffic and the VTS. I send a team to the steering flat, fix the position and log the events.
- id: brm-oral-emergency-steering
  title: Changing to emergency steering
  isSittingOnly: true
  questionText: Describe how you would change over to emergency steering and steer the yacht with it. And how often is that practised?
  markingPoints:
    - id: communications
      text: Establishes communication between bridge and steering flat
      citation: SOLAS V/26
      followUpText: Your bosun has arrived aft. What comes first?
      cardId: brm-emergency-steering-method
    - id: isolate
      text: Changes the gear over from bridge control to local control
      citation: SOLAS V/26
      followUpText: What stops the faulty system from fighting you?
      cardId: brm-emergency-steering-method
    - id: operate
      text: Moves the rudder by the local valves or hand pump
      citation: SOLAS V/26
      followUpText: What physically moves the rudder?
      cardId: brm-emergency-steering-method
    - id: orders
      text: Has the bridge pass helm orders to the steering flat
      citation: SOLAS V/26
      followUpText: The person aft cannot see out. How do they know what to do?
      cardId: brm-emergency-steering-method
    - id: interval
      text: States that it is drilled at least every three months
      citation: SOLAS V/26
      followUpText: When would an inspector expect to see the last drill?
      cardId: brm-emergency-steering-drill
  referenceAnswer: With the yacht slowed, I send trained crew to the steering flat and prove communications. Following the posted diagram, they isolate the bridge control and select local. They work the solenoid valves, or the hand pump if there is no power. I give rudder orders, which they repeat and set against the scale on the stock. We drill it at least every three months and log it.
- id: brm-oral-autopilot-changeover
  title: From autopilot to hand
  questionText: When would you come out of autopilot, and how do you make the change and control the helmsman afterwards?
  markingPoints:
    - id: when
      text: Changes in good time for traffic, poor visibility or confined water
      citation: SOLAS V/24
      isCritical: true
      followUpText: In what situations is the autopilot not enough?
      cardId: brm-hand-steering-when
    - id: prove
      text: Proves that the rudder answers after the change
      citation: SOLAS V/24
      followUpText: The switch is over. Are you satisfied?
      cardId: brm-hand-steering-when
    - id: repeat
      text: Has each helm order repeated back
      citation: SMCP
      followUpText: You say starboard ten. What should you hear?
      cardId: brm-helm-orders
    - id: indicator
      text: Checks the rudder indicator after each order
      citation: SMCP
      followUpText: The reply was correct. Could it still go wrong?
      cardId: brm-helm-orders
  unsafeActions:
    - id: late-change
      text: Stays on autopilot until a close-quarters situation exists
      consequence: The limited rudder angle and the delay leave too little room to turn.
      citation: SOLAS V/24
  referenceAnswer: I change early for heavy traffic, restricted visibility, confined water or any hazard, and test it once a watch. With the helmsman at the centred wheel, I switch over, prove the rudder both ways, give the course and log it. The helmsman repeats each order and reports when it is on, and I check the rudder indicator every time.
