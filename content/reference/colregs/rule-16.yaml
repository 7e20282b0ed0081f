ref: Rule 16
part: B
section: II
title: Action by give-way vessel
summary: Take early and substantial action to keep well clear.
keywords: [give way, giveway, burdened vessel, early and substantial, keep well clear, keep out of the way, give way duties]
paragraphs:
  - ref: Rule 16
    text: A vessel that the Rules direct to keep out of another's way shall take early and substantial action to keep well clear, so far as possible.
