- id: ism-choose-correction
  type: mcq
  figure: diagram:ism-log-corrections
  stem: An officer wrote the wrong course in the deck log. Which correction would stand up as evidence?
  options:
    - B only
    - A only
    - A or B
    - B or C
  answers:
    - B only
  explanation: A log is evidence, so a reader must be able to see what was first written and who changed it. B does both, with a single line and initials. Blocking out the figure, as in A, looks tidy, but it hides the original and suggests concealment. Overwriting, as in C, leaves both figures in doubt.
  cardId: ism-log-correction
  citation: Standard practice
- id: ism-which-book
  type: mcq
  stem: Which of these belongs in the Official Log Book?
  options:
    - An abandon ship drill
    - An alteration of course
    - A landing of garbage
    - A weekly DSC test call
  answers:
    - An abandon ship drill
  explanation: The Official Log Book is the legal record of the ship and her people, and musters and drills must be entered in it. It is separate from the deck log, which records navigation such as an alteration of course. Garbage landings go in the Garbage Record Book, and DSC tests in the radio log.
  cardId: ism-official-log
  citation: Official Log Books Regs
- id: ism-broken-ankle
  type: mcq
  stem: A charter guest breaks an ankle boarding the tender and cannot walk for weeks. How is that classed?
  options:
    - A marine casualty
    - A marine incident
    - A very serious marine casualty
    - Not reportable, as she is not crew
  answers:
    - A marine casualty
  explanation: An injury that stops someone functioning normally for more than 72 hours is a serious injury, for guests as well as crew, and that makes the event a marine casualty. A marine incident involves danger without such harm. Very serious is kept for a death, the total loss of the ship or severe pollution.
  cardId: ism-serious-injury
  citation: SI 2026/430
- id: ism-uk-yacht-aground-abroad
  type: mcq
  stem: A UK charter yacht strands in Croatia and is refloated with a damaged keel. When is the MAIB told?
  options:
    - As soon as practicable, by the quickest means
    - Within 28 days, on the written report form
    - When she next returns to a port in the UK
    - Only if the Croatian authorities ask for it
  answers:
    - As soon as practicable, by the quickest means
  explanation: Stranding is a marine casualty, and the MAIB investigates accidents on UK ships anywhere in the world. Deal with the emergency, then notify it as soon as practicable by the quickest means, while the evidence is fresh. A written report is needed too, but it follows that first notification and does not replace it.
  cardId: ism-notify-maib
  citation: SI 2026/430
- id: ism-after-collision-records
  type: mcq
  stem: After a collision, everyone is safe. Which task with the records is most urgent?
  options:
    - Saving the ECDIS and CCTV data
    - Rewriting the deck log more neatly
    - Agreeing one account among the crew
    - Adding the missing fixes to the chart
  answers:
    - Saving the ECDIS and CCTV data
  explanation: Electronic recordings are the evidence that disappears by itself, because new data overwrites them, so save them first. Paper records will keep, and must not be altered. Adding fixes that you did not plot may feel like completing the record, but it falsifies it. Witnesses write separate accounts instead of agreeing one.
  cardId: ism-preserve-evidence
  citation: SI 2026/430
- id: ism-off-duty-drink
  type: mcq
  stem: You are off watch at anchor with guests aboard, and your muster duty is to lead them to the rafts. Does the alcohol limit apply?
  options:
    - Yes, as you may be needed to protect passengers
    - No, as it applies only while you are on watch
    - No, as it applies only while the yacht is under way
    - Yes, but at the higher limit used for car drivers
  answers:
    - Yes, as you may be needed to protect passengers
  explanation: The limit applies on duty, and also off duty if you might be needed to protect passengers in an emergency. A fire can start at anchor, and you would then have to lead guests to the rafts. Being off watch therefore makes no difference, and the same seafarers' limit applies.
  cardId: ism-alcohol-limits
  citation: Railways and Transport Safety Act 2003
- id: ism-empty-bridge
  type: mcq
  stem: An officer leaves the bridge empty for 20 minutes in a busy strait. Nothing is hit. What is his legal position?
  options:
    - He may be prosecuted for endangering the ship
    - He is safe, because no damage was caused
    - Only the Master can be prosecuted for it
    - It is a matter for his employer alone
  answers:
    - He may be prosecuted for endangering the ship
  explanation: It is an offence for a seafarer to neglect a duty in a way that is likely to cause serious damage, death or injury. Leaving the bridge empty in a busy strait does exactly that. No accident has to follow, so a lucky escape is no defence, and the officer is personally liable.
  cardId: ism-endangering-conduct
  citation: Merchant Shipping Act s.58
