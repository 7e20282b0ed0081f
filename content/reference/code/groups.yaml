- id: NC
  category: Distress and emergency
  flagIds: [N, C]
  meaning: I am in distress and need immediate assistance
  keywords: [november charlie, n over c, distress flags, distress signal, mayday]

- id: AC
  category: Distress and emergency
  flagIds: [A, C]
  meaning: I am abandoning my vessel
  keywords: [abandon ship]

- id: AE
  category: Distress and emergency
  flagIds: [A, E]
  meaning: I must abandon my vessel
  keywords: [abandon ship]

- id: CB
  category: Distress and emergency
  flagIds: [C, B]
  meaning: I need immediate assistance
  keywords: [urgent help]

- id: CB4
  category: Distress and emergency
  flagIds: [C, B, 4]
  meaning: "I need immediate assistance: I am aground"
  keywords: [cb 4, grounded]

- id: CB5
  category: Distress and emergency
  flagIds: [C, B, 5]
  meaning: "I need immediate assistance: I am drifting"
  keywords: [cb 5, adrift]

- id: CB6
  category: Distress and emergency
  flagIds: [C, B, 6]
  meaning: "I need immediate assistance: I am on fire"
  keywords: [cb 6, fire]

- id: CB7
  category: Distress and emergency
  flagIds: [C, B, 7]
  meaning: "I need immediate assistance: I have sprung a leak"
  keywords: [cb 7, flooding]

- id: DV
  category: Distress and emergency
  flagIds: [D, V]
  meaning: I am drifting
  keywords: [adrift]

- id: DX
  category: Distress and emergency
  flagIds: [D, X]
  meaning: I am sinking
  keywords: [foundering]

- id: GW
  category: Distress and emergency
  flagIds: [G, W]
  meaning: "Man overboard: please pick the person up"
  keywords: [mob, recover]

- id: IT
  category: Distress and emergency
  flagIds: [I, T]
  meaning: I am on fire
  keywords: [fire on board]

- id: JB
  category: Distress and emergency
  flagIds: [J, B]
  meaning: There is a danger of explosion
  keywords: [explosive]

- id: JG
  category: Distress and emergency
  flagIds: [J, G]
  meaning: I am aground and in a dangerous situation
  keywords: [grounded]

- id: JW
  category: Distress and emergency
  flagIds: [J, W]
  meaning: I have sprung a leak
  keywords: [flooding, taking water]

- id: AL
  category: Assistance
  flagIds: [A, L]
  meaning: I have a doctor on board
  keywords: [medic]

- id: AN
  category: Assistance
  flagIds: [A, N]
  meaning: I need a doctor
  keywords: [medic, medical help]

- id: BR
  category: Assistance
  flagIds: [B, R]
  meaning: I need a helicopter urgently
  keywords: [medevac, helo]

- id: CJ
  category: Assistance
  flagIds: [C, J]
  meaning: Do you need assistance?
  keywords: [offer help]

- id: CP
  category: Assistance
  flagIds: [C, P]
  meaning: I am coming to your assistance
  keywords: [proceeding, rescue]

- id: CV
  category: Assistance
  flagIds: [C, V]
  meaning: I cannot give assistance
  keywords: [unable to help]

- id: ED
  category: Assistance
  flagIds: [E, D]
  meaning: Your distress signals are understood
  keywords: [acknowledge distress]

- id: EF
  category: Assistance
  flagIds: [E, F]
  meaning: The SOS or MAYDAY is cancelled
  keywords: [cancel distress]

- id: EL
  category: Assistance
  flagIds: [E, L]
  meaning: Repeat the distress position
  keywords: [say again position]

- id: KF
  category: Assistance
  flagIds: [K, F]
  meaning: I need a tug
  keywords: [tow required]

- id: FA
  category: Navigation and manoeuvring
  flagIds: [F, A]
  meaning: Will you give me my position?
  keywords: [lost, where am i]

- id: IR
  category: Navigation and manoeuvring
  flagIds: [I, R]
  meaning: "I am doing underwater survey work: keep clear and go slowly"
  keywords: [submarine survey]

- id: JL
  category: Navigation and manoeuvring
  flagIds: [J, L]
  meaning: You risk running aground
  keywords: [shallow water warning]

- id: LO
  category: Navigation and manoeuvring
  flagIds: [L, O]
  meaning: I am not in my correct position (light vessel)
  keywords: [lightship off station]

- id: NE
  category: Navigation and manoeuvring
  flagIds: [N, E]
  meaning: You should proceed with great caution
  keywords: [careful]

- id: NG
  category: Navigation and manoeuvring
  flagIds: [N, G]
  meaning: You are in a dangerous position
  keywords: [danger warning]

- id: PD
  category: Navigation and manoeuvring
  flagIds: [P, D]
  meaning: Your navigation lights are not visible
  keywords: [nav lights out]

- id: PP
  category: Navigation and manoeuvring
  flagIds: [P, substitute-1]
  meaning: Keep well clear of me
  keywords: [stay away]

- id: QD
  category: Navigation and manoeuvring
  flagIds: [Q, D]
  meaning: I am going ahead
  keywords: [moving forward]

- id: QI
  category: Navigation and manoeuvring
  flagIds: [Q, I]
  meaning: I am going astern
  keywords: [reversing]

- id: RU
  category: Navigation and manoeuvring
  flagIds: [R, U]
  meaning: "Keep clear: I am manoeuvring with difficulty"
  keywords: [maneuvering]

- id: RY
  category: Navigation and manoeuvring
  flagIds: [R, Y]
  meaning: Pass me at slow speed
  keywords: [no wake, no wash, slow down]

- id: SM
  category: Navigation and manoeuvring
  flagIds: [S, M]
  meaning: I am running speed trials
  keywords: [sea trials]

- id: SO
  category: Navigation and manoeuvring
  flagIds: [S, O]
  meaning: Stop your vessel instantly
  keywords: [halt]

- id: SQ
  category: Navigation and manoeuvring
  flagIds: [S, Q]
  meaning: You should stop or heave to
  keywords: [halt, boarding]

- id: YG
  category: Navigation and manoeuvring
  flagIds: [Y, G]
  meaning: You appear not to be complying with the traffic separation scheme
  keywords: [tss, wrong way, rule 10]

- id: CS
  category: Harbour and general
  flagIds: [C, S]
  meaning: What is your vessel's name or identity signal?
  keywords: [call sign]

- id: QQ
  category: Harbour and general
  flagIds: [Q, substitute-1]
  meaning: I need health clearance
  keywords: [quarantine, pratique]

- id: QU
  category: Harbour and general
  flagIds: [Q, U]
  meaning: Anchoring is prohibited
  keywords: [no anchoring]

- id: QX
  category: Harbour and general
  flagIds: [Q, X]
  meaning: I request permission to anchor
  keywords: [anchorage]

- id: UM
  category: Harbour and general
  flagIds: [U, M]
  meaning: The harbour is closed to traffic
  keywords: [port closed, harbor]

- id: UP
  category: Harbour and general
  flagIds: [U, P]
  meaning: I have an emergency and urgently request permission to enter harbour
  keywords: [port entry, harbor]

- id: UW
  category: Harbour and general
  flagIds: [U, W]
  meaning: I wish you a pleasant voyage
  keywords: [bon voyage, farewell]

- id: ZL
  category: Harbour and general
  flagIds: [Z, L]
  meaning: Your signal is received but not understood
  keywords: [say again]
