- id: 16
  category: Distress and safety
  summary: Distress, safety and calling
  shipMhz: 156.800
  coastMhz: 156.800
  usage: Use it for MAYDAY, PAN-PAN and SÉCURITÉ, and for a brief first call. Move routine traffic to a working channel.
  keywords: [mayday, pan pan, securite, emergency channel, calling channel, hailing, coastguard, listening watch, sixteen, vhf, vhf channels, distress channel, distress frequency, sos, main channel, help]

- id: 70
  category: Distress and safety
  summary: Digital selective calling
  shipMhz: 156.525
  coastMhz: 156.525
  usage: It carries DSC alerts and calls only. Never speak on it.
  keywords: [dsc, distress alert, red button, gmdss, no voice, mmsi]

- id: 13
  category: Distress and safety
  summary: Bridge to bridge
  shipMhz: 156.650
  coastMhz: 156.650
  usage: Ships use it between bridges for the safety of navigation.
  keywords: [navigation safety, ship to ship, collision avoidance, thirteen, call a ship, passing arrangements, cpa]

- id: 6
  category: Distress and safety
  summary: Intership and search and rescue
  shipMhz: 156.300
  usage: The first choice between ships, and between ships and aircraft on scene in a search and rescue.
  keywords: [sar, on scene, helicopter, primary intership, ship to ship, working channel, ship 2 ship]

- id: 67
  category: Distress and safety
  summary: UK small craft safety
  shipMhz: 156.375
  coastMhz: 156.375
  usage: HM Coastguard's working channel for safety traffic with small craft.
  keywords: [coastguard working channel, coast guard, hmcg]

- id: 10
  category: Distress and safety
  summary: Safety information and pollution
  shipMhz: 156.500
  coastMhz: 156.500
  usage: In the UK it carries maritime safety information and is used in pollution incidents.
  keywords: [msi, oil spill, weather forecast]

- id: 62
  category: Distress and safety
  summary: Coastguard safety broadcasts
  shipMhz: 156.125
  coastMhz: 160.725
  usage: HM Coastguard broadcasts weather and navigational warnings here, after announcing them on 16. It also carries radio medical advice.
  keywords: [msi, maritime safety information, weather forecast, inshore forecast, medico]

- id: 63
  category: Distress and safety
  summary: Coastguard safety broadcasts
  shipMhz: 156.175
  coastMhz: 160.775
  usage: HM Coastguard broadcasts weather and navigational warnings here, after announcing them on 16. It also carries radio medical advice.
  keywords: [msi, maritime safety information, weather forecast, inshore forecast, medico]

- id: 64
  category: Distress and safety
  summary: Coastguard safety broadcasts
  shipMhz: 156.225
  coastMhz: 160.825
  usage: HM Coastguard broadcasts weather and navigational warnings here, after announcing them on 16. It also carries radio medical advice.
  keywords: [msi, maritime safety information, weather forecast, inshore forecast, medico]

- id: 65
  category: Distress and safety
  summary: National Coastwatch
  shipMhz: 156.275
  coastMhz: 160.875
  usage: Call a National Coastwatch lookout here for a radio check or local conditions.
  keywords: [nci, radio check]

- id: 8
  category: Ship to ship
  summary: Intership
  shipMhz: 156.400
  usage: A working channel between vessels. Agree it on 16 or by DSC, then move here.
  keywords: [ship to ship, boat to boat, working channel, chat, tender, ship 2 ship]

- id: 15
  category: Ship to ship
  summary: On-board working
  shipMhz: 156.750
  coastMhz: 156.750
  usage: It may be used within your own vessel, at no more than 1 W.
  keywords: [handheld, deck radio, low power, 1 watt, walkie talkie, communications]

- id: 17
  category: Ship to ship
  summary: On-board working
  shipMhz: 156.850
  coastMhz: 156.850
  usage: It may be used within your own vessel, at no more than 1 W.
  keywords: [handheld, deck radio, low power, 1 watt, walkie talkie, communications]

- id: 72
  category: Ship to ship
  summary: Intership
  shipMhz: 156.625
  usage: A working channel between vessels. Agree it on 16 or by DSC, then move here.
  keywords: [ship to ship, boat to boat, working channel, chat, tender, ship 2 ship]

