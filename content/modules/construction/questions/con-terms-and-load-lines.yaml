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
  explanation: Rise of floor is the upward slope of the bottom from the keel. A is the camber of the deck, B is flare and D is the turn of the bilge.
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
  explanation: Every load line mark is read at its upper edge. Measuring the clear gap from B to C would be short by the 25 mm thickness of the deck line.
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
  explanation: Only load line length counts for this threshold. Length overall sets her lights and berth, but not which code applies.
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
  explanation: Gross tonnage depends on enclosed volume alone. Fuel, ballast and a tender add weight, which changes her displacement.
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
  explanation: "Subtract the present draught: 21.0 − 2.9 = 18.1 m. The old figure of 17.8 m would overstate your clearance under a bridge."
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
  explanation: Flare carries the deck edge outboard of the waterline. Tumblehome would bring it inboard, away from the post.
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
  explanation: The survey covers whatever keeps water out of the hull or clears it from the deck. Flares and the compass are safety equipment, and the separator comes under MARPOL.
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
  explanation: One forty-eighth of 4.80 m is 0.10 m, and winter needs more freeboard, so you subtract it. Adding it gives the tropical draught of 4.90 m.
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
  explanation: The shell expansion shows every plate, laid out flat against the frame numbers. The general arrangement shows rooms and decks but not plating.
  cardId: con-plans
  citation: Ship construction
- id: con-q-tonnage-is-weight
  type: tf
  stem: A yacht of 499 GT weighs 499 tonnes when fully loaded.
  answers:
    - "false"
  explanation: Gross tonnage is a number derived from volume. Her weight is her displacement, which may be higher or lower.
  cardId: con-gross-tonnage
  citation: Tonnage Convention
- id: con-q-all-seasons
  type: tf
  stem: A yacht with an all-seasons load line has the same maximum salt water draught in the tropics as in a winter zone.
  answers:
    - "true"
  explanation: One mark applies everywhere. It is ships with the full set of seasonal lines that may load deeper in the tropics.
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
  explanation: Sheer and rake are seen in profile. Camber and tumblehome are seen in a cross-section.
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
  explanation: Each plan serves one purpose. All of them use the same frame numbers, so you can carry a position from one to another.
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
  explanation: Amidships is halfway between the perpendiculars, so it is 48 ÷ 2 = 24 m. The overhangs at each end are ignored.
  cardId: con-perpendiculars
  citation: Ship construction
- id: con-q-freeboard-datum
  type: blank
  stem: Assigned freeboard is measured down from the upper edge of the ____ line.
  answers:
    - deck
    - deck line
    - deckline
  explanation: The deck line marks the level of the freeboard deck amidships. Measuring from the bulwark or rail would give far too large a figure.
  cardId: con-freeboard-measure
  citation: Load Line Convention
- id: con-q-earning-tonnage
  type: blank
  stem: The tonnage that represents a ship's earning spaces is her ____ tonnage.
  answers:
    - net
    - nett
    - NT
  explanation: Net tonnage comes from cargo volume and passenger numbers. Gross tonnage takes in all the enclosed spaces.
  cardId: con-gross-tonnage
  citation: Tonnage Convention
