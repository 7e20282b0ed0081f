- id: com-channel-uses
  front: What are VHF channels 16, 70, 13 and 6 for?
  back: Distress and calling; DSC; bridge to bridge; intership and on scene
  detail: Never use voice on 70. Channels 8, 72 and 77 are also intership, and 15 and 17 are for use on board.
  citation: Radio Regulations
- id: com-duplex-channel
  front: Why can two ships not talk to each other on a duplex channel?
  back: Both transmit on one frequency and listen on the other
  detail: "Use a simplex intership channel: 6, 8, 72 or 77."
  citation: Radio Regulations
- id: com-vhf-power
  front: What are the high and low power settings of a fixed VHF?
  back: 25 watts and 1 watt
  detail: Use low power for routine calls whenever it will reach.
  citation: Radio Regulations
- id: com-vhf-range
  figure: diagram:com-two-aerials
  front: How do you estimate the VHF range between these two yachts?
  back: Add 2.2 × the square root of each aerial height
  detail: Here 6.6 + 11 gives about 18 miles.
  citation: Standard theory
- id: com-squelch
  front: How do you set the squelch on a VHF?
  back: Just far enough to silence the hiss
  detail: Any further and you lose weak signals.
  citation: Standard practice
- id: com-over-and-out
  front: What is the difference between Over and Out?
  back: Over invites a reply. Out ends the exchange
  detail: They are never used together. Say again asks for a repeat.
  citation: Radio Regulations
- id: com-spoken-figures
  front: How are letters and numbers spoken by radio?
  back: In the phonetic alphabet, and digit by digit
  detail: Courses have three figures. A position by bearing is given from the mark.
  citation: SMCP
- id: com-message-markers
  front: Name the eight SMCP message markers.
  back: Instruction, Advice, Warning, Information, Question, Answer, Request, Intention
  detail: Each is spoken before the sentence that it marks.
  citation: SMCP
- id: com-advice-or-instruction
  front: How does Advice from a VTS differ from an Instruction?
  back: Advice is a recommendation. An instruction must be followed unless unsafe
  detail: If you cannot comply, tell the VTS at once.
  citation: SMCP
- id: com-vts-report
  front: What does a report to a VTS usually contain?
  back: Identity, position, course, speed, destination, draught, people and defects
  detail: The exact list and channel are in the List of Radio Signals, Volume 6.
  citation: Standard practice
- id: com-vhf-watch
  front: Which VHF watches do you keep at sea?
  back: DSC on 70, and a listening watch on 16
  detail: Add the VTS channel where there is one.
  citation: SOLAS IV/12; MGN 324
- id: com-vhf-collision-risk
  front: Why should you not arrange collision avoidance by VHF?
  back: Wrong ship, misunderstanding, lost time, and conflict with the Rules
  detail: Act under the COLREGs instead.
  citation: MGN 324
