- id: col-q-stand-on-escape
  type: mcq
  figure: diagram:col-stand-on-question
  stem: You are the motor yacht. The ship is at two miles on a steady bearing and has ignored five short blasts. Which action is best?
  options:
    - B, a bold turn to starboard
    - A, a bold turn to port round her stern
    - C, hold on until collision is unavoidable
    - C, with a small increase of speed
  answers:
    - B, a bold turn to starboard
  explanation: It is apparent that she is not acting, so you may. Turn away to starboard. Going for her stern looks natural, but a late starboard turn by her would then meet you bow to bow.
  cardId: col-no-port-turn
  citation: Rule 17(a)(ii); Rule 17(c)
- id: col-q-trawler-port-bow
  type: mcq
  figure: lights:trawling-under-50m-making-way/starboard/night
  stem: Your motor yacht has these lights on her port bow in open water, on a steady bearing. What do you do?
  options:
    - Give way, keeping well clear of her gear
    - Stand on, because she is on your port side
    - Stand on, but sound five short blasts now
    - Give way only if she shows two red lights
  answers:
    - Give way, keeping well clear of her gear
  explanation: Green over white is a vessel trawling, and power keeps clear of fishing from whichever side she comes. Her green sidelight would make you stand-on only if she were an ordinary power-driven vessel.
  cardId: col-power-keeps-clear
  citation: Rule 18(a)(iii)
- id: col-q-sail-meets-nuc
  type: mcq
  figure: lights:nuc-making-way/ahead/night
  stem: You are sailing on starboard tack, and these lights are fine on your bow on a steady bearing. Who keeps clear?
  options:
    - You, as she is not under command
    - She does, as you are on starboard tack
    - She does, as power gives way to sail
    - Both, as you are meeting head-on
  answers:
    - You, as she is not under command
  explanation: Two all-round reds with sidelights mean not under command and making way. She cannot manoeuvre as the Rules require, so Rule 18 makes even a sailing vessel keep out of her way. Being on starboard tack does not help you, because tack matters only between two sailing vessels.
  cardId: col-sail-keeps-clear
  citation: Rule 18(b)(i)
- id: col-q-cylinder-crossing
  type: mcq
  figure: lights:constrained-by-draught/starboard/day
  stem: This ship is following a deep-water approach and will cross from your port side. What should your motor yacht do?
  options:
    - Act early to leave her room to pass
    - Stand on until she is seen not to give way
    - Stand on, but at a much reduced speed
    - Cross ahead of her, sounding one short blast
  answers:
    - Act early to leave her room to pass
  explanation: The cylinder shows that she is constrained by her draught and can hardly leave her track. Rule 18(d) tells you to avoid impeding her, which means leaving room early, before risk develops. Standing on because she is to port would create the very problem that you must prevent.
  cardId: col-cbd-duty
  citation: Rule 18(d)(i); Rule 8(f)(i)
- id: col-q-tug-port-bow
  type: mcq
  figure: lights:towing-under-50m-tow-200m-or-less/starboard/night
  stem: These lights are on your motor yacht's port bow at five miles in open water, steady. She shows nothing else. What is your duty at this stage?
  options:
    - Stand on, watching both her and her tow
    - Give way, as all tugs have priority
    - Give way, as she is restricted by her work
    - Turn to port to pass astern of the tug
  answers:
    - Stand on, watching both her and her tow
  explanation: She is towing but does not show red, white, red, so she is an ordinary power-driven vessel and gives way. Allow for her being slow to turn, and never aim between a tug and her tow.
  cardId: col-towing-status
  citation: Rule 15; Rule 17(a)(i); Rule 27(c)
- id: col-q-when-must-act
  type: mcq
  stem: At what point does action by the stand-on vessel become compulsory?
  options:
    - When the other vessel's action alone can no longer avoid collision
    - When the other vessel is first seen not to be taking proper action
    - When the range has closed to the CPA in the standing orders
    - When five short blasts have been sounded and not answered
  answers:
    - When the other vessel's action alone can no longer avoid collision
  explanation: Seeing that she is not acting only permits you to manoeuvre. The Rule compels it when she can no longer save the situation by herself. Good practice is to act well before then.
  cardId: col-stand-on-must
  citation: Rule 17(b)
- id: col-q-helpful-slowdown
  type: mcq
  stem: You are stand-on to a ship four miles to port, which has just begun turning to starboard. Why is it wrong to slow down to help her?
  options:
    - She is aiming to pass astern, where slowing would leave you
    - A change of speed always needs the Master's prior consent
    - Slowing down would make you the give-way vessel instead
    - The Rules allow only course changes when vessels are in sight
  answers:
    - She is aiming to pass astern, where slowing would leave you
  explanation: "Rule 17 tells you to keep your speed as well as your course, because she plans her manoeuvre on both. Her turn to starboard aims at the water that you are about to leave, and slowing keeps you in it. It would not make you the give-way vessel: that duty stays hers."
  cardId: col-stand-on-hold
  citation: Rule 17(a)(i)
