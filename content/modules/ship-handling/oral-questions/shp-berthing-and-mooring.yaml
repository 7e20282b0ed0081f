- id: shp-oral-mooring-party
  title: Leading a mooring party
  questionText: You are in charge aft for berthing, and one of your two deckhands is new. How do you keep them safe?
  markingPoints:
    - id: brief
      text: Briefs the party beforehand
      citation: COSWP
      followUpText: What happens before you reach the berth?
      cardId: shp-supervise
    - id: snap-back
      text: Keeps people clear of snap-back from a line that might part
      citation: COSWP
      isCritical: true
      followUpText: A line comes under heavy strain. What is the danger, and what do you do about it?
      cardId: shp-snap-back
    - id: bight
      text: Keeps people out of bights
      citation: COSWP
      isCritical: true
      followUpText: What do you tell them about where to put their feet?
      cardId: shp-bight
    - id: oversee
      text: Supervises without handling lines
      citation: COSWP
      followUpText: Where are you, and what are you doing?
      cardId: shp-supervise
    - id: bridge
      text: Keeps in contact with the bridge
      citation: COSWP
      followUpText: The Master cannot see your lines. How does that work?
      cardId: shp-supervise
  unsafeActions:
    - id: stand-by-line
      text: Lets crew stand close to a heavily loaded line
      consequence: If it parts, the recoil can kill them.
      citation: COSWP
  referenceAnswer: I brief them on the plan, the order of lines and how to call a stop, and check their protective gear and the radios. I explain that the whole deck is a snap-back area and that they must never stand in a bight. The new hand works beside the experienced one. I stand where I can see both and do not handle lines. If a line is overloaded I clear them away and tell the bridge.
- id: shp-oral-mediterranean-moor
  title: Berthing stern-to
  questionText: Describe how you would berth stern-to with two anchors, with a fresh breeze across the berth.
  markingPoints:
    - id: drop
      text: Drops the anchors well out from the quay
      citation: Standard practice
      followUpText: How do you decide where to let go?
      cardId: shp-stern-to-drop
    - id: control
      text: Controls the bow with the thruster or the windward cable while backing
      citation: Standard practice
      followUpText: The wind is taking the bow. What do you do?
      cardId: shp-stern-to-drop
    - id: distance
      text: Has distances called from aft
      citation: Standard practice
      followUpText: You cannot see the quay. How do you know where it is?
      cardId: shp-med-moor
    - id: windward
      text: Secures the windward stern line first
      citation: Standard practice
      followUpText: Which line do you want first?
      cardId: shp-med-moor
    - id: tension
      text: Tensions the cables to hold her off the quay
      citation: Standard practice
      followUpText: What keeps the stern off the wall overnight?
      cardId: shp-stern-to-drop
  referenceAnswer: I check the depth and where other cables lie, brief the crew and rig fenders. I work out the drop from the cable that I want plus our length. I let go the windward anchor, then the other, in a narrow V. I back in, holding the bow up with the thruster and veering both cables while the officer aft calls distances. The windward stern line goes first, with lines kept clear of the propellers. Then I heave the cables taut to hold her off.
- id: shp-oral-pinned-on
  title: Leaving in an onshore wind
  figure: diagram:shp-line-letters
  questionText: You are lying like this, port side to, with the wind blowing you on and the thruster out of action. How do you get off the berth?
  markingPoints:
    - id: spring
      text: Singles up to the fore spring
      citation: Standard practice
      followUpText: Which line do you keep?
      cardId: shp-spring-off
    - id: fender
      text: Fenders the bow
      citation: Standard practice
      followUpText: What will touch the quay?
      cardId: shp-spring-off
    - id: helm
      text: Puts the helm towards the quay, to port
      citation: Standard practice
      followUpText: What helm order do you give?
      cardId: shp-spring-off
    - id: engine
      text: Goes slow ahead against the spring
      citation: Standard practice
      followUpText: And the engines?
      cardId: shp-spring-off
    - id: people
      text: Keeps people clear of the loaded spring
      citation: COSWP
      isCritical: true
      followUpText: What is the risk to your crew?
      cardId: shp-snap-back
    - id: clear
      text: Goes astern off the berth once the stern is out
      citation: Standard practice
      followUpText: The stern is well out. What next?
      cardId: shp-lines-clear
  unsafeActions:
    - id: full-power
      text: Uses high power against the spring with crew beside it
      consequence: The spring can part and strike them.
      citation: Standard practice
  referenceAnswer: I brief the crew, fender the bow well and single up to the fore spring, line C. With everyone clear of it, I put the helm hard to port and go dead slow ahead. The spring holds the bow and the stern swings out. When the angle is wide enough I stop, centre the helm and let go. Once the line is clear I go astern into open water. If the wind is too strong, I wait or take a tug.
  isSittingOnly: true
