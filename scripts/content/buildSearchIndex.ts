import { isWithinCitation } from '../../src/domain/citations/citations';
import type { RefEntry, ReferenceSet } from '../../src/domain/reference/types';
import { createSearchIndex } from '../../src/domain/search/createSearchIndex';
import { getReferenceKey } from '../../src/domain/search/resolveReferences';
import { splitWords } from '../../src/domain/search/tokenize';
import type { MeasureRange, SearchSource } from '../../src/domain/search/types';
import { loadColregs, type ColregsSource } from './buildColregs';
import { listSetEntries } from './buildReferenceSets';
import type { GeneratedFiles } from './generatedFiles';
import { loadFlags } from './referenceSets/loadCode';

const TITLE_SEPARATOR = ' · ';
const OPEN_RANGE_MAX = 999;

/** Words that people add to a query to say which set they mean. */
const CONTEXT_BY_SET: Record<ReferenceSet, string> = {
  colregs: 'colregs rule regulations irpcs',
  lights: 'vessel navigation lights day shapes signal night',
  buoyage: 'iala buoyage mark topmark light',
  sound: 'sound signal whistle blast vessel',
  code: 'international code signal flag ics phonetic alphabet',
  vhf: 'vhf radio channel frequency call',
  beaufort: 'beaufort wind force scale',
  douglas: 'douglas sea state wave scale',
  cloud: 'cloud sky weather',
};

function getKey(reference: string): string {
  return getReferenceKey(splitWords(reference));
}

/** Lists the keys of a paragraph and its parents, so that "17a" finds Rule 17(a)(i). */
function listParagraphKeys(paragraphRef: string): string[] {
  const parts = paragraphRef.split(/(?=\()/);
  return parts.map((_, index) => getKey(parts.slice(0, index + 1).join('')));
}

/** One source for each top-level paragraph, together with its sub-paragraphs. */
function listParagraphSources(rule: ColregsSource): SearchSource[] {
  const isParent = (parentRef: string, ref: string): boolean =>
    parentRef === ref || (parentRef !== rule.ref && isWithinCitation(ref, parentRef));
  return rule.paragraphs
    .filter(({ ref }) => rule.paragraphs.filter((other) => isParent(other.ref, ref)).length === 1)
    .map(({ ref, heading, keywords }) => {
      const members = rule.paragraphs.filter((other) => isParent(ref, other.ref));
      return {
        document: {
          id: rule.id,
          set: 'colregs',
          title: `${ref}${TITLE_SEPARATOR}${rule.title}`,
          body: members.map((member) => member.text).join(' '),
          citedRef: ref,
        },
        names: [],
        keywords: heading ? [heading, ...keywords] : keywords,
        context: `${CONTEXT_BY_SET.colregs} ${rule.title}`,
        referenceKeys: members.flatMap((member) => listParagraphKeys(member.ref)),
      };
    });
}

/** Reads the wind speeds of a Beaufort force or the wave heights of a sea state from its text. */
function parseRange({ set, body }: RefEntry): MeasureRange | undefined {
  const [, min, max] =
    /^(?:Mean wind|Wave height): ([\d.]+)(?:–([\d.]+)| \w+ or more)/.exec(body) ?? [];
  if (min === undefined) return undefined;
  const unit = set === 'beaufort' ? 'knots' : 'metres';
  return { unit, min: Number(min), max: Number(max ?? OPEN_RANGE_MAX) };
}

function createEntrySource(entry: RefEntry): SearchSource {
  const { keywords, ...document } = entry;
  return {
    document,
    names: entry.title.split(TITLE_SEPARATOR),
    keywords,
    context: CONTEXT_BY_SET[entry.set],
    referenceKeys: [getKey(entry.id)],
    range: parseRange(entry),
  };
}

function createRuleSource({ id, ref, title, summary, keywords }: ColregsSource): SearchSource {
  const fullTitle = `${ref}${TITLE_SEPARATOR}${title}`;
  const source = createEntrySource({
    id,
    set: 'colregs',
    title: fullTitle,
    body: summary,
    keywords,
  });
  return { ...source, document: { ...source.document, citedRef: ref } };
}

function listSetSources(contentDirectory: string): SearchSource[] {
  const flags = loadFlags(contentDirectory).map(({ item }) => item);
  return listSetEntries(contentDirectory).map((entry) => {
    const morse = flags.find((flag) => flag.entryId === entry.id)?.morse;
    const morseKeywords = morse ? [morse, `morse ${morse}`] : [];
    return createEntrySource({ ...entry, keywords: [...entry.keywords, ...morseKeywords] });
  });
}

export function buildSearchIndex(contentDirectory: string): GeneratedFiles {
  const rules = loadColregs(contentDirectory);
  return {
    'reference/searchIndex.json': createSearchIndex([
      ...rules.map(createRuleSource),
      ...listSetSources(contentDirectory),
      ...rules.flatMap(listParagraphSources),
    ]),
  };
}
