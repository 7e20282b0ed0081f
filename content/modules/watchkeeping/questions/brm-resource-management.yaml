- id: brm-best-read-back
  type: mcq
  stem: You radio "Let go the forward spring." Which reply keeps the loop closed?
  options:
    - '"Let go the forward spring"'
    - '"Copy that, bridge, doing it now"'
    - '"Understood, letting go"'
    - '"Roger, all gone forward"'
  answers:
    - '"Let go the forward spring"'
  explanation: Only a read-back reveals which line the deckhand heard. "Letting go" sounds helpful, but could be said while casting off the wrong one.
  cardId: brm-closed-loop
  citation: Bridge Procedures Guide
- id: brm-steep-gradient-risk
  type: mcq
  figure: diagram:brm-authority-gradient
  stem: What is the main danger on a bridge like A?
  options:
    - Juniors see a danger and stay silent
    - Nobody knows who makes the decision
    - Orders are debated for too long
    - The senior delegates too much work
  answers:
    - Juniors see a danger and stay silent
  explanation: A steep gradient blocks information from travelling upwards. Unclear leadership and endless debate belong to the flat gradient, C.
  cardId: brm-gradient-best
  citation: Standard practice
- id: brm-challenge-ignored
  type: mcq
  stem: You have asked the Master about the heading and had no reply. The shoal is one minute ahead. What do you say?
  options:
    - '"We will ground on this heading. Turn to port now."'
    - '"Captain, are you still quite happy with this heading?"'
    - '"I am recording in the log that I have raised this."'
    - '"It does seem to be getting a little shallow here."'
  answers:
    - '"We will ground on this heading. Turn to port now."'
  explanation: A question has already failed and time is short. State the consequence and the action. Hints and log entries do not turn the yacht.
  cardId: brm-graded-challenge
  citation: Standard practice
- id: brm-explaining-away
  type: mcq
  stem: Sure that a light is the harbour entrance, an officer dismisses its wrong rhythm and an odd sounding as faults. What is this?
  options:
    - Confirmation bias
    - A flat authority gradient
    - Closed-loop communication
    - Independent cross-checking
  answers:
    - Confirmation bias
  explanation: The officer is bending the evidence to fit a belief. A real cross-check would treat two disagreements as a reason to stop and think again.
  cardId: brm-confirmation-bias
  citation: Standard practice
- id: brm-overloaded-approach
  type: mcq
  stem: A ferry is closing on a steady bearing and you must give way. The marina is calling and a guest is asking questions. What comes first?
  options:
    - Altering for the ferry
    - Answering the marina
    - Seeing the guest below
    - Plotting a fresh fix
  answers:
    - Altering for the ferry
  explanation: Immediate safety comes before navigation and talk. The radio feels urgent because it is noisy, but it can wait.
  cardId: brm-workload-priority
  citation: Standard practice
- id: brm-charterer-short-cut
  type: mcq
  stem: While the Master sleeps, the charterer tells you to take an unplanned short cut through a reef. What do you do?
  options:
    - Hold the planned track and call the Master
    - Take it at slow speed with an extra look-out
    - Take it once the charterer signs the log
    - Check the plotter and take it if it looks clear
  answers:
    - Hold the planned track and call the Master
  explanation: Only the Master can approve a new route, after proper appraisal. A signature moves no responsibility, and a glance at a plotter is not a plan.
  cardId: brm-owner-pressure
  citation: SOLAS V/34-1
- id: brm-new-deckhand-says-yes
  type: mcq
  stem: A new deckhand with limited English nods through your mooring briefing. How do you best confirm understanding?
  options:
    - Have them explain their task back to you
    - Ask whether they have understood it all
    - Repeat the briefing in a louder voice
    - Have them sign the toolbox talk record
  answers:
    - Have them explain their task back to you
  explanation: Explaining it back shows what was understood. A yes or a signature may only show politeness.
  cardId: brm-check-understanding
  citation: SOLAS V/14; Standard practice
- id: brm-false-report-response
  type: mcq
  stem: Your look-out reports a light that turns out to be a rising planet. What is the best response?
  options:
    - Thank them and explain what it is
    - Tell them to report only when sure
    - Say nothing, to avoid embarrassment
    - Tell them to check the AIS first
  answers:
    - Thank them and explain what it is
  explanation: You want the next doubtful light reported too. Asking for certainty delays reports, and silence leaves the look-out wondering whether you heard.
  cardId: brm-graded-challenge
  citation: Standard practice
- id: brm-radar-and-chart-disagree
  type: mcq
  stem: Near the coast, the radar picture does not match the ECDIS and you cannot see why. What do you do?
  options:
    - Slow down, call the Master and fix visually
    - Trust the ECDIS and turn off the overlay
    - Keep your speed while you search the menus
    - Steer midway between the two positions
  answers:
    - Slow down, call the Master and fix visually
  explanation: An unexplained disagreement means that you have lost awareness. Slowing buys time. Hiding the overlay only removes the warning.
  cardId: brm-regain-awareness
  citation: Bridge Procedures Guide
- id: brm-one-link-enough
  type: tf
  stem: Correcting one small failure in an error chain can prevent the accident, even if the others remain.
  answers:
    - 'true'
  explanation: The accident needs every link. That is why a small thing, such as keeping the look-out on the bridge, is worth insisting on.
  cardId: brm-break-error-chain
  citation: Bridge Procedures Guide
- id: brm-brm-large-teams-only
  type: tf
  stem: Bridge resource management does not apply when the watch is just one officer and a look-out.
  answers:
    - 'false'
  explanation: The look-out, the instruments, the plan and the sleeping Master are all resources. A small team has fewer chances to catch an error, so needs each one more.
  cardId: brm-brm-purpose
  citation: STCW A-VIII/2
- id: brm-match-awareness
  type: match
  stem: Match each thought to its level of awareness.
  pairs:
    - left: '"There is a red light"'
      right: Noticing
    - left: '"She is crossing from starboard"'
      right: Understanding
    - left: '"We will meet in ten minutes"'
      right: Predicting
  explanation: Each level builds on the last, and only prediction gives you time to act early.
  cardId: brm-awareness-levels
  citation: Standard practice
- id: brm-match-challenge-steps
  type: match
  stem: Match each step of a challenge to its words.
  pairs:
    - left: Probe
      right: '"Which side are we passing?"'
    - left: Alert
      right: '"We are 50 m off track"'
    - left: Challenge
      right: '"This is unsafe, come to port"'
    - left: Emergency
      right: '"Full astern!"'
  explanation: The steps move from a question to a fact, then to a proposal and finally to a demand. Skip steps when time is short.
  cardId: brm-graded-challenge
  citation: Standard practice
- id: brm-gradient-term
  type: blank
  stem: The difference in felt authority between a leader and the team is called the authority ____.
  answers:
    - gradient
  explanation: It should slope enough to show who decides, but not so much that juniors fear to speak.
  cardId: brm-gradient-best
  citation: Standard practice
- id: brm-shared-plan
  type: blank
  stem: A short team ____ before arrival gives everyone the plan, so that they can notice a departure from it.
  answers:
    - briefing
    - brief
    - toolbox talk
    - meeting
    - talk
  explanation: People who do not know what should happen cannot tell when it is going wrong.
  cardId: brm-briefing-content
  citation: Bridge Procedures Guide
- id: brm-near-miss-worth-reporting
  type: tf
  stem: A close pass that caused no damage is still worth reporting through the safety management system.
  answers:
    - 'true'
  explanation: The same links were present as in a collision, and only luck differed. A report lets them be removed before the next time.
  cardId: brm-break-error-chain
  citation: Bridge Procedures Guide
