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
  explanation: Each aerial's horizon in miles is about 2.2 times the square root of its height in metres, and the range is both horizons added. The square roots are 3 and 5, giving 6.6 + 11 = 17.6, or about 18 miles. Eleven miles counts only the taller aerial.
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
  explanation: Routine talk between vessels belongs on an intership channel, such as 72. Channel 13 is also ship to ship, but is kept for the safety of navigation. Channel 70 carries DSC only, and the marina channel, 80, is duplex, so two yachts cannot hear each other on it.
  cardId: com-channel-uses
  citation: Radio Regulations
- id: com-tender-out-of-range
  type: mcq
  stem: The tender's handheld is breaking up at 9 miles on full power. What is most likely to help?
  options:
    - Standing up to raise the radio higher
    - Turning the squelch further up
    - Changing to a duplex channel
    - Changing to channel 16, which carries further
  answers:
    - Standing up to raise the radio higher
  explanation: VHF travels almost in a straight line, so range depends mainly on aerial height. The tender is near the limit of her radio horizon, and raising the handheld extends it. Turning up the squelch may silence the crackle, but it does so by cutting out weak signals, including the one that you want.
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
  explanation: 'The marker tells you what kind of message follows. "Advice" is a recommendation: the VTS may know of traffic that you cannot see, so weigh it carefully, but the decision stays on board. An order would begin with "Instruction". Even then, the VTS does not take over your navigation.'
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
  explanation: Head-on, the Rules require both vessels to turn to starboard, and a radio agreement does not replace them. Decline, state your intention and act early. A matching AIS name seems reassuring, but it does not prove that she has understood you, and other vessels nearby will expect you to follow the Rules.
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
  explanation: 'A position by bearing is always given from the mark to the vessel, so reverse the bearing that you took: 270° - 180° = 090°. Speak it as three separate digits. Passing on 270° unchanged would put you 3 miles west of the lighthouse, 6 miles from where you really are.'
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
  explanation: A marker tells the listener what kind of sentence is coming. "Intention" announces something that you yourself are about to do, such as anchoring. "Request" sounds more polite, but it asks the other station to act. "Instruction" is an order from someone with authority, and "Warning" reports a danger.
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
  explanation: Use the least power that will reach, because a strong signal blots out other people's calls for miles around. One watt easily covers 200 m, and 25 watts would make it no clearer. Routine talk belongs on a working channel, which leaves 16 free. Channel 70 is never used for voice.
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
  explanation: The squelch silences every signal below a set strength, so if it is too high, distant calls vanish along with the hiss. Reset it to the point where the hiss just stops. The 1 watt setting is the tempting suspect, but it affects only what you transmit and not what you hear.
  cardId: com-squelch
  citation: Standard practice
- id: com-over-and-out-ends
  type: tf
  stem: "\"Over and out\" is the correct way to end an exchange."
  answers: ['false']
  explanation: The two words contradict each other. "Over" means that you have finished speaking and expect a reply, while "Out" means that the exchange has ended. Used together, they leave the other station unsure whether to answer. The phrase belongs in films, so end with "Out" alone.
  cardId: com-over-and-out
  citation: Radio Regulations
- id: com-sixteen-with-dsc
  type: tf
  stem: Although your set watches channel 70 automatically, you should still listen on channel 16 at sea.
  answers: ['true']
  explanation: The automatic watch on channel 70 hears only digital calls. A small craft or a handheld may call for help by voice alone, which sets off no alarm. All the distress traffic that follows an alert is also spoken on 16, so you need both watches.
  cardId: com-vhf-watch
  citation: SOLAS IV/12; MGN 324
- id: com-defects-to-vts
  type: tf
  stem: A steering defect is something to include in your report to a VTS.
  answers: ['true']
  explanation: 'A VTS organises traffic around what each vessel can do, so it needs to know of anything that limits your handling. It can then give you room and warn others. Do not leave a defect out because you are coping with it: the fault may get worse in the narrowest part of the channel.'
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
  explanation: Channels 70 and 16 work as a pair, one for the digital call and one for speech. Channels 13 and 6 are both used between vessels, but 13 is for the safety of navigation and 6 is also used on scene in a rescue. Channel 15 is for your own deck radios.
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
  explanation: Ask who is to act. An intention is what the speaker will do. A request and an instruction both want action from the listener, but a request asks and an instruction orders with authority. A question wants only an answer, and a warning names a danger without saying what to do about it.
  cardId: com-message-markers
  citation: SMCP
- id: com-phonetic-q
  type: blank
  stem: In the phonetic alphabet, the letter Q is spoken as ____.
  answers:
    - Quebec
    - Québec
  explanation: Q is "Quebec", pronounced keh-beck. Letters sound alike on a poor radio link, so each has one agreed word that is recognised in every language. A word of your own, such as "Queen", may mean nothing to a listener with little English, so use only the standard ones.
  cardId: com-spoken-figures
  citation: SMCP
- id: com-two-frequency-channel
  type: blank
  stem: A channel on which ships transmit on one frequency and the shore on another is called ____.
  answers:
    - duplex
    - semi-duplex
    - semi duplex
  explanation: A duplex channel has two frequencies, one for each direction. Every ship transmits on the first and listens on the second, so ships can hear the shore but not each other. A simplex channel has a single frequency on which stations take turns, which is why intership channels are simplex.
  cardId: com-duplex-channel
  citation: Radio Regulations
