- id: com-oral-passing-by-vhf
  title: A passing agreed by radio
  questionText: You are meeting a ship head-on at night. A voice on the VHF says, vessel on my bow, let us pass green to green. What do you do, and why?
  referenceAnswer: I do not agree. I follow the Rules and make an early, bold alteration to starboard with one short blast. I cannot be sure who is calling or whom she means, we may misunderstand each other, and talking wastes time. MGN 324 warns against it. I watch her closely, and call the Master if I am in doubt.
  isSittingOnly: true
  markingPoints:
    - id: follow-rules
      text: Alters to starboard, as the Rules require
      citation: MGN 324; Rule 14(a)
      isCritical: true
      followUpText: What do you actually do with the yacht?
      cardId: com-vhf-collision-risk
    - id: decline
      text: Does not agree to the proposal
      citation: MGN 324
      followUpText: What is your answer to her?
      cardId: com-vhf-collision-risk
    - id: identity
      text: Says that the caller's identity is uncertain
      citation: MGN 324
      followUpText: What do you know about that voice?
      cardId: com-vhf-collision-risk
    - id: language
      text: Says that the message may be misunderstood
      citation: MGN 324
      followUpText: Suppose you do know her name. Is it safe then?
      cardId: com-vhf-collision-risk
    - id: time
      text: Says that talking delays proper action
      citation: MGN 324
      followUpText: What is happening while you discuss it?
      cardId: com-vhf-collision-risk
  unsafeActions:
    - id: agree-port-turn
      text: Agrees and turns to port
      consequence: If the ship ahead is not the caller, she turns to starboard into your new track.
      citation: MGN 324; Rule 14(a)
- id: com-oral-report-to-vts
  title: Reporting to a VTS
  questionText: You are approaching a VTS reporting point. How do you prepare and make the report, and how do you treat what they tell you?
  referenceAnswer: I find the channel and the items required in the List of Radio Signals, Volume Six, and write the report down. I give name and call sign, position, course, speed, destination, draught, people aboard and defects, using standard phrases and message markers. I read back and follow instructions unless they are unsafe, and weigh advice. I keep listening on their channel and on sixteen.
  markingPoints:
    - id: source
      text: Looks up the reporting requirements beforehand
      citation: Standard practice
      followUpText: How do you know what they want?
      cardId: com-vts-report
    - id: content
      text: Gives at least three report items, such as identity, position, destination or draught
      citation: Standard practice
      followUpText: What do you tell them?
      cardId: com-vts-report
    - id: phrases
      text: Uses standard phrases or message markers
      citation: SMCP
      followUpText: The operator's English is limited. How do you help?
      cardId: com-message-markers
    - id: instruction
      text: Tells the VTS if an instruction cannot safely be followed
      citation: SMCP
      followUpText: They tell you to do something that would put you aground. What then?
      cardId: com-advice-or-instruction
    - id: watch
      text: Keeps listening on the VTS channel
      citation: SOLAS IV/12; MGN 324
      followUpText: The report is done. How do you leave the radios?
      cardId: com-vhf-watch
