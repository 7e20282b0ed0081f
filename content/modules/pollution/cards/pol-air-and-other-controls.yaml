- id: pol-sulphur-limits
  figure: diagram:pol-delivery-note
  front: Where may this fuel be burnt?
  back: Only outside emission control areas
  detail: The sulphur limit is 0.50% worldwide and 0.10% inside them.
  citation: MARPOL Annex VI
- id: pol-eca-list
  front: Name the five established sulphur emission control areas.
  back: Baltic, North Sea, North American, US Caribbean and Mediterranean
  detail: The Canadian Arctic and Norwegian Sea limits apply from March 2027.
  citation: MARPOL Annex VI
- id: pol-fuel-changeover
  front: When must a change to low-sulphur fuel be complete?
  back: Before entering the emission control area
  detail: Log the date, time, position and tank quantities.
  citation: MARPOL Annex VI
- id: pol-delivery-note
  front: How long is a bunker delivery note kept on board?
  back: Three years
  detail: It states the sulphur content of the fuel.
  citation: MARPOL Annex VI
- id: pol-fuel-sample
  front: How long is the MARPOL fuel sample kept?
  back: Until the fuel is substantially used, and at least 12 months
  citation: MARPOL Annex VI
- id: pol-engine-certificate
  front: Which engines need an EIAPP certificate?
  back: Diesels of more than 130 kW, except emergency engines
  detail: It shows that the engine meets the limit for nitrogen oxides.
  citation: MARPOL Annex VI
- id: pol-ozone-substances
  front: What is the rule on ozone-depleting refrigerants?
  back: Never release them deliberately
  detail: Recover the gas, land it and record it.
  citation: MARPOL Annex VI
- id: pol-incineration
  front: Where may waste be burnt on board?
  back: Only in an approved incinerator
  detail: The ash is garbage and must be landed.
  citation: MARPOL Annex VI
- id: pol-invasive-species
  front: Why are ballast water and hull fouling controlled?
  back: They carry invasive species from one sea to another
  detail: Ballast has its own convention. Some countries demand proof of a clean hull.
  citation: Ballast Water Convention; IMO Biofouling Guidelines
- id: pol-anti-fouling
  front: Which anti-fouling document does a yacht carry?
  back: A certificate from 400 GT, or a declaration from 24 m below that
  detail: TBT and cybutryne are banned.
  citation: AFS Convention
- id: pol-seagrass
  front: Where do you anchor in a bay with seagrass or coral?
  back: In sand, with the whole cable clear
  detail: The Mediterranean's protected seagrass is Posidonia. Check the local orders, which exclude large yachts from many bays.
  citation: Local law
- id: pol-wildlife
  front: How do you handle the yacht near whales?
  back: Slow down, hold a steady course and keep your distance
  detail: Never chase them, cross ahead or split a group.
  citation: Standard practice
