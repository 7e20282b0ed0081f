- id: com-oral-send-a-mayday
  title: Send a Mayday
  questionText: Your yacht is flooding fast, ten miles south of Portland Bill, with twelve people aboard. The Master tells you to send a distress. Do it now, in the words you would use.
  referenceAnswer: I send a DSC distress alert, then speak on sixteen. Mayday, Mayday, Mayday. This is Halcyon, Halcyon, Halcyon, call sign and MMSI. Mayday Halcyon, call sign and MMSI. My position is one eight zero degrees from Portland Bill, ten miles. I am flooding and in danger of sinking. I require immediate assistance. Twelve persons on board. Over.
  markingPoints:
    - id: alert
      text: Sends a DSC distress alert first
      citation: ITU-R M.541
      followUpText: Is there anything to do before you speak?
      cardId: com-alert-then-voice
    - id: call
      text: Opens with Mayday, spoken three times
      citation: Radio Regulations
      isCritical: true
      followUpText: How does the call begin?
      cardId: com-mayday-order
    - id: identity
      text: Identifies the yacht by name, call sign or MMSI
      citation: Radio Regulations
      followUpText: What comes straight after those opening words?
      cardId: com-mayday-order
    - id: position
      text: Gives the position
      citation: Radio Regulations
      isCritical: true
      followUpText: What does the lifeboat coxswain most need to hear?
      cardId: com-mayday-order
    - id: nature
      text: States the nature of the distress
      citation: Radio Regulations
      followUpText: How will they know what help to bring?
      cardId: com-mayday-order
    - id: people
      text: Gives the number of people on board
      citation: Radio Regulations
      followUpText: How will they know when the rescue is complete?
      cardId: com-mayday-order
- id: com-oral-receive-an-alert
  title: A distress alert arrives
  figure: diagram:com-dsc-screen
  questionText: You are on watch and the VHF alarm sounds with this on the screen. What are your actions?
  referenceAnswer: I listen on channel sixteen, write down the details and call the Master. I plot her position and work out our ETA. I leave time for a coast station to acknowledge. If none does, I acknowledge by voice, not by DSC, and pass it to a rescue centre. We go to assist if we can, and I log everything.
  markingPoints:
    - id: listen
      text: Listens on channel 16
      citation: ITU-R M.541
      followUpText: Where will you learn more?
      cardId: com-alert-received
    - id: master
      text: Calls the Master
      citation: ITU-R M.541
      isCritical: true
      followUpText: Who else on board should know?
      cardId: com-alert-received
    - id: wait
      text: Leaves time for a coast station to acknowledge
      citation: ITU-R M.541
      followUpText: Do you answer straight away?
      cardId: com-alert-received
    - id: voice
      text: Acknowledges by voice if nobody else does
      citation: ITU-R M.541
      followUpText: Five minutes pass in silence. What now?
      cardId: com-no-dsc-acknowledgement
    - id: relay
      text: Makes sure that a rescue centre is told
      citation: Radio Regulations
      isCritical: true
      followUpText: You have spoken to her. Who else needs to hear?
      cardId: com-mayday-relay
  unsafeActions:
    - id: ignore-alert
      text: Silences the alarm and takes no further action
      consequence: You may be the only station in range, and her crew get no help.
      citation: SOLAS V/33
- id: com-oral-cancel-false-alert
  title: A false alert
  questionText: While testing the VHF, your deckhand sends a real distress alert by mistake. What do you do?
  referenceAnswer: I stop the alert repeating and use the cancel function if the set has one. On channel sixteen I call all stations, give our name, call sign and MMSI, and say cancel my distress alert, with its time. I make sure that the coastguard has heard, tell the Master and enter it in the radio log.
  isSittingOnly: true
  markingPoints:
    - id: stop
      text: Stops the alert from repeating
      citation: Radio Regulations
      followUpText: What will the set do if you leave it?
      cardId: com-false-alert
    - id: broadcast
      text: Cancels the alert by voice on channel 16
      citation: Radio Regulations
      isCritical: true
      followUpText: The coastguard already has the alert. What about that?
      cardId: com-false-alert
    - id: identity
      text: Gives the yacht's identity
      citation: Radio Regulations
      followUpText: What must that message contain?
      cardId: com-false-alert
    - id: time
      text: Gives the time of the false alert
      citation: Radio Regulations
      followUpText: How will they know which alert you mean?
      cardId: com-false-alert
    - id: record
      text: Logs the false alert
      citation: Radio Regulations
      followUpText: What would a surveyor expect to find later?
      cardId: com-false-alert
    - id: master
      text: Tells the Master
      citation: Radio Regulations
      followUpText: Is that the end of the matter on board?
      cardId: com-false-alert
  unsafeActions:
    - id: stay-silent
      text: Switches off and says nothing
      consequence: Rescue crews are launched for nothing and may be missing from a real emergency.
      citation: Radio Regulations
