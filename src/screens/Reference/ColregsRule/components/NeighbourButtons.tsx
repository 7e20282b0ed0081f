import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Icon } from '../../../../components/atoms/Icon';
import { Column, Row } from '../../../../components/atoms/Stack';
import { Touchable } from '../../../../components/atoms/Touchable';
import type { ColregsRule } from '../../../../domain/colregs/types';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../../../../theme/metrics';
import { createThemedStyles } from '../../../../theme/theme';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';

interface NeighbourButtonsProps {
  previousRule?: ColregsRule;
  nextRule?: ColregsRule;
  onSelect: (rule: ColregsRule) => void;
}

export function NeighbourButtons({
  previousRule,
  nextRule,
  onSelect,
}: NeighbourButtonsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();

  function renderButton(
    direction: 'previous' | 'next',
    rule?: ColregsRule,
  ): ReactElement | undefined {
    const isNext = direction === 'next';
    const label = t(`referenceSets.${direction}`);
    return (
      rule && (
        <Touchable
          aria-label={`${label} ${rule.ref}`}
          onPress={() => onSelect(rule)}
          style={[styles.button, isNext && styles.nextButton]}
        >
          <Icon icon={isNext ? ChevronRight : ChevronLeft} isDirectional />
          <Column isFlexible align={isNext ? 'flex-end' : 'flex-start'}>
            {!isCompact && (
              <AppText variant="caption" color="textSecondary">
                {label}
              </AppText>
            )}
            <AppText variant="label" isEnglish>
              {rule.ref}
            </AppText>
          </Column>
        </Touchable>
      )
    );
  }

  return (
    <Row align="stretch">
      <View style={styles.slot}>{renderButton('previous', previousRule)}</View>
      <View style={styles.slot}>{renderButton('next', nextRule)}</View>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  slot: { flex: 1 },
  button: {
    flexGrow: 1,
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceVariant,
  },
  nextButton: { flexDirection: 'row-reverse' },
}));
