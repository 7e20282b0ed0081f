- id: col-oral-explain-plot
  title: Making a radar plot
  questionText: Your radar's tracker has failed. Explain how you would plot a contact by hand, and what you would get from it.
  markingPoints:
    - id: marks
      text: Takes at least three ranges and bearings at equal intervals
      citation: Rule 7(b)
      followUpText: What do you put on the sheet first?
      cardId: col-plot-three-marks
    - id: cpa
      text: Extends OA past the centre to find the CPA
      citation: Standard practice
      isCritical: true
      followUpText: How close will she come?
      cardId: col-plot-cpa
    - id: tcpa
      text: Finds TCPA from the rate of movement along OA
      citation: Standard practice
      followUpText: And when?
      cardId: col-plot-tcpa
    - id: own
      text: Lays off own course and distance as WO, ending at O
      citation: Standard practice
      followUpText: How do you take out your own movement?
      cardId: col-plot-wo
    - id: "true"
      text: Reads her true course and speed from WA
      citation: Standard practice
      followUpText: What is she really steering?
      cardId: col-plot-wa
  referenceAnswer: "Holding my course and speed, I plot three ranges and bearings at equal intervals, calling the first O and the last A. I extend OA past the centre: its nearest point gives the CPA, and the rate along it gives the TCPA. I lay off my own run for the same interval as WO, ending at O. WA is then her true course and speed, from which I get her aspect."
- id: col-oral-report-plot
  title: Report and act on a plot
  figure: diagram:col-radar-starboard-bow
  questionText: You are steering north in fog. These marks are three minutes apart, and you are not overtaking. Give me a report, then tell me what you will do.
  markingPoints:
    - id: position
      text: Reports her position as about 050 degrees at four miles
      citation: Standard practice
      followUpText: Where is she now?
      cardId: col-plot-report
    - id: cpa
      text: Reports a CPA of about zero, or a collision course
      citation: Rule 7(d)(i)
      isCritical: true
      followUpText: How close will she pass?
      cardId: col-plot-cpa
    - id: time
      text: Reports about 12 minutes to CPA
      citation: Standard practice
      followUpText: How long have you got?
      cardId: col-plot-tcpa
    - id: act
      text: Makes a large alteration to starboard or a large speed reduction now
      citation: Rule 19(d)
      isCritical: true
      followUpText: What is your action?
      cardId: col-fog-forward
    - id: replot
      text: Plots again to check the new CPA
      citation: Rule 8(d)
      followUpText: Is that the end of it?
      cardId: col-past-and-clear
  unsafeActions:
    - id: port
      text: Alters to port for her
      consequence: If she turns to starboard, the two actions cancel out.
      citation: Rule 19(d)(i)
  referenceAnswer: Contact bearing 050, steady, range four miles, closing at 20 knots. CPA zero in 12 minutes, so there is risk of collision. Rule 19 applies. She is forward of the beam, so I avoid turning to port and alter at least 60 degrees to starboard now, if it is clear. I call the Master, keep up the fog signal and plot again to confirm that the CPA opens.
  isSittingOnly: true
- id: col-oral-several-contacts
  title: Several contacts at once
  questionText: You have five contacts on the radar in poor visibility. How do you decide which matters most, and how do you choose a manoeuvre?
  markingPoints:
    - id: track-all
      text: Plots or tracks all of them until the data has settled
      citation: Rule 7(b); Rule 7(c)
      followUpText: What do you need before deciding?
      cardId: col-scanty-information
    - id: priority
      text: Ranks them by CPA and TCPA together
      citation: Standard practice
      followUpText: Is it simply the nearest?
      cardId: col-plot-several
    - id: test
      text: Tests the intended action against every contact
      citation: Rule 8(c)
      isCritical: true
      followUpText: Your turn clears the worst one. Is that enough?
      cardId: col-course-alone
    - id: slow
      text: Slows or stops if more time is needed
      citation: Rule 8(e)
      followUpText: Suppose no heading is clear?
      cardId: col-slow-to-assess
  unsafeActions:
    - id: untested
      text: Turns for one contact without checking the rest
      consequence: You create a new close-quarters situation with less time to solve it.
      citation: Rule 8(c)
  referenceAnswer: I track all five and let the data settle. The most urgent is the one with a small CPA soonest, which may not be the nearest. I choose an action that follows Rule 19 and test it against every contact, by plot or trial manoeuvre. If nothing is clear or I need time, I slow down or stop. Afterwards I check every CPA again.
