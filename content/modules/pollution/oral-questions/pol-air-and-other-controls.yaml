- id: pol-oral-entering-an-eca
  title: Entering a control area
  questionText: You are bringing a five hundred ton yacht from West Africa into the Mediterranean. What are the rules on your fuel, and how do you show that you have met them?
  referenceAnswer: The worldwide sulphur limit is nought point five per cent, but the Mediterranean is an emission control area, with a limit of nought point one. I check the bunker delivery notes. If we need to change fuel, it must be complete before the boundary, and we log the time, position and quantities. We keep the notes for three years and the samples for at least twelve months.
  markingPoints:
    - id: area
      text: Knows that the Mediterranean is an emission control area
      citation: MARPOL Annex VI
      followUpText: What changes at Gibraltar?
      cardId: pol-eca-list
    - id: limits
      text: Gives the 0.10% sulphur limit inside the area
      citation: MARPOL Annex VI
      followUpText: What is the figure there?
      cardId: pol-sulphur-limits
    - id: worldwide
      text: Gives the 0.50% sulphur limit elsewhere
      citation: MARPOL Annex VI
      followUpText: And what applied off West Africa?
      cardId: pol-sulphur-limits
    - id: changeover
      text: Completes the changeover before entering the area
      citation: MARPOL Annex VI
      followUpText: Your present fuel is over the limit. What has to happen?
      cardId: pol-fuel-changeover
    - id: log
      text: Logs the changeover
      citation: MARPOL Annex VI
      followUpText: How do you prove where it was done?
      cardId: pol-fuel-changeover
    - id: evidence
      text: Produces the bunker delivery notes
      citation: MARPOL Annex VI
      followUpText: What does the inspector ask to see?
      cardId: pol-delivery-note
- id: pol-oral-green-passage-plan
  title: Protecting a cruising ground
  questionText: You are planning a week's cruise round Corsica, anchoring each night. Apart from oil and garbage, what environmental matters go into your plan?
  referenceAnswer: I check that our fuel meets the Mediterranean sulphur limit. I mark where sewage may be discharged and any local bans. I look up marine parks and the measures for the Strait of Bonifacio. I choose anchorages from the local orders and seabed maps, in sand and clear of Posidonia. I brief the watchkeepers and tender drivers to slow down and keep away from whales.
  isSittingOnly: true
  markingPoints:
    - id: fuel
      text: Checks that the fuel meets the sulphur limit
      citation: MARPOL Annex VI
      followUpText: What about your exhaust?
      cardId: pol-eca-list
    - id: sewage
      text: Plans where sewage may or may not be discharged
      citation: Local law
      followUpText: How will you manage the tanks?
      cardId: pol-local-sewage-rules
    - id: protected
      text: Looks up the protected areas on the route
      citation: IMO A.982(24)
      followUpText: Do any waters there have special status?
      cardId: pol-pssa
    - id: seagrass
      text: Plans to anchor clear of seagrass
      citation: Local law
      isCritical: true
      followUpText: How do you choose each anchorage?
      cardId: pol-seagrass
    - id: wildlife
      text: Plans to keep clear of whales or dolphins
      citation: Standard practice
      followUpText: What do you tell the crew about wildlife?
      cardId: pol-wildlife
