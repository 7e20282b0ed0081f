- id: brm-bilge-alarm-on-watch
  type: mcq
  stem: You are the only person on the bridge at noon in open water when a bilge alarm sounds for the lazarette. What do you do?
  options:
    - Stay on the bridge and call the engineer to check it
    - Check the radar is clear, then go aft and look yourself
    - Stop the engines, then go aft and look yourself
    - Silence it and leave a note for the next rounds
  answers:
    - Stay on the bridge and call the engineer to check it
  explanation: You may not leave until relieved, however empty the sea looks. Stopping does not end the watch, as the yacht is still under way. The alarm needs attention now, from someone else.
  cardId: brm-stay-on-bridge
  citation: STCW A-VIII/2
- id: brm-sole-look-out-case
  type: mcq
  stem: In which case could you properly keep the watch alone?
  options:
    - Clear afternoon, open sea, deckhand on immediate call
    - Clear night, open sea, radar guard zone and BNWAS set
    - Foggy morning, open sea, deckhand on immediate call
    - Clear afternoon, open sea, no one able to hear a call
  answers:
    - Clear afternoon, open sea, deckhand on immediate call
  explanation: A sole look-out needs daylight, safe conditions and help at hand. Alarms do not make it acceptable at night, and fog needs a dedicated look-out even by day.
  cardId: brm-sole-look-out
  citation: STCW A-VIII/2
- id: brm-hand-steering-at-night
  type: mcq
  stem: At night on a 60 m yacht with no view astern from the wheel, you put your only look-out on the helm. What else is needed?
  options:
    - Another person as look-out
    - Nothing, as the helmsman faces forward
    - A shorter BNWAS period
    - A guard zone on both radars
  answers:
    - Another person as look-out
  explanation: A helmsman watches the compass and cannot give full attention to the look-out. The small-vessel exception needs an all-round view. Electronic alarms do not fill the post.
  cardId: brm-helmsman-not-look-out
  citation: STCW A-VIII/2
- id: brm-hidden-by-pillar
  type: mcq
  figure: diagram:brm-blind-sectors
  stem: You stay seated as shown. Why might the other vessel remain unseen until she is very close?
  options:
    - On a collision course her bearing does not change
    - On a collision course her bearing draws quickly aft
    - The shaded sector narrows as the range increases
    - Her sidelights are screened from vessels ahead of her
  answers:
    - On a collision course her bearing does not change
  explanation: A steady bearing keeps her behind the same pillar while the range closes. If her bearing drew aft she would soon appear in a window. Moving about shifts the blind sector.
  cardId: brm-blind-sector-cure
  citation: Rule 5
- id: brm-slowing-during-dinner
  type: mcq
  stem: You need to slow down at once for a crossing vessel. The guests are dining and the engineer has not been warned. What do you do?
  options:
    - Slow down now and explain afterwards
    - Ring the engineer and wait for agreement
    - Ask the Master for permission to slow
    - Make a small turn that nobody will feel
  answers:
    - Slow down now and explain afterwards
  explanation: The engines are at the OOW's disposal. Notice to the engineer is given where possible, but waiting for it uses up the time that you need.
  cardId: brm-use-of-engines
  citation: STCW A-VIII/2
- id: brm-legal-rest-pattern
  type: mcq
  stem: Which pattern of rest in 24 hours meets the normal minimum?
  options:
    - 6 hours and 4 hours
    - 5 hours and 5 hours
    - 4 hours, 4 hours and 3 hours
    - 7 hours and 2 hours
  answers:
    - 6 hours and 4 hours
  explanation: You need 10 hours in at most two periods, one of at least 6. Two periods of 5 hours reach the total but lack the long sleep.
  cardId: brm-minimum-rest
  citation: MSN 1877
- id: brm-bnwas-cabin-alarm
  type: mcq
  stem: The BNWAS period is 6 minutes and the OOW collapses just after resetting it. About when does the alarm first sound in the Master's or back-up officer's cabin?
  options:
    - After 6 minutes 30 seconds
    - After exactly 6 minutes
    - After 12 minutes 30 seconds
    - After 18 minutes
  answers:
    - After 6 minutes 30 seconds
  explanation: The light flashes at 6 minutes, the bridge alarm sounds 15 seconds later, and the remote alarm 15 seconds after that. The dormant period is not repeated between stages.
  cardId: brm-bnwas-stages
  citation: MSC.128(75)
