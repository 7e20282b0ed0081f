- id: com-dots-where
  type: mcq
  figure: diagram:com-radar-dots
  stem: Your X-band radar shows this. Where should you look for survivors?
  options:
    - About 3 miles off, on the starboard bow
    - About 7 miles off, on the starboard bow
    - About 10 miles off, on the starboard bow
    - Anywhere along the line of the dots
  answers:
    - About 3 miles off, on the starboard bow
  explanation: A SART answers each radar pulse with 12 replies, and the radar draws the later ones further out. Only the nearest dot marks the raft, and here it is on the first ring, at 3 miles. The middle and far end of the line are just delayed replies, with nothing there.
  cardId: com-sart-picture
  citation: IAMSAR Volume III
- id: com-radar-for-sart
  type: mcq
  stem: You are joining a search for a raft with a radar SART. Which radar set-up is best?
  options:
    - X-band, on the 12 mile range
    - S-band, on the 12 mile range
    - X-band, on the 0.75 mile range
    - S-band, on the 48 mile range
  answers:
    - X-band, on the 12 mile range
  explanation: A radar SART replies only to X-band radar, so an S-band set shows nothing at any range. Its 12 dots stretch for about 8 miles, and the 12 mile range lets you recognise the line. On a very short range you would see a dot or two at most, easily taken for clutter.
  cardId: com-sart-picture
  citation: IAMSAR Volume III
- id: com-lanyard-on-rail
  type: mcq
  stem: On your rounds you find the float-free EPIRB's lanyard tied to the rail. What is the effect?
  options:
    - The beacon would go down with the yacht
    - The beacon is correctly secured for sea
    - The pull would switch it on as she sinks
    - The lanyard would part at its weak link
  answers:
    - The beacon would go down with the yacht
  explanation: A float-free EPIRB must be able to reach the surface when its hydrostatic release lets it go. Tied to the rail, it would sink with the yacht. A liferaft's painter has a weak link, but this lanyard has none. It stays coiled on the beacon, for tying to the raft.
  cardId: com-epirb-release
  citation: MSC.471(101)
- id: com-save-epirb-battery
  type: mcq
  stem: After six hours in the raft, a guest suggests switching the EPIRB off to save it. What do you do?
  options:
    - Leave it on until rescuers say otherwise
    - Run it for ten minutes in every hour
    - Switch it off until you see an aircraft
    - Switch it off, as the alert has been sent
  answers:
    - Leave it on until rescuers say otherwise
  explanation: The first alert is only the start. You keep drifting, so rescuers need fresh positions, and then the homing signal when they arrive. Running the beacon for part of each hour interrupts both. There is no need to save it after six hours, because the battery lasts at least 48.
  cardId: com-epirb-in-raft
  citation: Standard practice
- id: com-washdown-alert
  type: mcq
  stem: The EPIRB starts flashing after being knocked from its bracket during a washdown. What is the right action?
  options:
    - Switch it off and call the rescue centre
    - Switch it off and put it back in its bracket
    - Leave it running and wait to be called
    - Run its self-test to cancel the alert it sent
  answers:
    - Switch it off and call the rescue centre
  explanation: The flashing means that the beacon is on, and its first burst may already have reached a rescue centre. Switching off stops further bursts but cannot recall that one, so putting it quietly back would leave a search starting. Call the centre at once and give the hex ID and your position.
  cardId: com-epirb-false-alert
  citation: Standard practice
- id: com-target-972
  type: mcq
  stem: A circle with a cross appears on the ECDIS, with an identity beginning 972. What is it?
  options:
    - A man overboard beacon
    - A liferaft's AIS-SART
    - A float-free EPIRB with AIS
    - A search and rescue aircraft
  answers:
    - A man overboard beacon
  explanation: The circle with a cross is shared by all AIS locating beacons, so the first three digits tell you which it is. 972 is a man overboard beacon, which means a person in the water. A liferaft's AIS-SART begins 970, and an EPIRB 974. Treat any of them as a distress.
  cardId: com-ais-beacons
  citation: ITU-R M.585
- id: com-beacon-for-deck-crew
  type: mcq
  stem: You want your own bridge to be alerted and guided at once if a deckhand falls overboard. Which device does that?
  options:
    - An AIS man overboard beacon
    - A 406 MHz-only personal beacon
    - A lifejacket strobe light
    - A radar reflector on the lifejacket
  answers:
    - An AIS man overboard beacon
  explanation: Your own yacht is usually the quickest rescuer, and an AIS beacon puts an alarm and a position directly on her display. A 406 MHz beacon reaches much further, but its alert goes by satellite to a rescue centre, and your bridge cannot receive it. A strobe helps only if someone is already looking.
  cardId: com-personal-beacons
  citation: Standard practice
