- id: ism-mlc-titles
  front: What do the five titles of the MLC cover?
  back: Minimum requirements, employment, accommodation and food, health and welfare, enforcement
  citation: MLC
- id: ism-mlc-application
  front: Which yachts does the MLC cover, and which need its certificate?
  back: All commercial yachts. The certificate is needed from 500 GT
  detail: Part I of the declaration is the flag's and Part II the owner's.
  citation: MLC 5.1.3
- id: ism-employment-agreement
  front: What does a seafarer employment agreement set out?
  back: Job, wages, leave, notice, health benefits and repatriation
  detail: Both sides sign and keep an original. Agencies may not charge the seafarer.
  citation: MLC 2.1; MLC 1.4
- id: ism-leave-and-repatriation
  front: What paid leave does the MLC guarantee?
  back: 2.5 days for each month worked
  detail: The owner also pays for repatriation, and wages are due at least monthly.
  citation: MLC 2.4; MLC 2.5
- id: ism-rest-minimum
  front: What are the minimum hours of rest?
  back: 10 in any 24 hours, and 77 in any 7 days
  detail: The periods roll. They do not start at midnight.
  citation: MSN 1877
- id: ism-rest-division
  figure: diagram:ism-rest-day
  front: Does this day's rest comply?
  back: No, because neither period lasts 6 hours
  detail: Rest may come in two periods at most, one of 6 hours or more, no more than 14 hours apart.
  citation: MSN 1877
- id: ism-rest-suspension
  front: When may the Master suspend the hours of rest?
  back: For immediate safety, or to help others in distress
  detail: Compensating rest follows, and the record shows the true hours.
  citation: MLC 2.3
- id: ism-young-seafarers
  front: What are the age limits for work on board?
  back: Nobody under 16, and no night or hazardous work under 18
  detail: Night work is allowed only within approved training.
  citation: MLC 1.1
- id: ism-eng1
  front: How long is an ENG1 medical certificate valid?
  back: Up to two years, or one year if under 18
  citation: MSN 1886
- id: ism-revalidation
  front: How often are a certificate of competency and fire and survival training renewed?
  back: Every five years
  detail: Revalidation normally needs 12 months' sea service in that time. Everyone with safety duties starts with basic training.
  citation: STCW I/11; STCW VI/1
- id: ism-safe-manning
  front: What does the safe manning document state?
  back: The least crew, and the certificates they must hold
  detail: A UK commercial yacht over 24 m needs one whatever her tonnage. Sailing short needs the flag's permission.
  citation: SOLAS V/14; Yacht Code
- id: ism-complaints
  front: To whom may a seafarer complain?
  back: The head of department, the Master, or directly to the authorities
  detail: The seafarer may be accompanied and must not be victimised.
  citation: MLC 5.1.5
