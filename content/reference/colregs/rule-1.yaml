ref: Rule 1
part: A
title: Application
summary: Where the Rules apply, and how local and special rules sit beside them.
keywords: [part a, colregs, collision regulations, rules of the road, irpcs, who do the rules apply to, high seas, local rules, harbour rules, byelaws, inland waters, scope]
paragraphs:
  - ref: Rule 1(a)
    text: Every vessel shall follow these Rules on the high seas, and on any connected waters that seagoing vessels can navigate.
  - ref: Rule 1(b)
    text: An appropriate authority can make special rules for roadsteads, harbours, rivers, lakes or inland waterways that connect with the high seas and that seagoing vessels can navigate. These Rules shall not interfere with them, but the special rules shall stay as close to these Rules as possible.
  - ref: Rule 1(c)
    text: Any State's Government can make special rules for extra signals, and these Rules shall not interfere with them. For warships and vessels in convoy they can add station or signal lights, shapes or whistle signals. For vessels fishing as a fleet they can add station or signal lights or shapes. So far as possible, the extras shall be impossible to mistake for any light, shape or signal that these Rules authorise.
    keywords: [warship, convoy]
  - ref: Rule 1(d)
    text: The Organization (the IMO) may adopt traffic separation schemes for use under these Rules.
  - ref: Rule 1(e)
    text: A Government can decide that a vessel of special construction or purpose is unable to meet a Rule in full, on the number, position, range or arc of her lights or shapes, or on the placing and characteristics of her sound-signalling appliances. She shall then meet the other provisions that her Government has decided give the closest possible compliance for her.
    keywords: [submarine, aircraft carrier]
