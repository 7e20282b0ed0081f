- id: col-q-channel-position
  type: mcq
  figure: diagram:col-channel-position-question
  stem: All four yachts are heading up the page in this narrow channel, with deep water right to its edges. Which is placed as Rule 9 requires?
  options:
    - D
    - A
    - B
    - C
  answers:
    - D
  explanation: D is near the outer limit on her own starboard side. B is in the middle and A is on the wrong side. C is only just right of centre, which is not enough when it is safe to go farther over.
  cardId: col-channel-side
  citation: Rule 9(a)
- id: col-q-hear-overtake-port
  type: mcq
  figure: diagram:col-signal-question-a
  stem: In a narrow channel, a ferry astern sounds this signal. You are content for her to pass. What do you do?
  options:
    - Sound prolonged, short, prolonged, short and leave room to port
    - Sound prolonged, short, prolonged, short and leave room to starboard
    - Repeat her signal back to her and leave room to port
    - Sound one short blast and leave room to starboard
  answers:
    - Sound prolonged, short, prolonged, short and leave room to port
  explanation: Two prolonged and two short means that she intends to pass on your port side. You agree with prolonged, short, prolonged, short and take steps to let her by. Repeating a signal is not the international reply.
  cardId: col-overtake-port-signal
  citation: Rule 34(c)
- id: col-q-fishing-in-fairway
  type: mcq
  figure: lights:fishing-not-making-way/ahead/night
  stem: This vessel is working in the fairway ahead of your 45 m yacht. What does Rule 9 require of her?
  options:
    - Not to impede you, whatever your draught
    - Not to impede you, only if you are confined
    - Nothing, as power gives way to fishing
    - To haul her gear and leave the port area
  answers:
    - Not to impede you, whatever your draught
  explanation: Red over white shows that she is fishing, and she must not impede any other vessel navigating within the channel. The "confined" condition belongs to the paragraphs on small, sailing and crossing vessels. You must still avoid her if risk develops.
  cardId: col-channel-fishing
  citation: Rule 9(c)
- id: col-q-cross-ahead-of-tanker
  type: mcq
  figure: diagram:col-channel-crossing-question
  stem: You want to cross this channel in a 55 m motor yacht. The ship can navigate only within it, and your crossing would force her to slow. What do you do?
  options:
    - Wait clear of the channel and cross astern of her
    - Cross now, as she has you on her starboard side
    - Cross now, as your yacht is more than 20 m long
    - Sound five short blasts and cross at full speed
  answers:
    - Wait clear of the channel and cross astern of her
  explanation: Rule 9(d) forbids any vessel to cross if that impedes a ship confined to the channel. It does not depend on your length, and you cannot use the crossing Rule to create the very situation that you must prevent.
  cardId: col-channel-crossing
  citation: Rule 9(d)
- id: col-q-five-in-reply
  type: mcq
  stem: You signal to overtake in a narrow channel, and the vessel ahead replies with five short blasts. What now?
  options:
    - Stay astern and do not start to pass
    - Pass on the opposite side instead
    - Pass slowly on the side you signalled
    - Reply with five blasts and then pass
  answers:
    - Stay astern and do not start to pass
  explanation: "When you need her help to pass, you wait for her agreement: prolonged, short, prolonged, short. Five short blasts mean doubt instead, and she may see a danger that you cannot. They are not an invitation to try her other side or to creep past, so stay astern."
  cardId: col-overtake-agree
  citation: Rule 9(e)(i); Rule 34(d)
- id: col-q-hear-at-bend
  type: mcq
  stem: Nearing a blind river bend in clear weather, you hear one prolonged blast from beyond it. What do you do?
  options:
    - Answer with one prolonged blast and keep well to starboard
    - Answer with one short blast and keep well to starboard
    - Answer with five short blasts and stop in mid-channel
    - Stay silent until she is in sight, then signal
  answers:
    - Answer with one prolonged blast and keep well to starboard
  explanation: One prolonged blast warns that a vessel is nearing the bend, and Rule 34(e) tells you to answer with the same signal. Keeping to starboard then lets you pass port to port. One short blast would be wrong, because it reports a turn to a vessel that is already in sight.
  cardId: col-bend-signal
  citation: Rule 34(e); Rule 9(f)
- id: col-q-big-sloop-channel
  type: mcq
  stem: Your 58 m sloop is under sail alone in a fairway. A container ship that cannot leave it is approaching. What is your duty?
  options:
    - Act early to leave her room to pass
    - Stand on, as power gives way to sail
    - Stand on, as you are over 20 m long
    - Hold on unless she shows a cylinder
  answers:
    - Act early to leave her room to pass
  explanation: "Under Rule 9(b), a sailing vessel of any length must not impede a ship that can safely navigate only within the fairway, so leave her room early. Power giving way to sail is the trap: Rule 18 expressly yields to Rule 9. She needs no cylinder to be protected."
  cardId: col-channel-small-sail
  citation: Rule 9(b); Rule 8(f)(i)
- id: col-q-channel-anchor-case
  type: mcq
  stem: In which case is anchoring in a narrow channel justified?
  options:
    - You have lost both engines and are setting onto the bank
    - Your berth will not be free for another half an hour
    - The guests want to be landed by tender at a nearby quay
    - You want the crew to rig fenders before going alongside
  answers:
    - You have lost both engines and are setting onto the bank
  explanation: An anchored vessel blocks a channel, so Rule 9(g) tells you to avoid anchoring if the circumstances admit. With no engines and the bank close they do not, and the anchor is your way to stop. Waiting for a berth is only a convenience, and can be done outside the channel.
  cardId: col-channel-anchoring
  citation: Rule 9(g)
