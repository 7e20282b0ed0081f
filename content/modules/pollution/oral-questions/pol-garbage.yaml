- id: pol-oral-chef-and-food-waste
  title: The chef's food waste
  questionText: You are on passage in the Mediterranean, eight miles from land. The chef asks to put food waste over the side. What is your answer, and when could it go?
  referenceAnswer: Not here. The Mediterranean is a special area, so food must be ground to pass a twenty-five millimetre screen and we must be en route, at least twelve miles from the nearest land. It must contain no plastic or other garbage. When it does go, I record the time, position, category and volume in the Garbage Record Book.
  markingPoints:
    - id: special-area
      text: Identifies the Mediterranean as a special area
      citation: MARPOL Annex V
      followUpText: Does it matter which sea you are in?
      cardId: pol-garbage-areas
    - id: distance
      text: Refuses until 12 miles from the nearest land
      citation: MARPOL Annex V
      isCritical: true
      followUpText: How far off must you be?
      cardId: pol-food-inside
    - id: ground
      text: Requires it to be ground to 25 mm
      citation: MARPOL Annex V
      followUpText: Can it go just as it is?
      cardId: pol-food-inside
    - id: unmixed
      text: Checks that nothing else is mixed with it
      citation: MARPOL Annex V
      followUpText: What would you look for in the bin?
      cardId: pol-mixed-garbage
    - id: record
      text: Enters it in the Garbage Record Book
      citation: MARPOL Annex V
      followUpText: What do you do once it has gone?
      cardId: pol-garbage-entry
  unsafeActions:
    - id: bag-overboard
      text: Lets it go overboard in a plastic bag
      consequence: Plastic harms marine life for decades and is prohibited everywhere.
      citation: MARPOL Annex V
- id: pol-oral-garbage-officer
  title: In charge of garbage
  questionText: The Master puts you in charge of garbage on a three hundred ton yacht. How do you run it, and what will an inspector want to see?
  referenceAnswer: I follow the Garbage Management Plan, display the placards and brief the crew. We reduce packaging, sort waste by category and keep hazardous items apart. Everything is landed, except food waste where the rules allow. I enter each landing, discharge or loss in the Garbage Record Book, which the Master signs, and keep it with the receipts for two years.
  isSittingOnly: true
  markingPoints:
    - id: plan
      text: Follows the Garbage Management Plan
      citation: MARPOL Annex V
      followUpText: Where are your procedures written?
      cardId: pol-garbage-plan
    - id: placards
      text: Displays garbage placards
      citation: MARPOL Annex V
      followUpText: How do the guests learn the rules?
      cardId: pol-placards
    - id: sort
      text: Sorts the waste by type
      citation: MARPOL Annex V
      followUpText: How is it collected?
      cardId: pol-garbage-categories
    - id: hazardous
      text: Keeps hazardous waste apart
      citation: Standard practice
      followUpText: What happens to an old battery or a paint tin?
      cardId: pol-hazardous-waste
    - id: book
      text: Keeps the Garbage Record Book
      citation: MARPOL Annex V
      followUpText: What do you write down?
      cardId: pol-garbage-entry
    - id: receipts
      text: Keeps receipts for waste landed
      citation: MARPOL Annex V
      followUpText: How do you prove that it went ashore?
      cardId: pol-garbage-retention
- id: pol-oral-washdown-and-loss
  title: A washdown at anchor
  questionText: Your deck crew are washing down at anchor with a new cleaning product, and a plastic cover blows overboard. What does MARPOL say about each, and what do you do?
  referenceAnswer: Wash water may go overboard only if the product is not harmful to the marine environment, so I check the maker's statement and any local rules. Plastic is prohibited everywhere, so we recover the cover if it is safe to do so. If we cannot, I enter it in the Garbage Record Book as an accidental loss, with the position, the cause and our precautions.
  markingPoints:
    - id: product
      text: Allows wash water only if the product is not harmful
      citation: MARPOL Annex V
      followUpText: Can the rinse water go down the scuppers?
      cardId: pol-wash-water
    - id: evidence
      text: Checks the maker's evidence
      citation: MARPOL Annex V
      followUpText: How do you know what is in the bottle?
      cardId: pol-wash-water
    - id: recover
      text: Recovers the plastic if it is safe
      citation: MARPOL Annex V
      followUpText: The cover is floating away. Does it matter?
      cardId: pol-garbage-ban
    - id: record
      text: Records an accidental loss if it is not recovered
      citation: MARPOL Annex V
      followUpText: It sinks before the tender gets there. What now?
      cardId: pol-garbage-entry