- id: col-q-nuc-and-cable-ship
  type: mcq
  stem: A ship with failed steering is closing a cable layer at work. What does Rule 18 say about the two?
  options:
    - It gives neither priority over the other
    - The cable layer must keep out of the way
    - The disabled ship must keep out of the way
    - The one with the other to starboard gives way
  answers:
    - It gives neither priority over the other
  explanation: The ship is not under command and the cable layer is restricted in her ability to manoeuvre. By definition neither can keep out of the way, so Rule 18 does not rank them, although memory aids often put not under command first. Each does what she can, as Rule 2 requires.
  cardId: col-nuc-meets-ram
  citation: Rule 18; Rule 2(a)
- id: col-q-give-way-timing
  type: mcq
  stem: You are the give-way vessel, and risk of collision is clear at five miles in open water. When should you alter?
  options:
    - Now, by a large amount
    - At two miles, by a large amount
    - Now, by just enough to miss her
    - When she sounds five short blasts
  answers:
    - Now, by a large amount
  explanation: Rule 16 asks for action that is both early and substantial, so that you keep well clear and she can see that you are doing so. Risk is already clear, so turn boldly now. A large turn at two miles leaves her guessing, and she may start to act herself.
  cardId: col-give-way-action
  citation: Rule 16
- id: col-q-five-is-optional
  type: tf
  stem: When you doubt that the give-way vessel is doing enough, the five-blast signal is optional.
  answers:
    - "false"
  explanation: Rule 34(d) says that a vessel in doubt shall immediately give at least five short and rapid blasts. "Shall" makes it a duty, because the other officer may not have seen you. Only the light signal of five or more flashes that may go with it is optional.
  cardId: col-five-blasts
  citation: Rule 34(d)
- id: col-q-still-give-way
  type: tf
  stem: The give-way vessel must still keep clear after the stand-on vessel has begun her own avoiding action.
  answers:
    - "true"
  explanation: Rule 17(d) says that nothing the stand-on vessel does under that Rule relieves the give-way vessel of her duty to keep out of the way. The two do not swap roles. If you are giving way and see her turn, you must still make sure of passing well clear.
  cardId: col-give-way-remains
  citation: Rule 17(d)
- id: col-q-wig-on-water
  type: tf
  stem: A WIG craft moving on the surface of the water follows the steering Rules as a power-driven vessel.
  answers:
    - "true"
  explanation: A WIG craft must keep well clear of all other vessels when she is taking off, landing or flying near the surface. That special duty belongs to flight. When she operates on the water, Rule 18(f)(ii) treats her as a power-driven vessel, which gives way or stands on as usual.
  cardId: col-seaplane-wig
  citation: Rule 18(f)(ii)
- id: col-q-match-stand-on-stages
  type: match
  stem: You would be the stand-on vessel. Match each stage to your position under the Rules.
  pairs:
    - left: Long range, no risk yet
      right: Free to manoeuvre
    - left: Risk of collision begins
      right: Shall hold course and speed
    - left: She is clearly not acting
      right: May take action
    - left: She alone cannot avoid you
      right: Shall take action
  explanation: Before risk exists you are free. After that, remember shall, may, shall. You hold so that she can predict you. You may act once it is apparent that she is not acting, and you must act when she alone can no longer avoid you. Use the "may" stage, and the last never comes.
  cardId: col-stand-on-may
  citation: Rule 17
- id: col-q-match-who-keeps-clear
  type: match
  stem: Match each crossing in open water to the vessel that keeps clear.
  pairs:
    - left: Motor yacht and sloop under sail
      right: The motor yacht
    - left: Sloop under sail and trawler fishing
      right: The sloop
    - left: Trawler fishing and dredger at work
      right: The trawler
    - left: Ferry and ship not under command
      right: The ferry
  explanation: Rule 18 makes the vessel that can manoeuvre more easily keep clear, whichever side the other is on. Power keeps clear of sail, sail of fishing, and all three of vessels restricted or not under command. That is why the trawler stands on for the sloop but gives way to the dredger.
  cardId: col-fishing-keeps-clear
  citation: Rule 18
- id: col-q-early-and-substantial
  type: blank
  stem: A give-way vessel takes early and ____ action to keep well clear.
  answers:
    - substantial
  explanation: "Rule 16 asks for early and substantial action. Substantial means large enough for her to see and for you to pass well clear. Being early is not enough by itself: a nudge of a few degrees leaves the other officer unsure whether you have seen her."
  cardId: col-give-way-action
  citation: Rule 16
- id: col-q-exceptions-thirteen
  type: blank
  stem: Rule 18 applies except where Rules 9, 10 and ____ require otherwise.
  answers:
    - 13
    - thirteen
    - Rule 13
  explanation: "Three Rules come before Rule 18: Rule 9 on narrow channels, Rule 10 on traffic schemes and Rule 13 on overtaking. So an overtaking vessel keeps clear whatever her type. A fast sloop coming up astern of a motor yacht cannot claim that power gives way to sail."
  cardId: col-rule-eighteen-exceptions
  citation: Rule 18
- id: col-q-course-and-speed
  type: blank
  stem: The stand-on vessel keeps her course and ____.
  answers:
    - speed
  explanation: Rule 17(a)(i) fixes both course and speed, because the give-way vessel plans her manoeuvre on where you will be. Slowing down may feel helpful, but it can leave you exactly where she has aimed to pass astern of you. Hold both, and keep taking bearings.
  cardId: col-stand-on-hold
  citation: Rule 17(a)(i)
