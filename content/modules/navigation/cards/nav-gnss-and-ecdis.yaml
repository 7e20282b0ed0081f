- id: nav-gnss-satellites
  front: How many satellites does a full GNSS fix need?
  back: Four
  detail: They give latitude, longitude, height and the receiver's clock error.
  citation: Standard practice
- id: nav-hdop
  front: What does a high HDOP tell you?
  back: The satellite geometry is poor, so the fix is less accurate
  detail: Lower is better. Under 2 is good.
  citation: Standard practice
- id: nav-augmentation
  front: How does differential GNSS improve a fix?
  back: A station at a known position measures the error and sends corrections
  detail: EGNOS and WAAS send theirs by satellite.
  citation: MGN 379
- id: nav-raim
  front: What does RAIM do in a GNSS receiver?
  back: Uses spare satellites to detect a faulty one
  detail: It is no sure defence against spoofing, or against multipath, when signals arrive by reflection.
  citation: Standard practice
- id: nav-spoofing
  front: How does spoofing differ from jamming?
  back: It gives a false position instead of none
  detail: There may be no alarm. Fix by radar and visual means, and call the Master.
  citation: MGN 379
- id: nav-false-position-action
  front: In track control, the GNSS position turns false. What do you do first?
  back: Leave track control and steer by an independent compass
  detail: Call the Master, and fix by radar or visual bearings. AIS and the GMDSS equipment use the same false position.
  citation: Standard practice
- id: nav-enc-raster
  front: Why can a raster chart not warn you of a shoal ahead?
  back: It is only a picture, with no data behind it
  detail: An ENC is a database. RCDS mode needs paper charts as well.
  citation: MGN 379
- id: nav-paperless
  front: What does a yacht need to navigate without paper charts?
  back: Approved ECDIS, updated official ENCs and an adequate backup
  detail: Her flag must accept it, and the officers must be trained.
  citation: SOLAS V/19
- id: nav-ecdis-sensors
  front: Which three sensor inputs does ECDIS need?
  back: Position, heading and speed
  citation: MSC.232(82)
- id: nav-safety-contour
  front: You enter a safety contour that the ENC does not contain. Which does ECDIS use?
  back: The next deeper contour
  detail: It alarms before you cross it. The default is 30 m.
  citation: MSC.232(82)
- id: nav-safety-depth
  front: Why are some soundings on this ECDIS display in bold?
  back: They are no deeper than the safety depth
  detail: "Set it to draught + squat + clearance − height of tide. It only highlights soundings: the safety contour gives the alarm."
  citation: MSC.232(82)
  figure: diagram:nav-ecdis-unlabelled
- id: nav-look-ahead
  front: What does the ECDIS look-ahead do?
  back: Searches a set time and width ahead for charted dangers
  detail: Set it to give time to act without constant alarms. The cross-track limit is a separate alarm for leaving the leg.
  citation: Standard practice
- id: nav-route-check
  front: What must follow the automatic ECDIS route check?
  back: A visual check of every leg at compilation scale
  detail: The automatic check covers only the cross-track corridor. Look at CATZOC too.
  citation: Bridge Procedures Guide
- id: nav-compilation-scale
  front: Why should you view an ENC at its compilation scale?
  back: Zooming out hides detail, and zooming in adds no accuracy
  detail: Soundings and buoys drop off the screen at smaller scales.
  citation: MGN 379
- id: nav-radar-overlay
  front: The radar overlay is shifted bodily from the charted coast. What do you suspect?
  back: A position or datum error
  detail: If it is rotated about the yacht, suspect the heading input.
  citation: MGN 379
