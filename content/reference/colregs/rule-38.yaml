ref: Rule 38
part: E
title: Exemptions
summary: Allowances for vessels begun before the 1972 Regulations came into force.
keywords: [old vessels, 1960 regulations, keel laid, grandfather clause, exempt]
paragraphs:
  - ref: Rule 38
    text: This Rule covers a vessel, or class of vessels, whose keel was laid, or that was at a corresponding stage of construction, before these Regulations came into force. So long as she meets the 1960 Collision Regulations, she may be exempted from the following. Each period runs from the date when these Regulations came into force.
  - ref: Rule 38(a)
    text: 'Fitting lights with the ranges in Rule 22: for 4 years.'
  - ref: Rule 38(b)
    text: 'Fitting lights with the colour specifications in section 7 of Annex I: for 4 years.'
  - ref: Rule 38(c)
    text: 'Moving lights because Imperial units were converted to metric and the figures rounded: permanently.'
  - ref: Rule 38(d)(i)
    text: 'Moving masthead lights to meet Annex I 3(a), on a vessel under 150 metres long: permanently.'
  - ref: Rule 38(d)(ii)
    text: 'Moving masthead lights to meet Annex I 3(a), on a vessel 150 metres long or more: for 9 years.'
  - ref: Rule 38(e)
    text: 'Moving masthead lights to meet Annex I 2(b): for 9 years.'
  - ref: Rule 38(f)
    text: 'Moving sidelights to meet Annex I 2(g) and Annex I 3(b): for 9 years.'
  - ref: Rule 38(g)
    text: 'Meeting Annex III for sound signal appliances: for 9 years.'
  - ref: Rule 38(h)
    text: 'Moving all-round lights to meet Annex I 9(b): permanently.'
