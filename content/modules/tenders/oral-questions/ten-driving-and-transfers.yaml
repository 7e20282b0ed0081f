- id: ten-oral-night-run
  title: A night run
  questionText: You are sending the tender to collect six guests from a restaurant at midnight. What do you tell the driver, and what do you do on the bridge?
  markingPoints:
    - id: cord
      text: Requires the kill cord to be worn
      citation: Standard practice
      isCritical: true
      followUpText: What does he do before he starts the engine?
      cardId: ten-kill-cord
    - id: speed
      text: Orders a slow, safe speed
      citation: Rule 6
      isCritical: true
      followUpText: The guests want to get home quickly. What is your instruction?
      cardId: ten-night-speed
    - id: lights
      text: Checks the navigation lights
      citation: Rule 23(d)(i)
      followUpText: How will others see him?
      cardId: ten-tender-lights
    - id: guests
      text: Has the guests wear lifejackets
      citation: Standard practice
      followUpText: They have been drinking, and one may slip. What protects them?
      cardId: ten-boarding
    - id: reports
      text: Requires the driver to report how many people he has on board
      citation: Standard practice
      followUpText: What do you want to hear from him?
      cardId: ten-reporting
    - id: overdue
      text: Acts at once if the tender is overdue
      citation: Standard practice
      followUpText: He should have been back by now. What then?
      cardId: ten-overdue
  unsafeActions:
    - id: fast
      text: Allows planing speed through a dark anchorage
      consequence: There is no time to avoid an unlit boat or buoy.
      citation: Standard practice
  referenceAnswer: He takes a second crew member as lookout, wears the kill cord and checks the lights and radio. He follows the route that he saw by day, at a slow speed. Guests put on lifejackets before boarding, step in one at a time and stay seated. He reports leaving and arriving, with a head count. I log that and follow him by radar or AIS. If he is overdue and silent, I call the Master at once.
- id: ten-oral-tender-overboard
  title: Overboard from the tender
  questionText: You are driving the tender at speed and a guest falls over the side. What do you do?
  markingPoints:
    - id: sight
      text: Keeps the person in sight
      citation: Standard practice
      followUpText: How do you avoid losing him?
      cardId: ten-overboard-first-actions
    - id: alert
      text: Alerts the yacht, or sends a Mayday if needed
      citation: Standard practice
      followUpText: Who do you tell?
      cardId: ten-overboard-first-actions
    - id: approach
      text: Makes the final approach into the wind
      citation: Standard practice
      followUpText: From which direction do you come back?
      cardId: ten-recovery
    - id: slow
      text: Approaches slowly
      citation: Standard practice
      followUpText: How do you use the throttle as you close him?
      cardId: ten-recovery
    - id: engine
      text: Stops the engine on making contact
      citation: Standard practice
      isCritical: true
      followUpText: He is alongside. What do you do before lifting him?
      cardId: ten-engine-off
    - id: care
      text: Checks him for injury or cold
      citation: Standard practice
      followUpText: He is back on board. Is that the end?
      cardId: ten-overboard-first-actions
  unsafeActions:
    - id: reverse
      text: Reverses towards him or recovers him with the engine in gear
      consequence: The propeller can cause fatal injuries.
      citation: Standard practice
  referenceAnswer: I shout, have someone point, and throw a float. I slow down, warn the others and turn, and I tell the yacht. If I lose sight of him I send a Mayday. I get downwind and approach slowly into the wind. I stop the engine as we make contact and bring him in at the ladder or the lowest point. Then I check him for injury and cold, count heads and report.
  isSittingOnly: true
