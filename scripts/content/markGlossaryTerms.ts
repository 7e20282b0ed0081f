import type { GlossarySource } from './buildGlossary';
import type { ModuleSource } from './loadModule';

interface TermForm {
  termId: string;
  source: string;
}

/** A heading, a table row, a figure or the bold title of a callout. */
const UNMARKED_LINE = /^(?:#|\||!\[|>\s*\*\*[^*]+\*\*\s*$)/;
const SOURCES_HEADING = /^(## Sources)$/m;
const ACRONYM = /^\S*[A-Z]{2}/;

/** An acronym matches in its own case only, so that "SEA" and "RAM" never match ordinary words. */
function buildFormSource(form: string): string {
  const isAcronym = ACRONYM.test(form);
  const characters = [...form].map((character) => {
    if (character === ' ' || character === '-') return '[ -]';
    if (character === "'") return "['’]";
    return isAcronym ? character : `[${character.toLowerCase()}${character.toUpperCase()}]`;
  });
  return `${characters.join('')}${/(?:s|x|ch|sh)$/.test(form) ? '(?:es)?' : 's?'}`;
}

/** Lists the forms that can be marked in `moduleId`, longest first. Aliases are never ambiguous. */
function listTermForms(terms: GlossarySource[], moduleId: string): TermForm[] {
  return terms
    .flatMap(({ id, term, aliases, markedIn }) => {
      const forms = !markedIn || markedIn.includes(moduleId) ? [term, ...aliases] : aliases;
      return forms.map((form) => ({ termId: id, form }));
    })
    .sort((first, second) => second.form.length - first.form.length)
    .map(({ termId, form }) => ({ termId, source: buildFormSource(form) }));
}

/** Wraps the first use of each term in the prose of `bodyMd` as `[text](glossary:<id>)`. */
export function markGlossaryTerms(
  bodyMd: string,
  moduleId: string,
  terms: GlossarySource[],
): string {
  const forms = listTermForms(terms, moduleId);
  const alternatives = forms.map(({ source }) => `(${source})`).join('|');
  // A link inside "MARPOL Annex I" would hide which convention the citation belongs to.
  const pattern = new RegExp(`(?<![\\w-])(?:${alternatives})(?![\\w-]| Annex)`, 'g');
  const markedTermIds = new Set<string>();

  function markMatch(match: string, ...groups: unknown[]): string {
    const termId = forms[groups.indexOf(match)]?.termId;
    if (!termId || markedTermIds.has(termId)) return match;
    markedTermIds.add(termId);
    return `[${match}](glossary:${termId})`;
  }

  const [prose = '', ...sourcesParts] = bodyMd.split(SOURCES_HEADING);
  const lines = prose
    .split('\n')
    .map((line) => (UNMARKED_LINE.test(line) ? line : line.replace(pattern, markMatch)));
  return lines.join('\n') + sourcesParts.join('');
}

export function markModuleLessons(module: ModuleSource, terms: GlossarySource[]): ModuleSource {
  const lessons = module.lessons.map((lesson) => ({
    ...lesson,
    bodyMd: markGlossaryTerms(lesson.bodyMd, module.id, terms),
  }));
  return { ...module, lessons };
}
