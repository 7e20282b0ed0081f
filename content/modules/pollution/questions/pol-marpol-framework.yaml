- id: pol-distance-off-bay
  type: mcq
  figure: diagram:pol-bay-distances
  stem: A discharge is allowed only beyond 12 miles from the nearest land. May this yacht make it?
  options:
    - No, as she is 8 miles from the baseline
    - Yes, as she is 13 miles from the headland
    - Yes, as she is 15 miles from the beach
    - No, as she must be 24 miles from a bay
  answers:
    - No, as she is 8 miles from the baseline
  explanation: Nearest land means the territorial sea baseline, which here crosses the mouth of the bay. Radar ranges of the shore overstate her distance.
  cardId: pol-nearest-land
  citation: MARPOL
- id: pol-papers-at-450
  type: mcq
  stem: Which document does a 450 GT yacht need that a 350 GT yacht does not?
  options:
    - An IOPP certificate
    - A Garbage Record Book
    - A Garbage Management Plan
    - Garbage placards
  answers:
    - An IOPP certificate
  explanation: The oil certificate begins at 400 GT. Both yachts need placards, from 12 m, and the garbage plan and book, from 100 GT.
  cardId: pol-certificates-400
  citation: MARPOL
- id: pol-excused-discharge
  type: mcq
  stem: Which of these discharges is covered by a MARPOL exception?
  options:
    - Oily water pumped out to keep a holed yacht afloat
    - Bilge water pumped out because the tank is full
    - Sewage released because the marina has no pump
    - Sludge released because the separator has failed
  answers:
    - Oily water pumped out to keep a holed yacht afloat
  explanation: Securing the ship's safety or saving life is an exception. Full tanks and broken treatment equipment are problems to solve by keeping the waste aboard and landing it.
  cardId: pol-exceptions
  citation: MARPOL
- id: pol-first-report
  type: mcq
  stem: Your UK yacht spills diesel 6 miles off Sardinia. Whom does MARPOL require the Master to tell without delay?
  options:
    - The Italian authorities
    - The MCA in Southampton
    - The classification society
    - The yacht's insurers
  answers:
    - The Italian authorities
  explanation: The report goes to the nearest coastal State, which has to deal with the oil. The flag State and insurers are told as well, but afterwards.
  cardId: pol-report-to-whom
  citation: MARPOL Protocol I
- id: pol-aground-no-leak
  type: mcq
  stem: You are aground on rock with a fuel tank's plating set in. No oil has escaped yet. Is a pollution report needed?
  options:
    - Yes, because a discharge is probable
    - No, because nothing has been spilt yet
    - Only if the tank holds over 1,000 litres
    - Only if you are inside a special area
  answers:
    - Yes, because a discharge is probable
  explanation: The duty covers probable as well as actual discharges, and damage affecting the ship's safety. An early report gives the shore time to bring booms.
  cardId: pol-report-to-whom
  citation: MARPOL Protocol I
- id: pol-bonifacio-planning
  type: mcq
  stem: Your route crosses a particularly sensitive sea area. What does that mean for the passage plan?
  options:
    - You look up and follow its protective measures
    - You must go round, as yachts may not enter one
    - You apply a 25 mile limit to all of your discharges
    - You need a permit from your flag State to enter
  answers:
    - You look up and follow its protective measures
  explanation: Each area has its own measures, such as routeing, reporting or pilotage. The designation itself neither closes the area nor sets a distance.
  cardId: pol-pssa
  citation: IMO A.982(24)
- id: pol-caribbean-status
  type: mcq
  stem: For which waste is the Wider Caribbean a MARPOL special area?
  options:
    - Garbage
    - Oil
    - Sewage
    - Grey water
  answers:
    - Garbage
  explanation: Each annex has its own list. The Caribbean is listed for garbage, whereas the Mediterranean is listed for oil as well.
  cardId: pol-special-area
  citation: MARPOL
- id: pol-drifting-offshore
  type: mcq
  stem: You are drifting 15 miles offshore while guests swim. The chef asks to discharge ground food waste. What do you answer?
  options:
    - No, because the yacht is not en route
    - Yes, because you are beyond 12 miles
    - Yes, because the yacht is not at anchor
    - No, because it may be done only at night
  answers:
    - No, because the yacht is not en route
  explanation: Distance is only one condition. The yacht must also be making a passage, so that the waste is dispersed, and nobody should be in the water.
  cardId: pol-en-route
  citation: MARPOL
- id: pol-told-to-alter-record
  type: mcq
  stem: You are asked to record an illegal discharge as having happened further offshore. If you do, who is liable for the entry?
  options:
    - You are, as a false entry is an offence in itself
    - Only the Master is liable, since he signs the page
    - Nobody is, unless the discharge caused harm
    - Only the owner is liable, as he holds the certificate
  answers:
    - You are, as a false entry is an offence in itself
  explanation: Whoever makes a false entry can be prosecuted, and inspectors compare records with the yacht's track. Refuse, and raise it with the Master or the designated person.
  cardId: pol-penalties
  citation: MARPOL
- id: pol-private-yacht-exempt
  type: tf
  stem: A private yacht that never charters is outside MARPOL.
  answers: ['false']
  explanation: MARPOL applies to vessels of any type. Private use affects some safety conventions, but not the pollution rules.
  cardId: pol-who-must-comply
  citation: MARPOL
- id: pol-report-before-quantity
  type: tf
  stem: A pollution report should be sent even before you know exactly how much was spilt.
  answers: ['true']
  explanation: It must go without delay. Give an estimate, and send further reports as you learn more.
  cardId: pol-report-content
  citation: MARPOL Protocol I
- id: pol-match-annexes
  type: match
  stem: Match each waste to the MARPOL annex that controls it.
  pairs:
    - left: Engine room bilge water
      right: I
    - left: Toilet waste
      right: IV
    - left: Used cooking oil
      right: V
    - left: Exhaust gas
      right: VI
  explanation: "Cooking oil is the trap: it is garbage, because the oil annex covers only petroleum. Sewage is IV and air emissions are VI."
  cardId: pol-six-annexes
  citation: MARPOL
- id: pol-match-documents
  type: match
  stem: Match each document to its subject.
  pairs:
    - left: IOPP
      right: Oil equipment survey
    - left: ISPP
      right: Sewage system survey
    - left: IAPP
      right: Air emissions survey
    - left: SOPEP
      right: Response to a spill
  explanation: The three certificates show that equipment has been surveyed. The SOPEP is a plan that tells the crew what to do and whom to call.
  cardId: pol-certificates-400
  citation: MARPOL
- id: pol-sopep-tonnage
  type: blank
  stem: A yacht must carry a SOPEP from ____ GT.
  answers:
    - "400"
    - four hundred
    - 400 GT
    - 400GT
  explanation: The plan, the Oil Record Book and the IOPP certificate all begin at 400 GT. The 150 GT figure is for oil tankers.
  cardId: pol-oil-papers
  citation: MARPOL Annex I
- id: pol-measured-from
  type: blank
  stem: MARPOL distances from the nearest land are measured from the territorial sea ____.
  answers:
    - baseline
    - base line
    - baselines
  explanation: It is usually the low-water line, but straight baselines can lie miles outside the visible shore.
  cardId: pol-nearest-land
  citation: MARPOL
- id: pol-certificate-years
  type: blank
  stem: An IOPP certificate is issued for at most ____ years.
  answers:
    - "5"
    - five
    - 5 years
  explanation: It stays valid only if the annual and intermediate surveys are carried out and endorsed on it.
  cardId: pol-certificates-400
  citation: MARPOL
