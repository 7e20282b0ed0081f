import type { ReactElement } from 'react';
import { ErrorBoundary } from '../components/organisms/ErrorBoundary';
import { StorageAlerts } from '../components/organisms/StorageAlerts';
import { ToastProvider } from '../components/organisms/ToastProvider';
import { LanguageProvider } from '../i18n/LanguageProvider';
import { AppNavigation } from '../navigation/AppNavigation';
import type { Repository } from '../storage/Repository';
import { useAppSelector } from '../store/hooks';
import { BackgroundTasks } from './BackgroundTasks';
import { ThemeProvider } from './ThemeProvider';

/** Applies the settings and hosts everything that outlives a screen. */
export function AppShell({ repository }: { repository: Repository }): ReactElement {
  const languageTag = useAppSelector((state) => state.settings.lang);

  return (
    <ThemeProvider>
      <LanguageProvider languageTag={languageTag}>
        <ToastProvider>
          <BackgroundTasks />
          <StorageAlerts repository={repository}>
            <ErrorBoundary>
              <AppNavigation />
            </ErrorBoundary>
          </StorageAlerts>
        </ToastProvider>
      </LanguageProvider>
    </ThemeProvider>
  );
}
