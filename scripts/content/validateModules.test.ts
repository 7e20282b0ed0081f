import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { loadModule } from './loadModule';
import { findStandardShortfalls } from './moduleStandard';
import { validateModules } from './validateModules';

const CARDS_FILE = 'cards/col-head-on-and-crossing.yaml';
const QUESTIONS_FILE = 'questions/col-head-on-and-crossing.yaml';
const LESSON_FILE = 'lessons/col-head-on-and-crossing.md';

let contentDirectory: string;

beforeEach(() => {
  contentDirectory = mkdtempSync(path.join(tmpdir(), 'masthead-content-'));
  cpSync('content/modules/colregs', path.join(contentDirectory, 'modules/colregs'), {
    recursive: true,
  });
});

afterEach(() => rmSync(contentDirectory, { recursive: true }));

function loadEditedModule(fileName: string, pattern: string | RegExp, replacement: string) {
  const filePath = path.join(contentDirectory, 'modules/colregs', fileName);
  writeFileSync(filePath, readFileSync(filePath, 'utf8').replace(pattern, replacement));
  return loadModule(contentDirectory, 'colregs');
}

function validateEdit(fileName: string, pattern: string | RegExp, replacement: string) {
  return validateModules('content', [loadEditedModule(fileName, pattern, replacement)]).join('\n');
}

it('names the file and the id of a schema error', () => {
  expect(() => loadEditedModule(CARDS_FILE, 'front:', 'question:')).toThrow(
    /col-head-on-and-crossing\.yaml: col-head-on-action: 0\.front/,
  );
});

it('rejects an answer that is not among the options', () => {
  expect(() => loadEditedModule(QUESTIONS_FILE, 'Slow right down', 'Slow down')).toThrow(
    /col-crossing-reef-to-starboard: .*answer is not an option/,
  );
});

it('rejects SVG that the phone cannot draw', () => {
  expect(() =>
    loadEditedModule('diagrams/col-head-on-turns.svg', '</svg>', '<foreignObject/></svg>'),
  ).toThrow('unsupported element <foreignObject>');
});

it('reports a duplicate id', () => {
  expect(validateEdit(CARDS_FILE, 'id: col-head-on-doubt', 'id: col-head-on-action')).toContain(
    'col-head-on-action: duplicate id',
  );
});

it('reports a duplicate stem', () => {
  const stem = 'stem: Match each whistle signal to its meaning between vessels in sight.';

  expect(validateEdit(QUESTIONS_FILE, /stem: .*/, stem)).toContain('duplicate stem');
});

it('reports a link to a missing card', () => {
  expect(validateEdit(QUESTIONS_FILE, /cardId: .*/, 'cardId: col-missing')).toContain(
    'col-crossing-reef-to-starboard: module colregs has no card col-missing',
  );
});

it('reports a citation of no COLREGs paragraph', () => {
  expect(validateEdit(CARDS_FILE, 'Rule 14(a)', 'Rule 14(z)')).toContain(
    'col-head-on-action: "Rule 14(z)" is no COLREGs paragraph',
  );
});

it('reports such a citation in lesson prose', () => {
  expect(validateEdit(LESSON_FILE, 'Rule 19', 'Rule 91')).toContain(
    '"Rule 91" is no COLREGs paragraph',
  );
});

it('reports a lesson that is too short', () => {
  const module = loadEditedModule(LESSON_FILE, /## Crossing.*/s, '');

  expect(findStandardShortfalls(module)).toEqual([
    expect.stringContaining('words, expected 900-1600'),
  ]);
});
