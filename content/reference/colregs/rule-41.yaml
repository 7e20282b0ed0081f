ref: Rule 41
part: F
title: Verification of compliance
summary: The IMO audits each State from time to time.
keywords: [imo audit, member state audit]
paragraphs:
  - ref: Rule 41(a)
    text: The Organization shall audit every Contracting Party periodically, against the audit standard, to verify that it complies with and implements this Convention.
  - ref: Rule 41(b)
    text: The Organization's Secretary-General shall be responsible for running the Audit Scheme, following the Organization's guidelines.
  - ref: Rule 41(c)
    text: Following those guidelines, each Contracting Party shall be responsible for helping the audit to take place, and for carrying out a programme of actions that deals with its findings.
  - ref: Rule 41(d)
    text: 'The audits of all Contracting Parties shall:'
  - ref: Rule 41(d)(i)
    text: follow an overall schedule that the Secretary-General draws up with the Organization's guidelines in mind; and
  - ref: Rule 41(d)(ii)
    text: take place at periodic intervals, again with those guidelines in mind.
