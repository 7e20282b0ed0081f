- id: shp-q-report-lead
  type: mcq
  figure: diagram:shp-cable-leads
  stem: How would you report the cable at B to the bridge?
  options:
    - Short stay
    - Long stay
    - Up and down
    - Brought up
  answers:
    - Short stay
  explanation: It leads steeply but is not vertical. Up and down is A and long stay is C. Brought up describes the yacht, not the angle of the cable.
  cardId: shp-cable-reports
  citation: Standard practice
- id: shp-q-scope-sum
  type: mcq
  stem: Charted depth is 14 m, high water adds 4 m and the hawse pipe is 2 m above the sea. How much cable gives a scope of five to one?
  options:
    - 100 m
    - 70 m
    - 90 m
    - 80 m
  answers:
    - 100 m
  explanation: The height to the hawse pipe at high water is 20 m, and five times that is 100 m. Using the charted depth alone gives 70 m, which is too little when the tide rises.
  cardId: shp-scope
  citation: Standard practice
- id: shp-q-choose-spot
  type: mcq
  stem: All four spots are sheltered and have room to swing. Which do you choose?
  options:
    - 15 m, firm sand
    - 10 m, seagrass
    - 12 m, smooth rock
    - 14 m, sand beside a power cable
  answers:
    - 15 m, firm sand
  explanation: Sand holds well and is not harmed. The seagrass is shallower, but holds badly and is often protected by law.
  cardId: shp-holding-ground
  citation: Standard practice
- id: shp-q-deep-anchorage
  type: mcq
  stem: You are to anchor in 45 m. How should the anchor go down?
  options:
    - Walked back in gear, with the yacht almost stopped
    - Let go from the hawse pipe with the brake fully off
    - Let go from the waterline at two knots astern
    - Walked back in gear at three knots astern
  answers:
    - Walked back in gear, with the yacht almost stopped
  explanation: The weight of so much falling cable can overcome the brake. Walking back controls it, but speed over the ground would overload the motor.
  cardId: shp-walking-back
  citation: Standard practice
- id: shp-q-cable-rumbles
  type: mcq
  stem: After you hold on, the cable goes taut, jerks, slackens and goes taut again, with a rumble. What do you report?
  options:
    - The anchor is dragging
    - She is brought up
    - The anchor is aweigh
    - The cable is up and down
  answers:
    - The anchor is dragging
  explanation: The anchor is catching and breaking free along the bottom. When she is brought up, the cable eases once and stays quiet.
  cardId: shp-brought-up
  citation: Standard practice
- id: shp-q-order-to-let-go
  type: mcq
  stem: The bridge orders "Let go", but you have just seen a paddleboarder pass under the bow. What do you do?
  options:
    - Hold on and tell the bridge why
    - Let go, as the bridge has the con
    - Shout a warning and let go slowly
    - Let go the other anchor instead
  answers:
    - Hold on and tell the bridge why
  explanation: Only you can see under the flare. Missing the position costs a few minutes, while an anchor or running cable can kill.
  cardId: shp-before-letting-go
  citation: COSWP
- id: shp-q-stream-or-wind
  type: mcq
  stem: There is a light northerly breeze and a 2 knot stream setting east. Which heading do you use for the final approach?
  options:
    - West
    - North
    - East
    - South
  answers:
    - West
  explanation: The stream is the stronger force. It flows towards the east, so you stem it by heading west. Heading north would leave it on your beam.
  cardId: shp-approach
  citation: Standard practice
- id: shp-q-clearing-away
  type: mcq
  stem: You are preparing an anchor. What must be confirmed before the stopper and lashings come off?
  options:
    - The brake is on and the windlass in gear
    - The brake is off and the windlass out of gear
    - The anchor ball has been hoisted forward
    - The bitter end has been released below
  answers:
    - The brake is on and the windlass in gear
  explanation: Something else must be holding the anchor first. With the brake off and the clutch out, it would run as soon as the stopper was lifted.
  cardId: shp-clear-away
  citation: Standard practice
- id: shp-q-short-scope
  type: mcq
  stem: Why does an anchor drag when too little cable is out?
  options:
    - The pull lifts the shank and frees the flukes
    - The cable is too light to sink to the bottom
    - The anchor lands upside down on the seabed
    - The swinging circle is too small to set it
  answers:
    - The pull lifts the shank and frees the flukes
  explanation: Flukes are shaped to dig in under a level pull. An upward pull is how you break an anchor out when weighing.
  cardId: shp-catenary
  citation: Standard practice
- id: shp-q-ride-on-motor
  type: tf
  stem: It is good practice to lie at anchor with the load on the windlass motor, ready for heaving.
  answers:
    - "false"
  explanation: Snatch loads can wreck the gearing. The stopper passes them to the hull's structure.
  cardId: shp-stopper
  citation: Standard practice
- id: shp-q-cable-on-seagrass
  type: tf
  stem: Your cable can damage seagrass even when the anchor itself lies in sand.
  answers:
    - "true"
  explanation: The chain sweeps the seabed as she swings. The clear patch must be large enough for both.
  cardId: shp-holding-ground
  citation: Standard practice
- id: shp-q-ground-tackle
  type: match
  stem: Match each part of the anchor gear to its description.
  pairs:
    - left: Gypsy
      right: Wheel that grips the chain
    - left: Hawse pipe
      right: Houses the anchor's shank
    - left: Spurling pipe
      right: Leads to the chain locker
    - left: Bitter end
      right: Inboard end of the cable
  explanation: "Follow the cable inboard: hawse pipe, stopper, gypsy, spurling pipe, and finally the bitter end."
  cardId: shp-cable-path
  citation: Standard practice
- id: shp-q-anchor-orders
  type: match
  stem: Match each foredeck order to its meaning.
  pairs:
    - left: Let go
      right: Drop it on the brake
    - left: Walk back
      right: Lower it under power
    - left: Hold on
      right: Stop the cable
    - left: Heave away
      right: Bring the cable in
  explanation: Letting go is done out of gear. Walking back and heaving both use the motor.
  cardId: shp-walking-back
  citation: Standard practice
- id: shp-q-shackles-to-metres
  type: blank
  stem: Four shackles of cable are ____ metres.
  answers:
    - 110
    - 110 m
    - one hundred and ten
    - 110m
    - 110 metres
    - 110 meters
  explanation: Each shackle is 27.5 m, and 4 × 27.5 = 110 m.
  cardId: shp-shackle
  citation: Standard practice
- id: shp-q-root-rule
  type: blank
  stem: By the rule of 1.5 times the square root of the depth, 16 m of water calls for ____ shackles.
  answers:
    - 6
    - six
    - 6 shackles
  explanation: The square root of 16 is 4, and 1.5 × 4 = 6. The answer is in shackles, though the depth is in metres.
  cardId: shp-square-root-rule
  citation: Standard practice
- id: shp-q-cable-curve
  type: blank
  stem: The curve in which an anchor cable hangs is called the ____.
  answers:
    - catenary
    - catenary curve
  explanation: Its weight must be lifted before the cable can straighten, so it acts as a spring in gusts.
  cardId: shp-catenary
  citation: Standard practice
