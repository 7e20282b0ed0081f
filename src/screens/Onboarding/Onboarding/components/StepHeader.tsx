import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { IconButton } from '../../../../components/atoms/IconButton';
import { Row } from '../../../../components/atoms/Stack';
import { GUTTER, RADIUS, SPACING, TOUCH_TARGET } from '../../../../theme/metrics';
import { createThemedStyles } from '../../../../theme/theme';

interface StepHeaderProps {
  stepIndex: number;
  stepCount: number;
  onBack: () => void;
}

export function StepHeader({ stepIndex, stepCount, onBack }: StepHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={styles.header}>
      {stepIndex === 0 ? (
        <AppText variant="numeral" isEnglish>
          Masthead
        </AppText>
      ) : (
        <IconButton icon={ChevronLeft} label={t('common.back')} isDirectional onPress={onBack} />
      )}
      <Row
        accessible
        role="img"
        aria-label={t('onboarding.step', { current: stepIndex + 1, total: stepCount })}
        gap="xs"
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.dot, index === stepIndex && styles.currentDot]} />
        ))}
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    minHeight: TOUCH_TARGET + SPACING.lg,
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER,
  },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.textSecondary },
  currentDot: { width: 24, backgroundColor: colors.accent },
}));
