- id: saf-when-to-leave
  type: mcq
  stem: The yacht is flooding slowly, upright and with power. Frightened guests want to get into the rafts. What do you do?
  options:
    - Keep them mustered and ready until the Master orders it
    - Let them board now and tow the rafts astern of the yacht
    - Send them to their cabins to rest and pack their things
    - Let each guest decide whether to stay or to leave
  answers:
    - Keep them mustered and ready until the Master orders it
  explanation: Only the Master orders abandonment, and the yacht is the safer place for now. Sending people below would lose both the head count and time.
  cardId: saf-abandon-order
  citation: Standard practice
- id: saf-first-minute
  type: mcq
  stem: You fall into water at 9°C wearing a lifejacket and cannot stop gasping. The raft is 30 m away. What do you do first?
  options:
    - Float and let your breathing settle
    - Swim hard before your arms go numb
    - Pull off your boots and heavy clothes
    - Tread water quickly to make some heat
  answers:
    - Float and let your breathing settle
  explanation: Swimming during cold shock makes you inhale water. It eases in a minute or so, and you can then make for the raft.
  cardId: saf-cold-shock
  citation: IMO cold water guide
- id: saf-why-this-posture
  type: mcq
  figure: diagram:saf-water-postures
  stem: What is the main purpose of the posture on the left?
  options:
    - To slow the loss of body heat
    - To drift faster towards land
    - To ease cramp in the legs
    - To stop a lifejacket riding up
  answers:
    - To slow the loss of body heat
  explanation: HELP covers the groin and the sides of the chest and keeps you still. It delays hypothermia when there is no raft to reach.
  cardId: saf-help-and-huddle
  citation: IMO cold water guide
- id: saf-one-free-hand
  type: mcq
  stem: In mid-ocean no distress call got through, and you can carry one thing to the raft. Which do you take?
  options:
    - The EPIRB
    - The radar SART
    - A hand-held VHF
    - A box of rockets
  answers:
    - The EPIRB
  explanation: Only the EPIRB alerts a rescue centre from anywhere, by satellite. The others need a vessel or aircraft within a few miles.
  cardId: saf-what-to-take
  citation: Standard practice
- id: saf-save-the-battery
  type: mcq
  stem: After six hours in the raft, a survivor suggests switching the EPIRB off at night to save its battery. What do you do?
  options:
    - Leave it transmitting all the time
    - Run it for ten minutes in each hour
    - Switch it off until an aircraft is heard
    - Switch it off and use the SART instead
  answers:
    - Leave it transmitting all the time
  explanation: Rescuers need continuous updates and the homing signal. It is built to last at least 48 hours, and silence may suggest that you have sunk.
  cardId: saf-raft-location
  citation: IAMSAR Volume III
- id: saf-water-days-sum
  type: mcq
  stem: Eight fit survivors have 20 litres of water. At the standard ration, how many days does it last once issue begins?
  options:
    - 5 days
    - 2.5 days
    - 10 days
    - 20 days
  answers:
    - 5 days
  explanation: Half a litre each is 4 litres a day, and 20 ÷ 4 is 5. A full litre each would give 2.5 days.
  cardId: saf-water-ration
  citation: Standard practice
- id: saf-after-cutting-painter
  type: mcq
  stem: Everyone is aboard and the raft is clear of the yacht in a strong wind. What best keeps you near the distress position?
  options:
    - Streaming the sea anchor
    - Paddling steadily upwind
    - Deflating the canopy arch
    - Opening both entrances
  answers:
    - Streaming the sea anchor
  explanation: The sea anchor greatly reduces drift and steadies the raft. Nobody can paddle a raft to windward for long.
  cardId: saf-sea-anchor-purpose
  citation: Standard practice
- id: saf-ship-far-off
  type: mcq
  stem: It is night in the raft and nothing has been seen or heard. What do you do with the rockets?
  options:
    - Keep them until a vessel or aircraft might see one
    - Fire one every hour until they have all been used
    - Fire them all together to make the brightest signal
    - Keep them until a helicopter is hovering overhead
  answers:
    - Keep them until a vessel or aircraft might see one
  explanation: You have very few, so the look-out tells you when one is worth using. A rocket must never be fired close to a helicopter.
  cardId: saf-raft-location
  citation: IAMSAR Volume III
- id: saf-survivor-alongside
  type: mcq
  stem: A survivor has been in cold water for an hour and is conscious. How is it best to bring them aboard?
  options:
    - Lying flat in a cradle or two strops
    - Upright in one strop under the arms
    - By climbing a scramble net unaided
    - Hauled up by both wrists at the rail
  answers:
    - Lying flat in a cradle or two strops
  explanation: A horizontal lift keeps blood flowing to the heart and brain. An upright lift or the effort of climbing can cause collapse.
  cardId: saf-horizontal-lift
  citation: IMO cold water guide
- id: saf-dilute-sea-water
  type: tf
  stem: Mixing a little sea water with the fresh ration is a safe way to make it last.
  answers:
    - 'false'
  explanation: The body uses more water to get rid of the salt than it gains. Sea water speeds dehydration.
  cardId: saf-water-ration
  citation: Standard practice
- id: saf-tablets-for-all
  type: tf
  stem: Even experienced crew should take a seasickness tablet before boarding a liferaft.
  answers:
    - 'true'
  explanation: A raft's motion makes nearly everyone sick, which wastes water and heat. The tablet works only if it stays down.
  cardId: saf-before-abandoning
  citation: Standard practice
- id: saf-jump-on-canopy
  type: tf
  stem: Jumping onto the canopy is the recommended way to board a raft without getting wet.
  answers:
    - 'false'
  explanation: You may injure people inside or damage the raft. Use a ladder or a low deck.
  cardId: saf-board-dry
  citation: Standard practice
- id: saf-match-raft-actions
  type: match
  stem: Match each first action in the raft to its purpose.
  pairs:
    - left: Cut
      right: Get clear of the yacht
    - left: Stream
      right: Slow the drift
    - left: Close
      right: Keep out wind and sea
    - left: Maintain
      right: Stay dry and inflated
  explanation: 'The order follows the dangers: the sinking yacht, then capsize and drift, then cold, then leaks.'
  cardId: saf-raft-first-actions
  citation: Standard practice
- id: saf-match-cold-stages
  type: match
  stem: Match each danger of cold water to its sign.
  pairs:
    - left: Cold shock
      right: Uncontrolled gasping
    - left: Swim failure
      right: Useless hands and arms
    - left: Hypothermia
      right: Confusion and drowsiness
    - left: Rescue collapse
      right: Fainting when lifted upright
  explanation: They come in that order. Many people drown in the first two stages, long before their core has cooled.
  cardId: saf-cold-shock
  citation: IMO cold water guide
- id: saf-first-survival-priority
  type: blank
  stem: The survival priorities, in order, are ____, location, water and food.
  answers:
    - protection
    - shelter
  explanation: Exposure kills in hours, so protection comes before even being found.
  cardId: saf-survival-priorities
  citation: Standard practice
- id: saf-no-water-hours
  type: blank
  stem: Fit adults in a liferaft are normally given no water for the first ____ hours.
  answers:
    - "24"
    - twenty-four
    - twenty four
    - 24 hours
    - 24 h
  explanation: The body still holds a reserve and would waste the extra. The sick, the injured and children are exceptions.
  cardId: saf-water-ration
  citation: Standard practice
