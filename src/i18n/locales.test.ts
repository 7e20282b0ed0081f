import './installPluralRules';
import { LANGUAGE_TAGS } from '../domain/settings/settings';
import { LOCALE_LOADERS } from './localeLoaders';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const OPTIONAL_COUNT_SUFFIX = /_(zero|one|two)$/;

function flattenStrings(group, prefix = '') {
  return Object.entries(group).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${name}`, value]]
      : flattenStrings(value, `${prefix}${name}.`),
  );
}

function listPlaceholders(key, text) {
  const placeholders = [...new Set(text.match(/{{.*?}}/g))].sort();
  return OPTIONAL_COUNT_SUFFIX.test(key)
    ? placeholders.filter((name) => name !== '{{count}}')
    : placeholders;
}

const englishStrings = new Map(flattenStrings(LOCALE_LOADERS.en()));

describe.each(LANGUAGE_TAGS)('locale %s', (tag) => {
  const strings = new Map(flattenStrings(LOCALE_LOADERS[tag]()));
  // The polyfill resolves a script subtag only with `Intl.Locale`, which Hermes lacks.
  const { pluralCategories } = new Intl.PluralRules(tag.split('-')[0]).resolvedOptions();
  const expectedKeys = new Set(
    [...englishStrings.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : [key],
    ),
  );

  it('has every key, in each CLDR plural category of the language', () => {
    expect([...expectedKeys].filter((key) => !strings.get(key)?.trim())).toEqual([]);
  });

  it('has no extra key', () => {
    expect([...strings.keys()].filter((key) => !expectedKeys.has(key))).toEqual([]);
  });

  it('keeps the placeholders of the English strings', () => {
    const changedStrings = [...strings].filter(([key, text]) => {
      const englishText = englishStrings.get(key.replace(PLURAL_SUFFIX, '_other')) ?? text;
      return listPlaceholders(key, text).join() !== listPlaceholders(key, englishText).join();
    });

    expect(changedStrings).toEqual([]);
  });
});
