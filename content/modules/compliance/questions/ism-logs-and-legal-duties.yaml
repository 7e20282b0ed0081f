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
  explanation: The original must stay readable and the change must show who made it. Blotting out or overwriting looks like concealment.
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
  explanation: Musters and drills are statutory entries. The others go in the deck log, the Garbage Record Book and the radio log.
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
  explanation: Incapacity for more than 72 hours is a serious injury, which makes it a marine casualty. Guests count, and very serious is kept for a death, total loss or severe pollution.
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
  explanation: The duty follows a UK ship worldwide and begins as soon as the emergency allows. The written report comes afterwards.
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
  explanation: Recordings may be overwritten within hours. Rewriting, adding fixes or agreeing a story is tampering with evidence.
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
  explanation: The law covers off-duty seafarers whose job would require them to act for passengers' safety in an emergency. The limit is the same.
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
  explanation: Neglect of duty that is likely to cause serious damage or injury is enough. The offence is the seafarer's own.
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
  explanation: Customs, immigration and health clearance come first, for everyone. Flag Q only asks for health clearance.
  cardId: ism-port-clearance
  citation: FAL Convention
- id: ism-who-pays-for-spill
  type: mcq
  stem: Which insurance normally meets the cost of cleaning up your yacht's fuel spill?
  options:
    - Protection and indemnity
    - Hull and machinery
    - The crew's medical policy
    - The charterer's cancellation cover
  answers:
    - Protection and indemnity
  explanation: Pollution is a liability to others, which is what P&I covers. Hull insurance pays for damage to the yacht herself.
  cardId: ism-insurance
  citation: Standard practice
- id: ism-maib-prosecutes
  type: tf
  stem: The MAIB decides who was to blame for an accident and prosecutes them.
  answers: ['false']
  explanation: It looks only for causes and safety lessons. Enforcement is for the MCA and the police.
  cardId: ism-maib-purpose
  citation: SI 2026/430
- id: ism-near-collision-reportable
  type: tf
  stem: A near collision that was avoided only by emergency action is reportable, although nothing was damaged.
  answers: ['true']
  explanation: It endangered the ship, so it is a marine incident, which is one of the grades of accident.
  cardId: ism-accident-grades
  citation: SI 2026/430
- id: ism-crew-list-ashore
  type: tf
  stem: An up-to-date copy of the crew list must be held ashore as well as on board.
  answers: ['true']
  explanation: If the yacht is lost, the list on board goes with her. Rescuers and families depend on the copy.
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
  explanation: The grade follows the outcome. Death is very serious, a collision is a casualty, and danger without harm is an incident.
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
  explanation: Each has a different purpose and is told separately. Informing one does not inform the rest.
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
  explanation: That is three days, beginning within seven days of the injury. It makes the event a marine casualty.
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
  explanation: The blood equivalent is 50 milligrams. The figures of 35 and 80 in older notes no longer apply at sea.
  cardId: ism-alcohol-limits
  citation: Railways and Transport Safety Act 2003