- id: 77
  category: Ship to ship
  summary: Intership
  shipMhz: 156.875
  usage: A working channel between vessels. Agree it on 16 or by DSC, then move here.
  keywords: [ship to ship, boat to boat, working channel, chat, tender, ship 2 ship]

- id: 11
  category: Ports and marinas
  summary: Port operations
  shipMhz: 156.550
  coastMhz: 156.550
  usage: Harbour authorities and vessel traffic services work here. Look up the channel for each port before you arrive.
  keywords: [vts, harbour master, harbor, port control, pilots]

- id: 12
  category: Ports and marinas
  summary: Port operations
  shipMhz: 156.600
  coastMhz: 156.600
  usage: Harbour authorities and vessel traffic services work here. Look up the channel for each port before you arrive.
  keywords: [vts, harbour master, harbor, port control, pilots]

- id: 14
  category: Ports and marinas
  summary: Port operations
  shipMhz: 156.700
  coastMhz: 156.700
  usage: Harbour authorities and vessel traffic services work here. Look up the channel for each port before you arrive.
  keywords: [vts, harbour master, harbor, port control, pilots]

- id: 80
  category: Ports and marinas
  summary: UK marinas
  shipMhz: 157.025
  coastMhz: 161.625
  usage: The main channel for calling a UK marina. It is duplex, so vessels cannot hear each other on it.
  keywords: [marina channel, berth, berthing]

- id: 87
  category: Ports and marinas
  summary: Port operations and ship movement
  shipMhz: 157.375
  coastMhz: 157.375
  usage: A simplex channel made from one half of an old duplex pair.
  keywords: [simplex, ship movement]

- id: 88
  category: Ports and marinas
  summary: Port operations and ship movement
  shipMhz: 157.425
  coastMhz: 157.425
  usage: A simplex channel made from one half of an old duplex pair.
  keywords: [simplex, ship movement]

- id: 1027
  category: Ports and marinas
  summary: Port operations and ship movement
  shipMhz: 157.350
  coastMhz: 157.350
  usage: A simplex channel made from one half of an old duplex pair.
  keywords: [simplex, ship movement]

- id: 1028
  category: Ports and marinas
  summary: Port operations and ship movement
  shipMhz: 157.400
  coastMhz: 157.400
  usage: A simplex channel made from one half of an old duplex pair.
  keywords: [simplex, ship movement]

- id: M
  category: Ports and marinas
  summary: UK marinas and yacht clubs
  shipMhz: 157.850
  coastMhz: 157.850
  usage: A UK-only channel, also called M1 or 37. Do not use it abroad.
  keywords: [m1, channel 37, 37a, club launch]

- id: M2
  category: Ports and marinas
  summary: UK yacht clubs and racing
  shipMhz: 161.425
  coastMhz: 161.425
  usage: A UK-only channel for yacht clubs and race control. Do not use it abroad.
  keywords: [race committee, regatta]

- id: 24
  category: Data
  summary: VHF data exchange
  shipMhz: 157.200
  coastMhz: 161.800
  usage: It is now set aside for VDES data. The frequencies shown are the old voice pair.
  keywords: [vdes, digital]

- id: 25
  category: Data
  summary: VHF data exchange
  shipMhz: 157.250
  coastMhz: 161.850
  usage: It is now set aside for VDES data. The frequencies shown are the old voice pair.
  keywords: [vdes, digital]

- id: 26
  category: Data
  summary: VHF data exchange
  shipMhz: 157.300
  coastMhz: 161.900
  usage: It is now set aside for VDES data. The frequencies shown are the old voice pair.
  keywords: [vdes, digital]

- id: 84
  category: Data
  summary: VHF data exchange
  shipMhz: 157.225
  coastMhz: 161.825
  usage: It is now set aside for VDES data. The frequencies shown are the old voice pair.
  keywords: [vdes, digital]

- id: 85
  category: Data
  summary: VHF data exchange
  shipMhz: 157.275
  coastMhz: 161.875
  usage: It is now set aside for VDES data. The frequencies shown are the old voice pair.
  keywords: [vdes, digital]

- id: 86
  category: Data
  summary: VHF data exchange
  shipMhz: 157.325
  coastMhz: 161.925
  usage: It is now set aside for VDES data. The frequencies shown are the old voice pair.
  keywords: [vdes, digital]

- id: ASM 1
  category: Data
  summary: Application-specific messages
  shipMhz: 161.950
  coastMhz: 161.950
  usage: It carries data messages only, to take load off the AIS channels.
  keywords: [asm, data]

