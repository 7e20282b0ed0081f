- id: fir-oral-fryer-alight
  title: Fryer on fire
  questionText: You are passing the galley when the oil in the fryer bursts into flames. The chef is filling a jug with water. What do you do?
  markingPoints:
    - id: no-water
      text: Stops the chef from using water
      citation: COSWP
      isCritical: true
      followUpText: The chef is turning towards the fryer.
      cardId: fir-cooking-oil-fire
    - id: alarm
      text: Raises the alarm
      citation: COSWP
      isCritical: true
      followUpText: Only the two of you know about this.
      cardId: fir-extinguisher-use
    - id: isolate
      text: Shuts off the heat
      citation: COSWP
      followUpText: What is keeping the oil hot?
      cardId: fir-cooking-oil-fire
    - id: fan
      text: Stops the extractor fan
      citation: COSWP
      followUpText: Flames are being drawn up into the hood.
      cardId: fir-cooking-oil-fire
    - id: medium
      text: Uses wet chemical, a fire blanket or the fixed galley system
      citation: COSWP
      isCritical: true
      followUpText: What do you put on it?
      cardId: fir-cooking-oil-fire
    - id: watch
      text: Guards against reignition, such as by leaving it covered or checking the duct
      citation: Standard practice
      followUpText: The flames have gone. Have you finished?
      cardId: fir-reignition
  unsafeActions:
    - id: water-on-oil
      text: Puts water on the oil or carries the burning pan
      consequence: Burning oil is thrown over the people and the galley.
      citation: COSWP
  referenceAnswer: I stop the chef, because water would make the oil erupt. I shout fire and press the call point. I cut the power to the fryer and stop the extractor fan. With my exit behind me I use the wet chemical extinguisher or lay the blanket over it. If that fails we leave, shut the door and use the fixed system. I report to the bridge, leave the oil to cool and have the duct checked.
- id: fir-oral-console-smoking
  title: Fire in a bridge console
  questionText: You are on watch with a look-out in open water. Smoke and small flames start coming from under the bridge console. What are your actions?
  markingPoints:
    - id: alarm
      text: Raises the alarm
      citation: COSWP
      isCritical: true
      followUpText: Who else should know?
      cardId: fir-extinguisher-use
    - id: isolate
      text: Isolates the electrical supply
      citation: COSWP
      isCritical: true
      followUpText: What is keeping this fire going?
      cardId: fir-electrical-fire
    - id: medium
      text: Uses carbon dioxide, or powder if there is none
      citation: COSWP
      followUpText: There are several extinguishers nearby. Which, and why?
      cardId: fir-electrical-fire
    - id: navigation
      text: Keeps the yacht safe, such as by slowing or checking the traffic
      citation: Bridge Procedures Guide
      followUpText: You are still making fourteen knots, and the screens have gone dark.
      cardId: fir-bridge-fire-actions
    - id: watch
      text: Keeps watch for reignition
      citation: Standard practice
      followUpText: It seems to be out.
      cardId: fir-reignition
  unsafeActions:
    - id: water-on-live
      text: Uses a water jet on live equipment
      consequence: You may be electrocuted, and more of the bridge is disabled.
      citation: COSWP
  referenceAnswer: I sound the alarm and call the Master. I check the traffic and slow down while I still have control. We isolate the console and use carbon dioxide, keeping an exit behind us and avoiding the fumes. I confirm what steering, engine control and radios remain and use the back-ups. Carbon dioxide does not cool, so we keep watch for reignition and check the cable runs and the space below.
