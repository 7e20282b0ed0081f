- id: ism-imo-role
  front: What does the IMO do, and what does it not do?
  back: It writes conventions. It does not enforce them
  detail: Flag and port States enforce them.
  citation: IMO Convention
- id: ism-four-pillars
  front: Name the four main maritime conventions.
  back: SOLAS, MARPOL, STCW and the MLC
  detail: They cover safety, pollution, training and working conditions. The MLC comes from the ILO.
  citation: IMO; ILO
- id: ism-uk-law-chain
  front: How does a convention become binding on a UK yacht?
  back: Through regulations made under the Merchant Shipping Act 1995
  detail: The MCA enforces them.
  citation: Merchant Shipping Act
- id: ism-m-notices
  front: How do an MSN, an MGN and a MIN differ?
  back: Mandatory detail, guidance, and short-lived information
  citation: MCA notices
- id: ism-flag-state
  front: What is the flag State responsible for?
  back: The yacht's registration, surveys, certificates and manning
  detail: Its law applies on board wherever she is.
  citation: UNCLOS
- id: ism-port-state
  front: What may a port State do to a visiting yacht?
  back: Inspect her, and detain her if she is substandard
  detail: Local law also applies to her in full while she is in port.
  citation: SOLAS I/19
- id: ism-sea-zones
  figure: diagram:ism-eighteen-miles-off
  front: Which of a coastal State's zones is this yacht in?
  back: The contiguous zone, which lies within the economic zone
  detail: The territorial sea ends at 12 miles, the contiguous zone at 24 and the economic zone at 200.
  citation: UNCLOS
- id: ism-innocent-passage
  front: What is innocent passage?
  back: Continuous, harmless passage through a territorial sea
  detail: Stopping is allowed for ordinary navigation, distress or rescue.
  citation: UNCLOS
- id: ism-red-ensign-group
  front: What is the Red Ensign Group?
  back: The ship registers of the UK, Crown Dependencies and Overseas Territories
  detail: Each has its own laws and notices.
  citation: Red Ensign Group
- id: ism-code-part-a
  front: Which yachts does Part A of the Yacht Code cover?
  back: Commercial, 24 m or more, no cargo, at most 12 passengers
  detail: Part B covers 13 to 36 passengers.
  citation: Yacht Code
- id: ism-code-equivalence
  front: Why does the Yacht Code exist?
  back: To give yachts an equivalent to conventions written for merchant ships
  detail: It stands in for parts of SOLAS, the Load Line Convention and STCW.
  citation: Yacht Code
- id: ism-class-society
  front: What does a classification society do?
  back: Sets and surveys standards for hull and machinery
  detail: A flag may also authorise it to do statutory surveys.
  citation: SOLAS II-1/3-1
