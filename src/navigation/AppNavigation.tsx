import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { CitationProvider } from '../components/organisms/CitationSheet/CitationProvider';
import { useLanguage } from '../i18n/LanguageProvider';
import type { RootState } from '../store/createStore';
import { useAppStore } from '../store/hooks';
import { useTheme } from '../theme/theme';
import { navigationRef } from './navigationRef';
import { RootNavigator } from './RootNavigator';

/** Reopens a paper that was running when the app was last closed. */
function getInitialState({ mocks, settings }: RootState): InitialState | undefined {
  if (!mocks.active || !settings.disclaimerAck) return undefined;
  return { routes: [{ name: 'Tabs' }, { name: 'MockRun', params: { mockId: mocks.active.id } }] };
}

export function AppNavigation(): ReactElement {
  const store = useAppStore();
  const { isDark, colors } = useTheme();
  const { direction } = useLanguage();
  const [initialState] = useState(() => getInitialState(store.getState()));
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      ref={navigationRef}
      direction={direction}
      initialState={initialState}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <CitationProvider>
        <RootNavigator />
      </CitationProvider>
    </NavigationContainer>
  );
}
