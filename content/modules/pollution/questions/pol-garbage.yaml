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
  explanation: The Atlantic off Portugal is not a garbage special area, and at 11 knots she is en route. There, food ground to 25 mm may go from 3 miles, but unground food needs 12. At 7 miles only ground food qualifies. Shredding paper does not help, because paper may never be discharged.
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
  explanation: Antigua is in the Wider Caribbean, a garbage special area, where food waste must be ground and the yacht at least 12 miles from land. At 7 miles nothing may go, not even peel. Ground food would be allowed at this distance only outside a special area, where the limit is 3 miles.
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
  explanation: The garbage rules prohibit everything except a few named wastes, which for a yacht means food and harmless wash water. Glass is domestic waste, so it stays aboard even in mid-ocean and even if the store is full. Old posters allow it beyond 12 miles, but that has been illegal since 2013.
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
  explanation: When two kinds of garbage are mixed, the stricter rule applies to all of it. Plastic may never be discharged, so the whole bin stays on board unless the film is taken out. Grinding would only make smaller pieces of plastic, and film sold as biodegradable still counts as plastic.
  cardId: pol-mixed-garbage
  citation: MARPOL Annex V
- id: pol-fender-lost
  type: mcq
  stem: A 300 GT yacht's fender is lost overboard in heavy weather and cannot be recovered. What do you do?
  options:
    - Enter it in the Garbage Record Book as an accidental loss
    - Make no entry, since it was not thrown away on purpose
    - Enter it in the Oil Record Book as an exceptional discharge
    - Enter it in the deck log only, since a fender is equipment
  answers:
    - Enter it in the Garbage Record Book as an accidental loss
  explanation: A lost fender is plastic in the sea, however it got there. An accident is excused if you took reasonable precautions, but it must still go in the Garbage Record Book with where and why it happened. Not meaning to lose it explains the loss; it does not remove the duty to record it.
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
  explanation: Placards are needed from 12 m, and both the management plan and the record book from 100 GT. At 32 m and 180 GT she needs all three. Older notes say that the book starts at 400 GT, but that changed in May 2024. There is no garbage certificate at any size.
  cardId: pol-garbage-plan
  citation: MARPOL Annex V
- id: pol-new-teak-cleaner
  type: mcq
  stem: What must be true of a teak cleaner before its rinse water runs overboard?
  options:
    - It is not harmful to the marine environment
    - It is diluted at least ten times with fresh water
    - It is used more than 3 miles from the land
    - It is labelled as natural or eco-friendly
  answers:
    - It is not harmful to the marine environment
  explanation: Deck wash water may go overboard only if the cleaning agents in it are not harmful to the marine environment. Keep the maker's statement or safety data sheet as proof. Diluting a harmful cleaner puts just as much of it into the sea, and a green label is not evidence.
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
  explanation: Inside a garbage special area food waste must be ground, so unground food is prohibited at any distance. The North Sea is one of the eight areas. The Irish Sea is also enclosed and busy, but is not on the list; there, as in the other two, unground food may go beyond 12 miles.
  cardId: pol-garbage-areas
  citation: MARPOL Annex V
- id: pol-dead-toy-battery
  type: mcq
  stem: Where does a dead lithium battery from a water toy go?
  options:
    - Into separate safe storage, for a specialist receiver
    - Into the compactor with the cans and other metal
    - Into the general waste, with its terminals taped up
    - Into the plastics bin, sealed in a strong bag
  answers:
    - Into separate safe storage, for a specialist receiver
  explanation: A lithium battery that no longer works can still catch fire if it is crushed or damaged. Store it apart from anything that burns, and land it to a receiver that handles hazardous waste. Taping the terminals is sensible, but does not make it safe in general waste, which may be compacted.
  cardId: pol-hazardous-waste
  citation: Standard practice
- id: pol-cooking-oil-as-food
  type: tf
  stem: Used cooking oil may be discharged as food waste beyond 12 miles.
  answers: [ 'false' ]
  explanation: Although it comes from the galley, cooking oil is not food waste. It has its own garbage category, D, and may not be discharged at any distance, because it floats and spreads instead of dispersing. Keep it in closed containers, land it and enter it in the Garbage Record Book.
  cardId: pol-garbage-categories
  citation: MARPOL Annex V
- id: pol-landing-is-recorded
  type: tf
  stem: Garbage landed at a marina must be entered in the Garbage Record Book.
  answers: [ 'true' ]
  explanation: The book accounts for all of the yacht's garbage, so landings are entered as well as discharges at sea. Without them, an inspector could not tell whether your waste went ashore or over the side. Record the date, time, port, category and volume in cubic metres, and keep the marina's receipt.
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
  explanation: 'Sort by material, not by where the item was used. Nylon rope is plastic, A, although it comes from the deck. The galley produces three categories: peelings are food, B, bottles are domestic waste, C, and frying oil has its own, D. Electronic waste is I, not E, which is incinerator ash.'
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
  explanation: 'Ask whether you are in a special area, and whether the food is ground. In the open Atlantic, ground food needs 3 miles and unground food 12. The Mediterranean is a special area, which makes each one step stricter: ground food moves out to 12 miles, and unground food is prohibited.'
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
  explanation: Comminuted means ground finely enough to pass through a 25 mm screen. Such small pieces disperse and break down quickly, so outside special areas they may go from 3 miles instead of 12. Roughly chopped scraps do not qualify, and inside a special area they may not be discharged at all.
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
  explanation: Placards are required from 12 m, to tell both crew and guests what may not go overboard. This threshold is a length, unlike the 100 GT at which the management plan and record book begin. A large tender or chase boat may therefore need her own placards.
  cardId: pol-placards
  citation: MARPOL Annex V
- id: pol-garbage-book-years
  type: blank
  stem: A finished Garbage Record Book must stay available for ____ years.
  answers:
    - "2"
    - two
    - 2 years
  explanation: The Garbage Record Book is kept for two years, counted from the last entry and not the first, so that an inspector can trace where the yacht's waste has gone. Keep the shore receipts with it. Three years is the period for the Oil Record Book, and the two are often confused.
  cardId: pol-garbage-retention
  citation: MARPOL Annex V
