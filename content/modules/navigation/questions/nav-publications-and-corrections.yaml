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
  explanation: Volume 6 covers pilot services, VTS and port operations. Volume 1 lists coast radio stations, which is not the same thing.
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
  - It is valid for use in daylight only
  - It is cancelled and must be replaced by the new one
  answers:
  - It is cancelled and must be replaced by the new one
  explanation: A new edition includes changes that were never issued as notices. No amount of correcting will bring the old one level with it.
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
  explanation: The Sailing Directions describe each stretch of coast and its anchorages. The Mariner's Handbook is general background and does not cover particular bays.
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
  explanation: The list is right only up to its own date. Each weekly edition contains just that week's corrections, so the latest one alone would miss three months.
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
  explanation: Urgent, short-lived dangers are broadcast as navigational warnings. Notices and chart updates take days or weeks.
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
  explanation: The number is a statement that the work is done. If you write it first and are interrupted, the chart appears correct when it is not.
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
  explanation: Other vessels need a warning now, and the Hydrographic Office needs the details to correct the chart. No notice will come unless somebody reports it.
  cardId: nav-hydrographic-note
  citation: NP100
- id: nav-q-cruising-guide
  type: tf
  stem: A new commercial cruising guide meets the SOLAS requirement to carry sailing directions.
  answers:
  - 'false'
  explanation: Publications must be issued by or on the authority of a government or its hydrographic office. A cruising guide can only supplement them.
  cardId: nav-carriage-rule
  citation: SOLAS V/27
- id: nav-q-deletion-legible
  type: tf
  stem: A sounding deleted by a notice should be ruled through and not erased.
  answers:
  - 'true'
  explanation: Ruling through shows what was changed and lets the work be checked. Erasing or painting over damages the chart and hides mistakes.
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
  explanation: The chart gives only a light's main details, and the List of Lights describes the structure. The almanac is astronomical, and routeing charts show monthly averages.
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
  explanation: Volume 4 lists weather observing stations, and Volume 6 covers pilots, VTS and ports. Volumes 3 and 6 are the ones most used in passage planning.
  cardId: nav-radio-volume-six
  citation: NP286
- id: nav-q-notice-p-meaning
  type: blank
  stem: A notice number followed by (P) is a ____ notice.
  answers:
  - preliminary
  explanation: It gives early warning of a change, such as harbour works. P does not stand for permanent, and the notice goes on in pencil.
  cardId: nav-temporary-notices
  citation: NP294
- id: nav-q-cumulative-months
  type: blank
  stem: The Cumulative List of Notices to Mariners is published in January and ____.
  answers:
  - July
  - Jul
  explanation: It appears every six months. Between issues, you check the weekly editions as well.
  cardId: nav-cumulative-list
  citation: NP234
- id: nav-q-weekly-count
  type: blank
  stem: A yacht has had no Admiralty notices for 28 days. She has missed ____ editions.
  answers:
  - '4'
  - four
  explanation: They are published weekly. All four must be worked through in order, because a later edition does not repeat the earlier corrections.
  cardId: nav-weekly-notices
  citation: NP100
