- id: ism-registry
  front: What does the Certificate of Registry prove?
  back: The yacht's nationality and identity
  detail: It is not proof of ownership. The original stays on board.
  citation: Merchant Shipping Act
- id: ism-tonnage-certificate
  front: When does an International Tonnage Certificate need reissuing?
  back: After a change of flag, or an alteration that increases tonnage
  detail: It has no expiry date. Gross tonnage measures enclosed volume.
  citation: Tonnage Convention
- id: ism-certificates-from-24
  front: Besides registry, which certificates does every commercial yacht of 24 m hold?
  back: Tonnage, load line and Yacht Code compliance
  detail: A UK yacht also needs a safe manning document. Safety radio is added at 300 GT and the pollution certificates at 400.
  citation: Yacht Code
- id: ism-certificates-from-500
  front: Which certificates are added at 500 GT?
  back: Safety construction, safety equipment, ISM, security and labour
  detail: She also keeps a Continuous Synopsis Record.
  citation: SOLAS; MLC
- id: ism-equipment-certificate
  front: What does the Safety Equipment Certificate cover?
  back: Life-saving, fire-fighting and navigation equipment
  detail: Structure and machinery come under Safety Construction, and the GMDSS under Safety Radio.
  citation: SOLAS I/8
- id: ism-annual-window
  figure: diagram:ism-load-line-dates
  front: When may this certificate's annual survey be held?
  back: From 15 July to 15 January
  detail: The window is three months either side of the anniversary. Miss it and the certificate is invalid.
  citation: Harmonised surveys
- id: ism-five-year-cycle
  front: Which surveys fall within a five-year certificate?
  back: Annuals, an intermediate at the second or third, and renewal
  detail: The bottom is normally inspected twice in the five years.
  citation: Harmonised surveys
- id: ism-report-damage
  front: Who must be told of damage that affects the yacht's safety?
  back: The flag State or class, and the port State if abroad
  detail: An additional survey may follow. Surveyed items may not be altered without approval.
  citation: SOLAS I/11
- id: ism-condition-of-class
  front: What is a condition of class?
  back: A repair or check that must be done by a set date
  detail: If it is missed, class can be suspended and insurance lost.
  citation: Class rules
- id: ism-clear-grounds
  front: What turns a port State's initial inspection into a detailed one?
  back: Clear grounds to believe that the yacht or crew is substandard
  detail: Examples are an invalid certificate or crew who do not know their duties.
  citation: Paris MoU
- id: ism-detention
  front: When does a port State detain a yacht?
  back: When deficiencies make her unsafe or a threat to the environment
  detail: Lesser ones are given a deadline for correction.
  citation: Paris MoU
- id: ism-receiving-inspector
  front: How do you receive a port State inspector?
  back: Check identity, sign in, call the Master and escort throughout
  detail: Answer truthfully and declare known defects.
  citation: Standard practice
