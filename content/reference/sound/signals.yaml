- id: starboard
  summary: Altering course to starboard
  category: In sight
  pattern: One short
  sequence: [short]
  citation: Rule 34(a)
  meaning: A power-driven vessel in sight of another is altering her course to starboard.
  keywords: [1 short blast, one blast, horn, whistle, turning to starboard, turn right, manoeuvring signal]

- id: port
  summary: Altering course to port
  category: In sight
  pattern: Two short
  sequence: [short, short]
  citation: Rule 34(a)
  meaning: A power-driven vessel in sight of another is altering her course to port.
  keywords: [2 short blasts, two blasts, horn, whistle, turning to port, turn left, manoeuvring signal]

- id: astern
  summary: Operating astern propulsion
  category: In sight
  pattern: Three short
  sequence: [short, short, short]
  citation: Rule 34(a)
  meaning: Her engines are going astern. She may still be moving ahead.
  keywords: [3 short blasts, three blasts, horn, whistle, going astern, reversing, backing]

- id: doubt
  summary: Doubt about your intentions
  category: In sight
  pattern: Five or more short
  sequence: [short, short, short, short, short]
  gapSeconds: 0.4
  citation: Rule 34(d)
  meaning: She does not understand what you intend, or doubts that you are doing enough to avoid collision. The blasts are rapid.
  keywords: [5 short blasts, five blasts, danger signal, wake up signal, doubt signal, horn, 6 short blasts, 7 short blasts, many short blasts, lots of blasts, warning blasts]

- id: overtake-starboard
  summary: Overtaking on your starboard side
  category: Narrow channels
  pattern: Two prolonged, one short
  sequence: [prolonged, prolonged, short]
  citation: Rule 34(c)(i)
  meaning: In sight in a narrow channel or fairway, she intends to overtake on your starboard side and needs you to make room.
  keywords: [2 long 1 short, long long short, two long one short, overtake signal, morse g]

- id: overtake-port
  summary: Overtaking on your port side
  category: Narrow channels
  pattern: Two prolonged, two short
  sequence: [prolonged, prolonged, short, short]
  citation: Rule 34(c)(i)
  meaning: In sight in a narrow channel or fairway, she intends to overtake on your port side and needs you to make room.
  keywords: [2 long 2 short, long long short short, two long two short, overtake signal, morse z]

- id: overtake-agreed
  summary: Agreeing to be overtaken
  category: Narrow channels
  pattern: Prolonged, short, prolonged, short
  sequence: [prolonged, short, prolonged, short]
  citation: Rule 34(c)(ii)
  meaning: The vessel ahead agrees, and will act to let the other pass safely. If in doubt, she may sound five short blasts instead.
  keywords: [long short long short, agreement, morse c, charlie, overtake reply, ok to overtake, yes overtake, permission to pass]

- id: bend
  summary: Nearing a blind bend
  category: Narrow channels
  pattern: One prolonged
  sequence: [prolonged]
  citation: Rule 34(e)
  meaning: She is nearing a bend or obstruction that may hide other vessels. An approaching vessel that hears it answers with the same signal.
  keywords: [1 long blast, one long blast, blind corner, river bend, bend signal, leaving berth]

- id: fog-making-way
  summary: Power-driven vessel making way in fog
  category: Restricted visibility
  pattern: One prolonged
  sequence: [prolonged]
  maxIntervalSeconds: 120
  citation: Rule 35(a)
  meaning: A power-driven vessel is making way through the water, in or near restricted visibility.
  keywords: [1 long blast, one long blast, fog signal, foghorn, fog horn, every 2 minutes, power driven underway fog signal, motor yacht in fog]

- id: fog-stopped
  summary: Power-driven vessel stopped in fog
  category: Restricted visibility
  pattern: Two prolonged
  qualifier: when stopped
  sequence: [prolonged, prolonged]
  gapSeconds: 2
  maxIntervalSeconds: 120
  citation: Rule 35(b)
  meaning: A power-driven vessel is underway but stopped and making no way. The blasts are about 2 seconds apart.
  keywords: [2 long blasts, two long blasts, long long, fog signal, not making way, morse m]

- id: fog-hampered
  summary: Sailing, fishing, towing or hampered vessel in fog
  category: Restricted visibility
  pattern: One prolonged, two short
  sequence: [prolonged, short, short]
  maxIntervalSeconds: 120
  citation: Rule 35(c)
  meaning: She is not under command, restricted in her ability to manoeuvre, constrained by her draught, sailing, fishing, towing or pushing.
  keywords: [1 long 2 short, one long two short, long short short, fog signal, nuc, ram, cbd, sailboat, lame duck, morse d, tug fog signal, sailing fog signal, towing fog signal]

- id: fog-working-at-anchor
  summary: Fishing or working at anchor in fog
  category: Restricted visibility
  pattern: One prolonged, two short
  qualifier: at anchor
  sequence: [prolonged, short, short]
  maxIntervalSeconds: 120
  citation: Rule 35(d)
  meaning: She is fishing at anchor, or restricted in her ability to manoeuvre and working at anchor. This replaces the bell.
  keywords: [long short short, fog signal, ram at anchor, dredger]

