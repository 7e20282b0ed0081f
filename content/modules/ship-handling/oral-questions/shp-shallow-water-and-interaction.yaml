- id: shp-oral-squat
  title: Squat in a channel
  questionText: You are taking the yacht up a shallow dredged channel. What is squat, how would you recognise it, and what do you do about it?
  markingPoints:
    - id: cause
      text: Explains that faster flow and lower pressure reduce the clearance
      citation: MGN 199
      followUpText: Why should moving make her sit lower?
      cardId: shp-squat
    - id: signs
      text: Gives at least two signs of shallow water
      citation: MGN 199
      followUpText: What would you see or feel?
      cardId: shp-shallow-signs
    - id: slow
      text: Reduces speed
      citation: MGN 199
      isCritical: true
      followUpText: You notice those signs. What is your action?
      cardId: shp-squat-speed
    - id: square
      text: Says squat varies with the square of the speed
      citation: MGN 199
      followUpText: How much difference will that make?
      cardId: shp-squat-speed
    - id: plan
      text: Allows for squat in the planned clearance
      citation: Standard practice
      followUpText: When should you first have thought about it?
      cardId: shp-squat-formula
  unsafeActions:
    - id: more-power
      text: Increases power to regain the lost speed
      consequence: The squat increases and she strikes the bottom.
      citation: MGN 199
  referenceAnswer: "Water speeds up under the hull and its pressure falls, so she sinks and trims and loses clearance. I would see a bigger bow and stern wave, a drop in speed, vibration and sluggish steering. It varies with the square of the speed, so I slow down: half the speed gives a quarter of the squat. I check the sounder and tell the Master. It should already be allowed for in the passage plan."
- id: shp-oral-overtaken-in-canal
  title: Interaction in a canal
  questionText: You are keeping to the starboard side of a canal, and a large ship wants to overtake you. What forces do you expect, and how do you handle it?
  markingPoints:
    - id: bank
      text: Says that the bank pushes the bow off or draws the stern in
      citation: MGN 199
      followUpText: What will the bank do to you?
      cardId: shp-bank-effect
    - id: ship
      text: Says that the ship's pressure and suction can turn the yacht or draw her in
      citation: MGN 199
      followUpText: And what will the ship do as she comes past?
      cardId: shp-pressure
    - id: speed
      text: Reduces to a speed at which she still steers
      citation: MGN 199
      isCritical: true
      followUpText: What speed do you want?
      cardId: shp-overtaking
    - id: distance
      text: Keeps the greatest safe distance from the ship
      citation: MGN 199
      followUpText: Where will you place the yacht?
      cardId: shp-overtaking
    - id: steering
      text: Uses hand steering
      citation: MGN 199
      followUpText: How is the bridge set up?
      cardId: shp-overtaking
  unsafeActions:
    - id: race
      text: Speeds up and runs close alongside the ship
      consequence: The yacht can be sucked into her side or turned across her bow.
      citation: MGN 199
  referenceAnswer: The bank pushes my bow off and draws my stern in, so I could sheer to port. The ship's bow pressure pushes me away, and then the suction along her side draws me in. As the smaller vessel I am affected most. I call the Master, use hand steering and agree only where there is room. I slow to a speed at which I still steer well, keep as much distance as the bank allows and hold power in reserve.
  isSittingOnly: true
