import FilePen from 'lucide-react-native/icons/file-pen';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { EmptyState } from '../../../../components/molecules/EmptyState';
import { selectIsOnline } from '../../../../store/environment/selectors';
import { useAppSelector } from '../../../../store/hooks';
import { useTheme } from '../../../../theme/theme';

export function PendingReport(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <EmptyState
      icon={isOnline ? FilePen : WifiOff}
      tone={isOnline ? 'info' : 'warning'}
      title={t('oral.report.preparing')}
      message={t(isOnline ? 'oral.report.preparingMessage' : 'oral.report.offlineMessage')}
    >
      {isOnline && <ActivityIndicator aria-label={t('common.loading')} color={colors.accentText} />}
    </EmptyState>
  );
}
