- id: con-q-find-deadrise
  type: mcq
  figure: diagram:con-section-letters
  stem: Which letter marks the rise of floor, or deadrise?
  options:
    - C
    - A
    - B
    - D
  answers:
    - C
  explanation: Rise of floor is the upward slope of the bottom from the keel towards the side, shown at C. "Floor" here means the bottom of the hull, so it is not the curve of the deck at A, which is camber. B is flare, and D is the turn of the bilge.
  cardId: con-camber
  citation: Ship construction
- id: con-q-freeboard-edges
  type: mcq
  figure: diagram:con-freeboard-edges
  stem: A surveyor checks the assigned freeboard with a tape. Between which edges does she measure?
  options:
    - A and C
    - B and C
    - A and D
    - B and D
  answers:
    - A and C
  explanation: The lines are 25 mm thick, so everyone must use the same edge, and load line marks are always read at the upper one. Freeboard therefore runs from A to C. Measuring the clear gap from B to C looks natural, but is short by the thickness of the deck line.
  cardId: con-freeboard-measure
  citation: Load Line Convention
- id: con-q-which-length
  type: mcq
  stem: A charter yacht is 27 m overall, 24.5 m on deck and 23.6 m in load line length. Does she reach the size threshold of Yacht Code Part A?
  options:
    - No, as her load line length is under 24 m
    - Yes, as her length overall is over 24 m
    - Yes, as her length on deck is over 24 m
    - No, as the threshold is 30 m length overall
  answers:
    - No, as her load line length is under 24 m
  explanation: Part A applies from 24 m load line length, a legal measurement taken on a waterline, which leaves out much of the overhangs. Hers is 23.6 m, so she is below the threshold. Her 27 m length overall decides her berth and navigation lights, but not which code applies.
  cardId: con-code-length
  citation: Yacht Code
- id: con-q-raises-tonnage
  type: mcq
  stem: Which of these would increase a yacht's gross tonnage?
  options:
    - Enclosing the open upper aft deck in glass
    - Filling all of her fuel tanks
    - Adding ten tonnes of fixed ballast
    - Carrying a larger tender on deck
  answers:
    - Enclosing the open upper aft deck in glass
  explanation: Despite its name, gross tonnage is worked out from the volume of enclosed spaces and has nothing to do with weight. Glassing in an open deck adds enclosed volume, so the tonnage rises. Fuel, ballast and a tender make her heavier, which increases her displacement but leaves the tonnage unchanged.
  cardId: con-gross-tonnage
  citation: Tonnage Convention
- id: con-q-bridge-clearance
  type: mcq
  stem: Your mast top is 21.0 m above the keel. After using fuel, the draught has fallen from 3.2 m to 2.9 m. What is the air draught now?
  options:
    - 18.1 m
    - 17.8 m
    - 17.5 m
    - 23.9 m
  answers:
    - 18.1 m
  explanation: 'Air draught is the height above the waterline, so subtract the present draught from the height above the keel: 21.0 - 2.9 = 18.1 m. She floats higher as she uses fuel, so it has increased. The old figure, 21.0 - 3.2 = 17.8 m, would overstate your clearance under a bridge.'
  cardId: con-air-draught
  citation: Ship construction
- id: con-q-overhanging-bow
  type: mcq
  stem: You approach a quay at an angle. The waterline is still clear, but the upper bow touches a lamp post. Which feature caused this?
  options:
    - Flare
    - Camber
    - Tumblehome
    - Rise of floor
  answers:
    - Flare
  explanation: Flare is the outward lean of the side, which throws spray clear. It carries the deck edge well outboard of the waterline, so the bow can overhang a quay while the hull below is clear. Tumblehome is the opposite, an inward lean, and would keep the deck away from the post.
  cardId: con-flare
  citation: Ship construction
- id: con-q-survey-item
  type: mcq
  stem: You are preparing for the annual load line survey. Which job belongs on that list?
  options:
    - Freeing the closing flaps on the ventilators
    - Checking the flares' expiry dates
    - Testing the oily water separator alarm
    - Swinging the magnetic compass
  answers:
    - Freeing the closing flaps on the ventilators
  explanation: Freeboard is granted on condition that the hull stays tight, so this survey checks whatever keeps water out or drains it away. A ventilator that cannot be closed would let the sea in. Flares and the compass are surveyed too, but as safety equipment, and the separator comes under MARPOL.
  cardId: con-load-line-survey
  citation: Load Line Convention
