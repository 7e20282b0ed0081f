ref: Rule 11
part: B
section: II
title: Application to vessels in sight
summary: Rules 11 to 18 hold only between vessels in sight of one another.
keywords: [section 2, in sight of one another]
paragraphs:
  - ref: Rule 11
    text: The Rules of this Section, Rule 11 to Rule 18, apply when vessels are in sight of one another.
