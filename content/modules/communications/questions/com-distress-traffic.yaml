- id: com-screen-first-action
  type: mcq
  figure: diagram:com-dsc-screen
  stem: Ten miles off the coast, your VHF sounds an alarm and shows this. What do you do?
  options:
    - Listen on channel 16 and call the Master
    - Send a DSC acknowledgement straight away
    - Relay the alert by DSC to all ships in range
    - Call the casualty by voice on channel 70
  answers:
    - Listen on channel 16 and call the Master
  explanation: The voice message and the coast station's reply will come on 16. A DSC acknowledgement would stop her alert, and an all-ships DSC relay only multiplies alarms.
  cardId: com-alert-received
  citation: ITU-R M.541
- id: com-priority-for-breakdown
  type: mcq
  stem: Both engines have failed in calm weather, 15 miles offshore, and you need a tow. Which call fits?
  options:
    - Pan-Pan
    - Mayday
    - Securite
    - Mayday Relay
  answers:
    - Pan-Pan
  explanation: The yacht's safety is concerned, but the danger is not grave and imminent. Drifting on to rocks would make it a Mayday.
  cardId: com-pan-pan-meaning
  citation: Radio Regulations
- id: com-priority-for-container
  type: mcq
  stem: You pass a half-sunken container in a shipping lane. Which signal begins your broadcast?
  options:
    - Securite
    - Pan-Pan
    - Mayday Relay
    - Seelonce
  answers:
    - Securite
  explanation: It is a navigational warning for others. Pan-Pan would mean that a particular vessel or person urgently needs help.
  cardId: com-securite-meaning
  citation: Radio Regulations
- id: com-after-identity
  type: mcq
  stem: You have said "Mayday" and identified your yacht in the distress message. What comes next?
  options:
    - Your position
    - The nature of the distress
    - The number on board
    - The help required
  answers:
    - Your position
  explanation: Position comes first, so that help can find you even if the rest is lost. Nature, assistance and numbers follow.
  cardId: com-mayday-order
  citation: Radio Regulations
- id: com-faint-mayday
  type: mcq
  stem: You hear a faint spoken Mayday twice, and no one answers. You acknowledge it. What next?
  options:
    - Pass it to the coastguard as a Mayday Relay
    - Send a DSC distress alert with your red button
    - Broadcast Seelonce Feenee to clear the channel
    - Wait for her to call again with a better signal
  answers:
    - Pass it to the coastguard as a Mayday Relay
  explanation: You may be the only station that heard her, so relay it. Your own red button would report your yacht as the casualty, at your position.
  cardId: com-mayday-relay
  citation: Radio Regulations
- id: com-accidental-alert
  type: mcq
  stem: A guest's child has sent a DSC distress alert from your bridge. What do you do?
  options:
    - Stop the repeats, then cancel by voice on 16
    - Switch the set off and leave it off for an hour
    - Send a second alert marked as undesignated
    - Log it and wait to see whether anyone calls
  answers:
    - Stop the repeats, then cancel by voice on 16
  explanation: The alert has already been received, so it must be cancelled to all stations. Silence after an alert looks like a sinking and starts a search.
  cardId: com-false-alert
  citation: Radio Regulations
- id: com-seelonce-heard
  type: mcq
  stem: You call a marina on 16 and a coast station replies "Seelonce Mayday". What must you do?
  options:
    - Stop transmitting and keep a listening watch
    - Repeat your call on low power instead
    - Acknowledge with your name and position
    - Carry on, as the distress has ended
  answers:
    - Stop transmitting and keep a listening watch
  explanation: You are interfering with distress traffic. Stay silent until you hear Seelonce Feenee, unless you can help.
  cardId: com-radio-silence
  citation: Radio Regulations
- id: com-voice-acknowledgement
  type: mcq
  stem: Which words acknowledge another vessel's distress message?
  options:
    - Received Mayday
    - Mayday Relay
    - Seelonce Mayday
    - Roger and out
  answers:
    - Received Mayday
  explanation: After Mayday and both vessels' names, say Received Mayday. Mayday Relay passes the message to others, and Seelonce Mayday imposes silence.
  cardId: com-no-dsc-acknowledgement
  citation: ITU-R M.541
- id: com-stable-patient
  type: mcq
  stem: A deckhand has worsening stomach pain but is alert and stable. You want a doctor's advice by VHF. How do you call?
  options:
    - Pan-Pan, to the coastguard
    - Mayday, to all stations
    - Securite, to the coastguard
    - A routine call to a marina
  answers:
    - Pan-Pan, to the coastguard
  explanation: Medical advice takes urgency priority, and the coastguard connects the doctor. Mayday is for a life in immediate danger.
  cardId: com-medical-call
  citation: Radio Regulations
- id: com-person-overboard-mayday
  type: tf
  stem: A Mayday may be sent for one person lost overboard, even though the yacht herself is safe.
  answers: ['true']
  explanation: Distress covers grave and imminent danger to a person as well as to a vessel.
  cardId: com-mayday-meaning
  citation: Radio Regulations
- id: com-alert-is-enough
  type: tf
  stem: Once the DSC distress alert has gone, there is no need for a spoken Mayday.
  answers: ['false']
  explanation: The alert gives little more than identity and position. The voice message adds what you need and how many you are, and reaches boats without DSC.
  cardId: com-alert-then-voice
  citation: ITU-R M.541
- id: com-match-priorities
  type: match
  stem: Match each situation to the call.
  pairs:
    - left: Your yacht is sinking
      right: Mayday
    - left: You sight a liferaft firing flares
      right: Mayday Relay
    - left: You have lost steering in open water
      right: Pan-Pan
    - left: A buoy is adrift
      right: Securite
  explanation: Your own grave danger is Mayday and someone else's is a relay. Urgent trouble short of that is Pan-Pan, and a hazard to others is Securite.
  cardId: com-mayday-meaning
  citation: Radio Regulations
- id: com-match-distress-words
  type: match
  stem: Match each phrase to its purpose.
  pairs:
    - left: Received Mayday
      right: Acknowledges
    - left: Seelonce Mayday
      right: Imposes silence
    - left: Seelonce Feenee
      right: Ends distress traffic
    - left: Cancel my distress alert
      right: Withdraws a false alarm
  explanation: Seelonce is the French for silence and Feenee for finished. Only the vessel that sent a false alert cancels it.
  cardId: com-radio-silence
  citation: Radio Regulations
- id: com-update-position
  type: blank
  stem: The GNSS feed to your DSC radio has failed. You must enter the position by hand at least every ____ hours.
  answers:
    - "4"
    - four
    - 4 hours
    - 4 h
    - 4h
  explanation: At 12 knots, even a four-hour-old position is 48 miles out, so update it more often if you can.
  cardId: com-manual-position
  citation: SOLAS IV/18
- id: com-screen-voice-channel
  type: blank
  figure: diagram:com-dsc-screen
  stem: After this alert on VHF, you expect the spoken message on channel ____.
  answers:
    - "16"
    - sixteen
    - ch 16
    - channel 16
    - ch16
  explanation: The alert came on channel 70, which carries no speech. Most sets change to 16 for you.
  cardId: com-alert-then-voice
  citation: ITU-R M.541
- id: com-mayday-repeats
  type: blank
  stem: The distress call opens with the word Mayday spoken ____ times.
  answers:
    - "3"
    - three
  explanation: It is said three times in the call, and once more to begin the message that follows.
  cardId: com-mayday-order
  citation: Radio Regulations
