const light = {
  paper: '#EAF2FB',
  panel: '#FFFFFF',
  ink: '#1A2151',
  muted: '#5A6180',
  grid: '#C3CDE2',
  water: '#C9E0F5',
  land: '#EFE2BC',
  green: '#3D6B00',
  'green-fill': '#DCF2B0',
  red: '#B3261E',
  'red-fill': '#FBD5D1',
  amber: '#855600',
  'amber-fill': '#FFE7AE',
  blue: '#0A5BC4',
  'blue-fill': '#CFE1FB',
  purple: '#8A2BA8',
};

export type DiagramPalette = typeof light;

const dark: DiagramPalette = {
  paper: '#10163A',
  panel: '#222850',
  ink: '#EEF0FA',
  muted: '#A9B0D6',
  grid: '#3A4378',
  water: '#16305C',
  land: '#4A4128',
  green: '#B5E25A',
  'green-fill': '#2C4014',
  red: '#FF9A90',
  'red-fill': '#55211F',
  amber: '#FFCB5C',
  'amber-fill': '#4B3A10',
  blue: '#8DBDFF',
  'blue-fill': '#1B3568',
  purple: '#E3A2F7',
};

/** The colours that diagrams name as `var(--token)`. */
export const diagramPalettes = { light, dark };
