import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ToneName } from '../../theme/colors';
import { BUTTON_HEIGHT, SPACING } from '../../theme/metrics';
import { useIsCompactLayout } from '../../theme/textScale';
import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';
import { Column, Row } from '../atoms/Stack';
import { Touchable } from '../atoms/Touchable';

interface ListRowProps {
  title: string;
  isTitleEnglish?: boolean;
  titleTone?: ToneName;
  subtitle?: string;
  isSubtitleEnglish?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown in place of the chevron. */
  indicator?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
}

export function ListRow({
  title,
  isTitleEnglish,
  titleTone,
  subtitle,
  isSubtitleEnglish,
  leading,
  trailing,
  indicator,
  onPress,
}: ListRowProps): ReactElement {
  const Container = onPress ? Touchable : View;
  // Between `leading` and the chevron, large text has no width to share with `trailing`.
  const isTrailingBelow = useIsCompactLayout() && Boolean(leading && trailing && onPress);
  return (
    <Container onPress={onPress} style={styles.row}>
      {leading}
      <Column isFlexible>
        <AppText variant="label" tone={titleTone} isEnglish={isTitleEnglish}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary" isEnglish={isSubtitleEnglish}>
            {subtitle}
          </AppText>
        )}
        {isTrailingBelow && <Row style={styles.trailingBelow}>{trailing}</Row>}
      </Column>
      {!isTrailingBelow && trailing}
      {indicator ??
        (onPress && <Icon icon={ChevronRight} size={18} color="textSecondary" isDirectional />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md - 1,
  },
  trailingBelow: { marginTop: SPACING.xs },
});
