- id: sig-duty-to-assist
  front: What must a Master do on learning that people are in distress at sea?
  back: Proceed with all speed to assist, if able
  detail: Otherwise log the reason and tell the rescue service.
  citation: SOLAS V/33
- id: sig-iamsar-volume
  front: Which volume of the IAMSAR Manual is carried on board?
  back: Volume III, Mobile Facilities
  citation: SOLAS V/21
- id: sig-sar-roles
  front: Who directs a rescue from ashore, and who coordinates at the scene?
  back: The SAR mission coordinator and the on-scene coordinator
  detail: The first vessel to arrive normally acts as on-scene coordinator until one is appointed.
  citation: IAMSAR Volume III
- id: sig-sar-preparation
  front: What do you prepare while proceeding to a distress?
  back: Look-outs, radio and radar watch, recovery gear and medical care
  detail: Give the rescue centre your position, speed and ETA.
  citation: IAMSAR Volume III
- id: sig-datum
  front: What is the datum of a search?
  back: The most probable position of the object, allowing for drift
  detail: Drift is leeway plus current.
  citation: IAMSAR Volume III
- id: sig-track-spacing
  front: What decides the track spacing in a search?
  back: The object's size, the visibility and the weather
  detail: Area covered is spacing times speed times time.
  citation: IAMSAR Volume III
- id: sig-square-pattern
  figure: diagram:sig-pattern-spiral
  front: Name this pattern and say when it is used.
  back: "Expanding square: one vessel, datum known fairly closely"
  detail: Start at the datum, usually heading into the wind.
  citation: IAMSAR Volume III
- id: sig-square-legs
  figure: diagram:sig-pattern-spiral
  front: Give the first six leg lengths of this pattern, in track spacings.
  back: 1, 1, 2, 2, 3, 3
  detail: Every turn is 90°.
  citation: IAMSAR Volume III
- id: sig-sector-pattern
  figure: diagram:sig-pattern-triangles
  front: Name this pattern and say when it is used.
  back: "Sector search: one vessel, accurate position, small area"
  detail: It suits a person just lost overboard.
  citation: IAMSAR Volume III
- id: sig-sector-turns
  figure: diagram:sig-pattern-triangles
  front: What turn is made at each outer corner of this pattern?
  back: 120° to starboard
  detail: A second search is offset by 30°.
  citation: IAMSAR Volume III
- id: sig-parallel-pattern
  figure: diagram:sig-pattern-lanes
  front: Name this pattern and say when it is used.
  back: "Parallel track: a large area, or several vessels"
  detail: Ships abreast normally search at the best speed of the slowest.
  citation: IAMSAR Volume III
- id: sig-horizontal-recovery
  front: How should a survivor be lifted after a long time in the water?
  back: Horizontally
  detail: A vertical lift can cause collapse and cardiac arrest.
  citation: IAMSAR Volume III
