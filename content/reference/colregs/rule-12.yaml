ref: Rule 12
part: B
section: II
title: Sailing vessels
summary: Port tack keeps clear of starboard tack, and windward keeps clear of leeward.
keywords: [port tack, starboard tack, same tack, opposite tacks, windward boat, leeward boat, two sailing boats meeting, sail v sail, sailing right of way, who gives way under sail, upwind, downwind]
paragraphs:
  - ref: Rule 12(a)
    text: "When two sailing vessels approach so as to involve risk of collision, one shall keep out of the other's way:"
  - ref: Rule 12(a)(i)
    text: with the wind on different sides, the one with the wind on her port side shall keep out of the way;
  - ref: Rule 12(a)(ii)
    text: with the wind on the same side, the windward vessel shall keep out of the way of the leeward vessel;
  - ref: Rule 12(a)(iii)
    text: a vessel with the wind on her port side shall keep out of the way of a vessel that she sees to windward, if she cannot tell for certain whether that vessel has the wind to port or to starboard.
  - ref: Rule 12(b)
    text: In this Rule, the windward side shall be taken as the side opposite the mainsail. In a square-rigged vessel it is the side opposite the largest fore-and-aft sail.
