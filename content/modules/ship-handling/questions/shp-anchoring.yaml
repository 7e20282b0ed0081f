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
  explanation: The bridge cannot see the cable, so you describe its angle in standard words. B leads steeply but is not vertical, which is short stay. Up and down means vertical, as at A, and long stay stretches well ahead, as at C. "Brought up" says that the anchor is holding, and describes no angle.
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
  explanation: Scope is cable length divided by the height from seabed to hawse pipe, taken at high water when that height is greatest. The height is 14 + 4 + 2 = 20 m, and 5 x 20 = 100 m. Using the charted depth alone gives 70 m, which is too little as the tide rises.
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
  explanation: An anchor holds by digging in, and firm sand lets it do that without harming anything. The seagrass is tempting because it is shallowest, but it holds badly, takes decades to recover and is often protected. Flukes slide over smooth rock, and near a power cable a dragging anchor could hook it.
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
  explanation: Beyond about 20 to 25 m, the weight of falling cable can overcome the brake and run away, so you lower the anchor under power. The windlass pays out slowly, so the yacht must be almost stopped. Walking back at three knots astern would put her whole momentum on the motor.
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
  explanation: A dragging anchor catches and breaks free again and again, so the cable jerks, and the rumble is the anchor scraping along the bottom. The first slackening can look like being brought up. When she really is brought up, the cable comes taut once, then slackens and stays quiet.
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
  explanation: The last check before letting go is to look over the side, because the bridge cannot see under the bow. The order was given without knowing what you know, so hold on and report. Missing the position costs a few minutes. A shouted warning does not prove that the paddleboarder is clear.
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
  explanation: You approach into the wind or the stream, whichever is stronger, because that is how she will lie. Here the stream wins. A stream is named by where it flows to, so you stem an east-going stream by heading west. Heading north into the breeze would let the stream carry you sideways.
  cardId: shp-approach
  citation: Standard practice
- id: shp-q-clearing-away
  type: mcq
  stem: You are preparing an anchor. What must be confirmed before the stopper and lashings come off?
  options:
    - The brake is on and the windlass in gear
    - The brake is off and the windlass out of gear
    - The anchor has been walked out to the waterline
    - The brake is off and the windlass has power on
  answers:
    - The brake is on and the windlass in gear
  explanation: Never remove one thing that holds the anchor until another has the weight. With the brake on and the windlass in gear, it cannot move when the stopper and lashings come off. Out of gear with the brake off is the state for letting go, so the cable would run while your hands were beside it.
  cardId: shp-clear-away
  citation: Standard practice
- id: shp-q-short-scope
  type: mcq
  stem: Why does an anchor drag when too little cable is out?
  options:
    - The pull lifts the shank and frees the flukes
    - The cable piles on top of the anchor and fouls it
    - The flukes are pulled too deep into the soft seabed
    - The swinging circle is too small to set it
  answers:
    - The pull lifts the shank and frees the flukes
  explanation: 'Flukes dig in only when the pull is along the seabed. The weight of a long cable keeps its last part on the bottom, but a short one pulls upwards, lifts the shank and breaks the anchor out, just as when weighing. The anchor may have set perfectly: the angle of pull is the problem.'
  cardId: shp-catenary
  citation: Standard practice
- id: shp-q-ride-on-motor
  type: tf
  stem: It is good practice to lie at anchor with the load on the windlass motor, ready for heaving.
  answers:
    - "false"
  explanation: A windlass is built to lift the anchor and cable, and the snatching of a whole yacht can wreck its gearing. The stopper passes that load into the hull, so lie to the stopper with the brake on and the windlass out of gear. Putting it back in gear takes only moments.
  cardId: shp-stopper
  citation: Standard practice
- id: shp-q-cable-on-seagrass
  type: tf
  stem: Your cable can damage seagrass even when the anchor itself lies in sand.
  answers:
    - "true"
  explanation: 'Much of the cable lies on the seabed, and it sweeps round the anchor as the yacht swings, tearing up whatever grows there. Seagrass takes many decades to recover. Dropping the anchor on sand is therefore not enough: the clear patch must be big enough for the cable as well.'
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
  explanation: Follow the cable inboard. It enters by the hawse pipe, where the anchor's shank stows, and passes over the gypsy, which grips the links. It then drops through the spurling pipe to the locker, where the bitter end is secured. The hawse pipe leads outboard, and the spurling pipe leads below.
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
  explanation: '"Let go" and "walk back" both send the anchor down. Letting go is a free fall controlled by the brake, with the windlass out of gear, while walking back lowers it with the motor. "Heave away" uses the motor to bring cable in, and "hold on" stops it where it is.'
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
  explanation: Cable is measured in shackles of 15 fathoms, which is 27.5 m, so four shackles are 4 x 27.5 = 110 m. You need this conversion because depths and swinging room are in metres. If you answered 60, you multiplied by 15 and found the length in fathoms.
  cardId: shp-shackle
  citation: Standard practice
- id: shp-q-root-rule
  type: blank
  stem: By the rule of 1.5 times the square root of the depth, 16 m of water calls for ____ shackles.
  answers:
    - 6
    - six
    - 6 shackles
  explanation: Take the square root of the depth first, and then multiply. The square root of 16 is 4, and 1.5 x 4 = 6 shackles. The depth goes in as metres but the answer comes out in shackles. Leaving out the square root gives 24, far more than you need.
  cardId: shp-square-root-rule
  citation: Standard practice
- id: shp-q-cable-curve
  type: blank
  stem: The curve in which an anchor cable hangs is called the ____.
  answers:
    - catenary
    - catenary curve
  explanation: "The cable's own weight makes it hang in a curve called the catenary. This keeps the pull on the anchor horizontal, and absorbs shocks because a gust must lift the cable before it can straighten. Scope is a different thing: the ratio of cable length to height that produces the curve."
  cardId: shp-catenary
  citation: Standard practice
