import type { MeasureUnit, SearchIndex } from './types';

const KNOTS_PER_MPH = 0.869;
const KNOTS_PER_KILOMETRE_PER_HOUR = 0.54;
const KNOTS_PER_METRE_PER_SECOND = 1.944;
const METRES_PER_FOOT = 0.3048;

const VALUE = String.raw`\b(\d+(?:\.\d+)?)`;
/** "Under 7 knots" describes a vessel, not the wind. */
const WIND_PREFIX = String.raw`^(?!.*\bunder\b).*?${VALUE}`;
const WAVE_PREFIX = String.raw`^(?=.*\b(?:waves?|seas?)\b).*?${VALUE}`;

/** Each pattern captures a value, and `factor` converts that value to `unit`. */
const MEASURE_PATTERNS: [pattern: string, unit: MeasureUnit, factor: number][] = [
  [String.raw`${WIND_PREFIX} (?:k?nots?|kn?ts?|kn|k)\b`, 'knots', 1],
  [String.raw`${WIND_PREFIX} mph\b`, 'knots', KNOTS_PER_MPH],
  [String.raw`${WIND_PREFIX} (?:km ?h|kph)\b`, 'knots', KNOTS_PER_KILOMETRE_PER_HOUR],
  [String.raw`${WIND_PREFIX} (?:m ?s|mps)\b`, 'knots', KNOTS_PER_METRE_PER_SECOND],
  // A number above 12 is not a Beaufort force, so it needs no unit.
  [String.raw`\b(?:winds?|gusts?|gusting|blowing)(?: speed)? (1[3-9]|[2-9]\d)$`, 'knots', 1],
  [String.raw`${WAVE_PREFIX} (?:m|mtrs?|metres?|meters?)\b`, 'metres', 1],
  [String.raw`${WAVE_PREFIX} (?:ft|foot|feet)\b`, 'metres', METRES_PER_FOOT],
  [String.raw`\bwaves? height ${VALUE}$`, 'metres', 1],
];
const MEASURE_MATCHERS = MEASURE_PATTERNS.map(([pattern, unit, factor]) => ({
  pattern: new RegExp(pattern),
  unit,
  factor,
}));

/** Returns the scale steps that cover the wind speed or wave height in `text`. */
export function resolveMeasures(index: SearchIndex, text: string): number[] {
  return MEASURE_MATCHERS.flatMap(({ pattern, unit, factor }) => {
    const digits = pattern.exec(text)?.[1];
    if (digits === undefined) return [];
    const exactValue = Number(digits) * factor;
    // The Beaufort ranges are whole knots, with gaps between them.
    const value = unit === 'knots' ? Math.round(exactValue) : exactValue;
    return index.ranges
      .filter((range) => range.unit === unit && value >= range.min && value <= range.max)
      .map((range) => range.documentIndex);
  });
}
