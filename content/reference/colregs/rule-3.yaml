ref: Rule 3
part: A
title: General definitions
summary: What each type of vessel is, and the meaning of underway, in sight and restricted visibility.
keywords: [definitions, meaning of terms, vessel types]
paragraphs:
  - ref: Rule 3
    text: 'Throughout the Rules these meanings apply, unless the context requires another:'
  - ref: Rule 3(a)
    heading: Vessel
    text: '"Vessel" covers every kind of water craft that is used, or could be used, for transport on water. Non-displacement craft, WIG craft and seaplanes are included.'
  - ref: Rule 3(b)
    heading: Power-driven vessel
    text: A "power-driven vessel" is one that is being propelled by machinery.
    keywords: [pdv]
  - ref: Rule 3(c)
    heading: Sailing vessel
    text: A "sailing vessel" is one under sail, so long as any propelling machinery that she has is not in use.
  - ref: Rule 3(d)
    heading: Vessel engaged in fishing
    text: A "vessel engaged in fishing" is using nets, lines, trawls or other gear that restricts her manoeuvrability. A vessel using trolling lines, or other gear that leaves her free to manoeuvre, does not count.
  - ref: Rule 3(e)
    heading: Seaplane
    text: '"Seaplane" covers any aircraft that is designed for manoeuvring on the water.'
  - ref: Rule 3(f)
    heading: Not under command
    text: A "vessel not under command" cannot manoeuvre as the Rules require because of some exceptional circumstance, and so cannot keep out of another vessel's way.
    keywords: [nuc, nuc definition, broken down, engine failure, steering failure]
  - ref: Rule 3(g)
    heading: Restricted in her ability to manoeuvre
    text: 'A "vessel restricted in her ability to manoeuvre" is limited by the nature of her work in manoeuvring as the Rules require, and so cannot keep out of another vessel''s way. The term shall include, but is not limited to, a vessel that is:'
    keywords: [ram, ram definition]
  - ref: Rule 3(g)(i)
    text: laying, servicing or picking up navigation marks, submarine cables or pipelines;
  - ref: Rule 3(g)(ii)
    text: dredging, surveying or carrying out underwater operations;
  - ref: Rule 3(g)(iii)
    text: replenishing, or transferring people, provisions or cargo, while underway;
  - ref: Rule 3(g)(iv)
    text: launching or recovering aircraft;
  - ref: Rule 3(g)(v)
    text: clearing mines;
  - ref: Rule 3(g)(vi)
    text: towing, where the operation severely restricts both her and her tow in their ability to deviate from their course.
  - ref: Rule 3(h)
    heading: Constrained by her draught
    text: A "vessel constrained by her draught" is power-driven and severely restricted in her ability to deviate from her course. The cause is her draught, compared with the available depth and width of navigable water.
    keywords: [cbd, cbd definition, deep draught]
  - ref: Rule 3(i)
    heading: Underway
    text: A vessel is "underway" whenever she is not at anchor, not made fast to the shore and not aground.
    keywords: [when is a vessel underway, making way, drifting, underway definition]
  - ref: Rule 3(j)
    heading: Length and breadth
    text: '"Length" is a vessel''s length overall. "Breadth" is her greatest breadth.'
    keywords: [loa]
  - ref: Rule 3(k)
    heading: In sight of one another
    text: Two vessels shall count as in sight of one another only if one can be observed visually from the other.
  - ref: Rule 3(l)
    heading: Restricted visibility
    text: '"Restricted visibility" is any condition where fog, mist, falling snow, heavy rainstorms, sandstorms or similar causes limit how far you can see.'
  - ref: Rule 3(m)
    heading: WIG craft
    text: A "Wing-in-Ground (WIG) craft" is a multimodal craft whose main way of operating is to fly close to the surface, using surface-effect action.
