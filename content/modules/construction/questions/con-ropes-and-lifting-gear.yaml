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
  explanation: Each leg carries half the weight divided by the cosine of half the angle. Half the weight is 1.5 tonnes, half the angle is 60°, and 1.5 / 0.5 = 3 tonnes. The legs carry only 1.5 tonnes each when they hang vertically. Spread apart, they also pull against each other.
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
  explanation: The load in each leg depends on the angle between them. Longer legs raise the hook and narrow that angle, so more of their pull acts upwards and less is needed. Shorter legs look stronger, but widen the angle and increase the load. A larger shackle changes nothing in the legs.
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
  explanation: A snubber absorbs a shock by stretching, so you want the most elastic fibre, which is nylon. HMPE is tempting because it is much stronger, but it hardly stretches and would pass each snatch straight to the fittings. Keep clear of loaded nylon, as it recoils violently if it parts.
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
  explanation: A kink permanently shifts the strands so that they no longer share the load evenly, and hammering restores only the appearance. The wire must be renewed. Halving the load sounds cautious, but you cannot know how much strength is left, so there is no figure that you can call safe.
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
  explanation: A rig is only as strong as its weakest part, because the same load passes through each part in turn. Compare 2.5, 3 and 2 tonnes and take the lowest, which is the shackle. The crane's 2.5 tonnes applies only to the crane, and does not strengthen the gear below its hook.
  cardId: con-swl
  citation: COSWP
- id: con-q-sling-overdue
  type: mcq
  stem: A webbing sling looks perfect. Its last thorough examination was nine months ago. May you use it?
  options:
    - No, as accessories are examined every 6 months
    - Yes, as lifting gear is examined every 12 months
    - Yes, as long as you check it before the lift
    - Yes, if the load is under half its marked SWL
  answers:
    - No, as accessories are examined every 6 months
  explanation: Slings and shackles are lifting accessories, and need a thorough examination by a competent person every 6 months. At nine months this one is three months overdue, however good it looks. The 12-month interval is for equipment such as the crane, and your own check before use does not replace the examination.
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
  explanation: Add the friction to the load, then divide by the parts at the moving block. Each sheave adds a tenth of 200 kg, so four add 80 kg, making 280 kg. Then 280 / 4 = 70 kg. Ignoring friction gives 50 kg, and counting only one sheave gives 55 kg.
  cardId: con-purchase
  citation: Standard practice
- id: con-q-choose-stopper
  type: mcq
  stem: You must move a loaded polyester mooring line from the capstan to the bitts. What holds it meanwhile?
  options:
    - A synthetic rope stopper with two tails
    - A chain stopper with spaced half hitches
    - A natural fibre stopper with a clove hitch
    - A wire strop shackled tightly round the line
  answers:
    - A synthetic rope stopper with two tails
  explanation: Use like on like, so that the stopper grips without damaging the line. On polyester that means a synthetic West Country stopper, whose two tails cross over and under it. A chain stopper looks stronger, but it is meant for wire and would cut into the fibres.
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
  explanation: In double braid the core carries much of the load, and the cover hides it. A thin, hollow place means that the core has broken or stretched there, so the line could part without warning. A perfect cover does not show that the fault is harmless, which is why you feel along a line.
  cardId: con-rope-rejection
  citation: COSWP
- id: con-q-crane-reach
  type: tf
  stem: A crane that can lift 3 tonnes close in can always lift 3 tonnes at full reach.
  answers:
    - "false"
  explanation: The strain on a crane depends on the weight multiplied by its distance from the base. The same 3 tonnes at full reach has much more leverage, so the safe working load usually falls as the jib extends. Read the load chart for the greatest reach that the lift will need.
  cardId: con-swl
  citation: COSWP
- id: con-q-test-after-repair
  type: tf
  stem: A davit needs a new load test after a structural repair, even if its last test was only a year ago.
  answers:
    - "true"
  explanation: A load test proves the structure as it was on that day. A repair that affects strength changes the structure, so it must be proved again before use. The five-year interval is only the longest gap between routine tests, and does not cover welds or parts that were not there last time.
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
  explanation: 'Choose by the job. A bowline makes a fixed loop, and a bend joins two ropes. The two hitches both fasten to something, but differ in the direction of pull: a rolling hitch grips along a rope without sliding, while a round turn and two half hitches holds a direct pull on a ring.'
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
  explanation: 'First ask whether it floats. Nylon and polyester both sink, and stretch separates them: nylon is very elastic and polyester much less so. Polypropylene and HMPE both float, and strength separates them: polypropylene suits light rescue lines, while HMPE is strong enough for towing.'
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
  explanation: 'Safe working load is the breaking load divided by the factor of safety: 20 / 5 = 4 tonnes. It must always be the smaller figure, so multiplying cannot be right. The other 16 tonnes are a margin for wear and shock, and are never spare capacity for a heavier lift.'
  cardId: con-swl
  citation: COSWP
- id: con-q-person-lifting-interval
  type: blank
  stem: A crane that is used to lift people needs a thorough examination every ____ months.
  answers:
    - 6
    - six
    - 6 months
  explanation: A failure while lifting a person is likely to kill, so LOLER requires a thorough examination every 6 months, the same as for slings and shackles. Twelve months is the interval for a crane that lifts only loads. The crane must also be certified for lifting people.
  cardId: con-examination
  citation: MGN 332
- id: con-q-work-equipment-rules
  type: blank
  stem: The regulations that require all work equipment, even an angle grinder, to be suitable and maintained are known by the initials ____.
  answers:
    - PUWER
    - P.U.W.E.R.
  explanation: PUWER stands for the Provision and Use of Work Equipment Regulations. They require any work equipment to be suitable, maintained, guarded and used by trained people. LOLER is the tempting answer, but it adds rules only for lifting, so a crane comes under both and a grinder under PUWER.
  cardId: con-puwer
  citation: MGN 331
