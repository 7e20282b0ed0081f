/** True colours: they are the same in both themes. */
import type { PaintColour } from '../../domain/buoyage/types';
import type { LightColour } from '../../domain/lights/types';
import { BRAND_COLORS } from '../../theme/colors';

export const LIGHT_COLORS: Record<LightColour, string> = {
  white: BRAND_COLORS.mastheadLight,
  red: BRAND_COLORS.portLight,
  green: BRAND_COLORS.starboardLight,
  yellow: '#FFD21F',
  blue: '#4D9BFF',
};

export const PAINT_COLORS: Record<PaintColour, string> = {
  red: '#D8232A',
  green: '#0B9A4E',
  yellow: '#FFD100',
  black: '#14161C',
  white: '#FFFFFF',
  blue: '#1447B8',
};

export const SCENE_COLORS = {
  night: {
    sky: ['#070A1C', '#151C48'],
    sea: ['#070A1C', '#050715'],
    structure: '#1A2150',
    line: '#3A4488',
    glass: '#2B3470',
  },
  day: {
    sky: ['#9CCBF2', '#EAF5FD'],
    sea: ['#4A90C8', '#24609C'],
    structure: '#FFFFFF',
    line: '#5C6B86',
    glass: '#24344F',
  },
};

export const NIGHT_LABEL_COLOR = '#A9B0D6';
