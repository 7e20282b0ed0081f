- id: pol-note-and-cruise
  type: mcq
  figure: diagram:pol-delivery-note
  stem: In which of these waters may a yacht with no exhaust cleaning burn this fuel?
  options:
    - In mid-Atlantic
    - Off the south of France
    - In the English Channel
    - Off the coast of Florida
  answers:
    - In mid-Atlantic
  explanation: At 0.32% it meets the worldwide 0.50% limit but not the 0.10% of an emission control area. The Mediterranean, the Channel and the North American coast are all inside one.
  cardId: pol-sulphur-limits
  citation: MARPOL Annex VI
- id: pol-changeover-distance
  type: mcq
  stem: Changing fuel takes two and a half hours and you are making 12 knots. What is the latest point to begin?
  options:
    - 30 miles before the ECA boundary
    - 12 miles before the ECA boundary
    - On crossing the ECA boundary
    - 12 miles from the first port inside
  answers:
    - 30 miles before the ECA boundary
  explanation: The engines must already be on compliant fuel at the boundary, and 2.5 × 12 = 30 miles. In practice, add a margin.
  cardId: pol-fuel-changeover
  citation: MARPOL Annex VI
- id: pol-prove-sulphur
  type: mcq
  stem: An inspector asks for evidence of the sulphur content of your fuel. What do you show?
  options:
    - The bunker delivery note
    - The EIAPP certificate
    - The Oil Record Book
    - The IOPP certificate
  answers:
    - The bunker delivery note
  explanation: The supplier declares the sulphur content on the delivery note, backed by the sample. The EIAPP certificate concerns an engine's nitrogen oxides.
  cardId: pol-delivery-note
  citation: MARPOL Annex VI
- id: pol-which-engine
  type: mcq
  stem: Which engine needs an EIAPP certificate?
  options:
    - A 200 kW diesel driving a main generator
    - A 200 kW diesel used only in emergencies
    - A 90 kW diesel driving a harbour generator
    - A 110 kW diesel driving the crew tender
  answers:
    - A 200 kW diesel driving a main generator
  explanation: The rule covers diesels of more than 130 kW, whether for propulsion or not. Engines used solely for emergencies are excluded.
  cardId: pol-engine-certificate
  citation: MARPOL Annex VI
- id: pol-venting-refrigerant
  type: mcq
  stem: A contractor wants to let the R22 out of an old chiller before removing it. What do you say?
  options:
    - It must be recovered and landed
    - It may be vented outside port limits
    - It may be vented if the amount is logged
    - It must be bubbled through sea water
  answers:
    - It must be recovered and landed
  explanation: R22 depletes ozone, and deliberate release is prohibited everywhere, including during maintenance. Logging it would only record the offence.
  cardId: pol-ozone-substances
  citation: MARPOL Annex VI
- id: pol-paint-document
  type: mcq
  stem: What shows that a 35 m, 280 GT yacht's anti-fouling complies with the convention?
  options:
    - A declaration signed by the owner or agent
    - An international anti-fouling certificate
    - An endorsement on her IOPP certificate
    - An entry in her Garbage Record Book
  answers:
    - A declaration signed by the owner or agent
  explanation: From 24 m but under 400 GT, a declaration with evidence such as the paint invoice is enough. The certificate begins at 400 GT.
  cardId: pol-anti-fouling
  citation: AFS Convention
- id: pol-choose-the-spot
  type: mcq
  stem: The bay has dark patches of Posidonia and one small patch of sand, big enough for the anchor only. What do you do?
  options:
    - Find a mooring or a larger area of sand
    - Drop in the sand and veer cable as usual
    - Drop in the weed, using a very short scope
    - Drop in the weed but leave before nightfall
  answers:
    - Find a mooring or a larger area of sand
  explanation: The cable sweeps the seabed as the yacht swings and does more harm than the anchor. All of it must lie on sand.
  cardId: pol-seagrass
  citation: Local law