- id: con-q-winter-line
  type: mcq
  stem: A ship's summer draught is 4.80 m. What is her winter draught?
  options:
    - 4.70 m
    - 4.90 m
    - 4.75 m
    - 4.32 m
  answers:
    - 4.70 m
  explanation: The winter line is below the summer line by one forty-eighth of the summer draught, because worse weather needs more freeboard. Here 4.80 / 48 = 0.10 m, and 4.80 - 0.10 = 4.70 m. Adding it instead gives 4.90 m, which is the tropical draught.
  cardId: con-seasonal-lines
  citation: Load Line Convention
- id: con-q-identify-plate
  type: mcq
  stem: A diver reports a dent, and the yard asks exactly which hull plate is affected. Which drawing do you use?
  options:
    - The shell expansion
    - The capacity plan
    - The general arrangement
    - The fire control plan
  answers:
    - The shell expansion
  explanation: The shell expansion lays the hull plating out flat, showing every plate against the frame numbers, so the yard can identify the damaged one exactly. The general arrangement is the more familiar drawing, but it shows decks and compartments and not where one plate ends and the next begins.
  cardId: con-plans
  citation: Ship construction
- id: con-q-tonnage-is-weight
  type: tf
  stem: A yacht of 499 GT weighs 499 tonnes when fully loaded.
  answers:
    - "false"
  explanation: Gross tonnage is a number worked out from the volume of all her enclosed spaces, and it has no unit. It stays the same whether her tanks are full or empty. The word suggests weight, but her weight is her displacement, which may be higher or lower than 499 tonnes.
  cardId: con-gross-tonnage
  citation: Tonnage Convention
- id: con-q-all-seasons
  type: tf
  stem: A yacht with an all-seasons load line has the same maximum salt water draught in the tropics as in a winter zone.
  answers:
    - "true"
  explanation: An all-seasons mark is a single load line that applies in every zone, and she must not put to sea with it submerged in salt water. Only a ship with the full set of seasonal lines may load deeper in the tropics and must float higher in winter.
  cardId: con-load-line-purpose
  citation: Load Line Convention
- id: con-q-hull-shapes
  type: match
  stem: Match each term to the shape that it describes.
  pairs:
    - left: Sheer
      right: Deck rising fore and aft
    - left: Camber
      right: Deck curving side to side
    - left: Tumblehome
      right: Side leaning inwards
    - left: Rake
      right: Stem sloping forward
  explanation: 'Sheer and camber are both curves of the deck: sheer runs along her length and rises at the ends, while camber runs across and drains water to the sides. Rake and tumblehome are both slopes. Rake is seen in profile at the stem, and tumblehome in cross-section, where the side leans in.'
  cardId: con-sheer
  citation: Ship construction
- id: con-q-plan-uses
  type: match
  stem: Match each need to the plan that answers it.
  pairs:
    - left: Volume of a fuel tank
      right: Capacity plan
    - left: Where to set the blocks
      right: Docking plan
    - left: Position of fire dampers
      right: Fire control plan
    - left: Layout of the cabins
      right: General arrangement
  explanation: The general arrangement shows where every space is, but the detail is on specialised plans. Capacity means how much a tank holds. The docking plan shows where the bottom can bear her weight, and the fire control plan shows what contains or fights a fire, including the dampers.
  cardId: con-plans
  citation: Ship construction
- id: con-q-midships-distance
  type: blank
  stem: A yacht is 56 m overall and 48 m between perpendiculars. Amidships is ____ m abaft the forward perpendicular.
  answers:
    - 24
    - twenty-four
    - twenty four
    - 24 m
    - 24m
    - 24 metres
    - 24 meters
  explanation: Amidships is defined as halfway between the perpendiculars, so it lies 48 / 2 = 24 m abaft the forward one. Halving the length overall gives 28 m, but that length includes the overhangs at the bow and stern, which lie outside the perpendiculars and are ignored.
  cardId: con-perpendiculars
  citation: Ship construction
- id: con-q-freeboard-datum
  type: blank
  stem: Assigned freeboard is measured down from the upper edge of the ____ line.
  answers:
    - deck
    - deck line
    - deckline
  explanation: The deck line marks the level of the freeboard deck amidships, and freeboard runs from its upper edge down to the upper edge of the load line. The load line is where the measurement ends. A bulwark or rail is not counted, because it encloses no buoyancy.
  cardId: con-freeboard-measure
  citation: Load Line Convention
- id: con-q-earning-tonnage
  type: blank
  stem: The tonnage that represents a ship's earning spaces is her ____ tonnage.
  answers:
    - net
    - nett
    - NT
  explanation: 'Net tonnage represents the part of a ship that earns money, and is based on cargo volume and passenger numbers. Some ports charge their dues on it. Gross tonnage is the larger figure: it takes in every enclosed space, including the engine room, and sets the thresholds for most rules.'
  cardId: con-gross-tonnage
  citation: Tonnage Convention
