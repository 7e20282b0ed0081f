- id: com-epirb-frequencies
  front: What are an EPIRB's 406 MHz and 121.5 MHz signals for?
  back: 406 alerts by satellite. 121.5 is for homing
  detail: It transmits for at least 48 hours.
  citation: MSC.471(101)
- id: com-epirb-alert-path
  front: How does an EPIRB alert reach the rescuers?
  back: Satellite, local user terminal, mission control centre, rescue centre
  detail: The satellites belong to the Cospas-Sarsat system.
  citation: IAMSAR Volume III
- id: com-epirb-registration
  front: Why must an EPIRB be registered?
  back: So that its hex ID leads to the vessel and a contact
  detail: Personal locator beacons on UK vessels must be registered too.
  citation: MSN 1924
- id: com-epirb-release
  front: How does a float-free EPIRB leave a sinking yacht?
  back: A hydrostatic release frees it within 4 m of depth
  detail: Its lanyard must never be tied to the yacht.
  citation: MSC.471(101)
- id: com-epirb-in-raft
  front: How do you use an EPIRB from a liferaft?
  back: Switch on, float it upright on its lanyard, and leave it on
  detail: It needs a clear view of the sky.
  citation: Standard practice
- id: com-epirb-tests
  front: How often is an EPIRB tested and serviced?
  back: Self-test monthly, full test yearly, shore maintenance within five years
  detail: Check the battery and hydrostatic release dates each month.
  citation: SOLAS IV/15
- id: com-epirb-false-alert
  front: Your EPIRB goes off by accident. What do you do?
  back: Switch it off and tell the rescue centre at once
  detail: Give its hex ID and your position.
  citation: Standard practice
- id: com-sart-picture
  figure: diagram:com-radar-dots
  front: What is on this radar, and where is it?
  back: A SART, at the dot nearest the centre
  detail: Only X-band radar shows it. The 12 dots become arcs and then circles as you close.
  citation: IAMSAR Volume III
- id: com-sart-response
  front: You see a SART's dots on your radar. Whom do you tell?
  back: The Master and the rescue centre
  detail: It is a distress signal. Try channel 16, post look-outs and head for the nearest dot.
  citation: IAMSAR Volume III
- id: com-sart-mounting
  front: How is a radar SART set up in a liferaft?
  back: Upright, at least 1 m above the sea
  detail: Take down any radar reflector. The battery gives 96 hours on standby and 8 replying.
  citation: IAMSAR Volume III
- id: com-ais-beacons
  front: What are AIS targets whose identities begin 970, 972 and 974?
  back: An AIS-SART, a man overboard beacon and an EPIRB
  detail: They show as a circle with a cross.
  citation: ITU-R M.585
- id: com-personal-beacons
  front: Whom does a 406 MHz personal beacon alert, and whom an AIS one?
  back: A rescue centre; vessels within a few miles
  detail: Your own yacht is usually the quickest rescuer.
  citation: Standard practice
- id: com-survival-vhf-battery
  front: Which battery is kept for a survival craft VHF in distress?
  back: A sealed, in-date primary battery
  detail: Use the rechargeable one for tests and drills.
  citation: SOLAS IV/7