- id: ASM 2
  category: Data
  summary: Application-specific messages
  shipMhz: 162.000
  coastMhz: 162.000
  usage: It carries data messages only, to take load off the AIS channels.
  keywords: [asm, data]

- id: AIS 1
  category: Data
  summary: Automatic identification system
  shipMhz: 161.975
  coastMhz: 161.975
  usage: AIS transponders and AIS-SARTs send their data here. It carries no voice.
  keywords: [ais frequency, transponder]

- id: AIS 2
  category: Data
  summary: Automatic identification system
  shipMhz: 162.025
  coastMhz: 162.025
  usage: AIS transponders and AIS-SARTs send their data here. It carries no voice.
  keywords: [ais frequency, transponder]

- id: 1
  category: Other channels
  summary: Duplex working channel
  shipMhz: 156.050
  coastMhz: 160.650
  usage: It links ship and shore where a coast station or port is assigned it. Vessels cannot hear each other on it.
  keywords: [duplex, ship to shore]

- id: 2
  category: Other channels
  summary: Duplex working channel
  shipMhz: 156.100
  coastMhz: 160.700
  usage: It links ship and shore where a coast station or port is assigned it. Vessels cannot hear each other on it.
  keywords: [duplex, ship to shore]

- id: 3
  category: Other channels
  summary: Duplex working channel
  shipMhz: 156.150
  coastMhz: 160.750
  usage: It links ship and shore where a coast station or port is assigned it. Vessels cannot hear each other on it.
  keywords: [duplex, ship to shore]

- id: 4
  category: Other channels
  summary: Duplex working channel
  shipMhz: 156.200
  coastMhz: 160.800
  usage: It links ship and shore where a coast station or port is assigned it. Vessels cannot hear each other on it.
  keywords: [duplex, ship to shore]

- id: 5
  category: Other channels
  summary: Duplex working channel
  shipMhz: 156.250
  coastMhz: 160.850
  usage: It links ship and shore where a coast station or port is assigned it. Vessels cannot hear each other on it.
  keywords: [duplex, ship to shore]

- id: 7
  category: Other channels
  summary: Duplex working channel
  shipMhz: 156.350
  coastMhz: 160.950
  usage: It links ship and shore where a coast station or port is assigned it. Vessels cannot hear each other on it.
  keywords: [duplex, ship to shore]

- id: 9
  category: Other channels
  summary: Simplex working channel
  shipMhz: 156.450
  coastMhz: 156.450
  usage: Its use is set locally, usually for port operations. Check the radio signals list before you transmit.
  keywords: [simplex, working channel]

- id: 18
  category: Other channels
  summary: Duplex working channel
  shipMhz: 156.900
  coastMhz: 161.500
  usage: It links ship and shore where a coast station or port is assigned it. Vessels cannot hear each other on it.
  keywords: [duplex, ship to shore]

- id: 19
  category: Other channels
  summary: Duplex working channel
  shipMhz: 156.950
  coastMhz: 161.550
  usage: It links ship and shore where a coast station or port is assigned it. Vessels cannot hear each other on it.
  keywords: [duplex, ship to shore]

- id: 20
  category: Other channels
  summary: Duplex working channel
  shipMhz: 157.000
  coastMhz: 161.600
  usage: It links ship and shore where a coast station or port is assigned it. Vessels cannot hear each other on it.
  keywords: [duplex, ship to shore]

- id: 21
  category: Other channels
  summary: Duplex working channel
  shipMhz: 157.050
  coastMhz: 161.650
  usage: It links ship and shore where a coast station or port is assigned it. Vessels cannot hear each other on it.
  keywords: [duplex, ship to shore]

- id: 22
  category: Other channels
  summary: Duplex working channel
  shipMhz: 157.100
  coastMhz: 161.700
  usage: It links ship and shore where a coast station or port is assigned it. Vessels cannot hear each other on it.
  keywords: [duplex, ship to shore]

- id: 23
  category: Other channels
  summary: Duplex working channel
  shipMhz: 157.150
  coastMhz: 161.750
  usage: It links ship and shore where a coast station or port is assigned it. Vessels cannot hear each other on it.
  keywords: [duplex, ship to shore]

