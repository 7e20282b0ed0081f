- id: com-mayday-meaning
  front: When is Mayday used?
  back: When a vessel or person is in grave and imminent danger and needs immediate help
  detail: It is sent on the Master's authority.
  citation: Radio Regulations
- id: com-pan-pan-meaning
  front: When is Pan-Pan used?
  back: For a very urgent message about the safety of a vessel or person
  detail: It includes requests for medical advice.
  citation: Radio Regulations
- id: com-securite-meaning
  front: What does Securite introduce?
  back: A navigational or weather warning
  detail: Call on 16 and read the warning on a working channel.
  citation: Radio Regulations
- id: com-alert-then-voice
  front: In what order do you send a distress on VHF?
  back: DSC alert on 70, then Mayday by voice on 16
  detail: The alert carries your MMSI, position and time.
  citation: ITU-R M.541
- id: com-mayday-order
  front: What follows your identity in a distress message?
  back: Position, nature of distress, assistance required, other information
  detail: The call opens with Mayday three times and your identity. Include the number of people, and end with Over.
  citation: Radio Regulations
- id: com-manual-position
  front: With no position input, how often must you update the DSC set by hand?
  back: At least every four hours
  detail: Otherwise the alert sends rescuers to an old position.
  citation: SOLAS IV/18
- id: com-alert-received
  figure: diagram:com-dsc-screen
  front: Your VHF shows this. What do you do first?
  back: Listen on 16, write it down and call the Master
  detail: Leave time for a coast station to acknowledge. If none does, acknowledge by voice.
  citation: ITU-R M.541
- id: com-no-dsc-acknowledgement
  front: Why should a ship not acknowledge a distress alert by DSC?
  back: It stops the alert repeating
  detail: The shore may not yet have received it. Say Received Mayday by voice instead.
  citation: ITU-R M.541
- id: com-mayday-relay
  front: When do you send a Mayday Relay?
  back: When the casualty cannot call, or nobody has acknowledged her
  detail: Give your own identity, then her details.
  citation: Radio Regulations
- id: com-radio-silence
  front: Which words impose radio silence, and which end it?
  back: Seelonce Mayday and Seelonce Feenee
  citation: Radio Regulations
- id: com-false-alert
  front: How do you cancel a false VHF DSC distress alert?
  back: Stop it repeating, then cancel by voice to all stations on 16
  detail: Give your name, call sign, MMSI and the time of the alert. Tell the Master and log it.
  citation: Radio Regulations
- id: com-medical-call
  front: How do you get medical advice by radio?
  back: Call the coastguard with Pan-Pan
  detail: Have the patient's details and vital signs ready. Use Mayday if life is in immediate danger.
  citation: Radio Regulations
