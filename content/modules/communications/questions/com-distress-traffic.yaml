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
  explanation: The spoken Mayday and the coast station's reply will both come on 16, so listen, write it down and call the Master. This close inshore, the coast station should answer first. Pressing acknowledge feels helpful, but it stops her alert repeating, perhaps before anyone ashore has heard it.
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
  explanation: The call depends on how great and how near the danger is. Being disabled concerns the yacht's safety, which makes it urgent, so you use Pan-Pan. Mayday needs grave and imminent danger, and in calm weather 15 miles offshore there is none yet. Upgrade the call if you drift towards rocks.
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
  explanation: Securite introduces a navigational or weather warning, and this container is a hazard that others need to know about. Call on 16 and read the warning on a working channel. Pan-Pan may feel right for something so dangerous, but it is for a particular vessel or person whose safety is already in question.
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
  explanation: The message is ordered so that the most important part goes first, in case the radio fails. Rescuers can come without knowing what is wrong, but not without knowing where you are. It is natural to start with the problem, but that follows the position, and then come the help required and the numbers.
  cardId: com-mayday-order
  citation: Radio Regulations
- id: com-faint-mayday
  type: mcq
  stem: You hear a faint spoken Mayday twice, and no one answers. You acknowledge it. What next?
  options:
    - Pass it to the coastguard as a Mayday Relay
    - Send a DSC distress alert with your red button
    - Repeat her message to all stations as a Pan-Pan
    - Wait for her to call again with a better signal
  answers:
    - Pass it to the coastguard as a Mayday Relay
  explanation: Nobody else answered, so you may be the only station that heard her. A Mayday Relay passes her message to those who can organise help, and makes clear that you are not the casualty. Your red button would send your own identity and position, and bring rescuers to the wrong vessel.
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
  explanation: An alert is received within seconds and cannot be called back, so you must tell everyone that it was false. Stop it repeating, then cancel to all stations on 16 with your identity and the time. Switching off is the worst choice, because silence after an alert looks like a sinking.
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
  explanation: '"Seelonce Mayday" orders silence, because distress traffic is running and your call is interfering with it. Keep off the channel and listen, in case you can help. Even a low-power call or an acknowledgement could cover the casualty''s words. It is "Seelonce Feenee" that says the distress traffic has ended.'
  cardId: com-radio-silence
  citation: Radio Regulations
- id: com-voice-acknowledgement
  type: mcq
  stem: Which words acknowledge another vessel's distress message?
  options:
    - Received Mayday
    - Mayday Relay
    - Seelonce Mayday
    - Seelonce Feenee
  answers:
    - Received Mayday
  explanation: Distress traffic uses fixed words so that nobody can mistake them. You say "Mayday", her name and yours, and then "Received Mayday", which tells her that she has been heard. "Mayday Relay" is what you may need next, to pass her message to others, and "Seelonce Mayday" imposes silence.
  cardId: com-no-dsc-acknowledgement
  citation: ITU-R M.541
- id: com-stable-patient
  type: mcq
  stem: A deckhand has worsening stomach pain but is alert and stable. You want a doctor's advice by VHF. How do you call?
  options:
    - Pan-Pan, to the coastguard
    - Mayday, to all stations
    - Securite, to the coastguard
    - Routine, to the nearest port
  answers:
    - Pan-Pan, to the coastguard
  explanation: A request for medical advice concerns a person's safety, so it takes urgency priority. Call the coastguard with Pan-Pan, and it will move you to a working channel and connect a doctor. Mayday is for a life in immediate danger, which a stable patient's is not, and Securite is for warnings.
  cardId: com-medical-call
  citation: Radio Regulations
- id: com-person-overboard-mayday
  type: tf
  stem: A Mayday may be sent for one person lost overboard, even though the yacht herself is safe.
  answers: ['true']
  explanation: Distress means grave and imminent danger to a vessel or to a person. Someone lost in the water may drown within minutes and needs immediate help, so a Mayday is right even though the yacht is sound. Do not settle for Pan-Pan merely because only one life is at risk.
  cardId: com-mayday-meaning
  citation: Radio Regulations
- id: com-alert-is-enough
  type: tf
  stem: Once the DSC distress alert has gone, there is no need for a spoken Mayday.
  answers: ['false']
  explanation: The DSC alert rings alarms and gives your identity and position, but little more. The spoken Mayday on 16 adds what help you need and how many people are aboard. It also reaches nearby boats that have no DSC, so always follow the alert with your voice.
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
  explanation: Ask who is in danger, and how badly. Your own grave danger is Mayday, while someone else's, when they cannot call, is Mayday Relay. Lost steering in open water is urgent but not yet grave, so it is Pan-Pan. A drifting buoy is only a hazard to warn others about.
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
  explanation: Both "Seelonce" phrases come from the French for silence. With "Mayday" it starts the silence, and with "Feenee", meaning finished, it ends it. Ending real distress traffic differs from cancelling, which withdraws an alert that should never have been sent. "Received Mayday" tells a casualty that you have heard her.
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
  explanation: A distress alert sends whatever position the set last held, so without GNSS you must enter one at least every four hours. That is only the minimum. At 12 knots a position that old is 4 x 12 = 48 miles out, so update it more often if you can.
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
  explanation: DSC only rings the bell, and speech follows on the paired voice channel, which on VHF is 16. Listen there for the Mayday and the coast station's reply. The alert itself arrived on channel 70, but that channel carries digital calls only and is never used for voice.
  cardId: com-alert-then-voice
  citation: ITU-R M.541
- id: com-mayday-repeats
  type: blank
  stem: The distress call opens with the word Mayday spoken ____ times.
  answers:
    - "3"
    - three
  explanation: The call opens with "Mayday" three times, so that a listener who misses the first still recognises it and is ready to write. You then give your name three times. If you counted four, you included the single "Mayday" that begins the distress message after the call.
  cardId: com-mayday-order
  citation: Radio Regulations
