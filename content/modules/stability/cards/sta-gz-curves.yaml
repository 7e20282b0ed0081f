- id: sta-curve-gm
  figure: diagram:sta-gz-reading
  front: What initial GM does this curve show?
  back: 0.6 m
  detail: Read the height of the tangent at 57.3°, not the height of the curve.
  citation: Stability theory
- id: sta-curve-vanishing
  figure: diagram:sta-gz-reading
  front: What is the angle of vanishing stability on this curve?
  back: 80°
  detail: GZ is positive from 0° to 80°, which is her range of stability.
  citation: Stability theory
- id: sta-curve-peak
  figure: diagram:sta-gz-reading
  front: What is the maximum righting lever on this curve?
  back: 0.4 m, at 40°
  detail: Past the peak the lever shrinks, but it still rights her.
  citation: Stability theory
- id: sta-curve-loll
  figure: diagram:sta-gz-shapes
  front: Which of these curves shows a negative GM?
  back: C
  detail: It starts below the axis and crosses at the angle of loll. A is stiff and B is tender.
  citation: Stability theory
- id: sta-curve-raise-g
  front: What does raising G do to the GZ curve?
  back: Lowers it all and shortens the range
  detail: The start is less steep, because GM is smaller.
  citation: Stability theory
- id: sta-curve-area
  front: What does the area under a GZ curve represent?
  back: The energy needed to heel her
  detail: It is called dynamical stability. Raising G reduces it, along with the range.
  citation: Stability theory
- id: sta-curve-deck-edge
  front: Where does a GZ curve show the deck edge going under?
  back: At the point of inflexion
  detail: The curve stops getting steeper there and begins to bend over.
  citation: Stability theory
- id: sta-downflooding
  front: What is the downflooding angle?
  back: The heel at which openings that cannot be closed weathertight go under
  detail: The curve cannot be relied on beyond it.
  citation: Yacht Code
- id: sta-kn-formula
  front: How do you get GZ from a KN value?
  back: KN − KG × sine of the heel
  detail: Use the KG corrected for free surface.
  citation: Stability theory
- id: sta-area-criteria
  front: What areas must a motor monohull's GZ curve have?
  back: 0.055 to 30°, 0.09 to 40°, and 0.03 between them
  detail: The unit is metre-radians. Use the downflooding angle if it is less than 40°.
  citation: Yacht Code
- id: sta-lever-criteria
  front: What does the Code require of a motor monohull's righting lever?
  back: At least 0.20 m at 30° or more, peaking no earlier than 25°
  detail: The peak should preferably be beyond 30°.
  citation: Yacht Code
- id: sta-limiting-kg
  figure: diagram:sta-kg-limit
  front: How do you use this graph to check a loading condition?
  back: Your fluid KG must be on or below the line
  detail: Enter the stability book's curve with your displacement, and add the free surface correction to KG. Check arrival as well as departure.
  citation: Yacht Code
- id: sta-inclining
  front: What does an inclining experiment establish?
  back: The lightship weight and the position of G
  detail: GM is weight × distance ÷ (displacement × tan heel). Later lightship checks show whether she has gained weight.
  citation: Yacht Code
- id: sta-steady-heel
  front: What does a sailing yacht's maximum steady heel angle protect against?
  back: Downflooding in a gust
  detail: Squalls are stronger, and have their own curves.
  citation: Yacht Code
- id: sta-sailing-range
  front: What range of stability does a sailing monohull normally need?
  back: At least 90°
  detail: Less may be accepted for a yacht of more than 45 m.
  citation: Yacht Code
