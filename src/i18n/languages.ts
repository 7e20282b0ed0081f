import type { LanguageTag } from '../domain/settings/settings';

export interface Language {
  nativeName: string;
  /** The locale for dates and numbers. Digits stay Latin, as they are in the study text. */
  formatLocale: string;
  direction: 'ltr' | 'rtl';
  /** Bricolage Grotesque has only the Latin script; other scripts use the system font. */
  isLatinScript: boolean;
}

const LATIN = { direction: 'ltr', isLatinScript: true } as const;
const NON_LATIN = { direction: 'ltr', isLatinScript: false } as const;

export const LANGUAGES: Record<LanguageTag, Language> = {
  af: { ...LATIN, nativeName: 'Afrikaans', formatLocale: 'af-ZA' },
  ar: {
    ...NON_LATIN,
    nativeName: 'العربية',
    formatLocale: 'ar-u-nu-latn-ca-gregory',
    direction: 'rtl',
  },
  'zh-Hans': { ...NON_LATIN, nativeName: '简体中文', formatLocale: 'zh-Hans' },
  hr: { ...LATIN, nativeName: 'Hrvatski', formatLocale: 'hr' },
  nl: { ...LATIN, nativeName: 'Nederlands', formatLocale: 'nl' },
  en: { ...LATIN, nativeName: 'English', formatLocale: 'en-GB' },
  fr: { ...LATIN, nativeName: 'Français', formatLocale: 'fr' },
  de: { ...LATIN, nativeName: 'Deutsch', formatLocale: 'de' },
  el: { ...NON_LATIN, nativeName: 'Ελληνικά', formatLocale: 'el' },
  it: { ...LATIN, nativeName: 'Italiano', formatLocale: 'it' },
  pl: { ...LATIN, nativeName: 'Polski', formatLocale: 'pl' },
  'pt-BR': { ...LATIN, nativeName: 'Português (Brasil)', formatLocale: 'pt-BR' },
  'pt-PT': { ...LATIN, nativeName: 'Português (Portugal)', formatLocale: 'pt-PT' },
  ru: { ...NON_LATIN, nativeName: 'Русский', formatLocale: 'ru' },
  es: { ...LATIN, nativeName: 'Español', formatLocale: 'es' },
  uk: { ...NON_LATIN, nativeName: 'Українська', formatLocale: 'uk' },
};
