/** True colours: they are the same in both themes. */
import type { PaintColour } from '../domain/buoyage/types';
import type { LightColour } from '../domain/lights/types';
import { BRAND_COLORS } from './colors';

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

export const HULL_COLORS = {
  navy: '#22305E',
  white: '#F2F5FA',
  rust: '#A8432F',
  slate: '#4A5568',
  blue: '#1F5F8B',
  green: '#2F6B57',
  grey: '#8793A3',
  orange: '#E8661B',
};

/** Gradients from top to bottom. The rows of waves run from the horizon to the foreground. */
export const SEA_STATE_COLORS = {
  stormSky: ['#414B5C', '#98A2AF'],
  horizon: ['#6FA5CC', '#4A84B3'],
  far: ['#5B97C4', '#356F9F'],
  middle: ['#4787B8', '#245B8C'],
  near: ['#3878AA', '#1A4A78'],
  foreground: ['#2C689A', '#133B63'],
};
