# Each mount is [forward, starboard, up] in drawing units, from amidships at the waterline.
motor-yacht: { foremast: [10, 0, 156], signal: [10, 0, 122], starboard: [-8, 27, 42], port: [-8, -27, 42], bow: [96, 0, 72], stern: [-106, 0, 22] }
large-yacht: { foremast: [108, 0, 100], aftermast: [-36, 0, 150], signal: [-36, 0, 150], starboard: [18, 30, 48], port: [18, -30, 48], bow: [108, 0, 84], stern: [-130, 0, 24] }
ship: { foremast: [112, 0, 166], aftermast: [-88, 0, 198], signal: [-88, 0, 134], starboard: [-72, 36, 57], port: [-72, -36, 57], bow: [132, 0, 78], stern: [-146, 0, 28] }
tender: { foremast: [-48, 0, 76], signal: [-48, 0, 112], starboard: [14, 17, 28], port: [14, -17, 28] }
hovercraft: { foremast: [34, 0, 108], signal: [-14, 0, 82], starboard: [14, 32, 40], port: [14, -32, 40], stern: [-104, 0, 24] }
seaplane: { foremast: [52, 0, 92], signal: [-24, 0, 72], starboard: [22, 112, 56], port: [22, -112, 56], stern: [-108, 0, 40] }
tug: { foremast: [26, 0, 178], aftermast: [-22, 0, 202], signal: [26, 0, 114], starboard: [12, 24, 48], port: [12, -24, 48], stern: [-84, 0, 20] }
composite-unit: { foremast: [124, 0, 104], aftermast: [-100, 0, 152], starboard: [-84, 24, 66], port: [-84, -24, 66], stern: [-144, 0, 22] }
barge: { signal: [0, 0, 88], starboard: [108, 38, 32], port: [108, -38, 32], stern: [-114, 0, 32] }
submerged-tow: { signal: [0, 0, 36], starboard: [0, 52, 36], port: [0, -52, 36], bow: [108, 0, 36], stern: [-108, 0, 36] }
sailing-yacht: { foremast: [12, 0, 118], signal: [12, 0, 194], starboard: [88, 19, 26], port: [88, -19, 26], bow: [52, 0, 70], stern: [-86, 0, 24] }
sailing-dinghy: { signal: [-22, 0, 32] }
rowing-boat: { signal: [14, 0, 36] }
trawler: { aftermast: [-42, 0, 172], signal: [30, 0, 142], starboard: [48, 25, 50], port: [48, -25, 50], bow: [96, 0, 36], stern: [-104, 0, 24] }
dredger: { foremast: [86, 0, 190], signal: [0, 0, 160], starboard: [68, 30, 50], port: [68, -30, 50], stern: [-126, 0, 26] }
minehunter: { foremast: [36, 0, 170], aftermast: [-48, 0, 200], signal: [36, 0, 138], starboard: [4, 27, 42], port: [4, -27, 42], bow: [112, 0, 80], stern: [-120, 0, 22] }
pilot-boat: { signal: [-8, 0, 122], starboard: [12, 22, 50], port: [12, -22, 50], bow: [72, 0, 70], stern: [-82, 0, 22] }
