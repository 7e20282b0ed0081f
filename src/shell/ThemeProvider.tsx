import type { ReactElement, ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { useAppSelector } from '../store/hooks';
import { AppThemeContext, FontScaleContext, ThemeContext, THEMES } from '../theme/theme';
import { useSystemTheme } from './useSystemTheme';

/** Applies the theme and font size settings. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const preference = useAppSelector((state) => state.settings.theme);
  const fontScale = useAppSelector((state) => state.settings.fontScale);
  const systemTheme = useSystemTheme();
  const theme = preference === 'system' ? systemTheme : THEMES[preference];

  return (
    <AppThemeContext value={theme}>
      <ThemeContext value={theme}>
        <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
        <FontScaleContext value={fontScale}>{children}</FontScaleContext>
      </ThemeContext>
    </AppThemeContext>
  );
}
