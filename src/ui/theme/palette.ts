import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { darkPalette, lightPalette, type Palette } from './colors';

/** Overrides the system theme for a subtree. */
export const PaletteContext = createContext<Palette | null>(null);

export function usePalette(): Palette {
  const systemPalette = useColorScheme() === 'dark' ? darkPalette : lightPalette;
  return use(PaletteContext) ?? systemPalette;
}

/** Returns a hook that gives the style sheet for the current palette. Each is built once. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (palette: Palette) => Styles,
): () => Styles {
  const styleSheets = new Map<Palette, Styles>();

  function getStyleSheet(palette: Palette): Styles {
    const styleSheet = styleSheets.get(palette) ?? StyleSheet.create(defineStyles(palette));
    styleSheets.set(palette, styleSheet);
    return styleSheet;
  }

  return function useStyles() {
    return getStyleSheet(usePalette());
  };
}
