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
  explanation: The note shows 0.32% sulphur. That is within the worldwide limit of 0.50% but over the 0.10% allowed in an emission control area, so it may be burnt only outside one. The Channel and the Florida coast are inside. So is the south of France, since the Mediterranean limit began in May 2025.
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
  explanation: The engines must already be burning low-sulphur fuel when you enter the emission control area (ECA). During the changeover you will travel 2.5 hours x 12 knots = 30 miles, so begin at least that far out. Starting at the boundary would mean burning unlawful fuel for the first 30 miles inside.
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
  explanation: The supplier states the sulphur content of each delivery on the bunker delivery note, which you keep for three years and back up with a sealed sample. The EIAPP certificate also concerns air pollution, but it covers an engine's nitrogen oxides and says nothing about the fuel now in your tanks.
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
  explanation: An EIAPP certificate shows that an engine meets the limits on nitrogen oxides. Every diesel of more than 130 kW needs one, whether it drives a propeller or a generator, unless it is used only for emergencies. That excuses the other 200 kW engine, and those of 90 and 110 kW are too small.
  cardId: pol-engine-certificate
  citation: MARPOL Annex VI
- id: pol-venting-refrigerant
  type: mcq
  stem: A contractor wants to let the R22 out of an old chiller before removing it. What do you say?
  options:
    - It must be recovered and landed
    - It may be vented outside port limits
    - It may be vented if the amount is logged
    - It may be vented, as the chiller is scrap
  answers:
    - It must be recovered and landed
  explanation: R22 damages the ozone layer wherever it is released, so deliberate venting is prohibited everywhere, including during maintenance. The contractor must recover the gas into a cylinder and land it. Unlike some discharges into the sea, it does not become lawful with distance, and logging it would only record the offence.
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
  explanation: The document depends on size. From 400 GT a yacht carries an anti-fouling certificate, but one of 24 m or more and under 400 GT carries a declaration signed by the owner or agent. At 35 m and 280 GT she needs the declaration, with evidence such as the paint invoice.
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
  explanation: An anchor makes one hole, but the cable sweeps a circle as the yacht swings and tears up everything in it. Dropping on the small patch of sand looks careful, yet the cable would lie across the Posidonia, which may take a century to recover. You need sand for all of it, or a mooring.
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
  explanation: Growth on the hull, and in sea chests and thruster tunnels, can carry species to waters where they have no natural enemies. Once they spread they can hardly be removed, so New Zealand checks before you arrive. A foul hull does burn more fuel, but that is not the reason for this rule.
  cardId: pol-invasive-species
  citation: IMO Biofouling Guidelines
- id: pol-whales-ahead
  type: mcq
  stem: Guests ask you to get closer to whales surfacing ahead. What is the right handling?
  options:
    - Slow down and stay off to one side at the local limit
    - Speed up and stop in their path so that they come to you
    - Follow close astern of them at their own speed
    - Stay off, and send the guests in close by tender
  answers:
    - Slow down and stay off to one side at the local limit
  explanation: Move slowly and predictably, keep to one side and stay at the distance that local rules set, so that the whales can choose where to go. Stopping in their path may seem harmless because the yacht is still, but it blocks their way and risks a strike. Following close astern is chasing them.
  cardId: pol-wildlife
  citation: Standard practice
- id: pol-whole-caribbean-eca
  type: tf
  stem: The whole Caribbean Sea is an emission control area.
  answers: [ 'false' ]
  explanation: The US Caribbean emission control area covers only the waters round Puerto Rico and the US Virgin Islands. Elsewhere in the Caribbean, MARPOL's worldwide sulphur limit of 0.50% applies. The Wider Caribbean is a special area for garbage, which is a separate list under a different annex.
  cardId: pol-eca-list
  citation: MARPOL Annex VI
- id: pol-burn-cardboard-on-deck
  type: tf
  stem: Clean cardboard may be burnt in a steel drum on deck when far from land.
  answers: [ 'false' ]
  explanation: Waste may be burnt on board only in an approved incinerator, which controls the temperature and the smoke. Neither clean material nor distance from land makes a drum on deck lawful, and it is a serious fire risk too. Flatten the cardboard, store it and land it as garbage.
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
  explanation: The two exhaust gases have different sources. Sulphur oxides come from sulphur in the fuel, so the fuel is limited. Nitrogen oxides form in the heat of combustion, so the engine is certified. Ballast water is treated to kill the organisms in it, and TBT is a poison banned from anti-fouling paint.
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
  explanation: 'An emission control area (ECA) is stricter, so it takes the smaller figure: 0.10% against 0.50% worldwide. Of the two pieces of evidence, the paper is kept longer than the bottle. The delivery note stays for three years, and the sample until the fuel is substantially used and at least 12 months.'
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
  explanation: The whole Mediterranean is an emission control area for sulphur, and its limit of 0.10% has applied since 1 May 2025. Older notes give 0.50%, which is now only the worldwide limit outside such areas. It binds vessels of every size, so check the delivery note before you arrive.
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
  explanation: The limits apply to each diesel of more than 130 kW, other than one used only for emergencies. Nitrogen oxides depend on the engine, so the test is its power and not the yacht's tonnage. A generator or a large tender can therefore need its own EIAPP certificate.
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
  explanation: Posidonia is the seagrass that shows as dark patches in clear Mediterranean water. It spreads only a few centimetres a year, so the scar from one night's anchoring can last a century. France and Spain prohibit anchoring on it; look for pale sand with room for the whole cable.
  cardId: pol-seagrass
  citation: Local law
