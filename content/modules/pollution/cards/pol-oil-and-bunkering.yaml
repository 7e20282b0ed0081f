- id: pol-bilge-conditions
  front: On what conditions may a yacht discharge oily bilge water?
  back: En route, through approved equipment, at no more than 15 ppm undiluted
  detail: MARPOL sets no distance from land. Polar waters allow none.
  citation: MARPOL Annex I
- id: pol-special-area-oil
  front: What extra does the oil filtering equipment need in a special area?
  back: An alarm and automatic stop at 15 ppm
  detail: This applies from 400 GT, in the Mediterranean for example.
  citation: MARPOL Annex I
- id: pol-sludge
  front: What happens to a yacht's oil sludge?
  back: It is kept in a tank and landed ashore
  detail: Record it and keep the receipt.
  citation: MARPOL Annex I
- id: pol-oil-book-entries
  front: What is entered in Oil Record Book Part I?
  back: Bunkering, sludge and bilge water operations, equipment failures and spills
  citation: MARPOL Annex I
- id: pol-oil-book-signing
  front: Who signs the Oil Record Book?
  back: The officer in charge signs each entry, and the Master each page
  citation: MARPOL Annex I
- id: pol-oil-book-retention
  front: How long is the Oil Record Book kept?
  back: Three years after the last entry
  detail: It must be on board for inspection.
  citation: MARPOL Annex I
- id: pol-bunker-deck
  front: How is the deck prepared for bunkering?
  back: Scuppers plugged, drip trays, spill kit and extinguisher ready, no smoking
  detail: Hoist flag B, or a red light at night.
  citation: Standard practice
- id: pol-bunker-agreement
  front: What do you agree with the fuel supplier before pumping?
  back: Grade, quantity, rate, communications and the emergency stop signal
  detail: Work from the bunkering checklist.
  citation: Standard practice
- id: pol-bunker-quantity
  figure: diagram:pol-tank-level
  front: How much fuel can this tank take?
  back: 5,500 litres
  detail: The limit is 9,000 litres, less the 3,500 already in it.
  citation: Standard practice
- id: pol-bunker-watch
  front: How is a fuel transfer watched?
  back: Someone stays at the connection, with soundings taken and a slow start and finish
  detail: Overflows come out of the vents, so watch those too.
  citation: Standard practice
- id: pol-spill-actions
  front: What are your actions on a spill while bunkering?
  back: Stop, raise the alarm, contain, report, recover, record
  detail: The SOPEP gives the duties and the contacts.
  citation: MARPOL Annex I; SOPEP
- id: pol-no-detergent
  front: May you put washing-up liquid on spilt oil in the water?
  back: No. Use absorbent pads and booms
  detail: Even a proper dispersant needs the coastal authority's permission.
  citation: Standard practice
