- id: sig-oral-list-distress-signals
  title: The distress signals
  questionText: Tell me all the ways in which a vessel can show that she is in distress.
  referenceAnswer: "Red parachute or hand flares, red star shells and orange smoke. Flames on the vessel, flags November Charlie, a square flag with a ball, and outstretched arms slowly raised and lowered. A gun about every minute, or a continuous fog signal. SOS by any method. By radio: Mayday, a DSC alert, a satellite alert, an EPIRB and a SART."
  markingPoints:
    - id: pyrotechnics
      text: Gives red flares
      citation: Annex IV 1(i); Annex IV 1(j)
      isCritical: true
      followUpText: What might she take from her locker, and in what colours?
      cardId: sig-pyrotechnic-colours
    - id: smoke
      text: Gives orange smoke
      citation: Annex IV 1(i); Annex IV 1(j)
      followUpText: What would show up best in bright sunshine?
      cardId: sig-pyrotechnic-colours
    - id: visual
      text: Gives at least three of flames, NC, square flag and ball, and the arm signal
      citation: Annex IV 1
      followUpText: She has no pyrotechnics left. What else might you see?
      cardId: sig-distress-visual
    - id: sound
      text: "Gives a signal by sound: the gun every minute or the continuous fog signal"
      citation: Annex IV 1
      followUpText: What might you hear across the water?
      cardId: sig-distress-by-sound
    - id: sos
      text: Gives SOS by any method
      citation: Annex IV 1
      followUpText: She has only a torch. What can she do?
      cardId: sig-distress-by-sound
    - id: radio
      text: Gives at least three of Mayday, DSC, satellite alert, EPIRB and SART
      citation: Annex IV 1
      isCritical: true
      followUpText: And if she is over the horizon?
      cardId: sig-distress-by-radio
- id: sig-oral-firing-a-rocket
  title: Firing a rocket
  questionText: The Master orders you to fire a parachute rocket in a fresh breeze. Talk me through doing it safely, and tell me what it should do.
  referenceAnswer: I check that no helicopter is near, put on gloves and read the instructions. I go to the lee side, clear of masts and people, and hold it with the arrow up, about fifteen degrees downwind. It should reach three hundred metres and burn red for at least forty seconds. If it misfires, I keep it pointing outboard for the stated time and then ditch it.
  markingPoints:
    - id: aircraft
      text: Checks that no helicopter is nearby
      citation: Standard practice
      isCritical: true
      followUpText: Is there any time when you would not fire it?
      cardId: sig-rocket-aim
    - id: position
      text: Stands on the lee side
      citation: Standard practice
      followUpText: Where do you stand?
      cardId: sig-rocket-aim
    - id: clear
      text: Holds it clear of people or rigging
      citation: Standard practice
      followUpText: What do you look for around you and overhead?
      cardId: sig-rocket-aim
    - id: aim
      text: Aims it slightly downwind
      citation: Standard practice
      followUpText: Where do you point it?
      cardId: sig-rocket-aim
    - id: performance
      text: Says that it reaches about 300 metres
      citation: LSA Code 3.1
      followUpText: How high does it go?
      cardId: sig-rocket-performance
    - id: burn-time
      text: Says that it burns for at least 40 seconds
      citation: LSA Code 3.1
      followUpText: How long does a look-out have to see it?
      cardId: sig-rocket-performance
  unsafeActions:
    - id: look-into-misfire
      text: Looks into the end of a rocket that has not fired
      consequence: It may fire late and cause fatal injury.
      citation: Standard practice
- id: sig-oral-red-flare-sighted
  title: A red flare at night
  questionText: It is two in the morning and you see a red parachute flare on your starboard bow. What are your actions?
  referenceAnswer: That is a distress signal. I take a compass bearing and note the time and our position. I call the Master, post extra look-outs, and check radar, AIS and channel 16. We report to the rescue centre, with a Mayday Relay if needed, and head down the bearing while the crew prepare for recovery. I log it all.
  isSittingOnly: true
  markingPoints:
    - id: distress
      text: Treats the flare as a distress signal
      citation: Annex IV 1(i)
      followUpText: What does that light mean to you?
      cardId: sig-pyrotechnic-colours
    - id: bearing
      text: Takes a bearing of the flare
      citation: SOLAS V/33; IAMSAR Volume III
      followUpText: It will be gone in half a minute. What do you need from it?
      cardId: sig-sighting-a-flare
    - id: master
      text: Calls the Master
      citation: SOLAS V/33; IAMSAR Volume III
      isCritical: true
      followUpText: Who on board needs to know?
      cardId: sig-sighting-a-flare
    - id: report
      text: Informs the rescue centre or relays the distress
      citation: SOLAS V/33; IAMSAR Volume III
      followUpText: You hear nothing on the radio. Does anyone else know?
      cardId: sig-sighting-a-flare
    - id: assist
      text: Proceeds towards it to assist
      citation: SOLAS V/33; IAMSAR Volume III
      isCritical: true
      followUpText: What happens to your passage now?
      cardId: sig-sighting-a-flare
  unsafeActions:
    - id: carry-on
      text: Carries on without reporting or investigating
      consequence: You may be the only witness, and the survivors are left to die.
      citation: SOLAS V/33
