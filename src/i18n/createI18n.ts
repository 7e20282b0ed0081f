import './installPluralRules';
import { createInstance, type i18n as I18n } from 'i18next';
import type { LanguageTag } from '../domain/settings/settings';
import { LOCALE_LOADERS } from './localeLoaders';

/** Returns a ready i18next instance that holds only `language`. */
export function createI18n(language: LanguageTag): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: false,
    load: 'currentOnly',
    resources: { [language]: { translation: LOCALE_LOADERS[language]() } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
