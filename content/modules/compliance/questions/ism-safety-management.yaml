- id: ism-smc-window
  type: mcq
  figure: diagram:ism-smc-dates
  stem: When must the flag's intermediate audit for this certificate take place?
  options:
    - Between May 2028 and May 2029
    - Between May 2027 and May 2028
    - Between May 2029 and May 2030
    - Within three months of every May
  answers:
    - Between May 2028 and May 2029
  explanation: The SMC is verified once, between its second and third anniversaries. Yearly verification applies to the Company's DOC.
  cardId: ism-smc
  citation: ISM Code 13
- id: ism-concern-ignored
  type: mcq
  stem: You have twice told the Master that the crane wire is stranded, and it is still in use. Whom does the ISM Code give you to call?
  options:
    - The designated person ashore
    - The company security officer
    - The yacht's charter broker
    - The crane's manufacturer
  answers:
    - The designated person ashore
  explanation: The DPA exists so that a safety concern can reach top management when the normal chain fails. The security officer deals with the ISPS Code.
  cardId: ism-designated-person
  citation: ISM Code 4
- id: ism-owner-insists
  type: mcq
  stem: The owner and the manager both tell the Master to sail in weather that he considers unsafe. Who decides?
  options:
    - The Master
    - The owner
    - The designated person
    - The flag State
  answers:
    - The Master
  explanation: The Master has overriding authority on safety and pollution prevention. The DPA should support that decision and cannot overrule it.
  cardId: ism-overriding-authority
  citation: ISM Code 5.2
- id: ism-yacht-of-420
  type: mcq
  stem: What safety management does a 420 GT charter yacht need?
  options:
    - A simple system, with no ISM certificates
    - A full system, with both a DOC and an SMC
    - An SMC for the yacht, but no DOC ashore
    - None, until she reaches a size of 500 GT
  answers:
    - A simple system, with no ISM certificates
  explanation: Below 500 GT the ISM Code does not apply, but the Yacht Code requires mini-ISM.
  cardId: ism-code-application
  citation: SOLAS IX; Yacht Code
- id: ism-grade-the-finding
  type: mcq
  stem: An auditor finds that no drills or safety maintenance have been done for eight months. How is that likely to be graded?
  options:
    - A major non-conformity
    - An observation
    - A near miss
    - A minor non-conformity
  answers:
    - A major non-conformity
  explanation: Whole parts of the system are not being implemented, and that is a serious threat. One late drill would be an ordinary non-conformity.
  cardId: ism-non-conformity
  citation: ISM Code 1.1
- id: ism-real-corrective-action
  type: mcq
  stem: An expired flare is found in the rescue boat. Which response is corrective action in the full sense?
  options:
    - Replace it and add expiry dates to the maintenance plan
    - Replace it and note the date of the change in the deck log
    - Replace it and give the bosun a formal written warning
    - Replace it and land the old one for proper disposal
  answers:
    - Replace it and add expiry dates to the maintenance plan
  explanation: Each replaces the flare, but only a change to the system stops the next one expiring unnoticed.
  cardId: ism-corrective-action
  citation: ISM Code 9
- id: ism-new-deckhand-sailing
  type: mcq
  stem: A new deckhand joins an hour before departure. What does the ISM Code require?
  options:
    - Essential safety instructions before sailing
    - Familiarisation within the first month aboard
    - Only a signature to say he has the manual
    - Nothing, if he holds basic safety training
  answers:
    - Essential safety instructions before sailing
  explanation: Instructions that are essential must be given before the yacht sails. Basic training says nothing about this yacht's alarms, exits or his duties.
  cardId: ism-officer-duties
  citation: ISM Code 6; ISM Code 7
- id: ism-procedure-does-not-fit
  type: mcq
  stem: The tender launching checklist describes a crane that was replaced last winter. What should you do?
  options:
    - Report it, so that the procedure is revised
    - Tick it as usual, since it is the approved form
    - Stop using a checklist for tender launches
    - Write your own and keep it in your cabin
  answers:
    - Report it, so that the procedure is revised
  explanation: The SMS must match the yacht, and it has a process for change. Ticking steps that you did not do makes a false record, and private versions escape control.
  cardId: ism-officer-duties
  citation: ISM Code 6; ISM Code 7
- id: ism-doc-withdrawn
  type: mcq
  stem: The management company's Document of Compliance is withdrawn. What happens to your yacht's SMC?
  options:
    - It ceases to be valid as well
    - It runs on to its expiry date
    - It becomes an interim certificate
    - It passes into the Master's name
  answers:
    - It ceases to be valid as well
  explanation: An SMC shows that the yacht is run under a certified company's system, so it cannot stand without the DOC.
  cardId: ism-doc
  citation: ISM Code 13
- id: ism-no-harm-no-report
  type: tf
  stem: A dropped shackle that just misses a deckhand need not be reported, since nobody was hurt.
  answers: ['false']
  explanation: It is a near miss. The same cause could kill next time, and the report is the chance to remove it.
  cardId: ism-near-miss
  citation: ISM Code 9
- id: ism-code-covers-pollution
  type: tf
  stem: The ISM Code covers protection of the environment as well as safety.
  answers: ['true']
  explanation: Its objectives include avoiding damage to the environment, and the Company's policy must cover both.
  cardId: ism-code-objectives
  citation: ISM Code 1.2
- id: ism-emergencies-in-sms
  type: tf
  stem: A safety management system must include procedures for responding to emergencies.
  answers: ['true']
  explanation: Emergency preparedness is one of the six functional requirements, and is why the SMS contains a drill programme.
  cardId: ism-sms-contents
  citation: ISM Code 1.4
- id: ism-match-ism-terms
  type: match
  stem: Match each abbreviation to what it is.
  pairs:
    - left: DOC
      right: The Company's certificate
    - left: SMC
      right: The yacht's certificate
    - left: DPA
      right: The link to top management
    - left: SMS
      right: The procedures in use
  explanation: The SMS is the system itself. The DOC certifies it ashore and the SMC on board, and the DPA monitors it.
  cardId: ism-doc
  citation: ISM Code 13
- id: ism-match-findings
  type: match
  stem: Match each event to its name.
  pairs:
    - left: A line parts and hits nobody
      right: Near miss
    - left: One weekly test was missed
      right: Non-conformity
    - left: No working fire pump, and no action taken
      right: Major non-conformity
    - left: The procedure is changed to stop a repeat
      right: Corrective action
  explanation: A near miss is an event, while a non-conformity is a failure to meet a requirement. It becomes major when the threat is serious and immediate.
  cardId: ism-non-conformity
  citation: ISM Code 1.1
- id: ism-audit-months
  type: blank
  stem: Internal ISM audits must normally be no more than ____ months apart.
  answers:
    - "12"
    - twelve
    - 12 months
  explanation: The Company audits both the yacht and its own office every year, in addition to the flag's audits.
  cardId: ism-internal-audit
  citation: ISM Code 12
- id: ism-ism-tonnage
  type: blank
  stem: A commercial yacht needs a Safety Management Certificate from ____ GT.
  answers:
    - "500"
    - five hundred
    - 500 GT
  explanation: This is the general SOLAS threshold, and one reason why so many yachts are built to 499 GT.
  cardId: ism-code-application
  citation: SOLAS IX; Yacht Code
