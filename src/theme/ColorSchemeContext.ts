import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, type ColorScheme, PALETTES } from './colors';

/** Controls over video are wrapped in `<ColorSchemeContext value="dark">`. */
export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useColors(): Colors {
  return PALETTES[use(ColorSchemeContext)];
}

/** Builds the styles once for each scheme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
    light: StyleSheet.create(buildStyles(PALETTES.light)),
  };
  return function useStyles() {
    return stylesByScheme[use(ColorSchemeContext)];
  };
}
