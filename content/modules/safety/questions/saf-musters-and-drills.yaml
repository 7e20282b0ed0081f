- id: saf-hear-this-signal
  type: mcq
  figure: diagram:saf-alarm-signal
  stem: You are off watch and hear this on the whistle and bells. What do you do?
  options:
    - Dress warmly and go to your muster station
    - Launch the nearest liferaft and board it
    - Wait in your cabin for an announcement
    - Go to the bridge to ask what has happened
  answers:
    - Dress warmly and go to your muster station
  explanation: This is the general emergency alarm, which calls everyone to muster. Rafts are launched only on the Master's order.
  cardId: saf-general-alarm
  citation: LSA Code
- id: saf-chief-officer-injured
  type: mcq
  figure: diagram:saf-muster-list
  stem: The Chief Officer is hurt as a fire breaks out. Under this muster list, who leads at the scene?
  options:
    - The Bosun
    - The Master
    - The Engineer
    - The Chief Steward
  answers:
    - The Bosun
  explanation: The list names the Bosun as substitute. The Master stays in overall command instead of going to the fire.
  cardId: saf-muster-list-content
  citation: SOLAS III/37
- id: saf-crew-change-sum
  type: mcq
  stem: A yacht has 16 crew. What is the smallest number of new joiners that requires drills within 24 hours of sailing, if all the others drilled last month?
  options:
    - '5'
    - '4'
    - '8'
    - '1'
  answers:
    - '5'
  explanation: The trigger is more than 25%. Four of 16 is exactly 25%, so it takes five. Even one joiner needs familiarisation.
  cardId: saf-quarter-crew-rule
  citation: SOLAS III/19
- id: saf-temporary-chef
  type: mcq
  stem: A relief chef joins at noon for a three-day charter. When is safety familiarisation needed?
  options:
    - Before starting work
    - Within 24 hours of sailing
    - At the next monthly drill
    - Not for so short a stay
  answers:
    - Before starting work
  explanation: It comes before any duties, whatever the length of the job. The 24-hour figure belongs to drills after a large crew change.
  cardId: saf-familiarisation-when
  citation: STCW A-VI/1
- id: saf-guests-arrive-tired
  type: mcq
  stem: Guests join for a week and you sail at 1800. They ask to leave the safety muster until after breakfast. What is required?
  options:
    - Muster them before or immediately on sailing
    - Muster them at any time in the first 24 hours
    - Leave a briefing card in each cabin instead
    - Brief the principal guest, who tells the others
  answers:
    - Muster them before or immediately on sailing
  explanation: The first night is when they know the yacht least. The old allowance of 24 hours has gone, and a card supports the muster without replacing it.
  cardId: saf-guest-muster
  citation: SOLAS III/19
- id: saf-missed-drill
  type: mcq
  stem: Heavy weather prevents a drill on the day that it is due. What do you do?
  options:
    - Log the reason and hold it as soon as it is safe
    - Log it as held and talk it through in the mess
    - Make no entry and hold two in the next month
    - Hold it in full regardless of the risk on deck
  answers:
    - Log the reason and hold it as soon as it is safe
  explanation: The record must be true, and it must explain a missed drill. A false entry is an offence, and a drill should never injure people.
  cardId: saf-drill-conduct
  citation: SOLAS III/19; MGN 71
- id: saf-bosun-leaves
  type: mcq
  stem: The bosun leaves and a deckhand takes over those emergency duties. When must the muster list show it?
  options:
    - Before the yacht next sails
    - After the next monthly drill
    - Within two weeks of the change
    - At the next annual survey
  answers:
    - Before the yacht next sails
  explanation: The list must be right whenever the yacht goes to sea. Two weeks is the limit for appliance training.
  cardId: saf-muster-list-update
  citation: SOLAS III/37
- id: saf-learn-this-raft
  type: mcq
  stem: A new deckhand wants to read how to launch this yacht's rafts. Which document is written for that?
  options:
    - The training manual
    - The muster list
    - The LSA Code
    - The Official Log Book
  answers:
    - The training manual
  explanation: The manual describes the equipment actually carried. The muster list says who launches the raft, but not how.
  cardId: saf-training-manual
  citation: SOLAS III/35
- id: saf-weekly-or-monthly
  type: mcq
  stem: Which of these must be done every week?
  options:
    - Testing the general alarm
    - Launching the rescue boat
    - Inspecting every lifejacket
    - Holding an abandon ship drill
  answers:
    - Testing the general alarm
  explanation: The alarm test is weekly, with running the rescue boat's engine. Launching, the full inspection and the drill are monthly.
  cardId: saf-weekly-checks
  citation: SOLAS III/20
- id: saf-alarm-means-abandon
  type: tf
  stem: Seven short blasts and one long blast is the order to abandon ship.
  answers:
    - 'false'
  explanation: It only calls people to muster. The Master gives the order to abandon by word of mouth.
  cardId: saf-general-alarm
  citation: LSA Code
- id: saf-duty-crew-miss-drill
  type: tf
  stem: A steward who was on duty during this month's fire drill still needs to take part in one that month.
  answers:
    - 'true'
  explanation: The requirement applies to each crew member and not just to the yacht, so plan a second drill or rotate the duty.
  cardId: saf-drill-intervals
  citation: SOLAS III/19
- id: saf-drill-cylinders-later
  type: tf
  stem: Breathing apparatus used in a drill may be left part empty until the next monthly inspection.
  answers:
    - 'false'
  explanation: A real fire may come that night. Everything used is returned to full readiness straight after the drill.
  cardId: saf-drill-conduct
  citation: SOLAS III/19; MGN 71
- id: saf-match-drill-intervals
  type: match
  stem: Match each exercise to its longest interval.
  pairs:
    - left: Fire drill
      right: 1 month
    - left: Enclosed space drill
      right: 2 months
    - left: Emergency steering drill
      right: 3 months
    - left: Davit-launched raft training
      right: 4 months
  explanation: They run one, two, three, four. Abandon ship drills share the monthly interval with fire.
  cardId: saf-drill-intervals
  citation: SOLAS III/19
- id: saf-match-sign-colours
  type: match
  stem: Match each sign to its meaning.
  pairs:
    - left: Green rectangle
      right: Escape route
    - left: Blue circle
      right: You must do this
    - left: Yellow triangle
      right: Hazard
    - left: Red square
      right: Fire equipment
  explanation: Shape and colour carry the meaning, so the signs work for a crew of any language.
  cardId: saf-sign-colours
  citation: COSWP
- id: saf-short-blast-count
  type: blank
  stem: The general emergency alarm is ____ or more short blasts followed by one long blast.
  answers:
    - seven
    - '7'
  explanation: Seven or more cannot be mistaken for a manoeuvring signal, and the final long blast sets it apart from the signal of doubt.
  cardId: saf-general-alarm
  citation: LSA Code
- id: saf-training-weeks
  type: blank
  stem: New crew must be trained in the yacht's life-saving and fire appliances within ____ weeks.
  answers:
    - "2"
    - two
    - 2 weeks
  explanation: Basic familiarisation comes first, before any duties. The fuller training follows within two weeks.
  cardId: saf-appliance-training
  citation: SOLAS III/19
