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
  explanation: "Seven or more short blasts and one long blast make the general emergency alarm. It calls everyone to their muster station to be counted and given orders, and you dress warmly because you may not get back. It does not mean abandon ship: rafts are launched only on the Master's spoken order."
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
  explanation: A muster list names substitutes so that nobody has to decide in the middle of an emergency. This one shows the Bosun replacing the Chief Officer, so the Bosun leads at the scene. The Master is more senior, but must stay in overall command and cannot do that from beside the fire.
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
  explanation: Drills are due within 24 hours of sailing when more than 25% of the crew missed the previous month's drills on board. A quarter of 16 is 4. Four joiners make exactly 25%, which is not more than 25%, so the smallest number that triggers the rule is five.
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
  explanation: An emergency can come in the first hour, so everyone employed on board is familiarised before being given duties, however short the job. The chef must know the alarms, escape routes and muster station before cooking. The 24-hour limit is a different rule, for drills after a large crew change.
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
  explanation: Guests staying for more than 24 hours are mustered before or immediately on departure, because the first night is when they know the yacht least. That figure describes the length of their stay; it does not give you 24 hours to hold the muster. Cabin cards support the muster but cannot replace it.
  cardId: saf-guest-muster
  citation: SOLAS III/19
- id: saf-missed-drill
  type: mcq
  stem: Heavy weather prevents a drill on the day that it is due. What do you do?
  options:
    - Log the reason and hold it as soon as it is safe
    - Log it as held and talk it through in the mess
    - Make no entry and hold two in the next month
    - Count last month's drill for both months in the log
  answers:
    - Log the reason and hold it as soon as it is safe
  explanation: A drill should not put people in danger, and the Official Log Book must be true. So record that it was not held, give the reason, and hold it when the weather allows. Talking it through in the mess is useful, but logging that as a full drill would be a false entry.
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
  explanation: In an emergency people do what the muster list says, so it must be correct whenever the yacht goes to sea. Revise it before sailing, or the bosun's duties belong to someone who has left. Two weeks is the limit for training new crew in the appliances, not for updating the list.
  cardId: saf-muster-list-update
  citation: SOLAS III/37
- id: saf-learn-this-raft
  type: mcq
  stem: A new deckhand wants to read how to launch this yacht's rafts. Which document is written for that?
  options:
    - The training manual
    - The muster list
    - The LSA Code
    - The record of equipment
  answers:
    - The training manual
  explanation: The training manual explains the equipment actually carried on this yacht, in simple words and pictures, and is usually kept in the mess. The LSA Code sounds right, but it sets the standards that makers must meet. The muster list says who launches each raft without explaining how.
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
  explanation: "The weekly checks are the quick ones that prove things will work: test the general alarm, run the rescue boat's engine and look over the survival craft. Do not confuse running that engine with launching the boat, which is monthly, like the full inspection of appliances and the abandon ship drill."
  cardId: saf-weekly-checks
  citation: SOLAS III/20
- id: saf-alarm-means-abandon
  type: tf
  stem: Seven short blasts and one long blast is the order to abandon ship.
  answers:
    - 'false'
  explanation: This signal is the general emergency alarm, and it means go to your muster station. Most emergencies are dealt with on board, and leaving too early puts people in greater danger. The order to abandon ship is therefore separate, and comes from the Master by word of mouth.
  cardId: saf-general-alarm
  citation: LSA Code
- id: saf-duty-crew-miss-drill
  type: tf
  stem: A steward who was on duty during this month's fire drill still needs to take part in one that month.
  answers:
    - 'true'
  explanation: The monthly requirement applies to each crew member, because each has an emergency job to practise. It is not enough that the yacht held a drill. A steward who was looking after guests has missed that practice, so arrange a second drill for those who were on duty.
  cardId: saf-drill-intervals
  citation: SOLAS III/19
- id: saf-drill-cylinders-later
  type: tf
  stem: Breathing apparatus used in a drill may be left part empty until the next monthly inspection.
  answers:
    - 'false'
  explanation: The sets used in a drill are the same ones that you need for a real fire, which could start that night. A part-empty cylinder would cut the wearer's time in smoke. Recharge the cylinders and restow everything straight after the drill; the monthly inspection only confirms that they are ready.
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
  explanation: Learn them as one, two, three, four. Fire drills involve everyone and are monthly, like abandon ship drills. Enclosed space rescue comes every two months and emergency steering every three; these are the pair most often swapped. Davit-launched raft training, needed only where such rafts are fitted, comes every four.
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
  explanation: 'Green leads you to safety, so it marks escape routes, while a red square marks equipment for fighting a fire. Blue and yellow are easily confused: a blue circle gives an order, such as wearing ear defenders, whereas a yellow triangle only warns that a hazard is there.'
  cardId: saf-sign-colours
  citation: COSWP
- id: saf-short-blast-count
  type: blank
  stem: The general emergency alarm is ____ or more short blasts followed by one long blast.
  answers:
    - seven
    - '7'
  explanation: The general emergency alarm is seven or more short blasts and then one long blast, on the whistle and internal alarms. The long pattern keeps it distinct from the manoeuvring signals and the signal of doubt, which have no long blast at the end. It sends everyone to their muster station.
  cardId: saf-general-alarm
  citation: LSA Code
- id: saf-training-weeks
  type: blank
  stem: New crew must be trained in the yacht's life-saving and fire appliances within ____ weeks.
  answers:
    - "2"
    - two
    - 2 weeks
  explanation: There are two stages for a new crew member. Basic familiarisation, covering alarms, escape routes and lifejackets, comes before any duties. Fuller training in this yacht's own appliances takes longer, so it follows as soon as possible and within two weeks. Waiting for the next monthly drill may be too late.
  cardId: saf-appliance-training
  citation: SOLAS III/19
