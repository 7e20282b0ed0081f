- id: ism-code-objectives
  front: What are the objectives of the ISM Code?
  back: Safety at sea, no injury or loss of life, no damage to the environment
  citation: ISM Code 1.2
- id: ism-code-application
  front: Which yachts must comply with the full ISM Code?
  back: Commercial yachts of 500 GT and over
  detail: Smaller commercial yachts keep a simpler, uncertificated system called mini-ISM.
  citation: SOLAS IX; Yacht Code
- id: ism-sms-contents
  front: What six things must a safety management system contain?
  back: Policy, procedures, lines of authority, reporting, emergency response, audits
  citation: ISM Code 1.4
- id: ism-designated-person
  front: What is the role of the designated person ashore?
  back: To link the crew with the highest level of management
  detail: The DPA monitors safety and pollution prevention and ensures shore support. Anyone aboard may call.
  citation: ISM Code 4
- id: ism-overriding-authority
  front: What is the Master's overriding authority?
  back: To make any decision needed for safety and pollution prevention
  detail: It includes asking for the Company's help, and must be stated in the SMS.
  citation: ISM Code 5.2
- id: ism-officer-duties
  front: What does the SMS require of an officer day to day?
  back: Follow the procedures, keep true records and report problems
  detail: That includes checklists, permits, drills, maintenance, taking unsafe equipment out of use and familiarising new crew before sailing.
  citation: ISM Code 6; ISM Code 7
- id: ism-doc
  front: Who holds the Document of Compliance?
  back: The Company, with a copy on board
  detail: It lasts five years and is verified annually. The yacht's SMC depends on it.
  citation: ISM Code 13
- id: ism-smc
  figure: diagram:ism-smc-dates
  front: When is this certificate's intermediate verification due?
  back: Between May 2028 and May 2029
  detail: It falls between the second and third anniversaries. An interim SMC lasts up to six months.
  citation: ISM Code 13
- id: ism-internal-audit
  front: How often must the Company audit the yacht internally?
  back: At least every 12 months
  citation: ISM Code 12
- id: ism-non-conformity
  front: What makes a non-conformity major?
  back: A serious threat needing immediate action, or a systematic failure to apply the Code
  detail: An ordinary one is evidence that a specified requirement was not met.
  citation: ISM Code 1.1
- id: ism-near-miss
  front: What is a near miss, and what do you do about one?
  back: An event that could have caused harm. Report it
  detail: It is investigated like an accident, without blame.
  citation: ISM Code 9
- id: ism-corrective-action
  front: What must corrective action achieve?
  back: Remove the cause, so that it does not happen again
  detail: Close the report only once the action is shown to work.
  citation: ISM Code 9