- id: ism-guests-want-ashore
  type: mcq
  stem: You anchor in a new country and the guests want to go ashore before the agent has cleared you in. What do you say?
  options:
    - Nobody may land until clearance is given
    - Guests may land, but the crew must stay
    - They may land if they take their passports
    - They may land once flag Q is hoisted
  answers:
    - Nobody may land until clearance is given
  explanation: A yacht arriving from abroad must be cleared by customs, immigration and health before anyone lands, guest or crew. Carrying a passport is not the same as having been admitted. Hoisting flag Q only asks for health clearance and does not grant it, so the guests wait until the agent confirms.
  cardId: ism-port-clearance
  citation: FAL Convention
- id: ism-who-pays-for-spill
  type: mcq
  stem: Which insurance normally meets the cost of cleaning up your yacht's fuel spill?
  options:
    - Protection and indemnity
    - Hull and machinery
    - The fuel supplier's liability policy
    - The marina's own insurance
  answers:
    - Protection and indemnity
  explanation: Protection and indemnity (P&I) insurance covers the yacht's liabilities to other people, and a spill is harm done to others. Hull and machinery insurance covers damage to the yacht herself. So if a split tank caused the spill, the hull policy would repair the tank and P&I would pay for the clean-up.
  cardId: ism-insurance
  citation: Standard practice
- id: ism-maib-prosecutes
  type: tf
  stem: The MAIB decides who was to blame for an accident and prosecutes them.
  answers: [ 'false' ]
  explanation: The Marine Accident Investigation Branch has one purpose, which is to prevent future accidents. It finds the causes and publishes the lessons without apportioning blame, so that people can speak openly to it. Do not confuse it with the MCA, a separate body that enforces the law and can prosecute.
  cardId: ism-maib-purpose
  citation: SI 2026/430
- id: ism-near-collision-reportable
  type: tf
  stem: A near collision that was avoided only by emergency action is reportable, although nothing was damaged.
  answers: [ 'true' ]
  explanation: An event that endangered the ship, or would have done if not corrected, is a marine incident. That is one of the three grades of accident that a commercial yacht reports to the MAIB. No damage is needed, because a near collision has the same causes and lessons as a real one.
  cardId: ism-accident-grades
  citation: SI 2026/430
- id: ism-crew-list-ashore
  type: tf
  stem: An up-to-date copy of the crew list must be held ashore as well as on board.
  answers: [ 'true' ]
  explanation: If the yacht is lost, the list on board is lost with her. The copy ashore tells rescuers how many people to look for and whose families to contact. It is useful only if it is correct, so update both copies at every crew change.
  cardId: ism-crew-list
  citation: Merchant Shipping Act
- id: ism-match-accident-grades
  type: match
  stem: Match each event to its grade.
  pairs:
    - left: A crew member is killed
      right: Very serious marine casualty
    - left: A collision dents the bow
      right: Marine casualty
    - left: A falling tender just misses the crew
      right: Marine incident
  explanation: The grade follows what actually happened, not how frightening it was. A death makes a casualty very serious. A collision is a marine casualty even when the damage is modest. The falling tender could have killed someone, but it caused danger without injury, so it is a marine incident.
  cardId: ism-accident-grades
  citation: SI 2026/430
- id: ism-match-bodies
  type: match
  stem: Match each body to its part after an accident.
  pairs:
    - left: MAIB
      right: Finds the safety lessons
    - left: MCA
      right: Enforces the law
    - left: P&I insurer
      right: Meets claims by others
    - left: Class society
      right: Surveys the hull repair
  explanation: 'The MAIB and the MCA are the pair most often confused: the MAIB investigates only to prevent another accident, while the MCA enforces the law. The P&I insurer pays for harm done to others, and the class society checks that the hull is properly repaired. Telling one does not tell the rest.'
  cardId: ism-maib-purpose
  citation: SI 2026/430
- id: ism-injury-hours
  type: blank
  stem: An injury counts as serious when it incapacitates a person for more than ____ hours.
  answers:
    - "72"
    - seventy-two
    - seventy two
    - 72 hours
    - 72 h
  explanation: An injury is serious when the person cannot function normally for more than 72 hours, which is three days, starting within seven days of the injury. The test is the time lost, not how bad the wound looks. It covers guests as well as crew, and makes the event a marine casualty.
  cardId: ism-serious-injury
  citation: SI 2026/430
- id: ism-breath-limit
  type: blank
  stem: The UK breath alcohol limit for a professional seafarer is ____ micrograms in 100 ml.
  answers:
    - "25"
    - twenty-five
    - twenty five
    - 25 micrograms
  explanation: The limit is 25 micrograms in 100 ml of breath, lower than the driving limit in England. Do not confuse it with 50, which is the figure in milligrams for blood. Being under the limit is not always enough, because it is also an offence to be impaired by drink at any reading.
  cardId: ism-alcohol-limits
  citation: Railways and Transport Safety Act 2003
