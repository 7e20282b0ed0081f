- id: lss-manoeuvre-signals
  figure: diagram:lss-signal-a
  front: A motor vessel in sight sounds this. What is she doing?
  back: Altering course to port
  detail: One short blast is starboard, and three are astern propulsion.
  citation: Rule 34(a)
- id: lss-astern-signal
  figure: diagram:lss-signal-b
  front: Does this signal mean that she is moving backwards?
  back: No, only that she is operating astern propulsion
  detail: She may still have plenty of headway.
  citation: Rule 34(a)
- id: lss-doubt-signal
  figure: diagram:lss-signal-c
  front: Which vessels must sound this when in doubt about another in sight?
  back: Every vessel
  detail: At least five short and rapid blasts, given immediately.
  citation: Rule 34(d)
- id: lss-overtake-request
  figure: diagram:lss-signal-d
  front: You hear this from astern in a narrow channel. What does she intend?
  back: To overtake on your starboard side
  detail: Agree with prolonged, short, prolonged, short.
  citation: Rule 34(c)
- id: lss-fog-making-way
  figure: diagram:lss-signal-e
  front: You hear this every two minutes in fog. What is she?
  back: A power-driven vessel making way
  detail: In clear weather, it is the signal for a blind bend.
  citation: Rule 35(a)
- id: lss-fog-stopped
  figure: diagram:lss-signal-f
  front: What does this mean in fog?
  back: Power-driven, underway, but stopped and making no way
  detail: The blasts are about two seconds apart.
  citation: Rule 35(b)
- id: lss-fog-one-two
  figure: lights:ram-under-50m-making-way/port/night
  front: What does this vessel sound in fog?
  back: One prolonged and two short, at least every two minutes
  detail: So do sailing, fishing, towing, constrained and not-under-command vessels.
  citation: Rule 35(c)
- id: lss-fog-towed
  figure: diagram:lss-signal-g
  front: Who sounds this in fog?
  back: A manned vessel being towed
  detail: If there are several, the last one sounds it.
  citation: Rule 35(e)
- id: lss-fog-anchor-warning
  figure: diagram:lss-signal-h
  front: Who may sound this in fog, and why?
  back: A vessel at anchor, to warn one that is approaching
  detail: It is additional to her bell.
  citation: Rule 35(g)
- id: lss-fog-aground
  figure: diagram:lss-signal-i
  front: What does this bell signal mean?
  back: A vessel aground
  detail: Three strokes, rapid ringing and three strokes, at least every minute.
  citation: Rule 35(h)
- id: lss-fog-gong
  figure: lights:anchored-100m-or-more/port/day
  front: This ship is 180 m long. What does she sound in fog?
  back: Five seconds of bell forward, then five of gong aft, at least every minute
  detail: The gong is required from 100 m.
  citation: Rule 35(g)
- id: lss-fog-pilot
  front: What may a pilot vessel on duty add to her fog signal?
  back: Four short blasts
  citation: Rule 35(k)
- id: lss-fog-working-anchor
  front: Which anchored vessels sound one prolonged and two short in place of the bell?
  back: Those fishing, and restricted vessels at work
  citation: Rule 35(d)
- id: lss-blast-timing
  front: How long should you hold the whistle for a prolonged blast?
  back: Four to six seconds
  detail: A short blast is about one second.
  citation: Rule 32
- id: lss-signal-heard-ahead
  front: An unidentified fog signal seems to come from forward of your beam. What speed do you come down to?
  back: The minimum at which you can hold your course
  detail: Stop if necessary, and do not turn on sound alone.
  citation: Rule 19(e)
- id: lss-equipment
  front: What sound equipment must a 45 m yacht carry?
  back: A whistle and a bell
  detail: A whistle from 12 m, a bell from 20 m and a gong from 100 m.
  citation: Rule 33(a)
- id: lss-manoeuvring-lamp
  front: Describe the lamp used for manoeuvring flashes.
  back: All-round white, visible for 5 miles
  detail: Flashes last about a second, with at least ten seconds between signals.
  citation: Rule 34(b)
- id: lss-whistle-range
  front: How far does the whistle of a 60 m yacht typically carry in still air?
  back: About 1 mile
  detail: Even the largest ships are rated at only 2 miles.
  citation: Annex III 1(c)
- id: lss-attention
  front: What must a signal to attract attention never resemble?
  back: Another signal in the Rules, or an aid to navigation
  detail: Avoid strobes. Continuous sounding means distress.
  citation: Rule 36
