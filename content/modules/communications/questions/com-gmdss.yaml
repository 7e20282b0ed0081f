- id: com-alert-from-ring
  type: mcq
  figure: diagram:com-coverage-position
  stem: This yacht must alert the coast station by DSC. Which should she use?
  options:
    - 2187.5 kHz
    - Channel 70
    - 2182 kHz
    - Channel 16
  answers:
    - 2187.5 kHz
  explanation: She is beyond the VHF ring but inside the MF ring, so she is in sea area A2 and the coast station cannot hear channel 70. On MF, the DSC alert goes on 2187.5 kHz. The more familiar 2182 kHz is the voice frequency, which she uses afterwards for the spoken Mayday.
  cardId: com-area-a2
  citation: SOLAS IV/2
- id: com-independent-pair
  type: mcq
  stem: Close inshore, which pair gives you two independent means of alerting the shore?
  options:
    - VHF DSC and the 406 MHz EPIRB
    - Two separate VHF DSC sets
    - VHF DSC and a radar SART
    - The EPIRB and the NAVTEX
  answers:
    - VHF DSC and the 406 MHz EPIRB
  explanation: The two means must use different radio services, so that one weakness cannot defeat both. VHF DSC goes directly to a coast station, while the EPIRB goes by satellite. Two VHF sets share one service and the same short range. A SART only answers a nearby radar, and NAVTEX cannot transmit.
  cardId: com-two-means
  citation: SOLAS IV/4
- id: com-arctic-with-iridium
  type: mcq
  stem: A yacht with an Iridium GMDSS terminal is at 81° N, beyond any coast station. Which sea area is she in?
  options:
    - A3
    - A4
    - A2
    - A1
  answers:
    - A3
  explanation: Since 2024, A3 is the coverage of the recognised satellite service that the ship herself carries. Iridium's satellites pass over the poles, so she is in A3 even at 81° N. A4 would be right under the old rule, or for a yacht with only Inmarsat, whose cover ends at about 76°.
  cardId: com-area-a3
  citation: SOLAS IV/2
- id: com-coast-without-dsc
  type: mcq
  stem: You are 8 miles off an island that has no DSC coast station. Are you in sea area A1?
  options:
    - No, since A1 needs continuous VHF DSC cover
    - Yes, since you are within 30 miles of the land
    - Yes, provided that the port answers on channel 16
    - No, since A1 begins outside territorial waters
  answers:
    - No, since A1 needs continuous VHF DSC cover
  explanation: Sea areas are defined by whether the shore can hear your alert. A1 exists only within range of a VHF coast station that keeps continuous DSC alerting, and this island has none. The 20 to 30 miles often quoted is just such a station's usual range, so being close to land proves nothing.
  cardId: com-area-a1
  citation: SOLAS IV/2
- id: com-broadband-as-gmdss
  type: mcq
  stem: The owner asks whether the new guest broadband can replace the GMDSS satellite terminal. What do you say?
  options:
    - No, as it is not a service recognised for the GMDSS
    - Yes, as it covers the whole of our cruising area
    - Yes, as long as it has a battery backup
    - Yes, as long as it can telephone a rescue centre
  answers:
    - No, as it is not a service recognised for the GMDSS
  explanation: Only an approved terminal on a recognised service counts, because it gives your alert distress priority and sends it to a rescue centre. Guest broadband does neither, and may die with the main power. Wide coverage makes it a useful extra, but neither coverage nor a battery makes it GMDSS equipment.
  cardId: com-recognised-services
  citation: SOLAS chapter IV
- id: com-hf-after-dark
  type: mcq
  stem: You worked a coast station on 16 MHz at noon. At midnight you cannot raise it. What do you try?
  options:
    - A lower band, such as 8 MHz
    - A higher band, such as 22 MHz
    - The same band on low power
    - VHF channel 16 on high power
  answers:
    - A lower band, such as 8 MHz
  explanation: HF reaches a distant station because the ionosphere bends it back to earth. Without sunlight the ionosphere weakens, and high frequencies pass through it, while lower ones still return. So go lower at night. A higher band suits long distances by day, but now it would make matters worse.
  cardId: com-hf-band-choice
  citation: Standard practice
- id: com-near-station-silent
  type: mcq
  stem: On HF, a station 900 miles away hears you clearly, but a ship 200 miles away hears nothing. Why?
  options:
    - She is lying inside the skip zone
    - She is below your VHF horizon
    - Your ground wave is too strong
    - Your power is too low to reach her
  answers:
    - She is lying inside the skip zone
  explanation: HF travels in two ways. The ground wave dies out before it reaches the ship, and the sky wave first comes down beyond her, leaving her in the skip zone between them. Low power is not the cause, since a station much further away hears you. A lower band may reach her.
  cardId: com-wave-paths
  citation: Standard theory
