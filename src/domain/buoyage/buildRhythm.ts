import type { LightColour } from '../lights/types';
import { schedulePulses } from '../timelines/timeline';
import type { LightRhythm } from './types';

export interface RhythmDefinition {
  character: string;
  periodSeconds: number;
  isContinuous: boolean;
  runs: [count: number, litSeconds: number, darkSeconds: number][];
}

/** A chart names every colour of light except white. */
const CHART_COLOURS: Record<LightColour, string> = {
  white: '',
  red: 'R',
  green: 'G',
  yellow: 'Y',
  blue: 'Bu',
};

function formatLabel(definition: RhythmDefinition, colours: LightColour[]): string {
  const { character, isContinuous, periodSeconds } = definition;
  const colourText = colours.map((colour) => CHART_COLOURS[colour]).join('');
  const separator = colourText === '' || character.endsWith(')') ? '' : '.';
  return `${character}${separator}${colourText}${isContinuous ? '' : ` ${periodSeconds}s`}`;
}

/** Lays out one period of a light whose flashes take `colours` in turn. */
export function buildRhythm(definition: RhythmDefinition, colours: LightColour[]): LightRhythm {
  const steps = definition.runs
    .flatMap(([count, durationSeconds, gapSeconds]) =>
      Array.from({ length: count }, () => ({ durationSeconds, gapSeconds })),
    )
    .map((step, index) => ({ ...step, kind: colours[index % colours.length] ?? 'white' }));
  return {
    label: formatLabel(definition, colours),
    isContinuous: definition.isContinuous,
    timeline: { durationSeconds: definition.periodSeconds, pulses: schedulePulses(steps) },
  };
}
