import type { ResourceKey } from 'i18next';
import type { LanguageTag } from '../domain/settings/settings';

/** Each loader evaluates one language's strings, so launch pays for the current language only. */
export const LOCALE_LOADERS: Record<LanguageTag, () => ResourceKey> = {
  af: () => require('./locales/af.json'),
  ar: () => require('./locales/ar.json'),
  'zh-Hans': () => require('./locales/zh-Hans.json'),
  hr: () => require('./locales/hr.json'),
  nl: () => require('./locales/nl.json'),
  en: () => require('./locales/en.json'),
  fr: () => require('./locales/fr.json'),
  de: () => require('./locales/de.json'),
  el: () => require('./locales/el.json'),
  it: () => require('./locales/it.json'),
  pl: () => require('./locales/pl.json'),
  'pt-BR': () => require('./locales/pt-BR.json'),
  'pt-PT': () => require('./locales/pt-PT.json'),
  ru: () => require('./locales/ru.json'),
  es: () => require('./locales/es.json'),
  uk: () => require('./locales/uk.json'),
};
