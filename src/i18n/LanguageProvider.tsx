import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { I18nManager } from 'react-native';
import { DirectionView } from '../components/atoms/DirectionView';
import type { LanguageTag } from '../domain/settings/settings';
import { createI18n } from './createI18n';
import { LANGUAGES, type Language } from './languages';

const LanguageTagContext = createContext<LanguageTag>('en');

export function useLanguageTag(): LanguageTag {
  return useContext(LanguageTagContext);
}

export function useLanguage(): Language {
  return LANGUAGES[useLanguageTag()];
}

interface LanguageProviderProps {
  languageTag: LanguageTag;
  children: ReactNode;
}

export function LanguageProvider({ languageTag, children }: LanguageProviderProps): ReactElement {
  const i18n = useMemo(() => createI18n(languageTag), [languageTag]);
  const { direction } = LANGUAGES[languageTag];

  // These apply at the next launch and cover native views. `DirectionView` switches at once.
  useEffect(() => {
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  }, [direction]);

  return (
    <LanguageTagContext value={languageTag}>
      <I18nextProvider i18n={i18n}>
        <DirectionView direction={direction} style={{ flex: 1 }}>
          {children}
        </DirectionView>
      </I18nextProvider>
    </LanguageTagContext>
  );
}
