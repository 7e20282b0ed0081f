- id: nav-measure-distance
  front: Where do you measure distance on a Mercator chart?
  back: On the latitude scale, level with your position
  detail: One minute of latitude is one mile, or 1,852 m. A cable is a tenth of a mile.
  citation: NP100
- id: nav-projections
  front: On which projection is a great circle a straight line?
  back: Gnomonic
  detail: On a Mercator chart the straight line is a rhumb line.
  citation: NP100
- id: nav-chart-scale
  front: Which is the larger scale, 1:10,000 or 1:500,000?
  back: 1:10,000
  detail: It shows a smaller area in more detail. Use the largest scale available.
  citation: NP100
- id: nav-horizontal-datum
  front: What must you check before plotting a GPS position on a paper chart?
  back: That the chart's datum is WGS 84
  detail: If it is not, apply the shift given in the note on the chart.
  citation: NP100
- id: nav-vertical-datums
  front: From what level are charted depths and drying heights measured?
  back: Chart datum
  detail: Heights of lights are above MHWS, and overhead clearances above HAT.
  citation: NP5011
- id: nav-rock-awash
  front: What is symbol A?
  back: A rock awash at chart datum
  detail: An asterisk covers and uncovers. A plain cross is always under water.
  citation: NP5011
  figure: diagram:nav-symbols-unlabelled
- id: nav-dangerous-wreck
  front: What is symbol B?
  back: A dangerous wreck of unknown depth
  detail: The dotted danger line shows that it is a hazard to surface vessels.
  citation: NP5011
  figure: diagram:nav-symbols-unlabelled
- id: nav-drying-height
  front: What does symbol C mean?
  back: The ground dries 1.8 m above chart datum
  detail: The underline marks a drying height.
  citation: NP5011
  figure: diagram:nav-symbols-unlabelled
- id: nav-cable-symbol
  front: What is symbol D?
  back: A submarine cable
  detail: Do not anchor near it. It is printed in magenta, as are pipelines and routeing measures.
  citation: NP5011
  figure: diagram:nav-symbols-unlabelled
- id: nav-source-diagram
  front: What does a chart's source diagram tell you?
  back: The date and scale of the survey for each area
  detail: Old lead-line surveys can miss dangers between the soundings.
  citation: NP100
- id: nav-zone-of-confidence
  front: How far out may a charted position be in zone of confidence C?
  back: 500 metres
  detail: A1 is about 5 m, A2 20 m and B 50 m. D is worse than C, and U is unassessed.
  citation: NP100
- id: nav-symbols-book
  front: Which publication explains the symbols on Admiralty paper charts?
  back: NP5011
  detail: Its title is Symbols and Abbreviations used on Admiralty Paper Charts.
  citation: NP5011
- id: nav-doubtful-dangers
  front: What do PA and ED mean beside a charted danger?
  back: Position approximate, and existence doubtful
  detail: Give either extra room. Obstn is an obstruction. On the seabed, Sh is shells and Wd is weed.
  citation: NP5011
