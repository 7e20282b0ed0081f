- id: com-range-two-yachts
  type: mcq
  figure: diagram:com-two-aerials
  stem: About how far apart can these yachts expect to talk on VHF?
  options:
    - 18 miles
    - 11 miles
    - 7 miles
    - 34 miles
  answers:
    - 18 miles
  explanation: The square roots are 3 and 5, giving horizons of 6.6 and 11 miles. Their sum is 17.6. Eleven miles counts only the taller aerial.
  cardId: com-vhf-range
  citation: Standard theory
- id: com-channel-for-chat
  type: mcq
  stem: You raise another yacht on 16 to discuss tomorrow's anchorage. Which channel do you suggest?
  options:
    - "72"
    - "70"
    - "13"
    - "80"
  answers:
    - "72"
  explanation: Channel 72 is intership. Channel 70 carries DSC only, 13 is kept for navigation safety, and 80 is duplex, so ships cannot hear each other on it.
  cardId: com-channel-uses
  citation: Radio Regulations
- id: com-tender-out-of-range
  type: mcq
  stem: The tender's handheld is breaking up at 9 miles on full power. What is most likely to help?
  options:
    - Standing up to raise the radio higher
    - Turning the squelch further up
    - Changing to a duplex channel
    - Speaking louder and much closer
  answers:
    - Standing up to raise the radio higher
  explanation: VHF range depends on aerial height, so standing up extends the horizon. More squelch cuts out weak signals and makes things worse.
  cardId: com-vhf-range
  citation: Standard theory
- id: com-vts-advice
  type: mcq
  stem: A VTS says, "Advice. Reduce speed to eight knots." What does that mean for you?
  options:
    - You decide, after weighing it carefully
    - You must comply, as with any VTS message
    - The VTS has now taken over your navigation
    - It applies only if you have a pilot aboard
  answers:
    - You decide, after weighing it carefully
  explanation: Advice marks a recommendation, and the decision stays on board. An order would be marked Instruction. Neither relieves the Master of responsibility.
  cardId: com-advice-or-instruction
  citation: SMCP
- id: com-green-to-green
  type: mcq
  stem: Meeting you head-on in open water, a ship proposes by VHF to pass starboard to starboard. What is your best response?
  options:
    - Decline, say that you are turning to starboard, and do so
    - Agree, as long as her name matches the AIS target
    - Agree, and enter the time of the agreement in the deck log
    - Say nothing and hold your course until she has turned
  answers:
    - Decline, say that you are turning to starboard, and do so
  explanation: The Rules require both to turn to starboard. Knowing her name does not prevent misunderstanding, and a log entry does not make a departure from the Rules safe.
  cardId: com-vhf-collision-risk
  citation: MGN 324
- id: com-position-from-mark
  type: mcq
  stem: A lighthouse bears 270° from you at 3 miles. How do you give your position?
  options:
    - Zero nine zero degrees from the lighthouse, three miles
    - Two seven zero degrees from the lighthouse, three miles
    - Ninety degrees off the lighthouse, about three miles
    - Two hundred and seventy to the lighthouse, three miles
  answers:
    - Zero nine zero degrees from the lighthouse, three miles
  explanation: The bearing is given from the mark to the vessel. It lies west of you, so you are east of it, on 090°. Giving 270° would put you 6 miles from where you are.
  cardId: com-spoken-figures
  citation: SMCP
- id: com-marker-for-own-turn
  type: mcq
  stem: You are about to tell a VTS that you will anchor. Which marker opens the sentence?
  options:
    - Intention
    - Instruction
    - Request
    - Warning
  answers:
    - Intention
  explanation: Intention announces your own navigational action. Request asks someone else to act, and Instruction is an order given with authority.
  cardId: com-message-markers
  citation: SMCP
- id: com-power-for-nearby-tender
  type: mcq
  stem: You call your tender, 200 m away in a busy anchorage. Which setting is right?
  options:
    - 1 watt on a working channel
    - 25 watts on a working channel
    - 1 watt on channel 70
    - 25 watts on channel 16
  answers:
    - 1 watt on a working channel
  explanation: Low power easily covers the distance and leaves the channel usable for vessels further off. Channel 70 is never used for voice.
  cardId: com-vhf-power
  citation: Radio Regulations
- id: com-quiet-radio
  type: mcq
  stem: Your VHF has been oddly quiet, though the handheld beside it picks up distant calls. What do you check first?
  options:
    - That the squelch is not set too high
    - That the power is not set to 1 watt
    - That the MMSI is correctly entered
    - That the position input is connected
  answers:
    - That the squelch is not set too high
  explanation: Too much squelch mutes weak signals. The power setting affects only what you transmit, and the MMSI and position matter only for DSC.
  cardId: com-squelch
  citation: Standard practice
- id: com-over-and-out-ends
  type: tf
  stem: "\"Over and out\" is the correct way to end an exchange."
  answers: ['false']
  explanation: Over asks for a reply and Out says that none is expected. End with Out alone.
  cardId: com-over-and-out
  citation: Radio Regulations
- id: com-sixteen-with-dsc
  type: tf
  stem: Although your set watches channel 70 automatically, you should still listen on channel 16 at sea.
  answers: ['true']
  explanation: Many small craft call by voice only, and all distress traffic after an alert is spoken on 16.
  cardId: com-vhf-watch
  citation: SOLAS IV/12; MGN 324
- id: com-defects-to-vts
  type: tf
  stem: A steering defect is something to include in your report to a VTS.
  answers: ['true']
  explanation: The service plans traffic around what each vessel can do, so it needs to know of anything that limits your handling or navigation.
  cardId: com-vts-report
  citation: Standard practice
- id: com-match-channels
  type: match
  stem: Match each VHF channel to its use.
  pairs:
    - left: "13"
      right: Bridge-to-bridge safety
    - left: "70"
      right: Digital selective calling
    - left: "16"
      right: Distress by voice
    - left: "6"
      right: On scene with aircraft
    - left: "15"
      right: On board at low power
  explanation: Channels 70 and 16 work as a pair for alerts and speech. Channel 13 is for navigation safety, 6 for intership and rescue work, and 15 for deck radios.
  cardId: com-channel-uses
  citation: Radio Regulations
- id: com-match-markers
  type: match
  stem: Match each sentence to its message marker.
  pairs:
    - left: I will reduce speed
      right: Intention
    - left: Obstruction in the fairway
      right: Warning
    - left: Please send a tug
      right: Request
    - left: What is your draught?
      right: Question
    - left: Do not cross the fairway
      right: Instruction
  explanation: "The marker tells the listener what to do with the sentence before hearing it: note your plan, beware, act, answer or obey."
  cardId: com-message-markers
  citation: SMCP
- id: com-phonetic-q
  type: blank
  stem: In the phonetic alphabet, the letter Q is spoken as ____.
  answers:
    - Quebec
    - Québec
  explanation: It is pronounced keh-beck. Use only the standard words, since a listener with little English will know no others.
  cardId: com-spoken-figures
  citation: SMCP
- id: com-two-frequency-channel
  type: blank
  stem: A channel on which ships transmit on one frequency and the shore on another is called ____.
  answers:
    - duplex
    - semi-duplex
    - semi duplex
  explanation: Every ship listens to the shore's frequency, so ships cannot hear each other. Intership channels are simplex.
  cardId: com-duplex-channel
  citation: Radio Regulations
