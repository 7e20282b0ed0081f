- id: nav-q-margin-missing-notice
  type: mcq
  stem: A new notice for this chart quotes "previous update 2875/26". What do you do?
  options:
    - Find and apply 2875, then the new one
    - Apply the new one, as it replaces 2875
    - Write 2875 in the margin and carry on
    - Withdraw the chart and order a new one
  answers:
    - Find and apply 2875, then the new one
  explanation: The margin ends at 1482, so at least one correction has been missed. Notices add to each other, so trace back and apply them in order. Writing in the number would hide the gap.
  cardId: nav-previous-update
  citation: NP294
  figure: diagram:nav-chart-margin
- id: nav-q-vts-channel-book
  type: mcq
  stem: You need the VHF channel and reporting points for a port's VTS. Where do you look?
  options:
    - Radio Signals Volume 1
    - Radio Signals Volume 6
    - Radio Signals Volume 3
    - Radio Signals Volume 5
  answers:
    - Radio Signals Volume 6
  explanation: Volume 6 of the Admiralty List of Radio Signals covers pilot services, VTS and port operations, including channels and reporting points. Volume 1 is tempting because it lists maritime radio stations, but those are coast stations and not ports. Volume 3 is safety broadcasts, and Volume 5 is the GMDSS.
  cardId: nav-radio-volume-six
  citation: NP286
- id: nav-q-buoy-withdrawn
  type: mcq
  stem: A notice marked (T) says that a buoy is withdrawn for three months. How do you show it on the chart?
  options:
    - Rule through the buoy in magenta ink
    - Cover the buoy with correcting fluid
    - Note the change in pencil, with the number of the notice
    - Leave the chart alone and just file the notice
  answers:
    - Note the change in pencil, with the number of the notice
  explanation: A temporary change goes on in pencil so that it can be removed. Ink is for permanent corrections, and a notice left in a file will not warn the officer using the chart.
  cardId: nav-temporary-notices
  citation: NP294
- id: nav-q-new-edition-action
  type: mcq
  stem: Your chart has every notice applied, but the Cumulative List shows a later edition date. What is its status?
  options:
    - It is valid until the end of the year
    - It is valid while you keep correcting it
    - It is valid if you ink in the new edition date
    - It is cancelled and must be replaced by the new one
  answers:
    - It is cancelled and must be replaced by the new one
  explanation: "A new edition is published when there are too many changes for notices, and it cancels the old one. It includes changes that were never issued as notices, so no amount of correcting will bring your chart level with it. There is no period of grace: replace it."
  cardId: nav-cumulative-list
  citation: NP234
- id: nav-q-anchorage-research
  type: mcq
  stem: The Master asks whether a bay has good holding and is safe in a northerly. Which official book is most likely to say?
  options:
    - The Sailing Directions
    - The Mariner's Handbook
    - Ocean Passages for the World
    - The Annual Summary of Notices
  answers:
    - The Sailing Directions
  explanation: The Sailing Directions, or Pilots, describe each stretch of coast in words, including which anchorages have good holding and which winds they are safe in. The Mariner's Handbook sounds as if it might, but it gives general background and does not cover particular bays.
  cardId: nav-sailing-directions
  citation: NP100
- id: nav-q-after-july-list
  type: mcq
  stem: It is October. A chart agrees with July's Cumulative List. What else must you check?
  options:
    - Only the latest weekly edition
    - Every weekly edition since that list
    - Only January's Annual Summary
    - Nothing until the next list is issued
  answers:
    - Every weekly edition since that list
  explanation: The Cumulative List proves the chart correct only up to its own date in July. Each weekly edition since then contains just that week's corrections, so you must go through them all. Checking only the latest one would miss about three months of notices.
  cardId: nav-chart-up-to-date
  citation: NP294
- id: nav-q-drifting-container
  type: mcq
  stem: A container was seen adrift on your coastal route this morning. How are you most likely to hear of it?
  options:
    - In a preliminary notice
    - In the weekly ENC update
    - In a NAVTEX warning
    - In the Cumulative List
  answers:
    - In a NAVTEX warning
  explanation: A drifting container is an urgent danger that will soon move, so it is broadcast as a navigational warning, which on a coastal route comes by NAVTEX. A weekly ENC update sounds modern, but like any notice it takes days or weeks and is meant for changes to the chart.
  cardId: nav-navigational-warnings
  citation: NP100
