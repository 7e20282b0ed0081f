- id: nav-q-index-which-way
  type: mcq
  stem: Your track is 000°T and the headland's echo should run down the dashed line. What do you do to regain the track?
  options:
  - Alter to port, as you are set to starboard
  - Alter to starboard, as you are set to port
  - Hold on, as the echo is outside the line
  - Move the index line out to meet the echo
  answers:
  - Alter to port, as you are set to starboard
  explanation: The headland is to port and further off than planned, so you are to starboard of the track. There may be dangers on that side too. Moving the line only hides the error.
  cardId: nav-parallel-index
  citation: MGN 379
  figure: diagram:nav-index-unlabelled
- id: nav-q-echoes-in-line
  type: mcq
  stem: You can see only one ship, close on your starboard beam. Which echo is hers?
  options:
  - Echo 2
  - Echo 1
  - Echo 3
  - None of the three
  answers:
  - Echo 1
  explanation: The pulse has bounced between the two hulls, painting again at twice and three times the range. The nearest and strongest echo is the real one.
  cardId: nav-false-echoes
  citation: Standard practice
  figure: diagram:nav-radar-unlabelled
- id: nav-q-clean-centre
  type: mcq
  stem: In a rough sea, the middle two miles of the radar picture are completely blank. What is the likeliest reason?
  options:
  - Too little rain clutter control
  - The gain is set too high
  - Too much sea clutter control
  - The pulse length is too short
  answers:
  - Too much sea clutter control
  explanation: Rough water should give some clutter. A blank centre means that close echoes are being suppressed, including any small craft. Too much gain would fill the screen.
  cardId: nav-sea-clutter
  citation: MGN 379
- id: nav-q-cross-stream-aspect
  type: mcq
  stem: In a strong cross stream, a ship's true vector does not match the aspect of her lights. What is the likeliest cause?
  options:
  - The radar is sea stabilised
  - The display is set to north-up
  - The radar is on a long pulse
  - The radar is ground stabilised
  answers:
  - The radar is ground stabilised
  explanation: A ground-stabilised vector shows her track over the seabed, which differs from her heading in a stream. Sea stabilisation would match her lights.
  cardId: nav-stabilisation
  citation: MGN 379
- id: nav-q-detect-range
  type: mcq
  stem: Your scanner is 9 m high. At about what range could a steep island 64 m high first show?
  options:
  - 24 miles
  - 19 miles
  - 18 miles
  - 7 miles
  answers:
  - 24 miles
  explanation: 2.2 × (3 + 8) = 24.2 miles. Your own horizon is only 6.6 miles, and the island's height supplies the rest. Adding the heights before taking the root gives 19.
  cardId: nav-radar-horizon
  citation: Standard practice
- id: nav-q-tug-and-tow-merge
  type: mcq
  stem: A tug and her tow, on the same bearing, paint as one echo. What is most likely to separate them?
  options:
  - A longer pulse
  - A shorter pulse
  - More gain
  - True motion
  answers:
  - A shorter pulse
  explanation: Targets on one bearing are separated by range discrimination, which improves with a shorter pulse. More gain makes echoes larger and merges them further.
  cardId: nav-discrimination
  citation: Standard practice
- id: nav-q-log-input-wrong
  type: mcq
  stem: The radar's speed input is stuck at 5 knots while you make 13. Which ARPA data is wrong?
  options:
  - Targets' ranges and bearings
  - Targets' CPAs and times to CPA
  - Targets' true courses and speeds
  - Targets' relative vectors
  answers:
  - Targets' true courses and speeds
  explanation: Range, bearing and relative motion are measured directly, so CPA is still right. True vectors are worked out using your own speed, so they mislead you about aspect.
  cardId: nav-arpa-input-error
  citation: MGN 379
- id: nav-q-vector-jumps
  type: mcq
  stem: Two tracked vessels pass close to each other, and one's vector suddenly swings round. What should you suspect first?
  options:
  - Your gyro compass has failed
  - It is a second-trace echo
  - A racon has been triggered
  - The tracker has swapped targets
  answers:
  - The tracker has swapped targets
  explanation: When echoes merge, the tracker can leave with the wrong one. Reacquire both and check by eye. A gyro failure would affect every target.
  cardId: nav-target-swap
  citation: MGN 379
- id: nav-q-band-for-squall
  type: mcq
  stem: You have both radars running in a tropical downpour. Which is more likely to show a ship inside the rain?
  options:
  - S band, because its wavelength is longer
  - X band, because its wavelength is shorter
  - S band, because its frequency is higher
  - X band, because its beam is narrower
  answers:
  - S band, because its wavelength is longer
  explanation: The 10 cm waves of S band are scattered much less by raindrops. Its frequency is the lower of the two, 3 GHz against 9.
  cardId: nav-radar-bands
  citation: MGN 379
- id: nav-q-arpa-instant
  type: tf
  stem: The CPA shown 20 seconds after you acquire a target is reliable enough to act on.
  answers:
  - 'false'
  explanation: The tracker needs about a minute for a trend and three for full accuracy. Acting sooner is acting on scanty information.
  cardId: nav-arpa-delay
  citation: MSC.192(79)
- id: nav-q-gain-speckle
  type: tf
  stem: A faint speckle over the background shows that the radar's gain is about right.
  answers:
  - 'true'
  explanation: The receiver is then sensitive enough to show the weakest echoes. A perfectly black background may mean that they are being lost.
  cardId: nav-radar-gain
  citation: Standard practice
- id: nav-q-trial-guarantee
  type: tf
  stem: A trial manoeuvre allows for the action that the other vessel is likely to take.
  answers:
  - 'false'
  explanation: It assumes that all targets hold their course and speed. After you alter, keep watching to see that the result is what you expected.
  cardId: nav-trial-manoeuvre
  citation: MGN 379
- id: nav-q-false-echo-types
  type: match
  stem: Match each appearance to its cause.
  pairs:
  - left: Arc at one range
    right: Side lobes
  - left: Equal steps on one bearing
    right: Multiple echoes
  - left: Echo in a shadow sector
    right: Indirect echo
  - left: Dotted spirals
    right: Another radar
  explanation: Each has its own pattern. Treat an echo as real until you have shown that it is not.
  cardId: nav-side-lobes
  citation: Standard practice
- id: nav-q-radar-control-jobs
  type: match
  stem: Match each control to its job.
  pairs:
  - left: Gain
    right: Amplifies all echoes
  - left: Tuning
    right: Matches receiver to transmitter
  - left: Sea clutter
    right: Weakens nearby echoes
  - left: Brilliance
    right: Sets screen brightness
  explanation: Brilliance changes only the display. The other three decide whether a weak echo is shown at all.
  cardId: nav-radar-gain
  citation: Standard practice
- id: nav-q-vector-for-risk
  type: blank
  stem: To see at a glance how close each target will pass, select ____ vectors.
  answers:
  - relative
  - relative motion
  explanation: Extend a relative vector past the centre, and its nearest point is the CPA. A true vector that points at you does not by itself mean collision.
  cardId: nav-arpa-vectors
  citation: MGN 379
- id: nav-q-performance-monitor
  type: blank
  stem: In mid-ocean, with no targets about, you prove that the radar is working by using its performance ____.
  answers:
  - monitor
  - monitor test
  - test
  - check
  explanation: A set can lose power gradually with no obvious sign, and an empty screen proves nothing. The monitor gives a reading to compare with the one recorded at installation.
  cardId: nav-radar-performance
  citation: MGN 379
