- id: 0
  term: No swell
  keywords: [flat, no swell]

- id: 1
  term: Very low
  length: short-or-average
  height: low
  keywords: [short or average swell, low swell, swell height, swell length]

- id: 2
  term: Low
  length: long
  height: low
  keywords: [long swell, low swell, swell height, swell length]

- id: 3
  term: Light
  length: short
  height: moderate
  keywords: [short swell, moderate swell, swell height, swell length]

- id: 4
  term: Moderate
  length: average
  height: moderate
  keywords: [average swell, moderate swell, swell height, swell length]

- id: 5
  term: Moderate rough
  length: long
  height: moderate
  keywords: [long swell, moderate swell, swell height, swell length]

- id: 6
  term: Rough
  length: short
  height: heavy
  keywords: [short swell, heavy swell, swell height, swell length]

- id: 7
  term: High
  length: average
  height: heavy
  keywords: [average swell, heavy swell, swell height, swell length]

- id: 8
  term: Very high
  length: long
  height: heavy
  keywords: [long swell, heavy swell, swell height, swell length]

- id: 9
  term: Confused
  keywords: [confused swell, cross swell]
