- id: pol-which-may-discharge
  type: mcq
  figure: diagram:pol-four-positions
  stem: Each yacht has an approved comminuting and disinfecting system, and wants to empty the tank that it fills. Which may?
  options:
    - B and D
    - D only
    - B, C and D
    - A, B and D
  answers:
    - B and D
  explanation: Disinfected sewage needs more than 3 miles, which rules out A. Stored sewage also needs 4 knots or more, which rules out C.
  cardId: pol-disinfected-sewage
  citation: MARPOL Annex IV
- id: pol-which-yacht-certified
  type: mcq
  stem: Which yacht on international voyages needs a sewage certificate?
  options:
    - 280 GT, certified for 10 guests and 7 crew
    - 390 GT, certified for 8 guests and 7 crew
    - 350 GT, certified for 8 guests and 6 crew
    - 199 GT, certified for 10 guests and 4 crew
  answers:
    - 280 GT, certified for 10 guests and 7 crew
  explanation: Below 400 GT the test is more than 15 persons, counting crew. Seventeen passes it, and exactly fifteen does not.
  cardId: pol-sewage-application
  citation: MARPOL Annex IV
- id: pol-combined-tank
  type: mcq
  stem: Showers and toilets drain to one tank, which is nine-tenths shower water. How is it regulated?
  options:
    - All of it is treated as sewage
    - All of it is treated as grey water
    - As sewage only when over half full
    - As grey water once it has settled
  answers:
    - All of it is treated as sewage
  explanation: Any waste water mixed with sewage becomes sewage, whatever the proportions.
  cardId: pol-grey-water
  citation: MARPOL Annex IV
- id: pol-macerator-only
  type: mcq
  stem: Your holding tank empties through a macerator pump, with no disinfection. How far from land must you be?
  options:
    - More than 12 miles
    - More than 3 miles
    - More than 6 miles
    - More than 25 miles
  answers:
    - More than 12 miles
  explanation: The 3 mile limit needs an approved system that both comminutes and disinfects. Chopped sewage is still untreated.
  cardId: pol-disinfected-sewage
  citation: MARPOL Annex IV
- id: pol-brown-outflow
  type: mcq
  stem: At anchor, the treatment plant's outflow is staining the water brown. What should happen?
  options:
    - Stop the discharge and divert it to the holding tank
    - Carry on, as the plant has a type approval certificate
    - Carry on, but only after the guests stop swimming
    - Pour bleach down the toilets to disinfect the flow
  answers:
    - Stop the discharge and divert it to the holding tank
  explanation: Discolouration breaks the condition for treated effluent and shows that the plant is failing. Bleach would kill the bacteria that it depends on.
  cardId: pol-treated-effluent
  citation: MARPOL Annex IV
- id: pol-plant-in-no-discharge-zone
  type: mcq
  stem: You enter a no-discharge zone with an approved treatment plant running. What do you do?
  options:
    - Shut the overboard valve and hold everything
    - Keep discharging, as MARPOL overrides local law
    - Keep discharging, but at no less than 4 knots
    - Discharge only at night and on the ebb tide
  answers:
    - Shut the overboard valve and hold everything
  explanation: A coastal State may be stricter than MARPOL in its own waters, and a no-discharge zone includes treated sewage.
  cardId: pol-local-sewage-rules
  citation: Local law
- id: pol-rotten-egg-smell
  type: mcq
  stem: A strong smell of rotten eggs near the black water tank seems to fade after a minute. What do you conclude?
  options:
    - The gas may have deadened your sense of smell
    - The gas has dispersed and the space is now safe
    - The gas is methane, which is harmless to breathe
    - The tank vent has cleared itself and is working
  answers:
    - The gas may have deadened your sense of smell
  explanation: Hydrogen sulphide paralyses the sense of smell at dangerous levels. Leave, keep others out and have the atmosphere tested.
  cardId: pol-sewage-gas
  citation: COSWP
