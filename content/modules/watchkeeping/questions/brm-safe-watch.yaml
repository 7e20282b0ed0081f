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
  explanation: The OOW stays on the bridge until properly relieved, because the look-out must never stop. The alarm could mean flooding, so someone else must check it now. A clear radar can change while you are aft, and stopping the engines does not end the watch, as the yacht is still under way.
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
  explanation: You may be sole look-out only in daylight, when you have assessed it as safe and help can come immediately. The clear afternoon with a deckhand on call meets all three conditions. Guard zones and the BNWAS do not replace a person at night, and fog needs a dedicated look-out even by day.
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
  explanation: Steering and look-out are separate duties, because a helmsman watches the compass and cannot give full attention to the sea. The exception is a small vessel with an all-round view, which yours lacks. At night you cannot be sole look-out yourself, and radar guard zones do not fill the post, so call another person.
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
  explanation: A vessel on a collision course keeps a steady bearing while the range closes. If you stay seated, the pillar's blind sector stays on that same bearing and hides her all the way in. A bearing that drew aft would bring her into a window. Move about the bridge to shift the sector.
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
  explanation: The helm, engines and whistle are at the OOW's disposal, so that safety never waits for permission. You warn the engineer when there is time, and here there is none. A small turn might spare the guests' dinner, but the other vessel would not notice it and it may not clear her.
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
  explanation: You need 10 hours of rest in any 24, in no more than two periods, one of at least 6 hours. Six plus four meets all three tests. Five plus five reaches 10 but has no long sleep. Three periods are too many, and seven plus two makes only 9 hours.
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
  explanation: 'The dormant period runs once, and then the stages follow quickly. The light flashes at 6 minutes, the bridge alarm sounds 15 seconds later, and the cabin alarm 15 seconds after that: 6 minutes 30 seconds. At exactly 6 minutes there is only the light, which gives the OOW a chance to respond.'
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
  explanation: Hand steering is tried at least once a watch, because a fault can stay hidden for hours while the autopilot steers. You need to know that the wheel will answer before an emergency. Steering from the steering flat belongs to the three-monthly drill, and the astern test to departure and arrival.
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
  explanation: The OOW takes on no job that interferes with safe navigation, and coastal traffic needs your full attention. The crew list must wait. A CPA alarm seems to cover you, but it warns only of targets that are being tracked. A look-out assists you and cannot take over an officer's watch.
  cardId: brm-oow-role
  citation: STCW A-VIII/2
- id: brm-bnwas-replaces-look-out
  type: tf
  stem: With the BNWAS running, a yacht may do without a dedicated look-out at night.
  answers:
    - 'false'
  explanation: The BNWAS detects an officer who has fallen asleep or collapsed, and then calls for help. It sees and hears nothing outside the yacht, so it cannot do a look-out's job. The OOW may be sole look-out only in daylight, and at night you post a dedicated look-out as well.
  cardId: brm-bnwas-use
  citation: SOLAS V/19
- id: brm-breath-reading-thirty
  type: tf
  stem: An officer on watch on a UK yacht with 30 micrograms of alcohol per 100 ml of breath is over the legal limit.
  answers:
    - 'true'
  explanation: The UK limit for professional seafarers is 25 micrograms per 100 ml of breath, so 30 is over it. Older books give a higher figure, which no longer applies at sea. Do not confuse the breath limit with the blood limit of 50 mg per 100 ml. Your company may be stricter still.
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
  explanation: Tell them apart by who writes them. STCW is the mandatory international standard, and MGN 315 is the UK's guidance on applying it. The Bridge Procedures Guide comes from the International Chamber of Shipping, so it is industry advice and not law. Standing orders are one Master's instructions for one yacht.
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
  explanation: 'The alarm spreads outwards, giving the OOW two chances before it wakes anyone else. The flashing light comes first but is not a numbered stage: the first stage is the sound on the bridge. The second calls the Master or back-up officer, and the third calls other crew if nobody has responded.'
  cardId: brm-bnwas-stages
  citation: MSC.128(75)
- id: brm-bnwas-tonnage
  type: blank
  stem: A bridge navigational watch alarm system is required from ____ GT.
  answers:
    - '150'
    - 150 GT
    - one hundred and fifty
  explanation: SOLAS requires a BNWAS from 150 GT, the same step as the signalling lamp, and it must run whenever the yacht is under way at sea. It calls help if the officer falls asleep or collapses. The figure of 300 GT is the next step, which brings radar and AIS.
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
  explanation: Tiredness builds up over days, so there is a weekly minimum of 77 hours as well as the daily 10. Both must be met. Seven days at the daily minimum gives only 7 x 10 = 70 hours, which is 7 hours short, so some days must include more rest.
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
  explanation: The Master is responsible for the yacht but cannot always be on the bridge, so the OOW acts for the Master in navigating safely and obeying the COLREGs. You do not represent the owner or charterer. If they ask for a change of plan, pass the request to the Master.
  cardId: brm-oow-role
  citation: STCW A-VIII/2
