import path from 'node:path';
import { z } from 'zod';
import type { GlossaryTerm } from '../../src/domain/glossary/types';
import { LANGUAGE_TAGS, type LanguageTag } from '../../src/domain/settings/settings';
import type { GeneratedFiles } from './generatedFiles';
import { listModuleIds } from './loadModule';
import { ContentError, readYaml } from './sourceFiles';

const text = z.string().min(1);

export interface GlossarySource extends GlossaryTerm {
  /** The modules whose lessons use `term` in this sense. Omitted means every module. */
  markedIn?: string[];
  definition: string;
}

function getGlossaryPath(contentDirectory: string, language: LanguageTag): string {
  return path.join(contentDirectory, 'glossary', `${language}.yaml`);
}

/** Reads the English terms and sorts them alphabetically. */
export function loadGlossary(contentDirectory: string): GlossarySource[] {
  const moduleId = z.enum(listModuleIds(contentDirectory));
  const termSchema = z.strictObject({
    id: z.string().regex(/^[a-z0-9-]+$/),
    term: text,
    moduleId,
    aliases: z.array(text).default([]),
    markedIn: z.array(moduleId).optional(),
    definition: text,
  });
  const filePath = getGlossaryPath(contentDirectory, 'en');
  const terms = readYaml(filePath, z.array(termSchema));
  const duplicate = terms.find((term) => terms.find(({ id }) => id === term.id) !== term);
  if (duplicate) throw new ContentError(filePath, `${duplicate.id}: duplicate id`);
  return terms.sort((first, second) => first.term.localeCompare(second.term, 'en'));
}

/** A translation must define every id, and no other. */
function loadDefinitions(
  contentDirectory: string,
  language: LanguageTag,
  terms: GlossarySource[],
): Record<string, string> {
  const filePath = getGlossaryPath(contentDirectory, language);
  if (language === 'en') {
    return Object.fromEntries(terms.map(({ id, definition }) => [id, definition]));
  }
  return readYaml(filePath, z.strictObject(Object.fromEntries(terms.map(({ id }) => [id, text]))));
}

function buildTerm({ id, term, moduleId, aliases }: GlossarySource): GlossaryTerm {
  const abbreviation = aliases.find((alias) => /^[A-Z]+$/.test(alias));
  return { id, term, moduleId, aliases, abbreviation };
}

export function buildGlossary(contentDirectory: string): GeneratedFiles {
  const terms = loadGlossary(contentDirectory);
  const files: GeneratedFiles = {
    'glossary/terms.json': terms.map(buildTerm),
  };
  for (const language of LANGUAGE_TAGS) {
    files[`glossary/${language}.json`] = loadDefinitions(contentDirectory, language, terms);
  }
  return files;
}
