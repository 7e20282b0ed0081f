- id: brm-oral-taking-over
  title: Taking over at night
  questionText: It is a quarter to four in the morning and you arrive on the bridge. Talk me through taking over the watch.
  markingPoints:
    - id: eyes
      text: Lets eyes adjust before taking over
      citation: MGN 315
      followUpText: You have come from a bright crew mess. Does that matter?
      cardId: brm-night-vision
    - id: orders
      text: Reads the Master's standing or night orders
      citation: Bridge Procedures Guide
      followUpText: How do you know what the Master wants?
      cardId: brm-orders-compared
    - id: position
      text: Personally verifies the position
      citation: STCW A-VIII/2
      isCritical: true
      followUpText: The other officer says that all is well with the navigation. Is that enough?
      cardId: brm-verify-position
    - id: traffic
      text: Checks the traffic situation
      citation: STCW A-VIII/2
      isCritical: true
      followUpText: What do you want to know about the sea around you?
      cardId: brm-handover-picture
    - id: equipment
      text: Checks the state of the bridge equipment
      citation: STCW A-VIII/2
      followUpText: What do you ask about the bridge itself?
      cardId: brm-handover-picture
    - id: defer
      text: Waits until any manoeuvre is complete
      citation: STCW A-VIII/2
      followUpText: Is there any moment at which you would not accept the watch?
      cardId: brm-handover-in-manoeuvre
  unsafeActions:
    - id: accepts-unchecked
      text: Accepts the watch without checking position or traffic
      consequence: You inherit an error or a closing vessel and discover it too late.
      citation: STCW A-VIII/2
  referenceAnswer: I arrive early, fit and with my look-out, and let my eyes adjust. I read and sign the orders. I check the position myself, then the course, speed and dangers ahead, the tide and weather, and all traffic by eye and radar. I check steering mode, compass errors, lights and defects. If a manoeuvre is under way I wait until it is finished. Then I say "I have the watch" and log it.
- id: brm-oral-calling-master
  title: Calling the Master
  questionText: When would you call the Master, and who is responsible for the yacht once you have made that call?
  markingPoints:
    - id: conditions
      text: Calls for restricted visibility or worrying traffic
      citation: STCW A-VIII/2
      followUpText: What might you see from the window that would make you call?
      cardId: brm-call-master-conditions
    - id: navigation
      text: Calls for a missed or unexpected landfall, mark or sounding
      citation: STCW A-VIII/2
      followUpText: What about the progress of the passage itself?
      cardId: brm-call-master-navigation
    - id: failure
      text: Calls for failure of essential equipment
      citation: STCW A-VIII/2
      followUpText: Could anything on board prompt a call?
      cardId: brm-call-master-conditions
    - id: doubt
      text: Calls whenever in doubt
      citation: STCW A-VIII/2
      isCritical: true
      followUpText: Suppose the situation is on nobody's list.
      cardId: brm-call-master-conditions
    - id: responsible
      text: Remains responsible until the Master expressly takes the con
      citation: STCW A-VIII/2
      isCritical: true
      followUpText: The Master walks in and says nothing. Where do you stand?
      cardId: brm-transfer-of-con
  unsafeActions:
    - id: waits-for-master
      text: Delays necessary action until the Master arrives
      consequence: The time and sea room needed to avoid the danger are lost.
      citation: STCW A-VIII/2
  referenceAnswer: I call for restricted visibility, worrying traffic, difficulty holding course, a missed or unexpected landfall or sounding, failure of engines, steering, navigation or radio equipment, possible weather damage, a hazard, any emergency, anything in the orders, and whenever in doubt. I remain responsible and take any action needed until the Master says "I have the con" and I acknowledge it.
