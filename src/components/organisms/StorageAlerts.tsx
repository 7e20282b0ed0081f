import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Repository } from '../../storage/Repository';
import { FontScaleContext, useTheme } from '../../theme/theme';
import { Button } from '../atoms/Button';
import { Notice } from '../molecules/Notice';
import { Dialog } from './Dialog';

interface StorageAlertsProps {
  repository: Repository;
  children: ReactNode;
}

/** Shows a banner above `children` while a write is failing, and a dialog after file damage. */
export function StorageAlerts({ repository, children }: StorageAlertsProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const insets = useSafeAreaInsets();
  const { hasWriteFailure, damage } = useSyncExternalStore(
    repository.subscribe,
    repository.getStatus,
  );

  return (
    <>
      {hasWriteFailure && (
        <View style={{ paddingTop: insets.top, backgroundColor: tones.error.fill }}>
          {/* The banner stays above every screen, so it keeps the base font size. */}
          <FontScaleContext value={1}>
            <Notice
              icon={HardDrive}
              tone="error"
              title={t('storage.writeFailedTitle')}
              message={t('storage.writeFailedMessage')}
              action={{ label: t('common.retry'), onPress: () => void repository.flush() }}
            />
          </FontScaleContext>
        </View>
      )}
      <SafeAreaInsetsContext value={hasWriteFailure ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
      {damage !== null && (
        <Dialog
          title={t(`storage.${damage}Title`)}
          message={t(`storage.${damage}Message`)}
          onCancel={repository.dismissDamage}
        >
          <Button label={t('common.ok')} onPress={repository.dismissDamage} />
        </Dialog>
      )}
    </>
  );
}
