ref: Rule 36
part: D
title: Signals to attract attention
summary: How to attract attention without being mistaken for another signal.
keywords: [searchlight, spotlight, strobe light, white flare, get attention, shine a light, warn another vessel, torch]
paragraphs:
  - ref: Rule 36
    text: When it is necessary to attract another vessel's attention, any vessel may signal by light or sound, so long as it cannot be mistaken for a signal that these Rules authorise. Or she may point her searchlight towards the danger, in a way that does not embarrass any vessel. A light used to attract attention shall be impossible to mistake for an aid to navigation. High intensity intermittent or revolving lights, such as strobes, shall be avoided for this purpose.
