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
  explanation: With a large ship close by, the pulse bounces back and forth between the two hulls. Each extra trip paints another, weaker echo on the same bearing, at twice and three times the range. The nearest echo made only one trip, so it is the real ship and the others are false.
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
  explanation: The sea clutter control reduces the gain close to the yacht. Rough water should leave a few specks there, so a blank centre means that it is set too high, and small craft are being wiped out too. Too much gain would do the opposite, and fill the screen with speckle.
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
  explanation: Her lights show where her bow points. A ground-stabilised vector shows her track over the seabed, and a cross stream makes the two differ. Sea stabilisation uses motion through the water, so its vectors would match her lights. That is why you choose it for collision avoidance.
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
  explanation: Add your radar horizon to the island's, taking each square root separately. The root of 9 is 3 and the root of 64 is 8, so the range is 2.2 x (3 + 8) = 24.2 miles. Adding the heights first gives 19, and using only your own horizon gives 7.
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
  explanation: Two targets on one bearing merge when the pulse is so long that their echoes overlap. A shorter pulse improves this range discrimination and separates them. A longer pulse or more gain helps to find weak targets, but here it makes both echoes larger and merges them further.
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
  explanation: Radar measures range and bearing directly, and gets relative motion and CPA from how they change, so all of those stay right. To find a target's true course and speed, it must remove your own motion. With the wrong speed it removes the wrong amount, and misleads you about her aspect.
  cardId: nav-arpa-input-error
  citation: MGN 379
- id: nav-q-vector-jumps
  type: mcq
  stem: Two tracked vessels pass close to each other, and one's vector suddenly swings round. What should you suspect first?
  options:
    - Your gyro compass has failed
    - It is a second-trace echo
    - Your speed input has dropped to zero
    - The tracker has swapped targets
  answers:
    - The tracker has swapped targets
  explanation: When two echoes merge and part again, the tracker can follow the wrong one, so the vector suddenly shows the other vessel's motion. Reacquire both and check by eye. A gyro failure also swings vectors, but it would affect every target at once, and not just this one.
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
  explanation: "Raindrops scatter short waves much more than long ones, so the 10 cm waves of S band see through rain better than the 3 cm waves of X band. A longer wavelength means a lower frequency: 3 GHz against 9. X band gives finer detail, but the rain masks it."
  cardId: nav-radar-bands
  citation: MGN 379
- id: nav-q-arpa-instant
  type: tf
  stem: The CPA shown 20 seconds after you acquire a target is reliable enough to act on.
  answers:
    - 'false'
  explanation: ARPA works out CPA from a series of positions, and needs about one minute for a trend and three for a full prediction. After 20 seconds the figure looks precise but may be far out. Acting on it is acting on scanty information, so keep watching and take bearings.
  cardId: nav-arpa-delay
  citation: MSC.192(79)
- id: nav-q-gain-speckle
  type: tf
  stem: A faint speckle over the background shows that the radar's gain is about right.
  answers:
    - 'true'
  explanation: The speckle is the receiver's own faint noise. If you can just see it, the set is sensitive enough to show the weakest real echoes too. A perfectly black background looks tidier, but it may mean that the gain is too low and small craft are being lost.
  cardId: nav-radar-gain
  citation: Standard practice
- id: nav-q-trial-guarantee
  type: tf
  stem: A trial manoeuvre allows for the action that the other vessel is likely to take.
  answers:
    - 'false'
  explanation: A trial manoeuvre changes only your own course or speed, and assumes that every target holds hers. It knows nothing of the collision rules or of what she intends. She may alter at the same moment, so after you act, keep watching to see that the CPA really opens.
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
  explanation: "Side lobes and multiple echoes are opposites: the first spread round at one range, and the second repeat outwards on one bearing. An indirect echo is reflected by your own structure, so it often shows in a shadow sector. Spirals across the whole screen come from another radar."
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
  explanation: Gain and brilliance both seem to brighten the picture, but gain amplifies the echoes themselves, while brilliance changes only the screen. The sea clutter control turns the gain down close to the yacht only. Tuning matches the receiver to the transmitter, so that echoes come in at full strength.
  cardId: nav-radar-gain
  citation: Standard practice
- id: nav-q-vector-for-risk
  type: blank
  stem: To see at a glance how close each target will pass, select ____ vectors.
  answers:
    - relative
    - relative motion
  explanation: A relative vector shows how the target moves compared with you, so extend it past the centre and its nearest point is the CPA. If it points at the centre, she is on a collision course. A true vector shows her own course and speed, and does not reveal that at a glance.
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
  explanation: A radar can lose power gradually with no obvious sign, and an empty screen looks the same whether the sea is empty or the set is failing. The performance monitor tests the set without needing a target. Use it before sailing and during each watch.
  cardId: nav-radar-performance
  citation: MGN 379
