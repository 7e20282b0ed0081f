- id: con-oral-load-line-survey
  title: Load line survey
  questionText: The annual load line survey is next week. Why does the yacht have a load line, and what will you check before the surveyor comes?
  markingPoints:
    - id: purpose
      text: Says that it preserves freeboard or reserve buoyancy
      citation: Load Line Convention
      followUpText: What would be lost if she were loaded deeper?
      cardId: con-load-line-purpose
    - id: closures
      text: Checks closures, such as hatches, doors, vents or portlights
      citation: Load Line Convention
      followUpText: Where could water get in?
      cardId: con-load-line-survey
    - id: drainage
      text: Checks deck drainage, such as freeing ports or scuppers
      citation: Load Line Convention
      followUpText: And water that lands on deck?
      cardId: con-load-line-survey
    - id: rails
      text: Checks the guardrails or bulwarks
      citation: Load Line Convention
      followUpText: Does the survey cover anything that protects the crew?
      cardId: con-load-line-survey
    - id: marks
      text: Checks the load line marks
      citation: Load Line Convention
      followUpText: What will the surveyor look at from the quay?
      cardId: con-load-line-survey
  referenceAnswer: The load line sets a minimum freeboard so that she keeps her reserve buoyancy. I check that the marks are clear on both sides. I work every hatch, weathertight door and shell door and look at their seals, then the vents, air pipes, portlights and deadlights. I check that freeing ports, scuppers and discharge valves are free and that the guardrails are sound. I have the certificate and the stability book ready.
- id: con-oral-tonnage-and-length
  title: Tonnage and length
  questionText: Your yacht is described as fifty metres and 499 gross tonnage. What does that tonnage mean, why does it matter, and which length do the rules use?
  markingPoints:
    - id: volume
      text: Says gross tonnage comes from enclosed volume, not weight
      citation: Tonnage Convention
      followUpText: Would it change if you filled the tanks?
      cardId: con-gross-tonnage
    - id: threshold
      text: Explains that stricter rules begin at 500 GT
      citation: SOLAS
      followUpText: Would it matter if she were slightly larger?
      cardId: con-gross-tonnage
    - id: length
      text: Names load line length as the Yacht Code's measure
      citation: Yacht Code
      followUpText: How is the Code's twenty-four metres measured?
      cardId: con-code-length
  referenceAnswer: "Gross tonnage is calculated from the volume of all her enclosed spaces. It is not her weight, which is her displacement. It sets which rules apply: at 500 she would need full ISM and ISPS certification and meet stricter construction rules. Fifty metres is her length overall, which sets her lights. The Yacht Code's threshold of 24 metres uses load line length."
  isSittingOnly: true
