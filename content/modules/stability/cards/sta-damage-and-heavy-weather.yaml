- id: sta-damage-standard
  front: What is the Yacht Code's basic damage stability standard?
  back: Survive the flooding of any one compartment
  detail: It assumes intact bulkheads and shut doors. Short range yachts need not meet it.
  citation: Yacht Code
- id: sta-flooding-effects
  front: What happens when a forward compartment is opened to the sea?
  back: She sinks deeper and trims by the head
  detail: The intact hull must make up the lost buoyancy, so freeboard is used up.
  citation: Stability theory
- id: sta-flooding-actions
  front: Flooding is confirmed on your watch. What are your first three actions?
  back: Sound the alarm, call the Master, close watertight doors
  detail: Then slow down, pump, find the source, sound round and prepare an urgency or distress call. Stay on the bridge.
  citation: Standard practice
- id: sta-inflow
  figure: diagram:sta-hole-depths
  front: These holes are the same size. Which lets in the most water?
  back: C, the deepest
  detail: Flow grows with the square root of depth, so C admits twice as much as B.
  citation: Stability theory
- id: sta-suspect-space
  front: How do you check a closed space that may be flooded?
  back: By sounding pipe, gauge or camera
  detail: "Never open the door: you may not be able to shut it again."
  citation: Standard practice
- id: sta-timed-soundings
  front: Why record flood soundings against time?
  back: To show whether the pumps are winning, and how long you have
  detail: Sound the neighbouring spaces as well.
  citation: Standard practice
- id: sta-shoring-aim
  front: What is shoring meant to do?
  back: Hold a patch or weakened bulkhead where it is
  detail: Spread the load, brace to strong structure, wedge it and watch it.
  citation: Standard practice
- id: sta-stop-leak
  front: Sea water is pouring from a burst pipe. What stops it fastest?
  back: Shutting that system's seacock
  detail: Bind the pipe with rubber and clamps. For a hole in the hull, use softwood plugs and wedges, or a mattress and board.
  citation: Standard practice
- id: sta-weather-preparation
  front: How do you protect stability before heavy weather?
  back: Drain the pool, reduce slack tanks and close up
  detail: Lash tenders, clear freeing ports and keep people off the open decks.
  citation: Standard practice
- id: sta-synchronous
  front: What is the cure for synchronous rolling?
  back: Alter course, to change the period of encounter
  detail: It builds when waves arrive in step with her natural roll.
  citation: MSC.1/Circ.1228
- id: sta-broaching
  front: How do you avoid broaching in a following sea?
  back: Slow to well below the speed of the waves
  detail: Steer by hand. A surfing yacht can be thrown beam-on and rolled.
  citation: MSC.1/Circ.1228
- id: sta-parametric
  front: What is parametric rolling?
  back: Sudden heavy rolling in head or following seas, with about two waves to each roll
  detail: Alter course and speed. In synchronous rolling there is one wave to each roll. Pooping is a sea breaking over the stern.
  citation: MSC.1/Circ.1228
- id: sta-docking-gm
  front: What does the upthrust on the keel do when she docks or grounds?
  back: It reduces GM
  detail: The loss is upthrust × KM ÷ displacement. It is critical until she sits along her whole keel.
  citation: Stability theory
- id: sta-docking-condition
  front: How should a yacht be floating when she enters dry dock?
  back: Upright, with a small trim and a good GM
  detail: The critical period runs from the stern touching until she sits along her whole keel.
  citation: Stability theory
