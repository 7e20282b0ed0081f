- id: col-oral-two-sailing-vessels
  title: Two sailing vessels
  questionText: You are on watch in a sailing yacht, engine off, and another sailing vessel is closing on a steady bearing. Neither is overtaking. How do you decide who keeps clear?
  markingPoints:
    - id: side
      text: Finds the windward side as the side opposite the mainsail
      citation: Rule 12(b)
      followUpText: The wind is right astern. How do you tell her tack?
      cardId: col-windward-side
    - id: different
      text: On different tacks, the vessel with the wind to port keeps clear
      citation: Rule 12(a)(i)
      isCritical: true
      followUpText: Suppose your booms are on opposite sides?
      cardId: col-opposite-tacks
    - id: same
      text: On the same tack, the windward vessel keeps clear
      citation: Rule 12(a)(ii)
      isCritical: true
      followUpText: And with both booms on the same side?
      cardId: col-same-tack
    - id: doubt
      text: On port tack, keeps clear of a windward vessel whose tack is uncertain
      citation: Rule 12(a)(iii)
      followUpText: It is dark and you cannot see her sails. What then?
      cardId: col-tack-doubt
  unsafeActions:
    - id: port-stands-on
      text: Stands on with the wind to port against a yacht on starboard tack
      consequence: Both yachts hold their course and collide.
      citation: Rule 12(a)(i)
  referenceAnswer: The windward side is the side opposite the mainsail. If we have the wind on different sides, the one with it on her port side keeps out of the way. If on the same side, the windward vessel keeps clear. If I have the wind to port and cannot be certain of the tack of a vessel to windward, I keep clear.
- id: col-oral-white-light-ahead
  title: A white light ahead
  figure: lights:power-50m-or-more/astern/night
  questionText: You are making fifteen knots in open water. You see this right ahead, and the range is slowly closing. What could it be, and what do you do?
  markingPoints:
    - id: identify
      text: Gives more than one possibility, such as a sternlight, a small craft or an anchor light
      citation: Rule 21(c); Rule 30(b)
      followUpText: Tell me everything that shows a light like that.
      cardId: col-overtaking-night
    - id: bearings
      text: Checks for risk of collision by compass bearings or radar
      citation: Rule 7
      followUpText: How do you find out more?
      cardId: col-steady-bearing
    - id: keep-clear
      text: Keeps out of her way as the overtaking vessel
      citation: Rule 13(a)
      isCritical: true
      followUpText: Whose job is it to avoid the other?
      cardId: col-overtaking-duty
    - id: signal
      text: Sounds the manoeuvring signal that matches the turn
      citation: Rule 34(a)
      followUpText: Anything on the whistle?
      cardId: col-manoeuvring-blasts
    - id: until-clear
      text: Keeps clear until finally past and clear
      citation: Rule 13(d)
      isCritical: true
      followUpText: Her sidelight comes into view. Does anything change?
      cardId: col-overtaking-ends
  unsafeActions:
    - id: cut-back
      text: Claims to be stand-on once her sidelight opens
      consequence: You converge on a vessel that is rightly holding her course.
      citation: Rule 13(d)
  referenceAnswer: It is probably a sternlight, but could be a small craft or a vessel under 50 metres at anchor. I take compass bearings and plot her. I am overtaking, so I keep out of the way. I alter early to the side with more room, sounding one short blast for starboard or two for port, and pass wide. I remain the give-way vessel until finally past and clear.
- id: col-oral-define-overtaking
  title: Overtaking or crossing
  questionText: You are sailing fast and converging on a motor vessel from somewhere on her quarter. How do you tell whether you are overtaking, and why does it matter?
  markingPoints:
    - id: angle
      text: Defines overtaking as coming from more than 22.5 degrees abaft her beam
      citation: Rule 13(b)
      followUpText: Where is the dividing line?
      cardId: col-overtaking-angle
    - id: night
      text: At night, sees only her sternlight
      citation: Rule 13(b)
      followUpText: How would you know in the dark?
      cardId: col-overtaking-night
    - id: doubt
      text: Assumes overtaking if in doubt
      citation: Rule 13(c)
      isCritical: true
      followUpText: You are right on the line. What now?
      cardId: col-overtaking-doubt
    - id: precedence
      text: Keeps clear when overtaking, even under sail
      citation: Rule 13(a)
      isCritical: true
      followUpText: Do your sails help your case?
      cardId: col-overtaking-precedence
  unsafeActions:
    - id: sail-stands-on
      text: Stands on because power gives way to sail
      consequence: The vessel ahead holds her course and you run into her quarter.
      citation: Rule 13(a)
  referenceAnswer: "I am overtaking if I come up from more than 22.5 degrees abaft her beam, where at night I would see only her sternlight. If in any doubt, I assume that I am. It matters because Rule 13 overrides Rule 18: although I am sailing, I keep out of her way until finally past and clear."
  isSittingOnly: true
