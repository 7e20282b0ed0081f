- id: met-polar-maritime
  front: What weather does polar maritime air bring?
  back: Cool, gusty showers with good visibility between
  detail: It is warmed from below, which makes it unstable.
  citation: NP100
- id: met-tropical-maritime
  front: What weather does tropical maritime air bring to the UK?
  back: Mild, with low cloud, drizzle and fog
  detail: It is cooled from below, which makes it stable.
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
  detail: The sequence is cirrus, cirrostratus, altostratus, then nimbostratus.
  citation: NP100
  figure: cloud:cirrus
- id: met-warm-sector
  front: What weather do you expect at position B?
  back: Mild, with low cloud, drizzle and poor visibility
  detail: This is the warm sector. The wind is about south-west and the pressure fairly steady.
  citation: NP100
  figure: diagram:met-depression-unlabelled
- id: met-cold-front-wind
  front: What does the wind do as a cold front passes in the northern hemisphere?
  back: Veers sharply, with squalls
  detail: Typically from south-west to north-west. In the southern hemisphere it backs.
  citation: NP100
- id: met-behind-cold-front
  front: What is the barometer doing at position C?
  back: Rising
  detail: Behind the cold front the air is colder and clear, with showers.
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
