- id: met-polar-maritime
  front: What weather does polar maritime air bring?
  back: Cool, gusty showers with good visibility between
  detail: It is warmed from below, which makes it unstable.
  citation: NP100
- id: met-tropical-maritime
  front: What weather does tropical maritime air bring to the UK?
  back: Mild, with low cloud, drizzle and fog
  detail: It is cooled from below, which makes it stable. Tropical continental air is hot and hazy, and polar continental air is bitterly cold in winter.
  citation: NP100
- id: met-front-symbols
  front: What kind of front is line 3?
  back: An occluded front
  detail: It has both symbols on one side. Line 1, with semicircles, is warm, and line 2, with triangles, is cold.
  citation: NP100
  figure: diagram:met-depression-unlabelled
- id: met-warm-front-clouds
  front: This cloud is spreading from the west and the barometer is falling. What is probably coming?
  back: A warm front
  detail: This is cirrus. It thickens to cirrostratus, altostratus, then nimbostratus with continuous rain.
  citation: NP100
  figure: cloud:cirrus
- id: met-warm-sector
  front: What weather do you expect at position B?
  back: Mild, with low cloud, drizzle and poor visibility
  detail: This is the warm sector. As the warm front passed, the wind veered to about south-west and the pressure stopped falling.
  citation: NP100
  figure: diagram:met-depression-unlabelled
- id: met-cold-front-wind
  front: What does the wind do as a cold front passes in the northern hemisphere?
  back: Veers sharply, with squalls
  detail: Typically from south-west to north-west. In the southern hemisphere it backs.
  citation: NP100
- id: met-anchor-before-front
  front: A cold front is due at your northern hemisphere anchorage. What shelter do you need?
  back: From the present wind and from the west to north-west
  detail: The veer can turn a quiet bay into a lee shore. Tell the Master while there is time to move, and have the engines ready.
  citation: Standard practice
- id: met-behind-cold-front
  front: What is the barometer doing at position C?
  back: Rising
  detail: Behind the cold front the wind is west to north-west, and the air is colder and clear, with showers.
  citation: NP100
  figure: diagram:met-depression-unlabelled
- id: met-occlusion
  front: How does an occluded front form?
  back: The cold front catches the warm front and lifts the warm sector
  citation: NP100
- id: met-low-track
  front: Which way does a young frontal depression usually move?
  back: Parallel to the isobars in its warm sector
  citation: NP100
- id: met-low-passes-south
  front: A northern hemisphere low passes south of you. How does the wind shift?
  back: It backs, from south-east through north-east to north-west
  detail: No surface fronts cross you.
  citation: NP100
- id: met-secondary-low
  front: Where does a secondary low usually form?
  back: On the trailing cold front of an older low
  detail: It can deepen fast and bring more wind than its parent.
  citation: NP100
- id: met-ridge-trough
  front: What is a ridge on a weather chart?
  back: A tongue of high pressure
  detail: It gives a short fine spell. A trough is a valley of low pressure, with showers and squalls.
  citation: NP100
- id: met-high-pressure-gale
  front: Can it blow a gale while the barometer is high?
  back: Yes, where the isobars are squeezed at the edge of a high
  detail: Wind depends on the pressure gradient and not on the pressure itself.
  citation: NP100
