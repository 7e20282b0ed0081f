- id: buo-q-palma-inbound
  type: mcq
  stem: You are entering Palma and see this buoy ahead. What is it, and what do you do?
  options:
    - 'Port-hand mark: leave it to port'
    - 'Port-hand mark: leave it to starboard'
    - 'Starboard-hand mark: leave it to port'
    - 'Starboard-hand mark: leave it to starboard'
  answers:
    - 'Port-hand mark: leave it to port'
  explanation: Spain is in Region A, where a red can is the port-hand mark. Entering from seaward you follow the direction of buoyage, so it passes down your port side. Red to starboard going in is the Region B rule.
  cardId: buo-port-hand-a
  citation: IALA R1001
  figure: buoy:port-hand-a/day
- id: buo-q-green-can-identify
  type: mcq
  stem: Judging by both shape and colour, which mark is this?
  options:
    - Port-hand mark, Region A
    - Port-hand mark, Region B
    - Starboard-hand mark, Region A
    - Starboard-hand mark, Region B
  answers:
    - Port-hand mark, Region B
  explanation: The can makes it a port-hand mark in any region, and port-hand marks are green only in Region B. A Region A starboard-hand mark is also green, but it is a cone.
  cardId: buo-port-hand-b
  citation: IALA R1001
  figure: buoy:port-hand-b/day
- id: buo-q-miami-outbound
  type: mcq
  stem: You are leaving Miami for sea and this buoy is fine on the bow. How do you pass it?
  options:
    - Leave it to starboard, as it is a cone
    - Leave it to starboard, as it is red
    - Leave it to port, because you are heading for sea
    - Either side, as it marks mid-channel
  answers:
    - Leave it to port, because you are heading for sea
  explanation: Miami is in Region B, where a red cone is a starboard-hand mark. That name applies when you follow the direction of buoyage, coming in from sea. You are outbound, so it goes down your port side. Both "cone to starboard" and "red, right, returning" are rules for going in.
  cardId: buo-starboard-hand-b
  citation: IALA R1001
  figure: buoy:starboard-hand-b/day
- id: buo-q-junction-red-can
  type: mcq
  stem: Inbound in Region A, you meet this buoy. Which statement about the main channel is right?
  options:
    - It lies to port; leave the buoy to starboard
    - It lies to starboard; leave the buoy to starboard
    - It lies to port; leave the buoy to port
    - It lies to starboard; leave the buoy to port
  answers:
    - It lies to starboard; leave the buoy to port
  explanation: To stay in the main channel, ignore the band and obey the body. A red can is a port-hand mark in Region A, so leave it to port, which puts you in the branch to starboard. The green band does not reverse that. It only shows that a secondary channel exists.
  cardId: buo-preferred-starboard-a
  citation: IALA R1001
  figure: buoy:preferred-channel-to-starboard-a/day
- id: buo-q-junction-red-cone-light
  type: mcq
  stem: What light would this buoy show?
  options:
    - Fl(2+1) red
    - Fl(2+1) green
    - Fl(2) white
    - Alternating red and green
  answers:
    - Fl(2+1) red
  explanation: "The band makes this a preferred channel mark, and those always flash (2+1): two flashes, then one. The light takes the main colour of the body, which here is red. The green band does not appear in the light, either alone or alternating with the red."
  cardId: buo-preferred-port-b
  citation: IALA R1001
  figure: buoy:preferred-channel-to-port-b/day
- id: buo-q-junction-night-bahamas
  type: mcq
  stem: Entering a port in the Bahamas, you see this light. Which mark is it?
  options:
    - Preferred channel to port
    - Preferred channel to starboard
    - An ordinary port-hand lateral mark
    - An ordinary starboard-hand mark
  answers:
    - Preferred channel to starboard
  explanation: The (2+1) rhythm means a junction. Green is the port-hand colour in Region B, so you leave it to port and the main channel is to starboard. In Region A the same light would mean preferred channel to port.
  cardId: buo-preferred-starboard-b
  citation: IALA R1001
  figure: buoy:preferred-channel-to-starboard-b/night
- id: buo-q-secondary-branch
  type: mcq
  stem: You are inbound and your plan takes the secondary channel at this buoy. What do you do?
  options:
    - Take the left branch, buoy to starboard
    - Take the right branch, buoy to starboard
    - Take the right branch, buoy to port
    - Take the left branch, buoy to port
  answers:
    - Take the right branch, buoy to port
  explanation: A green cone with a red band shows the preferred channel to port in Region A. The secondary channel is the other branch, to the right, so the buoy passes down your port side.
  cardId: buo-preferred-port-a
  citation: IALA R1001
  figure: buoy:preferred-channel-to-port-a/day
