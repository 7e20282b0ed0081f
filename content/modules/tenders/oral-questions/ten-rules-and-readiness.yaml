- id: ten-oral-morning-checks
  title: Getting the tender ready
  questionText: The tender will be running guests all day. What do you want checked, and what must be in it, before the first trip?
  markingPoints:
    - id: hull
      text: Checks the hull, such as the drain plug, tubes or bilge
      citation: Standard practice
      followUpText: What do you look at before she goes in the water?
      cardId: ten-daily-checks
    - id: fuel
      text: Checks that there is enough fuel
      citation: Standard practice
      followUpText: How do you know that she will get back?
      cardId: ten-fuel-thirds
    - id: cord
      text: Tests the kill cord
      citation: Standard practice
      isCritical: true
      followUpText: Which safety device do you prove with the engine running?
      cardId: ten-daily-checks
    - id: lifejackets
      text: Carries a suitable lifejacket for everyone
      citation: Standard practice
      isCritical: true
      followUpText: What is on board for each person?
      cardId: ten-equipment
    - id: radio
      text: Carries a working VHF
      citation: Standard practice
      followUpText: How will the driver reach you?
      cardId: ten-equipment
    - id: breakdown
      text: Carries gear for an engine failure, such as an anchor or paddles
      citation: Standard practice
      followUpText: And if the engine stops?
      cardId: ten-anchor-carried
  unsafeActions:
    - id: known-fault
      text: Sends the tender with a kill cord that does not work
      consequence: If the driver falls out, the boat runs on and can circle over people.
      citation: Standard practice
  referenceAnswer: The drain plug is in, the hull and tubes are sound and the bilge pump works. There is fuel for the trips with a third in reserve, and no leaks. We ventilate before starting, then check cooling water, steering and gears, and prove the kill cord. She carries lifejackets for everyone, a tested VHF, anchor, paddles, flares, extinguisher, first aid kit and a spare kill cord. The check is recorded.
- id: ten-oral-who-drives
  title: Authorising a driver
  questionText: You have just arrived in a new country. A deckhand who joined yesterday offers to run the guests ashore. What do you need to know before you agree?
  markingPoints:
    - id: certificate
      text: Checks his training certificate
      citation: Standard practice
      followUpText: What should he be able to show you?
      cardId: ten-driver
    - id: familiar
      text: Requires familiarisation in that boat
      citation: Standard practice
      isCritical: true
      followUpText: He has driven other boats. Is that enough?
      cardId: ten-driver
    - id: fit
      text: Confirms that he is fit to drive, such as rested or sober
      citation: Standard practice
      followUpText: What about his condition today?
      cardId: ten-driver
    - id: local
      text: Checks the local rules, such as licences or speed limits
      citation: Local law
      followUpText: Does it matter which country you are in?
      cardId: ten-local-rules
    - id: load
      text: Keeps within the tender's capacity
      citation: Standard practice
      followUpText: All ten guests want to go together. What decides that?
      cardId: ten-capacity
  unsafeActions:
    - id: untrained
      text: Lets an unassessed driver carry guests
      consequence: A handling error at speed can throw people out or cause a collision.
      citation: Standard practice
  referenceAnswer: I want to see his certificate and know that it is accepted locally. He must have been familiarised and assessed in that boat and authorised by the Master, and be rested and sober. He needs a briefing on local speed limits and closed areas, and must know the collision rules. I check that the party and their bags are within the plate. If anything is missing, someone else drives.
  isSittingOnly: true
