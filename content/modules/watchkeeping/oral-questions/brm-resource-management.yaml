- id: brm-oral-leading-the-team
  title: Leading a bridge team
  isSittingOnly: true
  questionText: You are to lead a night approach with a helmsman and a new look-out whose English is limited. How do you get the best out of that team?
  markingPoints:
    - id: brief
      text: Briefs the team on the plan
      citation: Bridge Procedures Guide
      followUpText: What happens before you reach the fairway?
      cardId: brm-briefing-content
    - id: roles
      text: Gives each person a clear role
      citation: Bridge Procedures Guide
      followUpText: How do you avoid two people watching the same thing?
      cardId: brm-briefing-content
    - id: loop
      text: Uses closed-loop orders
      citation: Bridge Procedures Guide
      followUpText: How do you know that an order was heard correctly?
      cardId: brm-closed-loop
    - id: language
      text: Checks understanding by having the task explained back
      citation: SOLAS V/14; Standard practice
      followUpText: The look-out says yes to everything. Is that enough?
      cardId: brm-check-understanding
    - id: invite
      text: Invites the team to speak up
      citation: Standard practice
      followUpText: The look-out thinks you have made a mistake. Would you hear about it?
      cardId: brm-gradient-best
    - id: workload
      text: Manages workload by removing distractions, slowing or calling help
      citation: Standard practice
      followUpText: It starts getting very busy. What then?
      cardId: brm-workload-priority
  referenceAnswer: I brief the route, hazards and contingencies and give each a role. I use the working language and short standard phrases, and have the look-out explain the task back. Every order is read back and confirmed. I ask them to report anything doubtful and thank them when they do. I keep phones and visitors off the bridge, and slow down or call help before we are overloaded.
- id: brm-oral-challenging-master
  title: Challenging the Master
  questionText: The Master has the con and is chatting to the owner, who wants to go closer to the beach. You can see that the yacht is heading for a shoal. What do you do?
  markingPoints:
    - id: speak
      text: Warns the Master of the shoal at once
      citation: Standard practice
      isCritical: true
      followUpText: Give me your exact words.
      cardId: brm-graded-challenge
    - id: escalate
      text: Makes the challenge stronger if ignored
      citation: Standard practice
      isCritical: true
      followUpText: The Master waves you away.
      cardId: brm-graded-challenge
    - id: verify
      text: Supports the warning with an independent check such as depth or radar
      citation: Bridge Procedures Guide
      followUpText: How can you be sure of what you are saying?
      cardId: brm-regain-awareness
    - id: owner
      text: Knows that the owner cannot overrule a safety decision
      citation: SOLAS V/34-1
      followUpText: The owner says that it is his yacht and his decision.
      cardId: brm-owner-pressure
  unsafeActions:
    - id: stays-silent
      text: Stays silent because the Master has the con
      consequence: An error that you had seen becomes a grounding.
      citation: STCW A-VIII/2
  referenceAnswer: I say at once, "Captain, shoal ahead, three cables, depth eight metres and falling," backing it with the sounder and radar. If I get no proper response I say, "We will ground on this heading. Stop or turn to port now," and keep on until there is action. The owner cannot overrule the Master on safety. Afterwards I would want a debrief and a near-miss report.
