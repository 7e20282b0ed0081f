import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { ThemeContext, THEMES } from '../../theme/theme';
import { NavyBackdrop } from '../atoms/NavyBackdrop';
import { Screen, type ScreenProps } from './Screen';

/** A screen that is dark navy in both themes. Its children take the navy theme. */
export function NavyScreen(props: ScreenProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={THEMES.navy}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Screen backdrop={<NavyBackdrop ringRadius={220} />} {...props} />
    </ThemeContext>
  );
}
