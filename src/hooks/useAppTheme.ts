import { useColorScheme } from 'react-native';
import { useAppSelector } from '../store/hooks';
import { THEMES, type Theme } from '../theme/theme';

export function useSystemTheme(): Theme {
  return THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
}

/** Returns the theme that the settings select, even inside a navy hero or screen. */
export function useAppTheme(): Theme {
  const preference = useAppSelector((state) => state.settings.theme);
  const systemTheme = useSystemTheme();
  return preference === 'system' ? systemTheme : THEMES[preference];
}
