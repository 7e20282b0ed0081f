- id: saf-solas-name
  front: What does SOLAS stand for?
  back: Safety of Life at Sea
  detail: It is an IMO convention of 1974, which each flag State turns into national law.
  citation: SOLAS
- id: saf-solas-chapters
  figure: diagram:saf-chapters-on-board
  front: Which SOLAS chapter covers the equipment marked C?
  back: Chapter III, life-saving appliances
  detail: II-1 is construction, II-2 fire, IV radio, V navigation and IX safety management.
  citation: SOLAS
- id: saf-lsa-fss-codes
  front: Which codes set the technical standards for life-saving and fire equipment?
  back: The LSA Code and the FSS Code
  detail: They support Chapters III and II-2. Replacements must be type-approved.
  citation: LSA Code; FSS Code
- id: saf-code-application
  front: Which yachts come under Part A of the Yacht Code?
  back: Commercial, 24 m or more, no cargo, up to 12 passengers
  detail: The length is load line length. Part B covers 13 to 36 passengers.
  citation: Yacht Code
- id: saf-equivalence
  front: What does it mean that the Yacht Code is an equivalence?
  back: It gives at least the same safety by different means
  detail: It stands in for parts of SOLAS, the Load Line Convention and STCW.
  citation: Yacht Code
- id: saf-passenger-definition
  front: Who counts as a passenger?
  back: Anyone who is neither crew nor a child under one
  detail: More than 12 makes the vessel a passenger ship.
  citation: SOLAS I/2
- id: saf-five-hundred-step
  front: What starts to apply to a commercial yacht at 500 GT?
  back: SOLAS construction and equipment certificates, ISM and ISPS
  detail: The radio certificate starts earlier, at 300 GT.
  citation: SOLAS; Yacht Code
- id: saf-short-range-limits
  front: What does a short range yacht accept in return for lighter requirements?
  back: Limits on distance from a safe haven and on weather
  detail: The limits are on her certificate.
  citation: Yacht Code
- id: saf-private-or-commercial
  front: What turns a private yacht into a commercial one?
  back: Using her in trade, such as chartering
  detail: Employing a paid crew does not.
  citation: Yacht Code
- id: saf-chapter-five-scope
  front: Which SOLAS chapter applies in general to all ships on all voyages?
  back: Chapter V, safety of navigation
  detail: Even a private yacht must plan her voyage.
  citation: SOLAS V/1; SOLAS V/34
- id: saf-duty-to-assist
  front: What must a Master do on learning of people in distress at sea?
  back: Proceed with all speed, or log why not and tell the rescue service
  citation: SOLAS V/33
- id: saf-danger-message-duty
  front: You find a dangerous derelict. Whom must the yacht tell?
  back: Ships nearby and the authorities
  detail: The same duty covers dangerous ice, tropical storms, severe icing and unforecast force 10.
  citation: SOLAS V/31
