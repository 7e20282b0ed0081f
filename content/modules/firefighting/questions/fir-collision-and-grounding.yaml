- id: fir-read-soundings
  type: mcq
  figure: diagram:fir-sounding-plan
  stem: From these soundings, where is the yacht held and where is the deep water?
  options:
    - Held forward, with deep water astern
    - Held aft, with deep water ahead
    - Held amidships, with deep water to port
    - Held all along, with deep water ahead
  answers:
    - Held forward, with deep water astern
  explanation: Only the depths near the bow are less than her 3.0 m draught. They increase steadily aft, so she would come off astern once the hull is known to be sound.
  cardId: fir-external-soundings
  citation: Bridge Procedures Guide
- id: fir-just-hit-rock
  type: mcq
  stem: The yacht strikes rock at 10 knots and stops. What do you do with the engines?
  options:
    - Stop them while damage is assessed
    - Go full astern before she settles
    - Go full ahead to drive her over it
    - Work them ahead and astern in turn
  answers:
    - Stop them while damage is assessed
  explanation: Coming off could tear the hull further and put a holed yacht in deep water. Find out what is damaged first.
  cardId: fir-do-not-pull-clear
  citation: Standard practice
- id: fir-bow-in-her-side
  type: mcq
  stem: Your bow is embedded in a fishing vessel's side. There is no fire. Why not back away at once?
  options:
    - She may flood and sink when the hole is opened
    - Moving away would be an admission of fault
    - The law forbids moving before a survey
    - Your insurer must first agree to the move
  answers:
    - She may flood and sink when the hole is opened
  explanation: Your bow is limiting the inflow, and her crew may need to cross to you. The reason is safety and has nothing to do with liability.
  cardId: fir-do-not-pull-clear
  citation: Standard practice
- id: fir-fuel-tank-rising
  type: mcq
  stem: After a grounding, the level in a half-full double-bottom fuel tank keeps rising. What does it suggest?
  options:
    - The tank is holed and the sea is entering
    - The tank is intact and safe to draw from
    - The fuel is expanding as the hull warms
    - The tank is intact but its vent is blocked
  answers:
    - The tank is holed and the sea is entering
  explanation: Sea pressure is greater than that of the fuel, so water pushes in beneath it. Stop using that tank and look for oil outside.
  cardId: fir-internal-soundings
  citation: Bridge Procedures Guide
- id: fir-time-to-lee-shore
  type: mcq
  stem: Disabled 2 miles from a lee shore, you drift 0.2 mile towards it in 6 minutes. How long is there, from the 2-mile position?
  options:
    - 1 hour
    - 2 hours
    - 30 minutes
    - 100 minutes
  answers:
    - 1 hour
  explanation: 0.2 mile in a tenth of an hour is 2 knots, so 2 miles takes an hour. Help that needs longer than that will be too late unless the anchors hold.
  cardId: fir-blackout-actions
  citation: Bridge Procedures Guide
- id: fir-disabled-no-danger
  type: mcq
  stem: Both engines have failed 20 miles offshore in fair weather. Nobody is hurt, but you need a tow. Which call fits?
  options:
    - Pan-Pan
    - Mayday
    - Mayday Relay
    - Seelonce Mayday
  answers:
    - Pan-Pan
  explanation: The safety of the yacht is in question, but there is no grave and imminent danger. It becomes a Mayday if she drifts close to rocks.
  cardId: fir-mayday-or-pan-pan
  citation: Radio Regulations
- id: fir-worst-time-to-ground
  type: mcq
  stem: At which state of the tide is a grounding hardest to float off from?
  options:
    - High water at springs
    - Low water at springs
    - Half flood at neaps
    - Low water at neaps
  answers:
    - High water at springs
  explanation: Later tides will be lower for days, so she may be stuck for a fortnight. At low water the flood soon lifts her.
  cardId: fir-external-soundings
  citation: Bridge Procedures Guide
- id: fir-other-skipper-angry
  type: mcq
  stem: After a collision, the other skipper demands that you agree on VHF that it was your fault. What do you say?
  options:
    - Give your name and ports and offer help
    - Apologise and accept your share of blame
    - Explain which Rules the other vessel broke
    - Refuse all contact until lawyers are present
  answers:
    - Give your name and ports and offer help
  explanation: You must help and identify yourself. Fault is settled later on the evidence, and silence would break your legal duty.
  cardId: fir-collision-duties
  citation: Merchant Shipping Act 1995
- id: fir-choose-a-beach
  type: mcq
  stem: The pumps are losing and the Master decides to beach the yacht. Which place is best?
  options:
    - A sheltered, gently sloping sandy bay
    - A steep shingle beach open to the swell
    - A flat rock ledge close to the harbour
    - A sand bar with surf breaking over it
  answers:
    - A sheltered, gently sloping sandy bay
  explanation: She needs even support and calm water, so that she does not break up or slide off. Surf will destroy her even on sand.
  cardId: fir-flooding-response
  citation: Standard practice
- id: fir-tidy-the-log
  type: tf
  stem: After a grounding, you should rewrite the log page neatly before investigators arrive.
  answers:
    - 'false'
  explanation: The original is the evidence. Add later facts as new, timed entries, and save the electronic track.
  cardId: fir-preserve-evidence
  citation: Standard practice
- id: fir-report-refloated
  type: tf
  stem: A grounding that damaged the hull must be reported even if the yacht refloats without help.
  answers:
    - 'true'
  explanation: The flag State and class need to know that she may be unseaworthy, and the MAIB must be told of the accident.
  cardId: fir-accident-reports
  citation: Standard practice
- id: fir-doors-before-survey
  type: tf
  stem: After a collision, watertight doors are left open until the damage has been located.
  answers:
    - 'false'
  explanation: Close them at once. Water can spread through an open door faster than a search can find it.
  cardId: fir-damage-first-actions
  citation: Bridge Procedures Guide
- id: fir-match-casualty-signals
  type: match
  stem: Match each state to its day signal.
  pairs:
    - left: Aground
      right: Three balls
    - left: Not under command
      right: Two balls
    - left: Anchored after a breakdown
      right: One ball
  explanation: The signal changes with your state. A disabled yacht that anchors is no longer under way, so she shows the anchor ball.
  cardId: fir-aground-signals
  citation: Rule 30(d); Rule 27(a); Rule 30(a)
- id: fir-match-assistance-terms
  type: match
  stem: Match each term for saving a damaged yacht to its meaning.
  pairs:
    - left: Towage
      right: Service at an agreed price
    - left: Salvage
      right: Reward for saving property
    - left: Lloyd's Open Form
      right: Standard salvage contract
    - left: Beaching
      right: Grounding on purpose
  explanation: Agree which kind of help you are taking before the line is passed, if there is time to do so safely.
  cardId: fir-towage-or-salvage
  citation: Salvage Convention
- id: fir-no-cure
  type: blank
  stem: Lloyd's Open Form works on the principle of no cure, no ____.
  answers:
    - pay
    - payment
  explanation: The salvor's reward depends on saving something, and is fixed afterwards.
  cardId: fir-towage-or-salvage
  citation: Salvage Convention
- id: fir-aground-red-lights
  type: blank
  stem: A yacht aground at night shows her anchor lights and two all-round ____ lights in a vertical line.
  answers:
    - red
  explanation: The reds alone would mean not under command. With anchor lights they mean aground.
  cardId: fir-aground-signals
  citation: Rule 30(d)
