ref: Annex III
part: Annexes
title: Technical details of sound signal appliances
summary: Frequencies, loudness, range and siting of whistles, bells and gongs.
keywords: [whistle frequency, whistle range, audibility, decibels, bell size, horn specification]
paragraphs:
  - ref: Annex III 1(a)
    heading: 'Whistles: frequencies and range of audibility'
    text: |-
      A signal's fundamental frequency shall be within 70-700 Hz. A whistle's range of audibility shall be set by those of its frequencies, fundamental or higher, that give the sound pressure levels of Annex III 1(c) and fall within:
      • 180-700 Hz (±1 per cent), for a vessel 20 metres long or more
      • 180-2100 Hz (±1 per cent), for a vessel under 20 metres
  - ref: Annex III 1(b)
    heading: 'Whistles: limits of fundamental frequencies'
    text: 'So that whistles differ widely in character, the fundamental frequency shall be:'
  - ref: Annex III 1(b)(i)
    text: 70-200 Hz, if she is 200 metres long or more;
  - ref: Annex III 1(b)(ii)
    text: 130-350 Hz, if she is 75 metres or more but under 200 metres;
  - ref: Annex III 1(b)(iii)
    text: 250-700 Hz, if she is under 75 metres.
  - ref: Annex III 1(c)
    heading: 'Whistles: intensity and range of audibility'
    text: |-
      At 1 metre, in its loudest direction, a whistle shall reach the sound pressure level below in at least one 1/3rd-octave band. That band lies within 180-700 Hz (±1 per cent) for a vessel 20 metres long or more, or 180-2100 Hz (±1 per cent) for one under 20 metres. Levels are referred to 2 × 10^-5 N/m², and ranges of audibility are in nautical miles.
      • 200 metres or more: 143 dB, 2 miles
      • 75 to under 200 metres: 138 dB, 1.5 miles
      • 20 to under 75 metres: 130 dB, 1 mile
      • under 20 metres: 0.5 mile, with 120 dB at 180-450 Hz, 115 dB at 450-800 Hz or 111 dB at 800-2100 Hz
      The ranges are for information. Each is roughly how far along its forward axis the whistle has a 90 per cent chance of being heard in still air, on a vessel with average background noise at her listening posts. That noise is taken as 68 dB in the octave band around 250 Hz and 63 dB in the one around 500 Hz.
      Real ranges vary enormously and depend critically on the weather. These are typical, but strong wind or a noisy listening post may cut them greatly.
  - ref: Annex III 1(d)
    heading: 'Whistles: directional properties'
    text: Within ±45 degrees of its axis, horizontally, a directional whistle shall be no more than 4 dB below the level prescribed on the axis. In every other horizontal direction it shall be no more than 10 dB below, so that it carries at least half as far as it does ahead. The level shall be measured in the 1/3rd-octave band that sets the audibility range.
  - ref: Annex III 1(e)
    heading: 'Whistles: positioning'
    text: |-
      If a vessel's only whistle is directional, it shall be fitted to sound loudest straight ahead.
      A whistle shall be as high as practicable, so that obstructions block less of the sound and the risk to people's hearing is least. At her listening posts, a vessel's own signal shall be no louder than 110 dB(A), and so far as practicable should be no louder than 100 dB(A).
  - ref: Annex III 1(f)
    heading: 'Whistles: more than one'
    text: Whistles more than 100 metres apart shall be arranged so that they do not sound at the same time.
  - ref: Annex III 1(g)
    heading: 'Whistles: combined systems'
    text: Obstructions can leave a zone where a single whistle, or one of those in Annex III 1(f), is likely to be much weaker. A combined whistle system is then recommended, and the Rules treat it as a single whistle. Its whistles shall be no more than 100 metres apart and shall sound together. Each one's frequency shall be at least 10 Hz from the others'.
  - ref: Annex III 2(a)
    heading: 'Bell or gong: intensity'
    text: At 1 metre, a bell, a gong or a device that sounds like them shall give a sound pressure level of at least 110 dB.
  - ref: Annex III 2(b)
    heading: 'Bell or gong: construction'
    text: A bell or gong shall resist corrosion and be designed for a clear tone. On a vessel 20 metres long or more, the bell's mouth shall be at least 300 mm in diameter. A power-driven striker is recommended where practicable, for its constant force, but it shall be possible to ring by hand. The striker shall have at least 3 per cent of the bell's mass.
  - ref: Annex III 3
    heading: Approval
    text: The appropriate authority of the vessel's flag State shall be satisfied with how her sound signal appliances are constructed, how they perform and how they are installed.
