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
  explanation: A Safety Management Certificate is verified once in its five years, between the second and third anniversaries. Counting from May 2026, the first anniversary is in 2027, the second in 2028 and the third in 2029. Verification around every anniversary applies to the Company's Document of Compliance, not to the yacht's certificate.
  cardId: ism-smc
  citation: ISM Code 13
- id: ism-concern-ignored
  type: mcq
  stem: You have twice told the Master that the crane wire is stranded, and it is still in use. Whom does the ISM Code give you to call?
  options:
    - The designated person ashore
    - The company security officer
    - The flag State's duty surveyor
    - The owner's representative
  answers:
    - The designated person ashore
  explanation: The designated person ashore links the crew directly with the highest level of management, and anyone on board may call. That is the route when a safety concern is not dealt with on the yacht. The company security officer is also ashore, but deals with security threats, not with unsafe equipment.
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
  explanation: The ISM Code gives the Master overriding authority on safety and pollution prevention, so that commercial pressure cannot force a yacht to sea. Neither the owner nor the manager can overrule that decision. The designated person is there to give support and reach top management, but does not command the yacht.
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
  explanation: The full ISM Code, with its Document of Compliance and Safety Management Certificate, starts at 500 GT. That does not leave a 420 GT charter yacht with nothing to do. The Yacht Code requires a simpler system, called mini-ISM, which has no certificates of its own but must be seen in use.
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
  explanation: A non-conformity is major when it is a serious threat needing immediate action, or when part of the Code is not being implemented at all. Eight months without drills or maintenance is both, and could stop the yacht sailing. One late drill would be a minor finding, because the system would still be working.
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
  explanation: Corrective action removes the cause, so that the problem does not return. The flare expired because nothing tracked its date, and adding dates to the maintenance plan cures that. Warning the bosun may look firm, but it leaves the same gap in the system and discourages people from reporting the next fault.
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
  explanation: The ISM Code requires essential instructions to be given before sailing, because an emergency can come in the first hour. The deckhand must know this yacht's alarms, escape routes and his own emergency duties. A basic training certificate shows general skills, but tells him nothing about the yacht that he has just joined.
  cardId: ism-officer-duties
  citation: ISM Code 6; ISM Code 7
- id: ism-procedure-does-not-fit
  type: mcq
  stem: The tender launching checklist describes a crane that was replaced last winter. What should you do?
  options:
    - Report it, so that the procedure is revised
    - Tick it as usual, since it is the approved form
    - Stop using a checklist for tender launches
    - Write your own version and use that instead
  answers:
    - Report it, so that the procedure is revised
  explanation: A safety management system must describe the yacht as she really is, so report a procedure that no longer fits and have it revised. Ticking the old form because it is approved makes a false record and checks nothing on the new crane. A private version leaves everyone else using the wrong one.
  cardId: ism-officer-duties
  citation: ISM Code 6; ISM Code 7
- id: ism-doc-withdrawn
  type: mcq
  stem: The management company's Document of Compliance is withdrawn. What happens to your yacht's SMC?
  options:
    - It ceases to be valid as well
    - It runs on to its expiry date
    - It becomes an interim certificate
    - It stays valid until the next audit
  answers:
    - It ceases to be valid as well
  explanation: "The Document of Compliance approves the Company's system, and the yacht's Safety Management Certificate (SMC) shows that she is run under that system. If the first is withdrawn, the second falls with it, whatever expiry date it shows. An interim SMC is not automatic: she would need a manager that holds a DOC."
  cardId: ism-doc
  citation: ISM Code 13
- id: ism-no-harm-no-report
  type: tf
  stem: A dropped shackle that just misses a deckhand need not be reported, since nobody was hurt.
  answers: [ 'false' ]
  explanation: 'This is a near miss: an event that could have caused harm but did not. Only luck separated it from a serious injury, and the cause is still there. Reporting it lets the yacht find out why the shackle fell and put that right, without blame, before the next one hits someone.'
  cardId: ism-near-miss
  citation: ISM Code 9
- id: ism-code-covers-pollution
  type: tf
  stem: The ISM Code covers protection of the environment as well as safety.
  answers: [ 'true' ]
  explanation: The name mentions only safety, but the Code's objectives include avoiding damage to the environment. The Company must have a safety and environmental protection policy, and the Master's overriding authority covers pollution prevention too. That is why routines such as bunkering belong in the safety management system.
  cardId: ism-code-objectives
  citation: ISM Code 1.2
- id: ism-emergencies-in-sms
  type: tf
  stem: A safety management system must include procedures for responding to emergencies.
  answers: [ 'true' ]
  explanation: Preparing for and responding to emergencies is one of the six things that every safety management system must contain. Procedures for routine work cannot prevent every accident, and there is no time to invent a plan during one. This is where the yacht's emergency checklists and programme of drills come from.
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
  explanation: 'The Document of Compliance (DOC) is issued to the Company, and the Safety Management Certificate (SMC) to the yacht. Do not confuse the SMC with the SMS, the safety management system, which is the set of procedures that you actually follow. The DPA is a person: the designated person ashore.'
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
  explanation: A near miss is an event that could have hurt someone, whereas a non-conformity is a requirement that was not met, such as a missed test. It becomes major when the threat is serious and needs immediate action, as with no fire pump. Corrective action is the response that removes the cause.
  cardId: ism-non-conformity
  citation: ISM Code 1.1
- id: ism-audit-months
  type: blank
  stem: Internal ISM audits must normally be no more than ____ months apart.
  answers:
    - "12"
    - twelve
    - 12 months
  explanation: The Company audits its own system, on board and ashore, at intervals of no more than 12 months, so that it finds weaknesses before an accident does. These internal audits are additional to the flag State's external ones, which verify the yacht's certificate only between its second and third anniversaries.
  cardId: ism-internal-audit
  citation: ISM Code 12
- id: ism-ism-tonnage
  type: blank
  stem: A commercial yacht needs a Safety Management Certificate from ____ GT.
  answers:
    - "500"
    - five hundred
    - 500 GT
  explanation: SOLAS makes the ISM Code compulsory for commercial yachts of 500 GT and over, and the Safety Management Certificate shows that a yacht complies. This is one reason why so many are built to 499 GT. A smaller commercial yacht still needs a simpler system, mini-ISM, but holds no certificate for it.
  cardId: ism-code-application
  citation: SOLAS IX; Yacht Code