- id: 27
  category: Other channels
  summary: Former duplex channel
  shipMhz: 157.350
  coastMhz: 161.950
  usage: In 2019 it was split into simplex channel 1027 and data channel ASM 1. The old pair is shown.
  keywords: [legacy, split]

- id: 28
  category: Other channels
  summary: Former duplex channel
  shipMhz: 157.400
  coastMhz: 162.000
  usage: In 2019 it was split into simplex channel 1028 and data channel ASM 2. The old pair is shown.
  keywords: [legacy, split]

- id: 60
  category: Other channels
  summary: Duplex working channel
  shipMhz: 156.025
  coastMhz: 160.625
  usage: It links ship and shore where a coast station or port is assigned it. Vessels cannot hear each other on it.
  keywords: [duplex, ship to shore]

- id: 61
  category: Other channels
  summary: Duplex working channel
  shipMhz: 156.075
  coastMhz: 160.675
  usage: It links ship and shore where a coast station or port is assigned it. Vessels cannot hear each other on it.
  keywords: [duplex, ship to shore]

- id: 66
  category: Other channels
  summary: Duplex working channel
  shipMhz: 156.325
  coastMhz: 160.925
  usage: It links ship and shore where a coast station or port is assigned it. Vessels cannot hear each other on it.
  keywords: [duplex, ship to shore]

- id: 68
  category: Other channels
  summary: Simplex working channel
  shipMhz: 156.425
  coastMhz: 156.425
  usage: Its use is set locally, usually for port operations. Check the radio signals list before you transmit.
  keywords: [simplex, working channel]

- id: 69
  category: Other channels
  summary: Simplex working channel
  shipMhz: 156.475
  coastMhz: 156.475
  usage: Its use is set locally, usually for port operations. Check the radio signals list before you transmit.
  keywords: [simplex, working channel]

- id: 71
  category: Other channels
  summary: Simplex working channel
  shipMhz: 156.575
  coastMhz: 156.575
  usage: Its use is set locally, usually for port operations. Check the radio signals list before you transmit.
  keywords: [simplex, working channel]

- id: 73
  category: Other channels
  summary: Simplex working channel
  shipMhz: 156.675
  coastMhz: 156.675
  usage: Its use is set locally, usually for port operations. Check the radio signals list before you transmit.
  keywords: [simplex, working channel]

- id: 74
  category: Other channels
  summary: Simplex working channel
  shipMhz: 156.725
  coastMhz: 156.725
  usage: Its use is set locally, usually for port operations. Check the radio signals list before you transmit.
  keywords: [simplex, working channel]

- id: 75
  category: Other channels
  summary: Guard channel for 16
  shipMhz: 156.775
  coastMhz: 156.775
  usage: It lies next to channel 16, so it is kept for navigation messages at 1 W.
  keywords: [guard band, low power, 1 watt]

- id: 76
  category: Other channels
  summary: Guard channel for 16
  shipMhz: 156.825
  coastMhz: 156.825
  usage: It lies next to channel 16, so it is kept for navigation messages at 1 W.
  keywords: [guard band, low power, 1 watt]

- id: 78
  category: Other channels
  summary: Duplex working channel
  shipMhz: 156.925
  coastMhz: 161.525
  usage: It links ship and shore where a coast station or port is assigned it. Vessels cannot hear each other on it.
  keywords: [duplex, ship to shore]

- id: 79
  category: Other channels
  summary: Duplex working channel
  shipMhz: 156.975
  coastMhz: 161.575
  usage: It links ship and shore where a coast station or port is assigned it. Vessels cannot hear each other on it.
  keywords: [duplex, ship to shore]

- id: 81
  category: Other channels
  summary: Duplex working channel
  shipMhz: 157.075
  coastMhz: 161.675
  usage: It links ship and shore where a coast station or port is assigned it. Vessels cannot hear each other on it.
  keywords: [duplex, ship to shore]

- id: 82
  category: Other channels
  summary: Duplex working channel
  shipMhz: 157.125
  coastMhz: 161.725
  usage: It links ship and shore where a coast station or port is assigned it. Vessels cannot hear each other on it.
  keywords: [duplex, ship to shore]

- id: 83
  category: Other channels
  summary: Duplex working channel
  shipMhz: 157.175
  coastMhz: 161.775
  usage: It links ship and shore where a coast station or port is assigned it. Vessels cannot hear each other on it.
  keywords: [duplex, ship to shore]
