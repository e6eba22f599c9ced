import { createContext, use } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { type Palette, PALETTES, TEXT_SCALES } from '@/constants/theme';
import { useSettings } from './use-plan';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Palette;
  textScale: number;
}

export const ThemeContext = createContext<Theme>({ scheme: 'light', colors: PALETTES.light, textScale: 1 });

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** How much larger than designed the text is, by the app's setting and the system's. */
export function useTextGrowth(): number {
  return useTheme().textScale * useWindowDimensions().fontScale;
}

/** The theme that the settings and the system ask for. The root provides it to everything else. */
export function useChosenTheme(): Theme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { theme, textSize } = useSettings();
  const scheme = theme === 'system' ? systemScheme : theme;
  return { scheme, colors: PALETTES[scheme], textScale: TEXT_SCALES[textSize] };
}

/** Makes a hook that gives a style sheet, built once for each theme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T): () => T {
  const sheets = new WeakMap<Theme, T>();
  const sheetFor = (theme: Theme): T => {
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
