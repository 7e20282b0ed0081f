- id: sig-oral-plan-a-search
  title: Searching for a liferaft
  questionText: You are the only vessel going to a liferaft that was reported two hours ago. How will you plan and run the search?
  referenceAnswer: I use IAMSAR Volume Three and keep the rescue centre informed. I move the reported position by leeway and current to find the datum. I take the track spacing from the tables for a raft in this visibility and weather. I run an expanding square from the datum, first leg into the wind, turning ninety degrees, with legs of one, one, two, two spacings and so on. I post extra look-outs and watch the X-band radar.
  markingPoints:
    - id: manual
      text: Consults IAMSAR Volume III
      citation: SOLAS V/21
      followUpText: Where would you find guidance?
      cardId: sig-iamsar-volume
    - id: datum
      text: Allows for drift to find the datum
      citation: IAMSAR Volume III
      isCritical: true
      followUpText: Where exactly will you begin?
      cardId: sig-datum
    - id: spacing
      text: Chooses a track spacing to suit the object or the conditions
      citation: IAMSAR Volume III
      followUpText: How far apart will your legs be?
      cardId: sig-track-spacing
    - id: pattern
      text: Describes an expanding square from the datum
      citation: IAMSAR Volume III
      followUpText: What shape will your track make?
      cardId: sig-square-legs
    - id: look-outs
      text: Posts extra look-outs
      citation: IAMSAR Volume III
      followUpText: How will you make sure that you do not pass it?
      cardId: sig-sar-preparation
- id: sig-oral-proceeding-to-assist
  title: Proceeding to assist
  questionText: People are in the water twenty miles away and you are the nearest vessel. What does the law require, and how do you get ready to pick them up?
  referenceAnswer: SOLAS requires the Master to proceed with all speed. We give the rescue centre our ETA, post look-outs and rig the rescue boat, net and lines, with blankets and medical gear ready. On scene we make a lee, keep the propellers stopped near people and lift them horizontally. We ask how many are missing and land them at a place of safety.
  markingPoints:
    - id: duty
      text: States the duty to proceed with all speed
      citation: SOLAS V/33
      isCritical: true
      followUpText: Does your Master have a choice?
      cardId: sig-duty-to-assist
    - id: eta
      text: Gives the rescue centre the yacht's ETA
      citation: IAMSAR Volume III
      followUpText: What does the coastguard need from you?
      cardId: sig-sar-preparation
    - id: gear
      text: Prepares a means of recovery, such as the rescue boat or a net
      citation: IAMSAR Volume III
      followUpText: What is the deck crew doing on the way?
      cardId: sig-sar-preparation
    - id: medical
      text: Prepares care for survivors, such as first aid or blankets
      citation: IAMSAR Volume III
      followUpText: What will they need once aboard?
      cardId: sig-sar-preparation
    - id: horizontal
      text: Lifts survivors horizontally
      citation: IAMSAR Volume III
      followUpText: They are very cold. How do you get them out?
      cardId: sig-horizontal-recovery
  unsafeActions:
    - id: refuse
      text: Declines to assist for commercial reasons
      consequence: People drown whom the yacht could have saved, and the Master commits an offence.
      citation: SOLAS V/33
- id: sig-oral-sector-search
  title: Identify the search
  figure: diagram:sig-pattern-triangles
  questionText: Look at this pattern. What is it, when would you choose it, and how do you run it?
  referenceAnswer: It is a sector search, for one vessel when the position is accurate and the area small, such as a man overboard. I mark the datum and use a radius of two to five miles, turning one hundred and twenty degrees to starboard at each corner. If I find nothing, I offset the pattern by thirty degrees and repeat it.
  isSittingOnly: true
  markingPoints:
    - id: name
      text: Names the sector search
      citation: IAMSAR Volume III
      followUpText: What does the manual call it?
      cardId: sig-sector-pattern
    - id: use
      text: Chooses it when the position is accurately known
      citation: IAMSAR Volume III
      followUpText: In what situation would you pick this one?
      cardId: sig-sector-pattern
    - id: turns
      text: Turns 120° to starboard
      citation: IAMSAR Volume III
      followUpText: What do you do at the end of the first leg?
      cardId: sig-sector-turns
    - id: repeat
      text: Offsets a second pattern by 30°
      citation: IAMSAR Volume III
      followUpText: You finish and have found nothing. What next?
      cardId: sig-sector-turns
