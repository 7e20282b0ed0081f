export const FULL_ANSWER =
  'I make a substantial alteration to starboard. Safe speed with engines ready. One prolonged blast every two minutes.';
export const THIN_ANSWER = 'I make a substantial alteration to starboard.';
export const SPEED_ANSWER = 'Safe speed with engines ready.';
export const UNSAFE_ANSWER = 'I would turn hard to port.';

export function buildQuestion(overrides = {}) {
  return {
    id: 'fog',
    moduleId: 'colregs',
    lessonId: 'restricted-visibility',
    title: 'Fog: a radar target ahead',
    questionText: 'You are in fog with a radar target ahead. What do you do?',
    markingPoints: [
      {
        id: 'starboard',
        text: 'A substantial alteration to starboard',
        citation: 'Rule 19(d)(i); Rule 8(b)',
        isCritical: false,
        followUpText: 'Which way do you turn?',
        cardId: 'card-starboard',
      },
      {
        id: 'signal',
        text: 'One prolonged blast every two minutes',
        citation: 'Rule 35(a)',
        isCritical: false,
        followUpText: 'What can she hear?',
        cardId: 'card-signal',
      },
      {
        id: 'speed',
        text: 'Safe speed with engines ready',
        citation: 'Rule 19(b)',
        isCritical: true,
        followUpText: 'How fast are you going?',
        cardId: 'card-speed',
      },
    ],
    unsafeActions: [
      {
        id: 'port',
        text: 'Turn to port',
        consequence: 'You turn into her path.',
        citation: 'Rule 19(d)(i)',
      },
    ],
    referenceAnswer: 'Slow down, sound the fog signal and alter boldly to starboard.',
    isSittingOnly: false,
    ...overrides,
  };
}

export function buildQuestions(count, overrides = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildQuestion({ id: `${overrides.moduleId ?? 'fog'}-${index}`, ...overrides }),
  );
}

export const STARTED_AT = new Date('2027-01-09T10:00:00Z');

/** `pointIds` and `unsafeIds` are found in the turn at `turnIndex`. */
export function buildTurn({ pointIds = [], unsafeIds = [], turnIndex = 0, ...overrides } = {}) {
  const buildFinding = (id) => ({ id, evidence: `words for ${id}`, turnIndex });
  return {
    promptId: 1,
    questionIndex: 0,
    probedPointId: null,
    promptText: 'What do you do?',
    answerKind: 'typed',
    answerText: 'An answer',
    askedAt: STARTED_AT,
    answeredAt: new Date('2027-01-09T10:00:30Z'),
    marking: { points: pointIds.map(buildFinding), unsafeActions: unsafeIds.map(buildFinding) },
    isMarkingDeferred: false,
    ...overrides,
  };
}
