- id: saf-when-to-leave
  type: mcq
  stem: The yacht is flooding slowly, upright and with power. Frightened guests want to get into the rafts. What do you do?
  options:
    - Keep them mustered and ready until the Master orders it
    - Put them in the rafts now and keep the painters made fast
    - Send them to wait in their cabins with lifejackets on
    - Launch one raft for them while the crew fight the flood
  answers:
    - Keep them mustered and ready until the Master orders it
  explanation: Only the Master orders abandonment, because a damaged yacht is still warmer, better supplied and easier to find than a raft. She is upright and has power, so keep the guests together, dressed and counted. Boarding early feels cautious, but it moves people into the more dangerous craft.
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
  explanation: The gasping is cold shock, and while it lasts you cannot control your breathing. Float on your back with your mouth clear until it eases, then make for the raft. Your arms will weaken later, but swimming hard now is how good swimmers breathe in water and drown.
  cardId: saf-cold-shock
  citation: IMO cold water guide
- id: saf-why-this-posture
  type: mcq
  figure: diagram:saf-water-postures
  stem: What is the main purpose of the posture on the left?
  options:
    - To slow the loss of body heat
    - To keep your face out of the spray
    - To ease cramp in the legs
    - To stop a lifejacket riding up
  answers:
    - To slow the loss of body heat
  explanation: This is HELP, the heat escape lessening posture. Drawing up the legs and holding the arms in covers the groin and the sides of the chest, and keeping still holds warmed water inside your clothes. That delays hypothermia. It is the crotch strap, not the posture, that stops a lifejacket riding up.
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
  explanation: Nobody knows that you are in distress, so your first need is to raise the alarm. The EPIRB does that by satellite, telling a rescue centre who and where you are. A SART, like a VHF or a rocket, only helps when a ship or aircraft is already close.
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
  explanation: Once an EPIRB is switched on, it stays on. You are drifting, so rescuers need fresh positions and a steady signal to home on, by night as well as by day. Running it in short bursts seems economical, but every silence interrupts the search and may suggest that you have sunk.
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
  explanation: The standard ration is half a litre per person per day. Eight people therefore use 8 x 0.5 = 4 litres a day, and 20 litres divided by 4 gives 5 days from the first issue. You get 2.5 days only by allowing a full litre each, which is double the ration.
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
  explanation: 'Rescuers start searching at the position that you gave, but a raft is light and blows quickly downwind. The sea anchor grips the water, slowing that drift and helping to prevent a capsize. Paddles are for getting clear of the yacht: nobody can paddle a raft against a strong wind for long.'
  cardId: saf-sea-anchor-purpose
  citation: Standard practice
- id: saf-ship-far-off
  type: mcq
  stem: It is night in the raft and nothing has been seen or heard. What do you do with the rockets?
  options:
    - Keep them until a vessel or aircraft might see one
    - Fire one every hour until they have all been used
    - Fire them all tonight, while darkness makes them visible
    - Keep them until a helicopter is hovering overhead
  answers:
    - Keep them until a vessel or aircraft might see one
  explanation: A rocket burns briefly and you have very few, so fire one only when there is someone who might see it. Firing every hour spends them on an empty sea and leaves none for the ship that finally comes. Never fire one near a helicopter, because it could hit the aircraft.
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
  explanation: Water presses on the legs and helps to keep a cold person's blood pressure up. Lifting them flat keeps blood reaching the heart and brain when that support is lost. One strop under the arms is quicker, but blood then drains into the legs and even a conscious survivor's heart may stop.
  cardId: saf-horizontal-lift
  citation: IMO cold water guide
- id: saf-dilute-sea-water
  type: tf
  stem: Mixing a little sea water with the fresh ration is a safe way to make it last.
  answers:
    - 'false'
  explanation: Never drink sea water, even mixed with fresh. The body has to use its own water to get rid of the salt, so the extra volume leaves you more dehydrated. Make the supply last by keeping to about half a litre each per day and by collecting rain.
  cardId: saf-water-ration
  citation: Standard practice
- id: saf-tablets-for-all
  type: tf
  stem: Even experienced crew should take a seasickness tablet before boarding a liferaft.
  answers:
    - 'true'
  explanation: A raft moves far more violently than a yacht, and almost everyone is sick in one, however experienced. Vomiting costs water, heat and the will to act. Take the tablet before you leave, because once sickness has begun it may not stay down long enough to work.
  cardId: saf-before-abandoning
  citation: Standard practice
- id: saf-jump-on-canopy
  type: tf
  stem: Jumping onto the canopy is the recommended way to board a raft without getting wet.
  answers:
    - 'false'
  explanation: Boarding dry is the right aim, because wet clothes take heat from you for hours. But you cannot see who is under the canopy, and landing on it may injure them or damage the raft. Climb down a ladder or step across from the swim platform instead.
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
  explanation: Each action deals with the next danger. Cutting the painter frees you from the sinking yacht, while streaming the sea anchor holds you near the distress position. Closing the entrances stops more wind and water getting in, whereas maintaining means bailing out what is already there and keeping the tubes firm.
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
  explanation: Tell them apart by what fails and when. Cold shock upsets the breathing at once. Swim failure follows as the arms cool, while the mind is still clear. Hypothermia chills the core and brain, usually after half an hour or more. Rescue collapse is the fall in blood pressure during an upright lift.
  cardId: saf-cold-shock
  citation: IMO cold water guide
- id: saf-first-survival-priority
  type: blank
  stem: The survival priorities, in order, are ____, location, water and food.
  answers:
    - protection
    - shelter
  explanation: 'The order follows what kills soonest: cold in hours, thirst in days and hunger in weeks. So protection comes first, which means closing the raft, getting dry and keeping warm. Being found may seem more urgent, but you have to stay alive until the rescuers arrive.'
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
  explanation: A fit adult enters the raft with a reserve of water in the body, and would only pass any extra as urine. Waiting 24 hours saves the supply until it does some good. The sick, the injured and children have less in reserve, so they may drink sooner.
  cardId: saf-water-ration
  citation: Standard practice
