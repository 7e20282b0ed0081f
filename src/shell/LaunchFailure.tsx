import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/atoms/Button';
import { EmptyState } from '../components/molecules/EmptyState';
import { Screen } from '../components/organisms/Screen';
import { matchLanguage } from '../domain/settings/matchLanguage';
import { LanguageProvider } from '../i18n/LanguageProvider';
import { useServices } from '../services/ServicesContext';
import { NewerFormatError } from '../storage/envelope';
import { ThemeContext } from '../theme/theme';
import { useRelaunch } from './RelaunchContext';
import { useSystemTheme } from './useSystemTheme';

function FailureMessage({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const relaunch = useRelaunch();
  const cause = error instanceof NewerFormatError ? 'newerFormat' : 'unreadable';
  return (
    <Screen>
      <EmptyState
        icon={HardDrive}
        tone="warning"
        title={t(`storage.${cause}Title`)}
        message={t(`storage.${cause}Message`)}
      >
        <Button label={t('common.retry')} onPress={relaunch} />
      </EmptyState>
    </Screen>
  );
}

/** Shown when the stored data cannot be opened, so it follows the device and not the settings. */
export function LaunchFailure({ error }: { error: unknown }): ReactElement {
  const { deviceLocale } = useServices();
  return (
    <ThemeContext value={useSystemTheme()}>
      <LanguageProvider languageTag={matchLanguage(deviceLocale.getLanguageTags())}>
        <FailureMessage error={error} />
      </LanguageProvider>
    </ThemeContext>
  );
}
