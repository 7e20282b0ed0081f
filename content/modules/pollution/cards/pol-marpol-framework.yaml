- id: pol-six-annexes
  front: Name the six MARPOL annexes in order.
  back: Oil, noxious liquids in bulk, packaged harmful substances, sewage, garbage, air
  detail: A yacht works with I, IV, V and VI.
  citation: MARPOL
- id: pol-who-must-comply
  front: Which yachts must obey MARPOL?
  back: All of them, private or commercial
  detail: Size changes the equipment and documents required.
  citation: MARPOL
- id: pol-certificates-400
  front: Which three MARPOL certificates does a yacht of 400 GT hold?
  back: "IOPP, ISPP and IAPP: oil, sewage and air"
  detail: Each lasts up to five years. There is no garbage certificate.
  citation: MARPOL
- id: pol-oil-papers
  front: Besides her IOPP certificate, which two oil documents does a 400 GT yacht carry?
  back: An Oil Record Book and a SOPEP
  citation: MARPOL Annex I
- id: pol-special-area
  front: What is a MARPOL special area?
  back: A sea with stricter discharge rules under a particular annex
  detail: The Mediterranean is one for oil and garbage, the Wider Caribbean for garbage only.
  citation: MARPOL
- id: pol-pssa
  front: What is a particularly sensitive sea area?
  back: An IMO-designated area protected by measures such as routeing or reporting
  detail: The Strait of Bonifacio and the Florida Keys are examples.
  citation: IMO A.982(24)
- id: pol-nearest-land
  figure: diagram:pol-bay-distances
  front: How far is this yacht from the nearest land, as MARPOL defines it?
  back: 8 miles
  detail: Measure from the territorial sea baseline, not from the shore.
  citation: MARPOL
- id: pol-en-route
  front: What does en route mean in MARPOL?
  back: Under way on passage, so that the discharge is spread out
  detail: Anchored or drifting does not count.
  citation: MARPOL
- id: pol-exceptions
  front: When is an otherwise illegal discharge excused?
  back: To save life or the ship, or after accidental damage
  detail: All reasonable precautions must be taken, and it must be recorded.
  citation: MARPOL
- id: pol-report-to-whom
  front: To whom must the Master report an actual or probable oil discharge?
  back: The nearest coastal State, without delay
  detail: Tell the company and the flag State too.
  citation: MARPOL Protocol I
- id: pol-report-content
  front: What goes in a pollution report?
  back: Identity, time, position, what happened, substance, quantity and action taken
  detail: Send what you know now and follow it up.
  citation: MARPOL Protocol I
- id: pol-penalties
  front: Who can be prosecuted for an illegal discharge?
  back: The owner, the Master and the person responsible
  detail: Falsifying a record is a separate offence.
  citation: MARPOL
