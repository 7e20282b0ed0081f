import type { ModuleSource } from './loadModule';
import { CONTENT_DIRECTORY } from './sourceFiles';
import { findFigureFaults } from './validateFigures';

function findFaults(figure: string, optionConfigurations?: string[]) {
  const module: ModuleSource = {
    id: 'lights',
    order: 1,
    title: 'Lights',
    shortTitle: 'Lights',
    description: 'Lights',
    free: false,
    lessons: [],
    cards: [],
    oralQuestions: [],
    diagrams: [],
    questions: [
      {
        filePath: 'questions.yaml',
        id: 'q1',
        moduleId: 'lights',
        lessonId: 'lesson',
        type: 'mcq',
        stem: 'What is she?',
        options: [],
        pairs: [],
        answers: [],
        explanation: '',
        cardId: 'card',
        citation: 'Rule 23',
        figure,
        optionConfigurations,
      },
    ],
  };
  return findFigureFaults(CONTENT_DIRECTORY, [module]);
}

const OPTION_IDS = ['power-50m-or-more', 'pushing-under-50m', 'sailing', 'nuc-stopped'];

it.each([
  'lights:sailing/port/night',
  'buoy:safe-water/day',
  'flags:N/C/substitute-1/7',
  'cloud:cirrus',
])('accepts %s', (figure) => {
  expect(findFaults(figure)).toEqual([]);
});

it.each([
  'lights:submarine/port/night',
  'buoy:mooring/day',
  'flags:N/c',
  'cloud:nimbus',
  'diagram:absent',
])('rejects %s, naming the file and the item', (figure) => {
  expect(findFaults(figure)).toEqual([`questions.yaml: q1: unknown figure ${figure}`]);
});

it('rejects two options that look alike from the aspect shown', () => {
  expect(findFaults('lights:power-50m-or-more/ahead/night', OPTION_IDS)).toEqual([
    'questions.yaml: q1: power-50m-or-more and pushing-under-50m look alike from ahead by night',
  ]);
});

it('accepts the same options from an aspect that separates them', () => {
  expect(findFaults('lights:power-50m-or-more/port/night', OPTION_IDS)).toEqual([]);
});

it('rejects two options with the same shapes by day', () => {
  expect(findFaults('lights:nuc-stopped/port/day', ['nuc-stopped', 'nuc-making-way'])).toEqual([
    'questions.yaml: q1: nuc-stopped and nuc-making-way look alike from port by day',
  ]);
});

it('rejects an unknown option configuration', () => {
  expect(findFaults('lights:sailing/port/night', ['sailing', 'submarine'])).toEqual([
    'questions.yaml: q1: unknown configuration submarine',
  ]);
});

it('rejects option configurations without a lights figure', () => {
  expect(findFaults('cloud:cirrus', OPTION_IDS)).toEqual([
    'questions.yaml: q1: optionConfigurations needs a lights figure',
  ]);
});
