- id: col-oral-channel-overtake
  title: Overtaking in a channel
  questionText: You are in a narrow channel behind a slow coaster. You can pass up her port side only if she moves over. Take me through it.
  markingPoints:
    - id: signal
      text: Sounds two prolonged and two short blasts
      citation: Rule 34(c)(i)
      followUpText: How do you tell her what you want?
      cardId: col-overtake-port-signal
    - id: agreement
      text: Waits for prolonged, short, prolonged, short before passing
      citation: Rule 34(c)(ii)
      isCritical: true
      followUpText: What do you need to hear?
      cardId: col-overtake-agree
    - id: doubt
      text: Stays astern on five short blasts or no reply
      citation: Rule 9(e)(i)
      followUpText: And if you hear something else, or nothing?
      cardId: col-overtake-agree
    - id: keep-clear
      text: Keeps clear until finally past and clear
      citation: Rule 9(e)(ii)
      isCritical: true
      followUpText: Who is responsible once she has moved over?
      cardId: col-channel-overtaker-duty
  unsafeActions:
    - id: force-past
      text: Starts to pass without her agreement
      consequence: There is no room, and interaction draws the two hulls together.
      citation: Rule 9(e)(i)
  referenceAnswer: I choose a straight stretch with nothing coming and sound two prolonged and two short blasts. If she agrees she sounds prolonged, short, prolonged, short and makes room. If she sounds five short blasts or does not answer, I stay astern. While passing I allow for interaction, and I remain the give-way vessel until finally past and clear.
- id: col-oral-blind-bend
  title: A blind bend
  questionText: You are heading up a narrow river in clear weather. Ahead, it bends to port behind a high cliff. What do you do?
  markingPoints:
    - id: side
      text: Keeps to the starboard side without cutting the corner
      citation: Rule 9(a)
      isCritical: true
      followUpText: Where do you put the yacht?
      cardId: col-channel-side
    - id: caution
      text: Navigates with particular caution, at reduced speed
      citation: Rule 9(f)
      followUpText: How do you approach it?
      cardId: col-bend-caution
    - id: signal
      text: Sounds one prolonged blast
      citation: Rule 34(e)
      followUpText: How would anyone know you are coming?
      cardId: col-bend-signal
    - id: answer
      text: Expects, or gives, one prolonged blast in answer
      citation: Rule 34(e)
      followUpText: What if there is a ship on the other side?
      cardId: col-bend-signal
  unsafeActions:
    - id: cut-corner
      text: Cuts across to the inside of the bend
      consequence: You meet outbound traffic bow to bow with no room to turn.
      citation: Rule 9(a)
  referenceAnswer: I stay as near the starboard limit as is safe and practicable, slow down, and navigate with particular alertness and caution, in hand steering with a good look-out. I sound one prolonged blast and listen. Any vessel approaching beyond the bend should answer with one prolonged blast, and I answer hers in the same way.
  isSittingOnly: true
- id: col-oral-channel-impede
  title: Leaving room in a channel
  questionText: A deep-draught ship is coming up a narrow channel. Under Rule 9, which vessels must not impede her?
  markingPoints:
    - id: small
      text: Vessels of less than 20 metres
      citation: Rule 9(b)
      followUpText: Does size come into it?
      cardId: col-channel-small-sail
    - id: sail
      text: Sailing vessels of any length
      citation: Rule 9(b)
      followUpText: What about a sixty metre ketch?
      cardId: col-channel-small-sail
    - id: fishing
      text: Vessels engaged in fishing
      citation: Rule 9(c)
      followUpText: Anyone who might be working there?
      cardId: col-channel-fishing
    - id: crossing
      text: Any vessel that wants to cross the channel
      citation: Rule 9(d)
      isCritical: true
      followUpText: Your motor yacht's berth is on the far side. Does that affect you?
      cardId: col-channel-crossing
  unsafeActions:
    - id: claim-stand-on
      text: Would cross ahead of her as the stand-on vessel
      consequence: She cannot turn or stop within the channel, and runs you down or grounds.
      citation: Rule 9(d)
  referenceAnswer: As she can safely navigate only within the channel, vessels under 20 metres and all sailing vessels must not impede her. A vessel engaged in fishing must not impede her or any other vessel in the channel. No vessel of any size may cross if that would impede her, so I would wait and cross astern.
