- id: nav-oral-compass-error
  title: Error by transit
  questionText: Two leading marks are charted on zero four seven true. As they come in line they bear zero five two by magnetic compass. Variation is two west. Give me the error and the deviation, and tell me what you do with the result.
  markingPoints:
  - id: error
    text: Gives a compass error of 5 degrees west
    citation: Standard practice
    followUpText: How big is the difference, and what is its name?
    cardId: nav-error-rhyme
  - id: deviation
    text: Gives a deviation of 3 degrees west
    citation: Standard practice
    followUpText: How much of that is due to the yacht?
    cardId: nav-combine-error
  - id: card
    text: Compares it with the card for the yacht's heading
    citation: Standard practice
    followUpText: How do you know whether that is normal?
    cardId: nav-deviation
  - id: record
    text: Records it in the compass error book
    citation: STCW A-VIII/2
    followUpText: How will the next officer know what you found?
    cardId: nav-error-frequency
  unsafeActions:
  - id: wrong-sign
    text: Names the error east and applies it that way
    consequence: Every course and bearing is then ten degrees wrong.
    citation: Standard practice
  referenceAnswer: The compass reads five degrees more than true. Compass best, error west, so the error is five west. Two of that is variation, which leaves three west deviation for the heading that I am on. I compare it with the deviation card, enter it in the compass error book and tell the Master if it is much different.
- id: nav-oral-compass-care
  title: Looking after the magnetic compass
  questionText: What causes deviation, how is it kept small, and when would you ask for a compass adjuster?
  markingPoints:
  - id: cause
    text: Says that deviation comes from the yacht's own magnetism
    citation: Standard practice
    followUpText: Where does it come from?
    cardId: nav-deviation
  - id: correctors
    text: Names at least two correctors, such as the magnets, spheres or Flinders bar
    citation: Standard practice
    followUpText: What is in and around the binnacle?
    cardId: nav-binnacle-correctors
  - id: care
    text: Keeps magnetic and electrical items away from the compass
    citation: Standard practice
    followUpText: What would you not leave beside it?
    cardId: nav-compass-care
  - id: swing
    text: Gives a reason to call an adjuster, such as structural work, lightning or large deviations
    citation: Standard practice
    followUpText: What might make the card out of date?
    cardId: nav-compass-swing
  referenceAnswer: Deviation is caused by the yacht's own steel and electrical equipment, and it changes with her heading. The adjuster reduces it with permanent magnets, soft iron spheres, a Flinders bar and a heeling magnet, and records the rest on the card. I keep radios and tools away. I would want a swing after structural or electrical work, lightning, a long lay-up or large recorded deviations.
- id: nav-oral-ocean-compass-check
  title: Checking the gyro in mid-ocean
  questionText: You are in mid-Atlantic and the sun is about to set. How do you check your gyro, and how often should that be done?
  markingPoints:
  - id: moment
    text: Takes the bearing with the lower edge half a diameter above the horizon
    citation: Standard practice
    followUpText: At exactly what moment do you take it?
    cardId: nav-amplitude
  - id: 'true'
    text: Finds the true bearing from latitude and declination
    citation: Standard practice
    followUpText: What do you compare your bearing with?
    cardId: nav-amplitude
  - id: name
    text: Names the error high if the gyro reads more than true
    citation: Standard practice
    followUpText: The gyro reads one degree more. What do you call that?
    cardId: nav-gyro-error
  - id: frequency
    text: Checks the error at least once a watch
    citation: STCW A-VIII/2
    followUpText: When will you next check it?
    cardId: nav-error-frequency
  isSittingOnly: true
  referenceAnswer: I take an amplitude with the azimuth mirror when the sun's lower edge is half a diameter above the horizon. The sine of the amplitude is the sine of the declination over the cosine of the latitude, which gives the true bearing. If the gyro reads more, it is high. I compare the magnetic compass too and record both. It is done every watch, by azimuth at other times.
