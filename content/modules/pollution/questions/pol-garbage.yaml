- id: pol-seven-miles-atlantic
  type: mcq
  figure: diagram:pol-seven-miles-off
  stem: This yacht is off the Atlantic coast of Portugal. What may she discharge?
  options:
    - Food waste ground to 25 mm
    - Food waste, ground or not
    - Ground food and shredded paper
    - No garbage of any kind
  answers:
    - Food waste ground to 25 mm
  explanation: She is outside a special area, en route and beyond 3 miles, so ground food may go. Unground food needs 12 miles, and paper is never allowed.
  cardId: pol-food-outside
  citation: MARPOL Annex V
- id: pol-seven-miles-caribbean
  type: mcq
  figure: diagram:pol-seven-miles-off
  stem: This yacht is off Antigua. What may she discharge?
  options:
    - No food waste of any kind
    - Food waste ground to 25 mm
    - Food waste, ground or not
    - Fruit and vegetable peel only
  answers:
    - No food waste of any kind
  explanation: The Wider Caribbean is a special area, where even ground food needs 12 miles. The 3 mile limit applies only outside special areas.
  cardId: pol-food-inside
  citation: MARPOL Annex V
- id: pol-bottles-mid-ocean
  type: mcq
  stem: In mid-Atlantic the garbage store is full. A deckhand suggests sinking the glass bottles. What is the rule?
  options:
    - Glass may not be discharged anywhere
    - Glass may go beyond 12 miles if it sinks
    - Glass may go beyond 3 miles if crushed
    - Glass may go outside the special areas
  answers:
    - Glass may not be discharged anywhere
  explanation: Since 2013 all domestic waste has been prohibited everywhere. The distances come from the old rules, still seen on outdated posters.
  cardId: pol-garbage-ban
  citation: MARPOL Annex V
- id: pol-scraps-with-film
  type: mcq
  stem: A bin of galley scraps has pieces of cling film mixed through it. How is it treated?
  options:
    - As plastic, so it stays on board
    - As food, if it is first ground to 25 mm
    - As food, if the film is biodegradable
    - As food, beyond 25 miles
  answers:
    - As plastic, so it stays on board
  explanation: Mixed garbage takes the stricter rule. Grinding only makes smaller plastic, and biodegradable plastic is still plastic.
  cardId: pol-mixed-garbage
  citation: MARPOL Annex V
- id: pol-fender-lost
  type: mcq
  stem: A fender is lost overboard in heavy weather and cannot be recovered. What do you do?
  options:
    - Enter it in the Garbage Record Book as an accidental loss
    - Make no entry, since it was not thrown away on purpose
    - Enter it in the Oil Record Book as an exceptional discharge
    - Note it in the deck inventory and order another
  answers:
    - Enter it in the Garbage Record Book as an accidental loss
  explanation: An accidental loss is excused if reasonable precautions were taken, but must be recorded with its position and circumstances.
  cardId: pol-garbage-entry
  citation: MARPOL Annex V
- id: pol-papers-at-180
  type: mcq
  stem: Which garbage documents does a 180 GT, 32 m yacht need?
  options:
    - Placards, a management plan and a record book
    - Placards and a management plan, but no book
    - Placards only, as she is under 400 GT
    - Placards, a plan and a garbage certificate
  answers:
    - Placards, a management plan and a record book
  explanation: Both the plan and the book now start at 100 GT. The book's threshold was 400 GT until May 2024, and there is no garbage certificate.
  cardId: pol-garbage-plan
  citation: MARPOL Annex V
- id: pol-new-teak-cleaner
  type: mcq
  stem: What must be true of a teak cleaner before its rinse water runs overboard?
  options:
    - It is not harmful to the marine environment
    - It is diluted at least ten times with fresh water
    - It is used more than 3 miles from the land
    - It is sold in a chandlery for use on yachts
  answers:
    - It is not harmful to the marine environment
  explanation: The test is the nature of the product, supported by the maker's statement. Neither dilution nor distance makes a harmful one acceptable.
  cardId: pol-wash-water
  citation: MARPOL Annex V
