import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { AppText } from '../atoms/AppText';
import { IconButton } from '../atoms/IconButton';
import { Row } from '../atoms/Stack';

interface ScreenHeaderProps {
  title?: string;
  isTitleEnglish?: boolean;
  /** Shown in the middle instead of `title`. */
  center?: ReactNode;
  /** `close` ends a task and `back` leaves a page. Both go back one screen. */
  exit?: 'back' | 'close';
  /** An `IconButton` for the end side. */
  action?: ReactNode;
}

export function ScreenHeader({
  title,
  isTitleEnglish,
  center,
  exit = 'back',
  action,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <IconButton
        icon={exit === 'back' ? ChevronLeft : X}
        label={t(`common.${exit}`)}
        isDirectional
        onPress={() => navigation.goBack()}
      />
      <View style={styles.center}>
        {center}
        {title !== undefined && (
          <AppText
            role="heading"
            variant="button"
            isCentered
            isEnglish={isTitleEnglish}
            numberOfLines={2}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
  center: { flex: 1, alignItems: 'center' },
  action: { minWidth: TOUCH_TARGET },
});
