- id: brm-brm-purpose
  front: What is bridge resource management for?
  back: Using all people, equipment and information to catch errors early
  citation: STCW A-VIII/2
- id: brm-awareness-levels
  front: What are the three levels of situational awareness?
  back: Notice, understand, predict
  citation: Standard practice
- id: brm-regain-awareness
  front: You no longer understand the situation around you. What do you do?
  back: Slow down, call for help and check independent sources
  citation: Bridge Procedures Guide
- id: brm-confirmation-bias
  front: What is confirmation bias?
  back: Noticing only the evidence that fits what you already believe
  citation: Standard practice
- id: brm-break-error-chain
  front: How many links of an error chain must be broken to prevent the accident?
  back: Any one
  detail: Name it aloud and fix it. Report near misses, which have the same causes.
  citation: Bridge Procedures Guide
- id: brm-closed-loop
  front: What are the three parts of closed-loop communication?
  back: Order, read-back, confirmation
  citation: Bridge Procedures Guide
- id: brm-check-understanding
  front: How do you check that a crew member with limited English has understood?
  back: Ask them to tell you what they will do
  detail: Use the working language and short standard phrases.
  citation: SOLAS V/14; Standard practice
- id: brm-graded-challenge
  front: What do you do when your challenge to a senior is ignored?
  back: 'Repeat it more strongly: probe, alert, challenge, emergency'
  detail: State facts and propose an action. When challenged yourself, answer, check and thank.
  citation: Standard practice
- id: brm-gradient-best
  figure: diagram:brm-authority-gradient
  front: Which of these authority gradients serves a bridge best, and why?
  back: 'B: a clear leader whom juniors can question'
  detail: Too steep and nobody speaks. Too flat and nobody decides.
  citation: Standard practice
- id: brm-briefing-content
  front: What does a bridge briefing give the team?
  back: The plan, hazards, limits, contingencies and each person's role
  detail: Finish by inviting challenges.
  citation: Bridge Procedures Guide
- id: brm-workload-priority
  front: In what order do you handle tasks when overloaded?
  back: Keep her safe, navigate, then communicate
  detail: Delegate, call an extra hand and remove distractions such as phones and visitors.
  citation: Standard practice
- id: brm-owner-pressure
  front: May an owner or charterer overrule the Master's decision on safety of life?
  back: No
  detail: The OOW keeps to the approved plan and passes requests to the Master.
  citation: SOLAS V/34-1
