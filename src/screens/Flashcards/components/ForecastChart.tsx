import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Panel } from '../../../components/atoms/Panel';
import { Row } from '../../../components/atoms/Stack';
import { Touchable } from '../../../components/atoms/Touchable';
import type { ForecastDay } from '../../../domain/flashcards/deckStatistics';
import { useFormatters } from '../../../i18n/useFormatters';
import { SPACING } from '../../../theme/metrics';
import { createThemedStyles, FontScaleContext } from '../../../theme/theme';

const MAX_BAR_HEIGHT = 110;
const MIN_BAR_HEIGHT = 3;

export function ForecastChart({ days }: { days: ForecastDay[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const [selectedIndex, setSelectedIndex] = useState(() =>
    Math.max(
      0,
      days.findIndex((day) => day.dueCount > 0),
    ),
  );
  const maxCount = Math.max(1, ...days.map((day) => day.dueCount));
  const labels = days.map(({ dayStart, dueCount }) =>
    t('cards.forecastDay', { date: formatDate(dayStart, 'dayMonth'), count: dueCount }),
  );

  return (
    <Panel>
      <AppText variant="label">{labels[selectedIndex]}</AppText>
      <FontScaleContext value={1}>
        <Row align="stretch" style={styles.chart}>
          {days.map(({ dayStart, dueCount }, index) => (
            <Touchable
              key={index}
              aria-label={labels[index]}
              onPress={() => setSelectedIndex(index)}
              style={styles.column}
            >
              <View
                style={[
                  styles.bar,
                  index === selectedIndex && styles.selectedBar,
                  { height: MIN_BAR_HEIGHT + (MAX_BAR_HEIGHT * dueCount) / maxCount },
                ]}
              />
              <AppText
                variant="caption"
                color={index === selectedIndex ? 'textPrimary' : 'textSecondary'}
                isCentered
                maxFontSizeMultiplier={1}
              >
                {formatDate(dayStart, 'weekdayNarrow')}
              </AppText>
            </Touchable>
          ))}
        </Row>
      </FontScaleContext>
    </Panel>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { gap: 0 },
  column: { flex: 1, justifyContent: 'flex-end', gap: SPACING.xs },
  bar: { marginHorizontal: 2.5, borderRadius: 5, backgroundColor: colors.accent },
  selectedBar: { backgroundColor: colors.inverse },
}));
