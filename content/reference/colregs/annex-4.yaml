ref: Annex IV
part: Annexes
title: Distress signals
summary: Every recognised signal of distress, and the ban on using them otherwise.
keywords: [list of distress signals, mayday, sos, flares, red flare, square flag and ball, orange smoke, parachute rocket, epirb, sart, dsc alert, waving arms, dye marker, call for help, gun every minute, emergency signals, ensign, rescue]
paragraphs:
  - ref: Annex IV 1
    text: 'Used or shown together or on their own, these signals mean distress and need of assistance:'
  - ref: Annex IV 1(a)
    text: a gun, or another explosive signal, fired about once a minute;
  - ref: Annex IV 1(b)
    text: any fog-signalling apparatus, sounded continuously;
  - ref: Annex IV 1(c)
    text: rockets or shells that throw red stars, fired singly at short intervals;
  - ref: Annex IV 1(d)
    text: the Morse group ... --- ... (SOS), made by any method of signalling;
  - ref: Annex IV 1(e)
    text: the word "MAYDAY", spoken by radiotelephony;
  - ref: Annex IV 1(f)
    text: N.C., the distress signal of the International Code;
  - ref: Annex IV 1(g)
    text: a square flag with a ball, or anything like a ball, above or below it;
  - ref: Annex IV 1(h)
    text: flames on board, such as from a burning barrel of tar or oil;
  - ref: Annex IV 1(i)
    text: a red rocket parachute flare or a red hand-flare;
  - ref: Annex IV 1(j)
    text: a signal that gives off orange smoke;
  - ref: Annex IV 1(k)
    text: arms stretched out to each side, raised and lowered slowly and repeatedly;
  - ref: Annex IV 1(l)
    text: 'a digital selective calling (DSC) distress alert, sent on:'
  - ref: Annex IV 1(l)(i)
    text: VHF channel 70, or
  - ref: Annex IV 1(l)(ii)
    text: MF/HF, at 2187.5, 4207.5, 6312, 8414.5, 12577 or 16804.5 kHz;
  - ref: Annex IV 1(m)
    text: a ship-to-shore distress alert from the ship's earth station, through Inmarsat or another mobile satellite service provider;
  - ref: Annex IV 1(n)
    text: the signals of an emergency position-indicating radio beacon (EPIRB);
  - ref: Annex IV 1(o)
    text: approved signals from radiocommunication systems, which include survival craft radar transponders (SARTs).
  - ref: Annex IV 2
    text: It is prohibited to use or show any of these signals except to indicate distress and need of assistance. It is also prohibited to use other signals that could be confused with them.
  - ref: Annex IV 3
    text: 'Note also the relevant sections of the International Code of Signals and of Volume III of the International Aeronautical and Maritime Search and Rescue (IAMSAR) Manual, and these signals:'
  - ref: Annex IV 3(a)
    text: orange canvas bearing a black square and circle, or another appropriate symbol, to be identified from the air;
  - ref: Annex IV 3(b)
    text: a dye marker.
