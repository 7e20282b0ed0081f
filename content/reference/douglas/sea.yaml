- id: 0
  term: Calm (glassy)
  minMetres: 0
  maxMetres: 0
  keywords: [calm sea, wave height, ss0, flat sea, mirror]

- id: 1
  term: Calm (rippled)
  minMetres: 0
  maxMetres: 0.1
  keywords: [calm sea, wave height, ss1]

- id: 2
  term: Smooth
  minMetres: 0.1
  maxMetres: 0.5
  keywords: [smooth sea, wave height, ss2]

- id: 3
  term: Slight
  minMetres: 0.5
  maxMetres: 1.25
  keywords: [slight sea, wave height, ss3, choppy]

- id: 4
  term: Moderate
  minMetres: 1.25
  maxMetres: 2.5
  keywords: [moderate sea, wave height, ss4]

- id: 5
  term: Rough
  minMetres: 2.5
  maxMetres: 4
  keywords: [rough sea, wave height, ss5]

- id: 6
  term: Very rough
  minMetres: 4
  maxMetres: 6
  keywords: [very rough sea, wave height, ss6, v rough]

- id: 7
  term: High
  minMetres: 6
  maxMetres: 9
  keywords: [high sea, wave height, ss7]

- id: 8
  term: Very high
  minMetres: 9
  maxMetres: 14
  keywords: [very high sea, wave height, ss8]

- id: 9
  term: Phenomenal
  minMetres: 14
  keywords: [phenomenal sea, wave height, ss9]
