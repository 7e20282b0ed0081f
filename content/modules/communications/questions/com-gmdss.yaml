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
  explanation: She is outside VHF coverage but inside MF coverage, in area A2. The MF DSC frequency is 2187.5 kHz. She then speaks on 2182 kHz.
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
  explanation: The two means must use different radio services. Two VHFs share one, a SART only answers a nearby radar, and NAVTEX cannot transmit.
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
  explanation: Since 2024, A3 is the coverage of the recognised service that the ship carries, and Iridium reaches the poles. With only Inmarsat she would be in A4.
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
  explanation: A1 exists only where a coast station keeps continuous VHF DSC alerting. The 20 to 30 miles often quoted is just such a station's usual range.
  cardId: com-area-a1
  citation: SOLAS IV/2
- id: com-broadband-as-gmdss
  type: mcq
  stem: The owner asks whether the new guest broadband can replace the GMDSS satellite terminal. What do you say?
  options:
    - No, as it is not a service recognised for the GMDSS
    - Yes, as it covers the whole of our cruising area
    - Yes, as long as it has a battery backup
    - No, as satellites may be used only in area A4
  answers:
    - No, as it is not a service recognised for the GMDSS
  explanation: Only approved terminals on a recognised service give distress priority and routing to a rescue centre. Coverage or a battery does not make a system recognised.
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
  explanation: At night the ionosphere is weaker and higher frequencies pass through it. A lower band is still bent back to earth.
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
  explanation: The ground wave has died out before it reaches her, and the sky wave comes down beyond her. More power would not close that gap, but a lower band might.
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
  explanation: Two leading zeros mark a coast station, and 232 is a UK code. A ship's number would begin with 232 itself, and a group's with one zero.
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
  explanation: The crossing goes beyond A1, so it needs the general certificate. The radio licence belongs to the yacht and qualifies nobody.
  cardId: com-operator-certificates
  citation: STCW IV/2
- id: com-vhf-in-mid-ocean
  type: tf
  stem: In mid-ocean it is still worth sending a distress alert on VHF channel 70.
  answers: ['true']
  explanation: No coast station will hear it, but a ship within VHF range will, and she is your quickest help. Send it as well as the satellite alert.
  cardId: com-two-means
  citation: SOLAS IV/4
- id: com-epirb-only-offshore
  type: tf
  stem: A GMDSS ship that stays within sea area A1 need not carry an EPIRB.
  answers: ['false']
  explanation: The 406 MHz EPIRB is part of the basic outfit in every area. It floats free and alerts even if nobody reaches the radio.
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
  explanation: Each step outwards needs a longer-range system. A4 is what remains outside the others, and there only the HF sky wave gives two-way contact.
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
  explanation: Each band has one frequency for the digital alert and another for speech. The MF and HF alerting frequencies shown here end in .5.
  cardId: com-frequency-pairs
  citation: Radio Regulations
- id: com-mmsi-digits
  type: blank
  stem: An MMSI has ____ digits.
  answers:
    - "9"
    - nine
  explanation: All have nine. For a ship, the first three show the flag State, which is why a change of flag needs a new number.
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
  explanation: Radio starts at 300 GT, below the 500 GT at which most of SOLAS begins.
  cardId: com-radio-threshold
  citation: SOLAS IV/1
- id: com-mf-wave
  type: blank
  stem: By day, MF reaches beyond the horizon by means of the ____ wave.
  answers:
    - ground
    - surface
    - ground wave
  explanation: The ground wave follows the curve of the sea. The MF sky wave is absorbed in daylight and returns only at night.
  cardId: com-wave-paths
  citation: Standard theory
