- id: nav-carriage-rule
  front: What does SOLAS require of the charts and publications for a voyage?
  back: That they are adequate and up to date
  detail: They include sailing directions, lists of lights, notices and tide tables, and must be official. A commercial pilot book does not count.
  citation: SOLAS V/27
- id: nav-sailing-directions
  front: Which publication describes a coast, its dangers, anchorages and local rules?
  back: The Sailing Directions
  detail: They are also called Pilots.
  citation: NP100
- id: nav-list-of-lights
  front: Where do you find what a lighthouse looks like and its exact sectors?
  back: The Admiralty List of Lights and Fog Signals
  detail: For the sun and stars use the Nautical Almanac, for monthly weather the routeing charts, and for chart numbers the catalogue.
  citation: NP100
- id: nav-radio-volume-six
  front: Which Radio Signals volume covers pilots, VTS and ports?
  back: Volume 6
  detail: 1 is radio stations, 2 aids and time, 3 safety information, 4 weather stations and 5 GMDSS.
  citation: NP286
- id: nav-weekly-notices
  front: How often are Admiralty Notices to Mariners published?
  back: Weekly
  detail: Section II holds the chart corrections.
  citation: NP100
- id: nav-cumulative-list
  front: What does the Cumulative List of Notices give for each chart?
  back: Its current edition and recent notice numbers
  detail: It is published in January and July. A new edition cancels the old chart.
  citation: NP234
- id: nav-temporary-notices
  front: How do you put a (T) or (P) notice on a paper chart?
  back: In pencil, with its number
  detail: T means temporary and P preliminary. Rub it out when the notice is cancelled.
  citation: NP294
- id: nav-previous-update
  front: What do you check before applying a chart correction?
  back: That the previous update is already on the chart
  detail: Each notice quotes the number of the one before.
  citation: NP294
- id: nav-permanent-correction
  front: How is a permanent correction made on a paper chart?
  back: In magenta or violet ink
  detail: Rule through deletions, and never erase or cover them.
  citation: NP294
- id: nav-chart-up-to-date
  front: What do the figures in this bottom margin record?
  back: The notices that have been applied to the chart
  detail: Write each number only after making the correction. Check them and the edition against the Cumulative List and later weekly notices.
  citation: NP294
  figure: diagram:nav-chart-margin
- id: nav-navigational-warnings
  front: How do you learn of a danger that is too new for Notices to Mariners?
  back: From navigational warnings
  detail: NAVAREA warnings come by satellite, coastal ones by NAVTEX and local ones by VHF.
  citation: NP100
- id: nav-hydrographic-note
  front: Which form reports an uncharted danger to the UK Hydrographic Office?
  back: Hydrographic Note H.102
  detail: If it is urgent, tell the coastguard by radio first.
  citation: NP100
