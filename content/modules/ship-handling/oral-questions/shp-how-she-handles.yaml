- id: shp-oral-short-round
  title: Turning short round
  questionText: You have a single right-handed fixed propeller and no thruster. There is no wind or tide. Turn her round in a narrow basin, and tell me why it works.
  markingPoints:
    - id: side
      text: Chooses to turn to starboard
      citation: Standard practice
      followUpText: Which way will you go?
      cardId: shp-transverse-thrust
    - id: kick
      text: Uses full helm with a short kick ahead
      citation: Standard practice
      followUpText: How do you start the swing?
      cardId: shp-kick-ahead
    - id: astern
      text: Explains that going astern takes the stern to port
      citation: Standard practice
      followUpText: You are running out of room ahead. What happens next?
      cardId: shp-transverse-thrust
    - id: clearance
      text: Watches the clearance at the stern
      citation: Standard practice
      followUpText: Which part of her is most likely to touch?
      cardId: shp-stern-swing
  referenceAnswer: I turn to starboard, starting slowly from the port side of the basin. I go hard to starboard and kick ahead. Before she gathers way I centre the helm and go astern. Transverse thrust takes the stern to port, so the bow keeps swinging to starboard. I repeat this until she is round, with someone calling distances at each end.
- id: shp-oral-pivot-and-wind
  title: The pivot point
  questionText: What is the pivot point, where is it, and how does it affect your bow thruster and the way she behaves in a wind?
  markingPoints:
    - id: ahead
      text: Says that the pivot point moves forward with headway
      citation: Standard practice
      followUpText: Where is it when you are going ahead?
      cardId: shp-pivot
    - id: astern
      text: Says that the pivot point moves aft with sternway
      citation: Standard practice
      followUpText: And when you are going astern?
      cardId: shp-pivot
    - id: thruster
      text: Says that the bow thruster is less effective with headway
      citation: Standard practice
      followUpText: When can you rely on the thruster?
      cardId: shp-thruster
    - id: wind
      text: Says the stern seeks the wind with sternway
      citation: Standard practice
      followUpText: You are backing down in a breeze. What will she try to do?
      cardId: shp-stern-seeks-wind
  referenceAnswer: It is the point about which she turns. It is near amidships when stopped, about a quarter of her length from the bow with headway, and about a quarter from the stern with sternway. Going ahead the thruster has a short lever and is weak. Going astern it has a long lever and steers her well. With sternway the wind blows the bow off, so her stern seeks the wind.
- id: shp-oral-manoeuvring-data
  title: Turning and stopping data
  questionText: You have joined a new yacht. What would you want to know about how she turns and stops, and how would you use it on watch?
  markingPoints:
    - id: advance
      text: Says that advance is the distance run ahead during a turn
      citation: Standard practice
      followUpText: Which figure tells you how much room a turn needs ahead, and what is it?
      cardId: shp-turning-circle
    - id: transfer
      text: Names transfer or tactical diameter as the room needed to the side
      citation: Standard practice
      followUpText: What about the room that she needs to the side?
      cardId: shp-turning-circle
    - id: stop
      text: Finds her stopping distances
      citation: Standard practice
      followUpText: What else would the trial data tell you?
      cardId: shp-stopping
    - id: use
      text: Applies the data to safe speed, wheel-over or avoiding action
      citation: Standard practice
      followUpText: Something appears close ahead. How do those figures help?
      cardId: shp-stopping
  referenceAnswer: I read the manoeuvring data on the bridge. I want her advance, which is the distance run ahead in a ninety degree turn, her transfer and her tactical diameter. I want her stopping distance, both drifting and with full astern. I use them for wheel-over points and for judging a safe speed. At full speed a hard turn usually clears a danger sooner than a crash stop.
