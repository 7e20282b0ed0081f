- id: con-q-leg-load
  type: mcq
  figure: diagram:con-wide-sling
  stem: What is the least safe working load that each leg of this sling needs?
  options:
    - 3 tonnes
    - 1.5 tonnes
    - 2.1 tonnes
    - 6 tonnes
  answers:
    - 3 tonnes
  explanation: Each leg carries 1.5 ÷ cos 60° = 3 tonnes. The legs share the weight equally at 1.5 tonnes only when they hang vertically.
  cardId: con-sling-angle
  citation: COSWP
- id: con-q-reduce-leg-load
  type: mcq
  figure: diagram:con-wide-sling
  stem: How can you reduce the load in the legs of this sling?
  options:
    - Use longer legs
    - Use shorter legs
    - Use a larger shackle
    - Knot each leg near the hook
  answers:
    - Use longer legs
  explanation: Longer legs narrow the angle, so more of their pull acts upwards. Shortening them widens it and increases the load.
  cardId: con-sling-angle
  citation: COSWP
- id: con-q-choose-snubber
  type: mcq
  stem: You need a line to absorb the snatching of the anchor cable. Which fibre is best?
  options:
    - Nylon
    - HMPE
    - Polyester
    - Aramid
  answers:
    - Nylon
  explanation: A snubber works by stretching, and nylon stretches most. HMPE is stronger, but passes the shock straight to the fittings.
  cardId: con-nylon
  citation: COSWP
- id: con-q-kinked-wire
  type: mcq
  stem: The crane wire was kinked yesterday. A deckhand has hammered it straight and no wires are broken. What do you do?
  options:
    - Stop using the crane until it is renewed
    - Use it, at half the safe working load
    - Grease it well and inspect it after the lift
    - Use it until the next thorough examination
  answers:
    - Stop using the crane until it is renewed
  explanation: A kink permanently shifts the strands so that they no longer share the load. You cannot know what strength is left, so no reduced load is safe.
  cardId: con-wire-rejection
  citation: COSWP
- id: con-q-weakest-part
  type: mcq
  stem: At this reach a crane's SWL is 2.5 t. The sling set is rated 3 t as rigged and the single top shackle 2 t. What is the most that you may lift?
  options:
    - 2 t
    - 2.5 t
    - 3 t
    - 7.5 t
  answers:
    - 2 t
  explanation: The whole load passes through the shackle, so it sets the limit. The crane's rating does not strengthen the gear below the hook.
  cardId: con-swl
  citation: COSWP
- id: con-q-sling-overdue
  type: mcq
  stem: A webbing sling looks perfect. Its last thorough examination was nine months ago. May you use it?
  options:
    - No, as accessories are examined every 6 months
    - Yes, as lifting gear is examined every 12 months
    - Yes, as long as you check it before the lift
    - No, as slings must be load tested every month
  answers:
    - No, as accessories are examined every 6 months
  explanation: A sling is an accessory, so it is three months overdue. The 12-month interval is for the crane, and your own check does not replace the examination.
  cardId: con-examination
  citation: MGN 332
- id: con-q-tackle-effort
  type: mcq
  stem: A twofold purchase has four sheaves and four parts at the moving block. Allowing a tenth per sheave for friction, what pull lifts 200 kg?
  options:
    - 70 kg
    - 50 kg
    - 55 kg
    - 56 kg
  answers:
    - 70 kg
  explanation: Friction adds 4 × 20 = 80 kg, and 280 ÷ 4 = 70 kg. Ignoring friction gives 50 kg.
  cardId: con-purchase
  citation: Standard practice
- id: con-q-choose-stopper
  type: mcq
  stem: You must move a loaded polyester mooring line from the capstan to the bitts. What holds it meanwhile?
  options:
    - A synthetic rope stopper with two tails
    - A chain stopper with spaced half hitches
    - A natural fibre stopper with a clove hitch
    - A deckhand standing firmly on the line
  answers:
    - A synthetic rope stopper with two tails
  explanation: A West Country stopper of like material grips without damage. Chain is for wire, and would cut the fibres.
  cardId: con-stoppers
  citation: COSWP
- id: con-q-thin-braid
  type: mcq
  figure: diagram:con-rope-types
  stem: A mooring line of the middle type shown has a perfect cover, but one place feels thin and hollow. What has happened?
  options:
    - The core has failed, so the line must be rejected
    - Salt has dried in it, so it needs a good rinse
    - It has bedded in, and is now stronger there
    - The cover has slipped, which does no harm
  answers:
    - The core has failed, so the line must be rejected
  explanation: The core carries much of the load, and a thin place means that it has broken or stretched. A sound cover only hides the damage.
  cardId: con-rope-rejection
  citation: COSWP
- id: con-q-crane-reach
  type: tf
  stem: A crane that can lift 3 tonnes close in can always lift 3 tonnes at full reach.
  answers:
    - "false"
  explanation: The turning moment on the crane grows with the reach, so its safe load usually falls. Read the load chart.
  cardId: con-swl
  citation: COSWP
- id: con-q-test-after-repair
  type: tf
  stem: A davit needs a new load test after a structural repair, even if its last test was only a year ago.
  answers:
    - "true"
  explanation: The old test proved the old structure. Five years is the longest interval, not a guarantee that lasts through repairs.
  cardId: con-load-test
  citation: MGN 332
- id: con-q-knot-uses
  type: match
  stem: Match each knot to its use.
  pairs:
    - left: Bowline
      right: A loop that will not slip
    - left: Sheet bend
      right: Joining unequal ropes
    - left: Rolling hitch
      right: A lengthwise pull on a rope
    - left: Round turn and two half hitches
      right: Securing to a ring
  explanation: Choose by the job. Any of them weakens the rope far more than a splice does.
  cardId: con-knots
  citation: Standard practice
- id: con-q-fibre-properties
  type: match
  stem: Match each fibre to its description.
  pairs:
    - left: Nylon
      right: Sinks and stretches most
    - left: Polyester
      right: Sinks, with modest stretch
    - left: Polypropylene
      right: Floats and is the weakest
    - left: HMPE
      right: Floats and is the strongest
  explanation: "Ask two things of a rope: whether it floats, and how it behaves under load. Those decide where it can safely be used."
  cardId: con-floating-ropes
  citation: COSWP
- id: con-q-swl-sum
  type: blank
  stem: A wire has a breaking load of 20 tonnes and a factor of safety of 5. Its safe working load is ____ tonnes.
  answers:
    - 4
    - four
    - 4 t
    - 4.0
    - 4t
    - 4 tonnes
  explanation: "Divide the breaking load by the factor: 20 ÷ 5 = 4 tonnes. The margin covers wear and shock, and is not spare capacity."
  cardId: con-swl
  citation: COSWP
- id: con-q-person-lifting-interval
  type: blank
  stem: A crane that is used to lift people needs a thorough examination every ____ months.
  answers:
    - 6
    - six
    - 6 months
  explanation: Lifting people halves the usual 12-month interval. The crane must also be certified for that use.
  cardId: con-examination
  citation: MGN 332
- id: con-q-work-equipment-rules
  type: blank
  stem: The regulations that require all work equipment, even an angle grinder, to be suitable and maintained are known by the initials ____.
  answers:
    - PUWER
    - P.U.W.E.R.
  explanation: These are the Provision and Use of Work Equipment Regulations. LOLER applies in addition when the equipment lifts.
  cardId: con-puwer
  citation: MGN 331
