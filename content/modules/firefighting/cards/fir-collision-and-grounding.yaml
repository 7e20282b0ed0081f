- id: fir-damage-first-actions
  front: What are the OOW's first actions after a collision or grounding?
  back: Stop, alarm, Master, watertight doors, muster, position
  citation: Bridge Procedures Guide
- id: fir-do-not-pull-clear
  front: Why not go astern straight after a collision or grounding?
  back: The other vessel or the ground may be plugging the hole
  detail: Assess the damage first. The Master decides.
  citation: Standard practice
- id: fir-internal-soundings
  front: How do you find out whether the hull is breached?
  back: Check all bilges and sound all tanks, then repeat
  detail: Rising levels mean flooding. Falling fuel means pollution.
  citation: Bridge Procedures Guide
- id: fir-external-soundings
  figure: diagram:fir-sounding-plan
  front: What do soundings like these tell you when aground?
  back: Where she is held and where the deep water lies
  detail: Also find the nature of the bottom, the tide and the forecast. High water at springs is the worst time to ground.
  citation: Bridge Procedures Guide
- id: fir-flooding-response
  front: What do you do about a flooding compartment?
  back: Stop or slow the leak, pump, and seal it if the pumps are losing
  detail: Beaching on sheltered sand or mud is the last resort.
  citation: Standard practice
- id: fir-collision-duties
  front: What does a Master owe the other vessel after a collision?
  back: Help, standing by, and the yacht's name and ports
  detail: The duty holds so far as it does not endanger your own vessel. Do not admit fault.
  citation: Merchant Shipping Act 1995
- id: fir-aground-signals
  figure: lights:aground-under-50m/starboard/night
  front: You have stranded at night. What does this display add to your anchor light?
  back: Two all-round reds, meaning aground
  detail: By day show three balls in a vertical line. Two balls mean not under command, and one means at anchor.
  citation: Rule 30(d)
- id: fir-blackout-actions
  front: What do you do on the bridge when all propulsion is lost?
  back: Steer clear, call, show not under command, plot the drift
  detail: Warn traffic, prepare the anchors and ask for a tow early.
  citation: Bridge Procedures Guide
- id: fir-mayday-or-pan-pan
  front: When is a damaged or disabled yacht's call a Mayday instead of a Pan-Pan?
  back: When she or a person is in grave and imminent danger
  citation: Radio Regulations
- id: fir-towage-or-salvage
  front: How does salvage differ from towage?
  back: Salvage is rewarded by the result; towage has an agreed price
  detail: Lloyd's Open Form works on no cure, no pay.
  citation: Salvage Convention
- id: fir-preserve-evidence
  front: What evidence do you preserve after an accident?
  back: Logs, ECDIS track, recordings and photographs
  detail: Never alter an earlier entry.
  citation: Standard practice
- id: fir-accident-reports
  front: Who is told about a UK yacht's collision or grounding?
  back: Coastal State, company, flag, class, insurers and the MAIB
  detail: The MAIB is told as soon as practicable.
  citation: Standard practice
