- id: lss-sail-side
  figure: lights:sailing/port/night
  front: There is no tug nearby. What is this?
  back: A sailing vessel, port side
  detail: She shows a sidelight and no masthead light.
  citation: Rule 25(a)
- id: lss-sail-tricolour
  figure: lights:sailing-tricolour/ahead/night
  front: These colours come from one lantern at the top of a mast. What is her length?
  back: Under 20 m
  detail: Only then may a sailing vessel use a tricolour.
  citation: Rule 25(b)
- id: lss-sail-red-green
  figure: lights:sailing-red-over-green/astern/night
  front: Identify this vessel and her aspect.
  back: Sailing vessel, from astern
  detail: Red over green is optional, and never shown with a tricolour.
  citation: Rule 25(c)
- id: lss-sail-torch
  front: What must a rowing boat with no fixed lights have ready at night?
  back: A white torch or lantern
  detail: So must an unlit sailing vessel under 7 m. It is shown in time to prevent collision.
  citation: Rule 25(d)
- id: lss-sail-cone
  figure: lights:motor-sailing/port/day
  front: When must a yacht show this shape?
  back: When under sail and also propelled by machinery
  detail: It goes forward, point down. At night she shows her masthead light, and puts out any red over green.
  citation: Rule 25(e)
- id: lss-trawler-making-way
  figure: lights:trawling-under-50m-making-way/port/night
  front: Give this vessel's activity, motion and aspect.
  back: Trawling, making way, port side
  detail: With no masthead light, she is under 50 m.
  citation: Rule 26(b)
- id: lss-trawler-large
  figure: lights:trawling-50m-or-more-making-way/starboard/night
  front: What does the highest light tell you about this trawler?
  back: She is probably 50 m or more
  detail: It is a masthead light, abaft and higher than the green.
  citation: Rule 26(b)(ii)
- id: lss-fishing-stopped
  figure: lights:fishing-not-making-way/starboard/night
  front: Give this vessel's activity and motion.
  back: Fishing other than trawling, not making way
  detail: She may be drifting or at anchor.
  citation: Rule 26(a); Rule 26(c)
- id: lss-fishing-cones
  figure: lights:trawling-under-50m-making-way/port/day
  front: What does this shape mean?
  back: Engaged in fishing
  detail: It is the same for trawling and for other fishing.
  citation: Rule 26(b)(i); Rule 26(c)(i)
- id: lss-fishing-gear
  figure: lights:fishing-outlying-gear-not-making-way/ahead/day
  front: What does the single cone show?
  back: The direction of gear extending more than 150 m
  detail: At night it is an all-round white light.
  citation: Rule 26(c)(ii)
- id: lss-trawler-shooting
  figure: lights:trawler-shooting/port/night
  front: What do this trawler's two extra white lights mean?
  back: She is shooting her nets
  detail: The flag is Z.
  citation: Annex II 2(a)(i)
- id: lss-trawler-hauling
  figure: lights:trawler-hauling/starboard/night
  front: What does this trawler's lower pair of all-round lights mean?
  back: She is hauling her nets
  detail: White over red. The flag is G.
  citation: Annex II 2(a)(ii)
- id: lss-trawler-fast
  figure: lights:trawler-net-fast/ahead/night
  front: What has happened to this trawler?
  back: Her net is fast on an obstruction
  detail: Two reds below green over white. The flag is P.
  citation: Annex II 2(a)(iii)
- id: lss-pair-trawling
  front: Two trawlers point searchlights forward and towards each other. Why?
  back: They are pair trawling
  detail: One net runs between them. The flag is T.
  citation: Annex II 2(b)
- id: lss-purse-seiner
  figure: lights:purse-seiner/port/night
  front: The yellow lights flash alternately. What is she?
  back: A purse seiner hampered by her gear
  citation: Annex II 3
