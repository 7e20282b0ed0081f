import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import {
  darkColors,
  darkTones,
  lightColors,
  lightTones,
  navyColors,
  type Colors,
  type Tone,
  type ToneName,
} from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: Record<ToneName, Tone>;
}

export const THEMES = {
  light: { isDark: false, colors: lightColors, tones: lightTones },
  dark: { isDark: true, colors: darkColors, tones: darkTones },
  navy: { isDark: true, colors: navyColors, tones: darkTones },
} satisfies Record<string, Theme>;

export const ThemeContext = createContext<Theme>(THEMES.light);

/** The theme that the settings select, which a navy hero or screen does not override. */
export const AppThemeContext = createContext<Theme>(THEMES.light);

/** The font size setting. */
export const FontScaleContext = createContext<number>(1);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme, built once per theme. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (theme: Theme) => T,
): () => T {
  const stylesByTheme = new Map<Theme, T>();

  function getStyles(theme: Theme): T {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useThemedStyles(): T {
    return getStyles(useTheme());
  };
}
