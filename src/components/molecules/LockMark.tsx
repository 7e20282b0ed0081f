import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../atoms/Icon';

export function LockMark(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t('common.locked')}>
      <Icon icon={Lock} size={17} color="textSecondary" />
    </View>
  );
}
