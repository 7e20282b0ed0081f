import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName, ToneName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { useDirection } from './DirectionView';

const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

export interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  /** Takes the tone's text colour instead of `color`. */
  tone?: ToneName;
  /** True for arrows and chevrons, which mirror in a right-to-left layout. */
  isDirectional?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'textPrimary',
  tone,
  isDirectional,
}: IconProps): ReactElement {
  const { colors, tones } = useTheme();
  const isMirrored = useDirection() === 'rtl' && isDirectional;
  return (
    <View aria-hidden style={isMirrored ? MIRRORED_STYLE : undefined}>
      <Glyph size={size} color={tone ? tones[tone].text : colors[color]} />
    </View>
  );
}
