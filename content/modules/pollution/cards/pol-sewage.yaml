- id: pol-sewage-definition
  front: What counts as sewage under MARPOL?
  back: Drainage from toilets, medical rooms and animal spaces, and anything mixed with it
  citation: MARPOL Annex IV
- id: pol-grey-water
  front: Does MARPOL regulate grey water?
  back: Not unless it is mixed with sewage or garbage
  detail: Local rules often do. It comes from showers, basins, laundry and galley sinks.
  citation: MARPOL Annex IV
- id: pol-sewage-application
  front: To which yachts do the MARPOL sewage rules apply?
  back: 400 GT or more, or certified for more than 15 persons
  detail: Crew and guests both count. They hold an ISPP certificate.
  citation: MARPOL Annex IV
- id: pol-sewage-systems
  front: Which three sewage systems does MARPOL accept?
  back: A treatment plant, a comminuting and disinfecting system, or a holding tank
  detail: A standard connection is fitted for pumping ashore.
  citation: MARPOL Annex IV
- id: pol-untreated-sewage
  figure: diagram:pol-four-positions
  front: Which of these yachts may empty untreated sewage from her holding tank?
  back: Only D
  detail: She must be more than 12 miles from the nearest land and making at least 4 knots.
  citation: MARPOL Annex IV
- id: pol-holding-tank-rate
  front: How must a sewage holding tank be emptied at sea?
  back: At a moderate rate, en route at 4 knots or more
  detail: It must never be released all at once.
  citation: MARPOL Annex IV
- id: pol-disinfected-sewage
  front: How far out may comminuted and disinfected sewage be discharged?
  back: More than 3 miles from the nearest land
  detail: The system must be approved, and a macerator alone does not qualify. If it has been stored, you must also be making at least 4 knots.
  citation: MARPOL Annex IV
- id: pol-treated-effluent
  front: What does MARPOL require of the outflow from an approved sewage plant?
  back: No visible floating solids and no discolouration
  detail: It sets no distance. A plant that is not working gives untreated sewage.
  citation: MARPOL Annex IV
- id: pol-local-sewage-rules
  front: Can a coastal State forbid a sewage discharge that MARPOL allows?
  back: Yes, in its own waters
  detail: Check for no-discharge zones when planning the passage.
  citation: Local law
- id: pol-sewage-gas
  front: Which toxic gas is the main danger from a sewage tank?
  back: Hydrogen sulphide
  detail: It deadens the sense of smell. Treat the tank as an enclosed space.
  citation: COSWP
- id: pol-tank-endurance
  front: How do you work out how long a holding tank will last?
  back: Free capacity divided by daily production
  detail: Daily production is the number of people times the litres each uses.
  citation: Standard practice
- id: pol-sewage-log
  front: What does the bridge log for a sewage discharge?
  back: Time, position and speed at start and finish, and the quantity
  detail: Confirm that the valve is shut before closing the land.
  citation: Standard practice
