ref: Rule 4
part: B
section: I
title: Application in any visibility
summary: Rules 4 to 10 hold in every condition of visibility.
keywords: [part b, steering and sailing rules, section 1, any condition of visibility, rules that always apply]
paragraphs:
  - ref: Rule 4
    text: The Rules of this Section, Rule 4 to Rule 10, apply whatever the visibility.
