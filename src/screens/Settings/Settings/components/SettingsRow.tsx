import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { IconTile } from '../../../../components/atoms/IconTile';
import { ListRow } from '../../../../components/molecules/ListRow';
import type { ToneName } from '../../../../theme/colors';
import { useTheme } from '../../../../theme/theme';

interface SettingsRowProps {
  icon: LucideIcon;
  tone: ToneName;
  title: string;
  subtitle?: string;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  onPress: () => void;
}

export function SettingsRow({
  icon,
  tone,
  isBusy,
  onPress,
  ...text
}: SettingsRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...text}
      titleTone={tone === 'error' ? tone : undefined}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={isBusy && <ActivityIndicator color={colors.textSecondary} />}
      onPress={isBusy ? undefined : onPress}
    />
  );
}
