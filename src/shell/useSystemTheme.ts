import { useColorScheme } from 'react-native';
import { THEMES, type Theme } from '../theme/theme';

export function useSystemTheme(): Theme {
  return THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
