import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ToneName } from '../../theme/colors';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';
import { Column, Row } from '../atoms/Stack';
import { Touchable } from '../atoms/Touchable';

interface NoticeProps {
  icon: LucideIcon;
  tone: ToneName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** An inline message. Warnings and errors are announced by screen readers. */
export function Notice({ icon, tone, title, message, action }: NoticeProps): ReactElement {
  const { tones } = useTheme();
  return (
    <Row
      role={tone === 'error' || tone === 'warning' ? 'alert' : undefined}
      gap="md"
      align="flex-start"
      style={[styles.notice, { backgroundColor: tones[tone].fill }]}
    >
      <Icon icon={icon} tone={tone} />
      <Column isFlexible>
        {title !== undefined && (
          <AppText variant="label" tone={tone}>
            {title}
          </AppText>
        )}
        <AppText tone={tone}>{message}</AppText>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="label" tone={tone} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md + 2, borderRadius: RADIUS.card },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center', marginBottom: -SPACING.sm },
  actionLabel: { textDecorationLine: 'underline' },
});
