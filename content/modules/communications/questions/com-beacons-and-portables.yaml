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
  explanation: The line of 12 dots is a SART, which lies at the dot nearest to you, here on the first ring. The others are delayed replies and mark nothing.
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
  explanation: A SART replies only to X-band. Its dots stretch about 8 miles, so a very short range would show one at most.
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
  explanation: An EPIRB lanyard has no weak link and is not a painter. It stays coiled on the beacon, for tying to a raft or a person.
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
  explanation: Rescuers need continuous updates as you drift, and the homing signal when they arrive. The battery lasts at least 48 hours.
  cardId: com-epirb-in-raft
  citation: Standard practice
- id: com-washdown-alert
  type: mcq
  stem: The EPIRB starts flashing after being knocked from its bracket during a washdown. What is the right action?
  options:
    - Switch it off and call the rescue centre
    - Switch it off and put it back in its bracket
    - Leave it running and wait to be called
    - Take it below, where the signal is blocked
  answers:
    - Switch it off and call the rescue centre
  explanation: The first burst may already have been received. Only a call to the rescue centre stops the response.
  cardId: com-epirb-false-alert
  citation: Standard practice
- id: com-target-972
  type: mcq
  stem: A circle with a cross appears on the ECDIS, with an identity beginning 972. What is it?
  options:
    - A man overboard beacon
    - A liferaft's AIS-SART
    - A virtual wreck marker
    - A search and rescue aircraft
  answers:
    - A man overboard beacon
  explanation: 972 is a man overboard device. An AIS-SART has the same symbol but begins 970. Treat either as a distress.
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
  explanation: The AIS beacon puts an alarm and a position on your own display. A 406 MHz alert goes ashore by satellite, and your bridge cannot receive it.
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
  explanation: Radar is line of sight, so height gives range. The EPIRB is the one that floats, and a reflector can shield the SART.
  cardId: com-sart-mounting
  citation: IAMSAR Volume III
- id: com-yacht-sold
  type: mcq
  stem: A yacht is sold and renamed but keeps her flag. What must be done about her EPIRB?
  options:
    - Update the details in the beacon registry
    - Nothing, as it sends the new name
    - Replace its hydrostatic release
    - Activate it once to reset the record
  answers:
    - Update the details in the beacon registry
  explanation: The beacon sends only a code. Unless the register is updated, the rescue centre will ring the old owner and look for the wrong name.
  cardId: com-epirb-registration
  citation: MSN 1924
- id: com-satellites-hear-homing
  type: tf
  stem: Satellites detect an EPIRB by its 121.5 MHz signal.
  answers: ['false']
  explanation: Satellites receive 406 MHz. The weak 121.5 MHz signal is for aircraft and lifeboats to home on.
  cardId: com-epirb-frequencies
  citation: MSC.471(101)
- id: com-self-test-silent
  type: tf
  stem: The monthly EPIRB self-test can be run without raising a distress alert.
  answers: ['true']
  explanation: The test function checks the battery and transmitter without sending an alert. Never test by switching the beacon on or putting it in water.
  cardId: com-epirb-tests
  citation: SOLAS IV/15
- id: com-drill-with-sealed-battery
  type: tf
  stem: The sealed battery of a survival craft VHF should be fitted for each drill, to prove that it works.
  answers: ['false']
  explanation: Once the seal is broken its charge is unknown and it must be replaced. Drills use the rechargeable battery.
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
  explanation: The alert passes down this chain in order. Only the rescue centre tasks ships and aircraft.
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
  explanation: As you close, the radar's side lobes trigger the SART over a wider angle, spreading the dots into rings. An AIS-SART is a plotted symbol and gives no echo.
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
  explanation: It runs for two days. The 96 hours often quoted is a radar SART's standby time.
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
  explanation: It uses little power until a radar triggers it, so you can switch it on early and leave it.
  cardId: com-sart-mounting
  citation: IAMSAR Volume III
