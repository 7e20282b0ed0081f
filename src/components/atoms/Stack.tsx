import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '../../theme/metrics';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

/** Lays its children out top to bottom. */
export function Column({ gap, align, isFlexible, style, ...viewProps }: StackProps): ReactElement {
  const layout = { gap: gap && SPACING[gap], alignItems: align, flex: isFlexible ? 1 : undefined };
  return <View {...viewProps} style={[layout, style]} />;
}

interface RowProps extends StackProps {
  isWrapping?: boolean;
}

/** Lays its children out from start to end. */
export function Row({
  gap = 'sm',
  align = 'center',
  isWrapping,
  style,
  ...stackProps
}: RowProps): ReactElement {
  const layout: ViewStyle = {
    flexDirection: 'row',
    ...(isWrapping && { flexWrap: 'wrap', rowGap: 0 }),
  };
  return <Column {...stackProps} gap={gap} align={align} style={[layout, style]} />;
}
