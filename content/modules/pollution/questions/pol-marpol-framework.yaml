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
  explanation: In MARPOL, the nearest land means the baseline from which the territorial sea is measured. Here that is a straight line across the bay, only 8 miles away, so she must wait. The radar would show the headland at 13 miles, but the visible shore is not what you measure from.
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
  explanation: The threshold between these two yachts is 400 GT, where the International Oil Pollution Prevention (IOPP) certificate begins. Both already need placards, from 12 m, and a garbage plan and record book, from 100 GT. The record book is tempting because it also began at 400 GT until May 2024.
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
  explanation: "MARPOL excuses a discharge that is necessary to secure the ship's safety or to save life, and pumping to stay afloat is exactly that. It must still be recorded and reported. A failed separator sounds like damage, but it forces nothing into the sea: like a full tank, it means keeping the waste aboard."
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
  explanation: MARPOL requires a report without delay to the nearest coastal State, because that State's shores are threatened and it must organise the response. Off Sardinia that is Italy. The MCA, for your flag State, must be told as well, but calling it first would delay the people who can reach the oil.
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
  explanation: The duty to report covers a probable discharge as well as an actual one, and also damage that affects the ship's safety. A dented fuel tank resting on rock could open with the next wave. Waiting until oil appears would waste the time that the shore needs to bring booms.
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
  explanation: A particularly sensitive sea area is protected by measures chosen for that place, such as routeing, reporting or pilotage. Look them up and build them into the plan. The name sounds like a ban, but the designation alone neither closes the area to yachts nor sets a distance for discharges.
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
  explanation: Each MARPOL annex has its own list of special areas, so a sea can be on one list and not another. The Wider Caribbean is listed for garbage, which means that food waste must be ground and discharged at least 12 miles out. It is the Mediterranean that is listed for oil as well.
  cardId: pol-special-area
  citation: MARPOL
- id: pol-drifting-offshore
  type: mcq
  stem: You are drifting 15 miles offshore while guests swim. The chef asks to discharge ground food waste. What do you answer?
  options:
    - No, because the yacht is not en route
    - Yes, because you are beyond 12 miles
    - Yes, because the yacht is not at anchor
    - No, because food waste needs 25 miles
  answers:
    - No, because the yacht is not en route
  explanation: A discharge is lawful only when every condition is met. You are far enough out and the food is ground, but the yacht must also be en route, making a passage so that the waste is spread out. Drifting does not count, although she is not at anchor, and there are swimmers beside her.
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
  explanation: A false entry is a separate offence, committed by the person who makes it, and is often punished more heavily than the discharge. The Master may be liable too, but his signature on the page does not protect you. Inspectors compare the book with the yacht's track, so refuse and record the truth.
  cardId: pol-penalties
  citation: MARPOL
- id: pol-private-yacht-exempt
  type: tf
  stem: A private yacht that never charters is outside MARPOL.
  answers: [ 'false' ]
  explanation: MARPOL applies to vessels of every type, including private yachts and their tenders, because waste does the same harm whoever owns the vessel. Private use frees a yacht from the Yacht Code, which causes the confusion. Her size decides what equipment and paperwork she needs, but never gives permission to pollute.
  cardId: pol-who-must-comply
  citation: MARPOL
- id: pol-report-before-quantity
  type: tf
  stem: A pollution report should be sent even before you know exactly how much was spilt.
  answers: [ 'true' ]
  explanation: The report must go to the nearest coastal State without delay, because oil spreads quickly and becomes harder to recover. Give your identity, the time, the position, the substance and your best estimate of the quantity. An exact figure can follow in a later report, once you have sounded the tanks.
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
  explanation: Annex I covers petroleum oil, including the traces in engine room bilge water. Cooking oil is not petroleum, so despite its name it is garbage under Annex V. Sewage is IV and air pollution is VI. Annexes II and III concern cargoes that a yacht does not carry.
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
  explanation: 'In the three certificates, the second letter gives the subject: O for oil, S for sewage and A for air. Each shows that equipment has been surveyed. The SOPEP also concerns oil, but it is the Shipboard Oil Pollution Emergency Plan, which tells the crew what to do and whom to call.'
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
  explanation: The Shipboard Oil Pollution Emergency Plan is required from 400 GT, together with the Oil Record Book and the IOPP certificate, so learn the three as a set. Do not confuse this with 100 GT, where the garbage plan and book begin. A smaller yacht must still obey the oil discharge rules.
  cardId: pol-oil-papers
  citation: MARPOL Annex I
- id: pol-measured-from
  type: blank
  stem: MARPOL distances from the nearest land are measured from the territorial sea ____.
  answers:
    - baseline
    - base line
    - baselines
  explanation: Nearest land means the baseline from which the territorial sea is measured. This is usually the low-water line, but it may be a straight line across a bay or round a fringe of islands, miles outside the beach. Take the distance from the chart, because a radar range of the shore can overstate it.
  cardId: pol-nearest-land
  citation: MARPOL
- id: pol-certificate-years
  type: blank
  stem: An IOPP certificate is issued for at most ____ years.
  answers:
    - "5"
    - five
    - 5 years
  explanation: 'The International Oil Pollution Prevention certificate lasts up to five years, like the sewage and air certificates. That is its longest life, not a guarantee: it stays valid only while the surveys in between are carried out and endorsed. Three years is the period for keeping the Oil Record Book.'
  cardId: pol-certificates-400
  citation: MARPOL
