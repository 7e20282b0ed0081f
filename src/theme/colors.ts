/** A text colour and the fill that it is legible on. */
export interface Tone {
  text: string;
  fill: string;
}

export type ToneName = 'neutral' | 'success' | 'warning' | 'error' | 'info' | 'violet' | 'teal';

/** Colours that are the same in both themes. */
export const BRAND_COLORS = {
  navy: '#1A2151',
  midnight: '#0D112B',
  ringOuter: '#2A3370',
  ringInner: '#354088',
  lime: '#94C23C',
  amber: '#FFC94D',
  coral: '#EE6558',
  mastheadLight: '#FFFBEA',
  starboardLight: '#2BE080',
  portLight: '#FF4B47',
  scrim: 'rgba(5, 7, 20, 0.6)',
  shadow: 'rgba(13, 17, 43, 0.18)',
} as const;

export const lightColors = {
  background: '#F6F7FB',
  surface: '#FFFFFF',
  surfaceVariant: '#ECEEF6',
  border: '#E4E7F0',
  /** The outline of an input or an unselected control. */
  outline: '#8A90AD',
  textPrimary: '#1A2151',
  textSecondary: '#5A6180',
  accent: BRAND_COLORS.lime as string,
  onAccent: BRAND_COLORS.midnight as string,
  /** A faint accent fill under `textPrimary`. */
  accentSoft: '#F3FBDF',
  accentText: '#3D6B00',
  /** The fill of a selected chip. */
  inverse: '#1A2151',
  onInverse: '#FFFFFF',
  /** The fill of a strong button, which must not glare in a dark cabin. */
  strong: '#1A2151',
  onStrong: '#FFFFFF',
  heroBorder: '#1A2151',
  link: '#0A5BC4',
  danger: '#B3261E',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#090C1F',
  surface: '#151A3A',
  surfaceVariant: '#222850',
  border: '#272E5A',
  outline: '#6E76A8',
  textPrimary: '#EEF0FA',
  textSecondary: '#A9B0D6',
  accentSoft: '#1F2E1C',
  accentText: '#B5E25A',
  inverse: '#EEF0FA',
  onInverse: '#0D112B',
  strong: '#4652A8',
  heroBorder: '#2F3770',
  link: '#8DBDFF',
  danger: '#FF9A90',
};

/** For content on navy, such as a hero: translucent surfaces let the gradient through. */
export const navyColors: Colors = {
  ...darkColors,
  background: BRAND_COLORS.midnight,
  surface: 'rgba(255, 255, 255, 0.07)',
  surfaceVariant: 'rgba(255, 255, 255, 0.12)',
  border: 'rgba(255, 255, 255, 0.14)',
  textPrimary: '#FFFFFF',
  textSecondary: '#C3C9E8',
};

export const lightTones: Record<ToneName, Tone> = {
  neutral: { text: '#1A2151', fill: '#ECEEF6' },
  success: { text: '#2F4A00', fill: '#DFFFA0' },
  warning: { text: '#855600', fill: '#FFF3D6' },
  error: { text: '#B3261E', fill: '#FFE8E6' },
  info: { text: '#0A5BC4', fill: '#E5F1FF' },
  violet: { text: '#5B34B8', fill: '#EFE9FF' },
  teal: { text: '#0B6B4A', fill: '#DDF7EA' },
};

export const darkTones: Record<ToneName, Tone> = {
  neutral: { text: '#EEF0FA', fill: '#222850' },
  success: { text: '#C9F078', fill: '#2A3D12' },
  warning: { text: '#FFCF6B', fill: '#3D2F0E' },
  error: { text: '#FFA79E', fill: '#471C22' },
  info: { text: '#9CC6FF', fill: '#152C57' },
  violet: { text: '#C9B5FF', fill: '#2F2360' },
  teal: { text: '#7FE5B9', fill: '#10382F' },
};
