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
  explanation: She is aground wherever the depth is less than her 3.0 m draught. That is true only near the bow, where you find 2.1, 2.4 and 2.9 m. Amidships the depths are over 3.0 m, so she is not held there, and they increase to 6.0 m astern, which is her way off.
  cardId: fir-external-soundings
  citation: Bridge Procedures Guide
- id: fir-just-hit-rock
  type: mcq
  stem: The yacht strikes rock at 10 knots and stops. What do you do with the engines?
  options:
    - Stop them while damage is assessed
    - Go full astern before she settles
    - Go slow astern to test how firmly she is held
    - Work them ahead and astern in turn
  answers:
    - Stop them while damage is assessed
  explanation: Stop, because the rock may be both supporting her and plugging the hole. Going full astern is the natural instinct, but it can tear the hull further and take a holed yacht into deep water. Check the bilges and sound the tanks first; the Master then decides whether to refloat.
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
  explanation: Your bow is plugging the hole that it made, so pulling out could sink her within minutes. Stay until both vessels have assessed their damage and her crew can cross if they need to. The reason is to save life; moving would not admit fault, which is decided later on the evidence.
  cardId: fir-do-not-pull-clear
  citation: Standard practice
- id: fir-fuel-tank-rising
  type: mcq
  stem: After a grounding, the level in a half-full double-bottom fuel tank keeps rising. What does it suggest?
  options:
    - The tank is holed and the sea is entering
    - The tank is intact, as a holed one would empty
    - The fuel is expanding as the hull warms
    - The tank is intact but its vent is blocked
  answers:
    - The tank is holed and the sea is entering
  explanation: A level that keeps rising with no transfer running means that something is entering the tank. The bottom is holed, and the sea is pushing in beneath the lighter fuel. Warming could only raise the level very slightly. Stop drawing from that tank, keep sounding it and look for oil outside.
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
  explanation: 'First find the rate of drift. Six minutes is a tenth of an hour, so 0.2 mile in that time is 2 knots. Then divide distance by speed: 2 miles at 2 knots takes 1 hour. Two hours would need a drift of only 1 knot. Ask for a tow now.'
  cardId: fir-blackout-actions
  citation: Bridge Procedures Guide
- id: fir-disabled-no-danger
  type: mcq
  stem: Both engines have failed 20 miles offshore in fair weather. Nobody is hurt, but you need a tow. Which call fits?
  options:
    - Pan-Pan
    - Mayday
    - Mayday Relay
    - Securite
  answers:
    - Pan-Pan
  explanation: Pan-Pan is for an urgent problem that is not yet grave and imminent danger. Without engines the yacht needs help, but she has sea room, fair weather and nobody hurt. Losing propulsion does not by itself make a Mayday; it would become one if she drifted close to rocks.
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
  explanation: To float off you need at least as much water as when you grounded. High water at springs is the highest tide, so the following ones are lower and she may be stuck for a fortnight. Low water at springs sounds worse, but from there the tide can only rise and lift her.
  cardId: fir-external-soundings
  citation: Bridge Procedures Guide
- id: fir-other-skipper-angry
  type: mcq
  stem: After a collision, the other skipper demands that you agree on VHF that it was your fault. What do you say?
  options:
    - Give your name and ports and offer help
    - Apologise and accept your share of blame
    - Explain which Rules the other vessel broke
    - Say nothing until the insurers have advised you
  answers:
    - Give your name and ports and offer help
  explanation: After a collision the law requires you to help the other vessel and to give your yacht's name and the ports that she is sailing from and to. Fault is decided later, on the evidence. Accepting a share of blame may feel polite, but you do not yet know the facts.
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
  explanation: A beached yacht needs soft, even support and calm water, so that she neither breaks up nor slides back. A sheltered, gently sloping sandy bay gives both. The sand bar is soft too, but surf would lift and pound her. Rock would open the hull further, however near the harbour it is.
  cardId: fir-flooding-response
  citation: Standard practice
- id: fir-tidy-the-log
  type: tf
  stem: After a grounding, you should rewrite the log page neatly before investigators arrive.
  answers:
    - 'false'
  explanation: The entries made at the time are the evidence, however untidy they are. A rewritten page looks like an attempt to hide something, even if every word is true. Leave the original alone, add later facts as new entries with their times, and save the ECDIS track.
  cardId: fir-preserve-evidence
  citation: Standard practice
- id: fir-report-refloated
  type: tf
  stem: A grounding that damaged the hull must be reported even if the yacht refloats without help.
  answers:
    - 'true'
  explanation: Floating off does not undo the accident, and a damaged hull may no longer be seaworthy. The flag State and classification society need to know so that she can be inspected, and a UK yacht tells the MAIB as soon as practicable. Whether she needed help makes no difference.
  cardId: fir-accident-reports
  citation: Standard practice
- id: fir-doors-before-survey
  type: tf
  stem: After a collision, watertight doors are left open until the damage has been located.
  answers:
    - 'false'
  explanation: Watertight bulkheads hold flooding in one compartment only when their doors are shut. Water can spread faster than a search can find it, so close the doors at once and look for damage afterwards. Leaving them open would make the search easier, but could lose the yacht.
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
  explanation: One ball means at anchor, two mean not under command and three mean aground. The signal follows your present state, not its cause. A broken-down yacht shows two balls while she drifts, but once her anchor holds she is no longer under way and shows only one.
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
  explanation: Towage and salvage may use the same rope, but they are paid differently. Towage has a price agreed beforehand, while salvage is help to a vessel in danger, rewarded afterwards according to what was saved. Lloyd's Open Form is the usual contract for it. Beaching is your own last resort against sinking.
  cardId: fir-towage-or-salvage
  citation: Salvage Convention
- id: fir-no-cure
  type: blank
  stem: Lloyd's Open Form works on the principle of no cure, no ____.
  answers:
    - pay
    - payment
  explanation: No cure, no pay means that the salvor earns a reward only by saving something. The amount is fixed afterwards from the value saved, the risk and the skill, so no time is lost bargaining in an emergency. Towage is different, because its price is agreed beforehand.
  cardId: fir-towage-or-salvage
  citation: Salvage Convention
- id: fir-aground-red-lights
  type: blank
  stem: A yacht aground at night shows her anchor lights and two all-round ____ lights in a vertical line.
  answers:
    - red
  explanation: The signal has two parts. Anchor lights say that she is fixed in one place, and two all-round red lights say that she cannot manoeuvre. Together they mean aground, and warn others of shallow water. The two reds without anchor lights would mean not under command.
  cardId: fir-aground-signals
  citation: Rule 30(d)
