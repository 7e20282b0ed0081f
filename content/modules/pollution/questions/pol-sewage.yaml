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
  explanation: Comminuted and disinfected sewage may go beyond 3 miles, and because it has been stored the yacht must also be making at least 4 knots. A is too close at 2 miles, and C too slow at 2 knots. B and D meet both conditions. D alone would be right only for untreated sewage.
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
  explanation: All four are under 400 GT, so the test is whether the yacht is certified for more than 15 persons, counting guests and crew together. The 280 GT yacht has 10 + 7 = 17. The 390 GT yacht is larger, but 8 + 7 is exactly 15, which is not more than 15.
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
  explanation: Shower water alone is grey water, which MARPOL does not regulate. But any waste water mixed with toilet drainage becomes sewage, because the bacteria spread through all of it. The proportions make no difference, so a tank that is nine-tenths shower water must still follow the sewage rules.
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
  explanation: A macerator chops sewage but kills nothing, so the tank's contents still count as untreated. They may go only beyond 12 miles, at a moderate rate while you make at least 4 knots. The 3 mile limit is for an approved system that both comminutes and disinfects.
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
  explanation: An approved plant may discharge close to land only if its outflow leaves no visible solids or discolouration. A brown stain shows that it is failing, so hold the contents as untreated sewage. The certificate approves the design, not today's performance, and bleach would kill the bacteria that do the treatment.
  cardId: pol-treated-effluent
  citation: MARPOL Annex IV
- id: pol-plant-in-no-discharge-zone
  type: mcq
  stem: You enter a no-discharge zone with an approved treatment plant running. What do you do?
  options:
    - Shut the overboard valve and hold everything
    - Keep discharging, as MARPOL overrides local law
    - Keep discharging, but at no less than 4 knots
    - Keep discharging if the outflow is clear
  answers:
    - Shut the overboard valve and hold everything
  explanation: MARPOL is only the minimum, and a coastal State may be stricter in its own waters. A no-discharge zone forbids treated sewage as well as raw, so shut the overboard valve and use the holding tank. Your plant's approval satisfies MARPOL, but it does not override local law.
  cardId: pol-local-sewage-rules
  citation: Local law
- id: pol-rotten-egg-smell
  type: mcq
  stem: A strong smell of rotten eggs near the black water tank seems to fade after a minute. What do you conclude?
  options:
    - The gas may have deadened your sense of smell
    - The gas has dispersed and the space is now safe
    - The gas is now too weak to do you any harm
    - The tank vent has cleared itself and is working
  answers:
    - The gas may have deadened your sense of smell
  explanation: Rotten eggs means hydrogen sulphide, which at higher concentrations deadens your sense of smell and can kill in a few breaths. A fading smell may therefore mean more gas, not that it has dispersed. Leave, keep others away, report it and ventilate; only a meter can show that the space is safe.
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
  explanation: Untreated sewage may be discharged only beyond 12 miles. You have 15 - 12 = 3 miles to run, and at 12 knots each mile takes 5 minutes, so you have 15 minutes. Sixty minutes would bring you to the 3 mile line, which applies only to comminuted and disinfected sewage.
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
  explanation: MARPOL defines sewage as drainage from toilets, medical rooms and spaces holding live animals, and anything mixed with it. A medical room basin counts because its water may carry infection. A shower, washing machine or pantry sink gives grey water, however dirty it looks, unless it drains into the same tank.
  cardId: pol-sewage-definition
  citation: MARPOL Annex IV
- id: pol-dump-tank-quickly
  type: tf
  stem: Beyond 12 miles, a holding tank should be emptied as fast as possible to shorten the discharge.
  answers: [ 'false' ]
  explanation: Distance is only one of the conditions. A holding tank must be emptied at a moderate, approved rate while the yacht is en route at 4 knots or more, so that her wake mixes the sewage into a large volume of sea. Dumping it quickly would leave it concentrated in one place.
  cardId: pol-holding-tank-rate
  citation: MARPOL Annex IV
- id: pol-tank-alone-complies
  type: tf
  stem: A yacht can meet the MARPOL sewage equipment rule with a suitable holding tank and no treatment plant.
  answers: [ 'true' ]
  explanation: 'MARPOL accepts any one of three systems: a treatment plant, a comminuting and disinfecting system, or a holding tank of adequate size with a means of showing its level. A plant is convenient but not compulsory. With only a tank, she must pump ashore or go beyond 12 miles to empty it.'
  cardId: pol-sewage-systems
  citation: MARPOL Annex IV
- id: pol-bridge-permission
  type: tf
  stem: The engineer should get the bridge's permission before opening the sewage overboard valve.
  answers: [ 'true' ]
  explanation: Whether a discharge is lawful depends on the distance from the baseline, the speed and the local rules, and only the bridge knows these. A full tank is not a reason to open the valve. The officer of the watch gives permission, logs the start and finish, and confirms that it is shut again.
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
  explanation: 'The less you treat sewage, the further out you take it: 12 miles untreated, 3 miles comminuted and disinfected, and no set distance from an approved plant. Plant effluent is still regulated, because it must leave no visible solids or colour. Grey water alone is outside MARPOL, although local rules often restrict it.'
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
  explanation: The blower and the lamp do opposite jobs. Air keeps alive the bacteria that digest the waste, and ultraviolet light then kills the germs left in the clear liquid. Where nothing may go overboard, the holding tank stores the sewage, and the standard flange fits the shore hose that empties it.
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
  explanation: You must be en route at 4 knots or more, so that the wake mixes the sewage and spreads it along your track. Being beyond 12 miles is not enough if you are drifting or barely moving. Discharge at a moderate rate, and have the valve shut before you slow down.
  cardId: pol-holding-tank-rate
  citation: MARPOL Annex IV
- id: pol-days-of-capacity
  type: blank
  stem: A holding tank has 6,000 litres free. Sixteen people each produce 125 litres a day. It will be full in ____ days.
  answers:
    - "3"
    - three
    - 3 days
  explanation: Divide the free capacity by the daily production. Sixteen people produce 16 x 125 = 2,000 litres a day, and 6,000 litres divided by 2,000 gives 3 days. Use the space left, not the size of the whole tank, and arrange a pump-out or a run offshore before it is gone.
  cardId: pol-tank-endurance
  citation: Standard practice
