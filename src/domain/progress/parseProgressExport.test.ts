import { readFileSync } from 'node:fs';
import { parseProgressExport } from './parseProgressExport';

const EXPORT_TEXT = readFileSync('test/fixtures/export-v1.json', 'utf8');
const EXPECTED_RESULT = { status: 'parsed', progress: JSON.parse(EXPORT_TEXT) };

function parseText(text) {
  return parseProgressExport(text, ['colregs']);
}

function editExport(applyEdit) {
  const json = JSON.parse(EXPORT_TEXT);
  applyEdit(json);
  return JSON.stringify(json);
}

it('parses a version 1 export without changing a value', () => {
  expect(parseText(EXPORT_TEXT)).toEqual(EXPECTED_RESULT);
});

it.each([
  ['a byte-order mark', `\uFEFF${EXPORT_TEXT}`],
  ['CRLF line ends', EXPORT_TEXT.replaceAll('\n', '\r\n')],
  ['CR line ends', EXPORT_TEXT.replaceAll('\n', '\r')],
  ['tab indentation', JSON.stringify(JSON.parse(EXPORT_TEXT), null, '\t')],
  ['no indentation', JSON.stringify(JSON.parse(EXPORT_TEXT))],
  ['an added entitlement', editExport((json) => (json.entitlement = { active: true }))],
])('gives the same progress for a file with %s', (_name, text) => {
  expect(parseText(text)).toEqual(EXPECTED_RESULT);
});

it.each([
  ['an empty file', '', 'notJson'],
  ['a truncated file', EXPORT_TEXT.slice(0, 500), 'notJson'],
  ['{}', '{}', 'notAnExport'],
  ['null', 'null', 'notAnExport'],
  ['a newer version', '{"format":"masthead-progress","formatVersion":2}', 'newerFormat'],
])('refuses %s', (_name, text, cause) => {
  expect(parseText(text)).toEqual({ status: 'refused', cause });
});

it.each([
  ['a missing collection', (json) => delete json.lessons, 'lessons'],
  ['an impossible date', (json) => (json.examDate = '2027-02-30'), 'examDate'],
  ['an ease factor below 1.3', (json) => (json.cards[1].ef = 1), 'cards[1].ef'],
  ['a duplicate attempt', (json) => json.attempts.push(json.attempts[0]), 'attempts[1]'],
  ['a path as a module id', (json) => (json.cards[0].moduleId = '../../x'), 'cards[0].moduleId'],
  ['a path as an attempt id', (json) => (json.attempts[0].id = '../x'), 'attempts[0].id'],
  [
    'a path as a sitting id',
    (json) => (json.oralReports[0].sittingId = '/x'),
    'oralReports[0].sittingId',
  ],
  ['__proto__ as a card id', (json) => (json.cards[0].cardId = '__proto__'), 'cards[0].cardId'],
  ['a paper of an unknown module', (json) => (json.attempts[0].scope = 'x'), 'attempts[0]'],
  [
    'a report of an unknown module',
    (json) => (json.oralReports[0].items[0].moduleId = 'x'),
    'oralReports[0]',
  ],
])('names the field for %s', (_name, applyEdit, field) => {
  expect(parseText(editExport(applyEdit))).toEqual({
    status: 'refused',
    cause: 'invalidData',
    field,
  });
});

it('keeps the progress of an unknown card in an unknown module', () => {
  const text = editExport((json) => Object.assign(json.cards[0], { moduleId: 'x', cardId: 'y' }));

  expect(parseText(text).progress.cards[0]).toMatchObject({ moduleId: 'x', cardId: 'y', reps: 2 });
});