- id: nav-q-when-to-record
  type: mcq
  stem: When should you write a notice's number in the margin of the chart?
  options:
    - Before you begin, so it is not forgotten
    - When the weekly edition arrives on board
    - When the chart is next used for a passage
    - After making and checking the correction
  answers:
    - After making and checking the correction
  explanation: The number in the margin tells every later user that the correction has been made, so write it last, after checking your work. If you write it first and are then called away, the chart claims a correction that it does not have, and nobody will look for it again.
  cardId: nav-chart-up-to-date
  citation: NP294
- id: nav-q-found-shoal
  type: mcq
  stem: Your sounder shows 4 m where the chart shows 15 m, in a busy approach. Once the yacht is safe, what should be done?
  options:
    - Warn the coastguard, then send form H.102
    - Ink in the depth and give it a notice number
    - Send form H.102 at the end of the season
    - Log it, and wait for a notice to confirm it
  answers:
    - Warn the coastguard, then send form H.102
  explanation: An uncharted shoal in a busy approach threatens other vessels today, so warn the coastguard by radio at once. Then send Hydrographic Note H.102, so that the chart can be corrected. Waiting for a notice achieves nothing, because none will be issued unless somebody reports the danger.
  cardId: nav-hydrographic-note
  citation: NP100
- id: nav-q-cruising-guide
  type: tf
  stem: A new commercial cruising guide meets the SOLAS requirement to carry sailing directions.
  answers:
    - 'false'
  explanation: SOLAS requires official publications, which means those issued by or on the authority of a government or its hydrographic office, and kept corrected. Being new does not make a commercial cruising guide official. It is a useful extra, but you must still carry the Sailing Directions.
  cardId: nav-carriage-rule
  citation: SOLAS V/27
- id: nav-q-deletion-legible
  type: tf
  stem: A sounding deleted by a notice should be ruled through and not erased.
  answers:
    - 'true'
  explanation: Ruling through the old detail leaves it readable, so anyone can see what was changed and check it against the notice. Erasing it or covering it with correcting fluid may look neater, but it damages the chart and hides any mistake that you have made.
  cardId: nav-permanent-correction
  citation: NP294
- id: nav-q-book-for-task
  type: match
  stem: Match each need to its publication.
  pairs:
    - left: Colour of a lighthouse tower
      right: List of Lights
    - left: The sun's declination
      right: Nautical Almanac
    - left: Gale frequency in May
      right: Routeing chart
    - left: Chart numbers for a route
      right: Admiralty catalogue
  explanation: "The chart gives only a light's main details, so the tower's colour is in the List of Lights. The Nautical Almanac covers the sun and stars. The two that concern routes differ: a routeing chart shows a month's average weather, while the catalogue tells you which charts to carry."
  cardId: nav-list-of-lights
  citation: NP100
- id: nav-q-radio-volumes
  type: match
  stem: Match each Radio Signals volume to its subject.
  pairs:
    - left: Volume 1
      right: Maritime radio stations
    - left: Volume 2
      right: Racons and time signals
    - left: Volume 3
      right: Safety information broadcasts
    - left: Volume 5
      right: GMDSS
  explanation: "Volume 1 lists the radio stations that you call, and Volume 2 the aids that you navigate by, such as racons and time signals. Volumes 3 and 5 are easily swapped: 3 gives the broadcasts of safety information, while 5 covers the GMDSS itself."
  cardId: nav-radio-volume-six
  citation: NP286
- id: nav-q-notice-p-meaning
  type: blank
  stem: A notice number followed by (P) is a ____ notice.
  answers:
    - preliminary
  explanation: A preliminary notice gives early warning of a change, such as harbour works, before the final details are known. P does not stand for permanent. Like a temporary notice, it goes on the chart in pencil with its number, and is rubbed out when it is cancelled.
  cardId: nav-temporary-notices
  citation: NP294
- id: nav-q-cumulative-months
  type: blank
  stem: The Cumulative List of Notices to Mariners is published in January and ____.
  answers:
    - July
    - Jul
  explanation: The Cumulative List comes out every six months, in January and July, and gives each chart's current edition and recent notice numbers. It is the Annual Summary that appears only once a year. Between lists, you must check each weekly edition of the notices as well.
  cardId: nav-cumulative-list
  citation: NP234
- id: nav-q-weekly-count
  type: blank
  stem: A yacht has had no Admiralty notices for 28 days. She has missed ____ editions.
  answers:
    - '4'
    - four
  explanation: Admiralty Notices to Mariners are published every week, so 28 days is 28 / 7 = 4 editions. Getting only the newest is not enough, because a later edition does not repeat the earlier corrections. All four must be worked through, in order.
  cardId: nav-weekly-notices
  citation: NP100
