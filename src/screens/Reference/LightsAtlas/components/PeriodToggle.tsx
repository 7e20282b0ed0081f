import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../../components/atoms/Icon';
import { Touchable } from '../../../../components/atoms/Touchable';
import type { Period } from '../../../../domain/figures/parseFigure';
import { BRAND_COLORS } from '../../../../theme/colors';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../../../theme/metrics';
import { ThemeContext, THEMES } from '../../../../theme/theme';

const OPTIONS = [
  { value: 'day', icon: Sun },
  { value: 'night', icon: Moon },
] as const;

interface PeriodToggleProps {
  period: Period;
  onChange: (period: Period) => void;
}

/** Floats over the top corner of a figure. */
export function PeriodToggle({ period, onChange }: PeriodToggleProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ThemeContext value={THEMES.navy}>
      <View role="radiogroup" aria-label={t('atlas.period')} style={styles.toggle}>
        <View style={styles.track} />
        {OPTIONS.map(({ value, icon }) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={t(`atlas.periods.${value}`)}
            aria-checked={value === period}
            onPress={() => onChange(value)}
            style={styles.target}
          >
            <View style={[styles.thumb, value === period && styles.selectedThumb]}>
              <Icon icon={icon} size={17} color={value === period ? 'onInverse' : 'textPrimary'} />
            </View>
          </Touchable>
        ))}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  toggle: { position: 'absolute', top: 6, end: 10, flexDirection: 'row' },
  track: {
    position: 'absolute',
    top: SPACING.xs,
    bottom: SPACING.xs,
    start: 0,
    end: 0,
    borderRadius: RADIUS.pill,
    backgroundColor: BRAND_COLORS.ringOuter,
  },
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, paddingHorizontal: 3, paddingVertical: 7 },
  thumb: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  selectedThumb: { backgroundColor: THEMES.navy.colors.inverse },
});
