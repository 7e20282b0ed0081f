ref: Rule 40
part: F
title: Application of the Implementation Code
summary: States use the III Code to carry out their duties.
keywords: [iii code, contracting parties]
paragraphs:
  - ref: Rule 40
    text: In carrying out their obligations and responsibilities under this Convention, Contracting Parties shall use the Code for Implementation.
