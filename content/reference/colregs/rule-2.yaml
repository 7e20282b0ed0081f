ref: Rule 2
part: A
title: Responsibility
summary: No excuse for neglect, and when to depart from the Rules to avoid immediate danger.
keywords: [good seamanship, ordinary practice of seamen, general prudential rule, special circumstances, departure from the rules, break the rules, who is responsible, blame, negligence, liability, exonerate, fault, common sense]
paragraphs:
  - ref: Rule 2(a)
    text: Nothing in the Rules shall exonerate a vessel, her owner, her master or her crew from the consequences of neglect. That covers neglecting to follow the Rules, and neglecting any precaution that the ordinary practice of seamen, or the special circumstances of the case, may call for.
  - ref: Rule 2(b)
    text: When you interpret and follow the Rules, you shall have due regard to every danger of navigation and collision, and to any special circumstances, which include the limitations of the vessels involved. These may make it necessary to depart from the Rules to avoid immediate danger.
