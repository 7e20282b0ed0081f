import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { LANGUAGE_TAGS } from '../../src/domain/settings/settings';
import { buildGlossary } from './buildGlossary';

const HEEL = '- { id: heel, term: Heel, moduleId: stability, definition: A lean. }\n';
let contentDirectory: string;

function writeGlossary(language: string, source: string) {
  writeFileSync(path.join(contentDirectory, 'glossary', `${language}.yaml`), source);
}

beforeEach(() => {
  contentDirectory = mkdtempSync(path.join(tmpdir(), 'glossary-'));
  mkdirSync(path.join(contentDirectory, 'modules', 'stability'), { recursive: true });
  mkdirSync(path.join(contentDirectory, 'glossary'));
  LANGUAGE_TAGS.forEach((language) => writeGlossary(language, 'heel: A translation.'));
  writeGlossary('en', HEEL);
});

afterEach(() => rmSync(contentDirectory, { recursive: true }));

describe('buildGlossary', () => {
  it('emits the definitions of each language in its own file', () => {
    writeGlossary('fr', 'heel: La gîte.');

    expect(buildGlossary(contentDirectory)).toMatchObject({
      'glossary/en.json': { heel: 'A lean.' },
      'glossary/fr.json': { heel: 'La gîte.' },
    });
  });

  it('rejects a language without a translation', () => {
    rmSync(path.join(contentDirectory, 'glossary', 'fr.yaml'));

    expect(() => buildGlossary(contentDirectory)).toThrow(/fr\.yaml/);
  });

  it('rejects a translation that lacks an id', () => {
    writeGlossary('fr', '{}');

    expect(() => buildGlossary(contentDirectory)).toThrow(/fr\.yaml: heel/);
  });

  it('rejects a translation that has an unknown id', () => {
    writeGlossary('fr', 'heel: La gîte.\nkeel: La quille.');

    expect(() => buildGlossary(contentDirectory)).toThrow(/fr\.yaml.*keel/);
  });

  it('rejects a duplicate id', () => {
    writeGlossary('en', HEEL + HEEL);

    expect(() => buildGlossary(contentDirectory)).toThrow(/en\.yaml: heel: duplicate id/);
  });
});
