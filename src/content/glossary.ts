import { filterGlossary } from '../domain/glossary/filterGlossary';
import type { GlossaryEntry, GlossaryTerm } from '../domain/glossary/types';
import type { LanguageTag } from '../domain/settings/settings';

const DEFINITION_LOADERS: Record<LanguageTag, () => Record<string, string>> = {
  af: () => require('./generated/glossary/af.json'),
  ar: () => require('./generated/glossary/ar.json'),
  'zh-Hans': () => require('./generated/glossary/zh-Hans.json'),
  hr: () => require('./generated/glossary/hr.json'),
  nl: () => require('./generated/glossary/nl.json'),
  en: () => require('./generated/glossary/en.json'),
  fr: () => require('./generated/glossary/fr.json'),
  de: () => require('./generated/glossary/de.json'),
  el: () => require('./generated/glossary/el.json'),
  it: () => require('./generated/glossary/it.json'),
  pl: () => require('./generated/glossary/pl.json'),
  'pt-BR': () => require('./generated/glossary/pt-BR.json'),
  'pt-PT': () => require('./generated/glossary/pt-PT.json'),
  ru: () => require('./generated/glossary/ru.json'),
  es: () => require('./generated/glossary/es.json'),
  uk: () => require('./generated/glossary/uk.json'),
};

/** Every term in alphabetical order, defined in `language`. */
export function listGlossaryEntries(language: LanguageTag): GlossaryEntry[] {
  const terms = require('./generated/glossary/terms.json') as GlossaryTerm[];
  const definitions = DEFINITION_LOADERS[language]();
  return terms.map((term) => ({ ...term, definition: definitions[term.id] ?? '' }));
}

export function getGlossaryEntry(termId: string, language: LanguageTag): GlossaryEntry {
  const entry = listGlossaryEntries(language).find((candidate) => candidate.id === termId);
  if (!entry) throw new Error(`Unknown glossary termId "${termId}"`);
  return entry;
}

export function searchGlossary(query: string, language: LanguageTag): GlossaryEntry[] {
  return filterGlossary(listGlossaryEntries(language), query);
}
