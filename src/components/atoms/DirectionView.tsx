import { createContext, useContext, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export type Direction = 'ltr' | 'rtl';

const DirectionContext = createContext<Direction>('ltr');

/** The layout direction at this point in the tree. `I18nManager.isRTL` is stale until relaunch. */
export function useDirection(): Direction {
  return useContext(DirectionContext);
}

interface DirectionViewProps extends ViewProps {
  direction: Direction;
}

/** Sets the layout direction of its subtree. Study text and figures are always `ltr`. */
export function DirectionView({
  direction,
  style,
  ...viewProps
}: DirectionViewProps): ReactElement {
  // Yoga reads the style. The attribute carries the same direction to renderers that use CSS.
  const directionProps = { dir: direction, style: [style, { direction }] };
  return (
    <DirectionContext value={direction}>
      <View {...viewProps} {...directionProps} />
    </DirectionContext>
  );
}
