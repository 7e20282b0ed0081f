import type { FigureReference } from '../syllabus/types';

export const ASPECTS = ['ahead', 'starboard', 'astern', 'port'] as const;
export type Aspect = (typeof ASPECTS)[number];

export const PERIODS = ['night', 'day'] as const;
export type Period = (typeof PERIODS)[number];

export type Figure =
  | { kind: 'diagram'; diagramId: string }
  | { kind: 'lights'; configurationId: string; aspect: Aspect; period: Period }
  | { kind: 'buoy'; markId: string; period: Period }
  | { kind: 'flags'; flagIds: string[] }
  | { kind: 'cloud'; cloudId: string };

function isOneOf<T extends string>(values: readonly T[], value: string | undefined): value is T {
  return values.some((candidate) => candidate === value);
}

/**
 * Parses `diagram:<id>`, `lights:<id>/<aspect>/<period>`, `buoy:<id>/<period>`,
 * `flags:<id>[/<id>...]` or `cloud:<id>`. Returns null for any other text.
 */
export function parseFigure(reference: FigureReference): Figure | null {
  const [kind, path = ''] = reference.split(':');
  const segments = path.split('/');
  const [id, second, third] = segments;
  if (!id) return null;

  if (kind === 'diagram') return { kind, diagramId: id };
  if (kind === 'cloud') return { kind, cloudId: id };
  if (kind === 'flags') return { kind, flagIds: segments };
  if (kind === 'buoy' && isOneOf(PERIODS, second)) return { kind, markId: id, period: second };
  if (kind === 'lights' && isOneOf(ASPECTS, second) && isOneOf(PERIODS, third)) {
    return { kind, configurationId: id, aspect: second, period: third };
  }
  return null;
}
