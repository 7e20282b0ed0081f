import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DirectionView } from '../../../../components/atoms/DirectionView';
import { RADIUS, SPACING } from '../../../../theme/metrics';
import { createThemedStyles } from '../../../../theme/theme';

const DOT_SIZE = 10;

/** Draws `code`, a string of `.` and `-`. */
export function MorseCode({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const elements = [...code].map((character) => (character === '.' ? 'dot' : 'dash'));
  return (
    <DirectionView
      direction="ltr"
      role="img"
      aria-label={elements.map((element) => t(`referenceSets.code.${element}`)).join(' ')}
      style={styles.row}
    >
      {elements.map((element, index) => (
        <View key={index} style={[styles.dot, element === 'dash' && styles.dash]} />
      ))}
    </DirectionView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.sm, paddingVertical: 6 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.textPrimary,
  },
  dash: { width: 3 * DOT_SIZE },
}));