- id: pol-which-is-special
  type: mcq
  stem: In which of these waters is unground food waste prohibited at any distance from land?
  options:
    - The North Sea
    - The Bay of Biscay
    - The Irish Sea
    - The Tasman Sea
  answers:
    - The North Sea
  explanation: The North Sea is one of the eight garbage special areas. In the others, unground food may go beyond 12 miles when en route.
  cardId: pol-garbage-areas
  citation: MARPOL Annex V
- id: pol-dead-toy-battery
  type: mcq
  stem: Where does a dead lithium battery from a water toy go?
  options:
    - Into separate safe storage, for a specialist receiver
    - Into the compactor with the cans and other metal
    - Into the general waste, with its terminals taped up
    - Into the bin with the oily rags from the engine room
  answers:
    - Into separate safe storage, for a specialist receiver
  explanation: A crushed or damaged lithium battery can catch fire. It is kept apart from anything that burns and landed as hazardous waste.
  cardId: pol-hazardous-waste
  citation: Standard practice
- id: pol-cooking-oil-as-food
  type: tf
  stem: Used cooking oil may be discharged as food waste beyond 12 miles.
  answers: ['false']
  explanation: Cooking oil has its own category, D, and may not be discharged anywhere.
  cardId: pol-garbage-categories
  citation: MARPOL Annex V
- id: pol-landing-is-recorded
  type: tf
  stem: Garbage landed at a marina must be entered in the Garbage Record Book.
  answers: ['true']
  explanation: Landings are recorded as well as discharges. With the receipts, they show an inspector where the yacht's waste has gone.
  cardId: pol-garbage-entry
  citation: MARPOL Annex V
- id: pol-match-categories
  type: match
  stem: Match each item to its garbage category.
  pairs:
    - left: Old nylon mooring line
      right: A
    - left: Vegetable peelings
      right: B
    - left: Wine bottles
      right: C
    - left: Used frying oil
      right: D
    - left: Broken tablet computer
      right: I
  explanation: Synthetic rope is plastic. Glass belongs with paper and cans as domestic waste, and electronics have their own category.
  cardId: pol-garbage-categories
  citation: MARPOL Annex V
- id: pol-match-food-limits
  type: match
  stem: Match each case to its least distance from land.
  pairs:
    - left: Ground food, open Atlantic
      right: 3 miles
    - left: Ground food, Mediterranean
      right: 12 miles
    - left: Unground food, Mediterranean
      right: Never allowed
  explanation: A special area moves ground food out from 3 miles to 12, and bans unground food altogether.
  cardId: pol-food-inside
  citation: MARPOL Annex V
- id: pol-screen-size
  type: blank
  stem: Comminuted food waste must pass through a screen with openings of no more than ____ mm.
  answers:
    - "25"
    - twenty-five
    - twenty five
    - 25 mm
    - 25mm
  explanation: Pieces this small disperse and break down quickly, which is why they are allowed closer to land.
  cardId: pol-food-outside
  citation: MARPOL Annex V
- id: pol-placard-length
  type: blank
  stem: Garbage placards are required on vessels of ____ metres or more in length.
  answers:
    - "12"
    - twelve
    - 12 m
    - 12m
    - 12 metres
    - 12 meters
  explanation: This threshold is a length, so it can catch a large tender or chase boat as well as the yacht.
  cardId: pol-placards
  citation: MARPOL Annex V
- id: pol-garbage-book-years
  type: blank
  stem: A finished Garbage Record Book must stay available for ____ years.
  answers:
    - "2"
    - two
    - 2 years
  explanation: The two years run from the last entry. The Oil Record Book is kept a year longer.
  cardId: pol-garbage-retention
  citation: MARPOL Annex V
