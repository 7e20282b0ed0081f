- id: sta-watertight
  front: What does watertight mean?
  back: Water cannot pass in either direction under the design pressure
  detail: It applies to the hull, the subdivision bulkheads and their doors, which stay shut at sea to contain a flood.
  citation: Yacht Code
- id: sta-weathertight
  front: What does weathertight mean?
  back: Water will not get into the yacht in any sea condition
  detail: It resists spray and passing seas from outside, not long submersion.
  citation: Yacht Code
- id: sta-collision-bulkhead
  figure: diagram:sta-bulkhead-letters
  front: What is bulkhead D called?
  back: The collision bulkhead
  detail: It is the foremost watertight bulkhead, and limits flooding from bow damage.
  citation: Yacht Code
- id: sta-penetrations
  front: How may a cable pass through a watertight bulkhead?
  back: Only through an approved, sealed gland
  detail: Check every new penetration after a refit.
  citation: Yacht Code
- id: sta-powered-door
  front: When may you step through a powered watertight door?
  back: Only when it is fully open and stopped
  detail: Hold the levers on both sides at open, and get help if you have a load.
  citation: COSWP
- id: sta-door-mode
  front: Where should the bridge master switch for powered watertight doors normally be?
  back: At local control
  detail: In the doors closed mode, the bridge shuts them all, and a door closes again as soon as its lever is released.
  citation: SOLAS II-1
- id: sta-shell-doors
  front: How do you confirm that a shell door is secure for sea?
  back: Sight the seal and locks, then check the bridge indicator
  detail: Report it and log it. Only the Master allows it to be opened at sea.
  citation: Standard practice
- id: sta-deadlight
  front: What is a deadlight?
  back: A strong inner cover for a portlight
  detail: It keeps the sea out if the glass breaks. Windows have storm shutters.
  citation: Yacht Code
- id: sta-air-pipes
  front: What keeps the sea out of a tank's air pipe?
  back: An automatic float or flap in its head
  detail: The tank can breathe, but the pipe shuts when a sea covers it.
  citation: Load Line Convention
- id: sta-freeing-ports
  front: What are freeing ports for?
  back: Clearing shipped seas quickly from a deck with bulwarks
  detail: Trapped water is top weight with a very wide free surface. Scuppers are only big enough for rain.
  citation: Load Line Convention
- id: sta-seacocks
  front: How do you keep seacocks ready for an emergency?
  back: Keep them reachable and work them regularly
  detail: Keep a tapered wooden plug near each one.
  citation: Standard practice
- id: sta-chalk-test
  front: What does a chalk test show?
  back: Where a door or hatch seal fails to touch
  detail: A gap in the chalk print is a leak. Never paint the rubber.
  citation: Standard practice