- id: col-q-dinghy-in-channel
  type: mcq
  stem: Your yacht is confined to a channel. A dinghy sails into it ahead on a steady bearing, and seems not to have seen you. What do you do?
  options:
    - Sound at least five short blasts and take way off
    - Sound one prolonged blast and keep your speed
    - Sound at least five short blasts and keep your speed
    - Turn out of the channel at once to give her room
  answers:
    - Sound at least five short blasts and take way off
  explanation: "The dinghy should not impede you, but that gives you no right of way: once there is risk of collision, you too must act. Five or more short blasts show your doubt, and taking way off gives you both time. Signalling without slowing stakes everything on her hearing you."
  cardId: col-channel-doubt
  citation: Rule 34(d); Rule 8(f)(iii)
- id: col-q-agreement-shifts-duty
  type: tf
  stem: Once a vessel has signalled agreement to be overtaken, she becomes responsible for keeping clear.
  answers:
    - "false"
  explanation: Her signal means that she agrees and will take steps to let you pass safely. It does not move the responsibility. Rule 9(e)(ii) leaves the overtaking vessel with her full duty under Rule 13, so you must keep out of the way until finally past and clear.
  cardId: col-channel-overtaker-duty
  citation: Rule 9(e)(ii)
- id: col-q-channel-side-fog
  type: tf
  stem: The duty to keep to the starboard side of a narrow channel applies even when no other vessel is about.
  answers:
    - "true"
  explanation: Rule 9(a) applies whenever you follow a narrow channel, and does not depend on traffic or risk of collision. The middle may look safer when the channel seems empty, but being on your own side already is what protects you from the vessel you have not yet detected.
  cardId: col-channel-side
  citation: Rule 9(a)
- id: col-q-signal-only-if-needed
  type: tf
  stem: Rule 9 requires an overtaking signal only when the vessel ahead has to act to let you pass safely.
  answers:
    - "true"
  explanation: The overtaking signals ask for her help, so Rule 9(e) requires them only when you cannot pass unless she acts, for example by moving over. They are not needed for every pass in a channel. Where there is ample room, you simply overtake and keep clear under Rule 13.
  cardId: col-channel-signal-when
  citation: Rule 9(e)(i)
- id: col-q-match-channel-signals
  type: match
  stem: Match each narrow channel signal to its meaning.
  pairs:
    - left: Two prolonged, one short
      right: Overtaking on your starboard side
    - left: Two prolonged, two short
      right: Overtaking on your port side
    - left: Prolonged, short, prolonged, short
      right: I agree
    - left: One prolonged
      right: Nearing a blind bend
  explanation: "Two prolonged blasts open a request to overtake, and the short blasts that follow give the side: one for starboard and two for port, as in the turning signals. The agreement is Morse C, which means yes. A single prolonged blast is a warning to vessels hidden round a bend."
  cardId: col-overtake-starboard-signal
  citation: Rule 34(c); Rule 34(e)
- id: col-q-match-channel-duties
  type: match
  stem: Match each vessel in a narrow channel to her particular duty.
  pairs:
    - left: Following the channel
      right: Keep to the starboard side
    - left: Nearing a hidden stretch
      right: Be especially alert and cautious
    - left: Agreeing to be overtaken
      right: Take steps to permit passing
    - left: Engaged in fishing
      right: Impede no vessel in the channel
  explanation: Rule 9 gives each activity its own duty. Keeping to starboard separates traffic, and extra caution covers what a bend may hide. A vessel that agrees to be overtaken helps one particular vessel to pass, while a vessel fishing must leave room for every vessel navigating in the channel.
  cardId: col-bend-caution
  citation: Rule 9
- id: col-q-channel-length
  type: blank
  stem: A power-driven vessel of less than ____ metres must not impede a ship that can safely navigate only within a narrow channel.
  answers:
    - 20
    - twenty
    - 20 m
    - 20m
    - 20 metres
    - 20 meters
  explanation: Rule 9(b) tells vessels of less than 20 m not to impede a ship confined to the channel, because they can usually find water where she cannot. That includes nearly every tender. The length limit does not apply to sailing vessels, which have the same duty at any size.
  cardId: col-channel-small-sail
  citation: Rule 9(b)
- id: col-q-safe-and-practicable
  type: blank
  stem: Keep as near to the starboard outer limit of a channel as is safe and ____.
  answers:
    - practicable
    - practical
  explanation: Rule 9(a) says "safe and practicable". Practicable means what can reasonably be done, allowing for your draught, the bank and the current. It does not mean convenient, so cutting a corner or staying just right of the middle is not enough when there is good water farther over.
  cardId: col-channel-side
  citation: Rule 9(a)
- id: col-q-overtaking-time
  type: blank
  stem: You make 8 knots behind a barge making 5. You must gain 0.3 miles to be past and clear, which takes ____ minutes.
  answers:
    - 6
    - six
    - 6 minutes
    - 6 min
    - 6 mins
  explanation: "You gain on her only by the difference in speeds: 8 - 5 = 3 knots. Then 0.3 miles divided by 3 knots is a tenth of an hour, or 6 minutes. Meanwhile your full 8 knots carries you 0.8 miles, so you need at least that much clear channel."
  cardId: col-channel-overtaker-duty
  citation: Rule 9(e); Rule 13(d)
