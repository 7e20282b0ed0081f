ref: Rule 19
part: B
section: III
title: Conduct of vessels in restricted visibility
summary: What to do in or near fog when you cannot see the other vessel. Nobody stands on.
keywords: [restricted visibility, fog, fog rule, what to do in fog, poor visibility, reduced visibility, low vis, res vis, speed in fog, radar in fog, navigating in fog, mist, not in sight, radar alone, radar contact, fog signal forward of the beam, fog signal ahead, do not alter to port in fog, steerage way, nobody stands on, haze, zero visibility, heavy rain, lost sight, cannot see each other, only on radar, no visual, snow, sandstorm, cannot see, visibility under 1 mile, bad visibility, blind]
paragraphs:
  - ref: Rule 19(a)
    text: This Rule governs vessels that are not in sight of one another and are navigating in or near an area of restricted visibility.
  - ref: Rule 19(b)
    text: Every vessel shall go at a safe speed, adapted to the prevailing circumstances and the restricted visibility. If power-driven, she shall have her engines ready for immediate manoeuvre.
  - ref: Rule 19(c)
    text: In following Section I of this Part (Rule 4 to Rule 10), every vessel shall have due regard to the prevailing circumstances and the restricted visibility.
  - ref: Rule 19(d)
    text: 'If you detect another vessel by radar alone, you shall determine whether a close-quarters situation is developing, or risk of collision exists, or both. If so, you shall take avoiding action in ample time. Where that action is an alteration of course, you shall so far as possible avoid:'
  - ref: Rule 19(d)(i)
    text: altering to port for a vessel forward of the beam, unless you are overtaking her;
  - ref: Rule 19(d)(ii)
    text: altering towards a vessel that is abeam or abaft the beam.
  - ref: Rule 19(e)
    text: "Unless it has been determined that there is no risk of collision, a vessel shall slow down in two cases: when she hears another's fog signal apparently forward of her beam, and when she cannot avoid a close-quarters situation with a vessel forward of her beam. She shall reduce to the minimum speed at which she can be kept on her course. If necessary she shall take all her way off. Whatever happens, she shall navigate with extreme caution until the danger of collision is over."
