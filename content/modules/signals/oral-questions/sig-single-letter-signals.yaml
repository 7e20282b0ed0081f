- id: sig-oral-flag-in-anchorage
  title: A flag in the anchorage
  figure: flags:A
  questionText: You are bringing the yacht into an anchorage and a small boat ahead is showing this. What is it, and what do you do?
  referenceAnswer: That is flag Alfa. She has a diver down. I slow right down and alter to keep well clear, because divers may be some way from the boat. I post a look-out for bubbles and marker buoys, tell the Master and warn our tender drivers.
  markingPoints:
    - id: meaning
      text: Says that the flag means a diver is down
      citation: Code of Signals
      isCritical: true
      followUpText: What is that boat telling you?
      cardId: sig-flag-a
    - id: slow
      text: Reduces to slow speed
      citation: Code of Signals
      followUpText: You are making ten knots. Are you happy with that?
      cardId: sig-flag-a
    - id: clear
      text: Keeps well clear of the boat
      citation: Code of Signals
      isCritical: true
      followUpText: Your track passes twenty metres from her. What about that?
      cardId: sig-flag-a
  unsafeActions:
    - id: pass-close
      text: Passes close to the dive boat at speed
      consequence: A surfacing diver can be struck by the hull or propellers.
      citation: Code of Signals
- id: sig-oral-flags-for-port-call
  title: Flags for a port call
  questionText: You are entering a foreign port, taking a pilot and then bunkering. Which flags will you fly, and when?
  referenceAnswer: The ensign is at the stern and the courtesy flag at the starboard yardarm. I fly Quebec to request free pratique until we are cleared. Golf asks for the pilot, and I change it for Hotel when he boards. Bravo flies throughout bunkering.
  markingPoints:
    - id: courtesy
      text: Flies the host country's courtesy flag
      citation: Flag etiquette
      followUpText: How do you acknowledge the country you are visiting?
      cardId: sig-courtesy-flag
    - id: quebec
      text: Flies Q until pratique is granted
      citation: Code of Signals
      followUpText: You have not yet been cleared in. How do you show that?
      cardId: sig-flag-q
    - id: golf
      text: Flies G to request the pilot
      citation: Code of Signals
      followUpText: What is flying as you approach the boarding ground?
      cardId: sig-flag-g
    - id: hotel
      text: Flies H with the pilot aboard
      citation: Code of Signals
      followUpText: He has just stepped aboard. Does anything change?
      cardId: sig-flag-h
    - id: bravo
      text: Flies B while bunkering
      citation: Code of Signals
      followUpText: And when the fuel hose is connected?
      cardId: sig-flag-b
