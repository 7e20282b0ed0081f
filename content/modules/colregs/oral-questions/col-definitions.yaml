- id: col-oral-nuc-or-ram
  title: Not under command or restricted
  questionText: What is the difference between a vessel not under command and one restricted in her ability to manoeuvre? Give me examples of each.
  markingPoints:
    - id: exceptional
      text: Not under command arises from an exceptional circumstance
      citation: Rule 3(f)
      isCritical: true
      followUpText: Why can the first one not keep clear?
      cardId: col-def-nuc
    - id: failure
      text: Gives an example such as engine or steering failure
      citation: Rule 3(f)
      followUpText: What might have happened aboard her?
      cardId: col-def-nuc
    - id: work
      text: Restricted arises from the nature of her work
      citation: Rule 3(g)
      isCritical: true
      followUpText: And what is the reason for the second?
      cardId: col-def-ram
    - id: examples
      text: Gives at least three of the listed kinds of work
      citation: Rule 3(g)
      followUpText: Which vessels does the Rule list?
      cardId: col-ram-examples
  referenceAnswer: "Neither can manoeuvre as the Rules require, so neither can keep out of the way. For a vessel not under command the cause is an exceptional circumstance, such as engine or steering failure. For a restricted vessel it is the nature of her work: servicing marks, cables or pipelines; dredging, surveying or underwater work; transfers underway; launching or recovering aircraft; mine clearance; or a tow that severely restricts her."
- id: col-oral-drifting-overnight
  title: Drifting overnight
  questionText: It is too deep to anchor, so the yacht will drift tonight. A deckhand suggests switching on two red lights so that everyone keeps clear. What do you tell him, and what are your duties while you drift?
  markingPoints:
    - id: not-nuc
      text: Refuses, because drifting by choice is not an exceptional circumstance
      citation: Rule 3(f)
      isCritical: true
      followUpText: What would those lights be claiming?
      cardId: col-def-nuc
    - id: underway
      text: States that the yacht is a power-driven vessel underway
      citation: Rule 3(i)
      followUpText: So what is your status?
      cardId: col-def-underway
    - id: lights
      text: Shows masthead light or lights, sidelights and sternlight
      citation: Rule 23(a)
      followUpText: What will you show?
      cardId: col-def-underway
    - id: give-way
      text: Accepts that the yacht must still give way when the Rules require it
      citation: Rule 15
      isCritical: true
      followUpText: A ship closes from your starboard side at three in the morning. What then?
      cardId: col-crossing-who-gives-way
    - id: engines
      text: Keeps the engines available
      citation: Rule 2(a)
      followUpText: What do you agree with the engineer?
      cardId: col-def-underway
  unsafeActions:
    - id: false-status
      text: Shows not-under-command lights and leaves others to keep clear
      consequence: You claim a status you do not have and fail to give way when required.
      citation: Rule 3(f)
  referenceAnswer: No. Two reds mean not under command, which needs an exceptional circumstance. We are a power-driven vessel underway, making no way, so we show masthead lights, sidelights and sternlight. We keep a full watch with the engines available, because we must still give way when the Rules require it.
- id: col-oral-define-constrained
  title: Constrained by her draught
  questionText: Define a vessel constrained by her draught. Would a loaded supertanker in mid-Atlantic qualify?
  markingPoints:
    - id: power
      text: She is a power-driven vessel
      citation: Rule 3(h)
      followUpText: Can any kind of vessel claim it?
      cardId: col-def-cbd
    - id: water
      text: The cause is draught in relation to the available depth and width of water
      citation: Rule 3(h)
      followUpText: What is her draught compared with?
      cardId: col-def-cbd
    - id: deviate
      text: She is severely restricted in her ability to deviate from her course
      citation: Rule 3(h)
      followUpText: What is it that she cannot do?
      cardId: col-def-cbd
    - id: ocean
      text: Says that the tanker does not qualify in deep, open water
      citation: Rule 3(h)
      followUpText: And that tanker, a thousand miles from land?
      cardId: col-def-cbd
  referenceAnswer: She is a power-driven vessel that is severely restricted in her ability to deviate from her course because of her draught in relation to the available depth and width of navigable water. In mid-Atlantic the tanker has all the depth and width she needs, so she is an ordinary power-driven vessel.
  isSittingOnly: true
