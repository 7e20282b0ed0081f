ref: Rule 39
part: F
title: Definitions for audits
summary: The terms used in the IMO's audit of member States.
keywords: [imo audit, iii code, audit scheme]
paragraphs:
  - ref: Rule 39(a)
    text: An "audit" is a process, systematic, independent and documented, that gathers audit evidence and judges it objectively to find how far the audit criteria are met.
  - ref: Rule 39(b)
    text: The "Audit Scheme" is the IMO Member State Audit Scheme, which the Organization set up, taking its own guidelines into account.
  - ref: Rule 39(c)
    text: The "Code for Implementation" is the IMO Instruments Implementation Code (III Code), which the Organization adopted in resolution A.1070(28).
  - ref: Rule 39(d)
    text: The "Audit Standard" is that same Code for Implementation.
