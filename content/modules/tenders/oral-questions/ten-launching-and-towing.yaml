- id: ten-oral-launch-tender
  title: Launching by crane
  questionText: You are in charge of launching the tender by crane at anchor, with a slight swell running. Take me through it.
  markingPoints:
    - id: bridge
      text: Gets the bridge's permission
      citation: Standard practice
      followUpText: What do you settle before anyone touches the crane?
      cardId: ten-lift-limits
    - id: weight
      text: Confirms that the load is within the safe working load
      citation: MGN 332
      isCritical: true
      followUpText: How do you know that the crane can do it?
      cardId: ten-lift-weight
    - id: gear
      text: Inspects the lifting gear before use
      citation: MGN 332
      followUpText: The figures are fine. Is that all you need to know about the slings?
      cardId: ten-lift-weight
    - id: signaller
      text: Names one signaller
      citation: COSWP
      followUpText: How does the operator know what to do?
      cardId: ten-signals
    - id: clear
      text: Keeps everyone out from under the load
      citation: COSWP
      isCritical: true
      followUpText: Where do your people stand?
      cardId: ten-danger-zone
    - id: lines
      text: Controls the boat with tag lines or a painter
      citation: Standard practice
      followUpText: How do you stop her swinging, or drifting off?
      cardId: ten-painter
  unsafeActions:
    - id: ride
      text: Lowers crew in the boat on a crane not certified for people
      consequence: A failure drops them with the boat.
      citation: Standard practice
  referenceAnswer: I check that the conditions are within the lift plan, get the bridge's permission and ask for a lee. I confirm the weight against the safe working load and inspect the gear. I brief the team, with one signaller and two tag lines, and nobody under the load or in the boat. With the plug in and the painter rigged, we make a trial lift, slew and lower. The crew board in lifejackets, start the engine and unhook, and the painter goes last.
- id: ten-oral-tow-overnight
  title: Towing overnight
  questionText: The Master plans to tow the eleven metre tender overnight. How do you prepare, and what lights will you show?
  markingPoints:
    - id: weather
      text: Checks that the forecast is within the towing limits
      citation: Standard practice
      followUpText: What might make you advise against it?
      cardId: ten-tow-precautions
    - id: rig
      text: Attaches the towline to the tender's towing eye
      citation: Standard practice
      followUpText: How is she connected?
      cardId: ten-tow-rig
    - id: yacht-lights
      text: Shows two masthead lights in a vertical line
      citation: Rule 24(a)
      isCritical: true
      followUpText: What will a vessel ahead of you see?
      cardId: ten-tow-lights
    - id: towing-light
      text: Shows the yellow towing light
      citation: Rule 24(a)
      isCritical: true
      followUpText: And one coming up from astern?
      cardId: ten-tow-lights
    - id: tender-lights
      text: Shows sidelights and a sternlight on the tender
      citation: Rule 24(a); Rule 24(e)
      followUpText: And the tender herself?
      cardId: ten-tow-lights
    - id: watch
      text: Keeps a regular watch on the tow
      citation: Standard practice
      followUpText: How would you know if she had gone?
      cardId: ten-tow-precautions
  unsafeActions:
    - id: manned
      text: Leaves a crew member in the towed tender overnight
      consequence: If she capsizes or breaks away, they may be lost unseen.
      citation: Standard practice
  referenceAnswer: I check the forecast and that the insurer and our procedures allow it. I inspect the bridle and towline and connect to her towing eye, with chafe protection. She is closed up, with her pump, lights and tracker on and nobody on board. We show two masthead lights in line, sidelights, sternlight and a yellow towing light. She shows sidelights and a sternlight. The watch checks her regularly, and we shorten the tow before slowing.
- id: ten-oral-too-rough
  title: Recovery in a rising sea
  questionText: The swell has built up while the tender was away. The owner wants it lifted now, and you think that it is beyond the limits. What do you do?
  markingPoints:
    - id: refuse
      text: Does not lift outside the limits
      citation: Standard practice
      isCritical: true
      followUpText: He is insisting. Do you lift?
      cardId: ten-lift-limits
    - id: master
      text: Refers the matter to the Master
      citation: Standard practice
      followUpText: Who else should be involved?
      cardId: ten-lift-limits
    - id: shelter
      text: Makes a lee or moves to shelter
      citation: Standard practice
      followUpText: How could you improve the conditions?
      cardId: ten-lift-limits
    - id: timing
      text: Hoists from the crest of a wave
      citation: Standard practice
      followUpText: It is now acceptable, with a little swell left. When do you take the weight?
      cardId: ten-swell-recovery
  unsafeActions:
    - id: give-in
      text: Lifts outside the limits to please the owner
      consequence: The shock load can break the gear and drop the boat on the crew.
      citation: Standard practice
  referenceAnswer: I do not start the lift, because a snatch load could part the wire or crush someone. I tell the Master and explain to the owner. We get the people out safely, then make a better lee or move to shelter, with the tender following or towed. When it is within limits I pump her out, connect the painter first and hoist from the top of a wave with everyone clear.