- id: com-read-mmsi
  type: mcq
  stem: A DSC call arrives from 002320014. Who is calling?
  options:
    - A UK coast station
    - A UK-registered ship
    - A group of UK ships
    - An AIS-SART in a raft
  answers:
    - A UK coast station
  explanation: The first digits of an MMSI tell you the kind of station. Two leading zeros mark a coast station, and the 232 that follows is a UK code. A UK ship's number would begin with 232 itself, and a group of ships has only one zero in front.
  cardId: com-mmsi-form
  citation: ITU-R M.585
- id: com-certificate-for-crossing
  type: mcq
  stem: Which operator's certificate qualifies you to run a GMDSS station on an Atlantic crossing?
  options:
    - General Operator's Certificate
    - Restricted Operator's Certificate
    - Short Range Certificate
    - Ship Radio Licence
  answers:
    - General Operator's Certificate
  explanation: An ocean crossing takes you beyond sea area A1, and the General Operator's Certificate is the one that covers every area. The Restricted Operator's Certificate is also a GMDSS qualification, but for A1 only. The ship radio licence is needed too, but it belongs to the yacht and qualifies nobody.
  cardId: com-operator-certificates
  citation: STCW IV/2
- id: com-vhf-in-mid-ocean
  type: tf
  stem: In mid-ocean it is still worth sending a distress alert on VHF channel 70.
  answers: ['true']
  explanation: No coast station will hear VHF in mid-ocean, but ships keep a continuous DSC watch on channel 70. One just over the horizon could reach you days before any help from the shore. Send the VHF alert as well as the satellite alert, and never in place of it.
  cardId: com-two-means
  citation: SOLAS IV/4
- id: com-epirb-only-offshore
  type: tf
  stem: A GMDSS ship that stays within sea area A1 need not carry an EPIRB.
  answers: ['false']
  explanation: A float-free EPIRB is part of the basic outfit in every sea area. Being within VHF range helps only if someone reaches the radio and it still works. If the vessel sinks suddenly, the EPIRB releases itself and raises the alarm by satellite, inshore just as in mid-ocean.
  cardId: com-basic-outfit
  citation: SOLAS IV/7
- id: com-match-sea-areas
  type: match
  stem: Match each sea area to the system that gives it cover.
  pairs:
    - left: A1
      right: VHF DSC
    - left: A2
      right: MF DSC
    - left: A3
      right: Recognised satellite service
    - left: A4
      right: HF DSC
  explanation: 'Each step outwards needs a system with longer range: VHF near the coast, then MF, then satellite. It is tempting to put satellite last, as the most modern. But A4 is whatever your satellite service does not cover, so there you depend on the HF sky wave.'
  cardId: com-area-a3
  citation: SOLAS IV/2
- id: com-match-frequencies
  type: match
  stem: Match each frequency to its distress use.
  pairs:
    - left: Channel 70
      right: VHF alert
    - left: Channel 16
      right: VHF voice
    - left: 2187.5 kHz
      right: MF alert
    - left: 2182 kHz
      right: MF voice
    - left: 8414.5 kHz
      right: HF alert
  explanation: 'Each band has one frequency for the digital alert and another for speech. On VHF you alert on 70 and speak on 16. The MF pair look alike, so notice the ending: the alerting frequencies here end in .5, and 2182 is voice. 8414.5 kHz is in the 8 MHz band, which is HF.'
  cardId: com-frequency-pairs
  citation: Radio Regulations
- id: com-mmsi-digits
  type: blank
  stem: An MMSI has ____ digits.
  answers:
    - "9"
    - nine
  explanation: Every MMSI has nine digits, whether it belongs to a ship, a group or a coast station. A ship's first three show her flag, which is why a change of flag needs a new number. Do not confuse it with an EPIRB's hex ID, which has 15 characters.
  cardId: com-mmsi-form
  citation: ITU-R M.585
- id: com-radio-tonnage
  type: blank
  stem: The SOLAS radio chapter applies to cargo ships, including commercial yachts, of ____ GT and over.
  answers:
    - "300"
    - three hundred
    - 300 GT
    - 300GT
  explanation: SOLAS chapter IV applies from 300 GT on international voyages, so a 499 GT commercial yacht is covered. The tempting figure is 500 GT, where most of SOLAS begins, but radio starts earlier. Smaller commercial yachts still need a radio outfit, which the Yacht Code sets.
  cardId: com-radio-threshold
  citation: SOLAS IV/1
- id: com-mf-wave
  type: blank
  stem: By day, MF reaches beyond the horizon by means of the ____ wave.
  answers:
    - ground
    - surface
    - ground wave
  explanation: The MF ground wave follows the curve of the sea for 100 miles or more, which is why MF reaches beyond line-of-sight VHF and covers sea area A2. The sky wave is how HF travels. MF gains one only at night, when you may hear very distant alerts.
  cardId: com-wave-paths
  citation: Standard theory
