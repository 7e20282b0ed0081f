import { LANGUAGE_TAGS } from '../domain/settings/settings';
import { createI18n } from './createI18n';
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
  const pluralRules = new Intl.PluralRules(tag.split('-')[0]);
  const { pluralCategories } = pluralRules.resolvedOptions();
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

  it('shows the count in a singular form that also covers 21', () => {
    const coversLargerCounts = pluralRules.select(21) === 'one';
    const singulars = [...strings].filter(([key]) => coversLargerCounts && key.endsWith('_one'));

    expect(singulars.filter(([, text]) => !text.includes('{{count}}'))).toEqual([]);
  });

  it('selects its plural forms at run time without Intl.Locale', () => {
    const { t } = createI18n(tag);
    const getExpectedText = (count) =>
      strings.get(`home.examInDays_${pluralRules.select(count)}`).replace('{{count}}', count);
    const counts = [1, 2, 5, 11, 21];

    expect(counts.map((count) => t('home.examInDays', { count }))).toEqual(
      counts.map(getExpectedText),
    );
  });
});
