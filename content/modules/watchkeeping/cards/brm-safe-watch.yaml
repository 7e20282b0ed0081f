- id: brm-oow-role
  front: Whom does the officer of the watch represent, and with what first duty?
  back: 'The Master: safe navigation and obeying the COLREGs'
  detail: That means keeping a proper look-out, checking the position often and taking on no other job.
  citation: STCW A-VIII/2
- id: brm-watch-sources
  front: Which UK notice gives guidance on keeping a safe navigational watch?
  back: MGN 315
  detail: STCW A-VIII/2 is the mandatory standard. The ICS Bridge Procedures Guide is industry best practice.
  citation: MGN 315
- id: brm-stay-on-bridge
  front: When may the officer of the watch leave the bridge?
  back: Only when properly relieved
  detail: Send someone else to investigate, and take on no job that interferes with navigation.
  citation: STCW A-VIII/2
- id: brm-use-of-engines
  front: Do you need permission to use the helm, engines or whistle to keep the yacht safe?
  back: No, they are at your disposal
  detail: Warn the engineer if there is time.
  citation: STCW A-VIII/2
- id: brm-sole-look-out
  front: When may the OOW be the sole look-out?
  back: In daylight, when assessed as safe, with help immediately available
  detail: Assess weather, visibility, traffic, dangers and separation schemes each time.
  citation: STCW A-VIII/2
- id: brm-helmsman-not-look-out
  front: Does a person who is hand steering count as the look-out?
  back: No, the two duties are separate
  detail: The exception is a small vessel with an unobstructed all-round view and unspoilt night vision.
  citation: STCW A-VIII/2
- id: brm-blind-sector-cure
  figure: diagram:brm-blind-sectors
  front: How do you keep a look-out in the shaded sectors?
  back: Move about the bridge regularly
  detail: A vessel on a steady bearing can stay behind a pillar all the way in.
  citation: Rule 5
- id: brm-once-a-watch
  front: Which two checks does STCW set for at least once a watch?
  back: Hand steering and compass error
  detail: Check the error after a major alteration too, when possible.
  citation: STCW A-VIII/2
- id: brm-minimum-rest
  front: What is a watchkeeper's minimum rest?
  back: 10 hours in any 24 and 77 in any 7 days
  detail: The 10 hours come in at most two periods, one of 6 hours or more.
  citation: MSN 1877
- id: brm-alcohol-limit
  front: What is the UK breath alcohol limit for a professional seafarer?
  back: 25 micrograms per 100 ml
  detail: The blood limit is 50 mg per 100 ml. Company rules may be stricter.
  citation: Railways and Transport Safety Act 2003
- id: brm-bnwas-use
  front: When must a required BNWAS be running?
  back: Whenever under way at sea
  detail: It is required from 150 GT and does not replace a look-out.
  citation: SOLAS V/19
- id: brm-bnwas-stages
  front: In what order does a BNWAS raise its alarms?
  back: Bridge light, bridge sound, Master or back-up officer, other crew
  detail: They follow a dormant period of 3 to 12 minutes.
  citation: MSC.128(75)
