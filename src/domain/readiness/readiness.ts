export const READY_SCORE = 80;

/** The points of readiness that each part can contribute. */
export const PART_WEIGHTS = { lessons: 20, cards: 30, mocks: 50 } as const;
export type ReadinessPart = keyof typeof PART_WEIGHTS;
export const READINESS_PARTS: ReadinessPart[] = ['lessons', 'cards', 'mocks'];

export interface ReadinessInputs {
  readLessonCount: number;
  lessonCount: number;
  matureCardCount: number;
  cardCount: number;
  recentScores: number[];
}

export interface Readiness {
  /** From 0 to 100, unrounded. */
  score: number;
  points: Record<ReadinessPart, number>;
}

export function getMean(values: number[]): number {
  return values.length === 0 ? 0 : values.reduce((sum, value) => sum + value, 0) / values.length;
}

function weighShare(weight: number, count: number, total: number): number {
  return total === 0 ? 0 : (weight * count) / total;
}

function createReadiness(points: Readiness['points']): Readiness {
  // Nine decimals drop binary rounding error, which could leave an exact 80 just below the line.
  const score = Number((points.lessons + points.cards + points.mocks).toFixed(9));
  return { score, points };
}

export function computeModuleReadiness(inputs: ReadinessInputs): Readiness {
  return createReadiness({
    lessons: weighShare(PART_WEIGHTS.lessons, inputs.readLessonCount, inputs.lessonCount),
    cards: weighShare(PART_WEIGHTS.cards, inputs.matureCardCount, inputs.cardCount),
    mocks: weighShare(PART_WEIGHTS.mocks, getMean(inputs.recentScores), 100),
  });
}

export function computeOverallReadiness(modules: Readiness[]): Readiness {
  const getMeanPoints = (part: ReadinessPart): number =>
    getMean(modules.map(({ points }) => points[part]));
  return createReadiness({
    lessons: getMeanPoints('lessons'),
    cards: getMeanPoints('cards'),
    mocks: getMeanPoints('mocks'),
  });
}

export function isReady({ score }: Readiness): boolean {
  return score >= READY_SCORE;
}

/** Returns the part with the most points still to gain. */
export function findLargestGap({ points }: Readiness): ReadinessPart {
  const getGap = (part: ReadinessPart): number => PART_WEIGHTS[part] - points[part];
  return READINESS_PARTS.reduce((largest, part) =>
    getGap(part) > getGap(largest) ? part : largest,
  );
}
