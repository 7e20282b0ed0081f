- id: ten-tender-role
  front: What makes a boat a tender?
  back: She is used to serve her parent yacht
  detail: A boat that works independently is likely to need her own certificate.
  citation: Yacht Code
- id: ten-small-vessel-code
  front: Which UK code has covered commercial craft under 24 m since December 2025?
  back: The Sport or Pleasure Vessel Code
  detail: It replaces MGN 280 and the coloured codes, in stages.
  citation: SI 2025/1195
- id: ten-colregs-apply
  front: Do the collision regulations apply to a tender?
  back: Yes, in full
  detail: Under power she is a power-driven vessel, whatever her size.
  citation: Rule 1(a); Rule 3(b)
- id: ten-watercraft-order
  front: What did the Watercraft Order 2023 do?
  back: Extended dangerous-use offences to powered watercraft in UK waters
  detail: It takes in tenders and personal watercraft, but not unpowered craft.
  citation: MGN 684
- id: ten-local-rules
  front: Who sets licences, ages and speed limits for small craft near the shore?
  back: The coastal State or local authority
  detail: Find out on arrival. There is no worldwide figure.
  citation: Local law
- id: ten-driver
  front: What does a tender driver need besides a certificate?
  back: Familiarisation in that boat, and the Master's authority
  detail: Night driving needs its own training. The driver must be rested and sober.
  citation: Standard practice
- id: ten-capacity
  figure: diagram:ten-capacity-plate
  front: How many guests may this tender carry with two crew?
  back: Four, if the total load is within 540 kg
  detail: Crew count as persons, and bags count as load.
  citation: Standard practice
- id: ten-equipment
  front: Why carry a VHF in the tender as well as a phone?
  back: Every nearby vessel can hear it
  detail: It needs no network. Before leaving, make a radio check and see that there is a lifejacket of the right size for everyone.
  citation: Standard practice
- id: ten-anchor-carried
  front: Why does a tender carry an anchor?
  back: To stop her drifting into danger if the engine fails
  detail: Paddles and a towline are the other answers to a breakdown.
  citation: Standard practice
- id: ten-blower
  front: What do you do before starting an inboard petrol engine?
  back: Run the blower and sniff the compartment
  detail: Petrol vapour collects in the bilge, and one spark can explode it.
  citation: Standard practice
- id: ten-daily-checks
  front: How do you test a kill cord?
  back: Pull it with the engine running
  detail: If the engine does not stop, the boat is out of service. Check the drain plug, tubes and bilge each day too.
  citation: Standard practice
- id: ten-fuel-thirds
  front: What is the rule of thirds for fuel?
  back: A third out, a third back and a third in reserve
  detail: Leave with one and a half times what you expect to burn.
  citation: Standard practice
