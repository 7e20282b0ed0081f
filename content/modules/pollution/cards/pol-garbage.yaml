- id: pol-garbage-ban
  front: Which garbage may a yacht ever put into the sea?
  back: Only food waste and harmless wash water
  detail: Plastic, paper, glass, metal, ash and cooking oil are always prohibited.
  citation: MARPOL Annex V
- id: pol-food-outside
  figure: diagram:pol-seven-miles-off
  front: Outside a special area, what food waste may this yacht discharge?
  back: Only food ground to 25 mm
  detail: Ground food needs 3 miles and unground food 12, both en route.
  citation: MARPOL Annex V
- id: pol-food-inside
  front: When may food waste be discharged in a special area?
  back: Ground to 25 mm, en route, at least 12 miles from land
  detail: Unground food may not be discharged there at all.
  citation: MARPOL Annex V
- id: pol-garbage-areas
  front: Name the eight garbage special areas.
  back: Mediterranean, Baltic, Black, Red and North Seas, the Gulfs, Antarctic, Wider Caribbean
  citation: MARPOL Annex V
- id: pol-mixed-garbage
  front: Which rule applies when two kinds of garbage are mixed?
  back: The stricter one
  detail: Food with plastic in it may never be discharged.
  citation: MARPOL Annex V
- id: pol-garbage-categories
  front: What are garbage categories A, B, C and D?
  back: Plastics, food waste, domestic waste and cooking oil
  detail: E is ash, F operational waste and I electronic waste.
  citation: MARPOL Annex V
- id: pol-wash-water
  front: When may deck wash water run overboard?
  back: When its cleaning agents are not harmful to the marine environment
  detail: Keep the maker's evidence on board.
  citation: MARPOL Annex V
- id: pol-placards
  front: From what size must a vessel display garbage placards?
  back: 12 m in length
  detail: They are for both crew and guests.
  citation: MARPOL Annex V
- id: pol-garbage-plan
  front: Which yachts need a Garbage Management Plan and Record Book?
  back: Those of 100 GT or more, or certified for 15 or more people
  detail: The plan sets out the procedures and names the person in charge.
  citation: MARPOL Annex V
- id: pol-garbage-entry
  front: What does a Garbage Record Book entry show?
  back: Date, time, position or port, category, volume and signature
  detail: Record landings, discharges, incineration and accidental losses, in cubic metres.
  citation: MARPOL Annex V
- id: pol-garbage-retention
  front: How long is the Garbage Record Book kept?
  back: Two years after the last entry
  detail: Keep the shore receipts with it.
  citation: MARPOL Annex V
- id: pol-hazardous-waste
  front: How are batteries, aerosols, paint and sharps disposed of?
  back: Stored apart and landed to a suitable receiver
  detail: Never compact them. Lithium batteries can start a fire.
  citation: Standard practice
