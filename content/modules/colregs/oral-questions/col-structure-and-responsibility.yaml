- id: col-oral-rule-two
  title: What Rule 2 means
  questionText: Tell me what Rule 2 means to you as an officer of the watch, and give me an example.
  markingPoints:
    - id: who
      text: Says that owner, master and crew all answer for neglect of the Rules
      citation: Rule 2(a)
      followUpText: Who carries the blame when the Rules are not followed?
      cardId: col-who-is-responsible
    - id: seamanship
      text: Includes precautions required by the ordinary practice of seamen
      citation: Rule 2(a)
      followUpText: Is following the written Rules always enough?
      cardId: col-ordinary-practice
    - id: departure
      text: Allows a departure only when necessary to avoid immediate danger
      citation: Rule 2(b)
      isCritical: true
      followUpText: Could you ever do something different from what the Rules say?
      cardId: col-departure-test
    - id: example
      text: Gives a sound example of good seamanship or a necessary departure
      citation: Rule 2
      followUpText: How might that arise on your own yacht?
      cardId: col-ordinary-practice
  unsafeActions:
    - id: convenience
      text: Says that the Rules may be set aside when convenient or agreed
      consequence: The other vessel can no longer predict you, and you may turn towards each other.
      citation: Rule 2(b)
  referenceAnswer: Nothing excuses the vessel, owner, master or crew from the consequences of neglecting the Rules, or a precaution required by the ordinary practice of seamen or the special circumstances. For example, I keep clear of anchored vessels although no Rule lists them. I must consider all dangers and the limits of both vessels, and may depart from the Rules only when that is necessary to avoid immediate danger.
- id: col-oral-three-sections
  title: Which Rules apply when
  questionText: How are the steering and sailing Rules divided up, and how do you decide which ones to use?
  markingPoints:
    - id: any
      text: Rules 4 to 10 apply in any visibility
      citation: Rule 4
      followUpText: Are there any that never switch off?
      cardId: col-section-one
    - id: sight
      text: Rules 11 to 18 apply only to vessels in sight of one another
      citation: Rule 11
      isCritical: true
      followUpText: When can there be a stand-on vessel?
      cardId: col-section-two
    - id: hidden
      text: Rule 19 applies to vessels not in sight, in or near restricted visibility
      citation: Rule 19(a)
      isCritical: true
      followUpText: What about an echo inside a fog bank?
      cardId: col-section-three
  referenceAnswer: Part B has three Sections. Rules 4 to 10 apply in any visibility. Rules 11 to 18 apply to vessels in sight of one another. Rule 19 applies to vessels not in sight, in or near restricted visibility. For each vessel I ask whether I can see her by eye, so I may be using different Sections for two vessels at once.
- id: col-oral-foreign-port-rules
  title: Rules in a foreign port
  questionText: You are taking the yacht up a river to a foreign port for the first time. Which collision rules apply, and how will you find out about them?
  markingPoints:
    - id: colregs
      text: The COLREGs apply in connected waters navigable by seagoing vessels
      citation: Rule 1(a)
      followUpText: Does anything from the open sea come up the river with you?
      cardId: col-where-rules-apply
    - id: local
      text: Special rules made by the local authority must also be obeyed
      citation: Rule 1(b)
      isCritical: true
      followUpText: Could this river be different from the last one?
      cardId: col-local-rules
    - id: sources
      text: Checks sailing directions, byelaws or local notices when planning
      citation: SOLAS V/34
      followUpText: Where would you look, and when?
      cardId: col-local-rules
  referenceAnswer: The COLREGs still apply, because the river is connected to the sea and navigable by seagoing vessels. The local authority may make special rules, as close to the COLREGs as possible, and I obey those. I find them during passage planning in the sailing directions, port byelaws and local notices, and brief the bridge team.
  isSittingOnly: true
