- id: fir-oral-aground-at-night
  title: Aground at night
  questionText: You are on watch at night when there is a heavy crash and the yacht stops. You are aground. What do you do?
  markingPoints:
    - id: stop
      text: Stops the engines instead of trying to back off
      citation: Standard practice
      isCritical: true
      followUpText: What do you do with the levers?
      cardId: fir-do-not-pull-clear
    - id: alarm
      text: Raises the alarm, by the general alarm or by calling the Master
      citation: Bridge Procedures Guide
      isCritical: true
      followUpText: What about the people on board?
      cardId: fir-damage-first-actions
    - id: doors
      text: Closes the watertight doors
      citation: Bridge Procedures Guide
      isCritical: true
      followUpText: How do you limit any flooding?
      cardId: fir-damage-first-actions
    - id: sound
      text: Has bilges and tanks checked
      citation: Bridge Procedures Guide
      followUpText: How do you learn whether she is holed?
      cardId: fir-internal-soundings
    - id: tide
      text: Assesses how she is held, by sounding round her or working out the tide
      citation: Bridge Procedures Guide
      followUpText: What decides whether she will come off?
      cardId: fir-external-soundings
    - id: message
      text: Tells the coastguard by distress or urgency call
      citation: Radio Regulations
      followUpText: Who outside the yacht should know?
      cardId: fir-mayday-or-pan-pan
  unsafeActions:
    - id: backs-off
      text: Goes astern before the damage is known
      consequence: A holed yacht slides into deep water and sinks.
      citation: Standard practice
  referenceAnswer: I stop the engines and do not go astern. I sound the general alarm, call the Master and close the watertight doors. We muster and check for injuries. I fix the position, show anchor lights and two reds, and we send a Mayday or Pan-Pan as the Master decides. We sound all bilges and tanks and look for oil, then sound round the hull. I work out the tide, get a forecast, keep a log and save the ECDIS track.
- id: fir-oral-collision-with-trawler
  title: Collision with a fishing boat
  questionText: You have just collided with a fishing boat, and your bow is stuck in her side. What are your actions?
  markingPoints:
    - id: stay
      text: Does not pull apart before the damage is assessed
      citation: Standard practice
      isCritical: true
      followUpText: What do you do with the engines, and why?
      cardId: fir-do-not-pull-clear
    - id: alarm
      text: Raises the alarm, by the general alarm or by calling the Master
      citation: Bridge Procedures Guide
      isCritical: true
      followUpText: What do your own people need to do?
      cardId: fir-damage-first-actions
    - id: integrity
      text: Has own yacht checked for flooding
      citation: Bridge Procedures Guide
      followUpText: Is your own yacht safe?
      cardId: fir-internal-soundings
    - id: assist
      text: Stays to help the other vessel
      citation: Merchant Shipping Act 1995
      isCritical: true
      followUpText: Your own damage is slight and the charterer is in a hurry. What now?
      cardId: fir-collision-duties
    - id: message
      text: Sends a distress or urgency message
      citation: Radio Regulations
      followUpText: She is settling in the water.
      cardId: fir-mayday-or-pan-pan
    - id: records
      text: Preserves a record, such as the log or ECDIS track
      citation: Standard practice
      followUpText: There will be an investigation. What do you do about that?
      cardId: fir-preserve-evidence
  unsafeActions:
    - id: leaves-scene
      text: Backs out and leaves without checking the other vessel
      consequence: She sinks with her crew, and the Master commits an offence.
      citation: Merchant Shipping Act 1995
  referenceAnswer: I stop the engines and stay in the hole until we both know the damage. I sound the alarm, call the Master and close the watertight doors. We muster, look for anyone in the water and check our bilges and tanks. I contact her, offer help and stand by, with the rescue boat ready, and we send a Mayday if she is in danger. We exchange names and ports without admitting fault. I log everything and save the track for the reports.
- id: fir-oral-blackout-lee-shore
  title: Blackout off a lee shore
  isSittingOnly: true
  questionText: The yacht blacks out and both engines stop. It is dark, there is traffic about, and the wind is setting you towards rocks two miles away. What do you do?
  markingPoints:
    - id: call
      text: Calls the Master
      citation: Bridge Procedures Guide
      isCritical: true
      followUpText: Who do you need?
      cardId: fir-blackout-actions
    - id: steer
      text: Uses the remaining way to head away from danger
      citation: Bridge Procedures Guide
      followUpText: She is still making eight knots for the moment.
      cardId: fir-blackout-actions
    - id: signal
      text: Warns other vessels, by not under command lights or by radio
      citation: Bridge Procedures Guide
      followUpText: What do other ships know?
      cardId: fir-blackout-actions
    - id: drift
      text: Works out from the drift how long there is
      citation: Bridge Procedures Guide
      followUpText: What does the Master need from the chart?
      cardId: fir-blackout-actions
    - id: anchor
      text: Prepares to anchor
      citation: Bridge Procedures Guide
      isCritical: true
      followUpText: The engines are still dead, and you are now in thirty metres of water.
      cardId: fir-blackout-actions
    - id: help
      text: Calls for assistance early
      citation: Radio Regulations
      isCritical: true
      followUpText: The engineer says perhaps an hour.
      cardId: fir-mayday-or-pan-pan
  unsafeActions:
    - id: waits-for-repair
      text: Waits for the repair without calling for help or preparing anchors
      consequence: The yacht reaches the rocks before a tug can reach her.
      citation: Bridge Procedures Guide
  referenceAnswer: I call the Master and engineer, use any way and steering left to head offshore, and put the levers to neutral. I check the emergency power, show two reds and warn traffic. I fix, plot the drift and work out the time to the rocks. Both anchors are cleared for use as soon as the depth allows. We send a Pan-Pan for a tow at once, upgrading to Mayday if the danger becomes imminent, and muster the guests.
