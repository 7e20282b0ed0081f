ref: Rule 6
part: B
section: I
title: Safe speed
summary: A speed at which you can avoid collision and stop in time, and the twelve factors that set it.
keywords: [safe speed factors, how fast, speed limit, stopping distance, vd makes little willy drip, too fast, maximum speed, slow down, shallow water, reduce speed, traffic density]
paragraphs:
  - ref: Rule 6
    text: |-
      At all times, every vessel shall proceed at a safe speed. That is a speed at which she can take proper and effective action to avoid collision, and can be stopped in a distance that suits the prevailing circumstances and conditions.
      The factors that she takes into account in choosing it shall include these:
  - ref: Rule 6(a)
    text: 'For all vessels:'
  - ref: Rule 6(a)(i)
    text: the state of visibility;
  - ref: Rule 6(a)(ii)
    text: traffic density, including any concentration of fishing vessels or other vessels;
  - ref: Rule 6(a)(iii)
    text: her manoeuvrability, above all her stopping distance and turning ability in the conditions at the time;
  - ref: Rule 6(a)(iv)
    text: at night, background light, such as shore lights or the back scatter from her own lights;
  - ref: Rule 6(a)(v)
    text: the wind, sea and current, and how close navigational hazards are;
  - ref: Rule 6(a)(vi)
    text: her draught, compared with the available depth of water.
  - ref: Rule 6(b)
    text: 'For vessels with operational radar, these as well:'
  - ref: Rule 6(b)(i)
    text: the radar's characteristics, efficiency and limitations;
  - ref: Rule 6(b)(ii)
    text: any constraints that come from the range scale in use;
  - ref: Rule 6(b)(iii)
    text: how sea state, weather and other interference affect what the radar detects;
  - ref: Rule 6(b)(iv)
    text: the chance that radar will not pick up small vessels, ice and other floating objects at an adequate range;
  - ref: Rule 6(b)(v)
    text: how many vessels the radar shows, where they are and how they are moving;
  - ref: Rule 6(b)(vi)
    text: the more exact measure of visibility that radar may give, when it is used to range nearby vessels or objects.
