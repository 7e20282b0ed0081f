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
  explanation: A closed loop is an order, a read-back and a confirmation. Only by repeating the name of the line does the deckhand show what was heard, so that you can correct a mistake in time. "Understood, letting go" sounds complete, but could be said while casting off the wrong line.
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
  explanation: The slope shows the difference in felt authority between senior and junior. At A it is so steep that juniors are afraid to speak, so nobody catches the senior's mistakes. Unclear leadership and long debate are the dangers of the opposite case, the flat gradient at C.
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
  explanation: When a challenge is ignored, you make the next one stronger. A question has already failed and only a minute remains, so state what will happen and what must be done. Asking again whether the Master is happy is polite, but it names no danger and is just as easy to ignore.
  cardId: brm-graded-challenge
  citation: Standard practice
- id: brm-explaining-away
  type: mcq
  stem: Sure that a light is the harbour entrance, an officer dismisses its wrong rhythm and an odd sounding as faults. What is this?
  options:
    - Confirmation bias
    - Overload from too many tasks
    - Over-reliance on electronics
    - Independent cross-checking
  answers:
    - Confirmation bias
  explanation: Confirmation bias is accepting the evidence that fits your belief and explaining away the rest. This officer has two separate warnings and has called both of them faults. Looking at the rhythm and the sounder is cross-checking only if you let a disagreement change your mind, then slow down and fix again.
  cardId: brm-confirmation-bias
  citation: Standard practice
- id: brm-overloaded-approach
  type: mcq
  stem: A ferry is closing on a steady bearing and you must give way. The marina is calling and a guest is asking questions. What comes first?
  options:
    - Altering for the ferry
    - Answering the marina
    - Calling the ferry on VHF
    - Plotting a fresh fix
  answers:
    - Altering for the ferry
  explanation: When overloaded, keep the yacht safe first, navigate second and talk third. The ferry is the only one of these that can hit you, and your action must be early. The marina's call feels urgent because someone is waiting for a reply, but nothing is lost by answering later.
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
  explanation: The OOW acts for the Master and keeps to the approved plan, so a charterer's request is passed on politely to the Master. A new route through a reef needs proper appraisal first. Slow speed and an extra look-out sound careful, but they do not make an unchecked route safe or authorised.
  cardId: brm-owner-pressure
  citation: SOLAS V/34-1
- id: brm-new-deckhand-says-yes
  type: mcq
  stem: A new deckhand with limited English nods through your mooring briefing. How do you best confirm understanding?
  options:
    - Have them explain their task back to you
    - Ask whether they have understood it all
    - Repeat the whole briefing more slowly
    - Have them sign the toolbox talk record
  answers:
    - Have them explain their task back to you
  explanation: A message has been passed only when you know that it arrived correctly. Hearing the task in the deckhand's own words shows what was understood and what was missed. Asking "Do you understand?" is not enough, because an embarrassed or polite person will say yes either way.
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
  explanation: How you answer one report decides whether you get the next. Thanking the look-out keeps reports coming, and explaining helps them to learn. Telling them to report only when sure seems efficient, but a real ship also begins as a faint, doubtful light, and you would hear of her late.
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
  explanation: When two sources disagree and you do not know why, you have lost awareness of where you are. Slowing buys time, the Master adds help, and a visual fix is independent evidence. Turning off the overlay only hides the warning, and it may be the ECDIS position that is wrong.
  cardId: brm-regain-awareness
  citation: Bridge Procedures Guide
- id: brm-one-link-enough
  type: tf
  stem: Correcting one small failure in an error chain can prevent the accident, even if the others remain.
  answers:
    - 'true'
  explanation: An accident is usually the last of several small failures, and it needs every link in that chain. Break any one and the sequence stops, so you do not have to cure them all at once. That is why a small thing, such as keeping the look-out on the bridge, is worth insisting on.
  cardId: brm-break-error-chain
  citation: Bridge Procedures Guide
- id: brm-brm-large-teams-only
  type: tf
  stem: Bridge resource management does not apply when the watch is just one officer and a look-out.
  answers:
    - 'false'
  explanation: Bridge resource management means using all the people, equipment and information available, whatever the size of the team. The look-out, the instruments, the plan and the sleeping Master are all resources. Two people have fewer chances to catch a mistake than a large team, so each check matters more.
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
  explanation: 'Noticing is only seeing the fact: a red light. Understanding gives it a meaning in the present: a vessel is crossing. Predicting carries that into the future: you will meet in ten minutes. Each level builds on the one before, and only prediction gives you time to act early.'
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
  explanation: Each step is stronger than the last. A probe asks a question, and an alert states a fact without proposing anything. A challenge names the danger and proposes an action, while the emergency step is a bare command. When time is short, go straight to the stronger steps.
  cardId: brm-graded-challenge
  citation: Standard practice
- id: brm-gradient-term
  type: blank
  stem: The difference in felt authority between a leader and the team is called the authority ____.
  answers:
    - gradient
  explanation: The authority gradient is pictured as a slope from the leader down to the team. If it is too steep, juniors are afraid to report danger. A flat one is no better, because everyone has an opinion and nobody decides. Aim for a clear leader who invites people to speak.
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
  explanation: 'People who do not know what should happen cannot tell when it is going wrong. A briefing gives them the route, hazards, limits and their own roles beforehand, so that each can spot a mistake and speak up. A debrief is different: it comes afterwards and draws the lessons.'
  cardId: brm-briefing-content
  citation: Bridge Procedures Guide
- id: brm-near-miss-worth-reporting
  type: tf
  stem: A close pass that caused no damage is still worth reporting through the safety management system.
  answers:
    - 'true'
  explanation: A near miss has the same causes as an accident, and often only luck separates the two. Reporting it lets those causes be found and removed before the next time. The lack of damage is no reason to stay quiet, because the same chain of errors is still in place.
  cardId: brm-break-error-chain
  citation: Bridge Procedures Guide
