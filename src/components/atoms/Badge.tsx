import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ToneName } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  tone?: ToneName;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].fill }]}>
      <AppText variant="caption" weight="bold" tone={tone} isCentered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm + 1,
    paddingVertical: 3,
    borderRadius: RADIUS.small,
  },
});