- id: buo-q-which-port-region-b
  type: mcq
  stem: In which of these ports would you leave red buoys to starboard when entering?
  options:
    - Sydney, Australia
    - Phuket, Thailand
    - Cape Town, South Africa
    - Yokohama, Japan
  answers:
    - Yokohama, Japan
  explanation: Red to starboard when entering is Region B, which covers the Americas together with Japan, South Korea and the Philippines. So the answer is Yokohama. Phuket is tempting because it is also in Asia, but Thailand is in Region A, as are Australia and Africa.
  cardId: buo-region-b-areas
  citation: IALA R1001
- id: buo-q-strait-direction
  type: mcq
  stem: You will pass through a buoyed strait that is open to the sea at both ends. How do you find the direction of buoyage?
  options:
    - Look for the magenta outline arrow on the chart
    - Take the direction of the ebb stream
    - Assume that it runs from north to south
    - Assume that it runs the way you are going
  answers:
    - Look for the magenta outline arrow on the chart
  explanation: Where "from seaward" has no clear meaning, the authority chooses a direction and the chart shows it with a magenta arrow. It does not change with the stream or with your own course.
  cardId: buo-direction-of-buoyage
  citation: IALA R1001
- id: buo-q-green-cone-southampton
  type: tf
  stem: Going up the channel into Southampton, you leave this buoy to starboard.
  answers:
    - 'true'
  explanation: The UK is in Region A, where a green cone is the starboard-hand mark. Going up the channel from seaward, you follow the direction of buoyage, so you leave it on its named side, to starboard. It would be on your port side only on the way out.
  cardId: buo-starboard-hand-a
  citation: IALA R1001
  figure: buoy:starboard-hand-a/day
- id: buo-q-red-light-alone
  type: tf
  stem: This light alone tells you that the buoy is a port-hand mark, wherever you are.
  answers:
    - 'false'
  explanation: A red lateral light is a port-hand mark in Region A but a starboard-hand mark in Region B. By day the shape settles it, because a can is port-hand everywhere. At night you see only the colour, so you must already know which region you are in.
  cardId: buo-regions-difference
  citation: IALA R1001
  figure: buoy:port-hand-a/night
- id: buo-q-st-barths-region
  type: tf
  stem: St Barths is French, so its harbours use Region A buoyage.
  answers:
    - 'false'
  explanation: The buoyage region follows geography, and not the flag ashore. All the Caribbean islands are in Region B, whichever country governs them, although mainland France is in Region A. So when you enter a harbour in St Barths, you leave the red marks to starboard.
  cardId: buo-region-b-areas
  citation: IALA R1001
- id: buo-q-lateral-shapes
  type: match
  stem: Match each buoy to its name.
  pairs:
    - left: Red can
      right: Port-hand, Region A
    - left: Green cone
      right: Starboard-hand, Region A
    - left: Green can
      right: Port-hand, Region B
    - left: Red cone
      right: Starboard-hand, Region B
  explanation: "Read the shape first, because a can is port-hand and a cone is starboard-hand everywhere. Colour alone misleads, since red and green each serve both sides. Use it to find the region: a red can or green cone is Region A, and a green can or red cone is Region B."
  cardId: buo-regions-difference
  citation: IALA R1001
- id: buo-q-junction-lights
  type: match
  stem: In Region A, match each light to its mark.
  pairs:
    - left: Fl(2+1)R
      right: Preferred channel to starboard
    - left: Fl(2+1)G
      right: Preferred channel to port
    - left: Fl(3)R
      right: Port-hand mark
    - left: Q.G
      right: Starboard-hand mark
  explanation: Only the (2+1) rhythm marks a junction, so Fl(3)R and Q.G are plain lateral marks. A preferred channel mark is named for where the channel goes, and not where you leave the buoy. Red is left to port in Region A, which puts the preferred channel to starboard. Green is the reverse.
  cardId: buo-junction-rhythm
  citation: IALA R1001
- id: buo-q-banded-green-can-region
  type: blank
  stem: This mark belongs to IALA Region ____.
  answers:
    - B
    - Region B
    - Bravo
  explanation: Ignore the band and read the shape and main colour together. A can is a port-hand mark everywhere, and port-hand marks are green only in Region B. Region A also has a green mark with a red band, but that one is a cone.
  cardId: buo-preferred-starboard-b
  citation: IALA R1001
  figure: buoy:preferred-channel-to-starboard-b/day
- id: buo-q-junction-night-italy
  type: blank
  stem: Entering an Italian port, you see this light. To stay in the main channel, leave it to ____.
  answers:
    - port
    - left
    - the left
    - port side
  explanation: Italy is in Region A, and the red (2+1) light marks a junction. For the main channel, treat it as a plain red mark and leave it to port going in. Its name, "preferred channel to starboard", says where the channel goes, and not where you leave the buoy.
  cardId: buo-preferred-starboard-a
  citation: IALA R1001
  figure: buoy:preferred-channel-to-starboard-a/night
