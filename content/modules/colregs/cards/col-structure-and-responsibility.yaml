- id: col-where-rules-apply
  front: In which waters do the COLREGs apply?
  back: The high seas and all connected waters navigable by seagoing vessels
  detail: They bind all vessels there, including tenders.
  citation: Rule 1(a)
- id: col-local-rules
  front: How do a harbour authority's special rules relate to the COLREGs?
  back: You obey them, and they must conform as closely as possible
  detail: Find them in sailing directions, byelaws and local notices.
  citation: Rule 1(b)
- id: col-special-construction
  front: Who decides the lights of a special vessel that cannot comply fully?
  back: Her government
  detail: It sets the closest possible compliance.
  citation: Rule 1(e)
- id: col-six-parts
  front: What do Parts B, C and D of the COLREGs cover?
  back: Steering and sailing; lights and shapes; sound and light signals
  detail: Rules 4 to 19, 20 to 31 and 32 to 37. Part A is general, and Part E covers exemptions.
  citation: MSN 1781
- id: col-four-annexes
  front: What are the subjects of the four COLREGs Annexes?
  back: Lights and shapes, fishing signals, sound equipment, distress
  detail: That is their order, I to IV.
  citation: MSN 1781
- id: col-part-f
  front: What is Part F of the COLREGs about?
  back: IMO audits of States
  detail: Rules 39 to 41, in force since 2016.
  citation: Rule 41
- id: col-section-one
  front: Which steering Rules apply in any visibility?
  back: Rules 4 to 10
  detail: Section I of Part B.
  citation: Rule 4
- id: col-section-two
  figure: diagram:col-fog-edge-encounter
  front: You can see vessel A. Which Section do you add to Section I for her?
  back: Section II, Rules 11 to 18
  detail: She is in sight, although there is fog nearby.
  citation: Rule 11
- id: col-section-three
  figure: diagram:col-fog-edge-encounter
  front: Vessel B shows only on radar. Which Rule do you add to Section I for her?
  back: Rule 19
  detail: You are near restricted visibility and she is not in sight.
  citation: Rule 19(a)
- id: col-who-is-responsible
  front: Whom does Rule 2 hold responsible for neglect?
  back: The vessel, her owner, master and crew
  detail: The officer on watch is included.
  citation: Rule 2(a)
- id: col-ordinary-practice
  front: Besides the Rules themselves, which precautions must you not neglect?
  back: Those required by the ordinary practice of seamen or by special circumstances
  detail: Keeping clear of an anchored vessel is one example.
  citation: Rule 2(a)
- id: col-departure-test
  front: When may you depart from the Rules?
  back: When it is necessary to avoid immediate danger
  detail: Convenience is never enough.
  citation: Rule 2(b)
- id: col-uk-text
  front: Which UK notice contains the text of the COLREGs?
  back: MSN 1781
  detail: A Merchant Shipping Notice carries mandatory detail.
  citation: MSN 1781
- id: col-breach-is-offence
  front: Must there be a collision before a breach of the Rules is an offence?
  back: No
  detail: The owner, the Master and the person conducting the vessel can each be prosecuted.
  citation: SI 1996/75