- id: brm-due-every-watch
  type: mcq
  stem: You have been on autopilot for three hours of a quiet ocean watch. Which check must be made at least once in the watch?
  options:
    - Trying the hand steering
    - Steering from the steering flat
    - Running the engines astern
    - Sending a DSC test call
  answers:
    - Trying the hand steering
  explanation: Hand steering is tested every watch so that you know it will work when needed. Steering from the steering flat belongs to the three-monthly emergency drill.
  cardId: brm-once-a-watch
  citation: STCW A-VIII/2
- id: brm-paperwork-on-watch
  type: mcq
  stem: In coastal traffic, the purser asks you to finish the arrival crew list during your watch. Which response fits your duty?
  options:
    - Leave it until you have been relieved
    - Do it at the chart table with the CPA alarm set
    - Do it while the look-out takes the watch
    - Do it in short spells between BNWAS resets
  answers:
    - Leave it until you have been relieved
  explanation: Safe navigation comes first and no other job may interfere with it. A look-out assists you but cannot take over an officer's watch.
  cardId: brm-oow-role
  citation: STCW A-VIII/2
- id: brm-bnwas-replaces-look-out
  type: tf
  stem: With the BNWAS running, a yacht may do without a dedicated look-out at night.
  answers:
    - 'false'
  explanation: The BNWAS only detects an officer who has stopped responding. It sees nothing outside, and the sole look-out allowance is for daylight.
  cardId: brm-bnwas-use
  citation: SOLAS V/19
- id: brm-breath-reading-thirty
  type: tf
  stem: An officer on watch on a UK yacht with 30 micrograms of alcohol per 100 ml of breath is over the legal limit.
  answers:
    - 'true'
  explanation: The seafarers' limit is 25 micrograms. The figure of 35 found in older books no longer applies at sea.
  cardId: brm-alcohol-limit
  citation: Railways and Transport Safety Act 2003
- id: brm-match-watch-sources
  type: match
  stem: Match each source to what it is.
  pairs:
    - left: STCW A-VIII/2
      right: International watch standard
    - left: MGN 315
      right: UK guidance
    - left: Bridge Procedures Guide
      right: Industry best practice
    - left: Standing orders
      right: The Master's instructions
  explanation: STCW is mandatory, the MCA explains it in MGN 315, and the ICS guide adds good practice. Standing orders apply all three to one yacht.
  cardId: brm-watch-sources
  citation: MGN 315
- id: brm-match-bnwas-stages
  type: match
  stem: Match each BNWAS step to what happens.
  pairs:
    - left: Dormant period ends
      right: Light on the bridge
    - left: First stage
      right: Sound on the bridge
    - left: Second stage
      right: Master or back-up officer called
    - left: Third stage
      right: Other crew called
  explanation: The alarm gives the OOW two chances to respond before it spreads to the people who can come and help.
  cardId: brm-bnwas-stages
  citation: MSC.128(75)
- id: brm-bnwas-tonnage
  type: blank
  stem: A bridge navigational watch alarm system is required from ____ GT.
  answers:
    - '150'
    - 150 GT
    - one hundred and fifty
  explanation: The threshold is 150 GT, lower than the 300 GT at which radar and AIS are required.
  cardId: brm-bnwas-use
  citation: SOLAS V/19
- id: brm-weekly-rest-hours
  type: blank
  stem: A watchkeeper must normally have at least ____ hours of rest in any 7 days.
  answers:
    - "77"
    - seventy-seven
    - seventy seven
    - 77 hours
    - 77 h
  explanation: The weekly minimum is 77 hours, so seven days of exactly 10 hours is not enough.
  cardId: brm-minimum-rest
  citation: MSN 1877
- id: brm-oow-represents
  type: blank
  stem: While in charge of the watch, the OOW is the ____'s representative.
  answers:
    - Master
    - Captain
    - Master's
    - Captain's
  explanation: You act for the Master, and not for the owner or charterer, in navigating the yacht safely.
  cardId: brm-oow-role
  citation: STCW A-VIII/2
