import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Button } from '../../../../components/atoms/Button';
import { Icon } from '../../../../components/atoms/Icon';
import { Touchable } from '../../../../components/atoms/Touchable';
import { Sheet } from '../../../../components/organisms/Sheet';
import { isItemAnswered } from '../../../../domain/mockExams/markPaper';
import type { ActiveMock } from '../../../../domain/mockExams/mockAttempt';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../../../theme/metrics';
import { createThemedStyles } from '../../../../theme/theme';

interface NavigatorSheetProps {
  mock: ActiveMock;
  onSelect: (index: number) => void;
  onSubmit: () => void;
  onClose: () => void;
}

export function NavigatorSheet({
  mock: { items, currentIndex },
  onSelect,
  onSubmit,
  onClose,
}: NavigatorSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Sheet
      title={t('mock.answeredCount', {
        answered: items.filter(isItemAnswered).length,
        total: items.length,
      })}
      onClose={onClose}
    >
      <View style={styles.grid}>
        {items.map((item, index) => {
          const isAnswered = isItemAnswered(item);
          const labels = [
            t('mock.question', { number: index + 1 }),
            t(isAnswered ? 'mock.answered' : 'mock.notAnswered'),
            item.flagged && t('mock.flagged'),
          ];
          return (
            <View key={item.question.id} style={styles.slot}>
              <Touchable
                aria-label={labels.filter(Boolean).join(', ')}
                aria-selected={index === currentIndex}
                onPress={() => onSelect(index)}
                style={[
                  styles.cell,
                  isAnswered && styles.answeredCell,
                  index === currentIndex && styles.currentCell,
                ]}
              >
                <AppText variant="label" color={isAnswered ? 'onInverse' : 'textPrimary'}>
                  {index + 1}
                </AppText>
                {item.flagged && (
                  <View style={styles.flag}>
                    <Icon icon={Flag} size={12} tone="warning" />
                  </View>
                )}
              </Touchable>
            </View>
          );
        })}
      </View>
      <Button label={t('mock.submit')} onPress={onSubmit} />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  // At some screen widths Yoga rounds five times 20% to more than a row.
  slot: { width: '19.99%', padding: SPACING.xs },
  cell: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    borderWidth: 2.5,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  answeredCell: { borderColor: colors.inverse, backgroundColor: colors.inverse },
  currentCell: { borderColor: colors.accent },
  flag: {
    position: 'absolute',
    top: -7,
    end: -7,
    padding: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: tones.warning.fill,
  },
}));