- id: com-sart-on-floor
  type: mcq
  stem: A survivor has switched on the SART and laid it on the raft's floor. What should you change?
  options:
    - Raise it upright on its pole outside
    - Float it in the sea on its lanyard
    - Hoist a radar reflector next to it
    - Switch it off until a ship is in sight
  answers:
    - Raise it upright on its pole outside
  explanation: Radar works by line of sight, so a SART's range depends on its height. Upright and at least 1 m above the sea, it should reach a ship at 5 miles, but on the floor perhaps less than 2. It is the EPIRB that floats on a lanyard, and a reflector can shield the SART.
  cardId: com-sart-mounting
  citation: IAMSAR Volume III
- id: com-yacht-sold
  type: mcq
  stem: A yacht is sold and renamed but keeps her flag. What must be done about her EPIRB?
  options:
    - Update the details in the beacon registry
    - Nothing, as it sends the new name
    - Have it recoded to send the new name
    - Activate it once to reset the record
  answers:
    - Update the details in the beacon registry
  explanation: An EPIRB sends a code, its hex ID, and never the yacht's name. The rescue centre looks that code up in the register, so an old entry has it ringing the previous owner and searching for the wrong name. The flag is unchanged, so the beacon itself needs no recoding.
  cardId: com-epirb-registration
  citation: MSN 1924
- id: com-satellites-hear-homing
  type: tf
  stem: Satellites detect an EPIRB by its 121.5 MHz signal.
  answers: ['false']
  explanation: An EPIRB sends two signals for two jobs. The 406 MHz burst reaches the Cospas-Sarsat satellites and raises the alarm. The weak 121.5 MHz signal is only for aircraft and lifeboats to home on once they are close, and satellites do not listen to it.
  cardId: com-epirb-frequencies
  citation: MSC.471(101)
- id: com-self-test-silent
  type: tf
  stem: The monthly EPIRB self-test can be run without raising a distress alert.
  answers: ['true']
  explanation: The self-test checks the beacon without sending an alert, so you can run it every month and log the result. Use only that function. Switching the beacon on, or putting it in water to see whether it works, sends a real alert that you would have to report to the rescue centre.
  cardId: com-epirb-tests
  citation: SOLAS IV/15
- id: com-drill-with-sealed-battery
  type: tf
  stem: The sealed battery of a survival craft VHF should be fitted for each drill, to prove that it works.
  answers: ['false']
  explanation: The sealed battery is kept only for distress, and its unbroken seal is your proof that the full charge is there. Using it in a drill would prove that it worked then, but leave an unknown charge for the liferaft. Test the radio with its rechargeable battery instead.
  cardId: com-survival-vhf-battery
  citation: SOLAS IV/7
- id: com-match-alert-chain
  type: match
  stem: Match each link in an EPIRB alert to its job.
  pairs:
    - left: Satellite
      right: Picks up the beacon
    - left: Local user terminal
      right: Ground receiving station
    - left: Mission control centre
      right: Routes the alert
    - left: Rescue centre
      right: Sends the help
  explanation: 'The alert passes along a chain. The satellite hears the beacon and sends the signal down to a local user terminal, which is only a ground station. The two centres are easily confused: the mission control centre sorts and forwards the alert, while the rescue centre sends ships and aircraft.'
  cardId: com-epirb-alert-path
  citation: IAMSAR Volume III
- id: com-match-sart-ranges
  type: match
  stem: Match each display to what it tells you.
  pairs:
    - left: Line of 12 dots
      right: Radar SART some miles off
    - left: Wide arcs
      right: Radar SART about a mile off
    - left: Complete circles
      right: Radar SART very close
    - left: Circle with a cross
      right: AIS-SART
  explanation: The nearer you are, the wider the angle over which your radar triggers a SART. Its dots therefore spread into arcs at about a mile, and into full circles when you are very close. A circle with a cross is no radar echo at all, but the symbol plotted for an AIS-SART.
  cardId: com-sart-picture
  citation: IAMSAR Volume III
- id: com-epirb-hours
  type: blank
  stem: An EPIRB must be able to transmit for at least ____ hours.
  answers:
    - "48"
    - forty-eight
    - forty eight
    - 48 hours
    - 48 h
    - 48h
  explanation: An EPIRB must transmit for at least 48 hours, because rescue far from land can take a long time and the searchers need your position as you drift. So leave it switched on. The tempting 96 hours is a radar SART's standby time, and a personal beacon typically lasts only 24.
  cardId: com-epirb-frequencies
  citation: MSC.471(101)
- id: com-sart-standby
  type: blank
  stem: A radar SART's battery must give ____ hours on standby, followed by 8 hours of replying.
  answers:
    - "96"
    - ninety-six
    - ninety six
    - 96 hours
    - 96 h
    - 96h
  explanation: A SART stays silent until a radar pulse strikes it, so it uses little power and can wait for 96 hours, then still reply for 8. You can therefore switch it on early and leave it. The 48 hour figure belongs to the EPIRB, which transmits regularly from the start.
  cardId: com-sart-mounting
  citation: IAMSAR Volume III