- id: fog-towed
  summary: Vessel being towed in fog
  category: Restricted visibility
  pattern: One prolonged, three short
  qualifier: if manned
  sequence: [prolonged, short, short, short]
  maxIntervalSeconds: 120
  citation: Rule 35(e)
  meaning: The last vessel of a tow sounds this if she is manned, straight after the tug's signal when practicable.
  keywords: [1 long 3 short, one long three short, long short short short, fog signal, manned tow, morse b, barge fog signal]

- id: fog-anchored
  summary: At anchor in fog, under 100 m
  category: Restricted visibility
  pattern: Rapid bell
  sequence: [bell]
  maxIntervalSeconds: 60
  citation: Rule 35(g)
  meaning: She rings her bell rapidly for about 5 seconds. From 12 m to under 20 m she may make another efficient sound at least every 2 minutes instead.
  keywords: [anchor bell, ringing bell, fog signal, anchored, every minute, ding]

- id: fog-anchored-100m
  summary: At anchor in fog, 100 m or more
  category: Restricted visibility
  pattern: Rapid bell, then gong
  sequence: [bell, gong]
  gapSeconds: 0.4
  maxIntervalSeconds: 60
  citation: Rule 35(g)
  meaning: She rings the bell forward, then at once sounds the gong aft, each for about 5 seconds.
  keywords: [bell and gong, fog signal, anchored over 100m]

- id: fog-anchor-warning
  summary: Warning from a vessel at anchor in fog
  category: Restricted visibility
  pattern: Short, prolonged, short
  qualifier: optional
  sequence: [short, prolonged, short]
  citation: Rule 35(g)
  meaning: A vessel at anchor may add this to warn an approaching vessel of her position and the chance of collision.
  keywords: [short long short, morse r, fog signal, anchored warning]

- id: fog-aground
  summary: Aground in fog, under 100 m
  category: Restricted visibility
  pattern: Three strokes, bell, three strokes
  sequence: [stroke, stroke, stroke, bell, stroke, stroke, stroke]
  gapSeconds: 0.6
  maxIntervalSeconds: 60
  citation: Rule 35(h)
  meaning: She gives three separate, distinct strokes before and after the rapid bell. She may add a suitable whistle signal.
  keywords: [3 strokes, bell strokes, fog signal, grounded]

- id: fog-aground-100m
  summary: Aground in fog, 100 m or more
  category: Restricted visibility
  pattern: Strokes, bell, strokes, gong
  sequence: [stroke, stroke, stroke, bell, stroke, stroke, stroke, gong]
  gapSeconds: 0.6
  maxIntervalSeconds: 60
  citation: Rule 35(h)
  meaning: She gives three strokes before and after the rapid bell forward, and sounds the gong aft as well.
  keywords: [3 strokes, bell and gong, fog signal, grounded over 100m]

- id: fog-pilot
  summary: Pilot vessel on duty in fog
  category: Restricted visibility
  pattern: Four short
  qualifier: optional
  sequence: [short, short, short, short]
  citation: Rule 35(k)
  meaning: A pilot vessel on duty may add this identity signal to her usual fog signal.
  keywords: [4 short blasts, four blasts, morse h, pilot boat, fog signal]

- id: fog-small-vessel
  summary: Vessel under 12 m in fog
  category: Restricted visibility
  pattern: Any efficient sound
  qualifier: under 12 m
  sequence: []
  maxIntervalSeconds: 120
  citation: Rule 35(j)
  meaning: She need not give the standard signals. If she does not, she must make some other efficient sound.
  keywords: [small boat, tender, fog signal, air horn, less than 12m]

- id: light-starboard
  summary: Light signal for altering to starboard
  category: Light signals
  pattern: One flash
  sequence: [flash]
  citation: Rule 34(b)
  meaning: An all-round white light, visible for 5 miles, may back up one short blast. Signals are at least 10 seconds apart.
  keywords: [1 flash, manoeuvring light, maneuvering light]

- id: light-port
  summary: Light signal for altering to port
  category: Light signals
  pattern: Two flashes
  sequence: [flash, flash]
  citation: Rule 34(b)
  meaning: An all-round white light may back up two short blasts. Each flash and each gap lasts about a second.
  keywords: [2 flashes, manoeuvring light, maneuvering light]

- id: light-astern
  summary: Light signal for astern propulsion
  category: Light signals
  pattern: Three flashes
  sequence: [flash, flash, flash]
  citation: Rule 34(b)
  meaning: An all-round white light may back up three short blasts. It can be repeated while the manoeuvre lasts.
  keywords: [3 flashes, manoeuvring light, maneuvering light]

- id: light-doubt
  summary: Light signal for doubt
  category: Light signals
  pattern: Five or more flashes
  sequence: [flash, flash, flash, flash, flash]
  gapSeconds: 0.4
  citation: Rule 34(d)
  meaning: At least five short, rapid flashes may back up the five short blasts.
  keywords: [5 flashes, aldis lamp, signal lamp, danger signal]
