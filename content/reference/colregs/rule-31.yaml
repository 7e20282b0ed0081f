ref: Rule 31
part: C
title: Seaplanes
summary: Seaplanes and WIG craft come as close to the prescribed lights as they can.
keywords: [seaplane lights, float plane, wig craft]
paragraphs:
  - ref: Rule 31
    text: It can be impracticable for a seaplane or WIG craft to show lights and shapes with the characteristics, or in the positions, that this Part prescribes. She shall then show ones that come as close as possible in both respects.
