import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ToneName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone: ToneName;
  size?: number;
}

export function IconTile({ icon, tone, size = 38 }: IconTileProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.32,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: tones[tone].fill,
      }}
    >
      <Icon icon={icon} tone={tone} size={size * 0.5} />
    </View>
  );
}
