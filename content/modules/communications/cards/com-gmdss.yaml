- id: com-two-means
  front: How many ways of sending a ship-to-shore distress alert must a GMDSS ship have?
  back: At least two, separate and independent
  detail: Each must use a different radio service.
  citation: SOLAS IV/4
- id: com-area-a1
  front: Define sea area A1.
  back: Within range of a VHF coast station with continuous DSC alerting
  detail: Typically 20 to 30 miles, but only where such a station exists.
  citation: SOLAS IV/2
- id: com-area-a2
  figure: diagram:com-coverage-position
  front: Which GMDSS sea area is this yacht in?
  back: A2
  detail: She is within MF DSC coverage and outside A1.
  citation: SOLAS IV/2
- id: com-area-a3
  front: Define sea area A3.
  back: Coverage of the recognised satellite service carried, outside A1 and A2
  detail: Anything outside A1, A2 and A3 is A4, where HF is needed.
  citation: SOLAS IV/2
- id: com-recognised-services
  front: Which two satellite systems can give a yacht GMDSS cover on an ocean crossing?
  back: Inmarsat and Iridium
  detail: Only Iridium covers the poles. Guest broadband does not count.
  citation: SOLAS chapter IV
- id: com-basic-outfit
  front: Which GMDSS equipment is carried in every sea area?
  back: VHF DSC, EPIRB, SART, portable VHFs and a safety information receiver
  detail: MF, satellite and HF equipment are added as you go further out.
  citation: SOLAS IV/7
- id: com-radio-threshold
  front: From what tonnage does the SOLAS radio chapter apply to a commercial yacht?
  back: 300 GT
  detail: The Yacht Code also requires radio on smaller yachts.
  citation: SOLAS IV/1
- id: com-frequency-pairs
  front: Give the DSC and voice distress frequencies on VHF and MF.
  back: Channels 70 and 16; 2187.5 and 2182 kHz
  detail: On 8 MHz they are 8414.5 and 8291 kHz.
  citation: Radio Regulations
- id: com-wave-paths
  front: How do VHF, MF and HF signals mainly travel?
  back: Line of sight, ground wave and sky wave
  detail: The skip zone lies between the ground wave and the first sky wave.
  citation: Standard theory
- id: com-hf-band-choice
  front: How does your choice of HF band change from day to night?
  back: Higher by day, lower at night
  detail: Longer distances also need higher bands. Try 8 MHz first.
  citation: Standard practice
- id: com-mmsi-form
  front: How do you tell a coast station's MMSI from a ship's?
  back: It begins with 00
  detail: All have nine digits. A ship's starts with her flag's three digits, and a group's with one 0.
  citation: ITU-R M.585
- id: com-operator-certificates
  front: Which GMDSS operator's certificate covers every sea area?
  back: The General Operator's Certificate
  detail: The restricted certificate covers A1 only. The yacht also needs her own radio licence.
  citation: STCW IV/2
