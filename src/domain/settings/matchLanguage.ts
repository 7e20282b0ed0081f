import { LANGUAGE_TAGS, type LanguageTag } from './settings';

/** Languages without a translation whose speakers read another one. */
const RELATED_LANGUAGES: Record<string, LanguageTag> = { zh: 'zh-Hans', bs: 'hr' };

function matchTag(deviceTag: string): LanguageTag | undefined {
  const [language = '', ...subtags] = deviceTag.toLowerCase().split(/[-_]/);
  if (language === 'pt') return subtags.length === 0 || subtags.includes('br') ? 'pt-BR' : 'pt-PT';
  return LANGUAGE_TAGS.find((tag) => tag === language) ?? RELATED_LANGUAGES[language];
}

/** Returns the interface language for the device's BCP 47 tags, most preferred first. */
export function matchLanguage(deviceTags: string[]): LanguageTag {
  return deviceTags.map(matchTag).find((tag) => tag !== undefined) ?? 'en';
}
