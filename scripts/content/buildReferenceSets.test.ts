import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { listSetEntries } from './buildReferenceSets';
import { CONTENT_DIRECTORY } from './sourceFiles';

const entries = listSetEntries(CONTENT_DIRECTORY);

it.each([
  ['lights', 65],
  ['buoyage', 16],
  ['sound', 24],
  ['code', 89],
  ['vhf', 65],
  ['beaufort', 13],
  ['douglas', 20],
  ['cloud', 10],
])('lists every %s item', (set, entryCount) => {
  expect(entries.filter((entry) => entry.set === set)).toHaveLength(entryCount);
});

it('gives every entry its own id', () => {
  expect(new Set(entries.map((entry) => entry.id)).size).toBe(302);
});

it.each([
  ['vhf-13', 'Channel 13 · Bridge to bridge'],
  ['vhf-ais-1', 'Channel AIS 1 · Automatic identification system'],
  ['code-q', 'Flag Q · Request free pratique'],
  ['beaufort-6', 'Beaufort force 6 · Strong breeze'],
])('titles %s in full', (id, title) => {
  expect(entries.find((entry) => entry.id === id)?.title).toBe(title);
});

describe('a faulty lights configuration', () => {
  const contentDirectory = mkdtempSync(path.join(tmpdir(), 'masthead-content-'));
  const filePath = path.join(contentDirectory, 'reference/lights/configurations.yaml');

  beforeEach(() => {
    cpSync(path.join(CONTENT_DIRECTORY, 'reference'), path.join(contentDirectory, 'reference'), {
      recursive: true,
    });
  });
  afterAll(() => rmSync(contentDirectory, { recursive: true }));

  it.each([
    ['lights: [masthead,', 'lights: [strobe,', 'power-under-50m: 0.lights.0: unknown id "strobe"'],
    ['vessel: motor-yacht', 'vessel: barge', 'power-under-50m: barge has no mount foremast'],
    ['id: power-50m-or-more', 'id: power-under-50m', 'power-under-50m: duplicate id'],
  ])('is rejected when "%s" becomes "%s"', (validText, faultyText, message) => {
    writeFileSync(filePath, readFileSync(filePath, 'utf8').replace(validText, faultyText));

    expect(() => listSetEntries(contentDirectory)).toThrow(`${filePath}: ${message}`);
  });
});
