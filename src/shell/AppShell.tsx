import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { ErrorBoundary } from '../components/organisms/ErrorBoundary';
import { StorageAlerts } from '../components/organisms/StorageAlerts';
import { ToastProvider } from '../components/organisms/ToastProvider';
import { useAppTheme } from '../hooks/useAppTheme';
import { LanguageProvider } from '../i18n/LanguageProvider';
import { AppNavigation } from '../navigation/AppNavigation';
import type { Repository } from '../storage/Repository';
import { useAppSelector } from '../store/hooks';
import { FontScaleContext, ThemeContext } from '../theme/theme';
import { BackgroundTasks } from './BackgroundTasks';

/** Applies the settings and hosts everything that outlives a screen. */
export function AppShell({ repository }: { repository: Repository }): ReactElement {
  const theme = useAppTheme();
  const languageTag = useAppSelector((state) => state.settings.lang);
  const fontScale = useAppSelector((state) => state.settings.fontScale);

  return (
    <ThemeContext value={theme}>
      <FontScaleContext value={fontScale}>
        <LanguageProvider languageTag={languageTag}>
          <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
          <ToastProvider>
            <BackgroundTasks />
            <StorageAlerts repository={repository}>
              <ErrorBoundary>
                <AppNavigation />
              </ErrorBoundary>
            </StorageAlerts>
          </ToastProvider>
        </LanguageProvider>
      </FontScaleContext>
    </ThemeContext>
  );
}
