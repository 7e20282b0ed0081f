- id: saf-abandon-order
  front: Who decides to abandon ship, and how is the order given?
  back: The Master, by word of mouth
  detail: The yacht is the best survival craft for as long as she is safe.
  citation: Standard practice
- id: saf-before-abandoning
  front: What is done before anyone leaves the yacht?
  back: Distress call, head count, warm clothes, suits and lifejackets
  detail: Take seasickness tablets and drink water too.
  citation: Standard practice
- id: saf-what-to-take
  front: Which three items matter most to take to the raft?
  back: EPIRB, SART and hand-held VHF
  detail: Then flares, the grab bag, water and medicines.
  citation: Standard practice
- id: saf-board-dry
  front: What is the best way to board a liferaft?
  back: Dry, by ladder or from a low deck
  detail: Never jump onto the canopy.
  citation: Standard practice
- id: saf-cold-shock
  front: What do you do in the first minute in cold water?
  back: Float on your back until your breathing settles
  detail: Cold shock comes first, then swim failure, then hypothermia.
  citation: IMO cold water guide
- id: saf-help-and-huddle
  figure: diagram:saf-water-postures
  front: What are these two postures called?
  back: HELP and the huddle
  detail: HELP is the heat escape lessening posture. Keeping still saves more heat than swimming.
  citation: IMO cold water guide
- id: saf-raft-first-actions
  front: What are the four first actions in a liferaft?
  back: Cut, stream, close, maintain
  detail: Cut the painter, stream the sea anchor, close the entrances and maintain the raft.
  citation: Standard practice
- id: saf-sea-anchor-purpose
  front: Why stream a liferaft's sea anchor?
  back: To slow the drift and resist capsize
  citation: Standard practice
- id: saf-survival-priorities
  front: What are the four survival priorities, in order?
  back: Protection, location, water, food
  citation: Standard practice
- id: saf-raft-location
  front: How do you use the EPIRB in a liferaft?
  back: Switch it on, tether it afloat and leave it on
  detail: Mount the SART high, post a look-out and keep flares until someone could see them.
  citation: IAMSAR Volume III
- id: saf-water-ration
  front: How is water rationed in a liferaft?
  back: None for 24 hours, then about half a litre each per day
  detail: The sick, the injured and children may need it sooner. Never drink sea water.
  citation: Standard practice
- id: saf-horizontal-lift
  front: Why lift a cold survivor from the water horizontally?
  back: An upright lift can make the blood pressure collapse
  citation: IMO cold water guide
