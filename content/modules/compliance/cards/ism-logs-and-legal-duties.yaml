- id: ism-official-log
  front: What is recorded in the Official Log Book?
  back: Crew changes, drills, inspections, accidents, illness, discipline, births and deaths
  detail: It is separate from the deck log. Most entries are signed by the Master and witnessed.
  citation: Official Log Books Regs
- id: ism-log-correction
  figure: diagram:ism-log-corrections
  front: Which of these deck log corrections is acceptable?
  back: "B: one line, still legible, and initialled"
  detail: Never erase or overwrite. The Official Log Book is corrected by a further entry.
  citation: Standard practice
- id: ism-crew-list
  front: Why is a copy of the crew list kept ashore?
  back: So that it is known who was aboard if the yacht is lost
  detail: Update it at every crew change.
  citation: Merchant Shipping Act
- id: ism-maib-purpose
  front: What is the purpose of an MAIB investigation?
  back: To prevent future accidents, not to apportion blame
  detail: The MCA is the body that enforces and prosecutes.
  citation: SI 2026/430
- id: ism-accident-grades
  front: Which three grades of accident are reported to the MAIB?
  back: Marine incident, marine casualty and very serious marine casualty
  detail: Very serious means a death, total loss or severe pollution. An incident caused danger without such harm as injury or damage.
  citation: SI 2026/430
- id: ism-serious-injury
  front: What is a serious injury for accident reporting?
  back: One that incapacitates a person for more than 72 hours
  detail: The incapacity must begin within seven days.
  citation: SI 2026/430
- id: ism-notify-maib
  front: When and how must the MAIB be told of an accident?
  back: As soon as practicable, by the quickest means
  detail: A written report follows.
  citation: SI 2026/430
- id: ism-preserve-evidence
  front: After an accident, why must ECDIS and CCTV data be saved before the paperwork is done?
  back: Recordings are soon overwritten
  detail: They are evidence, like the logs, charts and equipment involved. Keep all of it and alter nothing.
  citation: SI 2026/430
- id: ism-alcohol-limits
  front: What are the UK alcohol limits for professional seafarers?
  back: 25 micrograms per 100 ml of breath, 50 mg per 100 ml of blood
  detail: They apply off duty too, if you may be needed to protect passengers. If your relief has been drinking, keep the watch and call the Master.
  citation: Railways and Transport Safety Act 2003
- id: ism-endangering-conduct
  front: What is the offence of conduct endangering ships?
  back: A deliberate, neglectful or drunken act or omission likely to cause serious harm
  detail: No accident need result. It can bring a prison sentence.
  citation: Merchant Shipping Act s.58
- id: ism-port-clearance
  front: Which three authorities clear a yacht arriving from abroad?
  back: Customs, immigration and health
  detail: Nobody lands until then. Have the last port's clearance ready.
  citation: FAL Convention
- id: ism-insurance
  front: What do hull and P&I insurance each cover?
  back: Damage to the yacht, and liabilities to others
  detail: After an incident, give the facts but do not admit liability.
  citation: Standard practice
