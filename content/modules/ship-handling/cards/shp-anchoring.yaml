- id: shp-shackle
  front: How long is a shackle of cable?
  back: 27.5 m, or 15 fathoms
  detail: The number of links from the joining shackle to the marked link gives the count.
  citation: Standard practice
- id: shp-cable-path
  front: Which pipe leads the cable down to the chain locker?
  back: The spurling pipe
  detail: The hawse pipe leads it outboard. The gypsy grips it, and the bitter end is secured in the locker.
  citation: Standard practice
- id: shp-catenary
  front: Why does an anchor need a long scope of cable?
  back: To keep the pull on it horizontal
  detail: The curve of the cable also absorbs shocks.
  citation: Standard practice
- id: shp-scope
  front: What height do you multiply to find the cable needed?
  back: Seabed to hawse pipe, at high water
  detail: Use about four or five times that in fair weather, and seven or more in a blow.
  citation: Standard practice
- id: shp-square-root-rule
  front: What is the ship's rule of thumb for the number of shackles?
  back: 1.5 × the square root of the depth in metres
  detail: It is a guide, not a regulation.
  citation: Standard practice
- id: shp-holding-ground
  front: Which seabeds give good holding?
  back: Firm sand, clay and stiff mud
  detail: Rock and weed hold poorly. Keep anchor and cable off seagrass and coral.
  citation: Standard practice
- id: shp-anchorage-shelter
  front: Against which wind should an anchorage give shelter?
  back: The present wind and any forecast shift
  detail: Check too the depth at low water over the whole swinging circle, and a way out by night.
  citation: Standard practice
- id: shp-approach
  front: How should she be moving when you let go?
  back: Head to wind or stream, with slight sternway
  detail: Head into whichever is stronger. The cable is then laid out clear of the anchor.
  citation: Standard practice
- id: shp-before-letting-go
  front: What is the last check before letting go?
  back: Look over the side
  detail: Boats and swimmers under the bow cannot be seen from the bridge. Wear eye protection.
  citation: COSWP
- id: shp-clear-away
  front: What must hold the anchor before you take off the stopper and lashings?
  back: The brake, with the windlass in gear
  detail: Otherwise the cable runs as soon as the stopper is lifted.
  citation: Standard practice
- id: shp-walking-back
  front: When do you walk the anchor back under power?
  back: In deep water or over rock
  detail: A long free fall may overcome the brake. To let go is to drop it on the brake, to hold on is to stop the cable, and to heave away is to bring it in.
  citation: Standard practice
- id: shp-cable-reports
  figure: diagram:shp-cable-leads
  front: How do you report the lead marked C?
  back: Long stay
  detail: A is up and down, and B is short stay. Give the amount and direction too.
  citation: Standard practice
- id: shp-brought-up
  front: How does the cable show that she is brought up?
  back: It comes taut, then slackens and stays slack
  detail: Cable that stays taut or keeps jerking means dragging.
  citation: Standard practice
- id: shp-stopper
  front: What should carry the load while she lies at anchor?
  back: The chain stopper
  detail: The brake is on as well, and the windlass is out of gear.
  citation: Standard practice
