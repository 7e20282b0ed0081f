- id: 0
  term: Calm
  minKnots: 0
  maxKnots: 0
  waveMetres: 0
  appearance: The sea is like a mirror.
  keywords: [f0, bft 0, wind speed, flat calm, no wind, glassy]

- id: 1
  term: Light air
  minKnots: 1
  maxKnots: 3
  waveMetres: 0.1
  maxWaveMetres: 0.1
  appearance: Ripples like fish scales, with no foam.
  keywords: [f1, bft 1, wind speed, ripples]

- id: 2
  term: Light breeze
  minKnots: 4
  maxKnots: 6
  waveMetres: 0.2
  maxWaveMetres: 0.3
  appearance: Small wavelets with glassy crests that do not break.
  keywords: [f2, bft 2, wind speed, wavelets]

- id: 3
  term: Gentle breeze
  minKnots: 7
  maxKnots: 10
  waveMetres: 0.6
  maxWaveMetres: 1.0
  appearance: Large wavelets. Crests start to break, with a few white horses.
  keywords: [f3, bft 3, wind speed, scattered whitecaps]

- id: 4
  term: Moderate breeze
  minKnots: 11
  maxKnots: 16
  waveMetres: 1.0
  maxWaveMetres: 1.5
  appearance: Small waves growing longer, with fairly frequent white horses.
  keywords: [f4, bft 4, wind speed, white horses, whitecaps]

- id: 5
  term: Fresh breeze
  minKnots: 17
  maxKnots: 21
  waveMetres: 2.0
  maxWaveMetres: 2.5
  appearance: Moderate, longer waves with many white horses and perhaps some spray.
  keywords: [f5, bft 5, wind speed, many whitecaps]

- id: 6
  term: Strong breeze
  minKnots: 22
  maxKnots: 27
  waveMetres: 3.0
  maxWaveMetres: 4.0
  appearance: Large waves start to form. White crests are everywhere, and spray is likely.
  keywords: [f6, bft 6, wind speed, strong wind warning, small craft warning, yachtsmans gale]

- id: 7
  term: Near gale
  minKnots: 28
  maxKnots: 33
  waveMetres: 4.0
  maxWaveMetres: 5.5
  appearance: The sea heaps up, and foam starts to blow in streaks along the wind.
  keywords: [f7, bft 7, wind speed, foam streaks]

- id: 8
  term: Gale
  minKnots: 34
  maxKnots: 40
  waveMetres: 5.5
  maxWaveMetres: 7.5
  appearance: Longer, moderately high waves. Crests break into spindrift, and the foam streaks are well marked.
  keywords: [f8, bft 8, wind speed, gale warning, gale force, spindrift]

- id: 9
  term: Severe gale
  minKnots: 41
  maxKnots: 47
  waveMetres: 7.0
  maxWaveMetres: 10.0
  appearance: High waves with toppling crests and dense streaks of foam. Spray may reduce visibility. The scale itself calls this a strong gale.
  keywords: [f9, bft 9, wind speed, strong gale]

- id: 10
  term: Storm
  minKnots: 48
  maxKnots: 55
  waveMetres: 9.0
  maxWaveMetres: 12.5
  appearance: Very high waves with long, overhanging crests. The surface looks white and visibility is reduced.
  keywords: [f10, bft 10, wind speed, storm force, storm warning]

- id: 11
  term: Violent storm
  minKnots: 56
  maxKnots: 63
  waveMetres: 11.5
  maxWaveMetres: 16.0
  appearance: Exceptionally high waves that can hide a medium-sized ship. Long patches of foam cover the sea.
  keywords: [f11, bft 11, wind speed, violent storm warning]

- id: 12
  term: Hurricane force
  minKnots: 64
  waveMetres: 14.0
  appearance: The air is full of foam and spray. The sea is completely white and visibility is very poor.
  keywords: [f12, bft 12, wind speed, hurricane, typhoon, cyclone, maximum]