- id: pol-closing-the-coast
  type: mcq
  stem: You are discharging untreated sewage 15 miles from the baseline, heading straight in at 12 knots. When must the valve be shut?
  options:
    - Within 15 minutes
    - Within 36 minutes
    - Within 60 minutes
    - Within 75 minutes
  answers:
    - Within 15 minutes
  explanation: You have 3 miles to run to the 12 mile line, which takes 15 minutes at 12 knots. Sixty minutes would take you to the 3 mile line.
  cardId: pol-untreated-sewage
  citation: MARPOL Annex IV
- id: pol-counts-as-sewage
  type: mcq
  stem: Which drain carries sewage as MARPOL defines it?
  options:
    - The basin in the medical room
    - The shower in a guest cabin
    - The washing machine outlet
    - The sink in the crew pantry
  answers:
    - The basin in the medical room
  explanation: Drainage from medical spaces is sewage because it may carry infection. The others are grey water.
  cardId: pol-sewage-definition
  citation: MARPOL Annex IV
- id: pol-dump-tank-quickly
  type: tf
  stem: Beyond 12 miles, a holding tank should be emptied as fast as possible to shorten the discharge.
  answers: ['false']
  explanation: It must go at a moderate, approved rate while the yacht makes at least 4 knots, so that it is well diluted.
  cardId: pol-holding-tank-rate
  citation: MARPOL Annex IV
- id: pol-tank-alone-complies
  type: tf
  stem: A yacht can meet the MARPOL sewage equipment rule with a suitable holding tank and no treatment plant.
  answers: ['true']
  explanation: A holding tank is one of the three accepted systems. She must then pump ashore or go beyond 12 miles to empty it.
  cardId: pol-sewage-systems
  citation: MARPOL Annex IV
- id: pol-bridge-permission
  type: tf
  stem: The engineer should get the bridge's permission before opening the sewage overboard valve.
  answers: ['true']
  explanation: Only the bridge knows the distance from the baseline, the speed and what lies ahead. It also logs the start and finish.
  cardId: pol-sewage-log
  citation: Standard practice
- id: pol-match-sewage-limits
  type: match
  stem: Match each kind of waste water to its MARPOL limit.
  pairs:
    - left: Untreated sewage
      right: Beyond 12 miles
    - left: Comminuted and disinfected
      right: Beyond 3 miles
    - left: Approved plant effluent
      right: Anywhere, if it leaves no trace
    - left: Grey water alone
      right: Not regulated
  explanation: More treatment allows a discharge closer in. Local rules may still forbid any of the four.
  cardId: pol-treated-effluent
  citation: MARPOL Annex IV
- id: pol-match-sewage-parts
  type: match
  stem: Match each part of a sewage system to its job.
  pairs:
    - left: Air blower
      right: Keeps the bacteria alive
    - left: Ultraviolet lamp
      right: Disinfects the outflow
    - left: Holding tank
      right: Stores it near land
    - left: Standard flange
      right: Connects to the shore
  explanation: Bacteria digest the waste only while they have air, and the liquid is then disinfected. The tank and flange are for places where nothing may go overboard.
  cardId: pol-sewage-systems
  citation: MARPOL Annex IV
- id: pol-least-speed
  type: blank
  stem: To empty a sewage holding tank at sea you must be making at least ____ knots.
  answers:
    - "4"
    - four
    - 4 knots
    - 4 kn
    - 4 kts
  explanation: Speed mixes the discharge into the wake. Being far enough out is not sufficient if you are drifting.
  cardId: pol-holding-tank-rate
  citation: MARPOL Annex IV
- id: pol-days-of-capacity
  type: blank
  stem: A holding tank has 6,000 litres free. Sixteen people each produce 125 litres a day. It will be full in ____ days.
  answers:
    - "3"
    - three
    - 3 days
  explanation: Sixteen times 125 is 2,000 litres a day, and 6,000 ÷ 2,000 = 3. Plan the pump-out before then.
  cardId: pol-tank-endurance
  citation: Standard practice
