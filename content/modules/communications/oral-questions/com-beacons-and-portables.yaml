- id: com-oral-radar-dots
  title: Dots on the radar
  figure: diagram:com-radar-dots
  questionText: This appears on your radar at night. What is it, what do you do, and how will the picture change?
  referenceAnswer: It is a radar SART, which is a distress signal, seen on X-band. The survivors are at the nearest dot, three miles off on the starboard bow. I call the Master, inform the rescue centre, try channel sixteen and head towards it with extra look-outs. At about a mile the dots become arcs, and then circles, so I slow down.
  markingPoints:
    - id: identify
      text: Identifies the dots as a SART
      citation: IAMSAR Volume III
      isCritical: true
      followUpText: What makes an echo like that?
      cardId: com-sart-picture
    - id: position
      text: Places it at the nearest dot
      citation: IAMSAR Volume III
      followUpText: Where exactly is it?
      cardId: com-sart-picture
    - id: report
      text: Informs the rescue centre
      citation: IAMSAR Volume III
      isCritical: true
      followUpText: Who outside the yacht needs to know?
      cardId: com-sart-response
    - id: master
      text: Calls the Master
      citation: IAMSAR Volume III
      isCritical: true
      followUpText: Do you deal with this by yourself?
      cardId: com-sart-response
    - id: closing
      text: Expects the dots to spread into arcs or circles when close
      citation: IAMSAR Volume III
      followUpText: How does the radar warn you that you are nearly there?
      cardId: com-sart-picture
  unsafeActions:
    - id: dismiss
      text: Dismisses it as interference and carries on
      consequence: You pass survivors who may have no other way to signal.
      citation: SOLAS V/33
- id: com-oral-epirb-checks
  title: Looking after the EPIRB
  questionText: You are made responsible for the EPIRB. What do you check, and what happens when it is set off?
  referenceAnswer: Each month I run the self-test and check the casing, the battery date and the hydrostatic release date. It must be free to float, with the lanyard not tied to the yacht. I check its registration and annual test. When activated it sends its identity on 406 megahertz by satellite to a ground station, mission control and the rescue centre, with 121.5 for homing.
  isSittingOnly: true
  markingPoints:
    - id: self-test
      text: Runs the self-test monthly
      citation: SOLAS IV/15
      followUpText: How do you know that it works?
      cardId: com-epirb-tests
    - id: dates
      text: Checks the battery's expiry date
      citation: SOLAS IV/15
      followUpText: Which part of the beacon does not last for ever?
      cardId: com-epirb-tests
    - id: release-date
      text: Checks the hydrostatic release's expiry date
      citation: SOLAS IV/15
      followUpText: Does anything in the bracket need renewing?
      cardId: com-epirb-tests
    - id: float-free
      text: Confirms that it can float free
      citation: MSC.471(101)
      isCritical: true
      followUpText: What do you look for in the way it is stowed?
      cardId: com-epirb-release
    - id: registered
      text: Checks that the registration is current
      citation: MSN 1924
      followUpText: How will anyone know whose it is?
      cardId: com-epirb-registration
    - id: path
      text: Describes the alert going by satellite to a rescue centre
      citation: IAMSAR Volume III
      followUpText: Who hears it, and how?
      cardId: com-epirb-alert-path
  unsafeActions:
    - id: tie-on
      text: Ties the lanyard to the yacht
      consequence: The beacon sinks with her and no alert is sent.
      citation: MSC.471(101)