- id: pol-before-new-zealand
  type: mcq
  stem: Why does New Zealand ask for evidence of a clean hull before you arrive?
  options:
    - Fouling can bring in invasive species
    - Fouling increases the exhaust emissions
    - Fouling hides banned anti-fouling paint
    - Fouling can block the sewage outlets
  answers:
    - Fouling can bring in invasive species
  explanation: Organisms on the hull and in sea chests can settle and spread. Extra fuel use is real, but the entry rule is about biosecurity.
  cardId: pol-invasive-species
  citation: IMO Biofouling Guidelines
- id: pol-whales-ahead
  type: mcq
  stem: Guests ask you to get closer to whales surfacing ahead. What is the right handling?
  options:
    - Slow down and stay off to one side at the local limit
    - Speed up and stop in their path so that they come to you
    - Follow close astern of them at their own speed
    - Send the jet skis round to turn them towards you
  answers:
    - Slow down and stay off to one side at the local limit
  explanation: Slow, predictable movement at a distance lets the animals choose. Blocking, chasing and herding risk a strike and are illegal in many places.
  cardId: pol-wildlife
  citation: Standard practice
- id: pol-whole-caribbean-eca
  type: tf
  stem: The whole Caribbean Sea is an emission control area.
  answers: ['false']
  explanation: The US Caribbean area covers only waters round Puerto Rico and the US Virgin Islands. It is for garbage that the Wider Caribbean is a special area.
  cardId: pol-eca-list
  citation: MARPOL Annex VI
- id: pol-burn-cardboard-on-deck
  type: tf
  stem: Clean cardboard may be burnt in a steel drum on deck when far from land.
  answers: ['false']
  explanation: Burning waste is allowed only in an approved incinerator. An open fire on deck is also a serious hazard.
  cardId: pol-incineration
  citation: MARPOL Annex VI
- id: pol-match-controls
  type: match
  stem: Match each pollutant to the way it is controlled.
  pairs:
    - left: Sulphur oxides
      right: A limit on the fuel
    - left: Nitrogen oxides
      right: Certified engines
    - left: Organisms in ballast
      right: Water treatment
    - left: TBT
      right: A ban on the paint
  explanation: Sulphur comes from the fuel, while nitrogen oxides come from how the engine burns it. Ballast and paint fall under separate conventions.
  cardId: pol-engine-certificate
  citation: MARPOL Annex VI
- id: pol-match-air-figures
  type: match
  stem: Match each item to its figure.
  pairs:
    - left: Worldwide sulphur limit
      right: 0.50%
    - left: ECA sulphur limit
      right: 0.10%
    - left: Keeping a delivery note
      right: 3 years
    - left: Keeping a fuel sample
      right: At least 12 months
  explanation: The limit inside a control area is a fifth of the worldwide one. The paper is kept longer than the bottle.
  cardId: pol-fuel-sample
  citation: MARPOL Annex VI
- id: pol-med-sulphur
  type: blank
  stem: Fuel burnt in the Mediterranean may contain at most ____ per cent sulphur.
  answers:
    - "0.10"
    - "0.1"
    - ".1"
    - 0.10%
    - 0.1%
    - "0,1"
    - "0,10"
  explanation: The Mediterranean has had the emission control area limit since 1 May 2025. Older notes give the worldwide 0.50%.
  cardId: pol-eca-list
  citation: MARPOL Annex VI
- id: pol-engine-power
  type: blank
  stem: The limits on nitrogen oxides apply to diesel engines of more than ____ kW.
  answers:
    - "130"
    - one hundred and thirty
    - 130 kW
    - 130kW
  explanation: The threshold is per engine and does not depend on the yacht's tonnage.
  cardId: pol-engine-certificate
  citation: MARPOL Annex VI
- id: pol-seagrass-name
  type: blank
  stem: The protected Mediterranean seagrass on which you must not anchor is called ____.
  answers:
    - Posidonia
    - Posidonia oceanica
    - Neptune grass
    - Neptune seagrass
  explanation: It shows as dark patches in clear water and grows so slowly that anchor scars last for generations.
  cardId: pol-seagrass
  citation: Local law
