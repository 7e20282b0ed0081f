ref: Rule 37
part: D
title: Distress signals
summary: A vessel in distress uses the signals of Annex IV.
keywords: [in distress, need assistance, emergency signals]
paragraphs:
  - ref: Rule 37
    text: A vessel that is in distress and requires assistance shall use or show the signals of Annex IV.
